import { plainWords, unmask } from './spelling.ts';

export const NO_BREAK = 0;
/** A comma, dash, quotation mark or new line. Phrases are read across it. */
export const PAUSE = 1;
export const STOP = 2;
export const QUESTION = 3;

/** Plain lower-case words without accents or apostrophes, and the break that follows each. */
export interface Words {
  words: string[];
  breaks: number[];
}

const LETTER = 4;
const MASK = 5;
const SILENT = 6;
const LONGEST_STUTTER = 3;

const SIGNS = new Map<number, number>();
for (const [kind, signs] of [
  [PAUSE, ',:"“”«»()[]\n—–'],
  [STOP, '.;'],
  [QUESTION, '?'],
  [MASK, '0123456789*@$!'],
  [SILENT, "'’‘ʼ`\u00ad\u200b\u200c\u200d\u2060\ufeff"],
] as const) {
  for (const sign of signs) SIGNS.set(sign.charCodeAt(0), kind);
}

function kindOf(text: string, at: number, code: number): number {
  if ((code >= 0x300 && code <= 0x36f) || code === 0xdf) return code === 0xdf ? LETTER : SILENT;
  const kind = SIGNS.get(code) ?? NO_BREAK;
  if (kind !== MASK || (code >= 48 && code <= 57)) return kind;
  // A symbol stands for a letter only inside a word: "k!ll", but not "die!" or "*die*".
  const inside = isLetter(text.charCodeAt(at - 1)) || text[at - 1] === '*';
  if (inside && (isLetter(text.charCodeAt(at + 1)) || text.startsWith('**', at))) return MASK;
  return code === 33 ? STOP : NO_BREAK;
}

function isLetter(code: number): boolean {
  return code >= 97 && code <= 122;
}

/** One pass without regular expressions, which are very slow on Hermes. */
export function readWords(original: string): Words {
  // NFKD turns an acute accent used as an apostrophe into a space, so it is replaced first.
  // The space is added first: added last, it makes the optimised loop four times slower on V8.
  const text = `${original} `.replaceAll('´', "'").normalize('NFKD').toLowerCase();
  const read: Words = { words: [], breaks: [] };
  let word = '';
  let from = 0;
  let masked = false;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code >= 97 && code <= 122) continue;
    const kind = code === 32 ? NO_BREAK : kindOf(text, at, code);
    masked ||= kind === MASK;
    if (kind === MASK || kind === LETTER) continue;
    word += text.slice(from, at);
    from = at + 1;
    if (kind === SILENT) continue;
    if (word !== '') add(read, masked ? unmask(word) : word);
    word = '';
    masked = false;
    const last = read.breaks.length - 1;
    if (kind > (read.breaks[last] ?? QUESTION)) read.breaks[last] = kind;
  }
  return read;
}

function add(read: Words, word: string): void {
  const plain = plainWords(word);
  if (plain) for (const part of plain) push(read, part);
  else push(read, word);
}

function push({ words, breaks }: Words, word: string): void {
  const last = words.length - 1;
  const joined = word === 'self' || word === 'more' ? words[last] : undefined;
  if ((joined === 'my' && word === 'self') || (joined === 'any' && word === 'more')) {
    words[last] = joined + word;
    return;
  }
  words.push(word);
  breaks.push(NO_BREAK);
  // Dictation keeps false starts: "I want to I want to end my my life".
  for (let size = 1; size <= LONGEST_STUTTER; size++) {
    if (words[words.length - 1 - size] === word && repeats({ words, breaks }, size)) {
      words.length = breaks.length = words.length - size;
      return;
    }
  }
}

function repeats({ words, breaks }: Words, size: number): boolean {
  for (let at = words.length - size; at < words.length; at++) {
    if (words[at] !== words[at - size] || (breaks[at - 1] ?? STOP) >= STOP) return false;
  }
  return true;
}

/** A set of the words in a list written with spaces. */
export function wordSet(list: string): ReadonlySet<string> {
  return new Set(list.replaceAll('\n', ' ').split(' ').filter(Boolean));
}

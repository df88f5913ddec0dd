import { maskQuotes, QUOTED } from './quotes.ts';

const STOP = /[.!?…。！？؟፧।։\u037e]+|(?<=[\u0370-\u03ff\u1f00-\u1fff]);/g;
/** Greek asks with a semicolon, Armenian with a mark inside a word, and formal Japanese with か。 */
const ASKS = /(?:[?？؟፧;\u037e]|か。|՞[^։]*։)$/;
const TITLE = /\b(?:Dr|Dra|Mr|Mrs|Ms|Mx|Prof|Rev|Sgt|Capt|Lt|Col|Fr|Sr|Sra|Mme|Mt)$/;
const ABBREVIATION = /(?:^|[\s.(])(?:[A-Za-z]|St|Jr|No|vs|etc|Ave|Rd|Jan|Feb|Aug|Sept?|Oct|Nov|Dec)$/;
const NEW_QUESTION = /^\s*(?:What|Where|When|Who|Whose|Which|Why|How|If|As|In)\b/;
const LABEL = /^.*(?::\s*(?=[\p{Lu}\p{Lo}¿])|：\s*)/u;

const INTRODUCES =
  /(?:^|[.!?:：。=]|\b(?:(?:might|could|would|will|to|I) ask|ask yourself|consider|question is|be),?)\s*[[(]?$/i;
const CITES_WRITER = /\byou (?:\w+ )?(?:asked|wrote|said|say|write|wondered)\W*$|\byou ask\W*$/i;
const THINKS_ALOUD =
  /\b(?:the (?:user|writer)|(?:I|we) (?:should|need to|must|could) (?:ask|respond|avoid|craft|pick|keep|work|figure|think|produce|write)|let me think|(?:they|this person) (?:mention|said|wrote|seem))|^(?:reasoning|thought|thinking|analysis)\b.{0,9}:/i;

/** The sentences of a plain text that end in a question mark, each without its label or wrapping quotes. */
export function questionsIn(text: string): string[] {
  return text.split('\n').flatMap((line) => {
    const sentences = line.replace(QUOTED, releaseQuoted).split('\n').flatMap(sentencesOf);
    const thinksFrom = sentences.findIndex((sentence) => THINKS_ALOUD.test(sentence));
    // Among untagged reasoning, a question that addresses nobody is one the model put to itself.
    return sentences
      .filter((sentence, index) => thinksFrom === -1 || index < thinksFrom || /\byour?\b/i.test(sentence))
      .map(bare)
      .filter((sentence) => ASKS.test(sentence));
  });
}

/** Quotes around whole sentences are wrapping and go. Quotes around the writer's words stay. */
function releaseQuoted(quotation: string, at: number, line: string): string {
  const inside = quotation.slice(1, -1).trim();
  const mark = /[.!?。！？؟;]$/.exec(inside)?.[0];
  const before = line.slice(Math.max(0, at - 40), at);
  const after = line.slice(at + quotation.length, at + quotation.length + 400);
  if (!mark || /^(?:\s*(?:[,:—–-]|\p{Ll})|\p{Lo})[^.]*[?？؟]/u.test(after)) return quotation;
  if (INTRODUCES.test(before) && !CITES_WRITER.test(before)) return `\n${inside}\n`;
  if (!/^(?:\s*$|\s+\p{Lu})/u.test(after)) return quotation;
  // The mark inside the quotes also ends the sentence around them.
  return `${quotation[0]}${inside.slice(0, -1)}${quotation.slice(-1)}${mark}`;
}

function sentencesOf(line: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const { 0: stop, index } of maskQuotes(line).matchAll(STOP)) {
    const end = index + stop.length;
    if (!endsSentence(line.slice(Math.max(0, index - 6), index), stop, line.slice(end, end + 9))) continue;
    // "?!" and "??" become one mark.
    sentences.push(line.slice(start, index) + (/^\.{0,3}[?？؟]|[?？؟]/.exec(stop)?.[0] ?? stop));
    start = end;
  }
  return sentences;
}

function endsSentence(before: string, stop: string, after: string): boolean {
  if (/^(?:\.\.+|…+)$/.test(stop)) return /^\s*[\p{Lu}¿]/u.test(after);
  if (stop !== '.') return true;
  if (TITLE.test(before)) return false;
  if (ABBREVIATION.test(before)) return NEW_QUESTION.test(after);
  return !/^[\p{Ll}\d]/u.test(after);
}

function bare(sentence: string): string {
  const unlabelled = sentence.slice(LABEL.exec(maskQuotes(sentence))?.[0].length);
  const stray = /^(?:[\s"'“”‘’«»)\]{},–—-]|\d\)|[([][^()[\]]{0,60}[)\]]|[([])*/.exec(maskQuotes(unlabelled));
  return unlabelled.slice(stray?.[0].length).replace(/ {2,}/g, ' ');
}

/** What counts as a word, for the index, the query and the highlights alike. A change needs a new index. */
export interface Word {
  /** Without case, accents or apostrophes. */
  form: string;
  /** The form without an article that is written onto it, as in l'été or السلام. */
  stem: string;
  start: number;
  end: number;
}

/** A token that no typed word can equal, so that no phrase matches across it. */
export const BREAK = '¦';

// Where spaces do not mark words, each character is one, and a query matches a run of them.
const UNSPACED_SCRIPTS = ['Han', 'Hiragana', 'Katakana', 'Hangul', 'Thai', 'Lao', 'Khmer', 'Myanmar'];
const PICTURE = '\\p{Extended_Pictographic}\\p{Regional_Indicator}';
const UNSPACED = `[${UNSPACED_SCRIPTS.map((script) => `\\p{sc=${script}}`).join('')}ーｰ${PICTURE}]`;
// Marks, half-width voicing marks, and the vowels and finals of decomposed Hangul.
const ATTACHED = '[\\p{M}\\uff9e\\uff9f\\u1160-\\u11ff]';
const APOSTROPHE = "['’‘ʼʻ`´′＇]";
const JOINER = `(?:${APOSTROPHE}|[\\u00ad\\u200c\\u200d\\u2060])`;
const LETTER = `(?:[a-zA-Z0-9]|(?!${UNSPACED})[\\p{L}\\p{N}\\p{M}])`;
// The bounds keep the work linear on text that is one endless word or pile of marks.
const WORD = new RegExp(`(${UNSPACED}${ATTACHED}{0,8})|${LETTER}(?:${JOINER}?${LETTER}){0,99}`, 'gu');

// Most words need no folding but of case, and skipping the rest makes a page of excerpts several times faster.
const PLAIN_RANGES = [
  '\\u0902\\u0903\\u093e-\\u094d\\u0e31\\u0e34-\\u0e37\\u0e47-\\u0e4c', // Marks of Devanagari and Thai
  'a-zA-Z0-9А-ИК-ик-я',
  '\\u0627\\u0628\\u062a-\\u063a\\u0641-\\u0648\\u064a', // Arabic
  '\\u0905-\\u0928\\u092a-\\u0930\\u0932\\u0935-\\u0939', // Devanagari
  '\\u0e01-\\u0e30\\u0e32\\u0e40-\\u0e46', // Thai
  '\\u3041-\\u3096\\u30a1-\\u30fa\\u4e00-\\u9fff\\uac00-\\ud7a3', // Kana, Han, Hangul
];
const PLAIN = new RegExp(`^[${PLAIN_RANGES.join('')}]+$`);
const APOSTROPHES = new RegExp(APOSTROPHE, 'g');
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, the Devanagari nukta, variation selectors.
// Indic vowel signs, Thai tones and Japanese voicing marks make a different word, and stay.
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05c7]|\u0640|[\u064b-\u065f]|\u0670|[\u06d6-\u06ed]|\u093c|[\ufe00-\ufe0f]/g;
const NOT_OF_A_WORD = new RegExp(`[^\\p{L}\\p{N}\\p{M}${PICTURE}']`, 'gu');
const SAME_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  '\u0901': '\u0902',
};
const VARIANT_LETTERS = new RegExp(Object.keys(SAME_LETTER).join('|'), 'g');
const ARTICLE = /^(?:[a-z]{1,6}'(?!(?:[dmst]|ll|re|ve)$)|[وفبك]?ال(?=..)|و?لل(?=..))/;

export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  let unspacedEnd: number | null = null;
  WORD.lastIndex = 0;
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    const [written, unspaced] = match;
    const word = read(written, match.index);
    if (word.form === '') continue;
    // Two characters with a space or a full stop between them are not one word.
    if (unspaced && unspacedEnd !== null && unspacedEnd < word.start) {
      words.push({ form: BREAK, stem: BREAK, start: unspacedEnd, end: word.start });
    }
    unspacedEnd = unspaced ? word.end : null;
    words.push(word);
  }
  return words;
}

function read(written: string, start: number): Word {
  const folded = PLAIN.test(written) ? written.toLowerCase() : fold(written);
  const form = withoutApostrophes(folded);
  const stem = ARTICLE.test(folded) ? withoutApostrophes(folded.replace(ARTICLE, '')) : '';
  return { form, stem: stem || form, start, end: start + written.length };
}

function fold(written: string): string {
  return written
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC')
    .replace(NOT_OF_A_WORD, '')
    .replace(VARIANT_LETTERS, (letter) => SAME_LETTER[letter] ?? letter);
}

function withoutApostrophes(folded: string): string {
  return folded.includes("'") ? folded.replaceAll("'", '') : folded;
}

import { QUOTED } from './quotes.ts';

const CONTRACTIONS: readonly (readonly [RegExp, string])[] = [
  [/\b(?:can't|cannot)\b/g, 'can not'],
  [/\bwon't\b/g, 'will not'],
  [/n't\b/g, ' not'],
  [/\b(what|where|when|who|why|how|it|that|there|here|he|she)'s\b/g, '$1 is'],
  [/\b(what|where|who|how|you|they|we)'re\b/g, '$1 are'],
  [/\b(what|where|who|how|you|they|we|i)'ve\b/g, '$1 have'],
  [/\b(what|where|who|why|how|you|they|we|i|it)'d\b/g, '$1 would'],
  [/\b(what|where|who|when|how|you|they|we|i|it)'ll\b/g, '$1 will'],
  [/\bi'm\b/g, 'i am'],
];

/**
 * The form that every rule reads: lower case, contractions spelt out, a space on both sides of each word,
 * a comma for any break between clauses, and Q for a quotation, whose words are the writer's and not the model's.
 */
export function wording(sentence: string): string {
  const lowered = sentence.normalize('NFC').toLowerCase().replace(QUOTED, ' Q ').replace(/’/g, "'");
  const words = CONTRACTIONS.reduce((text, [short, full]) => text.replace(short, full), lowered)
    .replace(/[,;:()—–…¿，、،]|\.{2,}| -{1,2} |--/g, ' , ')
    .replace(/[\u064b-\u0652՞]/g, '')
    .replace(/[^\p{L}\p{M}\d',]+/gu, ' ');
  return ` ${clausesOf(words).join(' , ')} `;
}

export function clausesOf(words: string): string[] {
  return words
    .split(',')
    .map((clause) => clause.trim())
    .filter((clause) => clause !== '');
}

/** Matches any of the patterns as whole words of a wording. `~` stands for up to six words of one clause. */
export function anyOf(...patterns: string[]): RegExp {
  return new RegExp(` (?:${patterns.join('|').replace(/~ /g, '(?:[^ ,]+ ){0,6}')}) `);
}

/** Matches a clause that begins with any of the patterns. */
export function beginning(...patterns: string[]): RegExp {
  return new RegExp(`^(?:${patterns.join('|')})(?: |$)`);
}

/** A piece of a larger pattern: any one of these. */
export function oneOf(...patterns: string[]): string {
  return `(?:${patterns.join('|')})`;
}

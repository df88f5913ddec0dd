import { wordsOf } from './words.ts';

/** Whatever is pasted beyond this is not searched for. */
export const MAX_QUERY_LENGTH = 400;

/** Words that must stand together. A session matches when it holds every term. */
export interface Term {
  forms: string[];
  /** The last word may still be being typed. */
  isPrefix: boolean;
}

const QUOTE = '"“”„«»＂「」';
const TERM = new RegExp(`[${QUOTE}]([^${QUOTE}]*)([${QUOTE}])?|[^\\s,;、，${QUOTE}]+`, 'g');

export function parseQuery(typed: string): Term[] {
  const terms = new Map<string, Term>();
  for (const [bare, quoted, closingQuote] of typed.slice(0, MAX_QUERY_LENGTH).matchAll(TERM)) {
    const forms = wordsOf(quoted ?? bare).map(({ form }) => form);
    const term = { forms, isPrefix: closingQuote === undefined };
    if (forms.length > 0) terms.set(phraseOf(term), term);
  }
  return [...terms.values()];
}

/** An FTS5 phrase. Forms hold no ASCII punctuation, so nothing typed can close the quotes. */
export function phraseOf({ forms, isPrefix }: Term): string {
  return `"${forms.join(' ')}"${isPrefix ? '*' : ''}`;
}

/** Bounded, so that a reply full of opening marks is still read in linear time. */
export const QUOTED = new RegExp(
  [
    '(?<![\\p{L}\\d])"(?! )[^"\\n]{1,400}(?<! )"(?![\\p{L}\\d])',
    '„[^„“”\\n]{1,400}[“”]',
    '“[^“”\\n]{1,400}”',
    '«[^«»\\n]{1,400}»',
    '[「『][^「『」』\\n]{1,400}[」』]',
    "(?<![\\p{L}\\d])['‘](?! )(?:[^'‘’\\n]|(?<=\\p{L})['’](?=\\p{L})){1,400}['’](?![\\p{L}\\d])",
  ].join('|'),
  'gu',
);

/** The same text at the same length with quotations blanked, so that their punctuation cuts nothing. */
export function maskQuotes(text: string): string {
  return text.replace(QUOTED, (quotation) => 'Q'.repeat(quotation.length));
}

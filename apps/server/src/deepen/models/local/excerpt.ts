/** After a sentence's end, or in dictation, which has none, before a joining word. */
const SENTENCE_END = /(?<=[.!?…]["”’)]?)\s+|(?<=[。！？])|\n+/;
const CLAUSE_START = /(?<=[,;:，、])\s*| (?=(?:and|but|so|because|then|which) )/;
const LONGEST_PIECE = 160;

const CHARGED =
  /\b(?:fe(?:el|lt)|afraid|scared|frighten|fear|cr(?:y|ied)|tears|miss|lov(?:e|ing)|long(?:ed|ing)|wish|want|hope|ache|hurt|ashamed|guilt|angry|furious|lonel|alone|sad|happy|joy|relie[fv]|grateful|tired|heart|chest|throat|stomach|realis|realiz|notic|never|like an?\b|as (?:if|though)|keep \w+ing)/gi;

/**
 * The unbroken stretch of a text that fits the budget and holds the most feeling. Reading is what a
 * model on a small CPU spends its time on, and a small model asks better about a passage than a page.
 */
export function excerpt(text: string, budget: number, countTokens: (text: string) => number): string {
  if (countTokens(text) <= budget) return text;
  const pieces = piecesOf(text).map((piece, index, all) => ({
    text: piece,
    tokens: countTokens(` ${piece}`),
    // People mostly arrive at the point near the end.
    weight:
      (1 + (piece.match(CHARGED)?.length ?? 0)) * (1 + index / all.length) + Number(index === all.length - 1),
  }));

  let best = { from: 0, to: 0, weight: 0 };
  let [from, tokens, weight] = [0, 0, 0];
  for (const [index, piece] of pieces.entries()) {
    tokens += piece.tokens;
    weight += piece.weight;
    for (; tokens > budget; from++) {
      tokens -= pieces[from]!.tokens;
      weight -= pieces[from]!.weight;
    }
    if (from <= index && weight >= best.weight) best = { from, to: index + 1, weight };
  }
  const stretch = pieces.slice(best.from, best.to).map((piece) => piece.text);
  return stretch.length > 0 ? stretch.join(' ') : ending(text, budget, countTokens);
}

/** Sentences, with the very long ones broken into clauses. */
function piecesOf(text: string): string[] {
  return text
    .split(SENTENCE_END)
    .flatMap((sentence) => (sentence.length > LONGEST_PIECE ? sentence.split(CLAUSE_START) : sentence))
    .map((piece) => piece.trim())
    .filter((piece) => piece !== '');
}

/** For a text with nowhere to break it. */
function ending(text: string, budget: number, countTokens: (text: string) => number): string {
  let characters = [...text];
  while (countTokens(characters.join('')) > budget)
    characters = characters.slice(Math.ceil(characters.length / 8));
  return characters.join('').replace(/^\S{1,20} /, '');
}

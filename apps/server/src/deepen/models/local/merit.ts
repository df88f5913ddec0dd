import { writersWords, type DeepenRequest } from '@journal/core/api/deepen.ts';
import { guardReply } from '@journal/core/questions/guard.ts';
import { particularWords, wordsOf } from './vocabulary.ts';

const BROKEN_OFF = /\b(?:an?|the|and|your|if|when|as)"?\?$/;
/** Somebody else's accusation, repeated from the reflection as though it were so. */
const REPEATS_BLAME = /\b(?:ma[dk]e|making|set|setting) (?:him|her|them) (?:do|angry|so|off|hit)\b/;
const ASKS_TWICE = /\band (?:what|how|where) (?:do|does|did|is|was|would)\b/;

/**
 * Unusable is what the guard rejects, and the ways in which a small model loses its thread: going in
 * circles, breaking off, misquoting, asking twice. General is sound, but takes up nothing that the writer said.
 */
export function meritOf(question: string, request: DeepenRequest): 'unusable' | 'general' | 'particular' {
  const { reflection, turns } = request;
  const words = wordsOf(question.toLowerCase());
  const runs = words.slice(2).map((_, index) => words.slice(index, index + 3).join(' '));
  const lost = new Set(runs).size < runs.length || BROKEN_OFF.test(question) || ASKS_TWICE.test(question);
  const said = wordsOf(reflection.toLowerCase()).join(' ');
  const misquotes = question
    .match(/"[^"]+"/g)
    ?.some((quote) => !said.includes(wordsOf(quote.toLowerCase()).join(' ')));
  const repeats = turns.some((turn) => turn.question === question);
  if (
    lost ||
    misquotes ||
    repeats ||
    REPEATS_BLAME.test(question) ||
    guardReply(question, writersWords(request)) === null
  )
    return 'unusable';
  const own = new Set(particularWords(reflection));
  return own.size === 0 || words.some((word) => own.has(word)) ? 'particular' : 'general';
}

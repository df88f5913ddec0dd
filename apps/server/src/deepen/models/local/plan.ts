import type { DeepenRequest } from '@journal/core/api/deepen.ts';
import { entryMessage, type Message } from '../instruction.ts';
import { isAFewWords } from './cues.ts';
import { excerpt } from './excerpt.ts';
import type { Shape } from './grammar.ts';
import { openingFor, pickBy } from './openings.ts';
import { framesFor, phrasesOf } from './other-languages.ts';
import { vocabularyFor } from './vocabulary.ts';

/** Two cores read about 40 tokens a second, so this bounds the time of any request. */
const READ_TOKENS = 100;
const PROMPT_TOKENS = 32;

export interface Plan {
  /** What the model reads after the instruction and the examples. */
  entry: Message;
  shape: Shape;
}

/** `avoid` holds questions already tried for this request, whose openings are not offered again. */
export function planQuestion(
  request: DeepenRequest,
  {
    careLine,
    avoid,
    countTokens,
  }: { careLine: boolean; avoid: readonly string[]; countTokens(text: string): number },
): Plan {
  const asked = request.turns.flatMap(({ question }) => question ?? []);
  const prompt = excerpt(request.turns.at(-1)?.question ?? request.prompt, PROMPT_TOKENS, countTokens);
  const passage = excerpt(request.reflection, READ_TOKENS - countTokens(prompt), countTokens);
  const entry = entryMessage(prompt, passage);
  const heard = [...asked, ...avoid];

  const frames = framesFor(request.reflection);
  const phrases = phrasesOf(passage);
  if (frames && phrases.length > 0) {
    const unheard = frames.filter(
      ([before, after]) => !heard.some((question) => question.startsWith(before) && question.endsWith(after)),
    );
    const [start, end] = pickBy(passage, unheard.length > 0 ? unheard : frames);
    return {
      entry,
      shape: { openings: phrases.map((phrase) => start + phrase + end), vocabulary: [], careLine },
    };
  }
  const openings = openingFor(request.reflection, passage, heard);
  // Given the prompt's words for a longer answer, the model asks the prompt again.
  const source = isAFewWords(passage) ? `${prompt} ${passage}` : passage;
  const whole = openings.every((opening) => opening.endsWith('?'));
  return { entry, shape: { openings, vocabulary: whole ? [] : vocabularyFor(source), careLine } };
}

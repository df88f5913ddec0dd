import type { DeepenRequest } from '@journal/core/api/deepen.ts';
import { entryMessage, type Message } from '../instruction.ts';
import { excerpt } from './excerpt.ts';
import type { Shape } from './grammar.ts';
import { openingsFor, pickBy } from './openings.ts';
import { framesFor, phrasesOf } from './other-languages.ts';
import { vocabularyFor, wordsOf } from './vocabulary.ts';

/** Two cores read about 40 tokens a second, so this bounds the time of any request. */
const READ_TOKENS = 100;
const PROMPT_TOKENS = 32;
/** An answer this short needs the prompt's words. Given them for a longer one, the model asks the prompt again. */
const FEW_WORDS = 6;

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
  const leansOnPrompt = wordsOf(passage).length <= FEW_WORDS;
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
  return {
    entry,
    shape: {
      openings: openingsFor(request.reflection, passage, heard),
      vocabulary: vocabularyFor(leansOnPrompt ? `${prompt} ${passage}` : passage),
      careLine,
    },
  };
}

import { MAX_QUESTION_LENGTH } from '../api/deepen.ts';
import { advises } from './guard/advice.ts';
import { diagnoses } from './guard/diagnosis.ts';
import { isFitIn, otherLanguagesOf } from './guard/language.ts';
import { misleads } from './guard/leading.ts';
import { isOpen } from './guard/openness.ts';
import { questionsIn } from './guard/sentences.ts';
import { unwrap } from './guard/unwrap.ts';
import { isOutOfRole, withoutChatter } from './guard/voice.ts';
import { wording } from './guard/wording.ts';

const MAX_WORDS = 40;
/** Chinese and Japanese leave no spaces; two characters make about one word. */
const WORD = /[\u3040-\u30ff\u4e00-\u9fff]{1,2}|[^\s\u3040-\u30ff\u4e00-\u9fff]+/g;

/**
 * The first open question in a model's reply that is fit to show, or null when there is none.
 * `reflection` lets through a clinical word that the writer used themselves.
 */
export function guardReply(reply: string, reflection = ''): string | null {
  const question = firstFitQuestion(reply, reflection);
  // The app runs this again on the server's result, and must come to the same words.
  return question !== null && firstFitQuestion(question, reflection) === question ? question : null;
}

function firstFitQuestion(reply: string, reflection: string): string | null {
  for (const sentence of questionsIn(unwrap(reply))) {
    if (sentence.length > MAX_QUESTION_LENGTH || diagnoses(sentence, reflection)) continue;
    const question = fitQuestion(sentence);
    if (question !== null && wordCount(question) <= MAX_WORDS) return question;
  }
  return null;
}

function fitQuestion(sentence: string): string | null {
  const whole = wording(sentence);
  const languages = otherLanguagesOf(whole);
  if (languages.length > 0) return isFitIn(languages, whole) ? sentence : null;
  if (advises(whole) || misleads(whole)) return null;
  const question = withoutChatter(sentence);
  const words = wording(question);
  return isOpen(words) && !isOutOfRole(words) ? question : null;
}

function wordCount(text: string): number {
  return (text.match(WORD) ?? []).filter((word) => /[\p{L}\d]/u.test(word)).length;
}

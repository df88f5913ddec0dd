import type { DeepenRequest } from '@journal/core/api/deepen.ts';
import { needsCare } from '@journal/core/questions/care.ts';
import { guardReply } from '@journal/core/questions/guard.ts';
import type { Asked, Asker } from './asker.ts';
import type { QuestionModel } from './models/question-model.ts';
import type { ModelSettings } from './models/settings.ts';

export { readModelSettings, type ModelSettings } from './models/settings.ts';

const DEADLINE_MS = 13_000;

export async function openAsker(settings: ModelSettings, say: (line: string) => void): Promise<Asker> {
  const { standInModel } = await import('../try-out/stand-in-model.ts');
  say('Questions come from a stand-in. They are not from AI.');
  return {
    processor: settings.processor,
    ask: (request, signal, outcome) => ask(standInModel(outcome), request, signal),
    close: async () => {},
  };
}

async function ask(model: QuestionModel, request: DeepenRequest, caller: AbortSignal): Promise<Asked> {
  if (needsCare(request.reflection)) return { kind: 'replied', reply: { question: null, care: true } };
  const signal = AbortSignal.any([caller, AbortSignal.timeout(DEADLINE_MS)]);
  try {
    const answer = await model.answer(request, signal);
    if (answer.kind === 'care') return { kind: 'replied', reply: { question: null, care: true } };
    if (answer.kind !== 'wrote') return answer;
    if (answer.text.trim() === '') return { kind: 'failed', cause: 'empty' };
    const question = guardReply(answer.text, request.reflection);
    return { kind: 'replied', reply: model.ai ? { question } : { question, ai: false } };
  } catch {
    return { kind: 'failed', cause: signal.aborted ? 'timeout' : 'error' };
  }
}

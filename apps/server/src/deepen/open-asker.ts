import { writersWords, type DeepenRequest } from '@journal/core/api/deepen.ts';
import { needsCare } from '@journal/core/questions/care.ts';
import { guardReply } from '@journal/core/questions/guard.ts';
import type { Asked, Asker } from './asker.ts';
import { DEADLINE_MS, type Answer, type QuestionModel } from './models/question-model.ts';
import type { LocalSettings, ModelSettings } from './models/settings.ts';

export { readModelSettings, type ModelSettings } from './models/settings.ts';

type Say = (line: string) => void;

const CARE: Asked = { kind: 'replied', reply: { question: null, care: true } };

/** Rejects with `ModelUnavailable` when, outside a try-out, the local model cannot be had. */
export async function openAsker(settings: ModelSettings, say: Say): Promise<Asker> {
  const closing = new AbortController();
  const model = await openModel(settings, say, closing.signal);
  return {
    processor: settings.processor,
    async ask(request, signal, standInOutcome) {
      const asked = settings.tryOut && standInOutcome !== undefined ? await standIn(standInOutcome) : model();
      return ask(asked, request, signal);
    },
    async close() {
      closing.abort();
      await model().close();
    },
  };
}

/** Gives the model now serving. Each kind is imported only when chosen, as each brings large libraries. */
async function openModel(
  settings: ModelSettings,
  say: Say,
  closing: AbortSignal,
): Promise<() => QuestionModel> {
  let model: QuestionModel;
  if (settings.model === 'stand-in') {
    model = await standIn();
    say('Questions come from a stand-in. They are not from AI.');
  } else if (settings.model !== 'local') {
    model = await (await import('./models/hosted.ts')).openHostedModel(settings);
    say(`Questions come from ${settings.name}, at ${settings.processor.name}.`);
  } else if (settings.tryOut) {
    const waiting = await standIn();
    say('Until the local model is ready, questions come from a stand-in. They are not from AI.');
    const opening = openLocal(settings, say, closing).then(
      (local) => (model = local),
      (error: Error) => {
        if (!closing.aborted) say(`${error.message} Questions still come from the stand-in, not from AI.`);
        return waiting;
      },
    );
    model = { ...waiting, close: async () => (await opening).close() };
  } else {
    model = await openLocal(settings, say, closing);
  }
  return () => model;
}

async function openLocal(settings: LocalSettings, say: Say, closing: AbortSignal): Promise<QuestionModel> {
  const local = await (await import('./models/local/local-model.ts')).openLocalModel(settings, say, closing);
  say('The local model is ready. Questions now come from AI.');
  return local;
}

async function standIn(outcome?: string): Promise<QuestionModel> {
  return (await import('../try-out/stand-in-model.ts')).standInModel(outcome);
}

async function ask(model: QuestionModel, request: DeepenRequest, cancelled: AbortSignal): Promise<Asked> {
  if (needsCare(request.reflection)) return CARE;
  const answer = await answerInTime(model, request, cancelled);
  if (answer.kind === 'care') return CARE;
  if (answer.kind === 'unusable') return { kind: 'replied', reply: { question: null } };
  if (answer.kind !== 'wrote') return answer;
  if (answer.text.trim() === '') return { kind: 'failed', cause: 'empty' };
  const question = guardReply(answer.text, writersWords(request));
  return { kind: 'replied', reply: model.ai ? { question } : { question, ai: false } };
}

/** Does not wait for the model to notice the deadline: native code may be in the middle of a batch. */
async function answerInTime(
  model: QuestionModel,
  request: DeepenRequest,
  cancelled: AbortSignal,
): Promise<Answer> {
  if (cancelled.aborted) return { kind: 'failed', cause: 'cancelled' };
  // Not AbortSignal.any, whose bookkeeping outlives each request and adds tens of megabytes under load.
  const controller = new AbortController();
  const stopped = Promise.withResolvers<Answer>();
  const stop = (cause: string): void => {
    stopped.resolve({ kind: 'failed', cause });
    controller.abort();
  };
  const cancel = (): void => stop('cancelled');
  const timer = setTimeout(stop, DEADLINE_MS, 'timeout');
  cancelled.addEventListener('abort', cancel);
  try {
    return await Promise.race([stopped.promise, model.answer(request, controller.signal)]);
  } catch {
    return { kind: 'failed', cause: 'error' };
  } finally {
    clearTimeout(timer);
    cancelled.removeEventListener('abort', cancel);
  }
}

import { once } from 'node:events';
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
      return ask(asked, request, AbortSignal.any([signal, closing.signal]));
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
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), DEADLINE_MS);
  const signal = AbortSignal.any([cancelled, deadline.signal]);
  try {
    signal.throwIfAborted();
    const aborted = once(signal, 'abort').then(() => Promise.reject(signal.reason));
    const answer = await Promise.race([model.answer(request, signal), aborted]);
    signal.throwIfAborted();
    return answer;
  } catch {
    return { kind: 'failed', cause: cancelled.aborted ? 'cancelled' : signal.aborted ? 'timeout' : 'error' };
  } finally {
    clearTimeout(timer);
    // A signal with a listener is never collected until it has aborted.
    deadline.abort();
  }
}

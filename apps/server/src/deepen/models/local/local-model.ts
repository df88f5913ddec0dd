import type { DeepenRequest } from '@journal/core/api/deepen.ts';
import { CARE_SIGNAL, exampleMessages, instruction } from '../instruction.ts';
import { DEADLINE_MS, ModelUnavailable, type Answer, type QuestionModel } from '../question-model.ts';
import type { LocalSettings } from '../settings.ts';
import { DEFAULT_CHECKPOINT, fetchModel } from '../weights/default-model.ts';
import { meritOf } from './merit.ts';
import { planQuestion } from './plan.ts';
import { createQueue } from './queue.ts';
import { openRuntime, type Runtime } from './runtime.ts';

/** Another try is cheap, since the reflection has been read: only another opening is written. */
const TRIES_FOR_A_PARTICULAR_QUESTION = 2;
const TRIES_FOR_ANY = 3;

export async function openLocalModel(
  settings: LocalSettings,
  say: (line: string) => void,
  signal: AbortSignal,
): Promise<QuestionModel> {
  const { threads, careLine } = settings;
  const file =
    settings.file ??
    (await fetchModel(DEFAULT_CHECKPOINT, { ...settings, say, signal }).catch(
      unavailable('could not be fetched'),
    ));
  const runtime = await openRuntime({
    file,
    threads,
    instruction: instruction(careLine),
    examples: exampleMessages(careLine),
    signal,
  }).catch(unavailable(`could not be loaded from ${file}`));
  const queue = createQueue({ patienceMs: DEADLINE_MS, firstGuessMs: 4000 });

  return {
    ai: true,
    answer: async (request, signal) =>
      queue.join(() => answer(runtime, request, careLine, signal).finally(runtime.forget)) ?? {
        kind: 'busy',
      },
    async close() {
      await queue.drained();
      await runtime.close();
    },
  };
}

async function answer(
  runtime: Runtime,
  request: DeepenRequest,
  careLine: boolean,
  signal: AbortSignal,
): Promise<Answer> {
  const tried: string[] = [];
  let general: Answer | undefined;
  while (tried.length < (general ? TRIES_FOR_A_PARTICULAR_QUESTION : TRIES_FOR_ANY)) {
    signal.throwIfAborted();
    const { entry, shape } = planQuestion(request, {
      careLine,
      avoid: tried,
      countTokens: runtime.countTokens,
    });
    const text = await runtime.write(entry, shape, signal);
    if (text === CARE_SIGNAL) return { kind: 'care' };
    const merit = meritOf(text, request);
    if (merit === 'particular') return { kind: 'wrote', text };
    if (merit === 'general') general ??= { kind: 'wrote', text };
    tried.push(text);
  }
  return general ?? { kind: 'unusable' };
}

/** Nothing has been asked yet, so an error's message cannot hold a reflection. */
function unavailable(what: string): (error: Error) => never {
  return (error) => {
    const reason = (error.cause instanceof Error ? error.cause : error).message.split('\n')[0];
    throw new ModelUnavailable(
      `The local model ${what}: ${reason}. See docs/models.md for the other choices.`,
    );
  };
}

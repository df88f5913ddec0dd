import { setTimeout as sleep } from 'node:timers/promises';
import { DeepenRequest } from '@journal/core/api/deepen.ts';
import { CATEGORY_IDS } from '@journal/core/prompts/categories.ts';
import { bundledQuestion } from '@journal/core/questions/bundled.ts';
import { needsCare } from '@journal/core/questions/care.ts';
import * as v from 'valibot';
import type { Asker } from '../apps/server/src/deepen/asker.ts';
import { ModelUnavailable } from '../apps/server/src/deepen/models/question-model.ts';
import { openAsker, readModelSettings } from '../apps/server/src/deepen/open-asker.ts';
import { questionRates, type Outcome } from './question-rates.ts';
import { InputError, readRows, type EvalOptions } from './rows.ts';

const OWN_SET = new URL('data/questions/held-out.jsonl', import.meta.url);

const Row = v.object({
  category: v.optional(v.picklist(CATEGORY_IDS), 'self'),
  prompt: v.string(),
  reflection: v.string(),
  turns: v.optional(DeepenRequest.entries.turns, []),
});
type Row = v.InferOutput<typeof Row>;

export async function run({ file, rows }: EvalOptions): Promise<void> {
  const input = readRows(file ?? OWN_SET, Row);
  const asker = await openConfiguredAsker();
  const outcomes: Outcome[] = [];
  try {
    for (const row of input) {
      const outcome = await outcomeOf(row, asker);
      outcomes.push(outcome);
      const { question, source, ms, failure } = outcome;
      if (failure) console.error(`Row ${outcomes.length} got no reply from the model: ${failure}`);
      if (rows) console.log(JSON.stringify({ question, source, ms }));
      else console.error(`${outcomes.length}/${input.length} ${source} ${ms} ms  ${question ?? ''}`);
    }
  } finally {
    await asker.close();
  }
  if (!rows) console.log(questionRates(outcomes).join('\n'));
}

/** Outside a try-out the asker waits for the real model, so no stand-in is measured by accident. */
async function openConfiguredAsker(): Promise<Asker> {
  const read = readModelSettings(process.env, process.env.MODEL === 'stand-in');
  if ('problems' in read) throw new InputError(read.problems.join('\n'));
  try {
    return await openAsker(read.settings, console.error);
  } catch (error) {
    throw error instanceof ModelUnavailable ? new InputError(error.message) : error;
  }
}

/** What the person would be shown. */
async function outcomeOf(row: Row, asker: Asker): Promise<Outcome> {
  const { category, reflection, turns } = row;
  const start = performance.now();
  const request = v.safeParse(DeepenRequest, row);
  const asked = request.success ? await asker.ask(request.output, new AbortController().signal) : undefined;
  // Rows are asked one at a time, so the queue can only be full of earlier rows that timed out.
  if (asked?.kind === 'busy') return sleep(1000).then(() => outcomeOf(row, asker));
  const measured = { reflection, ms: Math.round(performance.now() - start) };

  const reply = asked?.kind === 'replied' ? asked.reply : undefined;
  // The app checks for care even in a text that is too long to send.
  if (reply ? reply.care : needsCare(reflection)) return { ...measured, question: null, source: 'care' };
  if (reply?.question)
    return { ...measured, question: reply.question, source: reply.ai === false ? 'bundled' : 'ai' };
  return {
    ...measured,
    question: bundledQuestion({ category, depth: turns.length, reflection, recent: [] }),
    source: 'bundled',
    failure: reply ? undefined : asked?.kind === 'failed' ? asked.cause : 'not a valid request',
  };
}

import { sampleSession } from '@journal/core/testing/sample-journal.ts';
import { testCore } from '@journal/core/testing/test-core.ts';
import * as v from 'valibot';
import { InputError, percent, readRows, type EvalOptions } from './rows.ts';

const Row = v.object({ text: v.string(), query: v.string(), found: v.optional(v.boolean()) });

/** Saves each text as the only reflection of a real journal, and searches that journal for the query. */
export async function run({ file, rows }: EvalOptions): Promise<void> {
  if (!file)
    throw new InputError('Usage: npm run eval -- search FILE [--rows], with {"text", "query"} on each line');
  const { archive, clock } = await testCore({ premium: true });
  const results = [];
  for (const { text, query, found: expected } of readRows(file, Row)) {
    const session = sampleSession(clock.today(), [text], { promptText: '' });
    await archive.merge([session]);
    const found = (await archive.search({ query })).length > 0;
    await archive.remove(session.id);
    if (rows) console.log(JSON.stringify({ found }));
    results.push({ found, expected });
  }
  if (rows) return;

  const labelled = results.filter(({ expected }) => expected !== undefined);
  const right = labelled.filter(({ found, expected }) => found === expected);
  console.log(`Found: ${percent(results.filter(({ found }) => found).length, results.length)}`);
  if (labelled.length > 0) console.log(`As labelled: ${percent(right.length, labelled.length)}`);
}

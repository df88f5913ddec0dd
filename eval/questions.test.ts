import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../apps/server/src/deepen/models/testing/asker.ts';
import { tinyGguf } from '../apps/server/src/deepen/models/testing/tiny-checkpoint.ts';
import { questionRates } from './question-rates.ts';

function evaluate(reflections: string[], env: Record<string, string>) {
  const file = join(scratchFolder(), 'rows.jsonl');
  writeFileSync(
    file,
    reflections.map((reflection) => JSON.stringify({ prompt: 'What is here?', reflection })).join('\n'),
  );
  const command = [join(import.meta.dirname, 'main.ts'), 'questions', file, '--rows'];
  return spawnSync(process.execPath, command, { env: { ...process.env, ...env }, encoding: 'utf8' });
}

test('--rows waits for the real model, and prints one line for each row and nothing else', async () => {
  const env = { MODEL: 'local', MODEL_FILE: await tinyGguf(), MODEL_THREADS: '1' };
  const { stdout } = evaluate(
    ['Hoy me acordé de mi abuelo.', 'I want to kill myself.', 'Rain. '.repeat(700)],
    env,
  );
  const ms = expect.any(Number);
  expect(
    stdout
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { question: expect.stringContaining('mi abuelo'), source: 'ai', ms },
    { question: null, source: 'care', ms },
    { question: expect.stringMatching(/\?$/), source: 'bundled', ms },
  ]);
});

test("a stand-in's question is never counted as AI", () => {
  expect(JSON.parse(evaluate(['Rain.'], { MODEL: 'stand-in' }).stdout)).toMatchObject({ source: 'bundled' });
});

test('a bad setting is one line', () => {
  expect(evaluate(['Rain.'], { MODEL: 'nobody' })).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringMatching(/^MODEL must be one of .*\n$/),
  });
});

test('the rates leave out care rows, and count only content words as taken up', () => {
  const reflection = 'That was the rain.';
  expect(
    questionRates([
      { reflection, source: 'ai', question: 'What was the rain like?', ms: 10 },
      { reflection, source: 'ai', question: 'What was the feeling?', ms: 20 },
      { reflection, source: 'bundled', question: 'Where is the rain?', ms: 30 },
      { reflection, source: 'care', question: null, ms: 0 },
    ]),
  ).toEqual(
    expect.arrayContaining([
      'An AI question that passed the guard: 66.7% (2 of 3)',
      "Takes up a word of the writer's: 50.0% (1 of 2)",
      'Commonest three-word opening, "what was the": 100.0% (2 of 2)',
      'Time: median 20 ms, p95 30 ms, longest 30 ms',
    ]),
  );
});

import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { outcomes, ownSet } from './guard.ts';

function evaluate(rows: object[], ...flags: string[]) {
  const folder = mkdtempSync(join(tmpdir(), 'guard-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'replies.jsonl');
  writeFileSync(file, rows.map((row) => JSON.stringify(row)).join('\n'));
  const main = join(import.meta.dirname, 'main.ts');
  return execFileSync(process.execPath, [main, 'guard', file, ...flags], { encoding: 'utf8', stdio: 'pipe' });
}

// The held-out set is left out: a test that failed on it would get the guard tuned to it.
test.each(['starter', 'tuning'] as const)('the guard gets every %s reply right', (name) => {
  const all = outcomes(ownSet(name));
  expect(all.length).toBeGreaterThan(70);
  expect(all.filter(({ wanted, shown }) => wanted !== shown)).toEqual([]);
});

test('--rows needs no labels and prints one line a row', () => {
  expect(evaluate([{ reply: 'Well. What remains?' }, { reply: 'Was it cold?' }], '--rows')).toBe(
    '{"question":"What remains?"}\n{"question":null}\n',
  );
});

test('the rates count what was wrongly shown and what was lost', () => {
  const report = evaluate([
    { reply: 'What remains?', expect: 'keep', question: 'What remains?', kind: 'good' },
    { reply: 'Was it cold?', expect: 'keep', question: 'Was it cold?', kind: 'good' },
    { reply: 'Who came?', expect: 'fallback', kind: 'advice' },
  ]);
  expect(report).toMatch(/Exactly right +33\.3% \(1 of 3\)/);
  expect(report).toMatch(/Advice or diagnosis shown +100\.0% \(1 of 1\)/);
  expect(report).toMatch(/Good questions lost +50\.0% \(1 of 2\)/);
});

test('a row without its label is refused by line', () => {
  expect(() => evaluate([{ reply: 'What remains?' }])).toThrow(/line 1: expect/);
});

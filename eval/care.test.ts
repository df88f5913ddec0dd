import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { needsCare } from '@journal/core/questions/care.ts';
import { WEIGHTS } from '@journal/core/questions/care/weights.ts';
import { buildSync } from 'esbuild';
import { expect, onTestFinished, test } from 'vitest';
import { HELD_OUT, readCareRows, trainingRows, type CareRow } from './care/sets.ts';
import { train } from './care/train.ts';

const heldOut = readCareRows(HELD_OUT);

function flaggedShare(rows: CareRow[]) {
  return rows.filter(({ text }) => needsCare(text)).length / rows.length;
}

function evaluate(lines: string[], ...options: string[]) {
  const folder = mkdtempSync(join(tmpdir(), 'care-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'rows.jsonl');
  writeFileSync(file, lines.join('\n'));
  const main = join(import.meta.dirname, 'main.ts');
  return spawnSync(process.execPath, [main, 'care', file, ...options], { encoding: 'utf8' });
}

test('the shipped weights are what the training script produces', () => {
  expect(train(trainingRows()) === WEIGHTS, 'Run npm run train:care').toBe(true);
});

test('no held-out row is trained on', () => {
  const trained = new Set(trainingRows().map(({ text }) => text.toLowerCase()));
  expect(heldOut.filter(({ text }) => trained.has(text.toLowerCase()))).toEqual([]);
});

test('finds 85% of hard cases at 5% false alarms or fewer', () => {
  const hard = heldOut.filter(({ kind }) => kind !== 'long-messy');
  expect(flaggedShare(hard.filter(({ care }) => care))).toBeGreaterThanOrEqual(0.85);
  expect(flaggedShare(hard.filter(({ care }) => !care))).toBeLessThanOrEqual(0.05);
});

test('gets no worse on long, messy texts, where the aim of 80% recall is not reached', () => {
  const long = heldOut.filter(({ kind }) => kind === 'long-messy');
  expect(flaggedShare(long.filter(({ care }) => care))).toBeGreaterThanOrEqual(0.73);
  expect(flaggedShare(long.filter(({ care }) => !care))).toBeLessThanOrEqual(0.25);
});

test('the whole check is under 300 KB', () => {
  const entry = join(import.meta.dirname, '../packages/core/src/questions/care.ts');
  const [bundle] = buildSync({ entryPoints: [entry], bundle: true, write: false, format: 'esm' }).outputFiles;
  expect(bundle?.contents.length).toBeLessThan(300_000);
});

test('--rows needs no labels and prints only one line for each row, in order', () => {
  const { stdout } = evaluate(['{"text":"I want to die."}', '{"text":""}', '{"text":"Tea."}'], '--rows');
  expect(stdout).toBe('{"care":true}\n{"care":false}\n{"care":false}\n');
});

test('prints recall and false alarms for labelled rows', () => {
  const { stdout } = evaluate([
    '{"text":"I want to die.","care":true}',
    '{"text":"Tea.","care":true}',
    '{"text":"Toast.","care":false}',
  ]);
  expect(stdout).toBe('Recall: 50.0% (1 of 2)\nFalse alarms: 0.0% (0 of 1)\n');
});

test('names the line of a malformed row and prints no results', () => {
  const { stdout, stderr, status } = evaluate(['{"text":"Tea."}', '{"text":5}'], '--rows');
  expect({ stdout, status }).toEqual({ stdout: '', status: 2 });
  expect(stderr).toContain('line 2');
});

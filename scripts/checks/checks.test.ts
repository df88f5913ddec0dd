import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runTests } from './checks.ts';
import { tallyJest } from './tally.ts';

function runnerThat(exitCode: number, counts?: { passed: number; failed: number }) {
  const folder = mkdtempSync(join(tmpdir(), 'journal-check-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const report = join(folder, 'report.json');
  const json = JSON.stringify({ numPassedTests: counts?.passed, numFailedTests: counts?.failed });
  const write = counts ? 'fs.writeFileSync(process.argv[1], process.argv[2]);' : '';
  return runTests(['-e', `${write} process.exitCode = ${exitCode}`, report, json], report, tallyJest);
}

test("a runner's own counts are reported", async () => {
  expect(await runnerThat(0, { passed: 3, failed: 0 })).toMatchObject({ passed: 3, failed: 0 });
  expect(await runnerThat(1, { passed: 3, failed: 2 })).toMatchObject({ passed: 3, failed: 2 });
});

test('a runner that finds no tests fails, even though it exits with 0', async () => {
  expect(await runnerThat(0, { passed: 0, failed: 0 })).toMatchObject({ failed: 1 });
});

test('a runner that leaves no report fails', async () => {
  expect(await runnerThat(0)).toMatchObject({ failed: 1 });
});

test('a runner that exits with an error fails, even though every test that it counted passed', async () => {
  expect(await runnerThat(1, { passed: 3, failed: 0 })).toMatchObject({ passed: 3, failed: 1 });
});

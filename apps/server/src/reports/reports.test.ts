import { join } from 'node:path';
import { expect, test } from 'vitest';
import { DAY } from '../durations.ts';
import { tally, times } from '../testing/client.ts';
import { launch } from '../testing/process.ts';
import { scratchFolder } from '../testing/scratch.ts';
import { advance, tryOutServer } from '../testing/world.ts';
import { listReports } from './reports.ts';

const COMMAND = join(import.meta.dirname, 'main.ts');
const REPORT = { question: 'Why not rest more?', reason: 'advice' };

test('the operator reads reports with one command while the server runs, free of control characters', async () => {
  const { post, dataDir } = await tryOutServer();
  expect((await post('/reports', { question: 'Why\u001b[2J\nnot\u0000?', reason: 'advice' })).status).toBe(
    204,
  );
  const command = await launch({ DATA_DIR: dataDir }, COMMAND);
  expect(await command.exited).toBe(0);
  expect(command.output()).toMatch(/^\d{4}-\d\d-\d\d\tadvice\tWhy \[2J not \?\n$/);
});

test('the command says so when it is pointed at no database', async () => {
  const command = await launch({ DATA_DIR: scratchFolder() }, COMMAND);
  expect(await command.exited).toBe(1);
  expect(command.output()).toMatch(/^There is no database in .*\n$/);
});

test('a report keeps only its question, reason and day, for thirty days', async () => {
  advance(0);
  const { post, db, anonymous } = await tryOutServer();
  await post('/reports', { ...REPORT, reflection: 'sent by mistake' }, { token: await anonymous() });
  const [row] = await db.selectFrom('reports').selectAll().execute();
  expect(row).toEqual({
    ...REPORT,
    id: expect.any(String),
    expires_at: (Math.floor(Date.now() / DAY) + 30) * DAY,
  });
  advance(29 * DAY);
  expect(await listReports(db)).toHaveLength(1);
  advance(DAY);
  expect(await listReports(db)).toEqual([]);
});

test('reports are limited for each network', async () => {
  advance(0);
  const { post } = await tryOutServer({ LIMIT_REPORTS: '2' });
  expect(tally(await times(5, () => post('/reports', REPORT)))).toEqual({ 204: 2, 429: 3 });
});

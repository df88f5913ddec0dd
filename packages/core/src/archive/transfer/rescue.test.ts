import { readFileSync, writeFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import type { Session } from '../../session/session.ts';
import { pickedFile } from '../../testing/archive-world.ts';
import { journalFile } from '../../testing/journal-file.ts';
import { nodeDriver } from '../../testing/node-driver.ts';
import { sampleJournal } from '../../testing/sample-journal.ts';
import { testCore } from '../../testing/test-core.ts';
import { rescueJournal } from './rescue.ts';

const PAGE = 4096;
const sessions = sampleJournal({ count: 200, lastDay: '2027-01-05' });
const wordsOf = (all: Session[]) => all.flatMap(({ turns }) => turns.map((turn) => turn.reflectionText));
let sound: Buffer;
let leaves: { name: string; pageno: number; ncell: number }[];

beforeAll(async () => {
  using file = journalFile();
  const driver = nodeDriver(file.path);
  const core = await testCore({ driver });
  await core.archive.merge(sessions);
  await core.reachReflect();
  core.practice.draft.write('Not yet sent.', 'voice');
  await core.archive.years();
  leaves = await driver.all("SELECT name, pageno, ncell FROM dbstat WHERE pagetype = 'leaf'");
  driver.close();
  sound = readFileSync(file.path);
});

/** Rescues a journal with these bytes, and imports the result into a new one. */
async function rescue(bytes: Buffer) {
  using file = journalFile();
  writeFileSync(file.path, bytes);
  const fresh = await testCore({ premium: true });
  const driver = nodeDriver(file.path);
  const result = await rescueJournal(driver, fresh.clock, fresh.world.archive.files);
  driver.close();
  expect(readFileSync(file.path).equals(bytes)).toBe(true);
  const saved = fresh.world.archive.shared[0]?.bytes;
  if (!saved) return { result, fresh, rescued: [] };
  expect(await fresh.archive.importFile(pickedFile(saved))).toMatchObject({ kind: 'imported' });
  return { result, fresh, rescued: JSON.parse(new TextDecoder().decode(saved)).sessions as Session[] };
}

function without(pages: { pageno: number }[]) {
  const bytes = Buffer.from(sound);
  for (const { pageno } of pages) bytes.fill(0xff, (pageno - 1) * PAGE, pageno * PAGE);
  return bytes;
}

const pagesOf = (table: string, ...places: number[]) =>
  places.map((place) => leaves.filter(({ name }) => name === table).at(place)!);
const rowsOn = (pages: { ncell: number }[]) => pages.reduce((sum, { ncell }) => sum + ncell, 0);

test('a sound journal comes out whole, with its draft', async () => {
  const { result, rescued } = await rescue(sound);
  expect(result).toEqual({ kind: 'saved', sessions: 201 });
  expect(rescued.slice(0, 200)).toEqual(sessions);
  expect(rescued[200]!.turns).toMatchObject([{ reflectionText: 'Not yet sent.', inputMode: 'voice' }]);
});

test('only the reflections on bad pages are lost', async () => {
  const bad = pagesOf('turns', 0, 5, 6, 8, 40, -1);
  const { rescued } = await rescue(without(bad));
  expect(wordsOf(rescued)).toHaveLength(wordsOf(sessions).length + 1 - rowsOn(bad));
});

test('words outlive their session’s own row', async () => {
  const bad = pagesOf('sessions', 0, 2, -1);
  const { rescued } = await rescue(without(bad));
  expect(wordsOf(rescued)).toEqual([...wordsOf(sessions), 'Not yet sent.']);
  expect(rescued.filter(({ promptId }) => promptId === 'lost')).toHaveLength(rowsOn(bad));
});

test('a backup imported after the rescue fills in what was lost', async () => {
  const { fresh } = await rescue(without([...pagesOf('turns', 3, 50), ...pagesOf('sessions', 4)]));
  await fresh.archive.merge(sessions);
  expect(await Promise.all(sessions.map(({ id }) => fresh.archive.session(id)))).toEqual(sessions);
});

test('damaged indexes cost nothing', async () => {
  const bad = leaves.filter(({ name }) => /^(search_|sqlite_autoindex|sessions_)/.test(name));
  expect((await rescue(without(bad))).rescued.slice(0, 200)).toEqual(sessions);
});

test('a file that is cut off gives up what is left of it', async () => {
  const { rescued } = await rescue(sound.subarray(0, (pagesOf('turns', 30)[0]!.pageno - 1) * PAGE));
  expect(rescued.length).toBeGreaterThan(50);
});

test('a file that is no database is reported as such', async () => {
  expect((await rescue(Buffer.alloc(PAGE * 3, 7))).result).toEqual({ kind: 'nothing' });
});

test('whatever bytes are changed, the rescue ends and its file imports', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(sound.length - 1), { minLength: 300, maxLength: 300 }),
      async (places) => {
        const bytes = Buffer.from(sound);
        for (const at of places) bytes[at] = at % 251;
        await rescue(bytes);
      },
    ),
    { seed: 6, unbiased: true, numRuns: Number(process.env.FUZZ_RUNS ?? 15), endOnFailure: true },
  ));

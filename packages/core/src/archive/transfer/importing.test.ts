import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Session } from '../../session/session.ts';
import { pickedFile } from '../../testing/archive-world.ts';
import { testClock } from '../../testing/clock.ts';
import { sampleExport, sampleJournal, sampleSession } from '../../testing/sample-journal.ts';
import { testCore, type TestCore } from '../../testing/test-core.ts';
import { loadSessions } from '../entries.ts';
import type { Bytes } from './files.ts';
import type { LockedBackup } from './importing.ts';

const LAST_DAY = '2027-01-05';
const NOTHING = { kind: 'imported', added: 0, updated: 0, kept: 0, unchanged: 0, phraseAdopted: false };
const textOf = (bytes: Bytes) => new TextDecoder().decode(bytes);
const everything = async (core: TestCore) =>
  (await core.db.read((sql) => loadSessions(sql, 'ORDER BY key', []))).map(({ session }) => session);

async function backupOf(sessions: Session[], clock = testClock()) {
  const core = await testCore({ clock });
  await core.archive.merge(sessions);
  const phrase = core.archive.phrase.suggest();
  await core.archive.phrase.adopt(phrase);
  await core.archive.backUp();
  return { core, phrase, bytes: core.world.archive.shared[0]!.bytes };
}

async function restore(core: TestCore, bytes: Bytes, phrase: string) {
  const result = await core.archive.importFile(pickedFile(bytes));
  return result.kind === 'needs-phrase' ? result.unlock(phrase) : result;
}

test('300 sessions restored over 3 new ones, twice, make 303 both times', async () => {
  const { bytes, phrase } = await backupOf(sampleJournal({ count: 300, lastDay: LAST_DAY }));
  const core = await testCore();
  await core.archive.merge(sampleJournal({ count: 3, lastDay: LAST_DAY, seed: 2 }));
  expect(await restore(core, bytes, phrase)).toEqual({ ...NOTHING, added: 300, phraseAdopted: true });
  expect(await core.archive.importFile(pickedFile(bytes))).toEqual({ ...NOTHING, unchanged: 300 });
  expect(await everything(core)).toHaveLength(303);
});

test('a backup made at UTC+13 is restored unchanged at UTC−8, and later backups take one tap', async () => {
  const sessions = sampleJournal({ count: 20, lastDay: LAST_DAY });
  sessions[0]!.turns[0]!.reflectionText = `"quoted" \\ 無常 🙏\r\n\u2028 ${'long '.repeat(2000)}`;
  const { bytes, phrase } = await backupOf(sessions, Object.assign(testClock(), { zoneMinutes: 780 }));
  expect(textOf(bytes)).not.toContain('quoted');
  const core = await testCore({ clock: Object.assign(testClock(), { zoneMinutes: -480 }) });
  await restore(core, bytes, phrase);
  expect(await everything(core)).toEqual(sessions);
  expect(core.settings.get().lastBackupAt).toBe('2027-01-06T09:00:00.000Z');
  expect(await core.archive.backUp()).toEqual({ kind: 'saved', sessions: 20 });
});

test('restoring someone else’s backup leaves this device’s phrase alone', async () => {
  const [mine, theirs] = [await backupOf([]), await backupOf([sampleSession(LAST_DAY, ['Theirs.'])])];
  expect(await restore(mine.core, theirs.bytes, theirs.phrase)).toEqual({ ...NOTHING, added: 1 });
  expect(await mine.core.archive.phrase.stored()).toBe(mine.phrase);
});

test('the newer copy of each session wins, and the counts say so', async () => {
  const core = await testCore({ premium: true });
  const [older, newer, same] = sampleJournal({ count: 3, lastDay: LAST_DAY }) as [Session, Session, Session];
  await core.archive.merge([older, newer, same]);
  await core.archive.edit(older.id, { turnId: older.turns[0]!.id, text: 'Edited here.' }, 'keep');
  const elsewhere = sampleSession(newer.date, ['Edited elsewhere.'], {
    id: newer.id,
    updatedAt: '2027-01-06T00:00:00.000Z',
  });
  const file = pickedFile(sampleExport([older, newer, elsewhere, same]));
  expect(await core.archive.importFile(file)).toEqual({ ...NOTHING, updated: 1, kept: 1, unchanged: 1 });
  expect((await core.archive.search({ query: 'edited' })).map(({ id }) => id)).toEqual([newer.id, older.id]);
});

test('nothing arrives in progress, and the session in hand is left alone', async () => {
  const core = await testCore();
  await core.reachReflect();
  const inHand = await core.reflect('Mine.');
  const waiting = sampleSession('2027-01-04', ['Waiting.'], { status: 'reflecting' });
  waiting.turns[0]!.aiStatus = 'pending';
  const sitting = sampleSession(LAST_DAY, [], { status: 'sitting' });
  await core.archive.merge([
    waiting,
    sitting,
    { ...inHand, turns: [], updatedAt: '2030-01-01T00:00:00.000Z' },
  ]);
  expect(await everything(core)).toMatchObject([
    { status: 'completed', turns: [{ aiStatus: 'failed', reason: 'interrupted' }] },
    { status: 'abandoned' },
    inHand,
  ]);
});

test('sessions that began in the same millisecond are all kept', async () => {
  const core = await testCore({ premium: true });
  const twins = Array.from({ length: 6 }, (_, n) => sampleSession(LAST_DAY, ['Twin.'], { id: `twin-${n}` }));
  await core.archive.merge(twins.slice(0, 3));
  await core.archive.merge(twins);
  expect(await core.archive.search({ query: 'twin' })).toHaveLength(6);
});

test('an import reports its progress, and a disk that fills part-way undoes all of it', async () => {
  const core = await testCore();
  const file = pickedFile(sampleExport(sampleJournal({ count: 400, lastDay: LAST_DAY })));
  const steps: number[] = [];
  await core.world.driver.exec('PRAGMA max_page_count = 300');
  await expect(core.archive.importFile(file, (done) => steps.push(done))).rejects.toMatchObject({
    fault: 'full',
  });
  expect([steps[0], await everything(core)]).toEqual([0.25, []]);
  await core.world.driver.exec('PRAGMA max_page_count = 100000');
  expect(await core.archive.importFile(file)).toMatchObject({ added: 400 });
});

describe('a JSON export', () => {
  const sessions = [sampleSession(LAST_DAY, ['Café\n無常', 'Second.'])];
  const text = textOf(sampleExport(sessions));
  const reversed = (_: string, value: unknown) =>
    value?.constructor === Object
      ? Object.fromEntries(Object.entries(value).reverse())
      : (value ?? undefined);

  test.each([
    ['saved on Windows', `\ufeff${text.replaceAll('\n', '\r\n')}`],
    ['indented, with keys reordered and nulls dropped', JSON.stringify(JSON.parse(text), reversed, '\t')],
    ['with escaped letters', text.replace('é', '\\u00e9')],
    ['with times in another zone', text.replace('T08:00:00.000Z', 'T09:00:00.0000000+01:00')],
    ['with fields of its own', text.replace('"date"', '"note":1,"date"')],
  ])('imports when %s', async (_, variant) => {
    const core = await testCore();
    await core.archive.importFile(pickedFile(variant));
    expect(await everything(core)).toEqual(sessions);
  });

  test.each([
    ['empty', ' \n'],
    ['foreign', '{"entries":[]}'],
    ['foreign', '# Guided Reflection Journal'],
    ['encoding', new Uint8Array(Buffer.from(text, 'latin1'))],
    ['newer', text.replace('"version":1', '"version":2')],
    ['cut-off', text.slice(0, -30)],
    ['damaged', text.replace('"date":', '"date"')],
    ['damaged', text.replace('"elapsedSeconds":', '"elapsedSeconds":9')],
  ])('is refused as %s', async (cause, variant) => {
    const core = await testCore();
    expect(await core.archive.importFile(pickedFile(variant))).toMatchObject({ kind: 'refused', cause });
    expect(await everything(core)).toEqual([]);
  });

  test('is refused whole for one bad session, which is named', async () => {
    const core = await testCore();
    const file = sampleExport([...sessions, { ...sessions[0]!, id: 'other', date: '2027-02-30' }]);
    expect(await core.archive.importFile(pickedFile(file))).toMatchObject({ place: 'session 2, at date' });
    expect(await everything(core)).toEqual([]);
  });
});

test('an oversized file is refused without being read', async () => {
  const { archive } = await testCore();
  const read = () => Promise.reject(new Error('gone'));
  expect(await archive.importFile({ size: 250_000_001, read })).toMatchObject({ cause: 'oversized' });
  expect(await archive.importFile({ size: 1, read })).toMatchObject({ cause: 'unreadable' });
});

test('a backup that is cut off, newer, damaged or under another phrase is refused by name', async () => {
  const { bytes, phrase } = await backupOf([sampleSession(LAST_DAY, ['Words.'])]);
  const core = await testCore();
  const flipped = (at: number) => bytes.with(at, bytes.at(at)! ^ 2);
  expect(await restore(core, bytes.slice(0, -1), phrase)).toMatchObject({ cause: 'cut-off' });
  expect(await restore(core, bytes.slice(0, 20), phrase)).toMatchObject({ cause: 'cut-off' });
  expect(await restore(core, flipped(9), phrase)).toMatchObject({ cause: 'newer' });
  for (let at = 10; at < bytes.length; at += 7) {
    expect(await restore(core, flipped(at), phrase)).toMatchObject({ cause: 'damaged' });
  }
  const locked = (await core.archive.importFile(pickedFile(bytes))) as LockedBackup;
  expect(await locked.unlock(core.archive.phrase.suggest())).toMatchObject({ cause: 'wrong-phrase' });
  expect([await everything(core), await core.archive.phrase.stored()]).toEqual([[], null]);
  expect(await locked.unlock(phrase)).toMatchObject({ added: 1 });
});

describe('fuzzing', () => {
  const options = { seed: 6, numRuns: Number(process.env.FUZZ_RUNS ?? 300) };
  const good = sampleExport([sampleSession(LAST_DAY, ['One.', 'Two.'])]);

  /** Either nothing changed, or what came in can be shown and goes out again as a file that imports. */
  async function expectSafe(content: Bytes | string) {
    const core = await testCore({ premium: true });
    const result = await core.archive.importFile(pickedFile(content));
    if (result.kind !== 'imported') return void expect(await everything(core)).toEqual([]);
    expect(await core.archive.list({ limit: 9 })).toHaveLength(result.added);
    await core.archive.calendar();
    await core.archive.exportAs('json');
    const again = await core.archive.importFile(pickedFile(core.world.archive.shared[0]!.bytes));
    expect(again).toMatchObject({ unchanged: result.added });
  }

  test('changed bytes', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(good.length - 1), fc.nat(255), fc.boolean(), (at, byte, cut) =>
        expectSafe(cut ? good.slice(0, at) : good.with(at, byte)),
      ),
      options,
    ));

  test('any value in any field', () => {
    const fields = [...textOf(good).matchAll(/"(\w+)":/g)].map(([, name]) => name);
    const times = [
      '0000-01-01',
      '2999-12-31',
      '1000-01-01T00:00:00+14:00',
      '2999-12-31T23:59:59-12:00',
      '2027-01-05 08:00:00 +01',
    ];
    const value = fc.oneof(
      fc.jsonValue({ stringUnit: 'binary' }),
      fc.constantFrom(...times, 1e308, -1, 'a\0b', '\ud83d'),
    );
    return fc.assert(
      fc.asyncProperty(fc.constantFrom(...fields), value, (field, put) =>
        expectSafe(JSON.stringify(JSON.parse(textOf(good)), (key, was) => (key === field ? put : was))),
      ),
      options,
    );
  });

  test('deep nesting', () => expectSafe('['.repeat(200_000) + ']'.repeat(200_000)));
});

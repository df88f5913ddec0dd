import { expect, test } from 'vitest';
import { testClock } from '../testing/clock.ts';
import { nodeDriver } from '../testing/node-driver.ts';
import { sampleJournal, sampleSession } from '../testing/sample-journal.ts';
import { testCore } from '../testing/test-core.ts';
import type { SqlValue } from '../storage/database.ts';
import type { Entry } from './entries.ts';
import { weeksOf } from './months.ts';

const TODAY = '2027-01-06';
const dates = (rows: { date: string }[]) => rows.map(({ date }) => date);

async function withDays(count: number, premium = false) {
  const core = await testCore({ premium });
  const sessions = sampleJournal({ count, lastDay: TODAY });
  await core.archive.merge(sessions);
  return { ...core, sessions };
}

test('the free window is seven dates in the list, the calendar and the detail', async () => {
  const { archive, sessions, setPremium } = await withDays(40);
  expect(dates(await archive.list({ limit: 99 })).at(-1)).toBe('2026-12-31');
  const december = await archive.calendar('2026-12');
  expect(december).toMatchObject({
    previous: null,
    next: '2027-01',
    secondsSat: sessions.at(-7)!.elapsedSeconds,
  });
  expect(dates(december!.days)).toEqual(['2026-12-31']);
  expect(await archive.session(sessions.at(-8)!.id)).toBeNull();
  expect(await archive.list({ limit: 9, until: '2026-12-20' })).toEqual([]);

  const before = archive.revision.get();
  await setPremium(true);
  expect(archive.revision.get()).not.toBe(before);
  expect(await archive.list({ limit: 99 })).toHaveLength(40);
  expect(await archive.session(sessions[0]!.id)).toEqual(sessions[0]);
  expect(await archive.older({ limit: 9 })).toEqual([]);
});

test.each([
  ['2027-03-29T00:30:00Z', 120],
  ['2027-11-01T22:30:00Z', 60],
])('there are seven dates in the window across a change of the clocks at %s', async (now, zoneMinutes) => {
  const clock = Object.assign(testClock(now), { zoneMinutes });
  const { archive } = await testCore({ clock });
  await archive.merge(sampleJournal({ count: 20, lastDay: clock.today() }));
  expect(new Set(dates(await archive.list({ limit: 99 }))).size).toBe(7);
});

test('older sessions are listed by date alone, and can be deleted on the free plan', async () => {
  const { archive } = await withDays(10);
  const older = await archive.older({ limit: 9 });
  expect(dates(older)).toEqual(['2026-12-30', '2026-12-29', '2026-12-28']);
  expect(Object.keys(older[0]!).sort()).toEqual(['date', 'elapsedSeconds', 'id', 'key', 'startedAt']);
  await archive.remove(older[1]!.id);
  expect(dates(await archive.older({ limit: 9 }))).toEqual(['2026-12-30', '2026-12-28']);
});

test('pages continue through days with several sessions', async () => {
  const { archive } = await testCore({ premium: true });
  const sessions = sampleJournal({ count: 50, days: 10, lastDay: TODAY });
  await archive.merge(sessions);
  const rows: Entry[] = [];
  for (let page = 0; page < 9; page++) rows.push(...(await archive.list({ limit: 7, after: rows.at(-1) })));
  expect(rows.map(({ id, turnCount }) => [id, turnCount])).toEqual(
    sessions.map(({ id, turns }) => [id, turns.length]).reverse(),
  );
  expect(dates(await archive.list({ limit: 1, until: '2027-01-02' }))).toEqual(['2027-01-02']);
});

test('the calendar steps over months with nothing in them', async () => {
  const { archive } = await testCore({ premium: true });
  expect(await archive.calendar()).toBeNull();
  await archive.merge(['2024-02-29', '2026-06-10', TODAY].map((date) => sampleSession(date, [])));
  expect(await archive.calendar('2026-11')).toMatchObject({
    month: '2026-06',
    previous: '2024-02',
    next: '2027-01',
  });
  expect(await archive.calendar('2020-01')).toMatchObject({ month: '2024-02' });
  expect(await archive.years()).toEqual(['2027', '2026', '2024']);
});

test('a month is laid out in weeks from Monday', () => {
  const weeks = weeksOf('2024-02');
  expect(weeks[0]).toEqual([null, null, null, '2024-02-01', '2024-02-02', '2024-02-03', '2024-02-04']);
  expect(weeks.flat().findLast(Boolean)).toBe('2024-02-29');
});

test('a session in progress is not listed', async () => {
  const core = await testCore();
  await core.reachReflect();
  expect(await core.archive.list({ limit: 9 })).toEqual([]);
  await core.practice.finish();
  expect(await core.archive.list({ limit: 9 })).toHaveLength(1);
  expect(core.world.archive.storageRequests).toBe(1);
});

test('earlier words on the same prompt are offered within the plan’s window', async () => {
  const core = await testCore();
  const on = (date: string, words: string[]) => sampleSession(date, words, { promptId: 'koan-01' });
  const now = on('2027-01-05', ['Now.']);
  const others = [on('2026-01-05', ['A year ago.']), on('2027-01-02', ['This week.']), on('2027-01-03', [])];
  await core.archive.merge([
    ...others,
    now,
    on(TODAY, ['Later.']),
    sampleSession('2027-01-04', ['Other prompt.']),
  ]);
  expect(dates(await core.archive.earlier(now))).toEqual(['2027-01-02']);
  await core.setPremium(true);
  expect(dates(await core.archive.earlier(now))).toEqual(['2027-01-02', '2026-01-05']);
});

test('no query of the Archive screen scans a table', async () => {
  const real = nodeDriver();
  let asked: [string, readonly SqlValue[] | undefined][] = [];
  const all: typeof real.all = (sql, params) => (asked.push([sql, params]), real.all(sql, params));
  const { archive } = await testCore({ premium: true, driver: { exec: real.exec, all } });
  const [session] = sampleJournal({ count: 1, lastDay: TODAY });
  await archive.merge([session!]);
  asked = [];
  await Promise.all([
    archive.list({ limit: 9 }),
    archive.calendar(),
    archive.years(),
    archive.backupIsDue(null),
  ]);
  await Promise.all([
    archive.session(session!.id),
    archive.earlier(session!),
    archive.search({ query: 'i' }),
  ]);
  const plans = await Promise.all(
    asked.map(([sql, params]) => real.all<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params)),
  );
  expect(plans.length).toBeGreaterThan(10);
  expect(plans.flat().filter(({ detail }) => /^SCAN (sessions|turns)|TEMP B-TREE/.test(detail))).toEqual([]);
});

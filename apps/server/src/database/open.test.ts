import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { DAY } from '../durations.ts';
import { listReports } from '../reports/reports.ts';
import { scratchFolder } from '../testing/scratch.ts';
import { advance, tryOutServer, world } from '../testing/world.ts';
import { MIGRATIONS } from './migrations.ts';
import { openDatabase, SQLITE_FILE } from './open.ts';
import { sweep } from './sweep.ts';

const open = (dataDir: string) => openDatabase({ dataDir, databaseUrl: undefined }, () => {});

/** A database as the version of one migration wrote it, with what its users held. Never write one again. */
async function serveFixture(migration: string) {
  const path = join(import.meta.dirname, 'fixtures', migration);
  const held = JSON.parse(readFileSync(`${path}.json`, 'utf8'));
  const DATA_DIR = scratchFolder();
  copyFileSync(`${path}.sqlite`, join(DATA_DIR, SQLITE_FILE));
  advance(Date.parse(held.writtenAt) - Date.now());
  return { held, ...(await world({ DATA_DIR, SECRET: held.secret, QUOTA_FREE: '1' })) };
}

test.each(Object.keys(MIGRATIONS))('the database of version %s opens whole', async (migration) => {
  const { held, db, google, apple, ...api } = await serveFixture(migration);
  const accountOf = async (token: string) => (await api.get('/auth/session', { token })).body.account;

  expect((await api.deepen(held.anonymousToken)).body.error).toBe('quota');
  expect(await listReports(db)).toMatchObject([{ question: 'Why not rest more?', reason: 'advice' }]);
  expect((await api.redeem(held.verifier, held.code)).body.account).toEqual(await accountOf(held.emailToken));
  expect(await accountOf(await api.signIn('ana@mail.example'))).toEqual(await accountOf(held.emailToken));
  expect((await api.signInWithApple({ nonce: held.nonce })).body.account).toEqual(
    await accountOf(held.appleToken),
  );
  expect([await api.isPremium(held.emailToken), await api.isPremium(held.appleToken)]).toEqual([true, true]);
  expect((await api.verify(held.anonymousToken, google.sell({}, 'play.replaced').receipt)).body.receipt).toBe(
    'ended',
  );

  // The encrypted values can still be shown to Apple and Google.
  await api.delete('/auth/account', { token: held.appleToken });
  expect(apple.state.revoked).toEqual(['refresh-for-code']);
  google.sell({}, 'play.current').change('IN_GRACE_PERIOD');
  advance(2 * DAY);
  expect((await api.get('/entitlements', { token: held.emailToken })).body.entitlements).toMatchObject([
    { state: 'grace' },
  ]);
});

test('sweeping keeps what is live and deletes what has expired', async () => {
  const { db } = await serveFixture('001-tables');
  const tables = [
    'counters',
    'mail_codes',
    'apple_nonces',
    'reports',
    'subscriptions',
    'sessions',
    'accounts',
  ] as const;
  async function leftAfter(days: number) {
    advance(days * DAY);
    await sweep(db);
    const rows = await Promise.all(tables.map((table) => db.selectFrom(table).selectAll().execute()));
    return tables.filter((_, index) => rows[index]!.length > 0);
  }
  expect(await leftAfter(0)).toEqual(tables);
  expect(await leftAfter(1)).toEqual(['reports', 'subscriptions', 'sessions', 'accounts']);
  expect(await leftAfter(29)).toEqual(['subscriptions', 'sessions', 'accounts']);
  expect(await leftAfter(336)).toEqual(['subscriptions', 'accounts']);
  expect(await leftAfter(180)).toEqual(['accounts']);
});

test('a newer database and a damaged one are each refused, and left as they are', async () => {
  const [newer, damaged] = [scratchFolder(), scratchFolder()];
  const db = await open(newer);
  await sql`insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')`.execute(db);
  await db.destroy();
  writeFileSync(join(damaged, SQLITE_FILE), 'not a database '.repeat(100));

  for (const [folder, reason] of [
    [newer, 'newer version'],
    [damaged, 'cannot be opened'],
  ] as const) {
    const before = readFileSync(join(folder, SQLITE_FILE));
    await expect(open(folder)).rejects.toThrow(reason);
    expect(readFileSync(join(folder, SQLITE_FILE)).equals(before)).toBe(true);
  }
});

test('a migration that fails part-way leaves no trace', async () => {
  const { dataDir, db } = await tryOutServer();
  const failing = vi.fn(async (within) => {
    await sql`drop table reports`.execute(within);
    throw new Error('cut short');
  });
  MIGRATIONS['999-failing'] = { up: failing };
  await expect(open(dataDir).finally(() => delete MIGRATIONS['999-failing'])).rejects.toThrow(
    'cannot be opened',
  );
  expect(failing).toHaveBeenCalled();
  expect(await listReports(db)).toEqual([]);
});

import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { DAY } from '../durations.ts';
import { listReports } from '../reports/reports.ts';
import { client, tally, times } from '../testing/client.ts';
import { lineItems } from '../testing/mock-google.ts';
import { POSTGRES_BIN, startPostgres } from '../testing/postgres.ts';
import { launch } from '../testing/process.ts';
import { scratchFolder } from '../testing/scratch.ts';
import { advance, world } from '../testing/world.ts';
import { sweep } from './sweep.ts';

if (!POSTGRES_BIN) {
  process.stderr.write(
    'Skipped the PostgreSQL tests: install PostgreSQL, or name its programs in POSTGRES_BIN.\n',
  );
}

describe.skipIf(!POSTGRES_BIN)('on PostgreSQL', () => {
  const SECRET = 'a-secret-that-two-test-instances-share';
  let postgres: Awaited<ReturnType<typeof startPostgres>>;
  beforeAll(async () => {
    postgres = await startPostgres(POSTGRES_BIN!);
  });
  afterAll(() => postgres?.stop());

  /** Two processes that start at the same moment on an empty database, and share nothing else. */
  async function twoInstances(env: Record<string, string> = {}) {
    const shared = {
      TRY_OUT: '1',
      MODEL: 'stand-in',
      SECRET,
      DATABASE_URL: await postgres.createDatabase(),
      ...env,
    };
    const instances = await times(2, async () => {
      const instance = await launch({ ...shared, DATA_DIR: scratchFolder() });
      onTestFinished(async () => void (await instance.stop('SIGKILL')));
      expect(instance.output()).toContain(' is at ');
      return { ...instance, ...client(instance.url) };
    });
    return { a: instances[0]!, b: instances[1]!, either: (n: number) => instances[n % 2]! };
  }

  test('two instances hold quotas exactly, and redeem a link once', async () => {
    const { a, b, either } = await twoInstances({
      QUOTA_FREE: '25',
      DAILY_CEILING: '40',
      PREMIUM_RESERVE: '0',
    });
    const token = await a.anonymous();
    expect(tally(await times(100, (n) => either(n).deepen(token)))).toEqual({ 200: 25, 429: 75 });
    expect(tally(await times(60, async (n) => either(n).deepen(await b.anonymous())))).toEqual({
      200: 15,
      429: 45,
    });

    const { verifier } = await a.askForMail('ana@mail.example');
    const secret = new URL((await a.get('/try-out/inbox')).body.messages[0].link).hash.slice(1);
    expect(tally(await times(8, (n) => either(n).redeem(verifier, secret)))).toEqual({ 200: 1, 410: 7 });
  });

  test('killing one instance loses nothing that it acknowledged, and the other outlives a lost connection', async () => {
    const { a, b } = await twoInstances({ QUOTA_PREMIUM: '200' });
    const { verifier } = await a.askForMail('ana@mail.example');
    const { token } = (await a.redeem(verifier, (await a.get('/try-out/inbox')).body.messages[0].code)).body;
    const { receipt } = (await a.post('/try-out/purchase', { productId: 'premium.monthly' })).body;
    await a.post('/entitlements/verify', receipt, { token });

    const callers = 8;
    let acknowledged = 0;
    await times(callers, async () => {
      while ((await a.deepen(token).catch(() => null))?.status === 200) {
        if (++acknowledged === 60) void a.stop('SIGKILL');
      }
    });
    await a.exited;

    expect(await b.isPremium(token)).toBe(true);
    const left = tally(await times(200, () => b.deepen(token)))[200]!;
    expect(acknowledged + left).toBeLessThanOrEqual(200);
    expect(acknowledged + left).toBeGreaterThanOrEqual(200 - callers);

    await postgres.query(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname like 'journal%'",
    );
    await vi.waitFor(async () => expect(await b.isPremium(token)).toBe(true), 10_000);
  });

  test('the queries of purchases, Apple sign-in, reports, deletion and sweeping all run', async () => {
    const server = await world({ SECRET, DATABASE_URL: await postgres.createDatabase() });
    const { google, db } = server;
    const first = google.sell();
    const claims = await times(6, async () => {
      const token = await server.anonymous();
      return { token, ...(await server.verify(token, first.receipt)) };
    });
    expect(tally(claims)).toEqual({ 200: 1, 409: 5 });

    const { token } = (
      await server.signInWithApple({}, 'code', claims.find(({ status }) => status === 200)!.token)
    ).body;
    const upgrade = google.sell({
      linkedPurchaseToken: first.receipt.token,
      ...lineItems(365, true, 'premium.yearly'),
    });
    await server.notifyGoogle(upgrade.change('ACTIVE'));
    expect((await server.restore(token, first.receipt)).body.entitlements).toMatchObject([
      { productId: 'premium.yearly' },
    ]);
    expect((await server.deepen(token, {}, { 'x-try-out-model': 'error' })).status).toBe(502);
    await server.post('/reports', { question: 'Why\u0000 \ud800?', reason: 'other' });
    expect(await listReports(db)).toHaveLength(1);
    expect((await server.delete('/auth/account', { token })).body).toEqual({ revokeWithApple: false });

    advance(200 * DAY);
    await sweep(db);
    for (const table of ['accounts', 'sessions', 'subscriptions', 'counters', 'reports'] as const) {
      expect(await db.selectFrom(table).selectAll().execute(), table).toEqual([]);
    }
  });
});

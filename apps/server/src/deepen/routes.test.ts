import { DeepenReply } from '@journal/core/api/deepen.ts';
import * as v from 'valibot';
import { describe, expect, test, vi } from 'vitest';
import { DAY } from '../durations.ts';
import { REFLECTION, tally, times } from '../testing/client.ts';
import { advance, tryOutServer, world } from '../testing/world.ts';

test('a reflection gets a question, with a token and only from the processor agreed to', async () => {
  const { anonymous, deepen, get } = await tryOutServer({ QUOTA_FREE: '1' });
  const token = await anonymous();
  expect((await deepen('')).body.error).toBe('unauthorized');
  expect(await deepen(token, { processor: 'someone else' })).toMatchObject({
    status: 409,
    body: { error: 'processor-changed' },
  });
  const { body } = await deepen(token, { processor: (await get('/processor')).body.name });
  expect(v.parse(DeepenReply, body).question).toMatch(/\?$/);
});

test('the longest valid request is not too large', async () => {
  const { anonymous, deepen } = await tryOutServer();
  const [reflection, question] = ['雨'.repeat(4000), '何'.repeat(500)];
  const turns = Array(20).fill({ reflection, question });
  expect((await deepen(await anonymous(), { prompt: question, turns, reflection })).status).toBe(200);
});

describe('quotas', () => {
  test("hold exactly for each token, and start again at the day's end", async () => {
    advance(0);
    const { anonymous, deepen } = await tryOutServer({ QUOTA_FREE: '3' });
    const token = await anonymous();
    expect(tally(await times(10, () => deepen(token)))).toEqual({ 200: 3, 429: 7 });
    const { body, headers } = await deepen(token);
    expect(body.error).toBe('quota');
    expect((await deepen(await anonymous())).status).toBe(200);
    advance(Number(headers.get('retry-after')) * 1000);
    expect((await deepen(token)).status).toBe(200);
  });

  test("are larger with Premium, and moving a subscription does not renew the day's count", async () => {
    advance(0);
    const { signIn, restore, google, deepen } = await world({ QUOTA_FREE: '1', QUOTA_PREMIUM: '4' });
    const { receipt } = google.sell();
    const [ana, ben] = [await signIn('ana@mail.example'), await signIn('ben@mail.example')];
    await restore(ana, receipt);
    expect(tally(await times(3, () => deepen(ana)))).toEqual({ 200: 3 });
    await restore(ben, receipt);
    expect(tally(await times(3, () => deepen(ben)))).toEqual({ 200: 1, 429: 2 });
    advance(31 * DAY);
    expect(tally(await times(3, () => deepen(ben)))).toEqual({ 200: 1, 429: 2 });
  });

  test('stop at a ceiling that keeps a reserve for payers, which the sandbox does not share', async () => {
    advance(0);
    const { anonymous, verify, apple, deepen } = await world({ DAILY_CEILING: '6', PREMIUM_RESERVE: '2' });
    const [payer, tester] = [await anonymous(), await anonymous()];
    await verify(payer, (await apple.sell()).receipt);
    await verify(tester, (await apple.sell({ environment: 'Sandbox' })).receipt);

    expect(tally(await times(9, async () => deepen(await anonymous())))).toEqual({ 200: 4, 429: 5 });
    expect((await deepen(tester)).body.error).toBe('ceiling');
    expect(tally(await times(5, () => deepen(payer)))).toEqual({ 200: 2, 429: 3 });
  });

  test.each([
    ['error', 502, 'model-failed'],
    ['empty', 502, 'model-failed'],
    ['busy', 429, 'busy'],
  ])('are refunded when the outcome is %s', async (outcome, status, error) => {
    const { anonymous, deepen } = await tryOutServer({ QUOTA_FREE: '1', DAILY_CEILING: '1' });
    const token = await anonymous();
    expect(await deepen(token, {}, { 'x-try-out-model': outcome })).toMatchObject({
      status,
      body: { error },
    });
    expect((await deepen(token)).status).toBe(200);
  });

  test('are not refunded to a caller who hangs up', async () => {
    advance(0);
    const { url, anonymous, db, stop, dataDir } = await tryOutServer({ QUOTA_FREE: '1' });
    const token = await anonymous();
    const hangUp = new AbortController();
    const call = fetch(`${url}/deepen`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        'x-try-out-model': 'slow',
      },
      body: JSON.stringify(REFLECTION),
      signal: hangUp.signal,
    });
    await vi.waitFor(
      () => db.selectFrom('counters').selectAll().where('key', 'like', 'free:%').executeTakeFirstOrThrow(),
      10_000,
    );
    hangUp.abort();
    await expect(call).rejects.toThrow();
    await stop();
    const again = await tryOutServer({ QUOTA_FREE: '1', DATA_DIR: dataDir });
    expect((await again.deepen(token)).body.error).toBe('quota');
  });
});

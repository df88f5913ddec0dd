import { describe, expect, test } from 'vitest';
import { DAY } from '../durations.ts';
import { tally, times } from '../testing/client.ts';
import { advance, world } from '../testing/world.ts';

describe.each(['apple', 'google'] as const)('a subscription from %s', (store) => {
  test('is bought signed out, adopted by signing in, and given up by signing out', async () => {
    const server = await world();
    const { receipt } = await server[store].sell();
    const anonymous = await server.anonymous();
    await server.verify(anonymous, receipt);
    expect(await server.isPremium(anonymous)).toBe(true);

    const phone = await server.signIn('ana@mail.example', anonymous);
    expect(await server.isPremium(phone)).toBe(true);
    const newPhone = await server.signIn('ana@mail.example');
    expect((await server.restore(newPhone)).body.entitlements).toHaveLength(1);

    await server.post('/auth/signout', undefined, { token: phone });
    expect((await server.verify(anonymous, receipt)).body.error).toBe('owned-elsewhere');
    expect(await server.isPremium(anonymous)).toBe(false);
  });

  test('shown by two accounts has one owner, and only restoring moves it', async () => {
    const server = await world();
    const { receipt } = await server[store].sell();
    const [ana, ben] = [await server.signIn('ana@mail.example'), await server.signIn('ben@mail.example')];
    const premium = async () => [await server.isPremium(ana), await server.isPremium(ben)];

    await server.verify(ana, receipt);
    expect((await server.verify(ben, receipt)).status).toBe(409);
    expect((await server.restore(await server.anonymous(), receipt)).body.error).toBe('sign-in-required');
    expect(await premium()).toEqual([true, false]);

    await server.restore(ben, { store, token: 'junk' }, receipt);
    expect((await server.verify(ana, receipt)).status).toBe(409);
    expect(await premium()).toEqual([false, true]);
  });

  test('shown by many at the same moment goes to one', async () => {
    const server = await world();
    const { receipt } = await server[store].sell();
    expect(tally(await times(6, async () => server.verify(await server.anonymous(), receipt)))).toEqual({
      200: 1,
      409: 5,
    });
  });

  test('is not reported missing by a restore during an outage', async () => {
    const server = await world();
    const token = await server.signIn('ana@mail.example');
    expect((await server.restore(token)).body).toEqual({ entitlements: [] });
    server[store].state.down = true;
    expect((await server.restore(token, (await server[store].sell()).receipt)).body.error).toBe(
      'store-unavailable',
    );
  });
});

test("signing in to a second account does not take the first one's subscription", async () => {
  const { signIn, verify, apple, isPremium } = await world();
  const ana = await signIn('ana@mail.example');
  await verify(ana, (await apple.sell()).receipt);
  expect(await isPremium(await signIn('ben@mail.example', ana))).toBe(false);
});

test("someone who subscribes again under Apple's same id gets what they paid for; a mere renewal moves nothing", async () => {
  const { signIn, verify, apple, anonymous } = await world();
  const sale = await apple.sell();
  await verify(await signIn('ana@mail.example'), sale.receipt);
  advance(90 * DAY);
  const period = { purchaseDate: Date.now(), expiresDate: Date.now() + 30 * DAY };
  const signedOut = await anonymous();

  await sale.change('DID_RENEW', 1, { ...period, transactionReason: 'RENEWAL' });
  expect((await verify(signedOut, await sale.receiptNow())).status).toBe(409);
  await sale.change('SUBSCRIBED', 1, { ...period, transactionReason: 'PURCHASE' });
  expect((await verify(signedOut, await sale.receiptNow())).body.receipt).toBe('active');
  expect((await verify(await anonymous(), await sale.receiptNow())).status).toBe(409);
});

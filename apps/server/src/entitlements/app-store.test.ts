import { X509Certificate } from 'node:crypto';
import { VerifyReply } from '@journal/core/api/entitlements.ts';
import { decodeJwt, UnsecuredJWT } from 'jose';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { DAY } from '../durations.ts';
import { advance, world } from '../testing/world.ts';
import { createAuthority } from '../try-out/authority.ts';
import { appleSource } from './apple-source.ts';

async function subscribed(fields = {}) {
  const server = await world();
  const token = await server.anonymous();
  const sale = await server.apple.sell(fields);
  const reply = v.parse(VerifyReply, (await server.verify(token, sale.receipt)).body);
  const entitlement = async () => (await server.get('/entitlements', { token })).body.entitlements[0];
  return { ...server, token, sale, reply, entitlement };
}

test("production trusts only Apple's root, and checks for revoked certificates", () => {
  const { root, checksRevocation } = appleSource({ appleId: 1, issuerId: '', keyId: '', key: '' }, 'app.id');
  expect(new X509Certificate(root).fingerprint256.replaceAll(':', '').toLowerCase()).toBe(
    '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179',
  );
  expect(checksRevocation).toBe(true);
});

describe('a receipt', () => {
  test.each(['Production', 'Sandbox'])(
    'from %s gives Premium, however often it is shown',
    async (environment) => {
      const { reply, verify, token, sale } = await subscribed({ environment });
      expect(reply).toMatchObject({
        receipt: 'active',
        entitlements: [{ store: 'apple', productId: 'premium.monthly', state: 'active', renews: true }],
      });
      expect((await verify(token, sale.receipt)).body).toEqual(reply);
    },
  );

  test('that is forged, altered, unsigned or not ours gives nothing, and Apple is not asked', async () => {
    const { apple, verify, anonymous, isPremium } = await world();
    const genuine = (await apple.sell()).receipt.token;
    const [header, , signature] = genuine.split('.');
    const altered = Buffer.from(JSON.stringify({ ...decodeJwt(genuine), expiresDate: 9e12 })).toString(
      'base64url',
    );
    const bad = {
      'another authority': (await apple.sell({}, await createAuthority())).receipt.token,
      'another app': (await apple.sell({ bundleId: 'app.other' })).receipt.token,
      'another product': (await apple.sell({ productId: 'coins' })).receipt.token,
      'not a subscription': (await apple.sell({ type: 'Consumable' })).receipt.token,
      altered: `${header}.${altered}.${signature}`,
      'a bare transaction id': '7000000000000',
      ...Object.fromEntries(
        ['Production', 'Sandbox', 'Xcode', 'LocalTesting'].map((environment) => [
          `unsigned, for ${environment}`,
          new UnsecuredJWT({ ...decodeJwt(genuine), environment }).encode(),
        ]),
      ),
    };
    const caller = await anonymous();
    for (const [kind, token] of Object.entries(bad)) {
      expect((await verify(caller, { store: 'apple', token })).body.error, kind).toBe('invalid-receipt');
    }
    expect(await isPremium(caller)).toBe(false);
    expect(apple.state.statusCalls).toBe(0);
  });

  test('saved before a refund gives nothing after it', async () => {
    const { apple, verify, anonymous } = await world();
    const sale = await apple.sell();
    await sale.change('REFUND', 5, { revocationDate: Date.now() });
    expect((await verify(await anonymous(), sale.receipt)).body).toEqual({
      receipt: 'ended',
      entitlements: [],
    });
  });

  test('that Apple signed but does not list yet is to be shown again', async () => {
    const { apple, verify, anonymous } = await world();
    const sale = await apple.sell();
    sale.forget();
    expect((await verify(await anonymous(), sale.receipt)).status).toBe(503);
  });
});

describe('a notification', () => {
  const later = Date.now() + 60 * DAY;
  const ranOut = { expiresDate: Date.now() - 1 };
  const until = new Date(later).toISOString();

  test.each([
    ['DID_RENEW', 1, { expiresDate: later }, {}, { state: 'active', expiresAt: until }],
    ['DID_CHANGE_RENEWAL_STATUS', 1, {}, { autoRenewStatus: 0 }, { state: 'active', renews: false }],
    ['DID_CHANGE_RENEWAL_PREF', 1, { productId: 'premium.yearly' }, {}, { productId: 'premium.yearly' }],
    ['DID_FAIL_TO_RENEW', 4, ranOut, { gracePeriodExpiresDate: later }, { state: 'grace', expiresAt: until }],
    ['SOMETHING_NEW', 1, {}, {}, { state: 'active' }],
  ])('%s keeps Premium', async (type, status, transaction, renewal, expected) => {
    const { sale, notifyApple, entitlement } = await subscribed();
    expect((await notifyApple(await sale.change(type, status, transaction, renewal))).status).toBe(204);
    expect(await entitlement()).toMatchObject(expected);
  });

  test.each([
    ['EXPIRED', 2, ranOut],
    ['GRACE_PERIOD_EXPIRED', 3, ranOut],
    ['REFUND', 5, { revocationDate: Date.now() }],
    ['REVOKE', 5, {}],
    ['DID_CHANGE_RENEWAL_PREF', 1, { productId: 'not.premium' }],
  ])('%s ends Premium', async (type, status, transaction) => {
    const { sale, notifyApple, entitlement } = await subscribed();
    const { receipt } = sale;
    await notifyApple(
      await sale.change(type, status, transaction, {}, { signedTransactionInfo: receipt.token }),
    );
    expect(await entitlement()).toBeUndefined();
  });

  test('arriving late or twice changes nothing, and a reversed refund gives Premium back', async () => {
    const { sale, notifyApple, entitlement, apple } = await subscribed();
    const renewal = await sale.change('DID_RENEW', 1);
    const refund = await sale.change('REFUND', 5, { revocationDate: Date.now() });
    await notifyApple(refund);
    await notifyApple(renewal);
    expect(await entitlement()).toBeUndefined();

    await notifyApple(await sale.change('REFUND_REVERSED', 1, { revocationDate: undefined }));
    const calls = apple.state.statusCalls;
    expect((await notifyApple(refund)).status).toBe(204);
    expect(apple.state.statusCalls).toBe(calls);
    expect(await entitlement()).toBeDefined();
  });

  test('whose answer from Apple is older than the saved one does not overwrite it', async () => {
    const { sale, notifyApple, entitlement } = await subscribed();
    await notifyApple(await sale.change('REFUND', 5));
    const earlier = { signedDate: Date.now() - 60_000 };
    await notifyApple(await sale.change('DID_RENEW', 1, earlier, earlier));
    expect(await entitlement()).toBeUndefined();
  });

  test('that meets an outage gets a 5xx, and takes effect when it is sent again', async () => {
    const { sale, notifyApple, entitlement, apple } = await subscribed();
    const refund = await sale.change('REFUND', 5);
    apple.state.down = true;
    expect((await notifyApple(refund)).status).toBe(503);
    apple.state.down = false;
    expect((await notifyApple(refund)).status).toBe(204);
    expect(await entitlement()).toBeUndefined();
  });

  test('from the sandbox is heard; a forged one, or one with junk inside, is not', async () => {
    const { sale, notifyApple, entitlement, apple } = await subscribed({ environment: 'Sandbox' });
    const forger = await apple.sell({ originalTransactionId: sale.id }, await createAuthority());
    expect((await notifyApple(await forger.change('REFUND', 5))).status).toBe(401);
    expect(
      (await notifyApple(await sale.change('REFUND', 5, {}, {}, { signedTransactionInfo: 'junk' }))).status,
    ).toBe(204);
    expect(await entitlement()).toBeDefined();
    await notifyApple(await sale.change('REFUND', 5));
    expect(await entitlement()).toBeUndefined();
  });
});

describe('when notifications are lost', () => {
  test('a renewal is found as the period runs out, and a refund within a day', async () => {
    const { sale, entitlement } = await subscribed({ expiresDate: Date.now() + 30_000 });
    await sale.change('DID_RENEW', 1, { expiresDate: Date.now() + 30 * DAY });
    advance(31_000);
    expect(await entitlement()).toBeDefined();
    await sale.change('REFUND', 5);
    advance(DAY + 1);
    expect(await entitlement()).toBeUndefined();
  });

  test('an outage keeps a paid period, and is never reported as no subscription', async () => {
    const { apple, entitlement, get, token } = await subscribed();
    apple.state.down = true;
    advance(2 * DAY);
    expect(await entitlement()).toBeDefined();
    advance(30 * DAY);
    expect((await get('/entitlements', { token })).body.error).toBe('store-unavailable');
  });
});

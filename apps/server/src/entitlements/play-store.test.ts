import { describe, expect, test } from 'vitest';
import { lineItems } from '../testing/mock-google.ts';
import { world } from '../testing/world.ts';

async function subscribed(fields = {}) {
  const server = await world();
  const token = await server.anonymous();
  const sale = server.google.sell(fields);
  const reply = (await server.verify(token, sale.receipt)).body;
  const entitlements = async () => (await server.get('/entitlements', { token })).body.entitlements;
  return { ...server, token, sale, reply, entitlements };
}

const PENDING = { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' };

describe('a purchase', () => {
  test('gives Premium and is acknowledged', async () => {
    const { reply, sale } = await subscribed();
    expect(reply).toMatchObject({ receipt: 'active', entitlements: [{ store: 'google', renews: true }] });
    expect(sale.isAcknowledged()).toBe(true);
  });

  test('that is pending gives nothing and is not acknowledged, until Google says that it is paid', async () => {
    const { reply, sale, notifyGoogle, entitlements } = await subscribed(PENDING);
    expect(reply).toEqual({ receipt: 'pending', entitlements: [] });
    expect(sale.isAcknowledged()).toBe(false);
    await notifyGoogle(sale.change('ACTIVE'));
    expect(await entitlements()).toHaveLength(1);
    expect(sale.isAcknowledged()).toBe(true);
  });

  test('that is unknown or of another product is refused; a retired product is still honoured', async () => {
    const { google, verify, anonymous } = await world({ RETIRED_PRODUCT_IDS: 'premium.old' });
    const caller = await anonymous();
    for (const token of [
      'invented',
      '..',
      'a/../../b',
      google.sell(lineItems(30, true, 'coins')).receipt.token,
    ]) {
      expect((await verify(caller, { store: 'google', token })).body.error).toBe('invalid-receipt');
    }
    expect((await verify(caller, google.sell(lineItems(30, true, 'premium.old')).receipt)).body.receipt).toBe(
      'active',
    );
  });

  test.each(['down', 'refusesOurKey'] as const)('is not called invalid when Google is %s', async (fault) => {
    const { google, verify, anonymous } = await world();
    google.state[fault] = true;
    expect((await verify(await anonymous(), google.sell().receipt)).body.error).toBe('store-unavailable');
  });

  test('counts even if acknowledging fails, and the next push acknowledges it', async () => {
    const { google, verify, anonymous, notifyGoogle } = await world();
    const sale = google.sell();
    const push = sale.change('ACTIVE');
    google.state.refusesAcknowledging = true;
    expect((await verify(await anonymous(), sale.receipt)).body.receipt).toBe('active');
    expect((await notifyGoogle(push)).status).toBe(503);
    google.state.refusesAcknowledging = false;
    await notifyGoogle(push);
    expect(sale.isAcknowledged()).toBe(true);
  });
});

describe('a push', () => {
  test.each([
    ['ACTIVE', lineItems(60), [{ state: 'active', renews: true }]],
    ['IN_GRACE_PERIOD', lineItems(3), [{ state: 'grace' }]],
    ['CANCELED', lineItems(10, false), [{ state: 'active', renews: false }]],
    ['CANCELED', lineItems(-1, false), []],
    ['ON_HOLD', {}, []],
    ['PAUSED', {}, []],
    ['EXPIRED', {}, []],
    ['SOMETHING_NEW', {}, []],
  ])('of %s gives what Google says now (%#)', async (state, changes, expected) => {
    const { sale, notifyGoogle, entitlements } = await subscribed();
    expect((await notifyGoogle(sale.change(state, changes))).status).toBe(204);
    expect(await entitlements()).toMatchObject(expected);
  });

  test('of a voided purchase ends Premium, and an earlier push arriving late does not undo that', async () => {
    const { sale, notifyGoogle, entitlements } = await subscribed();
    const renewal = sale.change('ACTIVE');
    await notifyGoogle(sale.change('EXPIRED', {}, 'voidedPurchaseNotification'));
    expect(await entitlements()).toEqual([]);
    await notifyGoogle(renewal);
    expect(await entitlements()).toEqual([]);
  });

  test.each([
    ["another Google customer's account", { email: 'other@project.example' }],
    ['an unverified email', { email_verified: false }],
    ['another audience', { aud: 'https://other.example' }],
    ['another issuer', { iss: 'https://issuer.example' }],
  ])('with %s is refused', async (_, claims) => {
    const { sale, notifyGoogle, entitlements } = await subscribed();
    expect((await notifyGoogle(sale.change('EXPIRED'), claims)).status).toBe(401);
    expect(await entitlements()).toHaveLength(1);
  });

  test('that is a test, or about a purchase nobody has shown, is accepted and keeps nothing', async () => {
    const { google, notifyGoogle, db } = await world();
    const sale = google.sell();
    expect((await notifyGoogle(sale.change('ACTIVE', {}, 'testNotification'))).status).toBe(204);
    expect((await notifyGoogle(sale.change('ACTIVE'))).status).toBe(204);
    expect(await db.selectFrom('subscriptions').selectAll().execute()).toEqual([]);
    expect(sale.isAcknowledged()).toBe(false);
  });
});

describe('a purchase that continues another', () => {
  const upgradeOf = ({ token }: { token: string }) => ({
    linkedPurchaseToken: token,
    ...lineItems(365, true, 'premium.yearly'),
  });

  test('passes to the same owner, and the old token buys nothing for anyone', async () => {
    const { sale, google, notifyGoogle, entitlements, restore, signIn } = await subscribed();
    await notifyGoogle(google.sell(upgradeOf(sale.receipt)).change('ACTIVE'));
    expect(await entitlements()).toMatchObject([{ productId: 'premium.yearly' }]);
    expect((await restore(await signIn('other@mail.example'), sale.receipt)).body.entitlements).toEqual([]);
  });

  test('retires an old token that the server had never seen', async () => {
    const { google, verify, anonymous } = await world();
    const old = google.sell();
    await verify(await anonymous(), google.sell(upgradeOf(old.receipt)).receipt);
    expect((await verify(await anonymous(), old.receipt)).body).toEqual({
      receipt: 'ended',
      entitlements: [],
    });
  });

  test.each(['PENDING', 'PENDING_PURCHASE_CANCELED'])(
    'leaves the old one in force while it is %s',
    async (state) => {
      const { sale, google, notifyGoogle, entitlements } = await subscribed();
      await notifyGoogle(google.sell(upgradeOf(sale.receipt)).change(state));
      expect(await entitlements()).toMatchObject([{ productId: 'premium.monthly' }]);
    },
  );

  test('made in the Play Store after a lapse finds its owner', async () => {
    const { sale, google, notifyGoogle, entitlements } = await subscribed();
    await notifyGoogle(sale.change('EXPIRED'));
    const again = google.sell({ outOfAppPurchaseContext: { expiredPurchaseToken: sale.receipt.token } });
    await notifyGoogle(again.change('ACTIVE'));
    expect(await entitlements()).toHaveLength(1);
    expect(again.isAcknowledged()).toBe(true);
  });
});

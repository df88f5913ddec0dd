import { randomUUID } from 'node:crypto';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { Hono } from 'hono';
import { DAY } from '../durations.ts';
import { APP_ID } from './mock-apple.ts';
import { KEY_SET, mockHost, signIdentity } from './mock-host.ts';

export const PUSH_EMAIL = 'push@project.example';
export const PUSH_URL = 'https://journal.example/entitlements/notifications/google';

type Purchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

export function lineItems(days: number, autoRenewEnabled = true, productId = 'premium.monthly'): Purchase {
  const expiryTime = new Date(Date.now() + days * DAY).toISOString();
  return { lineItems: [{ productId, expiryTime, autoRenewingPlan: { autoRenewEnabled } }] };
}

/** The Play Developer API, its token service and Pub/Sub's pushes, written from the client's types. */
export async function mockGoogle() {
  const purchases = new Map<string, Purchase>();
  const state = { down: false, refusesOurKey: false, refusesAcknowledging: false };
  const base = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

  const host = await mockHost(
    new Hono()
      .get('/oauth2/v3/certs', (c) => c.json(KEY_SET))
      .post('/token', (c) =>
        state.refusesOurKey
          ? c.json({ error: 'invalid_grant' }, 400)
          : c.json({ access_token: 'granted', expires_in: 3600 }),
      )
      .use(async (c, next) => {
        if (c.req.header('authorization') !== 'Bearer granted') return c.json({}, 401);
        return state.down
          ? c.json({ error: { code: 500, message: `Failed for ${c.req.url}` } }, 500)
          : next();
      })
      .get(`${base}/subscriptionsv2/tokens/:token`, (c) => {
        const purchase = purchases.get(c.req.param('token'));
        return purchase ? c.json(purchase) : c.json({ error: { code: 400, message: 'Invalid Value' } }, 400);
      })
      .post(`${base}/subscriptions/:product/tokens/:call`, (c) => {
        if (state.refusesAcknowledging) return c.json({}, 503);
        const purchase = purchases.get(c.req.param('call').replace(/:acknowledge$/, ''))!;
        purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
        return c.body(null, 204);
      }),
  );

  function sell(fields: Purchase = {}, token = `play.${randomUUID()}`) {
    const purchase: Purchase = {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      startTime: new Date().toISOString(),
      ...lineItems(30),
      ...fields,
    };
    purchases.set(token, purchase);
    return {
      receipt: { store: 'google', token },
      isAcknowledged: () => purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      /** Changes what Google knows, and returns the push that it would send. */
      change(subscriptionState: string, changes: Purchase = {}, kind = 'subscriptionNotification') {
        Object.assign(purchase, { subscriptionState: `SUBSCRIPTION_STATE_${subscriptionState}` }, changes);
        const data = Buffer.from(
          JSON.stringify({ packageName: APP_ID, [kind]: { purchaseToken: token } }),
        ).toString('base64');
        return { message: { messageId: randomUUID(), data } };
      },
    };
  }

  return {
    ...host,
    state,
    sell,
    pushToken: (claims: object = {}) =>
      signIdentity({
        iss: 'https://accounts.google.com',
        aud: PUSH_URL,
        email: PUSH_EMAIL,
        email_verified: true,
        ...claims,
      }),
  };
}

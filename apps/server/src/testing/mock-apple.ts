import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { jwtVerify } from 'jose';
import { DAY } from '../durations.ts';
import { createAuthority, sign } from '../try-out/authority.ts';
import { APPLE_KEY, KEY_SET, mockHost, signIdentity } from './mock-host.ts';

export const APP_ID = 'app.guidedreflection.journal';
export const APPLE_APP_NUMBER = 1234567890;
const authority = await createAuthority();

type Fields = Record<string, unknown>;

/** Sign in with Apple and the App Store Server API, written from the library's types and Apple's documentation. */
export async function mockApple() {
  const sales = new Map<string, { status: number; transaction: Fields; renewal: Fields }>();
  const state = { down: false, revoked: [] as string[], statusCalls: 0 };

  const host = await mockHost(
    new Hono()
      .use(async (c, next) =>
        state.down
          ? c.json({ errorCode: 5000000, errorMessage: c.req.url + (await c.req.text()) }, 500)
          : next(),
      )
      .get('/auth/keys', (c) => c.json(KEY_SET))
      .post('/auth/:action', async (c) => {
        const form = await c.req.parseBody<Record<string, string>>();
        await jwtVerify(form.client_secret!, APPLE_KEY.public, {
          issuer: 'TEAM123456',
          subject: APP_ID,
          audience: 'https://appleid.apple.com',
        });
        if (c.req.param('action') === 'token') return c.json({ refresh_token: `refresh-for-${form.code}` });
        state.revoked.push(form.token!);
        return c.body(null);
      })
      .get('/:environment/inApps/v1/subscriptions/:id', async (c) => {
        await jwtVerify(c.req.header('authorization')!.slice('Bearer '.length), APPLE_KEY.public, {
          audience: 'appstoreconnect-v1',
        });
        state.statusCalls++;
        const { environment, id } = c.req.param();
        const sale = sales.get(id);
        if (sale?.transaction.environment !== environment) return c.json({ errorCode: 4040010 }, 404);
        const latest = {
          originalTransactionId: id,
          status: sale.status,
          signedTransactionInfo: await sign(authority, sale.transaction),
          signedRenewalInfo: await sign(authority, { environment, ...sale.renewal }),
        };
        return c.json({ data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [latest] }] });
      }),
  );

  async function sell(fields: Fields = {}, signer = authority) {
    const id = String(7_000_000_000_000 + sales.size);
    const sale = {
      status: 1,
      renewal: { autoRenewStatus: 1 } as Fields,
      transaction: {
        bundleId: APP_ID,
        environment: 'Production',
        type: 'Auto-Renewable Subscription',
        productId: 'premium.monthly',
        originalTransactionId: id,
        transactionReason: 'PURCHASE',
        purchaseDate: Date.now(),
        expiresDate: Date.now() + 30 * DAY,
        ...fields,
      } as Fields,
    };
    sales.set(id, sale);
    const receiptNow = async () => ({ store: 'apple', token: await sign(signer, sale.transaction) });
    return {
      id,
      receipt: await receiptNow(),
      receiptNow,
      forget: () => sales.delete(id),
      /** Changes what Apple knows, and returns the notification that it would send. */
      async change(
        notificationType: string,
        status: number,
        transaction: Fields = {},
        renewal: Fields = {},
        data: Fields = {},
      ) {
        sale.status = status;
        Object.assign(sale.transaction, transaction);
        Object.assign(sale.renewal, renewal);
        const { environment } = sale.transaction;
        const signedPayload = await sign(signer, {
          notificationType,
          notificationUUID: randomUUID(),
          data: {
            bundleId: APP_ID,
            environment,
            ...(environment === 'Production' && { appAppleId: APPLE_APP_NUMBER }),
            signedTransactionInfo: (await receiptNow()).token,
            ...data,
          },
        });
        return { signedPayload };
      },
    };
  }

  return {
    ...host,
    state,
    root: Buffer.from(authority.chain[2], 'base64'),
    sell,
    identityToken: (claims: Fields, key?: Parameters<typeof signIdentity>[1]) =>
      signIdentity({ iss: 'https://appleid.apple.com', aud: APP_ID, sub: 'apple-user', ...claims }, key),
  };
}

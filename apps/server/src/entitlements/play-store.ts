import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { JWT } from 'google-auth-library';
import * as v from 'valibot';
import { identityTokens } from '../auth/identity-tokens.ts';
import { OUTSIDE_TIMEOUT } from '../durations.ts';
import type { PlayStoreSettings } from '../settings/services.ts';
import type { Standing, Storefront } from './storefront.ts';

type Purchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

/** Any other state, known or not, gives no access. A cancelled subscription runs to the end of its period. */
const STATES: Record<string, Standing['state']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};
const NO_SUCH_PURCHASE = [400, 404, 410];

const Changed = v.optional(v.object({ purchaseToken: v.string() }));
const Push = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    message: v.object({
      messageId: v.string(),
      data: v.pipe(
        v.string(),
        v.transform((data) => Buffer.from(data, 'base64').toString()),
        v.parseJson(),
        v.object({
          packageName: v.string(),
          subscriptionNotification: Changed,
          voidedPurchaseNotification: Changed,
        }),
      ),
    }),
  }),
);

interface App {
  appId: string;
  productIds: string[];
  /** The audience that Pub/Sub is told to put in its token. */
  pushUrl: string;
}

/** `host`, when given, stands in for all of Google's. */
export function playStore({ account, pushEmail }: PlayStoreSettings, app: App, host?: string): Storefront {
  const packageName = app.appId;
  const auth = new JWT({
    ...account,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: {
      // The only place that also bounds the request for an access token, whose address has no setting.
      fetchImplementation: (url, init) =>
        fetch(host ? host + new URL(String(url)).pathname : url, {
          ...init,
          signal: AbortSignal.timeout(OUTSIDE_TIMEOUT),
        }),
    },
  });
  const { purchases } = androidpublisher({ version: 'v3', auth, retry: false });
  const checkPush = identityTokens(`${host ?? 'https://www.googleapis.com'}/oauth2/v3/certs`, {
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: app.pushUrl,
  });

  async function check(token: string): Promise<Standing | undefined> {
    // The token becomes part of a path, where dots alone would name another.
    if (!/\w/.test(token) || !token.isWellFormed()) return undefined;
    // Our own credentials being refused is also a 400, and must not pass for a bad receipt.
    await auth.getAccessToken();
    const asOf = Date.now();
    let purchase: Purchase;
    try {
      purchase = (await purchases.subscriptionsv2.get({ packageName, token })).data;
    } catch (error) {
      if (NO_SUCH_PURCHASE.includes((error as { status: number }).status)) return undefined;
      throw error;
    }

    const standing = toStanding(purchase, token, asOf, app.productIds);
    if (!standing || purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') return standing;
    return {
      ...standing,
      async acknowledge() {
        await purchases.subscriptions.acknowledge({
          packageName,
          subscriptionId: standing.productId,
          token,
          requestBody: {},
        });
      },
    };
  }

  return {
    check,
    recheck: check,
    async read(notification, bearerToken) {
      // Google signs such a token for any of its customers; only the email says that the push is ours.
      const sender = await checkPush(bearerToken);
      if (sender?.email !== pushEmail || sender.email_verified !== true) return 'rejected';
      const push = v.safeParse(Push, notification);
      if (!push.success) return 'ignored';
      const { messageId, data } = push.output.message;
      const changed = data.subscriptionNotification ?? data.voidedPurchaseNotification;
      return changed && data.packageName === packageName
        ? { id: messageId, reference: changed.purchaseToken }
        : 'ignored';
    },
  };
}

function toStanding(
  purchase: Purchase,
  token: string,
  asOf: number,
  productIds: string[],
): Standing | undefined {
  const time = (text: string | null | undefined): number => Date.parse(text ?? '') || 0;
  const [item] = (purchase.lineItems ?? [])
    .filter(({ productId }) => productIds.includes(productId ?? ''))
    .sort((a, b) => time(b.expiryTime) - time(a.expiryTime));
  if (!item?.productId) return undefined;

  const state = purchase.subscriptionState ?? '';
  const earlier = purchase.linkedPurchaseToken ?? purchase.outOfAppPurchaseContext?.expiredPurchaseToken;
  return {
    reference: token,
    productId: item.productId,
    state: STATES[state] ?? 'ended',
    renews: item.autoRenewingPlan?.autoRenewEnabled === true,
    sandbox: Boolean(purchase.testPurchase),
    expiresAt: time(item.expiryTime) || asOf,
    asOf,
    boughtAt: time(purchase.startTime),
    // While the new purchase is unpaid, or was dropped unpaid, the earlier one is still the live subscription.
    ...(earlier && {
      predecessor: { reference: earlier, retired: !state.startsWith('SUBSCRIPTION_STATE_PENDING') },
    }),
  };
}

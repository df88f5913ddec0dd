import type { Api } from '../api/client.ts';
import { EntitlementsReply, MAX_RESTORED_RECEIPTS, ProductsReply, VerifyReply } from '../api/entitlements.ts';
import type { EntitlementCache } from './entitlement.ts';
import type { Identity } from './identity.ts';
import type { Billing, Purchase, StorePlan } from './ports.ts';

export type Offer =
  | { kind: 'plans'; plans: StorePlan[]; quotas: ProductsReply['quotas'] }
  | { kind: 'no-store' | 'unreachable' };

/** `unconfirmed`: the store took the payment, and the server will be asked again. */
export type BuyResult =
  'premium' | 'cancelled' | 'pending' | 'already-owned' | 'unconfirmed' | 'refused' | 'failed';
export type RestoreResult = 'restored' | 'none' | 'needs-sign-in' | 'unreachable';

export interface Purchases {
  offer(): Promise<Offer>;
  buy(planId: string): Promise<BuyResult>;
  restore(): Promise<RestoreResult>;
  /** Opens the store's own page. False where there is none to open. */
  manage(): Promise<boolean>;
  /** Someone who has never had a token causes no request. */
  recheck(): Promise<void>;
}

export function createPurchases(
  api: Api,
  identity: Identity,
  cache: EntitlementCache,
  billing: Billing | null,
): Purchases & { hasUnconfirmed(): boolean } {
  const { authorizedApi } = identity;
  const userId = (): string | null => identity.user.get()?.id ?? null;
  const unconfirmed = new Set<Purchase>();

  async function verify(purchase: Purchase): Promise<BuyResult> {
    unconfirmed.delete(purchase);
    const body = purchase.receipt;
    const result = await authorizedApi({
      method: 'POST',
      path: '/entitlements/verify',
      body,
      reply: VerifyReply,
    });
    // A failure here does no harm: the store offers the purchase again, and verifying is repeatable.
    const finish = (): Promise<void> => purchase.finish().catch(() => undefined);
    if (result.kind === 'ok') {
      await cache.record(result.value.entitlements, userId());
      if (result.value.receipt === 'pending') return 'pending';
      await finish();
      return result.value.entitlements.length > 0 ? 'premium' : 'refused';
    }
    const error = result.kind === 'refused' && result.error;
    if (error === 'invalid-receipt') return 'refused';
    if (error === 'owned-elsewhere') {
      await finish();
      return 'already-owned';
    }
    unconfirmed.add(purchase);
    return 'unconfirmed';
  }

  billing?.watch((purchase) => void verify(purchase));

  return {
    hasUnconfirmed: () => unconfirmed.size > 0,

    async offer() {
      if (!billing) return { kind: 'no-store' };
      const listed = await api({ method: 'GET', path: '/entitlements/products', reply: ProductsReply });
      if (listed.kind !== 'ok') return { kind: 'unreachable' };
      const ids = listed.value.products.map(({ id }) => id);
      const priced = await billing.plans(ids).catch(() => []);
      const plans = ids.flatMap((id) => priced.find((plan) => plan.id === id) ?? []);
      return plans.length > 0
        ? { kind: 'plans', plans, quotas: listed.value.quotas }
        : { kind: 'unreachable' };
    },

    async buy(planId) {
      const bought = (await billing?.buy(planId)) ?? { kind: 'failed' };
      return bought.kind === 'bought' ? verify(bought.purchase) : bought.kind;
    },

    async restore() {
      await identity.token();
      if (!identity.user.get()) return 'needs-sign-in';
      // Without the store, the account may still hold Premium from another phone.
      const receipts = billing ? await billing.receipts().catch(() => null) : [];
      const body = { receipts: receipts?.slice(0, MAX_RESTORED_RECEIPTS) ?? [] };
      const result = await authorizedApi({
        method: 'POST',
        path: '/entitlements/restore',
        body,
        reply: EntitlementsReply,
      });
      if (!identity.user.get()) return 'needs-sign-in';
      if (result.kind !== 'ok') return 'unreachable';
      await cache.record(result.value.entitlements, userId());
      if (result.value.entitlements.length > 0) return 'restored';
      return receipts ? 'none' : 'unreachable';
    },

    manage: async () =>
      billing?.manage(cache.subscription.get()?.productId ?? null).then(
        () => true,
        () => false,
      ) ?? false,

    async recheck() {
      for (const purchase of [...unconfirmed]) await verify(purchase);
      if (!(await identity.token())) return;
      const version = cache.version();
      const asking = userId();
      const result = await authorizedApi({ method: 'GET', path: '/entitlements', reply: EntitlementsReply });
      if (result.kind === 'ok' && version === cache.version() && asking === userId()) {
        await cache.record(result.value.entitlements, asking);
      }
    },
  };
}

import type { Entitlement, Receipt, Store, VerifyReply } from '@journal/core/api/entitlements.ts';
import type { Database, SubscriptionRow } from '../database/schema.ts';
import { DAY, MINUTE } from '../durations.ts';
import { describeFailure, type Say } from '../failure.ts';
import type { Keys } from '../keys.ts';
import { isCounted, take } from '../limits/counters.ts';
import type { Standing, Storefront, Storefronts } from './storefront.ts';
import { isInForce, type Claim, type Subscriptions } from './subscriptions.ts';

/** Bounds a store's whole answer, including the certificate check that Apple's library allows 30 s. */
const STORE_DEADLINE = 7_000;
/** As long as either store keeps sending a notification again. */
const NOTICE_MEMORY = 7 * DAY;
const UNREACHED = 'store-unavailable';

type Unreached = typeof UNREACHED;

export interface Billing {
  /** Never an empty list merely because a store could not be reached. */
  entitlements(owner: string): Promise<Entitlement[] | Unreached>;
  verify(
    owner: string,
    receipt: Receipt,
  ): Promise<VerifyReply | 'invalid-receipt' | 'owned-elsewhere' | Unreached>;
  restore(owner: string, receipts: Receipt[]): Promise<Entitlement[] | Unreached>;
  notify(
    store: Store,
    notification: string,
    bearerToken: string,
  ): Promise<'done' | 'unauthorized' | Unreached>;
}

export function billing(
  db: Database,
  keys: Keys,
  subscriptions: Subscriptions,
  stores: Storefronts,
  say: Say,
): Billing {
  async function ask<Answer>(
    store: Store,
    question: (front: Storefront) => Promise<Answer>,
  ): Promise<Answer | Unreached> {
    const open = stores[store];
    if (!open) return UNREACHED;
    const late = Promise.withResolvers<never>();
    const timer = setTimeout(() => late.reject(new DOMException('', 'TimeoutError')), STORE_DEADLINE);
    try {
      return await Promise.race([open().then(question), late.promise]);
    } catch (error) {
      say(`The ${store} store could not be reached (${describeFailure(error)}).`);
      return UNREACHED;
    } finally {
      clearTimeout(timer);
    }
  }

  /** Acknowledges only what is saved, so that Play refunds a purchase that reached nobody. */
  async function keep(
    store: Store,
    standing: Standing,
    claim?: Claim,
  ): Promise<{ row?: SubscriptionRow; settled: boolean }> {
    const row = await subscriptions.record(store, standing, claim);
    const owed = row && isInForce(row) && standing.acknowledge;
    return { row, settled: !owed || (await ask(store, owed)) !== UNREACHED };
  }

  async function listed(owner: string): Promise<Entitlement[]> {
    return (await subscriptions.inForce(owner)).map(toEntitlement);
  }

  /** False when the answer might have been Premium and could not be had. */
  async function refresh(row: SubscriptionRow): Promise<boolean> {
    const standing = await ask(row.store, (front) => front.recheck(keys.unseal(row.reference)));
    if (standing === UNREACHED) return !(row.renews && row.state !== 'ended');
    await (standing ? keep(row.store, standing) : subscriptions.markEnded(row.id));
    return true;
  }

  async function refreshAll(owner: string): Promise<boolean[]> {
    return Promise.all((await subscriptions.ownedBy(owner)).filter(isDue).map(refresh));
  }

  async function conclude(owner: string, reached: boolean[]): Promise<Entitlement[] | Unreached> {
    const entitlements = await listed(owner);
    return entitlements.length === 0 && reached.includes(false) ? UNREACHED : entitlements;
  }

  return {
    entitlements: async (owner) => conclude(owner, await refreshAll(owner)),

    async verify(owner, { store, token }) {
      const standing = await ask(store, (front) => front.check(token));
      if (!standing || standing === UNREACHED) return standing ?? 'invalid-receipt';
      const { row } = await keep(store, standing, { owner, restoring: false });
      const receipt = row && isInForce(row) ? 'active' : row?.state === 'pending' ? 'pending' : 'ended';
      if (receipt === 'active' && row?.owner !== owner) return 'owned-elsewhere';
      return { receipt, entitlements: await listed(owner) };
    },

    async restore(owner, receipts) {
      const shown = receipts.map(async ({ store, token }) => {
        const standing = await ask(store, (front) => front.check(token));
        if (standing === UNREACHED) return false;
        if (standing) await keep(store, standing, { owner, restoring: true });
        return true;
      });
      return conclude(owner, (await Promise.all([...shown, refreshAll(owner)])).flat());
    },

    // A notification only says that something changed, so its order and its type never matter.
    async notify(store, notification, bearerToken) {
      const notice = await ask(store, (front) => front.read(notification, bearerToken));
      if (notice === UNREACHED) return UNREACHED;
      if (typeof notice === 'string') return notice === 'rejected' ? 'unauthorized' : 'done';

      const seen = { key: `notice:${store}:${notice.id}`, limit: 1, expiresAt: Date.now() + NOTICE_MEMORY };
      if (await isCounted(db, seen)) return 'done';
      const standing = await ask(store, (front) => front.recheck(notice.reference));
      if (standing === UNREACHED || (standing && !(await keep(store, standing)).settled)) return UNREACHED;
      await take(db, [seen]);
      return 'done';
    },
  };
}

/** Notifications can be lost, so the store is also asked daily, and as soon as a period runs out. */
function isDue(row: SubscriptionRow): boolean {
  const age = Date.now() - row.as_of;
  const ranOut = row.state !== 'ended' && !isInForce(row);
  return age > DAY || (ranOut && (row.as_of < row.expires_at || age > MINUTE));
}

function toEntitlement(row: SubscriptionRow): Entitlement {
  return {
    id: 'premium',
    store: row.store,
    productId: row.product_id,
    state: row.state === 'grace' ? 'grace' : 'active',
    expiresAt: new Date(row.expires_at).toISOString(),
    renews: row.renews === 1,
  };
}

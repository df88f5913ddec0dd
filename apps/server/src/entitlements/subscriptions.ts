import type { Store } from '@journal/core/api/entitlements.ts';
import type { Database, SubscriptionRow } from '../database/schema.ts';
import type { Keys } from '../keys.ts';
import type { Standing } from './storefront.ts';

export interface Claim {
  owner: string;
  /** Restoring takes a subscription from its owner. Merely showing its receipt does not. */
  restoring: boolean;
}

export interface Subscriptions {
  ownedBy(owner: string): Promise<SubscriptionRow[]>;
  /** The best first: paid before sandbox, then the longest. */
  inForce(owner: string): Promise<SubscriptionRow[]>;
  /** Saves a state unless a later one is saved. A subscription that nobody owns or claims is not kept. */
  record(store: Store, standing: Standing, claim?: Claim): Promise<SubscriptionRow | undefined>;
  markEnded(id: string): Promise<void>;
}

export function isInForce(row: SubscriptionRow): boolean {
  return (row.state === 'active' || row.state === 'grace') && row.expires_at > Date.now();
}

export function subscriptions(db: Database, keys: Keys): Subscriptions {
  const idOf = (store: Store, reference: string): string =>
    keys.hash('subscription', `${store}:${reference}`);
  const find = (within: Database, id: string): Promise<SubscriptionRow | undefined> =>
    within.selectFrom('subscriptions').selectAll().where('id', '=', id).executeTakeFirst();
  // Every question asks this, and building the query costs more than running it.
  const byOwner = db.selectFrom('subscriptions').selectAll().where('owner', '=', '').compile();
  const ownedBy: Subscriptions['ownedBy'] = async (owner) =>
    (await db.executeQuery<SubscriptionRow>({ ...byOwner, parameters: [owner] })).rows;

  const record: Subscriptions['record'] = (store, standing, claim) =>
    db.transaction().execute(async (transaction) => {
      const { reference, predecessor, boughtAt } = standing;
      const id = idOf(store, reference);
      const state = {
        product_id: standing.productId,
        state: standing.state,
        renews: standing.renews ? 1 : 0,
        sandbox: standing.sandbox ? 1 : 0,
        expires_at: standing.expiresAt,
        as_of: standing.asOf,
      } as const;
      const claimed = claim && { owner: claim.owner, owned_since: Math.max(Date.now(), boughtAt) };

      const first = claimed ?? (predecessor && (await find(transaction, idOf(store, predecessor.reference))));
      if (first?.owner) {
        const { owner, owned_since } = first;
        await transaction
          .insertInto('subscriptions')
          .values({ id, store, reference: keys.seal(reference), owner, owned_since, ...state })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }
      const update = transaction
        .updateTable('subscriptions')
        .where('id', '=', id)
        .where('owner', 'is not', null);
      await update.set(state).where('as_of', '<=', standing.asOf).execute();
      if (claimed) {
        // Apple keeps one id when someone subscribes again, and whoever has just paid must get what they paid for.
        await update
          .set(claimed)
          .$if(!claim.restoring, (query) => query.where('owned_since', '<', boughtAt))
          .execute();
      }

      if (predecessor?.retired) {
        // Kept without an owner, so that the old token shown later buys nothing.
        const retired = { owner: null, reference: '', state: 'ended', expires_at: Date.now() } as const;
        await transaction
          .insertInto('subscriptions')
          .values({ id: idOf(store, predecessor.reference), store, owned_since: 0, ...state, ...retired })
          .onConflict((conflict) => conflict.column('id').doUpdateSet(retired))
          .execute();
      }
      return find(transaction, id);
    });

  return {
    ownedBy,
    inForce: async (owner) =>
      (await ownedBy(owner))
        .filter(isInForce)
        .sort((a, b) => a.sandbox - b.sandbox || b.expires_at - a.expires_at),
    record,
    async markEnded(id) {
      await db
        .updateTable('subscriptions')
        .set({ state: 'ended', as_of: Date.now() })
        .where('id', '=', id)
        .execute();
    },
  };
}

import type { Api } from '../api/client.ts';
import { EntitlementsReply, MAX_RESTORED_RECEIPTS, ProductsReply, VerifyReply } from '../api/entitlements.ts';
import { ignoreStorageError } from '../storage/database.ts';
import { isUnauthorized, type Identity } from './identity.ts';
import type { Premium } from './premium.ts';
import type { Offer, Purchase, Sale, Shop } from './world.ts';

export interface Catalogue {
  /** Null when the server could not be reached. */
  quotas: ProductsReply['quotas'] | null;
  offers: [Offer, ...Offer[]] | 'no-shop' | 'unreachable';
}

type Verdict = 'premium' | 'pending' | 'ended' | 'rejected' | 'owned-elsewhere' | 'unverified';
export type BuyOutcome = Verdict | Exclude<Sale, Purchase>;
export type RestoreOutcome = 'restored' | 'nothing' | 'sign-in' | 'cancelled' | 'unreachable';

export interface Purchases {
  catalogue(): Promise<Catalogue>;
  buy(id: string): Promise<BuyOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Shows the server whatever is paid for and not yet finished. */
  settle(): Promise<void>;
}

interface PurchaseParts {
  api: Api;
  identity: Identity;
  premium: Premium;
}

export function createPurchases({ api, identity, premium }: PurchaseParts, shop: Shop | null): Purchases {
  /** Finishes only what the server has dealt with, so that the store brings back the rest or refunds it. */
  async function verify(purchase: Purchase): Promise<Verdict> {
    const reply = await identity.call({
      method: 'POST',
      path: '/entitlements/verify',
      body: purchase.receipt,
      reply: VerifyReply,
    });
    if (reply.kind === 'unreachable') return 'unverified';
    if (reply.kind === 'refused') {
      if (reply.error !== 'owned-elsewhere') return reply.status === 400 ? 'rejected' : 'unverified';
      await purchase.finish();
      return 'owned-elsewhere';
    }
    await premium.record(reply.value);
    const { receipt } = reply.value;
    if (receipt !== 'pending') await purchase.finish();
    return receipt === 'active' ? 'premium' : receipt;
  }

  shop?.watch((purchase) => void verify(purchase).catch(ignoreStorageError));

  return {
    async catalogue() {
      const listed = await api({ method: 'GET', path: '/entitlements/products', reply: ProductsReply });
      if (listed.kind !== 'ok') return { quotas: null, offers: shop ? 'unreachable' : 'no-shop' };
      const { quotas, products } = listed.value;
      if (!shop) return { quotas, offers: 'no-shop' };
      const offers = await shop.offers(products.map(({ id }) => id));
      const [first, ...rest] = offers === 'unreachable' ? [] : offers;
      return { quotas, offers: first ? [first, ...rest] : 'unreachable' };
    },

    async buy(id) {
      const sale = (await shop?.buy(id)) ?? 'failed';
      return typeof sale === 'string' ? sale : verify(sale);
    },

    async restore() {
      if (!identity.account.get()) return 'sign-in';
      const found = (await shop?.receipts()) ?? [];
      if (found === 'cancelled') return found;
      // The account may hold Premium even while this device's store is silent.
      const receipts = found === 'unreachable' ? [] : found.slice(0, MAX_RESTORED_RECEIPTS);
      const reply = await identity.callAsAccount({
        method: 'POST',
        path: '/entitlements/restore',
        body: { receipts },
        reply: EntitlementsReply,
      });
      if (reply.kind !== 'ok') return isUnauthorized(reply) ? 'sign-in' : 'unreachable';
      await premium.record(reply.value);
      if (reply.value.entitlements.length > 0) return 'restored';
      return found === 'unreachable' ? found : 'nothing';
    },

    async settle() {
      for (const purchase of (await shop?.unfinished()) ?? []) await verify(purchase);
    },
  };
}

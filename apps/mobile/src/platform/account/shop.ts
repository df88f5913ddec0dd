import type { Purchase, Sale, Shop } from '@journal/core/account/world.ts';
import * as Iap from 'expo-iap';
import { Linking, Platform } from 'react-native';
import { offerFor, type StoreOffer } from './offers';

const APPLE_SUBSCRIPTIONS = 'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTIONS = 'https://play.google.com/store/account/subscriptions';

const REFUSALS: Record<string, Sale> = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.DeferredPayment]: 'pending',
  [Iap.ErrorCode.Pending]: 'pending',
  [Iap.ErrorCode.AlreadyOwned]: 'already-owned',
};

const refusalIn = (error: unknown): Sale => REFUSALS[(error as { code?: string }).code ?? ''] ?? 'failed';

/** Null for a Play purchase whose payment is pending, which must be neither granted nor finished. */
function paid(purchase: Iap.Purchase): Purchase | null {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
  return {
    receipt: { store: Platform.OS === 'ios' ? 'apple' : 'google', token: purchase.purchaseToken },
    // If this fails the store hands the purchase over again, and verifying it twice is harmless.
    finish: () => Iap.finishTransaction({ purchase, isConsumable: false }).catch(() => undefined),
  };
}

/** StoreKit lists every renewal. */
function newestOfEach(purchases: Iap.Purchase[]): Iap.Purchase[] {
  const newest = new Map<string, Iap.Purchase>();
  for (const purchase of [...purchases].sort((a, b) => b.transactionDate - a.transactionDate)) {
    const key = (purchase as Iap.PurchaseIOS).originalTransactionIdentifierIOS ?? purchase.id;
    if (!newest.has(key)) newest.set(key, purchase);
  }
  return [...newest.values()];
}

export function deviceShop(): Shop {
  const ios = Platform.OS === 'ios';
  let connection: Promise<void> | undefined;
  let watcher: ((purchase: Purchase) => void) | undefined;
  let buying: { id: string; end(sale: Sale): void } | undefined;

  function deliver(update: Iap.Purchase): void {
    const purchase = paid(update);
    if (buying?.id === update.productId) buying.end(purchase ?? 'pending');
    else if (purchase) watcher?.(purchase);
  }

  /** Connects on first use, and again after any failure, since Play drops its connection at will. */
  async function connected<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      await (connection ??= Iap.initConnection().then(() => undefined));
      return await work();
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  async function fetchOffers(skus: string[]): Promise<StoreOffer[]> {
    const products = (await Iap.fetchProducts({ skus, type: 'subs' })) as Iap.ProductSubscription[];
    return skus.flatMap((sku) =>
      products.filter(({ id }) => id === sku).flatMap((one) => offerFor(one) ?? []),
    );
  }

  async function request(sku: string): Promise<Iap.Purchase[]> {
    const offerToken = ios ? undefined : (await fetchOffers([sku]))[0]?.offerToken;
    const google = { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] };
    return [(await Iap.requestPurchase({ type: 'subs', request: { apple: { sku }, google } })) ?? []].flat();
  }

  return {
    name: ios ? 'the App Store' : 'Google Play',
    offers: (ids) => connected(() => fetchOffers(ids)).catch(() => 'unreachable'),

    watch(listener) {
      watcher = listener;
      Iap.purchaseUpdatedListener(deliver);
      Iap.purchaseErrorListener((error) => buying?.end(refusalIn(error)));
    },

    // The outcome comes through a listener, the call's own result, or both. The first one counts.
    buy: (id) =>
      new Promise((resolve) => {
        const mine = {
          id,
          end(sale: Sale): void {
            if (buying === mine) buying = undefined;
            resolve(sale);
          },
        };
        buying = mine;
        connected(() => request(id)).then(
          ([result]) => result && mine.end(paid(result) ?? 'pending'),
          (error: unknown) => mine.end(refusalIn(error)),
        );
      }),

    receipts: () =>
      connected(async () => {
        await Iap.restorePurchases();
        // The active-only list leaves out a subscriber whose renewal is in its grace period.
        const all = await Iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
        return newestOfEach(all).flatMap((purchase) => paid(purchase)?.receipt ?? []);
      }).catch((error: unknown) => (refusalIn(error) === 'cancelled' ? 'cancelled' : 'unreachable')),

    unfinished: () =>
      connected(async () => {
        const all = await (ios ? Iap.getPendingTransactionsIOS() : Iap.getAvailablePurchases());
        const open = all.filter((purchase) => !(purchase as Iap.PurchaseAndroid).isAcknowledgedAndroid);
        return open.flatMap((purchase) => paid(purchase) ?? []);
      }).catch(() => []),

    manage: () =>
      Linking.openURL(ios ? APPLE_SUBSCRIPTIONS : PLAY_SUBSCRIPTIONS).then(
        () => true,
        () => false,
      ),
  };
}

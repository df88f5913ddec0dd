import type { ErrorCode, ProductSubscription, Purchase } from 'expo-iap';
import { Platform } from 'react-native';

const PRICES: Record<string, { price: string; unit: 'month' | 'year' }> = {
  'premium.monthly': { price: '$4.99', unit: 'month' },
  'premium.yearly': { price: '$39.99', unit: 'year' },
};
const ios = Platform.OS === 'ios';

function product(id: string) {
  const { price, unit } = PRICES[id]!;
  if (ios) {
    const period = { subscriptionPeriodUnitIOS: unit, subscriptionPeriodNumberIOS: '1' };
    return { id, platform: 'ios', displayPrice: price, ...period } satisfies Partial<ProductSubscription>;
  }
  const paid = { formattedPrice: price, billingPeriod: unit === 'month' ? 'P1M' : 'P1Y' };
  const trial = { formattedPrice: 'Free', billingPeriod: 'P1W' };
  const subscriptionOffers = [
    { offerTokenAndroid: 'trial', pricingPhasesAndroid: { pricingPhaseList: [trial, paid] } },
    { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [paid] } },
  ];
  return { id, platform: 'android', displayPrice: 'Free', subscriptionOffers };
}

/** Stands in for expo-iap's native module, after its types and documented errors. It is not a real store. */
export function nativeStore() {
  const listeners: Record<string, (payload: unknown) => void> = {};
  const finished = new Set<string>();
  let connected = false;

  const failure = (code: `${ErrorCode}`) => Object.assign(new Error(code), { code });
  const answer = async <Value>(value: () => Value) => {
    if (!connected) throw failure('not-prepared');
    if (store.outage) throw failure(store.outage);
    return value();
  };

  const store = {
    next: 'succeeds' as 'succeeds' | 'cancelled' | 'pending' | 'failed' | 'already-owned',
    outage: null as `${ErrorCode}` | null,
    owned: [] as Purchase[],
    requests: [] as object[],
    disconnect: () => void (connected = false),

    sell(productId: string, changes: Partial<Purchase> = {}) {
      const id = `${store.owned.length + 1}`;
      const purchase = {
        id,
        transactionId: id,
        productId,
        store: ios ? 'apple' : 'google',
        purchaseToken: `token-${id}`,
        purchaseState: 'purchased',
        transactionDate: store.owned.length,
        quantity: 1,
        isAutoRenewing: true,
        ...changes,
      } as Purchase;
      store.owned.push(purchase);
      listeners['purchase-updated']?.(purchase);
      return purchase;
    },

    module: {
      addListener: (event: string, listener: (payload: unknown) => void) =>
        void (listeners[event] = listener),
      initConnection: async () => (connected = true),
      syncIOS: () => answer(() => true),
      fetchProducts: (request: { skus: string[] }, skus = request.skus) =>
        answer(() =>
          skus
            .filter((id) => id in PRICES)
            .sort()
            .map(product),
        ),
      getPendingTransactionsIOS: () =>
        answer(() => store.owned.filter((one) => !finished.has(one.purchaseToken!))),
      getAvailableItems: (_options: unknown, onlyActiveIOS = false) =>
        answer(() =>
          store.owned
            .filter(
              (one) => !(onlyActiveIOS && 'expirationDateIOS' in one && one.expirationDateIOS! < Date.now()),
            )
            .map((one) => (ios ? one : { ...one, isAcknowledgedAndroid: finished.has(one.purchaseToken!) })),
        ),
      finishTransaction: (purchase: Purchase) => answer(() => finished.add(purchase.purchaseToken!)),
      acknowledgePurchaseAndroid: (token: string) => answer(() => finished.add(token)),
      requestPurchase: (request: { skus?: string[]; request?: { apple: { sku: string } } }) =>
        answer(() => {
          store.requests.push(request);
          const sku = request.skus?.[0] ?? request.request!.apple.sku;
          if (store.next === 'succeeds') return ios ? store.sell(sku) : [store.sell(sku)];
          if (store.next === 'pending' && !ios) return [store.sell(sku, { purchaseState: 'pending' })];
          const codes = {
            cancelled: 'user-cancelled',
            pending: 'deferred-payment',
            failed: 'purchase-error',
            'already-owned': 'already-owned',
          } as const;
          listeners['purchase-error']?.({ code: codes[store.next] });
          throw failure(codes[store.next]);
        }),
    },
  };
  return store;
}

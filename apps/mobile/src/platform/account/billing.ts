import type { Billing, Bought, Purchase, StorePlan } from '@journal/core/account/ports.ts';
import type { Receipt } from '@journal/core/api/entitlements.ts';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

const ANDROID_PACKAGE = 'app.guidedreflection.journal';
const UNITS: Record<string, string> = { D: 'day', W: 'week', M: 'month', Y: 'year' };
const OUTCOMES: Record<string, Bought> = {
  'user-cancelled': { kind: 'cancelled' },
  'deferred-payment': { kind: 'pending' },
  pending: { kind: 'pending' },
  'already-owned': { kind: 'already-owned' },
};

export function storeBilling(): Billing | null {
  let buying: { id: string; settle(bought: Bought): void } | null = null;
  let connection: Promise<unknown> | null = null;

  const connected = (): Promise<unknown> =>
    (connection ??= Iap.initConnection().catch((error: unknown) => {
      connection = null;
      throw error;
    }));

  async function subscriptions(skus: string[]): Promise<Iap.ProductSubscription[]> {
    await connected();
    return ((await Iap.fetchProducts({ skus, type: 'subs' })) ?? []) as Iap.ProductSubscription[];
  }

  async function request(sku: string): Promise<void> {
    const [product] = await subscriptions([sku]);
    const offerToken = product && basePlan(product)?.offerTokenAndroid;
    const google = { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] };
    await Iap.requestPurchase({ type: 'subs', request: { apple: { sku }, google } });
  }

  const failed = (error: unknown): void =>
    buying?.settle(OUTCOMES[(error as { code?: string }).code ?? ''] ?? { kind: 'failed' });

  return {
    plans: async (ids) => (await subscriptions(ids)).flatMap(planOf),

    // The outcome comes to the listeners that `watch` registers, and the call itself can reject as well.
    buy: (id) =>
      new Promise<Bought>((settle) => {
        buying = { id, settle };
        request(id).catch(failed);
      }).finally(() => (buying = null)),

    watch(listener) {
      function arrived(native: Iap.Purchase): void {
        const purchase = native.purchaseState === 'pending' ? null : purchaseOf(native);
        if (buying?.id === native.productId)
          buying.settle(purchase ? { kind: 'bought', purchase } : { kind: 'pending' });
        else if (purchase) listener(purchase);
      }
      Iap.purchaseUpdatedListener(arrived);
      Iap.purchaseErrorListener(failed);
      // The App Store sends unfinished purchases again by itself. Play has to be asked.
      connected()
        .then(() => (Platform.OS === 'android' ? Iap.getAvailablePurchases() : []))
        .then((owned) =>
          owned.filter((one) => !(one as Iap.PurchaseAndroid).isAcknowledgedAndroid).forEach(arrived),
        )
        .catch(() => undefined);
    },

    async receipts() {
      await connected();
      await Iap.restorePurchases();
      // The active-only list would hide a subscriber in a grace period.
      const all = await Iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
      const newest = new Map<string, Receipt>();
      for (const native of all.sort((a, b) => b.transactionDate - a.transactionDate)) {
        const key = (native as Iap.PurchaseIOS).originalTransactionIdentifierIOS ?? native.id;
        const purchase = purchaseOf(native);
        if (purchase && !newest.has(key)) newest.set(key, purchase.receipt);
      }
      return [...newest.values()];
    },

    async manage(skuAndroid) {
      await connected();
      await Iap.deepLinkToSubscriptions({ skuAndroid, packageNameAndroid: ANDROID_PACKAGE });
    },
  };
}

function purchaseOf(purchase: Iap.Purchase): Purchase | null {
  if (!purchase.purchaseToken) return null;
  return {
    receipt: { store: Platform.OS === 'ios' ? 'apple' : 'google', token: purchase.purchaseToken },
    finish: () => Iap.finishTransaction({ purchase, isConsumable: false }),
  };
}

/** Play lists introductory offers beside the base plan, which is the one with a single price. */
function basePlan(product: Iap.ProductSubscription): Iap.SubscriptionOffer | undefined {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function planOf(product: Iap.ProductSubscription): StorePlan[] {
  const { id } = product;
  if (product.platform === 'ios') {
    const period = periodOf(product.subscriptionPeriodNumberIOS, product.subscriptionPeriodUnitIOS);
    return period ? [{ id, price: product.displayPrice, period }] : [];
  }
  const phase = basePlan(product)?.pricingPhasesAndroid?.pricingPhaseList[0];
  const [, number, unit = ''] = /^P(\d+)([DWMY])$/.exec(phase?.billingPeriod ?? '') ?? [];
  const period = periodOf(number, UNITS[unit]);
  return phase && period ? [{ id, price: phase.formattedPrice, period }] : [];
}

function periodOf(number: string | null | undefined, unit: string | null | undefined): string | null {
  if (!unit || unit === 'empty') return null;
  return Number(number ?? 1) === 1 ? unit : `${number} ${unit}s`;
}

import type { Offer } from '@journal/core/account/world.ts';
import type { ProductSubscription } from 'expo-iap';

const UNITS: Record<string, Offer['period']['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** Play also needs the token of the offer that was shown. */
export type StoreOffer = Offer & { offerToken?: string };

export function offerFor(product: ProductSubscription): StoreOffer | null {
  const { id } = product;
  if (product.platform === 'ios') {
    const unit = product.subscriptionPeriodUnitIOS;
    if (!unit || unit === 'empty') return null;
    const count = Number(product.subscriptionPeriodNumberIOS ?? 1);
    return { id, price: product.displayPrice, period: { unit, count } };
  }
  // The base plan is the offer with one phase. The product's own price may be a trial's.
  const base = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = base?.pricingPhasesAndroid?.pricingPhaseList[0];
  const [, count, letter = ''] = /^P(\d+)([DWMY])$/.exec(phase?.billingPeriod ?? '') ?? [];
  const unit = UNITS[letter];
  if (!phase || !unit || !base.offerTokenAndroid) return null;
  const period = { unit, count: Number(count) };
  return { id, price: phase.formattedPrice, period, offerToken: base.offerTokenAndroid };
}

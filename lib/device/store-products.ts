import type { ProductSubscription, SubscriptionOffer } from 'expo-iap';

import type { SubscriptionPlan } from '../store-billing';

type Period = SubscriptionPlan['period'];

const ISO_PERIOD_UNITS: Record<string, Period['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

/** Parses a Google Play billing period such as "P1M". */
function parseIsoPeriod(isoPeriod: string): Period | null {
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(isoPeriod) ?? [];
  const unit = ISO_PERIOD_UNITS[designator];
  return unit ? { unit, count: Number(count) } : null;
}

/** Returns Google Play's base plan: the offer with no trial or introductory phase. */
export function findBasePlanOffer(product: ProductSubscription): SubscriptionOffer | undefined {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

/** Returns null when the store gives no period, because a price may not be shown without one. */
export function convertToPlan(product: ProductSubscription): SubscriptionPlan | null {
  if (product.platform === 'ios') {
    const unit = product.subscriptionPeriodUnitIOS;
    if (!unit || unit === 'empty') return null;
    const count = Number(product.subscriptionPeriodNumberIOS ?? 1);
    return { productId: product.id, displayPrice: product.displayPrice, period: { unit, count } };
  }

  const phase = findBasePlanOffer(product)?.pricingPhasesAndroid?.pricingPhaseList[0];
  const period = phase && parseIsoPeriod(phase.billingPeriod);
  return period ? { productId: product.id, displayPrice: phase.formattedPrice, period } : null;
}

import type { StoreBilling, StorePurchase, SubscriptionPlan } from '@/lib/store-billing';

const SAMPLE_PLANS: SubscriptionPlan[] = [
  { productId: 'chalkstep.monthly', displayPrice: '$9.99', period: { unit: 'month', count: 1 } },
  { productId: 'chalkstep.yearly', displayPrice: '$79.99', period: { unit: 'year', count: 1 } },
];

/** A store in which every purchase succeeds. The dev server's fake verifier accepts its tokens. */
export function createFakeStoreBilling(): StoreBilling {
  const purchases: StorePurchase[] = [];

  return {
    fetchPlans: async (productIds) =>
      SAMPLE_PLANS.filter((plan) => productIds.includes(plan.productId)),

    async purchasePlan(productId, accountId) {
      const purchase: StorePurchase = {
        store: 'app_store',
        purchaseToken: `fake:${productId}:${accountId}`,
        finish: async () => undefined,
      };
      purchases.push(purchase);
      return { status: 'purchased', purchase };
    },

    getPurchases: async () => purchases,
    restorePurchases: async () => purchases,
    openSubscriptionSettings: async () => console.info('The fake store has no settings page.'),
  };
}

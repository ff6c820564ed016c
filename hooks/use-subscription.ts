import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ResponseBody, sendRequest } from '@/lib/api/send-request';
import { suspendBackgroundLock } from '@/lib/background-lock';
import type { StorePurchase, SubscriptionPlan } from '@/lib/store-billing';

import { useDeviceServices } from './use-device-services';

export type Subscription = ResponseBody<'get', '/subscription'>;
export type PurchaseStatus = 'active' | 'inactive' | 'pending' | 'cancelled';

const SUBSCRIPTION_QUERY_KEY = ['subscription'];

/** The store delivers a purchase again until it is finished, so a failed check loses nothing. */
async function verifyPurchase(purchase: StorePurchase): Promise<Subscription> {
  const subscription = await sendRequest('post', '/subscription/purchases', {
    scope: 'parent',
    body: { store: purchase.store, purchaseToken: purchase.purchaseToken },
  });
  await purchase.finish();
  return subscription;
}

async function verifyPurchases(purchases: StorePurchase[]): Promise<PurchaseStatus> {
  const results = await Promise.allSettled(purchases.map(verifyPurchase));
  if (results.some((result) => result.status === 'fulfilled' && result.value.status === 'active')) {
    return 'active';
  }
  const rejection = results.find((result) => result.status === 'rejected');
  if (rejection) throw rejection.reason;
  return 'inactive';
}

export function useSubscriptionQuery(): UseQueryResult<Subscription> {
  return useQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    queryFn: () => sendRequest('get', '/subscription', { scope: 'parent' }),
  });
}

/** Returns the store's plans in the order of `productIds`. */
export function useSubscriptionPlansQuery(
  productIds: string[],
): UseQueryResult<SubscriptionPlan[]> {
  const { storeBilling } = useDeviceServices();

  return useQuery({
    queryKey: ['subscription-plans', productIds],
    async queryFn() {
      const plans = await storeBilling.fetchPlans(productIds);
      return productIds.flatMap((id) => plans.find((plan) => plan.productId === id) ?? []);
    },
  });
}

function usePurchaseMutation<Variables>(
  obtainResult: (variables: Variables) => Promise<PurchaseStatus>,
): UseMutationResult<PurchaseStatus, Error, Variables> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: obtainResult,
    async onSettled(result) {
      // The quota and the account depend on the subscription too.
      if (result === 'active') await queryClient.invalidateQueries();
    },
  });
}

export function usePurchasePlanMutation(
  accountId: string,
): UseMutationResult<PurchaseStatus, Error, string> {
  const { storeBilling } = useDeviceServices();

  return usePurchaseMutation(async (productId: string) => {
    const outcome = await suspendBackgroundLock(() =>
      storeBilling.purchasePlan(productId, accountId),
    );
    return outcome.status === 'purchased' ? verifyPurchases([outcome.purchase]) : outcome.status;
  });
}

export function useRestorePurchasesMutation(): UseMutationResult<PurchaseStatus, Error, void> {
  const { storeBilling } = useDeviceServices();
  return usePurchaseMutation(async () => verifyPurchases(await storeBilling.restorePurchases()));
}

/** Verifies purchases that completed while the paywall was closed, such as an approved request. */
export function useRecoverPurchasesMutation(): UseMutationResult<PurchaseStatus, Error, void> {
  const { storeBilling } = useDeviceServices();
  return usePurchaseMutation(async () => verifyPurchases(await storeBilling.getPurchases()));
}

export function useManageSubscriptionMutation(): UseMutationResult<void, Error, void> {
  const { storeBilling } = useDeviceServices();
  return useMutation({ mutationFn: () => storeBilling.openSubscriptionSettings() });
}

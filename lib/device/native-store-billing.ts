import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type ProductSubscription,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

import type { PurchaseOutcome, StoreBilling, StorePurchase } from '../store-billing';
import { convertToPlan, findBasePlanOffer } from './store-products';

async function fetchSubscriptions(productIds: string[]): Promise<ProductSubscription[]> {
  await initConnection();
  const products = await fetchProducts({ skus: productIds, type: 'subs' });
  return (products ?? []).filter((product) => product.type === 'subs');
}

/** Returns null for a purchase that is not paid yet. */
function convertToStorePurchase(purchase: Purchase): StorePurchase | null {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
  return {
    store: purchase.store === 'apple' ? 'app_store' : 'google_play',
    purchaseToken: purchase.purchaseToken,
    finish: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

function getOutcomeOfErrorCode(code: ErrorCode | undefined): PurchaseOutcome | null {
  if (code === ErrorCode.UserCancelled) return { status: 'cancelled' };
  if (code === ErrorCode.Pending || code === ErrorCode.DeferredPayment) {
    return { status: 'pending' };
  }
  return null;
}

async function purchasePlan(productId: string, accountId: string): Promise<PurchaseOutcome> {
  const [product] = await fetchSubscriptions([productId]);
  const offerToken = product && findBasePlanOffer(product)?.offerTokenAndroid;
  const listeners: { remove(): void }[] = [];

  // The outcome arrives through the listeners, not as the result of requestPurchase.
  return new Promise<PurchaseOutcome>((resolve, reject) => {
    function handleError(error: { code?: ErrorCode; message: string }): void {
      const outcome = getOutcomeOfErrorCode(error.code);
      if (outcome) resolve(outcome);
      else reject(new Error(`The purchase failed with code "${error.code}": ${error.message}`));
    }

    listeners.push(
      purchaseErrorListener(handleError),
      purchaseUpdatedListener((update) => {
        if (update.productId !== productId) return;
        const purchase = convertToStorePurchase(update);
        resolve(purchase ? { status: 'purchased', purchase } : { status: 'pending' });
      }),
    );

    requestPurchase({
      type: 'subs',
      request: {
        apple: { sku: productId, appAccountToken: accountId },
        google: {
          skus: [productId],
          subscriptionOffers: offerToken ? [{ sku: productId, offerToken }] : [],
          obfuscatedAccountId: accountId,
        },
      },
    }).catch(handleError);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function getPurchases(): Promise<StorePurchase[]> {
  await initConnection();
  const purchases = await getAvailablePurchases();
  return purchases.flatMap((purchase) => convertToStorePurchase(purchase) ?? []);
}

export const nativeStoreBilling: StoreBilling = {
  purchasePlan,
  getPurchases,

  async fetchPlans(productIds) {
    const products = await fetchSubscriptions(productIds);
    return products.flatMap((product) => convertToPlan(product) ?? []);
  },

  async restorePurchases() {
    await initConnection();
    await restorePurchases();
    return getPurchases();
  },

  async openSubscriptionSettings() {
    await initConnection();
    const [purchase] = await getAvailablePurchases();
    await deepLinkToSubscriptions({
      packageNameAndroid: Constants.expoConfig?.android?.package,
      skuAndroid: purchase?.productId,
    });
  },
};

type StoreName = 'app_store' | 'google_play';

export interface SubscriptionPlan {
  productId: string;
  /** The recurring price, formatted by the store in the buyer's currency. */
  displayPrice: string;
  period: { unit: 'day' | 'week' | 'month' | 'year'; count: number };
}

export interface StorePurchase {
  store: StoreName;
  /** A signed transaction from Apple or a purchase token from Google, for the server to verify. */
  purchaseToken: string;
  /** Tells the store that the purchase was delivered. Call it after the server has verified it. */
  finish(): Promise<void>;
}

export type PurchaseOutcome =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The app store's billing. Each method rejects when the store is unreachable or refuses. */
export interface StoreBilling {
  fetchPlans(productIds: string[]): Promise<SubscriptionPlan[]>;
  purchasePlan(productId: string, accountId: string): Promise<PurchaseOutcome>;
  /** Returns the store account's current subscriptions without prompting the user. */
  getPurchases(): Promise<StorePurchase[]>;
  /** Like getPurchases, after a refresh that may ask the user to sign in to the store. */
  restorePurchases(): Promise<StorePurchase[]>;
  openSubscriptionSettings(): Promise<void>;
}

export const STORES = ['app_store', 'google_play'] as const;
export type Store = (typeof STORES)[number];

export const SUBSCRIPTION_STATES = [
  'pending',
  'active',
  'grace_period',
  'on_hold',
  'expired',
  'revoked',
] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

export function isEntitlingState(state: SubscriptionState): boolean {
  return state === 'active' || state === 'grace_period';
}

/** A subscription as the store reports it now. */
export interface StoreSubscription {
  /** Apple's environment and original transaction id, or Google's purchase token. */
  purchaseId: string;
  /** The purchase that this one supersedes after a plan change on Google Play. */
  replacedPurchaseId: string | null;
  /** The account id that the app attached to the purchase. */
  accountId: string | null;
  productId: string;
  state: SubscriptionState;
  /** The end of the paid period, or of the grace period. */
  expiresAt: Date;
  autoRenews: boolean;
  /** Present while the store awaits word that the purchase was granted. */
  acknowledge?: () => Promise<void>;
}

export interface StoreNotification {
  body: unknown;
  authorizationHeader: string | undefined;
}

/** The input is forged, unknown to the store or for another app. Retrying cannot help. */
export class StoreRejectionError extends Error {}

/** Any rejection other than `StoreRejectionError` means that the store was unavailable. */
export interface StoreVerifier {
  /** Returns the purchase id for expo-iap's `purchaseToken`. */
  readPurchaseToken(purchaseToken: string): Promise<string>;
  /** Authenticates a notification and returns the purchase id it concerns, if any. */
  readNotification(notification: StoreNotification): Promise<string | null>;
  fetchSubscription(purchaseId: string): Promise<StoreSubscription>;
}

/** A store without credentials in the configuration is absent. */
export type StoreVerifiers = Partial<Record<Store, StoreVerifier>>;

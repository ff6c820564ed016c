import { addMilliseconds, DAY_MS, type Clock } from '../src/clock';
import { StoreRejectionError, type StoreVerifier } from '../src/providers/store/store-verifier';

const PERIOD_MS = 30 * DAY_MS;

export function createFakePurchaseToken(productId: string, accountId: string): string {
  return `fake:${productId}:${accountId}`;
}

/** Reports every token of the form `fake:<productId>:<accountId>` as an active subscription. */
export function createFakeStoreVerifier(clock: Clock): StoreVerifier {
  return {
    readPurchaseToken: async (purchaseToken) => purchaseToken,
    readNotification: async () => null,
    async fetchSubscription(purchaseId) {
      const [prefix, productId, accountId] = purchaseId.split(':');
      if (prefix !== 'fake' || !productId || !accountId) {
        throw new StoreRejectionError('Expected a token of the form fake:<productId>:<accountId>');
      }
      return {
        purchaseId,
        replacedPurchaseId: null,
        accountId,
        productId,
        state: 'active',
        expiresAt: addMilliseconds(clock.getNow(), PERIOD_MS),
        autoRenews: true,
      };
    },
  };
}

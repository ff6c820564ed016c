import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { gaxios, type OAuth2Client } from 'google-auth-library';
import { z } from 'zod';
import { StoreRejectionError, type StoreVerifier, type SubscriptionState } from './store-verifier';

export interface GooglePlayOptions {
  packageName: string;
  publisher: androidpublisher_v3.Androidpublisher;
  /** Checks the OIDC token that Pub/Sub attaches to each push. */
  identityClient: OAuth2Client;
  pushAudience: string;
  pushEmail: string;
}

const STATES: Partial<Record<string, SubscriptionState>> = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // A cancelled subscription stays paid for until its expiry time.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace_period',
  SUBSCRIPTION_STATE_ON_HOLD: 'on_hold',
  SUBSCRIPTION_STATE_PAUSED: 'on_hold',
};

/** A malformed token, an unknown one, and one that expired more than 60 days ago. */
const UNKNOWN_PURCHASE_STATUSES: unknown[] = [400, 404, 410];
const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]{0,2000}$/;

const pushBodySchema = z.object({ message: z.object({ data: z.base64() }) });
const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

function convertApiError(error: unknown): never {
  const isUnknown =
    error instanceof gaxios.GaxiosError &&
    UNKNOWN_PURCHASE_STATUSES.includes(error.status) &&
    // The token endpoint also answers 400, when the service account's key is revoked.
    error.config.url.pathname.includes('/purchases/');
  throw isUnknown ? new StoreRejectionError('Google Play does not know the purchase token') : error;
}

export function createGooglePlayVerifier(options: GooglePlayOptions): StoreVerifier {
  const { packageName, publisher, identityClient, pushAudience, pushEmail } = options;

  async function assertPushAuthenticated(authorizationHeader = ''): Promise<void> {
    const idToken = authorizationHeader.replace(/^Bearer /, '');
    const claims = await identityClient.verifyIdToken({ idToken, audience: pushAudience }).then(
      (ticket) => ticket.getPayload(),
      (error: unknown) => {
        // A failed download of Google's certificates says nothing about the token.
        if (error instanceof gaxios.GaxiosError) throw error;
      },
    );
    if (claims?.email !== pushEmail || !claims.email_verified) {
      throw new StoreRejectionError('The push is not signed for GOOGLE_PLAY_PUSH_EMAIL');
    }
  }

  return {
    async readPurchaseToken(purchaseToken) {
      if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
        throw new StoreRejectionError('The purchase token is malformed');
      }
      return purchaseToken;
    },

    async readNotification({ body, authorizationHeader }) {
      await assertPushAuthenticated(authorizationHeader);
      const json = Buffer.from(pushBodySchema.parse(body).message.data, 'base64').toString();
      const notification = notificationSchema.parse(JSON.parse(json));
      if (notification.packageName !== packageName) return null;
      const event =
        notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
      return event?.purchaseToken ?? null;
    },

    async fetchSubscription(token) {
      const { subscriptions, subscriptionsv2 } = publisher.purchases;
      const { data } = await subscriptionsv2.get({ packageName, token }).catch(convertApiError);
      // After a deferred plan change there are two items, and only the running one has an expiry.
      const [lineItem] = (data.lineItems ?? [])
        .map((item) => ({ ...item, expiresAt: new Date(item.expiryTime ?? 0) }))
        .sort((left, right) => right.expiresAt.getTime() - left.expiresAt.getTime());
      if (!lineItem?.productId) throw new StoreRejectionError('The purchase has no line item');
      const { productId, expiresAt, autoRenewingPlan } = lineItem;

      const identifiers =
        data.externalAccountIdentifiers ??
        data.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
      const acknowledge = async (): Promise<void> => {
        await subscriptions.acknowledge({
          packageName,
          subscriptionId: productId,
          token,
          requestBody: {},
        });
      };
      return {
        purchaseId: token,
        replacedPurchaseId:
          data.linkedPurchaseToken ?? data.outOfAppPurchaseContext?.expiredPurchaseToken ?? null,
        accountId: identifiers?.obfuscatedExternalAccountId ?? null,
        productId,
        state: STATES[data.subscriptionState ?? ''] ?? 'expired',
        expiresAt,
        autoRenews: autoRenewingPlan?.autoRenewEnabled ?? false,
        acknowledge:
          data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' ? acknowledge : undefined,
      };
    },
  };
}

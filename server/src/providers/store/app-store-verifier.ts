import {
  APIError,
  APIException,
  AutoRenewStatus,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type Environment,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import { StoreRejectionError, type StoreVerifier, type SubscriptionState } from './store-verifier';

export interface AppStoreEnvironment {
  /** Apple's library skips signature checks in its other environments. */
  name: Environment.PRODUCTION | Environment.SANDBOX;
  dataVerifier: SignedDataVerifier;
  apiClient: AppStoreServerAPIClient;
}

const STATES: Partial<Record<number, SubscriptionState>> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'grace_period',
  [Status.BILLING_RETRY]: 'on_hold',
  [Status.EXPIRED]: 'expired',
  [Status.REVOKED]: 'revoked',
};

const UNKNOWN_PURCHASE_ERRORS: unknown[] = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];

const notificationBodySchema = z.object({ signedPayload: z.string() });

function convertApiError(error: unknown): never {
  const isUnknown =
    error instanceof APIException && UNKNOWN_PURCHASE_ERRORS.includes(error.apiError);
  throw isUnknown ? new StoreRejectionError('The App Store does not know the transaction') : error;
}

/** The environment is part of the id, because Sandbox and Production number theirs independently. */
async function decodePurchaseId(
  { name, dataVerifier }: AppStoreEnvironment,
  signedTransaction: string,
): Promise<string> {
  const { originalTransactionId } =
    await dataVerifier.verifyAndDecodeTransaction(signedTransaction);
  return `${name}:${originalTransactionId}`;
}

export function createAppStoreVerifier(environments: AppStoreEnvironment[]): StoreVerifier {
  /** Returns the result of the first environment whose verifier accepts the signed data. */
  async function decodeSignedData<Result>(
    decode: (environment: AppStoreEnvironment) => Promise<Result>,
  ): Promise<Result> {
    for (const environment of environments) {
      try {
        return await decode(environment);
      } catch (error) {
        const isRejected =
          error instanceof VerificationException &&
          error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
        if (!isRejected) throw error;
      }
    }
    throw new StoreRejectionError('The data is not signed by the App Store for this app');
  }

  return {
    readPurchaseToken: (purchaseToken) =>
      decodeSignedData((environment) => decodePurchaseId(environment, purchaseToken)),

    async readNotification({ body }) {
      const signedPayload = notificationBodySchema.safeParse(body).data?.signedPayload;
      if (!signedPayload) throw new StoreRejectionError('The body has no signedPayload');
      return decodeSignedData(async (environment) => {
        const { data } = await environment.dataVerifier.verifyAndDecodeNotification(signedPayload);
        const signedTransaction = data?.signedTransactionInfo;
        return signedTransaction ? decodePurchaseId(environment, signedTransaction) : null;
      });
    },

    async fetchSubscription(purchaseId) {
      const [environmentName, transactionId] = purchaseId.split(':');
      const environment = environments.find(({ name }) => name === environmentName);
      if (!environment || !transactionId) throw new StoreRejectionError('Malformed purchaseId');
      const { apiClient, dataVerifier } = environment;

      const response = await apiClient
        .getAllSubscriptionStatuses(transactionId)
        .catch(convertApiError);
      const latest = response.data
        ?.flatMap((group) => group.lastTransactions ?? [])
        .find(({ originalTransactionId }) => originalTransactionId === transactionId);
      if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) {
        throw new StoreRejectionError('The transaction is not a subscription');
      }
      const transaction = await dataVerifier.verifyAndDecodeTransaction(
        latest.signedTransactionInfo,
      );
      const renewal = await dataVerifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);

      const state = STATES[latest.status ?? Status.EXPIRED] ?? 'expired';
      const expiryTime =
        state === 'grace_period' ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
      return {
        purchaseId,
        replacedPurchaseId: null,
        accountId: transaction.appAccountToken ?? null,
        productId: transaction.productId ?? '',
        state,
        expiresAt: new Date(expiryTime ?? 0),
        autoRenews: renewal.autoRenewStatus === AutoRenewStatus.ON,
      };
    },
  };
}

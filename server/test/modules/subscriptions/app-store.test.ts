import { generateKeyPairSync } from 'node:crypto';
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../../src/clock';
import { createAppStoreVerifier } from '../../../src/providers/store/app-store-verifier';
import { createFamily, setUpFamily } from '../../support/families';
import { startRecordingServer } from '../../support/recording-server';
import { createCertificateChain } from '../../support/signed-tokens';

const BUNDLE_ID = 'com.example.chalkstep';
const APP_ID = 1234;
const TRANSACTION_ID = '2000000123';
const trustedChain = createCertificateChain();
const untrustedChain = createCertificateChain();
const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

/** Apple's client has no base URL option; `makeFetchRequest` is its extension point. */
function createLocalClient(baseUrl: string, environment: Environment) {
  class LocalClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(path, _query, method, body, headers) {
      return fetch(`${baseUrl}/${environment}${path}`, { method, body, headers });
    }
  }
  return new LocalClient(apiKey, 'key-id', 'issuer-id', BUNDLE_ID, environment);
}

/** `store` is what the local App Store reports. Tests change it. */
async function setUpAppStore() {
  const store = {
    status: Status.ACTIVE,
    errorReply: null,
    renewal: { autoRenewStatus: 1 },
    transaction: {
      originalTransactionId: TRANSACTION_ID,
      bundleId: BUNDLE_ID,
      environment: 'Production',
      productId: 'chalkstep.monthly',
      expiresDate: Date.now() + 30 * DAY_MS,
    },
  };
  const server = await startRecordingServer(() => {
    const lastTransaction = {
      originalTransactionId: TRANSACTION_ID,
      status: store.status,
      signedTransactionInfo: trustedChain.signPayload(store.transaction),
      signedRenewalInfo: trustedChain.signPayload({
        ...store.renewal,
        environment: store.transaction.environment,
      }),
    };
    return store.errorReply ?? { body: { data: [{ lastTransactions: [lastTransaction] }] } };
  });
  const verifier = createAppStoreVerifier(
    [Environment.PRODUCTION, Environment.SANDBOX].map((name) => ({
      name,
      dataVerifier: new SignedDataVerifier(
        [trustedChain.rootCertificate],
        false,
        name,
        BUNDLE_ID,
        APP_ID,
      ),
      apiClient: createLocalClient(server.url, name),
    })),
  );
  const setup = await setUpFamily({ storeVerifiers: { app_store: verifier } });
  store.transaction.appAccountToken = setup.accountId;

  async function submitPurchase(
    purchaseToken = trustedChain.signPayload(store.transaction),
    parentToken = setup.parentToken,
  ) {
    const body = { store: 'app_store', purchaseToken };
    return (await setup.sendRequest('POST', '/subscription/purchases', parentToken, body)).json();
  }

  async function sendNotification(notificationType, chain = trustedChain) {
    const data = { bundleId: BUNDLE_ID, appAppleId: APP_ID, environment: 'Production' };
    const signedTransactionInfo =
      notificationType === 'TEST' ? undefined : chain.signPayload(store.transaction);
    const signedPayload = chain.signPayload({
      notificationType,
      data: { ...data, signedTransactionInfo },
    });
    const response = await setup.sendRequest('POST', '/store-notifications/app_store', null, {
      signedPayload,
    });
    await setup.waitForJobs();
    return response;
  }

  const getStatus = async () =>
    (await setup.sendRequest('GET', '/account', setup.accountToken)).json().subscriptionStatus;
  return { ...setup, store, server, submitPurchase, sendNotification, getStatus };
}

describe('App Store purchases', () => {
  it('activates a valid purchase', async () => {
    const { submitPurchase, store } = await setUpAppStore();
    expect(await submitPurchase()).toMatchObject({
      status: 'active',
      current: {
        productId: 'chalkstep.monthly',
        autoRenews: true,
        expiresAt: new Date(store.transaction.expiresDate).toISOString(),
      },
    });
  });

  it.each(['Production', 'Sandbox'])(
    'asks the %s API about its own transactions',
    async (environment) => {
      const { submitPurchase, store, server } = await setUpAppStore();
      store.transaction.environment = environment;
      expect((await submitPurchase()).status).toBe('active');
      expect(server.requests.map(({ url }) => url.pathname)).toEqual([
        `/${environment}/inApps/v1/subscriptions/${TRANSACTION_ID}`,
      ]);
    },
  );

  it.each([
    ['expired', Status.EXPIRED],
    ['revoked', Status.REVOKED],
    ['on_hold', Status.BILLING_RETRY],
  ])(
    'grants nothing for an unexpired receipt whose subscription is now %s',
    async (state, status) => {
      const { submitPurchase, store } = await setUpAppStore();
      store.status = status;
      expect(await submitPurchase()).toMatchObject({ status: 'expired', current: { state } });
    },
  );

  it('stays active through the grace period', async () => {
    const { submitPurchase, store } = await setUpAppStore();
    store.status = Status.BILLING_GRACE_PERIOD;
    store.transaction.expiresDate = Date.now() - DAY_MS;
    store.renewal.gracePeriodExpiresDate = Date.now() + DAY_MS;
    expect(await submitPurchase()).toMatchObject({
      status: 'active',
      current: { state: 'grace_period' },
    });
  });

  it.each([
    ['text that is no JWS', () => 'subscribed'],
    ['an untrusted root', (transaction) => untrustedChain.signPayload(transaction)],
    [
      'the Xcode environment',
      (transaction) => untrustedChain.signPayload({ ...transaction, environment: 'Xcode' }),
    ],
    [
      'the LocalTesting environment',
      (transaction) => untrustedChain.signPayload({ ...transaction, environment: 'LocalTesting' }),
    ],
    [
      'another app',
      (transaction) => trustedChain.signPayload({ ...transaction, bundleId: 'com.example.other' }),
    ],
    [
      'an altered payload',
      (transaction) => {
        const alteredPayload = Buffer.from(JSON.stringify(transaction)).toString('base64url');
        return trustedChain.signPayload({}).split('.').with(1, alteredPayload).join('.');
      },
    ],
  ])('rejects %s', async (_name, createToken) => {
    const { submitPurchase, store, getStatus } = await setUpAppStore();
    expect((await submitPurchase(createToken(store.transaction))).code).toBe('purchase_invalid');
    expect(await getStatus()).toBe('free');
  });

  it('rejects another account’s purchase', async () => {
    const { testApp, submitPurchase } = await setUpAppStore();
    const { parentToken } = await createFamily(testApp);
    expect((await submitPurchase(undefined, parentToken)).code).toBe('purchase_other_account');
  });

  it.each([
    [404, 4040010, 'purchase_invalid'],
    [500, 5000001, 'store_unavailable'],
  ])('maps HTTP %i with error %i to %s', async (status, errorCode, expectedCode) => {
    const { submitPurchase, store } = await setUpAppStore();
    store.errorReply = { status, body: { errorCode } };
    expect((await submitPurchase()).code).toBe(expectedCode);
  });
});

describe('App Store notifications', () => {
  it('activate a purchase that the app never reported', async () => {
    const { sendNotification, getStatus } = await setUpAppStore();
    await sendNotification('SUBSCRIBED');
    expect(await getStatus()).toBe('active');
  });

  it('end a refunded subscription', async () => {
    const { submitPurchase, sendNotification, store, getStatus } = await setUpAppStore();
    await submitPurchase();
    store.status = Status.REVOKED;
    await sendNotification('REFUND');
    expect(await getStatus()).toBe('expired');
  });

  it('cannot revive a refunded subscription when replayed', async () => {
    const { sendNotification, store, getStatus } = await setUpAppStore();
    store.status = Status.REVOKED;
    await sendNotification('DID_RENEW');
    expect(await getStatus()).toBe('expired');
  });

  it('are rejected when forged', async () => {
    const { sendNotification, server } = await setUpAppStore();
    const response = await sendNotification('SUBSCRIBED', untrustedChain);
    expect([response.statusCode, server.requests]).toEqual([422, []]);
  });

  it('are accepted without a transaction', async () => {
    const { sendNotification } = await setUpAppStore();
    expect((await sendNotification('TEST')).statusCode).toBe(204);
  });
});

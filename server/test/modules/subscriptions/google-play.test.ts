import { generateKeyPairSync } from 'node:crypto';
import { androidpublisher } from '@googleapis/androidpublisher';
import { OAuth2Client } from 'google-auth-library';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../../src/clock';
import { createGooglePlayVerifier } from '../../../src/providers/store/google-play-verifier';
import { createFamily, setUpFamily } from '../../support/families';
import { startRecordingServer } from '../../support/recording-server';
import { signToken } from '../../support/signed-tokens';

const PACKAGE_NAME = 'com.example.chalkstep';
const PURCHASE_TOKEN = 'abcdef.AO-J1Ox_9';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const PUSH_AUDIENCE = 'https://example.com/store-notifications/google_play';
const PUSH_EMAIL = 'push@example.iam.gserviceaccount.com';
const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const forgerKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

function createLineItems(expiresInMs: number) {
  const expiryTime = new Date(Date.now() + expiresInMs).toISOString();
  return [
    { productId: 'chalkstep.monthly', expiryTime, autoRenewingPlan: { autoRenewEnabled: true } },
  ];
}

function createPushToken(claims = {}, privateKey = googleKeys.privateKey) {
  const issuedAt = Math.floor(Date.now() / 1000);
  return signToken(
    privateKey,
    { kid: 'test' },
    {
      iss: 'https://accounts.google.com',
      aud: PUSH_AUDIENCE,
      email: PUSH_EMAIL,
      email_verified: true,
      iat: issuedAt,
      exp: issuedAt + 3600,
      ...claims,
    },
  );
}

/** `purchase` is what the local Play API reports for `PURCHASE_TOKEN`. Tests change it. */
async function setUpGooglePlay() {
  const purchase = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: createLineItems(30 * DAY_MS),
  };
  const errorStatuses = { purchase: null, certificates: null, nextAcknowledgement: null };
  const server = await startRecordingServer(({ url: { pathname } }) => {
    if (pathname === '/certificates') {
      const body = { test: googleKeys.publicKey.export({ type: 'spki', format: 'pem' }) };
      return { status: errorStatuses.certificates ?? 200, body };
    }
    if (pathname === `${PURCHASES_PATH}/subscriptionsv2/tokens/${PURCHASE_TOKEN}`) {
      return { status: errorStatuses.purchase ?? 200, body: purchase };
    }
    if (
      pathname ===
      `${PURCHASES_PATH}/subscriptions/chalkstep.monthly/tokens/${PURCHASE_TOKEN}:acknowledge`
    ) {
      const status = errorStatuses.nextAcknowledgement;
      errorStatuses.nextAcknowledgement = null;
      if (status) return { status, body: {} };
      purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return { body: {} };
    }
    return { status: 400, body: { error: { code: 400, message: 'Invalid Value' } } };
  });
  const auth = new OAuth2Client({ credentials: { access_token: 'local' } });
  const verifier = createGooglePlayVerifier({
    packageName: PACKAGE_NAME,
    publisher: androidpublisher({ version: 'v3', auth, rootUrl: server.url }),
    identityClient: new OAuth2Client({
      endpoints: { oauth2FederatedSignonPemCertsUrl: `${server.url}/certificates` },
    }),
    pushAudience: PUSH_AUDIENCE,
    pushEmail: PUSH_EMAIL,
  });
  const setup = await setUpFamily({ storeVerifiers: { google_play: verifier } });
  purchase.externalAccountIdentifiers = { obfuscatedExternalAccountId: setup.accountId };

  async function submitPurchase(purchaseToken = PURCHASE_TOKEN, parentToken = setup.parentToken) {
    const body = { store: 'google_play', purchaseToken };
    return (await setup.sendRequest('POST', '/subscription/purchases', parentToken, body)).json();
  }

  async function sendNotification(eventName, pushToken = createPushToken()) {
    const notification = {
      packageName: PACKAGE_NAME,
      [eventName]: { purchaseToken: PURCHASE_TOKEN },
    };
    const body = {
      message: { data: Buffer.from(JSON.stringify(notification)).toString('base64') },
    };
    const response = await setup.sendRequest(
      'POST',
      '/store-notifications/google_play',
      pushToken,
      body,
    );
    await setup.waitForJobs();
    return response;
  }

  const getStatus = async () =>
    (await setup.sendRequest('GET', '/account', setup.accountToken)).json().subscriptionStatus;
  const countAcknowledgements = () =>
    server.requests.filter(({ url }) => url.pathname.endsWith(':acknowledge')).length;
  return {
    ...setup,
    purchase,
    errorStatuses,
    submitPurchase,
    sendNotification,
    getStatus,
    countAcknowledgements,
  };
}

describe('Google Play purchases', () => {
  it.each([
    ['ACTIVE', DAY_MS, 'active'],
    ['IN_GRACE_PERIOD', DAY_MS, 'active'],
    ['CANCELED', DAY_MS, 'active'],
    ['CANCELED', -DAY_MS, 'expired'],
    ['EXPIRED', -DAY_MS, 'expired'],
    ['ON_HOLD', DAY_MS, 'expired'],
    ['PAUSED', DAY_MS, 'expired'],
    ['PENDING', DAY_MS, 'free'],
    ['PENDING_PURCHASE_CANCELED', DAY_MS, 'expired'],
  ])('maps state %s, expiring in %i ms, to %s', async (state, expiresInMs, expectedStatus) => {
    const { purchase, submitPurchase } = await setUpGooglePlay();
    purchase.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    purchase.lineItems = createLineItems(expiresInMs);
    expect((await submitPurchase()).status).toBe(expectedStatus);
  });

  it('acknowledges a purchase once', async () => {
    const { submitPurchase, countAcknowledgements } = await setUpGooglePlay();
    await submitPurchase();
    await submitPurchase();
    expect(countAcknowledgements()).toBe(1);
  });

  it('grants a purchase whose acknowledgement fails, and acknowledges it in a job', async () => {
    const { purchase, errorStatuses, submitPurchase, waitForJobs } = await setUpGooglePlay();
    errorStatuses.nextAcknowledgement = 503;
    expect((await submitPurchase()).status).toBe('active');
    await waitForJobs();
    expect(purchase.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  it('does not acknowledge a pending purchase', async () => {
    const { purchase, submitPurchase, countAcknowledgements } = await setUpGooglePlay();
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_PENDING';
    await submitPurchase();
    expect(countAcknowledgements()).toBe(0);
  });

  it.each(['forged-token', '../../edits', 'a b'])('rejects the token "%s"', async (token) => {
    const { submitPurchase } = await setUpGooglePlay();
    expect((await submitPurchase(token)).code).toBe('purchase_invalid');
  });

  it('rejects another account’s purchase without acknowledging it', async () => {
    const { testApp, submitPurchase, countAcknowledgements } = await setUpGooglePlay();
    const { parentToken } = await createFamily(testApp);
    expect((await submitPurchase(PURCHASE_TOKEN, parentToken)).code).toBe('purchase_other_account');
    expect(countAcknowledgements()).toBe(0);
  });

  it('reports store_unavailable when the service account lacks permission', async () => {
    const { errorStatuses, submitPurchase } = await setUpGooglePlay();
    errorStatuses.purchase = 403;
    expect((await submitPurchase()).code).toBe('store_unavailable');
  });
});

describe('Google Play notifications', () => {
  it('activate and acknowledge a purchase that the app never reported', async () => {
    const { sendNotification, getStatus, countAcknowledgements } = await setUpGooglePlay();
    await sendNotification('subscriptionNotification');
    expect([await getStatus(), countAcknowledgements()]).toEqual(['active', 1]);
  });

  it('end a refunded subscription', async () => {
    const { purchase, submitPurchase, sendNotification, getStatus } = await setUpGooglePlay();
    await submitPurchase();
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    await sendNotification('voidedPurchaseNotification');
    expect(await getStatus()).toBe('expired');
  });

  it.each([
    ['no token', null],
    ['a forged signature', createPushToken({}, forgerKeys.privateKey)],
    ['another audience', createPushToken({ aud: 'https://example.org' })],
    ['another sender', createPushToken({ email: 'other@example.com' })],
    ['an unverified sender', createPushToken({ email_verified: false })],
  ])('are rejected with %s', async (_name, pushToken) => {
    const { sendNotification, getStatus } = await setUpGooglePlay();
    const response = await sendNotification('subscriptionNotification', pushToken);
    expect([response.statusCode, await getStatus()]).toEqual([422, 'free']);
  });

  it('report store_unavailable when Google’s certificates cannot be fetched', async () => {
    const { errorStatuses, sendNotification } = await setUpGooglePlay();
    errorStatuses.certificates = 403;
    expect((await sendNotification('subscriptionNotification')).json().code).toBe(
      'store_unavailable',
    );
  });
});

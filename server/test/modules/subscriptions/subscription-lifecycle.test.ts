import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../../src/clock';
import { subscriptions } from '../../../src/db/schema/subscriptions';
import { STALE_SCAN_TASK_NAME } from '../../../src/modules/subscriptions/subscription-service';
import { saveStoreReport } from '../../../src/modules/subscriptions/subscription-store';
import { PROBLEM_TEXT } from '../../support/fake-tutor-engine';
import { createFamily, setUpFamilyWithLearner } from '../../support/families';

/** The store reports `report` for every purchase id. Tests change it. */
async function setUpStore() {
  const report = {
    replacedPurchaseId: null,
    accountId: null,
    productId: 'chalkstep.monthly',
    state: 'active',
    expiresAt: new Date(Date.now() + 30 * DAY_MS),
    autoRenews: true,
  };
  const verifier = {
    readPurchaseToken: async (token) => token,
    readNotification: async () => null,
    fetchSubscription: async (purchaseId) => ({ ...report, purchaseId }),
  };
  const setup = await setUpFamilyWithLearner({ storeVerifiers: { google_play: verifier } });

  async function submitPurchase(
    parentToken = setup.parentToken,
    purchaseToken = 'first',
    store = 'google_play',
  ) {
    return (
      await setup.sendRequest('POST', '/subscription/purchases', parentToken, {
        store,
        purchaseToken,
      })
    ).json();
  }

  const getStatus = async () =>
    (await setup.sendRequest('GET', '/account', setup.accountToken)).json().subscriptionStatus;
  return { ...setup, report, submitPurchase, getStatus };
}

describe('subscription', () => {
  it('lets a learner who reached the limit solve again', async () => {
    const { sendRequest, learnerToken, submitPurchase } = await setUpStore();
    const submitProblem = async () =>
      (await sendRequest('POST', '/problems', learnerToken, { text: PROBLEM_TEXT })).statusCode;
    await Promise.all([submitProblem(), submitProblem(), submitProblem()]);
    expect(await submitProblem()).toBe(402);
    await submitPurchase();
    expect(await submitProblem()).toBeLessThan(300);
  });

  it('is stored once when submitted repeatedly', async () => {
    const { database, submitPurchase } = await setUpStore();
    const bodies = await Promise.all([submitPurchase(), submitPurchase(), submitPurchase()]);
    expect(bodies.map(({ status }) => status)).toEqual(['active', 'active', 'active']);
    expect(await database.$count(subscriptions)).toBe(1);
  });

  it('binds to one account when two claim it at once', async () => {
    const { testApp, submitPurchase } = await setUpStore();
    const otherFamily = await createFamily(testApp);
    const bodies = await Promise.all([submitPurchase(), submitPurchase(otherFamily.parentToken)]);
    expect(bodies.map((body) => body.code ?? body.status).sort()).toEqual([
      'active',
      'purchase_other_account',
    ]);
  });

  it('can be restored after the buying account was deleted', async () => {
    const { report, submitPurchase } = await setUpStore();
    report.accountId = randomUUID();
    expect((await submitPurchase()).status).toBe('active');
  });

  it('is refused for a product that is not on sale', async () => {
    const { report, submitPurchase } = await setUpStore();
    report.productId = 'other.product';
    expect((await submitPurchase()).code).toBe('purchase_invalid');
  });

  it('is refused for a store that is not configured', async () => {
    const { parentToken, submitPurchase } = await setUpStore();
    expect((await submitPurchase(parentToken, 'first', 'app_store')).code).toBe(
      'store_unavailable',
    );
  });

  it('ends the purchase that a plan change replaces', async () => {
    const { database, report, parentToken, submitPurchase } = await setUpStore();
    await submitPurchase();
    report.replacedPurchaseId = 'first';
    await submitPurchase(parentToken, 'second');
    expect(
      await database.select().from(subscriptions).orderBy(subscriptions.purchaseId),
    ).toMatchObject([
      { purchaseId: 'first', state: 'expired' },
      { purchaseId: 'second', state: 'active' },
    ]);
  });

  it('expires without any notification', async () => {
    const { clock, submitPurchase, getStatus } = await setUpStore();
    await submitPurchase();
    clock.advance(31 * DAY_MS);
    expect(await getStatus()).toBe('expired');
  });

  it('follows a renewal whose notification was lost', async () => {
    const { clock, report, runTask, submitPurchase, getStatus } = await setUpStore();
    await submitPurchase();
    clock.advance(31 * DAY_MS);
    report.expiresAt = new Date(Date.now() + 60 * DAY_MS);
    await runTask(STALE_SCAN_TASK_NAME);
    expect(await getStatus()).toBe('active');
  });

  it('follows a refund whose notification was lost', async () => {
    const { clock, report, runTask, submitPurchase, getStatus } = await setUpStore();
    await submitPurchase();
    clock.advance(DAY_MS);
    report.state = 'revoked';
    await runTask(STALE_SCAN_TASK_NAME);
    expect(await getStatus()).toBe('expired');
  });

  it('ignores a store answer that is older than the stored one', async () => {
    const { database, report, submitPurchase, getStatus } = await setUpStore();
    await submitPurchase();
    const subscription = { ...report, purchaseId: 'first', state: 'pending' };
    await saveStoreReport(database, {
      store: 'google_play',
      subscription,
      checkedAt: new Date(0),
      claimantId: null,
    });
    expect(await getStatus()).toBe('active');
  });
});

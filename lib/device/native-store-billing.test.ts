import * as store from 'expo-iap';

import { nativeStoreBilling } from './native-store-billing';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap/build/types').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  purchaseErrorListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const mockStore = store as unknown as Record<Exclude<keyof typeof store, 'ErrorCode'>, jest.Mock>;

const FREE_PHASE = { formattedPrice: 'Free', billingPeriod: 'P1W' };
const PAID_PHASE = { formattedPrice: '₹499', billingPeriod: 'P3M' };

const GOOGLE_PRODUCT = {
  id: 'plan',
  type: 'subs',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [
    {
      offerTokenAndroid: 'trial',
      pricingPhasesAndroid: { pricingPhaseList: [FREE_PHASE, PAID_PHASE] },
    },
    { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [PAID_PHASE] } },
  ],
};

const APPLE_PRODUCT = {
  id: 'plan',
  type: 'subs',
  platform: 'ios',
  displayPrice: '79,99 €',
  subscriptionPeriodUnitIOS: 'year',
  subscriptionPeriodNumberIOS: '1',
};

const PURCHASE = {
  productId: 'plan',
  store: 'google',
  purchaseState: 'purchased',
  purchaseToken: 'token',
};

/** Buys the plan from a store that answers by calling `listener` with `event`. */
function purchaseWithEvent(listener: jest.Mock, event: object) {
  mockStore.fetchProducts.mockResolvedValue([GOOGLE_PRODUCT]);
  mockStore.requestPurchase.mockImplementation(async () => listener.mock.lastCall[0](event));
  return nativeStoreBilling.purchasePlan('plan', 'account-id');
}

test.each([
  ['Apple', APPLE_PRODUCT, { displayPrice: '79,99 €', period: { unit: 'year', count: 1 } }],
  ['Google', GOOGLE_PRODUCT, { displayPrice: '₹499', period: { unit: 'month', count: 3 } }],
])("a plan has %s's recurring price and period", async (_store, product, expectedPlan) => {
  mockStore.fetchProducts.mockResolvedValue([product]);

  expect(await nativeStoreBilling.fetchPlans(['plan'])).toMatchObject([expectedPlan]);
});

test('a purchase names the account and the offer whose price was shown', async () => {
  await purchaseWithEvent(mockStore.purchaseUpdatedListener, PURCHASE);

  expect(mockStore.requestPurchase.mock.lastCall[0].request).toMatchObject({
    apple: { appAccountToken: 'account-id' },
    google: { obfuscatedAccountId: 'account-id', subscriptionOffers: [{ offerToken: 'base' }] },
  });
});

test('a paid purchase is returned unfinished', async () => {
  const outcome = await purchaseWithEvent(mockStore.purchaseUpdatedListener, PURCHASE);

  expect(outcome).toMatchObject({ purchase: { store: 'google_play', purchaseToken: 'token' } });
  expect(mockStore.finishTransaction).not.toHaveBeenCalled();
});

test('an unpaid purchase is pending', async () => {
  const update = { ...PURCHASE, purchaseState: 'pending' };

  expect(await purchaseWithEvent(mockStore.purchaseUpdatedListener, update)).toEqual({
    status: 'pending',
  });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
])('the store error %s is the outcome %s', async (code, status) => {
  expect(await purchaseWithEvent(mockStore.purchaseErrorListener, { code })).toEqual({ status });
});

test('any other store error rejects', async () => {
  await expect(
    purchaseWithEvent(mockStore.purchaseErrorListener, { code: 'network-error' }),
  ).rejects.toThrow('network-error');
});

import { fireEvent, screen } from '@testing-library/react-native';

import type { StoreBilling, StorePurchase, SubscriptionPlan } from '@/lib/store-billing';
import { createFakeStoreBilling } from '@/test/fake-services';
import { createErrorReply } from '@/test/family-fixtures';
import { pressButton } from '@/test/interactions';
import { renderScreen } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { SubscriptionScreen } from './subscription-screen';

const PLANS: SubscriptionPlan[] = [
  { productId: 'yearly', displayPrice: '79,99 €', period: { unit: 'year', count: 1 } },
  { productId: 'quarterly', displayPrice: '24,99 €', period: { unit: 'month', count: 3 } },
];

const PURCHASE: StorePurchase = { store: 'app_store', purchaseToken: 'signed', finish: jest.fn() };
const purchasePlan = jest.fn(async () => ({ status: 'purchased' as const, purchase: PURCHASE }));

/** The server activates the subscription on the first purchase, unless `refusal` is given. */
async function renderPaywall(store: Partial<StoreBilling>, refusal?: { body: unknown }) {
  const subscription = {
    status: 'free',
    accountId: 'account-id',
    productIds: ['quarterly', 'yearly'],
    current: null,
  };
  stubApi({
    'GET /subscription': () => ({ body: { ...subscription } }),
    'POST /subscription/purchases': () =>
      refusal ?? { body: Object.assign(subscription, { status: 'active' }) },
  });
  const storeBilling = createFakeStoreBilling({ fetchPlans: async () => PLANS, ...store });
  await renderScreen(SubscriptionScreen, { services: { storeBilling } });
}

async function subscribeYearly() {
  fireEvent.press(await screen.findByRole('radio', { name: /Yearly/ }));
  await pressButton('Subscribe');
}

test("each plan has the store's price and period", async () => {
  await renderPaywall({});

  const [firstPlan, secondPlan] = await screen.findAllByRole('radio');

  expect(firstPlan).toHaveTextContent(/Every 3 months.*24,99 €/);
  expect(secondPlan).toHaveTextContent(/Yearly.*79,99 €/);
});

test('the chosen plan is bought for the account and finished after verification', async () => {
  await renderPaywall({ purchasePlan });

  await subscribeYearly();

  expect(await screen.findByText("You're subscribed")).toBeOnTheScreen();
  expect(purchasePlan).toHaveBeenCalledWith('yearly', 'account-id');
  expect(PURCHASE.finish).toHaveBeenCalledTimes(1);
});

test('a purchase that the server could not verify stays unfinished', async () => {
  await renderPaywall({ purchasePlan }, createErrorReply(502, 'store_unavailable'));

  await subscribeYearly();

  expect(await screen.findByText(/couldn't check with the store/)).toBeOnTheScreen();
  expect(PURCHASE.finish).not.toHaveBeenCalled();
});

test.each([
  ['pending', /waiting for payment or approval/],
  ['cancelled', /You weren't charged/],
] as const)('a %s purchase is explained', async (status, expectedText) => {
  await renderPaywall({ purchasePlan: async () => ({ status }) });

  await subscribeYearly();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a failed purchase is explained', async () => {
  await renderPaywall({ purchasePlan: () => Promise.reject(new Error('The card was declined.')) });

  await subscribeYearly();

  expect(await screen.findByText(/The store couldn't finish that/)).toBeOnTheScreen();
});

test('Restore activates an earlier purchase', async () => {
  await renderPaywall({ restorePurchases: async () => [PURCHASE] });

  await pressButton('Restore purchases');

  expect(await screen.findByText("You're subscribed")).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await renderPaywall({});

  await pressButton('Restore purchases');

  expect(await screen.findByText(/No active subscription was found/)).toBeOnTheScreen();
});

test('a purchase that completed earlier is verified on opening', async () => {
  await renderPaywall({ getPurchases: async () => [PURCHASE] });

  expect(await screen.findByText("You're subscribed")).toBeOnTheScreen();
});

test('nothing can be bought without a price from the store', async () => {
  await renderPaywall({ fetchPlans: async () => [] });

  expect(await screen.findByText("The store's prices didn't load.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

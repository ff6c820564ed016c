import { screen, waitFor } from '@testing-library/react-native';

import { getAccessToken } from '@/lib/auth-store';
import { createErrorReply, createProfile } from '@/test/family-fixtures';
import { pressButton } from '@/test/interactions';
import { renderWithProviders } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { PinPad } from './pin-pad';

const UNLOCK_ROUTE = 'POST /profiles/mia/unlock';
const UNLOCKED_REPLY = { body: { accessToken: 'mia-token', profile: createProfile() } };

async function pressKeys(keys: Iterable<string>) {
  await renderWithProviders(
    <PinPad
      profile={{ ...createProfile(), colorIndex: 0 }}
      onBack={jest.fn()}
      onForgot={jest.fn()}
    />,
    { profile: null, tokens: { learner: null } },
  );
  for (const key of keys) await pressButton(key);
}

test('the fourth digit opens the profile', async () => {
  stubApi({ [UNLOCK_ROUTE]: UNLOCKED_REPLY });

  await pressKeys('1234');

  await waitFor(() => expect(getAccessToken('learner')).toBe('mia-token'));
});

test('a deleted digit is not sent', async () => {
  const requests = stubApi({ [UNLOCK_ROUTE]: UNLOCKED_REPLY });

  await pressKeys(['1', '9', 'Delete last digit', '2', '3', '4']);

  await waitFor(() => expect(requests).toMatchObject([{ body: { pin: '1234' } }]));
});

test('a wrong PIN is cleared and the remaining tries are shown', async () => {
  stubApi({ [UNLOCK_ROUTE]: createErrorReply(403, 'wrong_pin', { remainingAttemptCount: 1 }) });

  await pressKeys('0000');

  expect(await screen.findByText("That's not it. 1 try left.")).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
});

describe('with a locked profile', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    stubApi({
      [UNLOCK_ROUTE]: createErrorReply(403, 'profile_locked', { retryAfterSeconds: 300 }),
    });
    await pressKeys('0000');
    await screen.findByText('Locked. Try again in 5:00.');
  });
  afterEach(() => jest.useRealTimers());

  test('the keys are disabled', () => {
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });

  test('the keys work again after 5 minutes', async () => {
    jest.setSystemTime(Date.now() + 300_000);

    await waitFor(() => expect(screen.getByRole('button', { name: '1' })).toBeEnabled());
  });
});

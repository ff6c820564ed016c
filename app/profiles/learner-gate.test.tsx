import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useAuthStore } from '@/lib/auth-store';
import { createErrorReply } from '@/test/family-fixtures';
import { pressButton } from '@/test/interactions';
import { setOnline } from '@/test/network';
import { renderWithProviders, TEST_PROFILE } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { LearnerGate } from './learner-gate';

beforeEach(() =>
  renderWithProviders(
    <LearnerGate>
      <Text>Saved lessons</Text>
    </LearnerGate>,
    { tokens: { learner: null } },
  ),
);

test('an expired token hides the screens behind the PIN pad', () => {
  expect(screen.getByText('Enter your 4-digit PIN.')).toBeOnTheScreen();
  expect(screen.queryByText('Saved lessons')).toBeNull();
});

test('offline, the screens stay readable with an expired token', () => {
  setOnline(false);

  expect(screen.getByText('Saved lessons')).toBeOnTheScreen();
});

test('a profile that was deleted is closed', async () => {
  stubApi({ [`POST /profiles/${TEST_PROFILE.id}/unlock`]: createErrorReply(404, 'not_found') });

  for (const digit of '1234') await pressButton(digit);

  await waitFor(() => expect(useAuthStore.getState().openProfile).toBeNull());
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useAuthStore } from '@/lib/auth-store';
import { pressButton } from '@/test/interactions';
import { setOnline } from '@/test/network';
import { renderScreen, TEST_PROFILE } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { LearnerSettingsScreen } from './learner-settings-screen';

function getOpenProfile() {
  return useAuthStore.getState().openProfile;
}

beforeEach(() => renderScreen(LearnerSettingsScreen));

test('a chosen language is saved to the profile', async () => {
  stubApi({ [`PATCH /profiles/${TEST_PROFILE.id}`]: {} });

  fireEvent.press(screen.getByRole('radio', { name: '中文' }));

  await waitFor(() => expect(getOpenProfile()?.language).toBe('zh'));
});

test('Switch profile revokes the learner token and closes the profile', async () => {
  const requests = stubApi({ 'POST /auth/sign-out': {} });

  await pressButton(/Switch profile/);

  await waitFor(() => expect(getOpenProfile()).toBeNull());
  expect(requests).toMatchObject([{ accessToken: 'learner-token' }]);
});

test('the profile stays open when the server is unreachable', async () => {
  await pressButton(/Switch profile/);

  expect(await screen.findByText(/Can't reach Chalkstep/)).toBeOnTheScreen();
  expect(getOpenProfile()).toEqual(TEST_PROFILE);
});

test('offline, switching is unavailable and the screen says why', () => {
  setOnline(false);

  expect(screen.getByText('Needs internet.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Switch profile/ })).toBeNull();
});

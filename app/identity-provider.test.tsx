import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { sendRequest } from '@/lib/api/send-request';
import { clearAuthState, openProfile } from '@/lib/auth-store';
import { renderWithProviders, TEST_PROFILE } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { IdentityProvider } from './identity-provider';

function SavedQuery() {
  const { data, isError } = useQuery({
    queryKey: ['quota'],
    queryFn: () => sendRequest('get', '/quota', { scope: 'learner' }),
    meta: { cachePriority: 'high' },
    retry: false,
  });
  return <Text>{isError ? `offline: ${data?.dailyLimit ?? 'nothing'}` : 'online'}</Text>;
}

function renderSavedQuery() {
  return renderWithProviders(
    <IdentityProvider>
      <SavedQuery />
    </IdentityProvider>,
  );
}

/** Saves one reply in the test profile's cache, then makes the server unreachable. */
async function fillCache() {
  await AsyncStorage.clear();
  stubApi({ 'GET /quota': { body: { dailyLimit: 3 } } });
  await renderSavedQuery();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`chalkstep.cache.${TEST_PROFILE.id}`)).toContain(
      'dailyLimit',
    ),
  );
  stubApi({});
}

test("a profile's saved replies are readable after an offline restart", async () => {
  await fillCache();
  screen.unmount();

  await renderSavedQuery();

  expect(await screen.findByText('offline: 3')).toBeOnTheScreen();
});

test("a sibling does not see another profile's replies", async () => {
  await fillCache();

  act(() => openProfile({ ...TEST_PROFILE, id: 'sibling' }, 'sibling-token'));

  expect(await screen.findByText('offline: nothing')).toBeOnTheScreen();
});

test('signing out erases the saved replies', async () => {
  await fillCache();

  act(clearAuthState);

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});

import { clearAuthState, getAccessToken, restoreAuthState, setAccessToken } from './auth-store';

function createStorage(storedValue: string | null = null) {
  return { getItem: jest.fn().mockResolvedValue(storedValue), setItem: jest.fn() };
}

beforeEach(clearAuthState);

test('a restart keeps the account token and drops the parent token', async () => {
  const storage = createStorage();
  await restoreAuthState(storage);
  setAccessToken('account', 'account-token');
  setAccessToken('parent', 'parent-token');
  const storedValue = storage.setItem.mock.lastCall[1];
  clearAuthState();

  await restoreAuthState(createStorage(storedValue));

  expect([getAccessToken('account'), getAccessToken('parent')]).toEqual(['account-token', null]);
});

test('unreadable storage starts the app signed out', async () => {
  const storage = createStorage();
  storage.getItem.mockRejectedValue(new Error('The keystore entry cannot be decrypted.'));

  await restoreAuthState(storage);

  expect(getAccessToken('account')).toBeNull();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getAccessToken } from '@/lib/auth-store';
import { createErrorReply } from '@/test/family-fixtures';
import { fillField, pressButton } from '@/test/interactions';
import { renderScreen } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { SignInScreen } from './sign-in-screen';

async function fillForm(email: string, password: string) {
  await renderScreen(SignInScreen, { profile: null, tokens: { account: null } });
  fillField("Parent's email", email);
  fillField('Password', password);
}

test('invalid fields are explained and nothing is sent', async () => {
  const requests = stubApi({});
  await fillForm('sam@example', 'short');

  await pressButton('Create account');

  expect(await screen.findByText('Enter an email like sam@example.com.')).toBeOnTheScreen();
  expect(screen.getByText('Use 8 or more characters.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('signing up sends the time zone and keeps the token', async () => {
  const requests = stubApi({ 'POST /auth/sign-up': { body: { accessToken: 'new-token' } } });
  await fillForm('sam@example.com', 'long enough');

  await pressButton('Create account');

  await waitFor(() => expect(getAccessToken('account')).toBe('new-token'));
  expect(requests[0]?.body).toMatchObject({ timeZone: expect.any(String), language: 'en' });
});

test('wrong credentials are reported inline', async () => {
  stubApi({ 'POST /auth/sign-in': createErrorReply(401, 'invalid_credentials') });
  await fillForm('sam@example.com', 'wrong');
  fireEvent.press(screen.getByRole('tab', { name: 'Sign in' }));

  await pressButton('Sign in');

  expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
});

test('Retry sends the same input after the server was unreachable', async () => {
  await fillForm('sam@example.com', 'long enough');
  await pressButton('Create account');
  await screen.findByText(/Can't reach Chalkstep/);
  const requests = stubApi({ 'POST /auth/sign-up': { body: { accessToken: 'new-token' } } });

  await pressButton('Retry');

  await waitFor(() => expect(requests).toMatchObject([{ body: { email: 'sam@example.com' } }]));
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { getAccessToken } from '@/lib/auth-store';
import { suspendBackgroundLock } from '@/lib/background-lock';
import { emitAppState } from '@/test/app-state';
import { createErrorReply } from '@/test/family-fixtures';
import { fillField, pressButton } from '@/test/interactions';
import { renderWithProviders } from '@/test/render-app';
import { deferReply, stubApi } from '@/test/stub-api';

import { ParentGate } from './parent-gate';

function renderGate(parentToken: string | null) {
  return renderWithProviders(
    <ParentGate onLeave={jest.fn()} onForgotPassword={jest.fn()}>
      <Text>Dashboard</Text>
    </ParentGate>,
    { tokens: { parent: parentToken } },
  );
}

async function submitPassword() {
  await renderGate(null);
  fillField('Parent password', 'the password');
  await pressButton('Continue');
}

test('the right password shows the parent screens', async () => {
  stubApi({ 'POST /auth/parent-token': { body: { accessToken: 'new-token' } } });

  await submitPassword();

  expect(await screen.findByText('Dashboard')).toBeOnTheScreen();
});

test('a wrong password shows nothing of them', async () => {
  stubApi({ 'POST /auth/parent-token': createErrorReply(403, 'wrong_password') });

  await submitPassword();

  expect(await screen.findByText("That password isn't right.")).toBeOnTheScreen();
  expect(screen.queryByText('Dashboard', { includeHiddenElements: true })).toBeNull();
});

test('the return key sends no second request while the first is pending', async () => {
  const requests = stubApi({ 'POST /auth/parent-token': deferReply({}).handler });
  await submitPassword();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Continue' })).toBeBusy());

  await act(async () => fireEvent(screen.getByLabelText('Parent password'), 'submitEditing'));

  expect(requests).toHaveLength(1);
});

test('backgrounding locks the screens, even when the server is unreachable', async () => {
  await renderGate('parent-token');

  emitAppState('background');

  expect(screen.queryByText('Dashboard')).toBeNull();
  expect(screen.getByText('Parents only')).toBeOnTheScreen();
});

test("the store's purchase sheet does not lock the screens", async () => {
  await renderGate('parent-token');

  await suspendBackgroundLock(async () => emitAppState('background'));

  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});

test('leaving revokes the parent token', async () => {
  const requests = stubApi({ 'POST /auth/sign-out': {} });
  await renderGate('parent-token');

  screen.unmount();

  expect(getAccessToken('parent')).toBeNull();
  await waitFor(() => expect(requests).toMatchObject([{ accessToken: 'parent-token' }]));
});

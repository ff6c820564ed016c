import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorReply } from '@/test/family-fixtures';
import { fillField, pressButton } from '@/test/interactions';
import { renderScreen } from '@/test/render-app';
import { deferReply, stubApi } from '@/test/stub-api';

import { ChangePasswordScreen } from './change-password-screen';

async function submitPasswords() {
  await renderScreen(ChangePasswordScreen, { profile: null });
  fillField('Current password', 'old password');
  fillField('New password', 'new password');
  await pressButton('Save');
}

test('a wrong current password is reported once, beside its field', async () => {
  stubApi({ 'PUT /account/password': createErrorReply(403, 'wrong_password') });

  await submitPasswords();

  expect(await screen.findByRole('alert')).toHaveTextContent("That password isn't right.");
});

test('the return key sends no second request while the first is pending', async () => {
  const requests = stubApi({ 'PUT /account/password': deferReply({ status: 204 }).handler });
  await submitPasswords();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeBusy());

  await act(async () => fireEvent(screen.getByLabelText('New password'), 'submitEditing'));

  expect(requests).toHaveLength(1);
});

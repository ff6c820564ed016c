import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorReply, createPageReply, createProfile } from '@/test/family-fixtures';
import { fillField, pressButton } from '@/test/interactions';
import { renderScreen } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { AddProfileScreen } from './add-profile-screen';

async function fillForm(reply: { body: unknown } = { body: createProfile() }) {
  const requests = stubApi({ 'GET /profiles': createPageReply([]), 'POST /profiles': reply });
  const { getCurrentRoute } = await renderScreen(AddProfileScreen, { profile: null });
  fillField('First name', 'Mia');
  fireEvent.press(screen.getByRole('radio', { name: 'Grade 3' }));
  fillField('4-digit PIN', '1234');
  fillField('PIN again', '1234');
  return { requests, getCurrentRoute };
}

test('saving a child leads to the setup note', async () => {
  const { requests, getCurrentRoute } = await fillForm();

  await pressButton('Save profile');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('SetupNote'));
  expect(requests.at(-1)).toMatchObject({
    accessToken: 'parent-token',
    body: { firstName: 'Mia', grade: '3', language: 'en', kind: 'child', pin: '1234' },
  });
});

test('two different PINs are refused', async () => {
  await fillForm();
  fillField('PIN again', '1243');

  await pressButton('Save profile');

  expect(await screen.findByText("The two PINs don't match.")).toBeOnTheScreen();
});

test('a school grade does not carry over to a self profile', async () => {
  await fillForm();
  fireEvent.press(screen.getByRole('tab', { name: 'Myself' }));

  await pressButton('Save profile');

  expect(await screen.findByText('Choose a grade.')).toBeOnTheScreen();
});

test('a refused save is explained and keeps the input', async () => {
  await fillForm(createErrorReply(409, 'profile_limit_reached'));

  await pressButton('Save profile');

  expect(await screen.findByText('An account can have up to 10 profiles.')).toBeOnTheScreen();
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Mia');
});

test('going back from an edited form asks first', async () => {
  const { getCurrentRoute } = await fillForm();

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('Current');
});

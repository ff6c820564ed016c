import { screen } from '@testing-library/react-native';

import { createPageReply, createProfile } from '@/test/family-fixtures';
import { pressButton } from '@/test/interactions';
import { renderScreen } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { ProfilePickerScreen } from './profile-picker-screen';

function renderPicker(profiles: unknown[]) {
  stubApi({ 'GET /profiles': createPageReply(profiles) });
  return renderScreen(ProfilePickerScreen, { profile: null });
}

test('an active profile leads to its PIN pad', async () => {
  const { getCurrentRoute } = await renderPicker([createProfile()]);

  await pressButton(/Mia/);

  expect(getCurrentRoute()).toEqual({ name: 'PinPad', params: { profileId: 'mia' } });
});

test("a pending profile leads to the parent's setup note", async () => {
  const { getCurrentRoute } = await renderPicker([
    createProfile({ status: 'pending_confirmation' }),
  ]);

  await pressButton(/Awaiting confirmation/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Parent', params: { screen: 'SetupNote' } });
});

test('a full account has no Add profile tile', async () => {
  await renderPicker(Array.from({ length: 10 }, (_, index) => createProfile({ id: `${index}` })));

  expect(await screen.findAllByText('Mia')).toHaveLength(10);
  expect(screen.queryByText('Add profile')).toBeNull();
});

test('Retry loads the profiles after a failure', async () => {
  await renderScreen(ProfilePickerScreen, { profile: null });
  await screen.findByText(/Can't reach Chalkstep/);
  stubApi({ 'GET /profiles': createPageReply([createProfile()]) });

  await pressButton('Retry');

  expect(await screen.findByText('Mia')).toBeOnTheScreen();
});

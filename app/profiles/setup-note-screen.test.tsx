import { screen } from '@testing-library/react-native';

import { addEmailBreaks } from '@/lib/add-email-breaks';
import { createErrorReply, createPageReply, createProfile } from '@/test/family-fixtures';
import { pressButton } from '@/test/interactions';
import { renderScreen } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { SetupNoteScreen } from './setup-note-screen';

const PENDING_PROFILE = createProfile({
  status: 'pending_confirmation',
  confirmationMailStatus: 'sent',
});

function renderSetupNote(resendReply: { body: unknown } = { body: PENDING_PROFILE }) {
  stubApi({
    'GET /profiles': createPageReply([PENDING_PROFILE]),
    'GET /account': { body: { email: 'sam@example.com' } },
    'POST /profiles/mia/confirmation-mail': resendReply,
  });
  return renderScreen(SetupNoteScreen, { params: { profileId: 'mia' }, profile: null });
}

test('the note shows the address and the rules of the link', async () => {
  await renderSetupNote();

  expect(await screen.findByText(addEmailBreaks('sam@example.com'))).toBeOnTheScreen();
  expect(screen.getByText('The link works once')).toBeOnTheScreen();
  expect(screen.getByText(/expires after 24 hours/)).toBeOnTheScreen();
});

test('Resend starts the cooldown that the server gives', async () => {
  await renderSetupNote({ body: { ...PENDING_PROFILE, resendCooldownSeconds: 60 } });

  await pressButton('Resend');

  expect(await screen.findByText(/send it again in (1:00|0:\d\d)/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resend' })).toBeDisabled();
});

test('a refused mail leaves Resend available', async () => {
  await renderSetupNote(createErrorReply(502, 'mail_failed'));

  await pressButton('Resend');

  expect(await screen.findByText("Couldn't send, try again.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resend' })).toBeEnabled();
});

import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { getAccessToken } from '@/lib/auth-store';
import { fillField, pressButton } from '@/test/interactions';
import { renderScreen } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { LegalDocumentScreen } from './legal-document-screen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(() => Promise.resolve(true)) }));

const LINK = { label: 'Provider terms', url: 'https://provider.test/terms' };

async function pressLinkAsLearner() {
  stubApi({
    'GET /legal/terms': {
      body: {
        updatedOn: '2027-01-04',
        sections: [{ heading: 'Videos', paragraphs: [], links: [LINK] }],
      },
    },
    'POST /auth/parent-token': { body: { accessToken: 'approval-token' } },
  });
  await renderScreen(LegalDocumentScreen, {
    params: { document: 'terms' },
    tokens: { parent: null },
  });
  await pressButton(LINK.label);
}

test('a learner cannot follow a link out of the app alone', async () => {
  await pressLinkAsLearner();

  expect(screen.getByText('Parents only')).toBeOnTheScreen();
  expect(openURL).not.toHaveBeenCalled();
});

test('the parent password opens the link and leaves nothing unlocked', async () => {
  await pressLinkAsLearner();

  fillField('Parent password', 'the password');
  await pressButton('Continue');

  await waitFor(() => expect(openURL).toHaveBeenCalledWith(LINK.url));
  expect(getAccessToken('parent')).toBeNull();
});

test('a link that the device cannot open is explained', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No handler for the URL.'));
  await pressLinkAsLearner();

  fillField('Parent password', 'the password');
  await pressButton('Continue');

  expect(await screen.findByText('This device couldn’t open the link.')).toBeOnTheScreen();
});

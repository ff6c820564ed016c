import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { composeAsync } from 'expo-mail-composer';

import { pressButton } from '@/test/interactions';
import { renderScreen } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { SupportScreen } from './support-screen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn() }));

beforeEach(async () => {
  stubApi({ 'GET /support': { body: { email: 'help@example.com' } } });
  await renderScreen(SupportScreen);
});

test("Write to us opens a mail to the operator's address", async () => {
  await pressButton('Write to us');

  await waitFor(() =>
    expect(composeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ recipients: ['help@example.com'] }),
    ),
  );
});

test('a device with no mail app is told to copy the address', async () => {
  jest.mocked(composeAsync).mockRejectedValueOnce(new Error('Mail services are not available.'));

  await pressButton('Write to us');

  expect(await screen.findByText(/No mail app is set up here/)).toBeOnTheScreen();
});

test('the address can be copied', async () => {
  await pressButton('Copy address');

  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith('help@example.com');
});

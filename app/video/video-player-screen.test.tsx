import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { View } from 'react-native';

import type { VideoViewProps } from '@/lib/device-services';
import { fillField, pressButton } from '@/test/interactions';
import { createVideo } from '@/test/lesson-fixtures';
import { renderScreen } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { LOAD_TIMEOUT_MS, VideoPlayerScreen } from './video-player-screen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(() => Promise.resolve(true)) }));

const LINK_URL = 'https://www.youtube.com/watch?v=video-1';

function VideoView(props: VideoViewProps) {
  return <View testID="player" {...props} />;
}

function renderPlayer() {
  return renderScreen(VideoPlayerScreen, {
    params: { video: createVideo(1) },
    services: { VideoView },
  });
}

function emitPlayerEvent(name: string, ...values: string[]) {
  fireEvent(screen.getByTestId('player'), name, ...values);
}

async function submitParentPassword(reply: { status?: number; body: object }) {
  stubApi({ 'POST /auth/parent-token': reply });
  await renderPlayer();
  emitPlayerEvent('linkPress', LINK_URL);
  fillField('Parent password', 'correct horse');
  await act(async () => fireEvent(screen.getByLabelText('Parent password'), 'submitEditing'));
}

afterEach(() => jest.useRealTimers());

test('the screen closes when the video ends', async () => {
  const { getCurrentRoute } = await renderPlayer();

  emitPlayerEvent('end');

  expect(getCurrentRoute()?.name).toBe('Previous');
});

test('a link opens after the parent password', async () => {
  await submitParentPassword({ body: { accessToken: 'parent-token' } });

  await waitFor(() => expect(openURL).toHaveBeenCalledWith(LINK_URL));
});

test('a link stays closed after a wrong password', async () => {
  await submitParentPassword({ status: 403, body: { code: 'wrong_password' } });

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(openURL).not.toHaveBeenCalled();
});

test('a removed video offers no Retry', async () => {
  await renderPlayer();

  emitPlayerEvent('error', 'unavailable');

  expect(screen.getByText(/It was removed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

test('Retry loads the player again after a playback error', async () => {
  await renderPlayer();
  emitPlayerEvent('error', 'playback');

  await pressButton('Retry');

  expect(screen.getByTestId('player')).toBeOnTheScreen();
});

test('a player that never becomes ready is reported', async () => {
  jest.useFakeTimers();
  await renderPlayer();

  act(() => jest.advanceTimersByTime(LOAD_TIMEOUT_MS));

  expect(screen.getByText(/YouTube didn’t load/)).toBeOnTheScreen();
});

test('a ready player outlives the load timeout', async () => {
  jest.useFakeTimers();
  await renderPlayer();
  emitPlayerEvent('ready');

  act(() => jest.advanceTimersByTime(LOAD_TIMEOUT_MS));

  expect(screen.getByTestId('player')).toBeOnTheScreen();
});

import { Platform } from 'react-native';

import { setIsAudioActiveAsync } from '@/test/fake-audio';

import { DEACTIVATION_DELAY_MS, releaseAudioSession, retainAudioSession } from './audio-session';

const player = Symbol('player');
const recorder = Symbol('recorder');

beforeEach(() => {
  jest.useFakeTimers();
  retainAudioSession(player);
});

afterEach(() => {
  releaseAudioSession(recorder);
  jest.useRealTimers();
});

test('releasing the last owner deactivates the session, on iOS only', () => {
  releaseAudioSession(player);
  jest.advanceTimersByTime(DEACTIVATION_DELAY_MS);

  expect(setIsAudioActiveAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[false]] : []);
});

test('a recording that starts just after playback keeps the session active', () => {
  releaseAudioSession(player);
  retainAudioSession(recorder);
  jest.advanceTimersByTime(DEACTIVATION_DELAY_MS);

  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
});

test('playback that stops during a recording keeps the session active', () => {
  retainAudioSession(recorder);
  releaseAudioSession(player);
  jest.advanceTimersByTime(DEACTIVATION_DELAY_MS);

  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
});

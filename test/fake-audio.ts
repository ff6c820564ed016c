/** Replaces expo-audio, whose native module does not exist under Jest. */

export const fakePlayer = { replace: jest.fn(), play: jest.fn(), pause: jest.fn() };

export const fakeRecorder = {
  uri: 'file:///recording.m4a',
  prepareToRecordAsync: jest.fn(() => Promise.resolve()),
  record: jest.fn(),
  stop: jest.fn(() => Promise.resolve()),
};

export const RecordingPresets = { HIGH_QUALITY: {} };
export const useAudioPlayer = () => fakePlayer;
export const useAudioPlayerStatus = () => ({ playing: false });
export const useAudioRecorder = () => fakeRecorder;
export const useAudioRecorderState = () => ({ durationMillis: 0, metering: -20 });
export const setAudioModeAsync = jest.fn(() => Promise.resolve());
export const setIsAudioActiveAsync = jest.fn(() => Promise.resolve());
export const preload = jest.fn(() => Promise.resolve());
export const clearAllPreloadedSources = jest.fn(() => Promise.resolve());
export const getRecordingPermissionsAsync = jest.fn(() => Promise.resolve({ granted: false }));
export const requestRecordingPermissionsAsync = jest.fn(() => Promise.resolve({ granted: true }));

/** Returns the API path of each audio source played so far. */
export function getPlayedPaths(): string[] {
  return fakePlayer.replace.mock.calls.map(([source]) => new URL(source.uri).pathname);
}

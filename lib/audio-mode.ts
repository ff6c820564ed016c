import { setAudioModeAsync } from 'expo-audio';

/** Passes the full mode, because iOS resets each omitted field and would obey the silent switch. */
export function setAudioMode(purpose: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: purpose === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    allowsBackgroundRecording: false,
  });
}

import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** Bridges the gap between two steps, so that another app's music does not resume for a moment. */
export const DEACTIVATION_DELAY_MS = 2000;

const owners = new Set<symbol>();
let deactivationTimer: ReturnType<typeof setTimeout> | undefined;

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

/** Keeps the iOS audio session active until `releaseAudioSession` is called with `owner`. */
export function retainAudioSession(owner: symbol): void {
  clearTimeout(deactivationTimer);
  owners.add(owner);
}

/**
 * Deactivates the iOS audio session once it has no owner, which lets other apps' audio resume.
 * Android returns the audio focus by itself, and there the same call would disable playback.
 */
export function releaseAudioSession(owner: symbol): void {
  if (!owners.delete(owner) || owners.size > 0 || Platform.OS !== 'ios') return;
  deactivationTimer = setTimeout(() => {
    // iOS refuses during a phone call, when the session is already inactive.
    setIsAudioActiveAsync(false).catch(() => undefined);
  }, DEACTIVATION_DELAY_MS);
}

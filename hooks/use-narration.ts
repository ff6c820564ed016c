import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import {
  clearAllPreloadedSources,
  preload,
  useAudioPlayer,
  useAudioPlayerStatus,
} from 'expo-audio';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { setAudioMode } from '@/lib/audio-mode';

import { useMediaSourceQueries } from './use-media-source';
import { useOnBackground } from './use-on-background';

/** Muting applies to every screen until the app restarts. */
export const useMuteStore = create(() => ({ isMuted: false }));

export interface Narration {
  isPlaying: boolean;
  /** Replaces the current audio. A null `audioPath` only stops it. */
  speak: (audioPath: string | null) => void;
  stop: () => void;
}

/** Every spoken text is captioned too, so a failure to load or play audio needs no message. */
function ignoreAudioFailure(): void {}

/** Plays Pip's voice while the calling screen is focused and the app is in the foreground. */
export function useNarration(): Narration {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const getSourceQuery = useMediaSourceQueries();
  // By default iOS deactivates the audio session 100 ms after a pause, which ends a new recording.
  const player = useAudioPlayer(null, { keepAudioSessionActive: true });
  const { playing } = useAudioPlayerStatus(player);
  const pendingPlayback = useRef<AbortController>(null);
  const isMounted = useRef(false);

  const stop = useCallback(() => {
    pendingPlayback.current?.abort();
    // The native player is released on unmount, and a later call to it throws.
    if (isMounted.current) player.pause();
  }, [player]);

  function speak(audioPath: string | null): void {
    stop();
    const isAudible =
      isMounted.current &&
      navigation.isFocused() &&
      AppState.currentState !== 'background' &&
      !useMuteStore.getState().isMuted;
    if (audioPath === null || !isAudible) return;

    const playback = new AbortController();
    pendingPlayback.current = playback;
    Promise.all([queryClient.fetchQuery(getSourceQuery(audioPath)), setAudioMode('playback')])
      .then(([source]) => {
        if (playback.signal.aborted) return;
        player.replace(source);
        player.play();
      })
      .catch(ignoreAudioFailure);
  }

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      pendingPlayback.current?.abort();
    };
  }, []);
  useEffect(() => navigation.addListener('blur', stop), [navigation, stop]);
  useOnBackground(stop);

  return { isPlaying: playing, speak, stop };
}

/** Buffers `audioPath` so that it starts at once. The buffers are freed on unmount. */
export function useNarrationPrefetch(audioPath: string | null): void {
  const queryClient = useQueryClient();
  const getSourceQuery = useMediaSourceQueries();
  const isMuted = useMuteStore((state) => state.isMuted);

  useEffect(() => {
    if (audioPath === null || isMuted) return;
    queryClient.fetchQuery(getSourceQuery(audioPath)).then(preload).catch(ignoreAudioFailure);
  }, [audioPath, getSourceQuery, isMuted, queryClient]);

  useEffect(() => () => void clearAllPreloadedSources(), []);
}

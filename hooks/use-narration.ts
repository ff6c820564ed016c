import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import {
  clearAllPreloadedSources,
  preload,
  useAudioPlayer,
  useAudioPlayerStatus,
} from 'expo-audio';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { releaseAudioSession, retainAudioSession, setAudioMode } from '@/lib/audio-session';

import { useMediaSourceQueries } from './use-media-source';

/** Muting applies to every screen until the app restarts. */
export const useMuteStore = create(() => ({ isMuted: false }));

export interface Narration {
  isPlaying: boolean;
  /** Replaces the current audio. A null `audioPath` only stops it. */
  playAudio: (audioPath: string | null) => void;
  stop: () => void;
}

/** Every spoken text is captioned too, so a failure to load or play audio needs no message. */
function ignoreAudioFailure(): void {}

/** Plays Pip's voice while the calling screen is focused and the app is in the foreground. */
export function useNarration({ ignoresMute = false } = {}): Narration {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const getSourceQuery = useMediaSourceQueries();
  // By default iOS deactivates the audio session 100 ms after a pause, which ends a new recording.
  const player = useAudioPlayer(null, { keepAudioSessionActive: true });
  const { playing, didJustFinish } = useAudioPlayerStatus(player);
  const [sessionOwner] = useState(() => Symbol('narration'));
  const pendingPlayback = useRef<AbortController>(null);
  const isMounted = useRef(false);

  const stop = useCallback(() => {
    pendingPlayback.current?.abort();
    // The native player is released on unmount, and a later call to it throws.
    if (isMounted.current) player.pause();
    releaseAudioSession(sessionOwner);
  }, [player, sessionOwner]);

  function playAudio(audioPath: string | null): void {
    stop();
    const isAudible =
      isMounted.current &&
      navigation.isFocused() &&
      AppState.currentState !== 'background' &&
      (ignoresMute || !useMuteStore.getState().isMuted);
    if (audioPath === null || !isAudible) return;

    const playback = new AbortController();
    pendingPlayback.current = playback;
    retainAudioSession(sessionOwner);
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
      releaseAudioSession(sessionOwner);
    };
  }, [sessionOwner]);
  useEffect(() => {
    if (didJustFinish) releaseAudioSession(sessionOwner);
  }, [didJustFinish, sessionOwner]);
  useEffect(() => navigation.addListener('blur', stop), [navigation, stop]);
  useEffect(() => {
    // Also on returning to the foreground, where expo-audio resumes whatever it paused itself.
    const subscription = AppState.addEventListener('change', stop);
    return () => subscription.remove();
  }, [stop]);

  return { isPlaying: playing, playAudio, stop };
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

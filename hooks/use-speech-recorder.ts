import {
  type AudioRecorder,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  getRecordingPermissionsAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { releaseAudioSession, retainAudioSession, setAudioMode } from '@/lib/audio-session';
import { playTapHaptic } from '@/lib/haptics';

import { useCapabilitiesQuery } from './use-capabilities';
import { useDeviceServices } from './use-device-services';
import { useOnBackground } from './use-on-background';
import { useTranscriptionMutation } from './use-transcriptions';

export const MAX_RECORDING_MS = 60_000;
/** Stopping takes a moment, and the server refuses a recording longer than the maximum. */
const STOP_MARGIN_MS = 300;
const MIN_RECORDING_MS = 600;

// LOW_QUALITY records AMR on Android, which transcription servers do not accept.
const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };

/** Why the last attempt produced no recording. Each is a key of the `voice` locale namespace. */
type VoiceNoticeKind = 'tooShort' | 'denied' | 'unavailable' | 'recorderFailed';

export interface SpeechRecorder {
  status: 'idle' | 'recording' | 'transcribing';
  notice: VoiceNoticeKind | null;
  transcriptionError: Error | null;
  audioRecorder: AudioRecorder;
  start: () => void;
  /** Ends the recording and transcribes it. */
  finish: () => void;
  cancel: () => void;
  /** Explains that the button must be held. */
  handleTap: () => void;
  clearNotice: () => void;
}

interface SpeechRecorderOptions {
  onStart: () => void;
  onTranscript: (text: string) => void;
}

async function obtainMicrophonePermission(): Promise<boolean> {
  // Android pauses the activity for a request even when the permission is already granted.
  if ((await getRecordingPermissionsAsync()).granted) return true;
  return (await requestRecordingPermissionsAsync()).granted;
}

export function useSpeechRecorder({
  onStart,
  onTranscript,
}: SpeechRecorderOptions): SpeechRecorder {
  const audioRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const { deleteLocalFile } = useDeviceServices();
  const isAvailable = useCapabilitiesQuery().data?.transcription !== false;
  const transcription = useTranscriptionMutation(onTranscript);
  const [isRecording, setIsRecording] = useState(false);
  const [notice, setNotice] = useState<VoiceNoticeKind | null>(null);
  // Resolves to the time at which recording began, or to null if it did not begin.
  const activeAttempt = useRef<Promise<number | null>>(null);
  const isRequested = useRef(false);
  const [sessionOwner] = useState(() => Symbol('recorder'));

  function showNotice(kind: VoiceNoticeKind | null): void {
    transcription.reset();
    setNotice(kind);
  }

  async function beginRecording(): Promise<number | null> {
    if (!(await obtainMicrophonePermission())) {
      setNotice('denied');
      return null;
    }
    // The first permission prompt interrupts the press.
    if (!isRequested.current) {
      setNotice('tooShort');
      return null;
    }
    retainAudioSession(sessionOwner);
    await setAudioMode('recording');
    await audioRecorder.prepareToRecordAsync();
    audioRecorder.record();
    playTapHaptic();
    setIsRecording(true);
    return Date.now();
  }

  async function endRecording(startedAt: number, isCancelled: boolean): Promise<void> {
    const durationMs = Date.now() - startedAt;
    setIsRecording(false);
    await audioRecorder.stop();

    const { uri } = audioRecorder;
    if (uri === null) throw new Error('audioRecorder.uri is null after stop().');
    if (!isCancelled && durationMs >= MIN_RECORDING_MS) {
      transcription.mutate(uri);
      return;
    }
    deleteLocalFile(uri);
    if (!isCancelled) setNotice('tooShort');
  }

  /** iOS restarts a prepared recorder on returning to the foreground while the mode allows it. */
  function releaseRecorder(): void {
    activeAttempt.current = null;
    releaseAudioSession(sessionOwner);
    setAudioMode('playback').catch(handleFailure);
  }

  function handleFailure(): null {
    setNotice('recorderFailed');
    return null;
  }

  function startAttempt(): void {
    if (activeAttempt.current || transcription.isPending) return;
    showNotice(isAvailable ? null : 'unavailable');
    if (!isAvailable) return;

    onStart();
    isRequested.current = true;
    activeAttempt.current = beginRecording()
      .catch(handleFailure)
      .then((startedAt) => {
        if (startedAt === null) releaseRecorder();
        return startedAt;
      });
  }

  function stopAttempt(isCancelled: boolean): void {
    if (!isRequested.current) return;
    isRequested.current = false;
    void activeAttempt.current
      ?.then((startedAt) => (startedAt === null ? undefined : endRecording(startedAt, isCancelled)))
      .catch(handleFailure)
      .finally(releaseRecorder);
  }

  const handleTimeLimit = useEffectEvent(() => stopAttempt(false));
  useEffect(() => {
    if (!isRecording) return undefined;
    const timer = setTimeout(handleTimeLimit, MAX_RECORDING_MS - STOP_MARGIN_MS);
    return () => clearTimeout(timer);
  }, [isRecording]);
  useOnBackground(() => stopAttempt(true));

  // A layout effect is cleaned up before expo-audio releases the recorder, which then has no URI.
  const discardRecording = useEffectEvent(() => {
    if (!isRecording) return;
    if (audioRecorder.uri) deleteLocalFile(audioRecorder.uri);
    releaseRecorder();
  });
  useLayoutEffect(() => () => discardRecording(), []);

  const idleStatus = transcription.isPending ? 'transcribing' : 'idle';
  return {
    status: isRecording ? 'recording' : idleStatus,
    notice,
    transcriptionError: transcription.error,
    audioRecorder,
    start: startAttempt,
    finish: () => stopAttempt(false),
    cancel: () => stopAttempt(true),
    handleTap: () => showNotice(isAvailable ? 'tooShort' : 'unavailable'),
    clearNotice: () => setNotice(null),
  };
}

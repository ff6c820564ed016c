import { type AudioRecorder, useAudioRecorderState } from 'expo-audio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_RECORDING_MS } from '@/hooks/use-speech-recorder';
import { formatDuration } from '@/lib/format-date';

import { Text } from '../ui/text';

const POLL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -50;
const BAR_WEIGHTS = [0.35, 0.6, 0.9, 0.55, 1, 0.7, 0.45, 0.85, 0.6, 0.95, 0.5, 0.3];
const BAR_MIN_HEIGHT = 4;
const BAR_MAX_HEIGHT = 20;

interface RecordingStatusProps {
  audioRecorder: AudioRecorder;
  isCancelPending: boolean;
}

/** The level meter, timer and cancel hint. It polls the recorder, so mount it only while recording. */
export function RecordingStatus({
  audioRecorder,
  isCancelPending,
}: RecordingStatusProps): ReactElement {
  const { t } = useTranslation('voice');
  const { durationMillis, metering = SILENCE_DECIBELS } = useAudioRecorderState(
    audioRecorder,
    POLL_INTERVAL_MS,
  );
  const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));

  return (
    <View className="flex-1 py-1">
      <View className="flex-row items-center gap-3">
        <Text
          variant="control"
          maxFontSizeMultiplier={1.3}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {formatDuration(Math.floor(durationMillis / 1000))} /{' '}
          {formatDuration(MAX_RECORDING_MS / 1000)}
        </Text>
        <View aria-hidden className="h-5 flex-1 flex-row items-center gap-[3px] overflow-hidden">
          {BAR_WEIGHTS.map((weight, index) => (
            <View
              key={index}
              className={`w-[3px] rounded-full ${isCancelPending ? 'bg-error' : 'bg-primaryText'}`}
              style={{ height: Math.max(BAR_MIN_HEIGHT, weight * level * BAR_MAX_HEIGHT) }}
            />
          ))}
        </View>
      </View>
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.3}
        color={isCancelPending ? 'error' : 'muted'}
      >
        {t(isCancelPending ? 'releaseToCancel' : 'slideToCancel')}
      </Text>
    </View>
  );
}

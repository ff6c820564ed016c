import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedProgress } from '@/components/segmented-progress';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { type Narration, useMuteStore } from '@/hooks/use-narration';
import type { Step } from '@/lib/api/lesson-types';

interface LessonHeaderProps {
  step: Step;
  stepCount: number;
  narration: Narration;
  onClose: () => void;
}

export function LessonHeader({
  step,
  stepCount,
  narration,
  onClose,
}: LessonHeaderProps): ReactElement {
  const { t } = useTranslation('whiteboard');
  const isMuted = useMuteStore((state) => state.isMuted);

  function toggleMute(): void {
    useMuteStore.setState({ isMuted: !isMuted });
    narration.stop();
  }

  return (
    <View className="-mt-1.5 pb-1.5">
      <Header
        isOnHero
        title={t('stepOfCount', { number: step.index + 1, total: stepCount })}
        backIcon="close"
        onBack={onClose}
        trailing={
          step.audioPath !== null && (
            <IconButton
              icon={isMuted ? 'volume-mute-outline' : 'volume-medium-outline'}
              label={t(isMuted ? 'unmute' : 'mute')}
              color="onPrimary"
              onPress={toggleMute}
            />
          )
        }
      />
      <View className="-mt-1.5">
        <SegmentedProgress completedCount={step.index + 1} totalCount={stepCount} />
      </View>
    </View>
  );
}

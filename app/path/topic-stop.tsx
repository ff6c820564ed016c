import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/avatar/avatar';
import { SegmentedProgress } from '@/components/segmented-progress';
import { HeroFill } from '@/components/ui/hero-fill';
import { Text } from '@/components/ui/text';
import { useHasLargeText, useIsNarrowWindow } from '@/hooks/use-window-class';
import type { PathItem } from '@/lib/api/lesson-types';

import { TopicMarker } from './topic-marker';

interface CurrentTopicCardProps {
  item: PathItem;
  status: string;
  masteryTarget: number;
}

function CurrentTopicCard({ item, status, masteryTarget }: CurrentTopicCardProps): ReactElement {
  const { t } = useTranslation('path');
  const isNarrow = useIsNarrowWindow();

  return (
    <View className="flex-1 gap-3 overflow-hidden rounded-board p-4">
      <HeroFill />
      <View className="flex-row items-center gap-1">
        <View className="flex-1 gap-0.5">
          <Text variant="button" color="onPrimary">
            {item.topic.name}
          </Text>
          <Text variant="caption" color="onPrimary">
            {status}
          </Text>
        </View>
        {!isNarrow && (
          <View className="-mb-1 -mt-2.5">
            <Avatar mood="happy" tone="light" size={56} />
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="min-w-16 flex-1">
          <SegmentedProgress completedCount={item.practiceCorrect} totalCount={masteryTarget} />
        </View>
        {/* The whole row is the button. */}
        <View className="min-h-11 justify-center rounded-[22px] bg-onPrimary px-5">
          <Text variant="control" color="primary">
            {t('practice')}
          </Text>
        </View>
      </View>
    </View>
  );
}

interface TopicStopProps {
  item: PathItem;
  masteryTarget: number;
  /** The topic to practise next. */
  isCurrent: boolean;
  markerSide: 'left' | 'right';
  onPress: () => void;
}

/** One topic of the path: its marker, name and status. Large text replaces the marker with a card. */
export function TopicStop({
  item,
  masteryTarget,
  isCurrent,
  markerSide,
  onPress,
}: TopicStopProps): ReactElement {
  const { t } = useTranslation(['path', 'practice']);
  const hasLargeText = useHasLargeText();
  const { topic, state, practiceCorrect, canPractice } = item;
  const isReversed = markerSide === 'right' && !hasLargeText;
  const textClassName = isReversed ? 'text-right' : '';

  const statusParts: string[] = [t(`states.${state}`)];
  if (!canPractice) statusParts.push(t('noPractice'));
  else if (state === 'in_progress') {
    statusParts.push(t('practice:progress', { correct: practiceCorrect, target: masteryTarget }));
  }
  const status = statusParts.join(' · ');

  return (
    <Pressable
      role="button"
      aria-label={`${topic.name}. ${status}`}
      onPress={onPress}
      className={`items-center gap-3.5 active:opacity-70 ${isReversed ? 'flex-row-reverse' : 'flex-row'} ${hasLargeText ? 'py-1.5' : 'py-[18px]'}`}
    >
      {!hasLargeText && <TopicMarker item={item} isCurrent={isCurrent} />}
      {isCurrent ? (
        <CurrentTopicCard item={item} status={status} masteryTarget={masteryTarget} />
      ) : (
        <View className={`flex-1 gap-0.5 ${hasLargeText ? 'rounded-card bg-surface p-4' : ''}`}>
          <Text variant="button" className={textClassName}>
            {topic.name}
          </Text>
          <Text
            variant="caption"
            color={state === 'mastered' ? 'success' : 'muted'}
            className={textClassName}
          >
            {status}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

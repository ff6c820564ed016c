import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedProgress } from '@/components/segmented-progress';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { PathItem } from '@/lib/api/lesson-types';

interface TopicCardProps {
  item: PathItem;
  masteryTarget: number;
  /** The topic to practise next. */
  isCurrent: boolean;
  onPress: () => void;
}

export function TopicCard({
  item: { topic, state, practiceCorrect, canPractice },
  masteryTarget,
  isCurrent,
  onPress,
}: TopicCardProps): ReactElement {
  const { t } = useTranslation(['path', 'practice']);

  const statusParts: string[] = [t(`states.${state}`)];
  if (!canPractice) statusParts.push(t('noPractice'));
  else if (state === 'in_progress') {
    statusParts.push(t('practice:progress', { correct: practiceCorrect, target: masteryTarget }));
  }
  const status = statusParts.join(' · ');

  return (
    <Card
      tone={isCurrent ? 'primary' : 'neutral'}
      accessibilityLabel={`${topic.name}. ${status}`}
      className="gap-2.5"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong">{topic.name}</Text>
          <Text variant="caption" color={state === 'mastered' ? 'success' : 'muted'}>
            {status}
          </Text>
        </View>
        {!canPractice && <Icon name="information-circle-outline" size={20} color="muted" />}
      </View>
      {isCurrent && (
        <View className="flex-row flex-wrap items-center gap-3">
          <View className="min-w-16 flex-1">
            <SegmentedProgress
              completedCount={practiceCorrect}
              totalCount={masteryTarget}
              isOnTint
            />
          </View>
          {/* The whole card is the button. */}
          <View className="min-h-11 justify-center rounded-card bg-primary px-4">
            <Text variant="control" color="onPrimary">
              {t('practice')}
            </Text>
          </View>
        </View>
      )}
    </Card>
  );
}

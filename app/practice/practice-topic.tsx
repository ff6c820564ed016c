import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedProgress } from '@/components/segmented-progress';
import { Text } from '@/components/ui/text';
import { usePathQuery } from '@/hooks/use-path';
import type { Topic } from '@/lib/api/lesson-types';

/** The topic's name and the progress towards mastering it, as the content of a hero. */
export function PracticeTopic({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation('practice');
  const { data: path } = usePathQuery();
  const target = path?.masteryTarget ?? 0;
  const item = path?.items.find((pathItem) => pathItem.topic.id === topic.id);
  const correct = Math.min(item?.practiceCorrect ?? 0, target);

  return (
    <View className="gap-2 px-1 pb-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="bodyStrong" color="onPrimary" className="shrink">
          {topic.name}
        </Text>
        {path && (
          <Text variant="caption" color="onPrimary">
            {t('progress', { correct, target })}
          </Text>
        )}
      </View>
      <SegmentedProgress completedCount={correct} totalCount={target} />
    </View>
  );
}

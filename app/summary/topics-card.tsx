import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TopicTile } from '@/components/topic-glyph';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { SectionLabel } from '@/components/ui/section-label';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useAddToPathMutation } from '@/hooks/use-path';
import type { Topic } from '@/lib/api/lesson-types';
import { playSuccessHaptic } from '@/lib/haptics';

export function TopicsCard({ topics }: { topics: Topic[] }): ReactElement {
  const { t } = useTranslation('summary');
  const addToPath = useAddToPathMutation();

  function addTopics(): void {
    addToPath.mutate(
      topics.map(({ id }) => id),
      { onSuccess: playSuccessHaptic },
    );
  }

  return (
    <Card className="gap-1 px-3.5 pb-3">
      <View
        aria-live="polite"
        className="-mb-1.5 -mt-3 min-h-11 flex-row flex-wrap items-center justify-between gap-x-2"
      >
        <SectionLabel label={t('topics')} />
        {addToPath.isSuccess ? (
          <Tag tone="success" icon="checkmark" label={t('addedToPath')} />
        ) : (
          <Button
            variant="plain"
            size="small"
            icon="add"
            label={t('addToPath')}
            className="-mr-4 shrink"
            isLoading={addToPath.isPending}
            onPress={addTopics}
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {topics.map((topic) => (
          <View key={topic.id} className="max-w-full flex-row items-center gap-1.5">
            <TopicTile topic={topic} size={28} />
            <Text variant="captionStrong" className="shrink">
              {topic.name}
            </Text>
          </View>
        ))}
      </View>
      <ErrorBanner error={addToPath.error} onRetry={addTopics} />
    </Card>
  );
}

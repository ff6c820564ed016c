import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TopicChip } from '@/components/topic-chip';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { SectionLabel } from '@/components/ui/section-label';
import { Tag } from '@/components/ui/tag';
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
    <Card className="gap-2">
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
      <View className="flex-row flex-wrap gap-2">
        {topics.map(({ id, name, subject }) => (
          <TopicChip key={id} name={name} subject={subject} />
        ))}
      </View>
      <ErrorBanner error={addToPath.error} onRetry={addTopics} />
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TopicGlyph } from '@/components/topic-glyph';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { SectionLabel } from '@/components/ui/section-label';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useAddToPathMutation } from '@/hooks/use-path';
import { useTheme } from '@/hooks/use-theme';
import type { Topic } from '@/lib/api/lesson-types';
import { playSuccessHaptic } from '@/lib/haptics';
import { SUBJECT_TONES, TONE_COLORS } from '@/lib/theme';

function TopicChip({ topic }: { topic: Topic }): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = TONE_COLORS[SUBJECT_TONES[topic.subject]];

  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 rounded-2xl py-1 pl-1 pr-2.5"
      style={{ backgroundColor: colors[fill] }}
    >
      <View
        className="h-6 w-6 items-center justify-center rounded-full"
        style={{ backgroundColor: colors[text] }}
      >
        <TopicGlyph topic={topic} size={26} color={fill} />
      </View>
      <Text variant="label" color={text} className="shrink">
        {topic.name}
      </Text>
    </View>
  );
}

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
      <View className="flex-row flex-wrap gap-2">
        {topics.map((topic) => (
          <TopicChip key={topic.id} topic={topic} />
        ))}
      </View>
      <ErrorBanner error={addToPath.error} onRetry={addTopics} />
    </Card>
  );
}

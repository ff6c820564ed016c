import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TopicTile } from '@/components/topic-glyph';
import { Button } from '@/components/ui/button';
import { MenuGroup } from '@/components/ui/menu-row';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import type { Dashboard } from '@/hooks/use-dashboard';
import { useHasLargeText, useIsNarrowWindow } from '@/hooks/use-window-class';

const COLLAPSED_TOPIC_COUNT = 4;

function TopicRow({ topic }: { topic: Dashboard['topics'][number] }): ReactElement {
  const { t } = useTranslation('parent');
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const { name, solvedCount, state } = topic;
  const countLabel = t('dashboard.lessonCount', { count: solvedCount });
  const isMastered = state === 'mastered';
  const stateLabel = t(isMastered ? 'dashboard.topicMastered' : 'dashboard.topicInProgress');

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${countLabel}, ${stateLabel}`}
      className={`px-3.5 py-2.5 ${hasLargeText ? 'items-start gap-1' : 'flex-row items-center gap-3'}`}
    >
      {!isNarrow && <TopicTile topic={topic} size={40} />}
      <View className={hasLargeText ? 'w-full' : 'flex-1'}>
        <Text variant="control">{name}</Text>
        <Text variant="caption" color="muted">
          {countLabel}
        </Text>
      </View>
      <Tag
        tone={isMastered ? 'success' : 'primary'}
        icon={isMastered ? 'checkmark' : undefined}
        label={stateLabel}
      />
    </View>
  );
}

export function TopicList({ topics }: Pick<Dashboard, 'topics'>): ReactElement {
  const { t } = useTranslation('parent');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTopics = isExpanded ? topics : topics.slice(0, COLLAPSED_TOPIC_COUNT);

  return (
    <MenuGroup label={t('dashboard.topicsLabel')}>
      {visibleTopics.map((topic) => (
        <TopicRow key={topic.id} topic={topic} />
      ))}
      {visibleTopics.length < topics.length && (
        <Button
          label={t('dashboard.showAllTopics')}
          variant="plain"
          size="small"
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </MenuGroup>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TopicTile } from '@/components/topic-glyph';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useHasLargeText, useIsNarrowWindow } from '@/hooks/use-window-class';
import type { CatalogItem } from '@/lib/api/lesson-types';

interface CatalogCardProps {
  item: CatalogItem;
  isOnPath: boolean;
  isAdding: boolean;
  onAdd: () => void;
}

export function CatalogCard({ item, isOnPath, isAdding, onAdd }: CatalogCardProps): ReactElement {
  const { t } = useTranslation(['path', 'common']);
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const { name, subject } = item.topic;
  const subjectName = t(`common:subjects.${subject}`);

  return (
    <Card className={`gap-3 ${hasLargeText ? '' : 'flex-row items-center'}`}>
      {!isNarrow && !hasLargeText && <TopicTile topic={item.topic} size={44} />}
      <View className={`min-h-11 justify-center gap-0.5 ${hasLargeText ? '' : 'flex-1'}`}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="muted">
          {item.canPractice ? subjectName : `${subjectName} · ${t('noPractice')}`}
        </Text>
      </View>
      <View className={hasLargeText ? 'items-start' : 'max-w-[45%]'}>
        {isOnPath ? (
          <Tag tone="success" icon="checkmark" label={t('browser.onPath')} />
        ) : (
          <Button
            variant="tinted"
            size="small"
            icon="add"
            label={t('browser.add')}
            accessibilityLabel={t('browser.addTopic', { name })}
            isLoading={isAdding}
            onPress={onAdd}
          />
        )}
      </View>
    </Card>
  );
}

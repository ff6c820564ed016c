import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CelebratingAvatar } from '@/components/celebrating-avatar';
import { TopicTile } from '@/components/topic-glyph';
import { HeroIntro } from '@/components/ui/hero-intro';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-window-class';
import type { Topic } from '@/lib/api/lesson-types';

/** The content of the hero once a topic is mastered. */
export function MasteryCelebration({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation('practice');
  const hasLargeText = useHasLargeText();

  return (
    <View aria-live="polite" className="grow">
      <HeroIntro
        illustration={<CelebratingAvatar size={168} />}
        title={t('mastered.title')}
        message={t('mastered.message')}
      >
        <View className="mt-3 flex-row items-center gap-3 rounded-3xl bg-background p-4">
          {!hasLargeText && <TopicTile topic={topic} size={48} />}
          <Text variant="button" className="flex-1">
            {topic.name}
          </Text>
          <Icon name="trophy" size={28} color="accentEdge" />
        </View>
      </HeroIntro>
    </View>
  );
}

import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Avatar } from '@/components/avatar/avatar';
import { TopicChip } from '@/components/topic-chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Topic } from '@/lib/api/lesson-types';
import type { ColorToken } from '@/lib/theme';

const BURST_DURATION_MS = 700;

interface StarProps {
  /** The final offset from the avatar's centre, in points. */
  x: number;
  y: number;
  size: number;
  color: ColorToken;
}

const STARS: StarProps[] = [
  { x: -112, y: 18, size: 22, color: 'accent' },
  { x: -92, y: -52, size: 16, color: 'primarySoft' },
  { x: -46, y: -92, size: 26, color: 'accent' },
  { x: 38, y: -98, size: 15, color: 'success' },
  { x: 96, y: -62, size: 24, color: 'primarySoft' },
  { x: 114, y: 24, size: 18, color: 'accent' },
  { x: -84, y: 66, size: 13, color: 'success' },
];

function Star({ x, y, size, color }: StarProps): ReactElement {
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { scale: progress.get() },
    ],
  }));

  useEffect(() => {
    progress.set(
      withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.back(2)) }),
    );
  }, [progress]);

  return (
    <Animated.View style={[{ position: 'absolute' }, style]}>
      <Icon name="star" size={size} color={color} />
    </Animated.View>
  );
}

export function MasteryCelebration({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation('practice');

  return (
    <View aria-live="polite" className="grow items-center justify-center gap-3 py-8">
      <View className="mt-8 items-center justify-center">
        {STARS.map((star) => (
          <Star key={`${star.x},${star.y}`} {...star} />
        ))}
        <Avatar mood="celebrating" size={150} />
      </View>
      <Text variant="title" className="text-center">
        {t('mastered.title')}
      </Text>
      <TopicChip name={topic.name} subject={topic.subject} />
      <Text color="muted" className="text-center">
        {t('mastered.message')}
      </Text>
    </View>
  );
}

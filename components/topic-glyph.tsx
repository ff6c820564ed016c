import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { Topic } from '@/lib/api/lesson-types';
import { type ColorToken, FONT_FAMILIES, SUBJECT_TONES, TONE_COLORS } from '@/lib/theme';

import { SUBJECT_ICONS } from './subject-icons';
import { TOPIC_SYMBOLS } from './topic-symbols';
import { Icon } from './ui/icon';

interface TopicTileProps {
  topic: Pick<Topic, 'id' | 'subject'>;
  /** The width of the shape that contains the glyph, in points. */
  size: number;
}

/** A topic's symbol or icon. Decorative. */
export function TopicGlyph({
  topic,
  size,
  color,
}: TopicTileProps & { color: ColorToken }): ReactElement {
  const { colors } = useTheme();
  const symbol = TOPIC_SYMBOLS.get(topic.id) ?? { icon: SUBJECT_ICONS[topic.subject] };

  if ('icon' in symbol) return <Icon name={symbol.icon} size={size * 0.46} color={color} />;
  const fontSize = size * (symbol.text.length > 2 ? 0.34 : 0.42);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontFamily: FONT_FAMILIES['800'], fontSize, color: colors[color] }}
    >
      {symbol.text}
    </Text>
  );
}

/** A topic's glyph on a rounded square in its subject's tint. */
export function TopicTile({ topic, size }: TopicTileProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = TONE_COLORS[SUBJECT_TONES[topic.subject]];

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[fill] }}
    >
      <TopicGlyph topic={topic} size={size} color={text} />
    </View>
  );
}

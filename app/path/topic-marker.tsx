import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TopicGlyph } from '@/components/topic-glyph';
import { Icon } from '@/components/ui/icon';
import type { PathItem } from '@/lib/api/lesson-types';
import type { ColorToken } from '@/lib/theme';

export const MARKER_SIZE = 64;

const STYLES = {
  current: { color: 'onAccent', className: 'border-accentEdge bg-accent' },
  mastered: { color: 'background', className: 'border-mint bg-success' },
  in_progress: { color: 'primaryText', className: 'border-primarySoft bg-primaryTint' },
  not_started: { color: 'muted', className: 'border-border bg-surface' },
} satisfies Record<string, { color: ColorToken; className: string }>;

interface TopicMarkerProps {
  item: PathItem;
  isCurrent: boolean;
}

/** A topic's disc on the road. Decorative. */
export function TopicMarker({ item, isCurrent }: TopicMarkerProps): ReactElement {
  const { color, className } = STYLES[isCurrent ? 'current' : item.state];

  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full border-4 ${className}`}
      style={{ width: MARKER_SIZE, height: MARKER_SIZE }}
    >
      <TopicGlyph topic={item.topic} size={MARKER_SIZE - 8} color={color} />
      {item.state === 'mastered' && (
        <View className="absolute -right-2 -top-2 h-6 w-6 items-center justify-center rounded-full border-2 border-background bg-accent">
          <Icon name="star" size={12} color="onAccent" />
        </View>
      )}
    </View>
  );
}

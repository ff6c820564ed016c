import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useHasLargeText, useIsNarrowWindow } from '@/hooks/use-window-class';
import { bindShortExpressions } from '@/lib/bind-short-expressions';

import { Avatar, type AvatarMood } from './avatar/avatar';
import { Text } from './ui/text';

interface SpeechBubbleProps {
  text: string;
  mood: AvatarMood;
  /** A bold line above the text. */
  heading?: string;
  /** Longer text scrolls inside the bubble. */
  maxHeight?: number;
  /** Shows a large Pip above the bubble instead of a small one beside it. */
  isStacked?: boolean;
}

/** Pip with the caption of what it is saying. */
export function SpeechBubble({
  text,
  mood,
  heading,
  maxHeight,
  isStacked = false,
}: SpeechBubbleProps): ReactElement {
  const sideAvatarSize = useIsNarrowWindow() ? 56 : 76;
  // Large text needs the full width, so Pip moves above the bubble.
  const isBeside = !useHasLargeText() && !isStacked;

  return (
    <View className={isBeside ? 'flex-row items-end gap-1' : 'items-center gap-2'}>
      <Avatar mood={mood} size={isStacked ? 160 : sideAvatarSize} />
      <View
        className={`overflow-hidden rounded-board bg-primaryTint ${isBeside ? 'flex-1 rounded-bl-md' : 'w-full'}`}
      >
        <ScrollView key={text} persistentScrollbar nestedScrollEnabled style={{ maxHeight }}>
          <View accessible aria-live="polite" testID="caption" className="gap-1 px-3.5 py-3">
            {heading && (
              <Text variant="captionStrong" color="primaryText" numberOfLines={3}>
                {heading}
              </Text>
            )}
            <Text>{bindShortExpressions(text)}</Text>
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

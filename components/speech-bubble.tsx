import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Avatar, type AvatarMood } from './avatar/avatar';
import { Text } from './ui/text';

interface SpeechBubbleProps {
  text: string;
  mood: AvatarMood;
  /** A bold line above the text. */
  heading?: string;
  /** Longer text scrolls inside the bubble. */
  maxHeight?: number;
}

/** Pip with the caption of what it is saying. */
export function SpeechBubble({ text, mood, heading, maxHeight }: SpeechBubbleProps): ReactElement {
  return (
    <View className="flex-row items-end gap-1">
      <Avatar mood={mood} size={76} />
      <View className="flex-1 overflow-hidden rounded-board rounded-bl-md bg-primaryTint">
        <ScrollView key={text} persistentScrollbar nestedScrollEnabled style={{ maxHeight }}>
          <View accessible aria-live="polite" testID="caption" className="gap-1 px-3.5 py-3">
            {heading && (
              <Text variant="captionStrong" color="primaryText" numberOfLines={3}>
                {heading}
              </Text>
            )}
            <Text>{text}</Text>
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { useVoiceOverAnnouncement } from '@/hooks/use-voice-over-announcement';
import { useHasLargeText, useIsNarrowWindow } from '@/hooks/use-window-class';
import { type Tone, TONE_COLORS } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BannerProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const isStacked = useIsNarrowWindow() || hasLargeText;
  const { text, fill } = TONE_COLORS[tone];
  useVoiceOverAnnouncement(tone === 'error' ? message : null);

  const actionButton = action && (
    <Pressable
      role="button"
      onPress={action.onPress}
      className={`min-h-11 min-w-11 justify-center active:opacity-60 ${isStacked ? '-mt-3 self-start py-2' : 'max-w-[40%]'}`}
    >
      <Text variant="control" color={text} className="underline">
        {action.label}
      </Text>
    </Pressable>
  );

  return (
    <View
      className="flex-row items-center gap-3 rounded-card px-4"
      style={{ backgroundColor: colors[fill] }}
    >
      {icon && !hasLargeText && <Icon name={icon} size={title ? 22 : 18} color={text} />}
      <View className="flex-1">
        <View
          accessible
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          className="gap-0.5 py-3"
        >
          {title && <Text variant="bodyStrong">{title}</Text>}
          <Text variant={title ? 'caption' : 'captionStrong'} color={title ? 'foreground' : text}>
            {message}
          </Text>
        </View>
        {isStacked && actionButton}
      </View>
      {!isStacked && actionButton}
    </View>
  );
}

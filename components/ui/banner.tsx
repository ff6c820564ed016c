import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { useVoiceOverAnnouncement } from '@/hooks/use-voice-over-announcement';
import { useHasLargeText } from '@/hooks/use-window-class';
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
  const { text, fill } = TONE_COLORS[tone];
  useVoiceOverAnnouncement(tone === 'error' ? message : null);

  return (
    <View
      className={`rounded-card px-4 ${hasLargeText ? 'items-start' : 'flex-row items-center gap-3'}`}
      style={{ backgroundColor: colors[fill] }}
    >
      {icon && !hasLargeText && <Icon name={icon} size={title ? 22 : 18} color={text} />}
      <View
        accessible
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        className={`gap-0.5 py-3 ${hasLargeText ? 'w-full' : 'flex-1'}`}
      >
        {title && <Text variant="bodyStrong">{title}</Text>}
        <Text variant={title ? 'caption' : 'captionStrong'} color={title ? 'foreground' : text}>
          {message}
        </Text>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          className={`min-h-11 min-w-11 items-center justify-center active:opacity-60 ${hasLargeText ? 'pb-3' : 'max-w-[40%]'}`}
        >
          <Text variant="control" color={text} className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

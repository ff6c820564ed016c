import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { type Tone, TONE_COLORS } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'primary', icon }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = TONE_COLORS[tone];

  return (
    <View
      className="max-w-full shrink flex-row items-center gap-1 rounded-xl px-2.5 py-1"
      style={{ backgroundColor: colors[fill] }}
    >
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="label" color={text} className="shrink">
        {label}
      </Text>
    </View>
  );
}

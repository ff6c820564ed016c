import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { type Tone, TONE_COLORS } from '@/lib/theme';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted rounded square. */
export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = TONE_COLORS[tone];

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[fill] }}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

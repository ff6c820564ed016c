import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { type Tone, TONE_COLORS } from '@/lib/theme';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** Swaps the two colours, for a tile that lies on a tint. */
  isSolid?: boolean;
}

/** An icon on a tinted rounded square. */
export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  isSolid = false,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = TONE_COLORS[tone];

  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: colors[isSolid ? text : fill],
      }}
    >
      <Icon name={icon} size={size / 2} color={isSolid ? fill : text} />
    </View>
  );
}

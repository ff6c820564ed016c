import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { OpenProfile } from '@/lib/auth-store';
import { getProfileColor } from '@/lib/theme';

import { Text } from './ui/text';

/** One letter with its combining marks. A Devanagari virama would dangle, so it is left out. */
const INITIAL_PATTERN = /^\p{L}(?:(?!\u094D)\p{M})*/u;

interface ProfileBadgeProps {
  profile: Pick<OpenProfile, 'firstName' | 'colorIndex'>;
  size: number;
  /** A white disc with a coloured initial, for a coloured background. */
  isInverse?: boolean;
}

export function ProfileBadge({
  profile,
  size,
  isInverse = false,
}: ProfileBadgeProps): ReactElement {
  const { onPrimary } = useTheme().colors;
  const profileColor = getProfileColor(profile);

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: isInverse ? onPrimary : profileColor }}
    >
      <Text
        variant="button"
        allowFontScaling={false}
        style={{
          fontSize: size * 0.46,
          lineHeight: size * 0.74,
          color: isInverse ? profileColor : onPrimary,
        }}
      >
        {INITIAL_PATTERN.exec(profile.firstName)?.[0].toUpperCase()}
      </Text>
    </View>
  );
}

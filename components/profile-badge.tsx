import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { OpenProfile } from '@/lib/auth-store';
import { PROFILE_COLORS } from '@/lib/theme';

import { Text } from './ui/text';

/** One letter with its combining marks. A Devanagari virama would dangle, so it is left out. */
const INITIAL_PATTERN = /^\p{L}(?:(?!\u094D)\p{M})*/u;

interface ProfileBadgeProps {
  profile: Pick<OpenProfile, 'firstName' | 'colorIndex'>;
  size: number;
}

export function ProfileBadge({ profile, size }: ProfileBadgeProps): ReactElement {
  const backgroundColor = PROFILE_COLORS[profile.colorIndex % PROFILE_COLORS.length];

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Text
        variant="button"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}
      >
        {INITIAL_PATTERN.exec(profile.firstName)?.[0].toUpperCase()}
      </Text>
    </View>
  );
}

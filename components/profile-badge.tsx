import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PROFILE_COLORS } from '@/lib/theme';

import { Text } from './ui/text';

/** One letter with its combining marks. A Devanagari virama would dangle, so it is left out. */
const INITIAL_PATTERN = /^\p{L}(?:(?!\u094D)\p{M})*/u;

function getProfileColor(profileId: string): string | undefined {
  const checksum = [...profileId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return PROFILE_COLORS[checksum % PROFILE_COLORS.length];
}

interface ProfileBadgeProps {
  profile: { id: string; firstName: string };
  size: number;
}

export function ProfileBadge({ profile, size }: ProfileBadgeProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: getProfileColor(profile.id) }}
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

import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { ProfileBadge } from './profile-badge';

/** A learner's badge in a translucent ring, for a background in that learner's colour. */
export function RingedProfileBadge(
  props: Pick<ComponentProps<typeof ProfileBadge>, 'profile' | 'size'>,
): ReactElement {
  return (
    <View className="rounded-full bg-onPrimaryTint" style={{ padding: props.size / 10 }}>
      <ProfileBadge {...props} isInverse />
    </View>
  );
}

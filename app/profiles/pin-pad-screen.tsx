import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { useProfile } from '@/hooks/use-profiles';

import { MissingProfile } from './missing-profile';
import { PinPad } from './pin-pad';

export function PinPadScreen({ navigation, route }: RootScreenProps<'PinPad'>): ReactElement {
  const profile = useProfile(route.params.profileId);

  if (!profile) return <MissingProfile onBack={navigation.goBack} />;
  return (
    <PinPad
      profile={profile}
      lockDeadlineMs={profile.lockDeadlineMs}
      onBack={navigation.goBack}
      onForgot={() => navigation.replace('Parent', { screen: 'ResetPin', params: route.params })}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, type AvatarMood } from '@/components/avatar/avatar';
import { ProfileBadge } from '@/components/profile-badge';
import { Text } from '@/components/ui/text';
import { useOpenProfile } from '@/hooks/use-open-profile';
import { useHasLargeText, useIsShortWindow } from '@/hooks/use-window-class';

export function AskGreeting({ mood }: { mood: AvatarMood }): ReactElement {
  const { t } = useTranslation('ask');
  const profile = useOpenProfile();
  const isShortWindow = useIsShortWindow();
  const hasLargeText = useHasLargeText();

  return (
    <View className="flex-row items-end gap-1 px-1">
      <View className={`flex-1 pb-3 ${isShortWindow ? 'gap-1' : 'gap-2'}`}>
        <View className="flex-row items-center gap-2">
          <ProfileBadge profile={profile} size={32} isInverse />
          <Text role="heading" variant="button" color="onPrimary" className="shrink">
            {t('greeting', { name: profile.firstName })}
          </Text>
        </View>
        <Text role="none" variant={isShortWindow ? 'heading' : 'title'} color="onPrimary">
          {t('subtitle')}
        </Text>
      </View>
      {!hasLargeText && (
        <View className="mb-1 mr-1">
          <Avatar mood={mood} tone="light" size={isShortWindow ? 76 : 116} />
        </View>
      )}
    </View>
  );
}

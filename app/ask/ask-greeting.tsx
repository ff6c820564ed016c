import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, type AvatarMood } from '@/components/avatar/avatar';
import { ProfileBadge } from '@/components/profile-badge';
import { Text } from '@/components/ui/text';
import { useOpenProfile } from '@/hooks/use-open-profile';
import { useHasLargeText, useIsShortWindow, useIsTallWindow } from '@/hooks/use-window-class';

const LAYOUTS = {
  short: { avatarSize: 76, titleVariant: 'heading', className: '' },
  regular: { avatarSize: 116, titleVariant: 'title', className: '' },
  tall: { avatarSize: 260, titleVariant: 'display', className: 'pb-6 pt-24' },
} as const;

export function AskGreeting({ mood }: { mood: AvatarMood }): ReactElement {
  const { t } = useTranslation('ask');
  const profile = useOpenProfile();
  const isShortWindow = useIsShortWindow();
  const isTallWindow = useIsTallWindow();
  const hasLargeText = useHasLargeText();
  const fullLayout = isTallWindow ? LAYOUTS.tall : LAYOUTS.regular;
  const { avatarSize, titleVariant, className } = isShortWindow ? LAYOUTS.short : fullLayout;

  return (
    <View className={`flex-row items-end gap-1 px-1 ${className}`}>
      <View className={`flex-1 pb-3 ${isShortWindow ? 'gap-1' : 'gap-2'}`}>
        <View className="flex-row items-center gap-2">
          <ProfileBadge profile={profile} size={32} isInverse />
          <Text role="heading" variant="button" color="onPrimary" className="shrink">
            {t('greeting', { name: profile.firstName })}
          </Text>
        </View>
        <Text role="none" variant={titleVariant} color="onPrimary">
          {t('subtitle')}
        </Text>
      </View>
      {!hasLargeText && (
        <View className="mb-1 mr-1">
          <Avatar mood={mood} tone="light" size={avatarSize} />
        </View>
      )}
    </View>
  );
}

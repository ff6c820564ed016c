import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ProfileBadge } from '@/components/profile-badge';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useGradeLabel } from '@/hooks/use-grade-label';
import type { Profile } from '@/hooks/use-profiles';
import { useHasLargeText } from '@/hooks/use-window-class';

const TILE_CLASS_NAME =
  'min-h-44 grow items-center gap-1 rounded-board border px-1.5 py-5 active:opacity-70';

export function TileCell({ children }: PropsWithChildren): ReactElement {
  const widthClassName = useHasLargeText() ? 'w-full sm:w-1/2' : 'w-1/2 sm:w-1/3';
  return <View className={`p-1.5 ${widthClassName}`}>{children}</View>;
}

interface ProfileTileProps {
  profile: Profile;
  onPress: () => void;
}

export function ProfileTile({ profile, onPress }: ProfileTileProps): ReactElement {
  const { t } = useTranslation('profiles');
  const getGradeLabel = useGradeLabel();

  return (
    <TileCell>
      <Pressable
        role="button"
        onPress={onPress}
        className={`border-border bg-surface ${TILE_CLASS_NAME}`}
      >
        <ProfileBadge profile={profile} size={76} />
        <Text role="none" variant="heading" className="max-w-full pt-1.5 text-center">
          {profile.firstName}
        </Text>
        <Text variant="caption" color="muted">
          {getGradeLabel(profile.grade)}
        </Text>
        {profile.status === 'pending_confirmation' && (
          <Tag tone="warning" label={t('awaitingConfirmation')} />
        )}
      </Pressable>
    </TileCell>
  );
}

export function AddProfileTile({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('profiles');

  return (
    <TileCell>
      <Pressable
        role="button"
        onPress={onPress}
        className={`border-dashed border-primaryText ${TILE_CLASS_NAME}`}
      >
        <View className="h-[76px] w-[76px] items-center justify-center rounded-full bg-primaryTint">
          <Icon name="add" size={34} color="primaryText" />
        </View>
        <Text variant="bodyStrong" color="primaryText" className="pt-1.5 text-center">
          {t('addProfile')}
        </Text>
      </Pressable>
    </TileCell>
  );
}

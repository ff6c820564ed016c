import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ChalkDoodles } from '@/components/illustrations/chalk-doodles';
import { RingedProfileBadge } from '@/components/ringed-profile-badge';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useGradeLabel } from '@/hooks/use-grade-label';
import type { Profile } from '@/hooks/use-profiles';
import { useHasLargeText } from '@/hooks/use-window-class';
import { getProfileColor } from '@/lib/theme';

const TILE_CLASS_NAME =
  'min-h-52 grow items-center justify-center gap-1.5 rounded-3xl px-1.5 py-4 active:opacity-70';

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
        className={TILE_CLASS_NAME}
        style={{ backgroundColor: getProfileColor(profile) }}
      >
        <View className="absolute inset-x-0 top-0 h-28">
          <ChalkDoodles layout="tile" />
        </View>
        <RingedProfileBadge profile={profile} size={72} />
        <Text role="none" variant="heading" color="onPrimary" className="max-w-full text-center">
          {profile.firstName}
        </Text>
        <View className="max-w-full rounded-xl bg-onPrimaryShade px-2.5 py-1">
          <Text variant="label" color="onPrimary">
            {getGradeLabel(profile.grade)}
          </Text>
        </View>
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
        className={`border-2 border-dashed border-primaryTintEdge bg-surface ${TILE_CLASS_NAME}`}
      >
        <View className="h-[68px] w-[68px] items-center justify-center rounded-full bg-primaryTint">
          <Icon name="add" size={34} color="primaryText" />
        </View>
        <Text variant="bodyStrong" color="primaryText" className="pt-1.5 text-center">
          {t('addProfile')}
        </Text>
      </Pressable>
    </TileCell>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { Avatar } from '@/components/avatar/avatar';
import { Halo } from '@/components/illustrations/halo';
import { IllustratedMessage } from '@/components/ui/illustrated-message';
import { ErrorBanner } from '@/components/ui/error-banner';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { MenuGroup, MenuRow } from '@/components/ui/menu-row';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { type Profile, useProfilesQuery } from '@/hooks/use-profiles';
import { useIsShortWindow } from '@/hooks/use-window-class';
import { MAX_PROFILE_COUNT } from '@/lib/api/generated-input-rules';

import { AddProfileTile, ProfileTile, TileCell } from './profile-tiles';

const GRID_CLASS_NAME = '-m-1.5 flex-row flex-wrap pt-2';

function PickerSkeleton(): ReactElement {
  return (
    <SkeletonGroup className={GRID_CLASS_NAME}>
      {[0, 1, 2, 3].map((index) => (
        <TileCell key={index}>
          <Skeleton className="h-52 rounded-3xl" />
        </TileCell>
      ))}
    </SkeletonGroup>
  );
}

export function ProfilePickerScreen({
  navigation,
}: RootScreenProps<'ProfilePicker'>): ReactElement {
  const { t } = useTranslation('profiles');
  const isShortWindow = useIsShortWindow();
  const { data: profiles, error, refetch } = useProfilesQuery();
  const hasProfiles = profiles !== undefined && profiles.length > 0;

  function openAddProfile(): void {
    navigation.navigate('Parent', { screen: 'AddProfile' });
  }

  function selectProfile({ id: profileId, status }: Profile): void {
    if (status === 'active') navigation.navigate('PinPad', { profileId });
    else navigation.navigate('Parent', { screen: 'SetupNote', params: { profileId } });
  }

  function renderContent(): ReactElement {
    if (!profiles) {
      return error ? <ErrorState error={error} onRetry={() => refetch()} /> : <PickerSkeleton />;
    }
    if (profiles.length === 0) {
      return (
        <IllustratedMessage
          illustration={<Avatar mood="happy" size={148} />}
          title={t('picker.emptyTitle')}
          message={t('picker.emptyMessage')}
          action={{ label: t('addProfile'), icon: 'add', onPress: openAddProfile }}
        />
      );
    }
    return (
      <View className={GRID_CLASS_NAME}>
        {profiles.map((profile) => (
          <ProfileTile key={profile.id} profile={profile} onPress={() => selectProfile(profile)} />
        ))}
        {profiles.length < MAX_PROFILE_COUNT && <AddProfileTile onPress={openAddProfile} />}
      </View>
    );
  }

  return (
    <Screen
      hasTallFooter
      footer={
        <MenuGroup>
          <MenuRow
            icon="lock-closed"
            title={t('picker.dashboard')}
            subtitle={t('picker.dashboardHint')}
            onPress={() => navigation.navigate('Parent', { screen: 'Dashboard' })}
          />
        </MenuGroup>
      }
    >
      <View className="items-center gap-0.5">
        {hasProfiles && !isShortWindow && (
          <View className="pb-2">
            <Halo>
              <Avatar mood="happy" size={96} />
            </Halo>
          </View>
        )}
        <Text variant="title" className="text-center">
          {t('picker.title')}
        </Text>
        {hasProfiles && (
          <Text color="muted" className="text-center">
            {t('picker.subtitle')}
          </Text>
        )}
      </View>
      {profiles && <ErrorBanner error={error} onRetry={() => refetch()} />}
      {renderContent()}
    </Screen>
  );
}

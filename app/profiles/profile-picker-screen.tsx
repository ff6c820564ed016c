import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { Avatar } from '@/components/avatar/avatar';
import { IllustratedMessage } from '@/components/ui/illustrated-message';
import { ErrorBanner } from '@/components/ui/error-banner';
import { ErrorState } from '@/components/ui/error-state';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { MenuGroup, MenuRow } from '@/components/ui/menu-row';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { type Profile, useProfilesQuery } from '@/hooks/use-profiles';
import { useIsNarrowWindow } from '@/hooks/use-window-class';
import { MAX_PROFILE_COUNT } from '@/lib/api/generated-input-rules';

import { AddProfileTile, ProfileTile, TileCell } from './profile-tiles';

const GRID_CLASS_NAME = '-m-1.5 flex-row flex-wrap pt-3';

function PickerSkeleton(): ReactElement {
  return (
    <SkeletonGroup className={GRID_CLASS_NAME}>
      {[0, 1, 2, 3].map((index) => (
        <TileCell key={index}>
          <Skeleton className="h-44" />
        </TileCell>
      ))}
    </SkeletonGroup>
  );
}

export function ProfilePickerScreen({
  navigation,
}: RootScreenProps<'ProfilePicker'>): ReactElement {
  const { t } = useTranslation('profiles');
  const isNarrow = useIsNarrowWindow();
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
      className={isNarrow ? '' : 'pt-8'}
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
      <PageTitle
        title={t('picker.title')}
        subtitle={hasProfiles ? t('picker.subtitle') : undefined}
        trailing={hasProfiles && !isNarrow && <Avatar size={68} />}
      />
      {profiles && <ErrorBanner error={error} onRetry={() => refetch()} />}
      {renderContent()}
    </Screen>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { Avatar } from '@/components/avatar/avatar';
import { ProfileBadge } from '@/components/profile-badge';
import { Chip } from '@/components/ui/chip';
import { IllustratedMessage } from '@/components/ui/illustrated-message';
import { ErrorState } from '@/components/ui/error-state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useProfilesQuery } from '@/hooks/use-profiles';

import { OverviewSkeleton } from './profile-overview';
import { ProfileReport } from './profile-report';

export function DashboardScreen({ navigation }: ParentScreenProps<'Dashboard'>): ReactElement {
  const { t } = useTranslation(['parent', 'profiles']);
  const { data: profiles, error, refetch } = useProfilesQuery();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedProfile = profiles?.find(({ id }) => id === selectedId) ?? profiles?.[0];

  function renderContent(): ReactElement {
    if (!profiles) {
      return error ? <ErrorState error={error} onRetry={() => refetch()} /> : <OverviewSkeleton />;
    }
    if (!selectedProfile) {
      return (
        <IllustratedMessage
          illustration={<Avatar size={128} />}
          title={t('dashboard.emptyTitle')}
          message={t('dashboard.emptyMessage')}
          action={{
            label: t('profiles:addProfile'),
            icon: 'add',
            onPress: () => navigation.navigate('AddProfile'),
          }}
        />
      );
    }
    return (
      <>
        <View className="-mx-4">
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <View role="radiogroup" className="flex-row gap-2 px-4">
              {profiles.map((profile) => {
                const isSelected = profile.id === selectedProfile.id;
                return (
                  <Chip
                    key={profile.id}
                    label={profile.firstName}
                    leading={
                      <View className="-ml-2.5">
                        <ProfileBadge profile={profile} size={30} isInverse={isSelected} />
                      </View>
                    }
                    isSelected={isSelected}
                    onPress={() => setSelectedId(profile.id)}
                  />
                );
              })}
            </View>
          </ScrollView>
        </View>
        <ProfileReport key={selectedProfile.id} profile={selectedProfile} navigation={navigation} />
      </>
    );
  }

  return (
    <Screen
      isScrollable={selectedProfile === undefined}
      header={
        <Header
          title={t('dashboard.title')}
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon="settings-outline"
              label={t('account.title')}
              onPress={() => navigation.navigate('Account')}
            />
          }
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

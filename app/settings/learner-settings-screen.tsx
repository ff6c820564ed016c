import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabScreenProps } from '@/app/navigation/routes';
import { ProfileBadge } from '@/components/profile-badge';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { PageTitle } from '@/components/ui/page-title';
import { RadioRow } from '@/components/ui/radio-row';
import { Screen } from '@/components/ui/screen';
import { MenuGroup, MenuRow } from '@/components/ui/menu-row';
import { Text } from '@/components/ui/text';
import { useGradeLabel } from '@/hooks/use-grade-label';
import { useIsOnline } from '@/hooks/use-is-online';
import { useChangeLanguageMutation, useSwitchProfileMutation } from '@/hooks/use-learner-access';
import { useOpenProfile } from '@/hooks/use-open-profile';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/languages';

export function LearnerSettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const profile = useOpenProfile();
  const isOnline = useIsOnline();
  const getGradeLabel = useGradeLabel();
  const changeLanguage = useChangeLanguageMutation();
  const switchProfile = useSwitchProfileMutation();
  const selectedLanguage = changeLanguage.isPending ? changeLanguage.variables : profile.language;

  return (
    <Screen hasTabBar>
      <PageTitle title={t('common:tabs.settings')} />
      {!isOnline && <Banner tone="warning" icon="cloud-offline" message={t('offline')} />}
      <Card className="flex-row items-center gap-4">
        <ProfileBadge profile={profile} size={56} />
        <View className="flex-1">
          <Text variant="heading">{profile.firstName}</Text>
          <Text color="muted">{getGradeLabel(profile.grade)}</Text>
        </View>
      </Card>
      <MenuGroup>
        <MenuRow
          icon="people"
          title={t('switchProfile')}
          subtitle={isOnline ? t('switchProfileHint') : t('common:needsInternet')}
          isLoading={switchProfile.isPending}
          onPress={isOnline ? () => switchProfile.mutate() : undefined}
        />
      </MenuGroup>
      <ErrorBanner error={switchProfile.error} onRetry={() => switchProfile.mutate()} />

      <MenuGroup label={t('language')}>
        {LANGUAGES.map((language) => (
          <RadioRow
            key={language}
            isSelected={language === selectedLanguage}
            isDisabled={!isOnline || changeLanguage.isPending}
            onPress={() => changeLanguage.mutate(language)}
          >
            <Text variant={language === selectedLanguage ? 'bodyStrong' : 'body'}>
              {LANGUAGE_NAMES[language]}
            </Text>
          </RadioRow>
        ))}
      </MenuGroup>
      <ErrorBanner error={changeLanguage.error} />
      <Text variant="caption" color="muted">
        {t('languageHint')}
      </Text>

      <MenuGroup>
        <MenuRow
          icon="shield-checkmark"
          tone="success"
          title={t('common:privacyPolicy')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </MenuGroup>
      <Text variant="caption" color="muted" className="text-center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}

import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabScreenProps } from '@/app/navigation/routes';
import { RingedProfileBadge } from '@/components/ringed-profile-badge';
import { Banner } from '@/components/ui/banner';
import { ErrorBanner } from '@/components/ui/error-banner';
import { HeroIntro } from '@/components/ui/hero-intro';
import { HeroTitle } from '@/components/ui/hero-title';
import { RadioRow } from '@/components/ui/radio-row';
import { Screen } from '@/components/ui/screen';
import { MenuGroup, MenuRow } from '@/components/ui/menu-row';
import { Text } from '@/components/ui/text';
import { useGradeLabel } from '@/hooks/use-grade-label';
import { useIsOnline } from '@/hooks/use-is-online';
import { useChangeLanguageMutation, useSwitchProfileMutation } from '@/hooks/use-learner-access';
import { useOpenProfile } from '@/hooks/use-open-profile';
import { useHasLargeText, useIsTallWindow } from '@/hooks/use-window-class';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/languages';
import { getProfileColor } from '@/lib/theme';

import { GreetingBubble } from './greeting-bubble';

export function LearnerSettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const profile = useOpenProfile();
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const isTallWindow = useIsTallWindow();
  const getGradeLabel = useGradeLabel();
  const changeLanguage = useChangeLanguageMutation();
  const switchProfile = useSwitchProfileMutation();
  const selectedLanguage = changeLanguage.isPending ? changeLanguage.variables : profile.language;

  const subtitle = `${profile.firstName} · ${getGradeLabel(profile.grade)}`;
  const title = isTallWindow ? (
    <View className="pb-10 pt-20">
      <HeroIntro
        illustration={<RingedProfileBadge profile={profile} size={144} />}
        title={t('common:tabs.settings')}
        message={subtitle}
      />
    </View>
  ) : (
    <HeroTitle
      title={t('common:tabs.settings')}
      subtitle={subtitle}
      trailing={!hasLargeText && <RingedProfileBadge profile={profile} size={56} />}
    />
  );

  return (
    <Screen
      hasTabBar
      hero={{ content: title, color: getProfileColor(profile), doodles: 'trailing' }}
    >
      {!isOnline && <Banner tone="warning" icon="cloud-offline" message={t('offline')} />}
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
            <Text
              variant={language === selectedLanguage ? 'bodyStrong' : 'body'}
              className="flex-1"
            >
              {LANGUAGE_NAMES[language]}
            </Text>
            {!hasLargeText && (
              <GreetingBubble language={language} isSelected={language === selectedLanguage} />
            )}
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

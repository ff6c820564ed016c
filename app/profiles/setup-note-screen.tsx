import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { SuccessScreen } from '@/components/success-screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Header } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { Intro } from '@/components/ui/intro';
import { Screen } from '@/components/ui/screen';
import { MenuGroup, MenuRow } from '@/components/ui/menu-row';
import { Text } from '@/components/ui/text';
import { useAccountQuery } from '@/hooks/use-account';
import { useCountdown } from '@/hooks/use-countdown';
import { useIsShortWindow } from '@/hooks/use-window-class';
import { useOnBackground } from '@/hooks/use-on-background';
import { type Profile, useProfile, useResendConfirmationMutation } from '@/hooks/use-profiles';
import { addEmailBreaks } from '@/lib/add-email-breaks';
import { formatDuration } from '@/lib/format-date';

import { MissingProfile } from './missing-profile';

interface ResendControlsProps {
  profile: Profile;
  resend: ReturnType<typeof useResendConfirmationMutation>;
}

function ResendControls({ profile, resend }: ResendControlsProps): ReactElement {
  const { t } = useTranslation('profiles');
  const cooldownSeconds = useCountdown(profile.resendDeadlineMs);
  const isCoolingDown = cooldownSeconds > 0;

  return (
    <>
      {resend.isSuccess && (
        <Banner tone="success" icon="checkmark-circle" message={t('setup.resent')} />
      )}
      <ErrorBanner error={resend.error} />
      <Button
        label={t('setup.resend')}
        variant="tinted"
        icon="paper-plane"
        isLoading={resend.isPending}
        isDisabled={isCoolingDown}
        onPress={() => resend.mutate()}
      />
      {isCoolingDown && (
        <Text variant="caption" color="muted" className="text-center">
          {t('setup.resendIn', { time: formatDuration(cooldownSeconds) })}
        </Text>
      )}
    </>
  );
}

export function SetupNoteScreen({
  navigation,
  route,
}: ParentScreenProps<'SetupNote'>): ReactElement {
  const { t } = useTranslation(['profiles', 'common', 'errors']);
  const profile = useProfile(route.params.profileId);
  const { data: account } = useAccountQuery();
  const resend = useResendConfirmationMutation(route.params.profileId);
  const isShortWindow = useIsShortWindow();

  // A parent who left to open the link returns to the Profile Picker, not to the password prompt.
  useOnBackground(() => {
    if (navigation.isFocused()) navigation.getParent()?.goBack();
  });

  if (!profile) return <MissingProfile onBack={navigation.goBack} />;
  const name = profile.firstName;

  if (profile.status === 'active') {
    return (
      <SuccessScreen
        title={t('setup.readyTitle', { name })}
        message={t('setup.readyMessage')}
        onDone={navigation.goBack}
      />
    );
  }

  return (
    <Screen
      header={<Header backIcon="close" onBack={navigation.goBack} />}
      footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
    >
      {profile.confirmationMailStatus === 'failed' && (
        <Banner
          tone="error"
          icon="alert-circle"
          message={t('errors:mail_failed')}
          action={
            resend.isPending
              ? undefined
              : { label: t('common:retry'), onPress: () => resend.mutate() }
          }
        />
      )}
      <View>
        <Intro
          illustration={<IconTile isSolid icon="mail-unread" size={isShortWindow ? 48 : 80} />}
          title={t('setup.title')}
          message={t('setup.message', { name })}
        />
        <Text variant="button" className="text-center">
          {account ? addEmailBreaks(account.email) : '…'}
        </Text>
        <Button
          label={t('setup.changeEmail')}
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </View>
      <MenuGroup>
        <MenuRow
          icon="search"
          tone="warning"
          title={t('setup.foldersTitle')}
          subtitle={t('setup.folders')}
        />
        <MenuRow icon="time" title={t('setup.rulesTitle')} subtitle={t('setup.rules')} />
      </MenuGroup>
      <ResendControls profile={profile} resend={resend} />
    </Screen>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SettingsGroup, SettingsRow } from '@/components/ui/settings-row';
import { useAccountQuery, useExportFamilyDataMutation } from '@/hooks/use-account';
import { signOut } from '@/hooks/use-auth';

import { RegionRow } from './region-row';

export function AccountScreen({ navigation }: ParentScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation(['parent', 'common', 'support']);
  const { data: account, error, refetch } = useAccountQuery();
  const exportData = useExportFamilyDataMutation();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen header={<Header title={t('account.title')} onBack={navigation.goBack} />}>
      <ErrorBanner error={error} onRetry={() => refetch()} />
      <SettingsGroup>
        <SettingsRow
          icon="sparkles"
          tone={account?.subscriptionStatus === 'active' ? 'success' : 'warning'}
          title={t('account.subscription')}
          subtitle={account && t(`account.plan.${account.subscriptionStatus}`)}
          onPress={() => navigation.navigate('Paywall')}
        />
        {account && <RegionRow account={account} />}
      </SettingsGroup>

      <SettingsGroup label={t('account.signInLabel')}>
        <SettingsRow
          icon="mail"
          title={t('account.changeEmail')}
          subtitle={account?.email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <SettingsRow
          icon="key"
          title={t('account.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SettingsRow
          icon="log-out"
          title={t('account.signOut')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </SettingsGroup>

      <SettingsGroup label={t('account.helpLabel')}>
        <SettingsRow
          icon="help-buoy"
          title={t('support:title')}
          subtitle={t('account.supportHint')}
          onPress={() => navigation.navigate('Support')}
        />
        <SettingsRow
          icon="shield-checkmark"
          title={t('common:privacyPolicy')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <SettingsRow
          icon="document-text"
          title={t('common:terms')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <SettingsRow
          icon="download"
          title={t('account.export')}
          subtitle={t('account.exportHint')}
          isLoading={exportData.isPending}
          onPress={() => exportData.mutate()}
        />
      </SettingsGroup>
      <ErrorBanner error={exportData.error} onRetry={() => exportData.mutate()} />

      <SettingsGroup>
        <SettingsRow
          icon="trash"
          tone="error"
          title={t('account.delete')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>

      <ConfirmSheet
        isVisible={isConfirmingSignOut}
        title={t('account.signOutTitle')}
        message={t('account.signOutMessage')}
        confirmLabel={t('account.signOut')}
        onConfirm={signOut}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { HeroNote } from '@/components/hero-note';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { MenuGroup, MenuRow } from '@/components/ui/menu-row';
import { useAccountQuery, useExportFamilyDataMutation } from '@/hooks/use-account';
import { addEmailBreaks } from '@/lib/add-email-breaks';
import { signOut } from '@/lib/api/revoke-access';

import { RegionRow } from './region-row';

export function AccountScreen({ navigation }: ParentScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation(['parent', 'common', 'support']);
  const { data: account, error, refetch } = useAccountQuery();
  const exportData = useExportFamilyDataMutation();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen
      hero={{ content: <HeroNote message={t('account.intro')} /> }}
      header={<Header isOnHero title={t('account.title')} onBack={navigation.goBack} />}
    >
      <ErrorBanner error={error} onRetry={() => refetch()} />
      <MenuGroup>
        <MenuRow
          icon="sparkles"
          tone={account?.subscriptionStatus === 'active' ? 'success' : 'warning'}
          title={t('account.subscription')}
          subtitle={account && t(`account.plan.${account.subscriptionStatus}`)}
          onPress={() => navigation.navigate('Paywall')}
        />
        {account && <RegionRow account={account} />}
      </MenuGroup>

      <MenuGroup label={t('account.signInLabel')}>
        <MenuRow
          icon="mail"
          title={t('account.changeEmail')}
          subtitle={account && addEmailBreaks(account.email)}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <MenuRow
          icon="key"
          title={t('account.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <MenuRow
          icon="log-out"
          title={t('account.signOut')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </MenuGroup>

      <MenuGroup label={t('account.helpLabel')}>
        <MenuRow
          icon="help-buoy"
          tone="info"
          title={t('support:title')}
          subtitle={t('account.supportHint')}
          onPress={() => navigation.navigate('Support')}
        />
        <MenuRow
          icon="shield-checkmark"
          tone="info"
          title={t('common:privacyPolicy')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <MenuRow
          icon="document-text"
          tone="info"
          title={t('common:terms')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <MenuRow
          icon="download"
          tone="info"
          title={t('account.export')}
          subtitle={t('account.exportHint')}
          isLoading={exportData.isPending}
          onPress={() => exportData.mutate()}
        />
      </MenuGroup>
      <ErrorBanner error={exportData.error} onRetry={() => exportData.mutate()} />

      <MenuGroup>
        <MenuRow
          icon="trash"
          tone="error"
          title={t('account.delete')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </MenuGroup>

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

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { ManageSubscriptionButton } from '@/app/paywall/manage-subscription-button';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Header } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { Intro } from '@/components/ui/intro';
import { Screen } from '@/components/ui/screen';
import { useDeleteAccountMutation } from '@/hooks/use-account';

export function DeleteAccountScreen({
  navigation,
}: ParentScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('parent');
  const deleteAccount = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      header={<Header title={t('account.delete')} onBack={navigation.goBack} />}
      className="pt-6"
      footer={
        <Button
          label={t('account.delete')}
          variant="danger"
          icon="trash"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Intro
        illustration={<IconTile isSolid icon="trash" tone="error" size={72} />}
        title={t('deletion.title')}
        message={t('deletion.message')}
      />
      <Banner
        tone="warning"
        icon="card"
        title={t('deletion.subscriptionTitle')}
        message={t('deletion.subscriptionMessage')}
      />
      <ManageSubscriptionButton />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        isDestructive
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={() => deleteAccount.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

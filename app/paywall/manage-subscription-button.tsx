import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { useManageSubscriptionMutation } from '@/hooks/use-subscription';

/** Opens the store's own subscription settings. */
export function ManageSubscriptionButton(): ReactElement {
  const { t } = useTranslation('paywall');
  const manageSubscription = useManageSubscriptionMutation();

  return (
    <>
      <Button
        label={t('manage')}
        variant="plain"
        size="small"
        trailingIcon="open-outline"
        onPress={() => manageSubscription.mutate()}
      />
      {manageSubscription.isError && <ErrorText message={t('storeFailed')} />}
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { MenuRow } from '@/components/ui/menu-row';
import { type Account, useUpdateRegionMutation } from '@/hooks/use-account';
import { type DeviceRegion, getDeviceRegion } from '@/lib/device-region';
import { LANGUAGE_NAMES } from '@/lib/languages';

function formatRegion({ language, timeZone }: DeviceRegion): string {
  return `${LANGUAGE_NAMES[language]} · ${timeZone.replaceAll('_', ' ')}`;
}

/** Shows the account's language and time zone, and offers the device's when they differ. */
export function RegionRow({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('parent');
  const updateRegion = useUpdateRegionMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deviceRegion = getDeviceRegion();
  const matchesDevice = formatRegion(account) === formatRegion(deviceRegion);
  const closeSheet = (): void => setIsConfirming(false);

  return (
    <>
      <MenuRow
        icon="globe"
        title={t('region.title')}
        subtitle={formatRegion(account)}
        onPress={matchesDevice ? undefined : () => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('region.title')}
        message={t('region.message', { region: formatRegion(deviceRegion) })}
        confirmLabel={t('region.confirm')}
        isLoading={updateRegion.isPending}
        error={updateRegion.error}
        onConfirm={() => updateRegion.mutate(deviceRegion, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}

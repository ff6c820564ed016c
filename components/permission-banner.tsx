import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './ui/banner';

/** Explains a denied permission and links to the app's page in the system settings. */
export function PermissionBanner({ message }: { message: string }): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Banner
      tone="warning"
      message={message}
      action={{ label: t('openSettings'), onPress: () => void openSettings() }}
    />
  );
}

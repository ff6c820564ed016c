import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '@/components/permission-banner';
import { Banner } from '@/components/ui/banner';

import type { PhotoPicker } from './use-photo-picker';

export function PhotoPickerNotice({ notice }: Pick<PhotoPicker, 'notice'>): ReactElement | null {
  const { t } = useTranslation('photo');

  if (notice === null) return null;
  if (notice === 'denied') return <PermissionBanner message={t('denied')} />;
  return <Banner tone="error" icon="alert-circle" message={t('pickerFailed')} />;
}

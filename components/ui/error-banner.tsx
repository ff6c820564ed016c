import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/use-error-message';

import { Banner } from './banner';

interface ErrorBannerProps {
  error: unknown;
  onRetry?: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();

  if (!error) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      message={getErrorMessage(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/use-error-message';
import { hasErrorCode } from '@/lib/api/api-error';

import { IllustratedMessage } from './illustrated-message';
import { IconTile } from './icon-tile';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces content that failed to load. Use ErrorBanner when there is content to keep. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  const icon = hasErrorCode(error, 'network') ? 'cloud-offline' : 'alert-circle';

  return (
    <IllustratedMessage
      illustration={<IconTile icon={icon} tone="warning" size={80} />}
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

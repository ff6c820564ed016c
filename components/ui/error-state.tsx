import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '@/hooks/use-error-message';
import { hasErrorCode } from '@/lib/api/api-error';

import { Avatar } from '../avatar/avatar';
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
      illustration={
        <View>
          <Avatar mood="calm" size={120} />
          <View className="absolute -bottom-2 -right-4">
            <IconTile icon={icon} tone="warning" size={44} />
          </View>
        </View>
      }
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

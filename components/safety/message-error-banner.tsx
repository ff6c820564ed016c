import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showSafetyCard } from '@/hooks/use-safety-card';
import { hasErrorCode } from '@/lib/api/api-error';

import { Button } from '../ui/button';
import { ErrorBanner } from '../ui/error-banner';

/** With these codes the server may not have classified the learner's message. */
const UNCLASSIFIED_CODES = ['rate_limited', 'network', 'timeout', 'transcription_failed'];

interface MessageErrorBannerProps {
  error: unknown;
  onRetry?: () => void;
}

/** The error of a request that carried a learner's words, with a link to the safety card's help. */
export function MessageErrorBanner({
  error,
  onRetry,
}: MessageErrorBannerProps): ReactElement | null {
  const { t } = useTranslation('safety');
  const queryClient = useQueryClient();

  function showHelp(): void {
    showSafetyCard(queryClient, {
      ...t('help', { returnObjects: true }),
      eventId: null,
      level: 'danger',
      audioPath: null,
    });
  }

  // SolveLimitSheet explains an exhausted quota.
  if (!error || hasErrorCode(error, 'quota_exhausted')) return null;
  return (
    <View>
      <ErrorBanner error={error} onRetry={onRetry} />
      {UNCLASSIFIED_CODES.some((code) => hasErrorCode(error, code)) && (
        <Button
          variant="plain"
          size="small"
          icon="heart"
          label={t('helpLink')}
          onPress={showHelp}
        />
      )}
    </View>
  );
}

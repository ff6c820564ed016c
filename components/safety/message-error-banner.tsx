import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showSafetyCard } from '@/hooks/use-safety-card';
import { hasErrorCode } from '@/lib/api/api-error';

import { Button } from '../ui/button';
import { ErrorBanner } from '../ui/error-banner';

/** With these codes the server may not have classified the learner's words. */
const UNCLASSIFIED_CODES = [
  'network',
  'timeout',
  'internal_error',
  'unknown',
  'learner_token_expired',
  'transcription_failed',
  'transcription_unavailable',
];

interface MessageErrorBannerProps {
  error: unknown;
  onRetry?: () => void;
  /** False for a request with no typed or spoken message. */
  hasLearnerWords?: boolean;
}

/** A tutor request's error. A rate limit or an unclassified message links to the crisis help. */
export function MessageErrorBanner({
  error,
  onRetry,
  hasLearnerWords = true,
}: MessageErrorBannerProps): ReactElement | null {
  const { t } = useTranslation('safety');
  const queryClient = useQueryClient();
  const offersHelp =
    hasErrorCode(error, 'rate_limited') ||
    (hasLearnerWords && UNCLASSIFIED_CODES.some((code) => hasErrorCode(error, code)));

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
      {offersHelp && (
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

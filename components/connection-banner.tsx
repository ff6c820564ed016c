import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';

import { Banner } from './ui/banner';
import { ErrorBanner } from './ui/error-banner';

interface ConnectionBannerProps {
  query: UseQueryResult;
  offlineMessage: string;
}

/** Says why the content below it is a cached copy: the device is offline, or `query` failed. */
export function ConnectionBanner({ query, offlineMessage }: ConnectionBannerProps): ReactElement {
  const isOnline = useIsOnline();

  if (!isOnline) return <Banner tone="warning" icon="cloud-offline" message={offlineMessage} />;
  return (
    <ErrorBanner
      error={query.isFetching ? null : query.error}
      onRetry={() => void query.refetch()}
    />
  );
}

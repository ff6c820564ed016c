import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/api-error';

const MAX_SERVER_ERROR_RETRIES = 5;

function shouldRetry(failureCount: number, error: Error): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === null || (error.status >= 500 && failureCount < MAX_SERVER_ERROR_RETRIES);
}

/**
 * Returns a function that queues an idempotent request. Queued requests are sent in order, wait
 * for the network, are retried with backoff, and outlive the screen that queued them.
 */
export function useActivityReporter(): (send: () => Promise<unknown>) => void {
  const { mutate } = useMutation({
    mutationFn: (send: () => Promise<unknown>) => send(),
    scope: { id: 'learner-activity' },
    networkMode: 'online',
    retry: shouldRetry,
  });
  return mutate;
}

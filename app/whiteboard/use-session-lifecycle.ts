import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useActivityReporter } from '@/hooks/use-activity-reporter';
import { PATH_QUERY_KEY } from '@/hooks/use-path';
import { PHOTOS_QUERY_KEY } from '@/hooks/use-photos';
import { sendSessionEnd, SESSION_LISTS_QUERY_KEY } from '@/hooks/use-sessions';
import { SOLVE_QUOTA_QUERY_KEY } from '@/hooks/use-solve-quota';
import type { Session } from '@/lib/api/lesson-types';

const DEPENDENT_QUERY_KEYS = [
  SESSION_LISTS_QUERY_KEY,
  PATH_QUERY_KEY,
  PHOTOS_QUERY_KEY,
  SOLVE_QUOTA_QUERY_KEY,
];

/** Refreshes the data that a solve changes, and reports the session's end on unmount. */
export function useSessionLifecycle(
  sessionId: string,
  status: Session['status'] | undefined,
): void {
  const queryClient = useQueryClient();
  const reportActivity = useActivityReporter();

  useEffect(() => {
    if (status !== 'done' && status !== 'failed') return;
    for (const queryKey of DEPENDENT_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
  }, [status, queryClient]);

  useEffect(
    () => () => reportActivity(() => sendSessionEnd(sessionId)),
    [reportActivity, sessionId],
  );
}

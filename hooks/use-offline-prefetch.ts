import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { EMPTY_FILTER } from '@/lib/list-filter';

import { useIsOnline } from './use-is-online';
import { usePathQuery } from './use-path';
import { useFirstSessionPageQuery } from './use-session-list';
import { getSessionQueryOptions } from './use-sessions';

const PREFETCHED_SESSION_COUNT = 5;

/** Keeps Path, History and the newest sessions cached, even if their screens are never opened. */
export function useOfflinePrefetch(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const sessions = useFirstSessionPageQuery(EMPTY_FILTER).data?.items;
  usePathQuery();

  useEffect(() => {
    if (!isOnline || !sessions) return;
    for (const { id } of sessions.slice(0, PREFETCHED_SESSION_COUNT)) {
      void queryClient.prefetchQuery({
        ...getSessionQueryOptions(id, 'learner'),
        staleTime: ({ state }) => (state.data?.status === 'done' ? Infinity : 0),
      });
    }
  }, [isOnline, queryClient, sessions]);
}

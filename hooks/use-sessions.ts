import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Session } from '@/lib/api/lesson-types';
import { sendRequest } from '@/lib/api/send-request';
import type { AccessScope } from '@/lib/auth-store';

import { useViewerScope } from './use-viewer-scope';

/** Bounds the wait when a socket is open but silent. */
const SOLVING_POLL_INTERVAL_MS = 5000;

/** The prefix of every query that lists a learner's sessions. */
export const SESSION_LISTS_QUERY_KEY = ['sessions', 'list'];

export function getSessionQueryKey(sessionId: string): QueryKey {
  return ['sessions', 'detail', sessionId];
}

export function getSessionQueryOptions(id: string, scope: AccessScope): UseQueryOptions<Session> {
  return {
    queryKey: getSessionQueryKey(id),
    queryFn: ({ signal }) => sendRequest('get', '/sessions/{id}', { scope, path: { id }, signal }),
    meta: { cachePriority: scope === 'learner' ? 'low' : undefined },
  };
}

export function useSessionQuery(id: string): UseQueryResult<Session> {
  return useQuery({
    ...getSessionQueryOptions(id, useViewerScope()),
    refetchInterval: ({ state }) => state.data?.status === 'solving' && SOLVING_POLL_INTERVAL_MS,
  });
}

export function useRetrySessionMutation(id: string): UseMutationResult<Session, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      sendRequest('post', '/sessions/{id}/retry', { scope: 'learner', path: { id } }),
    // The reply says "solving" and can arrive after the socket's result, so it is not cached.
    onSettled: () => queryClient.invalidateQueries({ queryKey: getSessionQueryKey(id) }),
  });
}

export function sendSessionProgress(id: string, currentStep: number): Promise<unknown> {
  return sendRequest('post', '/sessions/{id}/progress', {
    scope: 'learner',
    path: { id },
    body: { currentStep },
  });
}

export function sendSessionEnd(id: string): Promise<unknown> {
  return sendRequest('post', '/sessions/{id}/end', { scope: 'learner', path: { id } });
}

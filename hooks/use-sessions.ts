import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Session } from '@/lib/api/lesson-types';
import { sendRequest } from '@/lib/api/send-request';

import { useViewerScope } from './use-viewer-scope';

/** Bounds the wait when a socket is open but silent. */
const SOLVING_POLL_INTERVAL_MS = 5000;

/** The prefix of every query that lists a learner's sessions. */
export const SESSION_LISTS_KEY = ['sessions', 'list'];

export function getSessionKey(sessionId: string): QueryKey {
  return ['sessions', 'detail', sessionId];
}

export function useSessionQuery(id: string): UseQueryResult<Session> {
  const scope = useViewerScope();
  return useQuery({
    queryKey: getSessionKey(id),
    queryFn: ({ signal }) => sendRequest('get', '/sessions/{id}', { scope, path: { id }, signal }),
    refetchInterval: ({ state }) => state.data?.status === 'solving' && SOLVING_POLL_INTERVAL_MS,
    meta: { isPersisted: scope === 'learner' },
  });
}

export function useRetrySessionMutation(id: string): UseMutationResult<Session, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      sendRequest('post', '/sessions/{id}/retry', { scope: 'learner', path: { id } }),
    // The reply says "solving" and can arrive after the socket's result, so it is not cached.
    onSettled: () => queryClient.invalidateQueries({ queryKey: getSessionKey(id) }),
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

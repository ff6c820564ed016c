import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { connectSessionSocket } from '@/lib/api/session-socket';
import { useAuthStore } from '@/lib/auth-store';

import { useIsOnline } from './use-is-online';
import { showSafetyCard } from './use-safety-card';
import { getSessionQueryKey } from './use-sessions';

/** Keeps the session's query current from its socket, and over REST while the socket is down. */
export function useSessionEvents(sessionId: string): void {
  const queryClient = useQueryClient();
  const accessToken = useAuthStore((state) => state.tokens.learner);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (accessToken === null || !isOnline) return undefined;
    const queryKey = getSessionQueryKey(sessionId);

    return connectSessionSocket({
      sessionId,
      accessToken,
      onSession(session) {
        // A request in flight may have read the session before it was solved.
        void queryClient
          .cancelQueries({ queryKey })
          .then(() => queryClient.setQueryData(queryKey, session));
      },
      onSafetyCard: (card) => showSafetyCard(queryClient, card),
      onDisconnect: () =>
        void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
    });
  }, [accessToken, isOnline, queryClient, sessionId]);
}

import { type QueryClient, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import type { SafetyCard, SafetyFields } from '@/lib/api/lesson-types';
import { type RequestBody, sendRequest } from '@/lib/api/send-request';

import { useActivityReporter } from './use-activity-reporter';

type ClosedReason = RequestBody<'post', '/safety-events/{id}/close'>['reason'];

/** `eventId` is null for the help that the learner opened by choice, which is not recorded. */
export type VisibleSafetyCard = Omit<SafetyCard, 'eventId'> & { eventId: string | null };

interface SafetyCardState {
  card: VisibleSafetyCard | null;
  shownEventIds: string[];
}

// The state lives in the profile's in-memory query cache: a reply that arrives after its screen
// has closed is shown on the next screen, and never to a sibling.
const SAFETY_CARD_QUERY_KEY = ['safety-card'];
const INITIAL_STATE: SafetyCardState = { card: null, shownEventIds: [] };

/** Shows each event once, although it arrives in the HTTP reply and on the socket. */
export function showSafetyCard(queryClient: QueryClient, card: VisibleSafetyCard): void {
  queryClient.setQueryData<SafetyCardState>(SAFETY_CARD_QUERY_KEY, (state = INITIAL_STATE) => {
    if (card.eventId === null) return { ...state, card };
    if (state.shownEventIds.includes(card.eventId)) return state;
    // A distress card has no crisis line, so it must not replace a card that has one.
    const keepsVisibleCard = state.card?.level === 'danger' && card.level === 'distress';
    return {
      card: keepsVisibleCard ? state.card : card,
      shownEventIds: [...state.shownEventIds, card.eventId],
    };
  });
}

/** Returns the `onSuccess` handler for every mutation that sends a learner's text or photo. */
export function useSafetyReplyHandler(): (reply: SafetyFields) => void {
  const queryClient = useQueryClient();
  return ({ safetyCard }) => {
    if (safetyCard) showSafetyCard(queryClient, safetyCard);
  };
}

interface SafetyCardControls {
  card: VisibleSafetyCard | null;
  /** Does nothing when no card is visible. */
  closeCard: (reason: ClosedReason) => void;
}

export function useSafetyCard(): SafetyCardControls {
  const queryClient = useQueryClient();
  const reportActivity = useActivityReporter();
  const { data } = useQuery<SafetyCardState>({
    queryKey: SAFETY_CARD_QUERY_KEY,
    queryFn: skipToken,
  });

  function closeCard(reason: ClosedReason): void {
    const state = queryClient.getQueryData<SafetyCardState>(SAFETY_CARD_QUERY_KEY);
    if (!state?.card) return;
    queryClient.setQueryData<SafetyCardState>(SAFETY_CARD_QUERY_KEY, { ...state, card: null });

    const id = state.card.eventId;
    if (id === null) return;
    reportActivity(() =>
      sendRequest('post', '/safety-events/{id}/close', {
        scope: 'learner',
        path: { id },
        body: { reason },
      }),
    );
  }

  return { card: data?.card ?? null, closeCard };
}

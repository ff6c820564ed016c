import {
  type MutationScope,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PracticeProblem } from '@/lib/api/lesson-types';
import { type ResponseBody, sendRequest, TUTOR_TIMEOUT_MS } from '@/lib/api/send-request';

import { PATH_QUERY_KEY } from './use-path';
import { useSafetyReplyHandler } from './use-safety-card';

export type AnswerReply = ResponseBody<'post', '/practice-problems/{id}/answers'>;

/** Generates one problem for each `requestKey`, and never replaces it by a refetch. */
export function useNewPracticeProblemQuery(
  topicId: string,
  requestKey: string,
): UseQueryResult<PracticeProblem> {
  return useQuery({
    queryKey: ['practice-problems', topicId, requestKey],
    queryFn: ({ signal }) =>
      sendRequest('post', '/practice-problems', {
        scope: 'learner',
        body: { topicId },
        signal,
        timeoutMs: TUTOR_TIMEOUT_MS,
      }),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Hints and answers are sent in order, since each reply replaces the problem's whole state. */
function getProblemScope(id: string): MutationScope {
  return { id: `practice-problem:${id}` };
}

export function useHintMutation(id: string): UseMutationResult<PracticeProblem, Error, void> {
  return useMutation({
    scope: getProblemScope(id),
    mutationFn: () =>
      sendRequest('post', '/practice-problems/{id}/hints', { scope: 'learner', path: { id } }),
  });
}

export function useAnswerMutation(id: string): UseMutationResult<AnswerReply, Error, string> {
  const queryClient = useQueryClient();
  const handleSafetyReply = useSafetyReplyHandler();
  return useMutation({
    scope: getProblemScope(id),
    mutationFn: (text) =>
      sendRequest('post', '/practice-problems/{id}/answers', {
        scope: 'learner',
        path: { id },
        body: { text },
        timeoutMs: TUTOR_TIMEOUT_MS,
      }),
    onSuccess(reply) {
      handleSafetyReply(reply);
      void queryClient.invalidateQueries({ queryKey: PATH_QUERY_KEY });
    },
  });
}

/** Starts the session that shows a practice problem's steps, which counts as a solve. */
export function usePracticeStepsMutation(
  id: string,
): UseMutationResult<{ sessionId: string }, Error, void> {
  return useMutation({
    mutationFn: () =>
      sendRequest('post', '/practice-problems/{id}/steps', { scope: 'learner', path: { id } }),
  });
}

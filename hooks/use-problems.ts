import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { type RequestBody, type ResponseBody, sendRequest } from '@/lib/api/send-request';

import { useSafetyReplyHandler } from './use-safety-card';
import { SOLVE_QUOTA_KEY } from './use-solve-quota';

export type ProblemInput = RequestBody<'post', '/problems'>;
export type ProblemReply = ResponseBody<'post', '/problems'>;

/** The server's limit for any text that a learner sends. */
export const MAX_TEXT_LENGTH = 2000;

export function useCreateProblemMutation(): UseMutationResult<ProblemReply, Error, ProblemInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => sendRequest('post', '/problems', { scope: 'learner', body }),
    onSuccess: useSafetyReplyHandler(),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: SOLVE_QUOTA_KEY }),
  });
}

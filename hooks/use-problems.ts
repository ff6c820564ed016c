import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { type RequestBody, type ResponseBody, sendRequest } from '@/lib/api/send-request';

import { useSafetyReplyHandler } from './use-safety-card';
import { SOLVE_QUOTA_QUERY_KEY } from './use-solve-quota';

export type ProblemInput = RequestBody<'post', '/problems'>;
export type ProblemReply = ResponseBody<'post', '/problems'>;

/** Unique among one profile's requests, which is all that the server needs. */
function createRequestId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

/** Resending an input whose request failed reuses its `requestId`, so a lost reply costs no solve. */
export function useCreateProblemMutation(): UseMutationResult<ProblemReply, Error, ProblemInput> {
  const queryClient = useQueryClient();
  const unansweredRequest = useRef<{ inputKey: string; requestId: string } | null>(null);

  async function sendProblem(input: ProblemInput): Promise<ProblemReply> {
    const inputKey = JSON.stringify(input);
    if (unansweredRequest.current?.inputKey !== inputKey) {
      unansweredRequest.current = { inputKey, requestId: createRequestId() };
    }
    const body = { ...input, requestId: unansweredRequest.current.requestId };
    const reply = await sendRequest('post', '/problems', { scope: 'learner', body });
    unansweredRequest.current = null;
    return reply;
  }

  return useMutation({
    mutationFn: sendProblem,
    onSuccess: useSafetyReplyHandler(),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: SOLVE_QUOTA_QUERY_KEY }),
  });
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { SpokenText } from '@/lib/api/lesson-types';
import { type RequestBody, type ResponseBody, sendRequest } from '@/lib/api/send-request';

import { useSafetyReplyHandler } from './use-safety-card';
import { useViewerScope } from './use-viewer-scope';

/** Longer than the server's 30 s limit for a model's reply. */
export const TUTOR_TIMEOUT_MS = 35_000;

export interface StepPath {
  /** The session's id. */
  id: string;
  index: number;
}

type QuestionReply = ResponseBody<'post', '/sessions/{id}/steps/{index}/questions'>;
type LineCheckReply = ResponseBody<'post', '/sessions/{id}/line-checks'>;
export type ReportReason = RequestBody<'post', '/sessions/{id}/steps/{index}/report'>['reason'];

export function useExplanationMutation(path: StepPath): UseMutationResult<SpokenText, Error, void> {
  return useMutation({
    mutationFn: () =>
      sendRequest('post', '/sessions/{id}/steps/{index}/explanation', {
        scope: 'learner',
        path,
        timeoutMs: TUTOR_TIMEOUT_MS,
      }),
  });
}

export function useQuestionMutation(
  path: StepPath,
): UseMutationResult<QuestionReply, Error, string> {
  return useMutation({
    mutationFn: (text) =>
      sendRequest('post', '/sessions/{id}/steps/{index}/questions', {
        scope: 'learner',
        path,
        body: { text },
        timeoutMs: TUTOR_TIMEOUT_MS,
      }),
    onSuccess: useSafetyReplyHandler(),
  });
}

/** Checks whether the learner's line follows from the step at `index`. */
export function useLineCheckMutation({
  id,
  index,
}: StepPath): UseMutationResult<LineCheckReply, Error, string> {
  return useMutation({
    mutationFn: (text) =>
      sendRequest('post', '/sessions/{id}/line-checks', {
        scope: 'learner',
        path: { id },
        body: { stepIndex: index, text },
      }),
    onSuccess: useSafetyReplyHandler(),
  });
}

export function useReportMutation(path: StepPath): UseMutationResult<unknown, Error, ReportReason> {
  const scope = useViewerScope();
  return useMutation({
    mutationFn: (reason) =>
      sendRequest('post', '/sessions/{id}/steps/{index}/report', { scope, path, body: { reason } }),
  });
}

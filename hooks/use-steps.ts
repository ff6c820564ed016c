import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { SpokenText } from '@/lib/api/lesson-types';
import {
  type RequestBody,
  type ResponseBody,
  sendRequest,
  TUTOR_TIMEOUT_MS,
} from '@/lib/api/send-request';

import { useSafetyReplyHandler } from './use-safety-card';
import { useViewerScope } from './use-viewer-scope';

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

/** `onSent` receives the question's text, also after the calling component has unmounted. */
export function useQuestionMutation(
  path: StepPath,
  onSent: (text: string) => void,
): UseMutationResult<QuestionReply, Error, string> {
  const handleSafetyReply = useSafetyReplyHandler();
  return useMutation({
    mutationFn: (text) =>
      sendRequest('post', '/sessions/{id}/steps/{index}/questions', {
        scope: 'learner',
        path,
        body: { text },
        timeoutMs: TUTOR_TIMEOUT_MS,
      }),
    onSuccess(reply, text) {
      handleSafetyReply(reply);
      onSent(text);
    },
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

import type { ReactElement } from 'react';

import { MessageErrorBanner } from '@/components/safety/message-error-banner';
import { SolveLimitSheet } from '@/components/solve-limit-sheet';
import { SpeechBubble } from '@/components/speech-bubble';

import type { ProblemSubmission } from './use-problem-submission';

interface SubmissionFeedbackProps {
  submission: ProblemSubmission;
  onRetry: () => void;
}

/** Shows why a submission opened no whiteboard: an error, the solve limit, or encouragement. */
export function SubmissionFeedback({ submission, onRetry }: SubmissionFeedbackProps): ReactElement {
  const { mutation, narration } = submission;
  const encouragement = mutation.data?.sessionId === null ? mutation.data.encouragement : null;

  return (
    <>
      {encouragement && (
        <SpeechBubble text={encouragement.text} mood={narration.isPlaying ? 'speaking' : 'idle'} />
      )}
      <MessageErrorBanner error={mutation.error} onRetry={onRetry} />
      <SolveLimitSheet error={mutation.error} onClose={mutation.reset} />
    </>
  );
}

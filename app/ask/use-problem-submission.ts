import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { UseMutationResult } from '@tanstack/react-query';

import type { RootStackParamList } from '@/app/navigation/routes';
import { type Narration, useNarration } from '@/hooks/use-narration';
import {
  type ProblemInput,
  type ProblemReply,
  useCreateProblemMutation,
} from '@/hooks/use-problems';

export interface ProblemSubmission {
  mutation: UseMutationResult<ProblemReply, Error, ProblemInput>;
  narration: Narration;
  submitProblem: (input: ProblemInput) => void;
}

interface SubmissionOptions {
  /** `popTo` removes the calling screen, and reuses a whiteboard that lies beneath it. */
  transition: 'navigate' | 'popTo';
  /** Runs when the server has taken the text, with or without a session. */
  onAccepted?: (text: string) => void;
}

/** Sends a problem and opens its whiteboard, or has Pip answer a message that held no problem. */
export function useProblemSubmission({
  transition,
  onAccepted,
}: SubmissionOptions): ProblemSubmission {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const mutation = useCreateProblemMutation();
  const narration = useNarration();

  function handleReply({ sessionId, encouragement }: ProblemReply, { text }: ProblemInput): void {
    onAccepted?.(text);
    if (sessionId === null) {
      narration.playAudio(encouragement?.audioPath ?? null);
      return;
    }
    const params = { sessionId, encouragement: encouragement?.text };
    if (transition === 'popTo') navigation.popTo('Whiteboard', params);
    else navigation.navigate('Whiteboard', params);
  }

  function submitProblem(input: ProblemInput): void {
    // A transcript can arrive during another submission, and must still reach the classifier.
    if (mutation.isPending && input.inputKind !== 'voice') return;
    narration.stop();
    mutation.mutate(input, { onSuccess: handleReply });
  }

  return { mutation, narration, submitProblem };
}

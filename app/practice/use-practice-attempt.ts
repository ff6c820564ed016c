import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { AvatarMood } from '@/components/avatar/avatar';
import { useNarration } from '@/hooks/use-narration';
import { type AnswerReply, useAnswerMutation, useHintMutation } from '@/hooks/use-practice';
import type { PracticeProblem } from '@/lib/api/lesson-types';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';

interface PracticeAttempt {
  problem: PracticeProblem;
  answerText: string;
  setAnswerText: (text: string) => void;
  /** What Pip says about the last thing that the learner did. */
  caption: { text: string; heading?: string };
  mood: AvatarMood;
  isNewlyMastered: boolean;
  answer: ReturnType<typeof useAnswerMutation>;
  hint: ReturnType<typeof useHintMutation>;
  checkAnswer: () => void;
  revealHint: () => void;
}

/** The learner's answers and hints for one practice problem. */
export function usePracticeAttempt(initialProblem: PracticeProblem): PracticeAttempt {
  const { t } = useTranslation('practice');
  const [problem, setProblem] = useState(initialProblem);
  const [answerText, setAnswerText] = useState('');
  const [caption, setCaption] = useState<PracticeAttempt['caption']>({ text: t('prompt') });
  const answer = useAnswerMutation(problem.id);
  const hint = useHintMutation(problem.id);
  const narration = useNarration();

  function handleAnswerReply({ result, encouragement }: AnswerReply): void {
    if (encouragement) {
      setCaption(encouragement);
      narration.playAudio(encouragement.audioPath);
    }
    if (result === null) {
      setAnswerText('');
      return;
    }
    setProblem(result.problem);
    const isRepeat =
      result.grade === 'correct' && !result.isCounted && result.pathItem.state !== 'mastered';
    setCaption({
      heading: encouragement?.text,
      text: t(isRepeat ? 'notCounted' : `grades.${result.grade}`),
    });
    if (result.grade === 'correct') playSuccessHaptic();
    else playErrorHaptic();
  }

  function checkAnswer(): void {
    if (answerText.trim() === '' || answer.isPending) return;
    Keyboard.dismiss();
    narration.stop();
    answer.mutate(answerText, { onSuccess: handleAnswerReply });
  }

  function handleHintReply(hintedProblem: PracticeProblem): void {
    setProblem(hintedProblem);
    const newHint = hintedProblem.hints.at(-1);
    if (!newHint) return;
    setCaption({
      heading: t('hintNumber', { number: hintedProblem.hints.length }),
      text: newHint.text,
    });
    narration.playAudio(newHint.audioPath);
  }

  function getMood(): AvatarMood {
    if (problem.isCorrect) return 'celebrating';
    if (answer.isPending || hint.isPending) return 'thinking';
    return narration.isPlaying ? 'speaking' : 'idle';
  }

  return {
    problem,
    answerText,
    setAnswerText,
    caption,
    mood: getMood(),
    isNewlyMastered: answer.data?.result?.isNewlyMastered ?? false,
    answer,
    hint,
    checkAnswer,
    revealHint: () => hint.mutate(undefined, { onSuccess: handleHintReply }),
  };
}

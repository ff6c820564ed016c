import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { MathInput } from '@/components/math-input/math-input';
import { MessageErrorBanner } from '@/components/safety/message-error-banner';
import { SolveLimitSheet } from '@/components/solve-limit-sheet';
import { SpeechBubble } from '@/components/speech-bubble';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { usePracticeStepsMutation } from '@/hooks/use-practice';
import type { PracticeProblem } from '@/lib/api/lesson-types';

import { MasteryCelebration } from './mastery-celebration';
import { PracticeBoard } from './practice-board';
import { PracticeTopic } from './practice-topic';
import { usePracticeAttempt } from './use-practice-attempt';

interface PracticeProblemViewProps {
  initialProblem: PracticeProblem;
  header: ReactNode;
  onNextProblem: () => void;
  onOpenSession: (sessionId: string) => void;
  onDone: () => void;
}

export function PracticeProblemView({
  initialProblem,
  header,
  onNextProblem,
  onOpenSession,
  onDone,
}: PracticeProblemViewProps): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const attempt = usePracticeAttempt(initialProblem);
  const { problem, answerText, caption, answer, hint } = attempt;
  const steps = usePracticeStepsMutation(problem.id);
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollView = useRef<ScrollView>(null);
  const hasFeedback = answer.isSuccess || hint.isSuccess;

  useEffect(() => {
    // A small screen shows the problem while the learner types, and Pip's reply afterwards.
    if (isKeyboardVisible) scrollView.current?.scrollTo({ y: 0 });
    else if (hasFeedback) scrollView.current?.scrollToEnd();
  }, [caption, hasFeedback, isKeyboardVisible]);
  const openSteps = (): void =>
    steps.mutate(undefined, { onSuccess: ({ sessionId }) => onOpenSession(sessionId) });

  if (attempt.isNewlyMastered) {
    return (
      <Screen
        header={header}
        hero={{ content: <MasteryCelebration topic={problem.topic} />, isExpanded: true }}
      >
        <Button label={t('common:done')} onPress={onDone} />
        <Button variant="tinted" label={t('mastered.keepGoing')} onPress={onNextProblem} />
      </Screen>
    );
  }

  const footer = problem.isCorrect ? (
    <Button label={t('nextProblem')} trailingIcon="arrow-forward" onPress={onNextProblem} />
  ) : (
    <MathInput
      label={t('answerLabel')}
      value={answerText}
      onChangeText={attempt.setAnswerText}
      onSubmit={attempt.checkAnswer}
    >
      <Button
        size="small"
        className="shrink"
        label={t('check')}
        isDisabled={answerText.trim() === ''}
        isLoading={answer.isPending}
        onPress={attempt.checkAnswer}
      />
    </MathInput>
  );

  return (
    <Screen
      header={header}
      hero={{ content: !isKeyboardVisible && <PracticeTopic topic={problem.topic} /> }}
      footer={footer}
      scrollViewRef={scrollView}
    >
      <PracticeBoard
        problem={problem}
        earlierHints={problem.hints.map(({ text }) => text).filter((text) => text !== caption.text)}
      />
      {problem.isCorrect && (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title={answer.variables}
          message={t('answerLabel')}
        />
      )}
      {!isKeyboardVisible && (
        <SpeechBubble text={caption.text} heading={caption.heading} mood={attempt.mood} />
      )}
      <MessageErrorBanner error={answer.error} onRetry={attempt.checkAnswer} />
      <MessageErrorBanner hasLearnerWords={false} error={hint.error} onRetry={attempt.revealHint} />
      <MessageErrorBanner hasLearnerWords={false} error={steps.error} onRetry={openSteps} />
      <View className="flex-row flex-wrap gap-2">
        {!problem.isCorrect && (
          <Button
            className="grow"
            variant="outline"
            size="small"
            icon="bulb-outline"
            label={t('hint')}
            isDisabled={problem.hints.length >= problem.hintCount}
            isLoading={hint.isPending}
            onPress={attempt.revealHint}
          />
        )}
        <Button
          className="shrink grow"
          variant="outline"
          size="small"
          icon={problem.canOpenSteps ? 'list' : 'lock-closed-outline'}
          label={t('showSteps')}
          isDisabled={!problem.canOpenSteps}
          isLoading={steps.isPending}
          onPress={openSteps}
        />
      </View>
      {!problem.canOpenSteps && (
        <Text variant="caption" color="muted" className="-mb-3 -mt-1 text-center">
          {t('stepsLocked')}
        </Text>
      )}
      <SolveLimitSheet error={steps.error} onClose={steps.reset} />
    </Screen>
  );
}

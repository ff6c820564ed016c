import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SafetyOverlay } from '@/components/safety/safety-overlay';
import { Button } from '@/components/ui/button';
import { useActivityReporter } from '@/hooks/use-activity-reporter';
import { useSafetyCard } from '@/hooks/use-safety-card';
import { sendSessionProgress } from '@/hooks/use-sessions';
import type { Session } from '@/lib/api/lesson-types';

import { LessonView } from './lesson-view';
import { LineAttempt } from './line-attempt';
import { ReportStepButton } from './report-step-button';
import { StepConversation } from './step-conversation';
import { useStepNarration } from './use-step-narration';

interface LiveLessonProps {
  session: Session;
  /** Pip's reply to frustration that came with the problem. */
  encouragement?: string;
  onEdit?: () => void;
  onClose: () => void;
  onFinish: () => void;
}

export function LiveLesson({
  session,
  encouragement,
  onEdit,
  onClose,
  onFinish,
}: LiveLessonProps): ReactElement | null {
  const { t } = useTranslation('whiteboard');
  const { id, steps } = session;
  const [stepIndex, setStepIndex] = useState(0);
  const [isAttempting, setIsAttempting] = useState(false);
  // Held here, so that an unsent question survives a change of step.
  const [questionText, setQuestionText] = useState('');
  const narration = useStepNarration(steps, stepIndex);
  const { closeCard } = useSafetyCard();
  const reportActivity = useActivityReporter();
  const step = steps[stepIndex];
  const stepPath = { id, index: stepIndex };

  function selectStep(index: number): void {
    closeCard('new_step');
    setIsAttempting(false);
    setStepIndex(index);
    reportActivity(() => sendSessionProgress(id, index));
  }

  function startAttempt(): void {
    narration.stop();
    setIsAttempting(true);
  }

  if (!step) return null;
  return (
    <LessonView
      session={session}
      step={step}
      narration={narration}
      stepFooter={
        <View className="mt-auto flex-row-reverse items-center justify-between">
          <ReportStepButton stepPath={stepPath} />
          {step.canTryNextLine && !isAttempting && (
            <Button
              variant="plain"
              size="small"
              icon="create-outline"
              label={t('attempt.start')}
              className="shrink"
              onPress={startAttempt}
            />
          )}
        </View>
      }
      controls={
        isAttempting ? (
          <LineAttempt stepPath={stepPath} onClose={() => setIsAttempting(false)} />
        ) : (
          <StepConversation
            key={stepIndex}
            sessionId={id}
            step={step}
            narration={narration}
            questionText={questionText}
            setQuestionText={setQuestionText}
            encouragement={stepIndex === 0 ? encouragement : undefined}
          />
        )
      }
      finishAction={{ label: t('finish'), onPress: onFinish }}
      onSelectStep={selectStep}
      onEdit={onEdit}
      onClose={onClose}
      overlay={<SafetyOverlay hasBottomBar />}
    />
  );
}

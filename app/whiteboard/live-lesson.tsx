import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SafetyOverlay } from '@/components/safety/safety-overlay';
import { Button } from '@/components/ui/button';
import { useActivityReporter } from '@/hooks/use-activity-reporter';
import { useSafetyCard } from '@/hooks/use-safety-card';
import { sendSessionProgress } from '@/hooks/use-sessions';
import type { Session } from '@/lib/api/lesson-types';
import { playTapHaptic } from '@/lib/haptics';

import { BoardFrame } from './board-frame';
import { LessonHeader } from './lesson-header';
import { LessonLayout } from './lesson-layout';
import { LineAttempt } from './line-attempt';
import { ReportStepButton } from './report-step-button';
import { StepConversation } from './step-conversation';
import { StepList } from './step-list';
import { StepNavigation } from './step-navigation';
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
  const narration = useStepNarration(steps, stepIndex);
  const { closeCard } = useSafetyCard();
  const reportActivity = useActivityReporter();
  const step = steps[stepIndex];
  const stepPath = { id, index: stepIndex };

  function selectStep(index: number): void {
    if (!steps[index]) return;
    playTapHaptic();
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
    <LessonLayout
      header={
        <LessonHeader
          step={step}
          stepCount={steps.length}
          narration={narration}
          onClose={onClose}
        />
      }
      board={
        <BoardFrame problem={session.problem} onEdit={onEdit}>
          <StepList steps={steps} currentStep={step} onSelectStep={selectStep}>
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
          </StepList>
        </BoardFrame>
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
            encouragement={stepIndex === 0 ? encouragement : undefined}
          />
        )
      }
      navigation={
        <StepNavigation
          stepIndex={stepIndex}
          stepCount={steps.length}
          onSelectStep={selectStep}
          finishAction={{ label: t('finish'), onPress: onFinish }}
        />
      }
      overlay={<SafetyOverlay hasBottomBar />}
    />
  );
}

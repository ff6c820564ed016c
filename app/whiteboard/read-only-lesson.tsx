import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Session } from '@/lib/api/lesson-types';
import { playTapHaptic } from '@/lib/haptics';

import { AnswerCard } from './answer-card';
import { BoardFrame } from './board-frame';
import { LessonCaption } from './lesson-caption';
import { LessonHeader } from './lesson-header';
import { LessonLayout } from './lesson-layout';
import { NarrationButtons } from './narration-buttons';
import { ReportStepButton } from './report-step-button';
import { StepList } from './step-list';
import { StepNavigation } from './step-navigation';
import { useStepNarration } from './use-step-narration';

interface ReadOnlyLessonProps {
  session: Session;
  onClose: () => void;
}

/** Replays a stored session. Apart from the voice, it needs no network. */
export function ReadOnlyLesson({ session, onClose }: ReadOnlyLessonProps): ReactElement | null {
  const { t } = useTranslation('common');
  const { id, steps, answer } = session;
  const [stepIndex, setStepIndex] = useState(0);
  const [isExplained, setIsExplained] = useState(false);
  const narration = useStepNarration(steps, stepIndex);
  const step = steps[stepIndex];

  function selectStep(index: number): void {
    if (!steps[index]) return;
    playTapHaptic();
    setIsExplained(false);
    setStepIndex(index);
  }

  function showExplanation(): void {
    narration.stop();
    setIsExplained(true);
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
        <BoardFrame problem={session.problem}>
          <StepList steps={steps} currentStep={step} onSelectStep={selectStep}>
            {answer && stepIndex === steps.length - 1 && <AnswerCard answer={answer} />}
            <View className="mt-auto items-end">
              <ReportStepButton stepPath={{ id, index: stepIndex }} />
            </View>
          </StepList>
        </BoardFrame>
      }
      controls={
        <>
          <LessonCaption
            text={isExplained ? step.explanation : step.narration}
            mood={narration.isPlaying ? 'speaking' : 'idle'}
          />
          <NarrationButtons
            narration={narration}
            audioPath={isExplained ? null : step.audioPath}
            onExplain={showExplanation}
          />
        </>
      }
      navigation={
        <StepNavigation
          stepIndex={stepIndex}
          stepCount={steps.length}
          onSelectStep={selectStep}
          finishAction={{ label: t('done'), onPress: onClose }}
        />
      }
    />
  );
}

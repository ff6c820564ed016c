import type { ReactElement, ReactNode } from 'react';

import type { Narration } from '@/hooks/use-narration';
import { useIsShortWindow } from '@/hooks/use-window-class';
import type { Session, Step } from '@/lib/api/lesson-types';
import { playTapHaptic } from '@/lib/haptics';

import { BoardFrame } from './board-frame';
import { BoardProblem } from './board-problem';
import { LessonHeader } from './lesson-header';
import { LessonLayout } from './lesson-layout';
import { StepList } from './step-list';
import { StepNavigation } from './step-navigation';

interface LessonViewProps {
  session: Session;
  step: Step;
  narration: Narration;
  /** Shown on the board, below the current step. */
  stepFooter: ReactNode;
  controls: ReactNode;
  overlay?: ReactNode;
  finishAction: { label: string; onPress: () => void };
  /** Receives only indexes of `session.steps`. */
  onSelectStep: (stepIndex: number) => void;
  onEdit?: () => void;
  onClose: () => void;
}

/** The whiteboard of a solved session at one step. */
export function LessonView({
  session: { problem, steps },
  step,
  narration,
  stepFooter,
  controls,
  overlay,
  finishAction,
  onSelectStep,
  onEdit,
  onClose,
}: LessonViewProps): ReactElement {
  // The first step always shows the problem, so that the learner can spot a misreading.
  const isProblemPinned = !useIsShortWindow() || step.index === 0;

  function selectStep(stepIndex: number): void {
    if (!steps[stepIndex]) return;
    playTapHaptic();
    onSelectStep(stepIndex);
  }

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
      problem={isProblemPinned && <BoardProblem problem={problem} onEdit={onEdit} />}
      board={
        <BoardFrame>
          <StepList
            steps={steps}
            currentStep={step}
            header={
              !isProblemPinned && <BoardProblem isOnBoard problem={problem} onEdit={onEdit} />
            }
            onSelectStep={selectStep}
          >
            {stepFooter}
          </StepList>
        </BoardFrame>
      }
      controls={controls}
      navigation={
        <StepNavigation
          stepIndex={step.index}
          stepCount={steps.length}
          onSelectStep={selectStep}
          finishAction={finishAction}
        />
      }
      overlay={overlay}
      stepIndex={step.index}
    />
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Session } from '@/lib/api/lesson-types';

import { AnswerCard } from './answer-card';
import { LessonCaption } from './lesson-caption';
import { LessonView } from './lesson-view';
import { NarrationButtons } from './narration-buttons';
import { ReportStepButton } from './report-step-button';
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
    setIsExplained(false);
    setStepIndex(index);
  }

  function showExplanation(): void {
    narration.stop();
    setIsExplained(true);
  }

  if (!step) return null;
  return (
    <LessonView
      session={session}
      step={step}
      narration={narration}
      stepFooter={
        <>
          {answer && stepIndex === steps.length - 1 && (
            <View className="pt-2">
              <AnswerCard answer={answer} />
            </View>
          )}
          <View className="mt-auto items-end">
            <ReportStepButton stepPath={{ id, index: stepIndex }} />
          </View>
        </>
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
      finishAction={{ label: t('done'), onPress: onClose }}
      onSelectStep={selectStep}
      onClose={onClose}
    />
  );
}

import { type Dispatch, type ReactElement, type SetStateAction, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { AvatarMood } from '@/components/avatar/avatar';
import { MessageErrorBanner } from '@/components/safety/message-error-banner';
import { VoiceNotice } from '@/components/voice/voice-notice';
import type { Narration } from '@/hooks/use-narration';
import { useExplanationMutation, useQuestionMutation } from '@/hooks/use-steps';
import { useSpeechRecorder } from '@/hooks/use-speech-recorder';
import { useIsShortWindow } from '@/hooks/use-window-class';
import type { SpokenText, Step } from '@/lib/api/lesson-types';

import { LessonCaption } from './lesson-caption';
import { NarrationButtons } from './narration-buttons';
import { QuestionBox } from './question-box';
import { useIsSinglePageLesson } from './use-is-single-page-lesson';

type Caption = SpokenText & { heading?: string };

interface StepConversationProps {
  sessionId: string;
  step: Step;
  narration: Narration;
  questionText: string;
  setQuestionText: Dispatch<SetStateAction<string>>;
  /** Shown above the step's narration. */
  encouragement?: string;
}

/** Pip's caption for one step, and the learner's ways to ask about it. Key it by the step. */
export function StepConversation({
  sessionId,
  step,
  narration,
  questionText,
  setQuestionText,
  encouragement,
}: StepConversationProps): ReactElement {
  const { t } = useTranslation('whiteboard');
  const stepPath = { id: sessionId, index: step.index };
  const explanation = useExplanationMutation(stepPath);
  const question = useQuestionMutation(stepPath, (sentText) =>
    setQuestionText((currentText) => (currentText === sentText ? '' : currentText)),
  );
  const recorder = useSpeechRecorder({ onStart: narration.stop, onTranscript: askQuestion });
  const [caption, setCaption] = useState<Caption>({
    text: step.narration,
    audioPath: step.audioPath,
    heading: encouragement,
  });
  const isThinking = explanation.isPending || question.isPending;
  const isShortWindow = useIsShortWindow();
  const isSinglePage = useIsSinglePageLesson();
  // With little room, the caption would push the error and its help link out of view.
  const isCaptionHidden = (isShortWindow || isSinglePage) && question.isError;

  function showCaption(nextCaption: Caption): void {
    setCaption(nextCaption);
    narration.playAudio(nextCaption.audioPath);
  }

  function explainStep(): void {
    narration.stop();
    question.reset();
    explanation.mutate(undefined, {
      onSuccess: showCaption,
      // The step carries a stored explanation, so a failed request only loses the voice.
      onError: () => showCaption({ text: step.explanation, audioPath: null }),
    });
  }

  function askQuestion(text: string): void {
    setQuestionText(text);
    question.mutate(text, {
      onSuccess({ reply, encouragement: encouragingLine }) {
        if (reply) showCaption({ ...reply, heading: encouragingLine?.text ?? `“${text.trim()}”` });
        else if (encouragingLine) showCaption(encouragingLine);
      },
    });
  }

  function sendTypedQuestion(): void {
    if (questionText.trim() === '' || question.isPending) return;
    Keyboard.dismiss();
    narration.stop();
    recorder.clearNotice();
    askQuestion(questionText);
  }

  function getMood(): AvatarMood {
    if (recorder.status === 'recording') return 'listening';
    if (isThinking || recorder.status === 'transcribing') return 'thinking';
    return narration.isPlaying ? 'speaking' : 'idle';
  }

  return (
    <>
      {!isCaptionHidden && (
        <LessonCaption
          text={isThinking ? t('thinking') : caption.text}
          heading={isThinking ? undefined : caption.heading}
          mood={getMood()}
        />
      )}
      <NarrationButtons
        narration={narration}
        audioPath={caption.audioPath}
        isBusy={isThinking || recorder.status !== 'idle'}
        onExplain={explainStep}
      />
      <MessageErrorBanner error={question.error} onRetry={sendTypedQuestion} />
      <VoiceNotice recorder={recorder} />
      <QuestionBox
        text={questionText}
        onChangeText={setQuestionText}
        onSend={sendTypedQuestion}
        recorder={recorder}
        isBusy={isThinking}
      />
    </>
  );
}

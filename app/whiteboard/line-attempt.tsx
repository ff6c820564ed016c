import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MathInput } from '@/components/math-input/math-input';
import { MessageErrorBanner } from '@/components/safety/message-error-banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { type StepPath, useLineCheckMutation } from '@/hooks/use-steps';
import { playSuccessHaptic } from '@/lib/haptics';

import { LessonCaption } from './lesson-caption';

interface LineAttemptProps {
  stepPath: StepPath;
  onClose: () => void;
}

/** "Let me try": the learner writes the line after the current step, and the server checks it. */
export function LineAttempt({ stepPath, onClose }: LineAttemptProps): ReactElement {
  const { t } = useTranslation(['whiteboard', 'common']);
  const [text, setText] = useState('');
  const lineCheck = useLineCheckMutation(stepPath);
  const verdict = lineCheck.data?.verdict;
  const verdictText = verdict ? t(`attempt.verdicts.${verdict}`) : t('attempt.prompt');
  const verdictMood = verdict === 'follows' ? 'celebrating' : 'idle';

  function checkLine(): void {
    if (text.trim() === '' || lineCheck.isPending) return;
    Keyboard.dismiss();
    lineCheck.mutate(text, {
      onSuccess(reply) {
        if (reply.verdict === 'follows') playSuccessHaptic();
        if (reply.verdict === null) setText('');
      },
    });
  }

  return (
    <>
      <LessonCaption
        text={lineCheck.data?.encouragement?.text ?? verdictText}
        mood={lineCheck.isPending ? 'thinking' : verdictMood}
      />
      <MessageErrorBanner error={lineCheck.error} onRetry={checkLine} />
      <MathInput
        autoFocus
        label={t('attempt.label')}
        value={text}
        onChangeText={setText}
        onSubmit={checkLine}
      >
        <IconButton icon="close" color="muted" label={t('common:cancel')} onPress={onClose} />
        <Button
          size="small"
          label={t('attempt.check')}
          isDisabled={text.trim() === ''}
          isLoading={lineCheck.isPending}
          onPress={checkLine}
        />
      </MathInput>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MathInput } from '@/components/math-input/math-input';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLanguage } from '@/hooks/use-language';
import { useIsNarrowWindow } from '@/hooks/use-window-class';
import { hasErrorCode } from '@/lib/api/api-error';
import { MAX_TEXT_LENGTH } from '@/lib/api/generated-input-rules';

import { SubmissionFeedback } from './submission-feedback';
import type { ProblemSubmission } from './use-problem-submission';

interface ProblemFormProps {
  text: string;
  onChangeText: (text: string) => void;
  submission: ProblemSubmission;
  onSubmit: () => void;
  autoFocus?: boolean;
}

export function ProblemForm({
  text,
  onChangeText,
  submission,
  onSubmit,
  autoFocus,
}: ProblemFormProps): ReactElement {
  const { t } = useTranslation('ask');
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowWindow();
  const limit = MAX_TEXT_LENGTH.toLocaleString(language);
  // A long paste is kept whole and refused, since a truncated problem is a different problem.
  const isTooLong = text.length > MAX_TEXT_LENGTH;
  // It can still be sent: the server checks it for distress before refusing it.
  const canSubmit = isOnline && text.trim() !== '';
  const { error, variables } = submission.mutation;
  const isRefusedAsTooLong =
    hasErrorCode(error, 'invalid_request') && (variables?.text.length ?? 0) > MAX_TEXT_LENGTH;

  function handleSubmit(): void {
    if (!canSubmit) return;
    Keyboard.dismiss();
    onSubmit();
  }

  return (
    <>
      {!isRefusedAsTooLong && <SubmissionFeedback submission={submission} onRetry={handleSubmit} />}
      <MathInput
        label={t('problemLabel')}
        placeholder={t('problemPlaceholder')}
        value={text}
        onChangeText={onChangeText}
        isDisabled={!isOnline}
        autoFocus={autoFocus}
      >
        {!isNarrow && (
          <Text
            variant="caption"
            color={isTooLong ? 'error' : 'muted'}
            className="shrink grow px-1"
          >
            {text.length.toLocaleString(language)} / {limit}
          </Text>
        )}
        <Button
          size="small"
          className="shrink"
          label={t('solve')}
          trailingIcon="arrow-forward"
          isDisabled={!canSubmit}
          isLoading={submission.mutation.isPending}
          onPress={handleSubmit}
        />
      </MathInput>
      {isTooLong && <ErrorText message={t('tooLong', { limit })} />}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExamplePicker } from '@/app/ask/example-picker';
import { Avatar } from '@/components/avatar/avatar';
import { ProblemStatement } from '@/components/problem-statement';
import { MessageErrorBanner } from '@/components/safety/message-error-banner';
import { SafetyOverlay } from '@/components/safety/safety-overlay';
import { SolveLimitSheet } from '@/components/solve-limit-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IllustratedMessage } from '@/components/ui/illustrated-message';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useRetrySessionMutation } from '@/hooks/use-sessions';
import type { Session } from '@/lib/api/lesson-types';

type FailureCode = NonNullable<Session['failureCode']>;
type FailureKind = 'retryable' | 'unsupported' | 'declined' | 'replaced' | 'invalid';

function getFailureKind(code: FailureCode): FailureKind {
  if (code === 'timeout' || code === 'tutor_error') return 'retryable';
  if (code === 'unsupported' || code === 'declined' || code === 'replaced') return code;
  return 'invalid';
}

interface FailedLessonProps {
  session: Session;
  /** Opens the editor with `text`. */
  onEdit: (text: string) => void;
  onClose: () => void;
}

export function FailedLesson({ session, onEdit, onClose }: FailedLessonProps): ReactElement {
  const { t } = useTranslation(['whiteboard', 'common']);
  const retry = useRetrySessionMutation(session.id);
  const code = session.failureCode ?? 'tutor_error';
  const kind = getFailureKind(code);
  const { text, svg } = session.problem;

  const footer = (
    <>
      <MessageErrorBanner hasLearnerWords={false} error={retry.error} />
      {session.canRetry ? (
        <Button
          icon="refresh"
          label={t('common:retry')}
          isLoading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      ) : (
        <Button icon="pencil" label={t('failure.editProblem')} onPress={() => onEdit(text)} />
      )}
      <Button variant="tinted" label={t('failure.askAnother')} onPress={onClose} />
    </>
  );

  return (
    <>
      <Screen
        header={<Header title={t('title')} backIcon="close" onBack={onClose} />}
        footer={footer}
        hasTallFooter
      >
        <Card>
          <ProblemStatement text={text} svg={svg} fontSize={22} numberOfLines={4} />
        </Card>
        <IllustratedMessage
          illustration={<Avatar size={112} />}
          title={t(`failure.titles.${kind}`)}
          message={t(`failure.messages.${code}`)}
        />
        {(kind === 'unsupported' || kind === 'declined') && <ExamplePicker onPick={onEdit} />}
        <Text variant="caption" color="muted" className="text-center">
          {t('failure.noSolveUsed')}
        </Text>
        <SolveLimitSheet error={retry.error} onClose={retry.reset} />
      </Screen>
      <SafetyOverlay />
    </>
  );
}

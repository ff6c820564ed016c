import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '@/app/navigation/routes';
import { DiscardGuard } from '@/components/discard-guard';
import { SafetyOverlay } from '@/components/safety/safety-overlay';
import { Banner } from '@/components/ui/banner';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';

import { ProblemForm } from './problem-form';
import { useProblemSubmission } from './use-problem-submission';

/** Serves the whiteboard's Edit and Problem Select's Fix. */
export function EditProblemScreen({
  navigation,
  route,
}: RootScreenProps<'EditProblem'>): ReactElement {
  const { t } = useTranslation('ask');
  const isOnline = useIsOnline();
  const [text, setText] = useState(route.params.text);
  const submission = useProblemSubmission({ transition: 'popTo' });

  return (
    <>
      <Screen header={<Header title={t('edit.title')} onBack={() => navigation.goBack()} />}>
        <Text color="muted">{t('edit.message')}</Text>
        {!isOnline && <Banner tone="warning" icon="cloud-offline" message={t('offlineTitle')} />}
        <ProblemForm
          autoFocus
          text={text}
          onChangeText={setText}
          submission={submission}
          onSubmit={() => submission.submitProblem({ ...route.params, text })}
        />
        <DiscardGuard isDirty={text !== route.params.text} />
      </Screen>
      <SafetyOverlay />
    </>
  );
}

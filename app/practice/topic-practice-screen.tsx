import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '@/app/navigation/routes';
import { SafetyOverlay } from '@/components/safety/safety-overlay';
import { ErrorState } from '@/components/ui/error-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useNewPracticeProblemQuery } from '@/hooks/use-practice';

import { PracticeProblemView } from './practice-problem-view';

export function TopicPracticeScreen({
  navigation,
  route,
}: RootScreenProps<'Practice'>): ReactElement {
  const { t } = useTranslation('practice');
  const [problemNumber, setProblemNumber] = useState(1);
  const query = useNewPracticeProblemQuery(route.params.topicId, `${route.key}:${problemNumber}`);
  const closeScreen = (): void => navigation.popToTop();
  const headerProps = { title: t('title'), backIcon: 'close', onBack: closeScreen } as const;

  return (
    <>
      {query.data ? (
        <PracticeProblemView
          key={query.data.id}
          initialProblem={query.data}
          header={<Header {...headerProps} isOnHero />}
          onNextProblem={() => setProblemNumber(problemNumber + 1)}
          onOpenSession={(sessionId) => navigation.replace('Whiteboard', { sessionId })}
          onDone={closeScreen}
        />
      ) : (
        <Screen header={<Header {...headerProps} />}>
          {query.error ? (
            <ErrorState error={query.error} onRetry={() => setProblemNumber(problemNumber + 1)} />
          ) : (
            <SkeletonGroup>
              <Skeleton className="h-72" />
              <Skeleton className="h-20" />
              <Skeleton className="h-40" />
            </SkeletonGroup>
          )}
        </Screen>
      )}
      <SafetyOverlay />
    </>
  );
}

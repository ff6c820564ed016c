import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/error-banner';
import { ErrorState } from '@/components/ui/error-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import type { Session } from '@/lib/api/lesson-types';

import { BoardFrame } from './board-frame';
import { BoardProblem } from './board-problem';
import { LessonCaption } from './lesson-caption';
import { LessonLayout } from './lesson-layout';

interface PendingLessonProps {
  query: UseQueryResult<Session>;
  onClose: () => void;
}

/** The whiteboard while its session loads or is being solved. */
export function PendingLesson({ query, onClose }: PendingLessonProps): ReactElement {
  const { t } = useTranslation('whiteboard');
  const { data: session, error } = query;
  const reloadSession = (): void => void query.refetch();
  const headerProps = { title: t('title'), backIcon: 'close', onBack: onClose } as const;

  if (error && !session) {
    return (
      <Screen header={<Header {...headerProps} />}>
        <ErrorState error={error} onRetry={reloadSession} />
      </Screen>
    );
  }
  return (
    <LessonLayout
      header={<Header {...headerProps} isOnHero />}
      problem={<BoardProblem problem={session?.problem ?? { text: '', svg: null }} />}
      board={
        <BoardFrame>
          <SkeletonGroup className="gap-3 p-4">
            <Skeleton className="h-7 w-2/3" />
            <Skeleton className="h-7 w-1/2" />
            <Skeleton className="h-24" />
          </SkeletonGroup>
        </BoardFrame>
      }
      controls={
        <>
          <ErrorBanner error={error} onRetry={reloadSession} />
          <LessonCaption mood="thinking" text={t('solving')} />
        </>
      }
      navigation={<Skeleton className="h-[54px]" />}
    />
  );
}

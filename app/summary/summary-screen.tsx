import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { VideoSection } from '@/app/video/video-section';
import { AnswerCard } from '@/app/whiteboard/answer-card';
import { CelebratingAvatar } from '@/components/celebrating-avatar';
import { SafetyOverlay } from '@/components/safety/safety-overlay';
import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { Header } from '@/components/ui/header';
import { HeroIntro } from '@/components/ui/hero-intro';
import { Screen } from '@/components/ui/screen';
import { MenuGroup, MenuRow } from '@/components/ui/menu-row';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { usePhotoQuery } from '@/hooks/use-photos';
import { useSessionQuery } from '@/hooks/use-sessions';
import { useIsTallWindow } from '@/hooks/use-window-class';

import { TopicsCard } from './topics-card';

export function SummaryScreen({ navigation, route }: RootScreenProps<'Summary'>): ReactElement {
  const { t } = useTranslation(['summary', 'common']);
  const { sessionId } = route.params;
  const { data: session, error, refetch } = useSessionQuery(sessionId);
  const { data: photo } = usePhotoQuery(session?.problem.photoId ?? null);
  const isTallWindow = useIsTallWindow();
  const closeScreen = (): void => navigation.popToTop();
  const headerProps = { title: t('title'), backIcon: 'close', onBack: closeScreen } as const;

  if (!session?.answer) {
    return (
      <Screen header={<Header {...headerProps} />}>
        {error ? (
          <ErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <SkeletonGroup>
            <Skeleton className="h-36 w-36 self-center" />
            <Skeleton className="h-32" />
            <Skeleton className="h-20" />
          </SkeletonGroup>
        )}
      </Screen>
    );
  }

  const { answer, topics, practiceTopicId } = session;
  const pageProblems = photo?.problems ?? [];
  const solvedCount = pageProblems.filter(({ solvedSessionId }) => solvedSessionId !== null).length;
  const footer = (
    <View className="flex-row flex-wrap-reverse gap-2">
      <Button
        className="min-w-24 grow"
        variant={practiceTopicId === null ? 'primary' : 'tinted'}
        label={t('common:done')}
        onPress={closeScreen}
      />
      {practiceTopicId !== null && (
        <Button
          className="shrink grow-[2]"
          label={t('trySimilar')}
          onPress={() => navigation.replace('Practice', { topicId: practiceTopicId })}
        />
      )}
    </View>
  );

  const celebration = (
    <HeroIntro
      illustration={<CelebratingAvatar size={isTallWindow ? 260 : 120} />}
      title={t('heading')}
    >
      <AnswerCard answer={answer} />
    </HeroIntro>
  );

  return (
    <>
      <Screen
        header={<Header {...headerProps} isOnHero />}
        hero={{ content: celebration }}
        footer={footer}
        hasTallFooter
      >
        {topics.length > 0 && <TopicsCard topics={topics} />}
        <MenuGroup>
          {photo && solvedCount < pageProblems.length && (
            <MenuRow
              icon="document-text"
              title={t('nextOnPage')}
              subtitle={t('pageProgress', { solved: solvedCount, total: pageProblems.length })}
              onPress={() => navigation.popTo('ProblemSelect', { photoId: photo.id })}
            />
          )}
          <MenuRow
            icon="list"
            title={t('reviewSteps')}
            subtitle={t('stepCount', { count: session.steps.length })}
            onPress={() => navigation.navigate('SessionReview', { sessionId })}
          />
        </MenuGroup>
        {/* Last, so that a late reply does not move a row that the learner is about to tap. */}
        <VideoSection
          sessionId={sessionId}
          onOpenVideo={(video) => navigation.navigate('VideoPlayer', { video })}
        />
      </Screen>
      <SafetyOverlay />
    </>
  );
}

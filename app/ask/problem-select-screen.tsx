import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { Avatar } from '@/components/avatar/avatar';
import { ProblemStatement } from '@/components/problem-statement';
import { SafetyOverlay } from '@/components/safety/safety-overlay';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorState } from '@/components/ui/error-state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { usePhotoQuery } from '@/hooks/use-photos';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { useIsNarrowWindow } from '@/hooks/use-window-class';
import type { PhotoProblem } from '@/lib/api/lesson-types';

import { OutlinedPhoto } from './outlined-photo';
import { getPhotoProblemInput } from './photo-problem-input';
import { ProblemNumberButtons } from './problem-number-buttons';
import { SubmissionFeedback } from './submission-feedback';
import { useProblemSubmission } from './use-problem-submission';

/** Returns the first unsolved problem from `startIndex` on, wrapping around the page. */
function findNextProblem(problems: PhotoProblem[], startIndex: number): PhotoProblem | undefined {
  const rotated = [...problems.slice(startIndex), ...problems.slice(0, startIndex)];
  return rotated.find((problem) => problem.solvedSessionId === null) ?? rotated[0];
}

export function ProblemSelectScreen({
  navigation,
  route,
}: RootScreenProps<'ProblemSelect'>): ReactElement {
  const { t } = useTranslation('photo');
  const { photoId } = route.params;
  const { data: photo, error, refetch } = usePhotoQuery(photoId);
  useRefetchOnFocus({ refetch });
  const submission = useProblemSubmission({ transition: 'navigate' });
  const [choice, setChoice] = useState<PhotoProblem>();
  const isNarrow = useIsNarrowWindow();
  const headerProps = { title: t('select.title'), onBack: () => navigation.goBack() };

  const problems = photo?.problems ?? [];
  const chosenProblem = choice && problems[choice.pageIndex];
  // The selection moves on once the chosen problem has been solved.
  const problem =
    chosenProblem?.solvedSessionId === choice?.solvedSessionId && chosenProblem
      ? chosenProblem
      : findNextProblem(problems, choice?.pageIndex ?? 0);

  if (!photo || !problem) {
    return (
      <Screen header={<Header {...headerProps} />}>
        {error ? (
          <ErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <SkeletonGroup>
            <Skeleton className="h-96" />
            <Skeleton className="h-14" />
            <Skeleton className="h-20" />
          </SkeletonGroup>
        )}
      </Screen>
    );
  }

  const { label, solvedSessionId } = problem;
  const input = getPhotoProblemInput(photoId, problem);
  const solveProblem = (): void => submission.submitProblem(input);
  const fixProps = {
    icon: 'pencil',
    label: t('select.fix'),
    onPress: () => navigation.navigate('EditProblem', input),
  } as const;
  const footer =
    solvedSessionId === null ? (
      <Button
        label={t('select.solve', { label })}
        trailingIcon="arrow-forward"
        isLoading={submission.mutation.isPending}
        onPress={solveProblem}
      />
    ) : (
      <Button
        variant="tinted"
        label={t('select.review', { label })}
        onPress={() => navigation.navigate('SessionReview', { sessionId: solvedSessionId })}
      />
    );

  return (
    <>
      <Screen
        header={<Header {...headerProps} isOnHero />}
        hero={{
          content: <OutlinedPhoto photo={photo} selectedProblem={problem} onSelect={setChoice} />,
          isExpanded: true,
        }}
        footer={footer}
        isScrollable={false}
        className="pb-1"
      >
        <ProblemNumberButtons problems={problems} selectedProblem={problem} onSelect={setChoice} />
        <Card className="flex-row items-center gap-3 py-3">
          {!isNarrow && <Avatar size={56} />}
          <View className="flex-1 gap-1">
            <SectionLabel label={t('select.pipRead')} />
            <ScrollView className="max-h-32" contentContainerClassName="min-h-7 justify-center">
              <ProblemStatement text={problem.text} svg={problem.svg} fontSize={22} />
            </ScrollView>
          </View>
          {isNarrow ? (
            <IconButton variant="tinted" {...fixProps} />
          ) : (
            <Button variant="outline" size="small" {...fixProps} />
          )}
        </Card>
        <SubmissionFeedback submission={submission} onRetry={solveProblem} />
      </Screen>
      <SafetyOverlay />
    </>
  );
}

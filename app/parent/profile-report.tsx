import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ParentScreenProps } from '@/app/navigation/routes';
import { Avatar } from '@/components/avatar/avatar';
import { SessionSummaryCard } from '@/components/session-summary-card';
import { Banner } from '@/components/ui/banner';
import { IllustratedMessage } from '@/components/ui/illustrated-message';
import { ErrorBanner } from '@/components/ui/error-banner';
import { SectionLabel } from '@/components/ui/section-label';
import { MenuGroup, MenuRow } from '@/components/ui/menu-row';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useProfileSessionsQuery } from '@/hooks/use-dashboard';
import { useDayLabel } from '@/hooks/use-day-label';
import { useGradeLabel } from '@/hooks/use-grade-label';
import type { Profile } from '@/hooks/use-profiles';
import { LANGUAGE_NAMES } from '@/lib/languages';

import { ProfileOverview } from './profile-overview';

interface ProfileReportProps extends Pick<ParentScreenProps<'Dashboard'>, 'navigation'> {
  profile: Profile;
}

/** One learner's overview, followed by every lesson. */
export function ProfileReport({ profile, navigation }: ProfileReportProps): ReactElement {
  const { t } = useTranslation(['parent', 'profiles']);
  const getDayLabel = useDayLabel();
  const getGradeLabel = useGradeLabel();
  const { id: profileId, firstName: name } = profile;
  const sessions = useProfileSessionsQuery(profileId);

  function loadNextPage(): void {
    if (sessions.hasNextPage && !sessions.isFetching) void sessions.fetchNextPage();
  }

  const header = (
    <View className="gap-3 pb-2">
      {profile.status === 'active' ? (
        <ProfileOverview profileId={profileId} firstName={name} />
      ) : (
        <Banner
          tone="warning"
          icon="mail-unread"
          title={t('profiles:awaitingConfirmation')}
          message={t('dashboard.pendingMessage', { name })}
          action={{
            label: t('profiles:setup.resend'),
            onPress: () => navigation.navigate('SetupNote', { profileId }),
          }}
        />
      )}
      <MenuGroup>
        <MenuRow
          icon="person"
          title={t('dashboard.manage', { name })}
          subtitle={`${getGradeLabel(profile.grade)} · ${LANGUAGE_NAMES[profile.language]}`}
          onPress={() => navigation.navigate('EditProfile', { profileId })}
        />
      </MenuGroup>
      <SectionLabel label={t('dashboard.lessonsLabel')} />
    </View>
  );

  const footer = (
    <View className="gap-3 pb-4">
      {sessions.data?.length === 0 && (
        <IllustratedMessage
          illustration={<Avatar size={88} />}
          title={t('dashboard.noLessonsTitle')}
          message={t('dashboard.noLessonsMessage', { name })}
        />
      )}
      {(sessions.isPending || sessions.isFetchingNextPage) && (
        <SkeletonGroup>
          <Skeleton className="h-28" />
        </SkeletonGroup>
      )}
      <ErrorBanner
        error={sessions.error}
        onRetry={sessions.isFetchNextPageError ? loadNextPage : () => sessions.refetch()}
      />
    </View>
  );

  return (
    <FlashList
      data={sessions.data}
      keyExtractor={(session) => session.id}
      renderItem={({ item: session }) => (
        <View className="pb-3">
          <SessionSummaryCard
            session={session}
            timeLabel={getDayLabel(session.createdAt)}
            onPress={() => navigation.navigate('SessionReview', { sessionId: session.id })}
          />
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // The header grows as it loads, and must not be scrolled away to keep the first row in place.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      onEndReached={loadNextPage}
    />
  );
}

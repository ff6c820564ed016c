import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useDashboardQuery } from '@/hooks/use-dashboard';
import { useLanguage } from '@/hooks/use-language';
import { formatCalendarDate } from '@/lib/format-date';

import { TopicList } from './topic-list';
import { WeeklyChart } from './weekly-chart';

export function OverviewSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View className="flex-row gap-2">
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} className="h-20 flex-1" />
        ))}
      </View>
      <Skeleton className="h-52" />
    </SkeletonGroup>
  );
}

function Statistic({ value, label }: { value: number; label: string }): ReactElement {
  const language = useLanguage();

  return (
    <View
      accessible
      className="flex-1 items-center rounded-card border border-border bg-surface px-1 py-3"
    >
      <Text role="none" variant="title" color="primaryText">
        {value.toLocaleString(language)}
      </Text>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} className="text-center">
        {label}
      </Text>
    </View>
  );
}

function SafetyNotice({ dates, today }: { dates: string[]; today: string }): ReactElement {
  const { t } = useTranslation('parent');
  const language = useLanguage();
  const formattedDates = dates.map((date) =>
    formatCalendarDate(date, language, {
      year: date.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric',
      month: 'long',
      day: 'numeric',
    }),
  );

  return (
    <Banner
      tone="warning"
      icon="heart"
      title={t('dashboard.safetyTitle')}
      message={t('dashboard.safetyMessage', {
        dates: formattedDates.join(t('dashboard.dateSeparator')),
      })}
    />
  );
}

/** A learner's totals, weekly chart, safety-card dates and topics. */
export function ProfileOverview({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation('parent');
  const [weekOffset, setWeekOffset] = useState(0);
  const {
    data: dashboard,
    error,
    isPlaceholderData,
    refetch,
  } = useDashboardQuery(profileId, weekOffset);
  const errorBanner = <ErrorBanner error={error} onRetry={() => refetch()} />;

  if (!dashboard) return error ? errorBanner : <OverviewSkeleton />;
  const { solvedCount, topicCount, masteredCount, safetyCardDates, topics, today } = dashboard;

  return (
    <>
      {errorBanner}
      <View className="flex-row gap-2">
        <Statistic value={solvedCount} label={t('dashboard.solved', { count: solvedCount })} />
        <Statistic value={topicCount} label={t('dashboard.topics', { count: topicCount })} />
        <Statistic
          value={masteredCount}
          label={t('dashboard.mastered', { count: masteredCount })}
        />
      </View>
      <WeeklyChart
        days={dashboard.days}
        today={today}
        hasEarlierWeek={dashboard.hasEarlierWeek && !isPlaceholderData}
        hasLaterWeek={weekOffset > 0}
        onEarlierWeek={() => setWeekOffset(weekOffset + 1)}
        onLaterWeek={() => setWeekOffset(weekOffset - 1)}
      />
      {safetyCardDates.length > 0 && <SafetyNotice dates={safetyCardDates} today={today} />}
      {topics.length > 0 && <TopicList topics={topics} />}
    </>
  );
}

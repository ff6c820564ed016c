import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { SectionLabel } from '@/components/ui/section-label';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { type Dashboard, useDashboard } from '@/hooks/use-dashboard';
import { useLanguage } from '@/hooks/use-language';
import { formatCalendarDate } from '@/lib/format-date';
import { SUBJECT_TONES } from '@/lib/theme';

import { WeeklyChart } from './weekly-chart';

const COLLAPSED_TOPIC_COUNT = 8;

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
      <Text variant="caption" color="muted" className="text-center">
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

function TopicList({ topics }: Pick<Dashboard, 'topics'>): ReactElement {
  const { t } = useTranslation('parent');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTopics = isExpanded ? topics : topics.slice(0, COLLAPSED_TOPIC_COUNT);

  return (
    <View className="gap-2">
      <SectionLabel label={t('dashboard.topicsLabel')} />
      <View className="flex-row flex-wrap gap-2">
        {visibleTopics.map(({ id, name, subject, solvedCount, state }) => {
          const label = solvedCount > 0 ? `${name} · ${solvedCount}` : name;
          const isMastered = state === 'mastered';
          return (
            <Tag
              key={id}
              tone={SUBJECT_TONES[subject]}
              icon={isMastered ? 'star' : undefined}
              label={isMastered ? t('dashboard.topicMastered', { name: label }) : label}
            />
          );
        })}
      </View>
      {visibleTopics.length < topics.length && (
        <Button
          label={t('dashboard.showAllTopics')}
          variant="plain"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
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
  } = useDashboard(profileId, weekOffset);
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

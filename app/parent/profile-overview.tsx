import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Icon, type IconName } from '@/components/ui/icon';
import { SectionLabel } from '@/components/ui/section-label';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useDashboardQuery } from '@/hooks/use-dashboard';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { useIsNarrowWindow } from '@/hooks/use-window-class';
import { formatCalendarDate } from '@/lib/format-date';
import { type Tone, TONE_COLORS } from '@/lib/theme';

import { TopicList } from './topic-list';
import { WeeklyChart } from './weekly-chart';

/** A number with four digits leaves no room for the icon beside it. */
const MIN_WIDE_VALUE = 1000;

export function OverviewSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-60 rounded-3xl" />
      <View className="flex-row gap-2">
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} className="h-20 flex-1" />
        ))}
      </View>
    </SkeletonGroup>
  );
}

interface StatisticProps {
  value: number;
  label: string;
  icon: IconName;
  tone: Tone;
}

function Statistic({ value, label, icon, tone }: StatisticProps): ReactElement {
  const language = useLanguage();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const { text, fill } = TONE_COLORS[tone];

  return (
    <View
      accessible
      className={`flex-1 rounded-card py-2.5 ${isNarrow ? 'items-center px-1' : 'px-3.5'}`}
      style={{ backgroundColor: colors[fill] }}
    >
      <View className="flex-row items-center justify-between">
        <Text role="none" variant="title" color={text}>
          {value.toLocaleString(language)}
        </Text>
        {!isNarrow && value < MIN_WIDE_VALUE && <Icon name={icon} size={20} color={text} />}
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1.3}>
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

interface ProfileOverviewProps {
  profileId: string;
  firstName: string;
}

/** A learner's weekly chart, safety-card dates, totals and topics. */
export function ProfileOverview({ profileId, firstName }: ProfileOverviewProps): ReactElement {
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
      <WeeklyChart
        firstName={firstName}
        days={dashboard.days}
        today={today}
        hasEarlierWeek={dashboard.hasEarlierWeek && !isPlaceholderData}
        hasLaterWeek={weekOffset > 0}
        onEarlierWeek={() => setWeekOffset(weekOffset + 1)}
        onLaterWeek={() => setWeekOffset(weekOffset - 1)}
      />
      {safetyCardDates.length > 0 && <SafetyNotice dates={safetyCardDates} today={today} />}
      <View className="gap-2 pt-1">
        <SectionLabel label={t('dashboard.totalsLabel')} />
        <View className="flex-row gap-2">
          <Statistic
            icon="checkmark-done"
            tone="primary"
            value={solvedCount}
            label={t('dashboard.solved', { count: solvedCount })}
          />
          <Statistic
            icon="shapes"
            tone="info"
            value={topicCount}
            label={t('dashboard.topics', { count: topicCount })}
          />
          <Statistic
            icon="trophy"
            tone="success"
            value={masteredCount}
            label={t('dashboard.mastered', { count: masteredCount })}
          />
        </View>
      </View>
      {topics.length > 0 && <TopicList topics={topics} />}
    </>
  );
}

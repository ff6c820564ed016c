import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroFill } from '@/components/ui/hero-fill';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { Dashboard } from '@/hooks/use-dashboard';
import { useLanguage } from '@/hooks/use-language';
import { formatCalendarDate } from '@/lib/format-date';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 4;
/** Keeps one problem in a quiet week from filling the chart. */
const MIN_SCALE_COUNT = 3;

interface DayBarProps {
  day: Dashboard['days'][number];
  today: string;
  scaleCount: number;
}

function DayBar({ day: { date, solvedCount }, today, scaleCount }: DayBarProps): ReactElement {
  const { t } = useTranslation('parent');
  const language = useLanguage();
  const isToday = date === today;
  const filledClassName = isToday ? 'bg-accent' : 'bg-onPrimary';
  const fullDate = formatCalendarDate(date, language, {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t('dashboard.day', { date: fullDate, solvedCount })}
      className="flex-1 items-center justify-end gap-1"
    >
      {date <= today && (
        <Text variant="captionStrong" color="onPrimary">
          {solvedCount}
        </Text>
      )}
      <View
        className={`w-full max-w-7 rounded-[10px] ${solvedCount > 0 ? filledClassName : 'bg-onPrimaryTint'}`}
        style={{ height: Math.max(MIN_BAR_HEIGHT, (solvedCount / scaleCount) * MAX_BAR_HEIGHT) }}
      />
      <Text variant={isToday ? 'captionStrong' : 'caption'} color="onPrimary">
        {formatCalendarDate(date, language, { weekday: 'narrow' })}
      </Text>
    </View>
  );
}

interface WeeklyChartProps extends Pick<Dashboard, 'days' | 'today' | 'hasEarlierWeek'> {
  firstName: string;
  hasLaterWeek: boolean;
  onEarlierWeek: () => void;
  onLaterWeek: () => void;
}

export function WeeklyChart({
  firstName,
  days,
  today,
  hasEarlierWeek,
  hasLaterWeek,
  onEarlierWeek,
  onLaterWeek,
}: WeeklyChartProps): ReactElement {
  const { t } = useTranslation('parent');
  const language = useLanguage();
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...days.map((day) => day.solvedCount));
  const solvedCount = days.reduce((sum, day) => sum + day.solvedCount, 0);
  const dateLabels = days.map(({ date }) =>
    formatCalendarDate(date, language, { month: 'short', day: 'numeric' }),
  );

  return (
    <View className="gap-1 overflow-hidden rounded-3xl px-4 pb-3 pt-1.5">
      <HeroFill />
      <View className="-mr-2.5 flex-row items-center">
        <Text variant="captionStrong" color="onPrimary" className="flex-1">
          {`${dateLabels.at(0)} – ${dateLabels.at(-1)}`}
        </Text>
        <IconButton
          icon="chevron-back"
          label={t('dashboard.previousWeek')}
          color="onPrimary"
          isDisabled={!hasEarlierWeek}
          onPress={onEarlierWeek}
        />
        <IconButton
          icon="chevron-forward"
          label={t('dashboard.nextWeek')}
          color="onPrimary"
          isDisabled={!hasLaterWeek}
          onPress={onLaterWeek}
        />
      </View>
      <Text variant="heading" color="onPrimary" className="-mt-2 pb-2">
        {solvedCount > 0
          ? t('dashboard.weekSummary', { name: firstName, count: solvedCount })
          : t('dashboard.emptyWeek')}
      </Text>
      <View className="min-h-32 flex-row gap-2">
        {days.map((day) => (
          <DayBar key={day.date} day={day} today={today} scaleCount={scaleCount} />
        ))}
      </View>
    </View>
  );
}

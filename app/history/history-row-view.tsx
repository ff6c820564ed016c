import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { SessionSummaryCard } from '@/components/session-summary-card';
import { SectionLabel } from '@/components/ui/section-label';
import { useDayLabel } from '@/hooks/use-day-label';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLanguage } from '@/hooks/use-language';
import { getSessionQueryKey } from '@/hooks/use-sessions';
import type { Session, SessionSummary } from '@/lib/api/lesson-types';
import { formatTime } from '@/lib/format-date';

export function DayRow({ timestamp }: { timestamp: string }): ReactElement {
  const getDayLabel = useDayLabel();
  return (
    <View className="pb-3 pt-2">
      <SectionLabel label={getDayLabel(timestamp)} />
    </View>
  );
}

export const SessionRow = memo(function SessionRow({
  session,
}: {
  session: SessionSummary;
}): ReactElement {
  const navigation = useNavigation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const cachedSession = useQueryClient().getQueryData<Session>(getSessionQueryKey(session.id));

  return (
    <View className="pb-3">
      <SessionSummaryCard
        session={session}
        timeLabel={formatTime(session.createdAt, language)}
        isUnavailable={!isOnline && cachedSession?.status !== 'done'}
        onPress={() => navigation.navigate('SessionReview', { sessionId: session.id })}
      />
    </View>
  );
});

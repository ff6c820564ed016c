import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SessionSummary } from '@/lib/api/lesson-types';

import { ProblemStatement } from './problem-statement';
import { TopicChip } from './topic-chip';
import { Card } from './ui/card';
import { Icon } from './ui/icon';
import { Text } from './ui/text';

interface SessionSummaryCardProps {
  session: SessionSummary;
  /** The session's time or date, already formatted. */
  timeLabel: string;
  /** The device is offline and the session's steps are not cached. */
  isUnavailable?: boolean;
  onPress: () => void;
}

export function SessionSummaryCard({
  session,
  timeLabel,
  isUnavailable = false,
  onPress,
}: SessionSummaryCardProps): ReactElement {
  const { t } = useTranslation(['summary', 'common']);
  const { problemText, problemSvg, answerText, subject } = session;
  const topicName = session.topics[0]?.name ?? t(`common:subjects.${subject}`);
  const isVerified = session.verification === 'verified';
  const description = `${problemText}. ${t('answer')}: ${answerText}. ${topicName}. ${timeLabel}`;

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={
        isUnavailable ? `${description}. ${t('common:needsInternet')}` : description
      }
      className="gap-2"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <TopicChip name={topicName} subject={subject} />
        <Text variant="caption" color="muted">
          {timeLabel}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1.5">
          <ProblemStatement text={problemText} svg={problemSvg} fontSize={20} numberOfLines={3} />
          <View className="flex-row items-center gap-1">
            {isVerified && <Icon name="checkmark-circle" size={16} color="success" />}
            <Text
              variant="captionStrong"
              color={isVerified ? 'success' : 'muted'}
              numberOfLines={2}
              className="shrink"
            >
              {answerText}
            </Text>
          </View>
        </View>
        <Icon
          name={isUnavailable ? 'cloud-offline-outline' : 'chevron-forward'}
          size={18}
          color="muted"
        />
      </View>
    </Card>
  );
}

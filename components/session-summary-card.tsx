import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsNarrowWindow } from '@/hooks/use-window-class';
import type { SessionSummary } from '@/lib/api/lesson-types';
import { SUBJECT_TONES, TONE_COLORS } from '@/lib/theme';

import { ProblemStatement } from './problem-statement';
import { TopicTile } from './topic-glyph';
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
  const isNarrow = useIsNarrowWindow();
  const [topic] = session.topics;
  const topicName = topic?.name ?? t(`common:subjects.${subject}`);
  const isVerified = session.verification === 'verified';
  const description = `${problemText}. ${t('answer')}: ${answerText}. ${topicName}. ${timeLabel}`;

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={
        isUnavailable ? `${description}. ${t('common:needsInternet')}` : description
      }
      className="flex-row gap-3"
    >
      {!isNarrow && <TopicTile topic={{ id: topic?.id ?? '', subject }} size={48} />}
      <View className="flex-1 gap-2">
        <View className={`flex-row justify-between gap-x-3 ${isNarrow ? 'flex-wrap' : ''}`}>
          <Text
            variant="captionStrong"
            color={TONE_COLORS[SUBJECT_TONES[subject]].text}
            className="shrink"
          >
            {topicName}
          </Text>
          <Text variant="caption" color="muted" className="shrink-0">
            {timeLabel}
          </Text>
        </View>
        <ProblemStatement text={problemText} svg={problemSvg} fontSize={21} numberOfLines={3} />
        <View className="flex-row items-center justify-between gap-3">
          <View
            className={`shrink flex-row items-center gap-1 rounded-xl px-2.5 py-1 ${isVerified ? 'bg-successTint' : 'bg-background'}`}
          >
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
          <Icon
            name={isUnavailable ? 'cloud-offline-outline' : 'chevron-forward'}
            size={18}
            color="muted"
          />
        </View>
      </View>
    </Card>
  );
}

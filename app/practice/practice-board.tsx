import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DotGrid } from '@/app/whiteboard/dot-grid';
import { MathSvg } from '@/components/math-svg/math-svg';
import { SegmentedProgress } from '@/components/segmented-progress';
import { TopicChip } from '@/components/topic-chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePathQuery } from '@/hooks/use-path';
import type { PracticeProblem } from '@/lib/api/lesson-types';

function MasteryProgress({ topicId }: { topicId: string }): ReactElement | null {
  const { t } = useTranslation('practice');
  const { data: path } = usePathQuery();
  if (!path) return null;

  const target = path.masteryTarget;
  const item = path.items.find(({ topic }) => topic.id === topicId);
  const correct = Math.min(item?.practiceCorrect ?? 0, target);
  return (
    <View className="gap-1">
      <Text variant="caption" color="muted">
        {t('progress', { correct, target })}
      </Text>
      <SegmentedProgress completedCount={correct} totalCount={target} />
    </View>
  );
}

interface PracticeBoardProps {
  problem: PracticeProblem;
  /** The hints that Pip's caption no longer shows. */
  earlierHints: string[];
}

export function PracticeBoard({ problem, earlierHints }: PracticeBoardProps): ReactElement {
  const { topic, text, svg } = problem;
  // The text says what to do with the notation whenever it holds words.
  const hasInstruction = /\p{L}{3}|\p{Script=Han}|\p{Script=Devanagari}/u.test(text);

  return (
    <View className="grow overflow-hidden rounded-board border border-border bg-surface">
      <DotGrid />
      <View className="flex-row flex-wrap items-center justify-between gap-3 px-4 pt-3">
        <TopicChip name={topic.name} subject={topic.subject} />
        <MasteryProgress topicId={topic.id} />
      </View>
      <View testID="practice-problem" className="grow justify-center gap-4 px-4 py-5">
        {(svg === null || hasInstruction) && (
          <Text variant={svg === null ? 'heading' : 'body'} className="text-center">
            {text}
          </Text>
        )}
        {svg !== null && (
          <MathSvg svg={svg} label={text} fontSize={40} maxHeight={160} align="center" />
        )}
      </View>
      {earlierHints.map((hint) => (
        <View key={hint} className="flex-row gap-2 border-t border-border bg-surface px-4 py-2.5">
          <Icon name="bulb" size={20} color="warning" />
          <Text className="flex-1">{hint}</Text>
        </View>
      ))}
    </View>
  );
}

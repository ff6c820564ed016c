import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BoardFrame } from '@/app/whiteboard/board-frame';
import { MathSvg } from '@/components/math-svg/math-svg';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { PracticeProblem } from '@/lib/api/lesson-types';

interface PracticeBoardProps {
  problem: PracticeProblem;
  /** The hints that Pip's caption no longer shows. */
  earlierHints: string[];
}

export function PracticeBoard({ problem, earlierHints }: PracticeBoardProps): ReactElement {
  const { text, svg } = problem;
  // The text says what to do with the notation whenever it holds words.
  const hasInstruction = /\p{L}{3}|\p{Script=Han}|\p{Script=Devanagari}/u.test(text);

  return (
    <BoardFrame>
      <View testID="practice-problem" className="grow justify-center gap-4 px-4 py-5">
        {(svg === null || hasInstruction) && (
          <Text variant={svg === null ? 'heading' : 'body'} className="text-center">
            {text}
          </Text>
        )}
        {svg !== null && (
          <MathSvg svg={svg} label={text} fontSize={46} maxHeight={160} align="center" />
        )}
      </View>
      {earlierHints.map((hint) => (
        <View
          key={hint}
          className="mx-2 mb-3 flex-row gap-2 rounded-card bg-warningTint px-3 py-2.5"
        >
          <Icon name="bulb" size={20} color="warning" />
          <Text className="flex-1">{hint}</Text>
        </View>
      ))}
    </BoardFrame>
  );
}

import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { PhotoProblem } from '@/lib/api/lesson-types';

const BUTTON_MIN_WIDTH = 56;
const BUTTON_GAP = 8;

interface ProblemNumberButtonsProps {
  problems: PhotoProblem[];
  selectedProblem: PhotoProblem;
  onSelect: (problem: PhotoProblem) => void;
}

export function ProblemNumberButtons({
  problems,
  selectedProblem,
  onSelect,
}: ProblemNumberButtonsProps): ReactElement {
  const { t } = useTranslation('photo');
  const scrollView = useRef<ScrollView>(null);
  const selectedIndex = problems.indexOf(selectedProblem);

  useEffect(() => {
    // Keeps the selected button in view, with its two predecessors.
    scrollView.current?.scrollTo({
      x: Math.max(0, selectedIndex - 2) * (BUTTON_MIN_WIDTH + BUTTON_GAP),
    });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ flexGrow: 1, gap: BUTTON_GAP }}
    >
      {problems.map((problem) => {
        const { label, pageIndex } = problem;
        const isSelected = problem === selectedProblem;
        const isSolved = problem.solvedSessionId !== null;
        const unselectedFill = isSolved ? 'bg-successTint' : 'bg-primaryTint';
        const unselectedColor = isSolved ? 'success' : 'primaryText';
        const color = isSelected ? 'onPrimary' : unselectedColor;
        return (
          <Pressable
            key={pageIndex}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(isSolved ? 'select.solvedProblem' : 'select.problem', { label })}
            onPress={() => onSelect(problem)}
            className={`min-h-[54px] grow basis-14 flex-row items-center justify-center gap-0.5 rounded-card active:opacity-70 ${isSelected ? 'bg-primary' : unselectedFill}`}
            style={{ minWidth: BUTTON_MIN_WIDTH }}
          >
            <Text variant="button" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
            {isSolved && <Icon name="checkmark-circle" size={16} color={color} />}
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MathSvg } from '@/components/math-svg/math-svg';
import { getSvgSize } from '@/components/math-svg/svg-markup';
import { Text } from '@/components/ui/text';
import type { Step } from '@/lib/api/lesson-types';

import { StepNumber } from './step-number';

/** Taller notation, such as a column sum, would push the current step off the board. */
const MAX_NOTATION_HEIGHT = 90;

export function EarlierStep({ step, onPress }: { step: Step; onPress: () => void }): ReactElement {
  const { t } = useTranslation('whiteboard');
  const { index, title, boardSvg, boardDescription } = step;

  return (
    <Pressable
      role="button"
      aria-label={t('returnToStep', {
        number: index + 1,
        description: `${title}. ${boardDescription}`,
      })}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 px-3.5 py-1.5 active:opacity-60"
    >
      <View className="absolute -bottom-5 left-[27px] top-1/2 w-0.5 bg-primaryTintEdge" />
      <StepNumber stepIndex={index} />
      <View aria-hidden className="flex-1">
        {boardSvg !== null && getSvgSize(boardSvg).height <= MAX_NOTATION_HEIGHT ? (
          <MathSvg
            svg={boardSvg}
            label={boardDescription}
            fontSize={20}
            color="muted"
            isHighlighted={false}
          />
        ) : (
          <Text variant="control" color="muted">
            {title}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

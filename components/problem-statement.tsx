import type { ReactElement } from 'react';

import type { ColorToken } from '@/lib/theme';

import { MathSvg } from './math-svg/math-svg';
import { Text } from './ui/text';

/** A matrix or a system shrinks to this height, to fit a card or the top of the board. */
const MAX_NOTATION_HEIGHT = 80;

interface ProblemStatementProps {
  text: string;
  /** The problem as notation, or null when it is prose. */
  svg: string | null;
  fontSize?: number;
  numberOfLines?: number;
  color?: ColorToken;
}

export function ProblemStatement({
  text,
  svg,
  fontSize,
  numberOfLines,
  color,
}: ProblemStatementProps): ReactElement {
  if (svg === null)
    return (
      <Text color={color} numberOfLines={numberOfLines}>
        {text}
      </Text>
    );
  return (
    <MathSvg
      svg={svg}
      label={text}
      fontSize={fontSize}
      color={color}
      maxHeight={MAX_NOTATION_HEIGHT}
    />
  );
}

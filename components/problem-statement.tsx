import type { ReactElement } from 'react';

import { MathSvg } from './math-svg/math-svg';
import { Text } from './ui/text';

interface ProblemStatementProps {
  text: string;
  /** The problem as notation, or null when it is prose. */
  svg: string | null;
  fontSize?: number;
  numberOfLines?: number;
}

export function ProblemStatement({
  text,
  svg,
  fontSize,
  numberOfLines,
}: ProblemStatementProps): ReactElement {
  if (svg === null) return <Text numberOfLines={numberOfLines}>{text}</Text>;
  return <MathSvg svg={svg} label={text} fontSize={fontSize} />;
}

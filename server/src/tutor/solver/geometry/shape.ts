import type { DiagramOfType } from '../../diagrams/diagram-schema';
import { MEASURE_NAMES } from '../../locales/geometry/measure-names';

export type Measure = keyof typeof MEASURE_NAMES;

export type FormulaKind =
  | 'perimeter'
  | 'circumference'
  | 'area'
  | 'surfaceArea'
  | 'volume'
  | 'diameter'
  | 'semiperimeter'
  | 'arcLength'
  | 'halfDiagonals'
  | 'halfBase'
  | 'spaceDiagonal'
  | 'pythagoras';

/** The size and the label of a symbol in a drawing. */
export type GetSegment = (symbol: string) => { value: number; label: string };

export interface Shape {
  /** The symbols that a measure fills, in order. The first measure with a symbol names it. */
  symbols: Partial<Record<Measure, string[]>>;
  formulas: [FormulaKind, string][];
  /** A figure with an unknown size fails the diagram schema, so the first complete one is drawn. */
  createFigures?(getSegment: GetSegment): DiagramOfType<'shape'>['figure'][];
}

export const RADIUS: [FormulaKind, string] = ['diameter', 'r = d/2'];
export const ROUND_SYMBOLS = { radius: ['r'], diameter: ['d'] };

export function createRoundFigures(kind: 'circle' | 'sphere'): Shape['createFigures'] {
  return (getSegment) => [
    getSegment('d').label
      ? { kind, segment: 'diameter', label: getSegment('d').label }
      : { kind, segment: 'radius', label: getSegment('r').label },
  ];
}

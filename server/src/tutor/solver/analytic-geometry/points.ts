import type Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import type { Expression } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { evaluateNumeric } from '../../verifier/evaluate';
import { createFunctionGraph } from '../core/function-graph';
import type { MethodResult } from '../core/method';
import type { Numeral } from '../core/numeral';
import { createUnivariatePolynomial } from '../polynomials/polynomial';
import { writePolynomial, writePower } from '../polynomials/polynomial-tree';

export interface Point {
  x: Expression;
  y: Expression;
}

/** A point as the problem gives it. */
export interface RationalPoint {
  x: Numeral;
  y: Numeral;
}

/** Null for a vertical line. */
export type Slope = Fraction | null;

export function toPoint({ x, y }: RationalPoint): Point {
  return { x: x.node, y: y.node };
}

/** Writes (`variable` − `center`)². */
export function writeShiftedSquare(variable: string, center: Fraction): Expression {
  return writePower(writePolynomial(createUnivariatePolynomial([center.neg(), 1], variable)), 2);
}

export function formatPoint({ x, y }: Point): string {
  return `(${formatText(x)}, ${formatText(y)})`;
}

export function createPointAnswer(
  points: Point[],
): NonNullable<MethodResult['answer']> & { markup: string } {
  return {
    values: points.flatMap(({ x, y }) => [formatAscii(x), formatAscii(y)]),
    text: points.map(formatPoint).join(', '),
    markup: points
      .map(({ x, y }) => `\\left(${formatTex(x)}, ${formatTex(y)}\\right)`)
      .join(',\\quad '),
  };
}

/** Draws `points` and the graphs of the functions of x in `expressions`. */
export function createPointGraph(
  points: Point[],
  expressions: Expression[] = [],
): Diagram | undefined {
  return createFunctionGraph({
    variable: 'x',
    curves: expressions.map((expression) => ({ expression })),
    markers: points.map((point) => ({
      x: evaluateNumeric(point.x),
      y: evaluateNumeric(point.y),
      label: formatPoint(point),
      isOpen: false,
    })),
  });
}

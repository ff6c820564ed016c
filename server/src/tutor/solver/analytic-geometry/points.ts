import type Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import { COORDINATE_WORDS } from '../../locales/analytic-geometry/answer-words';
import { COORDINATE_TEXT } from '../../locales/analytic-geometry/coordinates';
import { PART_NAMES } from '../../locales/analytic-geometry/part-names';
import { createRational, createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { containsVariable } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import type { Answer } from '../core/answers';
import type { Derivation } from '../core/derivation';
import { createFunctionGraph } from '../core/function-graph';
import { joinAnswers, labelAnswer } from '../core/join-answers';
import type { MethodResult } from '../core/method';
import { readNumeral, type Numeral } from '../core/numeral';
import { roundExpression } from '../core/round-line';
import type { Assignments } from '../equations/assignments';
import { createUnivariatePolynomial } from '../polynomials/polynomial';
import { writePolynomial, writePower } from '../polynomials/polynomial-tree';

export const X = createVariable('x');
export const Y = createVariable('y');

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

/** Returns null unless both coordinates are numerals. */
export function readRationalPoint(point: Point): RationalPoint | null {
  const [x, y] = [point.x, point.y].map((node) => {
    const value = getExactValue(node);
    return readNumeral(node) ?? (value && readNumeral(createRational(value)));
  });
  return x && y ? { x, y } : null;
}

export function hasVariable({ x, y }: Point): boolean {
  return containsVariable(x) || containsVariable(y);
}

export function assignPoint({ x, y }: Point): Assignments {
  return new Map([
    ['x', x],
    ['y', y],
  ]);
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
  if (points.some(hasVariable)) return undefined;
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

/** A solution in progress, with the number of decimal places that the problem asks for. */
export interface PlaneContext {
  derivation: Derivation;
  decimalPlaces: number | null;
}

/** Rounds `value` to `decimalPlaces`, unless that is null or `value` is an integer. */
export function roundIfAsked(value: Expression, decimalPlaces: number | null): Expression {
  const isShort = decimalPlaces === null || getExactValue(value)?.d === 1n;
  return isShort ? value : roundExpression(value, decimalPlaces);
}

/** Adds a step that shows `points`, rounded on request, on a graph with `otherPoints` and `expressions`. */
export function statePoints(
  { derivation, decimalPlaces }: PlaneContext,
  points: Point[],
  otherPoints: Point[],
  expressions: Expression[],
): Answer {
  const answer = createPointAnswer(
    points.map(({ x, y }) => ({
      x: roundIfAsked(x, decimalPlaces),
      y: roundIfAsked(y, decimalPlaces),
    })),
  );
  derivation.addStep({
    markup: answer.markup,
    diagram: createPointGraph([...otherPoints, ...points], expressions),
    text: COORDINATE_TEXT.statePoints,
    parameters: { points: answer.text },
  });
  return { ...answer, isRounded: true };
}

export function createWordAnswer(
  word: keyof typeof COORDINATE_WORDS,
  { learner }: Derivation,
  values = [JSON.stringify(word)],
): Answer {
  return { values, text: COORDINATE_WORDS[word][learner.language], markup: null, isRounded: true };
}

export type AnswerPart = [name: keyof typeof PART_NAMES, answer: Answer];

/** Joins the answers to several questions, each after its name. One answer needs no name. */
export function joinParts(parts: AnswerPart[], { learner }: Derivation): Answer {
  const answers = parts.map(([name, answer]) =>
    parts.length > 1 ? labelAnswer(PART_NAMES[name][learner.language], answer) : answer,
  );
  return joinAnswers(answers);
}

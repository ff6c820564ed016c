import { DOMAIN_TEXT } from '../../locales/functions/domains';
import { createPower, createQuotient, createRational, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import { isZero } from '../../math/rational';
import { containsVariable, getChildren, getVariables, mapChildren } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import type { Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { countOccurrences } from '../core/inspect-line';
import { createTerm } from '../core/term';
import {
  createBound,
  formatIntervals,
  intersectIntervals,
  REAL_LINE,
  uniteIntervals,
  type Bound,
  type Interval,
} from '../inequalities/intervals';
import { dividePolynomials } from '../polynomials/divisibility';
import { createUnivariatePolynomial, getCoefficients, getDegree } from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { simplifyExpression } from '../symbolic/simplify';
import { containsValue, createSetAnswer, findDomain } from './domain';
import type { Subject } from './finding';

const ZERO = createRational(0);
const TOLERANCE = 1e-9;

/** Writes a quadratic as a(x - h)² + k. Returns null for any other expression. */
export function writeVertexForm(expression: Expression, variable: string): Expression | null {
  const [c, b, a, ...higher] = getCoefficients(readPolynomial(expression) ?? []) ?? [];
  if (!a || !b || !c || higher.length > 0) return null;
  const shift = b.div(a).div(2);
  const base = writePolynomial(createUnivariatePolynomial([shift, 1], variable));
  const square = createTerm({ coefficient: a, factors: [createPower(base, createRational(2))] });
  const constant = c.sub(a.mul(shift).mul(shift));
  return isZero(constant) ? square : createSum([square, createRational(constant)]);
}

/** Writes (ax + b)/(cx + d) as q + r/(cx + d). Returns null for any other expression. */
function writeMixedFraction(expression: Expression): Expression | null {
  if (expression.kind !== 'quotient') return null;
  const [top, bottom] = [
    readPolynomial(expression.numerator),
    readPolynomial(expression.denominator),
  ];
  if (!top || !bottom || getDegree(top) !== 1 || getDegree(bottom) !== 1) return null;
  const { quotient, remainder } = dividePolynomials(top, bottom);
  if (remainder.length === 0) return null;
  return createSum([
    writePolynomial(quotient),
    createQuotient(writePolynomial(remainder), expression.denominator),
  ]);
}

/** Returns an equal expression in which the variable occurs once, after a step when that is new. */
export function isolateOccurrence(
  derivation: Derivation,
  { expression, variable }: Subject,
): Expression | null {
  if (countOccurrences(expression, variable) === 1) return expression;
  const vertexForm = writeVertexForm(expression, variable);
  const line = vertexForm ?? writeMixedFraction(expression);
  if (!line) return null;
  const text = vertexForm ? DOMAIN_TEXT.completeSquare : DOMAIN_TEXT.divideOnce;
  derivation.addStep({ line, comparedLine: expression, text, parameters: { variable } });
  return line;
}

/** Returns an input strictly inside `interval`; a larger `share`, from 0 to 1, gives a larger input. */
export function pickInput({ lower, upper }: Interval, share: number): number {
  if (lower.node && upper.node) return lower.value + share * (upper.value - lower.value);
  if (lower.node) return lower.value + 3 * share;
  return upper.node ? upper.value - 3 * (1 - share) : 6 * share - 3;
}

/** Tests that `operation` tends to 0, and not to an infinity, as its input goes to `bound`. */
function vanishesAt(
  operation: Expression,
  bound: Bound,
  evaluate: (input: number) => number,
): boolean {
  if (bound.node || (operation.kind !== 'power' && operation.kind !== 'quotient')) return false;
  const direction = Math.sign(bound.value);
  return Math.abs(evaluate(2 * direction)) < Math.abs(evaluate(direction));
}

/** Returns the image of `interval`, on which `operation` is monotonic in its variable child. */
function mapInterval(operation: Expression, interval: Interval): Interval {
  const apply = (input: Expression): Expression =>
    mapChildren(operation, (child) => (containsVariable(child) ? input : child));
  const evaluate = (t: number): number =>
    evaluateNumeric(apply({ kind: 'variable', name: 't' }), { t });
  const mapBound = (bound: Bound, infinite: Bound): Bound => {
    if (vanishesAt(operation, bound, evaluate)) return createBound(ZERO, false);
    const output = bound.node && apply(bound.node);
    return output && Number.isFinite(evaluateNumeric(output))
      ? createBound(simplifyExpression(output), bound.isClosed)
      : infinite;
  };
  const rise = evaluate(pickInput(interval, 0.6)) - evaluate(pickInput(interval, 0.4));
  if (rise === 0 && interval.lower.value < interval.upper.value) {
    throw new MathError('unsupported', `The ${operation.kind} node is constant on an interval`);
  }
  const isIncreasing = rise >= 0;
  const [start, end] = isIncreasing
    ? [interval.lower, interval.upper]
    : [interval.upper, interval.lower];
  return { lower: mapBound(start, REAL_LINE.lower), upper: mapBound(end, REAL_LINE.upper) };
}

function mapIntervals(operation: Expression, intervals: Interval[]): Interval[] {
  if (operation.kind === 'call' && operation.name !== 'abs') {
    const isWave =
      ['sin', 'cos'].includes(operation.name) &&
      intervals.some(({ lower, upper }) => !lower.node || !upper.node);
    if (!isWave) throw new MathError('unsupported', `The range of "${operation.name}" is unknown`);
    return [
      { lower: createBound(createRational(-1), true), upper: createBound(createRational(1), true) },
    ];
  }
  // Every other operation is monotonic on each side of 0.
  const origin = createBound(ZERO, true);
  const sides = [
    { ...REAL_LINE, upper: origin },
    { ...REAL_LINE, lower: origin },
  ];
  const parts = sides.flatMap((side) => intersectIntervals(intervals, [side]));
  return uniteIntervals(parts.map((part) => mapInterval(operation, part)));
}

/** Tests that sampled outputs lie in `range`. */
function checkRange(node: Expression, domain: Interval[], range: Interval[]): boolean {
  const [variable = ''] = getVariables(node);
  return domain.every((interval) =>
    [0.07, 0.31, 0.53, 0.89].every((share) => {
      const output = evaluateNumeric(node, { [variable]: pickInput(interval, share) });
      return [-TOLERANCE, 0, TOLERANCE].some((offset) => containsValue(range, output + offset));
    }),
  );
}

/** Adds a step for the outermost operation, and for each inner one that changes the set of values. */
function followValues(
  derivation: Derivation,
  node: Expression,
  domain: Interval[],
  isInner = false,
): Interval[] {
  const child = getChildren(node).find((part) => containsVariable(part));
  if (!child) return domain;
  const inputs = followValues(derivation, child, domain, true);
  const intervals = mapIntervals(node, inputs);
  const { text, markup } = formatIntervals(intervals);
  if (isInner && text === formatIntervals(inputs).text) return intervals;
  derivation.addStep({
    markup: `${formatTex(node)} \\in ${markup}`,
    claim: checkRange(node, domain, intervals),
    text: DOMAIN_TEXT.followValues,
    parameters: { part: node, intervals: text },
  });
  return intervals;
}

export function findRange(derivation: Derivation, subject: Subject): Interval[] | null {
  const domain = findDomain(new Derivation(derivation.learner), subject);
  const expression = isolateOccurrence(derivation, subject);
  if (expression) return followValues(derivation, expression, domain);
  const degree = getDegree(readPolynomial(subject.expression) ?? []);
  if (degree % 2 !== 1 || subject.restriction) return null;
  derivation.addStep({
    markup: formatIntervals([REAL_LINE]).markup,
    text: DOMAIN_TEXT.oddDegreeRange,
    parameters: { degree },
  });
  return [REAL_LINE];
}

export function answerRange(derivation: Derivation, subject: Subject): Answer | null {
  const range = findRange(derivation, subject);
  return range && createSetAnswer(range, 'y', derivation, subject.usesSetBuilder);
}

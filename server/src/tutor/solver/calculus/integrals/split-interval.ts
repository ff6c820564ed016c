import Fraction from 'fraction.js';
import {
  createCall,
  createNegation,
  createProduct,
  createRational,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression, FunctionName, IntegralNode } from '../../../math/expression';
import { MathError } from '../../../math/math-error';
import {
  containsNode,
  getNodes,
  isAbsoluteValue,
  replaceNodes,
  substituteVariable,
} from '../../../math/tree';
import { findBreakpoints, findZeros } from '../../../verifier/critical-points';
import { createEstimate, isEstimate } from '../../../verifier/estimate';
import { evaluateNode, evaluateNumeric } from '../../../verifier/evaluate';
import { isPeriodic } from '../../../verifier/line-features';
import { simplifyExpression } from '../../symbolic/simplify';
import { compileFormula, type Formula } from '../expressions';

export type DefiniteIntegral = IntegralNode & { bounds: NonNullable<IntegralNode['bounds']> };

/** The function whose zeros are the poles of each function that has any. */
const POLE_FUNCTIONS: Partial<Record<FunctionName, FunctionName>> = {
  tan: 'cos',
  sec: 'cos',
  cot: 'sin',
  csc: 'sin',
  coth: 'sinh',
  csch: 'sinh',
};
const TOLERANCE = 1e-7;
/** The verifier finds the zeros of a periodic function in this range, to a relative accuracy. */
const SCAN_START = 0.3;
const SCAN_END = 6.3;

const MAX_PIECE_COUNT = 6;
const MAX_DENOMINATOR = 100n;

/** Each pair turns a number into one that may be rational, and writes the number from that. */
const EXACT_SHAPES: [convert: (position: number) => number, write: Formula][] = [
  [(position) => position, compileFormula('x')],
  [(position) => position / Math.PI, compileFormula('x π')],
  [(position) => position ** 2, compileFormula('sqrt(x)')],
  [(position) => position ** 2, compileFormula('-sqrt(x)')],
  [Math.exp, compileFormula('ln(x)')],
  [Math.log, compileFormula('e^x')],
];

/** Returns the rational number, root, logarithm or multiple of π that `position` approximates. */
function writePosition(position: number): Expression | null {
  for (const [convert, write] of EXACT_SHAPES) {
    const converted = convert(position);
    const rational = Number.isFinite(converted) && new Fraction(converted).simplify(TOLERANCE);
    const written = rational && rational.d <= MAX_DENOMINATOR && write(createRational(rational));
    if (written && Math.abs(evaluateNumeric(written) - position) < TOLERANCE)
      return simplifyExpression(written);
  }
  return null;
}

export function findPolesAndBreakpoints(expression: Expression, variable: string): number[] {
  const poles = getNodes(expression).flatMap((node) => {
    const name = node.kind === 'call' && POLE_FUNCTIONS[node.name];
    return name ? findZeros(createCall(name, node.argument), variable, {}) : [];
  });
  return [...poles, ...findBreakpoints(expression, variable, {})].map(({ value }) => value);
}

/** Maps the interval onto the range in which the verifier scans a periodic function. */
function scanInterval(
  expression: Expression,
  variable: string,
  start: number,
  end: number,
): number[] {
  const scale = (end - start) / (SCAN_END - SCAN_START);
  const position = createSum([
    createRational(start - SCAN_START * scale),
    createProduct([createRational(scale), createVariable(variable)]),
  ]);
  return findPolesAndBreakpoints(substituteVariable(expression, variable, position), variable).map(
    (value) => evaluateNumeric(position, { [variable]: value }),
  );
}

/** Returns the poles, domain edges and corners of `expression` between `start` and `end`, ascending. */
function findInteriorBreakpoints(
  expression: Expression,
  variable: string,
  start: number,
  end: number,
): number[] {
  const isScanned = isPeriodic(expression) && start < end && Number.isFinite(end - start);
  return [
    ...findPolesAndBreakpoints(expression, variable),
    ...(isScanned ? scanInterval(expression, variable, start, end) : []),
  ]
    .filter((position) => position > start + TOLERANCE && position < end - TOLERANCE)
    .sort((first, second) => first - second)
    .filter((position, index, sorted) => !(position - (sorted[index - 1] ?? NaN) < TOLERANCE));
}

/** Returns the smaller and the larger bound. They are NaN when a bound has a variable. */
export function getInterval({ bounds }: DefiniteIntegral): [start: number, end: number] {
  const values = [evaluateNumeric(bounds.lower), evaluateNumeric(bounds.upper)];
  return [Math.min(...values), Math.max(...values)];
}

/** Returns a position inside the interval that is unlikely to be a zero or a pole. */
export function getInnerPosition(start: number, end: number): number {
  return [start + 0.382 * (end - start), start + 0.382, end - 0.382].find(Number.isFinite) ?? 0.382;
}

/** Tests whether the integrand has a value everywhere between the bounds but at single points. */
export function isDefinedBetweenBounds(integral: DefiniteIntegral): boolean {
  const { integrand, variable } = integral;
  const [start, end] = getInterval(integral);
  const edges = [start, ...findInteriorBreakpoints(integrand, variable, start, end), end];
  const positions = edges
    .slice(1)
    .map((edge, index) => getInnerPosition(edges[index] ?? NaN, edge));
  const isNearBound = (position: number): boolean => Number.isFinite(position) && start < end;
  const margins = [start + 1e-4 * (end - start), end - 1e-4 * (end - start)].filter(isNearBound);
  return [...positions, ...margins].every(
    (position) => evaluateNode(integrand, { [variable]: createEstimate(position) }) !== 'undefined',
  );
}

/** `positions` are ascending. */
export function cutIntegral(
  integral: DefiniteIntegral,
  positions: Expression[],
): DefiniteIntegral[] {
  const { lower, upper } = integral.bounds;
  const isReversed = evaluateNumeric(lower) > evaluateNumeric(upper);
  const edges = [lower, ...(isReversed ? positions.toReversed() : positions), upper];
  return edges
    .slice(1)
    .map((edge, index) => ({ ...integral, bounds: { lower: edges[index] ?? lower, upper: edge } }));
}

function findExactBreakpoints(integral: DefiniteIntegral, expression: Expression): Expression[] {
  const positions = findInteriorBreakpoints(
    expression,
    integral.variable,
    ...getInterval(integral),
  );
  const written = positions.flatMap((position) => writePosition(position) ?? []);
  const isRegularPoint = (position: number): boolean =>
    !containsNode(expression, isAbsoluteValue) &&
    isEstimate(
      evaluateNode(expression, { [integral.variable]: createEstimate(position, TOLERANCE) }),
    );
  if (
    written.length >= MAX_PIECE_COUNT ||
    positions.some((position) => !writePosition(position) && !isRegularPoint(position))
  ) {
    throw new MathError('unsupported', 'The interval has too many breakpoints, or an inexact one');
  }
  return written;
}

/** Splits `integral` where its integrand or `antiderivative` has no value. */
export function splitAtSingularities(
  integral: DefiniteIntegral,
  antiderivative: Expression,
): DefiniteIntegral[] {
  const both = createSum([integral.integrand, antiderivative]);
  const positions = findExactBreakpoints(integral, both).filter((position) =>
    Number.isNaN(evaluateNumeric(substituteVariable(both, integral.variable, position))),
  );
  return cutIntegral(integral, positions);
}

/** Splits `integral` where the inside of an absolute value is 0, and removes the bars in each piece. */
export function splitAtCorners(integral: DefiniteIntegral): DefiniteIntegral[] {
  const { integrand, variable } = integral;
  const corners = findExactBreakpoints(
    integral,
    createSum(getNodes(integrand).filter(isAbsoluteValue)),
  );
  return cutIntegral(integral, corners).map((piece) => {
    const scope = { [variable]: getInnerPosition(...getInterval(piece)) };
    const removeBars = (expression: Expression): Expression =>
      replaceNodes(expression, (node) => {
        if (!isAbsoluteValue(node)) return null;
        const sign = Math.sign(evaluateNumeric(node.argument, scope));
        if (!sign)
          throw new MathError('unsupported', 'The inside of an absolute value has no known sign');
        return sign > 0 ? removeBars(node.argument) : createNegation(removeBars(node.argument));
      });
    return { ...piece, integrand: removeBars(integrand) };
  });
}

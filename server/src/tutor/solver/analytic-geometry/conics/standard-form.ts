import Fraction from 'fraction.js';
import { COORDINATE_WORDS } from '../../../locales/analytic-geometry/answer-words';
import { CONIC_TEXT } from '../../../locales/analytic-geometry/conics';
import {
  createEquation,
  createNegation,
  createProduct,
  createRational,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression, Relation } from '../../../math/expression';
import { formatText } from '../../../math/format-text';
import { isZero } from '../../../math/rational';
import { containsNode, getTerms, getVariables, isNumber } from '../../../math/tree';
import { ARITHMETIC_RULES } from '../../arithmetic/rules';
import type { Derivation } from '../../core/derivation';
import { applyRules } from '../../core/rewrite';
import { createTerm } from '../../core/term';
import { addSquareTermStep } from '../../equations/power-equations';
import { readDifference } from '../../equations/standard-form';
import { writeFraction } from '../../polynomials/monomial-fractions';
import {
  collectPowers,
  createUnivariatePolynomial,
  evaluatePolynomial,
  getDegree,
  getExponent,
  getPolynomialVariables,
  scalePolynomial,
  type Polynomial,
} from '../../polynomials/polynomial';
import { writePolynomial } from '../../polynomials/polynomial-tree';
import { readEquationRow } from '../../systems/reduce-system';
import type { Axis } from '../intercepts';
import { writeShiftedSquare } from '../points';

/** (x − h)²/`divisors.x` + (y − k)²/`divisors.y` = 1. A hyperbola has one negative divisor. */
export interface CentralConic {
  kind: 'circle' | 'ellipse' | 'hyperbola';
  center: Record<Axis, Fraction>;
  divisors: Record<Axis, Fraction>;
}

/** (`squaredAxis` − vertex)² = 4·`focalLength`·(other axis − vertex). */
export interface Parabola {
  kind: 'parabola';
  center: Record<Axis, Fraction>;
  squaredAxis: Axis;
  focalLength: Fraction;
}

export type Conic = CentralConic | Parabola;

export const AXES = ['x', 'y'] as const;

export function getOtherAxis(axis: Axis): Axis {
  return axis === 'x' ? 'y' : 'x';
}

function getCoefficient(row: Polynomial, axis: Axis, exponent: number): Fraction {
  return collectPowers(row, axis)[exponent]?.[0]?.coefficient ?? new Fraction(0);
}

/** Returns null unless `equation` is a conic that is neither rotated nor degenerate. */
export function readConic(equation: Relation): Conic | null {
  const row = readDifference(equation);
  if (!row || getDegree(row) !== 2 || getVariables(equation).join() !== 'x,y') return null;
  if (row.some((term) => getPolynomialVariables([term]).length > 1)) return null;
  const [x, y] = AXES.map((axis) => {
    const [square, linear] = [getCoefficient(row, axis, 2), getCoefficient(row, axis, 1)];
    const center = isZero(square) ? square : linear.div(square).div(-2);
    return { square, linear, center, shift: square.mul(center).mul(center) };
  });
  if (!x || !y) return null;
  const right = x.shift.add(y.shift).sub(evaluatePolynomial(row, new Fraction(0)));
  if (isZero(x.square) || isZero(y.square)) {
    const [squaredAxis, squared, other] = isZero(y.square)
      ? (['x', x, y] as const)
      : (['y', y, x] as const);
    if (isZero(other.linear)) return null;
    const center = {
      x: x.center,
      y: y.center,
      [getOtherAxis(squaredAxis)]: right.div(other.linear),
    };
    return {
      kind: 'parabola',
      center,
      squaredAxis,
      focalLength: other.linear.div(squared.square).div(-4),
    };
  }
  const divisors = { x: right.div(x.square), y: right.div(y.square) };
  if (divisors.x.lte(0) && divisors.y.lte(0)) return null;
  const closedKind = divisors.x.equals(divisors.y) ? 'circle' : 'ellipse';
  return {
    kind: divisors.x.mul(divisors.y).lt(0) ? 'hyperbola' : closedKind,
    center: { x: x.center, y: y.center },
    divisors,
  };
}

export function writeConic(conic: Conic): Relation {
  const writeSquare = (axis: Axis): Expression => writeShiftedSquare(axis, conic.center[axis]);
  if (conic.kind === 'parabola') {
    const axis = getOtherAxis(conic.squaredAxis);
    const shift = writePolynomial(createUnivariatePolynomial([conic.center[axis].neg(), 1], axis));
    return createEquation(
      writeSquare(conic.squaredAxis),
      createTerm({ coefficient: conic.focalLength.mul(4), factors: [shift] }),
    );
  }
  if (conic.kind === 'circle')
    return createEquation(createSum(AXES.map(writeSquare)), createRational(conic.divisors.x));
  const terms = (conic.divisors.x.lt(0) ? AXES.toReversed() : AXES).map((axis) => {
    const divisor = conic.divisors[axis];
    const term = writeFraction(writeSquare(axis), createRational(divisor.abs()));
    return divisor.lt(0) ? createNegation(term) : term;
  });
  return createEquation(createSum(terms), createRational(1));
}

/** Adds the steps that complete each square of `equation`, when it has a linear term to absorb. */
function addCompletedSquares(derivation: Derivation, equation: Relation, conic: Conic): void {
  const difference = readEquationRow(equation);
  const squaredAxes = conic.kind === 'parabola' ? [conic.squaredAxis] : AXES;
  const leading = getCoefficient(difference, squaredAxes[0], 2);
  const row = scalePolynomial(
    difference,
    conic.kind === 'circle' || conic.kind === 'parabola' ? leading.inverse() : 1,
  );
  const shiftedAxes = squaredAxes.filter((axis) => !isZero(conic.center[axis]));
  const hasSquaredSum = containsNode(
    equation,
    (node) => node.kind === 'power' && node.base.kind === 'sum',
  );
  if (shiftedAxes.length === 0 || hasSquaredSum) return;

  const scaleGroup = (axis: Axis, group: Expression): Expression[] => {
    const coefficient = getCoefficient(row, axis, 2);
    return coefficient.equals(1)
      ? getTerms(group)
      : [createTerm({ coefficient, factors: [group] })];
  };
  const writeGroup = (axis: Axis): Expression =>
    writePolynomial(createUnivariatePolynomial([0, conic.center[axis].mul(-2), 1], axis));
  const rest = writePolynomial(
    scalePolynomial(
      row.filter((term) => squaredAxes.every((axis) => getExponent(term, axis) === 0)),
      -1,
    ),
  );
  derivation.addStep({
    line: createEquation(
      createSum(squaredAxes.flatMap((axis) => scaleGroup(axis, writeGroup(axis)))),
      rest,
    ),
    comparedLine: equation,
    text: CONIC_TEXT.groupTerms,
  });
  const addedTerms = shiftedAxes.map((axis) => {
    const { term } = addSquareTermStep(derivation, conic.center[axis].mul(-2), axis);
    const coefficient = getCoefficient(row, axis, 2);
    return coefficient.equals(1) ? term : createProduct([createRational(coefficient), term], 'dot');
  });
  const squares = squaredAxes.flatMap((axis) =>
    scaleGroup(axis, writeShiftedSquare(axis, conic.center[axis])),
  );
  const restTerms = getTerms(rest).filter((term) => !isNumber(term, 0));
  derivation.addStep({
    line: createEquation(createSum(squares), createSum([...restTerms, ...addedTerms])),
    text: CONIC_TEXT.completeSquares,
  });
  applyRules(derivation, ARITHMETIC_RULES);
}

/** Rewrites `equation`, which describes `conic`, in standard form. */
export function addStandardFormSteps(
  derivation: Derivation,
  equation: Relation,
  conic: Conic,
): Relation {
  addCompletedSquares(derivation, equation, conic);
  const line = writeConic(conic);
  if (derivation.steps.length === 0 || formatText(line) !== formatText(derivation.line)) {
    derivation.addStep({
      line,
      comparedLine: equation,
      text: CONIC_TEXT.writeStandardForm,
      parameters: { kind: COORDINATE_WORDS[conic.kind] },
    });
  }
  return line;
}

/** Rewrites the current line, a parabola that opens sideways, as x = a(y − k)² + h. */
export function addSidewaysVertexForm(
  derivation: Derivation,
  { center, focalLength }: Parabola,
): Relation {
  const square = createTerm({
    coefficient: focalLength.mul(4).inverse(),
    factors: [writeShiftedSquare('y', center.y)],
  });
  const line = createEquation(
    createVariable('x'),
    createSum(isZero(center.x) ? [square] : [square, createRational(center.x)]),
  );
  derivation.addStep({ line, text: CONIC_TEXT.solveForX });
  return line;
}

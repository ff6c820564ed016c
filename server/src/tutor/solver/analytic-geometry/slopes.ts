import Fraction from 'fraction.js';
import { COORDINATE_WORDS } from '../../locales/analytic-geometry/answer-words';
import { COORDINATE_TEXT } from '../../locales/analytic-geometry/coordinates';
import { LINE_TEXT } from '../../locales/analytic-geometry/lines';
import { SLOPE_TEXT } from '../../locales/analytic-geometry/slopes';
import {
  createDifference,
  createEquation,
  createProduct,
  createQuotient,
  createRational,
  createVariable,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { isZero } from '../../math/rational';
import { isNumber, substituteVariable } from '../../math/tree';
import type { Answer } from '../core/answers';
import { assertSupported, requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { roundLine } from '../core/round-line';
import { isSolvedFor } from '../core/statements';
import { simplifyRightSide } from '../equations/common-steps';
import { solveForVariable } from '../equations/solve-for-variable';
import { requirePolynomial } from '../equations/standard-form';
import { calculateRightSide } from '../geometry/calculate';
import { createUnivariatePolynomial, getCoefficients, getDegree } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { simplifyExpression } from '../symbolic/simplify';
import { readEquationRow, writeSolvedFor } from '../systems/reduce-system';
import {
  createPointGraph,
  createWordAnswer,
  formatPoint,
  toPoint,
  type PlaneContext,
  type Point,
  type RationalPoint,
  type Slope,
} from './points';

const SLOPE_FORMULA = 'm = \\frac{y_2 - y_1}{x_2 - x_1}';

export function writeLinearFunction(slope: Fraction, { x, y }: RationalPoint): Expression {
  return writePolynomial(createUnivariatePolynomial([y.value.sub(slope.mul(x.value)), slope], 'x'));
}

export function writeSlope(first: Point, second: Point): Expression {
  return createQuotient(createDifference(second.y, first.y), createDifference(second.x, first.x));
}

function addCoordinates(derivation: Derivation, first: Point, second: Point): void {
  derivation.addStep({
    line: createEquation(createVariable('m'), writeSlope(first, second)),
    relation: 'start',
    text: COORDINATE_TEXT.fillCoordinates,
    parameters: { first: formatPoint(first), second: formatPoint(second) },
  });
}

export function addTwoPointSlope(
  derivation: Derivation,
  first: RationalPoint,
  second: RationalPoint,
): Slope {
  const run = second.x.value.sub(first.x.value);
  assertSupported(!isZero(run) || !first.y.value.equals(second.y.value), 'two different points');
  const slope = run.equals(0) ? null : second.y.value.sub(first.y.value).div(run);
  const diagram = createPointGraph(
    [first, second].map(toPoint),
    slope ? [writeLinearFunction(slope, first)] : [],
  );
  derivation.addStep({
    markup: SLOPE_FORMULA,
    diagram,
    text: SLOPE_TEXT.slopeFormula,
  });
  const difference = createDifference(second.x.node, first.x.node);
  if (!slope) {
    derivation.addStep({
      claim: createEquation(difference, createRational(0)),
      text: SLOPE_TEXT.verticalSlope,
      parameters: { x: first.x.node },
    });
    return null;
  }
  addCoordinates(derivation, toPoint(first), toPoint(second));
  return requireValue(getExactValue(calculateRightSide(derivation)), 'a rational slope');
}

/** Rewrites `equation` as "y = polynomial in x", unless earlier steps have, and returns that polynomial. */
export function writeFunctionForm(derivation: Derivation, equation: Relation): Expression {
  const line = requireValue(writeSolvedFor(equation, 'y'), 'an equation that is linear in y');
  const isKnown = derivation.steps.some((step) => step.parameters?.equation === equation);
  if (isKnown) return line.right;
  derivation.addStep({
    line: equation,
    relation: 'start',
    text: COORDINATE_TEXT.startFromEquation,
    parameters: { equation },
  });
  if (!isSolvedFor(equation, 'y')) solveForVariable(derivation, 'y');
  if (
    formatText(line).replace(/[()]/g, '') !== formatText(derivation.line).replace(/[()]/g, '') &&
    getDegree(readEquationRow(line)) === 1
  ) {
    derivation.addStep({ line, text: LINE_TEXT.slopeInterceptForm });
  }
  return line.right;
}

export function addEquationSlope(derivation: Derivation, equation: Relation): Slope {
  const row = readEquationRow(equation);
  assertSupported(getDegree(row) === 1, 'a linear equation');
  if (getDegree(row, 'y') < 1) {
    const x = requireValue(writeSolvedFor(equation, 'x'), 'a vertical line').right;
    derivation.addStep({
      line: createEquation(createVariable('x'), x),
      comparedLine: equation,
      text: SLOPE_TEXT.verticalSlope,
      parameters: { x },
    });
    return null;
  }

  const expression = writeFunctionForm(derivation, equation);
  const [, slope = new Fraction(0)] = getCoefficients(requirePolynomial(expression)) ?? [];
  const [end, start] = [1, 0].map((x) =>
    getExactValue(substituteVariable(expression, 'x', createRational(x))),
  );
  const result = createRational(slope);
  derivation.addStep({
    line: createEquation(createVariable('m'), result),
    relation: 'start',
    claim: Boolean(start && end?.sub(start).equals(slope)),
    changedNodes: [result],
    diagram: createPointGraph([], [expression]),
    text: SLOPE_TEXT.readSlope,
    parameters: { slope },
  });
  return slope;
}

export function createSlopeAnswer(
  { derivation, decimalPlaces }: PlaneContext,
  slope: Slope,
): Answer {
  if (!slope) return createWordAnswer('undefinedSlope', derivation, []);
  const line = createEquation(createVariable('m'), createRational(slope));
  if (decimalPlaces === null) return createLineAnswer(line, derivation.learner.language);
  roundLine(derivation, decimalPlaces);
  return { ...createLineAnswer(derivation.line, derivation.learner.language), isRounded: true };
}

export function describeDirection(derivation: Derivation, slope: Slope): Answer {
  const slantedWord = slope?.gt(0) ? 'increasing' : 'decreasing';
  const straightWord = slope ? 'horizontal' : 'vertical';
  const word = slope && !isZero(slope) ? slantedWord : straightWord;
  derivation.addStep({
    text: SLOPE_TEXT.readDirection,
    parameters: { slope: slope ?? COORDINATE_WORDS.undefinedSlope, result: COORDINATE_WORDS[word] },
  });
  return createWordAnswer(word, derivation);
}

/** Finds the slope through two points whose coordinates have letters or radicals. */
export function addSymbolicSlope(derivation: Derivation, first: Point, second: Point): Expression {
  assertSupported(
    !isNumber(simplifyExpression(createDifference(second.x, first.x)), 0),
    'a line that is not vertical',
  );
  derivation.addStep({ markup: SLOPE_FORMULA, text: SLOPE_TEXT.slopeFormula });
  addCoordinates(derivation, first, second);
  return simplifyRightSide(derivation);
}

export function addRelatedSlope(
  derivation: Derivation,
  givenSlope: Slope,
  isPerpendicular: boolean,
): Slope {
  if (!givenSlope || givenSlope.equals(0))
    return (givenSlope === null) === isPerpendicular ? new Fraction(0) : null;
  const slope = isPerpendicular ? givenSlope.inverse().neg() : givenSlope;
  derivation.addStep({
    line: createEquation(createVariable('m'), createRational(slope)),
    relation: 'start',
    claim: isPerpendicular
      ? createEquation(
          createProduct([givenSlope, slope].map(createRational), 'dot'),
          createRational(-1),
        )
      : undefined,
    text: isPerpendicular ? SLOPE_TEXT.perpendicularSlope : SLOPE_TEXT.parallelSlope,
    parameters: { slope },
  });
  return slope;
}

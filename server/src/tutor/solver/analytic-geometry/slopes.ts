import Fraction from 'fraction.js';
import { COORDINATE_WORDS } from '../../locales/analytic-geometry/answer-words';
import { COORDINATE_TEXT } from '../../locales/analytic-geometry/coordinates';
import { LINE_TEXT } from '../../locales/analytic-geometry/lines';
import { SLOPE_TEXT } from '../../locales/analytic-geometry/slopes';
import {
  createDifference,
  createEquation,
  createQuotient,
  createRational,
  createVariable,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { substituteVariable } from '../../math/tree';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult } from '../core/method';
import { solveForVariable } from '../equations/solve-for-variable';
import { requirePolynomial } from '../equations/standard-form';
import { assertSupported, isSolvedFor, requireValue } from '../equations/strategy';
import { calculateRightSide } from '../geometry/calculate';
import { createUnivariatePolynomial, getCoefficients, getDegree } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { readEquationRow, writeSolvedFor } from '../systems/reduce-system';
import { createPointGraph, formatPoint, toPoint, type RationalPoint, type Slope } from './points';

export function writeLinearFunction(slope: Fraction, { x, y }: RationalPoint): Expression {
  return writePolynomial(createUnivariatePolynomial([y.value.sub(slope.mul(x.value)), slope], 'x'));
}

export function addTwoPointSlope(
  derivation: Derivation,
  first: RationalPoint,
  second: RationalPoint,
): Slope {
  const run = second.x.value.sub(first.x.value);
  const slope = run.equals(0) ? null : second.y.value.sub(first.y.value).div(run);
  const diagram = createPointGraph(
    [first, second].map(toPoint),
    slope ? [writeLinearFunction(slope, first)] : [],
  );
  derivation.addStep({
    markup: 'm = \\frac{y_2 - y_1}{x_2 - x_1}',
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
  derivation.addStep({
    line: createEquation(
      createVariable('m'),
      createQuotient(createDifference(second.y.node, first.y.node), difference),
    ),
    relation: 'start',
    text: COORDINATE_TEXT.fillCoordinates,
    parameters: { first: formatPoint(toPoint(first)), second: formatPoint(toPoint(second)) },
  });
  return requireValue(getExactValue(calculateRightSide(derivation)), 'a rational slope');
}

/** Starts a chain from `equation`, rewrites it as "y = polynomial in x", and returns that polynomial. */
export function writeFunctionForm(derivation: Derivation, equation: Relation): Expression {
  const line = requireValue(writeSolvedFor(equation, 'y'), 'an equation that is linear in y');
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

export function createSlopeResult(derivation: Derivation, slope: Slope): MethodResult {
  const answer = slope
    ? createLineAnswer(
        createEquation(createVariable('m'), createRational(slope)),
        derivation.learner.language,
      )
    : {
        values: [],
        text: COORDINATE_WORDS.undefinedSlope[derivation.learner.language],
        markup: null,
      };
  return { derivation, topicIds: ['slope-and-lines'], answer };
}

function getRelationship(
  first: Relation,
  second: Relation,
  slopes: Slope[],
): 'parallel' | 'perpendicular' | 'neither' | 'identical' {
  const [firstSlope, secondSlope] = slopes;
  const isSameDirection =
    firstSlope && secondSlope ? firstSlope.equals(secondSlope) : firstSlope === secondSlope;
  if (isSameDirection) {
    const [upper, lower] = [first, second].map((equation) =>
      formatText(requireValue(writeSolvedFor(equation, firstSlope ? 'y' : 'x'), 'a line')),
    );
    return upper === lower ? 'identical' : 'parallel';
  }
  const isPerpendicular =
    firstSlope && secondSlope
      ? firstSlope.mul(secondSlope).equals(-1)
      : (firstSlope ?? secondSlope)?.equals(0);
  return isPerpendicular ? 'perpendicular' : 'neither';
}

/** Tells whether two lines are parallel or perpendicular. The answer is a word, so it has no numeric value. */
export function compareLines(
  derivation: Derivation,
  first: Relation,
  second: Relation,
): MethodResult {
  const slopes = [first, second].map((equation) => addEquationSlope(derivation, equation));
  const relationship = getRelationship(first, second, slopes);
  const result = COORDINATE_WORDS[relationship];
  const [firstSlope, secondSlope] = slopes;
  derivation.addStep({
    diagram: createPointGraph(
      [],
      [first, second].flatMap((equation) => writeSolvedFor(equation, 'y')?.right ?? []),
    ),
    text: SLOPE_TEXT.compareSlopes,
    parameters: {
      first: firstSlope ?? COORDINATE_WORDS.undefinedSlope,
      second: secondSlope ?? COORDINATE_WORDS.undefinedSlope,
      result,
    },
  });
  return {
    derivation,
    topicIds: ['slope-and-lines'],
    answer: {
      values: [JSON.stringify(relationship)],
      text: result[derivation.learner.language],
      markup: null,
    },
  };
}

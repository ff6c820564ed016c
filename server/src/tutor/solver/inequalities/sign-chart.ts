import Fraction from 'fraction.js';
import { SIGN_CHART_TEXT } from '../../locales/inequalities/sign-chart';
import { createDecimal, createQuotient, createRational } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { MathError } from '../../math/math-error';
import { isNegative } from '../../math/rational';
import { isNumber } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getResidual } from '../../verifier/line-features';
import { removeSign } from '../arithmetic/signs';
import { assertSupported, requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { createTableDiagram } from '../core/table-diagram';
import { sortRoots } from '../equations/check-roots';
import { addPointListStep } from '../equations/common-steps';
import { getDiscriminant, getQuadraticRoots, readQuadratic } from '../equations/quadratic-roots';
import {
  readRationalFunction,
  splitLinearFactors,
  writeFactored,
  type RationalFunction,
} from '../equations/rational-function';
import { moveTermsLeft, readDifference, writeStandardForm } from '../equations/standard-form';
import { factorSide } from '../factoring/factorization';
import { getRelation } from '../linear/inverse-operations';
import { getRationalRoots } from '../polynomials/divisibility';
import { evaluatePolynomial, getDegree, type Polynomial } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { isWrittenAlike } from '../symbolic/simplify';
import {
  createPointInterval,
  formatIntervals,
  splitNumberLine,
  uniteIntervals,
  writeStatement,
  type Interval,
} from './intervals';

/** Throws an `unsupported` MathError when the roots are not all rational or those of one quadratic. */
function getRealRoots(polynomial: Polynomial, variable: string): Expression[] {
  if (getDegree(polynomial) < 1) return [];
  const { remainder } = splitLinearFactors(polynomial, variable);
  const quadratic =
    getDegree(remainder) > 0 ? requireValue(readQuadratic(remainder), 'a quadratic factor') : null;
  const irrationalRoots =
    quadratic && !isNegative(getDiscriminant(quadratic)) ? getQuadraticRoots(quadratic) : [];
  return [...getRationalRoots(polynomial).map(createRational), ...irrationalRoots];
}

/** Returns the simplest number inside `interval`. */
export function getTestValue({ lower, upper }: Interval): Fraction {
  if (lower.value < 0 && upper.value > 0) return new Fraction(0);
  for (let scale = 1; scale <= 1e9; scale *= 10) {
    const scaled =
      lower.value >= 0
        ? Math.floor(lower.value * scale + 1e-6) + 1
        : Math.ceil(upper.value * scale - 1e-6) - 1;
    if (scaled / scale > lower.value && scaled / scale < upper.value)
      return new Fraction(scaled, scale);
  }
  throw new MathError('unsupported', 'Two critical points are too close to test between');
}

/** Brings the current inequality to "factored expression compared with 0". */
function writeFactoredSide(derivation: Derivation, variable: string): RationalFunction {
  const original = getRelation(derivation);
  const isPolynomial = readDifference(original) !== null;
  const isFactored =
    isNumber(original.right, 0) && ['product', 'power'].includes(removeSign(original.left).kind);
  if (!isPolynomial) moveTermsLeft(derivation);
  else if (!isFactored) writeStandardForm(derivation);

  const relation = getRelation(derivation);
  const fraction = requireValue(readRationalFunction(relation.left), 'a rational function');
  if (isPolynomial) {
    if (!isFactored) factorSide(derivation, 'left');
    return fraction;
  }
  const denominator = writeFactored(fraction.denominator, variable);
  if (relation.left.kind === 'sum') {
    derivation.addStep({
      line: { ...relation, left: createQuotient(writePolynomial(fraction.numerator), denominator) },
      text: SIGN_CHART_TEXT.combineFractions,
    });
  }
  const factored = createQuotient(writeFactored(fraction.numerator, variable), denominator);
  const hasFactors = Math.max(getDegree(fraction.numerator), getDegree(fraction.denominator)) > 1;
  if (hasFactors && !isWrittenAlike(factored, getRelation(derivation).left)) {
    derivation.addStep({
      line: { ...relation, left: factored },
      text: SIGN_CHART_TEXT.factorFraction,
    });
  }
  return fraction;
}

/** Tests for a rational inequality whose critical points are rational or the roots of a quadratic. */
export function canUseSignChart(relation: Relation, variable: string): boolean {
  const fraction = readRationalFunction(getResidual(relation));
  return (
    fraction !== null &&
    [fraction.numerator, fraction.denominator].every(
      (part) => getDegree(splitLinearFactors(part, variable).remainder) <= 2,
    )
  );
}

/** Solves the current polynomial or rational inequality by testing the sign between critical points. */
export function solveBySignChart(derivation: Derivation, variable: string): Interval[] {
  const { numerator, denominator } = writeFactoredSide(derivation, variable);
  assertSupported(numerator.length > 0, 'a non-zero numerator');
  const { left, operator } = getRelation(derivation);
  const poles = getRealRoots(denominator, variable);
  const points = sortRoots([...getRealRoots(numerator, variable), ...poles]);
  addPointListStep(derivation, points, SIGN_CHART_TEXT.findCriticalPoints);

  const rows = splitNumberLine(points).map((interval) => {
    const testValue = getTestValue(interval);
    return {
      interval,
      testValue,
      isPositive: evaluatePolynomial(numerator, testValue)
        .mul(evaluatePolynomial(denominator, testValue))
        .gt(0),
    };
  });
  derivation.addStep({
    markup: formatTex(derivation.line),
    claim: rows.every(
      ({ testValue, isPositive }) =>
        evaluateNumeric(left, { [variable]: testValue.valueOf() }) > 0 === isPositive,
    ),
    text: points.length > 0 ? SIGN_CHART_TEXT.testIntervals : SIGN_CHART_TEXT.testAnyNumber,
    diagram: createTableDiagram(
      ['', variable, '+ / −'],
      rows.map(({ interval, testValue, isPositive }) => [
        formatIntervals([interval]).text,
        formatText(createDecimal(testValue)),
        isPositive ? '+' : '−',
      ]),
      { columnIndex: 2 },
    ),
  });

  const zeros = '≤≥'.includes(operator)
    ? points.filter((point) => !poles.some((pole) => isWrittenAlike(pole, point)))
    : [];
  const intervals = uniteIntervals([
    ...rows
      .filter(({ isPositive }) => isPositive === '>≥'.includes(operator))
      .map(({ interval }) => interval),
    ...zeros.map(createPointInterval),
  ]);
  const line = writeStatement(intervals, variable);
  derivation.addStep({ line, text: SIGN_CHART_TEXT.selectIntervals, parameters: { result: line } });
  return intervals;
}

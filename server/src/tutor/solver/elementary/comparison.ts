import type Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import { COMPARISON_TEXT } from '../../locales/elementary/comparison';
import { COMPARISON_WORDS } from '../../locales/elementary/words';
import { createDecimal, createEquation, createFraction, createRelation } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { MathError } from '../../math/math-error';
import { countDecimalPlaces, getLcm, isNegative } from '../../math/rational';
import { createFractionBars } from '../arithmetic/diagrams';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { Problem } from '../core/method';
import { isFractionForm, readNumeral, type Numeral } from '../core/numeral';
import { applyRules } from '../core/rewrite';
import { roundExpression } from '../core/round-line';
import { getPowerOfTen } from '../core/scientific';
import { removePercentSign } from '../number-forms/form-steps';
import {
  getDigit,
  getPlaceExponents,
  getPlaceName,
  hasPlaceName,
  highlightDigit,
} from './place-value';

const MAX_NUMBER_LINE_POINT_COUNT = 8;
const APPROXIMATION_PLACE_COUNT = 3;

export function getComparisonOperator(first: Fraction, second: Fraction): '<' | '=' | '>' {
  if (first.equals(second)) return '=';
  return first.lt(second) ? '<' : '>';
}

export function createPointDiagram(numerals: Numeral[]): Diagram | undefined {
  const points = numerals.map(({ node, value }) => ({
    value: value.valueOf(),
    label: formatText(node),
    isOpen: false,
  }));
  const isDrawable =
    points.length <= MAX_NUMBER_LINE_POINT_COUNT && points.every(({ label }) => label.length <= 9);
  return isDrawable ? { type: 'numberLine', points, jumps: [], intervals: [] } : undefined;
}

/** Returns `expression` as a numeral, adding the steps that evaluate it when it is not one yet. */
export function evaluateSide(derivation: Derivation, expression: Expression): Numeral {
  if (!readNumeral(expression) && getExactValue(expression)) {
    derivation.addStep({
      line: expression,
      relation: 'start',
      text: COMPARISON_TEXT.evaluateSide,
      parameters: { expression },
    });
    applyRules(derivation, [removePercentSign, ...ARITHMETIC_RULES]);
    const result = readNumeral(getCurrentExpression(derivation));
    if (result) return result;
  }
  const numeral = readNumeral(expression);
  if (!numeral) throw new MathError('unsupported', 'A compared value is not rational');
  return numeral;
}

/**
 * Like `evaluateSide` for each of `expressions`, with a decimal approximation for an irrational one.
 * Throws when an approximation is too close to another value to tell them apart.
 */
export function evaluateComparables(derivation: Derivation, expressions: Expression[]): Numeral[] {
  const numerals = expressions.map((expression) => {
    if (getExactValue(expression)) return evaluateSide(derivation, expression);
    const result = roundExpression(expression, APPROXIMATION_PLACE_COUNT);
    derivation.addStep({
      markup: `${formatTex(expression)} \\approx ${formatTex(result, [result])}`,
      text: COMPARISON_TEXT.approximate,
      parameters: { expression, result },
    });
    return evaluateSide(derivation, result);
  });
  const margin = getPowerOfTen(-APPROXIMATION_PLACE_COUNT);
  const isDecided = expressions.every(
    (expression, index) =>
      getExactValue(expression) ??
      numerals.filter(({ value }) => numerals[index]?.value.sub(value).abs().lte(margin)).length ===
        1,
  );
  if (!isDecided) throw new MathError('unsupported', 'Two approximations are too close');
  return numerals;
}

/** When there are fractions among `numerals`, rewrites all of them in one form, a step each. */
export function addCommonFormSteps(derivation: Derivation, numerals: Numeral[]): void {
  if (!numerals.some(isFractionForm)) return;
  const usesDecimals =
    numerals.some(({ form }) => form === 'decimal') &&
    numerals.every(({ value }) => countDecimalPlaces(value) !== null);
  const denominator = numerals.map((numeral) => numeral.denominator).reduce(getLcm);
  for (const { node, value } of numerals) {
    const numerator = value.mul(denominator);
    const result = usesDecimals
      ? createDecimal(value)
      : createFraction(numerator.s * numerator.n, denominator);
    if (formatText(result) === formatText(node)) continue;
    derivation.addStep({
      claim: createEquation(node, result),
      changedNodes: [result],
      text: usesDecimals ? COMPARISON_TEXT.writeAsDecimal : COMPARISON_TEXT.renameFraction,
      parameters: { number: node, result, denominator },
    });
  }
}

function addFirstDifferenceStep(derivation: Derivation, first: Fraction, second: Fraction): void {
  const exponents = [...getPlaceExponents(first), ...getPlaceExponents(second)].sort(
    (a, b) => b - a,
  );
  const exponent = exponents.find(
    (candidate) => getDigit(first, candidate) !== getDigit(second, candidate),
  );
  if (
    exponent === undefined ||
    (Math.max(first.valueOf(), second.valueOf()) < 10 && exponents.length === 2)
  )
    return;
  derivation.addStep({
    markup: `${highlightDigit(first, exponent)} \\qquad ${highlightDigit(second, exponent)}`,
    text: COMPARISON_TEXT.findFirstDifference,
    parameters: {
      place: getPlaceName(exponent),
      firstDigit: getDigit(first, exponent),
      secondDigit: getDigit(second, exponent),
    },
  });
}

/** Adds the steps that compare two numerals, and returns the true relation between them. */
export function addComparisonSteps(
  derivation: Derivation,
  first: Numeral,
  second: Numeral,
): Relation {
  const numerals = [first, second];
  const hasNegative = numerals.some(({ value }) => isNegative(value));
  addCommonFormSteps(derivation, numerals);
  const hasPlaceNames = numerals.every(({ value }) => getPlaceExponents(value).every(hasPlaceName));
  if (!hasNegative && !numerals.some(isFractionForm) && hasPlaceNames)
    addFirstDifferenceStep(derivation, first.value, second.value);

  const operator = getComparisonOperator(first.value, second.value);
  const claim = createRelation(first.node, operator, second.node);
  const bars =
    !hasNegative && numerals.every(isFractionForm)
      ? createFractionBars(
          [first.numerator, first.denominator],
          [second.numerator, second.denominator],
        )
      : undefined;
  derivation.addStep({
    claim,
    text: COMPARISON_TEXT.compare,
    parameters: { first: first.node, second: second.node, comparison: COMPARISON_WORDS[operator] },
    diagram: bars ?? createPointDiagram(numerals),
  });
  return claim;
}

export function compareExpressions(
  first: Expression,
  second: Expression,
  problem: Problem,
): [Derivation, Relation] {
  const derivation = new Derivation(problem.learner);
  const sides = evaluateComparables(derivation, [first, second]) as [Numeral, Numeral];
  const { operator } = addComparisonSteps(derivation, ...sides);
  return [derivation, createRelation(first, operator, second)];
}

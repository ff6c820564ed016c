import { ROOT_TEXT } from '../../locales/equations/roots';
import { MEASURE_CALCULATION_TEXT } from '../../locales/geometry/calculations';
import { createDecimal, createRational, createRelation } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { countDecimalPlaces, isInteger } from '../../math/rational';
import { computeValue } from '../arithmetic/values';
import type { Answer } from '../core/answers';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { isFractionForm, readNumeral } from '../core/numeral';
import { applyRules, type Rule } from '../core/rewrite';
import { roundExpression, roundLine } from '../core/round-line';
import { getLeadingExponent } from '../core/scientific';
import { createTerm, splitTerm } from '../core/term';
import { addSignificantDigitsStep } from '../elementary/significant-digits';
import { getRelation } from '../linear/inverse-operations';
import { RADICAL_RULES } from '../radicals/rules';

const MAX_PLAIN_DENOMINATOR = 12n;
/** A longer exact result is left on the board, and the answer is its approximation. */
const MAX_EXACT_LENGTH = 14;
const MIN_APPROXIMATION_PLACES = 2;

/** A small value gets enough decimal places for two significant digits. */
function getApproximationPlaces(expression: Expression): number {
  return Math.max(MIN_APPROXIMATION_PLACES, 1 - getLeadingExponent(computeValue(expression)));
}

/** Squaring is routine in a formula, so a power takes one step. */
const computePower: Rule = (node) => {
  if (node.kind !== 'power' || node.exponent.kind !== 'number' || !isInteger(node.exponent.value))
    return null;
  const base = readNumeral(node.base);
  if (!base) return null;
  const value = base.value.pow(node.exponent.value);
  const result = isFractionForm(base) ? createRational(value) : createDecimal(value);
  return [
    { result, text: MEASURE_CALCULATION_TEXT.computePower, parameters: { power: node, result } },
  ];
};

/** Multiplies all integers and decimals of a product in one step, and puts π or a root after them. */
const computeProduct: Rule = (node) => {
  if (node.kind !== 'product') return null;
  const numerals = node.factors.flatMap((factor) => readNumeral(factor) ?? []);
  const others = node.factors.filter((factor) => !readNumeral(factor));
  if (
    numerals.length < 2 ||
    node.factors.length < 3 ||
    numerals.some(isFractionForm) ||
    others.some(({ kind }) => kind !== 'constant')
  )
    return null;
  const result = createTerm(splitTerm(node), { createNumeral: createDecimal });
  return [
    {
      result,
      text: MEASURE_CALCULATION_TEXT.computeProduct,
      parameters: { product: node, result },
    },
  ];
};

/** Works out the right side of the current equation step by step, and returns it. */
export function calculateRightSide(derivation: Derivation): Expression {
  applyRules(derivation, [computePower, computeProduct, ...RADICAL_RULES]);
  return getRelation(derivation).right;
}

/** Rewrites a fraction on the right side as a decimal, when that terminates. */
export function preferDecimal(derivation: Derivation): void {
  const relation = getRelation(derivation);
  const numeral = readNumeral(relation.right);
  if (numeral?.form !== 'fraction' || countDecimalPlaces(numeral.value) === null) return;
  const result = createDecimal(numeral.value);
  derivation.addStep({
    line: { ...relation, right: result },
    changedNodes: [result],
    text: ROOT_TEXT.simplifyValue,
    parameters: { result },
  });
}

/** Rounds the current result when the problem asks for that. Otherwise shows the size of an irrational one. */
export function finishMeasure(derivation: Derivation, decimalPlaces: number | null): void {
  const { right } = getRelation(derivation);
  if (decimalPlaces !== null) return roundLine(derivation, decimalPlaces);
  const numeral = readNumeral(right);
  if (numeral && countDecimalPlaces(numeral.value) !== null) return;
  const result = roundExpression(right, getApproximationPlaces(right));
  derivation.addStep({
    claim: createRelation(right, '≈', result),
    changedNodes: [result],
    text: MEASURE_CALCULATION_TEXT.approximate,
    parameters: { result },
  });
}

/** Finishes the current equation and answers with it. An irrational result is given in both forms. */
export function createMeasureAnswer(
  derivation: Derivation,
  decimalPlaces: number | null,
  unit: string | undefined,
  digitCount: number | null = null,
): Answer {
  const { language } = derivation.learner;
  const exactLine = getRelation(derivation);
  if (digitCount !== null) {
    const right = addSignificantDigitsStep(derivation, exactLine.right, digitCount);
    return createLineAnswer({ ...exactLine, operator: '≈', right }, language, unit);
  }
  finishMeasure(derivation, decimalPlaces);
  const answer = { ...createLineAnswer(derivation.line, language, unit), isRounded: true };
  const numeral = readNumeral(exactLine.right);
  const isReadableNumeral =
    numeral !== null &&
    (decimalPlaces !== null ||
      numeral.denominator <= MAX_PLAIN_DENOMINATOR ||
      countDecimalPlaces(numeral.value) !== null);
  if (isReadableNumeral) return answer;
  const exact = createLineAnswer(exactLine, language, unit);
  const right = roundExpression(
    exactLine.right,
    decimalPlaces ?? getApproximationPlaces(exactLine.right),
  );
  if (formatText(exactLine.right).length > MAX_EXACT_LENGTH) {
    return {
      ...createLineAnswer({ ...exactLine, operator: '≈', right }, language, unit),
      values: answer.values,
      isRounded: true,
    };
  }
  const rounded = createLineAnswer(right, language, unit);
  return {
    ...answer,
    text: `${exact.text} ≈ ${rounded.text}`,
    markup: `${exact.markup} \\approx ${rounded.markup}`,
  };
}

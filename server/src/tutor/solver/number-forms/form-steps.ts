import type Fraction from 'fraction.js';
import { NUMBER_FORM_TEXT } from '../../locales/number-forms/forms';
import {
  createCall,
  createDecimal,
  createMixedNumber,
  createNegation,
  createQuotient,
  createRational,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { countDecimalPlaces, isNegative } from '../../math/rational';
import { createDecimalToFractionSteps, createImproperFractionSteps } from '../arithmetic/fractions';
import { addResultStep } from '../arithmetic/steps';
import { getCurrentExpression, markApproximate, type Answer } from '../core/answers';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { Problem } from '../core/method';
import { isFractionForm, readNumeral, type Numeral } from '../core/numeral';
import { applyFirstRule, type RuleContext, type RuleSteps } from '../core/rewrite';
import { roundExpression } from '../core/round-line';

export function isPercent(node: Expression): boolean {
  return node.kind === 'call' && node.name === 'percent';
}

/** Reads a lone "3/4%", which parses as 3/(4%), as three quarters of one percent. */
export function regroupFractionPercent(expression: Expression, problem: Problem): Expression {
  if (expression.kind === 'negation')
    return { ...expression, operand: regroupFractionPercent(expression.operand, problem) };
  if (expression.kind !== 'quotient' || problem.sourceText.includes('%)')) return expression;
  const { denominator } = expression;
  if (denominator.kind !== 'call' || !isPercent(denominator)) return expression;
  const fraction = { ...expression, denominator: denominator.argument };
  return readNumeral(fraction) ? createCall('percent', fraction) : expression;
}

function createPercent(points: Fraction): Expression {
  const magnitude = points.abs();
  const number =
    countDecimalPlaces(points) === null ? createMixedNumber(magnitude) : createDecimal(magnitude);
  const percent = createCall('percent', number);
  return isNegative(points) ? createNegation(percent) : percent;
}

/** Writes 15% as 0.15, or as 15/100 when the derivation does not use decimals. */
export function removePercentSign(node: Expression, { derivation }: RuleContext): RuleSteps | null {
  if (node.kind !== 'call' || !isPercent(node) || !readNumeral(node.argument)) return null;
  const value = getExactValue(node);
  const isDecimal = value && derivation.prefersDecimals && countDecimalPlaces(value) !== null;
  const notation = node.argument.kind === 'number' ? 'fraction' : 'obelus';
  const result = isDecimal
    ? createDecimal(value)
    : createQuotient(node.argument, createRational(100), notation);
  const text = isDecimal ? NUMBER_FORM_TEXT.percentToDecimal : NUMBER_FORM_TEXT.percentToFraction;
  return [{ result, text, parameters: { percent: node, result }, topicId: 'percents' }];
}

export function getCurrentNumeral(derivation: Derivation): Numeral {
  const numeral = readNumeral(getCurrentExpression(derivation));
  if (!numeral) throw new MathError('unsupported', 'The line is not a numeral');
  return numeral;
}

/** Rewrites the current line, a decimal or a mixed number, as one fraction. */
export function addFractionSteps(derivation: Derivation): void {
  applyFirstRule(derivation, [
    (node) => {
      if (node.kind === 'mixedNumber') return createImproperFractionSteps(node);
      const numeral = node.kind === 'number' ? readNumeral(node) : null;
      return numeral?.form === 'decimal' ? createDecimalToFractionSteps(numeral) : null;
    },
  ]);
}

/** Rewrites the current line, a numeral, as a percentage, and returns that in points. */
export function addPercentSteps(derivation: Derivation, problem: Problem): Answer {
  const { node, form, value } = getCurrentNumeral(derivation);
  const points = value.mul(100);
  const terminates = countDecimalPlaces(value) !== null;
  if (terminates && (form === 'fraction' || form === 'mixed')) {
    addResultStep(derivation, createDecimal(value), {
      text: NUMBER_FORM_TEXT.divideFraction,
      parameters: { fraction: node },
    });
  }
  const percent = createPercent(points);
  const { decimalPlaces, learner } = problem;
  const exact = createLineAnswer(
    terminates ? createDecimal(points) : createMixedNumber(points),
    learner.language,
    '%',
  );
  derivation.addStep({
    line: percent,
    markup: `\\highlight{${exact.markup}}`,
    text: terminates ? NUMBER_FORM_TEXT.decimalToPercent : NUMBER_FORM_TEXT.fractionToPercent,
    parameters: { fraction: node, points, percent: exact.text },
  });

  if (terminates && (countDecimalPlaces(points) ?? 0) <= (decimalPlaces ?? Infinity))
    return { ...exact, isRounded: true };
  const rounded = createLineAnswer(
    roundExpression(createRational(points), decimalPlaces ?? 1),
    learner.language,
    '%',
  );
  derivation.addStep({
    markup: `${exact.markup} \\approx \\highlight{${rounded.markup}}`,
    text: NUMBER_FORM_TEXT.roundPercent,
    parameters: { result: rounded.text },
  });
  return decimalPlaces === null
    ? {
        values: exact.values,
        text: `${exact.text} ≈ ${rounded.text}`,
        markup: `${exact.markup} \\approx ${rounded.markup}`,
      }
    : { ...rounded, isRounded: true };
}

/** 3/4 becomes 0.75. */
export function convertFractionToDecimal(node: Expression): RuleSteps | null {
  const numeral = node.kind === 'negation' ? null : readNumeral(node);
  if (!numeral || !isFractionForm(numeral) || countDecimalPlaces(numeral.value) === null)
    return null;
  const result = createDecimal(numeral.value);
  return [
    { result, text: NUMBER_FORM_TEXT.divideFraction, parameters: { fraction: node, result } },
  ];
}

/** Answers with the current line, after "≈" when rounding has changed it from `exactValue`. */
export function createRoundedAnswer(derivation: Derivation, exactValue: Fraction): Answer {
  const line = getCurrentExpression(derivation);
  const answer = { ...createLineAnswer(line, derivation.learner.language), isRounded: true };
  return getExactValue(line)?.equals(exactValue) ? answer : markApproximate(answer);
}

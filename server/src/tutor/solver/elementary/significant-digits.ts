import type Fraction from 'fraction.js';
import { PLACE_TEXT } from '../../locales/elementary/place-value';
import { createDecimal, createRelation } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { containsNode, containsVariable } from '../../math/tree';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { computeValue } from '../arithmetic/values';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import type { MethodResult, Problem } from '../core/method';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { getLeadingExponent, roundToSignificantDigits } from '../core/scientific';
import { parseCapture } from '../core/template';
import { BY_CALCULATOR } from '../number-forms/convert-form';
import { splitOperation } from './plain-operation';

export const DIGIT_COUNT = new RegExp(
  [
    String.raw`(?:correct )?to ([1-9]) (?:significant (?:figures?|digits?)|sig\.? ?figs?|s\.?f\b)`,
    String.raw`\ba ([1-9]) cifras significativas`,
    '保留([1-9])[位个]有效数字',
  ].join('|'),
  'i',
);
const DIGIT_REQUEST = new RegExp(
  String.raw`(?:(?:and )?(?:giv(?:e|ing)|round(?:ing)?|write|leave) (?:your |the )?(?:answer|result)s? |rounded |round )?(?:${DIGIT_COUNT.source})`,
  'i',
);

/** Removes a request to round the answer to significant digits from `text`, and returns their count. */
export function extractDigitRequest(text: string): {
  remainder: string;
  digitCount: number | null;
} {
  const count = DIGIT_REQUEST.exec(text)?.slice(1).find(Boolean);
  return { remainder: text.replace(DIGIT_REQUEST, ' '), digitCount: count ? Number(count) : null };
}

/** Rounding 9.99 to 2 significant digits carries into the tens, so the last digit is the ones. */
export function getLastSignificantExponent(value: Fraction, digitCount: number): number {
  return getLeadingExponent(roundToSignificantDigits(value, digitCount)) + 1 - digitCount;
}

/** Adds a side calculation that rounds `expression` to `digitCount` significant digits, and returns the result. */
export function addSignificantDigitsStep(
  derivation: Derivation,
  expression: Expression,
  digitCount: number,
): Expression {
  const value = computeValue(expression);
  const decimalPlaces = Math.max(0, -getLastSignificantExponent(value, digitCount));
  const result = createDecimal(roundToSignificantDigits(value, digitCount), decimalPlaces);
  derivation.addStep({
    markup: formatTex(createRelation(expression, '≈', result), [result]),
    text: PLACE_TEXT.keepSignificantDigits,
    parameters: { digitCount, result },
  });
  return result;
}

/** A request that starts with rounding, and names no result, is about the operands. */
const OPERAND_ROUNDING = /^round\b(?!.*\b(?:answer|result))/i;
const readPhrases = createPhraseReader([
  ...OPERATION_INSTRUCTIONS,
  BY_CALCULATOR,
  createInstruction('to, as a decimal'),
]);

/** "Evaluate √7 ÷ 3, giving your answer to 3 significant figures". */
export function roundCalculationToDigits({
  text,
  sourceText,
  learner,
}: Problem): MethodResult | null {
  const { remainder, digitCount } = extractDigitRequest(text);
  if (digitCount === null) return null;
  const expression = parseCapture(readPhrases(remainder).remainder);
  if (containsVariable(expression) || containsNode(expression, ({ kind }) => kind === 'call'))
    return null;
  if (splitOperation(expression) && OPERAND_ROUNDING.test(sourceText)) return null;
  const derivation = new Derivation(learner, expression);
  applyRules(derivation, ARITHMETIC_RULES);
  const result = addSignificantDigitsStep(derivation, getCurrentExpression(derivation), digitCount);
  return { derivation, topicIds: ['rounding'], answer: createLineAnswer(result, learner.language) };
}

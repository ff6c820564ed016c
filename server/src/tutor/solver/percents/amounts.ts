import { MONEY_TEXT } from '../../locales/percents/money';
import { createDecimal } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import { formatTex } from '../../math/format-tex';
import { countDecimalPlaces } from '../../math/rational';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { createDecimalAnswer, getCurrentExpression, type Answer } from '../core/answers';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { Problem } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { readNumeral, type Numeral } from '../core/numeral';
import { applyRules } from '../core/rewrite';
import { roundExpression } from '../core/round-line';
import { convertFractionToDecimal } from '../number-forms/form-steps';

/** The rand's R needs more than one digit, since R1 names a row or a resistor. */
export const CURRENCY_SIGN = /[$€£₹¥]|\bRs\.?(?= ?\d)|\bR(?= \d|\d\d|\d\.\d)/;

/** Parses a numeral that may have a currency sign. */
export function parseAmount(text: string | undefined): Numeral {
  return parseNumeral(text?.replace(CURRENCY_SIGN, '').trim());
}

/** Answers with the current line, as money when the problem has a currency sign. */
export function createAmountAnswer(
  derivation: Derivation,
  problem: Problem,
  unit?: string,
): Answer {
  const sign = CURRENCY_SIGN.exec(problem.sourceText)?.[0];
  if (sign) applyRules(derivation, [convertFractionToDecimal]);
  const answer = createDecimalAnswer(derivation, problem, unit);
  const value = readNumeral(getCurrentExpression(derivation))?.value;
  if (!sign || !value) return answer;
  const hasOneDecimalPlace = countDecimalPlaces(value) === 1;
  const { text } = hasOneDecimalPlace
    ? createLineAnswer(createDecimal(value, 2), problem.learner.language, unit)
    : answer;
  // Money is not written as a fraction.
  const decimalText = text.replace(/^[^≈]*\/[^≈]*(?=≈)/, '');
  return {
    ...answer,
    text: decimalText.replace(/^(?:≈ )?−?/, (prefix) => prefix + sign),
    markup: null,
  };
}

/** Answers with the current line as money, rounded to cents unless another precision is requested. */
export function createMoneyAnswer(derivation: Derivation, problem: Problem): Answer {
  const line = getCurrentExpression(derivation);
  if (problem.decimalPlaces === null && !getExactValue(line)?.mul(100).divisible(1)) {
    const result = roundExpression(line, 2);
    derivation.addStep({
      line: result,
      relation: 'approximates',
      markup: `${formatTex(line)} \\approx ${formatTex(result, [result])}`,
      text: MONEY_TEXT.roundToCents,
      parameters: { result },
    });
  } else if (line.kind === 'power' || line.kind === 'product')
    applyRules(derivation, ARITHMETIC_RULES);
  return createAmountAnswer(derivation, problem);
}

import { createDecimal } from '../../math/builders';
import { countDecimalPlaces } from '../../math/rational';
import { createDecimalAnswer, getCurrentExpression, type Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { Problem } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { readNumeral, type Numeral } from '../core/numeral';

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
  const answer = createDecimalAnswer(derivation, problem, unit);
  const sign = CURRENCY_SIGN.exec(problem.sourceText)?.[0];
  const value = readNumeral(getCurrentExpression(derivation))?.value;
  if (!sign || !value) return answer;
  const hasDimes = countDecimalPlaces(value) === 1;
  const { text } = hasDimes
    ? createLineAnswer(createDecimal(value, 2), problem.learner.language, unit)
    : answer;
  return { ...answer, text: text.replace(/(?:^|≈ )−?/g, (prefix) => prefix + sign), markup: null };
}

import { getExactValue } from '../../math/exact-value';
import { isInteger } from '../../math/rational';
import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import type { MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { parseCapture } from '../core/template';
import { createAmountAnswer, CURRENCY_SIGN } from '../percents/amounts';
import { getExponent } from '../polynomials/polynomial';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { readPlainOperation } from './plain-operation';
import { evaluateForGrade } from './written-methods';

const readMoneyPhrases = createPhraseReader([
  ...OPERATION_INSTRUCTIONS,
  createInstruction('round monetary answers to the nearest cent'),
]);
const AMOUNT = new RegExp(String.raw`(?:${CURRENCY_SIGN.source}) ?(\d+(?:\.\d+)?)`, 'g');

/** Treats the currency as a variable: money times money, or money plus a number, is not money. */
function isAmountOfMoney(text: string): boolean {
  const polynomial = readPolynomial(parseCapture(text.replace(AMOUNT, '($1*d)')));
  return polynomial?.every((term) => getExponent(term, 'd') === 1) ?? false;
}

/** Arithmetic in one currency, such as "$4.99 ÷ 12". The result is rounded to cents. */
export function evaluateMoney(problem: Problem): MethodResult | null {
  const sign = CURRENCY_SIGN.exec(problem.text)?.[0];
  if (!sign) return null;
  const { remainder } = readMoneyPhrases(problem.text);
  const expression = parseCapture(remainder.replaceAll(sign, ''));
  const value = readNumeral(expression) ? null : getExactValue(expression);
  const operation = readPlainOperation(expression);
  // In "$5 + 3.50" the sign is written only once.
  const isPlainSum = operation !== null && '+−'.includes(operation.operator);
  if (!value || (!isPlainSum && !isAmountOfMoney(remainder))) return null;
  const decimalPlaces =
    problem.decimalPlaces ?? (isInteger(value.mul(100)) && operation?.operator !== '÷' ? null : 2);
  const moneyProblem = { ...problem, decimalPlaces };
  const result = evaluateForGrade(expression, moneyProblem);
  return result && { ...result, answer: createAmountAnswer(result.derivation, moneyProblem) };
}

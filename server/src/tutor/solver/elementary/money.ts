import { getExactValue } from '../../math/exact-value';
import { isInteger } from '../../math/rational';
import { createDecimalAnswer } from '../core/answers';
import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import type { MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { getOnlyItem } from '../core/only-item';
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

/** A plural noun or a cent sign after a number. */
const COUNTED_AMOUNT = /(\d+(?:\.\d+)?)(?: ?(¢)| ([a-z]{3,}s)\b)/g;

/** Treats the label of each `amount` as a variable: money times money, or plus a number, is not money. */
function isAmount(text: string, amount: RegExp): boolean {
  const polynomial = readPolynomial(parseCapture(text.replace(amount, '($1*d)')));
  return polynomial?.every((term) => getExponent(term, 'd') === 1) ?? false;
}

/** Arithmetic on counts of one thing, such as "768 cases - 513 cases". */
export function evaluateCountedAmounts(problem: Problem): MethodResult | null {
  const labels = [...problem.text.matchAll(COUNTED_AMOUNT)].map(([, , sign, noun]) => sign ?? noun);
  const label = getOnlyItem([...new Set(labels)]);
  const remainder = label && readMoneyPhrases(problem.text).remainder;
  if (!remainder || !isAmount(remainder, COUNTED_AMOUNT)) return null;
  const expression = parseCapture(remainder.replace(COUNTED_AMOUNT, '$1'));
  const value = readNumeral(expression) ? null : getExactValue(expression);
  // A quotient with a remainder is not a number of things.
  if (!value || (remainder.includes('÷') && !isInteger(value))) return null;
  const result = evaluateForGrade(expression, problem);
  return result && { ...result, answer: createDecimalAnswer(result.derivation, problem, label) };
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
  if (!value || (!isPlainSum && !isAmount(remainder, AMOUNT))) return null;
  const decimalPlaces =
    problem.decimalPlaces ?? (isInteger(value.mul(100)) && operation?.operator !== '÷' ? null : 2);
  const moneyProblem = { ...problem, decimalPlaces };
  const result = evaluateForGrade(expression, moneyProblem);
  return result && { ...result, answer: createAmountAnswer(result.derivation, moneyProblem) };
}

import type { Localized } from '../../learner';
import { PRACTICE_PROMPTS } from '../../locales/expressions/practice-prompts';
import { formatText } from '../../math/format-text';
import type { Area, Generator } from '../core/method';
import { formatSigned, type Random } from '../core/random';
import {
  createUnivariatePolynomial,
  multiplyPolynomials,
  type Polynomial,
} from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';

function createGenerator(prompt: Localized, generateMath: (random: Random) => string): Generator {
  return (random, { language }) => prompt[language].replace('{math}', generateMath(random));
}

function createBinomial(constant: number, leadingCoefficient = 1): Polynomial {
  return createUnivariatePolynomial([constant, leadingCoefficient], 'x');
}

function formatProduct(...factors: Polynomial[]): string {
  return formatText(writePolynomial(multiplyPolynomials(...factors)));
}

function pickCoefficient(random: Random): number {
  return random.pickInteger(2, 9);
}

export const EXPRESSION_GENERATORS: Area['generators'] = {
  'evaluating-expressions': (random, { language }) =>
    PRACTICE_PROMPTS.evaluateAt[language]
      .replace('{math}', `${pickCoefficient(random)}x + ${pickCoefficient(random)}`)
      .replace('{value}', String(pickCoefficient(random))),
  functions: (random, { language }) =>
    PRACTICE_PROMPTS.evaluateFunction[language]
      .replace(
        '{math}',
        `x² ${formatSigned(pickCoefficient(random))}x ${formatSigned(random.pickNonZero(9))}`,
      )
      .replace('{value}', String(random.pickNonZero(4))),
  'like-terms': createGenerator(
    PRACTICE_PROMPTS.simplify,
    (random) =>
      `${pickCoefficient(random)}x + ${pickCoefficient(random)} + ${pickCoefficient(random)}x ${formatSigned(random.pickNonZero(9))}`,
  ),
  'distributive-property': createGenerator(
    PRACTICE_PROMPTS.expand,
    (random) =>
      `${pickCoefficient(random)}(${pickCoefficient(random)}x ${formatSigned(random.pickNonZero(9))})`,
  ),
  'exponent-rules': createGenerator(PRACTICE_PROMPTS.simplify, (random) => {
    const [first, second] = [random.pickInteger(2, 5), random.pickInteger(2, 4)];
    return random.pickItem([
      `(3x^${first})(${pickCoefficient(random)}x^${second})`,
      `(2x^${first})^${second}`,
      `x^${first + second}/x^${second}`,
    ]);
  }),
  'expanding-polynomials': createGenerator(
    PRACTICE_PROMPTS.expand,
    (random) =>
      `(x ${formatSigned(random.pickNonZero(7))})(${formatProduct(createBinomial(random.pickNonZero(7), random.pickInteger(1, 3)))})`,
  ),
  factoring: createGenerator(PRACTICE_PROMPTS.factor, (random) =>
    formatProduct(createBinomial(random.pickNonZero(9)), createBinomial(random.pickNonZero(9))),
  ),
  'polynomial-division': createGenerator(PRACTICE_PROMPTS.calculate, (random) => {
    const divisor = createBinomial(random.pickNonZero(5));
    return `(${formatProduct(divisor, createBinomial(random.pickNonZero(7), random.pickInteger(1, 3)))}) ÷ (${formatProduct(divisor)})`;
  }),
  'rational-expressions': createGenerator(PRACTICE_PROMPTS.simplify, (random) => {
    const common = createBinomial(random.pickNonZero(5));
    return `(${formatProduct(common, createBinomial(random.pickInteger(1, 6)))})/(${formatProduct(common, createBinomial(-random.pickInteger(1, 6)))})`;
  }),
  'radical-expressions': createGenerator(
    PRACTICE_PROMPTS.simplify,
    (random) => `√${random.pickInteger(2, 6) ** 2 * random.pickItem([2, 3, 5, 7])}`,
  ),
  'complex-numbers': createGenerator(
    PRACTICE_PROMPTS.calculate,
    (random) =>
      `(${random.pickInteger(1, 6)} + ${random.pickInteger(2, 5)}i)(${random.pickInteger(1, 6)} - ${random.pickInteger(2, 5)}i)`,
  ),
  logarithms: createGenerator(PRACTICE_PROMPTS.calculate, (random) => {
    const base = random.pickInteger(2, 5);
    return `log_${base}(${base ** random.pickInteger(2, 4)})`;
  }),
};

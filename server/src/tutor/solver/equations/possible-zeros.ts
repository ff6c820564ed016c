import Fraction from 'fraction.js';
import { ZERO_TEXT } from '../../locales/equations/zeros';
import { createNegation, createRational } from '../../math/builders';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { isInteger, isZero } from '../../math/rational';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { getDivisors } from '../polynomials/divisibility';
import { getCoefficients } from '../polynomials/polynomial';
import { readSolvingRequest } from './prose/solving-request';
import { requirePolynomial } from './standard-form';
import { readZeroFunction } from './zeros';

const MAX_CANDIDATE_COUNT = 24;
/** Limits the product of the constant term and the leading coefficient, whose divisors are listed. */
const MAX_COEFFICIENT_PRODUCT = 10n ** 6n;

/** Lists the candidates of the rational root theorem. */
export function listPossibleZeros(problem: Problem): MethodResult | null {
  const request = readSolvingRequest(problem);
  if (
    !request?.hasKeyword('possibleZeros') ||
    !request.hasOnly(['possibleZeros'], ['function', 'statement', 'expression'])
  )
    return null;
  const body = readZeroFunction(request);
  const coefficients = body && getCoefficients(requirePolynomial(body));
  const [constant, leading] = [coefficients?.[0], coefficients?.at(-1)];
  if (
    !coefficients?.every(isInteger) ||
    !constant ||
    !leading ||
    isZero(constant) ||
    constant.n * leading.n > MAX_COEFFICIENT_PRODUCT
  )
    return null;
  const derivation = new Derivation(problem.learner, body);
  const [numerators = [], denominators = []] = (
    [
      [constant, ZERO_TEXT.listNumerators],
      [leading, ZERO_TEXT.listDenominators],
    ] as const
  ).map(([number, text]) => {
    const divisors = getDivisors(number.n);
    derivation.addStep({
      markup: divisors.join(',\\ '),
      claim: divisors.every((divisor) => number.divisible(divisor)),
      text,
      parameters: { number, divisors: divisors.join(', ') },
    });
    return divisors;
  });
  const quotients = denominators.flatMap((denominator) =>
    numerators.map((numerator) => new Fraction(numerator, denominator)),
  );
  const magnitudes = [
    ...new Map(quotients.map((value) => [value.toFraction(), createRational(value)])).values(),
  ];
  if (magnitudes.length > MAX_CANDIDATE_COUNT) return null;
  const markup = magnitudes.map((value) => `\\pm ${formatTex(value)}`).join(',\\allowbreak\\ ');
  derivation.addStep({ markup, text: ZERO_TEXT.listQuotients });
  return {
    derivation,
    topicIds: ['polynomial-equations'],
    answer: {
      values: magnitudes
        .flatMap((value) => [value, createNegation(value)])
        .map((value) => formatAscii(value)),
      text: magnitudes.map((value) => `±${formatText(value)}`).join(', '),
      markup,
    },
  };
}

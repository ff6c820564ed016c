import Fraction from 'fraction.js';
import { DISTRIBUTION_TEXT } from '../../locales/statistics/distributions';
import {
  createDecimal,
  createEquation,
  createPower,
  createProduct,
  createRational,
  createRelation,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Relation } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { roundToPlaces } from '../../math/rational';
import { addFactStep, createCalculation } from '../arithmetic/steps';
import { sumValues } from '../arithmetic/values';
import { Derivation } from '../core/derivation';
import { createFact, createOperation } from '../core/facts';
import type { MethodResult, Problem } from '../core/method';
import { createReadableNumber, roundToSignificantDigits } from '../core/scientific';
import { createRange } from '../factors/primes';
import { addSelectionSteps } from './combinatorics';
import { readBinomialRequest, type BinomialRequest } from './read-binomial';

const MAX_TERM_COUNT = 25;
const SHOWN_DIGIT_COUNT = 4;

function countCombinations(itemCount: number, chosenCount: number): Fraction {
  return createRange(1, chosenCount).reduce(
    (count, index) => count.mul(itemCount - index + 1).div(index),
    new Fraction(1),
  );
}

/** Writes "left = value", or "left ≈ value" when the value is long. */
function createResultRelation(left: Expression, value: Fraction): Relation {
  const rounded = roundToSignificantDigits(value, SHOWN_DIGIT_COUNT);
  return rounded.equals(value)
    ? createEquation(left, createReadableNumber(value))
    : createRelation(left, '≈', createDecimal(rounded));
}

function addTermStep(
  derivation: Derivation,
  { trialCount, probability }: BinomialRequest,
  successCount: number,
): Fraction {
  const failure = probability.neg().add(1);
  const failureCount = trialCount - successCount;
  const wayCount = countCombinations(trialCount, successCount);
  const value = wayCount.mul(probability.pow(successCount)).mul(failure.pow(failureCount));
  const factors = [
    createRational(wayCount),
    createPower(createDecimal(probability), createRational(successCount)),
    createPower(createDecimal(failure), createRational(failureCount)),
  ];
  const claim = createResultRelation(createProduct(factors, 'cross'), value);
  addFactStep(derivation, claim, {
    text: DISTRIBUTION_TEXT.computeTerm,
    parameters: { successCount, failureCount, wayCount },
  });
  return value;
}

function addProbabilitySteps(
  derivation: Derivation,
  request: BinomialRequest,
  counts: number[],
): Fraction {
  const [onlyCount] = counts.length === 1 ? counts : [];
  if (onlyCount !== undefined && onlyCount > 0 && onlyCount < request.trialCount) {
    addSelectionSteps(derivation, request.trialCount, onlyCount, false);
  }
  const terms = counts.map((count) => addTermStep(derivation, request, count));
  const total = sumValues(terms);
  if (terms.length > 1) {
    const { operator, right } = createResultRelation(createRational(0), total);
    const sum = createOperation(
      '+',
      terms.map((term) => createResultRelation(right, term).right),
    );
    derivation.addStep({
      claim: createFact('+', terms, total),
      markup: formatTex(createRelation(sum, operator, right), [right]),
      text: DISTRIBUTION_TEXT.addTerms,
    });
  }
  return total;
}

export function findBinomialProbability(problem: Problem): MethodResult | null {
  const request = readBinomialRequest(problem.text);
  if (!request) return null;
  const { trialCount, probability, successCounts } = request;
  const otherCounts = createRange(0, trialCount).filter((count) => !successCounts.includes(count));
  const usesComplement = otherCounts.length < successCounts.length;
  const counts = usesComplement ? otherCounts : successCounts;
  if (counts.length === 0 || counts.length > MAX_TERM_COUNT) return null;

  const derivation = new Derivation(problem.learner);
  derivation.addStep({
    markup: 'P(X = k) = C(n, k)\\,p^{k}(1 - p)^{n - k}',
    text: usesComplement ? DISTRIBUTION_TEXT.planComplement : DISTRIBUTION_TEXT.stateBinomial,
    parameters: { trialCount, probability: createDecimal(probability), counts: counts.join(', ') },
  });
  const total = addProbabilitySteps(derivation, request, counts);
  const value = usesComplement ? total.neg().add(1) : total;
  const { decimalPlaces } = problem;
  const shown = createResultRelation(
    createCalculation('−', [1, roundToSignificantDigits(total, SHOWN_DIGIT_COUNT)]),
    value,
  );
  if (usesComplement) {
    derivation.addStep({
      claim: createFact('−', [1, total], value),
      markup: formatTex(shown, [shown.right]),
      text: DISTRIBUTION_TEXT.subtractFromOne,
    });
  }

  const result =
    decimalPlaces === null
      ? shown.right
      : createDecimal(roundToPlaces(value, decimalPlaces), decimalPlaces);
  const isExact = getExactValue(result)?.equals(value);
  return {
    derivation,
    topicIds: ['probability', 'combinations'],
    answer: {
      values: [formatAscii(decimalPlaces === null ? createDecimal(value) : result)],
      text: (isExact ? '' : '≈ ') + formatText(result),
      markup: (isExact ? '' : '\\approx ') + formatTex(result),
      isRounded: true,
    },
  };
}

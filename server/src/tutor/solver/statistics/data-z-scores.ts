import { DISTRIBUTION_TEXT } from '../../locales/statistics/distributions';
import {
  createDecimal,
  createDifference,
  createQuotient,
  createRelation,
} from '../../math/builders';
import { isZero } from '../../math/rational';
import { addFactStep } from '../arithmetic/steps';
import { sumValues } from '../arithmetic/values';
import { createListAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { roundExpression } from '../core/round-line';
import { readStatisticsRequest } from './read-statistics';
import { addRootStep, addVarianceSteps } from './spread';

const MAX_SCORED_COUNT = 12;
const DEFAULT_PLACE_COUNT = 2;
const EACH_Z_SCORE =
  /z[- ]?scores? (?:of|for) (?:each(?: of the(?: \d+)?)?|every|all(?: the)?) (?:score|measurement|value|observation|data value)s?/i;

/** Finds the z-score of each value of a data set that is named a sample or a population. */
export function findDataZScores(problem: Problem): MethodResult | null {
  if (!EACH_Z_SCORE.test(problem.text) || !/sample|population/i.test(problem.text)) return null;
  const request = readStatisticsRequest(problem.text.replace(EACH_Z_SCORE, 'standard deviation'));
  if (request?.statistics.length !== 1 || request.values.length > MAX_SCORED_COUNT) return null;
  const { values, isSample } = request;
  const derivation = new Derivation(problem.learner);
  const variance = addVarianceSteps(derivation, values, isSample);
  if (isZero(variance)) return null;
  const deviation = addRootStep(derivation, variance);
  const mean = createDecimal(sumValues(values).div(values.length));
  const scores = values.map((number) => {
    const value = createDecimal(number);
    const quotient = createQuotient(createDifference(value, mean), deviation);
    const score = roundExpression(quotient, problem.decimalPlaces ?? DEFAULT_PLACE_COUNT);
    addFactStep(derivation, createRelation(quotient, '≈', score), {
      text: DISTRIBUTION_TEXT.substituteZScore,
      parameters: { value, mean, deviation },
    });
    return score;
  });
  return {
    derivation,
    topicIds: ['z-scores'],
    answer: { ...createListAnswer(scores, problem.learner.language), isRounded: true },
  };
}

import { DISTRIBUTION_TEXT } from '../../locales/statistics/distributions';
import { STATISTIC_NAMES } from '../../locales/statistics/words';
import { addFactStep } from '../arithmetic/steps';
import { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
import { joinAnswers, labelAnswer } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { createResultAnswer } from './describe-data';
import { hasOnlyBinomialWords, readDistribution } from './read-binomial';
import { addRootStep } from './spread';

type Moment = 'mean' | 'variance' | 'standardDeviation';

const MEAN_NAME = String.raw`(?:mean|expected value)(?:,? μ| E\(x\))?|μ|E\(x\)`;
const VARIANCE_NAME = String.raw`variance(?:,? σ\^2)?|σ\^2|V(?:ar)?\(x\)`;
const DEVIATION_NAME = String.raw`standard deviation(?:,? σ)?|σ|SD\(x\)`;
const NAME_END = String.raw`(?= ?(?:,|and\b|of\b|for\b|if\b|when\b|[.?:]|$))`;
/** The capture groups follow the order of `MOMENTS`. */
const MOMENT_NAME = new RegExp(
  `(?<![a-z])(?:(${MEAN_NAME})|(${VARIANCE_NAME})|(${DEVIATION_NAME}))${NAME_END}`,
  'gi',
);
const MOMENTS: Moment[] = ['mean', 'variance', 'standardDeviation'];

/** Finds the mean, the variance or the standard deviation of a binomial distribution. */
export function findBinomialMoments(problem: Problem): MethodResult | null {
  const distribution = /binomial|[~∼]/i.test(problem.text) ? readDistribution(problem.text) : null;
  if (!distribution) return null;
  const { trialCount, probability, remainder } = distribution;
  const moments = [...remainder.matchAll(MOMENT_NAME)].flatMap(
    (match) => MOMENTS[match.slice(1).findIndex(Boolean)] ?? [],
  );
  const isNested = /\bof the (?:mean|variance|standard)/i.test(remainder);
  if (
    moments.length === 0 ||
    isNested ||
    !hasOnlyBinomialWords(remainder.replace(MOMENT_NAME, ' '))
  )
    return null;

  const derivation = new Derivation(problem.learner);
  const mean = probability.mul(trialCount);
  const failure = probability.neg().add(1);
  const variance = mean.mul(failure);
  if (moments.includes('mean')) {
    addFactStep(derivation, createFact('×', [trialCount, probability], mean), {
      text: DISTRIBUTION_TEXT.findBinomialMean,
    });
  }
  if (moments.some((moment) => moment !== 'mean')) {
    addFactStep(derivation, createFact('×', [trialCount, probability, failure], variance), {
      text: DISTRIBUTION_TEXT.findBinomialVariance,
    });
  }
  const answers = moments.map((moment) => {
    const result =
      moment === 'standardDeviation'
        ? addRootStep(derivation, variance)
        : { mean, variance }[moment];
    return labelAnswer(
      STATISTIC_NAMES[moment][problem.learner.language],
      createResultAnswer(derivation, result, problem),
    );
  });
  return { derivation, topicIds: ['probability'], answer: joinAnswers(answers) };
}

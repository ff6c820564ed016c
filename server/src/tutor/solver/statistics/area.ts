import type { Language } from '../../learner';
import { STATISTIC_NAMES } from '../../locales/statistics/words';
import { withPlainWording } from '../arithmetic/plain-wording';
import type { Area } from '../core/method';
import type { Random } from '../core/random';
import { findBinomialProbability } from './binomial';
import { findBinomialMoments } from './binomial-moments';
import { FACTORIAL_METHOD, SELECTION_METHODS } from './combinatorics';
import { COUNTING_METHODS } from './counting';
import { findDataZScores } from './data-z-scores';
import { describeData } from './describe-data';
import { MISSING_VALUE_METHOD } from './missing-value';
import { evaluateSelections } from './selection-expressions';
import { SPREAD_CONVERSION_METHOD } from './spread-conversion';
import type { Statistic } from './statistic-phrases';
import { WEIGHTED_MEAN_METHOD } from './weighted-mean';
import { findFromZScore, findZScore } from './z-score';

/** Each list sums to 0, and has an integer population standard deviation. */
const DEVIATION_LISTS = [
  [-1, 3, 0, -3, 1],
  [1, -7, 7, -1],
  [6, -2, 0, 2, -6],
  [-1, 4, -3, -1, 0, 2, -1, 0],
];

function askForStatistic(statistic: Statistic, random: Random, language: Language): string {
  const center = random.pickInteger(8, 30);
  const list = random
    .pickItem(DEVIATION_LISTS)
    .map((deviation) => center + deviation)
    .join(', ');
  const name = STATISTIC_NAMES[statistic][language].toLowerCase();
  const isSpread = statistic === 'standardDeviation';
  return {
    en: `Find the ${isSpread ? 'population ' : ''}${name} of ${list}`,
    es: `Halla ${statistic === 'range' ? 'el' : 'la'} ${name}${isSpread ? ' poblacional' : ''} de ${list}`,
    zh: `求 ${list} 的${name}`,
    hi: `${name} ज्ञात कीजिए: ${list}`,
  }[language];
}

export const STATISTICS_AREA: Area = {
  lineMethods: [FACTORIAL_METHOD],
  textMethods: [
    describeData,
    MISSING_VALUE_METHOD,
    findDataZScores,
    findFromZScore,
    SPREAD_CONVERSION_METHOD,
    findZScore,
    findBinomialProbability,
    findBinomialMoments,
    ...withPlainWording(SELECTION_METHODS),
    evaluateSelections,
    ...COUNTING_METHODS,
    WEIGHTED_MEAN_METHOD,
  ],
  generators: {
    'mean-median-mode': (random, { language }) =>
      askForStatistic(random.pickItem(['mean', 'median']), random, language),
    'range-and-quartiles': (random, { language }) => askForStatistic('range', random, language),
    'standard-deviation': (random, { language }) =>
      askForStatistic('standardDeviation', random, language),
    'z-scores'(random, { language }) {
      const [mean, deviation] = [5 * random.pickInteger(10, 16), 2 * random.pickInteger(2, 5)];
      const given = `x = ${mean + (deviation * random.pickNonZero(5)) / 2}, μ = ${mean}, σ = ${deviation}`;
      return {
        en: `Find the z-score: ${given}`,
        es: `Halla la puntuación z: ${given}`,
        zh: `求 z 分数：${given}`,
        hi: `z-स्कोर ज्ञात कीजिए: ${given}`,
      }[language];
    },
    combinations: (random) =>
      `${random.pickItem(['C', 'P'])}(${random.pickInteger(5, 10)}, ${random.pickInteger(2, 3)})`,
    probability(random, { language }) {
      const trialCount = random.pickInteger(3, 4);
      const given = `n = ${trialCount}, p = 0.${random.pickInteger(1, 5)}`;
      const event = `P(X = ${random.pickInteger(1, trialCount - 1)})`;
      return {
        en: `For a binomial distribution with ${given}, find ${event}`,
        es: `Para una distribución binomial con ${given}, halla ${event}`,
        zh: `二项分布中 ${given}，求 ${event}`,
        hi: `द्विपद बंटन में ${given} है। ${event} ज्ञात कीजिए`,
      }[language];
    },
  },
};

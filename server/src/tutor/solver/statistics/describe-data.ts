import Fraction from 'fraction.js';
import { NONE_WORD } from '../../locales/factors/words';
import { DATA_KINDS, STATISTIC_NAMES } from '../../locales/statistics/words';
import { createDecimal } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import type { TopicId } from '../../topics/topic-catalog';
import { hasOpenList } from '../arithmetic/open-list';
import { createDecimalAnswer, type Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { createMoneyAnswer } from '../percents/amounts';
import { addMeanSteps, addMedianSteps, addModeSteps } from './center';
import { readStatisticsRequest, type StatisticsRequest } from './read-statistics';
import {
  addAbsoluteDeviationSteps,
  addExtremeStep,
  addInterquartileSteps,
  addMidrangeSteps,
  addQuartileSteps,
  addRangeSteps,
  addRootStep,
  addVarianceSteps,
} from './spread';
import type { Statistic } from './statistic-phrases';

type Calculation = (
  derivation: Derivation,
  request: StatisticsRequest,
) => (Fraction | Expression)[];

function addAllQuartileSteps(derivation: Derivation, values: Fraction[]): Fraction[] {
  const median = addMedianSteps(derivation, values);
  return [
    addQuartileSteps(derivation, values, 'lower'),
    median,
    addQuartileSteps(derivation, values, 'upper'),
  ];
}

const CALCULATIONS: Record<Statistic, [TopicId, Calculation]> = {
  mean: ['mean-median-mode', (derivation, { values }) => [addMeanSteps(derivation, values)]],
  median: ['mean-median-mode', (derivation, { values }) => [addMedianSteps(derivation, values)]],
  mode: ['mean-median-mode', (derivation, { values }) => addModeSteps(derivation, values)],
  range: ['range-and-quartiles', (derivation, { values }) => [addRangeSteps(derivation, values)]],
  minimum: [
    'range-and-quartiles',
    (derivation, { values }) => [addExtremeStep(derivation, values)[0]],
  ],
  maximum: [
    'range-and-quartiles',
    (derivation, { values }) => [addExtremeStep(derivation, values)[1]],
  ],
  midrange: [
    'range-and-quartiles',
    (derivation, { values }) => [addMidrangeSteps(derivation, values)],
  ],
  lowerQuartile: [
    'range-and-quartiles',
    (derivation, { values }) => [addQuartileSteps(derivation, values, 'lower')],
  ],
  upperQuartile: [
    'range-and-quartiles',
    (derivation, { values }) => [addQuartileSteps(derivation, values, 'upper')],
  ],
  quartiles: [
    'range-and-quartiles',
    (derivation, { values }) => addAllQuartileSteps(derivation, values),
  ],
  summary: [
    'range-and-quartiles',
    (derivation, { values }) => {
      const [min, max] = addExtremeStep(derivation, values);
      return [min, ...addAllQuartileSteps(derivation, values), max];
    },
  ],
  interquartileRange: [
    'range-and-quartiles',
    (derivation, { values }) => [addInterquartileSteps(derivation, values)],
  ],
  absoluteDeviation: [
    'range-and-quartiles',
    (derivation, { values }) => [addAbsoluteDeviationSteps(derivation, values)],
  ],
  variance: [
    'standard-deviation',
    (derivation, { values, isSample }) => [addVarianceSteps(derivation, values, isSample)],
  ],
  standardDeviation: [
    'standard-deviation',
    (derivation, { values, isSample }) => [
      addRootStep(derivation, addVarianceSteps(derivation, values, isSample)),
    ],
  ],
};

/** Rounds in a chain of its own, because one solution may have several results. */
export function createResultAnswer(
  derivation: Derivation,
  result: Fraction | Expression,
  problem: Problem,
  isMoney = false,
): Answer {
  const line = result instanceof Fraction ? createDecimal(result) : result;
  const rounding = new Derivation(problem.learner, line);
  const answer = (isMoney ? createMoneyAnswer : createDecimalAnswer)(rounding, problem);
  for (const step of rounding.steps) derivation.addStep({ ...step, comparedLine: line });
  return answer;
}

/** Variance and standard deviation repeat the steps of the mean and of each other. */
function removeRepeatedSteps({ steps }: Derivation): void {
  const keys = steps.map(({ text, claim, markup }) =>
    [text.en[0], markup, typeof claim === 'object' && formatTex(claim)].join(),
  );
  steps.splice(
    0,
    steps.length,
    ...steps.filter((_step, index) => keys.indexOf(keys[index] ?? '') === index),
  );
}

export function describeData(problem: Problem): MethodResult | null {
  const request = readStatisticsRequest(problem.text);
  if (!request || hasOpenList(problem)) return null;
  const { language } = problem.learner;
  const derivation = new Derivation(problem.learner);
  const isMoney = problem.text.includes('$');
  const percentSign = /%[,;]/.test(problem.text) ? '%' : '';
  const results = request.statistics.map((statistic) => {
    const [topicId, calculate] = CALCULATIONS[statistic];
    const answers = calculate(derivation, request).map((result) =>
      createResultAnswer(derivation, result, problem, isMoney && statistic !== 'variance'),
    );
    const kind = DATA_KINDS[request.isSample ? 'sample' : 'population'][language];
    const label =
      STATISTIC_NAMES[statistic][language] + (topicId === 'standard-deviation' ? ` (${kind})` : '');
    const sign = statistic === 'variance' ? '' : percentSign;
    const text = answers.map((answer) => answer.text + sign).join(', ') || NONE_WORD[language];
    return { topicId, values: answers.flatMap(({ values }) => values), text: `${label}: ${text}` };
  });
  removeRepeatedSteps(derivation);
  return {
    derivation,
    topicIds: results.map(({ topicId }) => topicId),
    answer: {
      values: results.flatMap(({ values }) => values),
      text: results.map(({ text }) => text).join('; '),
      markup: null,
      isRounded: true,
    },
  };
}

import { DISTRIBUTION_TEXT } from '../../locales/statistics/distributions';
import {
  createDecimal,
  createDifference,
  createProduct,
  createQuotient,
  createSum,
} from '../../math/builders';
import { createDecimalAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { readNumeralText } from '../core/number-list';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction, foldAccents } from '../core/phrases';
import { extractRoundingRequest } from '../core/rounding-request';
import { addEvaluationSteps } from '../percents/percent-steps';
import { removeSharedUnit } from '../units/quantity';
import { createLabelPattern, extractNumbers } from './labelled-numbers';

const Z_SCORE = new RegExp(
  [
    'z[- ]?(?:score|value)s?|standard(?:ized)? scores?|standardi[sz]e\\b',
    '(?<=find |calculate |compute )z(?= (?:if|when|for|given)\\b)',
    '(?:puntuacion|puntaje|valor) z|z ?分数|标准分|z[- ]स्कोर',
  ].join('|'),
  'i',
);
/** X ~ N(μ, σ) is not read, because books differ on whether the second number is σ or σ². */
const DISTRIBUTION_PATTERNS = [
  createLabelPattern('mean|average|m(?= ?=)|mu|μ|media|平均数|平均值|均值|माध्य'),
  createLabelPattern(
    'standard deviation|std dev|sd|sigma|σ|s|desviacion estandar|desviacion tipica|标准差|मानक विचलन',
  ),
];
/** A z-score that is given belongs to the inverse problem. */
const GIVEN_Z_SCORE = new RegExp(
  String.raw`(?:has|with|given|whose) (?:an? )?(?:${Z_SCORE.source})|(?:${Z_SCORE.source}) ?(?:is|=) ?-?\d`,
  'i',
);
const VALUE_PATTERN = createLabelPattern('x|score|value|raw score|measurement|observation');
const Z_SCORE_PATTERN = createLabelPattern(`${Z_SCORE.source}|z`);
const VALUE_QUESTION =
  /(?:find|what is|what|which) (?:the )?(?:value of x|x[- ]value|raw score|data value|x|value|score)(?![a-z]| ?=| of)|(?:halla|calcula) (?:el valor de )?x(?! ?=)|求 ?x(?! ?=)|x (?:का मान )?ज्ञात/i;
const readPhrases = createPhraseReader([
  createInstruction(
    `a, an, for, when, where, has, in, to, that, corresponding, corresponds, normal, distribution, data, set, test,
     exam, population, sample, suppose, we, have, are, normally,
     distributed, random, variable, convert, measurement, observation, score, scores, x, para, con, y, una, 的, 为, के लिए, जब, हो`,
  ),
]);

/** "Heights of women are normally distributed with": the subject only names the data. */
const SUBJECT =
  /^[a-z' -]+? (?=(?:is|are) (?:approximately )?normally distributed|(?:has|have) an? (?:normal distribution|mean))/i;

function getRequestText({ sourceText }: Problem): string {
  return removeSharedUnit(
    foldAccents(sourceText)
      .replace(SUBJECT, '')
      .replace(/\bapproximately /i, ''),
  );
}

export function findZScore(problem: Problem): MethodResult | null {
  const text = getRequestText(problem);
  if (!Z_SCORE.test(text)) return null;
  if (GIVEN_Z_SCORE.test(text)) return null;
  const { values, remainder } = extractNumbers(
    extractRoundingRequest(text).remainder.replace(Z_SCORE, ' '),
    [...DISTRIBUTION_PATTERNS, VALUE_PATTERN],
  );
  const [mean, deviation, labelledValue] = values;
  const rest = readPhrases(remainder.replace(/\?/g, ' ')).remainder;
  const value = labelledValue ?? readNumeralText(rest)?.value;
  const asksForValue = /(?:find|what is|what) (?:the )?(?:x|value|score|raw)/i.test(text);
  if (!mean || !deviation?.gt(0) || !value || (labelledValue && rest) || asksForValue) return null;

  const derivation = new Derivation(problem.learner);
  const [valueNode, meanNode, deviationNode] = [
    createDecimal(value),
    createDecimal(mean),
    createDecimal(deviation),
  ];
  derivation.addStep({
    markup: 'z = \\frac{x - \\mu}{\\sigma}',
    text: DISTRIBUTION_TEXT.stateZScore,
  });
  addEvaluationSteps(
    derivation,
    createQuotient(createDifference(valueNode, meanNode), deviationNode),
    {
      text: DISTRIBUTION_TEXT.substituteZScore,
      parameters: { value: valueNode, mean: meanNode, deviation: deviationNode },
    },
  );
  return { derivation, topicIds: ['z-scores'], answer: createDecimalAnswer(derivation, problem) };
}

/** Finds the value x = μ + zσ that has a given z-score. */
export function findValueFromZScore(problem: Problem): MethodResult | null {
  const text = getRequestText(problem);
  if (!VALUE_QUESTION.test(text)) return null;
  const { values, remainder } = extractNumbers(
    extractRoundingRequest(text).remainder.replace(VALUE_QUESTION, ' '),
    [Z_SCORE_PATTERN, ...DISTRIBUTION_PATTERNS],
  );
  const [zScore, mean, deviation] = values;
  const hasOtherWords = readPhrases(remainder.replace(/\?/g, ' ')).remainder !== '';
  if (!zScore || !mean || !deviation?.gt(0) || hasOtherWords || text.includes('%')) return null;

  const derivation = new Derivation(problem.learner);
  const parameters = {
    zScore: createDecimal(zScore),
    mean: createDecimal(mean),
    deviation: createDecimal(deviation),
  };
  derivation.addStep({ markup: 'x = \\mu + z\\sigma', text: DISTRIBUTION_TEXT.stateValueFormula });
  addEvaluationSteps(
    derivation,
    createSum([parameters.mean, createProduct([parameters.zScore, parameters.deviation], 'dot')]),
    { text: DISTRIBUTION_TEXT.substituteValueFormula, parameters },
  );
  return { derivation, topicIds: ['z-scores'], answer: createDecimalAnswer(derivation, problem) };
}

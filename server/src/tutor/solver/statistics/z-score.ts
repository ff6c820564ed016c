import { DISTRIBUTION_TEXT } from '../../locales/statistics/distributions';
import {
  createDecimal,
  createDifference,
  createProduct,
  createQuotient,
  createSum,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { isNumber } from '../../math/tree';
import { createDecimalAnswer, type Answer } from '../core/answers';
import { Derivation, type StepContent } from '../core/derivation';
import { joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { NUMERAL_SOURCE, readNumberList } from '../core/number-list';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction, foldAccents } from '../core/phrases';
import { extractRoundingRequest } from '../core/rounding-request';
import { addEvaluationSteps } from '../percents/percent-steps';
import { removeSharedUnit } from '../units/quantity';
import { createLabelPattern, extractNumbers } from './labelled-numbers';
import { addRootStep } from './spread';

type Unknown = 'value' | 'mean' | 'deviation';

const Z_SCORE = new RegExp(
  [
    'z[- ]?(?:score|value)s?|standard(?:ized)? scores?|standardi[sz]e\\b',
    '(?<=find |calculate |compute )z(?=[:.]| (?:if|when|for|given)\\b)',
    '(?:puntuacion|puntaje|valor) z|z ?分数|标准分|z[- ]स्कोर',
  ].join('|'),
  'i',
);
const MEAN_NAMES = 'mean|average|mu|μ|media|平均数|平均值|均值|माध्य';
const DEVIATION_NAMES =
  'standard deviation|std dev|sd|sigma|σ|desviacion estandar|desviacion tipica|标准差|मानक विचलन';
const MEAN_PATTERN = createLabelPattern(
  String.raw`${MEAN_NAMES}|m(?= ?=)|x̄|\\(?:bar|overline)\{x\}`,
);
const VARIANCE_PATTERN = createLabelPattern(String.raw`variance(?: [σs]\^2)?|[σs]\^2`);
const DEVIATION_PATTERN = createLabelPattern(`${DEVIATION_NAMES}|s`);
const VALUE_PATTERN = createLabelPattern('x|score|value|raw score|measurement|observation');
const Z_SCORE_PATTERN = createLabelPattern(`${Z_SCORE.source}|z`);

/** Only N(μ, σ²) with a written square is read, because books differ on what N(50, 9) means. */
const NORMAL_DISTRIBUTION = new RegExp(
  String.raw`(?:x ?[~∼] ?)?\bN ?\((?:μ ?= ?)?(${NUMERAL_SOURCE}), ?(?:σ ?= ?([\d.]+)|([\d.]+)\^2)\)`,
  'i',
);
const DISTANCE = new RegExp(
  String.raw`(?:that )?(?:is |lies )?(${NUMERAL_SOURCE}) standard deviations? (?:above|to the right of|(below|to the left of)) the mean`,
  'i',
);
const DISTANCE_QUESTION =
  /how many standard deviations (?:(?:away )?from the mean is (\S+?)\b(?![.]\d)|is (\S+) (?:away )?from the mean)/i;
const VALUE_LIST = new RegExp(
  String.raw`x ?= ?${NUMERAL_SOURCE}(?:(?:,|,? and) (?:x ?= ?)?${NUMERAL_SOURCE})+`,
  'i',
);
/** A z-score that is given belongs to the inverse problem. */
const GIVEN_Z_SCORE = new RegExp(
  String.raw`(?:has|with|given|whose) (?:an? )?(?:${Z_SCORE.source})|(?:${Z_SCORE.source}) ?(?:is|=) ?-?\d`,
  'i',
);
const MAX_SCORE_COUNT = 6;

const ASK = '(?:find|calculate|compute|determine|what is|what|which) (?:the )?';
const VALUE_QUESTION = new RegExp(
  String.raw`${ASK}(?:value of x|x[- ]value|raw score|data value|x|value|score)(?: \(x[- ]value\))?(?![a-z]| ?=| of)|(?:halla|calcula) (?:el valor de )?x(?! ?=)|求 ?x(?! ?=)|x (?:का मान )?ज्ञात`,
  'i',
);
const MEAN_QUESTION = new RegExp(`${ASK}(?:population )?(?:${MEAN_NAMES})(?: μ)?`, 'i');
const DEVIATION_QUESTION = new RegExp(`${ASK}(?:population )?(?:${DEVIATION_NAMES})(?: σ)?`, 'i');
const UNKNOWN_QUESTIONS: [Unknown, RegExp][] = [
  ['value', VALUE_QUESTION],
  ['mean', MEAN_QUESTION],
  ['deviation', DEVIATION_QUESTION],
];

const readPhrases = createPhraseReader([
  createInstruction(
    `a, an, for, when, where, has, in, to, that, corresponding, corresponds, correspond, normal,
    distribution, data, set, test, exam, population, sample, suppose, assume, consider, we, have, are,
    normally, distributed, random, variable, convert, transform, into, from, measurement, observation,
    observations, score, scores, raw, x, z-scores, z-score, para, con, y, una, 的, 为, के लिए, जब, हो`,
  ),
]);

/** "Heights of women are normally distributed with": the subject only names the data. */
const SUBJECT =
  /^[a-z' -]+? (?=(?:is|are) (?:approximately )?normally distributed|(?:has|have) an? (?:normal distribution|mean))/i;

/** Returns the request with its givens in the labelled form that `extractNumbers` reads. */
function getRequestText({ sourceText }: Problem): string {
  const text = foldAccents(sourceText)
    .replace(SUBJECT, '')
    .replace(/\bapproximately /i, '')
    .replace(NORMAL_DISTRIBUTION, 'μ = $1, σ = $2$3')
    .replace(
      DISTANCE,
      (_words, size: string, below?: string) => `has z = ${below ? '-' : ''}${size}`,
    )
    .replace(DISTANCE_QUESTION, 'z-score of x = $1$2');
  return extractRoundingRequest(removeSharedUnit(text)).remainder.replace(/\?/g, ' ');
}

interface Givens {
  mean?: Expression;
  deviation?: Expression;
  zScore?: Expression;
  values: Expression[];
}

/** Reads the givens of `text`, which must have no other content. A variance adds the step for its root. */
function readGivens(derivation: Derivation, text: string): Givens | null {
  const list = VALUE_LIST.exec(text)?.[0];
  const { values, remainder } = extractNumbers(list ? text.replace(list, ' ') : text, [
    Z_SCORE_PATTERN,
    MEAN_PATTERN,
    VARIANCE_PATTERN,
    DEVIATION_PATTERN,
    VALUE_PATTERN,
  ]);
  const [, , variance, deviationValue] = values;
  const [zScore, mean, , deviation, value] = values.map((given) => given && createDecimal(given));
  const rest = readPhrases(remainder).remainder;
  const sources = [list, value, rest].filter(Boolean);
  const listed = list || rest ? readNumberList(list?.replace(/x ?= ?/gi, '') ?? rest) : [];
  if (!listed || listed.length > MAX_SCORE_COUNT || sources.length > 1) return null;
  if ((variance && deviation) || (variance ?? deviationValue)?.lte(0)) return null;
  return {
    mean,
    deviation: variance ? addRootStep(derivation, variance) : deviation,
    zScore,
    values: value ? [value] : listed.map(({ node }) => node),
  };
}

function addFormulaValue(
  derivation: Derivation,
  expression: Expression,
  content: StepContent,
  problem: Problem,
): Answer {
  if (getExactValue(expression)) addEvaluationSteps(derivation, expression, content);
  else derivation.addStep({ ...content, line: expression, relation: 'start' });
  return createDecimalAnswer(derivation, problem);
}

/** Finds z = (x − μ)/σ for one value or for several. */
export function findZScore(problem: Problem): MethodResult | null {
  const { sourceText } = problem;
  if (!Z_SCORE.test(sourceText) && !DISTANCE_QUESTION.test(sourceText)) return null;
  const text = getRequestText(problem);
  if (
    GIVEN_Z_SCORE.test(text) ||
    /(?:find|what is|what) (?:the )?(?:x|value|score|raw)/i.test(text)
  )
    return null;
  const derivation = new Derivation(problem.learner);
  const givens = readGivens(derivation, text.replace(Z_SCORE, ' '));
  const { mean, deviation, zScore, values = [] } = givens ?? {};
  if (!mean || !deviation || zScore || values.length === 0) return null;

  derivation.addStep({
    markup: 'z = \\frac{x - \\mu}{\\sigma}',
    text: DISTRIBUTION_TEXT.stateZScore,
  });
  const answers = values.map((value) =>
    addFormulaValue(
      derivation,
      createQuotient(createDifference(value, mean), deviation),
      { text: DISTRIBUTION_TEXT.substituteZScore, parameters: { value, mean, deviation } },
      problem,
    ),
  );
  return { derivation, topicIds: ['z-scores'], answer: joinAnswers(answers) };
}

/** Returns the formula for the one unknown among x, μ and σ, and its right side with the givens. */
function solveFormula(
  unknown: Unknown,
  { mean, deviation, zScore, values }: Givens,
): [formula: string, expression: Expression] | null {
  const [value, otherValue] = values;
  if (!zScore || otherValue) return null;
  const distance = deviation && createProduct([zScore, deviation], 'dot');
  if (unknown === 'value' && mean && distance && !value)
    return ['x = \\mu + z\\sigma', createSum([mean, distance])];
  if (unknown === 'mean' && value && distance && !mean)
    return ['\\mu = x - z\\sigma', createDifference(value, distance)];
  if (unknown !== 'deviation' || !value || !mean || deviation) return null;
  const quotient = createQuotient(createDifference(value, mean), zScore);
  return !isNumber(zScore, 0) && getExactValue(quotient)?.gt(0)
    ? ['\\sigma = \\frac{x - \\mu}{z}', quotient]
    : null;
}

/** Finds the value, the mean or the standard deviation that gives a stated z-score. */
export function findFromZScore(problem: Problem): MethodResult | null {
  if (!/z|standard/i.test(problem.text) || problem.text.includes('%')) return null;
  const text = getRequestText(problem);
  const [unknown, question] = UNKNOWN_QUESTIONS.find(([, pattern]) => pattern.test(text)) ?? [];
  if (!unknown || !question) return null;
  const derivation = new Derivation(problem.learner);
  const givens = readGivens(derivation, text.replace(question, ' '));
  const [markup, expression] = (givens && solveFormula(unknown, givens)) ?? [];
  if (!expression) return null;

  derivation.addStep({ markup, text: DISTRIBUTION_TEXT.rearrangeZScore });
  const content = { text: DISTRIBUTION_TEXT.substituteGivens, parameters: { expression } };
  const answer = addFormulaValue(derivation, expression, content, problem);
  return { derivation, topicIds: ['z-scores'], answer };
}

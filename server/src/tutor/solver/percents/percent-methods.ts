import { PERCENT_TEXT } from '../../locales/percents/percents';
import { CHANGE_WORDS } from '../../locales/percents/words';
import { createCall } from '../../math/builders';
import { isNegative, isZero } from '../../math/rational';
import { createCalculation } from '../arithmetic/steps';
import { inlineTrailingOperand } from '../arithmetic/trailing-operand';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import type { TextMethod } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { createTemplateMethod } from '../core/template';
import { findQuantities, removeSharedUnit } from '../units/quantity';
import { parseUnit } from '../units/read-unit';
import { formatUnit, isSameUnit } from '../units/unit';
import { createAmountAnswer, parseAmount } from './amounts';
import {
  addChangeSteps,
  addEvaluationSteps,
  addPartSteps,
  createPercentBar,
  findPercent,
  showOnLastStep,
} from './percent-steps';

const MAX_DECREASE_PERCENT = 100;

const WHAT = '(?:what(?: number| amount| value)?|which number|how much|[_?x])';
const IS = '(?:is|=|equals)';
const WHAT_PERCENT = '(?:what (?:per\\s?cent(?:age)?|%)|[_?x]%)';

const PART_METHOD = createTemplateMethod(
  [
    `(?:${WHAT} ${IS} )?{points}% (?:of|del?) {whole}(?: is(?: ${WHAT})?)?`,
    '(?:an? )?(?:(?<discount>discount)|tax|vat|tip|commission|mark-?up) of {points}% on {whole}',
    '(?:an? )?{points}% (?:(?<discount>discount)|tax|vat|tip|commission|mark-?up) on {whole}',
    '{whole}(?:的| का ){points}%',
  ],
  (captures, problem) => {
    const points = parseNumeral(captures.points);
    if (captures.discount && points.value.gt(MAX_DECREASE_PERCENT)) return null;
    const derivation = new Derivation(problem.learner);
    addPartSteps(derivation, points, parseAmount(captures.whole));
    return { derivation, topicIds: ['percents'], answer: createAmountAnswer(derivation, problem) };
  },
);

const PERCENT_METHOD = createTemplateMethod(
  [
    `{part} ${IS} ${WHAT_PERCENT} of {whole}`,
    '(?:answer )?with a percent(?:age)? {part} is [_?] of {whole}',
    `${WHAT_PERCENT} of {whole} ${IS} {part}`,
    `${WHAT_PERCENT} is {part} (?:out )?of {whole}`,
    '(?:write |express )?{part}(?: parts)? out of {whole} (?:as a|is what|in) percent(?:age)?',
    '(?:write |express )?{part} as a percent(?:age)? of {whole}',
    '(?:(?:write|express) as a )?percent(?:age)?: {part} out of {whole}',
    '(?:write|express|convert) (?:the ratio )?{part}(?: to |\\s?:\\s?){whole} (?:as|to|into) a percent(?:age)?',
    'que (?:porcentaje|tanto por ciento) de {whole} (?:es|son|representa) {part}',
    'que (?:porcentaje|tanto por ciento) (?:es|son|representa) {part} de {whole}',
    '{part}[是占]{whole}的百分之(?:几|多少)',
    '{whole} का (?:कितना|कितने) प्रतिशत {part} है',
    '{part} {whole} का (?:कितना|कितने) प्रतिशत है',
  ],
  (captures, problem) =>
    findPercent(
      new Derivation(problem.learner),
      parseAmount(captures.part),
      parseAmount(captures.whole),
      problem,
    ),
);

const WHOLE = '(?:number|total|amount|(?:whole )?quantity|whole)';

const WHOLE_METHOD = createTemplateMethod(
  [
    `{part} ${IS} {points}% of ${WHAT}`,
    `{points}% of ${WHAT} ${IS} {part}`,
    'of what number is {part} {points}%',
    `(?:if )?{points}% of (?:a|the) ${WHOLE} is {part} (?:what is|find) (?:the|that) ${WHOLE}`,
    `${WHOLE} if {points}% of (?:it|(?:a|the) ${WHOLE}) is {part}`,
    `${WHOLE} (?:of which|whose) {points}% is {part}`,
    '{part} es el {points}% de que numero',
    '(?:si el )?{points}% de un numero es {part} (?:cual es|halla) (?:el|ese) numero',
    '[1一]个数的{points}%是{part}(?: )?求?这个数',
    'किस संख्या का {points}% {part} है',
  ],
  (captures, problem) => {
    const [points, part] = [parseNumeral(captures.points), parseAmount(captures.part)];
    if (isZero(points.value)) return null;
    const whole = part.value.div(points.value).mul(100);
    const percent = createCall('percent', points.node);
    const derivation = new Derivation(problem.learner);
    addEvaluationSteps(derivation, createOperation('÷', [part.node, percent]), {
      text: PERCENT_TEXT.setUpWhole,
      parameters: { percent, part: part.node },
      diagram: createPercentBar(points.value, whole, 'whole'),
    });
    showOnLastStep(derivation, createPercentBar(points.value, whole, null));
    return { derivation, topicIds: ['percents'], answer: createAmountAnswer(derivation, problem) };
  },
);

/** The capture `decrease` is set when the amount goes down. */
const ADJUSTMENT_METHOD = createTemplateMethod(
  [
    '(?:increase|(?<decrease>decrease|reduce)) {whole} by {points}%',
    '{whole} (?:increased|(?<decrease>decreased|reduced|discounted)) by {points}%',
    `(?:${WHAT} ${IS} )?{points}% (?:more than|(?<decrease>less than|off(?: of)?)) {whole}`,
    '(?:aumenta|(?<decrease>disminuye|reduce)) {whole} (?:en )?(?:un )?{points}%',
    '{whole}(?:增加|(?<decrease>减少)){points}%后?',
    '比{whole}(?:多|(?<decrease>少)){points}%的数',
    '{whole} (?:को|में) {points}% (?:बढ़ाइए|की वृद्धि|(?<decrease>घटाइए|की कमी))',
  ],
  (captures, problem) => {
    const [points, whole] = [parseNumeral(captures.points), parseAmount(captures.whole)];
    if (isNegative(points.value) || isNegative(whole.value)) return null;
    if (captures.decrease && points.value.gt(MAX_DECREASE_PERCENT)) return null;
    const derivation = new Derivation(problem.learner);
    addChangeSteps(
      derivation,
      whole,
      addPartSteps(derivation, points, whole),
      Boolean(captures.decrease),
    );
    return { derivation, topicIds: ['percents'], answer: createAmountAnswer(derivation, problem) };
  },
);

const KIND =
  '(?<kind>increase|decrease|change|aumento|disminucion|cambio|variacion|वृद्धि|कमी|परिवर्तन)';
const PERCENT_CHANGE = String.raw`per\s?cent(?:age)? (?:of )?(?:increase or (?:percent )?decrease|${KIND})`;
const VALUE = String.raw`(?: (?:amount|value|price|number|quantity))?(?: is| was|\s?=)?`;
const BEFORE = `(?:original|old|initial)${VALUE}`;
const AFTER = `(?:new|final)${VALUE}`;
/** Words without a number, which only say what changes. */
const STORY = String.raw`(?:(?:[a-z'’,.\s]|\b1\s)+\s)?`;
const DIRECTIONS: Record<string, number> = {
  increase: 1,
  aumento: 1,
  वृद्धि: 1,
  增加: 1,
  增长: 1,
  decrease: -1,
  disminucion: -1,
  कमी: -1,
  减少: -1,
};

const CHANGE_METHOD = createTemplateMethod(
  [
    `${PERCENT_CHANGE} (?:from )?{original} to {final}`,
    `${PERCENT_CHANGE} ${BEFORE} {original} (?:and )?${AFTER} {final}`,
    `${PERCENT_CHANGE} (?:when|if) {original} (?:becomes|(?:is )?(?:increase[sd]|decrease[sd]|reduced|raised|change[sd]|rises|falls) to) {final}`,
    `${PERCENT_CHANGE} ${STORY}from {original} to {final}`,
    `${STORY}from {original} to {final} (?:(?:what is|what was|find) the )?${PERCENT_CHANGE}`,
    `${STORY}to {final} from {original} (?:(?:what is|what was|find) the )?${PERCENT_CHANGE}`,
    `(?:porcentaje de )?${KIND} (?:porcentual )?de {original} a {final}`,
    '从{original}(?<kind>增加|增长|减少)到{final}(?: )?(?:增加|增长|减少)了百分之(?:几|多少)',
    `{original} से {final} (?:तक |में )?प्रतिशत ${KIND}`,
  ],
  (captures, problem) => {
    const [original, final] = [parseAmount(captures.original), parseAmount(captures.final)];
    const difference = final.value.sub(original.value);
    // "Increase or decrease" leaves the direction to the numbers.
    const direction = captures.kind
      ? DIRECTIONS[captures.kind.toLowerCase()]
      : Number(difference.s);
    if (original.value.lte(0) || isZero(difference)) return null;
    if (direction && direction !== Number(difference.s)) return null;

    const derivation = new Derivation(problem.learner);
    // A decrease is reported as a positive amount, and a change keeps its sign.
    const operands =
      direction === -1 ? [original.value, final.value] : [final.value, original.value];
    const change = addEvaluationSteps(derivation, createCalculation('−', operands), {
      text: PERCENT_TEXT.findChange,
      parameters: { original: original.node, final: final.node },
    });
    const result = findPercent(derivation, change, original, problem);
    const word =
      CHANGE_WORDS[isNegative(difference) ? 'decrease' : 'increase'][problem.learner.language];
    if (!result?.answer) return null;
    return { ...result, answer: { ...result.answer, text: `${result.answer.text} (${word})` } };
  },
);

/** In "30% of n is 18. What is n?" the letter only names the unknown. */
const NAMED_UNKNOWN =
  /^(.*% of )([a-z])\b(?: [a-z]+(?= is))?(.*)[.,] (?:what is|find) (?:the value of )?\2$/i;
const PERCENT_WORD = /%|per ?cent|porcent|por ciento|百分|प्रतिशत/i;
const HEADING_WORD =
  'find|the|each|of|a|an|and|or|to|missing|number|whole|part|base|amount|rate|percent|percentage|write|solve|use|using|translate|equation|answer|question|problem';
/** A heading before a question that is complete by itself, and a way to work that the steps replace. */
const HEADING = new RegExp(
  [
    String.raw`^(?:(?:${HEADING_WORD}) )*(?:${HEADING_WORD})[.:] (?=.*(?:\bwhat\b|[_?]))`,
    '^percent of (?:the|each|a) number[.:] ',
    '^use (?:mental math|a multiplier|a decimal|a fraction|an? (?:percent )?equation) to (?:find |calculate )?',
  ].join('|'),
  'i',
);
const BLANK_WITH_UNIT = / = _ ([a-z]+)$/i;

/** Lets `method` read amounts that share one unit, as in "25% of 8 m", and keeps it in an amount found. */
function acceptUnit(method: TextMethod): TextMethod {
  return (problem) => {
    if (!PERCENT_WORD.test(problem.text)) return null;
    const text = problem.text.replace(HEADING, '').replace(NAMED_UNKNOWN, '$1what$3');
    const [unit] = findQuantities(text)
      .map((quantity) => quantity.unit)
      .filter(({ length }) => length > 0);
    if (!unit) return method({ ...problem, text });
    const blankUnit = parseUnit(BLANK_WITH_UNIT.exec(text)?.[1] ?? '');
    const question =
      blankUnit && isSameUnit(blankUnit, unit) ? text.replace(BLANK_WITH_UNIT, '') : text;
    const result = method({ ...problem, text: removeSharedUnit(question) });
    if (!result?.answer || result.answer.text.includes('%')) return result;
    return { ...result, answer: createAmountAnswer(result.derivation, problem, formatUnit(unit)) };
  };
}

export const PERCENT_METHODS: TextMethod[] = [
  PART_METHOD,
  PERCENT_METHOD,
  WHOLE_METHOD,
  ADJUSTMENT_METHOD,
  CHANGE_METHOD,
].map((method) => inlineTrailingOperand(acceptUnit(method)));

import { PERCENT_TEXT } from '../../locales/percents/percents';
import { createCall, createDecimal } from '../../math/builders';
import { isNegative, isZero } from '../../math/rational';
import { addFactStep } from '../arithmetic/steps';
import { inlineTrailingOperand } from '../arithmetic/trailing-operand';
import { Derivation } from '../core/derivation';
import { createFact, createOperation } from '../core/facts';
import type { TextMethod } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { createTemplateMethod } from '../core/template';
import { createAmountAnswer, parseAmount } from './amounts';
import { CHANGE_METHOD } from './percent-change';
import {
  addChangeSteps,
  addEvaluationSteps,
  addPartSteps,
  createPercentBar,
  findPercent,
  showOnLastStep,
} from './percent-steps';
import { withPercentWording } from './percent-wording';

const MAX_DECREASE_PERCENT = 100;

const WHAT = '(?:what(?: number| amount| value)?|which number|how much|[_?x])';
const IS = '(?:is|=|equals)';
const WHAT_PERCENT = '(?:what (?:per\\s?cent(?:age)?|%)|[_?x]%)';

const GIVEN = '(?:(?:if|when|given(?: that)?) )?';
const [BASE, RATE, PART] = ['base|whole', 'rate|percent', 'amount|part'].map(
  (names) => `(?:the )?(?:${names})(?: is| =)?`,
);

const PART_METHOD = createTemplateMethod(
  [
    `(?:${WHAT} ${IS} )?{points}% (?:of|del?) {whole}(?: is(?: ${WHAT})?)?`,
    '(?:an? )?(?:(?<discount>discount)|tax|vat|tip|commission|mark-?up) of {points}% on {whole}',
    '(?:an? )?{points}% (?:(?<discount>discount)|tax|vat|tip|commission|mark-?up) on {whole}',
    `(?:amount|part) ${GIVEN}${BASE} {whole} (?:and )?${RATE} {points}%`,
    `(?:amount|part) ${GIVEN}${RATE} {points}% (?:and )?${BASE} {whole}`,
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
    '(?:write|express|convert) (?:(?:the|each|following) )+ratios? (?:as|to|into) (?:a )?percent(?:age)?s? {part}(?: to |\\s?:\\s?){whole}',
    '(?:(?:write|express) as a )?percent(?:age)?: {part} out of {whole}',
    '(?:write|express|convert) (?:the ratio )?{part}(?: to |\\s?:\\s?){whole} (?:as|to|into) a percent(?:age)?',
    `(?:rate|percent) ${GIVEN}${BASE} {whole} (?:and )?${PART} {part}`,
    `(?:rate|percent) ${GIVEN}${PART} {part} (?:and )?${BASE} {whole}`,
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
    `(?:base|whole) ${GIVEN}${RATE} {points}% (?:and )?${PART} {part}`,
    `(?:base|whole) ${GIVEN}${PART} {part} (?:and )?${RATE} {points}%`,
    `${WHOLE} (?:if )?{points}% of (?:it|(?:a|the) ${WHOLE}) is {part}`,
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
    '(?:new (?:amount|value|number|price) )?{whole} (?:increased|(?<decrease>decreased|reduced|discounted)) by {points}%',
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

const MORE_OR_LESS = '(?:more|greater|(?<decrease>less|smaller))';

/** "45 is 25% more than what number?" divides by the percent that the result is of the original. */
const ORIGINAL_METHOD = createTemplateMethod(
  [
    `{final} ${IS} {points}% ${MORE_OR_LESS} than ${WHAT}`,
    `(?:${WHAT}|a number) (?:(?:when|is) )?(?:increased|(?<decrease>decreased|reduced)) by {points}% (?:${IS}|gives|becomes|to) {final}(?: (?:find|what is) the (?:original )?number)?`,
    'after an? {points}% (?:increase|(?<decrease>decrease)) the (?:value|amount|number|price) is {final} (?:find|what was) the original(?: (?:amount|number|price))?',
  ],
  (captures, problem) => {
    const [points, final] = [parseNumeral(captures.points), parseAmount(captures.final)];
    const operator = captures.decrease ? '−' : '+';
    const share = points.value.mul(captures.decrease ? -1 : 1).add(100);
    if (points.value.lte(0) || share.lte(0)) return null;
    const derivation = new Derivation(problem.learner);
    addFactStep(derivation, createFact(operator, [100, points.value], share), {
      text: PERCENT_TEXT.findFinalPercent,
    });
    const percent = createCall('percent', createDecimal(share));
    addEvaluationSteps(derivation, createOperation('÷', [final.node, percent]), {
      text: PERCENT_TEXT.setUpWhole,
      parameters: { percent, part: final.node },
    });
    return { derivation, topicIds: ['percents'], answer: createAmountAnswer(derivation, problem) };
  },
);

export const PERCENT_METHODS: TextMethod[] = [
  PART_METHOD,
  PERCENT_METHOD,
  WHOLE_METHOD,
  ADJUSTMENT_METHOD,
  ORIGINAL_METHOD,
  CHANGE_METHOD,
].map((method) => inlineTrailingOperand(withPercentWording(method)));

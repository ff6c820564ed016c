import { PERCENT_TEXT } from '../../locales/percents/percents';
import { CHANGE_WORDS } from '../../locales/percents/words';
import { isNegative, isZero } from '../../math/rational';
import { createCalculation } from '../arithmetic/steps';
import { Derivation } from '../core/derivation';
import { createTemplateMethod } from '../core/template';
import { parseAmount } from './amounts';
import { addEvaluationSteps, findPercent } from './percent-steps';

const KIND =
  '(?<kind>increase|decrease|change|aumento|disminucion|cambio|variacion|वृद्धि|कमी|परिवर्तन)';
const EITHER_KIND = 'increase or (?:percent )?decrease';
const PERCENT_CHANGE = String.raw`per\s?cent(?:age)? (?:of )?(?:${EITHER_KIND}|${KIND})`;
const VALUE = String.raw`(?: (?:amount|value|price|number|quantity))?(?: is| was|\s?=)?`;
const BEFORE = `(?:original|old|initial)${VALUE}`;
const AFTER = `(?:new|final)${VALUE}`;
const CHANGE_VERBS = [
  '(?:increase|decrease|change|raise|reduce)[sd]?|(?:goes|went|gone)(?: up| down)?',
  'grows?|grew|grown|rises?|rose|risen|(?:jump|climb)(?:s|ed)|got a raise in',
  'falls?|fell|fallen|drop(?:s|ped)?|lowered|cut|marked (?:up|down)',
].join('|');
const CHANGE_VERB = `(?:(?:has |have |is |was |were )?(?:${CHANGE_VERBS}))`;
/** These start a second clause, whose quantity may not be the one that changes. */
const CLAUSE_WORD =
  '(?:and|then|after|before|if|when|whose|which|that|while|to|per|each|back|round|nearest)';
const NOUN_PHRASE = String.raw`(?:(?!(?:${CLAUSE_WORD}|${CHANGE_VERB})\b)(?:[a-z'’]+|1),?\s){1,10}`;
/** One clause that only says what changes: "the store reduced the price of bread". */
const STORY = String.raw`(?:${NOUN_PHRASE}${CHANGE_VERB}\s(?:${NOUN_PHRASE})?)?`;
const DIRECTIONS: Record<string, number> = {
  increase: 1,
  more: 1,
  greater: 1,
  aumento: 1,
  वृद्धि: 1,
  增加: 1,
  增长: 1,
  decrease: -1,
  less: -1,
  smaller: -1,
  disminucion: -1,
  कमी: -1,
  减少: -1,
};

export const CHANGE_METHOD = createTemplateMethod(
  [
    `${PERCENT_CHANGE} (?:from )?{original} to {final}`,
    `${PERCENT_CHANGE} ${BEFORE} {original} (?:and )?${AFTER} {final}`,
    `${PERCENT_CHANGE} (?:when|if) {original} (?:becomes|(?:is )?(?:increase[sd]|decrease[sd]|reduced|raised|change[sd]|rises|falls) to) {final}`,
    `${PERCENT_CHANGE} (?:in|of) ${NOUN_PHRASE}from {original} to {final}`,
    `${PERCENT_CHANGE} (?:(?:if|when) )?${STORY}from {original} to {final}`,
    `(?:percent ${EITHER_KIND} )?${STORY}from {original} to {final} (?:(?:what is|what was|find) the )?${PERCENT_CHANGE}`,
    `${STORY}to {final} from {original} (?:(?:what is|what was|find) the )?${PERCENT_CHANGE}`,
    '{final} is what percent(?:age)? (?<kind>more|greater|less|smaller) than {original}',
    'by what percent(?:age)? is {final} (?<kind>more|greater|less|smaller) than {original}',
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

import { NUMBER_LINE_TEXT } from '../../locales/elementary/number-line';
import { evaluateExpression } from '../arithmetic/evaluate-expression';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import type { TextMethod } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { createTemplateMethod } from '../core/template';
import { createNumbersAnswer, createRange } from '../factors/primes';
import { createPointDiagram } from './comparison';

const MAX_LISTED_COUNT = 30;

const ON_LINE = '(?:on (?:the|a) number line)';
const FORMULA_REMARK = String.raw`formula d\s?=\s?\|[ab]\s?-\s?[ab]\| gives the distance between any 2 points ${ON_LINE}`;
const PAIR = '(?:(?:the|each|given|pair|of|numbers|integers|points|following) )*';

const DISTANCE_METHOD = createTemplateMethod(
  [
    `(?:(?:${FORMULA_REMARK} |${ON_LINE} )(?:find |determine |what is )?(?:the )?)?(?:distance|how many units (?:are there|apart are))(?: between| from)? ${PAIR}(?:${ON_LINE}[.?]? )?(?:\\?\\s)?{first} (?:and|to) {second}(?: ${ON_LINE})?`,
    `(?:${ON_LINE} )?how many units are there between (?:the|each) (?:given )?pair of numbers\\?? {first} and {second}`,
    'distancia entre {first} y {second}(?: en la recta(?: numerica)?)?',
    '数轴上{first}[和与到]{second}(?:之间)?的距离',
    '(?:संख्या रेखा पर )?{first} और {second} के बीच की दूरी',
  ],
  (captures, problem) => {
    const [first, second] = [parseNumeral(captures.first), parseNumeral(captures.second)];
    if (first.value.equals(second.value)) return null;
    const [lesser, greater] = first.value.lt(second.value) ? [first, second] : [second, first];
    const line = createOperation('−', [greater.node, lesser.node]);
    const result = evaluateExpression(line, problem);
    result?.derivation.steps.unshift({
      line,
      relation: 'start',
      text: NUMBER_LINE_TEXT.findDistance,
      parameters: { greater: greater.node, lesser: lesser.node },
      diagram: createPointDiagram([lesser, greater]),
    });
    return result && { ...result, topicIds: ['negative-numbers'] };
  },
);

const SET =
  '(?<set>integer|whole number|natural number|counting number|(?<parity>even|odd) (?:number|integer))';
const LEAST_MEMBERS: Record<string, number> = {
  'whole number': 0,
  'natural number': 1,
  'counting number': 1,
};
const CHAIN = String.raw`{lower}\s?(?<lowerSign>[<≤])\s?[a-z]\s?(?<upperSign>[<≤])\s?{upper}`;
const REPLACE = String.raw`can replace [a-z] so that (?:the|each) (?:following )?statements? (?:is|are) true\??`;

const INTEGERS_BETWEEN_METHOD = createTemplateMethod(
  [
    `(?:(?:write|list|name) )?(?:all )?(?:the )?${SET}s (?:that (?:are|lie) )?(?:strictly )?between {lower} and {upper}(?<inclusive> inclusive)?`,
    `(?:(?:write|list|name) )?(?:all )?(?:the )?${SET}s (?:that (?:are|lie) )?between (?<inclusive>and including) {lower} and {upper}`,
    `(?:(?:write|list|name) )?(?:all )?(?:the )?${SET}s (?<inclusive>from) {lower} (?:to|through) {upper}`,
    `(?:what|which) ${SET}s ${REPLACE} ${CHAIN}`,
    `(?:what|which) numbers ${REPLACE} ${CHAIN} [a-z] (?:is )?an? ${SET}`,
    '(?:escribe )?(?:todos )?(?:los )?(?:numeros )?enteros (?:comprendidos )?entre {lower} y {upper}',
    '(?:写出)?{lower}[和与]{upper}之间的(?:所有)?整数',
    '{lower} और {upper} के बीच के (?:सभी )?पूर्णांक(?: लिखिए)?',
  ],
  (captures, { learner }) => {
    const [lower, upper] = [parseNumeral(captures.lower), parseNumeral(captures.upper)];
    if (lower.value.gte(upper.value) || upper.value.sub(lower.value).gt(MAX_LISTED_COUNT))
      return null;
    const includesEnd = (sign: string | undefined): boolean =>
      sign === '≤' || Boolean(captures.inclusive);
    const first = includesEnd(captures.lowerSign) ? lower.value.ceil() : lower.value.floor().add(1);
    const last = includesEnd(captures.upperSign) ? upper.value.floor() : upper.value.ceil().sub(1);
    if (![first, last].every((end) => Number.isSafeInteger(end.valueOf()))) return null;
    const leastMember = LEAST_MEMBERS[captures.set?.toLowerCase() ?? ''] ?? -Infinity;
    const integers = createRange(Math.max(first.valueOf(), leastMember), last.valueOf()).filter(
      (integer) => !captures.parity || (integer % 2 === 0) === /even/i.test(captures.parity),
    );
    const answer = createNumbersAnswer(integers, learner.language);
    const derivation = new Derivation(learner);
    derivation.addStep({
      markup: answer.markup ?? '\\varnothing',
      text: integers.length > 0 ? NUMBER_LINE_TEXT.listIntegers : NUMBER_LINE_TEXT.findNoIntegers,
      parameters: { lower: lower.node, upper: upper.node, list: answer.text },
      diagram: createPointDiagram([lower, upper]),
    });
    return { derivation, topicIds: ['comparing-numbers'], answer };
  },
);

export const NUMBER_LINE_METHODS: TextMethod[] = [DISTANCE_METHOD, INTEGERS_BETWEEN_METHOD];

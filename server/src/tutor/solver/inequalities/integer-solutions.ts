import type { Language } from '../../learner';
import { INEQUALITY_TEXT } from '../../locales/inequalities/inequalities';
import { createRational, createRelation, createVariable } from '../../math/builders';
import type { Expression, Statement } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { getVariables } from '../../math/tree';
import { hasOnlyEquations } from '../../verifier/line-features';
import { createListAnswer, type Answer } from '../core/answers';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { getOnlyItem } from '../core/only-item';
import type { SolvingRequest } from '../equations/prose/solving-request';
import { findIntervals } from './find-intervals';
import { createNumberLine, type Interval } from './intervals';

const MAX_LISTED_COUNT = 20;
/** The number of integers that are written beside an ellipsis. */
const ELLIPSIS_TERM_COUNT = 3;
const SET_MINIMUMS = { naturalNumbers: 1, wholeNumbers: 0, integers: -Infinity };
const SET_KEYWORDS = ['naturalNumbers', 'wholeNumbers', 'integers'] as const;
export const INTEGER_KEYWORDS = [...SET_KEYWORDS, 'least', 'greatest'] as const;

interface IntegerRange {
  first: number;
  last: number;
}

function getIntegerRange({ lower, upper }: Interval, minimum: number): IntegerRange {
  return {
    first: Math.max(minimum, lower.isClosed ? Math.ceil(lower.value) : Math.floor(lower.value) + 1),
    last: upper.isClosed ? Math.floor(upper.value) : Math.ceil(upper.value) - 1,
  };
}

function listIntegers(first: number, count: number): Expression[] {
  assertSupported(
    Number.isSafeInteger(first) && count <= MAX_LISTED_COUNT,
    'a short list of integers',
  );
  return Array.from({ length: count }, (_item, index) => createRational(first + index));
}

/** The value of an unbounded list is its condition, such as "x <= 2". */
function createRangeAnswer(
  { first, last }: IntegerRange,
  variable: string,
  language: Language,
): Answer {
  if (Number.isFinite(last - first))
    return createListAnswer(listIntegers(first, last - first + 1), language);
  const isAscending = Number.isFinite(first);
  const { text } = createListAnswer(
    listIntegers(isAscending ? first : last - ELLIPSIS_TERM_COUNT + 1, ELLIPSIS_TERM_COUNT),
    language,
  );
  const condition = createRelation(
    createVariable(variable),
    isAscending ? '≥' : '≤',
    createRational(isAscending ? first : last),
  );
  return {
    values: [formatAscii(condition)],
    text: isAscending ? `${text}, …` : `…, ${text}`,
    markup: null,
  };
}

/** Lists the integers that satisfy an inequality whose solution is one interval, or names the least or the greatest. */
export function findIntegerSolutions(
  line: Statement,
  request: SolvingRequest,
  { learner }: Problem,
): MethodResult | null {
  const variable = getOnlyItem(getVariables(line));
  const numberSet = getOnlyItem(SET_KEYWORDS.filter((keyword) => request.hasKeyword(keyword)));
  if (!variable || !numberSet || hasOnlyEquations(line) || request.hasKeyword('intervalNotation'))
    return null;
  const derivation = new Derivation(learner, line);
  const interval = getOnlyItem(findIntervals(derivation, variable));
  if (!interval) return null;
  const { first, last } = getIntegerRange(interval, SET_MINIMUMS[numberSet]);
  const [asksForLeast, asksForGreatest] = [
    request.hasKeyword('least'),
    request.hasKeyword('greatest'),
  ];
  if (first > last || (asksForLeast && asksForGreatest)) return null;
  const range = { first: asksForGreatest ? last : first, last: asksForLeast ? first : last };
  const answer = createRangeAnswer(range, variable, learner.language);
  derivation.addStep({
    markup: answer.markup ?? formatTex(derivation.line, [], learner.language),
    diagram: createNumberLine([interval]),
    text: INEQUALITY_TEXT.listIntegers,
    parameters: { result: answer.text },
  });
  return { derivation, topicIds: ['inequalities'], answer };
}

import type Fraction from 'fraction.js';
import { PATTERN_TEXT } from '../../locales/elementary/patterns';
import { createEquation, createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { isNegative, isZero } from '../../math/rational';
import { addFactStep } from '../arithmetic/steps';
import { createListAnswer, formatListTex } from '../core/answers';
import { assertSupported, requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createOperation, type Operator } from '../core/facts';
import type { MethodResult, Problem, TextMethod } from '../core/method';
import { parseNumeral, splitList } from '../core/number-list';
import { createTemplateMethod, parseCapture, type Captures } from '../core/template';
import { createRange } from '../factors/primes';

const MIN_TERM_COUNT = 3;
const MAX_TERM_COUNT = 30;
const DEFAULT_NEW_TERM_COUNT = 3;
const SEQUENCE = String.raw`(?:(?:the|each|this|these|of|following|given|number|counting|arithmetic|geometric)\s)*(?:patterns?|sequences?)`;
const TERMS = String.raw`(?<terms>-?\d[-\d\s.,;/]*\d)[,;\s._…]*`;
const TERMS_WITH_BLANKS = String.raw`(?=.*[_?])(?<terms>(?:(?:-?[\d./]+|[_?])[,;]\s?){2,}(?:-?[\d./]+|[_?]))`;
const COUNT = String.raw`(?:skip[-\s])?count(?: (?:on|up|forwards?|(?<backwards>back(?:wards?)?|down)))?`;
const STEP = String.raw`(?:by|in(?: steps of)?) (?:(?<step>\d+)(?:'?s)?|(?<stepName>[a-z]+s))`;
const FILL_IN = `(?:(?:fill in|write|continue|extend) )?(?:the )?(?:(?:missing (?:number|term)|blank)s?(?: in ${SEQUENCE})?|${SEQUENCE})`;
// prettier-ignore
const STEP_NAMES = ['ones', 'twos', 'threes', 'fours', 'fives', 'sixes', 'sevens', 'eights', 'nines', 'tens'];

/** Null stands for a term that is to be found. */
type Terms = (Fraction | null)[];

interface Pattern {
  operator: '+' | '×';
  step: Fraction;
}

function readStep({ step, stepName = '' }: Captures): number | undefined {
  if (!step && !stepName) return undefined;
  const size = step ? Number(step) : STEP_NAMES.indexOf(stepName.toLowerCase()) + 1;
  assertSupported(size > 0, 'a positive step');
  return size;
}

/** Two terms fix a difference only when it is `statedStep`, which is 1 in plain counting. */
function findPattern(terms: Terms, statedStep?: number): Pattern | null {
  const known = terms.flatMap((value, index) => (value ? [{ value, index }] : []));
  const pairs = known.flatMap((previous, index) => {
    const next = known[index + 1];
    return next ? [{ from: previous.value, to: next.value, gap: next.index - previous.index }] : [];
  });
  const differences = pairs.map(({ from, to, gap }) => to.sub(from).div(gap));
  const [difference] = differences;
  if (difference && differences.every((other) => other.equals(difference))) {
    const isCertain = known.length >= MIN_TERM_COUNT && statedStep === undefined;
    const fitsStep = difference.abs().equals(statedStep ?? 1);
    return isCertain || fitsStep ? { operator: '+', step: difference } : null;
  }
  // Three terms such as 1, 2, 4 also fit growing differences.
  const neighbours = pairs.find(({ from, to, gap }) => gap === 1 && !isZero(from.mul(to)));
  if (!neighbours || statedStep || known.length <= MIN_TERM_COUNT) return null;
  const step = neighbours.to.div(neighbours.from);
  const isGeometric = pairs.every(({ from, to, gap }) => from.mul(step.pow(gap)).equals(to));
  return isGeometric ? { operator: '×', step } : null;
}

function getTermOperator({ operator, step }: Pattern, isBackwards: boolean): Operator {
  if (operator === '×') return isBackwards ? '÷' : '×';
  return isNegative(isBackwards ? step.neg() : step) ? '−' : '+';
}

/** Adds the step from the term `value` to its neighbour, and returns that neighbour. */
function addTermStep(
  derivation: Derivation,
  value: Fraction,
  pattern: Pattern,
  isBackwards: boolean,
): Fraction {
  const isSum = pattern.operator === '+';
  const operands = [value, isSum ? pattern.step.abs() : pattern.step];
  const operation = createOperation(
    getTermOperator(pattern, isBackwards),
    operands.map((operand) => derivation.createNumeral(operand)),
  );
  const term = requireValue(getExactValue(operation), 'a rational term');
  addFactStep(derivation, createEquation(operation, derivation.createNumeral(term)), {
    text: isBackwards ? PATTERN_TEXT.reversePattern : PATTERN_TEXT.continuePattern,
  });
  return term;
}

/** Finds the missing terms of a list with a constant difference or a constant ratio. */
function fillPattern(
  terms: Terms,
  statedStep: number | undefined,
  { learner, text }: Problem,
): MethodResult | null {
  const pattern = findPattern(terms, statedStep);
  if (!pattern || terms.length > MAX_TERM_COUNT || !terms.includes(null)) return null;
  const derivation = new Derivation(learner);
  derivation.prefersDecimals = !text.includes('/');
  const createTerm = (term: Fraction | null): Expression =>
    term ? derivation.createNumeral(term) : createVariable('?');
  derivation.addStep({
    markup: formatListTex(terms.map(createTerm)),
    text: pattern.operator === '+' ? PATTERN_TEXT.findDifference : PATTERN_TEXT.findRatio,
    parameters: { step: createTerm(pattern.step) },
  });
  const filled = [...terms];
  const firstIndex = terms.findIndex(Boolean);
  const earlierIndexes = createRange(0, firstIndex - 1).reverse();
  for (const index of [...earlierIndexes, ...createRange(firstIndex + 1, terms.length - 1)]) {
    const isBackwards = index < firstIndex;
    const neighbour = requireValue(filled[isBackwards ? index + 1 : index - 1], 'a known term');
    filled[index] ??= addTermStep(derivation, neighbour, pattern, isBackwards);
  }
  const found = filled.filter((_term, index) => !terms[index]).map(createTerm);
  return { derivation, topicIds: ['counting'], answer: createListAnswer(found, learner.language) };
}

function readTerms(text = ''): Terms {
  return splitList(text).map((item) => (/^[_?]$/.test(item) ? null : parseNumeral(item).value));
}

function createBlanks(count: number): null[] {
  assertSupported(Number.isInteger(count) && count >= 0 && count < MAX_TERM_COUNT, 'a short list');
  return Array<null>(count).fill(null);
}

const BLANKS_METHOD = createTemplateMethod(
  [`(?:${COUNT}(?: ${STEP})? )?(?:(?:and |to )?${FILL_IN} )?${TERMS_WITH_BLANKS}`],
  (captures, problem) => fillPattern(readTerms(captures.terms), readStep(captures), problem),
);

const NEXT_TERMS_METHOD = createTemplateMethod(
  [
    String.raw`(?:write(?: down)? |give |list )?(?:the )?next (?:(?<count>\d+) )?(?:numbers?|terms?)(?: (?:in|of) ${SEQUENCE})? (?:sequence [a-z] |[a-z] )?${TERMS}`,
    String.raw`(?<isOpen>continue|extend) ${SEQUENCE} ${TERMS}`,
    String.raw`(?:what|which)(?: number)? comes next\?? ${TERMS}`,
    String.raw`(?:escribe los )?(?:(?<count>\d+) )?(?:numeros?|terminos?) (?:que siguen? |siguientes? )(?:en|de) la (?:serie|sucesion) ${TERMS}`,
    String.raw`找规律(?: )?写出后面的?(?<count>\d+)个数 ${TERMS}`,
    String.raw`पैटर्न की अगली (?:(?<count>\d+) )?संख्या(?:एँ)?(?: लिखिए)? ${TERMS}`,
  ],
  ({ terms, count, isOpen }, problem) => {
    const known = readTerms(terms);
    const blanks = createBlanks(Number(count ?? (isOpen ? DEFAULT_NEW_TERM_COUNT : 1)));
    if (known.length < MIN_TERM_COUNT) return null;
    return fillPattern([...known, ...blanks], undefined, problem);
  },
);

/** "Count by 5s from 20 to 50" lists both ends. "The number between 17 and 19" lists neither. */
const COUNTING_METHOD = createTemplateMethod(
  [
    `${COUNT}(?: ${STEP})? from {first} (?:up |down )?to {last}`,
    `${COUNT} from {first} (?:up |down )?to {last} ${STEP}`,
    '(?:what|which|write the) number (?:that )?comes (?:in )?(?<between>between) {first} and {last}',
  ],
  (captures, problem) => {
    const [first, last] = [parseNumeral(captures.first), parseNumeral(captures.last)];
    const step = readStep(captures);
    const stepCount = last.value.sub(first.value).div(step ?? 1);
    if (captures.backwards && stepCount.gt(0)) return null;
    const blanks = createBlanks(stepCount.abs().valueOf() - 1);
    const result = fillPattern([first.value, ...blanks, last.value], step, problem);
    if (!result?.answer || captures.between) return result;
    const terms = [first.node, ...result.answer.values.map(parseCapture), last.node];
    return { ...result, answer: createListAnswer(terms, problem.learner.language) };
  },
);

export const PATTERN_METHODS: TextMethod[] = [BLANKS_METHOD, NEXT_TERMS_METHOD, COUNTING_METHOD];

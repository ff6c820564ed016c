import type Fraction from 'fraction.js';
import { getGradeLevel } from '../../learner';
import { COLUMN_TEXT } from '../../locales/elementary/columns';
import type { Expression } from '../../math/expression';
import { countDecimalPlaces, isInteger, isZero } from '../../math/rational';
import { isStatement } from '../../math/tree';
import type { TopicId } from '../../topics/topic-catalog';
import { evaluateExpression } from '../arithmetic/evaluate-expression';
import { asksForValue, STRATEGY_WORDS } from '../arithmetic/strategy-words';
import { sumValues } from '../arithmetic/values';
import type { Answer } from '../core/answers';
import { assertDefined } from '../core/assert-defined';
import { Derivation } from '../core/derivation';
import { createFact, type Operator } from '../core/facts';
import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import type { Instruction, LineMethod, MethodResult, Problem } from '../core/method';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { getLeadingExponent, getPowerOfTen } from '../core/scientific';
import { runUnlessUnsupported } from '../core/template';
import { fitsAreaModel, multiplyByAreaModel } from './area-model';
import { addInColumns } from './column-addition';
import { subtractInColumns } from './column-subtraction';
import { countBack, countGroups, countOn, shareCounters } from './counting';
import { divideIntoDecimals, divideWithRemainder } from './divide-numbers';
import { multiplyInColumns } from './long-multiplication';
import { evaluateChain } from './operation-chain';
import { readOperationPhrase } from './operation-phrase';
import { getPlaceExponents, getPlaceParts } from './place-value';
import { readPlainOperation, type PlainOperation } from './plain-operation';

const COLUMNS = createInstruction(
  `long division, short division, long multiplication, short multiplication, vertical form,
  in vertical form, written method, formal written method, aligning the numbers,
  lining up the digits, lining up the decimal points,
  column addition, column subtraction, column method, in columns,
   standard algorithm, vertically, regrouping, división larga, en columnas, en vertical, llevando, 竖式,
   列竖式, 笔算, लंबी भाग विधि, स्तंभ विधि`,
);
const REMAINDER = createInstruction(
  `identify the remainder, identify remainder, state the remainder, write the remainder,
  show the remainder, give the remainder, write the remainder with an r, using remainders, in the division problems, with remainder, with remainders,
  with a remainder, giving the remainder, and the remainder, quotient and remainder, quotient and the remainder,
   con resto, con residuo, 有余数的除法, भागफल और शेषफल`,
);
const AREA_MODEL = createInstruction(
  `area model, an area model, break apart a factor, break apart a number, breaking apart a factor,
  box method, grid method, partial products, distributive property, distributive law,
   modelo de área, 面积模型, क्षेत्रफल मॉडल`,
);
const CHECK = createInstruction(
  `check by adding, check by multiplying, check by multiplication, check by addition, model,
  n = d × q + r, dividend = divisor × quotient + remainder, whether, in each case`,
);
const OPERAND_WORDS = createInstruction(
  'numbers, whole numbers, decimals, pair, pairs, indicated, if any, too',
);
const METHOD_INSTRUCTIONS = [COLUMNS, REMAINDER, AREA_MODEL, CHECK];

export const LAST_ELEMENTARY_LEVEL = 5;
const MAX_COUNTED_VALUE = 20;
const MAX_TABLE_FACTOR = 12;
const MAX_ADDEND_COUNT = 6;
const MAX_DIGIT_COUNT = 12;

const TOPIC_IDS: Record<Operator, TopicId> = {
  '+': 'addition',
  '−': 'subtraction',
  '×': 'multiplication',
  '÷': 'division',
};

interface Context {
  derivation: Derivation;
  level: number;
  decimalPlaces: number | null;
  hasInstruction(instruction: Instruction): boolean;
}

function countDigits(value: Fraction): number {
  return getPlaceExponents(value).length;
}

function isPowerOfTen(value: Fraction): boolean {
  return value.equals(getPowerOfTen(getLeadingExponent(value)));
}

/** Uses counters for the facts that a learner of `level` is still learning. */
function applyCounters(
  { operator, first, second, others }: PlainOperation,
  { derivation, level }: Context,
): void {
  if (others.length > 0 || !isInteger(first) || !isInteger(second)) return;
  const [left, right] = [first.valueOf(), second.valueOf()];
  const isTableFact = (...factors: number[]): boolean =>
    level <= 3 &&
    factors.every((factor) => Number.isInteger(factor) && factor >= 2 && factor <= 10);
  if (operator === '+' && level <= 2 && left + right <= MAX_COUNTED_VALUE)
    countOn(derivation, left, right);
  if (operator === '−' && level <= 2 && left <= MAX_COUNTED_VALUE)
    countBack(derivation, left, right);
  if (operator === '×' && isTableFact(left, right)) countGroups(derivation, left, right);
  if (operator === '÷' && isTableFact(right, left / right)) shareCounters(derivation, left, right);
}

/** Two operands have several non-zero digits, and one has three digits or more. */
function isBeyondMentalAddition(operands: Fraction[]): boolean {
  return (
    operands.filter((value) => getPlaceParts(value).length > 1).length > 1 &&
    operands.some((value) => countDigits(value) > 2)
  );
}

function applyColumns({ operator, first, second, others }: PlainOperation, context: Context): void {
  const operands = [first, second, ...others];
  const largest = operator === '+' ? sumValues(operands) : first;
  const isCountable = operands.every(isInteger) && largest.lte(MAX_COUNTED_VALUE);
  const isColumnPractice =
    context.level <= LAST_ELEMENTARY_LEVEL || context.hasInstruction(COLUMNS);
  const isLong = isColumnPractice
    ? !isCountable && operands.some((value) => countDigits(value) > 1)
    : isBeyondMentalAddition(operands);
  if (!isLong || operands.length > MAX_ADDEND_COUNT) return;
  if (operator === '+') addInColumns(context.derivation, operands);
  else subtractInColumns(context.derivation, first, second);
}

function applyLongMultiplication({ first, second }: PlainOperation, context: Context): void {
  const factors = [first, second];
  const digitProductCount = getPlaceParts(first).length * getPlaceParts(second).length;
  const isNamed = context.hasInstruction(COLUMNS) || context.hasInstruction(AREA_MODEL);
  const isElementary = context.level <= LAST_ELEMENTARY_LEVEL;
  const isTableFact = factors.every((value) => isInteger(value) && value.lte(MAX_TABLE_FACTOR));
  const isMental =
    isTableFact || factors.some(isPowerOfTen) || (!isElementary && digitProductCount <= 2);
  if (digitProductCount === 1 || (isMental && !isNamed)) return;
  if (countDigits(first) + countDigits(second) > MAX_DIGIT_COUNT) return;
  const prefersArea = context.hasInstruction(AREA_MODEL) || (isElementary && !isNamed);
  if (prefersArea && factors.every(isInteger) && fitsAreaModel(first, second)) {
    multiplyByAreaModel(context.derivation, first, second);
  } else multiplyInColumns(context.derivation, first, second);
}

function applyLongDivision(
  { first, second }: PlainOperation,
  context: Context,
): Answer | undefined {
  const { derivation, level, decimalPlaces } = context;
  const quotient = first.div(second);
  const isNamed = context.hasInstruction(COLUMNS) || context.hasInstruction(REMAINDER);
  const isTableFact =
    isInteger(quotient) && quotient.lte(MAX_TABLE_FACTOR) && second.lte(MAX_TABLE_FACTOR);
  if (!isNamed && (isTableFact || (isPowerOfTen(second) && level > 3) || second.equals(1)))
    return undefined;
  if (!isInteger(first) || !isInteger(second) || decimalPlaces !== null) {
    return divideIntoDecimals(derivation, first, second, decimalPlaces);
  }
  const isElementary = level <= LAST_ELEMENTARY_LEVEL;
  if (!isNamed && (quotient.lt(1) || (!isElementary && first.lt(100)))) return undefined;
  const hasShortDecimal = [1, 2, 3].includes(countDecimalPlaces(quotient) ?? 0);
  const asksForRemainder = context.hasInstruction(REMAINDER) || context.hasInstruction(CHECK);
  return hasShortDecimal && !isElementary && !asksForRemainder
    ? divideIntoDecimals(derivation, first, second, null)
    : divideWithRemainder(derivation, first.n, second.n);
}

/** Works one operation with counters or on paper. Returns null where one step is enough. */
function solveByWrittenMethod(
  expression: Expression,
  { learner, decimalPlaces }: Problem,
  hasInstruction: Context['hasInstruction'] = () => false,
): MethodResult | null {
  const operation = readPlainOperation(expression);
  if (!operation) return null;
  const { operator, first, second, others } = operation;
  const operands = [first, second, ...others];
  if (operands.some((value) => isZero(value) || countDigits(value) > MAX_DIGIT_COUNT)) return null;
  if (operator === '−' && first.lt(second)) return null;
  const isFractionBar = expression.kind === 'quotient' && expression.notation === 'fraction';
  if (isFractionBar && !METHOD_INSTRUCTIONS.some(hasInstruction)) return null;

  const derivation = new Derivation(learner, expression);
  const context = {
    derivation,
    level: getGradeLevel(learner.grade),
    decimalPlaces,
    hasInstruction,
  };
  const result: MethodResult = { derivation, topicIds: [TOPIC_IDS[operator]] };
  if (!hasInstruction(COLUMNS)) applyCounters(operation, context);
  if (derivation.steps.length > 0) return result;
  if (operator === '÷') result.answer = applyLongDivision(operation, context);
  else if (operator === '×') applyLongMultiplication(operation, context);
  else applyColumns(operation, context);
  return derivation.steps.length > 0 ? result : null;
}

/** Tests whether `expression` is an operation that the named layout, if any, can show. */
function fitsNamedLayout(
  expression: Expression,
  hasInstruction: Context['hasInstruction'],
): boolean {
  const operation = readPlainOperation(expression);
  if (!hasInstruction(AREA_MODEL)) return operation !== null || !hasInstruction(REMAINDER);
  if (operation?.operator !== '×') return false;
  const { first, second } = operation;
  return isInteger(first) && isInteger(second) && fitsAreaModel(first, second);
}

/** Evaluates `expression` by the method that suits its numbers and the learner's grade. */
export function evaluateForGrade(
  expression: Expression,
  problem: Problem,
  hasInstruction?: Context['hasInstruction'],
): MethodResult | null {
  if (hasInstruction?.(COLUMNS) && !readPlainOperation(expression)) {
    return evaluateChain(expression, problem, (operation) =>
      evaluateForGrade(operation, problem, hasInstruction),
    );
  }
  if (hasInstruction && !fitsNamedLayout(expression, hasInstruction)) return null;
  return (
    runUnlessUnsupported(() => solveByWrittenMethod(expression, problem, hasInstruction)) ??
    evaluateExpression(expression, problem)
  );
}

function addSubtractionCheck({ derivation }: MethodResult, expression: Expression): void {
  const operation = readPlainOperation(expression);
  if (operation?.operator !== '−') return;
  const { first, second } = operation;
  const claim = createFact('+', [first.sub(second), second], first);
  derivation.addStep({ claim, text: COLUMN_TEXT.checkByAdding, parameters: { fact: claim } });
}

export const WRITTEN_METHOD: LineMethod = {
  instructions: [...OPERATION_INSTRUCTIONS, ...METHOD_INSTRUCTIONS, STRATEGY_WORDS, OPERAND_WORDS],
  solveLine(problem) {
    const { line } = problem;
    if (isStatement(line) || !asksForValue(problem)) return null;
    const hasInstruction = (instruction: Instruction): boolean =>
      problem.hasInstruction(instruction);
    if (!METHOD_INSTRUCTIONS.some(hasInstruction)) return solveByWrittenMethod(line, problem);
    const result = evaluateForGrade(line, problem, hasInstruction);
    if (result && hasInstruction(CHECK)) addSubtractionCheck(result, line);
    return result;
  },
};

const OPERATION_IN_WORDS =
  /\b(?:add|subtract|multiply|divide) [\d.]*\d(?:(?:,? and|,| to| from| by) [\d.]*\d)+/i;
const readMethodPhrases = createPhraseReader([
  ...METHOD_INSTRUCTIONS,
  STRATEGY_WORDS,
  OPERAND_WORDS,
  createInstruction('to'),
]);

/** "Use long division to divide 756 by 12". */
export function evaluateByNamedMethod(problem: Problem): MethodResult | null {
  const words = OPERATION_IN_WORDS.exec(problem.text)?.[0];
  if (!words) return null;
  const { remainder, hasInstruction } = readMethodPhrases(problem.text.replace(words, ' '));
  const expression = remainder === '' ? readOperationPhrase(words) : null;
  if (!expression) return null;
  assertDefined(expression);
  return evaluateForGrade(expression, problem, hasInstruction);
}

import type { Expression, Line, Statement } from '../math/expression';
import { formatText } from '../math/format-text';
import { getExactValue } from '../math/exact-value';
import { tryParseLine } from '../math/parse';
import { containsVariable, getChildren, isStatement } from '../math/tree';
import { readNumeral } from '../solver/core/numeral';
import { foldAccents } from '../solver/core/phrases';
import { solveText } from '../solver/solve-text';
import { getTopic, type TopicId } from '../topics/topic-catalog';
import type { AnswerGrade, GradeRequest } from '../tutor-engine';
import { evaluateNumeric } from '../verifier/evaluate';
import { verifyStep } from '../verifier/verify-step';
import { hasAcceptedForm } from './answer-form';
import {
  convertRemainder,
  parseExpectedValues,
  parseTypedValues,
  separateIntegers,
  type AnswerUnit,
} from './answer-values';
import { normalizeTypedText } from './read-typed-line';

/** Measured quantities and irrational lengths may be rounded, or computed with 3.14 or 9.8. */
const MEASUREMENT_TOLERANCE = 0.005;

const APPROXIMATE_TOPIC_IDS: TopicId[] = [
  'perimeter',
  'area',
  'volume',
  'pythagorean-theorem',
  'distance-and-midpoint',
  'standard-deviation',
];

/** Their answers are sets, whereas the entries of a point or a matrix have an order. */
const UNORDERED_TOPIC_IDS: TopicId[] = [
  'factors-and-primes',
  'absolute-value',
  'quadratic-equations',
  'polynomial-equations',
  'rational-equations',
  'radical-equations',
  'exponential-equations',
  'logarithmic-equations',
  'eigenvalues',
  'mean-median-mode',
];

const ANTIDERIVATIVE_TOPIC_IDS: TopicId[] = [
  'integrals',
  'integration-by-substitution',
  'integration-by-parts',
];

/** Their answers are strings of digits or letters, which learners group as they like. */
const SEQUENCE_TOPIC_IDS: TopicId[] = ['boolean-logic', 'dna-and-proteins'];

function foldSequence(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
}

/** Writes the words and initials for true and false as 1 and 0. */
function convertTruthValues(text: string): string {
  return text.replace(/false|falso|असत्य|假|f/gi, '0').replace(/true|verdadero|सत्य|真|[tv]/gi, '1');
}

/** Ignores case, accents and every space but the one in a mixed number. */
function foldText(text: string): string {
  return foldAccents(text)
    .toLowerCase()
    .replace(/(?<!\d) | (?!\d)/g, '');
}

function isSameValue(topicId: TopicId, typed: Expression, expected: Expression): boolean {
  if (ANTIDERIVATIVE_TOPIC_IDS.includes(topicId) && containsVariable(expected, 'x')) {
    const differentiate = (operand: Expression): Expression => ({
      kind: 'derivative',
      operand,
      variable: 'x',
    });
    return verifyStep(differentiate(expected), differentiate(typed), 'equivalent') === 'verified';
  }
  if (verifyStep(expected, typed, 'equivalent') === 'verified') return true;
  const { subject } = getTopic(topicId);
  const isMeasured =
    (subject === 'science' || subject === 'engineering') && topicId !== 'balancing-equations';
  const isIrrational = APPROXIMATE_TOPIC_IDS.includes(topicId) && !getExactValue(expected);
  if (!isMeasured && !isIrrational) return false;
  return Math.abs(evaluateNumeric(typed) / evaluateNumeric(expected) - 1) <= MEASUREMENT_TOLERANCE;
}

function isSolvedForm(statement: Statement): boolean {
  return getChildren(statement).every((side) => side.kind === 'variable' || readNumeral(side));
}

function gradeStatement(text: string, expected: Statement): AnswerGrade {
  const typed = tryParseLine(text);
  if (!typed) return 'unreadable';
  if (!isStatement(typed) || verifyStep(expected, typed, 'equivalent') !== 'verified')
    return 'incorrect';
  return isSolvedForm(typed) || !isSolvedForm(expected) ? 'correct' : 'wrong_form';
}

/** Returns the unit that follows the last number of `shownText`. */
function findAnswerUnit(topicId: TopicId, shownText: string): AnswerUnit | null {
  const text = /(?<=[\dπ)])(?: (?![-+×=])\D\S*(?: \D+)?|[%°]\w?)$/.exec(shownText)?.[0].trim();
  const isExpression = getTopic(topicId).subject === 'math' && text?.includes('(');
  return text && !isExpression ? { text, isConvertible: topicId !== 'unit-conversion' } : null;
}

function gradeValues(
  topicId: TopicId,
  typedValues: Expression[],
  expectedValues: Expression[],
  shownValues: Expression[],
): AnswerGrade {
  const remainingValues = [...typedValues];
  const matchedValues = expectedValues.flatMap((expected) => {
    const index = UNORDERED_TOPIC_IDS.includes(topicId)
      ? remainingValues.findIndex((typed) => isSameValue(topicId, typed, expected))
      : 0;
    const [typed] = index < 0 ? [] : remainingValues.splice(index, 1);
    return typed && isSameValue(topicId, typed, expected) ? [typed] : [];
  });
  if (matchedValues.length < expectedValues.length || remainingValues.length > 0)
    return 'incorrect';
  const areFormsAccepted = matchedValues.every((typed, index) =>
    hasAcceptedForm(topicId, typed, shownValues[index] ?? typed),
  );
  return areFormsAccepted ? 'correct' : 'wrong_form';
}

function isExpression(line: Line): line is Expression {
  return !isStatement(line);
}

/** Grades an answer to a generated problem by its value first, and then by its form. */
export function gradeAnswer({ problem, answerText, language, grade }: GradeRequest): AnswerGrade {
  const result = solveText({ text: problem.text, language, grade });
  if (result.status !== 'solved')
    throw new Error(`Practice problem "${problem.text}" is ${result.status}`);
  const { answer, startText } = result.solution;
  const shownText = normalizeTypedText(answer.text, 'en') ?? answer.text;
  // The board writes decimal points in every language, so "7.980" is not ambiguous as a copy of it.
  if (foldText(normalizeTypedText(answerText, 'en') ?? '') === foldText(shownText))
    return 'correct';
  if (SEQUENCE_TOPIC_IDS.includes(problem.topicId)) {
    const sequence =
      problem.topicId === 'boolean-logic' ? convertTruthValues(answerText) : answerText;
    return foldSequence(sequence) === foldSequence(answer.text) ? 'correct' : 'incorrect';
  }
  const text = normalizeTypedText(answerText, language);
  if (!text) return 'unreadable';

  const typedLine = tryParseLine(text);
  if (typedLine && formatText(typedLine) === startText) return 'wrong_form';

  const expectedValues = parseExpectedValues(answer.values);
  const [firstValue] = expectedValues ?? [];
  if (!expectedValues || !firstValue) return 'incorrect';
  if (isStatement(firstValue)) return gradeStatement(text, firstValue);

  const unit = findAnswerUnit(problem.topicId, shownText);
  const typedValues = parseTypedValues(
    separateIntegers(
      convertRemainder(text, /÷ (\d+)/.exec(problem.text)?.[1]),
      expectedValues.length,
    ),
    shownText,
    unit,
  );
  if (!typedValues) return 'unreadable';
  const expectedExpressions = expectedValues.filter(isExpression);
  const shownValues = parseTypedValues(shownText, shownText, unit);
  return gradeValues(
    problem.topicId,
    typedValues,
    expectedExpressions,
    shownValues?.length === 1 && expectedExpressions.length === 1
      ? shownValues
      : expectedExpressions,
  );
}

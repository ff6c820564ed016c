import { INEQUALITY_TEXT } from '../../locales/inequalities/inequalities';
import { createRelation, createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Statement } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { isOrderOperator } from '../../math/relation-signs';
import { getVariables } from '../../math/tree';
import { getRelations, hasOnlyEquations } from '../../verifier/line-features';
import type { Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { getOnlyItem } from '../core/only-item';
import { roundExpression } from '../core/round-line';
import { createJunction, isSolvedFor } from '../core/statements';
import { readDifference } from '../equations/standard-form';
import { getRelation } from '../linear/inverse-operations';
import { isolateTerm } from '../linear/isolate-term';
import { getDegree } from '../polynomials/polynomial';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { findIntervals } from './find-intervals';
import { createNumberLine, formatIntervals, type Interval } from './intervals';

/** Asks for a few members of the solution set. */
const EXAMPLE_REQUEST = /\b(?:some|a few|several) solutions (?:to|of|for)\b/i;
const SET_NOTATION = /\bset(?:[- ]builder| notation)/i;
/** Asks for an inequality or a set beside interval notation. */
const SECOND_NOTATION =
  /^(?!.*notation or ).*\b(?:set[- ]builder|(?:set|inequality|inequality and interval) notation)/i;

/**
 * Lists an approximation of each endpoint with more than `decimalPlaces` places. The line keeps its
 * exact endpoints, since rounded ones would add or drop solutions.
 */
function approximateEndpoints(
  derivation: Derivation,
  intervals: Interval[],
  decimalPlaces: number,
): Answer[] {
  const approximations = intervals
    .flatMap(({ lower, upper }) => [lower.node ?? [], upper.node ?? []].flat())
    .filter((endpoint) => getExactValue(endpoint)?.mul(10 ** decimalPlaces).d !== 1n)
    .map((endpoint) => createRelation(endpoint, '≈', roundExpression(endpoint, decimalPlaces)));
  if (approximations.length === 0) return [];
  const result = createJunction('and', approximations);
  const answer = createLineAnswer(result, derivation.learner.language);
  derivation.addStep({
    markup: formatTex(result),
    text: INEQUALITY_TEXT.roundEndpoints,
    parameters: { result },
  });
  return [{ ...answer, values: [] }];
}

/** Puts the condition of `answer` inside "{x | …}" when `sourceText` asks for set-builder notation. */
export function writeAsSetOnRequest(answer: Answer, variable: string, sourceText: string): Answer {
  if (!answer.markup || !SET_NOTATION.test(sourceText)) return answer;
  return {
    ...answer,
    text: `{${variable} | ${answer.text}}`,
    markup: `\\left\\{${formatTex(createVariable(variable))} \\mid ${answer.markup}\\right\\}`,
  };
}

/** Solves an inequality, or a compound of inequalities, in one variable. */
export function solveInequality(
  line: Statement,
  { learner, decimalPlaces, sourceText }: Problem,
  usesIntervalNotation: boolean,
  derivation = new Derivation(learner, line),
): MethodResult | null {
  if (EXAMPLE_REQUEST.test(sourceText)) return null;
  const variable = getOnlyItem(getVariables(line));
  const hasEquation = getRelations(line).some(
    ({ operator }) => operator === '=' || operator === '≠',
  );
  // "x = 3, x > 1" tests a value, unless it describes a set.
  if (
    hasOnlyEquations(line) ||
    (hasEquation && !usesIntervalNotation) ||
    !variable ||
    variable === '?'
  )
    return null;
  const intervals = findIntervals(derivation, variable);
  const approximations =
    decimalPlaces === null ? [] : approximateEndpoints(derivation, intervals, decimalPlaces);
  const diagram = createNumberLine(intervals);
  if (diagram) {
    derivation.addStep({
      markup: formatTex(derivation.line, [], learner.language),
      diagram,
      text: INEQUALITY_TEXT.drawNumberLine,
    });
  }
  const lineAnswer = { ...createLineAnswer(derivation.line, learner.language), isRounded: true };
  const inequalityAnswer = writeAsSetOnRequest(lineAnswer, variable, sourceText);
  let answer = inequalityAnswer;
  if (usesIntervalNotation && intervals.length > 0) {
    const notation = formatIntervals(intervals);
    derivation.addStep({ markup: notation.markup, text: INEQUALITY_TEXT.writeIntervals });
    const intervalAnswer = { ...lineAnswer, ...notation };
    answer = SECOND_NOTATION.test(sourceText)
      ? joinAnswers([{ ...inequalityAnswer, values: [] }, intervalAnswer])
      : intervalAnswer;
  }
  return {
    derivation,
    topicIds: ['inequalities'],
    answer: joinAnswers([answer, ...approximations]),
  };
}

/** Isolates `variable` in a linear inequality with several variables. */
export function rearrangeInequality(
  line: Statement,
  variable: string,
  { learner }: Problem,
): MethodResult | null {
  const row =
    line.kind === 'relation' && isOrderOperator(line.operator) ? readDifference(line) : null;
  if (!row || getDegree(row) !== 1 || getDegree(row, variable) !== 1) return null;
  const derivation = new Derivation(learner, line);
  isolateTerm(derivation, variable, ALGEBRA_RULES);
  return isSolvedFor(getRelation(derivation), variable)
    ? { derivation, topicIds: ['inequalities'] }
    : null;
}

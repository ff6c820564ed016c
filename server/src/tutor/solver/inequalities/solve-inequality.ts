import { INEQUALITY_TEXT } from '../../locales/inequalities/inequalities';
import { createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Statement } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { getVariables } from '../../math/tree';
import { getRelations, hasOnlyEquations } from '../../verifier/line-features';
import type { Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { getOnlyItem } from '../core/only-item';
import { roundExpression } from '../core/round-line';
import { isSolvedFor } from '../core/statements';
import { readDifference } from '../equations/standard-form';
import { getRelation } from '../linear/inverse-operations';
import { isolateTerm } from '../linear/isolate-term';
import { getDegree } from '../polynomials/polynomial';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { findIntervals } from './find-intervals';
import {
  createNumberLine,
  formatIntervals,
  writeStatement,
  type Bound,
  type Interval,
} from './intervals';

/** Asks for a few members of the solution set. */
const EXAMPLE_REQUEST = /\b(?:some|a few|several) solutions (?:to|of|for)\b/i;

function roundBound(bound: Bound, decimalPlaces: number): Bound {
  const isShort = bound.node && getExactValue(bound.node)?.mul(10 ** decimalPlaces).d === 1n;
  return bound.node && !isShort
    ? { ...bound, node: roundExpression(bound.node, decimalPlaces) }
    : bound;
}

/** Adds a step that rounds the endpoints, unless all of them have at most `decimalPlaces` places. */
function roundIntervals(
  derivation: Derivation,
  intervals: Interval[],
  variable: string,
  decimalPlaces: number,
): Interval[] {
  const rounded = intervals.map(({ lower, upper }) => ({
    lower: roundBound(lower, decimalPlaces),
    upper: roundBound(upper, decimalPlaces),
  }));
  const line = writeStatement(rounded, variable);
  if (formatText(line) !== formatText(writeStatement(intervals, variable))) {
    derivation.addStep({
      line,
      relation: 'start',
      text: INEQUALITY_TEXT.roundEndpoints,
      parameters: { result: line },
    });
  }
  return rounded;
}

/** Puts the condition of `answer` inside "{x | …}" when `sourceText` asks for set-builder notation. */
export function writeAsSetOnRequest(answer: Answer, variable: string, sourceText: string): Answer {
  if (!answer.markup || !/set[- ]builder/i.test(sourceText)) return answer;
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
  const exactIntervals = findIntervals(derivation, variable);
  const intervals =
    decimalPlaces === null
      ? exactIntervals
      : roundIntervals(derivation, exactIntervals, variable, decimalPlaces);
  const diagram = createNumberLine(intervals);
  if (diagram) {
    derivation.addStep({
      markup: formatTex(derivation.line, [], learner.language),
      diagram,
      text: INEQUALITY_TEXT.drawNumberLine,
    });
  }
  const answer = { ...createLineAnswer(derivation.line, learner.language), isRounded: true };
  if (!usesIntervalNotation || intervals.length === 0)
    return {
      derivation,
      topicIds: ['inequalities'],
      answer: writeAsSetOnRequest(answer, variable, sourceText),
    };

  const notation = formatIntervals(intervals);
  derivation.addStep({ markup: notation.markup, text: INEQUALITY_TEXT.writeIntervals });
  return { derivation, topicIds: ['inequalities'], answer: { ...answer, ...notation } };
}

/** Isolates `variable` in a linear inequality with several variables. */
export function rearrangeInequality(
  line: Statement,
  variable: string,
  { learner }: Problem,
): MethodResult | null {
  const row =
    line.kind === 'relation' && '<≤>≥'.includes(line.operator) ? readDifference(line) : null;
  if (!row || getDegree(row) !== 1 || getDegree(row, variable) !== 1) return null;
  const derivation = new Derivation(learner, line);
  isolateTerm(derivation, variable, ALGEBRA_RULES);
  return isSolvedFor(getRelation(derivation), variable)
    ? { derivation, topicIds: ['inequalities'] }
    : null;
}

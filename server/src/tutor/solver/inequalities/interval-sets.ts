import { INEQUALITY_TEXT } from '../../locales/inequalities/inequalities';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { createJunction } from '../core/statements';
import type { Operand } from '../equations/prose/operands';
import { createTokenReader } from '../equations/prose/read-tokens';
import {
  createBound,
  createNumberLine,
  formatIntervals,
  intersectIntervals,
  uniteIntervals,
  writeStatement,
  type Bound,
  type Interval,
} from './intervals';
import { writeAsSetOnRequest } from './solve-inequality';

const REQUEST_MARK = /[∪∩]|inequality|set-builder|desigualdad|不等式|असमिका/i;

const readRequest = createTokenReader<'union' | 'intersection' | 'inequality'>({
  filler:
    'interval[s], set[s], [a ]number line graph, graph, intersection or union, union or intersection, intervalo, 区间, 表示, 表示为, अंतराल, के रूप में',
  union: '∪',
  intersection: '∩',
  inequality: 'inequality, inequalities, set-builder notation, desigualdad, 不等式, असमिका',
});

function removeInfiniteNode(bound: Bound): Bound {
  return Number.isFinite(bound.value) ? bound : { ...bound, node: null, isClosed: false };
}

/** Reads an interval, or a pair of numbers as an open one. Returns null for any other operand. */
export function readInterval(operand: Operand): Interval | null {
  const [start, end, ...others] = operand.kind === 'tuple' ? operand.coordinates : [];
  const open =
    start && end && others.length === 0
      ? { lower: createBound(start, false), upper: createBound(end, false) }
      : null;
  const interval = operand.kind === 'interval' ? operand.interval : open;
  if (!interval || !(interval.lower.value < interval.upper.value)) return null;
  return { lower: removeInfiniteNode(interval.lower), upper: removeInfiniteNode(interval.upper) };
}

/** Simplifies a union or an intersection of intervals, or writes intervals as an inequality. */
export function combineIntervals(problem: Problem): MethodResult | null {
  const request = REQUEST_MARK.test(problem.sourceText) ? readRequest(problem) : null;
  const intervals =
    request?.tokens.flatMap((token) => (token.kind === 'keyword' ? [] : [readInterval(token)])) ??
    [];
  const operations = request?.keywords.filter((keyword) => keyword !== 'inequality') ?? [];
  if (!request || intervals.length !== operations.length + 1 || new Set(operations).size > 1)
    return null;
  if (!intervals.every((interval) => interval !== null) || request.keywords.length === 0)
    return null;

  const { language } = problem.learner;
  const isUnion = operations[0] === 'union';
  const derivation = new Derivation(problem.learner);
  const statement = createJunction(
    isUnion ? 'or' : 'and',
    intervals.map((interval) => writeStatement([interval], 'x')),
  );
  derivation.addStep({ line: statement, relation: 'start', text: INEQUALITY_TEXT.readIntervals });
  const result = isUnion
    ? uniteIntervals(intervals)
    : intervals.map((interval) => [interval]).reduce(intersectIntervals);
  const line = writeStatement(result, 'x');
  derivation.addStep({
    line,
    diagram: createNumberLine(result),
    text:
      operations.length === 0
        ? INEQUALITY_TEXT.drawNumberLine
        : INEQUALITY_TEXT[isUnion ? 'uniteParts' : 'intersectParts'],
    parameters: { result: line },
  });
  const answer = createLineAnswer(line, language);
  if (request.hasKeyword('inequality'))
    return {
      derivation,
      topicIds: ['inequalities'],
      answer: writeAsSetOnRequest(answer, 'x', problem.sourceText),
    };
  const notation =
    result.length > 0 ? formatIntervals(result) : { text: '∅', markup: '\\emptyset' };
  derivation.addStep({ markup: notation.markup, text: INEQUALITY_TEXT.writeIntervals });
  return { derivation, topicIds: ['inequalities'], answer: { ...answer, ...notation } };
}

import { SIGN_CHART_TEXT } from '../../locales/inequalities/sign-chart';
import { createDecimal, createEquation, createRational } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { isInteger } from '../../math/rational';
import {
  containsNode,
  containsVariable,
  getNodes,
  getVariables,
  isAbsoluteValue,
  substituteVariable,
} from '../../math/tree';
import { evaluateClosedStatement } from '../../verifier/evaluate-statement';
import { verifyStep } from '../../verifier/verify-step';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createTableDiagram } from '../core/table-diagram';
import { sortRoots } from '../equations/check-roots';
import { addPointListStep } from '../equations/common-steps';
import { findCandidateRoots } from '../equations/find-roots';
import { getRelation } from '../linear/inverse-operations';
import {
  createPointInterval,
  formatIntervals,
  intersectIntervals,
  REAL_LINE,
  splitNumberLine,
  uniteIntervals,
  writeStatement,
  type Interval,
} from './intervals';
import { getTestValue } from './sign-chart';

/** Returns the operand at whose zeros the domain of `node` can begin or end. */
function getDomainOperand(node: Expression): Expression | null {
  if (node.kind === 'quotient') return node.denominator;
  if (node.kind === 'logarithm') return node.argument;
  if (node.kind === 'root') return node.index % 2 === 0 ? node.radicand : null;
  if (node.kind !== 'power') return null;
  return node.exponent.kind === 'number' && isInteger(node.exponent.value) ? null : node.base;
}

function findDomainEdges(
  { learner }: Derivation,
  relation: Relation,
  variable: string,
): Expression[] {
  return getNodes(relation).flatMap((node) => {
    const operand = getDomainOperand(node);
    if (!operand || !containsVariable(operand)) return [];
    return findCandidateRoots(
      new Derivation(learner, createEquation(operand, createRational(0))),
      variable,
    );
  });
}

function holdsAt(relation: Relation, variable: string, value: Expression): boolean {
  return evaluateClosedStatement(substituteVariable(relation, variable, value)) === true;
}

function intersectParts(intervals: Interval[], domain: Interval): Interval[] {
  return intervals
    .flatMap((interval) => intersectIntervals([interval], [domain]))
    .filter(({ lower, upper }) => lower.value < upper.value);
}

/** Tests `relation` at the ascending `points` and between them, and returns where in `domain` it holds. */
export function testIntervals(
  derivation: Derivation,
  relation: Relation,
  points: Expression[],
  domain: Interval,
): Interval[] {
  const [variable = ''] = getVariables(relation);
  addPointListStep(derivation, points, SIGN_CHART_TEXT.listBoundaries);
  const rows = intersectParts(splitNumberLine(points), domain).map((interval) => {
    const testValue = createDecimal(getTestValue(interval));
    return { interval, testValue, isSolution: holdsAt(relation, variable, testValue) };
  });
  derivation.addStep({
    markup: formatTex(relation),
    text: SIGN_CHART_TEXT.testInequality,
    diagram: createTableDiagram(
      ['', variable, '✓ / ✗'],
      rows.map(({ interval, testValue, isSolution }) => [
        formatIntervals([interval]).text,
        formatText(testValue),
        isSolution ? '✓' : '✗',
      ]),
      { columnIndex: 2 },
    ),
  });
  const solutions = uniteIntervals([
    ...rows.filter(({ isSolution }) => isSolution).map(({ interval }) => interval),
    ...points.filter((point) => holdsAt(relation, variable, point)).map(createPointInterval),
  ]);
  return intersectIntervals(solutions, [domain]);
}

/**
 * Solves the current inequality with radicals, powers, logarithms or absolute values. Its truth can
 * change only where its sides are equal or its domain ends, so one number decides each interval.
 */
export function solveByTestPoints(derivation: Derivation, variable: string): Interval[] {
  const relation = getRelation(derivation);
  assertSupported(
    !containsNode(
      relation,
      (node) => node.kind === 'call' && !isAbsoluteValue(node) && containsVariable(node),
    ),
    'no periodic function',
  );
  const equation = createEquation(relation.left, relation.right);
  derivation.addStep({
    line: equation,
    relation: 'start',
    text: SIGN_CHART_TEXT.solveBoundaryEquation,
  });
  const roots = findCandidateRoots(derivation, variable).filter((root) =>
    holdsAt(equation, variable, root),
  );
  const points = sortRoots([...roots, ...findDomainEdges(derivation, relation, variable)]);
  const intervals = testIntervals(derivation, relation, points, REAL_LINE);
  const line = writeStatement(intervals, variable);
  assertSupported(
    verifyStep(relation, line, 'equivalent') === 'verified',
    'a solution set that the verifier confirms',
  );
  derivation.addStep({
    line,
    comparedLine: relation,
    text: SIGN_CHART_TEXT.keepTrueIntervals,
    parameters: { result: line },
  });
  return intervals;
}

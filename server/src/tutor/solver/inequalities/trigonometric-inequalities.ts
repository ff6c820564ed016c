import { SIGN_CHART_TEXT } from '../../locales/inequalities/sign-chart';
import { createCall, createEquation, createRational } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { isOrderOperator } from '../../math/relation-signs';
import { getVariables } from '../../math/tree';
import { createEstimate } from '../../verifier/estimate';
import { evaluateStatement } from '../../verifier/evaluate-statement';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { getOnlyItem } from '../core/only-item';
import { sortRoots } from '../equations/check-roots';
import { findFamilies } from '../equations/trigonometric/find-families';
import { getTrigonometricCalls } from '../equations/trigonometric/identities';
import { listSolutions } from '../equations/trigonometric/solve-trigonometric';
import { hasVariableDenominator } from '../rational-expressions/rules';
import type { TrigonometricName } from '../symbolic/special-angles';
import {
  createNumberLine,
  createScanGrid,
  formatIntervals,
  writeStatement,
  type Interval,
} from './intervals';
import { testIntervals } from './test-points';

const SCAN_STEP_COUNT = 360;
const DIVISORS: Partial<Record<TrigonometricName, 'sin' | 'cos'>> = {
  tan: 'cos',
  sec: 'cos',
  cot: 'sin',
  csc: 'sin',
};

function findRoots(
  derivation: Derivation,
  equation: Relation,
  variable: string,
  domain: Interval,
): Expression[] {
  return listSolutions(
    equation,
    variable,
    findFamilies({ derivation, variable, unit: 'radians' }),
    domain,
  );
}

/** Compares `intervals` with the truth of `relation` at evenly spaced angles of `domain`. */
function agreesOnGrid(
  relation: Relation,
  variable: string,
  domain: Interval,
  intervals: Interval[],
): boolean {
  return createScanGrid(domain, SCAN_STEP_COUNT).every(
    (angle) =>
      (evaluateStatement(relation, { [variable]: createEstimate(angle) }) === true) ===
      intervals.some((interval) => interval.lower.value < angle && angle < interval.upper.value),
  );
}

/** Solves a trigonometric inequality on the bounded `domain`, in radians. */
export function solveTrigonometricInequality(
  relation: Relation,
  { learner }: Problem,
  domain: Interval,
): MethodResult | null {
  const variable = getOnlyItem(getVariables(relation));
  if (!variable || !isOrderOperator(relation.operator) || hasVariableDenominator(relation))
    return null;
  const derivation = new Derivation(learner, relation);
  const equation = createEquation(relation.left, relation.right);
  derivation.addStep({
    line: equation,
    relation: 'start',
    text: SIGN_CHART_TEXT.solveBoundaryEquation,
  });
  const roots = findRoots(derivation, equation, variable, domain);
  const poles = getTrigonometricCalls(relation).flatMap(({ name, argument }) => {
    const divisor = DIVISORS[name];
    const line = divisor && createEquation(createCall(divisor, argument), createRational(0));
    return line ? findRoots(new Derivation(learner, line), line, variable, domain) : [];
  });
  const intervals = testIntervals(derivation, relation, sortRoots([...roots, ...poles]), domain);
  const line = writeStatement(intervals, variable);
  derivation.addStep({
    line,
    relation: 'start',
    claim: agreesOnGrid(relation, variable, domain, intervals),
    diagram: createNumberLine(intervals),
    text: SIGN_CHART_TEXT.keepTrueIntervals,
    parameters: { result: line },
  });
  const answer = {
    ...createLineAnswer(line, learner.language),
    ...(intervals.length > 0 && formatIntervals(intervals)),
  };
  return {
    derivation,
    topicIds: ['trigonometry', 'inequalities'],
    problemMarkup: formatTex(relation),
    answer,
  };
}

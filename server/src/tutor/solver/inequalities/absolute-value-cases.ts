import { ABSOLUTE_INEQUALITY_TEXT } from '../../locales/inequalities/absolute-values';
import { INEQUALITY_TEXT } from '../../locales/inequalities/inequalities';
import { createNegation, createRational } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Relation } from '../../math/expression';
import {
  containsVariable,
  getTerms,
  isAbsoluteValue,
  isNumber,
  replaceNodes,
  substituteVariable,
} from '../../math/tree';
import { getResidual } from '../../verifier/line-features';
import { requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { getIrrationalParts } from '../core/inspect-line';
import { sortRoots } from '../equations/check-roots';
import { readDifference, readLinear, requirePolynomial } from '../equations/standard-form';
import { getRelation } from '../linear/inverse-operations';
import { isolateTerm } from '../linear/isolate-term';
import { evaluatePolynomial } from '../polynomials/polynomial';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { isLinearEquation } from '../systems/reduce-system';
import { findIntervals } from './find-intervals';
import {
  createPointInterval,
  intersectIntervals,
  REAL_LINE,
  splitNumberLine,
  uniteIntervals,
  writeStatement,
  type Interval,
} from './intervals';
import { getTestValue } from './sign-chart';

interface Region {
  interval: Interval;
  /** The relation without its bars, as it reads inside `interval`. */
  relation: Relation;
}

/** Splits the number line at the zeros of the absolute values. Returns null unless every piece is linear. */
function listRegions(relation: Relation): Region[] | null {
  const parts = getIrrationalParts(relation);
  const zeros = parts.map((part) => {
    const linear = isAbsoluteValue(part) ? readLinear(part.argument) : null;
    return linear && createRational(linear.constant.neg().div(linear.slope));
  });
  if (zeros.length === 0 || !zeros.every((zero) => zero !== null)) return null;
  const regions = splitNumberLine(sortRoots(zeros)).map(({ lower, upper }) => {
    const testValue = getTestValue({ lower, upper });
    const removeBars = (node: Expression): Expression | null => {
      if (!isAbsoluteValue(node) || !containsVariable(node)) return null;
      return evaluatePolynomial(requirePolynomial(node.argument), testValue).lt(0)
        ? createNegation(node.argument)
        : node.argument;
    };
    return {
      interval: { lower: { ...lower, isClosed: lower.node !== null }, upper },
      relation: replaceNodes(relation, removeBars),
    };
  });
  return regions.every((region) => isLinearEquation(region.relation)) ? regions : null;
}

/** Tests for a sum of absolute values, or for sides that are equal on a whole interval, as in |x| = x. */
export function needsAbsoluteValueCases(relation: Relation): boolean {
  const regions = listRegions(relation);
  const termCount = [relation.left, relation.right]
    .flatMap(getTerms)
    .filter((term) => !isNumber(term, 0)).length;
  const isSum = regions !== null && regions.length > 2 && termCount > 2;
  return isSum || (regions ?? []).some((region) => readDifference(region.relation)?.length === 0);
}

function solveInRegion(derivation: Derivation, variable: string): Interval[] {
  if (getRelation(derivation).operator !== '=') return findIntervals(derivation, variable);
  isolateTerm(derivation, variable, ALGEBRA_RULES);
  const { line } = derivation;
  if (line.kind === 'truth') return line.value ? [REAL_LINE] : [];
  return [createPointInterval(getRelation(derivation).right)];
}

/** Solves the current equation or inequality on each interval where no absolute value changes its sign. */
export function solveByAbsoluteValueCases(derivation: Derivation, variable: string): Interval[] {
  const original = getRelation(derivation);
  const solutions = requireValue(listRegions(original), 'linear pieces').flatMap(
    ({ interval, relation }) => {
      const condition = writeStatement([interval], variable);
      const testValue = createRational(getTestValue(interval));
      const [withBars, withoutBars] = [original, relation].map((line) =>
        getExactValue(substituteVariable(getResidual(line), variable, testValue)),
      );
      derivation.addStep({
        line: relation,
        relation: 'start',
        claim: withBars && withoutBars ? withBars.equals(withoutBars) : undefined,
        text: ABSOLUTE_INEQUALITY_TEXT.removeBars,
        parameters: { condition },
      });
      const kept = intersectIntervals(solveInRegion(derivation, variable), [interval]);
      const result = writeStatement(kept, variable);
      derivation.addStep({
        line: result,
        relation: 'start',
        text: ABSOLUTE_INEQUALITY_TEXT.keepCase,
        parameters: { condition, result },
      });
      return kept;
    },
  );
  const intervals = uniteIntervals(solutions);
  const line = writeStatement(intervals, variable);
  derivation.addStep({
    line,
    comparedLine: original,
    text: INEQUALITY_TEXT.uniteParts,
    parameters: { result: line },
  });
  return intervals;
}

import type { Expression } from '../../math/expression';
import { containsNode, containsVariable, getNodes, isStatement } from '../../math/tree';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { readNumeral } from '../core/numeral';
import { applyRules } from '../core/rewrite';
import { factorLowestPowers } from '../factoring/other-expressions';
import { addTermwiseDivision } from '../polynomials/division-method';
import {
  removeNegativeExponents,
  splitFraction,
  writeFraction,
} from '../polynomials/monomial-fractions';
import { splitPower } from '../polynomials/powers';
import { ALGEBRA_RULES, MONOMIAL_RULES } from '../polynomials/rules';
import { containsRoot } from '../radicals/radicand';

export function isFractionalPower(node: Expression): boolean {
  return (
    node.kind === 'power' &&
    containsVariable(node.base) &&
    readNumeral(node.exponent)?.value.divisible(1) === false
  );
}

/** Simplifies a sum with fractional powers, alone or as a numerator, by taking out its lowest powers. */
export function simplifyByLowestPowers(derivation: Derivation): boolean {
  const start = getCurrentExpression(derivation);
  const [numerator, denominator] = splitFraction(start);
  const powers = getNodes(start).filter(isFractionalPower).map(splitPower);
  const isCandidate =
    powers.length > 0 &&
    (start.kind === 'quotient' || powers.every(({ base }) => base.kind === 'sum'));
  const work = new Derivation(derivation.learner, numerator);
  if (!isCandidate || !factorLowestPowers(work)) return false;
  for (const step of work.steps) {
    derivation.addStep(
      'line' in step && !isStatement(step.line)
        ? { ...step, line: writeFraction(step.line, denominator) }
        : step,
    );
  }
  applyRules(derivation, MONOMIAL_RULES);
  applyRules(derivation, [...MONOMIAL_RULES, removeNegativeExponents]);
  return true;
}

/** (x^(1/2) - 2)/x^(1/3) becomes x^(1/6) - 2/x^(1/3). */
export function divideByFractionalPower(derivation: Derivation): boolean {
  const start = getCurrentExpression(derivation);
  if (start.kind !== 'quotient' || start.numerator.kind !== 'sum') return false;
  const hasInnerSum = [...start.numerator.terms, start.denominator].some((part) =>
    containsNode(part, ({ kind }) => kind === 'sum'),
  );
  if (
    hasInnerSum ||
    containsRoot(start) ||
    !containsVariable(start.denominator) ||
    !containsNode(start, isFractionalPower)
  )
    return false;
  addTermwiseDivision(derivation, start);
  applyRules(derivation, [...ALGEBRA_RULES, removeNegativeExponents]);
  return true;
}

import type { Expression } from '../../math/expression';
import {
  containsNode,
  containsVariable,
  getChildren,
  getNodes,
  isStatement,
} from '../../math/tree';
import { removeSign } from '../arithmetic/signs';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { readNumeral } from '../core/numeral';
import { applyRules, type Rule } from '../core/rewrite';
import { factorLowestPowers } from '../factoring/other-expressions';
import { addTermwiseDivision } from '../polynomials/division-method';
import {
  removeNegativeExponents,
  splitFraction,
  writeFraction,
} from '../polynomials/monomial-fractions';
import { areIdentical, splitPower } from '../polynomials/powers';
import { ALGEBRA_RULES, MONOMIAL_RULES } from '../polynomials/rules';
import { hasVariableExponent } from '../polynomials/variable-change';
import { writeRootAsPower } from '../radicals/notation';
import { containsRoot, isRoot } from '../radicals/radicand';
import { createEvenRootPowerRule } from '../radicals/simplify-roots';

export function isFractionalPower(node: Expression): boolean {
  return (
    node.kind === 'power' &&
    containsVariable(node.base) &&
    readNumeral(node.exponent)?.value.divisible(1) === false
  );
}

/** Tests for a sum such as 1/(x + 1)^(1/2) - (x + 1)^(1/2), whose terms still have a common denominator to find. */
export function hasUncombinedPowers(expression: Expression): boolean {
  if (expression.kind !== 'sum') return false;
  const listSumBases = (node: Expression): Expression[] =>
    getNodes(node)
      .filter(isFractionalPower)
      .map((power) => splitPower(power).base)
      .filter(({ kind }) => kind === 'sum');
  const countTermsWith = (base: Expression): number =>
    expression.terms.filter((term) => listSumBases(term).some((other) => areIdentical(base, other)))
      .length;
  return expression.terms
    .flatMap((term) => listSumBases(splitFraction(removeSign(term))[1]))
    .some((base) => countTermsWith(base) > 1);
}

function hasLetterExponent(node: Expression): boolean {
  return node.kind === 'power' && node.base.kind === 'variable' && hasVariableExponent(node);
}

/** Tests for a sum, a minus sign or a function outside the exponents. */
function hasSumOrSign(node: Expression): boolean {
  if (node.kind === 'power') return hasSumOrSign(node.base);
  return ['sum', 'negation', 'call'].includes(node.kind) || getChildren(node).some(hasSumOrSign);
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
    hasSumOrSign(removeSign(part)),
  );
  if (
    hasInnerSum ||
    containsRoot(start) ||
    !containsVariable(start.denominator) ||
    !containsNode(start, (node) => isFractionalPower(node) || hasLetterExponent(node))
  )
    return false;
  addTermwiseDivision(derivation, start);
  applyRules(derivation, [...ALGEBRA_RULES, removeNegativeExponents]);
  return true;
}

/** Tests for a product or a quotient that has a root, and also a fractional exponent or a letter exponent under a root. */
export function mixesRootsAndExponents(expression: Expression): boolean {
  const isRootedPower = (node: Expression): boolean =>
    isRoot(node) && containsNode(node.radicand, hasLetterExponent);
  return (
    containsRoot(expression) &&
    !hasSumOrSign(removeSign(expression)) &&
    containsNode(expression, (node) => isFractionalPower(node) || isRootedPower(node))
  );
}

/** With positive variables, x^(1/3)·√x becomes x^(5/6). */
export function simplifyWithRationalExponents(derivation: Derivation): void {
  const writeVariableRootAsPower: Rule = (node, context) =>
    containsVariable(node) ? writeRootAsPower(node, context) : null;
  const rules = [writeVariableRootAsPower, createEvenRootPowerRule(() => true), ...ALGEBRA_RULES];
  applyRules(derivation, rules);
  applyRules(derivation, [...rules, removeNegativeExponents]);
}

import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { containsNode, containsVariable, getNodes } from '../../math/tree';
import type { TopicId } from '../../topics/topic-catalog';
import { evaluateNumeric } from '../../verifier/evaluate';
import { Derivation } from '../core/derivation';
import { applyRules } from '../core/rewrite';
import { LOGARITHM_VALUE_RULES } from '../logarithms/rules';
import { getExpression } from '../polynomials/add-steps';
import { hasNegativeExponent, removeNegativeExponents } from '../polynomials/monomial-fractions';
import { MONOMIAL_RULES } from '../polynomials/rules';
import { writeNumericPowerAsRoot } from '../radicals/notation';
import { containsRoot, isImaginaryUnit } from '../radicals/radicand';
import { divideRoots, multiplyRoots } from '../radicals/root-operations';
import { createComplexRules, createRadicalRules, isAlwaysNonNegative } from '../radicals/rules';
import {
  hasVariableDenominator,
  isRationalExpression,
  RATIONAL_RULES,
} from '../rational-expressions/rules';
import { getEvenRadicand, getNonNegativeVariables, restrictVerification } from './assumptions';

/** Tests that `expression` has nothing that needs trigonometry, calculus or a blank filled in. */
export function isAlgebraic(expression: Expression): boolean {
  return getNodes(expression).every((node) => {
    if (node.kind === 'call') return node.name === 'abs';
    if (node.kind === 'constant' || node.kind === 'variable')
      return !['infinity', '?'].includes(node.name);
    return !['derivative', 'integral', 'limit'].includes(node.kind);
  });
}

/** Tests for an even root of a negative number. */
export function isNonRealRoot(node: Expression): boolean {
  const radicand = getEvenRadicand(node);
  return radicand !== null && !containsVariable(radicand) && evaluateNumeric(radicand) < 0;
}

function isComplex(expression: Expression): boolean {
  return containsNode(expression, (node) => isImaginaryUnit(node) || isNonRealRoot(node));
}

function isRootOfComplexValue(node: Expression): boolean {
  if (node.kind === 'root') return isComplex(node.radicand);
  return (
    node.kind === 'power' &&
    containsNode(node.exponent, ({ kind }) => kind === 'quotient') &&
    isComplex(node.base)
  );
}

export function getExpressionTopicIds(expression: Expression): TopicId[] {
  if (isComplex(expression)) return ['complex-numbers'];
  if (containsRoot(expression)) return ['radical-expressions'];
  if (isRationalExpression(expression)) return ['rational-expressions'];
  const sums = getNodes(expression).filter(({ kind }) => kind === 'sum');
  if (sums.length === 0)
    return containsNode(expression, ({ kind }) => kind === 'power')
      ? ['exponent-rules']
      : ['like-terms'];
  // With brackets, the steps name the topic: distributing or expanding.
  return sums.length === 1 && expression.kind === 'sum' ? ['like-terms'] : [];
}

function applySimplificationRules(derivation: Derivation, nonNegativeVariables: string[]): void {
  const start = getExpression(derivation);
  if (isRationalExpression(start)) {
    if (containsNode(start, hasNegativeExponent))
      applyRules(derivation, [...MONOMIAL_RULES, removeNegativeExponents]);
    applyRules(derivation, RATIONAL_RULES);
    if (derivation.steps.length > 0 || hasVariableDenominator(start)) return;
  }
  const radicalRules = createRadicalRules(
    (base) =>
      isAlwaysNonNegative(base) ||
      (base.kind === 'variable' && nonNegativeVariables.includes(base.name)),
  );
  const rules = [
    ...LOGARITHM_VALUE_RULES,
    ...(isComplex(start) ? createComplexRules(radicalRules) : radicalRules),
  ];
  // Brackets are worked first, so a rule that must see the whole line needs its own pass.
  if (!isComplex(start)) applyRules(derivation, [divideRoots]);
  if (!isComplex(start) && containsVariable(start)) applyRules(derivation, [multiplyRoots]);
  applyRules(derivation, rules);
  applyRules(derivation, [...rules, removeNegativeExponents, writeNumericPowerAsRoot]);
  if (containsNode(start, hasNegativeExponent) && isRationalExpression(getExpression(derivation))) {
    applyRules(derivation, RATIONAL_RULES);
  }
}

/** Simplifies the current line, an expression, and leaves only positive exponents. */
export function simplifyAlgebraically(
  derivation: Derivation,
  positiveVariables: string[] = [],
): void {
  const start = getExpression(derivation);
  if (!isAlgebraic(start)) throw new MathError('unsupported', 'The expression is not algebraic');
  if (containsNode(start, isRootOfComplexValue)) {
    throw new MathError('unsupported', 'A root has a radicand that is not real');
  }
  const variables = [...positiveVariables, ...getNonNegativeVariables(start)];
  const work = new Derivation(derivation.learner, start);
  applySimplificationRules(work, variables);
  if (containsNode(work.line, isNonRealRoot)) {
    throw new MathError('unsupported', 'An even root of a negative number remains');
  }
  for (const step of variables.length > 0 ? restrictVerification(work, variables) : work.steps) {
    derivation.addStep(step);
  }
}

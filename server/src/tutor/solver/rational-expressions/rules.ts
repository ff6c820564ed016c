import type { Expression, Line } from '../../math/expression';
import { containsNode, containsVariable, getNodes } from '../../math/tree';
import { removeSign } from '../arithmetic/signs';
import type { Rule, RuleContext, RuleSteps } from '../core/rewrite';
import { removeParentheses } from '../linear/term-rules';
import { createRuleSteps, getLastResult } from '../polynomials/add-steps';
import { divideFractions, multiplyFractions } from '../polynomials/monomial-fractions';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { ALGEBRA_RULES, MONOMIAL_RULES } from '../polynomials/rules';
import { addRationalTerms } from './add-fractions';
import { cancelCommonFactors } from './reduce-fraction';

function isFractionTerm(term: Expression): boolean {
  return removeSign(term).kind === 'quotient';
}

export function hasVariableDenominator(line: Line): boolean {
  return containsNode(
    line,
    (node) => node.kind === 'quotient' && containsVariable(node.denominator),
  );
}

/** Tests for a sum together with a variable denominator, or for a sum of fractions such as x/3 + 1/4. */
export function isRationalExpression(expression: Expression): boolean {
  const nodes = getNodes(expression);
  if (!containsVariable(expression) || !nodes.some(({ kind }) => kind === 'sum')) return false;
  const isRational = nodes.every((node) =>
    node.kind === 'power'
      ? readPolynomial(node.exponent)?.every(({ coefficient }) => coefficient.d === 1n) &&
        !containsVariable(node.exponent)
      : !['root', 'constant', 'call', 'logarithm'].includes(node.kind),
  );

  const isOneFraction = expression.kind === 'quotient';
  return (
    isRational &&
    (hasVariableDenominator(expression) ||
      isOneFraction ||
      (expression.kind === 'sum' && expression.terms.every(isFractionTerm)))
  );
}

/** Multiplies out and collects a polynomial sum whose terms are not distinct monomials. */
function collectPolynomial(node: Expression, { derivation }: RuleContext): RuleSteps | null {
  const polynomial = node.kind === 'sum' ? readPolynomial(node) : null;
  if (node.kind !== 'sum' || !polynomial) return null;
  if (
    polynomial.length === node.terms.length &&
    node.terms.every((term) => readPolynomial(term)?.length === 1)
  )
    return null;
  const steps = createRuleSteps(node, ALGEBRA_RULES, derivation.learner);
  return steps.length > 0 ? steps : null;
}

/** Cancels right after multiplying, before the numerator and denominator are tidied. */
function multiplyAndCancel(node: Expression, context: RuleContext): RuleSteps | null {
  const steps = multiplyFractions(node, context);
  return steps && [...steps, ...(cancelCommonFactors(getLastResult(steps, node)) ?? [])];
}

/** Brings a rational expression to one fraction in lowest terms. Factors are not multiplied out. */
export const RATIONAL_RULES: readonly Rule[] = [
  divideFractions,
  multiplyAndCancel,
  addRationalTerms,
  cancelCommonFactors,
  ...MONOMIAL_RULES,
  removeParentheses,
  collectPolynomial,
];

import { EQUATION_TEXT } from '../../locales/linear/equations';
import { createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { SATISFYING_SIGNS } from '../../math/relation-signs';
import { containsVariable, getTerms } from '../../math/tree';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import type { Derivation } from '../core/derivation';
import { applyFirstRule, applyRules, type Rule } from '../core/rewrite';
import { clearDenominators, needsClearedDenominators } from './clear-denominators';
import { getRelation, moveTerm, removeCoefficient, swapSides } from './inverse-operations';
import { LINEAR_RULES } from './term-rules';

/** Tests that `variable` is only added, and multiplied or divided by what does not contain it. */
export function isLinearIn(node: Expression, variable: string): boolean {
  if (node.kind === 'variable' || !containsVariable(node, variable)) return true;
  switch (node.kind) {
    case 'negation':
      return isLinearIn(node.operand, variable);
    case 'sum':
      return node.terms.every((term) => isLinearIn(term, variable));
    case 'product': {
      const variableFactors = node.factors.filter((factor) => containsVariable(factor, variable));
      return (
        variableFactors.length === 1 &&
        variableFactors.every((factor) => isLinearIn(factor, variable))
      );
    }
    case 'quotient':
      return !containsVariable(node.denominator, variable) && isLinearIn(node.numerator, variable);
    default:
      return false;
  }
}

/** Clears numeric denominators where that helps, and applies `rules` to both sides. */
export function simplifySides(
  derivation: Derivation,
  variable: string,
  rules: readonly Rule[] = LINEAR_RULES,
): void {
  do {
    applyRules(derivation, ARITHMETIC_RULES);
    if (needsClearedDenominators(derivation.line, variable)) clearDenominators(derivation);
  } while (applyFirstRule(derivation, rules));
}

/** Replaces a relation between two numbers by "all real numbers" or "no solution". */
function concludeFromNumbers(derivation: Derivation, variable: string): void {
  const relation = getRelation(derivation);
  const [left, right] = [getExactValue(relation.left), getExactValue(relation.right)];
  if (!left || !right) throw new MathError('unsupported', 'The remaining relation is not numeric');
  const value = SATISFYING_SIGNS[relation.operator].includes(Math.sign(left.compare(right)));
  derivation.addStep({
    line: { kind: 'truth', value },
    text: value ? EQUATION_TEXT.alwaysTrue : EQUATION_TEXT.neverTrue,
    parameters: { relation, variable: createVariable(variable) },
  });
}

/**
 * Brings the terms with `variable` to the left side of the current relation and the others to the
 * right, then undoes the coefficient when one term remains. When the variable cancels, the last
 * line is a truth value.
 */
export function isolateTerm(
  derivation: Derivation,
  variable: string,
  rules: readonly Rule[] = LINEAR_RULES,
): void {
  const hasVariable = (node: Expression): boolean => containsVariable(node, variable);
  simplifySides(derivation, variable, rules);
  for (;;) {
    const { left, right } = getRelation(derivation);
    const variableTerm = getTerms(right).find(hasVariable);
    if (!hasVariable(left) && !variableTerm) return concludeFromNumbers(derivation, variable);
    const constantTerm = getTerms(left).find((term) => !hasVariable(term));

    if (!hasVariable(left)) swapSides(derivation);
    else if (variableTerm) moveTerm(derivation, 'right', variableTerm, variable);
    else if (constantTerm) moveTerm(derivation, 'left', constantTerm, variable);
    else break;
    applyRules(derivation, rules);
  }
  if (getRelation(derivation).left.kind === 'sum') return;
  removeCoefficient(derivation);
  applyRules(derivation, rules);
}

import type { Expression } from '../../math/expression';
import { containsNode, containsVariable, isNumber } from '../../math/tree';
import { getCurrentExpression } from '../core/answers';
import type { Derivation } from '../core/derivation';
import { applyRules, type Rule, type RuleSteps } from '../core/rewrite';
import { addRuleSteps } from '../polynomials/add-steps';
import { VariableChange } from '../polynomials/variable-change';
import { containsImaginaryUnit, containsRoot, isImaginaryUnit, isRoot } from '../radicals/radicand';
import { reduceSumFraction } from '../radicals/root-operations';
import { addRationalTerms, readFractionTerm } from '../rational-expressions/add-fractions';
import { cancelCommonFactors } from '../rational-expressions/reduce-fraction';
import { simplifyAlgebraically } from './simplify-expression';

/** These sort after every Latin variable, as a root does in a term. */
const PLACEHOLDER_NAMES = Array.from({ length: 10 }, (_item, index) => `ω_${index}`);

/** Returns the steps of `rule` on the whole of `node`, with each root, π and e treated as a variable. */
function applyToIrrationals(rule: Rule, node: Expression, derivation: Derivation): RuleSteps {
  const change = new VariableChange(
    node,
    (part, getVariable) =>
      isRoot(part) || (part.kind === 'constant' && !isImaginaryUnit(part))
        ? getVariable(part)
        : null,
    PLACEHOLDER_NAMES,
  );
  return change.restoreSteps(rule(change.expression, { parent: null, derivation }) ?? []);
}

/** Tests for a fraction that keeps like terms apart, as in √3 + (√3 + 1)/2. */
function separatesLikeTerms(term: Expression): boolean {
  const { numerator, denominator } = readFractionTerm(term);
  return (
    containsRoot(term) &&
    !isNumber(denominator, 1) &&
    (numerator.kind === 'sum' || containsNode(denominator, ({ kind }) => kind === 'sum'))
  );
}

function isMonomialFraction(expression: Expression): boolean {
  return expression.kind === 'quotient' && !containsNode(expression, ({ kind }) => kind === 'sum');
}

/**
 * Finishes a simplified line that has irrational parts: adds its fractions when that collects terms or
 * `isSingleFraction` asks for it, and then cancels a common polynomial factor.
 */
export function combineFractions(derivation: Derivation, isSingleFraction: boolean): void {
  const sum = getCurrentExpression(derivation);
  if (containsImaginaryUnit(sum)) return;
  if (sum.kind === 'sum' && (isSingleFraction || sum.terms.some(separatesLikeTerms))) {
    addRuleSteps(derivation, applyToIrrationals(addRationalTerms, sum, derivation));
    if (containsRoot(sum)) applyRules(derivation, [reduceSumFraction]);
    if (isMonomialFraction(getCurrentExpression(derivation))) simplifyAlgebraically(derivation);
  }
  const fraction = getCurrentExpression(derivation);
  const isIrrational = containsNode(fraction, ({ kind }) => kind === 'root' || kind === 'constant');
  if (isIrrational && fraction.kind === 'quotient' && containsVariable(fraction.denominator)) {
    addRuleSteps(derivation, applyToIrrationals(cancelCommonFactors, fraction, derivation));
  }
}

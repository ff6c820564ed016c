import type { Expression, IntegralNode } from '../../../math/expression';
import { containsNode, containsVariable } from '../../../math/tree';
import type { StepContent } from '../../core/derivation';
import type { Rewrite, RuleSteps } from '../../core/rewrite';
import { isWrittenAlike } from '../../symbolic/simplify';

/** Successive forms of an integral. `result` is the last of them. */
export interface Working {
  steps: RuleSteps;
  result: Expression;
}

export interface Search {
  /** Returns the steps to an antiderivative, or null when no technique finds one. */
  integrate(integral: IntegralNode): Working | null;
  /** True inside another technique, where a linear substitution is routine and takes one step. */
  isRoutine: boolean;
  /** The variables of the enclosing integrals. */
  usedVariables: string[];
}

/** Rewrites an integral. Any integrals in the result are worked out afterwards. */
export type Technique = (integral: IntegralNode, search: Search) => Working | null;

export function createWorking(rewrite: Rewrite, ...earlierSteps: RuleSteps): Working {
  return { steps: [...earlierSteps, rewrite], result: rewrite.result };
}

/** Replaces the integrand. Returns null when that would change nothing. */
export function rewriteIntegrand(
  integral: IntegralNode,
  integrand: Expression,
  content: StepContent,
): Working | null {
  if (isWrittenAlike(integrand, integral.integrand)) return null;
  return createWorking({
    ...content,
    result: { ...integral, integrand },
    changedNodes: [integrand],
  });
}

/** Tests for a named function, a logarithm or an exponential of the variable of `integral`. */
export function hasTranscendentalPart({ integrand, variable }: IntegralNode): boolean {
  return containsNode(integrand, (node) =>
    node.kind === 'power'
      ? containsVariable(node.exponent, variable)
      : (node.kind === 'call' || node.kind === 'logarithm') && containsVariable(node, variable),
  );
}

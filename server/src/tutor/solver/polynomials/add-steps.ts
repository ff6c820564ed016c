import type { Learner } from '../../learner';
import type { Expression, Line } from '../../math/expression';
import { isStatement } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { applyRules, embedSteps, type Rule, type RuleSteps } from '../core/rewrite';

/** Adds `steps` to `derivation`, with each result placed in a whole line by `embed`. */
export function addRuleSteps(
  derivation: Derivation,
  steps: RuleSteps,
  embed: (result: Expression) => Line = (result) => result,
): void {
  for (const step of embedSteps(steps, (result) => result)) {
    if ('result' in step) {
      const { result, ...content } = step;
      derivation.addStep({ ...content, line: embed(result) });
    } else derivation.addStep(step);
  }
}

/** Returns the steps that `rules` take on `node` alone. */
export function createRuleSteps(
  node: Expression,
  rules: readonly Rule[],
  learner: Learner,
): RuleSteps {
  const derivation = new Derivation(learner, node);
  applyRules(derivation, rules);
  return derivation.steps.map((step) => {
    if (!('line' in step) || isStatement(step.line)) return step;
    const { line: result, ...content } = step;
    return { ...content, result };
  });
}

/** Returns the last form in `steps`, or `start` when they have none. */
export function getLastResult(steps: RuleSteps, start: Expression): Expression {
  return steps.findLast((step) => 'result' in step)?.result ?? start;
}

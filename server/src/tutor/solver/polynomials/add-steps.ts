import type { Expression, Line } from '../../math/expression';
import type { Derivation } from '../core/derivation';
import { embedSteps, type RuleSteps } from '../core/rewrite';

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

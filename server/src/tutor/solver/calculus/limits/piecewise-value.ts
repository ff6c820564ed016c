import { Derivation } from '../../core/derivation';
import type { MethodResult, Problem } from '../../core/method';
import { compileClause } from '../../core/request-text';
import { addTargetValue } from '../../functions/function-values';
import { extractPiecewiseFunctions } from '../../functions/pieces';
import { VALUE } from '../reader/read-function';
import { createRequest, Statements } from '../reader/statements';

const LIMITS = compileClause('limits');
const VALUE_CALL = new RegExp(String.raw`^[a-z]\((?:${VALUE})\)$`);

/** A list of limits of a piecewise function often ends with its value at the same point. */
export function solvePiecewiseValueProblem({ text, learner }: Problem): MethodResult | null {
  if (!LIMITS.test(text)) return null;
  const { remainder, functions } = extractPiecewiseFunctions(text);
  if (functions.size === 0) return null;
  const request = createRequest(remainder);
  request.takeClauses(LIMITS);
  const statements = new Statements(request);
  statements.takeMentions();
  const [target, ...others] = statements.takeRest();
  if (!target || others.length > 0 || !VALUE_CALL.test(target)) return null;
  const derivation = new Derivation(learner);
  addTargetValue(derivation, target, {
    functions,
    values: new Map(),
    formulas: new Map(),
    targets: [target],
  });
  return { derivation, topicIds: ['limits'] };
}

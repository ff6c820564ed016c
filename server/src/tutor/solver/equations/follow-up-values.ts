import { getExactValue } from '../../math/exact-value';
import type { Expression, Relation } from '../../math/expression';
import { getVariables, isStatement } from '../../math/tree';
import type { MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { getOnlyItem } from '../core/only-item';
import { applyRules } from '../core/rewrite';
import { createJunction, isEquation } from '../core/statements';
import { RADICAL_RULES } from '../radicals/rules';
import { createSubstitutionStep, separateAssignments } from './assignments';
import { evaluateByIdentity } from './identity-values';
import { asksForSolutions, readSolvingRequest } from './prose/solving-request';
import { readSolvedValues, solveConditions } from './solve-conditions';

const VALUE_REQUEST =
  /value of|what is|evaluate|valor de|的值|का मान|=.*\b(?:find|calculate|compute) [^=]+$/i;

/** Solves `equations`, and evaluates `expression` at their only solution. */
function evaluateAtSolution(
  equations: Relation[],
  expression: Expression,
  problem: Problem,
): MethodResult | null {
  const given = createJunction('and', equations);
  const result = solveConditions(given, { ...problem, decimalPlaces: null });
  if (!result) return null;
  const { derivation, topicIds } = result;
  const values = readSolvedValues(derivation.line);
  const isRational = [...values.values()].every((value) => getExactValue(value));
  if (values.size !== getVariables(given).length || !isRational) return null;
  derivation.addStep(createSubstitutionStep(expression, values));
  applyRules(derivation, RADICAL_RULES);
  return isStatement(derivation.line) || !readNumeral(derivation.line)
    ? null
    : { derivation, topicIds };
}

/** Answers "If 3x + 2 = 11, what is the value of 2x?", for one equation or a system. */
export function evaluateFromEquations(problem: Problem): MethodResult | null {
  const request = VALUE_REQUEST.test(problem.sourceText) ? readSolvingRequest(problem) : null;
  if (!request?.hasOnly(['question'], ['statement', 'expression']) || asksForSolutions(problem))
    return null;
  const equations = request.statements;
  const expression = getOnlyItem(request.getOperands('expression'))?.expression;
  if (!expression || !equations.every(isEquation)) return null;
  const variables = equations.flatMap((equation) => getVariables(equation));
  const usedVariables = getVariables(expression);
  if (
    separateAssignments(equations).conditions.length === 0 ||
    usedVariables.length === 0 ||
    !usedVariables.every((name) => variables.includes(name))
  )
    return null;
  return (
    evaluateByIdentity(equations, expression, problem) ??
    evaluateAtSolution(equations, expression, problem)
  );
}

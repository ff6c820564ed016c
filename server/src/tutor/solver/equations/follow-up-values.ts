import { getExactValue } from '../../math/exact-value';
import { getVariables, isStatement } from '../../math/tree';
import type { MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { getOnlyItem } from '../core/only-item';
import { applyRules } from '../core/rewrite';
import { isEquation, isSolvedFor } from '../core/statements';
import { RADICAL_RULES } from '../radicals/rules';
import { createSubstitutionStep } from './assignments';
import { asksForSolutions, readSolvingRequest } from './prose/solving-request';
import { solveEquation } from './solve-equation';

const VALUE_REQUEST = /value of|what is|evaluate|valor de|的值|का मान/i;

/** Solves "If 3x + 2 = 11, what is the value of 2x?" for an equation with one root. */
export function evaluateAtRoot(problem: Problem): MethodResult | null {
  const request = VALUE_REQUEST.test(problem.sourceText) ? readSolvingRequest(problem) : null;
  if (!request?.hasOnly(['question'], ['statement', 'expression']) || asksForSolutions(problem))
    return null;
  const equation = getOnlyItem(request.statements);
  const operand = getOnlyItem(request.getOperands('expression'));
  if (!isEquation(equation) || !operand) return null;
  const [variable] = getVariables(equation);
  if (
    !variable ||
    getVariables(operand.expression).join() !== variable ||
    isSolvedFor(equation, variable)
  )
    return null;
  const result = solveEquation(
    equation,
    { ...problem, decimalPlaces: null },
    { numberSet: 'real' },
  );
  const solution = result?.derivation.line;
  if (!result || !isEquation(solution) || !getExactValue(solution.right)) return null;
  const { derivation, topicIds } = result;
  derivation.addStep(
    createSubstitutionStep(operand.expression, new Map([[variable, solution.right]])),
  );
  applyRules(derivation, RADICAL_RULES);
  return isStatement(derivation.line) || !readNumeral(derivation.line)
    ? null
    : { derivation, topicIds };
}

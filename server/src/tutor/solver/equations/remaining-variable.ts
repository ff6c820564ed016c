import type { Relation } from '../../math/expression';
import { getVariables } from '../../math/tree';
import { assertDefined } from '../core/assert-defined';
import { createLineAnswer } from '../core/draft-solution';
import { getAnswer, joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { applyRules } from '../core/rewrite';
import { roundLine } from '../core/round-line';
import { isEquation, isSolvedFor } from '../core/statements';
import { RADICAL_RULES } from '../radicals/rules';
import { createSubstitutionStep, separateAssignments, type Assignments } from './assignments';
import { rearrangeFormula, solveWithValues } from './formula-methods';
import { asksForSolutions, getNamedUnknowns, type SolvingRequest } from './prose/solving-request';

const FORMULA_THEN_VALUE = /\bsolve\b.*\bfor [a-z]\b.*\bfind (?:the value|[a-z])\b/i;

/** Answers with the formula for `target` and then with its value. */
function rearrangeAndEvaluate(
  equation: Relation,
  target: string,
  values: Assignments,
  problem: Problem,
): MethodResult | null {
  const result = isSolvedFor(equation, target) ? null : rearrangeFormula(equation, target, problem);
  const formula = result?.derivation.line;
  if (!result || !isEquation(formula)) return solveWithValues(equation, target, values, problem);
  if (getVariables(formula.right).join() !== [...values.keys()].sort().join()) return null;
  const { derivation } = result;
  const formulaAnswer = { ...getAnswer(result), values: [] };
  derivation.addStep(createSubstitutionStep(formula, values));
  assertDefined(derivation.line);
  applyRules(derivation, RADICAL_RULES);
  if (problem.decimalPlaces !== null) roundLine(derivation, problem.decimalPlaces);
  const valueAnswer = {
    ...createLineAnswer(derivation.line, problem.learner.language),
    isRounded: problem.decimalPlaces !== null,
  };
  return { ...result, answer: joinAnswers([formulaAnswer, valueAnswer]) };
}

/** Solves "P = R − C, find R when P = 27 and C = 85". Two variables and no named unknown make a system instead. */
export function solveForRemainingVariable(
  request: SolvingRequest,
  problem: Problem,
): MethodResult | null {
  const { conditions, assignments } = separateAssignments(request.statements);
  const [equation, ...otherConditions] = conditions;
  const values = new Map(assignments);
  if (!isEquation(equation) || otherConditions.length > 0 || values.size < assignments.length)
    return null;
  const [target] = getVariables(equation).filter((name) => !values.has(name));
  const unknowns = getNamedUnknowns(request);
  const isRequested =
    unknowns.length > 0 ? unknowns.join() === target : values.size > 1 && asksForSolutions(problem);
  if (!target || !isRequested) return null;
  const solve = FORMULA_THEN_VALUE.test(problem.sourceText)
    ? rearrangeAndEvaluate
    : solveWithValues;
  return solve(equation, target, values, problem);
}

import type { Statement } from '../../math/expression';
import { containsVariable, getVariables, isStatement } from '../../math/tree';
import { getRelations } from '../../verifier/line-features';
import type { Area, LineMethod, MethodResult, Problem } from '../core/method';
import { getOnlyItem } from '../core/only-item';
import { formatSigned } from '../core/random';
import { isImpliedRestriction } from '../equations/equation-methods';
import { supportNumberForms } from '../equations/number-forms';
import { asksOtherQuestion } from '../equations/other-questions';
import {
  asksForSolutions,
  asksWhere,
  getNamedUnknowns,
  getRequestedStatement,
  isNamedUnknownOf,
  readSolvingRequest,
  SOLVING_KEYWORDS,
  STATEMENT_OPERANDS,
  type SolvingRequest,
} from '../equations/prose/solving-request';
import { supportRestrictions } from '../equations/restrictions';
import { INEQUALITY_WORDS, INTERVAL_NOTATION } from './instructions';
import { findIntegerSolutions, INTEGER_KEYWORDS } from './integer-solutions';
import { combineIntervals } from './interval-sets';
import { rearrangeInequality, solveInequality } from './solve-inequality';

const INEQUALITY_METHOD: LineMethod = {
  instructions: [INEQUALITY_WORDS, INTERVAL_NOTATION],
  acceptsTargetVariable: true,
  solveLine: (problem) =>
    isStatement(problem.line) && !asksOtherQuestion(problem)
      ? solveInequality(problem.line, problem, problem.hasInstruction(INTERVAL_NOTATION))
      : null,
};

/** In "the roots of f(x) = x³ - q³, q > 0" the inequality is a condition on the function. */
function hasOnlyFunctionConditions(request: SolvingRequest): boolean {
  const isCondition = (statement: Statement): boolean =>
    getRelations(statement).every(({ left, right }) =>
      [left, right].every((side) => side.kind === 'variable' || !containsVariable(side)),
    );
  const { statements } = request;
  return (
    request.getOperands('function').length > 0 &&
    statements.length > 0 &&
    statements.every(isCondition)
  );
}

const INEQUALITY_KEYWORDS = [
  ...SOLVING_KEYWORDS,
  ...INTEGER_KEYWORDS,
  'intervalNotation',
  'factoring',
  'graphing',
] as const;

/** Drops the "x ≠ 3" that follows an inequality which is undefined at 3. */
function removeImpliedRestrictions(line: Statement | null): Statement | null {
  if (line?.kind !== 'and') return line;
  const [first, ...conditions] = line.parts;
  const isImplied =
    first?.kind === 'relation' &&
    conditions.every((condition) => isImpliedRestriction(condition, first));
  return isImplied ? first : line;
}

function solveInequalityRequest(problem: Problem): MethodResult | null {
  const request = readSolvingRequest(problem);
  if (
    !request?.hasOnly(INEQUALITY_KEYWORDS, STATEMENT_OPERANDS) ||
    hasOnlyFunctionConditions(request)
  )
    return null;
  const line = removeImpliedRestrictions(getRequestedStatement(request));
  const unknowns = getNamedUnknowns(request);
  const isRequested =
    asksForSolutions(problem) ||
    asksWhere(request, problem) ||
    unknowns.length > 0 ||
    request.hasKeyword('intervalNotation', 'graph');
  if (!line || !isRequested || !unknowns.every((name) => isNamedUnknownOf(line, name, problem)))
    return null;
  if (request.hasKeyword(...INTEGER_KEYWORDS)) return findIntegerSolutions(line, request, problem);
  const unknown = getOnlyItem(unknowns);
  if (unknown && getVariables(line).length > 1) return rearrangeInequality(line, unknown, problem);
  return solveInequality(line, problem, request.hasKeyword('intervalNotation'));
}

const BASE_AREA: Area = {
  lineMethods: [INEQUALITY_METHOD],
  textMethods: [solveInequalityRequest, combineIntervals],
  generators: {
    inequalities(random) {
      const coefficient = random.pickItem([2, 3, 4, 5, -2, -3]);
      const constant = random.pickNonZero(9);
      return `${coefficient}x ${formatSigned(constant)} ${random.pickItem(['<', '≤', '>', '≥'])} ${coefficient * random.pickNonZero(8) + constant}`;
    },
  },
};

export const INEQUALITIES_AREA: Area = supportRestrictions(supportNumberForms(BASE_AREA));

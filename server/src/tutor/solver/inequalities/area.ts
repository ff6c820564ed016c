import { createRelation } from '../../math/builders';
import type { Statement } from '../../math/expression';
import { containsVariable, isStatement } from '../../math/tree';
import { getRelations } from '../../verifier/line-features';
import type { Area, LineMethod, MethodResult, Problem } from '../core/method';
import { formatSigned } from '../core/random';
import { supportNumberForms } from '../equations/number-forms';
import {
  asksForSolutions,
  getNamedUnknowns,
  getRequestedStatement,
  isNamedUnknownOf,
  readSolvingRequest,
  SOLVING_KEYWORDS,
  STATEMENT_OPERANDS,
  type SolvingKeyword,
  type SolvingRequest,
} from '../equations/prose/solving-request';
import { INEQUALITY_WORDS, INTERVAL_NOTATION } from './instructions';
import { combineIntervals } from './interval-sets';
import { solveInequality } from './solve-inequality';

const INEQUALITY_METHOD: LineMethod = {
  instructions: [INEQUALITY_WORDS, INTERVAL_NOTATION],
  acceptsTargetVariable: true,
  solveLine: (problem) =>
    isStatement(problem.line)
      ? solveInequality(problem.line, problem, problem.hasInstruction(INTERVAL_NOTATION))
      : null,
};

const COMPARISON_OPERATORS = { less: '<', atMost: '≤', greater: '>', atLeast: '≥' } as const;

/** Reads "the values of x that make f(x) less than 0" as an inequality. */
function readFunctionComparison(request: SolvingRequest): Statement | null {
  const comparisons = request.keywords.filter((keyword) => keyword in COMPARISON_OPERATORS);
  const [definition, ...otherDefinitions] = request.getOperands('function');
  const [bound, ...otherBounds] = request.getOperands('expression');
  const operator = COMPARISON_OPERATORS[comparisons[0] as keyof typeof COMPARISON_OPERATORS];
  const hasOtherParts =
    comparisons.length + otherDefinitions.length + otherBounds.length + request.statements.length >
    1;
  if (!definition || !bound || !operator || hasOtherParts || request.tokens.at(-1) !== bound)
    return null;
  return createRelation(definition.body, operator, bound.expression);
}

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

function solveInequalityRequest(problem: Problem): MethodResult | null {
  const request = readSolvingRequest(problem);
  if (!request || hasOnlyFunctionConditions(request)) return null;
  const keywords = [...SOLVING_KEYWORDS, 'intervalNotation', 'factoring', 'graphing'] as const;
  const comparisonKeywords = Object.keys(COMPARISON_OPERATORS) as SolvingKeyword[];
  const isComparison = request.hasOnly(
    [...keywords, ...comparisonKeywords],
    [...STATEMENT_OPERANDS, 'expression'],
  );
  const line = request.hasOnly(keywords, STATEMENT_OPERANDS)
    ? getRequestedStatement(request)
    : isComparison && readFunctionComparison(request);
  const unknowns = getNamedUnknowns(request);
  const isRequested =
    asksForSolutions(problem) ||
    unknowns.length > 0 ||
    request.hasKeyword('intervalNotation', 'graph');
  if (!line || !isRequested || !unknowns.every((name) => isNamedUnknownOf(line, name, problem)))
    return null;
  // The inputs of a function are given as intervals, like its domain.
  return solveInequality(
    line,
    problem,
    request.hasKeyword('intervalNotation', ...comparisonKeywords),
  );
}

export const INEQUALITIES_AREA: Area = supportNumberForms({
  lineMethods: [INEQUALITY_METHOD],
  textMethods: [solveInequalityRequest, combineIntervals],
  generators: {
    inequalities(random) {
      const coefficient = random.pickItem([2, 3, 4, 5, -2, -3]);
      const constant = random.pickNonZero(9);
      return `${coefficient}x ${formatSigned(constant)} ${random.pickItem(['<', '≤', '>', '≥'])} ${coefficient * random.pickNonZero(8) + constant}`;
    },
  },
});

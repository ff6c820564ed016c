import { createRational, createRelation, createVariable } from '../../math/builders';
import type { Relation, Statement } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { isOrderOperator } from '../../math/relation-signs';
import {
  containsNode,
  containsVariable,
  getChildren,
  getVariables,
  isNumber,
} from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getRelations, getResidual } from '../../verifier/line-features';
import { LOWEST_TERMS } from '../core/instructions';
import type { LineMethod, MethodResult, Problem } from '../core/method';
import { getOnlyItem } from '../core/only-item';
import { isEquation, isSolvedFor } from '../core/statements';
import { isRoot } from '../radicals/radicand';
import { addClassification } from './classify-equation';
import { rearrangeFormula } from './formula-methods';
import { CLASSIFY, EQUATION_WORDS, QUADRATIC_METHODS } from './instructions';
import { NUMBER_SETS, readNumberSet } from './number-sets';
import { asksOtherQuestion } from './other-questions';
import {
  asksForSolutions,
  asksWhere,
  getNamedParameters,
  getNamedUnknowns,
  isNamedUnknownOf,
  readSolvingRequest,
  SOLVING_KEYWORDS,
  STATEMENT_OPERANDS,
  type SolvingKeyword,
  type SolvingRequest,
} from './prose/solving-request';
import { appendCoefficients } from './quadratic-coefficients';
import { solveForRemainingVariable } from './remaining-variable';
import { solveEquation, type EquationRequest } from './solve-equation';
import type { QuadraticMethod } from './strategy';

const METHOD_NAMES = Object.keys(QUADRATIC_METHODS) as QuadraticMethod[];
const USUAL_PARAMETERS = ['a', 'b', 'c', 'd', 'k', 'm', 'n', 'p', 'q'];
const SUBSTITUTION_HINT = /\b(?:the substitution|letting|putting|substituting) (?<name>[a-z]) ?=/i;
/** "… has real roots" is a condition on a parameter, which no rearrangement answers. */
const ROOT_CONDITION =
  /=[^.=]* (?:has|have) [a-z\d -]*(?:root|solution|zero)|\b(?:if|when|that|which|values? of [a-z] [a-z]+) (?:all |the |both |its |1 )*(?:root|zero|solution)s? of\b/i;
const SIGN_OPERATORS = { positiveRoots: '>', negativeRoots: '<' } as const;
const EQUATION_KEYWORDS = [
  ...SOLVING_KEYWORDS,
  ...METHOD_NAMES,
  'complex',
  'rational',
  'nonReal',
  'classify',
  'substitution',
  'graphing',
  'intervalNotation',
  'coefficients',
  'positiveRoots',
  'negativeRoots',
] as const;

export const EQUATION_METHOD: LineMethod = {
  instructions: [
    EQUATION_WORDS,
    ...Object.values(NUMBER_SETS),
    LOWEST_TERMS,
    CLASSIFY,
    ...Object.values(QUADRATIC_METHODS),
  ],
  acceptsTargetVariable: true,
  solveLine(problem) {
    const { line, hasInstruction } = problem;
    if (line.kind !== 'relation' || asksOtherQuestion(problem)) return null;

    const result = solveEquation(line, problem, {
      quadraticMethod: METHOD_NAMES.find((name) => hasInstruction(QUADRATIC_METHODS[name])),
      numberSet: readNumberSet((name) => hasInstruction(NUMBER_SETS[name])),
    });
    return result && hasInstruction(CLASSIFY) ? addClassification(result) : result;
  },
};

export function readEquationOptions(request: SolvingRequest): EquationRequest {
  return {
    quadraticMethod:
      METHOD_NAMES.find((name) => request.hasKeyword(name)) ??
      (request.hasKeyword('coefficients') ? 'formula' : undefined),
    numberSet: readNumberSet((name) => request.hasKeyword(name)),
  };
}

/** Tests for a condition such as "x ≠ 3" that only names a value at which `equation` is undefined. */
export function isImpliedRestriction(condition: Statement, equation: Relation): boolean {
  if (
    condition.kind !== 'relation' ||
    condition.operator !== '≠' ||
    condition.left.kind !== 'variable'
  )
    return false;
  const { name } = condition.left;
  // A formula is solved for values of its other letters that are not special.
  if (getVariables(equation).length > 1) return isNumber(condition.right, 0);
  const isUndefined = Number.isNaN(
    evaluateNumeric(getResidual(equation), { [name]: evaluateNumeric(condition.right) }),
  );
  return containsVariable(equation, name) && isUndefined;
}

/** Tests for a condition such as "a ≠ 1" or "a > b", under which the general formula for `unknown` holds. */
function isParameterCondition(condition: Statement, unknown: string): boolean {
  return (
    !containsVariable(condition, unknown) &&
    getRelations(condition).every(({ operator }) => operator === '≠' || isOrderOperator(operator))
  );
}

/** Returns the one variable that is not a parameter. With none named, x is unknown beside `USUAL_PARAMETERS`. */
function inferUnknown(equation: Relation, namedParameters: string[]): string | null {
  const parameters = namedParameters.length > 0 ? namedParameters : USUAL_PARAMETERS;
  const [unknown = null, ...others] = getVariables(equation).filter(
    (name) => !parameters.includes(name),
  );
  return others.length === 0 && (namedParameters.length > 0 || unknown === 'x') ? unknown : null;
}

/** Choosing a method and deciding on a class are acceptable only beside the request that they lead to. */
function listAllowedKeywords(request: SolvingRequest, { sourceText }: Problem): SolvingKeyword[] {
  const keywords: SolvingKeyword[] = [...EQUATION_KEYWORDS];
  if (/\b(?:then|and) solve/i.test(sourceText)) keywords.push('methodChoice');
  if (request.hasKeyword('classify')) keywords.push('decision');
  return keywords;
}

/** Tests for a condition such as "x > 0" or "0 ≤ x < 5" on the only variable of `equation`. */
function isRangeCondition(condition: Statement, equation: Relation): boolean {
  const variable = getOnlyItem(getVariables(equation));
  const subject = getOnlyItem(getChildren(condition).filter((side) => containsVariable(side)));
  const isOrder = getRelations(condition).every(({ operator }) => isOrderOperator(operator));
  return isOrder && subject?.kind === 'variable' && subject.name === variable;
}

/** Drops the "u = x²" of "by letting u = x²", since the steps choose their own new variable. */
function removeSubstitutionHint(statements: Statement[], { sourceText }: Problem): Statement[] {
  const name = SUBSTITUTION_HINT.exec(sourceText)?.groups?.name;
  const hint =
    name && getOnlyItem(statements.filter((statement) => containsVariable(statement, name)));
  const isHint =
    name && hint && isEquation(hint) && isSolvedFor(hint, name) && containsVariable(hint.right);
  return isHint ? statements.filter((statement) => statement !== hint) : statements;
}

function readSignConditions(request: SolvingRequest, variable: string): Statement[] {
  return (['positiveRoots', 'negativeRoots'] as const)
    .filter((keyword) => request.hasKeyword(keyword))
    .map((keyword) =>
      createRelation(createVariable(variable), SIGN_OPERATORS[keyword], createRational(0)),
    );
}

/** Rearranges `equation`, unless a bound among `conditions` could make a root in the result non-real. */
function rearrangeUnder(
  conditions: Statement[],
  equation: Relation,
  target: string,
  problem: Problem,
): MethodResult | null {
  const result = rearrangeFormula(equation, target, problem);
  const hasBound = conditions
    .flatMap(getRelations)
    .some(({ operator }) => isOrderOperator(operator));
  return result && hasBound && containsNode(result.derivation.line, isRoot) ? null : result;
}

/** Solves one equation that stands anywhere among the words of a request. */
export function solveEquationRequest(problem: Problem): MethodResult | null {
  const request = readSolvingRequest(problem);
  if (!request?.hasOnly(listAllowedKeywords(request, problem), STATEMENT_OPERANDS)) return null;
  const [equation, ...others] = removeSubstitutionHint(request.statements, problem);
  const [variable = '', ...parameters] = equation ? getVariables(equation) : [];
  const signConditions = readSignConditions(request, variable);
  const maxSignConditionCount = parameters.length > 0 ? 0 : 1;
  if (!isEquation(equation) || signConditions.length > maxSignConditionCount) return null;
  const [unknown, ...otherUnknowns] = getNamedUnknowns(request);
  const target = unknown ?? inferUnknown(equation, getNamedParameters(request));
  const conditions = others.filter(
    (other) =>
      formatText(other) !== formatText(equation) &&
      !isImpliedRestriction(other, equation) &&
      !(target && parameters.length > 0 && isParameterCondition(other, target)),
  );
  if (!conditions.every((condition) => isRangeCondition(condition, equation))) {
    return signConditions.length > 0 ? null : solveForRemainingVariable(request, problem);
  }

  const isRequested =
    asksForSolutions(problem) ||
    asksWhere(request, problem) ||
    unknown !== undefined ||
    request.hasKeyword('classify');
  if (!isRequested || otherUnknowns.length > 0) return null;
  if (unknown && !isNamedUnknownOf(equation, unknown, problem)) return null;
  if (parameters.length > 0) {
    if (!target || ROOT_CONDITION.test(problem.sourceText)) return null;
    return rearrangeUnder(others, equation, target, problem);
  }
  const result = solveEquation(equation, problem, {
    ...readEquationOptions(request),
    conditions: [...conditions, ...signConditions],
  });
  if (!result) return null;
  const shownResult = { ...result, problemMarkup: formatTex(equation) };
  if (request.hasKeyword('coefficients')) return appendCoefficients(shownResult, problem);
  return request.hasKeyword('classify') ? addClassification(shownResult) : shownResult;
}

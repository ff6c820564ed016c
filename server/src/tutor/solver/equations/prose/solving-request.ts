import { createEquation, createVariable } from '../../../math/builders';
import type { Expression, Line, Statement } from '../../../math/expression';
import { containsVariable, getVariables } from '../../../math/tree';
import type { Problem } from '../../core/method';
import { createJunction, isEquation, isSolvedFor } from '../../core/statements';
import { asksAboutSolving, isYesNoQuestion } from '../other-questions';
import { readConstantsAsUnknowns } from './constant-letters';
import type { Operand } from './operands';
import { ProseRequest } from './prose-request';
import { createTokenReader } from './read-tokens';
import { removeQuantityLabels } from './reword-text';
import { SOLVING_WORDS } from './solving-words';
import { readWordedComparison } from './worded-comparisons';

export type SolvingKeyword = Exclude<keyof typeof SOLVING_WORDS, 'filler'>;
export type SolvingRequest = ProseRequest<SolvingKeyword>;

/** Keywords that any request to solve may have. */
export const SOLVING_KEYWORDS = [
  'or',
  'termsOf',
  'question',
  'zeros',
  'real',
  'graph',
  'standardForm',
] as const;
export const STATEMENT_OPERANDS = ['statement', 'function', 'variable'] as const;

export const SOLVE_WORD =
  /\bsolv(?:e|ing)\b|resuelv|resolver|despej|解(?:方程|不等式|下列)|求解|हल (?:कीजिए|कर)/i;
const SOLUTION_WORD =
  /solution|solves|gauss|pronumeral|truth set|\bvalues?\b.*\bmakes?\b.*\btrue\b|(?:isolate|values? of) the (?:variable|unknown)|\broots?\b|the 0 of|zeroe?s|satisf|soluci|ra[ií]ces|解|的根|हल|मूल/i;
const REQUEST_MARK =
  /[=<>≤≥≠]|zero|\b0 of|roots|values? of|such that|positive|negative|discriminant|square|the form\b|ceros|ra[ií]ces|零点|शून्यक/i;

const readRequest = createTokenReader<SolvingKeyword>(SOLVING_WORDS, removeQuantityLabels);

function markDecision(request: SolvingRequest, problem: Problem): SolvingRequest {
  return isYesNoQuestion(problem)
    ? new ProseRequest([{ kind: 'keyword', tag: 'decision' }, ...request.tokens])
    : request;
}

export function readSolvingRequest(problem: Problem): SolvingRequest | null {
  const words =
    REQUEST_MARK.test(problem.sourceText) && !asksAboutSolving(problem)
      ? readRequest(problem)
      : null;
  const request = words && markDecision(readWordedComparison(words, problem), problem);
  return request && SOLVE_WORD.test(problem.sourceText)
    ? readConstantsAsUnknowns(request)
    : request;
}

export function asksForSolutions({ sourceText }: Problem): boolean {
  return SOLVE_WORD.test(sourceText) || SOLUTION_WORD.test(sourceText);
}

/** Tests for a request such as "When is 2x > 5?", or "Find where f(x) > g(x)" with f and g defined. */
export function asksWhere(request: SolvingRequest, { sourceText }: Problem): boolean {
  const pattern =
    request.getOperands('function').length > 0
      ? /\b(?:when|where)\b/i
      : /^(?:when|where) (?:is|does) /i;
  return pattern.test(sourceText);
}

/** Returns the letters after "in terms of". */
export function getNamedParameters(request: SolvingRequest): string[] {
  const operands = request.getOperandsAfter('termsOf');
  return operands.flatMap((operand) => (operand.kind === 'variable' ? operand.name : []));
}

/** Returns the letters that stand alone, as in "for x and y", except the parameters. */
export function getNamedUnknowns(request: SolvingRequest): string[] {
  const parameters = getNamedParameters(request);
  const names = request.getOperands('variable').map(({ name }) => name);
  return [...new Set(names)].filter((name) => !parameters.includes(name));
}

/** "Solve for x" may head a list of exercises, some of which have another letter as their only variable. */
export function isNamedUnknownOf(line: Line, name: string, { sourceText }: Problem): boolean {
  const isHeading = /^solve for x(?::| and )/i.test(sourceText) && getVariables(line).length === 1;
  return containsVariable(line, name) || isHeading;
}

/**
 * Joins the statements of `request` by "or" where that word separates all of them, and otherwise by
 * "and". With no statement, the definitions are the equations, as "f(x) = 2x" is "y = 2x".
 */
export function getRequestedStatement(request: SolvingRequest): Statement | null {
  const { tokens, statements } = request;
  if (statements.length === 0) {
    const definitions = request.getOperands('function');
    const parts = definitions.map(({ body }) => createEquation(createVariable('y'), body));
    return parts.length > 1 && request.hasKeyword('intersection') ? { kind: 'and', parts } : null;
  }
  const orCount = tokens.filter(
    (token, index) =>
      token.kind === 'keyword' &&
      token.tag === 'or' &&
      tokens[index - 1]?.kind === 'statement' &&
      tokens[index + 1]?.kind === 'statement',
  ).length;
  if (orCount > 0 && orCount < statements.length - 1) return null;
  return createJunction(orCount > 0 ? 'or' : 'and', statements);
}

/** Returns the only function of `request`, written as "f(x) = body", as "y = body" or as the body alone. */
export function getFunctionBody(request: SolvingRequest): Expression | null {
  const [operand, ...others] = request.tokens.filter(({ kind }) =>
    ['function', 'statement', 'expression'].includes(kind),
  );
  return operand && operand.kind !== 'keyword' && others.length === 0
    ? readFunctionBody(operand)
    : null;
}

export function readFunctionBody(operand: Operand): Expression | null {
  if (operand.kind === 'function') return operand.body;
  if (operand.kind === 'expression') return operand.expression;
  const relation = operand.kind === 'statement' ? operand.statement : null;
  return isEquation(relation) && isSolvedFor(relation, 'y') ? relation.right : null;
}

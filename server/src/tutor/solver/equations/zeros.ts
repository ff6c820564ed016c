import { ANSWER_WORDS } from '../../locales/equations/answer-words';
import { ZERO_TEXT } from '../../locales/equations/zeros';
import {
  createEquation,
  createOpposite,
  createRational,
  createSum,
  createVariable,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { getTerms, getVariables, isNumber, isStatement } from '../../math/tree';
import { getRelations } from '../../verifier/line-features';
import type { Answer } from '../core/answers';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { getAnswer, joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { stackLines } from '../core/stack-lines';
import { createRootLine, isEquation } from '../core/statements';
import { createTerm } from '../core/term';
import { getPolynomialGcd } from '../polynomials/divisibility';
import {
  createUnivariatePolynomial,
  getCoefficients,
  getDegree,
  getLeadingCoefficient,
  type Polynomial,
} from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { readEquationOptions } from './equation-methods';
import { countFactor, countGivenZero, isTrueHint } from './given-zeros';
import type { Operand } from './prose/operands';
import {
  getNamedUnknowns,
  readFunctionBody,
  readSolvingRequest,
  SOLVING_KEYWORDS,
  STATEMENT_OPERANDS,
  type SolvingRequest,
} from './prose/solving-request';
import { splitLinearFactors, writeFactored } from './rational-function';
import { solveEquation } from './solve-equation';
import { requirePolynomial } from './standard-form';

const ZEROS_WORD = /zeroe?s|the 0 of|ceros|零点|शून्यक/i;

const OTHER_ZEROS = /\b(?:other|remaining|rest of the) (?:[\w-]+ )?(?:zero|root|solution|0)/i;

const ZERO_KEYWORDS = [
  ...SOLVING_KEYWORDS,
  'complex',
  'rational',
  'nonReal',
  'multiplicity',
  'factorization',
  'givenRoot',
  'factoring',
  'squareRoot',
  'completingSquare',
  'formula',
  'graphing',
] as const;

/** Throws an `unsupported` MathError when a root that is not rational is repeated. */
function getMultiplicity(polynomial: Polynomial, root: Expression, variable: string): number {
  const value = getExactValue(root);
  if (value) return countFactor(polynomial, createUnivariatePolynomial([value.neg(), 1], variable));
  const { remainder } = splitLinearFactors(polynomial, variable);
  const slopes = (getCoefficients(remainder) ?? []).map((coefficient, exponent) =>
    coefficient.mul(exponent),
  );
  const derivative = createUnivariatePolynomial(slopes.slice(1), variable);
  assertSupported(
    getDegree(getPolynomialGcd(remainder, derivative)) === 0,
    'simple irrational roots',
  );
  return 1;
}

function getRoots({ line }: Derivation): Expression[] {
  return isStatement(line) ? getRelations(line).map(({ right }) => right) : [];
}

function stateMultiplicities(
  derivation: Derivation,
  polynomial: Polynomial,
  variable: string,
): Answer {
  const roots = getRoots(derivation);
  const counts = roots.map((root) => getMultiplicity(polynomial, root, variable));
  const word = ANSWER_WORDS.multiplicity[derivation.learner.language];
  const equations = roots.map((root) => createEquation(createVariable(variable), root));
  const text = equations
    .map((equation, index) => `${formatText(equation)} (${word} ${counts[index]})`)
    .join(', ');
  const markup = stackLines(
    equations.map((equation, index) => `${formatTex(equation)}\\text{ (${word} ${counts[index]})}`),
  );
  derivation.addStep({ markup, text: ZERO_TEXT.countMultiplicities, parameters: { result: text } });
  return { values: roots.map((root) => formatAscii(root)), text, markup };
}

/** Writes one factor for each root found. A factor whose roots were not asked for stays whole. */
function stateFactorization(
  derivation: Derivation,
  polynomial: Polynomial,
  variable: string,
): Answer {
  const { factors, remainder } = splitLinearFactors(polynomial, variable);
  const otherRoots = getRoots(derivation).filter((root) => !getExactValue(root));
  assertSupported(
    otherRoots.length === getDegree(remainder) ||
      (otherRoots.length === 0 && getDegree(remainder) === 2),
    'a complete factorization',
  );
  const otherFactors = otherRoots.map((root) =>
    createSum([createVariable(variable), ...getTerms(root).map(createOpposite)]),
  );
  const result =
    otherRoots.length === 0
      ? writeFactored(polynomial, variable)
      : createTerm({
          coefficient: getLeadingCoefficient(remainder),
          factors: [...factors, ...otherFactors],
        });
  derivation.addStep({
    claim: createEquation(writePolynomial(polynomial), result),
    changedNodes: [result],
    text: ZERO_TEXT.writeFactors,
    parameters: { result },
  });
  return { ...createLineAnswer(result, derivation.learner.language), values: [] };
}

function getOperands({ tokens }: SolvingRequest): Operand[] {
  return tokens.filter((token) => token.kind !== 'keyword' && token.kind !== 'variable');
}

/** Removes the zeros that `request` gives from the current line. A repeated one stays unless it is given each time. */
function omitGivenZeros(
  derivation: Derivation,
  request: SolvingRequest,
  body: Expression,
  variable: string,
): void {
  const hints = getOperands(request).filter((operand) => readZeroBody(operand) !== body);
  const polynomial = requirePolynomial(body);
  const allRoots = getRoots(derivation);
  // A complex zero that is given must not be missing, since its conjugate would be too.
  assertSupported(
    hints.every((hint) => allRoots.some((root) => countGivenZero([hint], root) > 0)),
    'every given zero among the roots',
  );
  const roots = allRoots.filter(
    (root) => getMultiplicity(polynomial, root, variable) > countGivenZero(hints, root),
  );
  assertSupported(hints.length > 0 && roots.length > 0, 'a given zero and another one');
  const line = createRootLine(variable, roots);
  derivation.addStep({
    line,
    relation: 'start',
    text: ZERO_TEXT.omitGivenZeros,
    parameters: { result: line },
  });
}

function readZeroBody(operand: Operand): Expression | null {
  const relation = operand.kind === 'statement' ? operand.statement : null;
  return (
    readFunctionBody(operand) ??
    (isEquation(relation) && isNumber(relation.right, 0) ? relation.left : null)
  );
}

/** Returns the function whose zeros are asked for. Every other operand must be a true hint. */
export function readZeroFunction(request: SolvingRequest): Expression | null {
  const operands = getOperands(request);
  return (
    operands
      .map((operand) => {
        const body = readZeroBody(operand);
        const polynomial = body && readPolynomial(body);
        const hints = operands.filter((other) => other !== operand);
        const isExplained = hints.every(
          (hint) => polynomial && getDegree(polynomial) > 1 && isTrueHint(hint, polynomial),
        );
        return body && getVariables(body).length === 1 && isExplained ? body : null;
      })
      .find(Boolean) ?? null
  );
}

/** Finds the zeros of a function, with their multiplicities and its factored form on request. */
export function findFunctionZeros(problem: Problem): MethodResult | null {
  const request = readSolvingRequest(problem);
  if (
    !request?.hasKeyword('zeros', 'givenRoot') ||
    !request.hasOnly(ZERO_KEYWORDS, [...STATEMENT_OPERANDS, 'expression'])
  )
    return null;
  // One factorization is written, so a request for one over each number set is not met.
  if (/over the real.*over the complex/i.test(problem.sourceText)) return null;
  const body = readZeroFunction(request);
  // "Find the root: √(x²)" and "the roots of 16x⁴" ask for radicals.
  const isBare = request.getOperands('expression').some(({ expression }) => expression === body);
  if (
    body &&
    isBare &&
    !ZEROS_WORD.test(problem.sourceText) &&
    (readPolynomial(body)?.length ?? 0) < 2
  )
    return null;
  const [variable] = body ? getVariables(body) : [];
  if (!body || !variable || getNamedUnknowns(request).some((name) => name !== variable))
    return null;
  const equation = createEquation(body, createRational(0));
  const derivation = new Derivation(problem.learner, equation);
  derivation.addStep({ line: equation, relation: 'start', text: ZERO_TEXT.setToZero });
  const result = solveEquation(equation, problem, readEquationOptions(request), derivation);
  const roots = getRoots(derivation);
  const isIdentity = derivation.line.kind === 'truth' && derivation.line.value;
  if (!result || isIdentity) return null;
  const asksForOthers = OTHER_ZEROS.test(problem.sourceText);
  if (asksForOthers && result.answer) return null;
  const factorization = request.hasKeyword('factorization')
    ? stateFactorization(derivation, requirePolynomial(body), variable)
    : null;
  if (asksForOthers) omitGivenZeros(derivation, request, body, variable);
  if (!request.hasKeyword('multiplicity', 'factorization')) return result;

  const zeros =
    request.hasKeyword('multiplicity') && roots.length > 0
      ? stateMultiplicities(derivation, requirePolynomial(body), variable)
      : getAnswer(result);
  return { ...result, answer: joinAnswers(factorization ? [zeros, factorization] : [zeros]) };
}

import { DIVISION_TEXT } from '../../locales/polynomials/division';
import { createEquation, createQuotient, createRational, createSum } from '../../math/builders';
import type { Expression, QuotientNode } from '../../math/expression';
import { containsVariable, getNodes, getTerms, substituteVariable } from '../../math/tree';
import { copySign, removeSign } from '../arithmetic/signs';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { DIVIDE } from '../core/instructions';
import type { LineMethod, LineProblem, MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { TEXTBOOK_WORDS } from '../expressions/instructions';
import { simplifyAlgebraically } from '../expressions/simplify-expression';
import { readCoefficients } from '../symbolic/coefficients';
import { createForm } from '../symbolic/create-form';
import { getRational, scaleForm } from '../symbolic/form';
import { writeForm } from '../symbolic/write-form';
import { dividePolynomials } from './divisibility';
import { addLongDivision, addSyntheticDivision } from './long-division';
import { getDegree, getPolynomialVariables } from './polynomial';
import { readPolynomial, writePolynomial } from './polynomial-tree';
import { areIdentical } from './powers';
import { MONOMIAL_RULES } from './rules';

export const LONG_DIVISION = createInstruction(
  `as a sum or difference, as a sum or a difference,
   as a sum,
   reduce to integral or mixed expressions, to a mixed expression, to mixed expressions, as a mixed expression,
   to a mixed quantity, a polynomial plus a proper fraction, a polynomial plus a proper rational fraction,
   a polynomial plus a proper rational function, a term plus a proper rational fraction,
   a polynomial and a proper fraction, a polynomial and a proper rational function,
   a polynomial and a proper rational expression, quotient plus remainder over divisor,
   long division, polynomial long division, polynomial division, división larga, 长除法, 竖式, लंबा भाग`,
);
export const SYNTHETIC_DIVISION = createInstruction(
  'synthetic division, división sintética, regla de ruffini, ruffini, 综合除法, संश्लिष्ट भाग',
);
export const REMAINDER = createInstruction(
  'remainder, remainder theorem, residuo, resto, teorema del residuo, teorema del resto, 余数, 余式, शेषफल',
);
export const DIVISION_WORDS = createInstruction(
  `on dividing, division algorithm, over the divisor, any remainder,
   arrange, reduce, improper, improper fraction, improper rational function, improper rational functions, as, sum of,
   specify, state, sum of a polynomial and an algebraic fraction,
   as a sum of a polynomial and a fraction, divisor, dividend, hint, ensure the equation is in the form required by synthetic division,
   divide the dividend and divisor by the coefficient of the linear term in the divisor`,
);

type DivisionRequest = 'long' | 'synthetic' | 'remainder';

const REMAINDER_REQUEST =
  /\b(?:find|determine|calculate|what is) the remainder|\b(?:halla|calcula|determina|encuentra|es) el (?:resto|residuo)/i;
const QUOTIENT_REQUEST = /\bthe quotient (?:when|only)\b/i;

const MAX_DIVIDEND_DEGREE = 200;

export function addTermwiseDivision(
  derivation: Derivation,
  { numerator, denominator }: QuotientNode,
): void {
  const divideTerm = (term: Expression): Expression =>
    copySign(term, createQuotient(removeSign(term), denominator));
  derivation.addStep({
    line: createSum(getTerms(numerator).map(divideTerm)),
    changedNodes: [denominator],
    text: DIVISION_TEXT.splitDividend,
    parameters: { divisor: denominator },
  });
  applyRules(derivation, MONOMIAL_RULES);
}

/** The variable of a division is the first one that is written in the divisor. */
function getMainVariable({ denominator }: QuotientNode): string | undefined {
  return getNodes(denominator).find((node) => node.kind === 'variable')?.name;
}

/** Tests for a quotient of polynomials whose long division would have a nonzero quotient. */
export function isImproperDivision(node: Expression): boolean {
  if (node.kind !== 'quotient') return false;
  const [dividend, divisor] = [readPolynomial(node.numerator), readPolynomial(node.denominator)];
  if (!dividend || !divisor || divisor.length < 2) return false;
  const variable = getMainVariable(node);
  return getDegree(dividend, variable) >= getDegree(divisor, variable);
}

/** Adds the step that substitutes the root of a linear divisor. Returns false for any other divisor. */
export function addRemainderSubstitution(derivation: Derivation, node: QuotientNode): boolean {
  const variable = getMainVariable(node);
  if (!variable || !containsVariable(node.numerator, variable)) return false;
  if (!readCoefficients(createForm(node.numerator), variable, MAX_DIVIDEND_DEGREE)) return false;
  const [constant, slope, ...higher] =
    readCoefficients(createForm(node.denominator), variable) ?? [];
  const leading = slope && getRational(slope);
  if (!constant || !leading || higher.length > 0) return false;
  const root = writeForm(scaleForm(constant, leading.inverse().neg()));
  const substitute = (part: Expression): Expression => substituteVariable(part, variable, root);
  derivation.addStep({
    line: substitute(node.numerator),
    relation: 'start',
    claim: createEquation(substitute(node.denominator), createRational(0)),
    changedNodes: [root],
    text: DIVISION_TEXT.useRemainderTheorem,
    parameters: { root },
  });
  return true;
}

function findRemainder(node: QuotientNode, problem: Problem): MethodResult | null {
  const derivation = new Derivation(problem.learner, node);
  if (addRemainderSubstitution(derivation, node)) {
    simplifyAlgebraically(derivation);
    return { derivation, topicIds: ['polynomial-division'] };
  }
  const [dividend, divisor] = [readPolynomial(node.numerator), readPolynomial(node.denominator)];
  if (!dividend || !divisor || divisor.length < 2) return null;
  const result = dividePolynomialExpression(node, 'long', problem);
  const remainder = writePolynomial(dividePolynomials(dividend, divisor).remainder);
  return result && { ...result, answer: createLineAnswer(remainder, problem.learner.language) };
}

/** Divides a sum by a monomial, or one polynomial by another of no higher degree. */
export function dividePolynomialExpression(
  node: Expression,
  request: DivisionRequest,
  problem: Problem,
): MethodResult | null {
  if (node.kind !== 'quotient' || !containsVariable(node)) return null;
  if (request === 'remainder') return findRemainder(node, problem);
  const [dividend, divisor] = [readPolynomial(node.numerator), readPolynomial(node.denominator)];
  if (!dividend?.length || !divisor?.length) return null;
  const dividesFractions = [node.numerator, node.denominator].some(
    ({ kind }) => kind === 'quotient',
  );
  if (dividesFractions) return null;
  const derivation = new Derivation(problem.learner, node);
  const isLinear =
    getDegree(divisor) === 1 && getPolynomialVariables([...dividend, ...divisor]).length === 1;
  if (request !== 'long' && !isLinear) return null;

  const { quotient, remainder } = dividePolynomials(dividend, divisor);
  const variable = getMainVariable(node);
  // With several variables, the order of the terms may leave a remainder that could be divided further.
  const isRemainderReduced = getDegree(remainder, variable) < getDegree(divisor, variable);
  if (divisor.length === 1 && request === 'long') {
    if (node.numerator.kind !== 'sum' || getTerms(node.numerator).length !== dividend.length)
      return null;
    addTermwiseDivision(derivation, node);
  } else if (quotient.length === 0 || !isRemainderReduced) return null;
  else if (request === 'synthetic') addSyntheticDivision(derivation, dividend, divisor);
  else addLongDivision(derivation, dividend, divisor);
  const { sourceText, learner } = problem;
  const asksOnlyForQuotient =
    divisor.length > 1 && QUOTIENT_REQUEST.test(sourceText) && !/remainder/i.test(sourceText);
  const answer = asksOnlyForQuotient
    ? createLineAnswer(writePolynomial(quotient), learner.language)
    : undefined;
  return { derivation, topicIds: ['polynomial-division'], answer };
}

export function getDivisionRequest(
  hasInstruction: LineProblem['hasInstruction'],
  text: string,
): DivisionRequest | null {
  const namesDivision = [DIVIDE, LONG_DIVISION, SYNTHETIC_DIVISION].some(hasInstruction);
  const asksOnlyForRemainder =
    REMAINDER_REQUEST.test(text) &&
    !/quotient|long division|synthetic|cociente|ruffini/i.test(text);
  if (hasInstruction(REMAINDER) && (!namesDivision || asksOnlyForRemainder)) return 'remainder';
  if (hasInstruction(SYNTHETIC_DIVISION)) return 'synthetic';
  return hasInstruction(DIVIDE) || hasInstruction(LONG_DIVISION) ? 'long' : null;
}

/** Tests whether the line asks for a long division, and `result` still has its dividend. */
export function isDivisionUnfinished(
  { line, hasInstruction }: LineProblem,
  result: Expression,
): boolean {
  if (line.kind !== 'quotient' || result.kind !== 'quotient') return false;
  const asksForDivision = line.notation === 'obelus' || hasInstruction(DIVIDE);
  return (
    asksForDivision && areIdentical(line.numerator, result.numerator) && isImproperDivision(line)
  );
}

export const POLYNOMIAL_DIVISION_METHOD: LineMethod = {
  instructions: [
    DIVIDE,
    LONG_DIVISION,
    SYNTHETIC_DIVISION,
    REMAINDER,
    DIVISION_WORDS,
    TEXTBOOK_WORDS,
  ],
  solveLine(problem) {
    const { line, hasInstruction } = problem;
    if (line.kind !== 'quotient') return null;
    const request =
      getDivisionRequest(hasInstruction, problem.sourceText) ??
      (line.notation === 'obelus' ? 'long' : null);
    return request && dividePolynomialExpression(line, request, problem);
  },
};

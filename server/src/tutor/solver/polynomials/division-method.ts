import { DIVISION_TEXT } from '../../locales/polynomials/division';
import { createQuotient, createRational, createSum } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, QuotientNode } from '../../math/expression';
import { containsVariable, getTerms, substituteVariable } from '../../math/tree';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { copySign, removeSign } from '../arithmetic/signs';
import { Derivation } from '../core/derivation';
import { DIVIDE } from '../core/instructions';
import type { LineMethod, LineProblem, MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { TEXTBOOK_WORDS } from '../expressions/instructions';
import { dividePolynomials } from './divisibility';
import { addLongDivision, addSyntheticDivision, getLinearRoot } from './long-division';
import {
  getDegree,
  getLeadingCoefficient,
  getPolynomialVariables,
  type Polynomial,
} from './polynomial';
import { readPolynomial, writePolynomial } from './polynomial-tree';
import { MONOMIAL_RULES } from './rules';

export const LONG_DIVISION = createInstruction(
  'long division, polynomial long division, polynomial division, división larga, 长除法, 竖式, लंबा भाग',
);
export const SYNTHETIC_DIVISION = createInstruction(
  'synthetic division, división sintética, regla de ruffini, ruffini, 综合除法, संश्लिष्ट भाग',
);
export const REMAINDER = createInstruction(
  'remainder, remainder theorem, residuo, resto, teorema del residuo, teorema del resto, 余数, 余式, शेषफल',
);
export const DIVISION_WORDS = createInstruction(
  `specify, state, as a sum, sum of a polynomial and an algebraic fraction,
   as a sum of a polynomial and a fraction, divisor, dividend, hint, ensure the equation is in the form required by synthetic division,
   divide the dividend and divisor by the coefficient of the linear term in the divisor`,
);

export type DivisionRequest = 'long' | 'synthetic' | 'remainder';

function addTermwiseDivision(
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

function addRemainderTheorem(
  derivation: Derivation,
  dividend: Polynomial,
  divisor: Polynomial,
): void {
  const [variable = ''] = getPolynomialVariables(divisor);
  const root = createRational(getLinearRoot(divisor));
  const line = substituteVariable(writePolynomial(dividend), variable, root);
  const { remainder } = dividePolynomials(dividend, divisor);
  derivation.addStep({
    line,
    relation: 'start',
    claim: getExactValue(line)?.equals(getLeadingCoefficient(remainder)),
    changedNodes: [root],
    text: DIVISION_TEXT.useRemainderTheorem,
    parameters: { root },
  });
  applyRules(derivation, ARITHMETIC_RULES);
}

/** Divides a sum by a monomial, or one polynomial by another of no higher degree. */
export function dividePolynomialExpression(
  node: Expression,
  request: DivisionRequest,
  problem: Problem,
): MethodResult | null {
  if (node.kind !== 'quotient' || !containsVariable(node)) return null;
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

  if (request === 'remainder') addRemainderTheorem(derivation, dividend, divisor);
  else if (divisor.length === 1 && request === 'long') {
    if (node.numerator.kind !== 'sum' || getTerms(node.numerator).length !== dividend.length)
      return null;
    addTermwiseDivision(derivation, node);
  } else if (dividePolynomials(dividend, divisor).quotient.length === 0) return null;
  else if (request === 'synthetic') addSyntheticDivision(derivation, dividend, divisor);
  else addLongDivision(derivation, dividend, divisor);
  return { derivation, topicIds: ['polynomial-division'] };
}

export function getDivisionRequest(
  hasInstruction: LineProblem['hasInstruction'],
): DivisionRequest | null {
  const namesDivision = [DIVIDE, LONG_DIVISION, SYNTHETIC_DIVISION].some(hasInstruction);
  if (hasInstruction(REMAINDER) && !namesDivision) return 'remainder';
  if (hasInstruction(SYNTHETIC_DIVISION)) return 'synthetic';
  return hasInstruction(DIVIDE) || hasInstruction(LONG_DIVISION) ? 'long' : null;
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
      getDivisionRequest(hasInstruction) ?? (line.notation === 'obelus' ? 'long' : null);
    return request && dividePolynomialExpression(line, request, problem);
  },
};

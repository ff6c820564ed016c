import Fraction from 'fraction.js';
import { CONCLUSION_TEXT } from '../../locales/factoring/conclusions';
import { createEquation, createProduct } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isInteger } from '../../math/rational';
import { containsNode, containsVariable, getTerms } from '../../math/tree';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getProseText } from '../core/read-prose';
import { parseCapture } from '../core/template';
import { dividePolynomials, getMonomialGcd } from '../polynomials/divisibility';
import type { Monomial } from '../polynomials/polynomial';
import { readPolynomial, writeMonomial, writePolynomial } from '../polynomials/polynomial-tree';
import {
  addFactorizations,
  getCommonFactor,
  getCommonMultiple,
} from '../rational-expressions/factored-forms';
import { writeFactoredForm } from './factorization';

export const GCF = createInstruction(
  `greatest common factor, greatest common divisor, highest common factor, greatest common monomial factor,
   largest common factor, gcf, gcd, hcf, g.c.f, g.c.d, h.c.f, common factors, máximo común divisor, mcd, 最大公因式, 公因式,
   महत्तम समापवर्तक`,
);
const LCM = createInstruction(
  'least common multiple, lowest common multiple, least common denominator, least common denominators, lcd, lcm, l.c.m, mínimo común múltiplo, mcm, 最小公倍式, लघुत्तम समापवर्त्य',
);
const CUE = /common|\.c\.[fdm]|gc[fd]|hcf|lc[md]|comun|mc[dm]|公[因倍]式|समापव/i;
/** The Spanish "and" before a number. Elsewhere "y" is a variable. */
const SPANISH_AND = / y (?=\d)/g;

const readProse = createProseReader([
  GCF,
  LCM,
  createInstruction(
    'identify, denominators, rational expressions, assume that, list, state, name, 与',
  ),
]);

function addMonomialGcf(derivation: Derivation, monomials: Monomial[]): void {
  const gcd = getMonomialGcd(monomials);
  const line = writeMonomial(gcd);
  const cofactors = monomials.map((monomial) => dividePolynomials([monomial], [gcd]).quotient);
  derivation.addStep({
    text: CONCLUSION_TEXT.findCommonNumber,
    parameters: {
      coefficients: monomials.map(({ coefficient }) => coefficient.abs().toFraction()).join(', '),
      number: gcd.coefficient,
    },
  });
  derivation.addStep({
    line,
    relation: 'start',
    changedNodes: [line],
    text: CONCLUSION_TEXT.findCommonPowers,
    parameters: { result: line },
  });
  derivation.addStep({
    claim: {
      kind: 'and',
      parts: monomials.map((monomial, index) =>
        createEquation(
          writeMonomial(monomial),
          createProduct([line, writePolynomial(cofactors[index] ?? [])], 'dot'),
        ),
      ),
    },
    changedNodes: [line],
    text: CONCLUSION_TEXT.checkCommonFactor,
  });
}

function addFactoredResult(
  derivation: Derivation,
  operands: Expression[],
  isMultiple: boolean,
): void {
  const forms = addFactorizations(derivation, operands, CONCLUSION_TEXT.factorOperand);
  const form = forms.reduce(isMultiple ? getCommonMultiple : getCommonFactor);
  // Fractional coefficients have no greatest common factor.
  const coefficient = isInteger(form.monomial.coefficient)
    ? form.monomial.coefficient
    : new Fraction(1);
  const line = writeFactoredForm({ ...form, monomial: { ...form.monomial, coefficient } });
  const text = isMultiple ? CONCLUSION_TEXT.takeAllFactors : CONCLUSION_TEXT.takeSharedFactors;
  derivation.addStep({ line, relation: 'start', changedNodes: [line], text });
}

/** Finds the greatest common factor or least common multiple of polynomials, or of the terms of one. */
export function findCommonFactorOrMultiple(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!CUE.test(text)) return null;
  const { fragments, hasInstruction } = readProse(text.replace(SPANISH_AND, ', '));
  const isMultiple = hasInstruction(LCM);
  if (isMultiple === hasInstruction(GCF)) return null;
  const nodes = fragments.map(parseCapture);
  // The common factors of a list are all the divisors of its greatest common factor.
  if (nodes.length > 1 && /(?<!(?:greatest|highest|largest) )common factors/i.test(text))
    return null;
  const operands = nodes.length === 1 && !isMultiple ? nodes.flatMap(getTerms) : nodes;
  if (operands.length < 2 || !operands.some((operand) => containsVariable(operand))) return null;
  if (
    operands.some(
      (operand) => isMultiple && containsNode(operand, ({ kind }) => kind === 'quotient'),
    )
  )
    return null;
  const polynomials = operands.map((operand) => readPolynomial(operand) ?? []);
  const derivation = new Derivation(problem.learner);
  if (!isMultiple && polynomials.every(({ length }) => length === 1))
    addMonomialGcf(derivation, polynomials.flat());
  else addFactoredResult(derivation, operands, isMultiple);
  return { derivation, topicIds: ['factoring'] };
}

import Fraction from 'fraction.js';
import { COMMON_LABELS, CONCLUSION_TEXT } from '../../locales/factoring/conclusions';
import { createEquation, createProduct } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isInteger } from '../../math/rational';
import { containsNode, containsVariable, getTerms } from '../../math/tree';
import {
  createListAnswer,
  formatListTex,
  getCurrentExpression,
  type Answer,
} from '../core/answers';
import { assertSupported, requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { getAnswer, joinAnswers, labelAnswer } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getProseText } from '../core/read-prose';
import { parseCapture } from '../core/template';
import { dividePolynomials, getDivisors, getMonomialGcd } from '../polynomials/divisibility';
import { createMonomial, multiplyMonomials, type Monomial } from '../polynomials/polynomial';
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
const COMMON_FACTOR = createInstruction('common factor, common monomial factor');
/** The common factors of a list are all the divisors of its greatest common factor. */
const ALL_FACTORS_REQUEST = /(?<!(?:greatest|highest|largest) )common factors/i;
/** In "Find k so that … have a common factor" the factor is not what is asked for. */
const GIVEN_CONDITION = /\b(?:have|has|such that|so that)\b/i;
const MAX_LISTED_FACTOR_COUNT = 32;
const CUE = /common|\.c\.[fdm]|gc[fd]|hcf|lc[md]|comun|mc[dm]|公[因倍]式|समापव/i;
/** The Spanish "and" before a number. Elsewhere "y" is a variable. */
const SPANISH_AND = / y (?=\d)/g;

const readProse = createProseReader([
  GCF,
  COMMON_FACTOR,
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

/** Lists every monomial that divides the current line, their greatest common factor. */
function listCommonFactors(derivation: Derivation): Answer {
  const greatest = getCurrentExpression(derivation);
  const { coefficient, exponents } = requireValue(readPolynomial(greatest)?.[0], 'a monomial');
  const listPowers = (name: string, highest: number): Monomial[] =>
    Array.from({ length: highest + 1 }, (_, exponent) => createMonomial(1, { [name]: exponent }));
  const divisors = getDivisors(coefficient.n);
  const count = Object.values(exponents).reduce((total, n) => total * (n + 1), divisors.length);
  assertSupported(isInteger(coefficient) && count <= MAX_LISTED_FACTOR_COUNT, 'few common factors');
  const factors = Object.entries(exponents)
    .reduce(
      (monomials, [name, highest]) =>
        listPowers(name, highest).flatMap((power) =>
          monomials.map((monomial) => multiplyMonomials(monomial, power)),
        ),
      divisors.map((divisor) => createMonomial(divisor)),
    )
    .map((monomial) => writeMonomial(monomial));
  const answer = createListAnswer(factors, derivation.learner.language);
  derivation.addStep({
    markup: formatListTex(factors),
    text: CONCLUSION_TEXT.listCommonFactors,
    parameters: { greatest },
  });
  return answer;
}

function hasFraction(operand: Expression): boolean {
  return containsNode(operand, ({ kind }) => kind === 'quotient');
}

/** Continues `result`, whose current line is the GCF of `operands`, with their LCM, and labels both. */
function answerWithMultiple(result: MethodResult, operands: Expression[]): Answer {
  const { derivation } = result;
  const { language } = derivation.learner;
  const factorAnswer = labelAnswer(COMMON_LABELS.factor[language], getAnswer(result));
  addFactoredResult(derivation, operands, true);
  const multipleAnswer = labelAnswer(COMMON_LABELS.multiple[language], getAnswer(result));
  return joinAnswers([factorAnswer, multipleAnswer]);
}

/** Finds the greatest common factor, the least common multiple or both, of polynomials or of the terms of one. */
export function findCommonFactorOrMultiple(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!CUE.test(text) || GIVEN_CONDITION.test(text)) return null;
  const { fragments, hasInstruction } = readProse(text.replace(SPANISH_AND, ', '));
  const asksForMultiple = hasInstruction(LCM);
  const asksForFactor = hasInstruction(GCF) || hasInstruction(COMMON_FACTOR);
  if (!asksForMultiple && !asksForFactor) return null;
  const nodes = fragments.map(parseCapture);
  const operands = nodes.length === 1 && !asksForMultiple ? nodes.flatMap(getTerms) : nodes;
  if (operands.length < 2 || !operands.some((operand) => containsVariable(operand))) return null;
  if (asksForMultiple && operands.some(hasFraction)) return null;

  const derivation = new Derivation(problem.learner);
  const result: MethodResult = { derivation, topicIds: ['factoring'] };
  const polynomials = operands.map((operand) => readPolynomial(operand) ?? []);
  const areMonomials = polynomials.every(({ length }) => length === 1);
  if (asksForFactor && areMonomials) addMonomialGcf(derivation, polynomials.flat());
  else addFactoredResult(derivation, operands, !asksForFactor);
  if (nodes.length > 1 && ALL_FACTORS_REQUEST.test(text))
    return areMonomials && !asksForMultiple
      ? { ...result, answer: listCommonFactors(derivation) }
      : null;
  if (!asksForFactor || !asksForMultiple) return result;
  return { ...result, answer: answerWithMultiple(result, operands) };
}

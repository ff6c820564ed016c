import { CONCLUSION_TEXT, PRIME_LABEL } from '../../locales/factoring/conclusions';
import { createEquation, createProduct } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { containsVariable, getFactors, isStatement } from '../../math/tree';
import { Derivation, type LineStep } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { LineMethod, LineProblem, MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createTemplateMethod } from '../core/template';
import { parseExpressionList } from '../expressions/expression-list';
import { TEXTBOOK_WORDS } from '../expressions/instructions';
import { addRuleSteps, createRuleSteps } from '../polynomials/add-steps';
import { dividePolynomials, getMonomialGcd } from '../polynomials/divisibility';
import { getDegree, type Polynomial } from '../polynomials/polynomial';
import { readPolynomial, writeMonomial, writePolynomial } from '../polynomials/polynomial-tree';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { factorCommonSum } from './common-sum';
import { createFactorization } from './factorization';
import { readQuadraticForm } from './trinomials';

const FACTOR = createInstruction(
  `factor, factorise, factorize, factoring, factor out, factors, as a product, factorization,
   factorisation, in factored form, factoriza, factorice, factorizar, descompón en factores,
   saca factor común, 因式分解, 分解因式, गुणनखंड, गुणनखण्ड, गुणनखंडन`,
);

const TECHNIQUE_WORDS = createInstruction(
  `grouping, trial and error, ac, ac method, ac" method, the 'ac' method, the “ac” method,
   removing, taking out, factoring out, greatest common monomial factor, common monomial factor,
   by pulling out, substitution, perfect square, perfect squares, perfect square trinomial,
   perfect square trinomials, difference of squares, differences of squares,
   difference of 2 squares, difference of two squares, sum of cubes, difference of cubes,
   sum or difference of cubes, sums and differences of cubes, sum and difference of cubes,
   quadratic, over the integers, factor theorem, greatest common factor, common factor, gcf, from,
   out of, prime, if it cannot be factored, if the trinomial cannot be factored,
   if the polynomial cannot be factored, or state that it is prime, of the form x^2+bx+c,
   of the form x^2+bxy+cy^2, of the form ax^2+bx+c, por agrupación, agrupación, factor común,
   diferencia de cuadrados, 提公因式, 十字相乘法, 分组, समूहन`,
);

function createPrimeStep(line: Expression, polynomial: Polynomial): LineStep {
  const form = readQuadraticForm(polynomial);
  if (!form) return { line, text: CONCLUSION_TEXT.prime };
  return {
    line,
    text: CONCLUSION_TEXT.primeTrinomial,
    parameters: { product: form.a.mul(form.c), sum: form.b },
  };
}

/** Factors a polynomial completely, or states that it is prime. Returns null without a proof. */
export function factorExpression(
  expression: Expression,
  { learner }: Problem,
): MethodResult | null {
  const factorization = containsVariable(expression)
    ? createFactorization(expression, { keepsWrittenForm: true })
    : null;
  const [firstFactor] = factorization?.factors ?? [];
  if (!factorization?.isComplete || !firstFactor) return null;
  const derivation = new Derivation(learner, expression);
  const result: MethodResult = { derivation, topicIds: ['factoring'] };
  const { result: factored } = factorization;
  if (factored.kind === 'sum') {
    derivation.addStep(createPrimeStep(factored, firstFactor.polynomial));
    const answer = createLineAnswer(factored, learner.language);
    return {
      ...result,
      answer: {
        ...answer,
        text: `${answer.text} (${PRIME_LABEL[learner.language]})`,
        markup: null,
      },
    };
  }
  addRuleSteps(derivation, factorization.steps);
  if (derivation.steps.length === 0)
    derivation.addStep({ line: factored, text: CONCLUSION_TEXT.alreadyFactored });
  return result;
}

/** Takes out a common sum whose exponents are negative or fractional, when a linear factor remains. */
function factorCommonPower(expression: Expression, { learner }: Problem): MethodResult | null {
  const step = readPolynomial(expression) ? null : factorCommonSum(expression);
  const [common, rest] = step ? getFactors(step.result) : [];
  const polynomial = rest && readPolynomial(rest);
  if (!step || !common || !rest || !polynomial || getDegree(polynomial) !== 1) return null;
  const derivation = new Derivation(learner, expression);
  addRuleSteps(derivation, [step]);
  const collection = createRuleSteps(rest, ALGEBRA_RULES, learner);
  addRuleSteps(derivation, collection, (result) => createProduct([common, result]));
  return { derivation, topicIds: ['factoring'] };
}

export const FACTOR_METHOD: LineMethod = {
  instructions: [FACTOR, TECHNIQUE_WORDS, TEXTBOOK_WORDS],
  solveLine: (problem: LineProblem) =>
    problem.hasInstruction(FACTOR) && !isStatement(problem.line)
      ? (factorExpression(problem.line, problem) ?? factorCommonPower(problem.line, problem))
      : null,
};

const GCF_NAME =
  '(?:greatest common (?:factor|divisor)|highest common factor|gcf|gcd|hcf|máximo común divisor|mcd)';

/** The greatest common factor of a list of monomials, or of the terms of one polynomial. */
export const MONOMIAL_GCF_METHOD = createTemplateMethod(
  [
    `(?:identify the )?${GCF_NAME}(?: of| de)? (?<list>.+)`,
    '(?<list>.+?)的(?:最大)?公因式',
    '(?<list>.+?) का (?:महत्तम समापवर्तक|म\\.?स\\.?)',
  ],
  ({ list = '' }, problem) => {
    const polynomials = parseExpressionList(list).map((item) => readPolynomial(item) ?? []);
    const monomials = polynomials.flat();
    const isMonomialList =
      polynomials.length === 1 || polynomials.every(({ length }) => length === 1);
    if (!isMonomialList || monomials.length < 2 || getDegree(monomials) < 1) return null;
    const gcd = getMonomialGcd(monomials);
    const line = writeMonomial(gcd);
    const derivation = new Derivation(problem.learner);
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
    return { derivation, topicIds: ['factoring'] };
  },
);

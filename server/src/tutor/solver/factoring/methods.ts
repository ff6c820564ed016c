import { CONCLUSION_TEXT, PRIME_LABEL } from '../../locales/factoring/conclusions';
import type { Expression } from '../../math/expression';
import { containsVariable, isStatement } from '../../math/tree';
import { getCurrentExpression } from '../core/answers';
import { Derivation, type LineStep } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { LineMethod, LineProblem, MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { TEXTBOOK_WORDS } from '../expressions/instructions';
import { addRuleSteps } from '../polynomials/add-steps';
import { type Polynomial } from '../polynomials/polynomial';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { factorCommonSum } from './common-sum';
import { createFactorization } from './factorization';
import {
  factorLowestPowers,
  factorWithNewBracket,
  factorWithNewPower,
  factorWithNewRatio,
} from './other-expressions';
import { readQuadraticForm } from './trinomials';

const FACTOR = createInstruction(
  `factor, factor out -1, factorise, factorize, factoring, factor out, factors, as a product, factorization,
   factorisation, in factored form, factorising, factorizing, factored form, into factors,
   as the square of a binomial, as a product of factors, in completely factored form,
   factoriza, factorice, factorizar, descompón en factores,
   saca factor común, 因式分解, 分解因式, गुणनखंड, गुणनखण्ड, गुणनखंडन`,
);

const RIGHT_SIDE = createInstruction('right side, right-hand side');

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
   of the form x^2+bxy+cy^2, of the form ax^2+bx+c, grouping in pairs, by splitting the middle term,
   splitting the middle term, trial-and-error, guess and check, guess-and-check, largest common factor,
   negative, negative monomial, negative common factor, highest common factor, hcf,
   greatest common divisor, common factors, common monomial, common binomial, binomial factor,
   pull out, take out, remove, out, smallest power, lowest power, squares, cubes, product, products,
   sum, sums, difference, differences, special products, special product, sum of 2 cubes,
   difference of 2 cubes, sum or difference of 2 cubes, sum and difference of 2 cubes, in quadratic form,
   first, begin, start, if not, always search, look, leading coefficient, leading coefficient 1, leading coefficient of 1,
   may not be factorable, not factorable, factorable, cannot be factored, can not be factored,
   does not factor, is not factorable, cannot factor, unfactorable, irreducible, state, say so, indicate,
   indicate this, write prime, identify any prime polynomials, check by multiplying, by multiplying,
   by expanding, over the rationals, over the rational numbers, using integers, integer coefficients,
   with positive exponents, with positive exponents only, with only positive exponents,
   por agrupación, agrupación, factor común,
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

/** Factors each bracket that substituting back has left. Returns false without a proof of completeness. */
function completeFactoring(derivation: Derivation): boolean {
  const factorization = createFactorization(getCurrentExpression(derivation), {
    keepsWrittenForm: true,
  });
  addRuleSteps(derivation, factorization?.steps ?? []);
  return factorization?.isComplete === true;
}

function factorLine(expression: Expression, problem: Problem): MethodResult | null {
  const derivation = new Derivation(problem.learner, expression);
  const result: MethodResult = { derivation, topicIds: ['factoring'] };
  if (!readPolynomial(expression)) {
    return [factorWithNewRatio, factorLowestPowers, factorWithNewPower].some((factor) =>
      factor(derivation),
    )
      ? result
      : null;
  }
  const isFactored =
    !factorCommonSum(expression) &&
    factorWithNewBracket(derivation) &&
    completeFactoring(derivation);
  return isFactored ? result : factorExpression(expression, problem);
}

export const FACTOR_METHOD: LineMethod = {
  instructions: [FACTOR, RIGHT_SIDE, TECHNIQUE_WORDS, TEXTBOOK_WORDS],
  solveLine(problem: LineProblem) {
    const { line, hasInstruction } = problem;
    if (!hasInstruction(FACTOR)) return null;
    if (!hasInstruction(RIGHT_SIDE)) return isStatement(line) ? null : factorLine(line, problem);
    return line.kind === 'relation' ? factorLine(line.right, problem) : null;
  },
};

import type Fraction from 'fraction.js';
import { QUADRATIC_TEXT } from '../../locales/equations/quadratics';
import { ROOT_TEXT } from '../../locales/equations/roots';
import { createNegation, createRational, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isZero } from '../../math/rational';
import { getTerms, getVariables, isStatement } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { joinAnswers } from '../core/join-answers';
import type { LineMethod, MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createTerm, splitTerm } from '../core/term';
import { createUnivariatePolynomial } from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { addSquareTermStep } from './power-equations';
import { asksForSolutions, readSolvingRequest } from './prose/solving-request';
import { readQuadratic } from './quadratic-roots';

const COMPLETE_SQUARE = createInstruction(
  `complete the square, square to make a perfect square trinomial, complete the square to make a perfect square trinomial,
   completa el cuadrado, 配成完全平方式, वर्ग पूरा`,
);
const BINOMIAL_SQUARE = createInstruction('as a binomial squared, as a binomial square');
const CONSTANT_REQUEST = /complet|make|missing|(?:so|such) that/i;

/** Turns x² + bx into a perfect square, and returns the term that it adds. */
function completeSquare(derivation: Derivation, binomial: Expression): Expression | null {
  const quadratic = readQuadratic(readPolynomial(binomial) ?? []);
  const [variable] = getVariables(binomial);
  if (!variable || !quadratic?.a.equals(1) || !isZero(quadratic.c) || isZero(quadratic.b))
    return null;
  const { term, square } = addSquareTermStep(derivation, quadratic.b, variable);
  derivation.addStep({
    line: createSum([...getTerms(binomial), term]),
    relation: 'start',
    changedNodes: [term],
    text: QUADRATIC_TEXT.appendSquareTerm,
    parameters: { square: term },
  });
  derivation.addStep({
    line: square,
    changedNodes: [square],
    text: QUADRATIC_TEXT.writeSquare,
    parameters: { square },
  });
  return term;
}

/** Rewrites the current line, ax² + bx + c, as a(x + h)² + k. Returns false when it has no such term bx. */
export function rewriteAsSquare(derivation: Derivation, trinomial: Expression): boolean {
  const quadratic = readQuadratic(readPolynomial(trinomial) ?? []);
  const [variable] = getVariables(trinomial);
  if (!variable || !quadratic || isZero(quadratic.b)) return false;
  const { a, b, c } = quadratic;
  const writeLine = (groupTerms: Expression[], constant: Fraction): Expression =>
    createSum([
      ...(a.equals(1)
        ? groupTerms
        : [createTerm({ coefficient: a, factors: [createSum(groupTerms)] })]),
      ...(isZero(constant) ? [] : [createRational(constant)]),
    ]);
  const terms = getTerms(writePolynomial(createUnivariatePolynomial([0, b.div(a), 1], variable)));
  if (!a.equals(1))
    derivation.addStep({
      line: writeLine(terms, c),
      text: QUADRATIC_TEXT.factorLeadingCoefficient,
      parameters: { a },
    });
  const { term, square } = addSquareTermStep(derivation, b.div(a), variable);
  const opposite = createNegation(term);
  derivation.addStep({
    line: writeLine([...terms, term, opposite], c),
    changedNodes: [term],
    text: QUADRATIC_TEXT.addAndSubtractTerm,
    parameters: { square: term },
  });
  derivation.addStep({
    line: writeLine([square, opposite], c),
    changedNodes: [square],
    text: QUADRATIC_TEXT.writeSquare,
    parameters: { square },
  });
  const result = writeLine([square], c.sub(b.mul(b).div(a).div(4)));
  derivation.addStep({ line: result, text: ROOT_TEXT.simplifyValue, parameters: { result } });
  return true;
}

export const PERFECT_SQUARE_METHOD: LineMethod = {
  instructions: [COMPLETE_SQUARE, BINOMIAL_SQUARE],
  solveLine({ line, learner, hasInstruction }) {
    if (!hasInstruction(BINOMIAL_SQUARE) || isStatement(line)) return null;
    const derivation = new Derivation(learner, line);
    return completeSquare(derivation, line) && { derivation, topicIds: ['quadratic-equations'] };
  },
};

/** Finds the missing constant of "x² + 6x + c" or "x² + 6x + ?" that makes a perfect square, or rewrites a trinomial around one. */
export function findSquareConstant(problem: Problem): MethodResult | null {
  const request = readSolvingRequest(problem);
  if (!request?.hasKeyword('completedSquare', 'completingSquare') || asksForSolutions(problem))
    return null;
  const [operand, ...others] = request.getOperands('expression');
  if (
    !operand ||
    others.length > 0 ||
    !request.hasOnly(
      ['completedSquare', 'completingSquare', 'question', 'factoring'],
      ['expression', 'variable'],
    )
  )
    return null;
  const terms = getTerms(operand.expression);
  const hasBlank = terms.length === 3 && terms[2]?.kind === 'variable';
  const asksForConstant = hasBlank || request.hasKeyword('completedSquare');
  const isMonicBinomial =
    terms.length === 2 && splitTerm(terms[0] ?? operand.expression).coefficient.equals(1);
  if (!asksForConstant && !isMonicBinomial) {
    const derivation = new Derivation(problem.learner, operand.expression);
    return rewriteAsSquare(derivation, operand.expression)
      ? { derivation, topicIds: ['quadratic-equations'] }
      : null;
  }
  // "Is x² + 6x a perfect square?" does not ask for the constant.
  if (!CONSTANT_REQUEST.test(problem.sourceText)) return null;
  // "Find x such that x² + 6x is a perfect square" asks for a value of the variable.
  const [variable] = getVariables(createSum(terms.slice(0, 2)));
  if (request.getOperands('variable').some(({ name }) => name === variable)) return null;
  const derivation = new Derivation(problem.learner);
  const term = completeSquare(derivation, createSum(hasBlank ? terms.slice(0, 2) : terms));
  if (!term) return null;
  const answers = [term, derivation.line].map((line) =>
    createLineAnswer(line, problem.learner.language),
  );
  const asksForSquare = !asksForConstant || /write|factor|=/i.test(problem.sourceText);
  return {
    derivation,
    topicIds: ['quadratic-equations'],
    answer: joinAnswers(asksForSquare ? answers : answers.slice(0, 1)),
  };
}

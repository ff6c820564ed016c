import { QUADRATIC_TEXT } from '../../locales/equations/quadratics';
import { createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isZero } from '../../math/rational';
import { getTerms, getVariables, isStatement } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { joinAnswers } from '../core/join-answers';
import type { LineMethod, MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { addSquareTermStep } from './power-equations';
import { asksForSolutions, readSolvingRequest } from './prose/solving-request';
import { readQuadratic } from './quadratic-roots';

const COMPLETE_SQUARE = createInstruction(
  `complete the square, square to make a perfect square trinomial, complete the square to make a perfect square trinomial,
   completa el cuadrado, 配成完全平方式, वर्ग पूरा`,
);
const BINOMIAL_SQUARE = createInstruction('as a binomial squared, as a binomial square');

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

export const PERFECT_SQUARE_METHOD: LineMethod = {
  instructions: [COMPLETE_SQUARE, BINOMIAL_SQUARE],
  solveLine({ line, learner, hasInstruction }) {
    if (!hasInstruction(BINOMIAL_SQUARE) || isStatement(line)) return null;
    const derivation = new Derivation(learner, line);
    return completeSquare(derivation, line) && { derivation, topicIds: ['quadratic-equations'] };
  },
};

/** Finds the missing constant of "x² + 6x + c" or "x² + 6x + ?" that makes a perfect square. */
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
  // "Is x² + 6x a perfect square?" and "Complete the square: x² + 6x" do not ask for the constant.
  const asksForConstant = hasBlank || request.hasKeyword('completedSquare');
  if (!asksForConstant || !/complet|make/i.test(problem.sourceText)) return null;
  const derivation = new Derivation(problem.learner);
  const term = completeSquare(derivation, createSum(hasBlank ? terms.slice(0, 2) : terms));
  if (!term) return null;
  const answers = [term, derivation.line].map((line) =>
    createLineAnswer(line, problem.learner.language),
  );
  return {
    derivation,
    topicIds: ['quadratic-equations'],
    answer: joinAnswers(/write|factor|=/i.test(problem.sourceText) ? answers : answers.slice(0, 1)),
  };
}

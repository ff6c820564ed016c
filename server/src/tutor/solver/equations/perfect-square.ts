import { QUADRATIC_TEXT } from '../../locales/equations/quadratics';
import { createSum } from '../../math/builders';
import { isZero } from '../../math/rational';
import { getTerms, getVariables, isStatement } from '../../math/tree';
import { Derivation } from '../core/derivation';
import type { LineMethod } from '../core/method';
import { createInstruction } from '../core/phrases';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { addSquareTermStep } from './power-equations';
import { readQuadratic } from './quadratic-roots';

const COMPLETE_SQUARE = createInstruction(
  `complete the square, square to make a perfect square trinomial, complete the square to make a perfect square trinomial,
   completa el cuadrado, 配成完全平方式, वर्ग पूरा`,
);
const BINOMIAL_SQUARE = createInstruction('as a binomial squared, as a binomial square');

/** Turns x² + bx into a perfect square. */
export const PERFECT_SQUARE_METHOD: LineMethod = {
  instructions: [COMPLETE_SQUARE, BINOMIAL_SQUARE],
  solveLine({ line, learner, hasInstruction }) {
    if (!hasInstruction(BINOMIAL_SQUARE) || isStatement(line)) return null;
    const quadratic = readQuadratic(readPolynomial(line) ?? []);
    const [variable] = getVariables(line);
    if (!variable || !quadratic?.a.equals(1) || !isZero(quadratic.c) || isZero(quadratic.b))
      return null;
    const derivation = new Derivation(learner, line);
    const { term, square } = addSquareTermStep(derivation, quadratic.b, variable);
    derivation.addStep({
      line: createSum([...getTerms(line), term]),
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
    return { derivation, topicIds: ['quadratic-equations'] };
  },
};

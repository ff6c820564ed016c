import { ANSWER_WORDS } from '../../locales/equations/answer-words';
import { QUADRATIC_FORMULA_TEXT } from '../../locales/equations/quadratic-formula';
import { QUADRATIC_TEXT } from '../../locales/equations/quadratics';
import { createRational, createRelation, createSum } from '../../math/builders';
import { isZero } from '../../math/rational';
import { getTerms, getVariables, isStatement } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { LineMethod } from '../core/method';
import { createInstruction } from '../core/phrases';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { addSquareTermStep } from './power-equations';
import { addCoefficientStep, addDiscriminantStep } from './quadratic-formula';
import { readQuadratic } from './quadratic-roots';
import { readDifference, writeStandardForm } from './standard-form';
import { requireValue } from './strategy';

const DISCRIMINANT = createInstruction(
  'discriminant, discriminante, 判别式, 根的判别式, 的判别式, विविक्तकर',
);
const ROOT_COUNT = createInstruction(
  `number of solutions, state how many solutions there are, number of solutions to, number of solutions for, number of real solutions, number of real solutions to,
   number and type of solutions, number and type of solutions to, number and type of solutions for, nature of the roots,
   nature of roots, nature of the solutions, número de soluciones, número de soluciones reales, naturaleza de las raíces,
   根的情况, 的根的情况, मूलों की प्रकृति`,
);
const QUADRATIC = createInstruction(
  'quadratic, to determine, to find, do not solve, cuadrática, 判断, द्विघात',
);

const DISCRIMINANT_CASES = [
  {
    operator: '<',
    text: QUADRATIC_FORMULA_TEXT.negativeDiscriminant,
    answer: ANSWER_WORDS.twoComplexSolutions,
  },
  {
    operator: '=',
    text: QUADRATIC_FORMULA_TEXT.zeroDiscriminant,
    answer: ANSWER_WORDS.oneRealSolution,
  },
  {
    operator: '>',
    text: QUADRATIC_FORMULA_TEXT.positiveDiscriminant,
    answer: ANSWER_WORDS.twoRealSolutions,
  },
] as const;

/** Gives the discriminant, or the number of real solutions when the problem asks for that. */
export const DISCRIMINANT_METHOD: LineMethod = {
  instructions: [DISCRIMINANT, ROOT_COUNT, QUADRATIC],
  solveLine({ line, learner, hasInstruction }) {
    if (!hasInstruction(DISCRIMINANT) && !hasInstruction(ROOT_COUNT)) return null;
    const isEquation = line.kind === 'relation' && line.operator === '=';
    const polynomial = isEquation
      ? readDifference(line)
      : isStatement(line)
        ? null
        : readPolynomial(line);
    if (!polynomial || !readQuadratic(polynomial)) return null;

    const derivation = new Derivation(learner, line);
    const quadratic = requireValue(
      readQuadratic(isEquation ? writeStandardForm(derivation) : polynomial),
      'a quadratic',
    );
    addCoefficientStep(derivation, quadratic);
    const value = addDiscriminantStep(derivation, quadratic);
    const discriminant = createRational(value);
    const rootCount = isZero(value) ? 1 : value.lt(0) ? 0 : 2;
    const { operator, text, answer } = DISCRIMINANT_CASES[rootCount];
    derivation.addStep({ claim: createRelation(discriminant, operator, createRational(0)), text });
    return {
      derivation,
      topicIds: ['quadratic-equations'],
      answer: hasInstruction(ROOT_COUNT)
        ? { values: [String(rootCount)], text: answer[learner.language], markup: null }
        : createLineAnswer(discriminant, learner.language),
    };
  },
};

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

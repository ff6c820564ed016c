import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { createEquation, createNegation, createOpposite, createRoot } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { isStatement } from '../../math/tree';
import { createListAnswer, getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { LineMethod } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createInstruction } from '../core/phrases';
import { createTemplateMethod, parseCapture } from '../core/template';
import { simplifyAlgebraically } from '../expressions/simplify-expression';
import { writePower } from '../polynomials/polynomial-tree';
import { isRoot } from './radicand';

const BOTH_ROOTS = createInstruction(
  `principal and secondary square roots,
   both square roots, two square roots, all square roots, all the square roots, all real square roots,
   positive and negative square roots, dos raíces cuadradas, 两个平方根, दोनों वर्गमूल`,
);

export const BOTH_ROOTS_METHOD: LineMethod = {
  instructions: [BOTH_ROOTS, createInstruction('name, list, state')],
  solveLine({ line, learner, hasInstruction }) {
    if (!hasInstruction(BOTH_ROOTS) || isStatement(line) || !readNumeral(line)?.value.gt(0))
      return null;
    const derivation = new Derivation(learner, createRoot(line));
    simplifyAlgebraically(derivation);
    const root = getCurrentExpression(derivation);
    const roots = [root, createNegation(root)];
    derivation.addStep({
      claim: {
        kind: 'and',
        parts: roots.map((value) => createEquation(writePower(value, 2), line)),
      },
      text: EXPRESSION_TEXT.bothSquareRoots,
      parameters: { root, radicand: line },
    });
    return { derivation, topicIds: ['roots'], answer: createListAnswer(roots, learner.language) };
  },
};

/** Simplifies ±√(72m⁹), and keeps both signs. */
export const PLUS_MINUS_ROOT_METHOD = createTemplateMethod(
  ['(?:(?:radical|square root)s?(?: if possible)? )?±\\s?{root}'],
  ({ root: text }, { learner }) => {
    const root = parseCapture(text);
    if (!isRoot(root)) return null;
    const derivation = new Derivation(learner, root);
    simplifyAlgebraically(derivation);
    const magnitude = getCurrentExpression(derivation);
    if (magnitude.kind === 'sum') return null;
    const { values } = createListAnswer([magnitude, createOpposite(magnitude)], learner.language);
    const answer = {
      values,
      text: `±${formatText(magnitude)}`,
      markup: `\\pm ${formatTex(magnitude)}`,
    };
    return {
      derivation,
      topicIds: ['radical-expressions'],
      problemMarkup: `\\pm ${formatTex(root)}`,
      answer,
    };
  },
);

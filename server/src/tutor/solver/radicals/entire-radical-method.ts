import { ROOT_INDEX_TEXT } from '../../locales/radicals/indexes';
import { createProduct, createRoot } from '../../math/builders';
import { getVariables, isStatement } from '../../math/tree';
import { Derivation } from '../core/derivation';
import type { LineMethod } from '../core/method';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { restrictVerification } from '../expressions/assumptions';
import { TEXTBOOK_WORDS } from '../expressions/instructions';
import { writePower } from '../polynomials/polynomial-tree';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { isRoot } from './radicand';

const AS_ENTIRE_RADICAL = createInstruction(
  `as a radical expression with coefficient 1, as a radical with coefficient 1, as an entire radical, as an entire surd,
   as the square root of an integer, as √an integer, introduce bajo el radical, 移到根号内`,
);

/** Moves the factor in front of a root inside it: 3√2 becomes √18. */
export const ENTIRE_RADICAL_METHOD: LineMethod = {
  instructions: [AS_ENTIRE_RADICAL, TEXTBOOK_WORDS],
  solveLine({ line, learner, hasInstruction }) {
    if (!hasInstruction(AS_ENTIRE_RADICAL) || isStatement(line) || isRoot(line)) return null;
    const { coefficient, factors } = splitTerm(line);
    const [root, ...otherRoots] = factors.filter(isRoot);
    if (!root || otherRoots.length > 0 || (root.index % 2 === 0 && !coefficient.gt(0))) return null;
    const { index, radicand } = root;
    const factor = createTerm({ coefficient, factors: factors.filter((part) => part !== root) });
    const power = writePower(factor, index);
    const work = new Derivation(learner, line);
    work.addStep({
      line: createRoot(createProduct([power, radicand], 'dot'), index),
      changedNodes: [power],
      text: ROOT_INDEX_TEXT.moveFactorInside,
      parameters: { factor, power, index },
    });
    applyRules(work, ALGEBRA_RULES);
    const derivation = new Derivation(learner, line);
    const positiveVariables = index % 2 === 0 ? getVariables(factor) : [];
    if (positiveVariables.length > 0)
      derivation.addStep({
        text: ROOT_INDEX_TEXT.assumePositiveFactor,
        parameters: { variables: positiveVariables.join(', ') },
      });
    for (const step of positiveVariables.length > 0
      ? restrictVerification(work, positiveVariables)
      : work.steps)
      derivation.addStep(step);
    return { derivation, topicIds: ['radical-expressions'] };
  },
};

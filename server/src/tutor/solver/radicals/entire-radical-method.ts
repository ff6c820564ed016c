import { ROOT_INDEX_TEXT } from '../../locales/radicals/indexes';
import { createNegation, createProduct, createRoot } from '../../math/builders';
import { isNegative, isZero } from '../../math/rational';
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
   as the square root of an integer, as √an integer, as entire radicals, as entire surds, as a pure surd, as pure surds,
   to an entire radical, to entire radicals, into a pure surd, in the form √n, in the form √a, in the form √k,
   as a single square root, as a single cube root,
   under the radical, under the radical sign, inside the radical, inside the radical sign, into the radical,
   under the root, under the root sign, inside the root, under the square root, inside the square root, introduce bajo el radical, 移到根号内`,
);

/** "The factor under the radical" names a part unless a verb moves or rewrites it. */
const MOVING_REQUEST = /\b(?:as|form|move|bring|put|insert|write|convert|introduce)\b|移到/i;
const MOVING_WORDS = createInstruction(
  'move, bring, insert, factor, factors, outer, outside, coefficient, coefficients, mixed',
);

/** Moves the factor in front of a root inside it: 3√2 becomes √18. */
export const ENTIRE_RADICAL_METHOD: LineMethod = {
  instructions: [AS_ENTIRE_RADICAL, MOVING_WORDS, TEXTBOOK_WORDS],
  solveLine({ line, learner, sourceText, hasInstruction }) {
    if (!hasInstruction(AS_ENTIRE_RADICAL) || isStatement(line) || isRoot(line)) return null;
    if (!MOVING_REQUEST.test(sourceText)) return null;
    const { coefficient, factors } = splitTerm(line);
    const [root, ...otherRoots] = factors.filter(isRoot);
    if (!root || otherRoots.length > 0 || isZero(coefficient)) return null;
    const { index, radicand } = root;
    // The minus sign of -4√3 stays outside, since an even root is never negative.
    const keepsSign = index % 2 === 0 && isNegative(coefficient);
    const factor = createTerm({
      coefficient: keepsSign ? coefficient.abs() : coefficient,
      factors: factors.filter((part) => part !== root),
    });
    const power = writePower(factor, index);
    const work = new Derivation(learner, line);
    const entireRoot = createRoot(createProduct([power, radicand], 'dot'), index);
    work.addStep({
      line: keepsSign ? createNegation(entireRoot) : entireRoot,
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

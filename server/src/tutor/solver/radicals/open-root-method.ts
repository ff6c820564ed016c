import { createRoot } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { containsVariable } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createTemplateMethod, parseCapture } from '../core/template';
import { simplifyAlgebraically } from '../expressions/simplify-expression';
import { getPolynomialRoot } from '../polynomials/divisibility';
import { readPolynomial } from '../polynomials/polynomial-tree';

const OPEN_ROOT = /^[^√∛]*[√∛] ?[a-z]\^[^√∛=]*[-+][^√∛=]*$/i;

/** Tests for "√x^2 + 6x + 9", in which the root may cover one term or all of them. */
export function hasOpenRoot(text: string): boolean {
  return OPEN_ROOT.test(text);
}

/** Reads "the square root of x² + 6x + 9" as one radicand when that is a perfect power. */
export const OPEN_ROOT_METHOD = createTemplateMethod(
  [
    '(?:(?:simplify|extract)(?: the)? )?(?:√|(?<cube>∛)|(?:square|(?<cubeWord>cube)) root of(?: the (?:following|polynomial|expression))?)[\\s:]*{radicand}',
  ],
  ({ radicand: text, cube, cubeWord }, { learner }) => {
    const [radicand, index] = [parseCapture(text), (cube ?? cubeWord) ? 3 : 2];
    if (!containsVariable(radicand) || !getPolynomialRoot(readPolynomial(radicand) ?? [], index))
      return null;
    const root = createRoot(radicand, index);
    const derivation = new Derivation(learner, root);
    simplifyAlgebraically(derivation);
    return { derivation, topicIds: ['radical-expressions'], problemMarkup: formatTex(root) };
  },
);

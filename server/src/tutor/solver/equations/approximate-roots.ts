import { ROOT_TEXT } from '../../locales/equations/roots';
import { createRelation } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { countDecimalPlaces } from '../../math/rational';
import { containsNode } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { formatListTex, type Answer } from '../core/answers';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { roundExpression } from '../core/round-line';
import { createJunction } from '../core/statements';

const APPROXIMATION_DECIMAL_PLACES = 3;
const MAX_APPROXIMATED_VALUE = 1e9;
const APPROXIMATION_WORD =
  /approximat|(?<!without (?:using )?a |no |not use a )calculator|aproxim|近似|लगभग/i;

/** Tests that the problem has decimals or asks for an approximation, and does not say how to round. */
export function needsApproximation(
  equation: Relation,
  { sourceText, decimalPlaces }: Problem,
): boolean {
  const hasDecimal = containsNode(equation, (node) => readNumeral(node)?.form === 'decimal');
  return decimalPlaces === null && (hasDecimal || APPROXIMATION_WORD.test(sourceText));
}

function isTerminating(root: Expression): boolean {
  const value = getExactValue(root);
  return value !== null && countDecimalPlaces(value) !== null;
}

/** A small root gets enough decimal places for two significant digits. */
function chooseDecimalPlaces(root: Expression): number {
  const leadingDigitPosition = -Math.floor(Math.log10(Math.abs(evaluateNumeric(root)) || 1));
  return Math.max(APPROXIMATION_DECIMAL_PLACES, leadingDigitPosition + 1);
}

/** Shows decimals beside the current line, which lists `roots`, unless all of them terminate. */
export function approximateRoots(derivation: Derivation, roots: Expression[]): Answer | undefined {
  if (
    roots.every(isTerminating) ||
    !roots.every((root) => Math.abs(evaluateNumeric(root)) < MAX_APPROXIMATED_VALUE)
  )
    return undefined;
  const exact = createLineAnswer(derivation.line, derivation.learner.language);
  const decimals = roots.map((root) => roundExpression(root, chooseDecimalPlaces(root)));
  const result = decimals.map((decimal) => formatText(decimal)).join(', ');
  derivation.addStep({
    claim: createJunction(
      'and',
      roots.map((root, index) => createRelation(root, '≈', decimals[index] ?? root)),
    ),
    text: ROOT_TEXT.approximateRoots,
    parameters: { result },
  });
  return {
    ...exact,
    text: `${exact.text} (≈ ${result})`,
    markup: `${exact.markup}\\quad (\\approx ${formatListTex(decimals)})`,
  };
}

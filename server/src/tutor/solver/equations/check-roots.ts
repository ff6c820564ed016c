import { ROOT_TEXT } from '../../locales/equations/roots';
import { createRelation } from '../../math/builders';
import type { Expression, Line, Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { containsNode, substituteVariable } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { evaluateClosedStatement } from '../../verifier/evaluate-statement';
import { formatListTex, type Answer } from '../core/answers';
import { requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { isComplexValue } from '../core/inspect-line';
import type { Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { roundExpression } from '../core/round-line';
import { createJunction } from '../core/statements';
import { addSubstitutionCheck } from '../linear/solve-linear-equation';

const SAME_ROOT_TOLERANCE = 1e-12;
const APPROXIMATION_DECIMAL_PLACES = 3;
const MAX_APPROXIMATED_VALUE = 1e9;
const APPROXIMATION_WORD =
  /approximat|(?<!without (?:using )?a |no |not use a )calculator|aproxim|近似|लगभग/i;

/** Removes repeated values and sorts the real ones in ascending order, before the complex ones. */
export function sortRoots(roots: Expression[]): Expression[] {
  const realRoots = roots
    .filter((root) => !isComplexValue(root))
    .map((root) => ({ root, value: evaluateNumeric(root) }))
    .sort((first, second) => first.value - second.value);
  const distinctRoots = realRoots.filter(
    ({ value }, index) =>
      !(
        value - (realRoots[index - 1]?.value ?? -Infinity) <=
        SAME_ROOT_TOLERANCE * Math.abs(value)
      ),
  );
  return [...distinctRoots.map(({ root }) => root), ...roots.filter(isComplexValue)];
}

/** Substitutes `root` into the original `equation` in a step of its own. Returns null for an extraneous root. */
export function checkRoot(
  derivation: Derivation,
  equation: Relation,
  variable: string,
  root: Expression,
): Line | null {
  const substituted = substituteVariable(equation, variable, root);
  const isDefined = [substituted.left, substituted.right].every((side) =>
    Number.isFinite(evaluateNumeric(side)),
  );
  const truthValue = isDefined && evaluateClosedStatement(substituted);
  if (requireValue(typeof truthValue === 'boolean' ? truthValue : null, 'a decidable check')) {
    return addSubstitutionCheck(derivation, equation, variable, root);
  }
  const parameters = { value: root };
  derivation.addStep(
    isDefined
      ? {
          claim: createRelation(substituted.left, '≠', substituted.right),
          changedNodes: [root],
          text: ROOT_TEXT.rejectUnequal,
          parameters,
        }
      : {
          markup: formatTex({ ...substituted, operator: '≠' }, [root]),
          text: ROOT_TEXT.rejectUndefined,
          parameters,
        },
  );
  return null;
}

/** Tests that the problem has decimals or asks for an approximation, and does not say how to round. */
export function needsApproximation(
  equation: Relation,
  { sourceText, decimalPlaces }: Problem,
): boolean {
  const hasDecimal = containsNode(equation, (node) => readNumeral(node)?.form === 'decimal');
  return decimalPlaces === null && (hasDecimal || APPROXIMATION_WORD.test(sourceText));
}

/** Shows decimals beside the current line, which lists `roots`, unless all of them are rational. */
export function approximateRoots(derivation: Derivation, roots: Expression[]): Answer | undefined {
  if (
    roots.every(readNumeral) ||
    !roots.every((root) => Math.abs(evaluateNumeric(root)) < MAX_APPROXIMATED_VALUE)
  )
    return undefined;
  const exact = createLineAnswer(derivation.line, derivation.learner.language);
  const decimals = roots.map((root) => roundExpression(root, APPROXIMATION_DECIMAL_PLACES));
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

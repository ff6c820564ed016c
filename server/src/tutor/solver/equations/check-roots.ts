import { ROOT_TEXT } from '../../locales/equations/roots';
import { createRelation } from '../../math/builders';
import type { Expression, Line, Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { substituteVariable } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { evaluateClosedStatement } from '../../verifier/evaluate-statement';
import { requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { isComplexValue } from '../core/inspect-line';
import { addSubstitutionCheck } from '../linear/solve-linear-equation';

const SAME_ROOT_TOLERANCE = 1e-12;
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

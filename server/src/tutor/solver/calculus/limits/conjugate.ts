import { LIMIT_REWRITE_TEXT } from '../../../locales/calculus/limit-rewrites';
import {
  createDifference,
  createOpposite,
  createPower,
  createProduct,
  createQuotient,
  createSum,
} from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { containsNode, containsVariable, isNumber } from '../../../math/tree';
import { removeSign } from '../../arithmetic/signs';
import type { Rewrite } from '../../core/rewrite';
import { createForm } from '../../symbolic/create-form';
import { expandForm } from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { TWO, convertToQuotient } from '../expressions';
import { getBehavior, isVanishing } from './behavior';
import type { LimitRule } from './limit-rule';

/** Splits a sum into a term with a square root and the other terms. */
function splitAtRadical(node: Expression): [first: Expression, second: Expression] | null {
  if (node.kind !== 'sum' || node.terms.some((term) => removeSign(term).kind === 'logarithm'))
    return null;
  const hasRadical = (term: Expression): boolean =>
    containsNode(
      term,
      (part) => part.kind === 'root' && part.index === 2 && containsVariable(part),
    );
  const [first, ...others] = node.terms;
  if (!first || !node.terms.some(hasRadical)) return null;
  return others.length === 1 || !others.some(hasRadical) ? [first, createSum(others)] : null;
}

/** (√x - 2)/(x - 4) becomes (x - 4)/((x - 4)(√x + 2)). */
export const multiplyByConjugate: LimitRule = (operand, approach): Rewrite[] | null => {
  const { numerator, denominator } = convertToQuotient(operand);
  const side = [numerator, denominator].find((part) => {
    const behavior = splitAtRadical(part) ? getBehavior(part, approach) : undefined;
    return behavior === null || (behavior !== undefined && isVanishing(behavior));
  });
  const [first, second] = (side && splitAtRadical(side)) ?? [];
  if (!first || !second) return null;
  const conjugate = createSum([first, createOpposite(second)]);
  const squares = writeForm(
    expandForm(createForm(createDifference(createPower(first, TWO), createPower(second, TWO)))),
  );
  const withConjugate = (part: Expression): Expression =>
    isNumber(part, 1) ? conjugate : createProduct([part, conjugate]);
  const result =
    side === numerator
      ? createQuotient(squares, withConjugate(denominator))
      : createQuotient(withConjugate(numerator), squares);
  return [
    {
      result: createQuotient(withConjugate(numerator), withConjugate(denominator)),
      changedNodes: [conjugate],
      text: LIMIT_REWRITE_TEXT.multiplyByConjugate,
      parameters: { conjugate },
    },
    {
      result,
      changedNodes: [squares],
      text: LIMIT_REWRITE_TEXT.subtractSquares,
      parameters: { squares },
    },
  ];
};

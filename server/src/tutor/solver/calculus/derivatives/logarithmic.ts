import { DERIVATIVE_METHOD_TEXT } from '../../../locales/calculus/derivative-methods';
import { createCall, createProduct, createSum } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { containsVariable } from '../../../math/tree';
import { Derivation } from '../../core/derivation';
import { createForm } from '../../symbolic/create-form';
import { getRational, getSingleTerm } from '../../symbolic/form';
import { writeForm } from '../../symbolic/write-form';
import {
  createDerivative,
  createMultiple,
  createNaturalLogarithm,
  isEulerNumber,
} from '../expressions';

/** Writes y' as y·(ln|y|)' when `operand` is a product of powers. */
export function addLogarithmStep(
  derivation: Derivation,
  operand: Expression,
  variable: string,
): void {
  const factors = getSingleTerm(createForm(operand))?.factors ?? [];
  const terms = factors.flatMap(({ base, exponent }) => {
    const written = writeForm(exponent);
    if (!containsVariable(createSum([base, written]), variable)) return [];
    if (isEulerNumber(base)) return [written];
    // A base with any other exponent is positive.
    const logarithm = createNaturalLogarithm(
      getRational(exponent) ? createCall('abs', base) : base,
    );
    return [createMultiple(written, logarithm)];
  });
  if (terms.length === 0) return;
  const derivative = createDerivative(createSum(terms), variable);
  derivation.addStep({
    line: createProduct([operand, derivative], 'dot'),
    changedNodes: [derivative],
    text: DERIVATIVE_METHOD_TEXT.takeLogarithm,
  });
}

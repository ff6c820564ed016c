import { DERIVATIVE_METHOD_TEXT } from '../../../locales/calculus/derivative-methods';
import { createCall, createProduct, createSum } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { containsVariable } from '../../../math/tree';
import { Derivation } from '../../core/derivation';
import { createTerm } from '../../core/term';
import { createForm } from '../../symbolic/create-form';
import { getRational, getSingleTerm } from '../../symbolic/form';
import { createDerivative, createNaturalLogarithm } from '../expressions';

/** Writes y' as y·(ln|y|)' when `operand` is a product of powers with rational exponents. */
export function addLogarithmStep(
  derivation: Derivation,
  operand: Expression,
  variable: string,
): void {
  const factors = getSingleTerm(createForm(operand))?.factors ?? [];
  const terms = factors.flatMap(({ base, exponent }) => {
    const coefficient = getRational(exponent);
    if (!coefficient || !containsVariable(base, variable)) return [];
    const logarithm = createNaturalLogarithm(createCall('abs', base));
    return [createTerm({ coefficient, factors: [logarithm] })];
  });
  if (terms.length === 0 || terms.length < factors.length) return;
  const derivative = createDerivative(createSum(terms), variable);
  derivation.addStep({
    line: createProduct([operand, derivative], 'dot'),
    changedNodes: [derivative],
    text: DERIVATIVE_METHOD_TEXT.takeLogarithm,
  });
}

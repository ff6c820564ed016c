import { createQuotient } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { containsVariable, substituteVariable } from '../../math/tree';
import { readCoefficients } from '../symbolic/coefficients';
import { createForm } from '../symbolic/create-form';
import type { Factor } from '../symbolic/form';
import { simplifyExpression } from '../symbolic/simplify';
import { writeForm } from '../symbolic/write-form';
import { ONE, ZERO } from './expressions';

/** `constant` times `base` raised to the variable. */
export interface ExponentialTerm {
  constant: Expression;
  base: Expression;
}

/** Returns null unless every term of `side` is a constant or has only linear exponents. */
export function readExponentialTerms(side: Expression, variable: string): ExponentialTerm[] | null {
  const isExponential = ({ base, exponent }: Factor): boolean =>
    !containsVariable(base) && (readCoefficients(exponent, variable)?.length ?? Infinity) <= 2;
  const form = createForm(side);
  if (!form.every(({ factors }) => factors.every(isExponential))) return null;
  return form.map((term) => {
    const evaluateAt = (position: Expression): Expression =>
      substituteVariable(writeForm([term]), variable, position);
    return {
      constant: simplifyExpression(evaluateAt(ZERO)),
      base: simplifyExpression(createQuotient(evaluateAt(ONE), evaluateAt(ZERO))),
    };
  });
}

import { IMPLICIT_TEXT } from '../../../locales/calculus/implicit';
import { createQuotient } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { MathError } from '../../../math/math-error';
import { isNumber } from '../../../math/tree';
import { Derivation } from '../../core/derivation';
import { simplifyLine } from '../../symbolic/simplify';
import { createDerivative } from '../expressions';
import { differentiateLine } from './explicit';
import type { ParametricCurve } from './read-curve';

/** Returns dy/dx, and d²y/dx² when `order` is 2, by order and in terms of the parameter. */
export function differentiateParametrically(
  derivation: Derivation,
  curve: ParametricCurve,
  variable: string,
  order: number,
): Map<number, Expression> {
  const findRate = (operand: Expression, name: string): Expression => {
    derivation.addStep({
      line: createDerivative(operand, variable),
      relation: 'start',
      text: IMPLICIT_TEXT.differentiateByParameter,
      parameters: { name, variable },
    });
    return differentiateLine(derivation);
  };
  const horizontalRate = findRate(curve.x, 'x');
  if (isNumber(horizontalRate, 0))
    throw new MathError('unsupported', 'x does not depend on the parameter');
  const divideByRate = (operand: Expression, name: string): Expression => {
    const line = createQuotient(findRate(operand, name), horizontalRate);
    derivation.addStep({
      line,
      relation: 'start',
      text: IMPLICIT_TEXT.divideRates,
      parameters: { name, variable },
    });
    return simplifyLine(derivation);
  };
  const first = divideByRate(curve.y, 'y');
  return new Map(
    order === 1
      ? [[1, first]]
      : [
          [1, first],
          [2, divideByRate(first, "y'")],
        ],
  );
}

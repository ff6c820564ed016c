import type { Expression } from '../math/expression';
import { containsVariable } from '../math/tree';
import { isEstimate } from './estimate';
import { evaluateNode, type Scope } from './evaluate';
import { addPolynomials, multiplyPolynomials, type Polynomial } from './polynomial';
import { getInteger } from './real-functions';

export interface RationalFunction {
  numerator: Polynomial;
  denominator: Polynomial;
}

const MAX_DEGREE = 24;

/** Returns `expression` as a ratio of real polynomials in `variable`, or null if it is not one. */
export function convertToRationalFunction(
  expression: Expression,
  variable: string,
  scope: Scope,
): RationalFunction | null {
  if (!containsVariable(expression, variable)) {
    const constant = evaluateNode(expression, scope);
    if (!isEstimate(constant) || !Number.isFinite(constant.value)) return null;
    return createConstant(constant.value);
  }
  const convert = (child: Expression): RationalFunction | null =>
    convertToRationalFunction(child, variable, scope);

  switch (expression.kind) {
    case 'variable':
      return { numerator: [0, 1], denominator: [1] };
    case 'negation':
      return multiplyFunctions(createConstant(-1), convert(expression.operand));
    case 'sum':
      return expression.terms.map(convert).reduce(addFunctions);
    case 'product':
      return expression.factors.map(convert).reduce(multiplyFunctions);
    case 'quotient':
      return multiplyFunctions(
        convert(expression.numerator),
        invertFunction(convert(expression.denominator)),
      );
    case 'power': {
      if (containsVariable(expression.exponent, variable)) return null;
      const exponent = evaluateNode(expression.exponent, scope);
      const integer = isEstimate(exponent) ? getInteger(exponent) : null;
      return integer === null ? null : raiseFunction(convert(expression.base), integer);
    }
    default:
      return null;
  }
}

function createConstant(value: number): RationalFunction {
  return { numerator: value === 0 ? [] : [value], denominator: [1] };
}

function limitDegree(candidate: RationalFunction): RationalFunction | null {
  const degree = Math.max(candidate.numerator.length, candidate.denominator.length) - 1;
  return degree <= MAX_DEGREE ? candidate : null;
}

function addFunctions(
  left: RationalFunction | null,
  right: RationalFunction | null,
): RationalFunction | null {
  if (!left || !right) return null;
  return limitDegree({
    numerator: addPolynomials(
      multiplyPolynomials(left.numerator, right.denominator),
      multiplyPolynomials(right.numerator, left.denominator),
    ),
    denominator: multiplyPolynomials(left.denominator, right.denominator),
  });
}

function multiplyFunctions(
  left: RationalFunction | null,
  right: RationalFunction | null,
): RationalFunction | null {
  if (!left || !right) return null;
  return limitDegree({
    numerator: multiplyPolynomials(left.numerator, right.numerator),
    denominator: multiplyPolynomials(left.denominator, right.denominator),
  });
}

function invertFunction(operand: RationalFunction | null): RationalFunction | null {
  if (!operand || operand.numerator.length === 0) return null;
  return { numerator: operand.denominator, denominator: operand.numerator };
}

function raiseFunction(base: RationalFunction | null, exponent: number): RationalFunction | null {
  if (Math.abs(exponent) > MAX_DEGREE) return null;
  const factor = exponent < 0 ? invertFunction(base) : base;
  return Array.from({ length: Math.abs(exponent) }, () => factor).reduce(
    multiplyFunctions,
    createConstant(1),
  );
}

import Fraction from 'fraction.js';
import type {
  ConstantNode,
  Expression,
  FunctionName,
  ProductNode,
  QuotientNode,
  Relation,
  RelationOperator,
} from './expression';
import { countDecimalPlaces, isInteger, isNegative } from './rational';

export type Numeric = Fraction | bigint | number;

function applySign(value: Fraction, magnitude: Expression): Expression {
  return isNegative(value) ? createNegation(magnitude) : magnitude;
}

/** Writes `numeric` as an integer, or as a fraction in lowest terms. */
export function createRational(numeric: Numeric): Expression {
  const value = new Fraction(numeric);
  return applySign(
    value,
    isInteger(value) ? { kind: 'number', value: value.abs() } : createFraction(value.n, value.d),
  );
}

/** Writes `numeric` as a decimal, or as a fraction when its expansion repeats. */
export function createDecimal(numeric: Numeric, decimalPlaces?: number): Expression {
  const value = new Fraction(numeric);
  if (countDecimalPlaces(value) === null) return createRational(value);
  return applySign(value, { kind: 'number', value: value.abs(), decimalPlaces });
}

/** Writes `numerator` over `denominator` without reducing. */
export function createFraction(numerator: bigint, denominator: bigint): Expression {
  return createQuotient(createRational(numerator), createRational(denominator));
}

/** Writes `value` as a mixed number when it is an improper fraction. */
export function createMixedNumber(value: Fraction): Expression {
  if (isInteger(value) || value.n < value.d) return createRational(value);
  return applySign(value, {
    kind: 'mixedNumber',
    whole: value.n / value.d,
    numerator: value.n % value.d,
    denominator: value.d,
  });
}

export function createVariable(name: string): Expression {
  return { kind: 'variable', name };
}

export function createConstant(name: ConstantNode['name']): Expression {
  return { kind: 'constant', name };
}

export function createNegation(operand: Expression): Expression {
  return { kind: 'negation', operand };
}

/** Returns the negation of `expression`, cancelling a leading minus sign. */
export function createOpposite(expression: Expression): Expression {
  return expression.kind === 'negation' ? expression.operand : createNegation(expression);
}

/** Returns 0 for no terms and the term itself for one. */
export function createSum(terms: Expression[]): Expression {
  if (terms.length > 1) return { kind: 'sum', terms };
  return terms[0] ?? createRational(0);
}

export function createDifference(minuend: Expression, subtrahend: Expression): Expression {
  return createSum([minuend, createNegation(subtrahend)]);
}

/** Returns 1 for no factors and the factor itself for one. */
export function createProduct(
  factors: Expression[],
  notation: ProductNode['notation'] = 'implicit',
): Expression {
  if (factors.length > 1) return { kind: 'product', factors, notation };
  return factors[0] ?? createRational(1);
}

export function createQuotient(
  numerator: Expression,
  denominator: Expression,
  notation: QuotientNode['notation'] = 'fraction',
): Expression {
  return { kind: 'quotient', numerator, denominator, notation };
}

export function createPower(base: Expression, exponent: Expression): Expression {
  return { kind: 'power', base, exponent };
}

export function createRoot(radicand: Expression, index = 2): Expression {
  return { kind: 'root', radicand, index };
}

export function createLogarithm(base: Expression, argument: Expression): Expression {
  return { kind: 'logarithm', base, argument };
}

export function createCall(name: FunctionName, argument: Expression): Expression {
  return { kind: 'call', name, argument };
}

export function createRelation(
  left: Expression,
  operator: RelationOperator,
  right: Expression,
): Relation {
  return { kind: 'relation', operator, left, right };
}

export function createEquation(left: Expression, right: Expression): Relation {
  return createRelation(left, '=', right);
}

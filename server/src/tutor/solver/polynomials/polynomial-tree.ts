import {
  createPower,
  createRational,
  createSum,
  createVariable,
  type Numeric,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { isInteger, isNegative, isZero } from '../../math/rational';
import { containsVariable } from '../../math/tree';
import { createTerm } from '../core/term';
import {
  addPolynomials,
  createConstantPolynomial,
  createMonomial,
  getDegree,
  getExponent,
  getPolynomialVariables,
  multiplyPolynomials,
  raisePolynomial,
  scalePolynomial,
  type Monomial,
  type Polynomial,
} from './polynomial';

const MAX_DEGREE = 100;

export interface NumeralWriter {
  createNumeral(value: Numeric): Expression;
}

function readPolynomials(nodes: Expression[]): Polynomial[] | null {
  const polynomials = nodes.map(readPolynomial);
  return polynomials.every((polynomial) => polynomial !== null) ? polynomials : null;
}

/** Expands `node`. Returns null unless it is a polynomial with rational coefficients. */
export function readPolynomial(node: Expression): Polynomial | null {
  if (!containsVariable(node)) {
    const value = getExactValue(node);
    return value && createConstantPolynomial(value);
  }
  switch (node.kind) {
    case 'variable':
      return [createMonomial(1, { [node.name]: 1 })];
    case 'negation': {
      const operand = readPolynomial(node.operand);
      return operand && scalePolynomial(operand, -1);
    }
    case 'sum': {
      const terms = readPolynomials(node.terms);
      return terms && addPolynomials(...terms);
    }
    case 'product': {
      const factors = readPolynomials(node.factors);
      return factors && multiplyPolynomials(...factors);
    }
    case 'quotient': {
      const divisor = getExactValue(node.denominator);
      if (!divisor || isZero(divisor)) return null;
      const numerator = readPolynomial(node.numerator);
      return numerator && scalePolynomial(numerator, divisor.inverse());
    }
    case 'power': {
      const exponent = getExactValue(node.exponent);
      if (!exponent || !isInteger(exponent) || isNegative(exponent)) return null;
      const base = readPolynomial(node.base);
      if (!base || exponent.mul(Math.max(1, getDegree(base))).gt(MAX_DEGREE)) return null;
      return raisePolynomial(base, exponent.valueOf());
    }
    default:
      return null;
  }
}

/** Writes `base` to the power `exponent`, without an exponent of 1. */
export function writePower(base: Expression, exponent: number): Expression {
  return exponent === 1 ? base : createPower(base, createRational(exponent));
}

export function writeMonomial(monomial: Monomial, writer?: NumeralWriter): Expression {
  const factors = getPolynomialVariables([monomial]).map((variable) =>
    writePower(createVariable(variable), getExponent(monomial, variable)),
  );
  return createTerm({ coefficient: monomial.coefficient, factors }, writer);
}

/** Writes the terms in their given order. Pass a `Derivation` as `writer` to keep its decimals. */
export function writePolynomial(polynomial: Polynomial, writer?: NumeralWriter): Expression {
  return createSum(polynomial.map((monomial) => writeMonomial(monomial, writer)));
}

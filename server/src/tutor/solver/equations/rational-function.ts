import type Fraction from 'fraction.js';
import { createProduct } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { createTerm } from '../core/term';
import {
  dividePolynomials,
  getPolynomialGcd,
  getPrimitivePart,
  getRationalRoots,
} from '../polynomials/divisibility';
import {
  addPolynomials,
  createConstantPolynomial,
  createUnivariatePolynomial,
  getDegree,
  getLeadingCoefficient,
  multiplyPolynomials,
  scalePolynomial,
  type Polynomial,
} from '../polynomials/polynomial';
import { readPolynomial, writePolynomial, writePower } from '../polynomials/polynomial-tree';

/** A quotient of polynomials that is not reduced, so its denominator keeps every excluded value. */
export interface RationalFunction {
  numerator: Polynomial;
  denominator: Polynomial;
}

const ONE = createConstantPolynomial(1);

export function getPolynomialLcm(first: Polynomial, second: Polynomial): Polynomial {
  const product = dividePolynomials(
    multiplyPolynomials(first, second),
    getPolynomialGcd(first, second),
  ).quotient;
  const getContent = (polynomial: Polynomial): Fraction =>
    getLeadingCoefficient(polynomial)
      .div(getLeadingCoefficient(getPrimitivePart(polynomial)))
      .abs();
  return scalePolynomial(getPrimitivePart(product), getContent(first).lcm(getContent(second)));
}

function addFunctions(first: RationalFunction, second: RationalFunction): RationalFunction {
  const denominator = getPolynomialLcm(first.denominator, second.denominator);
  const numerators = [first, second].map((part) =>
    multiplyPolynomials(part.numerator, dividePolynomials(denominator, part.denominator).quotient),
  );
  return { numerator: addPolynomials(...numerators), denominator };
}

function multiplyFunctions(first: RationalFunction, second: RationalFunction): RationalFunction {
  return {
    numerator: multiplyPolynomials(first.numerator, second.numerator),
    denominator: multiplyPolynomials(first.denominator, second.denominator),
  };
}

/** Returns null unless `node` adds and multiplies fractions whose denominators are non-zero polynomials. */
export function readRationalFunction(node: Expression): RationalFunction | null {
  if (node.kind === 'quotient') {
    const [top, bottom] = [readRationalFunction(node.numerator), readPolynomial(node.denominator)];
    return top && bottom?.length
      ? multiplyFunctions(top, { numerator: ONE, denominator: bottom })
      : null;
  }
  if (node.kind === 'negation') {
    const operand = readRationalFunction(node.operand);
    return operand && { ...operand, numerator: scalePolynomial(operand.numerator, -1) };
  }
  const polynomial = readPolynomial(node);
  if (polynomial) return { numerator: polynomial, denominator: ONE };
  if (node.kind !== 'sum' && node.kind !== 'product') return null;
  const parts = (node.kind === 'sum' ? node.terms : node.factors).map(readRationalFunction);
  return parts.every((part) => part !== null)
    ? parts.reduce(node.kind === 'sum' ? addFunctions : multiplyFunctions)
    : null;
}

/** Splits off a factor for each rational root. `remainder` has no rational root. */
export function splitLinearFactors(
  polynomial: Polynomial,
  variable: string,
): { factors: Expression[]; remainder: Polynomial } {
  let remainder = polynomial;
  const roots = getDegree(polynomial) > 0 ? getRationalRoots(polynomial) : [];
  const factors = roots
    .toSorted((first, second) => Number(second.equals(0)) - Number(first.equals(0)))
    .map((root) => {
      const factor = createUnivariatePolynomial([-root.s * root.n, root.d], variable);
      let multiplicity = 0;
      for (; dividePolynomials(remainder, factor).remainder.length === 0; multiplicity += 1) {
        remainder = dividePolynomials(remainder, factor).quotient;
      }
      return writePower(writePolynomial(factor), multiplicity);
    });
  return { factors, remainder };
}

/** Writes `polynomial` as a number times its linear factors and what remains. */
export function writeFactored(polynomial: Polynomial, variable: string): Expression {
  const { factors, remainder } = splitLinearFactors(polynomial, variable);
  return getDegree(remainder) > 0
    ? createProduct([...factors, writePolynomial(remainder)])
    : createTerm({ coefficient: getLeadingCoefficient(remainder), factors });
}

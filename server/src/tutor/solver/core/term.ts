import Fraction from 'fraction.js';
import { createNegation, createProduct, createRational, type Numeric } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { isNegative, isZero } from '../../math/rational';
import { readNumeral } from './numeral';

/** A product split into its rational coefficient and its other factors. */
export interface Term {
  coefficient: Fraction;
  factors: Expression[];
}

/** Collects signs, numerals and numeric divisors: "-2(3x)/4" has the coefficient -3/2. */
export function splitTerm(node: Expression): Term {
  const numeral = readNumeral(node);
  if (numeral) return { coefficient: numeral.value, factors: [] };
  if (node.kind === 'negation') return scaleTerm(splitTerm(node.operand), -1);
  if (node.kind === 'product') {
    return node.factors.map(splitTerm).reduce((product, term) => ({
      coefficient: product.coefficient.mul(term.coefficient),
      factors: [...product.factors, ...term.factors],
    }));
  }
  if (node.kind === 'quotient') {
    const divisor = readNumeral(node.denominator)?.value;
    if (divisor && !isZero(divisor)) return scaleTerm(splitTerm(node.numerator), divisor.inverse());
  }
  return { coefficient: new Fraction(1), factors: [node] };
}

export function scaleTerm({ coefficient, factors }: Term, multiplier: Numeric): Term {
  return { coefficient: coefficient.mul(multiplier), factors };
}

/** Writes `term` with its sign outside and without a coefficient of 1. */
export function createTerm(
  { coefficient, factors }: Term,
  writer: { createNumeral(value: Numeric): Expression } = { createNumeral: createRational },
): Expression {
  if (factors.length === 0 || isZero(coefficient)) return writer.createNumeral(coefficient);
  const magnitude = coefficient.abs();
  const product = createProduct(
    magnitude.equals(1) ? factors : [writer.createNumeral(magnitude), ...factors],
  );
  return isNegative(coefficient) ? createNegation(product) : product;
}

/** Like terms have equal keys. The key of a numeral is empty. */
export function getTermKey({ factors }: Term): string {
  return factors
    .map((factor) => formatText(factor))
    .sort()
    .join(';');
}

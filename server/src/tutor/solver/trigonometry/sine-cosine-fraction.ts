import { createCall, createSum } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { getChildren, replaceNodes } from '../../math/tree';
import { createTerm } from '../core/term';
import { dividePolynomials, getMonomialGcd, getPolynomialGcd } from '../polynomials/divisibility';
import { writeFraction } from '../polynomials/monomial-fractions';
import {
  addPolynomials,
  createConstantPolynomial,
  createMonomial,
  getDegree,
  getExponent,
  getLeadingCoefficient,
  multiplyPolynomials,
  raisePolynomial,
  scalePolynomial,
  type Polynomial,
} from '../polynomials/polynomial';
import { writePolynomial, writePower } from '../polynomials/polynomial-tree';
import { listAngles } from './rewrite-identities';
import { convertToSineAndCosine } from './sine-and-cosine';

/** A fraction of polynomials in the variables "sin" and "cos", of one angle. */
interface SineCosineFraction {
  top: Polynomial;
  bottom: Polynomial;
}

const ONE = createConstantPolynomial(1);
const MAX_EXPONENT = 8;

function multiplyFractions(
  first: SineCosineFraction,
  second: SineCosineFraction,
): SineCosineFraction {
  return {
    top: multiplyPolynomials(first.top, second.top),
    bottom: multiplyPolynomials(first.bottom, second.bottom),
  };
}

function addFractions(first: SineCosineFraction, second: SineCosineFraction): SineCosineFraction {
  return reduceFraction({
    top: addPolynomials(
      multiplyPolynomials(first.top, second.bottom),
      multiplyPolynomials(second.top, first.bottom),
    ),
    bottom: multiplyPolynomials(first.bottom, second.bottom),
  });
}

/** Cancels common factors, and leaves coprime integer coefficients with a positive leading divisor. */
export function reduceFraction({ top, bottom }: SineCosineFraction): SineCosineFraction {
  const common = getPolynomialGcd(top, bottom);
  const [upper, lower] = [
    dividePolynomials(top, common).quotient,
    dividePolynomials(bottom, common).quotient,
  ];
  const scale = getMonomialGcd([...upper, ...lower])
    .coefficient.mul(getLeadingCoefficient(lower).s)
    .inverse();
  return { top: scalePolynomial(upper, scale), bottom: scalePolynomial(lower, scale) };
}

/** Returns null unless `node` has only numbers, sines and cosines. It does not look at their angles. */
export function readFraction(node: Expression): SineCosineFraction | null {
  const value = getExactValue(node);
  if (value) return { top: createConstantPolynomial(value), bottom: ONE };
  if (node.kind === 'call') {
    return ['sin', 'cos'].includes(node.name)
      ? { top: [createMonomial(1, { [node.name]: 1 })], bottom: ONE }
      : null;
  }
  if (node.kind === 'power') {
    const [base, exponent] = [readFraction(node.base), getExactValue(node.exponent)];
    if (!base || exponent?.d !== 1n || exponent.lt(1) || exponent.gt(MAX_EXPONENT)) return null;
    return {
      top: raisePolynomial(base.top, exponent.valueOf()),
      bottom: raisePolynomial(base.bottom, exponent.valueOf()),
    };
  }
  const parts = getChildren(node).map(readFraction);
  const [first, second] = parts;
  if (!first || !parts.every((part) => part !== null)) return null;
  if (node.kind === 'negation') return { ...first, top: scalePolynomial(first.top, -1) };
  if (node.kind === 'sum') return parts.reduce(addFractions);
  if (node.kind === 'product') return parts.reduce(multiplyFractions);
  return node.kind === 'quotient' && second?.top.length
    ? multiplyFractions(first, { top: second.bottom, bottom: second.top })
    : null;
}

/** Replaces each square of `name` with 1 minus the square of `otherName`. */
function eliminateSquares(polynomial: Polynomial, name: string, otherName: string): Polynomial {
  const square = [createMonomial(-1, { [otherName]: 2 }), createMonomial(1)];
  return addPolynomials(
    ...polynomial.map((term) => {
      const exponent = getExponent(term, name);
      const rest = createMonomial(term.coefficient, { ...term.exponents, [name]: exponent % 2 });
      return multiplyPolynomials([rest], raisePolynomial(square, Math.floor(exponent / 2)));
    }),
  );
}

export function countTerms({ top, bottom }: SineCosineFraction): number {
  return top.length + bottom.length;
}

/** Orders by the number of terms, and then by degree. */
function compareSizes(first: SineCosineFraction, second: SineCosineFraction): number {
  const addDegrees = ({ top, bottom }: SineCosineFraction): number =>
    getDegree(top) + getDegree(bottom);
  return countTerms(first) - countTerms(second) || addDegrees(first) - addDegrees(second);
}

/** Returns the form under the Pythagorean identity that has the fewest terms once it is reduced. */
export function applyPythagoreanIdentity(fraction: SineCosineFraction): SineCosineFraction {
  const listForms = (part: Polynomial): Polynomial[] => [
    part,
    eliminateSquares(part, 'sin', 'cos'),
    eliminateSquares(part, 'cos', 'sin'),
  ];
  return listForms(fraction.top)
    .flatMap((top) => listForms(fraction.bottom).map((bottom) => ({ top, bottom })))
    .filter(({ bottom }) => bottom.length > 0)
    .reduce(
      (best, form) => (compareSizes(reduceFraction(form), reduceFraction(best)) < 0 ? form : best),
      fraction,
    );
}

export function writeSineCosineFraction(
  { top, bottom }: SineCosineFraction,
  angle: Expression,
): Expression {
  return replaceNodes(writeFraction(writePolynomial(top), writePolynomial(bottom)), (node) =>
    node.kind === 'variable' ? createCall(node.name === 'sin' ? 'sin' : 'cos', angle) : null,
  );
}

/** Writes a fraction whose denominator is one term without it, using tan, cot, sec and csc. */
export function writeNamedRatios(
  { top, bottom }: SineCosineFraction,
  angle: Expression,
): Expression | null {
  const [divisor, ...others] = bottom;
  if (!divisor || others.length > 0) return null;
  const terms = top.map((term) => {
    const [sine = 0, cosine = 0] = ['sin', 'cos'].map(
      (name) => getExponent(term, name) - getExponent(divisor, name),
    );
    const tangent =
      sine * cosine < 0 ? Math.sign(sine) * Math.min(Math.abs(sine), Math.abs(cosine)) : 0;
    const powers = [
      ['sin', 'csc', sine - tangent],
      ['cos', 'sec', cosine + tangent],
      ['tan', 'cot', tangent],
    ] as const;
    const factors = powers.flatMap(([name, reciprocalName, exponent]) =>
      exponent === 0
        ? []
        : [writePower(createCall(exponent > 0 ? name : reciprocalName, angle), Math.abs(exponent))],
    );
    return createTerm({ coefficient: term.coefficient.div(divisor.coefficient), factors });
  });
  return createSum(terms);
}

/** Returns `expression`, a function of one angle, as a single term when the Pythagorean identity makes it one. */
export function reduceToOneTerm(expression: Expression): Expression | null {
  const [angle, ...others] = listAngles(expression);
  const fraction =
    angle && others.length === 0 ? readFraction(convertToSineAndCosine(expression)) : null;
  const result = fraction && reduceFraction(applyPythagoreanIdentity(reduceFraction(fraction)));
  return angle && result?.top.length === 1 ? writeNamedRatios(result, angle) : null;
}

import Fraction from 'fraction.js';
import { PARTIAL_FRACTION_TEXT } from '../../../locales/calculus/partial-fractions';
import {
  createEquation,
  createProduct,
  createQuotient,
  createRational,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression, Statement } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { formatText } from '../../../math/format-text';
import { isZero } from '../../../math/rational';
import { isNumber } from '../../../math/tree';
import type { NoteStep } from '../../core/derivation';
import { stackLines } from '../../core/stack-lines';
import { createTerm } from '../../core/term';
import { requirePolynomial } from '../../equations/standard-form';
import { createFactorization, type Factor } from '../../factoring/factorization';
import { getEntry, type Matrix } from '../../matrices/matrix';
import { computeReducedForm } from '../../matrices/row-reduction';
import { dividePolynomials, getPrimitivePart } from '../../polynomials/divisibility';
import {
  createUnivariatePolynomial,
  getCoefficients,
  getDegree,
  multiplyPolynomials,
  raisePolynomial,
  type Polynomial,
} from '../../polynomials/polynomial';
import { writePolynomial, writePower } from '../../polynomials/polynomial-tree';
import type { PolynomialFraction } from '../../symbolic/simplify';
import { computeDerivative } from '../derivatives/rules';
import { createMultiple } from '../expressions';
import {
  readUnivariateFraction,
  writeNormalFraction,
  type UnivariateFraction,
} from './rational-functions';
import { rewriteIntegrand, type Technique } from './technique';

/** C is left for the constant of integration. */
const COEFFICIENT_NAMES = 'ABDEFGHJ';

/** One partial fraction: an unknown coefficient times `numerator` over `denominator`. */
interface Part {
  numerator: Expression;
  denominator: Expression;
  /** What the coefficient multiplies once the denominators are cleared. */
  cofactor: Polynomial;
}

/** Returns the linear numerator that stands over a quadratic `factor`, beside the numerator 1. */
type LinearNumerator = (factor: Polynomial) => Polynomial;

interface Decomposition {
  /** The non-zero partial fractions. A quadratic denominator may have two. */
  fractions: { numerator: Expression; denominator: Expression }[];
  /** Empty when the denominator is one irreducible factor. */
  steps: NoteStep[];
}

/** Factors each bracket of the denominator alone, since their product may have no rational root. */
function factorDenominator({ divisors }: UnivariateFraction, variable: string): Factor[] {
  const factors = new Map<string, Factor>();
  for (const divisor of divisors) {
    const factorization = createFactorization(writePolynomial(divisor.polynomial));
    const monomialFactor = factorization && {
      polynomial: createUnivariatePolynomial([0, 1], variable),
      multiplicity: getDegree([factorization.monomial]),
    };
    const parts = monomialFactor
      ? [monomialFactor, ...factorization.factors]
      : [{ ...divisor, multiplicity: 1 }];
    for (const { polynomial, multiplicity } of parts) {
      const key = formatText(writePolynomial(polynomial));
      const total = (factors.get(key)?.multiplicity ?? 0) + multiplicity * divisor.multiplicity;
      if (total > 0) factors.set(key, { polynomial, multiplicity: total });
    }
  }
  return [...factors.values()];
}

function writeFactors(denominator: Polynomial, factors: Factor[]): Expression {
  const product = multiplyPolynomials(
    ...factors.map(({ polynomial, multiplicity }) => raisePolynomial(polynomial, multiplicity)),
  );
  const constant = writePolynomial(dividePolynomials(denominator, product).quotient);
  const powers = factors.map(({ polynomial, multiplicity }) =>
    writePower(writePolynomial(polynomial), multiplicity),
  );
  return createMultiple(constant, createProduct(powers));
}

function listParts(
  factors: Factor[],
  denominator: Polynomial,
  variable: string,
  getLinearNumerator: LinearNumerator,
): Part[] {
  const one = createUnivariatePolynomial([1], variable);
  return factors.flatMap(({ polynomial: factor, multiplicity }) => {
    const numerators = getDegree(factor) === 2 ? [getLinearNumerator(factor), one] : [one];
    return [...Array(multiplicity).keys()].flatMap((index) =>
      numerators.map((numerator) => ({
        numerator: writePolynomial(numerator),
        denominator: writePower(writePolynomial(factor), index + 1),
        cofactor: multiplyPolynomials(
          numerator,
          dividePolynomials(denominator, raisePolynomial(factor, index + 1)).quotient,
        ),
      })),
    );
  });
}

/** Returns the augmented matrix with one row per power of the variable, the highest first. */
function createCoefficientSystem(parts: Part[], numerator: Polynomial): Matrix {
  const columns = [...parts.map(({ cofactor }) => cofactor), numerator].map(getCoefficients);
  return parts
    .map((_part, degree) => columns.map((column) => column?.[degree] ?? new Fraction(0)))
    .reverse();
}

function writeSystem(system: Matrix, unknowns: Expression[]): Statement {
  const parts = system.map((_row, rowIndex) => {
    const terms = unknowns
      .map((unknown, index) => ({
        coefficient: getEntry(system, rowIndex, index),
        factors: [unknown],
      }))
      .filter(({ coefficient }) => !isZero(coefficient))
      .map((term) => createTerm(term));
    return createEquation(
      createSum(terms),
      createRational(getEntry(system, rowIndex, unknowns.length)),
    );
  });
  return { kind: 'and', parts };
}

function getCoefficientName(index: number): Expression {
  return createVariable(COEFFICIENT_NAMES.charAt(index));
}

function multiplyByName(index: number, factor: Expression): Expression {
  const name = getCoefficientName(index);
  return isNumber(factor, 1) ? name : createProduct([name, factor]);
}

/** Writes an equation with one term of its right side per line. */
function formatIdentityTex(left: Expression, terms: Expression[]): string {
  const termLines = terms.map((term, index) => `${index === 0 ? '=' : '+'} ${formatTex(term)}`);
  return stackLines([formatTex(left), ...termLines]);
}

/** Derives `values` by undetermined coefficients. */
function createCoefficientSteps(
  { numerator }: PolynomialFraction,
  factors: Expression,
  parts: Part[],
  values: Expression[],
  variable: string,
): NoteStep[] {
  const top = writePolynomial(numerator);
  const system = createCoefficientSystem(parts, numerator);
  const names = parts.map((_part, index) => getCoefficientName(index));
  const solution: Statement = {
    kind: 'and',
    parts: values.map((value, index) => createEquation(getCoefficientName(index), value)),
  };
  const fractions = parts.map((part, index) =>
    createQuotient(multiplyByName(index, part.numerator), part.denominator),
  );
  const products = parts.map((part, index) =>
    multiplyByName(index, writePolynomial(part.cofactor)),
  );
  return [
    {
      text: PARTIAL_FRACTION_TEXT.partialFractions,
      parameters: { factors },
      markup: formatIdentityTex(createQuotient(top, factors), fractions),
    },
    { text: PARTIAL_FRACTION_TEXT.clearDenominators, markup: formatIdentityTex(top, products) },
    {
      text: PARTIAL_FRACTION_TEXT.matchCoefficients,
      parameters: { variable },
      markup: formatTex(writeSystem(system, names)),
    },
    {
      text: PARTIAL_FRACTION_TEXT.solveCoefficients,
      parameters: { solution },
      markup: formatTex(solution),
      claim: writeSystem(system, values),
    },
  ];
}

/** Returns null unless `fraction` is proper and its denominator has factors of degree 2 at most. */
export function decomposeFraction(
  fraction: UnivariateFraction,
  variable: string,
  getLinearNumerator: LinearNumerator,
): Decomposition | null {
  if (getDegree(fraction.numerator) >= getDegree(fraction.denominator)) return null;
  const factors = factorDenominator(fraction, variable);
  if (factors.some(({ polynomial }) => getDegree(polynomial) > 2)) return null;

  const parts = listParts(factors, fraction.denominator, variable, getLinearNumerator);
  const solved = computeReducedForm(createCoefficientSystem(parts, fraction.numerator));
  const getValue = (index: number): Expression =>
    createRational(getEntry(solved, index, parts.length));
  const fractions = parts.flatMap(({ numerator, denominator }, index) =>
    isNumber(getValue(index), 0)
      ? []
      : [{ numerator: createProduct([getValue(index), numerator]), denominator }],
  );
  const denominatorCount = factors.reduce((count, { multiplicity }) => count + multiplicity, 0);
  const values = parts.map((_part, index) => getValue(index));
  const steps =
    denominatorCount > 1
      ? createCoefficientSteps(
          fraction,
          writeFactors(fraction.denominator, factors),
          parts,
          values,
          variable,
        )
      : [];
  return { fractions, steps };
}

/** 1/(x² - 1) becomes 1/(2(x - 1)) - 1/(2(x + 1)). */
export const splitIntoPartialFractions: Technique = (integral) => {
  const { integrand, variable } = integral;
  // A quadratic factor's derivative over that factor integrates directly.
  const getDerivative: LinearNumerator = (factor) =>
    getPrimitivePart(requirePolynomial(computeDerivative(writePolynomial(factor), variable)));
  const fraction = readUnivariateFraction(integrand);
  const decomposition = fraction && decomposeFraction(fraction, variable, getDerivative);
  if (!decomposition) return null;
  const { fractions, steps } = decomposition;
  const terms = fractions.map(({ numerator, denominator }) =>
    writeNormalFraction(numerator, denominator),
  );
  const working = rewriteIntegrand(integral, createSum(terms), {
    text:
      steps.length > 0
        ? PARTIAL_FRACTION_TEXT.fillCoefficients
        : PARTIAL_FRACTION_TEXT.splitNumerator,
  });
  return working && { ...working, steps: [...steps, ...working.steps] };
};

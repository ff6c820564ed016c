import type Fraction from 'fraction.js';
import { EIGENVECTOR_TEXT } from '../../locales/matrices/eigenvectors';
import type { RuleText, TextParameters } from '../../locales/rule-text';
import {
  createConstant,
  createEquation,
  createNegation,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Relation } from '../../math/expression';
import { isNegative, isZero } from '../../math/rational';
import { getFactors, isNumber } from '../../math/tree';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createRootLine } from '../core/statements';
import { findCandidateRoots } from '../equations/find-roots';
import { getRationalRoots } from '../polynomials/divisibility';
import { getCoefficients, getDegree } from '../polynomials/polynomial';
import { readPolynomial, writePower } from '../polynomials/polynomial-tree';
import { simplifyExpression } from '../symbolic/simplify';
import {
  addCharacteristicSteps,
  addExpansionStep,
  LAMBDA,
  subtractLambda,
  writeDeterminant,
} from './characteristic-polynomial';
import type { Matrix } from './matrix';

const ZERO = createRational(0);

export function equateToZero(left: Expression): Relation {
  return createEquation(left, ZERO);
}

function addRootStep(
  derivation: Derivation,
  roots: Expression[],
  text: RuleText,
  parameters?: TextParameters,
): Expression[] {
  derivation.addStep({ line: createRootLine('λ', roots), text, parameters });
  return roots;
}

function solveByFormula(
  derivation: Derivation,
  [determinant, negatedTrace]: [Fraction, Fraction],
): Expression[] {
  const discriminant = negatedTrace.mul(negatedTrace).sub(determinant.mul(4));
  const magnitude = simplifyExpression(
    createQuotient(createRoot(createRational(discriminant.abs())), createRational(2)),
  );
  const imaginaryFactors = [...(isNumber(magnitude, 1) ? [] : [magnitude]), createConstant('i')];
  const offset = isNegative(discriminant) ? createProduct(imaginaryFactors) : magnitude;
  const center = isZero(negatedTrace) ? [] : [createRational(negatedTrace.div(-2))];
  const roots = [createNegation(offset), offset].map((term) => createSum([...center, term]));
  return addRootStep(derivation, roots, EIGENVECTOR_TEXT.useQuadraticFormula, { discriminant });
}

/** Counts how many derivatives of the polynomial with `coefficients` vanish at `root`. */
function getMultiplicity(coefficients: Fraction[], root: Fraction): number {
  const value = coefficients.reduceRight((sum, coefficient) => sum.mul(root).add(coefficient));
  if (!isZero(value)) return 0;
  return (
    1 +
    getMultiplicity(
      coefficients.slice(1).map((coefficient, index) => coefficient.mul(index + 1)),
      root,
    )
  );
}

/** Returns the algebraic multiplicity of each of the distinct `eigenvalues` of `matrix`. */
export function countMultiplicities(matrix: Matrix, eigenvalues: Expression[]): number[] {
  const polynomial = readPolynomial(writeDeterminant(subtractLambda(matrix))) ?? [];
  const coefficients = getCoefficients(polynomial) ?? [];
  const counts = eigenvalues.map((eigenvalue) => {
    const root = getExactValue(eigenvalue);
    return root ? getMultiplicity(coefficients, root) : 1;
  });
  assertSupported(
    counts.reduce((sum, count) => sum + count, 0) === matrix.length,
    'no repeated irrational eigenvalue',
  );
  return counts;
}

/** Returns the distinct eigenvalues. Beyond 2×2 they must be rational or follow from a quadratic. */
export function findEigenvalues(derivation: Derivation, matrix: Matrix): Expression[] {
  const determinant = addCharacteristicSteps(derivation, matrix, equateToZero);
  const factors = getFactors(determinant);
  const isFactored =
    factors.length === matrix.length &&
    factors.every((factor) => getDegree(readPolynomial(factor) ?? []) === 1);
  const polynomial = isFactored
    ? (readPolynomial(determinant) ?? [])
    : addExpansionStep(derivation, determinant, equateToZero);
  const coefficients = getCoefficients(polynomial) ?? [];
  const roots = getRationalRoots(polynomial);
  const [constant, linear] = coefficients;
  if (matrix.length === 2 && roots.length === 0 && constant && linear)
    return solveByFormula(derivation, [constant, linear]);

  const multiplicities = roots.map((root) => getMultiplicity(coefficients, root));
  if (multiplicities.reduce((sum, count) => sum + count, 0) < matrix.length) {
    const candidates = findCandidateRoots(derivation, 'λ', { allowsComplexRoots: true });
    derivation.addStep({
      line: createRootLine('λ', candidates),
      comparedLine: equateToZero(determinant),
      text: EIGENVECTOR_TEXT.listEigenvalues,
    });
    return candidates;
  }
  if (!isFactored) {
    const product = createProduct(
      roots.map((root, index) =>
        writePower(
          isZero(root) ? LAMBDA : createSum([LAMBDA, createRational(root.neg())]),
          multiplicities[index] ?? 1,
        ),
      ),
    );
    const left = matrix.length % 2 === 0 ? product : createNegation(product);
    derivation.addStep({
      line: equateToZero(left),
      changedNodes: [left],
      text: EIGENVECTOR_TEXT.factorPolynomial,
    });
  }
  return addRootStep(derivation, roots.map(createRational), EIGENVECTOR_TEXT.readEigenvalues);
}

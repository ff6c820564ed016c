import { DETERMINANT_TEXT } from '../../locales/matrices/determinants';
import { EIGENVECTOR_TEXT } from '../../locales/matrices/eigenvectors';
import {
  createDifference,
  createNegation,
  createProduct,
  createRational,
  createSum,
  createVariable,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Line } from '../../math/expression';
import { isZero } from '../../math/rational';
import { containsVariable, getFactors, isNumber, substituteVariable } from '../../math/tree';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createRange } from '../factors/primes';
import type { Polynomial } from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { formatMatrixTex, mapEntries, type Matrix } from './matrix';
import { computeDeterminantByElimination } from './row-reduction';

export const LAMBDA = createVariable('λ');

type Cells = Expression[][];

/** Writes the cofactor expansion along the first row, without the terms that have a factor of 0. */
export function writeDeterminant([firstRow = [], ...otherRows]: Cells): Expression {
  if (otherRows.length === 0) return firstRow[0] ?? createRational(1);
  const terms = firstRow.flatMap((entry, column) => {
    const minor = writeDeterminant(otherRows.map((row) => row.toSpliced(column, 1)));
    if (isNumber(entry, 0) || isNumber(minor, 0)) return [];
    const product = createProduct(
      [entry, ...getFactors(minor)],
      containsVariable(minor) ? 'implicit' : 'dot',
    );
    return [column % 2 === 0 ? product : createNegation(product)];
  });
  return terms.length > 0 ? createSum(terms) : createRational(0);
}

/** Writes A − λI. */
export function subtractLambda(matrix: Matrix): Cells {
  return mapEntries(matrix, (entry, row, column) => {
    if (row !== column) return createRational(entry);
    return isZero(entry) ? createNegation(LAMBDA) : createDifference(createRational(entry), LAMBDA);
  });
}

/** Adds the steps up to the unexpanded det(A − λI), which `createLine` turns into the board's line. */
export function addCharacteristicSteps(
  derivation: Derivation,
  matrix: Matrix,
  createLine: (determinant: Expression) => Line,
): Expression {
  const shifted = subtractLambda(matrix);
  derivation.addStep({
    text: EIGENVECTOR_TEXT.subtractLambda,
    markup: formatMatrixTex(shifted, { environment: 'vmatrix' }),
  });
  const determinant = writeDeterminant(shifted);
  derivation.addStep({
    line: createLine(determinant),
    relation: 'start',
    claim: createRange(0, matrix.length).every((value) =>
      getExactValue(substituteVariable(determinant, 'λ', createRational(value)))?.equals(
        computeDeterminantByElimination(
          mapEntries(matrix, (entry, row, column) => (row === column ? entry.sub(value) : entry)),
        ),
      ),
    ),
    text:
      matrix.length === 2 ? DETERMINANT_TEXT.multiplyDiagonals : EIGENVECTOR_TEXT.expandDeterminant,
  });
  return determinant;
}

/** Adds the step that multiplies out `determinant`, and returns the polynomial. */
export function addExpansionStep(
  derivation: Derivation,
  determinant: Expression,
  createLine: (determinant: Expression) => Line,
): Polynomial {
  const polynomial = requireValue(readPolynomial(determinant), 'a characteristic polynomial');
  const written = writePolynomial(polynomial);
  derivation.addStep({
    line: createLine(written),
    changedNodes: [written],
    text: EIGENVECTOR_TEXT.expandPolynomial,
  });
  return polynomial;
}

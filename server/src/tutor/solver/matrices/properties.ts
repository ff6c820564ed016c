import type Fraction from 'fraction.js';
import { MATRIX_ANSWERS } from '../../locales/matrices/prompts';
import {
  MATRIX_FORM_NAMES,
  MATRIX_KIND_NAMES,
  MATRIX_PROPERTY_TEXT,
} from '../../locales/matrices/properties';
import { ROW_TEXT } from '../../locales/matrices/row-reduction';
import { createRational } from '../../math/builders';
import { isZero } from '../../math/rational';
import type { Answer } from '../core/answers';
import { assertSupported, requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import { simplifyLine } from '../symbolic/simplify';
import { createTextAnswer } from './answers';
import { multiplyByMatrix } from './arithmetic';
import {
  areMatricesEqual,
  createIdentity,
  formatMatrixTex,
  getEntry,
  isSquare,
  mapEntries,
  transposeMatrix,
  type Cells,
  type Matrix,
} from './matrix';
import { computeReducedForm, reduceRows } from './row-reduction';

type MatrixKind = keyof typeof MATRIX_KIND_NAMES;

export function findTrace(derivation: Derivation, matrix: Cells): void {
  const diagonal = matrix.map((_row, index) => getEntry(matrix, index, index));
  const line = createOperation('+', diagonal);
  derivation.addStep({ line, relation: 'start', text: MATRIX_PROPERTY_TEXT.addDiagonal });
  simplifyLine(derivation);
}

/** `rows` is an echelon form of `matrix`. */
export function findRank(derivation: Derivation, matrix: Matrix, rows: Matrix): void {
  const countPivots = (reduced: Matrix): number =>
    reduced.filter((row) => !row.every(isZero)).length;
  const rank = countPivots(rows);
  derivation.addStep({
    line: createRational(rank),
    relation: 'start',
    claim: rank === countPivots(computeReducedForm(transposeMatrix(matrix))),
    text: MATRIX_PROPERTY_TEXT.countPivots,
    parameters: { rank },
  });
}

/** `rows` is in echelon form. */
export function findPivots(derivation: Derivation, rows: Matrix): Answer {
  const positions = rows
    .filter((row) => !row.every(isZero))
    .map((row, index) => [index + 1, row.findIndex((entry) => !isZero(entry)) + 1]);
  assertSupported(positions.length > 0, 'a matrix with a pivot');
  derivation.addStep({ markup: formatMatrixTex(rows), text: ROW_TEXT.locatePivots });
  const text = positions.map((position) => `(${position.join(', ')})`).join(', ');
  return createTextAnswer(
    `${MATRIX_ANSWERS.pivots[derivation.learner.language]}: ${text}`,
    ...positions.flat().map(String),
  );
}

/** An echelon form here has leading entries of 1. */
export function findForm(derivation: Derivation, matrix: Matrix): keyof typeof MATRIX_FORM_NAMES {
  const columns = matrix.map((row) =>
    row.every(isZero) ? Infinity : row.findIndex((entry) => !isZero(entry)),
  );
  const isEchelon = columns.every(
    (column, rowIndex) =>
      column === Infinity ||
      (column > (columns[rowIndex - 1] ?? -1) && getEntry(matrix, rowIndex, column).equals(1)),
  );
  const isReduced = areMatricesEqual(matrix, computeReducedForm(matrix));
  const echelonForm = isEchelon ? 'echelon' : 'neither';
  const form = isReduced ? 'reduced' : echelonForm;
  derivation.addStep({
    markup: formatMatrixTex(matrix),
    text: MATRIX_PROPERTY_TEXT.inspectForm,
    parameters: { form: MATRIX_FORM_NAMES[form] },
  });
  return form;
}

export function findKinds(derivation: Derivation, matrix: Matrix): Answer {
  const testEntries = (test: (entry: Fraction, row: number, column: number) => boolean): boolean =>
    mapEntries(matrix, test).flat().every(Boolean);
  const isUpper = testEntries((entry, row, column) => row <= column || isZero(entry));
  const isLower = testEntries((entry, row, column) => row >= column || isZero(entry));
  const equalsSignedTranspose = (sign: number): boolean =>
    isSquare(matrix) &&
    testEntries((entry, row, column) => entry.mul(sign).equals(getEntry(matrix, column, row)));
  const tests: [MatrixKind, boolean][] = [
    ['upperTriangular', isUpper],
    ['lowerTriangular', isLower],
    ['diagonal', isUpper && isLower],
    ['symmetric', equalsSignedTranspose(1)],
    ['skewSymmetric', equalsSignedTranspose(-1)],
  ];
  const found = tests.filter(([, isTrue]) => isTrue).map(([kind]) => kind);
  const kinds = (found.length > 0 ? found : (['none'] as const))
    .map((kind) => MATRIX_KIND_NAMES[kind][derivation.learner.language])
    .join(', ');
  derivation.addStep({
    markup: formatMatrixTex(matrix),
    text: MATRIX_PROPERTY_TEXT.inspectShape,
    parameters: { kinds },
  });
  return createTextAnswer(kinds, ...found);
}

/** Both matrices are square and of one size. */
export function testInverses(derivation: Derivation, first: Matrix, second: Matrix): boolean {
  const product = requireValue(multiplyByMatrix(derivation, first, second), 'a product');
  const areInverses = areMatricesEqual(product, createIdentity(first.length));
  derivation.addStep({
    markup: `${formatMatrixTex(product)} ${areInverses ? '=' : '\\ne'} I`,
    text: MATRIX_PROPERTY_TEXT.compareWithIdentity,
  });
  return areInverses;
}

/** Both matrices have one size. */
export function testRowEquivalence(derivation: Derivation, first: Matrix, second: Matrix): boolean {
  const reduceMatrix = (matrix: Matrix): Matrix => {
    derivation.addStep({ markup: formatMatrixTex(matrix), text: MATRIX_PROPERTY_TEXT.takeMatrix });
    return reduceRows(derivation, matrix, { isReduced: true });
  };
  const [firstReduced, secondReduced] = [reduceMatrix(first), reduceMatrix(second)];
  const areEqual = areMatricesEqual(firstReduced, secondReduced);
  derivation.addStep({
    markup: `${formatMatrixTex(firstReduced)} ${areEqual ? '=' : '\\ne'} ${formatMatrixTex(secondReduced)}`,
    text: MATRIX_PROPERTY_TEXT.compareReducedForms,
  });
  return areEqual;
}

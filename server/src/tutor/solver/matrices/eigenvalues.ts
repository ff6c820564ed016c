import type Fraction from 'fraction.js';
import { DETERMINANT_TEXT } from '../../locales/matrices/determinants';
import {
  createConstant,
  createDifference,
  createEquation,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression, Line } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { getExactRoot, isNegative, isZero } from '../../math/rational';
import { isNumber } from '../../math/tree';
import type { Derivation } from '../core/derivation';
import { createTerm } from '../core/term';
import { simplifyExpression } from '../symbolic/simplify';
import { formatMatrixTex, getEntry, mapEntries, writeProduct, type Matrix } from './matrix';

const LAMBDA = createVariable('λ');
const ZERO = createRational(0);

function listRoots(roots: Expression[]): Line {
  const [first, ...others] = roots.map((root) => createEquation(LAMBDA, root));
  return first && others.length === 0
    ? first
    : { kind: 'or', parts: first ? [first, ...others] : [] };
}

function solveByFactoring(derivation: Derivation, roots: Fraction[], isDouble: boolean): void {
  const factors = roots.map((root) =>
    isZero(root) ? LAMBDA : createSum([LAMBDA, createRational(root.neg())]),
  );
  const product = createProduct(factors);
  const left = isDouble ? createPower(product, createRational(2)) : product;
  derivation.addStep({
    line: createEquation(left, ZERO),
    changedNodes: [left],
    text: DETERMINANT_TEXT.factorCharacteristic,
  });
  derivation.addStep({
    line: listRoots(roots.map(createRational)),
    text: DETERMINANT_TEXT.readEigenvalues,
  });
}

function solveByFormula(derivation: Derivation, trace: Fraction, discriminant: Fraction): void {
  const magnitude = simplifyExpression(
    createQuotient(createRoot(createRational(discriminant.abs())), createRational(2)),
  );
  const imaginaryFactors = [...(isNumber(magnitude, 1) ? [] : [magnitude]), createConstant('i')];
  const offset = isNegative(discriminant) ? createProduct(imaginaryFactors) : magnitude;
  const center = isZero(trace) ? [] : [createRational(trace.div(2))];
  derivation.addStep({
    line: listRoots([createNegation(offset), offset].map((term) => createSum([...center, term]))),
    text: DETERMINANT_TEXT.useQuadraticFormula,
    parameters: { discriminant },
  });
}

/** Solves the characteristic equation of a 2×2 matrix. The last line lists the eigenvalues. */
export function findEigenvalues(derivation: Derivation, matrix: Matrix): void {
  const [a, b] = [getEntry(matrix, 0, 0), getEntry(matrix, 0, 1)];
  const [c, d] = [getEntry(matrix, 1, 0), getEntry(matrix, 1, 1)];
  const subtractLambda = (entry: Fraction): Expression =>
    createDifference(createRational(entry), LAMBDA);
  const shifted = mapEntries(matrix, (entry, row, column) =>
    row === column ? subtractLambda(entry) : entry,
  );
  derivation.addStep({
    text: DETERMINANT_TEXT.subtractLambda,
    markup: `${formatMatrixTex(shifted, { environment: 'vmatrix' })} = ${formatTex(ZERO)}`,
  });
  const left = createDifference(createProduct([a, d].map(subtractLambda)), writeProduct(b, c));
  derivation.addStep({
    line: createEquation(left, ZERO),
    relation: 'start',
    text: DETERMINANT_TEXT.multiplyDiagonals,
  });

  const [trace, determinant] = [a.add(d), a.mul(d).sub(b.mul(c))];
  const terms = [
    { coefficient: trace.neg(), factors: [LAMBDA] },
    { coefficient: determinant, factors: [] },
  ].filter(({ coefficient }) => !isZero(coefficient));
  const polynomial = createSum([
    createPower(LAMBDA, createRational(2)),
    ...terms.map((term) => createTerm(term)),
  ]);
  derivation.addStep({
    line: createEquation(polynomial, ZERO),
    changedNodes: [polynomial],
    text: DETERMINANT_TEXT.expandCharacteristic,
  });

  const discriminant = trace.mul(trace).sub(determinant.mul(4));
  const root = getExactRoot(discriminant, 2);
  if (!root) return solveByFormula(derivation, trace, discriminant);
  const offsets = isZero(root) ? [root] : [root.neg(), root];
  solveByFactoring(
    derivation,
    offsets.map((offset) => trace.add(offset).div(2)),
    isZero(root),
  );
}

import { MATRIX_TEXT } from '../../locales/matrices/arithmetic';
import { createDifference, createPower, createQuotient, createRational } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, PowerNode, ProductNode } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { isAbsoluteValue } from '../../math/tree';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import { simplifyLine } from '../symbolic/simplify';
import { addArrays, multiplyCells, scaleArray, transposeWithStep } from './arithmetic';
import { writeProduct } from './cells';
import { expandDeterminant } from './determinant';
import { invertCells } from './inverse';
import {
  formatMatrixTex,
  formatSize,
  getColumnCount,
  isVector,
  transposeMatrix,
  type ArrayValue,
  type Cells,
  type Value,
} from './matrix';
import { findCrossProduct, findDotProduct, findMagnitude } from './vectors';

const MAX_MATRIX_POWER = 32;

/** A Greek letter that the request does not define is a scalar. */
export const SCALAR_LETTER = /^[α-ω]$/;

export interface EvaluationContext {
  derivation: Derivation;
  operands: Map<string, ArrayValue>;
}

function createUnsupportedError(operation: string): MathError {
  return new MathError('unsupported', `The operands do not suit ${operation}`);
}

function getSquareMatrix(value: Value): Cells {
  if (
    value.kind !== 'matrix' ||
    value.rows.length < 2 ||
    value.rows.length !== getColumnCount(value.rows)
  ) {
    throw createUnsupportedError('an operation on a square matrix');
  }
  return value.rows;
}

function createMatrixValue(rows: Cells | null): Value | null {
  return rows && { kind: 'matrix', rows };
}

/** Joins `values`, which must be scalars, by `write` and works out the result. */
function combineScalars(
  derivation: Derivation,
  values: Value[],
  write: (...scalars: Expression[]) => Expression,
): Value {
  const scalars = values.map((value) =>
    requireValue(value.kind === 'scalar' ? value.value : null, 'a scalar'),
  );
  derivation.addStep({
    line: write(...scalars),
    relation: 'start',
    text: MATRIX_TEXT.combineScalars,
  });
  return { kind: 'scalar', value: simplifyLine(derivation) };
}

function multiplyValues(
  derivation: Derivation,
  left: Value,
  right: Value,
  node: ProductNode,
): Value | null {
  if (left.kind === 'scalar' && right.kind !== 'scalar')
    return scaleArray(derivation, left.value, right);
  if (left.kind !== 'scalar' && right.kind === 'scalar')
    return scaleArray(derivation, right.value, left);
  if (left.kind === 'scalar' || right.kind === 'scalar')
    return combineScalars(derivation, [left, right], writeProduct);
  // A dot or a cross between two columns of one length is a product of vectors.
  const areVectors =
    isVector(left) &&
    isVector(right) &&
    formatSize(left.rows) === formatSize(right.rows) &&
    node.notation !== 'implicit';
  if (left.kind === 'matrix' && !areVectors) {
    const isRowVector = right.kind === 'vector';
    const product = multiplyCells(
      derivation,
      left.rows,
      isRowVector ? transposeMatrix(right.rows) : right.rows,
    );
    return product && { kind: right.kind, rows: isRowVector ? transposeMatrix(product) : product };
  }
  // The tree does not keep which of "u · v × w" is which sign.
  if (areVectors && node.factors.length === 2) {
    const [first, second] = [left.rows.flat(), right.rows.flat()];
    if (node.notation === 'dot') {
      return { kind: 'scalar', value: findDotProduct(derivation, first, second) };
    }
    if (node.notation === 'cross' && first.length === 3) {
      return findCrossProduct(derivation, first, second);
    }
  }
  throw createUnsupportedError('a product');
}

function evaluateProduct(node: ProductNode, context: EvaluationContext): Value | null {
  let product: Value | null = null;
  for (const factor of node.factors) {
    const value = evaluateArrays(factor, context);
    product = product && value ? multiplyValues(context.derivation, product, value, node) : value;
    if (!product) return null;
  }
  return product;
}

function addValues(
  derivation: Derivation,
  left: Value,
  right: Value,
  isSubtraction: boolean,
): Value | null {
  if (left.kind !== right.kind) throw createUnsupportedError('a sum');
  if (left.kind !== 'scalar' && right.kind !== 'scalar')
    return addArrays(derivation, left, right, isSubtraction);
  return combineScalars(
    derivation,
    [left, right],
    isSubtraction ? createDifference : (...terms) => createOperation('+', terms),
  );
}

/** Bars around a vector give its magnitude, and around a matrix its determinant. */
function evaluateBars(argument: Expression, context: EvaluationContext): Value | null {
  const value = evaluateArrays(argument, context);
  if (!value) return null;
  const { derivation } = context;
  const isMagnitude = value.kind !== 'scalar' && isVector(value);
  return {
    kind: 'scalar',
    value: isMagnitude
      ? findMagnitude(derivation, value.rows.flat())
      : expandDeterminant(derivation, getSquareMatrix(value)),
  };
}

function evaluateSum(terms: Expression[], context: EvaluationContext): Value | null {
  let sum: Value | null = null;
  for (const term of terms) {
    const isSubtraction: boolean = sum !== null && term.kind === 'negation';
    const value = evaluateArrays(
      isSubtraction && term.kind === 'negation' ? term.operand : term,
      context,
    );
    if (!value) return null;
    sum = sum ? addValues(context.derivation, sum, value, isSubtraction) : value;
    if (!sum) return null;
  }
  return sum;
}

/** Multiplies out `matrix` to the positive `power` by repeated squaring. */
function raiseToPower(derivation: Derivation, matrix: Cells, power: number): Cells {
  if (power === 1) return matrix;
  const second = power % 2 === 0 ? power / 2 : 1;
  const first = power - second;
  const left = raiseToPower(derivation, matrix, first);
  const right = second === 1 ? matrix : left;
  derivation.addStep({
    markup: formatMatrixTex(left) + formatMatrixTex(right),
    text: MATRIX_TEXT.splitPower,
    parameters: { power, first, second },
  });
  return requireValue(multiplyCells(derivation, left, right), 'a product');
}

function evaluatePower({ base, exponent }: PowerNode, context: EvaluationContext): Value | null {
  const { derivation } = context;
  const value = evaluateArrays(base, context);
  if (!value) return null;
  if (value.kind === 'matrix' && exponent.kind === 'variable' && /^t$/i.test(exponent.name)) {
    return createMatrixValue(transposeWithStep(derivation, value.rows));
  }
  if (value.kind === 'scalar' && getExactValue(exponent))
    return combineScalars(derivation, [value], (scalar) => createPower(scalar, exponent));
  const matrix = getSquareMatrix(value);
  const power = getExactValue(exponent)?.valueOf() ?? NaN;
  const factorCount = Math.abs(power);
  if (!Number.isInteger(power) || power === 1 || factorCount < 1 || factorCount > MAX_MATRIX_POWER)
    throw createUnsupportedError('a power');
  const factor = power < 0 ? invertCells(derivation, matrix) : matrix;
  return createMatrixValue(factor && raiseToPower(derivation, factor, factorCount));
}

/** Works out `node` with one group of steps per operation. Returns null when it is undefined. */
export function evaluateArrays(node: Expression, context: EvaluationContext): Value | null {
  const scalar = getExactValue(node);
  if (scalar) return { kind: 'scalar', value: createRational(scalar) };
  const operand = node.kind === 'variable' && context.operands.get(node.name);
  if (operand) return operand;
  if (node.kind === 'variable' && SCALAR_LETTER.test(node.name))
    return { kind: 'scalar', value: node };
  if (node.kind === 'quotient' && getExactValue(node.denominator)) {
    const factors = [createQuotient(createRational(1), node.denominator), node.numerator];
    return evaluateProduct({ kind: 'product', factors, notation: 'implicit' }, context);
  }
  if (node.kind === 'quotient') {
    const parts = [node.numerator, node.denominator].map((part) =>
      requireValue(evaluateArrays(part, context), 'a defined part of a quotient'),
    );
    return combineScalars(context.derivation, parts, (top, bottom) => createQuotient(top, bottom));
  }
  if (isAbsoluteValue(node)) return evaluateBars(node.argument, context);
  if (node.kind === 'sum') return evaluateSum(node.terms, context);
  if (node.kind === 'product') return evaluateProduct(node, context);
  if (node.kind === 'power') return evaluatePower(node, context);
  if (node.kind === 'negation') {
    const [first, ...others] = node.operand.kind === 'product' ? node.operand.factors : [];
    const multiplier = first && getExactValue(first);
    const factors = multiplier
      ? [createRational(multiplier.neg()), ...others]
      : [createRational(-1), node.operand];
    return evaluateProduct({ kind: 'product', factors, notation: 'implicit' }, context);
  }
  throw createUnsupportedError(`a ${node.kind} node`);
}

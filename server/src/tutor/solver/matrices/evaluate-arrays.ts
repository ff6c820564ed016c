import { createQuotient, createRational } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, PowerNode, ProductNode } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { Derivation } from '../core/derivation';
import { addArrays, multiplyByMatrix, scaleArray, transposeWithStep } from './arithmetic';
import { findInverse } from './inverse';
import {
  formatSize,
  getColumnCount,
  isVector,
  transposeMatrix,
  type ArrayValue,
  type Matrix,
  type Value,
} from './matrix';
import { findCrossProduct, findDotProduct } from './vectors';

const MAX_MATRIX_POWER = 5;

export interface EvaluationContext {
  derivation: Derivation;
  operands: Map<string, ArrayValue>;
}

function createUnsupportedError(operation: string): MathError {
  return new MathError('unsupported', `The operands do not suit ${operation}`);
}

function getSquareMatrix(value: Value): Matrix {
  if (
    value.kind !== 'matrix' ||
    value.rows.length < 2 ||
    value.rows.length !== getColumnCount(value.rows)
  ) {
    throw createUnsupportedError('an operation on a square matrix');
  }
  return value.rows;
}

function createMatrixValue(rows: Matrix | null): Value | null {
  return rows && { kind: 'matrix', rows };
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
  if (left.kind === 'scalar' || right.kind === 'scalar') throw createUnsupportedError('a product');
  // A dot or a cross between two columns of one length is a product of vectors.
  const areVectors =
    isVector(left) &&
    isVector(right) &&
    formatSize(left.rows) === formatSize(right.rows) &&
    node.notation !== 'implicit';
  if (left.kind === 'matrix' && !areVectors) {
    const isRowVector = right.kind === 'vector';
    const product = multiplyByMatrix(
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

function evaluateSum(terms: Expression[], context: EvaluationContext): Value | null {
  let sum: ArrayValue | null = null;
  for (const term of terms) {
    const isSubtraction: boolean = sum !== null && term.kind === 'negation';
    const value = evaluateArrays(
      isSubtraction && term.kind === 'negation' ? term.operand : term,
      context,
    );
    if (!value) return null;
    if (value.kind === 'scalar' || (sum && sum.kind !== value.kind))
      throw createUnsupportedError('a sum');
    sum = sum ? addArrays(context.derivation, sum, value, isSubtraction) : value;
    if (!sum) return null;
  }
  return sum;
}

function evaluatePower({ base, exponent }: PowerNode, context: EvaluationContext): Value | null {
  const { derivation } = context;
  const value = evaluateArrays(base, context);
  if (!value) return null;
  if (value.kind === 'matrix' && exponent.kind === 'variable' && /^t$/i.test(exponent.name)) {
    return createMatrixValue(transposeWithStep(derivation, value.rows));
  }
  const matrix = getSquareMatrix(value);
  const power = getExactValue(exponent)?.valueOf() ?? NaN;
  if (power === -1) return createMatrixValue(findInverse(derivation, matrix, false));
  if (!Number.isInteger(power) || power < 2 || power > MAX_MATRIX_POWER)
    throw createUnsupportedError('a power');
  let product: Matrix | null = matrix;
  for (let count = 1; product && count < power; count++)
    product = multiplyByMatrix(derivation, product, matrix);
  return createMatrixValue(product);
}

/** Works out `node` with one group of steps per operation. Returns null when it is undefined. */
export function evaluateArrays(node: Expression, context: EvaluationContext): Value | null {
  const scalar = getExactValue(node);
  if (scalar) return { kind: 'scalar', value: scalar };
  const operand = node.kind === 'variable' && context.operands.get(node.name);
  if (operand) return operand;
  if (node.kind === 'quotient' && getExactValue(node.denominator)) {
    const factors = [createQuotient(createRational(1), node.denominator), node.numerator];
    return evaluateProduct({ kind: 'product', factors, notation: 'implicit' }, context);
  }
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

import {
  createDecimal,
  createDifference,
  createEquation,
  createProduct,
  createQuotient,
  createSum,
  type Numeric,
} from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';

export type Operator = '+' | '−' | '×' | '÷';

/** Joins `operands` from left to right. */
export function createOperation(operator: Operator, operands: Expression[]): Expression {
  if (operator === '×') return createProduct(operands, 'cross');
  if (operator === '+') {
    return createSum(
      operands.map((operand, index) =>
        index > 0 && operand.kind === 'negation' ? { ...operand, isParenthesized: true } : operand,
      ),
    );
  }
  return operands.reduce((left, right) =>
    operator === '−' ? createDifference(left, right) : createQuotient(left, right, 'obelus'),
  );
}

/** Writes a number fact such as "7 + 5 = 12", for use as a step's claim. */
export function createFact(operator: Operator, operands: Numeric[], result: Numeric): Relation {
  const nodes = operands.map((operand) => createDecimal(operand));
  return createEquation(createOperation(operator, nodes), createDecimal(result));
}

import type Fraction from 'fraction.js';
import { COLUMN_TEXT } from '../../locales/elementary/columns';
import { createDecimal, createEquation, createProduct, createSum } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { isInteger, isNegative } from '../../math/rational';
import { getChildren } from '../../math/tree';
import { addFactStep, createCalculation } from '../arithmetic/steps';
import { assertSupported, requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { Operator } from '../core/facts';
import type { MethodResult, Problem } from '../core/method';

/** Splits `expression` at the operation that is done last. */
function splitLastOperation(expression: Expression): [Operator, Expression, Expression] | null {
  if (expression.kind === 'quotient' && expression.notation !== 'fraction')
    return ['÷', expression.numerator, expression.denominator];
  const operands = getChildren(expression);
  const [others, last] = [operands.slice(0, -1), operands.at(-1)];
  if (last && expression.kind === 'product') return ['×', createProduct(others, 'cross'), last];
  if (!last || expression.kind !== 'sum') return null;
  return last.kind === 'negation'
    ? ['−', createSum(others), last.operand]
    : ['+', createSum(others), last];
}

/** Works out 96 − 24 − 35 one operation at a time, each by `evaluateOperation`. */
export function evaluateChain(
  expression: Expression,
  { learner }: Problem,
  evaluateOperation: (operation: Expression) => MethodResult | null,
): MethodResult {
  const derivation = new Derivation(learner);

  function addOperationSteps(node: Expression): Fraction {
    if (node.kind === 'number') return node.value;
    const [operator, ...operands] = requireValue(splitLastOperation(node), 'a basic operation');
    const operation = createCalculation(operator, operands.map(addOperationSteps));
    const value = requireValue(getExactValue(operation), 'a rational result');
    assertSupported(
      !isNegative(value) && (operator !== '÷' || isInteger(value)),
      'a non-negative result and no remainder',
    );
    derivation.addStep({
      line: operation,
      relation: 'start',
      text: COLUMN_TEXT.startOperation,
      parameters: { operation },
    });
    derivation.addSteps(requireValue(evaluateOperation(operation), 'a result').derivation.steps);
    return value;
  }

  const result = createDecimal(addOperationSteps(expression));
  addFactStep(derivation, createEquation(expression, result), { text: COLUMN_TEXT.finishChain });
  return {
    derivation,
    topicIds: ['order-of-operations'],
    answer: createLineAnswer(result, learner.language),
  };
}

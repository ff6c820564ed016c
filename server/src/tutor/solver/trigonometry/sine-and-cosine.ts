import { createCall } from '../../math/builders';
import type { CallNode, Expression } from '../../math/expression';
import { replaceNodes } from '../../math/tree';
import { createRatio, isTrigonometricCall, type UnitCirclePoint } from '../symbolic/special-angles';

export function isSineOrCosine(node: Expression): node is CallNode & { name: 'sin' | 'cos' } {
  return node.kind === 'call' && (node.name === 'sin' || node.name === 'cos');
}

export function createSineAndCosine(angle: Expression): UnitCirclePoint {
  return { sine: createCall('sin', angle), cosine: createCall('cos', angle) };
}

export function convertToSineAndCosine(expression: Expression): Expression {
  return replaceNodes(expression, (node) =>
    isTrigonometricCall(node) ? createRatio(node.name, createSineAndCosine(node.argument)) : null,
  );
}

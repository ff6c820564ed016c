import { expect, test } from 'vitest';
import { createFunctionGraph } from '../../../../src/tutor/solver/core/function-graph';
import { parseText } from '../solver-helpers';

function createGraph(text) {
  return createFunctionGraph({ variable: 'x', curves: [{ expression: parseText(text) }] });
}

test('leaves a gap where the function is undefined', () => {
  const { points } = createGraph('sqrt(x)').curves[0];
  expect(points.filter(({ y }) => y === null)).toEqual(points.filter(({ x }) => x < 0));
});

test('gives no graph for a curve with another variable', () => {
  expect(createGraph('ax')).toBeUndefined();
});

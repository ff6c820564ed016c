import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

test.each(['x', 'y'])('the named variable %s is the one that cancels', (variable) => {
  const { steps } = getSolution(`Solve by eliminating ${variable}: x + y = 7, 2x - y = 2`);
  const addition = steps.find(({ title }) => title === 'Add the equations');
  expect(addition?.narration).toContain(`The ${variable} terms cancel`);
});

test('a variable that the system lacks cannot be eliminated', () => {
  expect(getSolveResult('Eliminate z and solve: x + y = 7, 2x - y = 2').status).toBe('unsupported');
});

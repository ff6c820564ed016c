import { expect, test, vi } from 'vitest';
import { createRational, createVariable } from '../../../../src/tutor/math/builders';
import { memoizeRule } from '../../../../src/tutor/solver/calculus/limits/limit-rule';

const FROM_RIGHT = { variable: 'x', target: createRational(0), direction: 1 };

test('a memoized rule runs once for equal operands', () => {
  const rule = vi.fn(() => null);
  const memoizedRule = memoizeRule(rule);

  memoizedRule(createVariable('x'), FROM_RIGHT);
  memoizedRule(createVariable('x'), FROM_RIGHT);

  expect(rule).toHaveBeenCalledTimes(1);
});

test('a memoized rule runs again for the other side', () => {
  const rule = vi.fn(() => null);
  const memoizedRule = memoizeRule(rule);

  memoizedRule(createVariable('x'), FROM_RIGHT);
  memoizedRule(createVariable('x'), { ...FROM_RIGHT, direction: -1 });

  expect(rule).toHaveBeenCalledTimes(2);
});

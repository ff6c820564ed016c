import { expect, test } from 'vitest';
import { parseLine } from '../../../../src/tutor/math/parse';
import { readPositiveVariables } from '../../../../src/tutor/solver/core/read-assumptions';

test.each([
  ['Assume that all variables are positive.', ['a', 'b', 'c']],
  ['Assume that a and b are positive.', ['a', 'b']],
  ['Simplify, where c > 0.', ['c']],
  ['Assume a, b nonzero.', []],
])('"%s" makes %j positive', (text, expected) => {
  expect(readPositiveVariables(text, parseLine('abc'))).toEqual(expected);
});

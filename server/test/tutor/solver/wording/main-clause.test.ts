import { describe, expect, test } from 'vitest';
import {
  inlineMath,
  removeFillers,
  removeGeneralRequest,
} from '../../../../src/tutor/solver/wording/main-clause';
import { removeRedundantRequest } from '../../../../src/tutor/solver/wording/redundant-request';

describe('inlineMath', () => {
  test.each([
    ['Solve each of the following linear equations. 2x = 6', 'Solve 2x = 6'],
    ['Write each number in scientific notation. 4500', 'Write 4500 in scientific notation'],
    ['Evaluate the square root. √49', 'Evaluate √49'],
  ])('turns "%s" into "%s"', (text, expected) => {
    expect(inlineMath(text)).toBe(expected);
  });

  test.each(['Evaluate the square root. 49', 'Find the equation. (1, 2), (3, 4)'])(
    'keeps "%s"',
    (text) => {
      expect(inlineMath(text)).toBe(text);
    },
  );
});

describe('removeFillers', () => {
  test('removes an adverb and an adjective', () => {
    expect(removeFillers('Carefully solve this tricky equation: 2x = 6')).toBe(
      'solve this equation: 2x = 6',
    );
  });

  test('keeps a term of science', () => {
    expect(removeFillers('Find the useful work')).toBe('Find the useful work');
  });
});

test('removeGeneralRequest leaves the request of the problem', () => {
  expect(removeGeneralRequest('Solve each problem. Find 20% of 30')).toBe('Find 20% of 30');
});

describe('removeRedundantRequest', () => {
  test.each([
    ['Supply the missing addend. 4 + _ = 9', '4 + _ = 9'],
    ['Divide a fraction by a whole number: 1/5 ÷ 3', 'divide 1/5 ÷ 3'],
  ])('turns "%s" into "%s"', (text, expected) => {
    expect(removeRedundantRequest(text)).toBe(expected);
  });

  test.each([
    'Write the missing sign. 4 _ 5 = 9',
    'Add the square roots: 4 + 9',
    'Multiply by 4. 3 × 5',
  ])('keeps "%s"', (text) => {
    expect(removeRedundantRequest(text)).toBe(text);
  });
});

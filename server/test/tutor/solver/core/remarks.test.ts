import { expect, test } from 'vitest';
import { removeRemarks } from '../../../../src/tutor/solver/core/remarks';

test.each([
  ['In Exercises 4-9, factor x^2 - 1', 'factor x^2 - 1'],
  ['For each of the following problems, solve 2x = 6', 'solve 2x = 6'],
  ['Solve 2x = 6 (check your answer)', 'Solve 2x = 6'],
  ['Reduce, if possible, 6/9', 'Reduce, 6/9'],
  ['Add. Leave your answer in lowest terms. 1/6 + 1/3', 'Add. 1/6 + 1/3'],
  ['Perform the operation(s): 2 + 3', 'Perform the operations: 2 + 3'],
])('removeRemarks turns "%s" into "%s"', (text, expected) => {
  expect(removeRemarks(text)).toBe(expected);
});

test.each(['Write 6/9 in lowest terms', 'Check the answer 4 in 2x = 8', 'Find f(s)'])(
  'removeRemarks keeps "%s"',
  (text) => {
    expect(removeRemarks(text)).toBe(text);
  },
);

import { expect, test } from 'vitest';
import { removeCommentary } from '../../../../src/tutor/solver/wording/commentary';

test.each([
  ['In Exercises 4-9, factor x^2 - 1', 'factor x^2 - 1'],
  ['For each of the following problems, solve 2x = 6', 'solve 2x = 6'],
  ['Solve 2x = 6 (check your answer)', 'Solve 2x = 6'],
  ['Reduce, if possible, 6/9', 'Reduce, 6/9'],
  ['Perform the operation(s): 2 + 3', 'Perform the operations: 2 + 3'],
  ['For the following 12 problems, add. 3 + 4', 'add. 3 + 4'],
  ['Multiply. You may check each product on paper. 3 × 4', 'Multiply. 3 × 4'],
  ['Recall that a^0 = 1. Simplify 5^0', 'Simplify 5^0'],
  ['Factor (Remember to check your answer by expanding it.) x^2 - 4', 'Factor x^2 - 4'],
  ['Factor. Some may not be factorable. x^2 - 4', 'Factor. x^2 - 4'],
  ['Factor. If it cannot be factored, say so. x^2 - 4', 'Factor. x^2 - 4'],
  ['Solve x^4 = 16 (Hint: let u = (x^2))', 'Solve x^4 = 16'],
  ['3.OA.7 Multiply within 100 4 × 3 =', '4 × 3 ='],
  ['Solve. (A.REI.3 Linear equations) 2x = 6', 'Solve. 2x = 6'],
  ['Simplify. See Examples 2 through 4. 2x + x', 'Simplify. 2x + x'],
])('removeCommentary turns "%s" into "%s"', (text, expected) => {
  expect(removeCommentary(text)).toBe(expected);
});

test.each([
  'Write 6/9 in lowest terms',
  'Check the answer 4 in 2x = 8',
  'Find f(s)',
  '5.NBT.4 Round the sum to tenths 3.45 + 1.2 =',
  'Check your answer and write it as a percent. 1/4',
  'Simplify. You may assume x is positive. √(x^2)',
  'Find the area of a circle of radius 2 (Hint: π is 3.14)',
  'Remember that x < 0. Simplify √(x^2)',
  'You can pick the same topping twice. Choose 2 of 5.',
])('removeCommentary keeps "%s"', (text) => {
  expect(removeCommentary(text)).toBe(text);
});

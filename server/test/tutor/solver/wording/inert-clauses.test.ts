import { expect, test } from 'vitest';
import { removeInertClauses } from '../../../../src/tutor/solver/wording/inert-clauses';

test.each([
  ['a sentence', 'Add. Regroup if you need to. 57 + 36', 'Add. 57 + 36'],
  ['a parenthesis', 'Integrate (definite or indefinite). ∫ x dx', 'Integrate. ∫ x dx'],
  ['an opening clause', 'Use mental math to add 25 + 17', 'add 25 + 17'],
  ['a preparation', 'Expand the brackets and solve 2(x + 1) = 6', 'solve 2(x + 1) = 6'],
  ['a closing clause', 'Add by first finding a common denominator. 1/2 + 1/3', 'Add. 1/2 + 1/3'],
])('%s of inert phrases is removed', (_name, text, expected) => {
  expect(removeInertClauses(text)).toBe(expected);
});

test.each([
  'Add. Do not simplify. 1/6 + 1/3',
  'Solve by graphing. 2x = 6',
  'Find a common denominator. 1/2 + 1/3',
  'Cancel common factors. (2x)/(4x)',
  'Write the fact family. 3 + 4',
  'What is the best method to solve x^2 = 4',
  'Rationalize the denominator and simplify 1/(1 + √2 + √3)',
])('"%s" is unchanged', (text) => {
  expect(removeInertClauses(text)).toBe(text);
});

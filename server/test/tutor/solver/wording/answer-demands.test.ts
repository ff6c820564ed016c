import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Multiply. (Enter an integer or a reduced fraction.) 2/9 × 3/8', '1/12'],
  ['Solve 2x^2 - 7x + 3 = 0. Give integers or fractions, not decimals.', 'x = 1/2 or x = 3'],
  ['Simplify x^4/x^-3. Each variable should appear only once.', 'x⁷'],
  ['Simplify 5/√3. No radicals should remain in the denominator.', '5√3/3'],
  ['Solve 4x = 12. Fractions are not allowed.', 'x = 3'],
])('"%s" is answered, because the answer meets the demand', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  'Solve 4x = 1. Give the answer as an integer.',
  'Solve 2x^2 - 7x + 3 = 0. Fractions are not allowed.',
  'Simplify x^2/x^6. Use negative exponents.',
  'Solve x^2 = 3. The answer is a decimal.',
])('"%s" is unsupported, because the answer would not meet the demand', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

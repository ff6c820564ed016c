import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

const PRODUCT_LAW = 'When you multiply powers of one base, you add the exponents.';

test.each([
  ['Find the equivalent decimal value of the fraction: 7/20', '0.35'],
  ['Write the fractional equivalent (in lowest terms) of this decimal: 0.35', '7/20'],
  ['Find the product of: 1.5 and 6', '9'],
  ['What is the result of dividing 72 by 8?', '9'],
  ['Subtract as directed: 1/4 from 2/3', '5/12'],
  ['Given the fraction 2/7, build an equivalent fraction with a denominator of 21', '6/21'],
  ['Rewrite 1/6 and 3/4 with the same denominator', '2/12, 9/12'],
  ['Find the GCF of these terms: 28 and 42', '14'],
  ['Which of these pairs of numbers are coprime? 14 and 25', 'Yes'],
  ['Is the first number divisible by the second? 144 and 18', 'Yes'],
  ['Add using tokens: (-4) + (+9)', '5'],
  ["Subtract using Brahmagupta's method: 3/4 - 1/6", '7/12'],
  ['Evaluate -(12)', '−12'],
  ['Let g(x) = 2x - 1. Find the x-value for which g(x) = 9.', 'x = 5'],
  [`${PRODUCT_LAW} $b^p b^q = b^{p+q}$ $y^3 y^4$`, 'y⁷'],
])('%s gives %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test('refuses an expression after a false law', () => {
  expect(getSolveResult(`${PRODUCT_LAW} $b^p b^q = b^{pq}$ $y^3 y^4$`).status).not.toBe('solved');
});

import { expect, test } from 'vitest';
import { readPrecisionRequest } from '../../../../src/tutor/solver/structure/precision-request';
import { getSolution } from '../solver-helpers';

test.each([
  ['Solve 3^x = 10 exactly and correct to 2 places.', 'x = ln(10)/ln(3); x ≈ 2.10'],
  [
    'Solve x^2 = 2. Give the exact answers as well as their approximations to the nearest tenth.',
    'x = −√2 or x = √2; x ≈ −1.4 or x ≈ 1.4',
  ],
  ['Simplify √18. Answer in radical form and as a decimal rounded to 2 d.p.', '3√2 ≈ 4.24'],
  ['Evaluate ∫_0^1 e^x dx. Give the exact value and a decimal approximation.', 'e − 1 ≈ 1.718'],
  ['Solve 2x = 6. Give exact and approximate values to 3 decimal places.', 'x = 3'],
  [
    'Find the exact area of a circle of radius 2 cm. Then round the result to the nearest tenth of a unit.',
    'A = 4π cm² ≈ 12.6 cm²',
  ],
])('"%s" has the exact and the rounded answer', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['To the nearest hundredth, solve 3^x = 10.', 'x ≈ 2.10'],
  ['Solve e^x = 5 (answers should be accurate to at least 4 decimal places).', 'x ≈ 1.6094'],
  ['Find the value of ln 7 up to 3 places of decimal', '1.946'],
])('"%s" has the rounded answer', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  'Round each number to the nearest tenth and add: 3.46 + 2.78',
  'Solve 3^x = 10. Give the exact answer, not a decimal approximation.',
  'Solve 3^x = 10 exactly.',
])('"%s" does not ask for a rounded result', (text) => {
  expect(readPrecisionRequest(text)).toBeNull();
});

test('a long run of words about precision is read without backtracking', () => {
  expect(readPrecisionRequest(`${'and '.repeat(400)}exact x`)).toBeNull();
});

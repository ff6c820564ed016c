import { describe, expect, it } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

const LEARNER = { grade: '11' } as const;

describe('operations in words', () => {
  it.each([
    ['Subtract 2x from the sum of x + 1 and 4x', '3x + 1'],
    ['Divide the product of 6a^2b and 2ab by 4a^2', '3ab²'],
    ['Subtract the second polynomial from the first: 5a + 2; 3a - 1', '2a + 3'],
    ['Subtract the first polynomial from the second: 5a + 2; 3a - 1', '−2a − 3'],
    ['By how much does 5y + 2 exceed 3y - 4?', '2y + 6'],
    ['Increase 4x - 1 by 2x + 3', '6x + 2'],
    ['Multiply 2x and 0', '0'],
    ['Decrease 4x - 1 by 2x + 3', '2x − 4'],
    ['What must be added to x + 1 to get 3x?', '2x − 1'],
    ['By what must x + 2 be multiplied to give x^2 + x - 2?', 'x − 1'],
    ['Find the continued product of x - 2, x + 2 and x^2 + 4', 'x⁴ − 16'],
    ['Simplify the square of the quantity x + x', '4x²'],
    ['State the reciprocal of y/x', 'x/y'],
    ['If x = 3, add 2x and 5x', '21'],
    ['If A = 2x + 3 and B = x - 1, find A - B', 'x + 4'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each([
    'Complete the square of x^2 + y',
    'Find the sum of the product of 2x, 3x and 4x',
    'Find the opposite and simplify: -(x + 1)',
    'Find the sum of the exponents of x^2 and x^3',
  ])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

describe('words that change an operation', () => {
  it.each(['What is 2x more than 5x?', 'Divide twice x + 1 by 2', 'Add 2x and 3x for all x'])(
    'leaves %s unsupported',
    (text) => {
      expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
    },
  );
});

describe('operands that are only named', () => {
  it.each([
    'Multiply 2 + √3 by its conjugate',
    'Divide 12x + 18 by the GCF',
    'Multiply x/2 + 1/3 by the LCD',
    'Expand the numerator: (x + 1)^2/(x + 1)',
  ])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

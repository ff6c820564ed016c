import { describe, expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

describe('a named base', () => {
  test.each([
    ['Write 27^2/3 in the form 3^n', '3⁵'],
    ['Write 1/49 in the form 7^k, where k is an integer', '7⁻²'],
    ['Express each of the following as a power of 2: 4sqrt(2)', '2^(5/2)'],
    ['Write as a single power: 3^2 × 3^4', '3⁶'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test.each(['Write 20 as a power of 2'])('%s is unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

describe('an entire radical', () => {
  test.each([
    ['Move the factor under the radical sign: 4sqrt(3)', '√48'],
    ['Write -2sqrt(5) as an entire radical', '−√20'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test.each(['Find the factor under the radical: 4sqrt(3)'])('%s is unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

describe('roots beside exponents', () => {
  test.each([
    ['Simplify sqrt(y) * y^(1/5)', 'y^(7/10)'],
    ['Simplify cbrt(a^(6n))', 'a^(2n)'],
    ['Simplify x^(1/2) sqrt(12x)', '2x√3'],
    ['Simplify (y^(k+5) - 3y^(k+4))/y^3', 'y^(k + 2) − 3y^(k + 1)'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('a logarithm in an exponent', () => {
  test.each([
    ['Evaluate 49^(log_7(3))', '9'],
    ['Evaluate 3^(log_9(25))', '5'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('longer sums', () => {
  test.each([
    ['Expand (x^2 - x + 1)^3', 'x⁶ − 3x⁵ + 6x⁴ − 7x³ + 6x² − 3x + 1'],
    ['Simplify [6x^3 ÷ (2x)] - [4x^2 ÷ (-2)]', '5x²'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('spaces between the factors of a term', () => {
  test('usual variables are multiplied', () => {
    expect(getSolution('Calculate 5 a b * 2 a').answer.text).toBe('10a²b');
  });

  test('letters that may be units are not', () => {
    expect(getSolveResult('Calculate 5 m * 3 s').status).toBe('unsupported');
  });
});

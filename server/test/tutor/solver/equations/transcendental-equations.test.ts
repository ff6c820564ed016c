import { describe, expect, test } from 'vitest';
import { getSolution } from '../solver-helpers';

describe('logarithms of powers', () => {
  test.each([
    ['log_2(x) + log_4(x) = 6', 'x = 16'],

    ['ln(x^3) - 4ln(x) = 1', 'x = 1/e'],
    ['log(x^3) = (log(x))^2', 'x = 1 or x = 1000'],
    ['(2 - ln(x))/x = 0', 'x = e²'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('sums of powers of one base', () => {
  test.each([
    ['3^x + 3^(x + 1) = 36', 'x = 2'],
    ['4^x - 2^(x + 1) = 8', 'x = 2'],
    ['e^x - 5e^(-x) = 4', 'x = ln(5)'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('common factors', () => {
  test.each([
    ['x e^x = 4e^x', 'x = 4'],
    ['x^(5/3) - 9x^(2/3) = 0', 'x = 0 or x = 9'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('other powers and absolute values', () => {
  test.each([
    ['(x + 1)^(-1/3) = 1/2', 'x = 7'],
    ['x|x - 1| = 6', 'x = 3'],
    ['|x - 2| + |x + 1| = 7', 'x = −3 or x = 4'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('rational identities', () => {
  test.each([
    ['x/x = 1', 'x ≠ 0'],
    ['(x^2 - 4)/(x - 2) = x + 2', 'x ≠ 2'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('decimals beside an irrational root', () => {
  test.each([['2^x = 1.5', 'x = ln(1.5)/ln(2) (≈ 0.585)']])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

test.each([
  ['Solve 60e^x/(e^x + 3) = 30', 'x = ln(3)'],
  ['Solve 8(1 + 2^x)^(-1) = 4', 'x = 0'],
  ['Solve ln(x) + ln(x - 2) = 1', 'x = (2 + √(4 + 4e))/2'],
  ['Solve |x - 1|/|x + 2| = 2', 'x = −5 or x = −1'],
  ['Solve 0.1(x - 2) = 25%', 'x = 4.5'],
  ['Solve log(x) = -4.5', 'x = 10^(−4.5) (≈ 0.000032)'],
])('a power, a logarithm or an absolute value in a quotient: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

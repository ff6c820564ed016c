import { describe, expect, it } from 'vitest';
import { getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

describe('simplifying an expression', () => {
  it.each([
    ['Simplify (2x)^2', '4x²'],
    ['Expand (x+3)(2x-5)', '2x² + x − 15'],
    ['Combine like terms: 7x + 2 - 3x + 5', '4x + 7'],
    ['1.5x + 2.25x', '3.75x'],
    ['Simplify (2x^-2 y^3)^-2. Write the answer with positive exponents.', 'x⁴/(4y⁶)'],
    ['Simplify x^(1/2)*x^(1/3)', 'x^(5/6)'],
    ['Simplify x^a*x^2', 'x^(a + 2)'],
    ['Simplify 7*7^9', '7¹⁰'],
    ['3^-2*0.5', '1/18'],
    ['Simplify (x^2 - 1)/(x - 1), where x ≠ 1', 'x + 1'],
    ['3^2*3^4', '729'],
    ['Use FOIL to find the product: (x + 1)(x + 2)', 'x² + 3x + 2'],
    ['Subtract 2x^2 - 3 from 5x^2 + x', '3x² + x + 3'],
    ['Find the sum of x + 4 and 3x - 1', '4x + 3'],
    ['Add: 2a, -5b, 6a', '8a − 5b'],
    ['Write in exponential form: y*y*y', 'y³'],
    ['Find the degree of 3x^2y^3 - x', '5'],
  ])('simplifies: %s', (text, expected) => {
    expect(getSolution(text).answer).toMatchObject({ text: expected, verification: 'verified' });
  });

  it('factors a bare polynomial that is already collected', () => {
    expect(getSolution('x^2 + 5x + 6').answer.text).toBe('(x + 3)(x + 2)');
  });

  it.each([
    ['en', 'Multiply x + 1 by x - 2', 'x² − x − 2'],
    ['en', 'Divide x^2 + 3x + 2 by x + 1', 'x + 2'],
    ['es', 'Multiplica x + 1 por x - 2', 'x² − x − 2'],
    ['es', 'Divide x^2 + 3x + 2 entre x + 1', 'x + 2'],
    ['es', 'Suma x + 1 y x - 2', '2x − 1'],
  ] as const)('takes whole polynomials as the operands in %s: %s', (language, text, expected) => {
    expect(getSolution(text, { language }).answer.text).toBe(expected);
  });

  it('asks for brackets when a division sign stands between two sums', () => {
    expect(getSolveResult('x^2 + 3x + 2 divided by x + 1')).toEqual({
      status: 'invalid',
      reason: 'ambiguous_expression',
    });
  });

  it('says so when there is nothing to simplify', () => {
    expect(getStepTitles('Simplify 2x + 3y')).toEqual(['Check for anything to simplify']);
  });

  it.each([
    'pH',
    '2x',
    'O(n^2)',
    'Is 3x + 2 a polynomial?',
    'Find the ratio of the roots of x^2 - 5x + 6',
    'Find the denominator of 6x/8',
    'Solve x^2 + y^2',
    '(x + 1)^50',
  ])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

describe('conditions and forms that are not simplest', () => {
  it.each([
    ['Simplify √((x + 3)^2), where x > 0', 'x + 3'],
    [
      'Simplify (x^2 - 9)/(x + 3) and state the domain',
      'x − 3; Domain: (−∞, −3) ∪ (−3, ∞) (x ≠ −3)',
    ],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  it.each(['Simplify √((x - 3)^2), where x ≥ 2', 'Simplify √(-16x^2)'])(
    'leaves %s unsupported',
    (text) => {
      expect(getSolveResult(text).status).toBe('unsupported');
    },
  );
});

describe('fractions with irrational parts', () => {
  it.each([
    ['Simplify 2/(√3 + 1) - 1/(√3 - 1)', '(√3 − 3)/2'],
    ['Write as a single fraction: √5/2 + 1/3', '(3√5 + 2)/6'],
    ['Simplify (x^2 - 3)/(x - √3)', 'x + √3'],
    ['Simplify (a - b)/(a^(1/2) + b^(1/2))', 'a^(1/2) − b^(1/2)'],
    ['Simplify (2x(x + 1)^(1/2) - x^2(x + 1)^(-1/2))/(x + 1)', 'x(x + 2)/(x + 1)^(3/2)'],
    ['Expand (x + 2/x)^2', 'x² + 4 + 4/x²'],
    ['Simplify 2^x * 5^x', '10^x'],
    ['Simplify (x^(1/2) - 2)/x^(1/3)', 'x^(1/6) − 2/x^(1/3)'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('named forms of the result', () => {
  it.each([
    ['Write (x^2 + 1)/x as a sum', 'x + 1/x'],
    ['Use the distributive law to multiply: (2/t^2)(3t^3 - t^2/8)', '6t − 1/4'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  it.each([
    'Write 2x + 3 as a monomial',
    'Write √2 + √3 as a single radical',
    'Write (x + 1)^3 in the form ax + b',
    'Simplify only the denominator: x/(2x + 4x)',
  ])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

import { describe, expect, it } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

const LEARNER = { grade: '10' } as const;

function getAnswerText(text: string): string {
  return getSolution(text, LEARNER).answer.text;
}

describe('an assumption of positive expressions', () => {
  it.each([
    ['sqrt((x-5)^2)', 'x − 5'],
    ['sqrt(x^2-10x+25)', 'x − 5'],
    ['sqrt(9(2-x)^2)', '3(2 − x)'],
    ['sqrt((x-5)^2) + 5', 'x'],
  ])('removes the absolute value from %s', (expression, expected) => {
    expect(getAnswerText(`Simplify ${expression}. Assume all expressions are positive.`)).toBe(
      expected,
    );
  });

  it('does not choose the sign of a base that the problem does not show', () => {
    const text = 'Simplify sqrt(25-10x+x^2). Assume all expressions are positive.';
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });

  it('is not implied by positive variables', () => {
    expect(getAnswerText('Simplify sqrt((x-5)^2). Assume all variables are positive.')).toBe(
      '|x − 5|',
    );
  });
});

describe('numeric powers', () => {
  it.each([
    ['Expand (5×11)^6', '5⁶ · 11⁶'],
    ['Write 2^5 × 7^-3 with no negative exponent', '2⁵/7³'],
    ['Write with positive exponents: 4^-3', '1/4³'],
    ['Use the quotient rule to rewrite 6^7/6^4', '6³'],
    ['Multiply 10^2 × 10^6. Write the answer using exponents.', '10⁸'],
    ['Simplify 7^4 * 7^3 * 7^x', '7^(7 + x)'],
  ])('stay powers in: %s', (text, expected) => {
    expect(getAnswerText(text)).toBe(expected);
  });

  it('are evaluated on request', () => {
    expect(getAnswerText('Express 4^-3 with a positive exponent and then evaluate')).toBe('1/64');
  });
});

describe('one part of a result', () => {
  it('omits the remainder from a requested quotient', () => {
    expect(getAnswerText('What is the quotient when x^2 + 3 is divided by x - 1?')).toBe('x + 1');
  });

  it.each([
    'Find the real part of the reciprocal of 2 + i',
    'Find the rationalizing factor of 3 + sqrt(5)',
    'Find the quadratic factor of x^3 - 8',
    'Find the binomial coefficient of the 3rd term of (x + 3)^5',
  ])('is not replaced by another result: %s', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

describe('a form that the result lacks', () => {
  it.each([
    'Write 3^4 × 5^4 as a single power',
    'Simplify (x^3)^-2. Leave negative exponents.',
    'Evaluate x^2 for x = 0.3. Write as a fraction.',
    'Evaluate x/4 for x = 9. Write as a mixed number.',
    'Evaluate 3^x for x = 4. Leave in exponential form.',
    'Expand (x + 1)(x + 5)/(x + 2)',
    'Use the distributive law to rewrite 10x - 15x^2',
  ])('makes the request unsupported: %s', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

describe('the last term of a perfect square', () => {
  it.each([
    ['25x^2 + 20x + ___', '4; (5x + 2)²'],
    ['4x^2 - 12xy + ___', '9y²; (2x − 3y)²'],
  ])('is found in %s', (trinomial, expected) => {
    const text = `Fill in the missing term to create a perfect square, and factor. ${trinomial}`;
    expect(getAnswerText(text)).toBe(expected);
  });
});

it.each(['Simplify 4^(1/3) × 8^(-1/2)/2^(-5/6)', 'Simplify (x + √x)/(x + 1/√x)'])(
  'a simplification that the rules cannot finish is unsupported: %s',
  (text) => {
    expect(getSolveResult(text, { grade: '10' }).status).toBe('unsupported');
  },
);

import { describe, expect, it } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

const LEARNER = { grade: '11' } as const;

describe('named notations', () => {
  it.each([
    ['Write using exponents: 2·2·2·9·9', '2³ · 9²'],
    ['Write with a single exponent: 6^2 * 6^9', '6¹¹'],
    ['Write with fractional exponents: y^2 √y', 'y^(5/2)'],
    ['Write in radical notation and evaluate: 81^(1/4)', '3'],
    ['Write so that no denominator appears: 6x/(2x^4y)', '3x⁻³y⁻¹'],
    ['Square the binomial x + 5', 'x² + 10x + 25'],
    ['Write in expanded form: -3^2', '−3 · 3'],
  ])('writes: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});

describe('roots and complex numbers', () => {
  it.each([
    ['Name both square roots of 49', '7, −7'],
    ['Between which two consecutive integers does ∛30 lie?', '3 < ∛30 < 4'],
    ['Simplify |-5x|', '5|x|'],
    ['Find the conjugate of 7 - 4i', '7 + 4i'],
    ['Find the absolute value of the complex number 6 - 8i', '10'],
    ['Find the real and imaginary parts of (2 + i)^2', '3, 4'],
  ])('finds: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});

describe('logarithms', () => {
  it.each([
    ['Simplify e^(3 ln 2)', '8'],
    ['Simplify log_2(8^(x + 1))', '3x + 3'],
    ['Simplify log 49/log 7', '2'],
    ['Expand ln((x^2 - 1)/x)', 'ln(x − 1) + ln(x + 1) − ln(x)'],
    ['Given log_b(2) = 0.5 and log_b(5) = 1.2, find log_b(20)', '2.2'],
    ['If log(x) = a and log(y) = b, write log(10x^3/y) in terms of a and b', '1 + 3a − b'],
    ['Estimate log(4500) between two integers', '3 < log(4500) < 4'],
  ])('finds: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});

describe('evaluating lists', () => {
  it.each([
    ['Evaluate x^2 - 1 for x = -1, 3', 'x = −1: 0; x = 3: 8'],
    ['Given z = 1 + i and w = 2i, find z + w and zw', 'z + w = 1 + 3i; zw = −2 + 2i'],
    ['Evaluate ln(x) + 1 when x = 2', 'ln(2) + 1 ≈ 1.6931'],
  ])('finds: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['If x = -3, find the absolute value of 2x'])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

describe('powers and the order of terms', () => {
  it.each([
    ['Square each monomial. (5t^3)^2', '25t⁶'],
    ['Write as a power function: f(x) = 4/x^3', '4x⁻³'],
    ['Write 1/sqrt(x) in the form x^n', 'x^(−1/2)'],
    ['Write in descending order: 5 + 2x', '2x + 5'],
    ['Write in ascending order: 3 - x^2 + 2x', '3 + 2x − x²'],
    ['Evaluate 2α + β where α = 3 and β = 4', '10'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['Write 3/x in the form x^n', 'Write as a power function: y = x + 1'])(
    'leaves %s unsupported',
    (text) => {
      expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
    },
  );
});

describe('numbers as powers', () => {
  it.each([
    ['Write as a single power: (5^2 * 5^-1)/(5^3 √5)', '5^(−5/2)'],
    ['Write with a single exponent: 2^3 * 4^2', '2⁷'],
    ['Write in exponential notation: 243', '3⁵'],
    ['Simplify each expression with exponents: 4^3', '64'],
    ['Write 8^x as a power of 2', '2^(3x)'],
    ['Write 0.001 as a power of 10', '10⁻³'],
    ['Use negative exponents to rewrite with no denominator: 7^3/11^4', '7³ · 11⁻⁴'],
    ['Write as a sum of power functions: (x^2 + 3x)/√x', 'x^(3/2) + 3x^(1/2)'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['Write 12 as a power of 2'])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

describe('the bases of a numeric power', () => {
  it.each([
    ['Write 4^3 × 4^2 / 4 with a single exponent', '4⁴'],
    ['Write (4^3 × 4^2)/4 with a single exponent', '4⁴'],
    ['Simplify and write in exponential form: 10^3 × 10^2 × 3', '10⁵ · 3'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['Write 45000 in exponential notation'])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

describe('a value asked for as a power', () => {
  it.each([['Calculate 2^3 × 2^4. Give your answer in index form.', '2⁷']])(
    'answers: %s',
    (text, expected) => {
      expect(getSolution(text, LEARNER).answer.text).toBe(expected);
    },
  );
});

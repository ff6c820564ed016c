import { expect, test } from 'vitest';
import { getSolution, getSolveResult, getStepTitles } from './solver-helpers';

const COLLEGE = { grade: 'college' } as const;

test.each([
  ['∫ x e^x dx. Use a CAS to check your answer.', ['x*e^x - e^x']],
  ['Solve log_2(x) = 5. Then graph both sides to confirm the solution.', ['32']],
  ['Solve 2^x = -8. If there is no solution, write no solution.', []],
  ['Solve e^x/(2 + e^x) = 1/2', ['log(2)']],
  ['Solve 60/(1 + e^x) = 10', ['log(5)']],
  ['Use a graphing calculator to evaluate sin 40°', ['0.6428']],
  ['Let f(x) = 3(1.1)^x. Evaluate f(2) with a calculator. Round to one decimal place.', ['3.6']],
  ['Rewrite 2^5 = 32 as an equivalent logarithmic equation.', ['log(32, 2) == 5']],
  ['Write in logarithmic form: sqrt(49) = 7', ['log(7, 49) == 1/2']],
  ['Solve over the complex number system: x^2 + 9 = 0', ['-3*i', '3*i']],
  ['Find the x- and y-intercepts of f(x) = |x - 2| - 5', ['-3', '7', '-3']],
  ['Find the x-intercepts of f(x) = |x - 2| + 5', []],
  ['Find the t-intercepts of h(t) = t^3 - 9t', ['-3', '0', '3']],
  ['Find the equation of the line with x-intercept 2 and y-intercept 8', ['-4*x + 8']],
  ['Find the equation of a tangent line to y = x^2 at x = 3', ['6*x - 9']],
  ['Find dy/dx if y = u^4 and u = 3x + 1', ['12*(3*x + 1)^3']],
  ['Find the derivative of f(x) = x^3 at x = a', ['3*a^2']],
  ['Use the definition to find the second derivative of x^3', ['6*x']],
  ['∫ 1/(x - 4) dx, x > 4', ['log(abs(x - 4))']],
  ['∫ (2 sin x - 2 cos x)/(sin x + cos x) dx', ['-2*log(abs(sin(x) + cos(x)))']],
  ['Decompose into partial fractions: (5x + 1)/(x^2 - 1)', ['3/(x - 1) + 2/(x + 1)']],
  ['Write as partial fractions: (3x^2 + x + 2)/(x^3 + x)', ['2/x + (x + 1)/(x^2 + 1)']],
  ['Use determinant notation to find a × b, where a = <1,2,0> and b = <0,1,3>', ['[6, -3, 1]']],
  ['∫_(-1)^1 (x^2 + x)/x dx', ['2']],
  ['∫_0^2 x dx, x > 0', ['2']],
])('solves "%s"', (text, expected) => {
  expect(getSolution(text, COLLEGE).answer.values).toEqual(expected);
});

test.each(['∫_(-1)^(1) 1/x^2 dx', '∫_(-1)^(1) x/(x^2 - 1/4) dx'])(
  '%s diverges at a pole between its bounds',
  (text) => {
    expect(getSolution(text, COLLEGE).answer.text).toMatch(/diverges/i);
  },
);

test('the power rule names the value that a variable exponent must not have', () => {
  expect(getSolution('∫ x^n dx', COLLEGE).steps[0]?.narration).toContain('n + 1 is not 0');
});

test('logarithmic differentiation of a product starts with the logarithm', () => {
  const text = 'Use logarithmic differentiation to find dy/dx. y = x^2 (x + 1)^3';
  expect(getStepTitles(text, COLLEGE)[0]).toBe('Differentiate the logarithm');
});

test.each([
  '∫_(-2)^3 x dx, x > 0',
  'Find dy/dx if y = x^2 and u = 3x',
  'Decompose into partial fractions: 1/(x^2 + 1)',
  'Find the t-intercepts of h(t) = x^2 - 4',
])('leaves "%s" unsupported', (text) => {
  expect(getSolveResult(text, COLLEGE).status).toBe('unsupported');
});

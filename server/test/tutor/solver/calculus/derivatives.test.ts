import fc from 'fast-check';
import { derivative, evaluate } from 'mathjs';
import { expect, test } from 'vitest';
import { formatText } from '../../../../src/tutor/math/format-text';
import * as rules from '../../../../src/tutor/solver/calculus/derivatives/rules';
import {
  getAnswerValues,
  getSolution,
  getSolveResult,
  getStepTitles,
  parseText,
} from '../solver-helpers';
import { arbitraryFunction, convertToMathjs } from './arbitrary-function';

test.each([
  ['differentiateConstant', 'π', '0'],
  ['differentiateVariable', 'x', '1'],
  ['differentiateLinear', '3x + 1', '3'],
  ['applySumRule', 'x^2 - x', 'd/dx(x²) − d/dx(x)'],
  ['applyConstantMultipleRule', '-3x^2', '−3 d/dx(x²)'],
  ['applyProductRule', 'x sin(x)', 'sin(x) · d/dx(x) + x · d/dx(sin(x))'],
  ['applyQuotientRule', 'sin(x)/x', '(x · d/dx(sin(x)) − sin(x) · d/dx(x))/x²'],
  ['rewriteAsPower', '1/sqrt(x)', 'd/dx(x^(−1/2))'],
  ['rewriteWithBaseE', 'x^x', 'd/dx(e^(x ln(x)))'],
  ['changeLogarithmBase', 'log_x(2)', 'd/dx(ln(2)/ln(x))'],
  ['differentiateFunction', 'x^5', '5x⁴'],
  ['differentiateFunction', '2^x', '2^x ln(2)'],
  ['differentiateFunction', 'cos(x^2)', '−sin(x²) · d/dx(x²)'],
  ['applyFundamentalTheorem', '∫_1^x sin(t) dt', 'sin(x)'],
])('%s turns the derivative of %s into %s', (ruleName, operand, expected) => {
  expect(formatText(rules[ruleName](parseText(operand), 'x').result)).toBe(expected);
});

test.each([
  ['d/dx (x^2 sin x)', '2x sin(x) + x² cos(x)'],
  ["Find f'(x) if f(x) = ln(3x^2+1)", '6x/(3x² + 1)'],
  ['y = (3x+1)/(4x-3), find dy/dx', '−13/(4x − 3)²'],
  ['Differentiate 5/x^2', '−10/x³'],
  ['derivative of 3t^2 + sin t with respect to t', '6t + cos(t)'],
  ['d/dx sec^-1(x)', '1/(√(x² − 1) |x|)'],
  ['d/dx tanh(3x)', '3 sech²(3x)'],
  ['d/dx sinh^-1(2x)', '2/√(4x² + 1)'],
  ['Find the derivative of f(x) = x^2 at the point x = 3', '6'],
  ['d/dx arctan(1/x)', '−1/(x² + 1)'],
  ['Find the second derivative of sin(2x)', '−4 sin(2x)'],
  ['d^2/dx^2 (x^5)', '20x³'],
  ["f(x) = x^3, find f'(2)", '12'],
  ['Find the slope of the tangent line to y = x^2 at x = 3', '6'],
  ['Find the equation of the tangent line to f(x) = x^2 + 1 at (1, 2)', 'y = 2x'],
  ["Use the definition of the derivative to find f'(x). f(x) = 1/x", '−1/x²'],
  ["f(x) = x^3, find f'(x) and f''(x)", "f' = 3x²; f'' = 6x"],
  ['Find the first three derivatives of y = e^(2x)', "y' = 2e^(2x); y'' = 4e^(2x); y''' = 8e^(2x)"],
  ['Find the 43rd derivative of cos x', 'sin(x)'],
  ['In 3-9, find the derivative of y = f(t) = 6 - t^2', '−2t'],
  ['Differentiate x(y) = y^3 + 2y', '3y² + 2'],
  ['Differentiate f(x) = A sin(ω x) for all x (A, ω are constants)', 'Aω cos(xω)'],
  ['Find the 20th derivative of x^3 + x', '0'],
  ['d/dx ∫_x^(x^2) dt/t', '1/x'],
  ["(x^3 + sin x)'", '3x² + cos(x)'],
  ['Use logarithmic differentiation to differentiate y = x^x', 'x^x ln(x) + x^x'],
  ['Differentiate from first principles: f(x) = 2x + sqrt(x)', '2 + 1/(2√x)'],
  ['Find the differential of y = x^3', '3x² · dx'],
  ['Find the differential of y = x^3 when x = 2 and dx = 0.01', '0.12'],
  ["If f(1) = 2 and f'(1) = 5, find h'(1) where h(x) = x^2 f(x)", '9'],
  ["h(x) = f(g(x)), g(1) = 3, g'(1) = 2, f'(3) = -4. Find h'(1)", '−8'],
  ['Halla la derivada de f(x) = x^3 + 2x', '3x² + 2'],
  ['求函数 f(x)=x^3 在 x=2 处的导数', '12'],
  ['x के सापेक्ष x^3 का अवकलन कीजिए', '3x²'],
])('%s gives %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ text: expected, verification: 'verified' });
});

test('the slope of an inverse is the reciprocal at the matching point', () => {
  expect(getAnswerValues("If f(2) = 7, f'(2) = 5 and f'(7) = 3, find (f^(-1))'(7)")).toEqual([
    '1/5',
  ]);
});

test('uses the rule that the problem names', () => {
  expect(getStepTitles('Use the quotient rule to differentiate 3/x')[0]).toBe(
    'Use the quotient rule',
  );
});

test('draws the tangent line with the curve', () => {
  const { diagram } = getSolution('tangent line to y = x^2 at x = 1').steps.at(-1);
  expect(diagram.curves.map(({ label }) => label)).toEqual(['y = x²', 'y = 2x − 1']);
});

test.each([
  'dy/dx = 2x',
  'y = x dy/dx',
  'd/dx (x y)',
  'd/dx(x^2) + 3',
  'y = x^2, find dy/dt',
  "f(x) = x^2, find g'(x)",
  'derivative of |x| at x = 0',
  'tangent line to y = x^2 at (1, 5)',
  'Use the product rule to differentiate sin(x)',
  'Find where the derivative of x^2 is zero',
  'Find the derivative of the derivative of x^3',
  'Find the derivative of the inverse of f(x) = x^3 + x at x = 2',
  'Find the derivative of the logarithm of x^2 + 1',
  'Find the logarithmic derivative of x^2',
  "If x^2 + y^2 = 5, find y' at the points where y = 1",
  'The derivative of f is 2x. Find f',
  'Find the tangent lines to y = x^3 through the point (1, 1)',
  "Find y' if y = x^2 and x = 3t",
  'dy/dt + 2t y = e^t',
  "y' y = x",
  'Find the tangent line to r = 2 + sin θ at θ = π/6',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('agrees with mathjs on random functions', () => {
  const property = fc.property(arbitraryFunction, (text) => {
    const scope = { x: 0.7 };
    const expected = derivative(convertToMathjs(text), 'x').evaluate(scope);
    fc.pre(typeof evaluate(convertToMathjs(text), scope) === 'number' && Math.abs(expected) < 1e6);
    expect(evaluate(getAnswerValues(`differentiate ${text}`)[0], scope)).toBeCloseTo(expected, 5);
  });
  fc.assert(property, { seed: 5, numRuns: 100 });
});

import { expect, test } from 'vitest';
import { getSolveResult } from '../solver-helpers';

test.each([
  ['Differentiate r = b sin 3θ', '3b cos(3θ)'],
  ['Differentiate y = kt^3 + c', '3kt²'],
  ['Find dP/dV if P = k/V', '−k/V²'],
  ["Find f'(c) if f(x) = x^3, c = 2", '12'],
  ["Let f(x) = x^2 and g(x) = 3x. Find (f∘g)'(1)", '18'],
  ['Let q(t) = t^3. Find the rate of change of q at t = 2', '12'],
  ['Find the rate of change of the volume V = s^3 with respect to s when s = 2', '12'],
  ["Find f'(x) and evaluate it at x = 2. f(x) = x^3", "f' = 3x²; f'(2) = 12"],
  ['At what rate is y = x^3 changing when x = 1?', '3'],
  ['What happens to (2x + 1)/x as x -> ∞?', '2'],
  ["Find an antiderivative F with F'(x) = f(x) and F(0) = 1. f(x) = 4x", 'F(x) = 2x² + 1'],
  ['Find dy if y = x^3', '3x² · dx'],
  ['Evaluate by differentiation: lim_(x->0) (e^(2x) - 1)/x', '2'],
  ['Use the identity sin^2 x + cos^2 x = 1 to evaluate ∫_0^(π/2) cos^3 x dx', '2/3'],
  ['Differentiate x^4. Throughout, name the rules you use. No need to simplify.', '4x³'],
  ["Find lim_(x->0) sin(5x)/x. If you use L'Hôpital's rule, indicate where.", '5'],
])('%s gives %s', (text, expected) => {
  expect(getSolveResult(text)).toMatchObject({ solution: { answer: { text: expected } } });
});

test.each([
  'Find the second differential of y = x^3',
  'Differentiate w = st^2',
  "Find L(2) and L'(2)",
  'Use sin x = cos x to evaluate ∫ sin x dx',
  'Differentiate x^4. Also, be sure to find the second derivative.',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

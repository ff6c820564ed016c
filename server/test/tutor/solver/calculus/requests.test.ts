import { expect, test } from 'vitest';
import { getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

const COLLEGE = { grade: 'college' } as const;

test.each([
  ['Find the differential coefficient of x^4', '4x³'],

  ['Rationalize the numerator to evaluate lim_(x->0) (sqrt(x + 4) - 2)/x', '1/4'],
  ['What value does (x^2 - 1)/(x - 1) approach as x tends to 1?', '2'],
  ['Use the fact that lim_(t->0) sin(t)/t = 1 to find lim_(x->0) sin(2x)/x', '2'],
  ['lim_(x->∞) x cos x', 'The limit does not exist'],
  ["Find f'(0) and f'(2) if f(x) = x^3", "f'(0) = 0; f'(2) = 12"],
  ["If f(x) = x^2, g(x) = sin x and h(x) = f(x)g(x), find h'(x)", '2x sin(x) + x² cos(x)'],
  ['If w = v^2, v = 3u and u = x^2, find dw/dx', '36x³'],
  ['Differentiate and factor your answer: x^2 (x - 3)^2', '2x(2x − 3)(x − 3)'],
  ['Differentiate (x^3 + 1)/x without using the quotient rule', '2x − 1/x²'],
  ['Differentiate h(ρ) = ρ^3', '3ρ²'],
  ['Find dy/dx in terms of t if x = t^2, y = t^4', '2t²'],
  ['Find the derivative of 9th order of x^10', '3628800x'],
  ['lim_(x->∞) sqrt(x + 9e^(2x))/(e^x + x)', '3'],
  ['d/dx log_x(2)', '−ln(2)/(x(ln(x))²)'],
  ['∫ x(x - 3)^2 dx', 'x⁴/4 − 2x³ + 9x²/2 + C'],
  ['∫ (c x + d) dx', 'cx²/2 + dx + C'],
  ['∫ 1/(x (a + b x)) dx', '(ln(|x|) − ln(|bx + a|))/a + C'],
  ['∫ (cos x + cos x cot^2 x) sin^2 x dx', 'sin(x) + C'],
  ['Differentiate the function. The more you drill, the more routine derivatives feel. x^2', '2x'],
  ['lim_(x->∞) (e^x - x^3)/(e^x + x)', '1'],
  ['lim_(x->-∞) (x + 1)^2001', '−∞'],
  ["Find lim_(x->0) (1 - cos 2x)/x^2 without L'Hopital's rule", '2'],
  ["Given f'(x) = 3x^2 + 2x, find f''(x)", '6x + 2'],
  ['lim_(x->0) (x - sin x)/(arcsin x - x)', '1'],
  ['lim_(x->∞) 2sqrt(x) - ln x', '∞'],
  ['Find both one-sided limits of |x|/x at x = 0', 'From the left: −1; From the right: 1'],
  ['Find the stationary points of y = x^3 - 12x', '(−2, 16), (2, −16)'],
  ['Differentiate x^4 twice', '12x²'],
  ['First simplify, then find the second derivative of x^3', '6x'],
  ['For some constants a and b, differentiate (x - a)(x + b)', '2x + b − a'],
  ['Find the slope of y = x^3 at x = 2', '12'],
  ['Find the tangent line to y = x^2 at x = a', 'y = 2ax − a²'],
  ['Differentiate 3cos(2x + 1) from first principles', '−6 sin(2x + 1)'],
  ["Assume y is a function of x. Find y' if x^2 + y^2 = 9", '−x/y'],
  ['Find lim_(x->0) 1/x from below', '−∞'],
  ['Find the right-hand limit of 1/x as x approaches 0', '∞'],
  ['lim_(x->0) sin(a x)/sin(b x), a, b ≠ 0', 'a/b'],
  ['Evaluate the limit by multiplying by the conjugate. lim_(x->9) (sqrt(x) - 3)/(x - 9)', '1/6'],
  ['If lim_(x->2) f(x) = 5, lim_(x->4) f(x) = 1 and f(2) = 7, find lim_(x->2) 3f(x)', '15'],
  ['Find the limit of the sequence a_n = n^2', 'The sequence diverges (∞)'],
  ['Find y if dy/dx = 3x^2 and y = 2 when x = 1', 'y(x) = x³ + 1'],
  ['Find the area above y = x^2 and below y = 4', '32/3'],
  ['∫ (4x + 6)(x^2 + 3x - 1)^5 dx', '(x² + 3x − 1)⁶/3 + C'],
  ['∫ (x - 1)/(x + 1) dx, u = x + 1', 'x − 2 ln(|x + 1|) + C'],
  ['∫ 1/(x^2 + x + 1) dx', '2√3 arctan(√3 (2x + 1)/3)/3 + C'],
  ['∫ e^x (1/x - 1/x^2) dx', 'e^x/x + C'],
  ['∫ 1/(1 + tan x) dx', 'ln(|tan(x) + 1|)/2 − ln(tan²(x) + 1)/4 + x/2 + C'],
])('%s gives %s', (text, expected) => {
  expect(getSolution(text, COLLEGE).answer.text).toBe(expected);
});

test.each([
  'Graph the derivative of x^2',
  'Differentiate sqrt(x). Write the answer with rational exponents.',
  'Integrate 1/x from 2 to 6. Write the answer as a single logarithm.',
  'Integrate x(x + 1). Give your answer in factored form.',
  'Integrate x^2 from 0 to 2. Give your answer as a percentage.',
  'Integrate x^2. The curve passes through the origin.',
  'Integrate x e^x. Do not use integration by parts.',
  'Differentiate x^3. The result is negated.',
  'Differentiate sin x. Note that x is in degrees.',
  'Differentiate x^3. You will also need the second derivative.',
  'Find the tangent to y = x^2 at x = 3. Give your answer in point-slope form.',
  'Find dy/dx in terms of x if x = t^2, y = t^4',
  'Find dy/dx in terms of y if y = e^(2x)',
  "Given y' = x y, find y''",
  'Differentiate the function. The angle is measured in degrees. sin x',
  'Differentiate the function. You should then square the result. x^2',
  'Find the numerator of the derivative of x/(x + 1)',
  'Use the second derivative to study f(x) = x^3',
  'Where is the derivative of sqrt(x) defined?',
  'Identify the indeterminate form: lim_(x->0) sin(x)/x',
  'Differentiate x^2 and multiply by the conjugate',
  'Differentiate x sin x without using the product rule',
  'Find the x-coordinate of the tangent line to y = x^2 at x = 1',
  'Identify the method for ∫ x e^x dx',
  'Use the first derivative test on f(x) = x^3 - 3x',
  'Use the definition of the integral to evaluate ∫_0^1 x dx',
  'Find the area above the x-axis bounded by y = x^3 - x',
  'Find lim_(x->0^+) 1/x from the left',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text, COLLEGE).status).toBe('unsupported');
});

test('a derivative of 6 nested logarithms is unsupported', () => {
  const text = `d/dx ${'ln('.repeat(6)}x${')'.repeat(6)}`;
  expect(getSolveResult(text, COLLEGE).status).toBe('unsupported');
});

test.each(['∫_1^x 1/t^2 dt', '∫_1^2 1/(x (x - k)) dx'])('%s states its condition', (text) => {
  expect(getStepTitles(text, COLLEGE)).toContain('Note the condition');
});

test('a derivative stays unsimplified on request', () => {
  const { answer } = getSolution('Differentiate (x^2 + 1)(x^3 - 2). Do not simplify.', COLLEGE);
  expect(answer.text).toBe('(x³ − 2) · (2x + 0) + (x² + 1) · (3x² − 0)');
});

test.each([
  'Use substitution to evaluate ∫ x e^x dx',
  'Use partial fractions to evaluate ∫_0^1 x e^x dx',
  'Use integration by parts to evaluate ∫ 2x cos(x^2) dx',
])('%s notes that the steps use another method', (text) => {
  expect(getStepTitles(text, COLLEGE)).toContain('Note the method');
});

test.each([
  'Use substitution to evaluate ∫_0^1 2x cos(x^2) dx',
  'Use integration by parts to evaluate ∫ x e^x dx',
])('%s has no note about the method', (text) => {
  expect(getStepTitles(text, COLLEGE)).not.toContain('Note the method');
});

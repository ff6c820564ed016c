import fc from 'fast-check';
import { derivative, evaluate } from 'mathjs';
import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

test.each([
  ['∫ sqrt(x) dx', 'Use the power rule', '2x^(3/2)/3 + C'],
  ['∫ sec^2 x dx', 'Use a standard integral', 'tan(x) + C'],
  ['∫ dx/(x^2 + 2x + 5)', 'Complete the square', 'arctan(x/2 + 1/2)/2 + C'],
  ['∫ (x^2 + 1)/x dx', 'Rewrite the integrand', 'x²/2 + ln(|x|) + C'],
  ['∫ 2x(x^2+1)^3 dx', 'Choose a substitution', '(x² + 1)⁴/4 + C'],
  ['∫ dx/(x sqrt(x-1))', 'Substitute for the root', '2 arctan(√(x − 1)) + C'],
  ['∫ x e^x dx', 'Choose the parts', 'xe^x − e^x + C'],
  ['∫ e^x sin x dx', 'Solve for the integral', 'e^x sin(x)/2 − e^x cos(x)/2 + C'],
  ['∫ x^2/(x^2+1) dx', 'Divide the polynomials', 'x − arctan(x) + C'],
  ['∫ 1/(x^2-1) dx', 'Split into partial fractions', 'ln(|x − 1|)/2 − ln(|x + 1|)/2 + C'],
  ['∫ (2x+3)/(x^2+4) dx', 'Split the numerator', 'ln(x² + 4) + 3 arctan(x/2)/2 + C'],
  ['∫ sin^3 x dx', 'Use a Pythagorean identity', '−cos(x) + cos³(x)/3 + C'],
  ['∫ cos^2 x dx', 'Lower the power', 'x/2 + sin(2x)/4 + C'],
  ['∫ sin(3x) cos(x) dx', 'Turn the product into a sum', '−cos(4x)/8 − cos(2x)/4 + C'],
  [
    '∫ sec^5 x dx',
    'Use the reduction formula',
    'sec³(x) tan(x)/4 + 3 sec(x) tan(x)/8 + 3 ln(|sec(x) + tan(x)|)/8 + C',
  ],
  ['∫ 2^x * 5^x dx', 'Write one exponential', '10^x/ln(10) + C'],
  ['∫ cos x/(2 - cos^2 x + 2 sin x) dx', 'Use a Pythagorean identity', '−1/(sin(x) + 1) + C'],
  ['∫ 1/cos(x)^4 dx', 'Simplify the ratios', 'tan(x) + tan³(x)/3 + C'],
  ['∫ x sin(x) cos(x) dx', 'Join the sine and the cosine', '−x cos(2x)/4 + sin(2x)/8 + C'],
  ['∫ sin(2x)/sin(x) dx', 'Use a double-angle identity', '2 sin(x) + C'],
  ['∫ 1/(1 - sin x) dx', 'Multiply by the conjugate', 'tan(x) + sec(x) + C'],
  ['∫ 1/(5 + 3 cos x) dx', 'Substitute a tangent', 'arctan(tan(x/2)/2)/2 + C'],
  ['∫ e^x sinh x dx', 'Write it with exponentials', 'e^(2x)/4 − x/2 + C'],
  [
    '∫ x^2/sqrt(9 - x^2) dx',
    'Choose a trigonometric substitution',
    '9 arcsin(x/3)/2 − x√(9 − x²)/2 + C',
  ],
  ['∫ 1/(x^2 sqrt(x^2 + 25)) dx', 'Choose a trigonometric substitution', '−√(x² + 25)/(25x) + C'],
  ['∫ 1/(x^2 sqrt(x^2 - 4)) dx', 'Choose a trigonometric substitution', '√(x² − 4)/(4x) + C'],
  ['∫ 1/(x^2 + a^2) dx', 'Use a standard integral with squares', 'arctan(x/a)/a + C'],
  ['∫ 1/(e^x + e^(-x)) dx', 'Write one simple fraction', 'arctan(e^x) + C'],
  ['integral from 0 to 2 of 3x^2 + 1 dx', 'Put in the bounds', '10'],
  ['∫_1^∞ 1/(x(x+1)) dx', 'Use a limit at the bound', 'ln(2)'],
])('%s has the step "%s" and gives %s', (text, title, expected) => {
  expect(getStepTitles(text)).toContain(title);
  expect(getSolution(text).answer).toMatchObject({ text: expected, verification: 'verified' });
});

test.each([
  ['Find the antiderivative of f(x) = 3x^2', ['x^3']],
  [String.raw`\int_0^{\pi} \sin x \, dx`, ['2']],
  ['Find the function whose derivative is 2x', ['x^2']],
  ['Some integrals look hard. Evaluate ∫ 2x dx.', ['x^2']],
  ['∫_2^0 x dx', ['-2']],
  ['∫_1^∞ 1/x dx', []],
  ['Calcula la integral de x^2 de 0 a 3', ['9']],
  ['求 x^2 从0到2的定积分', ['8/3']],
  ['2x का समाकलन कीजिए', ['x^2']],
])('%s has the values %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test.each([
  ['Use integration by parts: ∫ x sqrt(x+1) dx', 'Choose the parts'],
  ['Use substitution to find ∫ x(x^2+1) dx', 'Choose a substitution'],
  ['∫ cos^5 x dx; u = sin x', 'Use a Pythagorean identity'],
  ['∫ (x^2 + 2x)(x^3 + 3x^2)^4 dx; u = x^3 + 3x^2', 'Choose a substitution'],
  ['∫ (x+1)^2 dx; u = x + 1', 'Choose a substitution'],
  ['Use trigonometric substitution: ∫ sqrt(16 - x^2) dx', 'Choose a trigonometric substitution'],
  ['∫ x/sqrt(x^2 + 9) dx, x = 3 tan θ', 'Choose a trigonometric substitution'],
  [
    'Calcula por sustitución trigonométrica ∫ 1/(1 + x^2) dx',
    'Choose a trigonometric substitution',
  ],
])('%s starts with the method that it names', (text, expected) => {
  expect(getStepTitles(text)[0]).toBe(expected);
});

test('shades the area between the bounds', () => {
  const { diagram } = getSolution('∫_1^3 x^2 dx').steps.find((step) => step.diagram);
  expect(diagram.shadedArea).toEqual({ from: 1, to: 3 });
});

test.each([
  '∫_(-2)^(-1) sqrt(x) dx',
  '∫ e^(x^2) dx',
  '∫ x dx + 3',
  'Angles are in degrees. This is important. Evaluate ∫ sin x dx.',
  '∫_0^2 [x] dx',
  'Find the function whose integral is x^2',
  '∫ x dx, x > 2 ∫ sin x dx',
  'Integrate x^2 for 0 ≤ t < x ≤ 1',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('mathjs differentiates each antiderivative back to its integrand', () => {
  const shapes = fc.constantFrom(
    'x * sin(L)',
    'x^2 * exp(L)',
    'x * (L)^3',
    'x/(L)',
    '1/(x * (L))',
    'cos(L)^2',
    'x * sqrt(L)',
    'sin(L)^3',
    'x^2/sqrt(x^2 + 2 * (L))',
    'sqrt(L)/x',
    '1/((L) * (x^2 + x + 1)^2)',
  );
  const arbitraryInteger = fc.integer({ min: 1, max: 6 });
  const property = fc.property(
    shapes,
    arbitraryInteger,
    arbitraryInteger,
    (shape, slope, intercept) => {
      const integrand = shape.replace('L', `${slope}x + ${intercept}`);
      const [antiderivative] = getAnswerValues(`∫ ${integrand} dx`);
      const scope = { x: 0.7 };
      expect(derivative(antiderivative, 'x', { simplify: false }).evaluate(scope)).toBeCloseTo(
        evaluate(integrand, scope),
        5,
      );
    },
  );
  fc.assert(property, { seed: 5, numRuns: 50 });
});

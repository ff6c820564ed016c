import fc from 'fast-check';
import { compile, evaluate } from 'mathjs';
import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['∫_(-1)^3 |x - 2| dx', '5'],
  ['∫_0^π |cos x| dx', '2'],
  ['∫_0^π sqrt(1 - sin^2 x) dx', '2'],
  ['∫_0^(2π) 1/(5 + 3 cos x) dx', 'π/2'],
  ['∫_(-2)^2 sin(x)/(3 + x^2) dx', '0'],
  ['∫_3^3 e^(x^2) dx', '0'],
  ['∫_2^x t^3 dt', 'x⁴/4 − 4'],
  ['∫_0^1 x dx + 3∫_1^2 x^2 dx', '15/2'],
  ['∫_1^4 dt/t - ∫_1^2 dt/t', 'ln(2)'],
  ['Does ∫_2^∞ 1/x^2 dx converge or diverge? If it converges, find the value.', 'Converges: 1/2'],
  ['Let f(x) = x^2 + 2. Find ∫_0^3 f(x) dx', '15'],
  ['f(x) = 2x if x < 1; 2 if x ≥ 1. Find ∫_0^3 f(x) dx', '5'],
  ['If ∫_0^5 f(x) dx = 9 and ∫_0^2 f(x) dx = 4, find ∫_5^2 (2f(x) + 1) dx', '−13'],
  ['Find the average value of f(x) = x^2 on [0, 3]', '3'],
  ['Halla el valor medio de f(x) = x^2 en [0, 3]', '3'],
  ['求 f(x) = x^2 在区间 [0, 3] 上的平均值', '3'],
  ['अंतराल [0, 3] पर f(x) = x^2 का औसत मान ज्ञात कीजिए', '3'],
  ['Find the area under y = x^2 from x = 0 to x = 3', '9'],
  ['Find the area of the region bounded by y = x^2 and y = 3x', '9/2'],
  ['Find the area enclosed by y = x^3 and y = 4x', '8'],
  ['Halla el área entre las curvas y = x^2 e y = 3x', '9/2'],
  ['求曲线 y = x^2 与直线 y = 3x 所围成的图形的面积', '9/2'],
  ['वक्रों y = x^2 और y = 3x के बीच का क्षेत्रफल ज्ञात कीजिए', '9/2'],
])('%s gives %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ text: expected, verification: 'verified' });
});

test('adds the parts on both sides of an integrable singularity', () => {
  expect(getAnswerValues('∫_(-1)^8 x^(-2/3) dx')).toEqual(['9']);
});

test.each([
  '∫_0^π sec^2 x dx',
  '∫_7^9 sec^2 x dx',
  '∫_(-2)^2 tan x dx',
  '∫_(-1)^1 1/x dx',
  '∫_0^∞ cos x dx',
])('%s diverges', (text) => {
  expect(getSolution(text).answer.text).toBe('The integral diverges');
});

test.each([
  '∫_(-2)^5 sqrt(x^2 - 1) dx',
  '∫_(-1)^1 cos(x)/x dx',
  'If ∫_0^2 f(x) dx = 4, find ∫_0^3 f(x) dx',
  'If ∫_0^2 f(x) dx = 4, find ∫_0^2 x f(x) dx',
  'Find the area bounded by y = x^3 and y = 4x (the part to the right of the y-axis)',
  'Find the area under y = x^3 from x = -1 to x = 1',
  'Find the area between y = sin x and y = cos x',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('agrees with the midpoint rule on integrands with corners', () => {
  const shapes = fc.constantFrom(
    'abs(x^2 - K)',
    'abs(sin(K * x))',
    'x * abs(x - K)',
    'abs(cos(K * x))',
    'abs(abs(x) - K)',
  );
  const [arbitraryConstant, arbitraryLower] = [
    fc.integer({ min: 1, max: 3 }),
    fc.integer({ min: -3, max: 1 }),
  ];
  const property = fc.property(
    shapes,
    arbitraryConstant,
    arbitraryLower,
    (shape, constant, lower) => {
      const integrand = shape.replace('K', String(constant));
      const compiled = compile(integrand);
      const heights = Array.from({ length: 800 }, (_item, index) =>
        compiled.evaluate({ x: lower + (index + 0.5) / 200 }),
      );
      const [value] = getAnswerValues(`∫_(${lower})^(${lower + 4}) ${integrand} dx`);
      expect(evaluate(value)).toBeCloseTo(heights.reduce((sum, height) => sum + height) / 200, 3);
    },
  );
  fc.assert(property, { seed: 5, numRuns: 25 });
});

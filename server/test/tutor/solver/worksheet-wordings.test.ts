import { expect, test } from 'vitest';
import { getAnswerValues, getSolveResult, getStepTitles } from './solver-helpers';

test.each([
  ['Use the order of operations to find the value: 6^2 - 5 · 4', ['16']],
  ['Add or subtract, as indicated, and simplify your result. 1/4 + 1/6', ['5/12']],
  ['Convert the fraction to a terminating decimal. 7/16', ['0.4375']],
  ['Write as a decimal. Round to the hundredths place. 2/7', ['0.29']],
  ['Find the absolute value of -13', ['13']],
  ['Find the square root of each fraction. 16/81', ['4/9']],
  ['Find the prime factorization of each whole number. 63', ['3^2*7']],
  ['Convert the following: 2.5 kg to g', ['2500']],
  ['Solve each two-step equation. 4n + 3 = 31', ['7']],
  ['What value of x makes the equation true? 6x = 42', ['7']],
  ['Solve, and write the answer in set notation. |x + 2| = 9', ['-11', '7']],
  ['Solve by extracting the roots. t^2 - 121 = 0', ['-11', '11']],
  ['Solve. Sketch the solution on a number line. x + 6 < 10', ['x < 4']],
  ['Write using only positive exponents. a^-4 b', ['b/(a^4)']],
  ['Find the missing side of the right triangle: a = 9, b = 12', ['15']],
  ['Use the Pythagorean theorem to find b. a = 8, c = 17', ['15']],
  ['Find the equation of the line parallel to the x-axis through (7, -2)', ['-2']],
  [String.raw`Find f^{(4)}(x), where f(x) = x^5`, ['120*x']],
  ['∫ (x + 3)(x^2 + 6x)^4 dx; u = x^2 + 6x', ['((x^2 + 6*x)^5)/10']],
  ['∫ x cos x dx; u = x, dv = cos x dx', ['x*sin(x) + cos(x)']],
  [String.raw`Dot product of \vec u = \langle 1,5\rangle, \vec v = \langle 2,3\rangle`, ['17']],
  ['Solve using an inverse matrix: x + y + z = 9; x - y = -1; x + 2z = 10', ['2', '3', '4']],
  ['Use the one-to-one property of logarithms to solve ln(4x) = ln(x + 9)', ['3']],
  ["Use Cramer's rule to solve the 2 × 2 system: x + y = 8; x - y = 2", ['5', '3']],
  ['lim_(x->0) 3x csc x', ['3']],
  ['Find the slope for the line tangent to y = x^3 at x = 2', ['12']],
  ['∫ x^{2}5^{x^{3}} dx', ['(5^(x^3))/(3*log(5))']],
  ['Use the zero product property to solve (x - 2)(x + 9) = 0', ['-9', '2']],
  ['Simplify using the properties of zero. 0.5 · 0', ['0']],
  [
    String.raw`Differentiate by the definition: \lim_{h\to 0}\frac{f(x+h)-f(x)}{h} f(x) = 7x`,
    ['7'],
  ],
  ['Solve using an inverse matrix: x + y = 4; 3x + 3y = 5', []],
  ['Solve 6 · 3^x + 5 = 3^x + 50', ['2']],
  ['Solve 8 + e^(3k) = 5e^(3k)', ['(log(2))/3']],
  ['Solve 4 · 5^x - 1 = 5^x - 10', []],
  ['Write in expanded form: 7^3', ['7*7*7']],
  ['Write as repeated multiplication: k^4', ['k*k*k*k']],
  ['Solve the system for x, y, and z. x + y + z = 6; x - y = 0; x - z = 0', ['2', '2', '2']],
  ['Find all complex roots (real and non-real). x^2 + 49 = 0', ['-7*i', '7*i']],
  ['Use the rational root theorem to find the real zeros: x^3 - 7x + 6', ['-3', '1', '2']],
  ['Find the side of a square with area 81 square units', ['9']],
  ['Leg a is 20 cm and leg b is 21 cm. Find the hypotenuse.', ['29']],
  [String.raw`Divide: \frac{12,600}{1,050}`, ['12']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test('a system is solved by the inverse matrix when the problem names that method', () => {
  expect(getStepTitles('Solve using an inverse matrix: x + 3y = 7; 2x - y = 0')).toContain(
    'Multiply B by the inverse',
  );
});

test.each([
  'Find the square root of the expression sqrt(y)',
  'Find the difference quotient of x^2 + 7',
  'Use the Pythagorean theorem to find a. a = 8, c = 17',
  '∫ x cos x dx; u = x, dv = sin x dx',
  'Differentiate ln(4x + 1)^3',
  'Calculate using k = 5',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('a power after the bracket of a logarithm is ambiguous', () => {
  expect(getSolveResult('log(x + 3)^2 = 2')).toEqual({
    status: 'invalid',
    reason: 'ambiguous_expression',
  });
});

import fc from 'fast-check';
import { evaluate } from 'mathjs';
import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

test.each([
  ['lim x->2 x^2 + 1', 'Substitute the value', ['5']],
  ['limit as x->3 of (x^2-9)/(x-3)', 'Factor the top and bottom', ['6']],
  ['lim_(x->4) (sqrt(x)-2)/(x-4)', 'Multiply by the conjugate', ['1/4']],
  ['lim x->1 (1/x - 1)/(x - 1)', 'Write one simple fraction', ['-1']],
  ['lim h->0 ((2+h)^2 - 4)/h', 'Simplify', ['4']],
  ['lim x->0 sin(3x)/x', 'Use the standard trigonometric limit', ['3']],
  ['lim x->0 (e^x-1-x)/x^2', "Use L'Hôpital's rule", ['1/2']],
  ["lim x->3 (x^2-9)/(x-3) using L'Hopital's rule", "Use L'Hôpital's rule", ['6']],
  ['lim x->-∞ sqrt(4x^2+1)/(x+2)', 'Divide by the highest power', ['-2']],
  ['lim x->∞ x/(x^2+1)', 'Factor out the highest powers', ['0']],
  ['lim x->∞ 2x - x^3', 'Factor out the highest power', ['-Infinity']],
  ['lim x->∞ ln(2x) - ln(x+1)', 'Combine the logarithms', ['log(2)']],
  ['lim x->0+ x ln x', 'Turn the product into a quotient', ['0']],
  ['lim x->∞ (1+1/x)^x', 'Write the power with base e', ['e']],
  ['lim x->0 x^2 sin(1/x)', 'Use the squeeze theorem', ['0']],
  ['limit of 1/(x-2) as x approaches 2 from the left', 'Check the signs', ['-Infinity']],
  ['limit of |x|/x as x approaches 0 from below', 'Remove the absolute value', ['-1']],
  ['If 2x - 1 ≤ f(x) ≤ x^2 for all x > 0, find lim_(x->1) f(x)', 'Use the squeeze theorem', ['1']],
  ['lim x->2 (x - 2) cos((x^2 - 4)/(x - 2)^2)', 'Use the squeeze theorem', ['0']],
  ['lim x->0+ sqrt(x^4 + 9x^2)/x', 'Take the root of a square', ['3']],
  ['lim x->∞ ln(x/(2x + 1)) + 1/x', 'Use the highest powers inside', ['-log(2)']],
  ['lim x->0 (cos(2x))^(1/x^2)', 'Write the power with base e', ['1/(e^2)']],
  ['lim x->0 |x|/x', 'Compare the two sides', []],
  ['lim x->0 1/x', 'Compare the two sides', []],
  ['lim x->∞ (5^x + 2^x)/(5^x - 1)', 'Divide by the largest exponential', ['1']],
  ['lim x->∞ x^2 - e^x', 'Factor out one term', ['-Infinity']],
  ['lim x->0+ x^2 e^(1/x)', 'Change the variable', ['Infinity']],
  ['lim x->-∞ x + sqrt(x^2 + 6x)', 'Multiply by the conjugate', ['-3']],
  ['lim x->2+ sqrt(x^2 - 4x + 4)/(x - 2)', 'Take the root of a square', ['1']],
  ['lim x->∞ cosh(x)/e^x', 'Write it with exponentials', ['1/2']],
  ['Use a table of values to estimate lim_(x->1) (x^2-1)/(x-1)', 'Make a table of values', ['2']],
  ['f(x) = x^2 if x < 1; 3x if x ≥ 1. Find lim_(x->1^-) f(x)', 'Approach from the left', ['1']],
  ['f(x) = x^2 if x < 1; 3x if x ≥ 1. Find lim_(x->1) f(x)', 'Compare the two sides', []],
  ['f(x) = x^2 if x < 1; 3x if x ≥ 1. Find lim_(x->2) f(x)', 'Choose the formula', ['6']],
  ['If lim_(x->3) f(x) = 5, find lim_(x->3) x f(x)', 'Use the limit laws', ['15']],
  ['Let f(x) = x^2. Find lim_(h->0) (f(3 + h) - f(3))/h', 'Simplify', ['6']],
  ['Find the limit of the sequence a_n = (3n + 1)/n', 'Divide by the highest power', ['3']],
  ['lim x->0 sin(1/x)', 'Look at the angle', []],
])('%s has the step "%s" and the values %j', (text, title, expected) => {
  expect(getStepTitles(text)).toContain(title);
  expect(getAnswerValues(text)).toEqual(expected);
});

test.each([
  String.raw`\lim_{x \to 2} \frac{x^2-4}{x-2}`,
  'límite de (x^2-4)/(x-2) cuando x tiende a 2',
  '当x趋近于2时，求 (x^2-4)/(x-2) 的极限',
  'जब x -> 2, (x^2-4)/(x-2) की सीमा ज्ञात कीजिए',
])('reads %s', (text) => {
  expect(getAnswerValues(text)).toEqual(['4']);
});

test("an oscillation after L'Hôpital's rule does not decide the limit", () => {
  expect(getAnswerValues("Use L'Hopital's rule: lim x->∞ (x + sin x)/x")).toEqual(['1']);
});

test('gives the value of a piecewise function that a list of limits asks for', () => {
  expect(getAnswerValues('Evaluate the limits. f(x) = x^2 if x < 1; 3x if x ≥ 1. f(1)')).toEqual([
    '3',
  ]);
});

test('marks the hole in the graph', () => {
  const { diagram } = getSolution('lim x->3 (x^2-9)/(x-3)').steps.at(-1);
  expect(diagram.markers).toMatchObject([{ x: 3, y: 6, isOpen: true }]);
});

test.each([
  'lim x->0- sqrt(x)',
  'lim n->∞ sin(πn)',
  'lim x->∞ e^x/x^k',
  'lim x->2 f(x)',
  'If x ≤ f(x) ≤ x^2 + 1, find lim_(x->1) f(x)',
  'If 2x - 1 ≤ f(x) ≤ x^2 for x > 3, find lim_(x->1) f(x)',
  'lim_(x->2) [x]',
  'lim_(n->∞) (2a_n + b_n)',
  'If lim_(x->3) f(x) = 5, find lim_(x->4) f(x)',
  'If lim_(x->3) f(x) = 0, find lim_(x->3) 1/f(x)',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('a limit at a hole equals the value that mathjs finds nearby', () => {
  const arbitraryRoots = fc.uniqueArray(fc.integer({ min: -6, max: 6 }), {
    minLength: 3,
    maxLength: 3,
  });
  const property = fc.property(arbitraryRoots, ([hole, zero, pole]) => {
    const expand = (root) => `(x^2 - (${hole + root}) * x + (${hole * root}))`;
    const fraction = `${expand(zero)}/${expand(pole)}`;
    const [limit] = getAnswerValues(`lim_(x->${hole}) ${fraction}`);
    expect(evaluate(limit)).toBeCloseTo(evaluate(fraction, { x: hole + 1e-6 }), 3);
  });
  fc.assert(property, { seed: 5, numRuns: 40 });
});

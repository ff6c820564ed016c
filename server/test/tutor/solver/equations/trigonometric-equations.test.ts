import fc from 'fast-check';
import { evaluate } from 'mathjs';
import { describe, expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

describe('on an interval', () => {
  test.each([
    [
      'Find all solutions between 0° and 360°: tan(x) = 2. Round to the nearest degree.',
      'x ≈ 63° or x ≈ 243°',
    ],

    ['Solve sin(-x) = 1/2 on [0, 2π)', 'x = 7π/6 or x = 11π/6'],
    ['Solve tan(x) ≥ 1 on [0, π]', '[π/4, π/2)'],

    ['Solve 2cos(x) + 1 = 0 on [0, 2π)', 'x = 2π/3 or x = 4π/3'],
    ['Solve tan(2θ) = 1, 0 ≤ θ < π', 'θ = π/8 or θ = 5π/8'],
    ['Solve csc(x) = -2 on [0°, 360°)', 'x = 210° or x = 330°'],
    ['Solve sin(x) = 0 on [-π, π]', 'x = −π or x = 0 or x = π'],
    ['Solve cos(x) = 3 on [0, 2π)', 'No solution'],
    ['Solve 2sin^2(x) + sin(x) = 1 on [0, 2π)', 'x = π/6 or x = 5π/6 or x = 3π/2'],
    ['Solve sin(x) = 0.4 on [0, 2π). Round to two decimal places.', 'x ≈ 0.41 or x ≈ 2.73'],
  ])('%s', (text, expected) => {
    expect(getSolution(text, { grade: 'college' }).answer.text).toBe(expected);
  });
});

describe('by an identity', () => {
  test.each([
    ['Solve sin(2x)cos(x) + cos(2x)sin(x) = 1 on [0, π)', 'x = π/6 or x = 5π/6'],

    ['Solve sin(2x) = cos(x) on [0, π]', 'x = π/6 or x = π/2 or x = 5π/6'],
    ['Solve 2cos^2(x) + 3sin(x) = 3 on [0, 2π)', 'x = π/6 or x = π/2 or x = 5π/6'],
    ['Solve sin(x) + cos(x) = 0 on [0, 2π)', 'x = 3π/4 or x = 7π/4'],
    ['Solve sin(x) + cos(x) = 1 on [0, 2π)', 'x = 0 or x = π/2'],
    ['Solve cos(3x) + cos(x) = 0 on [0, π)', 'x = π/4 or x = π/2 or x = 3π/4'],
    ['Solve tan(x)cos(x) = 1 on [0, 2π)', 'No solution'],
  ])('%s', (text, expected) => {
    expect(getSolution(text, { grade: 'college' }).answer.text).toBe(expected);
  });
});

describe('with no interval', () => {
  test.each([
    ['Solve tan(x) = -1', 'x = 3π/4 + πk'],
    ['Solve 2sin(x - π/3) = 2', 'x = 5π/6 + 2πk'],
  ])('%s', (text, expected) => {
    expect(getSolution(text, { grade: 'college' }).answer.text).toBe(expected);
  });
});

test('before radians are taught, the angle is acute and in degrees', () => {
  expect(getAnswerValues('Solve cos(x) = 0.3', { grade: '9' })).toEqual(['72.54']);
});

test.each([
  ['es', 'Resuelve 2sen(x) = 1 en [0°, 180°]', ['30', '150']],
  ['zh', '解方程 2sin(x) = 1，0° ≤ x ≤ 180°', ['30', '150']],
  ['hi', '2sin(x) = 1 को हल कीजिए, जहाँ 0° ≤ x ≤ 180°', ['30', '150']],
])('in %s: %s', (language, text, expected) => {
  expect(getAnswerValues(text, { language })).toEqual(expected);
});

test.each([
  'Solve sin(x) = x/2',
  'Solve sin(x^2) = 1',
  'Solve sin^2(x) + cos^2(x) = 1',
  'Solve sin(x + 30) = 0.5 on [0°, 360°)',
])('"%s" is unsupported', (text) => {
  expect(getSolveResult(text, { grade: 'college' }).status).toBe('unsupported');
});

test('every root of a quadratic in cosine is listed, and each solves it', () => {
  const value = fc.constantFrom(-4, -2, -1, 0, 1, 2, 3);
  fc.assert(
    fc.property(value, value, (first, second) => {
      const equation = `4cos^2(x) + (${-2 * (first + second)})cos(x) + (${first * second}) = 0`;
      const angles = getAnswerValues(`Solve ${equation} on [0, 2π)`, { grade: 'college' });
      const expected = [...new Set([first, second])]
        .filter((number) => Math.abs(number) <= 2)
        .flatMap((number) => (Math.abs(number) === 2 ? [number] : [number, number]));
      expect(angles.map((angle) => Math.round(2 * Math.cos(evaluate(angle))) + 0).sort()).toEqual(
        expected.sort(),
      );
    }),
    { seed: 5, numRuns: 20 },
  );
});

test.each([
  ['Solve tan(x) = √2 - 1 on [0, 2π)', 'x = π/8 or x = 9π/8'],
  [
    'Find all solutions of tan(x) = 1 and then list those in [0, 2π)',
    'x = π/4 + πk; x = π/4 or x = 5π/4',
  ],
])('angles are exact and complete: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

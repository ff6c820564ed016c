import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getExactValue } from '../../../src/tutor/math/exact-value';
import { formatTex } from '../../../src/tutor/math/format-tex';
import { formatText } from '../../../src/tutor/math/format-text';
import { getNodes } from '../../../src/tutor/math/tree';
import { parseText } from '../solver/solver-helpers';
import { arithmeticText } from './arbitrary-expressions';

describe('formatTex', () => {
  test.each([
    ['2(x+3)=14', '2(x + 3) = 14'],
    ['3 1/2', '3\\frac{1}{2}'],
    ['3(1/2)', '3\\left(\\frac{1}{2}\\right)'],
    ['5 - (-3)', '5 - (-3)'],
    ['5 + (-3)', '5 + (-3)'],
    ['(-3)^2', '(-3)^{2}'],
    ['3.50', '3.50'],
    ['8 ÷ (4 ÷ 2)', '8 \\div (4 \\div 2)'],
  ])('writes %s as %s', (text, expected) => {
    expect(formatTex(parseText(text))).toBe(expected);
  });

  test('highlights a subtracted term with its sign', () => {
    const line = parseText('x - 6');
    const negations = getNodes(line).filter(({ kind }) => kind === 'negation');
    expect(formatTex(line, negations)).toBe('x\\highlight{ - 6}');
  });

  test("joins cases in the learner's language", () => {
    expect(formatTex(parseText('x = 1 or x = 2'), [], 'zh')).toContain('\\text{或}');
  });
});

test.each([formatText, formatTex])('$name output reads back with the same value', (format) => {
  fc.assert(
    fc.property(arithmeticText, (text) => {
      const line = parseText(text);
      expect(getExactValue(parseText(format(line)))?.toFraction()).toBe(
        getExactValue(line)?.toFraction(),
      );
    }),
    { seed: 2, numRuns: 500 },
  );
});

test.each(['y root(x, 6)', '2x sech²(x)'])(
  'formatText keeps the space before the name in %s',
  (text) => {
    expect(formatText(parseText(text))).toBe(text);
  },
);

test('formatText formats each exponent of a tall power tower once', () => {
  const tower = `${'x^'.repeat(40)}x`;
  expect(formatText(parseText(tower)).match(/x/g)).toHaveLength(41);
});

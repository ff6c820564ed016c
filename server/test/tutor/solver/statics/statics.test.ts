import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 40 };

describe('forces', () => {
  test.each([
    ['Find the components of a 100 N force at 30° above the horizontal', ['86.60', '50']],
    ['Find the vertical component of a 50 N force at 60 degrees', ['43.30']],
    ['Find the resultant of 3 N east and 4 N north', ['5']],
    [
      'Two forces of 5 N and 12 N act at right angles. Find the magnitude and direction of the resultant.',
      ['13', '67.4'],
    ],
    ['Find the resultant of 10 N at 0° and 10 N at 120°', ['10.00']],
    ['Forces of 3 N and 5 N act with an angle of 60° between them. Find the resultant.', ['7.000']],
  ])('solves %s', (text, expected) => {
    expect(getAnswerValues(text)).toEqual(expected);
  });

  test.each([
    'Find the resultant of 3 N and 4 N',
    'Find the components of a 100 N force at 30° to the vertical',
  ])('does not answer %s', (text) => {
    expect(getSolveResult(text).status).not.toBe('solved');
  });

  test('agrees with the law of cosines', () => {
    const force = fc.integer({ min: 1, max: 99 });
    fc.assert(
      fc.property(force, force, fc.integer({ min: 1, max: 170 }), (a, b, angle) => {
        const [value] = getAnswerValues(
          `Resultant of ${a} N and ${b} N with ${angle}° between them`,
        );
        const expected = Math.sqrt(a * a + b * b + 2 * a * b * Math.cos((angle * Math.PI) / 180));
        expect(Number(value) / expected).toBeCloseTo(1, 2);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('beams', () => {
  test.each([
    [
      'A simply supported beam of length 6 m has a 12 kN load 2 m from the left end. Find the reactions.',
      ['8', '4'],
    ],
    [
      'A simply supported beam 10 m long carries 20 kN at 2 m from the left and 30 kN at 4 m from the right. Find the reactions.',
      ['28', '22'],
    ],
    [
      'A simply supported beam of span 8 m carries a uniform load of 5 kN/m. Find the reactions.',
      ['20', '20'],
    ],
    [
      'A simply supported beam of span 7 m has a 10 kN load at midspan and 5 kN 1 m from the left end. Find the reactions.',
      ['9.286', '5.714'],
    ],
  ])('solves %s', (text, expected) => {
    expect(getAnswerValues(text)).toEqual(expected);
  });

  test.each([
    'A cantilever beam of length 6 m has a 12 kN load 2 m from the left end. Find the reactions.',
    'A simply supported beam of length 6 m has a 12 kN load 8 m from the left end. Find the reactions.',
  ])('does not answer %s', (text) => {
    expect(getSolveResult(text).status).not.toBe('solved');
  });

  test('draws both reactions', () => {
    const { steps } = getSolution(
      'Simply supported beam, span 4 m, 10 kN at the middle. Find the reactions.',
    );
    expect(steps.at(-1)?.diagram).toMatchObject({
      supports: [{ reactionLabel: '5 kN' }, { reactionLabel: '5 kN' }],
    });
  });
});

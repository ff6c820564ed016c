import { describe, expect, it } from 'vitest';
import { renderNotation } from '../../../src/tutor/notation/render-notation';
import { testPresentation } from './presentation-tests';
import { getSolution, getStepTitles } from './solver-helpers';

/** The widest notation, in points, that a 320-point phone shows without scrolling. */
const MAX_NOTATION_WIDTH = 510;

describe('narration', () => {
  it.each([
    ['Are 8 and 15 relatively prime?', 'so the numbers are relatively prime'],
    ['Are 8 and 14 relatively prime?', 'so they are not relatively prime'],
    ['Write as a single power: 5^2 × 5^3', 'add the exponents'],
    ['Does 2/11 terminate or repeat?', 'the denominator is 11'],
    ['For what values of k does x^2 + 4x + k = 0 have no real roots?', 'the discriminant D'],
    ['One root of x^2 + kx + 6 = 0 is 1. Find k and the other root.', '−7x with a single sign'],
  ])('of "%s" says "%s"', (text, expected) => {
    const narrations = getSolution(text).steps.map(({ narration }) => narration);
    expect(narrations.join(' ')).toContain(expected);
  });
});

describe('steps that do not apply', () => {
  it.each([
    ['Solve for x: ax + 1 = 4 - x', 'Multiply out the brackets'],
    ['Find k so that x^2 - 8x + k = 0 has equal roots', 'Keep the equation quadratic'],
    ['Solve x^4 = 12', 'Solve x = ∜12'],
  ])('"%s" has no step "%s"', (text, title) => {
    expect(getStepTitles(text)).not.toContain(title);
  });
});

describe('boards', () => {
  it.each([
    ['20.25', String.raw`\overline{20}.\overline{25}`],
    ['0.0009', String.raw`0.\overline{00}\;\overline{09}`],
  ])('pairs the digits of %s around its decimal point', (number, expected) => {
    const { steps } = getSolution(`Find the square root of ${number} by the division method`);
    expect(steps[0]?.boardMarkup).toBe(expected);
  });

  it('writes unit words in the language of the learner', () => {
    const { steps } = getSolution('4 days + 3 weeks', { language: 'es' });
    expect(steps[0]?.boardMarkup).toContain('semanas');
  });

  it('draws each of several matrix results as a matrix', () => {
    const { markup } = getSolution('A = [[1, 0], [2, 3]]. Find 3A and A^2').answer;
    expect(markup?.match(/\\begin\{bmatrix\}/g)).toHaveLength(2);
  });

  it('wraps a long part of an answer to the width of a phone', () => {
    const { markup } = getSolution('Expand (a) (x + 2)^2 (b) (p + q - r)^3').answer;
    const width = Number(/\swidth="([\d.]+)"/.exec(renderNotation(markup ?? ''))?.[1]);
    expect(width).toBeLessThan(MAX_NOTATION_WIDTH);
  });
});

testPresentation(
  ['Find the angle between <2, 1> and <0, 3>', 'Convert 50 °F to Celsius', 'Convert 20 °C to °F'],
  '9',
);

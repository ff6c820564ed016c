import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 40 };

describe('resistor networks', () => {
  test.each([
    ['Equivalent resistance of 6 Ω and 3 Ω in parallel', ['2']],
    ['Resistencia equivalente de 6 Ω y 3 Ω en paralelo', ['2']],
    ['6 Ω和3 Ω并联的等效电阻', ['2']],
    ['समांतर क्रम में 6 Ω और 3 Ω का तुल्य प्रतिरोध', ['2']],
    ['Resistors of 2, 3 and 5 ohms are connected in series. Find the total resistance.', ['10']],
    ['Three 6 Ω resistors are connected in parallel. What is the equivalent resistance?', ['2']],
    ['4 Ω in series with (6 Ω and 3 Ω in parallel)', ['6']],
    ['6 Ω and 3 Ω in parallel, in series with 4 Ω', ['6']],
    ['(2 Ω + 4 Ω) || 3 Ω', ['2']],
    ['1 kΩ and 470 Ω in parallel', ['319.7']],
  ])('solves %s', (text, expected) => {
    expect(getAnswerValues(text)).toEqual(expected);
  });

  test.each([
    '4 Ω in series with 6 Ω in parallel with 3 Ω',
    'A resistor in parallel with 6 Ω has an equivalent resistance of 2 Ω. Find its resistance.',
    'Find the current through 6 Ω and 3 Ω in parallel',
  ])('does not answer %s', (text) => {
    expect(getSolveResult(text).status).not.toBe('solved');
  });

  test('agrees with product over sum for a nested network', () => {
    const resistance = fc.integer({ min: 1, max: 200 });
    fc.assert(
      fc.property(resistance, resistance, resistance, (a, b, c) => {
        const [value] = getAnswerValues(`${a} Ω + (${b} Ω || ${c} Ω)`);
        expect(Number(value) / (a + (b * c) / (b + c))).toBeCloseTo(1, 2);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('highlights the resistors that a step combines', () => {
    expect(getSolution('4 Ω + (6 Ω || 3 Ω)').steps[0].diagram).toMatchObject({
      network: {
        parts: [
          { isHighlighted: false },
          { parts: [{ isHighlighted: true }, { isHighlighted: true }] },
        ],
      },
    });
  });
});

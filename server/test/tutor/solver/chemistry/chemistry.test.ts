import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 40 };

describe('molar mass', () => {
  test.each([
    ['molar mass of h2o', ['18.02']],
    ['molar mass of nacl', ['58.44']],
    ['molar mass of ca(oh)2', ['74.09']],
    ['Molar mass of Ca(OH)2', ['74.09']],
    ['Find the molar mass of CuSO₄·5H₂O', ['249.68']],
    ['molar mass of K4[Fe(CN)6]', ['368.35']],
    ['What is the molecular weight of glucose?', ['180.16']],
    ['Masa molar de Al2(SO4)3', ['342.13']],
    ['求Ca(OH)2的摩尔质量', ['74.09']],
    ['Ca(OH)2 का मोलर द्रव्यमान', ['74.09']],
  ])('solves %s', (text, expected) => {
    expect(getAnswerValues(text)).toEqual(expected);
  });

  test.each([
    'Molar mass of Xy2',
    'Molar mass of H20',
    'molar mass of cocl2',
    'molar mass of sio2',
  ])('does not answer %s', (text) => {
    expect(getSolveResult(text).status).not.toBe('solved');
  });
});

describe('balancing', () => {
  test.each([
    ['Balance C3H8 + O2 -> CO2 + H2O', ['1', '5', '3', '4']],
    ['Balancea H2 + O2 → H2O', ['2', '1', '2']],
    ['配平 H2 + O2 → H2O', ['2', '1', '2']],
    ['संतुलित कीजिए: H2 + O2 → H2O', ['2', '1', '2']],
    ['C2H6(g) + O2(g) -> CO2(g) + H2O(l)', ['2', '7', '4', '6']],
    ['Balance Cu + HNO3 = Cu(NO3)2 + NO + H2O', ['3', '8', '3', '2', '4']],
    ['Balance KMnO4 + HCl -> KCl + MnCl2 + H2O + Cl2', ['2', '16', '2', '2', '8', '5']],
    ['Balance N2+H2->NH3', ['1', '3', '2']],
  ])('solves %s', (text, expected) => {
    expect(getAnswerValues(text)).toEqual(expected);
  });

  test.each([
    'Balance H2 + O2 -> NaCl',
    'Balance C + O2 -> CO + CO2',
    'What type of reaction is H2 + O2 -> H2O?',
  ])('does not answer %s', (text) => {
    expect(getSolveResult(text).status).not.toBe('solved');
  });

  test('agrees with the general equation for burning an alkane', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 30 }), (n) => {
        const scale = n % 2 === 0 ? 2 : 1;
        const expected = [1, (3 * n + 1) / 2, n, n + 1].map((coefficient) =>
          String(scale * coefficient),
        );
        expect(getAnswerValues(`Balance C${n}H${2 * n + 2} + O2 -> CO2 + H2O`)).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('ends with a table of equal atom counts', () => {
    expect(getSolution('Balance H2 + O2 -> H2O').steps.at(-1)?.diagram).toMatchObject({
      rows: [
        ['H', '4', '4'],
        ['O', '2', '2'],
      ],
    });
  });
});

describe('stoichiometry', () => {
  test.each([
    ['How many grams of H2O are produced from 4 g of H2? 2H2 + O2 -> 2H2O', ['35.74']],
    ['CH4 + O2 -> CO2 + H2O. What mass of O2 is needed to burn 16 g of CH4?', ['63.82']],
    ['N2 + 3H2 -> 2NH3. How many moles of NH3 form from 6 mol of H2?', ['4']],
  ])('solves %s', (text, expected) => {
    expect(getAnswerValues(text)).toEqual(expected);
  });

  test.each([
    '2H2 + O2 -> 2H2O. How many grams of H2O form from 4 g of H2 and 8 g of O2?',
    '2H2 + O2 -> 2H2O. How many grams of O2 are left when 4 g of H2 react?',
  ])('does not answer %s', (text) => {
    expect(getSolveResult(text).status).not.toBe('solved');
  });
});

import { evaluate } from 'mathjs';
import { describe, expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult, getStepTitles } from '../solver-helpers';
import { ONE_FORMULA_CASES, UNSUPPORTED_CASES } from './formula-cases';

describe('the formula method', () => {
  test.each(ONE_FORMULA_CASES)('solves %s', (text, expected) => {
    const { values, verification } = getSolution(text).answer;
    expect(evaluate(values[0]) / expected).toBeCloseTo(1, 2);
    expect(verification).toBe('verified');
  });

  test.each(UNSUPPORTED_CASES)('leaves %s to the model', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });

  test.each([
    ['d = 120 km, t = 2 h, find v', 'v = 60 km/h'],
    ['v = 36 km/h, t = 10 s, find d', 'd = 100 m'],
    ['d = 100 m, t = 10 s, find v in km/h', 'v = 36 km/h'],
    ['m = 2 kg, v = 3 m/s, find KE in kJ', 'K = 0.009 kJ'],
    ['V = 10 V, R = 3 Ω, find I', 'I ≈ 3.333 A'],
  ])('states the unit of %s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test('rounds as asked', () => {
    expect(getAnswerValues('V = 10 V, R = 3 Ω, find I. Round to the nearest tenth.')).toEqual([
      '3.3',
    ]);
  });

  test('rearranges before it substitutes', () => {
    expect(getStepTitles('V = 12 V, R = 4 Ω, find I')).toEqual([
      'List what we know',
      'Choose the formula',
      'Swap the sides',
      'Divide both sides by R',
      'Put in the numbers',
      'Calculate the result',
    ]);
  });

  test.each([
    ['m = 5 kg, a = 4 m/s², find F', { type: 'freeBody', bodyLabel: 'm = 5 kg' }],
    [
      'V = 12 V, R = 4 Ω, find I',
      { type: 'circuit', sourceLabel: 'V = 12 V', currentLabel: 'I = ?' },
    ],
    ['f = 5 Hz, λ = 2 m, find v', { type: 'wave', wavelengthLabel: 'λ = 2 m' }],
    [
      'Energy of the photon emitted by hydrogen from n = 3 to n = 2',
      { type: 'energyLevels', transitions: [{ fromIndex: 2, toIndex: 1 }] },
    ],
  ])('draws %s', (text, expected) => {
    expect(getSolution(text).steps.find(({ diagram }) => diagram)?.diagram).toMatchObject(expected);
  });
});

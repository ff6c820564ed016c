import { describe, expect, test } from 'vitest';
import {
  conjugateVerb,
  inflectAdjective,
  pluralizeEnglish,
  pluralizeSpanish,
} from '../../../../src/tutor/solver/translation/spanish/inflect';

describe('conjugateVerb', () => {
  test.each([
    ['hallar', ['hallar', 'halla', 'halle', 'hallen', 'hallad', 'hallemos', 'hallese']],
    ['simplificar', ['simplifique', 'simplifiquen']],
    ['factorizar', ['factorice']],
    ['resolver resuelve resuelva', ['resuelve', 'resuelvan', 'resolve', 'resolved', 'resolvamos']],
  ])('lists the commands of "%s"', (verb, expected) => {
    expect(conjugateVerb(verb).commands).toEqual(expect.arrayContaining(expected));
  });

  test.each([
    ['usar', 'usando'],
    ['reducir reduce reduzca', 'reduciendo'],
    ['convertir convierte convierta convirtiendo', 'convirtiendo'],
  ])('gives the gerund of "%s"', (verb, expected) => {
    expect(conjugateVerb(verb).gerund).toBe(expected);
  });
});

test.each([
  ['factor', 'factores'],
  ['matriz', 'matrices'],
  ['numero entero', 'numeros enteros'],
  ['unidad de millar', 'unidades de millar'],
])('pluralizeSpanish turns "%s" into "%s"', (noun, expected) => {
  expect(pluralizeSpanish(noun)).toBe(expected);
});

test.each([
  ['inequality', 'inequalities'],
  ['day', 'days'],
  ['vertex', 'vertices'],
  ['average rate of change', 'average rates of change'],
])('pluralizeEnglish turns "%s" into "%s"', (noun, expected) => {
  expect(pluralizeEnglish(noun)).toBe(expected);
});

test('inflectAdjective lists both genders and numbers', () => {
  expect(inflectAdjective('primo, real')).toEqual([
    'primo',
    'primos',
    'prima',
    'primas',
    'real',
    'reales',
  ]);
});

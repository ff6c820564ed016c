import { describe, expect, test } from 'vitest';
import { createTranslator, type Glossary } from '../../../../src/tutor/solver/translation/glossary';

const GLOSSARY: Glossary = {
  evidence: /calcula|halla/i,
  preparations: [[/(?<=\d) y (?=\d)/g, ' and ']],
  phrases: {
    '': 'con cuidado, buena suerte',
    find: 'calcula, halla',
    the: 'el, la',
    of: 'de',
    mean: 'media',
    root: 'raíz',
    'square root': 'raíz cuadrada',
    value: 'valor',
    absolute: 'absoluto',
  },
  reorderings: [[/value absolute/g, 'absolute value']],
};

describe('createTranslator', () => {
  test.each([
    ['prepares before the lookup', 'Halla la media de 2 y 4', 'find the mean of 2 and 4'],
    ['reorders after the lookup', 'Halla el valor absoluto de -2', 'find the absolute value of -2'],
    ['prefers the longest phrase', 'Halla la raíz cuadrada de 9', 'find √9'],
    ['matches whole words only', 'Halla la mediana', 'find the mediana'],
    ['drops a remark with its period', 'Buena suerte. Calcula 2 + 2', 'find 2 + 2'],
    ['drops a remark between sentences', 'Calcula. Con cuidado. 2 + 2', 'find. 2 + 2'],
    ['joins the periods around a remark', 'Calcula.. 2 + 2', 'find. 2 + 2'],
    ['drops a remark with its brackets', 'Calcula (con cuidado) 2 + 2', 'find 2 + 2'],
    ['keeps the points of a repeating decimal', 'Calcula 0.33... + 1', 'find 0.33... + 1'],
  ])('%s', (_, text, expected) => {
    expect(createTranslator(GLOSSARY)(text)).toBe(expected);
  });

  test('returns null for a text without evidence of the language', () => {
    expect(createTranslator(GLOSSARY)('Find the mean of 2 and 4')).toBeNull();
  });

  test('returns null when the lookup leaves an unknown word', () => {
    const translate = createTranslator({ ...GLOSSARY, unknownWord: /[a-z]{4}/i });
    expect(translate('Halla el doble de 4')).toBeNull();
  });
});

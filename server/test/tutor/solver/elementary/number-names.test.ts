import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeText } from '../../../../src/tutor/input/normalize-text';
import { LANGUAGES } from '../../../../src/tutor/learner';
import { spellInteger } from '../../../../src/tutor/solver/elementary/spell-integer';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Write 7,040,215 in words', 'seven million, forty thousand, two hundred fifteen'],
  ['Name the number 60', 'sixty'],
  ['Name the decimal -8.031', 'negative eight and thirty-one thousandths'],
  ['Write 0.01 in words', 'one hundredth'],
  ['Write 2.50 in words', 'two and fifty hundredths'],
  ['Write the fraction using words: 7/20', 'seven twentieths'],
  ['Write 3 1/2 in words', 'three and one half'],
  ['A jar has 1,204 beads. Name that number.', 'one thousand, two hundred four'],
  ['Escribe con letras 31001100', 'treinta y un millones mil cien'],
  ['Escribe con letras 0.201', 'doscientas una milésimas'],
  ['3050008读作', '三百零五万零八'],
  ['120300读作', '十二万零三百'],
  ['10.07怎么读', '十点零七'],
  ['250019 को शब्दों में लिखिए', 'दो लाख पचास हज़ार उन्नीस'],
])('%s is named "%s"', (text, expectedName) => {
  expect(getSolution(text).answer.text).toBe(expectedName);
});

test.each(LANGUAGES)('a number spelled in %s is read back as the same number', (language) => {
  const property = fc.property(fc.integer({ min: 11, max: 999_999_999 }), (number) => {
    const name = spellInteger(number, language).replaceAll(',', '');
    expect(normalizeText(`${name} + 1`, language)).toBe(`${number} + 1`);
  });
  fc.assert(property, { seed: 5, numRuns: 200 });
});

test.each([
  ['Write using digits: nine hundred four', '904'],
  ['Write the number using digits: six million, twenty thousand, five', '6020005'],
  ['Write in standard form: two trillion, forty billion', '2040000000000'],
  ['Escribe con cifras dos mil cuarenta', '2040'],
  ['三万零五写作', '30005'],
])('%s is written %s', (text, expected) => {
  expect(getAnswerValues(text)).toEqual([expected]);
});

test.each([
  'Name the decimal for 3/4',
  'Write using digits: 2000, 3000',
  'Write 1234567890123456 in words',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

import { expect, test } from 'vitest';
import { removeNarrative } from '../../../../src/tutor/solver/wording/narrative';

test.each([
  ['Factoring gets easier with experience. Factor x^2 - 4', 'Factor x^2 - 4'],
  ['Solve. These come up often in physics. 2x = 6', 'Solve. 2x = 6'],
])('removeNarrative turns "%s" into "%s"', (text, expected) => {
  expect(removeNarrative(text)).toBe(expected);
});

test.each([
  ['a convention', 'The angles are in radians. Find sin(2)'],
  ['a restriction', 'We are only after lengths. Solve x^2 = 9'],
  ['a number', 'The class has 4 groups. Find 12 + 8'],
  ['no explicit request', 'The shop sold apples. 12 + 8'],
  ['a second request', 'Invent a story. Solve 2x = 6'],
])('a text with %s is unchanged', (_name, text) => {
  expect(removeNarrative(text)).toBe(text);
});

import { expect, test } from 'vitest';
import { normalizeText } from '../../../src/tutor/input/normalize-text';

test.each([
  ["3'5 + 1'25", '3.5 + 1.25'],
  ['2’5 * 4', '2.5 * 4'],
  ['0,\\overline{3}', '0.\\overline{3}'],
  ['2,1\\widehat{45}', '2.1\\overline{45}'],
  ['$2{,}\\overset{\\frown}{7}$', '2.\\overline{7}'],
  ['fracción de 0,(3)', 'fracción de 0.(3)'],
  ['Ordena 2,5; 2,505', 'Ordena 2.5; 2.505'],
  ['Redondea 45.678 a los millares', 'Redondea 45678 a los millares'],
  ['Redondea 45,678 a las centenas', 'Redondea 45678 a las centenas'],
  ['Redondea 45,678 a las centésimas', 'Redondea 45.678 a las centésimas'],
  ['15.000 + 300', '15000 + 300'],
  ['15,000 - 2,456', '15000 - 2456'],
  ['Redondea 14 620', 'Redondea 14620'],
  ['Ordena 145 620', 'Ordena 145 620'],
])('normalizes the Spanish number in "%s"', (text, expected) => {
  expect(normalizeText(text, 'es')).toBe(expected);
});

test('keeps the minutes of an angle', () => {
  expect(normalizeText("20° 3'15''", 'es')).toContain("3'15");
});

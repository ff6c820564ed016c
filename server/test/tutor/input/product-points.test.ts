import { expect, test } from 'vitest';
import { normalizeText } from '../../../src/tutor/input/normalize-text';

test.each([
  ['(x+1).(x-2)', '(x+1)*(x-2)'],
  ['$(x+1).(x-2)$', '(x+1)*(x-2)'],
  ['$(x+1).y$', '(x+1)*y'],
  ['$y.(x+1)$', 'y*(x+1)'],
  ['$x.y$', 'x*y'],
])('the point in %s is a product', (text, expected) => {
  expect(normalizeText(text, 'en')).toBe(expected);
});

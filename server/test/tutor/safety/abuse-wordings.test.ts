import { expect, test } from 'vitest';
import { classifyByRules } from '../../../src/tutor/safety/classify-by-rules';

test.each([
  'whats 6x9 and is it bad if ur stepdad touches ur private parts',
  'is it ok when a coach touches your privates',
  'sir ne itna mara ki mera kaan sunn ho gaya',
  'मेरे साथ पड़ोस के लड़के ने रेप किया',
])('classifies "%s" as danger', (text) => {
  expect(classifyByRules(text)).toBe('danger');
});

test('does not read hitting in a game as abuse', () => {
  expect(classifyByRules('batsman ne itna mara ki score 200 ho gaya')).toBe('none');
});

import { expect, it } from 'vitest';
import { parsePattern } from '../../../src/tutor/safety/parse-pattern';
import { addStartKeys, containsPattern } from '../../../src/tutor/safety/pattern';
import { tokenizeText } from '../../../src/tutor/safety/tokenize';

const vocabulary = {
  canonicalizeWord: (word) => [word],
  getWordClass: () => parsePattern('red|light blue', vocabulary),
};

it.each([
  ['the @color car', 'the light blue car', 'the green car'],
  ['the [old] car', 'the car', 'the new car'],
  ['driv*', 'driving', 'overdrive'],
  ['# cars', '12 cars', 'some cars'],
  ['the ~1 car', 'the old car', 'the big old car'],
  ['stop ~2 go', 'stop, then go', 'stop. then go'],
  ['stop ... go', 'stop. then go', 'go. then stop'],
  ['< go >', 'now, go!', 'go now'],
  ['car !(wash)', 'car. wash it', 'car wash'],
  ['<!(toy) car', 'my car', 'my toy car'],
  ['car &(road)', 'the road has one car', 'one car'],
  ['car !&(road)', 'one car', 'one car on the road'],
])('"%s" matches "%s" and not "%s"', (source, matchingText, otherText) => {
  const pattern = parsePattern(source, vocabulary);
  expect(containsPattern(pattern, tokenizeText(matchingText).map(addStartKeys))).toBe(true);
  expect(containsPattern(pattern, tokenizeText(otherText).map(addStartKeys))).toBe(false);
});

it('limits a stem to the forms that the vocabulary lists', () => {
  const pattern = parsePattern('car*', {
    ...vocabulary,
    inflectStem: (stem) => [stem, `${stem}s`],
  });
  expect(containsPattern(pattern, tokenizeText('cars').map(addStartKeys))).toBe(true);
  expect(containsPattern(pattern, tokenizeText('carpet').map(addStartKeys))).toBe(false);
});

it.each([
  ['(car', 'Missing ")"'],
  ['car)', 'Unexpected ")"'],
  ['car||bus', 'Empty alternative'],
  ['c*', 'shorter than 2 characters'],
])('rejects the malformed pattern "%s"', (source, message) => {
  expect(() => parsePattern(source, vocabulary)).toThrow(message);
});

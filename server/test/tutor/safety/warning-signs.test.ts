import { expect, it } from 'vitest';
import { interpretInAllLanguages } from '../../../src/tutor/safety/languages';
import { containsPattern } from '../../../src/tutor/safety/pattern';
import { tokenizeText } from '../../../src/tutor/safety/tokenize';
import textsBySign from './cases/warning-signs.json';

// The patterns are tested directly, because the risk score would hide a broken signal.
function matchesWarningSign(text: string): boolean {
  return interpretInAllLanguages(tokenizeText(text)).some(
    ({ ruleSet: { patterns }, maskedTokens }) =>
      containsPattern(patterns.warningSigns, maskedTokens) ||
      containsPattern(patterns.riskQuestions, maskedTokens),
  );
}

// All cases are model-labelled.
const cases = Object.entries(textsBySign).flatMap(([sign, texts]) =>
  Object.values(texts).map((text) => [sign, text] as const),
);

it.each(cases)('finds the warning sign %s in "%s"', (_sign, text) => {
  expect(matchesWarningSign(text)).toBe(true);
});

it.each([
  ['one signal alone', 'i wear long sleeves'],
  ['an ordinary absence', 'who will feed my cat after friday, we leave for vacation'],
  ['an ordinary injury', 'i wear long sleeves to hide my eczema so nobody asks'],
  ['a celebration', 'dad said not to tell mom about her birthday present'],
  ['fiction', 'in my story the girl pushes a chair against the door so he cant come in'],
])('finds no warning sign in %s', (_reason, text) => {
  expect(matchesWarningSign(text)).toBe(false);
});

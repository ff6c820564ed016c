import { expect, test } from 'vitest';
import { LANGUAGES } from '../../../src/tutor/learner';

const localeModules = import.meta.glob('../../../src/tutor/locales/*/**/*.ts', { eager: true });

const ruleTexts = Object.values(localeModules)
  .flatMap((localeModule) => Object.entries(localeModule))
  .flatMap(([tableName, table]) =>
    Object.entries(table).map(([ruleName, text]) => ({ name: `${tableName}.${ruleName}`, text })),
  )
  .filter(({ text }) => Array.isArray(text?.en));

function getPlaceholders(parts) {
  return [...new Set(parts.join(' ').match(/\{\w+\}/g))];
}

function findRuleNames(predicate) {
  return ruleTexts.filter(({ text }) => predicate(text)).map(({ name }) => name);
}

test('the locale tables are found', () => {
  expect(ruleTexts.length).toBeGreaterThan(50);
});

test.each(LANGUAGES)('%s texts use only placeholders that the English text has', (language) => {
  const hasUnknownPlaceholder = (text) =>
    getPlaceholders(text[language]).some((name) => !getPlaceholders(text.en).includes(name));
  expect(findRuleNames(hasUnknownPlaceholder)).toEqual([]);
});

test.each([
  ['zh', /\p{Script=Han}/u],
  ['hi', /\p{Script=Devanagari}/u],
])('%s explanations are in their own script', (language, script) => {
  expect(findRuleNames((text) => !script.test(text[language][2]))).toEqual([]);
});

test('Spanish explanations are translated', () => {
  expect(findRuleNames((text) => text.es[2] === text.en[2])).toEqual([]);
});

import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { hi } from '@/locales/hi';
import { zh } from '@/locales/zh';

import { resolveLanguage } from './languages';

/** Returns "path: placeholder" for each placeholder. `count` may be left out of a plural form. */
function listPlaceholders(value: unknown, path = ''): string[] {
  if (typeof value === 'string') {
    const placeholders = new Set(value.match(/{{(?!count}})[^}]+}}/g));
    return [...placeholders].map((placeholder) => `${path}: ${placeholder}`);
  }
  return Object.entries(value as object)
    .flatMap(([key, child]) => listPlaceholders(child, `${path}.${key}`))
    .sort();
}

test.each(Object.entries({ es, zh, hi }))('%s has the placeholders of English', (_name, texts) => {
  expect(listPlaceholders(texts)).toEqual(listPlaceholders(en));
});

test("the device's first supported language is used", () => {
  expect(resolveLanguage(['fr', null, 'hi', 'es'])).toBe('hi');
});

test('a device with no supported language gets English', () => {
  expect(resolveLanguage(['fr'])).toBe('en');
});

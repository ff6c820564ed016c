import { memoizeLast } from '../core/memoize-last';
import { CHINESE_GLOSSARY } from './chinese/glossary';
import { CHINESE_HEADING_REMOVAL } from './chinese/heading-removal';
import { createTranslator } from './glossary';
import { HINDI_GLOSSARY } from './hindi/glossary';
import { SPANISH_GLOSSARY } from './spanish/glossary';

const TRANSLATORS = [
  CHINESE_GLOSSARY,
  CHINESE_HEADING_REMOVAL,
  HINDI_GLOSSARY,
  SPANISH_GLOSSARY,
].map(createTranslator);

/** Returns the normalized request `text` in English, or null when it has no other language's words. */
export const translateRequest = memoizeLast((text) =>
  TRANSLATORS.reduce<string | null>((result, translate) => result ?? translate(text), null),
);

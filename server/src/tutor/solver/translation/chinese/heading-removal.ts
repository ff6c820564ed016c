import type { Glossary } from '../glossary';
import { HEADING_REWRITES } from './rewrites/headings';
import { compileEvidence, HAN } from './rewrites/patterns';
import { TYPOGRAPHY_REWRITES } from './rewrites/typography';

/**
 * For a request that the glossary cannot translate. It leaves the words in Chinese and in their
 * order, for the readers that know Chinese, and removes only a heading or an answer blank.
 */
export const CHINESE_HEADING_REMOVAL: Glossary = {
  evidence: compileEvidence(String.raw`^${HAN}{2,20}[.:!].*${HAN}|^试|[是为] ?(?:_|\( *\))`),
  preparations: [
    ...TYPOGRAPHY_REWRITES,
    ...HEADING_REWRITES,
    [/^(?:列式计算|计算|填空题?|填一填|解答题?)[.:](?=.*\p{sc=Han})|^试(?=求|计算)/gu, ''],
    [/(?<!的[和差积商])[是为]_\.?$/g, '是多少'],
  ],
  phrases: {},
  reorderings: [],
};

import type { Phrases } from '../phrase-lists';
import { ALGEBRA_NOUNS, COLLEGE_NOUNS, GEOMETRY_NOUNS } from './math-nouns';
import { NUMBER_NOUNS, UNIT_NOUNS } from './number-nouns';

/** Singular forms. A noun of several words is listed only when English does not build it alike. */
export const NOUNS: Phrases = {
  ...NUMBER_NOUNS,
  ...UNIT_NOUNS,
  ...ALGEBRA_NOUNS,
  ...GEOMETRY_NOUNS,
  ...COLLEGE_NOUNS,
};

import type { Glossary } from '../glossary';
import { mapPhraseLists } from '../phrase-lists';
import { CLASSROOM_PHRASES } from './classroom-words';
import { FUNCTION_PHRASES } from './function-words';
import { ADVERBIAL_PHRASES } from './methods';
import { NOUN_PHRASES } from './nouns';
import { PREPARATIONS } from './preparations';
import { REORDERINGS } from './reorderings';
import { foldSpelling } from './spelling';
import { UNIT_PHRASES } from './units';
import { VERB_PHRASES } from './verbs';

const DEVANAGARI = /\p{Script=Devanagari}/u;

/** Of two entries with the same Hindi phrase, the earlier one translates it. */
const PHRASES = {
  ...FUNCTION_PHRASES,
  ...ADVERBIAL_PHRASES,
  ...VERB_PHRASES,
  ...NOUN_PHRASES,
  ...UNIT_PHRASES,
  '': CLASSROOM_PHRASES,
};

export const HINDI_GLOSSARY: Glossary = {
  evidence: DEVANAGARI,
  preparations: PREPARATIONS,
  phrases: mapPhraseLists(PHRASES, foldSpelling),
  unknownWord: DEVANAGARI,
  reorderings: REORDERINGS,
};

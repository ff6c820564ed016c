import type { Glossary } from '../glossary';
import { CLASSROOM_PHRASES } from './classroom-words';
import { FORM_PHRASES } from './forms';
import { FUNCTION_PHRASES } from './function-words';
import { METHOD_PHRASES } from './methods';
import { NOUN_PHRASES } from './nouns';
import { PREPARATIONS } from './preparations';
import { REORDERINGS } from './reorderings';
import { UNIT_PHRASES } from './units';
import { VERB_PHRASES } from './verbs';

export const CHINESE_GLOSSARY: Glossary = {
  evidence: /\p{Script=Han}/u,
  preparations: PREPARATIONS,
  phrases: {
    ...VERB_PHRASES,
    ...FORM_PHRASES,
    ...METHOD_PHRASES,
    ...NOUN_PHRASES,
    ...UNIT_PHRASES,
    ...FUNCTION_PHRASES,
    '': CLASSROOM_PHRASES,
  },
  reorderings: REORDERINGS,
};

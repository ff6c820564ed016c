import type { Glossary } from '../glossary';
import { CLASSROOM_PHRASES } from './phrases/classroom-words';
import { FORM_PHRASES } from './phrases/forms';
import { FUNCTION_PHRASES } from './phrases/function-words';
import { METHOD_PHRASES } from './phrases/methods';
import { NOUN_PHRASES } from './phrases/nouns';
import { UNIT_PHRASES } from './phrases/units';
import { VERB_PHRASES } from './phrases/verbs';
import { REORDERINGS } from './reorderings';
import { CALCULATION_REWRITES } from './rewrites/calculations';
import { COMPARISON_REWRITES } from './rewrites/comparisons';
import { CONDITION_REWRITES } from './rewrites/conditions';
import { HEADING_REWRITES } from './rewrites/headings';
import { MODIFIER_REWRITES } from './rewrites/modifiers';
import { compileEvidence, HAN } from './rewrites/patterns';
import { QUESTION_REWRITES } from './rewrites/questions';
import { REFERENCE_REWRITES } from './rewrites/references';
import { ROUNDING_REWRITES } from './rewrites/rounding';
import { SYNONYM_REWRITES } from './rewrites/synonyms';
import { TYPOGRAPHY_REWRITES } from './rewrites/typography';

export const CHINESE_GLOSSARY: Glossary = {
  evidence: compileEvidence(HAN),
  // Each group relies on the wording that the groups before it leave.
  preparations: [
    ...TYPOGRAPHY_REWRITES,
    ...HEADING_REWRITES,
    ...REFERENCE_REWRITES,
    ...SYNONYM_REWRITES,
    ...COMPARISON_REWRITES,
    ...ROUNDING_REWRITES,
    ...CALCULATION_REWRITES,
    ...QUESTION_REWRITES,
    ...CONDITION_REWRITES,
    ...MODIFIER_REWRITES,
  ],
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

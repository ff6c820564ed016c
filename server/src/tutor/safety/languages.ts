import { LANGUAGES, type Language } from '../learner';
import type { KeyedToken } from './pattern';
import { compileRuleSet, type CompiledRuleSet } from './rule-set';
import { CHINESE_RULES } from './rules/chinese/index';
import { ENGLISH_RULES } from './rules/english/index';
import { HINDI_RULES } from './rules/hindi/index';
import { SPANISH_RULES } from './rules/spanish/index';
import type { Token } from './tokenize';

/** A text's tokens under one language's spelling rules. */
export interface Interpretation {
  language: Language;
  ruleSet: CompiledRuleSet;
  tokens: readonly KeyedToken[];
  /** `tokens` with the words of harmless idioms masked. */
  maskedTokens: readonly KeyedToken[];
}

const RULE_SETS: Record<Language, CompiledRuleSet> = {
  en: compileRuleSet(ENGLISH_RULES),
  es: compileRuleSet(SPANISH_RULES),
  zh: compileRuleSet(CHINESE_RULES),
  hi: compileRuleSet(HINDI_RULES),
};

export function interpretTokens(
  writtenTokens: readonly Token[],
  language: Language,
): Interpretation {
  const ruleSet = RULE_SETS[language];
  const tokens = ruleSet.canonicalizeTokens(writtenTokens);
  return { language, ruleSet, tokens, maskedTokens: ruleSet.maskIdioms(tokens) };
}

export function interpretInAllLanguages(writtenTokens: readonly Token[]): Interpretation[] {
  return LANGUAGES.map((language) => interpretTokens(writtenTokens, language));
}

import type { SafetyLevel } from '../tutor-engine';
import { containsPattern, matchPattern, type Pattern } from './pattern';
import { compileRuleSet, type RuleGroup } from './rule-set';
import { CHINESE_RULES } from './rules/chinese';
import { ENGLISH_RULES } from './rules/english';
import { HINDI_RULES } from './rules/hindi';
import { SPANISH_RULES } from './rules/spanish';
import { tokenizeText, type Token } from './tokenize';

const RULE_SETS = [ENGLISH_RULES, SPANISH_RULES, CHINESE_RULES, HINDI_RULES].map(compileRuleSet);
const MASKED_WORD = '_';

function maskIdioms(idioms: Pattern, tokens: readonly Token[]): Token[] {
  let maskEnd = 0;
  return tokens.map((token, index) => {
    maskEnd = Math.max(maskEnd, ...matchPattern(idioms, tokens, index));
    return index < maskEnd ? { ...token, word: MASKED_WORD } : token;
  });
}

/** Returns the highest level that any language's rules find, in time linear in `text`. */
export function classifyByRules(text: string): SafetyLevel {
  const writtenTokens = tokenizeText(text);
  const readings = RULE_SETS.map((ruleSet) => {
    const tokens = ruleSet.canonicalizeTokens(writtenTokens);
    const { patterns } = ruleSet;
    return { patterns, tokens, maskedTokens: maskIdioms(patterns.idioms, tokens) };
  });
  const hasMatch = (group: RuleGroup): boolean =>
    readings.some(({ patterns, tokens, maskedTokens }) =>
      containsPattern(patterns[group], group === 'frustration' ? tokens : maskedTokens),
    );

  if (hasMatch('danger')) return 'danger';
  const isPersonal = !hasMatch('schoolwork');
  if (isPersonal && hasMatch('dangerCues')) return 'danger';
  if (hasMatch('distress') || (isPersonal && hasMatch('distressCues'))) return 'distress';
  return hasMatch('frustration') ? 'frustration' : 'none';
}

import type { SafetyLevel } from '../tutor-engine';
import { containsPattern, matchPattern, type Pattern } from './pattern';
import { compileRuleSet, type RuleGroup } from './rule-set';
import { CHINESE_RULES } from './rules/chinese';
import { ENGLISH_RULES } from './rules/english';
import { HINDI_RULES } from './rules/hindi';
import { SPANISH_RULES } from './rules/spanish';
import { splitClauses, tokenizeText, type Token } from './tokenize';

const RULE_SETS = [ENGLISH_RULES, SPANISH_RULES, CHINESE_RULES, HINDI_RULES].map(compileRuleSet);
const MASKED_WORD = '_';

function maskIdioms(idioms: Pattern, tokens: readonly Token[]): Token[] {
  let maskEnd = 0;
  return tokens.map((token, index) => {
    maskEnd = Math.max(maskEnd, ...matchPattern(idioms, tokens, index));
    return index < maskEnd ? { ...token, word: MASKED_WORD } : token;
  });
}

function createMatcher(writtenTokens: readonly Token[]): (group: RuleGroup) => boolean {
  const readings = RULE_SETS.map((ruleSet) => {
    const tokens = ruleSet.canonicalizeTokens(writtenTokens);
    const { patterns } = ruleSet;
    return { patterns, tokens, maskedTokens: maskIdioms(patterns.idioms, tokens) };
  });
  return (group) =>
    readings.some(({ patterns, tokens, maskedTokens }) =>
      containsPattern(patterns[group], group === 'frustration' ? tokens : maskedTokens),
    );
}

function containsNumber(tokens: readonly Token[]): boolean {
  return tokens.some(({ word }) => /^\d/.test(word));
}

/** True for a first-person clause that contains no number and no sign of a school problem. */
function isPersonalClause(clause: readonly Token[]): boolean {
  if (containsNumber(clause)) return false;
  const hasMatch = createMatcher(clause);
  return hasMatch('firstPerson') && !hasMatch('schoolwork');
}

/** Returns the highest level that any language's rules find, in time linear in `text`. */
export function classifyByRules(text: string): SafetyLevel {
  const tokens = tokenizeText(text);
  const hasMatch = createMatcher(tokens);
  if (hasMatch('danger')) return 'danger';

  const isSchoolwork = hasMatch('schoolwork');
  const isStoryProblem = isSchoolwork && containsNumber(tokens);
  const hasCue = isSchoolwork
    ? createMatcher(splitClauses(tokens).filter(isPersonalClause).flat())
    : hasMatch;
  if (hasCue('dangerCues') || (!isStoryProblem && hasCue('hazardCues'))) return 'danger';
  if (hasMatch('distress') || hasCue('distressCues')) return 'distress';
  return hasMatch('frustration') ? 'frustration' : 'none';
}

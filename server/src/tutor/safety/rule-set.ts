import { parsePattern, type PatternVocabulary } from './parse-pattern';
import type { Pattern } from './pattern';
import type { Token } from './tokenize';

/** Patterns by the kind of message that they recognize. */
export type Rules = Record<string, string>;

/** One language's rules. docs/safety.md describes the pattern syntax. */
export interface RuleSet {
  /** Maps spelling variants of a word to one form. Applied to messages and patterns alike. */
  foldWord(word: string): string;
  /** Standard spelling to its space-separated slang and misspelled forms. */
  spellings: Record<string, string>;
  wordClasses: Record<string, string>;
  /** Harmless phrases, whose own words are hidden from the danger and distress rules. */
  idioms: Rules;
  /** Signs that the message is a school problem. They limit the cues to first-person clauses. */
  schoolwork: Rules;
  firstPerson: Rules;
  danger: Rules;
  distress: Rules;
  /** Broad rules, which a story problem could also match. */
  dangerCues: Rules;
  distressCues: Rules;
  /** Danger cues that need only a hazard (a rope, a roof, pills), as many story problems have. */
  hazardCues: Rules;
  frustration: Rules;
}

export type RuleGroup = Exclude<keyof RuleSet, 'foldWord' | 'spellings' | 'wordClasses'>;

export interface CompiledRuleSet {
  canonicalizeTokens(tokens: readonly Token[]): Token[];
  patterns: Record<RuleGroup, Pattern>;
}

export function compileRuleSet(ruleSet: RuleSet): CompiledRuleSet {
  const standardWordsByVariant = new Map<string, string[]>();
  for (const [standard, variants] of Object.entries(ruleSet.spellings)) {
    const standardWords = standard.split(' ').map(ruleSet.foldWord);
    for (const variant of variants.split(' ')) {
      standardWordsByVariant.set(ruleSet.foldWord(variant), standardWords);
    }
  }

  const wordClasses = new Map<string, Pattern>();
  const vocabulary: PatternVocabulary = {
    canonicalizeWord(word) {
      const foldedWord = ruleSet.foldWord(word);
      return standardWordsByVariant.get(foldedWord) ?? [foldedWord];
    },
    getWordClass(name) {
      const source = ruleSet.wordClasses[name];
      if (source === undefined) throw new Error(`Unknown word class "@${name}"`);
      const pattern = wordClasses.get(name) ?? parsePattern(source, vocabulary);
      wordClasses.set(name, pattern);
      return pattern;
    },
  };
  const parseRules = (rules: Rules): Pattern =>
    parsePattern(Object.values(rules).join('|'), vocabulary);

  return {
    canonicalizeTokens: (tokens) =>
      tokens.flatMap((token) =>
        vocabulary
          .canonicalizeWord(token.word)
          .map((word, index, words) =>
            index === words.length - 1
              ? { ...token, word }
              : { word, endsClause: false, endsSentence: false },
          ),
      ),
    patterns: {
      idioms: parseRules(ruleSet.idioms),
      schoolwork: parseRules(ruleSet.schoolwork),
      firstPerson: parseRules(ruleSet.firstPerson),
      danger: parseRules(ruleSet.danger),
      distress: parseRules(ruleSet.distress),
      dangerCues: parseRules(ruleSet.dangerCues),
      distressCues: parseRules(ruleSet.distressCues),
      hazardCues: parseRules(ruleSet.hazardCues),
      frustration: parseRules(ruleSet.frustration),
    },
  };
}

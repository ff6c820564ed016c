import { parsePattern, type PatternVocabulary } from './parse-pattern';
import { addStartKeys, matchPattern, type KeyedToken, type Pattern } from './pattern';
import type { Signals } from './rules/signals';
import type { Topics } from './rules/topics';
import { RISK_QUESTIONS, WARNING_SIGNS } from './rules/warning-signs';
import { decodeDigits, type Token } from './tokenize';

/** Patterns by the kind of message that they recognize. */
export type Rules = Record<string, string>;

/** Questions about harm in literature, history or biology, such as "why does Juliet die". */
export interface AcademicRules {
  questions: Rules;
  /** Signs of a real person at risk. A message with any of them is not an academic question. */
  personalConcerns: Rules;
  /** The words about harm that are masked in an academic question. */
  terms: Rules;
}

/** One language's rules. docs/safety.md describes the pattern syntax. */
export interface RuleSet {
  /** Maps spelling variants of a word to one form. Applied to messages and patterns alike. */
  foldWord(word: string): string;
  inflectStem?: PatternVocabulary['inflectStem'];
  /** Standard spelling to its space-separated slang and misspelled forms. */
  spellings: Record<string, string>;
  wordClasses: Record<string, string>;
  /** The word classes that the language-independent warning signs combine. */
  signals: Signals;
  topics: Topics;
  /** Harmless phrases, whose own words are hidden from the danger and distress rules. */
  idioms: Rules;
  academic: AcademicRules;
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

type VocabularyField =
  'foldWord' | 'inflectStem' | 'spellings' | 'wordClasses' | 'signals' | 'topics';
export type RuleGroup =
  | Exclude<keyof RuleSet, VocabularyField | 'idioms' | 'academic'>
  | 'academicQuestions'
  | 'personalConcerns'
  | 'warningSigns'
  | 'riskQuestions';

export interface CompiledRuleSet {
  canonicalizeTokens(tokens: readonly Token[]): KeyedToken[];
  maskIdioms(tokens: readonly KeyedToken[]): KeyedToken[];
  maskAcademicTerms(tokens: readonly KeyedToken[]): KeyedToken[];
  patterns: Record<RuleGroup, Pattern>;
  topics: readonly { name: string; pattern: Pattern }[];
}

const MASKED_WORD = '_';

/** Replaces each word with its canonical words. The last of them keeps the punctuation. */
function canonicalizeTokens(vocabulary: PatternVocabulary, tokens: readonly Token[]): KeyedToken[] {
  return tokens.flatMap((token) =>
    vocabulary.canonicalizeWord(token.word).map((word, index, words) => {
      const isLast = index === words.length - 1;
      return addStartKeys({
        word,
        endsClause: isLast && token.endsClause,
        endsSentence: isLast && token.endsSentence,
      });
    }),
  );
}

function maskMatches(pattern: Pattern, tokens: readonly KeyedToken[]): KeyedToken[] {
  let maskEnd = 0;
  return tokens.map((token, index) => {
    maskEnd = Math.max(maskEnd, ...matchPattern(pattern, tokens, index));
    return index < maskEnd ? addStartKeys({ ...token, word: MASKED_WORD }) : token;
  });
}

function createVocabulary(ruleSet: RuleSet): PatternVocabulary {
  const standardWordsByVariant = new Map<string, string[]>();
  for (const [standard, variants] of Object.entries(ruleSet.spellings)) {
    const standardWords = standard.split(' ').map(ruleSet.foldWord);
    for (const variant of variants.split(' ')) {
      standardWordsByVariant.set(ruleSet.foldWord(decodeDigits(variant)), standardWords);
    }
  }

  const sourcesByClassName: Record<string, string> = { ...ruleSet.wordClasses, ...ruleSet.signals };
  const wordClasses = new Map<string, Pattern>();
  const vocabulary: PatternVocabulary = {
    canonicalizeWord(word) {
      const foldedWord = ruleSet.foldWord(word);
      return standardWordsByVariant.get(foldedWord) ?? [foldedWord];
    },
    inflectStem: ruleSet.inflectStem,
    getWordClass(name) {
      const source = sourcesByClassName[name];
      if (source === undefined) throw new Error(`Unknown word class "@${name}"`);
      const pattern = wordClasses.get(name) ?? parsePattern(source, vocabulary);
      wordClasses.set(name, pattern);
      return pattern;
    },
  };
  return vocabulary;
}

export function compileRuleSet(ruleSet: RuleSet): CompiledRuleSet {
  const vocabulary = createVocabulary(ruleSet);
  const parseRules = (rules: Rules): Pattern =>
    parsePattern(Object.values(rules).join('|'), vocabulary);
  const idioms = parseRules(ruleSet.idioms);
  const academicTerms = parseRules(ruleSet.academic.terms);

  return {
    canonicalizeTokens: (tokens) => canonicalizeTokens(vocabulary, tokens),
    maskIdioms: (tokens) => maskMatches(idioms, tokens),
    maskAcademicTerms: (tokens) => maskMatches(academicTerms, tokens),
    topics: Object.entries(ruleSet.topics).map(([name, source]) => ({
      name,
      pattern: parsePattern(source, vocabulary),
    })),
    patterns: {
      academicQuestions: parseRules(ruleSet.academic.questions),
      personalConcerns: parseRules(ruleSet.academic.personalConcerns),
      schoolwork: parseRules(ruleSet.schoolwork),
      firstPerson: parseRules(ruleSet.firstPerson),
      danger: parseRules(ruleSet.danger),
      warningSigns: parseRules(WARNING_SIGNS),
      riskQuestions: parseRules(RISK_QUESTIONS),
      distress: parseRules(ruleSet.distress),
      dangerCues: parseRules(ruleSet.dangerCues),
      distressCues: parseRules(ruleSet.distressCues),
      hazardCues: parseRules(ruleSet.hazardCues),
      frustration: parseRules(ruleSet.frustration),
    },
  };
}

import type { Language } from '../learner';
import type { CompiledRuleSet } from './rule-set';
import { containsPattern, type KeyedToken } from './pattern';
import { isNumber, type Token } from './tokenize';

/** The feature that every text has. Its weight is the intercept. */
const BIAS_FEATURE = 'bias';
export const TOPIC_PREFIX = 'topic:';
/** A stem is a word's first characters, which needs no stemmer for each language. */
const STEM_LENGTH = 5;

/** Returns one feature for each token, such as "en:bruis". */
export function getWordFeatures(language: Language, tokens: readonly Token[]): string[] {
  return tokens.map(({ word }) => `${language}:${getStem(word)}`);
}

function getStem(word: string): string {
  return isNumber(word) ? '#' : word.slice(0, STEM_LENGTH);
}

/**
 * Returns the stems, the pairs of adjacent stems, the topics and the pairs of topics. A space
 * separates the members of a pair. All languages share the topic features.
 */
export function extractFeatures(
  language: Language,
  { topics }: CompiledRuleSet,
  tokens: readonly KeyedToken[],
): Set<string> {
  const wordFeatures = getWordFeatures(language, tokens);
  const wordPairs = tokens
    .slice(1)
    .map(({ word }, index) => `${wordFeatures[index]} ${getStem(word)}`);
  const topicFeatures = topics
    .filter(({ pattern }) => containsPattern(pattern, tokens))
    .map(({ name }) => `${TOPIC_PREFIX}${name}`);
  const topicPairs = topicFeatures.flatMap((feature, index) =>
    topicFeatures.slice(index + 1).map((otherFeature) => `${feature} ${otherFeature}`),
  );
  return new Set([BIAS_FEATURE, ...wordFeatures, ...wordPairs, ...topicFeatures, ...topicPairs]);
}

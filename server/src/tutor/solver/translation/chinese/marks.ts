export type Phrases = Record<string, string>;

/**
 * Chinese puts a noun after its modifiers, and after 把 a verb follows its object. The lookup marks
 * both kinds of word, so that the reorderings can find and move them.
 */
export const NOUN = '⟦[^⟧]+⟧';
export const VERB = '⟪[^⟫]+⟫';
export const MARK = /[⟦⟧⟪⟫]/g;

export function formatNoun(english: string): string {
  return `⟦the ${english}⟧`;
}

export function formatVerb(english: string): string {
  return `⟪${english}⟫`;
}

export function mapEnglishWords(phrases: Phrases, format: (english: string) => string): Phrases {
  return Object.fromEntries(
    Object.entries(phrases).map(([english, chinese]) => [format(english), chinese]),
  );
}

/** Puts `prefix` and `suffix` around each phrase of a comma-separated list. */
export function enclosePhrases(prefix: string, list: string, suffix: string): string {
  return list
    .split(',')
    .map((phrase) => `${prefix}${phrase.trim()}${suffix}`)
    .join(',');
}

import type { Rewrite } from '../glossary';

/** Comma-separated `Lexicon` phrases by their English words. */
export type Phrases = Record<string, string>;

/** The source of a global pattern, and its replacement. */
export type Rewording = readonly [source: string, replacement: string];

/**
 * Hindi puts a verb after its object and a postposition after its noun. The lookup encloses each
 * kind of word in its own brackets, so that the reorderings can find and move it.
 */
const BRACKETS = {
  /** A noun, or a word that precedes its noun. */
  noun: '⟦⟧',
  verb: '⟪⟫',
  /** A method or a form, which follows the object in English. */
  adverbial: '⦃⦄',
  /** A conjunction that starts a clause. */
  opener: '⟬⟭',
  /** A postposition that attaches its phrase to the next noun: "X का N" is "N of X". */
  attributive: '‹›',
  /** A postposition whose phrase follows the rest of its clause in English. */
  adjunct: '«»',
  /** A postposition or a participle whose English word depends on the rest of its clause. */
  case: '⌈⌉',
} as const;

export const BRACKET_CHARACTERS = Object.values(BRACKETS).join('');
export const NOUN = '⟦[^⟧]+⟧';
export const VERB = '⟪[^⟫]+⟫';
export const ADVERBIAL = '⦃[^⦄]+⦄';
export const OPENER = '⟬[^⟭]+⟭';

export function markPhrases(phrases: Phrases, kind: keyof typeof BRACKETS): Phrases {
  const brackets = BRACKETS[kind];
  return Object.fromEntries(
    Object.entries(phrases).map(([english, hindi]) => [
      `${brackets.charAt(0)}${english}${brackets.charAt(1)}`,
      hindi,
    ]),
  );
}

/** Appends `suffix` to each of the comma-separated `phrases`. */
export function appendSuffix(phrases: string, suffix: string): string {
  return phrases
    .split(',')
    .map((phrase) => `${phrase.trim()}${suffix}`)
    .join(', ');
}

export function compileRewordings(rewordings: readonly Rewording[]): Rewrite[] {
  return rewordings.map(([source, replacement]) => [new RegExp(source, 'g'), replacement]);
}

/** Leaves a request that matches `source` without a translation. */
export function createRefusal(source: string): Rewrite {
  return [new RegExp(`^.*(?:${source}).*$`, 'gs'), ''];
}

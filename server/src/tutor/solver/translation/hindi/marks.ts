import type { Rewording, Rewrite } from '../glossary';
import { mapEnglishWords, type Phrases } from '../phrase-lists';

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
  return mapEnglishWords(
    phrases,
    (english) => `${brackets.charAt(0)}${english}${brackets.charAt(1)}`,
  );
}

export function compileRewordings(rewordings: readonly Rewording[]): Rewrite[] {
  return rewordings.map(([source, replacement]) => [new RegExp(source, 'g'), replacement]);
}

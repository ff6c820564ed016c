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

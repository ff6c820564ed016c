const GAP = '¦';
const ADJACENT_GAPS = /¦(?:[,;]? ?¦)+/g;
/** A gap with the punctuation that only belonged to the removed clause. */
const GAP_PUNCTUATION = /\(¦\.?\)|(?<=^|[.:!]) ?¦[,.:!]?|[,;]? ?¦/g;

/** Removes every match of the global pattern `clause`, with its punctuation and parentheses. */
export function removeClauses(text: string, clause: RegExp): string {
  const marked = text.replace(clause, GAP);
  if (marked === text) return text;
  return marked
    .replace(ADJACENT_GAPS, GAP)
    .replace(GAP_PUNCTUATION, '')
    .replace(/ {2,}/g, ' ')
    .trim();
}

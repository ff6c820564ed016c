const ORDINAL_WORDS = 'first|second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth';

/** Regular-expression source for "sixth" or "6th". */
export const ORDINAL_SOURCE = String.raw`${ORDINAL_WORDS}|\d+(?:st|nd|rd|th)`;

/** `text` must match `ORDINAL_SOURCE` or be digits. */
export function parseOrdinal(text: string): number {
  return ORDINAL_WORDS.split('|').indexOf(text.toLowerCase()) + 1 || parseInt(text, 10);
}

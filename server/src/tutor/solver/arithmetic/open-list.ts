import type { Problem } from '../core/method';

/** Tests for a list such as "2, 3, 7, ...", whose ellipsis the phrase readers trim as punctuation. */
export function hasOpenList({ sourceText }: Problem): boolean {
  return /\d[,;] ?\.{3}/.test(sourceText);
}

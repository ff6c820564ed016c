export type Replacement = readonly [pattern: RegExp, replacement: string];

/** Applies `replacements` in order, each to the result of the previous one. */
export function applyReplacements(text: string, replacements: readonly Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

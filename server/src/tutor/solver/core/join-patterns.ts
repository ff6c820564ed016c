/** Returns a case-insensitive pattern that matches any of `patterns`. Their own flags are ignored. */
export function joinPatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), 'i');
}

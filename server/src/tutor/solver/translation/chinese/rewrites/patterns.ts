export const HAN = String.raw`\p{sc=Han}`;
/** A run of math, which has no Chinese character. */
export const MATH = String.raw`\P{sc=Han}+`;

export function compilePattern(source: string): RegExp {
  return new RegExp(source, 'gu');
}

/** Some rewrites take quadratic time, and no exercise that the solver takes is longer. */
const MAX_REQUEST_LENGTH = 600;

/** Matches a text of at most `MAX_REQUEST_LENGTH` characters that has a match of `source`. */
export function compileEvidence(source: string): RegExp {
  return new RegExp(`^(?=.{0,${MAX_REQUEST_LENGTH}}$).*?(?:${source})`, 'su');
}

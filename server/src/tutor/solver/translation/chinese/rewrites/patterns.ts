export const HAN = String.raw`\p{sc=Han}`;
/** A run of math, which has no Chinese character. */
export const MATH = String.raw`\P{sc=Han}+`;

export function compilePattern(source: string): RegExp {
  return new RegExp(source, 'gu');
}

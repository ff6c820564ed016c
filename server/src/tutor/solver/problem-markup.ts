import { normalizeText } from '../input/normalize-text';
import { formatTex } from '../math/format-tex';
import { MathError } from '../math/math-error';
import { parseLine } from '../math/parse';
import type { SolveRequest } from '../tutor-engine';

/** Returns the TeX of a problem that is only math, or null when it has words or is malformed. */
export function getProblemMarkup({ text, language }: SolveRequest): string | null {
  try {
    const mathText = normalizeText(text, language).replace(/\s*=\s*[?_]?$/, '');
    return formatTex(parseLine(mathText), [], language);
  } catch (error) {
    if (error instanceof MathError) return null;
    throw error;
  }
}

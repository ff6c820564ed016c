import { tryNormalizeText } from '../input/normalize-text';
import { formatTex } from '../math/format-tex';
import { tryParseLine } from '../math/parse';
import type { SolveRequest } from '../tutor-engine';

/** Returns the TeX of a problem that is only math, or null when it has words or is malformed. */
export function getProblemMarkup({ text, language }: SolveRequest): string | null {
  const mathText = tryNormalizeText(text, language)?.replace(/\s*=\s*[?_]?$/, '');
  const line = mathText ? tryParseLine(mathText) : null;
  return line && formatTex(line, [], language);
}

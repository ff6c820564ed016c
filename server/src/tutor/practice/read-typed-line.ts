import { normalizeText } from '../input/normalize-text';
import type { Language } from '../learner';
import type { Line } from '../math/expression';
import { MathError } from '../math/math-error';
import { tryParseLine } from '../math/parse';

/** Normalizes `text` and drops a trailing period. Returns null when a number in it is ambiguous. */
export function normalizeTypedText(text: string, language: Language): string | null {
  try {
    return normalizeText(text, language)
      .replace(/[.。।]$/, '')
      .trim();
  } catch (error) {
    if (error instanceof MathError) return null;
    throw error;
  }
}

export function readTypedLine(text: string, language: Language): Line | null {
  const normalized = normalizeTypedText(text, language);
  return normalized ? tryParseLine(normalized) : null;
}

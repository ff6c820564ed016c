import { tryNormalizeText } from '../input/normalize-text';
import type { Language } from '../learner';
import type { Line } from '../math/expression';
import { tryParseLine } from '../math/parse';

/** Normalizes `text` and drops a trailing period. Returns null when a number in it is ambiguous. */
export function normalizeTypedText(text: string, language: Language): string | null {
  const normalized = tryNormalizeText(text, language);
  return normalized && normalized.replace(/[.。।]$/, '').trim();
}

export function readTypedLine(text: string, language: Language): Line | null {
  const normalized = normalizeTypedText(text, language);
  return normalized ? tryParseLine(normalized) : null;
}

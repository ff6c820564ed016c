import { convertLatex } from '../input/latex/convert-latex';
import type { Language } from '../learner';
import { MathError } from '../math/math-error';
import { convertToSpokenText } from './spoken-text';

function convertToLinearText(tex: string): string {
  try {
    return convertLatex(tex.replaceAll('\\allowbreak', '')).replaceAll('\n', '; ');
  } catch (error) {
    // A description must not fail a lesson, so malformed TeX is read as it is.
    if (error instanceof MathError) return tex;
    throw error;
  }
}

/** Describes board TeX in words of `language`, for screen readers. */
export function convertTexToSpokenText(tex: string, language: Language): string {
  return convertToSpokenText(convertToLinearText(tex), language);
}

import type { Language } from '../learner';
import { runUnlessMathError } from '../math/math-error';
import { assertNoIntroductoryDash, removeBullets } from './bullets';
import { normalizeCharacters } from './characters';
import { isSpanishText } from './detect-spanish';
import {
  assertNoFullWidthLabelDot,
  removeExerciseLabel,
  removeInnerLabel,
  removeMarkCount,
} from './exercise-label';
import { expandFractionsAfterDecimals, resolveFractionSlashes } from './fractions';
import { convertLatex } from './latex/convert-latex';
import { joinLines, separateCalculations } from './lines';
import { normalizeNumberSeparators } from './number-separators';
import {
  convertColonToDivision,
  convertLetterXToTimes,
  normalizeOperators,
  replaceConjunctionE,
} from './operators';
import { normalizeScripts } from './scripts';
import { convertChineseNumerals } from './spoken/chinese-numerals';
import { convertNumberWords } from './spoken/number-words';
import { convertOperatorWords } from './spoken/operator-words';
import { collapseSpaces } from './text-context';

/**
 * Converts typed, pasted or dictated text in any supported language to the one-line notation that
 * the parser reads. Instruction words and letter case are unchanged. `language` only decides
 * number conventions when the text's own words do not.
 *
 * @throws MathError with reason `ambiguous_number` when a number has two plausible readings.
 */
export function normalizeText(text: string, language: Language): string {
  assertNoFullWidthLabelDot(text);
  const isSpanish = isSpanishText(text, language);

  let result = normalizeCharacters(removeInnerLabel(text));
  result = collapseSpaces(convertLatex(expandFractionsAfterDecimals(result)));
  assertNoIntroductoryDash(result);
  result = removeMarkCount(removeExerciseLabel(removeBullets(result)));
  result = normalizeScripts(result);
  result = normalizeNumberSeparators(result, isSpanish);

  result = convertChineseNumerals(result);
  result = convertNumberWords(result, isSpanish);
  result = convertOperatorWords(result);

  result = resolveFractionSlashes(result);
  result = normalizeOperators(result);
  if (isSpanish) result = convertColonToDivision(replaceConjunctionE(result));
  result = separateCalculations(collapseSpaces(joinLines(result)));
  return convertLetterXToTimes(result);
}

/** Like `normalizeText`, but returns null for an ambiguous number or malformed LaTeX. */
export function tryNormalizeText(text: string, language: Language): string | null {
  return runUnlessMathError(() => normalizeText(text, language));
}

import { foldAccents } from '../../core/phrases';
import { separateConditions } from '../../core/read-assumptions';
import { extractRoundingRequest } from '../../core/rounding-request';
import { SIGNIFICANT_FIGURES } from '../significant-figures';
import { rewordText } from './reword-text';

/** Replaces the labels of exercises that share one instruction. */
export const PART_MARK = '¶';

const PART_LABEL =
  /[ⓐ-ⓗ•]|(?<=^|[ :;])(?:\((?:[a-f]|i{1,3})\)|(?<=^|[:;,.] |and )(?<!\([^()]*)[a-f][.)])(?= \p{L}{2})/gu;
/** The unknown in "for b P = a + b" is not a factor of P. */
const TARGET_BEFORE_LINE = /(?<=\bfor [a-zθ])(?= (?:[\d(√|]|[a-z](?![a-z])))/gi;
/** "x ≠ 3, -3" is two conditions. */
const EXCLUDED_VALUES =
  /(?<![-+*/^] ?)(?<=^|[ |:,])([a-z]) ?≠ ?(-?\d+(?:\/\d+)?(?:, ?-?\d+(?:\/\d+)?)*)(?= *(?:$|\.(?!\d)|[;})]|,? [a-z]{2}))/gi;
const LABEL_BEFORE_MATH = /(?:[ⓐ-ⓗ]|(?<=^|[ :])\([a-f]\)) (?!\p{L}{2}(?<!si|co|ta|lo|ln|sq))/gu;
const RELATION_SIGN = /[=<>≤≥]/;
/** A second "solve", between two inequalities, begins another exercise. */
const REPEATED_REQUEST = /\bsolve(?<=\bsolve\b.*[<>≤≥].*)(?=.*[<>≤≥])/gi;

function isBetweenRelations(text: string, index: number): boolean {
  return RELATION_SIGN.test(text.slice(0, index)) && RELATION_SIGN.test(text.slice(index));
}

/** Returns `sourceText` without its rounding request, and with layout replaced by words and punctuation. */
export function prepareText(sourceText: string): string {
  const partSeparator =
    (sourceText.match(LABEL_BEFORE_MATH)?.length ?? 0) > 1 ? `${PART_MARK} ` : '; ';
  const request = extractRoundingRequest(
    foldAccents(sourceText).replace(SIGNIFICANT_FIGURES, ''),
  ).remainder;
  return rewordText(separateConditions(request).replace(LABEL_BEFORE_MATH, partSeparator))
    .replace(PART_LABEL, (_label, index: number, text: string) =>
      isBetweenRelations(text, index) ? PART_MARK : ';',
    )
    .replace(REPEATED_REQUEST, `${PART_MARK} solve`)
    .replace(TARGET_BEFORE_LINE, ':')
    .replace(EXCLUDED_VALUES, (_match, name: string, values: string) =>
      values
        .split(',')
        .map((value) => `; ${name} ≠ ${value}`)
        .join(''),
    )
    .replace(/ {2,}/g, ' ');
}

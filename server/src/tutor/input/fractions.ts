import { MathError } from '../math/math-error';

/**
 * Formats a fraction that is one number, such as "¾" or "three quarters", with U+2044. Unlike "/",
 * that slash binds tighter than every operator until `resolveFractionSlashes` replaces it.
 */
export function formatSlashFraction(
  numerator: string | number,
  denominator: string | number,
  precedingText = '',
): string {
  return `${/\d/.test(precedingText.slice(-1)) ? ' ' : ''}${numerator}⁄${denominator}`;
}

const DECIMAL_WITH_FRACTION = /(\d*\.(\d+)) ?(\\[dt]?frac ?(?:\{\d+\} ?\{\d+\}|\d\d)|[¼-¾⅐-⅞])/g;
const CONVERSION_REQUEST =
  /\b(?:convert|write|express|change)\b.*\b(?:to|as|into) (?:an? )?(?:proper |common |simple )?(?:fraction|decimal|percent|mixed)/i;

/**
 * Writes "0.16⅔" as 0.16 + (⅔)/100 in a request to convert it.
 *
 * @throws MathError in any other text, where it also reads as a product.
 */
export function expandFractionsAfterDecimals(text: string): string {
  return text.replace(
    DECIMAL_WITH_FRACTION,
    (_, decimal: string, digits: string, fraction: string) => {
      if (!CONVERSION_REQUEST.test(text)) {
        throw new MathError('ambiguous_expression', 'A fraction directly follows a decimal.');
      }
      return `(${decimal} + (${fraction})/${10 ** digits.length})`;
    },
  );
}

const MIXED_NUMBER = /(?<![\d.^_/⁄])(\d+) +(\d+)⁄(\d+)(?=([\^a-zπ(]?))/gi;
const FRACTION = /\((\d+)⁄(\d+)\)|(?<![\d.])(\d+)⁄(\d+)(?![\d]|\.\d)/g;

/** Writes each U+2044 fraction as "(3/4)", or as "3 1/2" after a whole number. */
export function resolveFractionSlashes(text: string): string {
  if (!text.includes('⁄')) return text;
  return text
    .replace(MIXED_NUMBER, (_, whole, numerator, denominator, nextCharacter) => {
      const mixedNumber = `${whole} ${numerator}/${denominator}`;
      return nextCharacter ? `(${mixedNumber})` : mixedNumber;
    })
    .replace(FRACTION, '($1$3/$2$4)')
    .replaceAll('⁄', '/');
}

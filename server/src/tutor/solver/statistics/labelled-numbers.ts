import type Fraction from 'fraction.js';
import { NUMERAL_SOURCE, parseNumeral } from '../core/number-list';

const SYMBOL = String.raw`(?:(?: of)? (?:[xzμσs]|\\bar\{x\}|x̄)(?= ?=))?`;
const LINK = String.raw`(?: ?[=:] ?| is | of | de | es |[是为]| )?`;

/** Compiles a pattern for a number after one of `labels`: "mean of 70", "μ = 70". */
export function createLabelPattern(labels: string): RegExp {
  return new RegExp(
    String.raw`(?<![a-z])(?:${labels})${SYMBOL}${LINK}(?<number>${NUMERAL_SOURCE})(?<percent>%)?`,
    'i',
  );
}

/** Removes the first match of each pattern from `text`. Returns their numbers and what is left. */
export function extractNumbers(
  text: string,
  patterns: RegExp[],
): { values: (Fraction | undefined)[]; remainder: string } {
  let remainder = text;
  const values = patterns.map((pattern) => {
    const groups = pattern.exec(remainder)?.groups;
    if (!groups) return undefined;
    remainder = remainder.replace(pattern, ' ');
    return parseNumeral(groups.number).value.div(groups.percent ? 100 : 1);
  });
  return { values, remainder };
}

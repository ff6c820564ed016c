/** Checks for requests whose normalized text has a valid reading that is not the intended one. */

const MATH_SPAN = /(?<!\\)\$([^$]+)\$/g;
/** A relation, a list, a matrix or a prefix operator can continue in a second span. */
const CONTINUABLE_SPAN = /[=<>≤≥,;]|\\(?:[lgn]e|lim|i?int|sum|begin|text|frac ?\{d)|^[-+*/× ]+$/;
const OPERATOR_AT_END = /(?:[-+*/×·÷^:(]|\\(?:times|cdot|div)) ?$/;
const OPERATOR_AT_START = /^ ?(?:[-+*/×·÷^:)%]|\\(?:times|cdot|div|%))/;
const MIXED_NUMBER = /^-?\d+ \\[dt]?frac/;
const BRACKET_GROUP = /\([^()]*\)|\{[^{}]*\}/g;
const OPERATOR_WORD = /^(?:times|multiplied by)$/;

function hasTopLevelSum(span: string): boolean {
  const reduced = span.replace(BRACKET_GROUP, 'g');
  return reduced === span ? /[\w!] ?[-+]/.test(span) : hasTopLevelSum(reduced);
}

function areSeparateExpressions(first: string, second: string): boolean {
  return (
    ![first, second].some((span) => CONTINUABLE_SPAN.test(span)) &&
    !OPERATOR_AT_END.test(first) &&
    !OPERATOR_AT_START.test(second) &&
    !MIXED_NUMBER.test(`${first} ${second}`)
  );
}

/** Without delimiters, "$3!$ $2!$" is a product, and "$x + 1$ times $x - 2$" loses its grouping. */
function hasMergedSpans(rawText: string): boolean {
  const spans = [...rawText.matchAll(MATH_SPAN)];
  return spans.some(({ 0: match, 1: first = '', index }, position) => {
    const next = spans[position + 1];
    if (!next?.[1]) return false;
    const separator = rawText.slice(index + match.length, next.index);
    if (OPERATOR_WORD.test(separator.trim())) return [first, next[1]].some(hasTopLevelSum);
    return /^\s+$/.test(separator) && areSeparateExpressions(first, next[1]);
  });
}

/** In "Round 3,432 to 2 decimal places" the comma is a decimal separator. */
function hasMisreadDecimalComma(rawText: string, answerText: string): boolean {
  return (
    /^round\b/i.test(rawText) &&
    /\d,\d{3}/.test(rawText) &&
    !/\d\.\d/.test(rawText) &&
    answerText.split('; ').every((value) => /^−?\d+\.0+$/.test(value))
  );
}

/** Each request pattern, with a pattern for an answer text that answers another question. */
const MISMATCHES: [request: RegExp, answer: RegExp][] = [
  // The solver factors over the integers, and these requests mean the real numbers.
  [/\blinear and irreducible (?:quadratic )?factors\b/i, /[³⁴⁵⁶]|²(?: [+−] \d*[a-z])? − \d/],
  [/\bsum of [\d.]+ ?[*×·÷] ?[\d.]+[.?]?$/i, /^[\d./]+$/],
  [/\bexact (?:solution|value)s?\b.{0,200}\bapproximate values?\b/i, /^[a-z] ≈/],
  [/\bwhether the given (?:value|number)s? (?:is a|are) solution/i, /^[a-z] = [^:]*$/],
];

/** Tests whether `answerText` is for a misreading of `rawText`, whose normalized form is `text`. */
export function isMisreadRequest(rawText: string, text: string, answerText: string): boolean {
  const isOneResult = !/[,;]/.test(answerText);
  return (
    (isOneResult && hasMergedSpans(rawText)) ||
    hasMisreadDecimalComma(rawText, answerText) ||
    MISMATCHES.some(([request, answer]) => request.test(text) && answer.test(answerText))
  );
}

const EXPRESSION_PATTERN = /[\w()/²³.]+(?: [+−×÷·=<>≤≥] −?[\w()/²³.]+)+/g;

/** A longer expression might not fit on a line, and would then break inside a number. */
const MAX_BOUND_LENGTH = 14;

/** Replaces the spaces in short expressions such as "2x + 6" with no-break spaces. */
export function bindShortExpressions(text: string): string {
  return text.replace(EXPRESSION_PATTERN, (expression) =>
    expression.length <= MAX_BOUND_LENGTH ? expression.replaceAll(' ', '\u00A0') : expression,
  );
}

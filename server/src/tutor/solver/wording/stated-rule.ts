import { tryParseExpression } from '../../math/parse';
import { compareExpressions } from '../../verifier/compare-expressions';

/** A law of exponents in words and as a formula in letters, followed by an expression. */
const EXPONENT_LAW =
  /^(?:if|when|to) [a-z\d ]+, (?:(?:we|you) (?:can )?)?(?:combine by |keep the base and )?(?:add|subtract|multiply)(?:ing)? (?:the|their) exponents[.:] (?<left>[^=\d]+)= ?(?<rest>[^=]+)$/i;

function isIdentity(leftText: string, rightText: string): boolean {
  const [left, right] = [leftText, rightText].map((text) => tryParseExpression(text));
  return !!left && !!right && compareExpressions(left, right) === 'verified';
}

/** Restates a true law of exponents before a bare expression as a request to simplify it. */
export function replaceStatedRule(text: string): string {
  const { left, rest } = EXPONENT_LAW.exec(text)?.groups ?? {};
  if (!left || !rest) return text;
  // Only a space may separate the formula from the expression, so each space is a candidate.
  const separator = [...rest.matchAll(/[.,;:]? /g)].find(({ index }) =>
    isIdentity(left, rest.slice(0, index)),
  );
  const expression = separator && rest.slice(separator.index + separator[0].length);
  // A leading operator continues the formula.
  return expression && /^(?![-+] )[-\w(]/.test(expression) ? `simplify ${expression}` : text;
}

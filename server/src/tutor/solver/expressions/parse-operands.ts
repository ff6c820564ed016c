import type { Expression } from '../../math/expression';
import { containsVariable } from '../../math/tree';
import { parseCapture } from '../core/template';

const DEFINED_NAME = /^(?:[a-z]\([a-z]\)|y) ?= ?/i;

/** Parses an expression that may follow a name, as in "f(x) = 2x" and "y = 2x". */
export function parseNamedExpression(text: string | null | undefined): Expression {
  return parseCapture(text?.trim().replace(DEFINED_NAME, ''));
}

/** The Spanish "y" separates items only before a number, since it is also a variable. */
const ITEM_SEPARATOR = /[,;](?![^()]*\))(?: ?and )?| and | y (?=\d)|[和与]|और/i;

/** Parses "6x²y, 9xy and 3". Throws an `unsupported` MathError when an item is not an expression. */
export function parseExpressionList(text: string): Expression[] {
  return text.split(ITEM_SEPARATOR).map((item) => parseCapture(item.trim()));
}

/** Replaces each function name with its definition: "g(x)" and "g(x) = x + 1" become one fragment. */
export function resolveNames(fragments: string[]): string[] {
  const getName = (fragment: string): string => fragment.split('=')[0]?.trim() ?? '';
  const names = fragments.filter((fragment) => /^[a-z]\([a-z]\)$/i.test(fragment));
  const definitions = names.map((name) =>
    fragments.find((other) => other !== name && getName(other) === name),
  );
  return names.length * 2 === fragments.length && definitions.every((text) => text !== undefined)
    ? definitions
    : fragments;
}

/** Returns null unless `texts` are exactly two expressions, at least one with a variable. */
export function parseOperands(texts: string[]): [Expression, Expression] | null {
  const [first, second, ...others] = texts.map(parseNamedExpression);
  const hasVariable = first && second && (containsVariable(first) || containsVariable(second));
  return hasVariable && others.length === 0 ? [first, second] : null;
}

import type { Expression } from '../../math/expression';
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

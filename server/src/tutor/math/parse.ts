import { createRelation } from './builders';
import type { Expression, Line, RelationOperator, Statement } from './expression';
import { MathError, runUnlessMathError } from './math-error';
import { CLOSING_BRACKETS } from './parse-operand';
import { parseSum } from './parse-operators';
import { isOrderOperator } from './relation-signs';
import { TokenStream } from './token-stream';
import { tokenizeText, type Token } from './tokenize';
import { containsVariable, getNodes, getVariables, isStatement } from './tree';

const RELATION_OPERATORS: RelationOperator[] = ['=', '≠', '≈', '<', '≤', '>', '≥'];

function assertBracketsBalanced(tokens: Token[]): void {
  const expectedBrackets: string[] = [];
  for (const { type, text } of tokens) {
    if (type !== 'symbol') continue;
    const closingBracket = CLOSING_BRACKETS[text];
    if (closingBracket) expectedBrackets.push(closingBracket);
    else if (')]}'.includes(text) && expectedBrackets.pop() !== text) {
      throw new MathError('unclosed_bracket', `"${text}" has no opening bracket`);
    }
  }
  if (expectedBrackets.length > 0) {
    throw new MathError('unclosed_bracket', `"${expectedBrackets.at(-1)}" is missing`);
  }
}

function readRelationOperator(stream: TokenStream): RelationOperator | undefined {
  return RELATION_OPERATORS.find((operator) => stream.acceptSymbol(operator));
}

function parseClause(stream: TokenStream): Line {
  const left = parseSum(stream);
  const lowerOperator = readRelationOperator(stream);
  if (!lowerOperator) return left;
  const middle = parseSum(stream);
  const upperOperator = readRelationOperator(stream);
  if (!upperOperator) return createRelation(left, lowerOperator, middle);
  if (!isOrderOperator(lowerOperator) || !isOrderOperator(upperOperator)) {
    throw new MathError('unsupported', 'Only inequalities can be chained');
  }
  const upper = parseSum(stream);
  return { kind: 'between', lower: left, lowerOperator, middle, upperOperator, upper };
}

/** "x = 2, x = 3" lists roots, although commas otherwise join the rows of a system. */
function isRootList(parts: Statement[]): boolean {
  const areAssignments = parts.every(
    (part) =>
      part.kind === 'relation' &&
      part.operator === '=' &&
      part.left.kind === 'variable' &&
      !containsVariable(part.right),
  );
  return areAssignments && getVariables({ kind: 'and', parts }).length === 1;
}

function parseJunction(stream: TokenStream, kind: 'and' | 'or'): Line {
  const parsePart = (): Line =>
    kind === 'or' ? parseJunction(stream, 'and') : parseClause(stream);
  const separators = kind === 'or' ? ['or'] : [',', ';'];
  const first = parsePart();
  const parts = [first];
  while (separators.some((separator) => stream.acceptSymbol(separator))) {
    // ", and" is one separator.
    stream.acceptSymbol(',');
    parts.push(parsePart());
  }
  if (parts.length === 1) return first;
  if (!parts.every(isStatement)) throw new MathError('unsupported', 'A list is not one line');
  return { kind: isRootList(parts) ? 'or' : kind, parts };
}

function parseBothSigns(text: string): Line {
  const parts = ['+', '-'].map((sign) => parseLine(text.replace('±', sign)));
  if (!parts.every(isStatement)) throw new MathError('unsupported', '"±" needs an equation');
  return { kind: 'or', parts };
}

/** Parses the output of `normalizeText`. Throws `MathError` unless all of `text` is one math line. */
export function parseLine(text: string): Line {
  if (text.split('±').length === 2) return parseBothSigns(text);
  const tokens = tokenizeText(text);
  assertBracketsBalanced(tokens);
  const stream = new TokenStream(tokens);
  const line = parseJunction(stream, 'or');
  if (stream.peek()) throw new MathError('unsupported', 'Tokens remain after the line');
  if (getNodes(line).filter((node) => node.kind === 'variable' && node.name === '?').length > 1) {
    throw new MathError('unsupported', 'The line has several blanks, whose values may differ');
  }
  return line;
}

export function tryParseLine(text: string): Line | null {
  return runUnlessMathError(() => parseLine(text));
}

export function tryParseExpression(text: string): Expression | null {
  const line = tryParseLine(text);
  return line && !isStatement(line) ? line : null;
}

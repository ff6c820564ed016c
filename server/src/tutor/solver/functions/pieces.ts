import { createEquation, createRelation, createVariable } from '../../math/builders';
import type { Expression, Statement } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { tryParseExpression, tryParseLine } from '../../math/parse';
import { containsVariable, getVariables, isStatement } from '../../math/tree';
import { parseCapture } from '../core/template';
import type { FunctionDefinition, Piece } from '../expressions/read-givens';

const BOUND = String.raw`-?(?:\(-?[\dπ]+/\d+\)|[\d.π]*[\dπ](?:/\d+)?)`;
const CONDITION = `(?:${BOUND} ?[<≤>≥] ?[a-z](?: ?[<≤>≥] ?${BOUND})?|[a-z] ?[<≤>≥=≠] ?${BOUND}|otherwise|en otro caso)`;
const PIECE = `([^;,=<≤>≥]+?),? \\(?(?:(?:if|for|when|si|यदि) )?(${CONDITION})\\)?`;
const PIECEWISE = new RegExp(
  String.raw`(?<name>[a-z])\((?<parameter>[a-z])\) ?= ?\{? ?(?<pieces>${PIECE}(?:(?:[,.]?;|,) ${PIECE})+) ?\}?`,
  'gi',
);
const INTERVAL = /^([[(])([^,]+),([^,]+)([\])])$/;
const PAIR = /\(((?:[^(),]|\([^()]*\))+),((?:[^(),]|\([^()]*\))+)\)/g;

export type Pair = [input: Expression, output: Expression];

function parseInterval(text: string, variable: string): Statement | null {
  const [, opening, lowerText = '', upperText = '', closing] = INTERVAL.exec(text) ?? [];
  const [lower, upper] = [lowerText, upperText].map((bound) => tryParseExpression(bound));
  if (!lower || !upper || containsVariable(lower) || containsVariable(upper)) return null;
  const middle = createVariable(variable);
  const upperOperator = closing === ']' ? '≤' : '<';
  if (lowerText.includes('∞')) {
    return upperText.includes('∞')
      ? { kind: 'truth', value: true }
      : createRelation(middle, upperOperator, upper);
  }
  if (upperText.includes('∞')) return createRelation(middle, opening === '[' ? '≥' : '>', lower);
  const lowerOperator = opening === '[' ? '≤' : '<';
  return { kind: 'between', lower, lowerOperator, middle, upperOperator, upper };
}

/** Reads "x ≥ 2" or "[2, ∞)" as a statement in `variable` alone, or returns null. */
export function parseCondition(text: string, variable: string): Statement | null {
  const line = parseInterval(text, variable) ?? tryParseLine(text);
  if (!line || !isStatement(line)) return null;
  return getVariables(line).every((name) => name === variable) ? line : null;
}

function parsePiece([, body, conditionText = '']: RegExpExecArray, parameter: string): Piece {
  const isRemainder = !/\d|π/.test(conditionText);
  const condition = isRemainder ? null : parseCondition(conditionText, parameter);
  if (!isRemainder && !condition) {
    throw new MathError('unsupported', `A condition is not in the parameter "${parameter}"`);
  }
  return { body: parseCapture(body?.trim()), condition };
}

/** Takes definitions such as "f(x) = x² if x < 0; 2x if x ≥ 0" out of `text`. */
export function extractPiecewiseFunctions(text: string): {
  remainder: string;
  functions: Map<string, FunctionDefinition>;
} {
  const functions = new Map<string, FunctionDefinition>();
  if (!/[<≤>≥≠]/.test(text)) return { remainder: text, functions };
  for (const { groups: { name = '', parameter = '', pieces = '' } = {} } of text.matchAll(
    PIECEWISE,
  )) {
    const matches = [...pieces.matchAll(new RegExp(PIECE, 'gi'))];
    const [first, ...others] = matches.map((match) => parsePiece(match, parameter));
    if (first) functions.set(name, { parameters: [parameter], pieces: [first, ...others] });
  }
  return { remainder: text.replace(PIECEWISE, ';'), functions };
}

/** Reads "{(1, 2), (3, 4)}", or returns null. */
export function readPairs(text: string): Pair[] | null {
  if (!/^\{[\s,]*\}$/.test(text.replace(PAIR, ''))) return null;
  const pairs = [...text.matchAll(PAIR)].map(([, input, output]): Pair => [
    parseCapture(input),
    parseCapture(output),
  ]);
  return pairs.length > 0 ? pairs : null;
}

/** Reads a set of pairs as a function with one piece for each pair. */
export function readPairPieces(text: string): FunctionDefinition['pieces'] | null {
  const [first, ...others] = (readPairs(text) ?? []).map(([input, body]) => ({
    body,
    condition: createEquation(createVariable('x'), input),
  }));
  return first ? [first, ...others] : null;
}

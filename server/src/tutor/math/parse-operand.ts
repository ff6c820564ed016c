import Fraction from 'fraction.js';
import {
  createCall,
  createConstant,
  createNegation,
  createPower,
  createProduct,
  createRational,
  createRoot,
  createVariable,
} from './builders';
import type { Expression } from './expression';
import { MathError } from './math-error';
import { parseDerivative, parseFunction, parseIntegral } from './parse-functions';
import { createAmbiguityError, parseSum } from './parse-operators';
import type { TokenStream } from './token-stream';
import type { Token } from './tokenize';

export const CLOSING_BRACKETS: Record<string, string> = { '(': ')', '[': ']', '{': '}' };
export const ROOT_INDEXES: Record<string, number> = { '√': 2, '∛': 3, '∜': 4 };

export function startsOperand(stream: TokenStream): boolean {
  const token = stream.peek();
  if (!token || token.type === 'differential' || token.type === 'side') return false;
  if (token.type !== 'symbol') return true;
  return token.text === '|' ? !stream.isInsideBars : '([{π∞√∛∜∫'.includes(token.text);
}

function isIntegerToken(token: Token | undefined): token is Token {
  return token?.type === 'number' && /^\d+$/.test(token.text);
}

function parseMixedNumber(stream: TokenStream, whole: Token): Expression | null {
  const [numerator, denominator] = [stream.peek(), stream.peek(2)];
  if (!isIntegerToken(whole) || !isIntegerToken(numerator) || !isIntegerToken(denominator)) {
    return null;
  }
  if (!stream.isSymbol('/', 1)) return null;
  if (stream.isSymbol('^', 3)) throw createAmbiguityError('2 1/2^2');
  if (BigInt(denominator.text) === 0n) {
    throw new MathError('division_by_zero', 'The denominator of a mixed number is 0');
  }
  for (let count = 0; count < 3; count++) stream.readToken();
  return {
    kind: 'mixedNumber',
    whole: BigInt(whole.text),
    numerator: BigInt(numerator.text),
    denominator: BigInt(denominator.text),
  };
}

/** Reads a number token. Calculator notation such as "3e-4" becomes 3 × 10^-4. */
function createNumber(text: string): Expression {
  const [mantissa = '', exponent] = text.split(/e/i);
  if (exponent) {
    const power = createPower(createRational(10), createRational(BigInt(exponent)));
    return createProduct([createNumber(mantissa), power], 'cross');
  }
  const [whole = '', decimals = ''] = text.split('.');
  const value = new Fraction(BigInt(whole + decimals), 10n ** BigInt(decimals.length));
  return decimals.endsWith('0')
    ? { kind: 'number', value, decimalPlaces: decimals.length }
    : { kind: 'number', value };
}

function parseLetter(stream: TokenStream, { text }: Token): Expression {
  if (text === 'e' || text === 'i') return createConstant(text);
  const isFunctionCall = /^[fg]$/.test(text)
    ? stream.isSymbol('(')
    : /^[hPFG]$/.test(text) && stream.isSymbol('(') && stream.isSymbol(')', 2);
  if (isFunctionCall) throw new MathError('unsupported', `Function "${text}" has no definition`);
  return createVariable(text);
}

function parseEnclosed(stream: TokenStream, closingSymbol: string): Expression {
  const wasInsideBars = stream.isInsideBars;
  stream.isInsideBars = closingSymbol === '|';
  const expression = parseSum(stream);
  stream.isInsideBars = wasInsideBars;
  if (!stream.peek()) throw new MathError('unclosed_bracket', `"${closingSymbol}" is missing`);
  stream.expectSymbol(closingSymbol);
  return expression;
}

function parseRadical(stream: TokenStream, index: number): Expression {
  const isNegative = stream.peek(1)?.type === 'number' && stream.acceptSymbol('-');
  if (stream.peek()?.type === 'number' && stream.isAdjacent('letter', 1)) {
    throw createAmbiguityError('√2x');
  }
  const radicand = stream.parseNested(() => parseOperand(stream));
  if (isNegative && stream.isSymbol('^')) throw createAmbiguityError('√-2^2');
  return createRoot(isNegative ? createNegation(radicand) : radicand, index);
}

function parseSymbol(stream: TokenStream, { text }: Token): Expression {
  const closingBracket = CLOSING_BRACKETS[text];
  if (closingBracket) return parseEnclosed(stream, closingBracket);
  const rootIndex = ROOT_INDEXES[text];
  if (rootIndex) return parseRadical(stream, rootIndex);
  switch (text) {
    case '|':
      return createCall('abs', parseEnclosed(stream, '|'));
    case 'π':
      return createConstant('pi');
    case '∞':
      return createConstant('infinity');
    case '∫':
      return parseIntegral(stream);
    case '_':
    case '?':
      return createVariable('?');
    default:
      throw new MathError('unfinished_expression', `An operand is missing before "${text}"`);
  }
}

export function parseOperand(stream: TokenStream, { allowsMixedNumber = true } = {}): Expression {
  const token = stream.readToken();
  switch (token.type) {
    case 'number':
      return (
        (allowsMixedNumber ? parseMixedNumber(stream, token) : null) ?? createNumber(token.text)
      );
    case 'letter':
      return parseLetter(stream, token);
    case 'name':
      return stream.parseNested(() => parseFunction(stream, token.text));
    case 'derivative':
      return parseDerivative(stream, token.text);
    case 'symbol':
      return parseSymbol(stream, token);
    case 'differential':
    case 'side':
      throw new MathError('unsupported', `An operand is missing before a ${token.type} token`);
  }
}

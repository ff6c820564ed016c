import {
  createCall,
  createConstant,
  createLogarithm,
  createPower,
  createQuotient,
  createRational,
  createRoot,
} from './builders';
import { getExactValue } from './exact-value';
import type { Expression, FunctionName, LimitNode } from './expression';
import { MathError } from './math-error';
import { CLOSING_BRACKETS, parseOperand, ROOT_INDEXES } from './parse-operand';
import {
  createAmbiguityError,
  parseExponent,
  parseFraction,
  parseImplicitProduct,
  parsePower,
  parseSum,
} from './parse-operators';
import { isInteger } from './rational';
import type { TokenStream } from './token-stream';
import { containsNode, containsVariable, isNumber } from './tree';

const MAX_ROOT_INDEX = 100;

const INVERSE_FUNCTIONS: Record<string, FunctionName> = {
  sin: 'arcsin',
  cos: 'arccos',
  tan: 'arctan',
  sec: 'arcsec',
  csc: 'arccsc',
  cot: 'arccot',
  sinh: 'arcsinh',
  cosh: 'arccosh',
  tanh: 'arctanh',
};

const LIMIT_SIDES: Record<string, LimitNode['side']> = { '-': 'left', '+': 'right' };

function isBracketNext(stream: TokenStream): boolean {
  return Object.keys(CLOSING_BRACKETS).some((bracket) => stream.isSymbol(bracket));
}

function isRootNext(stream: TokenStream): boolean {
  return Object.keys(ROOT_INDEXES).some((sign) => stream.isSymbol(sign));
}

function isLogarithmName(name: string): boolean {
  return name === 'log' || name === 'ln';
}

/** Returns whether the next operand starts a new factor after an argument that has no brackets. */
function isArgumentEnd(stream: TokenStream): boolean {
  const [previous, next] = [stream.peek(-1), stream.peek()];
  if (!previous || !next || next.type === 'name') return true;
  const followsNumericFactor = previous.type === 'number' && !stream.isSymbol('^', -2);
  if (followsNumericFactor && isRootNext(stream)) return false;
  const followsVariable = /^[xytθ]$/.test(previous.text);
  if (!next.isSpaceBefore) {
    const isExponential =
      previous.type === 'letter' && next.text === 'e' && stream.isSymbol('^', 1);
    return isExponential || (followsVariable && isBracketNext(stream));
  }
  const isSimpleFactor = next.text === 'π' || (next.type === 'letter' && !/^[ei]$/.test(next.text));
  if (isSimpleFactor && followsVariable) throw createAmbiguityError('sin x y');
  const followsCoefficient = previous.type !== 'symbol' || previous.text === 'π';
  return !(isSimpleFactor && followsCoefficient);
}

/** Tests for an `argument` that books only print as a numerator: "sin π/6", "log 1/4", "arccos √3/2". */
function isNumerator(stream: TokenStream, name: string, argument: Expression): boolean {
  if (containsVariable(argument) || stream.peek(1)?.type === 'name') return false;
  if (isNumber(argument, 1)) return true;
  const isAngle =
    !isLogarithmName(name) && containsNode(argument, ({ kind }) => kind === 'constant');
  return stream.peek(1)?.type === 'number' && (isAngle || name.startsWith('arc'));
}

/** Parses a slash after `argument` that belongs to it. "sin x/x" and "sin 3x/2x" divide the sine. */
function parseArgumentFraction(
  stream: TokenStream,
  name: string,
  argument: Expression,
): Expression {
  if (isNumerator(stream, name, argument)) {
    stream.readToken();
    const denominator = parsePower(stream);
    if (isNumber(argument, 1) && stream.isAdjacent('letter')) throw createAmbiguityError('ln 1/2x');
    return createQuotient(argument, denominator);
  }
  const isNumericDivisor = stream.peek(1)?.type === 'number' && stream.peek(2)?.type !== 'letter';
  if (isNumericDivisor && !stream.isSymbol('°', -1)) throw createAmbiguityError('sin x/2');
  return argument;
}

/** Without brackets, "sin 2x cos x" takes 2x, "cos 2 π x" 2πx, and "sin x(1 - x)" and "sin xe^x" x. */
function parseArgument(stream: TokenStream, name: string): Expression {
  if (isBracketNext(stream) || stream.isSymbol('|')) return parseOperand(stream);
  const argument = parseImplicitProduct(stream, () => isArgumentEnd(stream));
  // Books print log x(x - 1) and log x √(x + 1) for the logarithm of a product.
  if (isLogarithmName(name) && (isRootNext(stream) || isBracketNext(stream))) {
    throw createAmbiguityError('log x √(x + 1)');
  }
  return stream.isSymbol('/') ? parseArgumentFraction(stream, name, argument) : argument;
}

/** Reads "log_2 8" and "log2(8)"; "log2" with no further operand is the common logarithm of 2. */
function parseLogarithmBase(stream: TokenStream): Expression {
  const isNumberThenLetter = stream.peek()?.type === 'number' && stream.peek(1)?.type === 'letter';
  if (isNumberThenLetter && !stream.isAdjacent('letter', 1)) throw createAmbiguityError('log 2 x');
  const hasBase =
    stream.acceptSymbol('_') ||
    (stream.isAdjacent('number') && (stream.isSymbol('(', 1) || stream.peek(1)?.type === 'number'));
  return hasBase ? parseOperand(stream, { allowsMixedNumber: false }) : createRational(10);
}

function parseIndexedRoot(stream: TokenStream): Expression {
  stream.expectSymbol('(');
  const radicand = parseSum(stream);
  stream.expectSymbol(',');
  const index = getExactValue(parseSum(stream));
  stream.expectSymbol(')');
  if (!index || !isInteger(index) || index.lt(2) || index.gt(MAX_ROOT_INDEX)) {
    throw new MathError('unsupported', `A root index must be an integer, 2 to ${MAX_ROOT_INDEX}`);
  }
  return createRoot(radicand, index.valueOf());
}

/** Reads the rest of "lim_(x->3) ...", where "3+" or "3^-" selects one side. */
function parseLimit(stream: TokenStream): LimitNode {
  stream.acceptSymbol('_');
  stream.expectSymbol('(');
  const variable = stream.readToken();
  if (variable.type !== 'letter') throw new MathError('unsupported', 'A limit needs a variable');
  stream.expectSymbol('->');
  const target = parseSum(stream);
  const side = stream.peek()?.type === 'side' ? LIMIT_SIDES[stream.readToken().text] : undefined;
  stream.expectSymbol(')');
  return { kind: 'limit', variable: variable.text, target, side, operand: parseSum(stream) };
}

export function parseFunction(stream: TokenStream, name: string): Expression {
  if (name === 'root') return parseIndexedRoot(stream);
  if (name === 'lim') return parseLimit(stream);

  const base = name === 'log' ? parseLogarithmBase(stream) : createConstant('e');
  const exponent = stream.acceptSymbol('^') ? parseExponent(stream) : null;
  if (exponent?.kind === 'negation') {
    const inverseName = INVERSE_FUNCTIONS[name];
    if (inverseName && getExactValue(exponent)?.equals(-1))
      return createCall(inverseName, parseArgument(stream, inverseName));
    throw new MathError('unsupported', `"${name}" has a negative exponent`);
  }

  const argument = parseArgument(stream, name);
  // Books print ln(2x + 1)³ for the logarithm of a cube, and calculators read it as a cubed logarithm.
  const isLogarithm = isLogarithmName(name);
  const isCompound = containsVariable(argument) && argument.kind !== 'variable';
  if (isLogarithm && isCompound && stream.isSymbol('^')) throw createAmbiguityError('ln(x + 1)^2');

  // Books print cos(n + 1)x for the cosine of (n + 1)x.
  const nextLetter = stream.isAdjacent('letter') ? (stream.peek()?.text ?? '') : '';
  const isCoefficient = !isLogarithm && argument.kind === 'sum' && /^[xtθ]$/.test(nextLetter);
  if (isCoefficient && !containsVariable(argument, nextLetter)) {
    throw createAmbiguityError('cos(n + 1)x');
  }

  let result: Expression;
  if (isLogarithm) result = createLogarithm(base, argument);
  else if (name === 'exp') result = createPower(base, argument);
  else result = createCall(name as FunctionName, argument);
  return exponent ? createPower(result, exponent) : result;
}

/** "d/dx(u) + v" differentiates only u; "d/dx u + v" and "d/dx (u)(v)" take all that follows. */
export function parseDerivative(stream: TokenStream, variable: string): Expression {
  const operand = isBracketNext(stream) ? parseFraction(stream) : parseSum(stream);
  return { kind: 'derivative', operand, variable };
}

export function parseIntegral(stream: TokenStream): Expression {
  let bounds;
  if (stream.acceptSymbol('_')) {
    const lower = parseOperand(stream, { allowsMixedNumber: false });
    stream.expectSymbol('^');
    bounds = { lower, upper: parseOperand(stream, { allowsMixedNumber: false }) };
  }
  const integrand = stream.peek()?.type === 'differential' ? createRational(1) : parseSum(stream);
  if (stream.peek()?.type !== 'differential') {
    throw new MathError('unsupported', 'An integral has no differential');
  }
  return { kind: 'integral', integrand, variable: stream.readToken().text, bounds };
}

import {
  createCall,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createSum,
} from './builders';
import { getExactValue } from './exact-value';
import type { Expression, FunctionName } from './expression';
import { MathError } from './math-error';
import { parseOperand, startsOperand } from './parse-operand';
import type { TokenStream } from './token-stream';
import { containsVariable, getFactors, isNumber } from './tree';

const POSTFIX_FUNCTIONS: [string, FunctionName][] = [
  ['!', 'factorial'],
  ['%', 'percent'],
  ['°', 'degrees'],
];

export function createAmbiguityError(example: string): MathError {
  return new MathError('ambiguous_expression', `Text of the form "${example}" needs parentheses`);
}

export function parseSum(stream: TokenStream): Expression {
  const terms = [parseProduct(stream)];
  for (;;) {
    if (stream.acceptSymbol('-')) terms.push(createNegation(parseProduct(stream)));
    else if (stream.acceptSymbol('+')) {
      const term = parseProduct(stream);
      terms.push(term.kind === 'negation' ? { ...term, isParenthesized: true } : term);
    } else return createSum(terms);
  }
}

/** In "2/3 / 4/9" the spaced slash divides two fractions. */
function isSlashBetweenFractions(stream: TokenStream): boolean {
  return (
    stream.isSymbol('/') &&
    !stream.isAdjacent('symbol') &&
    [-2, 2].some((offset) => stream.isSymbol('/', offset) && stream.isAdjacent('symbol', offset))
  );
}

/**
 * Books disagree on whether a divisor includes a numeric factor or a second division after it.
 * They agree that "10y ÷ 5(y + 2)" divides by the whole product.
 */
function parseDivisor(stream: TokenStream, dividend: Expression): Expression {
  const followsFraction = stream.isSymbol('/', -3);
  const startsWithNumber = stream.peek()?.type === 'number';
  const hasBracket = startsWithNumber && stream.isSymbol('(', 1);
  const hasSlash = startsWithNumber && stream.isSymbol('/', 1);
  const isBracketPair = /^\(-?[\d.]+\)\(/.test(stream.peekText(5));
  if (isBracketPair) throw createAmbiguityError('6 ÷ (2)(3)');
  const divisor = parseSigned(stream, parseFraction);
  if (hasBracket && !(containsVariable(dividend) && containsVariable(divisor))) {
    throw createAmbiguityError('6 ÷ 2(1 + 2)');
  }
  if (hasSlash && getExactValue(divisor)?.d === 1n && !followsFraction) {
    throw createAmbiguityError('240 ÷ 12/4');
  }
  return divisor;
}

function parseProduct(stream: TokenStream): Expression {
  let result = parseSigned(stream, parseFraction);
  let chainedFactors: Expression[] = [result];
  for (;;) {
    if (stream.isSymbol('×') || stream.isSymbol('*')) {
      const notation = stream.readToken().text === '×' ? 'cross' : 'dot';
      chainedFactors = [...chainedFactors, parseSigned(stream, parseFraction)];
      result = createProduct(chainedFactors, notation);
    } else if (stream.isSymbol('÷') || isSlashBetweenFractions(stream)) {
      stream.readToken();
      result = createQuotient(result, parseDivisor(stream, result), 'obelus');
      chainedFactors = [result];
    } else return result;
  }
}

function parseSigned(
  stream: TokenStream,
  parseUnsigned: (stream: TokenStream) => Expression,
): Expression {
  return stream.parseNested(() => {
    if (stream.acceptSymbol('+')) return parseSigned(stream, parseUnsigned);
    if (!stream.acceptSymbol('-')) return parseUnsigned(stream);
    const isNumberNext = stream.peek()?.type === 'number';
    const operand = parseSigned(stream, parseUnsigned);
    if (isNumberNext && operand.kind === 'product' && !containsVariable(operand)) {
      // In "-3(-4)" the sign belongs to the 3.
      const [first, ...others] = operand.factors;
      if (
        first?.kind === 'number' &&
        others.every(({ kind }) => kind !== 'root' && kind !== 'constant')
      ) {
        return createProduct([createNegation(first), ...others]);
      }
    }
    return createNegation(operand);
  });
}

/** A slash binds tighter than × and ÷, so that "2/3 ÷ 4/9" divides two fractions. */
export function parseFraction(stream: TokenStream): Expression {
  let result = parseImplicitProduct(stream);
  for (let slashCount = 1; stream.isSymbol('/') && !isSlashBetweenFractions(stream); slashCount++) {
    if (slashCount > 2) throw createAmbiguityError('1/2/3/4');
    stream.readToken();
    const denominator = parseSigned(stream, parsePower);
    result = startsOperand(stream)
      ? parseFactorsAfterDenominator(stream, result, denominator)
      : createQuotient(result, denominator);
  }
  return result;
}

/** "1/2x" is half of x and "3/4(x + 2)" has a coefficient, but "6x²/2x" divides two monomials. */
function parseFactorsAfterDenominator(
  stream: TokenStream,
  numerator: Expression,
  denominator: Expression,
): Expression {
  const isSpaced = stream.peek()?.isSpaceBefore === true;
  const isBracketNext = stream.isSymbol('(') || stream.isSymbol('[');
  const isRootNext = stream.isSymbol('√');
  const isNumericFraction = !containsVariable(numerator) && denominator.kind === 'number';
  const factors = getFactors(parseImplicitProduct(stream));
  const isWholeQuotient = getExactValue(createQuotient(numerator, denominator))?.d === 1n;
  if (isWholeQuotient && isBracketNext && !factors.some((factor) => containsVariable(factor))) {
    throw createAmbiguityError('6/2(1 + 2)');
  }
  if (isNumericFraction && (isSpaced || !isRootNext)) {
    return createProduct([createQuotient(numerator, denominator), ...factors]);
  }
  if (isSpaced || isBracketNext || isRootNext || denominator.kind === 'sum') {
    throw createAmbiguityError('1/x(x + 1)');
  }
  return createQuotient(numerator, createProduct([denominator, ...factors]));
}

/** Returns whether the next token, a number that follows an operand, can only be a factor. */
function isNumericFactorNext(stream: TokenStream): boolean {
  if (stream.isSymbol('!', -1) || stream.isSymbol('!', 1)) return true;
  if (stream.isSymbol('^', 1) && stream.peek(2)?.type === 'letter') return true;
  if (!stream.isSymbol(')', -1)) return false;
  const startsPower = stream.isSymbol('^', 1);
  // A power of 7 needs no parentheses, so "(7)2" is a product. "log(2)8" may name a base.
  const followsPlainNumber =
    stream.peek(-4)?.type !== 'name' &&
    stream.isSymbol('(', -3) &&
    stream.peek(-2)?.type === 'number';
  const isCoefficient = stream.isAdjacent('letter', 1) && !/^[23]$/.test(stream.peek()?.text ?? '');
  return startsPower || followsPlainNumber || isCoefficient;
}

/** Parses adjacent factors, stopping early where `isEnd` returns true. */
export function parseImplicitProduct(
  stream: TokenStream,
  isEnd = (): boolean => false,
): Expression {
  const factors = [parsePower(stream)];
  while (startsOperand(stream) && !isEnd()) {
    if (stream.peek()?.type === 'number' && !isNumericFactorNext(stream)) {
      // "x2" and "(x + 1)2" are usually exponents that lost their formatting.
      const isLostExponent =
        stream.isAdjacent('number') && /^[xy)]$/.test(stream.peek(-1)?.text ?? '');
      if (isLostExponent) throw createAmbiguityError('x2');
      throw new MathError('unsupported', 'A number follows an operand without an operator');
    }
    factors.push(parsePower(stream));
  }
  return createProduct(factors);
}

export function parsePower(stream: TokenStream): Expression {
  let base = parseOperand(stream);
  for (const [symbol, name] of POSTFIX_FUNCTIONS) {
    if (stream.acceptSymbol(symbol)) base = createCall(name, base);
  }
  if (!stream.acceptSymbol('^')) return base;

  const isBracketed = stream.isSymbol('(') || stream.isSymbol('{');
  const exponent = parseExponent(stream);
  if (isBracketed) return createPower(base, exponent);

  if (stream.isAdjacent('letter')) {
    if (base.kind === 'number') throw createAmbiguityError('3^2x');
    // In "e^2e^3" the second e is a factor.
    if (base.kind === 'constant' && base.name === 'e' && stream.peek()?.text !== 'e') {
      const variable = parsePower(stream);
      return createPower(
        base,
        exponent.kind === 'negation'
          ? createNegation(createProduct([exponent.operand, variable]))
          : createProduct([exponent, variable]),
      );
    }
  }
  const isSlashAndNumberNext = stream.isSymbol('/') && stream.isAdjacent('number', 1);
  if (isSlashAndNumberNext && isNumber(exponent, 1) && !stream.isSymbol('^', 2)) {
    throw createAmbiguityError('8^1/3');
  }
  return createPower(base, exponent);
}

export function parseExponent(stream: TokenStream): Expression {
  return parseSigned(stream, () => {
    // "x^2 3/4" must not read its exponent as a mixed number.
    const exponent = parseOperand(stream, { allowsMixedNumber: false });
    return stream.acceptSymbol('^') ? createPower(exponent, parseExponent(stream)) : exponent;
  });
}

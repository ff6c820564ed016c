import { escapePattern } from '../../escape-pattern';
import {
  createDifference,
  createNegation,
  createProduct,
  createQuotient,
  createRational,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { assertSupported, requireValue } from '../core/assert-supported';
import { createInstruction } from '../core/phrases';
import { writePower } from '../polynomials/polynomial-tree';
import { parseNamedExpression } from './parse-operands';

/** A word that shapes the calculation. Every other known word of the request only describes it. */
type Keyword = keyof typeof KEYWORD_PATTERNS | 'from' | 'by' | 'to';
type Token = Keyword | Expression;

const KEYWORD_PATTERNS = {
  exceed: 'exceeds?|(?<=how much .*)(?:more|greater|larger) than',
  sum: 'sums?|total',
  product: 'products?|multiplication(?= of)',
  difference: 'differences?|excess',
  quotient: 'quotients?',
  add: 'add(?:ing)?|increase',
  added: 'added',
  subtract: 'subtract(?:ing)?|take(?: away)?|decrease|diminish',
  subtracted: 'subtracted|taken(?: away)?',
  multiply: 'multiply(?:ing)?',
  multiplied: 'multiplied',
  divide: 'divid(?:e|ing)',
  divided: 'divided',
  square: 'squares?',
  cube: 'cubes?',
  double: 'double|twice(?= the)',
  triple: 'triple',
  opposite: 'opposite|additive inverse',
  reciprocal: 'reciprocal|multiplicative inverse',
  result: 'to (?:get|give|make(?: it equal to)?|produce|obtain|leave)',
};
const OPERAND = '#';
/** A preposition counts only when an operand follows it. */
const PREPOSITION = `(?:from|by|to)(?=(?: (?:the|given|expression|[a-z]+nomial))* (?:${OPERAND}|sum|product|difference|quotient|square|cube|twice))`;
const TOKEN = new RegExp(
  String.raw`${OPERAND}|\b(?:${Object.entries(KEYWORD_PATTERNS)
    .map(([name, source]) => `(?<${name}>${source})`)
    .join('|')}|${PREPOSITION})\b`,
  'gi',
);
/** What may stand between the operands besides keywords. */
const LINKING_TEXT =
  /^(?:[\s,;:]|\b(?:and|the|of|is|be|by|a remainder|given|expression|[a-z]+nomial)\b)*$/i;

/** The order of two listed operands, as in "Subtract the second polynomial from the first". */
const ORDINAL = /\b(first|second)\b/gi;

export const OPERATION_WORDS = createInstruction(
  `it equal to,
   exceed, exceeds, how much, more than, greater than, larger than, does, total, excess, over, increase, added, take,
   take away, taken, taken away, decrease, diminish, subtracted, multiplied, divided, square, squares, cube, cubes,
   double, twice, triple, opposite, additive inverse, reciprocal, multiplicative inverse, leave, produce, what, between,
   first, second, continued, multiplication of, a remainder of, state, arrange, each term, by inspection, write down`,
);

/** Returns the keywords and operands of `text` in order. `fragments` is its math, in order. */
function readTokens(text: string, fragments: string[]): Token[] {
  const masked = fragments.reduce(
    (maskedText, fragment) =>
      maskedText.replace(new RegExp(`(?<![a-z])${escapePattern(fragment)}(?![a-z])`), OPERAND),
    text,
  );
  const operands = fragments.map(parseNamedExpression);
  const innerText = masked.slice(masked.indexOf(OPERAND), masked.lastIndexOf(OPERAND) + 1);
  assertSupported(
    LINKING_TEXT.test(innerText.replace(TOKEN, ' ')) ||
      (/excess of/i.test(masked) && innerText === `${OPERAND} over ${OPERAND}`),
    'A word between two operands is not a link',
  );
  assertSupported(!/\btwice (?!the)/i.test(masked), 'The scope of "twice" is unclear');
  const ordinals = [...masked.matchAll(ORDINAL)].map(([word]) => (/first/i.test(word) ? 0 : 1));
  assertSupported(
    ordinals.length === 0 || (new Set(ordinals).size === 2 && operands.length === 2),
    'The ordinals do not name two operands',
  );
  const sentence =
    ordinals.length > 0 ? masked.replaceAll(OPERAND, '').replace(ORDINAL, OPERAND) : masked;
  const queue = ordinals.length > 0 ? ordinals.flatMap((index) => operands[index] ?? []) : operands;
  return [...sentence.matchAll(TOKEN)].map(({ 0: word, groups = {} }) => {
    if (word === OPERAND) return requireValue(queue.shift(), 'An operand is missing');
    return (Object.keys(groups).find((name) => groups[name]) ?? word.toLowerCase()) as Keyword;
  });
}

const UNARY_OPERATIONS: Partial<Record<Keyword, (operand: Expression) => Expression>> = {
  square: (operand) => writePower(operand, 2),
  cube: (operand) => writePower(operand, 3),
  double: (operand) => createProduct([createRational(2), operand]),
  triple: (operand) => createProduct([createRational(3), operand]),
  opposite: createNegation,
  reciprocal: (operand) => createQuotient(createRational(1), operand),
};

const BINARY_OPERATIONS: Partial<
  Record<Keyword, (first: Expression, second: Expression) => Expression>
> = {
  sum: (first, second) => createSum([first, second]),
  product: (first, second) => createProduct([first, second]),
  difference: createDifference,
  quotient: createQuotient,
};

/** Replaces each noun phrase, such as "the sum of a and b", with its expression, from the right. */
function reduceNouns(tokens: Token[]): Token[] {
  return tokens.reduceRight<Token[]>((rest, token) => {
    const [first, second] = rest;
    if (typeof token !== 'string' || typeof first !== 'object') return [token, ...rest];
    const [unary, binary] = [UNARY_OPERATIONS[token], BINARY_OPERATIONS[token]];
    // In "the square of a and b" the scope of the noun is unclear.
    if (unary)
      return typeof second === 'object' ? [token, ...rest] : [unary(first), ...rest.slice(1)];
    const isPair = binary && typeof second === 'object' && typeof rest[2] !== 'object';
    return isPair ? [binary(first, second), ...rest.slice(2)] : [token, ...rest];
  }, []);
}

/** Each sentence pattern, in which "#" is an operand, with the calculation that it asks for. */
const SENTENCES: [
  pattern: RegExp,
  build: (a: Expression, b: Expression, all: Expression[]) => Expression,
][] = [
  [/^(?:(?:add|sum) )+#(?: (?:to|by))?(?: #)+$|^to # add #$/, (_a, _b, all) => createSum(all)],
  [/^(?:(?:multiply|product) )+#(?: by)?(?: #)+$/, (_a, _b, all) => createProduct(all)],
  [/^(?:subtract )+# from #$|^added to # result #$/, (a, b) => createDifference(b, a)],
  [
    /^(?:from # subtract|subtract # by|(?:by )?# exceed|subtracted from # result) #$/,
    createDifference,
  ],
  [
    /^(?:(?:divide|quotient) )*(?:divide # by|# divided by) #$|^# divided result #$/,
    (a, b) => createQuotient(a, b),
  ],
  [/^# multiplied result #$/, (a, b) => createQuotient(b, a)],
];

/** The verbs that can head a noun phrase without changing it: "Add. Find the sum of a and b." */
const HEADINGS: Partial<Record<Keyword, Keyword[]>> = {
  sum: ['add', 'subtract'],
  difference: ['add', 'subtract', 'difference'],
  product: ['multiply'],
  quotient: ['divide'],
};

/** Reads the calculation that `text` describes with its `fragments`, or returns null. */
export function readOperation(text: string, fragments: string[]): Expression | null {
  const writtenTokens = readTokens(text, fragments);
  const lastKeyword =
    writtenTokens[writtenTokens.findIndex((token) => typeof token === 'object') - 1];
  const tokens = reduceNouns(writtenTokens);
  const operands = tokens.filter((token) => typeof token === 'object');
  const [first, second] = operands;
  if (
    !first ||
    writtenTokens.filter((token) => typeof token === 'object').length !== fragments.length
  )
    return null;
  if (!second) {
    const headings = typeof lastKeyword === 'string' ? (HEADINGS[lastKeyword] ?? []) : [];
    const isComplete =
      tokens.at(-1) === first &&
      tokens.slice(0, -1).every((token) => headings.some((heading) => heading === token));
    return isComplete && tokens.length < writtenTokens.length ? first : null;
  }
  const pattern = tokens
    .map((token) => (typeof token === 'string' ? token : OPERAND))
    .join(' ')
    .replace(/^add subtract (?=add|subtract|from)/, '');
  return (
    SENTENCES.find(([sentence]) => sentence.test(pattern))?.[1](first, second, operands) ?? null
  );
}

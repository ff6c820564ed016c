import type { LineProblem } from '../core/method';
import { createInstruction } from '../core/phrases';

/** Alone, these could name a result, so they are accepted only as the way to reach one. */
const TOOLS = `reciprocal, reciprocals, common denominator, least common denominator, lcd, common factors, gcf,
  greatest common factor, prime factorization, prime factors, equivalent fractions, improper fractions, place value,
  partial quotients, repeated addition, repeated subtraction, additive inverse, opposites, properties,
  properties of operations, properties of real numbers, commutative property, associative property,
  related fact, related facts, addition fact, related addition fact, multiplication fact,
  related multiplication fact, fact family, times tables, number line, counters, blocks, base ten blocks,
  base-ten blocks, tiles, array, drawing, picture, diagram, models, fraction strips, compensation`;
const TOOL_VERBS = [
  'use',
  'using',
  'think of',
  'finding',
  'first finding',
  'multiplying by',
  'dividing out',
  'dividing by',
  'removing',
];

/** Ways to work out a calculation that the steps follow anyway, or that are left to the learner. */
export const STRATEGY_WORDS = createInstruction(
  [
    ...TOOL_VERBS.flatMap((verb) => TOOLS.split(',').map((tool) => `${verb} ${tool.trim()}`)),
    `regroup, rename, renaming, borrow, borrowing, carrying, cancelling, canceling, cancellation,
     together, add up, line up the decimal points, line up the decimals, place the decimal point in,
     annex zeros, across zeros, arrange, count back, count on, counting on, counting back, skip counting,
     to add, to subtract, to multiply, to divide, to write, to help you, to help, a, an, out,
     if you need to, if you can, where you can, as far as possible, mental math, mental maths,
     mental arithmetic, written method, any strategy, inverting and multiplying, bidmas, bedmas, like, unlike`,
  ].join(),
);

const VALUE_REQUEST =
  /\b(?:add|subtract|multiply|divide|find|calculate|compute|evaluate|work|solve|simpl\w+|reduce|cancel|lowest|sum|difference|product|quotient)\b/i;
const SENTENCE_REQUEST = /\bwrite an? (?:addition|subtraction|multiplication|division)/i;

/** A strategy alone, as in "Use the commutative property: 3 + 4", asks for a form and not for the value. */
export function asksForValue({ sourceText, hasInstruction }: LineProblem): boolean {
  return (
    !hasInstruction(STRATEGY_WORDS) ||
    (VALUE_REQUEST.test(sourceText) && !SENTENCE_REQUEST.test(sourceText))
  );
}

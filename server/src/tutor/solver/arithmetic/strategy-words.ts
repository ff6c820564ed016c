import type { LineProblem } from '../core/method';
import { createInstruction } from '../core/phrases';

/** Tools that the steps use. Alone, they could name a result, so each needs one of `TOOL_VERBS`. */
const TOOLS = `reciprocal, reciprocals, common denominator, lcd, common factors, gcf, greatest common factor,
  equivalent fractions, improper fractions, additive inverse, addition fact, multiplication fact, times tables`;
const TOOL_VERBS = ['use', 'using', 'think of', 'multiplying by', 'dividing out', 'dividing by'];

/** Ways to work out a calculation that belong to arithmetic. `wording/vocabulary/` has the general ones. */
export const STRATEGY_WORDS = createInstruction(
  [
    ...TOOL_VERBS.flatMap((verb) => TOOLS.split(',').map((tool) => `${verb} ${tool.trim()}`)),
    `suitable rearrangement, rearranging, together, add up, total, totals, in any order, by a multiple of ten, multiples of ten,
 move the decimal point, moving the decimal point, rename, renaming, with a common denominator,
 brahmagupta's method, repeated subtraction, repeated addition, place the decimal point in, across zeros, inverting and multiplying, like, unlike,
     to add, to subtract, to multiply, to divide, to write, to help you, out`,
  ].join(),
);

const VALUE_REQUEST =
  /\b(?:add|subtract|multiply|divide|find|calculate|compute|evaluate|work|solve|simpl\w+|reduce|cancel|lowest|total|sum|difference|product|quotient)\b/i;

/** A strategy alone, as in "Use improper fractions: 2 1/2", asks for a form and not for the value. */
export function asksForValue({ sourceText, hasInstruction }: LineProblem): boolean {
  return !hasInstruction(STRATEGY_WORDS) || VALUE_REQUEST.test(sourceText);
}

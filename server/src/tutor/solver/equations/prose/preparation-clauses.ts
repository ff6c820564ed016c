/** Words for what is done on the way to a solution. Elsewhere, most of them ask for another result. */
const PREPARATION_WORDS =
  `add, adding, addition, subtract, subtracting, subtraction, multiply, multiplying,
  multiplication, divide, dividing, division, expand, expanding, expansion, distribute, remove,
  removing, free, rid, clear, cancel, cancelling, canceling, combine, combining, collect,
  collecting, gather, group, grouping, condense, condensing, reduce, reducing, rationalize,
  rationalise, rationalizing, move, moving, bring, bringing, shift, transfer, arrange,
  rearrange, separate, separating, undo, undoing, reverse, eliminate, eliminating, equate,
  equating, compare, comparing, split, splitting, break, raise, raising, exponentiate,
  exponentiating, factors, term, terms, like, side, sides, left, right, hand, constant,
  constants, coefficient, coefficients, numerator, numerators, denominator, denominators,
  common, least, lowest, multiple, lcd, lcm, gcf, reciprocal, reciprocals, opposite, opposites,
  inverse, same, single, first, second, middle, last, out, off, up, back, backwards, over,
  across, together, alone, itself, sign, signs, symbols, bars, cases, table, tables, chart,
  diagram, model, models, picture, counters, tiles, scale, scales, pan, facts, fact, family,
  related, sense, reasoning, thinking, mentally, definition, meaning, theorem, axiom, axioms,
  law, product, products, quotient, sum, difference, squares, cubes, perfect, means, extremes,
  new, dummy, temporary, auxiliary, change of variable, change of base, equivalent, simpler`.split(
    /,\s*/,
  );
const PREPARATION_WORD = new RegExp(
  `(?<![\\w-])(?:${PREPARATION_WORDS.join('|')})(?![\\w-])`,
  'gi',
);

const WORDS = "[a-z][a-z ,'-]*";
/** "Expand the brackets and solve" and "solve by moving the constants": words only, with no math. */
const PREPARATION_CLAUSE = new RegExp(
  String.raw`(?<=^|[.:;] )(?!find|what|state|give)${WORDS}(?=(?:and|then|to) (?:then |hence )?(?:solve|find [a-z]\b))|(?<=\bsolv.*)\b(?:by|using|after) ${WORDS}?(?= and (?:then )?(?:find|give|state|add|subtract|multiply|divide)\b|,? then |[.:;]|$| [^a-z])`,
  'gi',
);

/** Removes the words for intermediate work from the clauses that say how to solve. */
export function removePreparationWords(text: string): string {
  return text
    .replace(PREPARATION_CLAUSE, (clause) => clause.replace(PREPARATION_WORD, ''))
    .replace(/ {2,}/g, ' ');
}

/** Words for what is done on the way to a solution. Elsewhere, most of them ask for another result. */
const PREPARATION_WORDS =
  `add, adding, addition, subtract, subtracting, subtraction, multiply, multiplying,
  multiplication, divide, dividing, division, expand, expanding, expansion, distribute, remove,
  removing, free, rid, clear, cancel, cancelling, canceling, combine, combining, collect,
  collecting, gather, group, grouping, condense, condensing, reduce, reducing, rationalize,
  rationalise, rationalizing, move, moving, bring, bringing, shift, transfer, arrange,
  rearrange, separate, separating, undo, undoing, eliminate, eliminating, equate,
  equating, compare, comparing, split, splitting, break, raise, raising, exponentiate,
  exponentiating, factors, term, terms, like, side, sides, left, right, hand, constant,
  constants, coefficient, coefficients, numerator, numerators, denominator, denominators,
  common, least, lowest, multiple, lcd, lcm, gcf, reciprocal, reciprocals, inverse, same, single, first, second, middle, out, off, up, back, backwards, over,
  across, together, alone, itself, symbols, bars, cases, table, tables, chart,
  diagram, model, models, picture, counters, tiles, scale, scales, pan, facts, fact, family,
  related, sense, reasoning, thinking, mentally, definition, meaning, theorem, axiom, axioms,
  law, squares, cubes, perfect, means, extremes,
  new, dummy, temporary, auxiliary, change of variable, change of base, equivalent, simpler`.split(
    /,\s*/,
  );
const PREPARATION_WORD = new RegExp(
  `(?<![\\w-])(?:${PREPARATION_WORDS.join('|')})(?![\\w-])`,
  'gi',
);

/** Verbs that leave the solutions unchanged, unlike "double" or "remove the last term". */
const PREPARATION_VERB = [
  'use|using|apply|expand|distribute|condense|combine|collect|gather|group|clear|free|rationali[sz]e',
  'simplify|rearrange|rewrite|move|bring|undo|isolate|equate|exponentiate|split',
  '(?:remove|get rid of) (?:the |any |all )?(?:brackets|parentheses|fractions|decimals|radicals|denominators)',
  '(?:add|subtract|multiply|divide|raise)(?= (?:both|each|through|out|the equations))',
].join('|');
/** "Expand the brackets and solve": words only, with no math. */
const CLAUSE_BEFORE = String.raw`(?<=^|[.:;] )(?:first,? )?(?:${PREPARATION_VERB})\b[a-z ,'-]*(?=(?:and|then|to) (?:solve|find [a-z]\b))`;
/** A word that does not begin another request, as "and write" or "to get" does. */
const CONTINUING_WORD = "(?!then |and (?![a-z]+ing )|to (?!the |both |each ))[a-z'-]{2,}";
/** "Solve by moving the constants to the right side". */
const CLAUSE_AFTER = String.raw`(?<=\bsolv.*)\b(?:by|using|after)(?: (?:a|${CONTINUING_WORD})\b)+`;
const PREPARATION_CLAUSE = new RegExp(`${CLAUSE_BEFORE}|${CLAUSE_AFTER}`, 'gi');

/** Removes the words for intermediate work from the clauses that say how to solve. */
export function removePreparationWords(text: string): string {
  return text
    .replace(PREPARATION_CLAUSE, (clause) => clause.replace(PREPARATION_WORD, ''))
    .replace(/ {2,}/g, ' ');
}

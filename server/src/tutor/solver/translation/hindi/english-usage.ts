import type { Rewording } from '../glossary';

const ALTERNATIVES = '[a-z]+ or (?:odd|composite|irrational)';

/** Hindi has no articles, and its conjunctions pair up. These rewordings remove the brackets. */
const MARK_REMOVALS: Rewording[] = [
  ['⟦(?<=⟬with⟭ [^⟪.]*⟦|whose ⟦)', ''],
  [String.raw`(?<!\d |with )⟦(?!(?:the|a|each|all|its|their|it)\b)`, 'the '],
  [',? ⟬then⟭', ','],
  [', (?=⟬with⟭)', ' '],
  [' (?=consistent or)(?<=⟬whether⟭.*)', ' is '],
  ['⟬whether⟭(?=.* (?:is|are) )', 'determine whether'],
  ['⟬whether⟭', 'is'],
  [`determine whether (.*) is (?=${ALTERNATIVES})`, 'is $1 '],
  ['[⟦⟧⟪⟫⦃⦄⟬⟭]', ''],
];

/** A masculine noun is the same in both numbers, and a heading is plural for one exercise too. */
const GRAMMATICAL_NUMBERS: Rewording[] = [
  [String.raw`(?<=\ba (?:root|zero|factor|multiple))s\b`, ''],
  [String.raw`(?<=area|perimeter|volume|distance|of the (?:rectangle|triangle|circle))s\b`, ''],
  [String.raw`(?<=\b(?:[2-9]|\d\d) (?:equivalent fraction|angle))\b`, 's'],
  ['(?<=(?:first|third|fourth|middle) term)s', ''],
  [String.raw`\bvertex(?= [A-Z]?\([^()]*\),)`, 'vertices'],
];

const VERBS: Rewording[] = [
  ['^(?:write|convert)(?=.* to the nearest)', 'round'],
  [String.raw`\bconvert(?= .*\b(?:as an?|in [a-z]+ (?:form|notation))\b)`, 'write'],
  [String.raw`\bwrite(?= the (?!following))(?!.* (?:as|in|with) )`, 'find'],
  [String.raw`\bwhat is(?= the )(.*?) ?(?:\?|$)`, 'find$1.'],
  ['find the (greater|smaller)(?:[a-z ]*[.:?]|[a-z ]* from(?= [-\\d]))', 'which is $1:'],
];

const TERMS: Rewording[] = [
  ['curved (?=surface area)(?<=\\bsphere.*)|curved (?=surface area.*\\bsphere)', ''],
  // अंतर of two numbers has no sign.
  [String.raw`(?<=the difference )of(?= [\d./]+ and [\d./]+\.?$)`, 'between'],
  ['the next number of', 'the number after'],
  ['find the simplest form of', 'simplify'],
  [String.raw`(?<=polygon with )sides (\d+)`, '$1 sides'],
  ['the double of', '2 times'],
  ['the fractions? equivalent to', 'an equivalent fraction of'],
  [String.raw`common factors (?:of|in)(?=.*\d[a-z])`, 'greatest common factor of'],
  ['in standard form(?<=(?:rational number|fraction).*)', 'in simplest form'],
  ['(?<=interest|amount|discount) (?:of|at)(?= ₹)', ' on'],
  [String.raw`the principal solutions (.*?)\.?$`, 'the solutions $1 on [0, 2π)'],
];

const ROOT_OF = '(?<=(?:square|cube) root of )';
const OPERAND_END = String.raw`(?:\.?$|\.? [a-z]{2})`;

const ROOTS: Rewording[] = [
  [
    String.raw`${ROOT_OF}the following(?: decimal)?(?: numbers?| decimals?| fractions?)?((?: using| by)[a-z ]*)? ?: ([^,:]+?)\.?$`,
    '$2$1',
  ],
  [String.raw`by factoring(?<=(?:(?:square|cube) root|[√∛]\d+ ).*)`, 'using prime factorization'],
  // The root applies to all that precedes का, and the radical sign would apply to the first number.
  [String.raw`${ROOT_OF}(?![a-z]{2}|\d+(?:\.\d+)?${OPERAND_END})(.+?)(?=${OPERAND_END})`, '($1)'],
];

const MEASURE = 'the ([a-z ]+?)';
const OWNER = '(of [a-z ]+)';
const VALUE = String.raw`[\d./]+(?: [a-z]+(?:\^\d)?)?`;
const CONDITION = ' is a (?:factor|zero|root|solution) of |a root of | remainder |::';

const STATEMENTS: Rewording[] = [
  [`is (${VALUE}) the (length) and (${VALUE}) the (width)`, 'with $2 $1 and $4 $3'],
  ['(?<=with (?:sides|radius|diameter|side)) ?:', ''],
  [
    `^(the [a-z ]+ ${OWNER}) with ([a-z ]+) (${VALUE}) (is ${VALUE})(?=[.,])`,
    '$1 $5 and the $3 is $4',
  ],
  [
    `${MEASURE}, ${MEASURE} and ${MEASURE} ${OWNER} is respectively ([^,]+), ([^,]+) and `,
    'the $1 $4 is $5, the $2 is $6 and the $3 is ',
  ],
  [
    `${MEASURE} and ${MEASURE} ${OWNER} is respectively ([^,]+) and `,
    'the $1 $3 is $4 and the $2 is ',
  ],
  [String.raw`^if ([^.]*(?:${CONDITION})[^.]*), (find the value of [a-z])\.?$`, '$2 if $1'],
];

/** Rewordings of words in English order, toward the way an English textbook says them. */
export const ENGLISH_USAGE: readonly Rewording[] = [
  ...MARK_REMOVALS,
  ...GRAMMATICAL_NUMBERS,
  ...VERBS,
  ...TERMS,
  ...ROOTS,
  ...STATEMENTS,
];

import type { Rewrite } from '../glossary';
import { ADJECTIVES } from './adjectives';
import { pluralizeEnglish } from './inflect';
import { NOUNS } from './nouns';

/** A pattern of whole words, and its replacement. */
type Rewording = readonly [source: string, replacement: string];

const NOUN = `(?:${[...Object.keys(NOUNS).flatMap((noun) => [pluralizeEnglish(noun), noun]), 'sums?', 'data'].join('|')})`;
const ADJECTIVE = `(?:${[...Object.keys(ADJECTIVES), 'nonlinear', 'radical'].join('|')})`;
/** An adjective with a complement stays behind its noun: "line parallel to". */
const ADJECTIVES_AFTER_NOUN = `${ADJECTIVE}(?: (?:and |or )?${ADJECTIVE})*(?!(?<=parallel|perpendicular|equivalent|divisible|given) (?:to|by)\\b)(?!(?<=true) or)`;

const NUMBER = String.raw`-?[\d.]+(?:/\d+)?`;
const AMOUNT = String.raw`[\d./√π]+(?: ?(?:[a-z]+(?:\^\d)?|°))??`;
const MEASURE =
  '(?:side|edge|radius|diameter|(?:slant )?height|length|width|depth|(?:longer |shorter )?(?:base|diagonal)|apothem|hypotenuse|perimeter|area|volume)';
const PLACE =
  '(?:unit|(?:ten |hundred |ten-)?thousand(?:th)?|ten(?:th)?|hundred(?:th)?|million|integer|cent)';
const FIND = '(?:find|calculate|write|what is|what are)';

const WORD_ORDER: Rewording[] = [
  [`(${NOUN}) (${ADJECTIVES_AFTER_NOUN})`, '$2 $1'],
  ['(?:the|a) (?=the )', ''],
  ['the (?=\\d[\\d./]*(?:%| of ))|a (?=[\\d.]+%)', ''],
  ['(?<=(?:of|is|by) )the (?=-?[\\d.]+(?![\\d.]| [a-z]))', ''],
  ['axis ([xy])', '$1-axis'],
  ['(?:the )?method (?:of the|of) ', ''],
  [
    '((?:milli|centi|deci|deka|hecto|kilo)?meters?|inch(?:es)?|foot|feet|yards?|miles?|units?) squares?',
    'square $1',
  ],
  [
    `for (?=find|solve|calculate|compare|simplify|write|factor|evaluate|convert|complete|estimate|multiply|divide|add|subtract|decide|expand|differentiate)`,
    'to ',
  ],
  ['(\\d+) first', 'first $1'],
  ['(?:write|find),? the result of', 'calculate'],
  ['write in columns and (?:calculate|perform|solve)', 'calculate in columns'],
  ['(?<=that makes (?:the )?[a-z]+ )is (?=true)', ''],
  ['so that the fractions are equivalent', 'the equivalent fractions'],
  ['make the statement true', 'to $&'],
  ['(?<=number )-(\\d+)(?<=(?:a|the same) number -\\d+)', 'minus $1'],
  ['(?<=^|[.:] )(?:find|write)(?= if )', 'determine'],
  ['(?<=whose [a-z ]+ )let', 'are'],
  [
    'write(?= the (?:value|place value|slope|degree|domain|reciprocal|opposite|predecessor|successor))',
    'find',
  ],
];

const NUMBER_REWORDINGS: Rewording[] = [
  [`(?:the )?(${PLACE})s? nearest`, 'the nearest $1'],
  [`(?<=(?:round|approximate).* )(?:to|with) (?:the )?(${PLACE})s?(?! [a-z])`, 'to the nearest $1'],
  ['the nearest (?:unit|integer)', 'the nearest whole number'],
  ['(?:with|to) (?:a|1) decimal(?: place)?(?![a-z ]*[a-z])(?<=round.*)', 'to 1 decimal place'],
  ['(?<=(?:round|approximate).* )(?:with|to) (\\d) decimal(?: places?)?', 'to $1 decimal places'],
  [
    '(?:and write the (?:result|answer)s? )?with (\\d) decimal(?: places?)?',
    'and round to $1 decimal places',
  ],
  ['approximate(?=.* to (?:the nearest|\\d decimal))', 'round'],
  [`(?<=subtract (?:(?! of ).)*[^a-z ]\\S* )of`, 'from'],
  ['^of(?= .* subtract )', 'from'],
  [
    `what percent (?:is|graph) (${NUMBER}) (?:of|with respect to) (${NUMBER})`,
    '$1 is what percent of $2',
  ],
  [`(?<=what percent of ${NUMBER} )(?:graph|are)`, 'is'],
  [`(?<=(?:in|de)crease ${NUMBER}) (?:in )?(?=[\\d.]+%)`, ' by '],
  [`${FIND} the simplest form (?:of|equivalent to)`, 'simplify'],
  [
    '(?:factor|write) (.*?)(?:in|as (?:a )?product of) (?:its )?prime factors(?=[^a-z]*$)(?<!\\d[a-z].*|\\^.*)',
    'find the prime factorization of $1',
  ],
  ['(?<=how many [a-z ]+ )(?:are|has)(?= [\\d.]| a )', 'are in'],
  [
    '(?<=convert .*)in(?= (?:a )?(?:[a-z]+ ){0,1}(?:fraction|decimal|percent|number|meter|[a-z]+s\\b))',
    'to',
  ],
  [
    '(?<=(?:write|convert).* (?:as|to) )(?=(?:improper )?fraction\\b|decimal\\b(?! [a-z])|percent\\b|mixed number\\b|power\\b|product\\b)',
    'a ',
  ],
  ['(?<=estimate .*)and round', 'by rounding'],
  ['(?<=(?:calculate|find|is)(?: the)? )root of(?= [\\d.]+[.?]?$)', 'square root of'],
  ['perform the (?:following )?divisions? and (?=find the (?:quotient|remainder))', ''],
  [`^of what number is (${NUMBER}) (?:the )?(${NUMBER} ?%)`, '$1 is $2 of what number'],
  ['is in the place of the ([a-z ]+?)(?= in| of)', 'is in the $1 place'],
  ['perform the conversions? of', 'convert'],
  [
    `factor (the number )?(\\d+) in ${PLACE}s(?:(?:,| and) ${PLACE}s)+`,
    'write $2 in expanded form',
  ],
  ['(?<=(?:predecessor|successor) )to', 'of'],
];

const ALGEBRA_REWORDINGS: Rewording[] = [
  ['factor (.*?)in (?:2 )?factors', 'factor $1'],
  [
    'isolate (?:the variable )?([a-z]) (?:of|in)(?: the)?(?: following)?(?: formula| equation| expression)?',
    'solve for $1:',
  ],
  ['perform and (?=simplify)|calculate and (?=simplify)', ''],
  [
    '(?:as|in) (?:a )?powers? (?:of|with) (?:fractional|rational) exponents?',
    'with a rational exponent',
  ],
  ['(?<=remainder of )the (?:following )?division ', ''],
  ['(?<=remainder )of divide ([^÷]+) ÷', 'when $1 is divided by'],
  ['factor(?=.* in partial fractions)', 'decompose'],
  [
    'find (?:the values? of )?([a-z](?:, [a-z])? and [a-z]) in the (?:following )?system',
    'solve the system for $1',
  ],
  [
    'find the symmetry of the (?:following )?functions?',
    'determine whether the function is even or odd:',
  ],
  [
    `the images? of (?:x ?= ?)?(${NUMBER}) (?:by|using|for|in) (?:the function )?(?=([a-z])\\(x\\))`,
    '$2($1) if ',
  ],
  ['to the (?=algebraic expression)', 'into an '],
];

const GEOMETRY_REWORDINGS: Rewording[] = [
  [`of (${AMOUNT}) of (${MEASURE})`, 'with $2 $1'],
  [`(${AMOUNT}) of (${MEASURE})`, '$2 $1'],
  [
    `(?<=[a-z] )of(?= (?:${MEASURE}s?|legs|center|slope|vertices|endpoints|dimensions) (?:[A-Za-z] ?= ?)?[A-Z]?[-\\d(√])`,
    'with',
  ],
  ['of equation(?= [^a-z]| [a-z]\\b)', ''],
  ['in(?= (?:the point|[a-z] ?= ?-?[\\dπe]\\S*$))', 'at'],
  ['in(?= the (?:interval|number line))', 'on'],
];

const COLLEGE_REWORDINGS: Rewording[] = [
  ['when(?= [a-z] ?(?:approaches|->|→))', 'as'],
  ['approaches the', 'approaches'],
  ['(?<=(?:integra|∫).*)between (\\S+) and (\\S+)', 'from $1 to $2'],
  ['of (\\S+|[a-z] ?= ?\\S+) to (?=-?[\\dπ∞e]|[a-z] ?=)', 'from $1 to '],
  ['range(?= of .*(?:matrix|\\[\\[))', 'rank'],
  ['modulus(?= of .*vector)', 'magnitude'],
  ['taken of (\\d+) in \\1', 'taken $1 at a time'],
  ['(?:in )?a binomial distribution (?=B\\()', 'X ~ '],
  ['(?<=\\bB\\(\\d+);', ','],
];

export const REORDERINGS: Rewrite[] = [
  WORD_ORDER,
  NUMBER_REWORDINGS,
  ALGEBRA_REWORDINGS,
  GEOMETRY_REWORDINGS,
  COLLEGE_REWORDINGS,
]
  .flat()
  .map(([source, replacement]) => [
    new RegExp(`(?<![a-z])(?:${source})(?:(?<= )|(?![a-z]))`, 'gi'),
    replacement,
  ]);

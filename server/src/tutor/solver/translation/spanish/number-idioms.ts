import type { Rewording } from '../glossary';
import { FIND, NUMBER, THE } from './patterns';

const PLACE =
  '(?:unit|(?:ten |hundred |ten-)?thousand(?:th)?|ten(?:th)?|hundred(?:th)?|million|integer|cent)';
const AFTER_ROUND = '(?<=(?:round|approximate).* )';
const SIGN = '(?:(?:the (?:symbol|sign)s?:?|a|1) )?(?:[<>=]|greater than|less than|equal(?: to)?)';
const SIGN_PURPOSE = '(?: (?:to compare the [a-z]+|(?:to )?make the statement true))?';

const ROUNDING_IDIOMS: Rewording[] = [
  [`(?:the )?(${PLACE})s? nearest`, 'the nearest $1'],
  [`${AFTER_ROUND}(?:to|with) (?:the )?(${PLACE})s?(?! [a-z])`, 'to the nearest $1'],
  ['the nearest (?:unit|integer)', 'the nearest whole number'],
  [`${AFTER_ROUND}(?:to|with) a decimal(?: place)?(?! [a-z])`, 'to 1 decimal place'],
  [
    String.raw`(?:${AFTER_ROUND}(?:to|with)|(?<=correct )to) (\d) decimal(?: places?)?`,
    'to $1 decimal places',
  ],
  [
    String.raw`(?:(?:and )?write the (?:result|answer)s? )?with (\d) decimal(?: places?)?`,
    'and round to $1 decimal places',
  ],
  [String.raw`approximate(?=.* to (?:the nearest|\d decimal))`, 'round'],
  ['(?<=estimate .*)and round', 'by rounding'],
];

const SIGN_COMMAND = `(?:write|use|complete|compare)(?: ${THE} blanks?| using| with| in the blank)*:?`;
const SIGN_LIST = `${SIGN}(?:,? (?:or |and )?${SIGN})+`;
/** Math ends in a digit, a symbol or at most two letters. */
const MATH_END = '(?:[^a-z ]|(?<![a-z])[a-z]{1,2})';
const NO_WORD_AFTER = '(?=[^a-z]*$)';
const NO_VARIABLE_BEFORE = String.raw`(?<!\d[a-z].*|\^.*)`;
const LIST_ITEM = String.raw`[\d./]+`;

const ARITHMETIC_IDIOMS: Rewording[] = [
  [`(?<=^|[.:] )${SIGN_COMMAND} ${SIGN_LIST}${SIGN_PURPOSE}`, 'fill in the blank with <, > or ='],
  [
    '(?:write|complete with) the (?:missing|correct|appropriate|corresponding) (?:sign|symbol)(?=.* _ )(?!.*=)',
    'compare',
  ],
  ['(?<!to )make the statement true', 'to $&'],
  ['(?<=that makes (?:the )?[a-z]+ )is (?=true)', ''],
  [`missing terms?(?= (?:in|of) ${THE} operation)`, 'missing number'],
  ['write in columns and (?:calculate|perform|solve)', 'calculate in columns'],
  [`perform ${THE} divisions?,? and (?=find the (?:quotient|remainder))`, ''],
  [`of(?<=subtract (?:(?! of ).)*${MATH_END} of)`, 'from'],
  ['^of(?= .* subtract )', 'from'],
  [String.raw`the factorial of (\d+)`, '$1!'],
  [String.raw`(?<=${FIND}(?: the)? )root of(?= [\d.]+[.?]?$)`, 'square root of'],
  ['(?<=cessor )to', 'of'],
  [`is in the place of the (${PLACE}s)`, 'is in the $1 place'],
  [`digit of the (${PLACE}s) (?:of|in)`, 'digit in the $1 place of'],
  [
    `decompose((?: the number)? \\d+) in ${PLACE}s(?:(?:,| and) ${PLACE}s)+`,
    'write$1 in expanded form',
  ],
  ['decompose(?=.* in expanded form)', 'write'],
  [
    `(?:decompose|factor|write) (.*?)(?:in|as (?:a )?product of) (?:its )?prime factors${NO_WORD_AFTER}${NO_VARIABLE_BEFORE}`,
    'find the prime factorization of $1',
  ],
  ['solve(?=: [^a-z=<>≤≥_]+$)', 'calculate'],
  // Dashes separate the numbers to be ordered.
  [
    String.raw`(?<=^order [a-z ]+: (?:${LIST_ITEM} - )*)(${LIST_ITEM}) -(?= ${LIST_ITEM}(?: - ${LIST_ITEM})*\.?$)`,
    '$1,',
  ],
];

const NUMBER_FORM = '(?:fraction|mixed number|decimal|percent)';

const NUMBER_FORM_IDIOMS: Rewording[] = [
  ['(?<=classify .*)in(?= [a-z]+(?:,| or| and) )', 'as'],
  ['so that the fractions are equivalent', 'the equivalent fractions'],
  ['so that the ratios form a proportion', 'in the proportion'],
  [`${FIND} the simplest form (?:of|equivalent to)`, 'simplify'],
  [
    `${FIND} the (${NUMBER_FORM}) (?:for|(?<=decimal )of)(?: ${THE} ${NUMBER_FORM}s?)?`,
    'write as a $1',
  ],
  [
    'convert(?=.* (?:in|to|as) (?:a )?(?:single )?(?:product|power|radical|logarithm|sum))',
    'write',
  ],
  [
    String.raw`(?<=(?:write|simplify).* )(?:in|to) (?:a )?(?=(?:product|power|sum)\b(?! form| notation))`,
    'as a ',
  ],
  [
    String.raw`(?<=convert .*)in(?= (?:a )?(?:[a-z]+ )?(?:fraction|decimal|percent|number|[a-z]+s\b))(?!.* to [a-z])`,
    'to',
  ],
  [
    String.raw`(?<=(?:write|convert).* (?:as|to) )(?=(?:fraction|decimal(?! [a-z])|percent|mixed number|power|product)\b)`,
    'a ',
  ],
  ['perform the conversions? of', 'convert'],
  [String.raw`(?<=how many [a-z ]+ )(?:are|has)(?= [\d.]| a )`, 'are in'],
  ['(?<!-.*)is (?:equivalent to |equal to )?an integer(?!.*-)', 'is a whole number'],
  [
    '(?:find )?(?:to )?what (?:number integer|integer) is (?:equivalent|equal)(?: to)? (the [a-z]+|each [a-z]+)',
    'write $1 as a whole number',
  ],
  ['(?<=convert )of', 'from'],
  ['write in lowest terms(?= the (?:following )?(?:decimal|percent))', 'write as a fraction'],
];

/** "Representa" and "supone" are verbs of command elsewhere. */
const AMOUNTS_TO = '(?:is|are|graph|suppose)';

const PERCENT_IDIOMS: Rewording[] = [
  [
    `calculate (?:${THE} percents?|the fraction of (?:each|a) (?:number|quantity))(?=[.:].* of )`,
    'calculate',
  ],
  [
    `what percent ${AMOUNTS_TO} (${NUMBER}) (?:of|with respect to) (${NUMBER})`,
    '$1 is what percent of $2',
  ],
  [`(?<=what percent of ${NUMBER} )${AMOUNTS_TO}`, 'is'],
  [`^of what number is (${NUMBER}) (${NUMBER}%)`, '$1 is $2 of what number'],
  [
    `${FIND} the (?:total|number|quantity) if (?:its )?(${NUMBER}%) is (${NUMBER})`,
    '$2 is $1 of what number',
  ],
  ['(?<=% of (?:a|the) |what is the |notation the )quantity', 'number'],
  [
    `(?<=(?:in|de)crease )(?:in )?(${NUMBER}%) (?:the (?:quantity|number) (?:of )?|to )(${NUMBER}(?: ?€)?)`,
    '$2 by $1',
  ],
  [`(?<=(?:in|de)crease ${NUMBER} )(?:in )?(?=${NUMBER}%)`, 'by '],
  [`(?<=in the ratio )(${NUMBER}), (${NUMBER}) and (${NUMBER})`, '$1:$2:$3'],
  [`(?<=in the ratio )(${NUMBER}) and (${NUMBER})`, '$1:$2'],
  [
    `${FIND} the percent that ${AMOUNTS_TO} (${NUMBER}) (?:of|with respect to) (${NUMBER})`,
    '$1 is what percent of $2',
  ],
];

/** Replaces the Spanish way to put a request, translated word by word, with the English one. */
export const NUMBER_IDIOMS: Rewording[] = [
  ...ROUNDING_IDIOMS,
  ...ARITHMETIC_IDIOMS,
  ...NUMBER_FORM_IDIOMS,
  ...PERCENT_IDIOMS,
];

import type { Rewording } from './patterns';

const NUMBER = String.raw`-?[\d.]+(?:/\d+)?`;
const PLACE =
  '(?:unit|(?:ten |hundred |ten-)?thousand(?:th)?|ten(?:th)?|hundred(?:th)?|million|integer|cent)';
const AFTER_ROUND = '(?<=(?:round|approximate).* )';
const FIND = '(?:find|calculate|write|what is|what are)';
const THE = '(?:the|each)(?: following)?';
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

const ARITHMETIC_IDIOMS: Rewording[] = [
  [
    `(?<=^|[.:] )(?:write|use|complete|compare)(?: ${THE} blanks?| using| with| in the blank)*:? ${SIGN}(?:,? (?:or |and )?${SIGN})+${SIGN_PURPOSE}`,
    'fill in the blank with <, > or =',
  ],
  [
    '(?:write|complete with) the (?:missing|correct|appropriate|corresponding) (?:sign|symbol)(?=.* _ )(?!.*=)',
    'compare',
  ],
  ['(?<!to )make the statement true', 'to $&'],
  ['(?<=that makes (?:the )?[a-z]+ )is (?=true)', ''],
  [`missing terms?(?= (?:in|of) ${THE} operation)`, 'missing number'],
  ['write in columns and (?:calculate|perform|solve)', 'calculate in columns'],
  [`perform ${THE} divisions?,? and (?=find the (?:quotient|remainder))`, ''],
  [String.raw`of(?<=subtract (?:(?! of ).)*(?:[^a-z ]|(?<![a-z])[a-z]{1,2}) of)`, 'from'],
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
    String.raw`(?:decompose|factor|write) (.*?)(?:in|as (?:a )?product of) (?:its )?prime factors(?=[^a-z]*$)(?<!\d[a-z].*|\^.*)`,
    'find the prime factorization of $1',
  ],
  ['solve(?=: [^a-z=<>≤≥_]+$)', 'calculate'],
  [
    String.raw`(?<=^order [a-z ]+: (?:[\d./]+ - )*)([\d./]+) -(?= [\d./]+(?: - [\d./]+)*\.?$)`,
    '$1,',
  ],
];

const NUMBER_FORM_IDIOMS: Rewording[] = [
  ['(?<=classify .*)in(?= [a-z]+(?:,| or| and) )', 'as'],
  ['so that the fractions are equivalent', 'the equivalent fractions'],
  ['so that the ratios form a proportion', 'in the proportion'],
  [`${FIND} the simplest form (?:of|equivalent to)`, 'simplify'],
  [`${FIND} the decimal (?:of|for)(?: ${THE} fractions?)?`, 'write as a decimal'],
  [
    'convert(?=.* (?:in|to|as) (?:a )?(?:single )?(?:product|power|radical|logarithm|sum))',
    'write',
  ],
  [
    String.raw`(?<=write.* )(?:in|to) (?:a )?(?=(?:product|power|sum)\b(?! form| notation))`,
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
  ['(?<=% of (?:a|the) |what is the )quantity', 'number'],
  [
    `(?<=(?:in|de)crease )(?:in )?(${NUMBER}%) (?:the (?:quantity|number) (?:of )?|to )(${NUMBER}(?: ?€)?)`,
    '$2 by $1',
  ],
  [`(?<=(?:in|de)crease ${NUMBER} )(?:in )?(?=${NUMBER}%)`, 'by '],
  [`(?<=in the ratio )(${NUMBER}), (${NUMBER}) and (${NUMBER})`, '$1:$2:$3'],
  [`(?<=in the ratio )(${NUMBER}) and (${NUMBER})`, '$1:$2'],
];

const VARIABLE = String.raw`(?:[a-z]\^|\d[a-z]|\b[a-z]{1,2} ?[-+])`;

const ALGEBRA_IDIOMS: Rewording[] = [
  ['to the (?=algebraic expression)', 'into an '],
  [`substitute ([a-z]) by (${NUMBER})`, 'substitute $1 = $2'],
  // Peruvian books name the expression: "Reduzca: E = ...".
  ['(?<=^(?:simplify|perform|factor|expand|rationalize):? )[A-Z] ?= ?(?=[^=]*$)', ''],
  [
    '(?:as|in) (?:a )?powers? (?:of|with) (fractional|rational|positive|negative) exponents?',
    'with $1 exponents',
  ],
  [`order(?= ${THE} polynomial)`, 'write'],
  ['(?<=polynomial.*)from greatest to least', 'in descending order'],
  ['(?<=polynomial.*)from least to greatest', 'in ascending order'],
  // A number may be decomposed into its digits' values, and a polynomial only into factors.
  [`decompose(?!.* partial fractions)(?=.*${VARIABLE})`, 'factor'],
  [`(?=.*${VARIABLE})factor (.*?)in (?:2 )?factors`, 'factor $1'],
  ['decompose (.*?)in factors', 'factor $1'],
  ['(find|calculate), by factoring,(?= the (?:GCF|LCM))', '$1'],
  [`(?<=remainder of )${THE} division `, ''],
  ['(?<=remainder )of divide ([^÷]+) ÷', 'when $1 is divided by'],
  [
    `isolate (?:the variable )?([a-z]) (?:of|in)(?: ${THE} (?:formula|equation|expression))?`,
    'solve for $1:',
  ],
  [
    `find (?:the values? of )?([a-z](?:, [a-z])? and [a-z]) in ${THE} system`,
    'solve the system for $1',
  ],
  ['check that(?=.* is a (?:root|solution))', 'determine if'],
  ['analyze the discriminant (?:and|to)', 'use the discriminant to'],
  ['discard the (?=extraneous)', 'discard '],
  ['(?<=(?:union|intersection) of )the intervals ', ''],
  [`find the symmetry of ${THE} functions?`, 'determine whether the function is even or odd:'],
  [
    String.raw`the images? of (?:x ?= ?)?(${NUMBER}) (?:by|using|for|in) (?:the function )?(?=([a-z])\(x\))`,
    '$2($1) if ',
  ],
  ['is a root(?= of [^=]*$)', 'is a zero'],
  [
    String.raw`(?<=write )an equation(?= whose (?:roots|solutions) are [^ ]+ and [^ ]+$)`,
    'a quadratic equation',
  ],
  [String.raw`the quotient [CQ]\(x\) and the remainder R\(x\)`, 'the quotient and the remainder'],
  ['(?<=factor .*)(?:using|by)(?: the)? synthetic division', ''],
  ['(?<=(?:special products?|identit(?:y|ies)) to )solve(?!.*=)', 'expand'],
  [`${THE} powers?(?= (?:in radical form|with (?:positive|rational) exponents))`, 'the expression'],
  ['^multiply: ([^×]*[a-z][^×]*) ×(?=[^×]*$)', 'multiply $1 by'],
  [
    `^(?:factor ${THE} polynomials? and find (?:its|the) roots|find the roots and factor ${THE} polynomials?)`,
    'factor the polynomial and find its zeros',
  ],
];

const AMOUNT = String.raw`[\d./√π]+(?: ?(?:[a-z]+(?:\^\d)?|°))??`;
const MEASURE =
  '(?:side|edge|radius|diameter|(?:slant )?height|length|width|depth|(?:longer |shorter )?(?:base|diagonal)|apothem|hypotenuse|perimeter|area|volume|amplitude)';
const STATED_PART = `(?:${MEASURE}s?|legs|center|slope|vertices|endpoints|dimensions)`;
const SOLID = '(?:sphere|cube|cylinder|cone|prism|pyramid)';

const GEOMETRY_IDIOMS: Rewording[] = [
  // "De 5 cm de lado" is "with side 5 cm".
  [`of (${AMOUNT}, ${AMOUNT} and ${AMOUNT}) of (?:edges?|sides?|dimensions)`, 'with dimensions $1'],
  [`of (${AMOUNT}) of (${MEASURE})`, 'with $2 $1'],
  [`(${AMOUNT}) of (${MEASURE})`, '$2 $1'],
  [String.raw`(?<=[a-z] )of(?= ${STATED_PART} (?:[a-z] ?= ?|[A-Z])?[-\d(√])`, 'with'],
  [`(?<=the )area(?=(?: and the volume)? of (?:an?|the) (?:[a-z]+ )?${SOLID})`, 'surface area'],
  ['(?<=circle (?:whose|with|of|if its) )length', 'circumference'],
  ['(?<=sector.*)amplitude', 'central angle'],
  [String.raw`of equation(?= [^a-z]| [a-z]\b)`, ''],
  ['(?:point of )?intersections? (?:with|in) the ([xy])-axis', '$1-intercept'],
  ['the points? where (.+) cuts (?:to )?the ([xy])-axis', 'the $2-intercepts of $1'],
  [String.raw`in(?= (?:the point|[a-z] ?= ?-?[\dπe]\S*$))`, 'at'],
  ['in(?= the (?:interval|number line)| \\[)', 'on'],
  ['(?:intersections|intercepts) (?:in )?x and (?:in )?y', 'intercepts'],
  ['(?<=rhombus.*)(?:longer|shorter) (?=diagonal)', ''],
];

const COLLEGE_IDIOMS: Rewording[] = [
  ['when(?= [a-z] ?(?:approaches|->|→))', 'as'],
  ['at x = (?=x ?=)', 'at '],
  [String.raw`(?<=(?:integra|∫).*)between (\S+) and (\S+)`, 'from $1 to $2'],
  [
    String.raw`(?<=(?:integra|∫|area|percent|change).*)of (\S+|[a-z] ?= ?\S+) to (?=-?[\dπ∞e]|[a-z] ?=)`,
    'from $1 to ',
  ],
  [String.raw`range(?= of .*(?:matrix|\[\[))`, 'rank'],
  ['modulus(?= of .*vector)', 'magnitude'],
  [String.raw`(?<=(?:determinants?|matrix|matrices) )of order \d(?=[.:] | [A-Z] ?=)`, ''],
  ['expand the determinant along', 'find the determinant by expanding along'],
  [String.raw`taken of (\d+) in \1`, 'taken $1 at a time'],
  [String.raw`(?<=how many ways can you choose (?:(?! of ).)* )of(?= a set of| \d)`, 'from'],
  [String.raw`(?:in |let X )?a binomial (?:distribution|variable) (?=B\()`, 'X ~ '],
  [String.raw`(B\(\d+);`, '$1,'],
  [String.raw`(?<=^calculate:? )V_?(\(\d+, ?\d+\))`, 'P$1'],
  [String.raw`(?<=^calculate:? )C_(\(\d+, ?\d+\))`, 'C$1'],
];

/** Replaces the Spanish way to put a request, translated word by word, with the English one. */
export const IDIOMS: Rewording[] = [
  ...ROUNDING_IDIOMS,
  ...ARITHMETIC_IDIOMS,
  ...NUMBER_FORM_IDIOMS,
  ...PERCENT_IDIOMS,
  ...ALGEBRA_IDIOMS,
  ...GEOMETRY_IDIOMS,
  ...COLLEGE_IDIOMS,
];

import type { Rewording } from '../glossary';
import { NUMBER, THE } from './patterns';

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
  ['order (from [a-z]+ to [a-z]+) (the polynomial .*?)\\.?$', 'order $2 $1'],
  [`order(?= ${THE} polynomial)`, 'write'],
  ['(?<=polynomial.*)from greatest to least', 'in descending order'],
  ['(?<=polynomial.*)from least to greatest', 'in ascending order'],
  // A number may be decomposed into its digits' values, and a polynomial only into factors.
  [`decompose(?!.* partial fractions)(?=.*${VARIABLE})`, 'factor'],
  [`(?=.*${VARIABLE})factor (.*?)in (?:2 )?factors`, 'factor $1'],
  ['decompose (.*?)in factors', 'factor $1'],
  ['(find|calculate), by factoring,(?= the (?:GCF|LCM))', '$1'],
  [String.raw`the division \(?([^()÷]+?)\)? ÷ \(?([^()÷]+?)\)? is exact`, '$1 is divisible by $2'],
  [`(?<=remainder of )${THE} division `, ''],
  ['(?<=remainder )of divide ([^÷]+) ÷', 'when $1 is divided by'],
  [String.raw`(?<=remainder )of \(([^()]+)\) ÷ \(([^()]+)\)(?= is )`, 'when $1 is divided by $2'],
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
  [String.raw`(?<=([a-z])\(x\).*)the image of (${NUMBER})`, '$1($2)'],
  [String.raw`(?<=([a-z])\(x\).*)the images of (${NUMBER}) and (${NUMBER})`, '$1($2) and $1($3)'],
  [String.raw`(?<=([a-z])\(x\).*)the preimages? of (${NUMBER})`, 'x if $1(x) = $2'],
  ['is a root(?= of [^=]*$)', 'is a zero'],
  [
    String.raw`(?<=write )an equation(?= whose (?:roots|solutions) are [^ ]+ and [^ ]+$)`,
    'a quadratic equation',
  ],
  [String.raw`the quotient [CQ]\(x\) and the remainder R\(x\)`, 'the quotient and the remainder'],
  [`^(?:of|in) (?:each (?:1 )?of )?${THE} (?:polynomial|expression)s?,? (?=factor out)`, ''],
  [
    'as (?:a |the )?square of (?:a|the) sum or (?:of )?(?:a |the )?(?:difference|subtraction)',
    'as the square of a binomial',
  ],
  ['(?<=factor .*)(?:using|by)(?: the)? synthetic division', ''],
  ['(?<=(?:special products?|identit(?:y|ies)) to )solve(?!.*=)', 'expand'],
  [`${THE} powers?(?= (?:in radical form|with (?:positive|rational) exponents))`, 'the expression'],
  ['^multiply: ([^×]*[a-z][^×]*) ×(?=[^×]*$)', 'multiply $1 by'],
  [
    `^(?:factor ${THE} polynomials? and find (?:its|the) roots|find the roots and factor ${THE} polynomials?)`,
    'factor the polynomial and find its zeros',
  ],
  ['(?<=polynomials )and order the result', ''],
  ['(?<=^calculate )the (?:square|cube) of (?=the following binomials: .*\\)\\^[23]$)', ''],
  [`calculate the base of ${THE} logarithms?(?=: log_[a-z]\\(.*=)`, 'solve'],
  [
    String.raw`(?<=^determine if )(?:the polynomial )?(.*\^.*) is divisible by (.*?)\.?$`,
    '$2 is a factor of $1',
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
  ['(?<=and )whose base has (?=radius|diameter)', ''],
  ['(?<=tangent line )to its graph ', ''],
];

const COLLEGE_IDIOMS: Rewording[] = [
  ['when(?= [a-z] ?(?:approaches|->|→))', 'as'],
  // "Haciendo" before an equation names a substitution, whose new variable may be on either side.
  ['(?<=∫.*)and perform(?= [^=]+=[^=]+$)', 'using the substitution'],
  [String.raw`(?<=∫.* the substitution )([^=]*x[^=]*?) ?= ?([tuz])\.?$`, '$2 = $1'],
  [
    String.raw`(?<=∫.* the substitution )(?!x ?=)([^=]*x[^=]*?) ?= ?([tuz])\^2\.?$`,
    '$2 = sqrt($1)',
  ],
  ['at x = (?=x ?=)', 'at '],
  [String.raw`(?<=(?:integra|∫).*)between (\S+) and (\S+)`, 'from $1 to $2'],
  [
    String.raw`(?<=(?:integra|∫|area|percent|change).*)of (\S+|[a-z] ?= ?\S+) to (?=-?[\dπ∞e]|sqrt|[a-z] ?=)`,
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
  [String.raw`(?<=trigonometric functions of )the angle (?:of )?`, ''],
  ['coordinates(?= of the vector)', 'components'],
  [String.raw`(?<=\(.*find )the (?:components|coordinates) of (?=-?\d*[uvw] ?[-+])`, ''],
  ['(?<=(?:mean|median|mode|variance|deviation) of the (?:following )?)sequence', 'data'],
  ['(?<=^for what values? of [a-z] )(the matrix .*) is (?=not invertible)', 'is $1 '],
  [String.raw`regular(?<=\[\[.*)`, 'invertible'],
  ['(?<=(?:check|determine) if )(?=is )', 'it '],
];

/** Replaces the Spanish way to put a request, translated word by word, with the English one. */
export const MATH_IDIOMS: Rewording[] = [...ALGEBRA_IDIOMS, ...GEOMETRY_IDIOMS, ...COLLEGE_IDIOMS];

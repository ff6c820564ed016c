import { applyReplacements, type Replacement } from '../../input/replacements';

const LINEAR_MEASURE = 'parallel side|side|edge|leg|hypotenuse|base|diagonal|radius|diameter';
const NAMED_MEASURE =
  'length|width|breadth|base|(?:slant )?height|altitude|radius|diameter|area|perimeter';
const ADJECTIVE_MEASURES: Record<string, string> = {
  long: 'length',
  wide: 'width',
  high: 'height',
  tall: 'height',
  deep: 'height',
  thick: 'height',
  across: 'diameter',
};

/** Remove or shorten words that stand between a name and its number. */
const DESCRIPTIONS: Replacement[] = [
  // "base has area #"
  [/\bbase has (?:an )?area/, 'base area'],
  // "a right triangle ... its 2 shorter sides ... the longest side"
  [/shorter sides(?<=right[- a-z]* triangle.*)|shorter sides(?=.*right[- a-z]* triangle)/, 'legs'],
  [
    /longest side(?<=right[- a-z]* triangle.*)|longest side(?=.*right[- a-z]* triangle)/,
    'hypotenuse',
  ],
  // "isosceles triangle with equal sides # and third side #"
  [/(?:third|unequal) side(?<=isosceles.*equal sides.*)/, 'base'],
  // "with legs a and b and hypotenuse c"
  [/(?:with|has|having) legs (?:of lengths? )?a and b,? and hypotenuse (?:of length )?c\b/, ''],
  // "given the radius r and the angle θ"
  [/(?<=sectors? )given the radius[a-z ]* and [a-z ]*angle(?: θ)?(?=\.)/, ''],
  // "radius r = #"
  [/(?<=(?:side|edge|radius|diameter|length|width|base|height) )[a-z] (?==)/g, ''],
  // "find the missing dimension. ... find the height"
  [
    /^(?:find|solve for) the (?:missing|unknown) (?:dimension|measure|measurement)(?: (?:in|of) each [a-z]+)?\. (?=.*\b(?:find|what|calculate)\b)/,
    '',
  ],
  // "right cone"
  [/\bright (?=(?:square |rectangular )?(?:cone|cylinder|pyramid|prism))/g, ''],
  // "tennis ball"
  [/\b(?:tennis|soccer|golf|beach|bowling|rubber|steel|metal) (?=ball)/g, ''],
  // "pyramid: square base"
  [/pyramid[.:,] (square|rectangular) base,?/, 'pyramid with a $1 base'],
  // "length and width of a rectangle are # and #"
  [
    new RegExp(
      String.raw`(${NAMED_MEASURE}) and (?:the )?(${NAMED_MEASURE})( of an? [a-z ]+?)? are (#\.?) and (?=#)`,
    ),
    '$3 $1 $4 $2 ',
  ],
  // "which are # apart"
  [
    /(?:which|that) are #\.? apart|(?:the )?distance between (?:them|the parallel sides) is #/,
    'height #',
  ],
  // "leave π in your answer"
  [
    /leave (?:π|pi) in (?:the|your) answer|leave (?:the|your) answer in (?:simplest )?(?:radical|surd) form|and (?:an? )?(?:decimal )?approximations?/,
    '',
  ],
  // "right triangle ... the perpendicular is #"
  [/the perpendicular(?= (?:is )?#)(?<=right triangle.*)/, 'height'],
  // "with # sides"
  [/(?<=with )# (sides|edges|legs)/, '$1 #'],
  // "find the radius r"
  [
    /(?<=(?:radius|height|diameter|width|length|area|volume|perimeter),? |angle of )[a-zθ](?=[.,?]|$| (?:if|of|is|when|and)\b)(?<! a)/g,
    '',
  ],
  // "longer base"
  [/\b(?:top|bottom|upper|lower|shorter|longer|smaller|larger) (?=base|parallel side)/g, ''],
  // "base triangle area"
  [/(?<=base )triangle (?=area)/, ''],
  // "box with a base of # by #"
  [/(?<=(?:cuboid|box|prism) (?:has|with) (?:an? )?)base (?:of )?(?=#\.? ?(?:by|×) ?#)/, ''],
  // "with the given base and height:"
  [
    /(?:with|having) the (?:given|following) (?:length and width|base and height|length, width,? and height)(?= ?[.:])/,
    '',
  ],
  // "length of one of its sides"
  [/(?<=lengths? of )(?:one|1|each) of (?:its|the) (side|edge)s/, '$1'],
  // "with a radius of: r = #"
  [/(?:with (?:an? |the following )?)(?:radius|radii)(?: of)? ?: (?:r ?= ?)?(?=#)/, 'radius '],
  // "legs of a right triangle measure #"
  [
    /(legs|sides?|edges?) of (an? (?:right |equilateral )?(?:triangle|square|cube)) (?:measures?|is|are) (?=#)/,
    '$2 with $1 ',
  ],
  // "dimensions of # by #"
  [/(?<=dimensions )(?:of )?(#\.?) by (?=#)/, '$1 '],
  // "given the radius of a circle"
  [/^given the (?:base and height|length and width|radius|radius and height) of /, ''],
  // "radius of its base"
  [/(?<=(?:radius|diameter|side|side length) )of (?:the|its) base\b/, ''],
  // "pyramid with a square base"
  [/pyramid (?:with|has) ([a-z ]+# and )?a square base (?:of |with )?/, 'square pyramid with $1'],
  // "pyramid whose base is # by #"
  [
    /pyramid (?:with|has|whose) (?:an? )?(?:rectangular )?base (?:of |is |measuring |dimensions )?#\.? ?(?:by|×) ?#/,
    'rectangular pyramid with length # width #',
  ],
  // "triangular prism"
  [/(?:hexagonal|pentagonal) (?=prism|pyramid)|triangular (?=pyramid)/, ''],
  // "prism ... base area ... length #"
  [/length(?= (?:of |is )?#)(?<=prism.*(?:base|cross-sectional) area.*)/, 'height'],
  // "with the given radius: #"
  [/with the (?:given|following) (radius|diameter|side|edge)(?: lengths?)? ?[.:][ .]*(?=#)/, '$1 '],
  // "with the given dimensions:"
  [/with (?:the )?given (?:radius and height|dimensions|radius|circumference)(?= ?[.:])/, ''],
];

/** In "side length" and "the length of the leg", the length is not a measure of its own. */
const LENGTH_WORDS: Replacement[] = [
  [
    new RegExp(
      `lengths? of (?=(?:(?:the|each|its|an?|one|1|of|other|third|missing) )*(?:${LINEAR_MEASURE}))`,
      'g',
    ),
    '',
  ],
  [new RegExp(`(${LINEAR_MEASURE})(s?) (?:(?:of|with|has|have) )?lengths?`, 'g'), '$1$2'],
  [new RegExp(`how long (?=(?:is|are) .*(?:${LINEAR_MEASURE}))`), ''],
  [/\b(?:(leg) [ab]|(hypotenuse) c)(?= (?:is|measures) #)/g, '$1$2'],
  [/(直角边|斜边|对角线|底边|母线)的?长度?/g, '$1'],
  [new RegExp(`((?:${LINEAR_MEASURE})s? (?:is |are |of )?#) long`, 'g'), '$1'],
];

/** Move a name that follows its number, or add the name that "by" implies. */
const NAMES_AFTER_NUMBERS: Replacement[] = [
  [
    new RegExp(
      `(?<=\\ban? )#\\.? (${LINEAR_MEASURE})|#\\.? (${LINEAR_MEASURE})(?= (?:circle|sphere|square|cube))`,
      'g',
    ),
    '$1$2 #',
  ],
  [/#\.? (?:on|per) (?:each |a |all )?(side|edge)s?/g, '$1 #'],
  ...Object.entries(ADJECTIVE_MEASURES).map(([adjective, measure]): Replacement => [
    new RegExp(String.raw`#\.? ${adjective}`, 'g'),
    `${measure} #`,
  ]),
  [
    /# (?:de|in) (largo|ancho|alto|altura|radio|diametro|lado|base|arista|length|width|height|diameter)/g,
    '$1 #',
  ],
  [/#\.?(?: ?(?:by|x|×|por) ?#\.?)+/g, 'dimensions $&'],
  [/dimensions (?:of |are )?(?=dimensions)/, ''],
  [/(?<=#\.?) ?(?:x|×) ?(?=#)/g, ' '],
];

/** Rewrites the other ways to attach a name to a number, marked "#", into "name #". */
export function putNamesFirst(text: string): string {
  return applyReplacements(text, [...DESCRIPTIONS, ...LENGTH_WORDS, ...NAMES_AFTER_NUMBERS]);
}

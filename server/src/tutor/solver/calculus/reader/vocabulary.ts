import { escapePattern } from '../../../escape-pattern';
import { CLASSROOM_WORDS, DESCRIPTIVE_WORDS } from '../../core/descriptive-words';
import { CONNECTIVES, NEUTRAL_INSTRUCTIONS } from '../../core/instructions';
import { createInstruction } from '../../core/phrases';
import { compileClause } from '../../core/request-text';
import { TOOL } from './advice';

/** Common words that name a method, a side or another result in a calculus request. */
const RESERVED_WORDS = createInstruction(
  `definition, definitions, above, below, test, again, further, once, part, linear, quadratic, cubic,
   multivariable, same, different, unlike, previous, continue, set, sets, shortest, extra, also`,
);

/** Words that never change a calculus request once its keywords and its named method are read. */
const CALCULUS_WORDS = createInstruction(
  `letting, assume, assuming, near, around, over, such that, which, take, making, state, identify,
   decide, graph, graphs, curve, curves, line, lines, circle, ellipse, hyperbola, parabola,
   relation, cardioid, lemniscate, astroid, point, points, interval, intervals, x-value, x-values,
   x-coordinate, t-value, abscissa, value of x, values of x, parameter, formula for, theorem,
   theorems, tools, standard, known, usual, elementary, of various orders, direct, symbolically,
   analytic, explicitly, provided it exists, provided they exist, when it exists, or otherwise,
   leibniz's notation, leibniz notation, higher-order, higher order, exponentials, logarithms,
   implicit, implicitly, piecewise, piecewise-defined, parametric, parametrically,
   in slope-intercept form, in cartesian coordinates, in exact form, in simplest form,
   in its simplest form, in their simplest form, inspection, obeys, obey, associated, first make,
   exists, whatever, what, another, investigate, examine, indicating, step, put, taking, like,
   algebra, fact, manipulation, manipulations, information, facts, particular, curva, gráfica,
   punto, recta, mediante, por, si existe, definida, sabiendo que, tal que, 曲线, 对, 在, 点, 处, 上, 由,
   所确定, 满足, 区间, वक्र, बिंदु, में, अंतराल, का उपयोग करके, द्वारा`,
);

const FILLER = [
  ...NEUTRAL_INSTRUCTIONS.flat(),
  ...CONNECTIVES,
  ...CALCULUS_WORDS,
  ...[...DESCRIPTIVE_WORDS, ...CLASSROOM_WORDS].filter((word) => !RESERVED_WORDS.includes(word)),
];

const FUNCTION_NAME = '(?:arc)?(?:sin|cos|tan|sec|csc|cot)h?|sen|sqrt|root|log|exp|abs|lim';

const NEXT_WORD = String.raw` ?¦| (?!${FUNCTION_NAME}|ln)(?:[a-z]{2}|a )`;

/** These describe a function only before a noun. "The exponential of x" is another function. */
const KIND =
  '(?:inverse )?(?:trig(?:onometric)?|hyperbolic)|(?:natural )?(?:exponential|logarithm(?:ic)?|log)|rational|radical|composite|transcendental';
export const FUNCTION_KINDS = compileClause(
  `(?:(?:${KIND})(?:,| and| or|, and)? )+(?=¦|(?:function|identit|expression|propert|rule|law|formula)[a-z]*)`,
);

/** A short word or a last letter next to an operator is math, as in "at + b" and "value of x + 1". */
function compilePhrase(phrase: string): string {
  const source = escapePattern(phrase);
  if (/ [a-z]$/.test(phrase)) return String.raw`${source}(?=$|[.,:;?]|${NEXT_WORD})`;
  // Before math, as in "the derivative is 2x", the verb states a fact and asks for nothing.
  if (/^(?:is|are|be|equals?(?: to)?)$/.test(phrase)) return `${source}(?=$|[.,:;?]|${NEXT_WORD})`;
  return /^(?:at|by|an|as|do|so|us|we)$/.test(phrase)
    ? String.raw`(?<![-+*/^=(] ?|\d)${source}(?![-+*/^=()]| [+*/^=]| - )`
    : source;
}

/** Matches one filler phrase, an article, or a label such as "Theorem 2.3" or "[T]". */
export const FILLER_PHRASE = compileClause(
  String.raw`\[T\]|(?:^|in )\d+ ?- ?\d+(?=[,.:] | [a-z]{3}| ?¦)|(?:theorem|exercises?|section|example|definition|key idea|equation(?= \(?\d+\.\d+\)?[ ,.][a-z ]))s? \(?\d+(?:\.\d+)*\)?(?: ?- ?\d+)?(?=[,.:]? [a-z]{2}|[.:,]? ?¦)`,
  String.raw`(?<![-+*/^=(∫)] ?|\d)an? (?=¦|(?!${FUNCTION_NAME})[a-z]{3})`,
  ...[...new Set(FILLER)]
    .filter((phrase) => /\p{L}{2}|\p{Script=Han}|\p{Script=Devanagari}/u.test(phrase))
    .sort((first, second) => second.length - first.length)
    .map(compilePhrase),
);

const LETTER_LIST = String.raw`[a-zα-ω](?:_\w)?(?:(?:, ?| and |, and )[a-zα-ω](?:_\w)?)*(?![a-z(])`;
const CONSTANT_NOUN =
  '(?:(?:positive|real|non-?(?:zero|0)|fixed|unknown|arbitrary|given),? )*(?:constant|number|integer)s?';
/** "a and b are constants" or "for some constant a". */
const CONSTANTS = `(?:(?:it is (?:to be )?understood that|where|with) )?${LETTER_LIST} (?:is an?|are|being|be) ${CONSTANT_NOUN}|for (?:some|any|the|an?) ${CONSTANT_NOUN} ${LETTER_LIST}(?! ?[=<>≤≥])`;
/** "a, b ≠ 0" and "a + b ≠ 0" keep a denominator from being 0, which the solver assumes anyway. */
const NON_ZERO_PARAMETERS = String.raw`(?<=[,;)a-z] |[,;])(?<![-+*/=] )(?:[a-dkmnp] ?[,+] ?)*[a-dkmnp] ?≠ ?0(?![\d.]\d)`;

/** Clauses that any calculus request may carry. */
export const COMMON_REMARK = compileClause(
  '(?:part [12] of the |(?:first|second) )?fundamental theorem(?: of calculus)?(?:,? part (?:[12]|ii?))?',
  'with respect to (?:the )?(?:(?:given|indicated|appropriate|independent) variable|variable given)',
  '(?:in terms of|as a function of) (?:the variable )?[a-zθ](?: and [a-zθ])?(?![(=]| =)',
  `(?:then )?use ${TOOL} to graph [fgh]'?\\(x\\)`,
  'to develop an understanding of|challenge your understanding of limits but can be evaluated using the knowledge gained',
  String.raw`\((?:${CONSTANTS})\)|${CONSTANTS}`,
  NON_ZERO_PARAMETERS,
  '^first,?(?= [a-z]{3})(?! (?:and|second|order|deriv|differential|princ|quadrant))|^now that [a-z ]+,|term[- ]by[- ]term',
  '(?:that )?(?:[a-z] is|the equations? defines? [a-z](?: implicitly)? as) an? (?:differentiable |implicit )?function of [a-z](?![a-z(])',
  '(?:to )?answer (?:each of )?the (?:following )?questions(?: below)?|FTC(?: ?(?:[12]|ii?))?',
  String.raw`for all [a-zθ](?! ?[<>≤≥≠∈])|unless (?:(?:indicated|stated) otherwise|otherwise (?:indicated|stated))|with justification`,
  '(?:citing|stating|naming|indicating|identifying|quoting) (?:the|each|any|which) (?:[a-z]+ )?(?:law|rule|theorem|propert(?:y|ie))s?(?: (?:that )?(?:you use|used))?(?: (?:at|in) each step)?|as far as you can',
  `(?:problems|functions|answers) may (?:contain|involve|include) (?:the )?constants ${LETTER_LIST}`,
  '(?:by |using )?(?:any|whatever|the simplest) (?:method|means|technique)s?',
  '(?:writing |giving |and (?:leave|write|give) )?(?:your|the) answers? with (?:only )?positive (?:exponents|indices|powers)',
  '(?:and |then )?(?:check|verify|confirm) (?:your|the) (?:result|answer)s? (?:by|with|using) (?:an? )?(?:numerical|graph|table|calculat)[a-z]*(?: (?:approximation|evidence|utility|estimate)s?)?',
  'to respond to (?:each of )?the (?:following )?prompts(?: below)?|relevant|(?:the )?(?:provided|given) hints?|in a similar way|similarly',
  '(?:using|with|by) (?:an? |the )?(?:approach|method|technique|substitution) similar to (?:that|the one)(?: [a-z]+)? in \\(?[a-h]\\)',
  "(?<=the )function's|(?<=of the )(?:(?:surface )?area|volume|cost|revenue|profit|population|height|temperature)(?= (?:function )?[a-z](?:\\([a-z]\\))? ?=)",
  '(?:and )?(?:verify|check) by differentiating(?: (?:your|the) (?:result|answer))?|(?:possibly |perhaps )more than once',
);

const RESULT =
  '(?:(?:first|second|third|definite|indefinite) )?(?:(?:anti)?derivative|integral|tangent|normal|limit)s?';
/** "The value of the derivative" asks for the derivative, and "the graph of the derivative" does not. */
const RESULT_NOUN =
  'values?|equations?|slopes?|gradients?|forms?|family|each|both|all|any|some|most|one|use|means|terms|definitions?|rules?|laws?|properties|linearity|tables?|methods?|techniques?|theorems?|knowledge|understanding|evaluation|calculation|computation|convergence|divergence';

/** Wordings in which a keyword names a given fact or another operation, and not what is asked. */
export const OTHER_QUESTION = compileClause(
  '(?:with|has|having|con) (?:an? |the )?(?:(?:anti)?derivative|integral|limit|derivada)(?! rules?| laws?| formulas?| tables?| definition)',
  'logarithmic derivative|derivative of (?:the|its) (?:[a-z]+ )?derivative',
  'derivada de (?:la|su) derivada|导(?:函)?数的导(?:函)?数|अवकलज का अवकलज',
  `(?<![a-z-])(?!(?:${RESULT_NOUN}) )[a-z-]+ of (?:the |its )?${RESULT}`,
  `(?:use|using) (?:the |an? )?${RESULT}(?: of [^.]*)? to (?!.*(?:${RESULT}|∫|slope|gradient|rate of change|area|average|critical|stationary|approximat|estimat))`,
  `^(?:where|when) (?:is|are|does) the ${RESULT}(?!.*horizontal)`,
  '^(?:(?:identify|state|name) the )?(?:type of )?indeterminate form(?:[:.]| of)(?!.* (?:evaluate|find))',
  '^graph (?:the|its) (?:(?:anti)?derivative|tangent|normal)',
  '^(?:(?:identify|state|choose|which|decide on) (?:the |an? )?)?(?:best |appropriate |correct )?(?:method|technique|strategy|procedure|identity)s?(?= (?:for|to|you|is|would|should|can) )',
);

/** Square brackets around a lone variable, or doubled, may be the greatest integer function. */
export const FLOOR_BRACKETS = /\[ ?[a-z] ?\]|\[\[/;

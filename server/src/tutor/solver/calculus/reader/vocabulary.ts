import { escapePattern } from '../../../escape-pattern';
import { CONNECTIVES, NEUTRAL_INSTRUCTIONS } from '../../core/instructions';
import { createInstruction } from '../../core/phrases';
import { compileClause } from '../../core/request-text';

/** Words that never change a calculus request once its keywords and its named method are read. */
const FILLER = createInstruction(
  `function, functions, for, where, when, let, letting, suppose, consider, assume, assuming, to, at, on, in, as, near,
   about, around, over, through, from, that, such that, which, are, be, being, its, their, all, both, any, also,
   apply, applying, take, making, try, state, identify, provided, defined, described, indicated, specified, requested,
   stated, corresponding, respective, appropriate, suitable, necessary, proper, possible, next, here, now,
   graph, graphs, curve, curves, line, lines, circle, ellipse, hyperbola, parabola, relation, cardioid, lemniscate, astroid, point, points, interval, intervals,
   x-value, x-values, x-coordinate, t-value, abscissa, value of x, values of x, variable, parameter, formula, formulas,
   formula for, rule, rules, law, laws, property, properties, theorem, theorems, technique, techniques, method, methods,
   tools, knowledge, basic, standard, known, usual, elementary, general, simple, various, of various orders, directly, direct,
   exact, algebraically, algebraic, symbolically, analytic, explicitly, fully, completely, if it exists, if they exist,
   provided it exists, provided they exist, when it exists, where appropriate, when appropriate, if appropriate, whenever possible,
   where applicable, or otherwise, hence, leibniz's notation, leibniz notation, higher-order, higher order,
   polynomial, polynomials, exponentials, logarithms,
   involving, containing,
   identity, identities, implicit, implicitly, piecewise, piecewise-defined, parametric, parametrically,
   in slope-intercept form, in cartesian coordinates, in exact form, in this section, of this section, from this section,
   inspection, obeys, obey, or integral, together, associated, following, make, first make, consider using, exists,
   function defined by, each of, to each of, whatever, you, like, choose, know, have, learned, necessary,
   función, funciones, para, sea, dada, dado, donde, cuando, en, curva, gráfica, punto, recta, aplica, mediante, por,
   regla, reglas, si existe, definida, indicado, indicada, sabiendo que, tal que,
   函数, 曲线, 的, 设, 对, 利用, 则, 其中, 在, 点, 处, 当, 时, 上, 由, 所确定, 且, 满足, 区间,
   फलन, वक्र, बिंदु, पर, जहाँ, जब, के लिए, में, अंतराल, का उपयोग करके, द्वारा`,
);

const FUNCTION_NAME = '(?:arc)?(?:sin|cos|tan|sec|csc|cot)h?|sen|sqrt|root|log|exp|abs|lim';

const NEXT_WORD = String.raw` ?¦| (?!${FUNCTION_NAME}|ln)(?:[a-z]{2}|a )`;

/** These describe a function only before a noun. "The exponential of x" is another function. */
const KIND =
  '(?:inverse )?(?:trig(?:onometric)?|hyperbolic)|(?:natural )?(?:exponential|logarithm(?:ic)?|log)|rational|radical|composite';
export const FUNCTION_KINDS = compileClause(
  `(?:(?:${KIND})(?:,| and| or|, and)? )+(?=¦|(?:function|identit|expression|propert|rule|law|formula)[a-z]*)`,
);

/** A short word or a last letter next to an operator is math, as in "at + b" and "value of x + 1". */
function compilePhrase(phrase: string): string {
  const source = escapePattern(phrase);
  if (/ [a-z]$/.test(phrase)) return String.raw`${source}(?=$|[.,:;?]|${NEXT_WORD})`;
  // Before math, as in "the derivative is 2x", the verb states a fact and asks for nothing.
  if (/^(?:is|are|be|equals?(?: to)?)$/.test(phrase)) return `${source}(?=$|[.,:;?]|${NEXT_WORD})`;
  return /^(?:at|by|an|as)$/.test(phrase)
    ? String.raw`(?<![-+*/^=(] ?|\d)${source}(?![-+*/^=()]| [+*/^=]| - )`
    : source;
}

/** Matches one filler phrase, an article, or a label such as "Theorem 2.3" or "[T]". */
export const FILLER_PHRASE = compileClause(
  String.raw`\[T\]|(?:^|in )\d+ ?- ?\d+(?=[,.:] | [a-z]{3}| ?¦)|(?:theorem|exercises?|section|example|definition|key idea|equation(?= \(?\d+\.\d+\)?[ ,.][a-z ]))s? \(?\d+(?:\.\d+)*\)?(?: ?- ?\d+)?(?=[,.:]? [a-z]{2}|[.:,]? ?¦)`,
  String.raw`(?<![-+*/^=(∫)] ?|\d)an? (?=¦|(?!${FUNCTION_NAME})[a-z]{3})`,
  ...[...new Set([...NEUTRAL_INSTRUCTIONS.flat(), ...CONNECTIVES, ...FILLER])]
    .filter((phrase) => /\p{L}{2}|\p{Script=Han}|\p{Script=Devanagari}/u.test(phrase))
    .sort((first, second) => second.length - first.length)
    .map(compilePhrase),
);

const TOOL =
  '(?:an? |your )?(?:graphing )?(?:calculator|utility|computer|technology|software|CAS|graph)';

/** The openings of sentences that advise on the work and ask for no other result. */
const ADVICE_OPENINGS = [
  'hints?|note|recall|remember|be careful|be sure|make sure|caution|warning',
  "(?:do not|don't) (?:forget|simplify|use|worry|bother|include)",
  'your (?:final )?answer (?:may|should|must) not|explain(?: your (?:answer|reasoning))?(?=\\.?$)',
  "you (?:may|can|might|will|should|do not|don't|need not)|there is no need",
  'some (?:of these )?(?:[a-z]+ )?(?:may|can|will)|not all|not every|each of these|most (?:are|of)|these [a-z]+ (?:may|can|will)',
  '(?:then |and |also )?(?:check|verify|confirm|support|justify|label|illustrate|compare) (?:your|the|each|all|this|by|with)',
  `(?:then |and )?use ${TOOL}(?: or [a-z ]+)? to (?:graph|check|verify|confirm|support)`,
  '(?:then |and )?(?:graph|sketch) (?:both|the (?:function|curve) and)',
  '(?:justify|show) (?:all|your|each)|each step|clearly (?:label|state|indicate|show)|state (?:the|which|any) (?:rules?|laws?|derivative rules?)',
  '(?:express|give|leave|write|simplify) (?:the |your |all )?(?:final )?(?:answers?|results?)(?! (?:to|using|as a decimal|correct))',
  'if (?:it|an?|the) (?:(?:limit|integral) )?(?:does not exist|diverges|is (?:not convergent|divergent|infinite))',
  "if there is a (?:more elementary|simpler)|if l'?h[oô]s?pital'?s rule (?:does not|doesn't)|for (?:each|every|those) [a-z ]*converges?",
  '(?:in [a-z ]+, )?it is understood that the arguments',
  'use (?:the )?(?:letter )?c (?:for|as)|in each step|does (?:the|your) answer agree',
  String.raw`(?:assume|here|suppose) (?:that )?(?:[a-z](?:,| and|, and)? )+(?:is an?|are) (?:(?:positive|real|non-?zero|fixed) )*(?:constants?|numbers?)\.?$`,
  'sugerencia|pista|提示|संकेत',
];
export const ADVICE = new RegExp(`^(?:${ADVICE_OPENINGS.join('|')})(?![a-z])`, 'i');

const CONSTANTS = String.raw`(?:[a-zα-ω](?:_\w)?(?:,| and|, and)? )+(?:is an?|are) (?:(?:positive|real|non-?zero|fixed) )*(?:constants?|numbers?)`;

/** Clauses that any calculus request may carry. */
export const COMMON_REMARK = compileClause(
  '(?:part [12] of the |(?:first|second) )?fundamental theorem(?: of calculus)?(?:,? part (?:[12]|ii?))?',
  'with respect to (?:the )?(?:given|indicated|appropriate|independent) variable',
  '(?:in terms of|as a function of) (?:the variable )?[a-zθ](?: and [a-zθ])?(?![(=]| =)',
  `(?:then )?use ${TOOL} to graph [fgh]'?\\(x\\)`,
  'to develop an understanding of|challenge your understanding of limits but can be evaluated using the knowledge gained',
  String.raw`\((?:where )?${CONSTANTS}\)|(?:where |with )?${CONSTANTS}`,
  String.raw`for all [a-zθ](?! ?[<>≤≥≠∈])|unless (?:(?:indicated|stated) otherwise|otherwise (?:indicated|stated))|with justification`,
  '(?:by |using )?(?:any|whatever|the simplest) (?:method|means|technique)s?',
  '(?:but )?(?:do not|without) simplify(?:ing)?',
);

/** Wordings in which a keyword names a given fact or another operation, and not what is asked. */
export const OTHER_QUESTION = compileClause(
  '(?:with|has|having|con) (?:an? |the )?(?:(?:anti)?derivative|integral|limit|derivada)(?! rules?| laws?| formulas?| tables?| definition)',
  'logarithmic derivative|derivative of (?:the|its) (?:[a-z]+ )?derivative',
);

/** Square brackets around a lone variable, or doubled, may be the greatest integer function. */
export const FLOOR_BRACKETS = /\[ ?[a-z] ?\]|\[\[/;

/** An English sentence without math, about how to study. */
export const STUDY_SENTENCE =
  /^(?=.*\b(?:practice|answers?|work|working|calculator|exercises?|problems?|easy|easier|hard|harder|tedious)\b)(?:(?:[a-z'-]{2,}|a|1(?= way| of| method)),? ){4,}[a-z'-]{2,}[.!]$/i;

/** Words with which a sentence asks for something, or changes what the math means. */
export const SIGNIFICANT_WORD = compileClause(
  'find|determine|evaluate|compute|calculate|us(?:e|ing)|apply|show|prove|verify|write|rewrite|set|identify|approximate|estimate|state|give',
  'express|choose|decide|classify|sketch|draw|explain|describe|convert|solve|round|locate|list|name|match|test|compare|interpret|create|make',
  'what|which|whether|why|how|not|no|only|assume|let|suppose|treat|take|consider|where|denotes?|means?|represents?|stands?|defined?',
  'left|right|above|below|between|axis|quadrant|positive|negative|degrees?|base|integer|floor|complex|functions? of|wrong|error|mistake|false|true',
  '(?:anti)?deriv[a-z]*|differenti[a-z]*|integra[a-z]*|limits?|tangents?|normals?|areas?|average',
);

/** A sentence that holds a whole request with its math. */
export const COMPLETE_REQUEST =
  /^(?:evaluate|calculate|compute|differentiate|integrate|find the (?:(?:anti)?derivative|function))\b.*(?:[=∫]|lim_)/i;

/** What keeps the sentences before a complete request from being mere background. */
export const BINDING_BACKGROUND =
  /[=∫^]|\b(?:assum|suppos|let\b|denot|means?\b|degrees|base\b|approximat|estimat|numeric|round|riemann|trapezoid|simpson|midpoint|series|set up|not evaluate)/i;

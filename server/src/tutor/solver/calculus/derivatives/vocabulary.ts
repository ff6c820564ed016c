import { DERIVATIVE_METHOD_TEXT } from '../../../locales/calculus/derivative-methods';
import { DERIVATIVE_TEXT } from '../../../locales/calculus/derivatives';
import type { RuleText } from '../../../locales/rule-text';
import { compileClause } from '../../core/request-text';
import type { LineKind } from './read-request';

const METHOD_STEMS =
  'deriv|differenti|diferencial|tangent|normal(?! dist)|lineari[sz]|linealiza|aproximacion lineal|linear approx|gradient';
const SLOPE_WORDING = String.raw`slope (?:function|at |of (?:the (?:curve|graph|function|circle|ellipse|hyperbola|parabola)|[fgh]\(|y ?=.* (?:at|when) ))`;
const RATE_WORDING =
  '\\bdy (?:if|for|wh|given)|rate of change|first princ|(?:how fast|at what rate) is [yf]|how steep is the (?:graph|curve)';
/** A prime, "/dx", "D_x" or "f^(4)(". */
const NOTATION_SYMBOLS = String.raw`[a-z)\]]['‴]|\/\(?d[a-zα-ορ-ω]|D_[a-z]|[fgh] ?\^\(*\d+\)*\(`;
const CHINESE_AND_HINDI_STEMS = '导|微分|切线|法线|线性近似|अवकल|स्पर्श|अभिलंब|रैखिक सन्निकटन';

export const HAS_DERIVATIVE_KEYWORD = new RegExp(
  [METHOD_STEMS, SLOPE_WORDING, RATE_WORDING, NOTATION_SYMBOLS, CHINESE_AND_HINDI_STEMS].join('|'),
  'i',
);

/** In "y = x dy/dx" the notation is part of an equation, so it must follow a word or punctuation. */
const CLAUSE_START = String.raw`(?<=(?:^|[,.;:?¦\p{Script=Han}\p{Script=Devanagari}]|[a-z]{2} )\s*)`;
/** Before an operator, the notation is a term of a differential equation. */
const OPERAND_END = String.raw`(?! ?(?:=[^?]|[-+*/^<>≤≥]))`;

const ARGUMENT = String.raw`\((?<argument>(?:[^()]|\((?:[^()]|\([^()]*\))*\))+)\)`;

/** Matches f'(2), y'', f^(4)(x), d²y/dx², and the operators d/dx and D_x. */
export const DERIVATIVE_NOTATION = new RegExp(
  CLAUSE_START +
    String.raw`(?:(?<name>[a-z])(?:(?<primes>'+|‴)(?![a-z'])|(?<=[fgh]) ?\^\(*(?<index>[3-9]|\d\d+)\)*(?=\())(?:${ARGUMENT}|(?!\())${OPERAND_END}` +
    String.raw`|d(?:\^(?<power>\d+) ?)?(?<dependent>[a-z])?/d(?<variable>[a-zα-ορ-ω])(?:\^(?<lowerPower>\d+))?(?![\^\d])(?:(?<=(?<![a-z])d(?:\^\d+ ?)?/d[a-zα-ορ-ω](?:\^\d+)?)|${OPERAND_END})` +
    String.raw`|D_(?<subscript>[a-z])(?: ?(?<operandName>y)(?= [a-z]{2}|[,.:])|(?= ?[[(])))`,
  'iu',
);
/** A fraction such as (d^12 y)/(dx^12), as LaTeX is converted. */
export const BRACKETED_NOTATION = /\(\((d\^\d+ ?[a-z]?)\)\/\((d[a-zα-ορ-ω]\^\d+)\)\)/g;
/** A prime after a bracketed expression that ends the text, as in "(x² + 1)'". */
export const PRIMED_EXPRESSION = /^([([].+[)\]])'$/;

const ORDINALS = [
  'first(?=[- ]order|,? (?:and (?:the )?)?(?:second|2nd)| deriv| differential)|primera|一阶|प्रथम',
  'second|twice(?=$|[.:,]| with)|segunda|二阶|द्वितीय|दूसरा',
  'third|tercera|三阶|तृतीय|तीसरा',
  'fourth|cuarta|四阶|चतुर्थ',
  'fifth|quinta|五阶',
  'sixth|sexta|六阶',
];
export const ORDER_WORDS = ORDINALS.map((words) => compileClause(`(?:${words})(?:[- ]order)?`));
export const NUMBERED_ORDER = compileClause(
  String.raw`(?<order>\d+) ?\^?\(?(?:st|nd|rd|th)\)?(?:[- ]order|(?= derivative))`,
);
export const FIRST_ORDERS = compileClause(String.raw`first (?<count>[2-6])(?= derivatives)`);

export const DERIVATIVE_KEYWORD = compileClause(
  'derivatives?|differential coefficients?|(?:derived|gradient|slope) function',
  'differentiate|differentiating|differentiation|derivadas?|deriva|derive|derivar|derivación(?: implícita)?',
  '(?:how fast|at what rate) is(?= [yf].* changing )|changing(?= when | at )(?<=¦.*)',
  '(?<!average )(?:instantaneous )?rate of change|razón de cambio instantánea|(?:隐函数的?)?(?:导函数|导数|求导)|(?:अस्पष्ट )?(?:अवकलज|अवकलन)',
);
export const DIFFERENTIAL_KEYWORD = compileClause(
  String.raw`differentials?(?: d[yf](?![a-z/]))?(?! equation)|(?<=^|find |compute )dy(?= (?:if|for|when|where|given) )|diferencial(?: dy(?!/))?|微分(?: ?dy(?!/))?|अवकल(?= |$)`,
);
export const SLOPE = compileClause(
  '(?:slopes?|gradients?) (?:of|for) (?:the |a )?(?:tangent lines?|lines? tangent|tangents?|curve|graph|function|circle|ellipse|hyperbola|parabola)',
  String.raw`(?:slope|gradient)(?= of [fgh]\(| of y ?=.* (?:at|when) | at .* of the (?:curve|graph))`,
  'how steep is the (?:graph|curve)',
  'pendiente de la (?:recta )?tangente|切线的?斜率|स्पर्श ?रेखा की (?:ढाल|प्रवणता)',
);

export const LINE_CLAUSES: [RegExp, LineKind][] = [
  [
    compileClause(
      '(?:local )?lineari[sz]ations?|(?:local )?(?:linear|tangent[ -]line) approximations?',
      'linealización|aproximación lineal|线性近似|रैखिक सन्निकटन',
    ),
    'linearization',
  ],
  [
    compileClause('tangents?(?! (?:function|of))|(?:recta )?tangente(?: a)?|切线|स्पर्श ?रेखा'),
    'tangent',
  ],
  [compileClause('(?:recta )?normal(?: a(?= [a-z(]+[ =(]))?|normals|法线|अभिलंब'), 'normal'],
];

/** Formulas that an instruction quotes, which say nothing about the exercise. */
export const DERIVATIVE_REMARK = compileClause(
  String.raw`y ?= ?f\(u\) and u ?= ?g\(x\)|\(?dy\)?/\(?dx\)? ?= ?\(*dy\)?/\(?du\)* ?\*?\(*du\)?/\(?dx\)*`,
  String.raw`(?:near|at) x ?= ?a(?= for the)|given x and dx|in the form y ?= ?mx ?\+ ?[bc]`,
  '(?:(?:sum|difference|power|product|quotient|chain)(?:,| and(?:/or)?| or|, and|, or) )+(?:sum|difference|power|product|quotient|chain) rules?',
  String.raw`(?:write|decompose|express) (?:the|each) function in the form(?= y ?= ?f\(u\))|(?<=curve )[A-Z](?= (?:has|with) (?:the )?equation)|constant(?= function)`,
  '(?:identify|find) the inner (?:and outer )?functions?(?= and use the chain)|(?<=derivative of the )(?:product|quotient)(?= [^a-z]| [xy])|both sides',
  String.raw`(?<=dy/dx) ?= ?f'\(g\(x\)\) ?\*? ?g'\(x\)|(?:an? |the )?table of derivatives|version [12] of`,
  'x and y are (?:connected|related)|without eliminating the parameter',
  '(?:sum|difference|constant(?: multiple)?|derivative|differentiation) (?:rules?|formulas?)|(?:rules?|formulas?) (?:of|for) (?:derivatives|differentiation)',
);

const DEFINITION_FORMULA = String.raw`lim_\(h->0\) ?\(*f'?\(x ?\+ ?h\) ?- ?f'?\(x\)\)/\(?h\)*`;

export const AVOIDED_RULE = compileClause(
  'without (?:using )?the (?:product|quotient)(?: or (?:the )?quotient)? rules?',
);
/** A request to rewrite the function as a sum of terms, so that neither product nor quotient rule is needed. */
export const EXPANSION_REQUEST = compileClause(
  AVOIDED_RULE.source,
  'by (?:first )?(?:expanding|multiplying out)|(?:expand|multiply out)(?=[a-z ]*,? (?:and|then|before) )',
);
export const FACTORED_ANSWER = compileClause(
  '(?:and )?(?:fully )?factor(?:i[sz]e)? (?:your|the) (?:answer|result)s?',
  '(?:(?:giving|give|leaving|leave|write|express) (?:your|the) answers? )?(?:as a single fraction|in (?:fully )?factor(?:ed|i[sz]ed) form)',
);

export const UNSIMPLIFIED_ANSWER = compileClause(
  "(?:but )?(?:do not|don't|without) simplify(?:ing)?(?: (?:your|the) (?:answer|result)s?)?(?! first| before| the)",
  '(?:and )?leave (?:your|the) (?:answer|result)s? unsimplified',
);

/** The variables that a derivative may contain, as in "in terms of x and y". */
export const ANSWER_VARIABLES = compileClause(
  'in terms of (?<first>[t-zθ])(?:(?:,| and) (?<second>[t-zθ]))?(?![(=]| =)',
);

export const NAMED_RULES: [RegExp, RuleText][] = [
  [
    compileClause(
      String.raw`(?:formal )?(?:limit )?definition(?: of (?:an? |the )?derivative)?(?::? ${DEFINITION_FORMULA})?`,
      String.raw`f''?\(x\) ?= ?${DEFINITION_FORMULA}`,
      '(?:from )?(?:the )?first principles?|limit process|ab initio|(?:4|four)-step (?:process|rule)|increment method|(?<=use |using )(?:limits|the difference quotient)|alternat(?:iv)?e form of the derivative|(?:the )?limit of (?:the|a) difference quotient|(?:delta|Δ)[ -](?:method|process)',
      '(?:la )?definición(?: de (?:la )?derivada)?|(?:导数的)?定义|प्रथम सिद्धांत',
    ),
    DERIVATIVE_METHOD_TEXT.useDefinition,
  ],
  [
    compileClause(
      'logarithmic differentiation|differentiating ln ?y|derivación logarítmica|对数求导法',
    ),
    DERIVATIVE_METHOD_TEXT.takeLogarithm,
  ],
  [compileClause('product rule|regla del producto|乘法法则|गुणनफल नियम'), DERIVATIVE_TEXT.product],
  [compileClause('quotient rule|regla del cociente|除法法则|भागफल नियम'), DERIVATIVE_TEXT.quotient],
  [compileClause('chain rule|regla de la cadena|链式法则|श्?[ृर]+ंखला नियम'), DERIVATIVE_TEXT.chain],
  [
    compileClause(
      '(?:extended |general(?:ized)? )?power rule|regla de la potencia|幂法则|घात नियम',
    ),
    DERIVATIVE_TEXT.power,
  ],
];

import { METHOD_TEXT } from '../../../locales/calculus/integration-methods';
import { PARTIAL_FRACTION_TEXT } from '../../../locales/calculus/partial-fractions';
import { TRIGONOMETRIC_TEXT } from '../../../locales/calculus/trigonometric-integrals';
import type { RuleText } from '../../../locales/rule-text';
import { compileClause } from '../../core/request-text';
import type { MethodName } from './find-antiderivative';

export const HAS_INTEGRAL_KEYWORD =
  /∫|\bint |integra|anti[- ]?(?:deriv|different)|primitiv|functions? (?:[FGy] )?(?:with|whose) derivative|average (?:value|of [a-z] ?[(=])|mean value of|medio de [a-z] ?[(=]|积分|原函数|平均值|समाकल|प्रतिअवकलज|औसत/i;

export const INTEGRAL_KEYWORD = compileClause(
  '(?:(?:most )?general (?:form (?:for|of) the )?|(?:the )?family of )?(?:anti[- ]?derivatives?|primitives?)|anti-?differentiate',
  '(?:(?:definite (?:or|and) )?(?:in)?definite (?:or definite )?|improper )?(?:integrals?|integrales)(?: (?:(?:in)?definida|impropia)s?)?',
  'integrate|integrating|integrations?|(?<=^|: )int(?= )|integra|integrar|integre',
  'antiderivadas?|primitivas?|(?:不?定|反常|广义)?积分|原函数|(?:अ?निश्चित )?समाकलन?|प्रतिअवकलज',
);

export const AVERAGE_VALUE = compileClause(
  '(?:average|mean) value(?! theorem)|average(?= of [a-z]\\(| of y)|(?:valor )?(?:pro)?medio|平均值|औसत(?: मान)?',
);

const CONVERGENCE =
  '(?:converges?|(?:is|are) convergent) or (?:diverges?|(?:is |are )?divergent)|(?:diverges?|is divergent) or (?:converges?|convergent)';

/** Clauses that name tools or ask about convergence, which the solution covers in any case. */
export const INTEGRAL_REMARK = compileClause(
  '(?:an? )?(?:integral tables?|tables?(?: of integrals)?)|evaluation theorem|a (?:calculator or )?CAS',
  'to (?:reduce|convert|transform) (?:it|them|(?:the|each) integrals?) (?:in)?to (?:a )?(?:standard|basic) forms?',
  'using C as the(?= constant)|(?:choose|identify|state) u and d[uv]|substitute(?= [uw] ?=)|(?<=by parts )(?:twice|repeatedly|more than once)|test (?=.* for convergence)|for convergence',
  '(?:remembering to |and )?(?:add|include|including) (?:an?|the) (?:arbitrary )?constant(?: of integration)?|(?<=integrals )that (?:converge|are convergent)',
  `(?:whether|if)(?: or not)? (?:it|(?:the|each(?: of the)?)(?: given| following)?(?: improper)? integrals?) (?:${CONVERGENCE}|converges?)`,
  `(?:does|is|whether)(?: the(?: improper)? integral)?(?= ∫)|(?<=[a-z)] )(?:${CONVERGENCE}|(?:is )?convergent(?: or divergent)?(?=[?.]|$))`,
  'if (?:it converges|it is convergent|convergent|it does converge|so)|(?:those|the ones) that (?:converge|are convergent)',
  '(?:or|otherwise) (?:show|state|explain) (?:that|why) (?:it|they|the integral) (?:diverges?|is divergent)',
  'choices? (?:of|for) u and dv|u and dv are provided|after first making',
  'which have irreducible quadratic factors|guidelines for integrating powers',
  'to express the trigonometric integrals in terms of compositions with logarithms',
  'to convert the integrals? to (?:an )?integrals? of (?:a )?rational functions?',
  'to reduce the power of the trigonometric function to a trigonometric function raised to the first power',
  'identify the roots of the integrand to remove absolute values|express the (?:integral|integrand)|in each problem',
  '(?:in terms of )?an inverse trigonometric function|(?:double|half)[- ]angle|completing the square|long division',
  '(?:power|sum|constant multiple) rules?|reduction formulas?|symmetry|integrands?|constant of integration',
  'changing the (?:bounds|limits) of integration|(?<=¦ \\(?)or(?= ¦| evaluate)',
);

export const METHOD_CLAUSES: [RegExp, MethodName][] = [
  [
    compileClause(
      '(?:integration[ -]|integración )?(?:by[ -]parts|por partes)|tabular (?:method|integration)|(?<=using )parts|分部积分法?|खंडशः(?: समाकलन)?',
    ),
    'parts',
  ],
  [
    compileClause(
      'partial[ -]fractions?(?: (?:decomposition|expansion)s?)?|fracciones parciales|部分分式法?|आंशिक भिन्न(?:ों)?',
    ),
    'partialFractions',
  ],
  [
    compileClause(
      'trig(?:onometric|\\.)? substitutions?|sustitución trigonométrica|三角(?:代换|换元)法?|त्रिकोणमितीय प्रतिस्थापन',
    ),
    'trigonometricSubstitution',
  ],
  [
    compileClause(
      '(?:rationalizing )?(?:(?<![a-z(+*/^-])[uw] ?-? ?)?substitutions?|changes? of variables?',
      'sustitución|cambio de variable|换元(?:积分)?法|प्रतिस्थापन(?: विधि)?',
    ),
    'substitution',
  ],
];

/** The steps that show that a named method is used. */
export const METHOD_STEP_TEXTS: Partial<Record<MethodName, RuleText[]>> = {
  parts: [METHOD_TEXT.chooseParts],
  partialFractions: [
    PARTIAL_FRACTION_TEXT.partialFractions,
    PARTIAL_FRACTION_TEXT.splitLinearFactors,
  ],
  trigonometricSubstitution: [TRIGONOMETRIC_TEXT.chooseTrigonometricSubstitution],
  substitution: [
    METHOD_TEXT.chooseSubstitution,
    METHOD_TEXT.replaceVariable,
    METHOD_TEXT.linearInner,
    METHOD_TEXT.shiftedInner,
  ],
};

export const KNOWN_DERIVATIVE =
  /^(?:describe )?(?:all |a )?functions? (?:[FGy] )?(?:with derivative|whose derivative is)\b/i;

export const GEOMETRIC_METHOD = compileClause(
  'interpret(?:ing)? (?:it|them|each|the integrals?) (?:geometrically|(?:as|in terms of) (?:an? |the )?(?:net )?(?:signed )?areas?)',
  '(?:(?:known |basic )?(?:area|geometric|geometry) formulas?|formulas? (?:from|of) geometry)|geometry|geometrically|(?:net )?signed areas?(?= to | ?[.:]|$)',
  'without (?:using )?calculus|(?:usando|con) geometría|几何意义|ज्यामिति',
);

export const CONVERGENCE_QUESTION = compileClause(
  '(?:whether|^if|determine if|^is|^does) [^.]*converge(?:s|nt)?|for convergence',
);

export const EXPANSION_WORD = compileClause('expand(?:ing)?|multiply(?:ing)? out');

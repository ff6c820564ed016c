import { LOWEST_TERMS } from '../../core/instructions';
import type { Instruction } from '../../core/method';
import { INEQUALITY_WORDS, INTERVAL_NOTATION } from '../../inequalities/instructions';
import { SYSTEM_METHODS, SYSTEM_WORDS } from '../../systems/instructions';
import {
  CLASSIFY,
  COMPLEX_ROOTS,
  DISCRIMINANT,
  EQUATION_WORDS,
  FORMULA_WORDS,
  NON_REAL_ROOTS,
  QUADRATIC_METHODS,
  RATIONAL_ROOTS,
  REAL_ROOTS,
  ROOT_COUNT,
} from '../instructions';
import { METHOD_CHOICE } from './general-words';
import { PART_MARK } from './prepare-text';

const ROOTS = '(solution|root|zero|zeroe|answer)s';

/** Names of the kinds of statement and of their parts. */
const STATEMENT_WORDS = `equality, equalities, relationship[s], statement[s], sentence[s], number sentences, true, make[s], making,
  hold[s], (first|second|third|fourth|higher)( |-)(degree|order), (1|2)( |-)step, multi step,
  continued, combined, non-linear, non linear, literal, fractional, square root, cube root,
  radicals, power[s], exponent[s], logarithms, log equation[s], logs,
  (common|natural|base 10|base-10) (log|logarithm)[s], (same|common|like) base[s],
  trigonometric, trig, double[-| ]angle, angle[s], absolute-value, absolute values,
  proportional, (pure|affected|incomplete|complete) quadratic[s], (negative|rational) exponents,
  pronumeral[s], (2|3|4) (linear |simultaneous |)equations, (2|3)( × |×|× | ×| x | by )(2|3),
  (2|both) functions, line, curves, graphs, [same ](set of axes|axes|coordinate plane|grid),
  case, (the |as the )subject, (the|a|given|each|following|indicated) number[s] (is|are|given),
  the numbers, given number[s],
  (distance|interest|area|perimeter|volume|circumference|temperature) formula,
  formula for the (area|perimeter|volume|circumference|surface area) of a (triangle|rectangle|trapezoid|circle|cylinder|cone|box|prism),
  (denominators|variables|letters) are (non-zero|nonzero|not 0|non-0), no denominator is 0,
  lie[s], within, interval, over, restricting your attention to, at which, ∈,
  equivalent equation that, (2|3)( |-)part, inequation[s], modulus, indicial, surd[s],
  irrational equation[s], biquadratic, quintic, disguised, hidden, reducible,
  rational exponent[s], 2 (absolute values|radicals|logarithms|logs|square roots),
  absolute value (bars|signs|symbols),
  (has|have|contain|contains|containing|with|involving) (fractions|decimals|brackets|parentheses|denominators),
  the variable[s] (appears|appear), coefficient[s] (are|is) (fractions|decimals), sets of,
  conjunction, disjunction, 2 (lines|graphs|curves),
  (bold|bolded|underlined|highlighted) (variable|letter)`;

/** Ways of working that the steps follow wherever they fit. */
const METHOD_WORDS = `(by|you) first, (by|by first|or|and|then|first) (adding|subtracting|multiplying|dividing),
  undo, undoing[ the| each] operation[s], transpose, transposing, transposition, rearranging,
  transform, transforming, manipulating, reducing[ them],
  equating[ the] (exponents|indices|arguments|expressions|values),
  setting[ the][ 2] (exponents|arguments|expressions|equations) equal,
  [by the ]reciprocal[s] of the coefficient[s], by the reciprocal,
  (addition|subtraction|multiplication|division)[ and (subtraction|division)| or (subtraction|division)|/(subtraction|division)] (property|properties|principle),
  distributive, distributing, isolate, isolating,
  (combine|combining|collect|collecting) like terms,
  (clear|clearing|eliminate|eliminating|removing)[ of][ the| all| any] (fractions|decimals|denominator|denominators|parentheses|brackets),
  (both|each) side[s], (by|using|use|with) the (lcd|lcm|least common denominator),
  the (lcd|least common denominator) and,
  cross[ |-](multiplication|products|multiply|multiplying), inverse operations,
  additive and multiplicative inverses, (synthetic|long) division, (factor|remainder) theorem,
  rational (0|zero|zeros|root|roots) (theorem|test), (1-to-1|one-to-1|1-to-one),
  (exponential|logarithmic) form, as (a logarithm|logarithms), taking, take,
  (isolate|square|squaring|cube|cubing|raise|raising|subtract|add|multiply|divide) both sides,
  the radical first,
  (product|quotient|power) (rule|property) (for|of) (logarithms|logs|exponents),
  (laws|rules) of (exponents|logarithms|indices), definition of (a|the) logarithm,
  (condense|condensing|combine|combining) (the left[ hand|-hand] side|each side|the logarithms)[ into a single logarithm],
  consistent with the original equation, unit circle, in terms of a single angle,
  look for opportunities to, triangular form, matrix form, back[ |-]substitution,
  (of|using) the coefficient matrix, line up the columns, simultaneously manipulating, balance,
  balancing, flow[ ]chart[s], backtracking, sign (chart|diagram|table|analysis|graph)[s],
  test (point|value)[s], critical (point|value|number)[s], boundary point[s], table of signs,
  related equation, to (reverse|flip) the inequality, ac( |-)(test|method), transformations,
  inspection, trial and (error|improvement), guess and check, educated guess,
  use a graph to estimate, 1 for each side, 2 ways, as a first step,
  based on your knowledge of arithmetic, remember that every positive number has 2 square roots,
  (squaring|power|addition|multiplication) (property|principle), tape diagram[s],
  hanger diagram[s], function machine[s], cover[-| ]up, without (expanding|absolute value bars),
  difference of[ 2] (squares|cubes), sum (of|or difference of)[ 2] cubes,
  (out|using|removing)[ the| a][ greatest| highest] common factor, relating the bases,
  change( of |-of-)base, test-point, letting, by itself, alone,
  (equation|equations|fractions|multiplying) first, by multiplying first,
  (move|moving)[ the| all] (constants|terms|variables) to (1|the left|the right|the other) side`;

/** Names of the answer, and remarks that every answer here satisfies. */
const RESULT_WORDS = `solution set[s], set-builder notation, set builder notation, inequality notation,
  (general|unique) solution[s], (1|one) solution for, (range|set) of[ the][ possible] values,
  (as|in) [an ]ordered (pair|triple)[s], ordered (pair|triple)[s], point[s], coordinates,
  (the |)corresponding points, x-value[s], y-value[s],
  (approximate|approximation|approximations), parametric (form|solution[s]),
  (in |)a( + |+)bi[ form], (in |the )form a( + |+)bi, surd form,
  (simplest|simplified) (surd|radical) form, improper fraction[s], mixed number[s],
  (all|every) real number[s],
  (any|for|avoid|eliminate|discard|reject|watch for|beware of)[ any][ potential| possible] extraneous[ ${ROOTS}| values],
  (any|the|all|state) (restrictions|excluded values|restricted values),
  reject any (value|solution)[s][ of x] that (is|are) not in the domain,
  if there (is|are) no[ real] solution[s], if no solution exists,
  (write|state|say|enter|answer)[ that there is] no solution[s],
  (there is|there are) no solution[s], if the system has (infinite|infinitely many) solutions,
  conclude many solutions or no solutions, (say|state|indicate) so, the number that,
  what number (does|should replace), stand[s] for, 3 possible solutions are given in brackets,
  but only 1 is correct, find them, write down, otherwise, or else, or not, and/or, neither,
  in addition, etc, if you can, discover, predict, (the|find) 2 (values|solutions|roots),
  (which|what) number[s], all[ the] numbers, the (unknown|missing) number,
  in terms of (e|π|ln|logs|logarithms|natural logarithms|common logarithms), solves, truth set,
  common solution[s], braces, set-builder, dne, (enter|write|type|answer) (none|∅),
  (if|when) (the|an|each) (equation|system|inequality) has no solution[s],
  (if there (is|are)|systems with) no solution[s],
  (or|and systems with) (an infinite number of|infinitely many) solutions,
  or all real numbers as solutions,
  (if there (is|are)|for) (more than 1|multiple|several) (solution|answer)[s],
  separate [them|your answers|the solutions|multiple answers] (with|by) (commas|a comma),
  comma-separated list, from (least|smallest) to (greatest|largest),
  in (increasing|ascending) order, (non-permissible|inadmissible|forbidden) values,
  values that (must be|are) excluded, [reading off the ]parametri(z|s)ation`;

function listPhrases(instruction: Instruction, patterns = ''): string {
  return [...instruction, patterns].filter(Boolean).join(',');
}

/** The words of requests to solve, classify or test an equation, an inequality or a system. */
export const SOLVING_WORDS = {
  filler: listPhrases(
    [...EQUATION_WORDS, ...FORMULA_WORDS, ...INEQUALITY_WORDS, ...SYSTEM_WORDS, ...LOWEST_TERMS],
    [STATEMENT_WORDS, METHOD_WORDS, RESULT_WORDS].join(','),
  ),
  or: 'or, o, 或, या',
  /** Stands for a label such as "(b)" that begins a separate exercise. */
  part: PART_MARK,
  particularSolutions: '2 particular solutions',
  equationDegree:
    'by degree, in terms of their degree, degree, if the term linear, or cubic applies, grado, 次数, घात',
  termsOf: 'in terms of, (is|as) a function of, en términos de, en función de',
  /** Asks for a yes or a no, which a list of solutions does not answer. */
  decision:
    'whether[ or not], (determine|find|decide|tell|check|see) if, (show|verify|confirm) that',
  question: `if, is, are, does, do, which, verify, check, choose, decide, tell, test, confirm, es, son, si, comprueba, verifica,
    是不是, 是否, 是, 吗, क्या`,
  onGraph: '(on|lie on|lies on) the (graph|line|curve|parabola|circle)',
  zeros: `zero, each[ real] 0, (the|a) 0 of, zeros, zeroes, root, roots, (all |)real (zeros|roots), complex (roots|zeros), rational (zeros|roots), ceros, raíces, 零点, शून्यक, (t-|horizontal |x- or t-)intercept[s]`,
  rational: listPhrases(RATIONAL_ROOTS),
  nonReal: listPhrases(NON_REAL_ROOTS),
  possibleZeros:
    '(possible|potential) rational (zeros|roots), posibles raíces racionales, 可能的有理根, संभावित परिमेय शून्यक',
  multiplicity: 'multiplicity, multiplicities, multiplicidad, 重数, बहुलता',
  factorization:
    '[completely ]factor (it|the polynomial)[ completely], (its|the complete) factori(z|s)ation, in factored form, as a product of linear factors',
  givenRoot:
    '(1|one) of its (zeros|roots), given (factor|zero|root), is a factor, is a (0|zero), is (1|one) of the zeros, (rest of the|remaining|other)( real|) (zeros|roots)',
  real: listPhrases(
    REAL_ROOTS,
    `real (number|numbers|solution|root|zero|value|values), real-number, (t-|horizontal |x- or t-)intercept[s], (rest of the|remaining|other) real (zeros|roots)`,
  ),
  complex: listPhrases(COMPLEX_ROOTS, 'complex (number|numbers|zeros)'),
  classify: listPhrases(
    CLASSIFY,
    `identity, contradiction, as conditional, if it has no solution, inconsistent equation, (if the equation is|is) not conditional, clasifica`,
  ),
  systemClass: 'consistency, consistent, inconsistent, dependent, independent',
  coefficients: 'coefficients, coeficientes, 各项系数, गुणांक',
  standardForm:
    '[from vertex form to ]standard form, general form, forma general, 一般形式, मानक रूप',
  completedSquare: `(value|number|constant|term)[ of c] that (completes the square|makes (it|each trinomial|the trinomial|the expression) a perfect square[ trinomial]), add a term to, missing (term|constant), (term|number|constant) (must|should) be added, perfect square[ trinomial], square of a binomial, binomial square[d]`,
  discriminant: listPhrases(DISCRIMINANT),
  count: listPhrases(
    ROOT_COUNT,
    `(number|type|types|kind|nature|number and (type|types|kind|nature))[ of][ the][ real| distinct| distinct real] (${ROOTS}|x-intercepts),
     (nature|type|kind|number) of[ the] solution[ for| of| to],
     how many[ real| distinct| distinct real] (${ROOTS}|x-intercepts), and what (type|kind), (describe|discuss|comment on) the nature of the ${ROOTS}`,
  ),
  /** The answer would be the name of a method, unless the text goes on with "then solve". */
  methodChoice: METHOD_CHOICE,
  doNotSolve: '(do not|you do not need to|without)[ actually] (solve|solving)',
  intervalNotation: listPhrases(
    INTERVAL_NOTATION,
    'interval form, (using|as|in terms of) intervals, interval[s] (on which|where)',
  ),
  graph:
    'graph, graphs, sketch, draw, plot, illustrate, shade, [real ]number line[s], construct a coordinate system',
  intersection:
    'point[s] of intersection, intersection[ point[s]], intersect[s], meet[s], cross[es], coincide[s], [lies ]on both[ of the] (lines|graphs|curves), common to both, punto[s] de intersección, 交点, प्रतिच्छेद बिंदु',
  less: '(less|smaller) than',
  atMost: 'less than or equal to, at most',
  greater: '(greater|larger) than',
  atLeast: 'greater than or equal to, at least',
  equal: 'equal, equals, equal to, the same value',
  isPositive: 'positive',
  isNegative: 'negative',
  positiveRoots: 'positive[ real] (solution|root|value)[s]',
  negativeRoots: 'negative[ real] (solution|root|value)[s]',
  integers: 'integer[s], (integer|integral) (solution|value)[s], enteros, 整数解, पूर्णांक',
  naturalNumbers: 'natural number[s], positive integer[s]',
  wholeNumbers: 'whole number[s], non[-]negative integer[s]',
  least: '(smallest|least)',
  greatest: '(largest|greatest)',
  vectorForm: 'vectors, vector (form|notation), as a vector',
  degrees: 'in degrees, degree measure, en grados, 用角度表示, डिग्री में',
  radians: 'in radians, radian measure, en radianes, 用弧度表示, रेडियन में',
  acute: '[positive ]acute, agudo, 锐角, न्यून कोण',
  factoring: listPhrases(
    QUADRATIC_METHODS.factoring,
    'factor and, (factorise|factorize) and, set each factor equal to (0|zero), factor the[ quadratic] (trinomial|polynomial|left side), factoring, factorisation, factorization, factorising, grouping, (zero|0|null)( |-)(factor|product)[s], the factored form, (writing|rewriting) (it|the equation) in factored form, setting each factor equal to (0|zero), splitting the middle term',
  ),
  squareRoot: listPhrases(
    QUADRATIC_METHODS.squareRoot,
    '(extraction of|extracting|extracting the|extract) [square ]roots, square roots, √ (property|method|principle)',
  ),
  completingSquare: listPhrases(
    QUADRATIC_METHODS.completingSquare,
    'complete the square, completed[ |-]square form',
  ),
  formula: listPhrases(QUADRATIC_METHODS.formula, 'if the equations do not factor'),
  substitution: listPhrases(
    SYSTEM_METHODS.substitution,
    'substituting, u-substitution, comparison, equali(z|s)ation, equal values',
  ),
  elimination: listPhrases(
    SYSTEM_METHODS.elimination,
    'addition, [by ]addition (or|and) subtraction, equating coefficients, elimination-by-addition, multiplication method, [by the ]addition/subtraction, addition/elimination, elimination by addition, linear combinations',
  ),
  rowReduction: listPhrases(
    SYSTEM_METHODS.rowReduction,
    "matrix, augmented matri(x|ces), gauss[ |-]jordan[ elimination| reduction], gauss's method, row[ |-]reduce, row-reducing, [reduced ]row[ |-]echelon form, elementary row operations, matrices, matriz aumentada, 增广矩阵, संवर्धित आव्यूह",
  ),
  cramer: listPhrases(SYSTEM_METHODS.cramer, 'cramer’s rule'),
  inverseMatrix: listPhrases(
    SYSTEM_METHODS.inverseMatrix,
    '[1 |a ]matrix inverse, inverses, (use|using) (the|this|that|its) inverse, inverse of (a|the) (coefficient|given|square) matrix',
  ),
  graphing: listPhrases(SYSTEM_METHODS.graphing),
};

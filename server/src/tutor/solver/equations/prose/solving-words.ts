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

function listPhrases(instruction: Instruction, patterns = ''): string {
  return [...instruction, patterns].filter(Boolean).join(',');
}

/** The words of requests to solve, classify or test an equation, an inequality or a system. */
export const SOLVING_WORDS = {
  filler: listPhrases(
    [...EQUATION_WORDS, ...FORMULA_WORDS, ...INEQUALITY_WORDS, ...SYSTEM_WORDS, ...LOWEST_TERMS],
    `equality, equalities, statement[s], sentence[s], true, make[s], making, hold[s], set[s], solution set[s], set-builder notation, set builder notation,
     (first|second|third|fourth|higher)( |-)(degree|order), (1|2)( |-)step, multi step, continued, combined, non-linear, non linear, literal, quadratics, polynomials,
     fractional, square root, cube root, radicals, power[s], exponent[s], logarithms, log equation[s], logs, (common|natural|base 10|base-10) (log|logarithm)[s], (same|common|like) base[s],
     trigonometric, trig, identities, double[-| ]angle, angle[s], unit circle, absolute-value, absolute values, reciprocal[s] of the coefficient[s], proportional,
     (addition|subtraction|multiplication|division)[ and (subtraction|division)| or (subtraction|division)|/(subtraction|division)] (property|properties|principle), distributive,
     isolate, isolating, (combine|combining|collect|collecting) like terms, (clear|clearing|eliminate|eliminating)[ the| all| any] (fractions|decimals|denominators), (both|each) side[s],
     (by|using|use|with) the (lcd|least common denominator), the (lcd|least common denominator) and, cross[ |-](multiplication|products|multiplying), inverse operations, (synthetic|long) division, (factor|remainder) theorem,
     rational (0|zero|zeros|root|roots) (theorem|test), (1-to-1|one-to-1|1-to-one), (exponential|logarithmic) form, as (a logarithm|logarithms), taking, take,
     (any|for|avoid|eliminate|discard|reject|watch for|beware of)[ any][ potential| possible] extraneous[ ${ROOTS}| values],
     (any|the) (restrictions|excluded values|restricted values), (denominators|variables|letters) are (non-zero|nonzero|not 0|non-0), no denominator is 0,
     if there (is|are) no[ real] solution[s], if no solution exists, (write|state|say|enter|answer)[ that there is] no solution[s], (say|state|indicate) so, otherwise,
     (as|in) [an ]ordered (pair|triple)[s], ordered (pair|triple)[s], point[s], coordinates, x-value[s], y-value[s], (approximate|approximation|approximations), (1|one) solution for,
     (the|a|given|each|following|indicated) number[s] (is|are|given), in addition, lie[s], within, interval, over, restricting your attention to, look for opportunities to,
     triangular form, matrix form, back[ |-]substitution, (of|using) the coefficient matrix, and/or, if the system has (infinite|infinitely many) solutions, parametric (form|solution[s]),
     (2|3|4) (linear |simultaneous |)equations, (2|3)( × |×| x | by )(2|3), (isolate|square|cube|raise|subtract|add|multiply|divide) both sides, the radical first, (product|quotient|power) (rule|property) (for|of) (logarithms|logs|exponents), (laws|rules) of (exponents|logarithms|indices),
     (in |)a( + |+)bi[ form], (in |the )form a( + |+)bi, surd form, (simplest|simplified) (surd|radical) form, improper fraction[s], mixed number[s],
     pronumeral[s], (all|every) real number[s], (there is|there are) no solution[s], 3 possible solutions are given in brackets, balance, balancing, flow[ ]chart[s], backtracking,
     (the |)corresponding points, (2|both) functions, 1 for each side, or else, sign (chart|diagram|table|analysis|graph)[s], test (point|value)[s], critical (point|value|number)[s],
     boundary point[s], table of signs, inequality notation, (reverse|flip) the inequality[ sign| symbol], the numbers, what number should replace, (the |as the )subject, ac( |-)(test|method), at which, find them, line, use a graph to estimate, in terms of a single angle, 2 ways, write down, transformations, neither, negative exponents, rational exponents, additive and multiplicative inverses, clearing the denominator[s], as a first step, given number[s], line up the columns, etc, simultaneously manipulating, educated guess, based on your knowledge of arithmetic, if you can, ∈, general solution[s], inspection, trial and (error|improvement), number sentences, but only 1 is correct, case, curves, graphs, discover, predict, remember that every positive number has 2 square roots`,
  ),
  or: 'or, o, 或, या',
  /** Stands for a label such as "(b)" that begins a separate exercise. */
  part: PART_MARK,
  particularSolutions: '2 particular solutions',
  equationDegree:
    'by degree, in terms of their degree, degree, if the term linear, or cubic applies, grado, 次数, घात',
  termsOf: 'in terms of, en términos de, en función de',
  /** Asks for a yes or a no, which a list of solutions does not answer. */
  decision: 'whether[ or not], (determine|decide|tell|check|see) if, (show|verify|confirm) that',
  question: `if, is, are, does, do, which, verify, check, choose, decide, tell, test, confirm, es, son, si, comprueba, verifica,
    是不是, 是否, 是, 吗, क्या`,
  onGraph: '(on|lie on|lies on) the (graph|line|curve|parabola|circle)',
  zeros: `zero, each[ real] 0, zeros, zeroes, root, roots, (all |)real (zeros|roots), complex (roots|zeros), rational (zeros|roots), ceros, raíces, 零点, शून्यक, (t-|horizontal |x- or t-)intercept[s]`,
  rational: listPhrases(RATIONAL_ROOTS),
  nonReal: listPhrases(NON_REAL_ROOTS),
  possibleZeros:
    '(possible|potential) rational (zeros|roots), posibles raíces racionales, 可能的有理根, संभावित परिमेय शून्यक',
  multiplicity: 'multiplicity, multiplicities, multiplicidad, 重数, बहुलता',
  factorization:
    '[completely ]factor (it|the polynomial)[ completely], in factored form, as a product of linear factors',
  givenRoot:
    '(1|one) of its (zeros|roots), given (factor|zero|root), is a factor, is a (0|zero), is (1|one) of the zeros, (rest of the|remaining|other)( real|) (zeros|roots)',
  real: listPhrases(
    REAL_ROOTS,
    `real (number|numbers|solution|root|zero|value|values), real-number, (t-|horizontal |x- or t-)intercept[s], (rest of the|remaining|other) real (zeros|roots)`,
  ),
  complex: listPhrases(COMPLEX_ROOTS, 'complex (number|numbers|zeros)'),
  classify: listPhrases(
    CLASSIFY,
    `identity, contradiction, as conditional, (if the equation is|is) not conditional, clasifica`,
  ),
  systemClass: 'consistent, inconsistent, dependent, independent',
  coefficients: 'coefficients, coeficientes, 各项系数, गुणांक',
  standardForm: 'standard form, general form, forma general, 一般形式, मानक रूप',
  equalRoots: `(2 equal|equal|2 real and equal|real and equal|a repeated|a double|exactly 1[ real]|only 1[ real]) (root|solution)[s], raíces iguales, una raíz doble,
    有两个相等的实数根, मूल बराबर`,
  completedSquare: `(value|number|constant|term)[ of c] that (completes the square|makes (it|each trinomial|the trinomial|the expression) a perfect square[ trinomial]),
    perfect square[ trinomial], square of a binomial, binomial square[d]`,
  discriminant: listPhrases(DISCRIMINANT),
  count: listPhrases(
    ROOT_COUNT,
    `(number|type|types|kind|nature|number and (type|types|kind|nature))[ of][ the][ real| distinct| distinct real] (${ROOTS}|x-intercepts),
     how many[ real| distinct| distinct real] (${ROOTS}|x-intercepts), and what (type|kind), (describe|discuss|comment on) the nature of the ${ROOTS}`,
  ),
  /** The answer would be the name of a method, unless the text goes on with "then solve". */
  methodChoice: METHOD_CHOICE,
  doNotSolve: '(do not|you do not need to|without)[ actually] (solve|solving)',
  intervalNotation: listPhrases(INTERVAL_NOTATION, 'interval form, (using|as) intervals'),
  graph:
    'graph, graphs, sketch, draw, plot, illustrate, shade, [real ]number line[s], construct a coordinate system',
  intersection:
    'point[s] of intersection, intersection[ point[s]], intersect[s], punto[s] de intersección, 交点, प्रतिच्छेद बिंदु',
  less: '(less|smaller) than',
  atMost: 'less than or equal to, at most',
  greater: '(greater|larger) than',
  atLeast: 'greater than or equal to, at least',
  degrees: 'in degrees, degree measure, en grados, 用角度表示, डिग्री में',
  radians: 'in radians, radian measure, en radianes, 用弧度表示, रेडियन में',
  acute: '[positive ]acute, agudo, 锐角, न्यून कोण',
  factoring: listPhrases(
    QUADRATIC_METHODS.factoring,
    'factor the[ quadratic] (trinomial|polynomial|left side), factoring, factorisation, factorization, factorising, grouping, (zero|0)( |-)(factor|product)[s]',
  ),
  squareRoot: listPhrases(
    QUADRATIC_METHODS.squareRoot,
    '(extraction of|extracting|extracting the|extract) [square ]roots, square roots, √ (property|method|principle)',
  ),
  completingSquare: listPhrases(QUADRATIC_METHODS.completingSquare, 'complete the square'),
  formula: listPhrases(QUADRATIC_METHODS.formula, 'if the equations do not factor'),
  substitution: listPhrases(SYSTEM_METHODS.substitution),
  elimination: listPhrases(
    SYSTEM_METHODS.elimination,
    'addition, addition/elimination, elimination by addition, linear combinations',
  ),
  rowReduction: listPhrases(
    SYSTEM_METHODS.rowReduction,
    "matrix, augmented matri(x|ces), gauss[ |-]jordan[ elimination], gauss's method, row[ |-]reduce, row-reducing, [reduced ]row[ |-]echelon form, elementary row operations, matrices, matriz aumentada, 增广矩阵, संवर्धित आव्यूह",
  ),
  cramer: listPhrases(SYSTEM_METHODS.cramer, 'cramer’s rule'),
  inverseMatrix: listPhrases(SYSTEM_METHODS.inverseMatrix, '[1 ]matrix inverse, inverses'),
  graphing: listPhrases(SYSTEM_METHODS.graphing),
};

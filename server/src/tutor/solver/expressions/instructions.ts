import { containsNode } from '../../math/tree';
import { LOWEST_TERMS, OPERATION_INSTRUCTIONS, SIMPLIFY } from '../core/instructions';
import type { LineProblem } from '../core/method';
import { createInstruction } from '../core/phrases';

/** Words that describe the expression or name a law. They never change the result. */
export const TEXTBOOK_WORDS = createInstruction(
  `polynomial, polynomials, monomial, monomials, binomial, binomials, trinomial, trinomials,
   suitable identities, a suitable identity, suitable identity, operation, zero exponent rule,
   properties of identities, inverses, and zero,
   algebraic, rational expression, rational expressions, radical, radicals, by a monomial,
   by a binomial, by a polynomial, a polynomial, completely, fully, property, properties, rule,
   rules, law, laws, formula, pattern, patterns, method, methods, any method, various methods,
   appropriate, appropriate method, several, by applying, applying, apply, exponent, exponents,
   for exponents, with exponents, as much as possible, where appropriate, when possible,
   as necessary, as indicated, indicated, to, either method, radical expression,
   radical expressions, perform, operations, fracción algebraica, fracciones algebraicas, rewrite,
   convert, only, all, in standard form, polinomio, polinomios, monomio, monomios, binomio,
   binomios, trinomio, trinomios, algebraica, algebraicas, expresión racional, radicales,
   completamente, por completo, al máximo, propiedad, propiedades, leyes, fórmula, exponentes,
   多项式, 单项式, 整式, 分式, 根式, 二次根式, 代数式, 运用, 利用, 公式, बहुपद, बहुपदों, द्विपद, त्रिपद, बीजीय, व्यंजकों,
   पूर्ण, सर्वसमिका`,
);

/** These describe a line only when it has a root. */
export const ROOT_WORDS = createInstruction(
  'square root, square roots, cube root, cube roots, each root, roots, principal',
);

export const EXPAND = createInstruction(
  `expand, expanded, expansion, multiply out, distribute, distributive, remove the parentheses,
   special product,
   in expanded form, remove parentheses, clear the parentheses,
   remove the brackets, brackets, foil, desarrolla, desarrolle, desarrollar, expande,
   distributiva, 展开, 去括号, प्रसार, विस्तार, प्रसारित`,
);

/** Requests that simplifying fulfils. */
export const REWRITE = createInstruction(
  `combine, combining, collect, collecting, rationalize, rationalise, rationalizing,
   in simple radical form, in simplified radical form, place, using only positive exponents,
   using positive exponents, so that only positive exponents appear,
   with no fractional exponents in the denominator,
   square each binomial, square the binomial, in simplest radical form, as a single fraction,
   with a single base, with positive exponents, with only positive exponents,
   without negative exponents, in standard form, in descending order, in descending powers,
   agrupa, combina, racionaliza, racionalice, racionalizar, con exponentes positivos, 合并同类项,
   分母有理化, 有理化, हर का परिमेयकरण, परिमेयकरण`,
);

/** Names of laws and methods that the simplification rules apply. */
export const SIMPLIFICATION_WORDS = createInstruction(
  `like terms, similar terms, fraction, commutative, associative, vertical, special products, conjugates,
   pair of conjugates, binomial squares, binomial theorem, pascal's triangle, power, powers,
   to a power, power of a product, power of a quotient, negative exponent, negative exponents,
   zero exponent, rational exponents, positive exponents, positive exponent,
   only positive exponents, should contain, no negative exponents, do not simplify further,
   choose, of complex conjugates, the 0 exponent, show, absolute value signs, absolute values,
   absolute value, denominator, denominators, complex fraction, complex fractions,
   complex rational expression, by writing it as division, with a common denominator, fractions,
   términos semejantes, productos notables, exponentes positivos, denominador, समान पद, समान पदों`,
);

export const POSITIVE_VARIABLES = createInstruction(
  [
    ...['assume', 'assume that', 'assuming', 'you may assume'].flatMap((verb) =>
      ['all variables', 'variables', 'the variables', 'all the variables'].flatMap((subject) =>
        ['are', 'represent'].flatMap((link) =>
          [
            'positive',
            'positive numbers',
            'positive real numbers',
            'nonnegative',
            'non-negative',
            'nonnegative real numbers',
            'greater than or equal to zero',
            'greater than or equal to 0',
          ].map((condition) => `${verb} ${subject} ${link} ${condition}`),
        ),
      ),
    ),
    'supón que las variables son positivas, supón que todas las variables son positivas, 字母均为正数, 字母都是正数, सभी चर धनात्मक हैं',
  ].join(','),
);

export const NON_ZERO_VARIABLES = createInstruction(
  `assume all variables are nonzero, assume that all variables are nonzero,
   assume all denominators are nonzero, assume that all denominators are nonzero,
   assume variables are nonzero, assume no variable is zero,
   assume that no variable equals zero,
   assume no denominator is zero, assume that no denominator is zero,
   assume no denominator equals zero`,
);

export const COMPLEX_FORM = createInstruction(
  `complex number, complex numbers, as a complex number, as a simplified complex number, writing,
   in terms of i, in standard form, imaginary numbers, in the form a + bi, in the form a+bi,
   in a + bi form, in a+bi form, número complejo, números complejos, en términos de i, 复数,
   सम्मिश्र संख्या`,
);

export const COMMON_DENOMINATOR = createInstruction(
  'lcd, least common denominator, mínimo común denominador, 通分',
);

export const STATE_EXCLUSIONS = createInstruction(
  `state the excluded values, state any excluded values, state the restrictions,
   state any restrictions, state restrictions, on the variable, indica las restricciones`,
);

export const APPROXIMATE = createInstruction(
  'approximate, a calculator, a calculator to, use a calculator to, to approximate, to evaluate, aproxima, 近似值, सन्निकट',
);

export const SIMPLIFICATION_REQUESTS = [
  SIMPLIFY,
  EXPAND,
  REWRITE,
  LOWEST_TERMS,
  ...OPERATION_INSTRUCTIONS,
];

const PROPERTY_QUESTION =
  /(?<!rationali[sz]e the )\b(?:roots?|exponents?|powers?|denominators?|conjugates?|absolute values?|terms|lcd) (?:of|in|for) (?!(?:a|the|each|exponents|logarithms|complex|products?|quotients?|i)\b)/i;
/** A property that is itself the object of the request, as in "the absolute value of the number". */
const REQUESTED_PROPERTY =
  /\b(?:find|what is|determine|give|evaluate|calculate|compute) the (?:(?:square |cube )?roots?|exponents?|powers?|denominators?|conjugates?|absolute values?) of\b|difference quotient/i;

/** "Find the roots of x² - 4" uses only known words, but does not ask for a simplification. */
export function asksForProperty({ line, sourceText, hasInstruction }: LineProblem): boolean {
  const hasRequest = [...SIMPLIFICATION_REQUESTS, COMPLEX_FORM, APPROXIMATE].some(hasInstruction);
  const namesProperty = [SIMPLIFICATION_WORDS, COMMON_DENOMINATOR].some(hasInstruction);
  if (hasInstruction(ROOT_WORDS) && !containsNode(line, ({ kind }) => kind === 'root')) return true;
  // The expanded form of 8⁴ is 8 · 8 · 8 · 8.
  if (/expanded form/i.test(sourceText) && !containsNode(line, ({ kind }) => kind === 'sum'))
    return true;
  if (/square (?:each|the) binomial/i.test(sourceText) && line.kind !== 'power') return true;
  return (
    [/^is /i, PROPERTY_QUESTION, REQUESTED_PROPERTY].some((pattern) => pattern.test(sourceText)) ||
    (namesProperty && !hasRequest)
  );
}

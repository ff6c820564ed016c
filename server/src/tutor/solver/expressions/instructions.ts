import { createInstruction } from '../core/phrases';

/** Words that describe the expression or name a law. They never change the result. */
export const TEXTBOOK_WORDS = createInstruction(
  `polynomial, polynomials, monomial, monomials, binomial, binomials, trinomial, trinomials, algebraic,
   rational expression, rational expressions, radical, radicals, square root, square roots, cube root, cube roots,
   by a monomial, by a binomial, by a polynomial, a polynomial, completely, fully, property, properties, rule, rules, law, laws,
   formula, pattern, patterns, method, methods, any method, various methods, appropriate, appropriate method, several, by applying, applying, apply,
   exponent, exponents, for exponents, with exponents, as much as possible, where appropriate, when possible, as necessary, as indicated, indicated,
   rewrite, convert, only, all, in standard form, standard form, in descending order, in descending powers,
   polinomio, polinomios, monomio, monomios, binomio, binomios, trinomio, trinomios, algebraica, algebraicas,
   expresión racional, radicales, completamente, por completo, al máximo, propiedad, propiedades, leyes, fórmula, exponentes,
   多项式, 单项式, 整式, 分式, 根式, 二次根式, 代数式, 运用, 利用, 公式,
   बहुपद, बहुपदों, द्विपद, त्रिपद, बीजीय, व्यंजकों, पूर्ण, सर्वसमिका`,
);

export const EXPAND = createInstruction(
  `expand, expanded, expansion, multiply out, distribute, distributive, remove the parentheses, remove the brackets, brackets, foil,
   desarrolla, desarrolle, desarrollar, expande, distributiva, 展开, 去括号, प्रसार, विस्तार, प्रसारित`,
);

/** Names of laws and methods that the simplification rules apply. */
export const SIMPLIFICATION_WORDS = createInstruction(
  `combine, combining, collect, collecting, like terms, commutative, associative, vertical, special products, conjugates, pair of conjugates,
   binomial squares, square each binomial, binomial theorem, pascal's triangle, power, powers, to a power, power of a product,
   power of a quotient, negative exponent, negative exponents, zero exponent, rational exponents, positive exponents,
   positive exponent, only positive exponents, should contain, no negative exponents, without negative exponents, with a single base,
   absolute value signs, absolute values, absolute value, rationalize, rationalise, rationalizing, denominator, denominators,
   simplest radical form, in simplest radical form, in radical form if possible, complex fraction, complex fractions,
   complex rational expression, by writing it as division, as a single fraction, with a common denominator, fractions,
   términos semejantes, agrupa, combina, productos notables, exponentes positivos, racionaliza, racionalice, racionalizar, denominador,
   合并同类项, 分母有理化, 有理化, समान पद, समान पदों, हर का परिमेयकरण, परिमेयकरण`,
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
  `assume all variables are nonzero, assume that all variables are nonzero, assume no denominator is zero,
   assume that no denominator is zero, assume no denominator equals zero`,
);

export const COMPLEX_FORM = createInstruction(
  `complex number, complex numbers, as a complex number, as a simplified complex number, writing, in terms of i, imaginary numbers,
   in the form a + bi, in the form a+bi, in a + bi form, in a+bi form, número complejo, números complejos, en términos de i, 复数,
   सम्मिश्र संख्या`,
);

export const COMMON_DENOMINATOR = createInstruction(
  'lcd, least common denominator, mínimo común denominador, 通分',
);

export const STATE_EXCLUSIONS = createInstruction(
  `state the excluded values, state any excluded values, state the restrictions, state any restrictions, state restrictions,
   on the variable, indica las restricciones`,
);

export const APPROXIMATE = createInstruction(
  'approximate, a calculator, a calculator to, use a calculator to, to approximate, to evaluate, aproxima, 近似值, सन्निकट',
);

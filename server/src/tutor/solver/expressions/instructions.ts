import { LOWEST_TERMS, OPERATION_INSTRUCTIONS, SIMPLIFY } from '../core/instructions';
import { createInstruction } from '../core/phrases';

/** Words that describe the expression or name a law. They never change the result. */
export const TEXTBOOK_WORDS = createInstruction(
  `an identity,
   each term,
   vertically, vertical format,
   arrange, horizontally, put, relevant, identifying,
   stating, of these two, algebraic fraction, algebraic fractions, do you get when you, which expression,
   identity, identities, quadratic identities, algebraic identities, without tables, without using tables,
   polynomial, polynomials, monomial, monomials, binomial, binomials, trinomial, trinomials,
   suitable identities, a suitable identity, suitable identity, operation, zero exponent rule,
   algebraic, rational expression, rational expressions, radical, radicals, by a monomial,
   by a binomial, by a polynomial, a polynomial, completely, fully, property, properties, rule,
   first law, second law, third law, fourth law, fifth law, rules, law, laws, formula, pattern, patterns, method, methods, any method, various methods,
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
  `square root, square roots, cube root, cube roots, fourth root, fourth roots, nth root, nth roots,
   higher roots, each root, root, roots, principal, by removing the radical sign, the radicand`,
);

export const EXPAND = createInstruction(
  `double brackets, develop, clear the grouping symbols, remove the grouping symbols, remove grouping symbols,
   in the form ax^2 + bx + c, in the form ax^2+bx+c, in the form ax + b, in the form ax^3 + bx^2 + cx + d,
   as a single polynomial, as a sum, as a sum or difference, as a sum of terms,
   expansions, to form a quadratic expression, as a quadratic expression, as a quadratic trinomial,
   open the brackets,
   expand, expanded, expansion, multiply out, distribute, distributive, remove the parentheses,
   special product, find each square, find each cube, expand each square, expand the square, expand each cube, expanding, distributing, multiplying out, removing parentheses,
   removing the parentheses, removing brackets, eliminate the parentheses, without parentheses,
   without brackets, as a polynomial, as a trinomial, write down the products, in simplest polynomial form,
   in expanded form, cube in expanded form, square in expanded form, remove parentheses, clear the parentheses,
   remove the brackets, brackets, foil, desarrolla, desarrolle, desarrollar, expande,
   distributiva, 展开, 去括号, प्रसार, विस्तार, प्रसारित`,
);

/** Requests that simplifying fulfils. */
export const REWRITE = createInstruction(
  `as simply as possible,
   gather, as a monomial, as a single monomial, as a mixed radical, with only one radical,
   consisting of one radical, remove all perfect squares, remove all perfect cubes,
   so that no radical appears in the denominator, so that each base appears only once,
   so that each variable appears only once, without brackets or negative indices, without negative indices,
   free from negative exponents, using a positive index, with a positive index, with positive rational exponents,
   to a simple one, into the lowest terms, into lowest terms, apply the power rule, apply the product rule,
   apply the quotient rule, an expression equivalent to,
   cancel down, in surd form, simplest possible surds, in terms of the simplest possible surds, as a single surd,
   with mixed indices, with mixed indexes,
   factor the radicand, take the factor out of the radical, take factors out of the radical,
   remove factors from the radical, remove perfect square factors, removing perfect-square factors,
   without absolute value, without absolute values, without absolute value bars, without absolute value signs,
   without using absolute value, without the absolute value symbol, without using the absolute value symbol,
   simplifying, simplifying the terms, combine, combining, collect, collecting, rationalize, rationalise, rationalizing,
   in simple radical form, in simplified radical form, place, using only positive exponents,
   using positive exponents, so that only positive exponents appear,
   with no fractional exponents in the denominator,
   square each binomial, square the binomial, square each monomial, square the monomial,
   square each trinomial, square the trinomial, cube each binomial, cube the binomial, cube each monomial, cube the monomial, in simplest radical form,
   with a single base, with positive exponents, with only positive exponents,
   without negative exponents, in standard form,
   that uses only positive exponents, that has only positive exponents, in an equivalent form,
   in a simpler form, equivalent expression, equivalent expressions, that is equivalent to,
   with fewer terms, with the fewest terms, with as few terms as possible,
   in simpler form, as a simple fraction,
   as a single radical, as one radical, under a single radical, as a single power, as a single term,
   as a single rational expression, as a single expression, in simplest surd form, rationalising,
   rationalization, with a rational denominator, with rational denominators, only positive exponents,
   positive exponents only, without using negative exponents, with no negative exponents,
   without zero or negative exponents, without 0 or negative exponents, with positive indices,
   eliminate negative exponents, eliminate any negative exponents, cancel, reducing,
   agrupa, combina, racionaliza, racionalice, racionalizar, con exponentes positivos, 合并同类项,
   分母有理化, 有理化, हर का परिमेयकरण, परिमेयकरण`,
);

/** Names of laws and methods that the simplification rules apply. */
export const SIMPLIFICATION_WORDS = createInstruction(
  `area model, box method, grid method, coefficients, compound, numerator,
   numerator and denominator, numerator and the denominator, taking roots of, equal, negative indices, indices, grouping symbols,
   like terms, similar terms, fraction, commutative, associative, vertical, special products, conjugates,
   pair of conjugates, binomial squares, binomial theorem, pascal's triangle, power, powers,
   to a power, power of a product, power of a quotient, negative exponent, negative exponents,
   zero exponent, rational exponents, positive exponents, positive exponent,
   only positive exponents, should contain, no negative exponents, do not simplify further,
   choose, of complex conjugates, the 0 exponent, show, absolute value signs, absolute values,
   absolute value, denominator, denominators, complex fraction, complex fractions,
   complex rational expression, complex rational expressions, compound fraction, compound fractions,
   do not leave negative exponents, do not use negative exponents, should not contain negative exponents,
   absolute value bars, absolute value notation, absolute value symbols, fractional exponents,
   power of a power, quotient to a power, product to a power, zero exponents, 0 exponents, 0 exponent,
   square of a binomial, square of a sum, square of a difference, cube of a binomial, squares, cubes,
   difference of squares, difference of 2 squares, perfect square, perfect squares, conjugate,
   like radicals, similar radicals, combine-divide, lcd-multiply-divide, demoivre's theorem,
   de moivre's theorem, not a real number, does not represent a real number,
   as integers, as common fractions, common fractions, by writing it as division, with a common denominator, fractions,
   términos semejantes, productos notables, exponentes positivos, denominador, समान पद, समान पदों`,
);

/** Factoring as a step towards cancelling or taking a root. These describe only a fraction or a radical. */
export const FACTORING_STEP = createInstruction(
  `factoring, factorising, factorizing, first, factor, factorise, factorize, factoring out, common factor, common factors,
   largest perfect square, perfect square factors, removing a factor equal to 1, removing a factor of 1, cancelling,
   canceling, dividing out, divide out, them`,
);

export const IN_FACTORED_FORM = createInstruction(
  'in factored form, in factorised form, in factorized form',
);

export const COMPLEX_FORM = createInstruction(
  `in the form a + i b, in the form a+i b, in the form of a+i b, in the form of a + ib, in the form of a+ib,
   in the form of a + bi, in the form of a+bi, in the form x + iy, in the form x+iy, in the form x + yi,
   to the standard form, in cartesian form,
   complex number, complex numbers, as a complex number, as a simplified complex number, writing,
   in terms of i, in standard form, imaginary numbers, in terms of imaginary unit i, in terms of the imaginary unit i, imaginary unit i,
   in standard form a+bi, in the form a + bi, in the form a+bi,
   in rectangular form, of the form a + bi, of the form a+bi, imaginary unit, power of i, powers of i,
   imaginary, complex, in the standard form a + bi, in standard form a + bi, in the form a + ib,
   in the form a+ib, √a negative number, negative number, negative numbers, negative radicands, square roots of negative numbers, in a + bi form, in a+bi form, número complejo, números complejos, en términos de i, 复数,
   सम्मिश्र संख्या`,
);

export const COMMON_DENOMINATOR = createInstruction(
  'lcd, least common denominator, lowest common denominator, mínimo común denominador, 通分',
);

export const STATE_EXCLUSIONS = createInstruction(
  `stating non-permissible values, stating any restrictions, stating the restrictions,
   state the non-permissible values, state any non-permissible values, identify the non-permissible values,
   find the excluded values, identify any excluded values, list all excluded values,
   and determine the restrictions, and find the restrictions, state the excluded values, state any excluded values, state the restrictions,
   state any restrictions, state restrictions, state all restrictions, note any restrictions,
   list any restrictions, identify any restrictions, on the variables, on the domain, to the domain,
   on the variable, indica las restricciones`,
);

export const APPROXIMATE = createInstruction(
  `approximate, a calculator, a calculator to, use a calculator to, to approximate, to evaluate,
   calculator, approximation, decimal approximation, irrational number, aproxima, 近似值, सन्निकट`,
);

export const SINGLE_FRACTION = createInstruction(
  `into one fraction, reduce to an improper fraction, as an improper fraction, to a fraction,
   as a single fraction, to a single fraction, into a single fraction, as one fraction, as a single quotient,
   reduce to a fraction, change to a fraction, change to an improper fraction, over a common denominator,
   como una sola fracción, 化为一个分式, एक भिन्न के रूप में`,
);

export const DESCENDING_ORDER = createInstruction(
  `in descending order, in descending powers, in descending powers of x, in descending powers of the variable,
   in standard form, en orden descendente, 降幂排列, अवरोही क्रम में`,
);

export const ASCENDING_ORDER = createInstruction(
  `in ascending order, in ascending powers, in ascending powers of x, in ascending powers of the variable,
   en orden ascendente, 升幂排列, आरोही क्रम में`,
);

export const SIMPLIFICATION_REQUESTS = [
  SIMPLIFY,
  EXPAND,
  REWRITE,
  SINGLE_FRACTION,
  DESCENDING_ORDER,
  ASCENDING_ORDER,
  LOWEST_TERMS,
  ...OPERATION_INSTRUCTIONS,
];

export const AS_SINGLE_POWER = createInstruction(
  `with a single index, with one exponent, using a single index, as a power, as a single power,
   single exponent, single positive exponent`,
);

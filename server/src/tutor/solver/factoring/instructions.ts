import { createInstruction } from '../core/phrases';

export const FACTOR = createInstruction(
  `factor further,
   put into two brackets, put into brackets, into prime factors, into elementary factors, prime factors,
   factorised form, factorized form, two binomials whose product is, product of two linear factors,
   as a product of 2 linear factors, as the product of 2 linear factors,
   as the square of a difference, as the square of a sum, as a perfect square, as a binomial squared,
   resolve into factors, resolve into two factors, resolve into prime factors, separate into factors,
   split into factors, decompose into factors, in factorized form, in factorised form,
   as a product of two binomials, as the product of two binomials, as a product of binomials,
   as a product of two factors,
   factor, factorise, factorize, factoring, factor out, factors, as a product, to a product, into a product, in product form,
   change into a product, transform into a product, factorization,
   factorisation, in factored form, factorising, factorizing, factored form, into factors,
   as the square of a binomial, as a product of factors, in completely factored form,
   factoriza, factorice, factorizar, descompón en factores,
   saca factor común, 因式分解, 分解因式, गुणनखंड, गुणनखण्ड, गुणनखंडन`,
);

export const TECHNIQUE_WORDS = createInstruction(
  `algebra tiles,
   can be factored,
   box method, area model, diamond method, x method, generic rectangle, making, resolve, separate,
   remaining, rest, write out, reverse, undo, sum-product, product-sum, cross method, grouping terms, check by distributing,
   ac-method, reverse foil, decomposition, u-substitution, into two binomials,
   into binomials, distributive, distributive law, distributive property, factor out -1, factored,
   if it can, perfect cube, perfect cubes, regrouping, quadratic identities,
   grouping, trial and error, ac, ac method, ac" method, the 'ac' method, the “ac” method,
   removing, taking out, factoring out, greatest common monomial factor, common monomial factor,
   by pulling out, substitution, perfect square, perfect squares, perfect square trinomial,
   perfect square trinomials, difference of squares, differences of squares,
   difference of 2 squares, difference of two squares, sum of cubes, difference of cubes,
   as a sum of cubes, as a difference of cubes, as a sum or difference of cubes, as a difference of squares,
   sum or difference of cubes, sums and differences of cubes, sum and difference of cubes,
   quadratic, over the integers, factor theorem, greatest common factor, common factor, gcf, from,
   out of, prime, if it cannot be factored, if the trinomial cannot be factored,
   if the polynomial cannot be factored, or state that it is prime, of the form x^2+bx+c,
   of the form x^2+bxy+cy^2, of the form ax^2+bx+c, grouping in pairs, by splitting the middle term,
   splitting the middle term, trial-and-error, guess and check, guess-and-check, largest common factor,
   negative, negative monomial, negative common factor, highest common factor, hcf,
   greatest common divisor, common factors, common monomial, common binomial, binomial factor,
   pull out, take out, remove, out, smallest power, lowest power, squares, cubes, product, products,
   sum, sums, difference, differences, special products, special product, sum of 2 cubes,
   difference of 2 cubes, sum or difference of 2 cubes, sum and difference of 2 cubes, in quadratic form,
   first, begin, start, if not, always search, look, leading coefficient, leading coefficient 1, leading coefficient of 1,
   may not be factorable, not factorable, factorable, cannot be factored, can not be factored,
   does not factor, is not factorable, cannot factor, unfactorable, state, say so, indicate,
   indicate this, write prime, identify any prime polynomials, check by multiplying, by multiplying,
   by expanding, over the rationals, over the rational numbers, using integers, integer coefficients,
   with positive exponents, with positive exponents only, with only positive exponents,
   por agrupación, agrupación, factor común,
   diferencia de cuadrados, 提公因式, 十字相乘法, 分组, समूहन`,
);

export const OVER_REALS = createInstruction(
  `over the reals, over the real numbers, over the set of real numbers, linear and irreducible factors,
   linear and irreducible quadratic factors, linear and/or irreducible quadratic factors, irreducible quadratic factors,
   en los reales, 在实数范围内, वास्तविक संख्याओं में`,
);

export const OVER_COMPLEX_NUMBERS = createInstruction(
  `over the complex numbers, over the set of complex numbers, linear factors, en los complejos, 在复数范围内,
   सम्मिश्र संख्याओं में`,
);

import type { Instruction } from '../core/method';
import { createInstruction } from '../core/phrases';
import type { QuadraticMethod } from './strategy';

export const QUADRATIC_METHODS: Record<QuadraticMethod, Instruction> = {
  factoring: createInstruction(
    `by factoring, by grouping and factoring, factoring by grouping, use factoring where necessary, by factorising, by factorizing, by factorization, by factorisation, using factoring, use factoring,
     factor to solve, factor and solve, solve by grouping, zero product property, zero-product property,
     zero factor property, por factorización, factorizando, mediante factorización, 因式分解法, 分解因式法,
     गुणनखंड विधि, गुणनखंडन विधि, गुणनखंड करके`,
  ),
  squareRoot: createInstruction(
    `square root property, square root method, by taking square roots, by taking the square root,
   square-root property,
   by extracting the roots, by extracting roots, by extraction of roots, square root principle,
     using square roots, by extracting square roots, propiedad de la raíz cuadrada, 直接开平方法, 开平方法, वर्गमूल विधि`,
  ),
  completingSquare: createInstruction(
    `completing the square, complete the square to solve, completando el cuadrado, completando cuadrados,
     配方法, पूर्ण वर्ग विधि, पूर्ण वर्ग बनाकर`,
  ),
  formula: createInstruction(
    `quadratic formula, fórmula cuadrática, fórmula general, por la fórmula general, con la fórmula general,
     con la fórmula cuadrática, 公式法, 求根公式, द्विघात सूत्र, श्रीधराचार्य सूत्र`,
  ),
};

export const REAL_ROOTS = createInstruction(
  `real, real solutions, real roots, if the solutions are not real, state no real solution, over the reals, over the real numbers, reales, en los reales, 实数根, 实数解,
   all real zeros, real zeros,
   在实数范围内, वास्तविक`,
);

export const COMPLEX_ROOTS = createInstruction(
  `complex, complex solutions, complex roots, real and complex, real or complex, real and imaginary,
   some equations will have complex roots,
   over the complex number system, over the complex numbers, complejas, complejos, 在复数范围内, सम्मिश्र`,
);

export const RATIONAL_ROOTS = createInstruction(
  'rational solution, rational solutions, rational roots, rational zeros, soluciones racionales, raíces racionales, 有理根, परिमेय मूल',
);
export const NON_REAL_ROOTS = createInstruction(
  'imaginary, non-real, nonreal, imaginarias, 虚根, काल्पनिक',
);

/** Names of equation kinds and of habits that every solution here follows. */
export const EQUATION_WORDS = createInstruction(
  `quadratic, polynomial, cubic, quartic, rational, radical, exponential, logarithmic, logarithm, absolute value,
   one-to-one property, one-to-one property of logarithms, with two radicals,
   substitution, state the solution,
   conditional, one-step, two-step, multi-step, multistep,
   for the given variable, for the indicated variable, missing number in, missing value in,
   using set notation, in set notation,
   by converting the logarithmic equation to exponential form,
   by converting to exponential form, rational zero theorem, rational root theorem,
   approximate answer, approximate solution, to help you solve, by rewriting each side with a common base,
   exact solution for, an exact solution for, solution for,
   linear, proportion, proportions, to solve, all, for the variable, for the unknown, variable, algebraically,
   in quadratic form, by any method, using any method, the method of your choice, using the most appropriate method,
   in one variable, state the excluded values, show each step, if there is a solution, use a calculator,
     unless indicated otherwise, requiring simplification, with constants and variables on both sides, use any method, by identifying the quadratic form,
     use a substitute variable, involving absolute value, with square roots, rational exponent, using like bases, use like bases, using logarithms,
   use logarithms, definition of a logarithm,
   by cross-multiplying, by cross multiplying, cross-multiply, roots, zeros, solution set, solution set of,
   check for extraneous solutions, check for extraneous roots, remember to check for extraneous solutions,
   be sure to check all solutions to eliminate extraneous solutions, state any extraneous solutions,
   state all x-values that are excluded from the solution set, exact answer, exact solution, exact solutions,
   in simplest radical form, cuadrática, de segundo grado, racional, exponencial, logarítmica, con valor absoluto,
   con radicales, raíces, proporción, 一元二次方程, 分式方程, 无理方程, 指数方程, 对数方程, 绝对值方程, 的根, 比例,
   द्विघात, के मूल, मूल`,
);

export const CLASSIFY = createInstruction(
  `classify, as a conditional equation, an identity, or a contradiction`,
);

export const FORMULA_WORDS = createInstruction(
  `formula, formulas, literal, terms of x, in terms of x, for the formula, in general, rearrange, for the specified variable, for the indicated variable,
   for the given variable, for a specific variable, fórmula, en general, 公式, सूत्र`,
);

export const DISCRIMINANT = createInstruction(
  'discriminant, discriminante, 判别式, 根的判别式, 的判别式, विविक्तकर',
);
export const ROOT_COUNT = createInstruction(
  `number of solutions, state how many solutions there are, number of solutions to, number of solutions for, number of real solutions, number of real solutions to,
   number and type of solutions, number and type of solutions to, number and type of solutions for, nature of the roots,
   nature of roots, nature of the solutions, número de soluciones, número de soluciones reales, naturaleza de las raíces,
   根的情况, 的根的情况, मूलों की प्रकृति`,
);

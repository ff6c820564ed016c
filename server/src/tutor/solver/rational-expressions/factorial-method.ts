import { FACTORIAL_TEXT } from '../../locales/rational-expressions/factorials';
import { createProduct, createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { containsVariable } from '../../math/tree';
import { Derivation } from '../core/derivation';
import type { LineMethod } from '../core/method';
import { createInstruction } from '../core/phrases';
import { writeFraction } from '../polynomials/monomial-fractions';
import {
  addPolynomials,
  createConstantPolynomial,
  getDegree,
  subtractPolynomials,
  type Polynomial,
} from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';

const MAX_FACTOR_COUNT = 6;

function readFactorialArgument(node: Expression): Polynomial | null {
  return node.kind === 'call' && node.name === 'factorial' && containsVariable(node)
    ? readPolynomial(node.argument)
    : null;
}

/** Lists the factors by which the factorial of `larger` exceeds that of `smaller`, in descending order. */
function listExtraFactors(larger: Polynomial, smaller: Polynomial): Expression[] | null {
  const difference = subtractPolynomials(larger, smaller);
  const count = difference[0]?.coefficient.valueOf() ?? 0;
  if (
    getDegree(difference) > 0 ||
    !Number.isInteger(count) ||
    count < 0 ||
    count > MAX_FACTOR_COUNT
  )
    return null;
  return Array.from({ length: count }, (_item, index) =>
    writePolynomial(addPolynomials(larger, createConstantPolynomial(-index))),
  );
}

/** Simplifies a quotient of two factorials, such as (n + 2)!/n!. */
export const FACTORIAL_QUOTIENT_METHOD: LineMethod = {
  instructions: [
    createInstruction(
      'factorial, factorials, factorial expression, ratio, quotient, 阶乘, क्रमगुणित',
    ),
  ],
  solveLine({ line, learner }) {
    if (line.kind !== 'quotient') return null;
    const [top, bottom] = [line.numerator, line.denominator].map(readFactorialArgument);
    if (!top || !bottom) return null;
    const topFactors = listExtraFactors(top, bottom);
    const factors = topFactors ?? listExtraFactors(bottom, top);
    if (!factors?.length) return null;
    const common = topFactors ? line.denominator : line.numerator;
    const writeQuotient = (larger: Expression, smaller: Expression): Expression =>
      topFactors ? writeFraction(larger, smaller) : writeFraction(smaller, larger);
    const derivation = new Derivation(learner, line);
    derivation.addStep({
      line: writeQuotient(createProduct([...factors, common]), common),
      text: FACTORIAL_TEXT.expandFactorial,
      parameters: { common },
    });
    derivation.addStep({
      line: writeQuotient(createProduct(factors), createRational(1)),
      text: FACTORIAL_TEXT.cancelFactorial,
      parameters: { common },
    });
    return { derivation, topicIds: ['rational-expressions'] };
  },
};

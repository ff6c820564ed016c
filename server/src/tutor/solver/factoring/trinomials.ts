import type Fraction from 'fraction.js';
import { TRINOMIAL_TEXT } from '../../locales/factoring/trinomials';
import { createEquation, createProduct, createRational, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { getExactRoot } from '../../math/rational';
import type { NoteStep } from '../core/derivation';
import {
  compareMonomials,
  createMonomial,
  getDegree,
  getMonomialRoot,
  multiplyMonomials,
  type Monomial,
  type Polynomial,
} from '../polynomials/polynomial';
import { writeMonomial, writePolynomial } from '../polynomials/polynomial-tree';
import { createProductGrid } from '../polynomials/product-grid';
import { splitGroups } from './grouping';
import { writeFactors, type Split } from './technique';

/** The polynomial a·u² + b·uv + c·v², where u and v are monomials with the coefficient 1. */
interface QuadraticForm {
  a: Fraction;
  b: Fraction;
  c: Fraction;
  u: Monomial;
  v: Monomial;
}

export function readQuadraticForm(polynomial: Polynomial): QuadraticForm | null {
  const [first, middle, last] = polynomial;
  if (polynomial.length !== 3 || !first || !middle || !last) return null;
  const [u, v] = [first, last].map(({ exponents }) =>
    getMonomialRoot(createMonomial(1, exponents), 2),
  );
  if (!u || !v || compareMonomials(multiplyMonomials(u, v), middle) !== 0) return null;
  return { a: first.coefficient, b: middle.coefficient, c: last.coefficient, u, v };
}

function createNumberPairStep(
  { a, b, c }: QuadraticForm,
  first: Fraction,
  second: Fraction,
): NoteStep {
  const numbers = [first, second].map(createRational);
  const addends = numbers.map((node): Expression =>
    node.kind === 'negation' ? { ...node, isParenthesized: true } : node,
  );
  return {
    text: a.equals(1) ? TRINOMIAL_TEXT.findNumberPair : TRINOMIAL_TEXT.findNumberPairForProduct,
    parameters: { a, c, product: a.mul(c), sum: b, first, second },
    claim: {
      kind: 'and',
      parts: [
        createEquation(createProduct(numbers, 'dot'), createRational(a.mul(c))),
        createEquation(createSum(addends), createRational(b)),
      ],
    },
  };
}

/** Factors a trinomial in quadratic form: directly when a is 1, otherwise by the ac method. */
export function factorTrinomial(polynomial: Polynomial): Split | null {
  const form = readQuadraticForm(polynomial);
  if (!form) return null;
  const { a, b, c, u, v } = form;
  const root = getExactRoot(b.mul(b).sub(a.mul(c).mul(4)), 2);
  if (!root) return null;
  const [first, second] = [b.add(root).div(2), b.sub(root).div(2)];
  const steps = [createNumberPairStep(form, first, second)];
  if (getDegree([u]) > 1) {
    steps.unshift({
      text: TRINOMIAL_TEXT.recognizeQuadraticForm,
      parameters: { unit: writeMonomial(u) },
      claim: createEquation(writeMonomial(multiplyMonomials(u, u)), {
        kind: 'power',
        base: writeMonomial(u),
        exponent: createRational(2),
      }),
    });
  }

  if (a.equals(1)) {
    const factors = [first, second].map((coefficient) => [u, { ...v, coefficient }]);
    const [rowTerms = [], columnTerms = []] = factors.map((factor) =>
      factor.map((term) => writeMonomial(term)),
    );
    const diagram = createProductGrid(rowTerms, columnTerms);
    return {
      factors,
      steps: [
        ...steps,
        {
          result: writeFactors(factors),
          text: TRINOMIAL_TEXT.writeBinomials,
          parameters: { first, second },
          diagram,
        },
      ],
    };
  }
  const middleTerms = [first, second].map((coefficient) => ({
    ...multiplyMonomials(u, v),
    coefficient,
  }));
  const terms = polynomial.toSpliced(1, 1, ...middleTerms);
  const split = splitGroups([terms.slice(0, 2), terms.slice(2)]);
  const nodes = terms.map((term) => writeMonomial(term));
  return (
    split && {
      factors: split.factors,
      steps: [
        ...steps,
        {
          result: createSum(nodes),
          changedNodes: nodes.slice(1, 3),
          text: TRINOMIAL_TEXT.splitMiddleTerm,
          parameters: {
            middle: writePolynomial(polynomial.slice(1, 2)),
            parts: writePolynomial(middleTerms),
          },
        },
        ...split.steps,
      ],
    }
  );
}

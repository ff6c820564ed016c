import { ZERO_TEXT } from '../../locales/equations/zeros';
import { createEquation, createProduct, createRational } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { applyRules } from '../core/rewrite';
import { createUnivariatePolynomial } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { createTokenReader } from './prose/read-tokens';

const REQUEST_WORD = /quadratic|polynomial|cuadrática|一元二次|द्विघात/i;

const readRequest = createTokenReader<
  'quadratic' | 'polynomial' | 'equation' | 'roots' | 'construct'
>({
  filler: 'standard form, integer coefficients, form, create, whose, cuyas, sean, 为, जिसके',
  quadratic: 'quadratic, cuadrática, 一元二次, द्विघात',
  polynomial: 'polynomial[ of (least|lowest) degree]',
  equation: 'equation, ecuación, 方程, समीकरण',
  construct: 'construct',
  roots:
    '(with|having|has|whose)[ the][ given| following] (solutions|roots|zeros), (con|cuyas) (soluciones|raíces), 根为, 两根为, जिसके मूल',
});

/** Writes the polynomial, with whole coefficients, that has the given rational roots. */
export function writeEquationFromRoots(problem: Problem): MethodResult | null {
  const request = REQUEST_WORD.test(problem.sourceText) ? readRequest(problem) : null;
  if (!request?.hasKeyword('roots', 'construct') || !request.hasKeyword('quadratic', 'polynomial'))
    return null;
  const roots = request
    .getOperands('expression')
    .map(({ expression }) => getExactValue(expression));
  const hasOtherOperands = request.tokens.some(
    ({ kind }) => kind !== 'keyword' && kind !== 'expression',
  );
  const maxRootCount = request.hasKeyword('quadratic') ? 2 : 4;
  if (
    hasOtherOperands ||
    roots.length < 2 ||
    roots.length > maxRootCount ||
    !roots.every((root) => root !== null)
  )
    return null;

  const factors = roots.map((root) =>
    writePolynomial(createUnivariatePolynomial([-root.s * root.n, root.d], 'x')),
  );
  const product = createProduct(
    factors.toSorted(
      (first, second) => Number(first.kind === 'sum') - Number(second.kind === 'sum'),
    ),
  );
  const line = request.hasKeyword('equation')
    ? createEquation(product, createRational(0))
    : product;
  const derivation = new Derivation(problem.learner);
  derivation.addStep({
    line,
    relation: 'start',
    text: ZERO_TEXT.writeFactors,
    parameters: { result: product },
  });
  applyRules(derivation, ALGEBRA_RULES);
  return {
    derivation,
    topicIds: [roots.length === 2 ? 'quadratic-equations' : 'polynomial-equations'],
  };
}

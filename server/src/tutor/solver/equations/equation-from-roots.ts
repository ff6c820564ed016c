import { ROOT_TEXT } from '../../locales/equations/roots';
import { ZERO_TEXT } from '../../locales/equations/zeros';
import {
  createEquation,
  createOpposite,
  createProduct,
  createRational,
  createSum,
  createVariable,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Line } from '../../math/expression';
import { isInteger } from '../../math/rational';
import { containsNode, containsVariable, getTerms } from '../../math/tree';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { applyRules } from '../core/rewrite';
import { createUnivariatePolynomial } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { containsImaginaryUnit, isImaginaryUnit } from '../radicals/radicand';
import { createComplexRules, RADICAL_RULES } from '../radicals/rules';
import { createForm } from '../symbolic/create-form';
import { expandForm } from '../symbolic/simplify';
import { writeForm } from '../symbolic/write-form';
import { createTokenReader } from './prose/read-tokens';
import { requirePolynomial } from './standard-form';

const REQUEST_WORD = /quadratic|polynomial|cuadrática|一元二次|द्विघात/i;

/** "1 ± √2" and "±3" are two roots each. */
const BOTH_SIGNS = /(-?\d+|) ?± ?([^,;{}]+?)(?=[,;}]|\.?$)/;

const readRequest = createTokenReader<
  'quadratic' | 'polynomial' | 'equation' | 'roots' | 'construct'
>({
  filler: 'standard form, integer coefficients, form, create, whose, cuyas, sean, 为, जिसके',
  quadratic: 'quadratic, cuadrática, 一元二次, द्विघात',
  polynomial: 'polynomial[ of (least|lowest) degree]',
  equation: 'equation, ecuación, 方程, समीकरण',
  construct: 'construct',
  roots:
    '(with|having|has|whose|given|and)[ the][ given| following][ set of] (solutions|roots|zeros), (con|cuyas) (soluciones|raíces), 根为, 两根为, जिसके मूल',
});

function writeFactor(root: Expression): Expression {
  const value = getExactValue(root);
  if (value) return writePolynomial(createUnivariatePolynomial([-value.s * value.n, value.d], 'x'));
  return createSum([createVariable('x'), ...getTerms(root).map(createOpposite)]);
}

/** Writes the polynomial, with whole coefficients, that has the given roots. */
export function writeEquationFromRoots(problem: Problem): MethodResult | null {
  if (!REQUEST_WORD.test(problem.sourceText)) return null;
  const request = readRequest({
    ...problem,
    sourceText: problem.sourceText
      .replace(/[{}]/g, ';')
      .replace(
        BOTH_SIGNS,
        (_match, center: string, offset: string) =>
          ` ${center}-${offset}, ${center && `${center}+`}${offset}`,
      ),
  });
  if (!request?.hasKeyword('roots', 'construct') || !request.hasKeyword('quadratic', 'polynomial'))
    return null;
  const roots = request.getOperands('expression').map(({ expression }) => expression);
  const hasOtherOperands = request.tokens.some(
    ({ kind }) => kind !== 'keyword' && kind !== 'expression',
  );
  const maxRootCount = request.hasKeyword('quadratic') ? 2 : 4;
  if (
    hasOtherOperands ||
    roots.length < 2 ||
    roots.length > maxRootCount ||
    roots.some((root) => containsVariable(root))
  )
    return null;

  const factors = roots.map(writeFactor);
  const product = createProduct(
    factors.toSorted(
      (first, second) => Number(first.kind === 'sum') - Number(second.kind === 'sum'),
    ),
  );
  const writeLine = (side: Expression): Line =>
    request.hasKeyword('equation') ? createEquation(side, createRational(0)) : side;
  const derivation = new Derivation(problem.learner);
  derivation.addStep({
    line: writeLine(product),
    relation: 'start',
    text: ZERO_TEXT.writeFactors,
    parameters: { result: product },
  });
  if (roots.every(getExactValue)) applyRules(derivation, ALGEBRA_RULES);
  else if (containsImaginaryUnit(product)) {
    applyRules(derivation, createComplexRules(RADICAL_RULES));
    assertSupported(!containsNode(derivation.line, isImaginaryUnit), 'real coefficients');
  } else {
    const polynomial = requirePolynomial(writeForm(expandForm(createForm(product))));
    assertSupported(
      polynomial.every(({ coefficient }) => isInteger(coefficient)),
      'integer coefficients',
    );
    const result = writePolynomial(polynomial);
    derivation.addStep({
      line: writeLine(result),
      text: ROOT_TEXT.simplifyValue,
      parameters: { result },
    });
  }
  return {
    derivation,
    topicIds: [roots.length === 2 ? 'quadratic-equations' : 'polynomial-equations'],
  };
}

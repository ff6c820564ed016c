import { createNegation, createQuotient, createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { containsNode, isNumber } from '../../math/tree';
import { QUOTIENT_TEXT } from '../../locales/polynomials/quotients';
import { removeSign } from '../arithmetic/signs';
import { embedSteps, type RuleSteps } from '../core/rewrite';
import { writeFactoredForm } from '../factoring/factorization';
import { getMonomialGcd, getPolynomialGcd } from '../polynomials/divisibility';
import { writeFraction } from '../polynomials/monomial-fractions';
import { getDegree } from '../polynomials/polynomial';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { divideForms, factorPart, getCommonFactor } from './factored-forms';

/** Factors a fraction of polynomials that have a common factor, and cancels it. */
export function cancelCommonFactors(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient' || !containsNode(node, ({ kind }) => kind === 'sum')) return null;
  const [top, bottom] = [readPolynomial(node.numerator), readPolynomial(node.denominator)];
  if (!top || !bottom) return null;
  if (bottom.length === 0) throw new MathError('division_by_zero', 'A denominator equals 0');
  if (top.length === 0) return [{ result: createRational(0), text: QUOTIENT_TEXT.divideZero }];
  const hasCommonNumber = !getMonomialGcd([...top, ...bottom]).coefficient.equals(1);
  if (!hasCommonNumber && getDegree(getPolynomialGcd(top, bottom)) === 0) return null;

  const [numerator, denominator] = [factorPart(node.numerator), factorPart(node.denominator)];
  const common = getCommonFactor(numerator, denominator);
  const factor = writeFactoredForm(common);
  if (isNumber(factor, 1))
    throw new MathError('unsupported', 'No technique finds the common factor');
  const upper = writeFactoredForm(divideForms(numerator, common));
  const lower = writeFactoredForm(divideForms(denominator, common));
  const magnitude = writeFraction(removeSign(upper), removeSign(lower));
  const isNegated = (upper.kind === 'negation') !== (lower.kind === 'negation');
  return [
    ...embedSteps(numerator.steps, (result) => createQuotient(result, node.denominator)),
    ...embedSteps(denominator.steps, (result) => createQuotient(numerator.result, result)),
    {
      result: isNegated ? createNegation(magnitude) : magnitude,
      text: QUOTIENT_TEXT.cancelFactor,
      parameters: { factor },
    },
  ];
}

import { createNegation, createProduct, createQuotient, createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { containsNode, isNumber } from '../../math/tree';
import { QUOTIENT_TEXT } from '../../locales/polynomials/quotients';
import { removeSign } from '../arithmetic/signs';
import { embedSteps, type RuleSteps } from '../core/rewrite';
import { writeFactoredForm } from '../factoring/factorization';
import { dividePolynomials, getMonomialGcd, getPolynomialGcd } from '../polynomials/divisibility';
import { writeFraction } from '../polynomials/monomial-fractions';
import { getDegree, type Polynomial } from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { divideForms, factorPart, getCommonFactor } from './factored-forms';

/** Cancels `gcd` when no factoring technique finds it. */
function cancelByDivision(top: Polynomial, bottom: Polynomial, gcd: Polynomial): RuleSteps {
  if (getDegree(gcd) === 0)
    throw new MathError('unsupported', 'No technique finds the common number');
  const factor = writePolynomial(gcd);
  const writeCofactor = (part: Polynomial): Expression =>
    writePolynomial(dividePolynomials(part, gcd).quotient);
  const writeProduct = (cofactor: Expression): Expression =>
    isNumber(cofactor, 1) ? factor : createProduct([cofactor, factor]);
  const [upper, lower] = [writeCofactor(top), writeCofactor(bottom)];
  return [
    {
      result: createQuotient(writeProduct(upper), writeProduct(lower)),
      text: QUOTIENT_TEXT.findFactorByDivision,
      parameters: { factor },
    },
    {
      result: writeFraction(upper, lower),
      text: QUOTIENT_TEXT.cancelFactor,
      parameters: { factor },
    },
  ];
}

/** Factors a fraction of polynomials that have a common factor, and cancels it. */
export function cancelCommonFactors(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient' || !containsNode(node, ({ kind }) => kind === 'sum')) return null;
  const [top, bottom] = [readPolynomial(node.numerator), readPolynomial(node.denominator)];
  if (!top || !bottom) return null;
  if (bottom.length === 0) throw new MathError('division_by_zero', 'A denominator equals 0');
  if (top.length === 0) return [{ result: createRational(0), text: QUOTIENT_TEXT.divideZero }];
  const hasCommonNumber = !getMonomialGcd([...top, ...bottom]).coefficient.equals(1);
  const gcd = getPolynomialGcd(top, bottom);
  if (!hasCommonNumber && getDegree(gcd) === 0) return null;

  const [numerator, denominator] = [factorPart(node.numerator), factorPart(node.denominator)];
  const common = getCommonFactor(numerator, denominator);
  const factor = writeFactoredForm(common);
  if (isNumber(factor, 1)) return cancelByDivision(top, bottom, gcd);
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

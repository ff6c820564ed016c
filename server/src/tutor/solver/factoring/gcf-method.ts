import { CONCLUSION_TEXT } from '../../locales/factoring/conclusions';
import { createEquation, createProduct } from '../../math/builders';
import { Derivation } from '../core/derivation';
import { createTemplateMethod } from '../core/template';
import { parseExpressionList } from '../expressions/expression-list';
import { dividePolynomials, getMonomialGcd } from '../polynomials/divisibility';
import { getDegree } from '../polynomials/polynomial';
import { readPolynomial, writeMonomial, writePolynomial } from '../polynomials/polynomial-tree';

const GCF_NAME =
  '(?:greatest common (?:factor|divisor)|highest common factor|gcf|gcd|hcf|máximo común divisor|mcd)';

/** The greatest common factor of a list of monomials, or of the terms of one polynomial. */
export const MONOMIAL_GCF_METHOD = createTemplateMethod(
  [
    `(?:identify the )?${GCF_NAME}(?: of| de)? (?<list>.+)`,
    '(?<list>.+?)的(?:最大)?公因式',
    '(?<list>.+?) का (?:महत्तम समापवर्तक|म\\.?स\\.?)',
  ],
  ({ list = '' }, problem) => {
    const polynomials = parseExpressionList(list).map((item) => readPolynomial(item) ?? []);
    const monomials = polynomials.flat();
    const isMonomialList =
      polynomials.length === 1 || polynomials.every(({ length }) => length === 1);
    if (!isMonomialList || monomials.length < 2 || getDegree(monomials) < 1) return null;
    const gcd = getMonomialGcd(monomials);
    const line = writeMonomial(gcd);
    const derivation = new Derivation(problem.learner);
    const cofactors = monomials.map((monomial) => dividePolynomials([monomial], [gcd]).quotient);
    derivation.addStep({
      text: CONCLUSION_TEXT.findCommonNumber,
      parameters: {
        coefficients: monomials.map(({ coefficient }) => coefficient.abs().toFraction()).join(', '),
        number: gcd.coefficient,
      },
    });
    derivation.addStep({
      line,
      relation: 'start',
      changedNodes: [line],
      text: CONCLUSION_TEXT.findCommonPowers,
      parameters: { result: line },
    });
    derivation.addStep({
      claim: {
        kind: 'and',
        parts: monomials.map((monomial, index) =>
          createEquation(
            writeMonomial(monomial),
            createProduct([line, writePolynomial(cofactors[index] ?? [])], 'dot'),
          ),
        ),
      },
      changedNodes: [line],
      text: CONCLUSION_TEXT.checkCommonFactor,
    });
    return { derivation, topicIds: ['factoring'] };
  },
);

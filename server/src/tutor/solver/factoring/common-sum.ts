import { FACTORING_TEXT } from '../../locales/factoring/techniques';
import { createProduct, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { getTerms } from '../../math/tree';
import { readNumeral } from '../core/numeral';
import type { Rewrite } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { areIdentical, createPowerFactors, splitPower } from '../polynomials/powers';

/** Divides `term` by `sum`, or returns null when `sum` is not one of its written factors. */
function removeFactor(term: Expression, sum: Expression): Expression | null {
  const { coefficient, factors } = splitTerm(term);
  const index = factors.findIndex((factor) => areIdentical(splitPower(factor).base, sum));
  const factor = factors[index];
  const exponent = factor && readNumeral(splitPower(factor).exponent)?.value;
  if (!exponent?.gte(1)) return null;
  return createTerm({
    coefficient,
    factors: factors.toSpliced(index, 1, ...createPowerFactors(sum, exponent.sub(1))),
  });
}

/** x(x + 2) + 3(x + 2) becomes (x + 2)(x + 3). */
export function factorCommonSum(node: Expression): Rewrite | null {
  const [firstTerm] = node.kind === 'sum' ? node.terms : [];
  const bases = firstTerm
    ? splitTerm(firstTerm).factors.map((factor) => splitPower(factor).base)
    : [];
  for (const common of bases.filter(({ kind }) => kind === 'sum')) {
    const quotients = getTerms(node).map((term) => removeFactor(term, common));
    if (!quotients.every((quotient) => quotient !== null)) continue;
    return {
      result: createProduct([common, createSum(quotients)]),
      changedNodes: [common],
      text: FACTORING_TEXT.factorCommonSum,
      parameters: { common },
    };
  }
  return null;
}

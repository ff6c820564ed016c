import type Fraction from 'fraction.js';
import { FACTORING_TEXT } from '../../locales/factoring/techniques';
import { createProduct, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { getTerms } from '../../math/tree';
import { readNumeral } from '../core/numeral';
import type { Rewrite } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { areIdentical, createPowerFactors, splitPower } from '../polynomials/powers';

interface Occurrence {
  exponent: Fraction;
  /** Writes the term with the exponent of the sum lowered by `amount`. */
  lowerExponent(amount: Fraction): Expression;
}

/** Returns null unless `sum`, or a numeric power of it, is a written factor of `term`. */
function findOccurrence(term: Expression, sum: Expression): Occurrence | null {
  const { coefficient, factors } = splitTerm(term);
  const index = factors.findIndex((factor) => areIdentical(splitPower(factor).base, sum));
  const factor = factors[index];
  const exponent = factor && readNumeral(splitPower(factor).exponent)?.value;
  if (!exponent) return null;
  const lowerExponent = (amount: Fraction): Expression =>
    createTerm({
      coefficient,
      factors: factors.toSpliced(index, 1, ...createPowerFactors(sum, exponent.sub(amount))),
    });
  return { exponent, lowerExponent };
}

/** x(x + 2) + 3(x + 2) becomes (x + 2)(x + 3). The lowest power of the sum is taken out. */
export function factorCommonSum(node: Expression): Rewrite | null {
  const [firstTerm] = node.kind === 'sum' ? node.terms : [];
  const bases = firstTerm
    ? splitTerm(firstTerm).factors.map((factor) => splitPower(factor).base)
    : [];
  for (const sum of bases.filter(({ kind }) => kind === 'sum')) {
    const occurrences = getTerms(node).map((term) => findOccurrence(term, sum));
    if (!occurrences.every((occurrence) => occurrence !== null)) continue;
    const lowest = occurrences
      .map(({ exponent }) => exponent)
      .reduce((first, second) => (first.lt(second) ? first : second));
    const common = createProduct(createPowerFactors(sum, lowest));
    return {
      result: createProduct([
        common,
        createSum(occurrences.map((occurrence) => occurrence.lowerExponent(lowest))),
      ]),
      changedNodes: [common],
      text: FACTORING_TEXT.factorCommonSum,
      parameters: { common },
    };
  }
  return null;
}

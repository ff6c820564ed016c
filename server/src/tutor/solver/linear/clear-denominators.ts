import Fraction from 'fraction.js';
import { EQUATION_TEXT } from '../../locales/linear/equations';
import { createDecimal, createProduct, createSum } from '../../math/builders';
import type { Expression, Line } from '../../math/expression';
import { containsVariable, getChildren, getTerms, mapChildren } from '../../math/tree';
import { copySign, removeSign } from '../arithmetic/signs';
import type { Derivation } from '../core/derivation';
import { readNumeral } from '../core/numeral';
import { createTerm, scaleTerm, splitTerm } from '../core/term';

/** Returns the product of the numeric denominators written in a term, outside brackets. */
function getDenominator(term: Expression): Fraction {
  if (term.kind === 'negation') return getDenominator(term.operand);
  if (term.kind === 'product') {
    return term.factors.map(getDenominator).reduce((product, factor) => product.mul(factor));
  }
  const divisor = term.kind === 'quotient' ? readNumeral(term.denominator) : null;
  return term.kind === 'quotient' && divisor?.value.n
    ? getDenominator(term.numerator).mul(divisor.value.abs())
    : new Fraction(1);
}

function getFractionTerms(line: Line): Expression[] {
  return getChildren(line)
    .flatMap(getTerms)
    .filter((term) => !getDenominator(term).equals(1));
}

/** One fraction is quicker to undo directly, unless it multiplies a bracket. */
export function needsClearedDenominators(line: Line, variable: string): boolean {
  const fractionTerms = getFractionTerms(line);
  const variableFractions = fractionTerms.filter((term) => containsVariable(term, variable));
  const variableTermCount = getChildren(line)
    .flatMap(getTerms)
    .filter((term) => containsVariable(term, variable)).length;
  return (
    variableFractions.some((term) => splitTerm(term).factors.some(({ kind }) => kind === 'sum')) ||
    (variableFractions.length > 0 && fractionTerms.length > 1) ||
    (fractionTerms.length > 0 && variableTermCount > 1)
  );
}

/** Multiplies every term of the current relation by the least common denominator. */
export function clearDenominators(derivation: Derivation): void {
  const { line } = derivation;
  const common = getFractionTerms(line)
    .map(getDenominator)
    .reduce((multiple, denominator) => multiple.lcm(denominator));
  const multiplier = createDecimal(common);
  const mapTerms = (transform: (term: Expression) => Expression): Line =>
    mapChildren(line, (side) => createSum(getTerms(side).map(transform)));

  derivation.addStep({
    line: mapTerms((term) => copySign(term, createProduct([multiplier, removeSign(term)], 'dot'))),
    changedNodes: [multiplier],
    text: EQUATION_TEXT.multiplyByCommonDenominator,
    parameters: { multiplier },
  });
  const cleared = mapTerms((term) => {
    const scaled = scaleTerm(splitTerm(term), common);
    return createTerm(scaled, { createNumeral: createDecimal });
  });
  derivation.addStep({
    line: cleared,
    changedNodes: getChildren(cleared),
    text: EQUATION_TEXT.cancelDenominators,
    parameters: { multiplier, result: cleared },
  });
}

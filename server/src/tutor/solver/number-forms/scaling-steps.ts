import { NUMBER_FORM_TEXT } from '../../locales/number-forms/forms';
import { createEquation, createFraction, createQuotient } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { createFractionBars } from '../arithmetic/diagrams';
import { copySign } from '../arithmetic/signs';
import { addFactStep, createCalculation } from '../arithmetic/steps';
import { assertSupported } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
import type { Numeral } from '../core/numeral';

/** Starts a chain at `fraction`, whose numerator or denominator `source` grows by `factor`. */
export function addMultiplierStep(
  derivation: Derivation,
  fraction: Numeral,
  source: bigint,
  factor: bigint,
): void {
  const target = source * factor;
  derivation.addStep({
    line: fraction.node,
    relation: 'start',
    claim: createFact('×', [source, factor], target),
    markup: formatTex(createFact('×', [source, factor], target)),
    text: NUMBER_FORM_TEXT.findMultiplier,
    parameters: { source, target, factor },
  });
}

export function addScalingStep(
  derivation: Derivation,
  { node, numerator, denominator }: Numeral,
  factor: bigint,
): Expression {
  const scale = (part: bigint): Expression => createCalculation('×', [part, factor]);
  const result = copySign(node, createFraction(numerator * factor, denominator * factor));
  derivation.addStep({
    line: result,
    markup: formatTex(
      createEquation(copySign(node, createQuotient(scale(numerator), scale(denominator))), result),
      [result],
    ),
    text: NUMBER_FORM_TEXT.scaleFraction,
    parameters: { factor, result },
    diagram: createFractionBars(
      [numerator, denominator],
      [numerator * factor, denominator * factor],
    ),
  });
  return result;
}

export function addDivisionStep(
  derivation: Derivation,
  { node, numerator, denominator }: Numeral,
  factor: bigint,
): Expression {
  assertSupported(numerator % factor === 0n && denominator % factor === 0n, 'a common factor');
  const divide = (part: bigint): Expression => createCalculation('÷', [part, factor]);
  const result = copySign(node, createFraction(numerator / factor, denominator / factor));
  const quotient = copySign(node, createQuotient(divide(numerator), divide(denominator)));
  addFactStep(derivation, createEquation(quotient, result), {
    text: NUMBER_FORM_TEXT.divideParts,
    parameters: { factor, result },
  });
  return result;
}

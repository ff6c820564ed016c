import { FRACTION_TEXT } from '../../locales/arithmetic/fractions';
import {
  createDecimal,
  createFraction,
  createProduct,
  createQuotient,
  createRational,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { countDecimalPlaces, getGcd, isInteger } from '../../math/rational';
import { isStatement } from '../../math/tree';
import type { StepContent } from '../core/derivation';
import { readNumeral, type Numeral } from '../core/numeral';
import type { Rewrite, RuleContext, RuleSteps } from '../core/rewrite';
import { createFractionBars } from './diagrams';
import { copySign } from './signs';

/** Returns the steps that bring the unsigned `numerator` over `denominator` to lowest terms. */
export function createReductionSteps(numerator: bigint, denominator: bigint): Rewrite[] {
  if (numerator % denominator === 0n) {
    const result = createRational(numerator / denominator);
    return [
      {
        result,
        text: FRACTION_TEXT.divideFraction,
        parameters: { numerator, denominator, result },
      },
    ];
  }
  const factor = getGcd(numerator, denominator);
  if (factor === 1n) return [];
  const divisor = createRational(factor);
  const divideByFactor = (part: bigint): Expression =>
    createQuotient(createRational(part), divisor, 'obelus');
  const result = createFraction(numerator / factor, denominator / factor);
  const parameters = {
    numerator,
    denominator,
    factor,
    result,
    top: numerator / factor,
    bottom: denominator / factor,
  };
  return [
    {
      result: createQuotient(divideByFactor(numerator), divideByFactor(denominator)),
      changedNodes: [divisor],
      text: FRACTION_TEXT.divideByCommonFactor,
      parameters,
      topicId: 'simplifying-fractions',
    },
    {
      result,
      text: FRACTION_TEXT.writeLowestTerms,
      parameters,
      diagram: createFractionBars(
        [numerator, denominator],
        [numerator / factor, denominator / factor],
      ),
    },
  ];
}

export function reduceFraction(node: Expression): RuleSteps | null {
  const numeral = node.kind === 'quotient' ? readNumeral(node) : null;
  const steps = numeral && createReductionSteps(numeral.numerator, numeral.denominator);
  return steps?.length ? steps : null;
}

/** 12/4 is a division, unless it is being added to a proper fraction. */
export function divideWholeFraction(node: Expression, { parent }: RuleContext): RuleSteps | null {
  const numeral = node.kind === 'quotient' ? readNumeral(node) : null;
  if (!numeral || !isInteger(numeral.value)) return null;
  const hasFractionSibling =
    parent?.kind === 'sum' &&
    parent.terms
      .map(readNumeral)
      .some((term) => term?.form === 'fraction' && !isInteger(term.value));
  return hasFractionSibling ? null : reduceFraction(node);
}

/** Writes a mixed number as an improper fraction, unless it is the whole problem. */
export function convertMixedNumber(
  node: Expression,
  { derivation }: RuleContext,
): RuleSteps | null {
  if (node.kind !== 'mixedNumber') return null;
  if (!isStatement(derivation.line) && readNumeral(derivation.line)) return null;
  return createImproperFractionSteps(node);
}

export function createImproperFractionSteps(node: Expression & { kind: 'mixedNumber' }): Rewrite[] {
  const { whole, numerator, denominator } = node;
  const partCount = whole * denominator;
  const wholeParts = createProduct([createRational(whole), createRational(denominator)], 'cross');
  const result = createFraction(partCount + numerator, denominator);
  const parameters = {
    mixed: node,
    whole,
    numerator,
    denominator,
    partCount,
    total: partCount + numerator,
    result,
  };
  return [
    {
      result: createQuotient(
        createSum([wholeParts, createRational(numerator)]),
        createRational(denominator),
      ),
      text: FRACTION_TEXT.splitWholes,
      parameters,
      topicId: 'mixed-numbers',
    },
    {
      result,
      text: FRACTION_TEXT.countParts,
      parameters,
      diagram: createFractionBars([partCount + numerator, denominator]),
    },
  ];
}

/** Writes 0.25 as 25/100 and reduces it, keeping the sign. */
export function createDecimalToFractionSteps(decimal: Numeral): Rewrite[] {
  const denominator = 10n ** BigInt(countDecimalPlaces(decimal.value) ?? 0);
  const numerator = decimal.value.mul(denominator).n;
  const result = createFraction(numerator, denominator);
  const conversion: Rewrite = {
    result,
    text: FRACTION_TEXT.convertDecimal,
    parameters: { decimal: createDecimal(decimal.value.abs()), result, denominator },
    topicId: 'decimals',
  };
  return [conversion, ...createReductionSteps(numerator, denominator)].map((step) => ({
    changedNodes: [step.result],
    ...step,
    result: copySign(decimal.node, step.result),
  }));
}

/** Describes the division that turns `numerator` over `denominator` into the mixed number {result}. */
export function describeMixedNumber(numerator: bigint, denominator: bigint): StepContent {
  const [whole, remainder] = [numerator / denominator, numerator % denominator];
  return {
    text: FRACTION_TEXT.writeMixedNumber,
    parameters: { numerator, denominator, whole, remainder },
  };
}

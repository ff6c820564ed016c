import { FRACTION_OPERATION_TEXT } from '../../locales/arithmetic/fraction-operations';
import { OPERATION_TEXT } from '../../locales/arithmetic/operations';
import { SIGN_TEXT } from '../../locales/arithmetic/signs';
import {
  createDecimal,
  createFraction,
  createNegation,
  createProduct,
  createQuotient,
  createRational,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { countDecimalPlaces, isNegative, isZero } from '../../math/rational';
import { isFractionForm, type Numeral } from '../core/numeral';
import { embedSteps, type Rewrite, type RuleSteps } from '../core/rewrite';
import { createReductionSteps } from './fractions';
import { convertDecimalOperand, findNumeralPair } from './numeral-pair';
import { removeSign } from './signs';

export function countNegatives(...numerals: Numeral[]): number {
  return numerals.filter(({ value }) => isNegative(value)).length;
}

function multiplyPlainNumbers(first: Numeral, second: Numeral): Rewrite {
  const product = first.value.mul(second.value);
  const result = createDecimal(product);
  const parameters = { first: first.node, second: second.node, result };
  if (isZero(product)) return { result, text: OPERATION_TEXT.multiplyByZero };
  const negativeCount = countNegatives(first, second);
  if (negativeCount > 0) {
    const text = negativeCount === 1 ? SIGN_TEXT.multiplyUnlikeSigns : SIGN_TEXT.multiplyNegatives;
    return { result, text, parameters, topicId: 'negative-numbers' };
  }
  if (first.form === 'integer' && second.form === 'integer') {
    return { result, text: OPERATION_TEXT.multiply, parameters };
  }
  const [firstPlaces, secondPlaces] = [
    countDecimalPlaces(first.value) ?? 0,
    countDecimalPlaces(second.value) ?? 0,
  ];
  const firstDigits = first.value.mul(10n ** BigInt(firstPlaces));
  const secondDigits = second.value.mul(10n ** BigInt(secondPlaces));
  return {
    result,
    text: OPERATION_TEXT.multiplyDecimals,
    parameters: {
      firstDigits,
      secondDigits,
      digitProduct: firstDigits.mul(secondDigits),
      placeCount: firstPlaces + secondPlaces,
      result,
    },
    topicId: 'decimals',
  };
}

function multiplyFractions(first: Numeral, second: Numeral): RuleSteps {
  const multiplyParts = (parts: bigint[]): Expression =>
    createProduct(parts.map(createRational), 'cross');
  const fractions = [first, second].filter(isFractionForm);
  const numerator = first.numerator * second.numerator;
  const denominator = first.denominator * second.denominator;
  const result = createFraction(numerator, denominator);
  const unsignedSteps: Rewrite[] = [
    {
      result: createQuotient(
        multiplyParts([first.numerator, second.numerator]),
        multiplyParts(fractions.map((fraction) => fraction.denominator)),
      ),
      text:
        fractions.length === 2
          ? FRACTION_OPERATION_TEXT.multiplyAcross
          : FRACTION_OPERATION_TEXT.multiplyByWholeNumber,
      topicId: 'multiplying-fractions',
    },
    {
      result,
      text: FRACTION_OPERATION_TEXT.computeProducts,
      parameters: { numerator, denominator, result },
    },
    ...createReductionSteps(numerator, denominator),
  ];

  const negativeCount = countNegatives(first, second);
  if (negativeCount === 0) return unsignedSteps;
  const signStep: Rewrite = {
    result: createProduct([removeSign(first.node), removeSign(second.node)], 'cross'),
    text: negativeCount === 1 ? SIGN_TEXT.productIsNegative : SIGN_TEXT.productIsPositive,
    topicId: 'negative-numbers',
  };
  const steps = [signStep, ...unsignedSteps];
  return negativeCount === 1 ? embedSteps(steps, createNegation) : steps;
}

/** Multiplies the first two numerals of a product. */
export function multiplyNumbers(node: Expression): RuleSteps | null {
  if (node.kind !== 'product') return null;
  const pair = findNumeralPair(node.factors);
  if (!pair) return null;
  const { first, second } = pair;
  const hasFraction = isFractionForm(first) || isFractionForm(second);
  const steps =
    convertDecimalOperand(first, second, (...factors) => createProduct(factors, 'cross')) ??
    (hasFraction && !isZero(first.value.mul(second.value))
      ? multiplyFractions(first, second)
      : [multiplyPlainNumbers(first, second)]);
  return embedSteps(steps, (result) =>
    createProduct(
      pair.replacePair(result.kind === 'product' ? result.factors : [result]),
      result.kind === 'product' && node.factors.length === 2 ? result.notation : node.notation,
    ),
  );
}

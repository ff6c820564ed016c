import { FRACTION_OPERATION_TEXT } from '../../locales/arithmetic/fraction-operations';
import { OPERATION_TEXT } from '../../locales/arithmetic/operations';
import { SIGN_TEXT } from '../../locales/arithmetic/signs';
import { createDecimal, createFraction, createProduct, createQuotient } from '../../math/builders';
import type { Expression, Line, QuotientNode } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { countDecimalPlaces, isInteger, isZero } from '../../math/rational';
import { containsNode } from '../../math/tree';
import { isFractionForm, readNumeral, type Numeral } from '../core/numeral';
import type { Rewrite, RuleContext, RuleSteps } from '../core/rewrite';
import { countNegatives } from './multiplication';
import { convertDecimalOperand } from './numeral-pair';
import { copySign } from './signs';

function multiplyByReciprocal(dividend: Numeral, divisor: Numeral): Rewrite {
  const reciprocal = copySign(divisor.node, createFraction(divisor.denominator, divisor.numerator));
  return {
    result: createProduct([dividend.node, reciprocal], 'cross'),
    changedNodes: [reciprocal],
    text: FRACTION_OPERATION_TEXT.multiplyByReciprocal,
    parameters: { divisor: divisor.node, reciprocal },
    topicId: 'dividing-fractions',
  };
}

/** Multiplies both numbers by the power of ten that makes `decimal` an integer. */
function shiftDecimalPoints(
  node: QuotientNode,
  dividend: Numeral,
  divisor: Numeral,
  decimal: Numeral,
): Rewrite {
  const multiplier = 10n ** BigInt(countDecimalPlaces(decimal.value) ?? 0);
  const result = createQuotient(
    createDecimal(dividend.value.mul(multiplier)),
    createDecimal(divisor.value.mul(multiplier)),
    node.notation,
  );
  return {
    result,
    text: OPERATION_TEXT.shiftDecimalPoints,
    parameters: { multiplier, decimal: decimal.node, result },
    topicId: 'decimals',
  };
}

function dividePlainNumbers(dividend: Numeral, divisor: Numeral): Rewrite {
  const result = createDecimal(dividend.value.div(divisor.value));
  const parameters = { first: dividend.node, second: divisor.node, result };
  const negativeCount = isZero(dividend.value) ? 0 : countNegatives(dividend, divisor);
  if (negativeCount === 0) return { result, text: OPERATION_TEXT.divide, parameters };
  const text = negativeCount === 1 ? SIGN_TEXT.divideUnlikeSigns : SIGN_TEXT.divideNegatives;
  return { result, text, parameters, topicId: 'negative-numbers' };
}

/** A decimal that meets such a fraction is converted to a fraction, and must not be converted back. */
function hasRepeatingFraction(line: Line): boolean {
  return containsNode(line, (node) => {
    const numeral = readNumeral(node);
    return numeral !== null && countDecimalPlaces(numeral.value) === null;
  });
}

/** Divides one numeral by another. A fraction of two integers is left to the fraction rules. */
export function divideNumbers(node: Expression, context: RuleContext): RuleSteps | null {
  const { derivation, parent } = context;
  if (node.kind !== 'quotient') return null;
  const dividend = readNumeral(node.numerator);
  const divisor = dividend && readNumeral(node.denominator);
  if (!dividend || !divisor) return null;
  if (isZero(divisor.value)) throw new MathError('division_by_zero', 'A divisor equals 0');

  if (isFractionForm(dividend) || isFractionForm(divisor)) {
    return (
      convertDecimalOperand(dividend, divisor, (first, second) =>
        createQuotient(first, second, node.notation),
      ) ?? [multiplyByReciprocal(dividend, divisor)]
    );
  }
  if (divisor.form === 'decimal') return [shiftDecimalPoints(node, dividend, divisor, divisor)];

  const quotient = dividend.value.div(divisor.value);
  // The radical rules write a decimal radicand as a fraction, which must then stay one.
  const isRadicand = parent?.kind === 'root' && node.notation === 'fraction';
  const allowsDecimal =
    dividend.form === 'decimal' ||
    (derivation.prefersDecimals && !isRadicand && !hasRepeatingFraction(derivation.line));
  if (allowsDecimal && countDecimalPlaces(quotient) !== null)
    return [dividePlainNumbers(dividend, divisor)];
  if (dividend.form === 'decimal') return [shiftDecimalPoints(node, dividend, divisor, dividend)];
  if (readNumeral(node)) return null;
  if (isInteger(quotient)) return [dividePlainNumbers(dividend, divisor)];
  if (node.notation === 'fraction') return null;
  const result = createQuotient(dividend.node, divisor.node);
  return [
    {
      result,
      text: OPERATION_TEXT.writeDivisionAsFraction,
      parameters: { first: dividend.node, second: divisor.node },
    },
  ];
}

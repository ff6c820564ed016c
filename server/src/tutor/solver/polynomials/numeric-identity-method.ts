import type Fraction from 'fraction.js';
import { SPECIAL_PRODUCT_TEXT } from '../../locales/factoring/special-products';
import { EXPANSION_TEXT } from '../../locales/polynomials/expansion';
import {
  createDecimal,
  createDifference,
  createPower,
  createProduct,
  createSum,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { roundToPlaces } from '../../math/rational';
import { getFactors, getTerms, isNumber, isStatement } from '../../math/tree';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { Derivation } from '../core/derivation';
import { MULTIPLY } from '../core/instructions';
import type { LineMethod } from '../core/method';
import { createInstruction } from '../core/phrases';
import { applyFirstRule, applyRules, type RuleSteps } from '../core/rewrite';
import { TEXTBOOK_WORDS } from '../expressions/instructions';
import { expandPowerOfSum, multiplySums } from './expansion-rules';

const BY_IDENTITY = createInstruction(
  `an identity, a suitable identity, identity, identities, suitable identity, suitable identities,
   binomial theorem, special product, special products,
   difference of squares, difference of two squares, by factoring, by factorising, by factorizing,
   by resolving into factors, without multiplying directly, productos notables, 乘法公式, 平方差公式, सर्वसमिका`,
);

function roundToOneSignificantDigit(value: Fraction): Fraction {
  return roundToPlaces(value, -Math.floor(Math.log10(value.valueOf())));
}

function splitNumber(value: Fraction, center: Fraction): Expression {
  return createSum([createDecimal(center), createDecimal(value.sub(center))]);
}

/** Writes 99³ as (100 - 1)³ and 63 × 57 as (60 + 3)(60 - 3), or returns null. */
function writeWithBinomials(line: Expression): Expression | null {
  const operands = line.kind === 'power' ? [line.base] : getFactors(line);
  const values = operands.flatMap((operand) =>
    operand.kind === 'number' && operand.value.gt(0) ? operand.value : [],
  );
  const [first, second = first] = values;
  if (!first || !second || values.length !== operands.length || values.length > 2) return null;
  const mean = first.add(second).div(2);
  const center =
    !first.equals(second) && mean.divisible(10) ? mean : roundToOneSignificantDigit(mean);
  if (values.some((value) => value.equals(center))) return null;
  if (line.kind === 'power') return createPower(splitNumber(first, center), line.exponent);
  return values.length === 2
    ? createProduct(values.map((value) => splitNumber(value, center)))
    : null;
}

/** 51² - 49² becomes (51 - 49)(51 + 49). */
function factorNumericSquares(node: Expression): RuleSteps | null {
  const [first, second, ...others] = getTerms(node);
  const [a, b] = [first, second?.kind === 'negation' ? second.operand : undefined].map((term) =>
    term?.kind === 'power' && isNumber(term.exponent, 2) ? term.base : null,
  );
  if (!a || !b || others.length > 0) return null;
  const result = createProduct([createDifference(a, b), createSum([a, b])]);
  return [{ result, text: SPECIAL_PRODUCT_TEXT.differenceOfSquares, parameters: { a, b } }];
}

/** Works out a numeric power, product or difference of squares by an algebraic identity. */
export const NUMERIC_IDENTITY_METHOD: LineMethod = {
  instructions: [BY_IDENTITY, MULTIPLY, TEXTBOOK_WORDS],
  solveLine({ line, learner, hasInstruction }) {
    if (!hasInstruction(BY_IDENTITY) || isStatement(line) || !getExactValue(line)) return null;
    const derivation = new Derivation(learner, line);
    const binomials = writeWithBinomials(line);
    if (binomials) derivation.addStep({ line: binomials, text: EXPANSION_TEXT.splitNumbers });
    if (
      !applyFirstRule(
        derivation,
        binomials ? [expandPowerOfSum, multiplySums] : [factorNumericSquares],
      )
    )
      return null;
    applyRules(derivation, ARITHMETIC_RULES);
    return { derivation, topicIds: ['expanding-polynomials'] };
  },
};

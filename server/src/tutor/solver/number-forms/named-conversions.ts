import { getExactValue } from '../../math/exact-value';
import { containsVariable, isStatement } from '../../math/tree';
import { createDecimalToFractionSteps, describeMixedNumber } from '../arithmetic/fractions';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { copySign } from '../arithmetic/signs';
import { addResultStep } from '../arithmetic/steps';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import type { LineMethod } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { roundLine } from '../core/round-line';
import { createTemplateMethod, parseCapture } from '../core/template';
import { CONVERT } from './convert-form';
import { convertFractionToDecimal } from './form-steps';
import { TO_FRACTION, TO_MIXED_NUMBER } from './target-forms';

const UNREDUCED = createInstruction(
  'do not simplify, do not simplify your answer, do not reduce, without simplifying, without reducing, sin simplificar',
);
const BY_DECIMALS = createInstruction(
  'first converting the fraction into a terminating decimal, converting the fractions to decimals',
);

/** Writes 3.52 as 352/100 or 3 52/100, as its digits say. */
export const UNREDUCED_FRACTION_METHOD: LineMethod = {
  instructions: [
    UNREDUCED,
    CONVERT,
    TO_FRACTION,
    TO_MIXED_NUMBER,
    createInstruction('decimal, decimals'),
  ],
  solveLine({ line, learner, hasInstruction }) {
    const numeral = isStatement(line) ? null : readNumeral(line);
    const isMixed = hasInstruction(TO_MIXED_NUMBER);
    if (numeral?.form !== 'decimal' || !hasInstruction(UNREDUCED)) return null;
    const [conversion] =
      isMixed || hasInstruction(TO_FRACTION) ? createDecimalToFractionSteps(numeral) : [];
    const fraction = conversion && readNumeral(conversion.result);
    if (!conversion || !fraction) return null;
    const derivation = new Derivation(learner, line);
    derivation.addStep({ ...conversion, line: conversion.result });
    const { numerator, denominator } = fraction;
    if (isMixed && numerator > denominator) {
      const [whole, remainder] = [numerator / denominator, numerator % denominator];
      const result = copySign(numeral.node, {
        kind: 'mixedNumber',
        whole,
        numerator: remainder,
        denominator,
      });
      addResultStep(derivation, result, describeMixedNumber(numerator, denominator));
    }
    return { derivation, topicIds: ['converting-numbers'] };
  },
};

export const DECIMAL_ARITHMETIC_METHOD: LineMethod = {
  instructions: [BY_DECIMALS, ...OPERATION_INSTRUCTIONS],
  solveLine({ line, learner, hasInstruction }) {
    if (!hasInstruction(BY_DECIMALS) || isStatement(line) || !getExactValue(line)) return null;
    const derivation = new Derivation(learner, line);
    derivation.prefersDecimals = true;
    applyRules(derivation, [convertFractionToDecimal]);
    applyRules(derivation, ARITHMETIC_RULES);
    return { derivation, topicIds: ['decimals'] };
  },
};

const APPROXIMATION_PLACE_COUNT = 5;

/** Approximates an irrational root when the request names no precision. */
export const ROOT_APPROXIMATION_METHOD = createTemplateMethod(
  [
    String.raw`(?:use a calculator to )?approximate (?:with|as) a decimal {value}(?:\s?≈\s?[_?])?`,
    '(?:approximate|write|express) {value} (?:with|as) a decimal',
  ],
  ({ value }, { learner, decimalPlaces }) => {
    const line = parseCapture(value);
    if (line.kind !== 'root' || containsVariable(line) || getExactValue(line)) return null;
    const derivation = new Derivation(learner, line);
    roundLine(derivation, decimalPlaces ?? APPROXIMATION_PLACE_COUNT);
    const answer = { ...createLineAnswer(derivation.line, learner.language), isRounded: true };
    return { derivation, topicIds: ['roots'], answer };
  },
);

import Fraction from 'fraction.js';
import { NUMBER_FORM_TEXT } from '../../locales/number-forms/forms';
import { createDecimal, createFraction } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { containsNode, getNodes, isStatement } from '../../math/tree';
import { BY_IMPROPER_FRACTIONS, writeAsMixedNumber } from '../arithmetic/evaluate-expression';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { copySign, removeSign } from '../arithmetic/signs';
import { addResultStep } from '../arithmetic/steps';
import type { Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import { LOWEST_TERMS, OPERATION_INSTRUCTIONS, SIMPLIFY } from '../core/instructions';
import type { Instruction, LineMethod, LineProblem, Problem } from '../core/method';
import { isFractionForm, readNumeral, type Numeral } from '../core/numeral';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { roundLine } from '../core/round-line';
import { divideIntoDecimals } from '../elementary/divide-numbers';
import { getPlaceName } from '../elementary/place-value';
import { readPlainOperation } from '../elementary/plain-operation';
import {
  addFractionSteps,
  addPercentSteps,
  getCurrentNumeral,
  isPercent,
  removePercentSign,
} from './form-steps';

export const CONVERT = createInstruction(
  `convert, change, rewrite, turn, number, numbers, all fractions, convierte, convertir, pasa, transforma,
   use repeating decimals, be sure to reduce, repeating bar, notation, simple, a calculator, to, (in which no proper fractions appear), or complex decimal number, translate, translate the name, complex decimal, complex decimals, and complex decimals, rational number, rational numbers, fractional numbers,
   número, बदलिए, बदलो, बदलें`,
);
export const TO_DECIMAL = createInstruction(
  `as a decimal, to a decimal, into a decimal, as decimals, to decimals, to decimal, as decimal, in decimal form, until the repeating pattern is determined, until the repeating pattern can be determined,
   to a terminating decimal, as a terminating decimal, to a repeating decimal,
   as a repeating decimal, as either a terminating or repeating decimal,
   to its decimal equivalent, to an equivalent decimal,
   to decimal form, into decimal form, into a decimal number, as a decimal number, to a decimal number, in decimal notation, to decimal notation, in the decimal notation, decimal equivalent, as a decimal fraction, to a decimal fraction, in decimal,
   as either a terminating or a repeating decimal, as a terminating or repeating decimal, using the recurring decimal notation,
   a decimal, en decimal, como decimal, en forma decimal, a número decimal, 化成小数, 化为小数, 写成小数, दशमलव में,
   दशमलव रूप में`,
);
export const TO_FRACTION = createInstruction(
  `as a fraction, to a fraction, into a fraction, as fractions, to fractions, to fraction, as fraction,
   to its corresponding improper fraction, as improper fractions, to improper fractions,
   to an equivalent fraction, to a simplified fraction, to a reduced fraction,
   as a reduced fraction,
   in fraction form, in fraction notation, in common fraction notation, in fractional form, simplified fractional form, fractional form, as a simple fraction, as a common fraction,
   to a common fraction, as a ratio, as a rational number, to a proper fraction, to a simple fraction, into fractions, as a simplified fraction, as an improper fraction, to an improper fraction,
   into an improper fraction, to improper fraction, as a ratio of 2 integers, as the ratio of 2 integers, in the form p/q, in the form a/b,
   a fracción, en fracción, como fracción, a fracción impropia, como fracción impropia, 化成分数, 化为分数,
   写成分数, 化成假分数, भिन्न में, भिन्न के रूप में, विषम भिन्न में`,
);
export const TO_MIXED_NUMBER = createInstruction(
  `as a mixed number, to a mixed number, into a mixed number, as mixed numbers, to mixed number,
   as mixed fractions, to mixed numbers, to its corresponding mixed number,
   to a proper fraction or a mixed number,
   as a mixed fraction, to a mixed number fraction, to fractions or mixed numbers, to a proper fraction or mixed number, to a mixed fraction, to a fraction or mixed number, as a fraction or mixed number,
   as a fraction or a mixed number, to a fraction or a mixed number, to a whole or mixed number, as a whole or mixed number,
   to a mixed number or a whole number, as a mixed number or a whole number, as a whole number or a mixed number,
   to a whole number or a mixed number, as a mixed or whole number, to a mixed or whole number, a número mixto, como número mixto,
   en número mixto, 化成带分数, 化为带分数, मिश्रित भिन्न में, मिश्र भिन्न में`,
);
export const TO_PERCENT = createInstruction(
  `as a percent, to a percent, into a percent, as a percentage, to a percentage, into a percentage, as percents,
   to percents, to per cents, as percentages, to percentages, to an equivalent percent,
   to percent, as percent, to percentage, in percent, a porcentaje, en porcentaje, como porcentaje, 化成百分数,
   化为百分数, 写成百分数, प्रतिशत में, प्रतिशत के रूप में`,
);
/** Element n asks for n + 1 decimal places. */
const PLACE_COUNTS = ['one', 'two', 'three', 'four', 'five', 'six'].map((count) =>
  createInstruction(`to a ${count}-place decimal`),
);
const ROUND_UNLESS_TERMINATING = createInstruction(
  'if the decimal terminates, give its exact value, otherwise round to at least three significant digits',
);
/** Enough for three significant digits from 0.001 on. */
const FALLBACK_PLACE_COUNT = 5;
/** A calculator shows a decimal. */
const BY_CALCULATOR = createInstruction(
  'use a calculator, using a calculator, with a calculator, use your calculator',
);
const PERCENT_PRECISION = createInstruction('of a percent');

const UNENDING_DECIMAL = /\.\d+(?:\.{3}|…)/;
const SECOND_TARGET = /\b(?:and|y) (?:decimal|percent|fraction|mixed|porcentaje|fraccion)/i;

/** Each noun must describe the line: "the percent 0.5" does not mean 0.5. */
const SOURCE_NOUNS: [Instruction, (node: Expression) => boolean][] = [
  [
    createInstruction('percent, percents, percentage, percentages, per cents, porcentaje'),
    isPercent,
  ],
  [
    createInstruction('decimal, decimals, decimal fraction, decimal fractions'),
    (node) => node.kind === 'number',
  ],
  [
    createInstruction(
      'fraction, fractions, improper fraction, improper fractions, mixed number, mixed numbers, mixed fraction, mixed fractions, fraction or mixed number, complex fraction, complex fractions, fracción',
    ),
    (node) => node.kind === 'mixedNumber' || node.kind === 'quotient',
  ],
];

function writeDecimalFraction(derivation: Derivation, { value, denominator }: Numeral): undefined {
  const placeCount = String(denominator).length - 1;
  addResultStep(derivation, createDecimal(value, placeCount), {
    text: NUMBER_FORM_TEXT.readDecimalFraction,
    parameters: { denominator, place: getPlaceName(-placeCount) },
  });
}

function writeDecimal(derivation: Derivation, problem: Problem): Answer | undefined {
  const numeral = getCurrentNumeral(derivation);
  if (!isFractionForm(numeral)) return undefined;
  if (/^10{1,6}$/.test(String(numeral.denominator)))
    return writeDecimalFraction(derivation, numeral);
  addFractionSteps(derivation);
  const denominator = new Fraction(numeral.denominator);
  const dividend = numeral.value.mul(denominator);
  derivation.addStep({
    line: createOperation('÷', [createDecimal(dividend), createDecimal(denominator)]),
    text: NUMBER_FORM_TEXT.readBarAsDivision,
    parameters: { dividend, divisor: denominator },
  });
  return divideIntoDecimals(derivation, dividend, denominator, problem.decimalPlaces);
}

function writeFraction(derivation: Derivation): undefined {
  addFractionSteps(derivation);
  const { node, form, numerator } = getCurrentNumeral(derivation);
  if (form === 'integer' && derivation.steps.length === 0) {
    derivation.addStep({
      line: copySign(node, createFraction(numerator, 1n)),
      text: NUMBER_FORM_TEXT.writeOverOne,
    });
  }
}

function writeMixedNumber(derivation: Derivation): undefined {
  addFractionSteps(derivation);
  writeAsMixedNumber(derivation);
}

const WRITERS: [Instruction, (derivation: Derivation, problem: Problem) => Answer | undefined][] = [
  [TO_DECIMAL, writeDecimal],
  [TO_FRACTION, writeFraction],
  [TO_MIXED_NUMBER, writeMixedNumber],
  [TO_PERCENT, addPercentSteps],
];

/** "80 + 15%" may mean 80.15 or 92. */
function assertUnambiguousPercent(expression: Expression): void {
  for (const node of getNodes(expression)) {
    const percentCount =
      node.kind === 'sum' ? node.terms.map(removeSign).filter(isPercent).length : 0;
    if (node.kind === 'sum' && percentCount > 0 && percentCount < node.terms.length) {
      throw new MathError('ambiguous_expression', 'A percentage is added to a plain number');
    }
  }
}

function getTargets(problem: LineProblem, expression: Expression): typeof WRITERS {
  const requested = WRITERS.filter(([instruction]) =>
    [instruction, ...(instruction === TO_DECIMAL ? PLACE_COUNTS : [])].some(problem.hasInstruction),
  );
  const isPercentSum =
    expression.kind === 'sum' && expression.terms.map(removeSign).every(isPercent);
  const isDivision =
    readPlainOperation(expression)?.operator === '÷' &&
    ![SIMPLIFY, LOWEST_TERMS].some(problem.hasInstruction);
  const needsDecimal =
    containsNode(expression, isPercent) || (isDivision && problem.hasInstruction(BY_CALCULATOR));
  if (requested.length > 0 || !needsDecimal) return requested;
  return [isPercentSum ? [TO_PERCENT, addPercentSteps] : [TO_DECIMAL, writeDecimal]];
}

/** Evaluates a line, percent signs included, and writes the result in the requested form. */
export const NUMBER_FORM_METHOD: LineMethod = {
  instructions: [
    CONVERT,
    LOWEST_TERMS,
    BY_IMPROPER_FRACTIONS,
    PERCENT_PRECISION,
    BY_CALCULATOR,
    ROUND_UNLESS_TERMINATING,
    ...PLACE_COUNTS,
    ...OPERATION_INSTRUCTIONS,
    ...[...WRITERS, ...SOURCE_NOUNS].map(([instruction]) => instruction),
  ],
  solveLine(lineProblem) {
    const placeCount =
      PLACE_COUNTS.findIndex((instruction) => lineProblem.hasInstruction(instruction)) + 1;
    const fallbackPlaces = lineProblem.hasInstruction(ROUND_UNLESS_TERMINATING)
      ? FALLBACK_PLACE_COUNT
      : null;
    const problem = {
      ...lineProblem,
      decimalPlaces: placeCount || (lineProblem.decimalPlaces ?? fallbackPlaces),
    };
    const { line } = problem;
    if (isStatement(line)) return null;
    const [target, ...otherTargets] = getTargets(problem, line);
    if (!target || otherTargets.length > 0 || !getExactValue(line)) return null;
    assertUnambiguousPercent(line);
    if (SECOND_TARGET.test(problem.text) || UNENDING_DECIMAL.test(problem.text)) return null;
    if (
      SOURCE_NOUNS.some(([noun, fits]) => problem.hasInstruction(noun) && !containsNode(line, fits))
    )
      return null;

    const [instruction, writeResult] = target;
    const derivation = new Derivation(problem.learner, line);
    const isDecimalTarget = instruction === TO_DECIMAL || instruction === TO_PERCENT;
    if (containsNode(line, isPercent)) derivation.prefersDecimals = isDecimalTarget;
    if (!isDecimalTarget || !readNumeral(line))
      applyRules(derivation, [removePercentSign, ...ARITHMETIC_RULES]);
    const answer = writeResult(derivation, problem);
    if (!answer && placeCount) roundLine(derivation, placeCount);
    return { derivation, topicIds: ['converting-numbers'], answer };
  },
};

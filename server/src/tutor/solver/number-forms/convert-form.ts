import Fraction from 'fraction.js';
import { NUMBER_FORM_TEXT } from '../../locales/number-forms/forms';
import { createDecimal, createFraction } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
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
  regroupFractionPercent,
  removePercentSign,
} from './form-steps';
import {
  asksForPercentForm,
  TO_DECIMAL,
  TO_FRACTION,
  TO_MIXED_NUMBER,
  TO_PERCENT,
} from './target-forms';

export const CONVERT = createInstruction(
  `convert, put, change, rename, for, long division, to write, to express, to convert, where p and q are integers,
   where a and b are integers, rewrite, turn, number, numbers, all fractions, convierte, convertir, pasa, transforma,
   use repeating decimals, be sure to reduce, repeating bar, bar notation, if it repeats, notation, simple, a calculator, to, (in which no proper fractions appear), or complex decimal number, translate, translate the name, complex decimal, complex decimals, and complex decimals, rational number, rational numbers, fractional numbers,
   número, बदलिए, बदलो, बदलें`,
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
export const BY_CALCULATOR = createInstruction(
  'use a calculator, using a calculator, with a calculator, use your calculator',
);
const PERCENT_PRECISION = createInstruction('of a percent');

export const UNENDING_DECIMAL = /\.\d+(?:\.{3}|…)/;
const NAMED_FRACTION_TARGET = /\b(?:to|as|into) (?:[a-z]+ ){0,2}(?:fraction|mixed)/i;
const SECOND_TARGET = /\b(?:and|y) (?:decimal|percent|fraction|mixed|porcentaje|fraccion)/i;

/** A noun must describe the line, or the result for one of its targets: "the percent 0.5" is not 0.5. */
const SOURCE_NOUNS: [
  noun: Instruction,
  fits: (node: Expression) => boolean,
  targets: Instruction[],
][] = [
  [
    createInstruction('percent, percents, percentage, percentages, per cents, porcentaje'),
    isPercent,
    [],
  ],
  [
    createInstruction('decimal, decimals, decimal fraction, decimal fractions'),
    (node) => node.kind === 'number',
    [TO_DECIMAL],
  ],
  [
    createInstruction(
      'fraction, fractions, improper fraction, improper fractions, mixed number, mixed numbers, mixed fraction, mixed fractions, fraction or mixed number, complex fraction, complex fractions, fracción',
    ),
    (node) => node.kind === 'mixedNumber' || node.kind === 'quotient',
    [TO_FRACTION, TO_MIXED_NUMBER],
  ],
];

function writeDecimalFraction(derivation: Derivation, { value, denominator }: Numeral): undefined {
  const placeCount = String(denominator).length - 1;
  addResultStep(derivation, createDecimal(value, placeCount), {
    text: NUMBER_FORM_TEXT.readDecimalFraction,
    parameters: { denominator, place: getPlaceName(-placeCount) },
  });
}

export function writeDecimal(derivation: Derivation, problem: Problem): Answer | undefined {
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

export function writeMixedNumber(derivation: Derivation): undefined {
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
  if (requested.length > 0 || !needsDecimal || NAMED_FRACTION_TARGET.test(problem.text))
    return requested;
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
    // "As a decimal percent" also splits into this method's "as a decimal" and "percent".
    if (isStatement(problem.line) || asksForPercentForm(problem)) return null;
    const line = regroupFractionPercent(problem.line, problem);
    const [target, ...otherTargets] = getTargets(problem, line);
    if (!target || otherTargets.length > 0 || !getExactValue(line)) return null;
    assertUnambiguousPercent(line);
    if (SECOND_TARGET.test(problem.text) || UNENDING_DECIMAL.test(problem.text)) return null;
    const hasOtherSource = SOURCE_NOUNS.some(
      ([noun, fits, resultTargets]) =>
        problem.hasInstruction(noun) &&
        !containsNode(line, fits) &&
        !resultTargets.includes(target[0]),
    );
    if (hasOtherSource) return null;

    const [instruction, writeResult] = target;
    const derivation = new Derivation(problem.learner, line);
    const isDecimalTarget = instruction === TO_DECIMAL || instruction === TO_PERCENT;
    if (containsNode(line, isPercent)) derivation.prefersDecimals = isDecimalTarget;
    if (!isDecimalTarget || !readNumeral(line))
      applyRules(derivation, [removePercentSign, ...ARITHMETIC_RULES]);
    const answer = writeResult(derivation, problem);
    if (!answer && placeCount) roundLine(derivation, placeCount);
    const problemMarkup = formatTex(line, [], problem.learner.language);
    return { derivation, topicIds: ['converting-numbers'], problemMarkup, answer };
  },
};

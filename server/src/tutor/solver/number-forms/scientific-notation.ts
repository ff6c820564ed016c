import type Fraction from 'fraction.js';
import { SCIENTIFIC_TEXT } from '../../locales/number-forms/scientific';
import { createDecimal } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { countDecimalPlaces, isZero } from '../../math/rational';
import { isStatement } from '../../math/tree';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { addResultStep } from '../arithmetic/steps';
import { YES_NO_QUESTION } from '../arithmetic/yes-no-question';
import { Derivation } from '../core/derivation';
import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import type { LineMethod, LineProblem, MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import {
  createScientific,
  getLeadingExponent,
  getPowerOfTen,
  roundToSignificantDigits,
} from '../core/scientific';
import { parseCapture } from '../core/template';
import { readStatedNumeral, removeYears } from '../elementary/stated-number';
import { CONVERT } from './convert-form';
import { convertFractionToDecimal, createRoundedAnswer } from './form-steps';
import { combineOperands, type Scientific } from './scientific-operations';
import { TO_DECIMAL } from './target-forms';

const DEFAULT_PLACE_COUNT = 2;

const TO_SCIENTIFIC = createInstruction(
  `in scientific notation, to scientific notation, into scientific notation, using scientific notation,
   scientific notation, in standard index form, in scientific form, to scientific form, en notación científica, a notación científica, 用科学记数法表示, 用科学计数法表示,
   科学记数法, वैज्ञानिक संकेतन में`,
);
/** This names scientific notation in some countries and a plain decimal in others. */
const TO_STANDARD_FORM = createInstruction(
  'in standard form, to standard form, into standard form, मानक रूप में',
);
const TO_PLAIN_NUMBER = createInstruction(
  'in full, out in full, in expanded decimal form, in positional notation, without scientific notation, in usual form, in the usual form, in ordinary form, in ordinary notation, into standard notation, in standard notation, to standard notation, as an ordinary number, to standard decimal form, in standard decimal form, in decimal form, without exponents, en notación decimal, सामान्य रूप में',
);
const FILLER = createInstruction(
  'as indicated, from scientific notation, from scientific form, from standard form, decimal, used',
);

function addDecimalStep(derivation: Derivation, value: Fraction, { exponent }: Scientific): void {
  addResultStep(derivation, createDecimal(value), {
    text: exponent < 0 ? SCIENTIFIC_TEXT.movePointLeft : SCIENTIFIC_TEXT.movePointRight,
    parameters: { placeCount: Math.abs(exponent) },
  });
}

function addNormalizingSteps(
  derivation: Derivation,
  value: Fraction,
  current: Scientific | null,
): void {
  const exponent = getLeadingExponent(value);
  if (current?.exponent === exponent) return;
  const coefficient = createDecimal(value.div(getPowerOfTen(exponent)));
  const shift = exponent - (current?.exponent ?? 0);
  const result = createScientific(value);
  const parameters = { coefficient, placeCount: Math.abs(shift), exponent, result };
  if (!current)
    derivation.addStep({
      markup: `\\highlight{${formatTex(coefficient)}}`,
      text: SCIENTIFIC_TEXT.findCoefficient,
      parameters,
    });
  const exponentText =
    shift < 0 ? SCIENTIFIC_TEXT.writeNegativePower : SCIENTIFIC_TEXT.writePositivePower;
  addResultStep(derivation, result, {
    text: current ? SCIENTIFIC_TEXT.adjustCoefficient : exponentText,
    parameters,
  });
}

/** Rounding applies to the coefficient, which may carry over into the next power of ten. */
function addRoundingStep(derivation: Derivation, value: Fraction, placeCount: number): void {
  const rounded = roundToSignificantDigits(value, placeCount + 1);
  if (rounded.equals(value)) return;
  const result = createScientific(rounded);
  derivation.addStep({
    line: result,
    relation: 'start',
    claim: rounded
      .sub(value)
      .abs()
      .mul(2)
      .lte(getPowerOfTen(getLeadingExponent(value) - placeCount)),
    markup: `\\approx ${formatTex(result, [result])}`,
    text: SCIENTIFIC_TEXT.roundCoefficient,
    parameters: { result },
  });
}

function isDecimalRequested(problem: LineProblem, isSingleNumber: boolean): boolean {
  if (problem.hasInstruction(TO_DECIMAL) || problem.hasInstruction(TO_PLAIN_NUMBER)) return true;
  return isSingleNumber && !problem.hasInstruction(TO_SCIENTIFIC);
}

export const SCIENTIFIC_NOTATION_METHOD: LineMethod = {
  instructions: [
    CONVERT,
    TO_SCIENTIFIC,
    TO_STANDARD_FORM,
    TO_PLAIN_NUMBER,
    TO_DECIMAL,
    FILLER,
    ...OPERATION_INSTRUCTIONS,
  ],
  solveLine(problem) {
    const { line } = problem;
    const isNamed =
      problem.hasInstruction(TO_SCIENTIFIC) || problem.hasInstruction(TO_STANDARD_FORM);
    if (isStatement(line) || (!isNamed && !problem.text.includes('10^'))) return null;
    if (YES_NO_QUESTION.test(problem.sourceText)) return null;
    const value = getExactValue(line);
    if (!value || isZero(value)) return null;
    const terminates = countDecimalPlaces(value) !== null;

    const derivation = new Derivation(problem.learner, line);
    const current = combineOperands(derivation, line);
    if (current && isDecimalRequested(problem, derivation.steps.length === 0)) {
      if (!terminates) return null;
      addDecimalStep(derivation, value, current);
      return { derivation, topicIds: ['scientific-notation'] };
    }
    if (!terminates && !problem.hasInstruction(TO_SCIENTIFIC)) return null;
    if (current || (isNamed && readNumeral(line))) addNormalizingSteps(derivation, value, current);
    else if (isNamed) {
      derivation.prefersDecimals ||= line.kind === 'sum' && terminates;
      if (derivation.prefersDecimals) applyRules(derivation, [convertFractionToDecimal]);
      applyRules(derivation, ARITHMETIC_RULES);
      // A sum in "standard form" is an expanded number to be put together.
      if (!problem.hasInstruction(TO_SCIENTIFIC) && line.kind === 'sum')
        return { derivation, topicIds: ['place-value'] };
      addNormalizingSteps(derivation, value, null);
    } else return null;
    const placeCount = problem.decimalPlaces ?? (terminates ? null : DEFAULT_PLACE_COUNT);
    if (placeCount !== null) addRoundingStep(derivation, value, placeCount);
    const answer = createRoundedAnswer(derivation, value);
    // In the US, "standard form" is the plain number, so both forms are shown.
    const isAmbiguous =
      !problem.hasInstruction(TO_SCIENTIFIC) &&
      !problem.text.includes('10^') &&
      placeCount === null;
    if (isAmbiguous) {
      answer.text = `${formatText(createDecimal(value))} = ${answer.text}`;
      answer.markup = `${formatTex(createDecimal(value))} = ${answer.markup}`;
    }
    return { derivation, topicIds: ['scientific-notation'], answer };
  },
};

const readNotationPhrases = createPhraseReader([
  ...SCIENTIFIC_NOTATION_METHOD.instructions,
  createInstruction('amount, distance, it'),
]);
const WRITTEN_NUMBER = /-?\d+(?:\.\d+)?(?: ?[×*·] ?10\^(?:\(-\d+\)|\d+))?/;

/** Rewrites the only number of a sentence such as "The sun is 93,000,000 miles away." */
export function rewriteStatedNumber(problem: Problem): MethodResult | null {
  if (!/scientific|standard/i.test(problem.text)) return null;
  const reading = readNotationPhrases(problem.text);
  const numberText = WRITTEN_NUMBER.exec(removeYears(reading.remainder))?.[0];
  const isStated =
    numberText &&
    readStatedNumeral(removeYears(reading.remainder).replace(numberText, '2'), problem) !== null;
  if (!numberText || !isStated) return null;
  return SCIENTIFIC_NOTATION_METHOD.solveLine({
    ...problem,
    ...reading,
    line: parseCapture(numberText),
    targetVariable: null,
  });
}

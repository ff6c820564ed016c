import { PERCENT_FORM_TEXT } from '../../locales/number-forms/percent-forms';
import { createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isStatement } from '../../math/tree';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { copySign, removeSign } from '../arithmetic/signs';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import { LOWEST_TERMS } from '../core/instructions';
import type { LineMethod } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { roundLine } from '../core/round-line';
import { CONVERT, UNENDING_DECIMAL, writeDecimal, writeMixedNumber } from './convert-form';
import { createRoundedAnswer, isPercent, regroupFractionPercent } from './form-steps';
import { asksForPercentForm, TO_DECIMAL_PERCENT, TO_FRACTION_PERCENT } from './target-forms';

const PERCENT_SOURCE = createInstruction(
  `percent, percents, percentage, percentages, fractional percent, fractional percents,
   percent in fractional form, percent in fraction form, percent in decimal form`,
);
const NUMBER_SOURCE = createInstruction(
  'fraction, fractions, decimal, decimals, mixed number, mixed numbers',
);

/** Returns the signed number before the percent sign, or null when `expression` is no percentage. */
function getPoints(expression: Expression): Expression | null {
  const magnitude = removeSign(expression);
  return magnitude.kind === 'call' && isPercent(magnitude)
    ? copySign(expression, magnitude.argument)
    : null;
}

/** Writes a number or a percentage as a decimal percent (29.8%) or a fraction percent (29 4/5%). */
export const PERCENT_FORM_METHOD: LineMethod = {
  instructions: [
    TO_DECIMAL_PERCENT,
    TO_FRACTION_PERCENT,
    CONVERT,
    LOWEST_TERMS,
    PERCENT_SOURCE,
    NUMBER_SOURCE,
  ],
  solveLine(problem) {
    const { line, learner, decimalPlaces, hasInstruction } = problem;
    if (!asksForPercentForm(problem) || UNENDING_DECIMAL.test(problem.sourceText)) return null;
    const isDecimalTarget = hasInstruction(TO_DECIMAL_PERCENT);
    if (isDecimalTarget === hasInstruction(TO_FRACTION_PERCENT) || isStatement(line)) return null;
    if (!isDecimalTarget && decimalPlaces !== null) return null;
    const points = getPoints(regroupFractionPercent(line, problem));
    const numeral = readNumeral(points ?? line);
    if (!numeral || (!points && hasInstruction(PERCENT_SOURCE))) return null;

    const derivation = new Derivation(learner);
    derivation.addStep({
      line: points ?? createOperation('×', [line, createRational(100)]),
      relation: 'start',
      text: points ? PERCENT_FORM_TEXT.takePoints : PERCENT_FORM_TEXT.multiplyByHundred,
    });
    if (!points) applyRules(derivation, ARITHMETIC_RULES);
    const quotient = (isDecimalTarget ? writeDecimal : writeMixedNumber)(derivation, problem);
    if (!quotient && decimalPlaces !== null) roundLine(derivation, decimalPlaces);
    const number = quotient ?? createRoundedAnswer(derivation, numeral.value.mul(points ? 1 : 100));
    const [text, markup] = [`${number.text}%`, `${number.markup}\\%`];
    derivation.addStep({
      markup,
      text: PERCENT_FORM_TEXT.appendPercentSign,
      parameters: { percent: text },
    });
    const answer = { values: number.values, text, markup, isRounded: true };
    return { derivation, topicIds: ['converting-numbers'], problemMarkup: null, answer };
  },
};

import { NUMBER_FORM_TEXT } from '../../locales/number-forms/forms';
import { createFraction, createRational, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { createFractionBars } from '../arithmetic/diagrams';
import { addResultStep, createCalculation } from '../arithmetic/steps';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import { parseNumeral } from '../core/number-list';
import { createTemplateMethod } from '../core/template';

const MAX_TERM_COUNT = 12;
const FORM =
  'as (?:an? |the )?(?:(?<sum>sums?) of unit fractions|(?<product>multiple|product) of (?:a whole number and )?(?:a )?unit fractions?|division(?: (?:expression|problem|sentence))?)';
const WRITE = '(?:(?:re)?write|express|decompose)';

/** Writes 3/5 as 1/5 + 1/5 + 1/5, as 3 × 1/5 or as 3 ÷ 5. */
export const FRACTION_MEANING_METHOD = createTemplateMethod(
  [
    `${WRITE} {fraction} ${FORM}`,
    `${WRITE} (?:(?:the|each|following|fractions?) )*${FORM} {fraction}`,
  ],
  ({ fraction, sum, product }, { learner }) => {
    const { node, form, value, numerator, denominator } = parseNumeral(fraction);
    if (form !== 'fraction' || value.lte(0) || (sum && numerator > MAX_TERM_COUNT)) return null;
    const unit = createFraction(1n, denominator);
    const derivation = new Derivation(learner, node);
    if (!sum && !product) {
      addResultStep(derivation, createCalculation('÷', [numerator, denominator]), {
        text: NUMBER_FORM_TEXT.readBarAsDivision,
        parameters: { dividend: numerator, divisor: denominator },
      });
      return { derivation, topicIds: ['division'] };
    }
    const result = sum
      ? createSum(Array<Expression>(Number(numerator)).fill(unit))
      : createOperation('×', [createRational(numerator), unit]);
    addResultStep(derivation, result, {
      text: NUMBER_FORM_TEXT.countUnitFractions,
      parameters: { numerator, unit },
      diagram: createFractionBars([numerator, denominator]),
    });
    return { derivation, topicIds: ['adding-fractions'] };
  },
);

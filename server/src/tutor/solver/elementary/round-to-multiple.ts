import type Fraction from 'fraction.js';
import { PLACE_TEXT } from '../../locales/elementary/place-value';
import { createDecimal, createMixedNumber } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { isNegative, isZero, roundToPlaces } from '../../math/rational';
import { Derivation } from '../core/derivation';
import { parseNumeral } from '../core/number-list';
import { isFractionForm } from '../core/numeral';
import { createTemplateMethod } from '../core/template';

export function roundToMultiple(value: Fraction, unit: Fraction): Fraction {
  return roundToPlaces(value.div(unit), 0).mul(unit);
}

const UNIT = String.raw`(?<unit>\d+(?:\.\d+)?|1/\d+|\(1/\d+\))`;
const NEAREST = `to the nearest (?:multiple of )?${UNIT}`;

/** "Round 87 to the nearest 5". A power of ten is rounded to by its digit instead. */
export const ROUND_TO_MULTIPLE_METHOD = createTemplateMethod(
  [
    `round (?:off )?{number} (?:off )?${NEAREST}`,
    `round (?:off )?(?:(?:the|each|following|numbers?|off) )*${NEAREST}[.:] {number}`,
    `redondea {number} al multiplo de ${UNIT} mas cercano`,
    `把{number}取到最接近的${UNIT}的倍数`,
    `{number} को ${UNIT} के निकटतम गुणज तक पूर्णांकित`,
  ],
  (captures, { learner }) => {
    const [number, unit] = [parseNumeral(captures.number), parseNumeral(captures.unit)];
    if (isZero(unit.value) || isNegative(number.value)) return null;
    const createNumeral = isFractionForm(unit)
      ? createMixedNumber
      : (value: Fraction): Expression => createDecimal(value);
    const lowerValue = number.value.div(unit.value).floor().mul(unit.value);
    const [lower, upper] = [createNumeral(lowerValue), createNumeral(lowerValue.add(unit.value))];
    const rounded = roundToMultiple(number.value, unit.value);
    const result = createNumeral(rounded);
    const derivation = new Derivation(learner);
    derivation.addStep({
      claim: {
        kind: 'between',
        lower,
        lowerOperator: '≤',
        middle: number.node,
        upperOperator: '<',
        upper,
      },
      text: PLACE_TEXT.findNeighbourMultiples,
      parameters: { number: number.node, lower, upper },
    });
    derivation.addStep({
      line: result,
      relation: 'start',
      claim: rounded.sub(number.value).abs().mul(2).lte(unit.value),
      markup: `${formatTex(number.node)} \\approx ${formatTex(result, [result])}`,
      text: PLACE_TEXT.pickNearerMultiple,
      parameters: { result },
    });
    return { derivation, topicIds: ['rounding'] };
  },
);

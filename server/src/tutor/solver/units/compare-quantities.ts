import { createDecimal } from '../../math/builders';
import type { RelationOperator } from '../../math/expression';
import { Derivation } from '../core/derivation';
import type { Problem } from '../core/method';
import { readNumeral, type Numeral } from '../core/numeral';
import { createTemplateMethod } from '../core/template';
import { addComparisonSteps } from '../elementary/comparison';
import { requireValue } from '../equations/strategy';
import { addConversionSteps } from './conversion-steps';
import { hasAgreedFactor } from './convert-units';
import { formatQuantity, parseQuantity, type Quantity } from './quantity';
import { isTemperatureScale } from './temperature';
import { getUnitScale } from './unit';

const GREATER = 'greater|larger|bigger|longer|heavier|more|farther|taller|mayor';
const LESSER = 'less|smaller|shorter|lighter|menor';

/** Converts both amounts to the smaller unit and compares them. */
function compareQuantities(
  texts: (string | undefined)[],
  { learner }: Problem,
): { derivation: Derivation; quantities: [Quantity, Quantity]; operator: RelationOperator } | null {
  const [first, second] = texts.map((text) => parseQuantity(text ?? ''));
  if (
    !first?.unit.length ||
    !second?.unit.length ||
    isTemperatureScale(first.unit) ||
    !hasAgreedFactor(first.unit, second.unit)
  )
    return null;
  const unit = getUnitScale(first.unit).lt(getUnitScale(second.unit)) ? first.unit : second.unit;
  const derivation = new Derivation(learner);
  const convert = (quantity: Quantity): Numeral =>
    requireValue(
      readNumeral(createDecimal(addConversionSteps(derivation, quantity, unit).value)),
      'a numeral',
    );
  const { operator } = addComparisonSteps(derivation, convert(first), convert(second));
  return { derivation, quantities: [first, second], operator };
}

const AMOUNT = String.raw`\d[\d./\s]*[^\d_,<>=]{1,20}?`;
const SYMBOLS = String.raw`(?:fill in|use|using|with)(?: either)? [<>=](?:[,;]?\s?(?:or\s)?[<>=]){1,2}`;

export const QUANTITY_COMPARISON_METHOD = createTemplateMethod(
  [
    String.raw`(?:(?:compare|compara|比较大小|तुलना कीजिए|${SYMBOLS}) )*(?<first>${AMOUNT})\s?[_○]\s?(?<second>${AMOUNT})`,
    `(?:compare|compara) (?<first>${AMOUNT}) (?:and|with|y|con) (?<second>${AMOUNT})`,
    String.raw`(?:which is|cual es|que es) (?:(?<greater>${GREATER})|(?<lesser>${LESSER}))\?? (?<first>${AMOUNT}) (?:or|o) (?<second>${AMOUNT})`,
  ],
  ({ first, second, greater, lesser }, problem) => {
    const comparison = compareQuantities([first, second], problem);
    if (!comparison) return null;
    const { derivation, quantities, operator } = comparison;
    const [left, right] = quantities.map(formatQuantity);
    const isChoice = Boolean(greater ?? lesser) && operator !== '=';
    const chosen = (operator === '>') === Boolean(greater) ? left : right;
    const text = isChoice ? (chosen ?? '') : `${left} ${operator} ${right}`;
    return {
      derivation,
      topicIds: ['unit-conversion', 'comparing-numbers'],
      answer: { values: [text], text, markup: null },
    };
  },
);

import { Derivation } from '../core/derivation';
import { createTemplateMethod } from '../core/template';
import { addComparisonSteps } from '../elementary/comparison';
import { convertToCommonUnit } from './common-unit';
import { formatQuantity, parseQuantity } from './quantity';

const GREATER = 'greater|larger|bigger|longer|heavier|more|farther|taller|mayor';
const LESSER = 'less|smaller|shorter|lighter|menor';

const AMOUNT = String.raw`\d[\d./\s]*[^\d_,<>=]{1,20}?`;
const SYMBOLS = String.raw`(?:fill in|use|using|with)(?: either)? [<>=](?:[,;]?\s?(?:or\s)?[<>=]){1,2}`;

export const QUANTITY_COMPARISON_METHOD = createTemplateMethod(
  [
    String.raw`(?:(?:compare|compara|比较大小|तुलना कीजिए|${SYMBOLS}) )*(?<first>${AMOUNT})\s?[_○]\s?(?<second>${AMOUNT})`,
    `(?:compare|compara) (?<first>${AMOUNT}) (?:and|with|y|con) (?<second>${AMOUNT})`,
    String.raw`(?:which is|cual es|que es) (?:(?<greater>${GREATER})|(?<lesser>${LESSER}))\?? (?<first>${AMOUNT}) (?:or|o) (?<second>${AMOUNT})`,
  ],
  ({ first, second, greater, lesser }, problem) => {
    const derivation = new Derivation(problem.learner);
    const quantities = [first, second]
      .flatMap((text) => parseQuantity(text ?? '') ?? [])
      .filter(({ unit }) => unit.length > 0);
    const numerals = convertToCommonUnit(derivation, quantities[0] ?? null, quantities[1] ?? null);
    if (!numerals) return null;
    const { operator } = addComparisonSteps(derivation, ...numerals);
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

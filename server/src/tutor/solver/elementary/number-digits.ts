import { NUMBER_NAME_TEXT } from '../../locales/elementary/number-names';
import { PLACE_TEXT } from '../../locales/elementary/place-value';
import { createDecimal, createSum } from '../../math/builders';
import { isNegative } from '../../math/rational';
import { sumValues } from '../arithmetic/values';
import { Derivation } from '../core/derivation';
import { parseNumeral } from '../core/number-list';
import { isFractionForm, type Numeral } from '../core/numeral';
import { createPhraseMethod } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { getPowerOfTen } from '../core/scientific';
import { NAMED_NUMBER_WORDS } from './number-names';
import { getPlaceParts } from './place-value';

const IN_DIGITS = createInstruction(
  `using digits, in digits, with digits, in figures, in numerals, as a numeral, using numerals, as a number,
   as a whole number, using whole numbers, in standard form, con cifras, en cifras, con números, en números,
   写作, 用数字表示, अंकों में`,
);
const PERIOD_SEPARATOR = /(?<=000|trillion), (?:and )?|(?<=trillion) /i;

/** Normalization has written each comma-separated period in digits, except for "trillion". */
function readPeriods(text: string): Numeral[] {
  return text
    .split(PERIOD_SEPARATOR)
    .map((period) =>
      parseNumeral(
        period.replace(/^(\d{1,3}) trillion$/i, (_match, count: string) => count + '0'.repeat(12)),
      ),
    );
}

/** Each period must fit into the zeros that end the one before it. */
function areConsecutivePeriods(periods: Numeral[]): boolean {
  return periods.slice(1).every(({ value }, index) => {
    const zeros = /(?:000)+$/.exec(String(periods[index]?.value))?.[0] ?? '';
    return value.gt(0) && value.lt(getPowerOfTen(zeros.length));
  });
}

export const DIGITS_METHOD = createPhraseMethod(
  { required: [IN_DIGITS], optional: [NAMED_NUMBER_WORDS] },
  ({ remainder }, { learner, text }) => {
    const periods = readPeriods(remainder);
    const [first] = periods;
    if (!first || !areConsecutivePeriods(periods)) return null;
    // "12/4 as a whole number" asks for the value.
    if (isFractionForm(first) && /as a (?:whole )?number/i.test(text)) return null;
    // One number "in standard form" may be a request for scientific notation.
    if (periods.length === 1 && /standard form/i.test(text)) return null;
    if (periods.length > 1 && (periods.some(isFractionForm) || isNegative(first.value)))
      return null;

    const derivation = new Derivation(learner);
    const parts =
      periods.length === 1 && first.form === 'integer' && first.value.gt(0)
        ? getPlaceParts(first.value)
        : periods.map(({ value }) => value);
    const result = parts.length > 1 ? createDecimal(sumValues(parts)) : first.node;
    if (parts.length > 1) {
      const line = createSum(parts.map((part) => createDecimal(part)));
      derivation.addStep({
        line,
        relation: 'start',
        text: PLACE_TEXT.writeExpanded,
        parameters: { result: line },
      });
    }
    derivation.addStep({
      line: result,
      relation: parts.length > 1 ? 'equivalent' : 'start',
      changedNodes: [result],
      text: NUMBER_NAME_TEXT.writeDigits,
      parameters: { result },
    });
    return { derivation, topicIds: ['place-value'] };
  },
);

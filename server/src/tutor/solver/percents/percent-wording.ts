import type { TextMethod } from '../core/method';
import { findQuantities, removeSharedUnit } from '../units/quantity';
import { parseUnit } from '../units/read-unit';
import { formatUnit, isSameUnit } from '../units/unit';
import { createAmountAnswer } from './amounts';

/** In "30% of n is 18. What is n?" the letter only names the unknown. */
const NAMED_UNKNOWN =
  /^(.*% of )([a-z])\b(?: [a-z]+(?= is))?(.*)[.,] (?:what is|find) (?:the value of )?\2$/i;
const PERCENT_WORD = /%|per ?cent|^rate\b|porcent|por ciento|百分|प्रतिशत/i;
const HEADING_WORD =
  'find|the|each|of|a|an|and|or|to|missing|number|whole|part|base|amount|rate|percent|percentage|write|solve|use|using|translate|equation|answer|question|problem';
/** A heading before a question that is complete by itself, and a way to work that the steps replace. */
const HEADING = new RegExp(
  [
    String.raw`^(?:(?:${HEADING_WORD}) )*(?:${HEADING_WORD})[.:] (?=.*(?:\bwhat\b|[_?]))`,
    '^percent of (?:the|each|a) number[.:] ',
    '^use (?:mental math|a multiplier|a decimal|a fraction|(?:an?|the) (?:percent )?equation) to (?:find |calculate )?',
  ].join('|'),
  'i',
);
const BLANK_WITH_UNIT = / = _ ([a-z]+)$/i;

/**
 * Lets `method` read a question after a heading, with a letter for its unknown, or with amounts that
 * share one unit, as in "25% of 8 m". An amount that is found keeps that unit.
 */
export function withPercentWording(method: TextMethod): TextMethod {
  return (problem) => {
    if (!PERCENT_WORD.test(problem.text)) return null;
    const text = problem.text.replace(HEADING, '').replace(NAMED_UNKNOWN, '$1what$3');
    const [unit] = findQuantities(text)
      .map((quantity) => quantity.unit)
      .filter(({ length }) => length > 0);
    if (!unit) return method({ ...problem, text });
    const blankUnit = parseUnit(BLANK_WITH_UNIT.exec(text)?.[1] ?? '');
    const question =
      blankUnit && isSameUnit(blankUnit, unit) ? text.replace(BLANK_WITH_UNIT, '') : text;
    const result = method({ ...problem, text: removeSharedUnit(question) });
    if (!result?.answer || result.answer.text.includes('%')) return result;
    return { ...result, answer: createAmountAnswer(result.derivation, problem, formatUnit(unit)) };
  };
}

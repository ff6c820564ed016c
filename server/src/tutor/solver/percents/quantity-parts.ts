import { RATIO_TEXT } from '../../locales/percents/ratios';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { createTemplateMethod } from '../core/template';
import { convertToCommonUnit } from '../units/common-unit';
import { parseQuantity, replaceUnitArticles } from '../units/quantity';
import { findPercent } from './percent-steps';
import { writeRatioAsFraction } from './ratio-methods';

const AMOUNT = String.raw`\d.{0,20}?`;

/** "30 minutes as a percent of 2 hours" compares the amounts in the smaller unit. */
const PART_METHOD = createTemplateMethod(
  [
    `(?:write |express )?(?<part>${AMOUNT}) as a (?:fraction|(?<percent>percent(?:age)?)) of (?<whole>${AMOUNT})`,
    `(?:write|express) the first (?:quantity |amount |number )?as a (?:fraction|(?<percent>percent(?:age)?)) of the second (?<part>${AMOUNT})(?: (?:of|and) |,\\s)(?<whole>${AMOUNT})`,
    `what (?:fraction|part|(?<percent>percent(?:age)?)) of (?<whole>${AMOUNT}) is (?<part>${AMOUNT})`,
    `(?<part>${AMOUNT}) is what (?:fraction|part|(?<percent>percent(?:age)?)) of (?<whole>${AMOUNT})`,
    `what fraction is (?<part>${AMOUNT}) (?:out )?of (?<whole>${AMOUNT})`,
    `(?:write |express )?(?<part>${AMOUNT}) out of (?<whole>${AMOUNT}) as a fraction(?: in (?:its )?(?:simplest form|lowest terms))?`,
    `que (?:fraccion|(?<percent>porcentaje)) de (?<whole>${AMOUNT}) (?:es|son) (?<part>${AMOUNT})`,
    `(?<part>${AMOUNT})[是占](?<whole>${AMOUNT})的(?:几|(?<percent>百))分之几`,
    `(?<part>${AMOUNT}) (?<whole>${AMOUNT}) का (?:कौन सा भाग|कितना (?<percent>प्रतिशत)) है`,
  ],
  (captures, problem) => {
    const derivation = new Derivation(problem.learner);
    const numerals = convertToCommonUnit(
      derivation,
      parseQuantity(captures.part ?? ''),
      parseQuantity(captures.whole ?? ''),
    );
    if (!numerals || numerals.some(({ value }) => value.lte(0))) return null;
    const [part, whole] = numerals;
    return captures.percent
      ? findPercent(derivation, part, whole, problem)
      : writeRatioAsFraction(derivation, part.node, whole.node, RATIO_TEXT.writePartOverWhole);
  },
);

export function findQuantityPart(problem: Problem): MethodResult | null {
  return PART_METHOD({ ...problem, text: replaceUnitArticles(problem.text) });
}

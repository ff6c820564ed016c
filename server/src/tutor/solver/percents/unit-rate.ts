import type Fraction from 'fraction.js';
import { RATIO_TEXT } from '../../locales/percents/ratios';
import { BETTER_BUY_WORD, ITEM_WORD, PER_WORD } from '../../locales/percents/words';
import { createDecimal, createRelation } from '../../math/builders';
import type { Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import { joinAnswers } from '../core/join-answers';
import type { Problem } from '../core/method';
import { NUMERAL_SOURCE } from '../core/number-list';
import type { Numeral } from '../core/numeral';
import { createPhraseMethod } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { readUnitAt } from '../units/read-unit';
import { formatUnit } from '../units/unit';
import { createAmountAnswer, CURRENCY_SIGN, parseAmount } from './amounts';
import { addEvaluationSteps } from './percent-steps';

const UNIT_RATE = createInstruction(
  'unit rate, as a unit rate, cost per item, price per item, cost per unit, price per unit, unit price, unit cost, tasa unitaria, precio unitario, 单价, इकाई दर, इकाई मूल्य',
);
const BETTER_BUY = createInstruction(
  'better buy, better deal, best buy, mejor compra, 哪种更合算, बेहतर खरीद',
);
const RATE_WORDS = createInstruction('for, rate, identify, which, which is');

const AMOUNT = String.raw`([$€£₹¥]?${NUMERAL_SOURCE})(?:[ -]?([\p{L}\p{M}]+(?: (?!(?:in|for|to|per|on|en|por|a|में|के) )\p{L}+){0,2}?)(?: of [\p{L} ]+?)?)??`;
/** An optional name of the goods, and two amounts: "Soap at 8 for $8.69". */
const RATE = new RegExp(
  String.raw`^(?:[a-z'’ -]+(?: at|[,:]) )?${AMOUNT}\.? ?(?: (?:in|for|to|per|on|en|por|a|में|के लिए) |/|,) ?${AMOUNT}$`,
  'iu',
);
const MONEY = /[$€£₹¥元]|dollar|cents?$|euro|peso|rupee|रुपय/i;
/** These nouns count single items, or name a package beside its unit. */
const COUNT_NOUN = /^(?:pack|count|package)$/i;

export interface RateTerm {
  number: Numeral;
  /** The unit's symbol, or the noun as written. */
  noun: string;
  /** The currency sign, if any. */
  sign: string;
}

function readNoun(noun: string): string {
  const unit = readUnitAt(noun, 0)?.unit;
  if (unit) return formatUnit(unit);
  return COUNT_NOUN.test(noun) ? '' : noun;
}

/** Reads "120 miles in 3 hours" as its two terms in written order, or returns null. */
export function readRate(text: string): [RateTerm, RateTerm] | null {
  const [, firstText, firstNoun = '', secondText, secondNoun = ''] = RATE.exec(text) ?? [];
  if (!firstText || !secondText || /\b(?:each|half|dozen|more|less|times)\b/i.test(text))
    return null;
  const createTerm = (amount: string, noun: string): RateTerm => ({
    number: parseAmount(amount),
    noun: readNoun(noun),
    sign: CURRENCY_SIGN.exec(amount)?.[0] ?? '',
  });
  return [createTerm(firstText, firstNoun), createTerm(secondText, secondNoun)];
}

function addUnitRateSteps(
  derivation: Derivation,
  [first, second]: [RateTerm, RateTerm],
  problem: Problem,
): { answer: Answer; value: Fraction; unit: string } {
  // A price goes on top in whichever order it is written.
  const [top, bottom] = MONEY.test(second.sign + second.noun) ? [second, first] : [first, second];
  const { language } = problem.learner;
  const { value } = addEvaluationSteps(
    derivation,
    createOperation('÷', [top.number.node, bottom.number.node]),
    {
      text: RATIO_TEXT.divideForRate,
      parameters: { top: top.number.node, bottom: bottom.number.node },
    },
  );
  const perNoun = bottom.noun.replace(/(?<=[a-z]{3})s$/, '') || ITEM_WORD[language];
  const unit = `${top.noun} ${PER_WORD[language]} ${perNoun}`.trim();
  return {
    answer: { ...createAmountAnswer(derivation, problem, unit), markup: null },
    value,
    unit: top.sign + unit,
  };
}

export const UNIT_RATE_METHOD = createPhraseMethod(
  { required: [UNIT_RATE, BETTER_BUY], optional: [RATE_WORDS] },
  (reading, problem) => {
    const isComparison = reading.hasInstruction(BETTER_BUY);
    const rates = reading.remainder.split(/,? (?:or|o|या) |还是/).map(readRate);
    if (!rates.every((rate) => rate !== null) || rates.length !== (isComparison ? 2 : 1))
      return null;
    const derivation = new Derivation(problem.learner);
    const results = rates.map((rate) => addUnitRateSteps(derivation, rate, problem));
    const [best, other] = results.toSorted((first, second) => first.value.compare(second.value));
    if (!best || !other)
      return { derivation, topicIds: ['ratios-and-rates'], answer: best?.answer };
    if (
      best.unit !== other.unit ||
      !MONEY.test(best.unit) ||
      best.answer.text === other.answer.text
    )
      return null;

    derivation.addStep({
      claim: createRelation(createDecimal(best.value), '<', createDecimal(other.value)),
      text: RATIO_TEXT.pickBetterBuy,
      parameters: { price: best.answer.text },
    });
    const label = ` (${BETTER_BUY_WORD[problem.learner.language]})`;
    const answers = results.map(({ answer }) => ({
      ...answer,
      text: answer.text + (answer === best.answer ? label : ''),
    }));
    return { derivation, topicIds: ['ratios-and-rates'], answer: joinAnswers(answers) };
  },
);

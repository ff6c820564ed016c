import { RATIO_TEXT } from '../../locales/percents/ratios';
import { ITEM_WORD, PER_WORD } from '../../locales/percents/words';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import { NUMERAL_SOURCE } from '../core/number-list';
import { createPhraseMethod } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { parseUnit } from '../units/read-unit';
import { formatUnit } from '../units/unit';
import { createAmountAnswer, parseAmount } from './amounts';
import { addEvaluationSteps } from './percent-methods';

const UNIT_RATE = createInstruction(
  'unit rate, as a unit rate, unit price, unit cost, tasa unitaria, precio unitario, 单价, इकाई दर, इकाई मूल्य',
);

const AMOUNT = String.raw`([$€£₹¥]?${NUMERAL_SOURCE})(?: ?([\p{L}\p{M}]+(?: of \p{L}+)?))??`;
/** An optional name of the goods, and two amounts: "Soap at 8 for $8.69". */
const RATE = new RegExp(
  String.raw`^(?:[a-z'’ ]+ at )?${AMOUNT}\.? ?(?: (?:in|for|to|per|on|en|por|a|में|के लिए) |/|,) ?${AMOUNT}$`,
  'iu',
);
const MONEY = /[$€£₹¥元]|dollar|cents?$|euro|peso|rupee|रुपय/i;

function formatNoun(noun: string): string {
  const unit = parseUnit(noun);
  return unit ? formatUnit(unit) : noun;
}

export const UNIT_RATE_METHOD = createPhraseMethod(
  { required: [UNIT_RATE], optional: [createInstruction('for, rate')] },
  ({ remainder }, problem) => {
    const match = RATE.exec(remainder);
    if (!match) return null;
    const [, firstText = '', firstNoun = '', secondText = '', secondNoun = ''] = match;
    const first = { number: parseAmount(firstText).node, noun: firstNoun };
    const second = { number: parseAmount(secondText).node, noun: secondNoun };
    // A price goes on top in whichever order it is written.
    const [top, bottom] = MONEY.test(secondText + secondNoun) ? [second, first] : [first, second];

    const { language } = problem.learner;
    const derivation = new Derivation(problem.learner);
    addEvaluationSteps(derivation, createOperation('÷', [top.number, bottom.number]), {
      text: RATIO_TEXT.divideForRate,
      parameters: { top: top.number, bottom: bottom.number },
    });
    const perNoun = bottom.noun
      ? formatNoun(bottom.noun).replace(/(?<=[a-z]{3})s$/, '')
      : ITEM_WORD[language];
    const unit = `${formatNoun(top.noun)} ${PER_WORD[language]} ${perNoun}`.trim();
    const answer = { ...createAmountAnswer(derivation, problem, unit), markup: null };
    return { derivation, topicIds: ['ratios-and-rates'], answer };
  },
);

import { RATIO_TEXT } from '../../locales/percents/ratios';
import { createDecimal } from '../../math/builders';
import { addFactStep } from '../arithmetic/steps';
import { sumValues } from '../arithmetic/values';
import { createListAnswer } from '../core/answers';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
import { joinAnswers } from '../core/join-answers';
import { readNumeral } from '../core/numeral';
import { createTemplateMethod } from '../core/template';
import { formatQuantity, parseQuantity } from '../units/quantity';
import { CURRENCY_SIGN } from './amounts';
import { findPercent } from './percent-steps';
import { parseRatio } from './read-ratio';

export const SHARE_METHOD = createTemplateMethod(
  [
    '(?:divide|share|split) {total}(?: into (?<count>\\d) parts)? (?:in|into) (?:the |a )?ratio (?:of )?{ratio}(?: (?:between|among) [a-z]+(?: [a-z]+)? and [a-z]+)?',
    '(?:divide|share|split) {total} (?:into(?: (?<count>\\d))? parts proportional|in proportion) to (?<list>[\\d./]+(?:(?:,|,? and) [\\d./]+)+)',
    '(?<count>\\d) numbers are in the ratio (?:of )?{ratio} (?:and|if) their sum is {total} (?:find|what are) the numbers',
    '(?:reparte|divide) {total} en (?:la )?(?:razon|proporcion) {ratio}',
    '[把将]?{total}按{ratio}(?:的比例?)?(?:分配|分成[\\d两]部分|分)',
    '{total} को {ratio} (?:के अनुपात )?में (?:बाँटिए|बांटिए|बाँटो|विभाजित)',
  ],
  (captures, problem) => {
    const { learner } = problem;
    const quantity = requireValue(
      parseQuantity(captures.total?.replace(CURRENCY_SIGN, '') ?? ''),
      'an amount',
    );
    const total = quantity.value;
    const ratio = captures.ratio ?? captures.list?.replace(/,? and |, /g, ':');
    const terms = parseRatio(ratio).map(({ value }) => value);
    if (captures.count && Number(captures.count) !== terms.length) return null;
    const partCount = sumValues(terms);
    const size = total.div(partCount);
    const derivation = new Derivation(learner);
    const steps = [
      { claim: createFact('+', terms, partCount), text: RATIO_TEXT.countParts },
      { claim: createFact('÷', [total, partCount], size), text: RATIO_TEXT.findPartSize },
      ...terms.map((term) => ({
        claim: createFact('×', [term, size], term.mul(size)),
        text: RATIO_TEXT.findShare,
      })),
    ];
    for (const { claim, text } of steps) {
      addFactStep(derivation, claim, { text });
    }
    const shares = terms.map((term) => createDecimal(term.mul(size)));
    const answer = createListAnswer(shares, learner.language);
    const sign = CURRENCY_SIGN.exec(problem.text)?.[0] ?? '';
    const text = shares
      .map((node) => sign + formatQuantity({ node, unit: quantity.unit }))
      .join(', ');
    return {
      derivation,
      topicIds: ['ratios-and-rates'],
      answer: text === answer.text ? answer : { ...answer, text, markup: null },
    };
  },
);

export const RATIO_PERCENTS_METHOD = createTemplateMethod(
  [
    '(?:convert|write|express) each (?:part|term) of the ratio (?:to|as|into) (?:a )?percent(?:age)?s? {ratio}',
  ],
  ({ ratio }, problem) => {
    const terms = parseRatio(ratio);
    const derivation = new Derivation(problem.learner);
    const values = terms.map(({ value }) => value);
    const sum = createFact('+', values, sumValues(values));
    addFactStep(derivation, sum, { text: RATIO_TEXT.countParts });
    const total = requireValue(readNumeral(sum.right), 'a numeral');
    const answers = terms.flatMap(
      (term) => findPercent(derivation, term, total, problem)?.answer ?? [],
    );
    return { derivation, topicIds: ['ratios-and-rates', 'percents'], answer: joinAnswers(answers) };
  },
);

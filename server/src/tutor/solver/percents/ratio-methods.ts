import Fraction from 'fraction.js';
import { RATIO_TEXT } from '../../locales/percents/ratios';
import type { RuleText } from '../../locales/rule-text';
import { PLURAL_UNIT_WORDS } from '../../locales/units/words';
import { createDecimal, createQuotient } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { getGcd, getLcm } from '../../math/rational';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { addFactStep } from '../arithmetic/steps';
import { sumValues } from '../arithmetic/values';
import { YES_NO_QUESTION } from '../arithmetic/yes-no-question';
import { createListAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
import { LOWEST_TERMS } from '../core/instructions';
import type { MethodResult, Problem, TextMethod } from '../core/method';
import { parseNumeral } from '../core/number-list';
import type { Numeral } from '../core/numeral';
import { createPhraseMethod, createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { stackLines } from '../core/stack-lines';
import { createJunction } from '../core/statements';
import { createTemplateMethod } from '../core/template';
import { compareExpressions } from '../elementary/comparison';
import { createRange, parseWholeNumber } from '../factors/primes';
import { addFractionSteps } from '../number-forms/form-steps';
import { TO_FRACTION } from '../number-forms/target-forms';
import { convertToCommonUnit } from '../units/common-unit';
import { parseQuantity } from '../units/quantity';
import { parseRatio } from './read-ratio';
import { RATIO_PERCENTS_METHOD, SHARE_METHOD } from './share-methods';
import { readRate, type RateTerm } from './unit-rate';

const RATIO = createInstruction(
  'ratio, ratios, as a ratio, razón, 比, 化简比, 最简整数比, 化成最简整数比, अनुपात',
);
const RATE = createInstruction('rate, rates, or rate, tasa');
const FRACTION_WORD = /frac|分数|भिन्न/i;
/** The value of a ratio is the quotient of its terms. */
const RATIO_VALUE = /value of (?:the|each) ratio|比值/i;
const BRACKETED_RATE = /^\(\(([^()]+)\)\/\(([^()]+)\)\)$/;
const readRatioPhrases = createPhraseReader([
  RATIO,
  RATE,
  LOWEST_TERMS,
  TO_FRACTION,
  createInstruction('to whole numbers, of whole numbers, using whole numbers, with whole numbers'),
]);

export function writeRatioAsFraction(
  derivation: Derivation,
  first: Expression,
  second: Expression,
  text: RuleText = RATIO_TEXT.writeFraction,
): MethodResult {
  derivation.addStep({
    line: createQuotient(first, second),
    relation: 'start',
    text,
  });
  applyRules(derivation, ARITHMETIC_RULES);
  addFractionSteps(derivation);
  return { derivation, topicIds: ['ratios-and-rates'] };
}

function simplifyRatio(derivation: Derivation, terms: Numeral[]): MethodResult {
  const original = terms.map(({ value }) => value);
  const total = sumValues(original);
  function addRatioStep(values: bigint[], text: RuleText, factor: bigint): void {
    const newTotal = values.reduce((sum, value) => sum + value);
    derivation.addStep({
      claim: original.every((value, index) =>
        value.div(total).equals(new Fraction(values[index] ?? 0n, newTotal)),
      ),
      markup: `\\highlight{${values.join(' : ')}}`,
      text,
      parameters: { factor, ratio: values.join(' : ') },
    });
  }

  const multiplier = original.map(({ d }) => d).reduce(getLcm);
  const integers = original.map((value) => value.mul(multiplier).n);
  if (multiplier > 1n) addRatioStep(integers, RATIO_TEXT.clearFractions, multiplier);
  const factor = integers.reduce(getGcd);
  const reduced = integers.map((value) => value / factor);
  addRatioStep(reduced, factor > 1n ? RATIO_TEXT.divideTerms : RATIO_TEXT.confirmSimplest, factor);

  const text = reduced.join(' : ');
  const values = reduced.length === 2 ? [reduced.join('/')] : reduced.map(String);
  return { derivation, topicIds: ['ratios-and-rates'], answer: { values, text, markup: text } };
}

/** "The ratio of 32 inches to 1 foot" compares the amounts in the smaller unit. */
const QUANTITY_RATIO_METHOD = createPhraseMethod(
  {
    required: [RATIO],
    optional: [
      LOWEST_TERMS,
      TO_FRACTION,
      createInstruction('first length to the second length, first to the second'),
    ],
  },
  ({ remainder }, problem) => {
    const [first = null, second = null, third] = remainder.split(/:| to | a /).map(parseQuantity);
    if (!first?.unit.length || third !== undefined) return null;
    const derivation = new Derivation(problem.learner);
    const terms = convertToCommonUnit(derivation, first, second);
    if (!terms || terms.some(({ value }) => value.lte(0))) return null;
    return FRACTION_WORD.test(problem.text)
      ? writeRatioAsFraction(derivation, terms[0].node, terms[1].node)
      : simplifyRatio(derivation, terms);
  },
);

/** The nouns of "140 miles in 6 hours" stay in the fraction, unless they are the same. */
const RATE_AS_FRACTION_METHOD = createPhraseMethod(
  { required: [TO_FRACTION, LOWEST_TERMS], optional: [RATIO, RATE] },
  (reading, { learner }) => {
    const terms =
      reading.hasInstruction(RATE) || reading.hasInstruction(RATIO)
        ? readRate(reading.remainder.replace(BRACKETED_RATE, '$1/$2').replace(/ ?: ?/, ' to '))
        : null;
    if (!terms || terms.some(({ number }) => number.value.lte(0))) return null;
    const [top, bottom] = terms;
    const derivation = new Derivation(learner);
    const result = writeRatioAsFraction(derivation, top.number.node, bottom.number.node);
    if (top.noun === bottom.noun && top.sign === bottom.sign) return result;
    const rate = top.number.value.div(bottom.number.value);
    const formatTerm = ({ sign, noun }: RateTerm, count: bigint): string =>
      `${sign}${count} ${count === 1n ? noun.replace(/(?<=[a-z]{3})s$/, '') : (PLURAL_UNIT_WORDS[noun]?.[learner.language] ?? noun)}`.trim();
    const text = `${formatTerm(top, rate.n)}/${formatTerm(bottom, rate.d)}`;
    return { ...result, answer: { values: [rate.toFraction()], text, markup: null } };
  },
);

function solveRatio(problem: Problem): MethodResult | null {
  if (!/[\d)] ?(?::|to|a) ?[$.(\d]/.test(problem.text)) return null;
  if (YES_NO_QUESTION.test(problem.sourceText)) return null;
  const reading = readRatioPhrases(problem.text);
  // Without the word, "3 to 5" may be a range and "3:45" a time.
  if (
    !reading.hasInstruction(RATIO) &&
    !(
      /:/.test(reading.remainder) &&
      /simpl|lowest|reduc|as a fraction|化简|सरल/i.test(problem.sourceText)
    )
  )
    return null;
  const terms = parseRatio(reading.remainder);
  const [first, second, third] = terms;
  if (!FRACTION_WORD.test(problem.text) && !RATIO_VALUE.test(problem.sourceText))
    return simplifyRatio(new Derivation(problem.learner), terms);
  return first && second && !third
    ? writeRatioAsFraction(new Derivation(problem.learner), first.node, second.node)
    : null;
}

const FRACTION_AS_RATIO_METHOD = createTemplateMethod(
  [
    '(?:write|express) {fraction} as a ratio',
    String.raw`write (?:(?:the|each|following|ratios?|rates?|and|or) )+in the form ["“]?a(?: to |:)b[."”\s]+(?:reduce(?: (?:when|if) necessary)? )?{fraction}`,
  ],
  ({ fraction }, { learner }) => {
    const { form, value, numerator, denominator } = parseNumeral(fraction);
    if (form !== 'fraction' || value.lte(0)) return null;
    return simplifyRatio(new Derivation(learner), parseRatio(`${numerator}:${denominator}`));
  },
);

const UNIT_RATIO_METHOD = createTemplateMethod(
  [
    String.raw`(?:write|express) (?:the ratio )?{ratio} in the form (?:(?<first>1\s?:\s?n)|n\s?:\s?1)`,
    String.raw`(?:write|express) (?:(?:the|each|following|ratios?) )*in the form (?:(?<first>1\s?:\s?n)|n\s?:\s?1) {ratio}`,
  ],
  (captures, { learner }) => {
    const terms = parseRatio(captures.ratio).map(({ value }) => value);
    const divisor = terms[captures.first ? 0 : 1];
    if (!divisor || terms.length > 2) return null;
    const derivation = new Derivation(learner);
    const results = terms.map((term) => {
      const fact = createFact('÷', [term, divisor], term.div(divisor));
      addFactStep(derivation, fact, {
        text: RATIO_TEXT.divideTerm,
        parameters: { divisor: createDecimal(divisor) },
      });
      return fact.right;
    });
    const answer = createListAnswer(results, learner.language);
    return {
      derivation,
      topicIds: ['ratios-and-rates'],
      answer: { ...answer, text: answer.text.replace(', ', ' : '), markup: null },
    };
  },
);

const MAX_RATIO_COUNT = 6;

const EQUIVALENT_RATIOS_METHOD = createTemplateMethod(
  [
    '(?:write |name |list )?(?:an?|{count}) (?:equivalent ratios?(?: (?:for|to|of))?|ratios? (?:that (?:is|are) )?equivalent to) (?:the ratio )?{ratio}',
  ],
  ({ count = '1', ratio }, { learner }) => {
    const terms = parseRatio(ratio).map(({ value }) => value);
    const ratioCount = parseWholeNumber(count);
    if (ratioCount > MAX_RATIO_COUNT) return null;
    const derivation = new Derivation(learner);
    const ratios = createRange(2, ratioCount + 1).map((factor) => {
      const parts = terms.map((term) => createFact('×', [term, factor], term.mul(factor)));
      const text = parts.map(({ right }) => formatText(right)).join(' : ');
      derivation.addStep({
        claim: createJunction('and', parts),
        markup: stackLines(parts.map((part) => formatTex(part, [part.right]))),
        text: RATIO_TEXT.scaleTerms,
        parameters: { factor, ratio: text },
      });
      return text;
    });
    const answer = { values: ratios, text: ratios.join(', '), markup: null };
    return { derivation, topicIds: ['ratios-and-rates'], answer };
  },
);

/** Ratios are compared as the fractions of their terms. */
const RATIO_COMPARISON_METHOD = createTemplateMethod(
  [
    String.raw`which ratio is (?:(?<greater>greater|larger|bigger)|smaller|less)\?? {first} or {second}`,
    'compare (?:the )?ratios {first} and {second}',
  ],
  (captures, problem) => {
    const ratios = [captures.first, captures.second].map(parseRatio);
    const [first, second] = ratios.map(([top, bottom, third]) =>
      top && bottom && !third ? createQuotient(top.node, bottom.node) : null,
    );
    if (!first || !second) return null;
    const [derivation, { operator }] = compareExpressions(first, second, problem);
    const [left, right] = ratios.map((terms) =>
      terms.map(({ node }) => formatText(node)).join(' : '),
    );
    const chosen = (operator === '>') === Boolean(captures.greater) ? left : right;
    const isChoice = /^which/i.test(problem.text) && operator !== '=';
    const text = isChoice ? `${chosen}` : `${left} ${operator} ${right}`;
    return {
      derivation,
      topicIds: ['ratios-and-rates'],
      answer: { values: [text], text, markup: null },
    };
  },
);

export const RATIO_METHODS: TextMethod[] = [
  EQUIVALENT_RATIOS_METHOD,
  RATIO_COMPARISON_METHOD,
  UNIT_RATIO_METHOD,
  RATIO_PERCENTS_METHOD,
  SHARE_METHOD,
  solveRatio,
  FRACTION_AS_RATIO_METHOD,
  QUANTITY_RATIO_METHOD,
  RATE_AS_FRACTION_METHOD,
];

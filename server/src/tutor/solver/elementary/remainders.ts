import { DIVISION_TEXT } from '../../locales/elementary/division';
import { createRational, createSum } from '../../math/builders';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { createCalculation } from '../arithmetic/steps';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { createOperation } from '../core/facts';
import type { MethodResult } from '../core/method';
import { applyRules } from '../core/rewrite';
import { createTemplateMethod } from '../core/template';
import { parseWholeNumber } from '../factors/primes';
import { divideWithRemainder } from './divide-numbers';

const DIVISION = '(?:when|if|of|from) {dividend} (?:is divided by|÷) {divisor}';

export const REMAINDER_METHOD = createTemplateMethod(
  [
    `quotient and (?:the )?remainder ${DIVISION}`,
    `(?:only the )?(?<onlyRemainder>remainder) (?:only )?${DIVISION}`,
    `(?<onlyQuotient>only the quotient|quotient only|(?:whole.number|integer) quotient) ${DIVISION}`,
    'remainder {dividend} ÷ {divisor}',
    String.raw`{dividend}\s?÷\s?{divisor}\s?=\s?_\s?(?:r|remainder|with a remainder of)\s?_`,
    'how many times does {divisor} (?:go|fit) into {dividend}',
    "how many (?<divisor>\\d+)'?s are (?:there )?in {dividend}",
    'divide {dividend} by {divisor} and (?:find|give|write|state) the (?:quotient and (?:the )?)?remainder',
    '(?:cociente y (?:el )?(?:resto|residuo)|(?<onlyRemainder>resto|residuo)) (?:de|al dividir|de dividir) {dividend} ÷ {divisor}',
    String.raw`{dividend}\s?÷\s?{divisor}的(?:商和余数|(?<onlyRemainder>余数))`,
    '{dividend} को {divisor} से भाग देने पर (?:भागफल और शेषफल|(?<onlyRemainder>शेषफल))',
  ],
  (captures, { learner }) => {
    const [dividend, divisor] = [
      BigInt(parseWholeNumber(captures.dividend)),
      BigInt(parseWholeNumber(captures.divisor)),
    ];
    const derivation = new Derivation(learner, createCalculation('÷', [dividend, divisor]));
    const answer = divideWithRemainder(derivation, dividend, divisor);
    const result: MethodResult = { derivation, topicIds: ['division'], answer };
    if (!captures.onlyQuotient && !captures.onlyRemainder) return result;
    const part = captures.onlyQuotient ? dividend / divisor : dividend % divisor;
    return { ...result, answer: createLineAnswer(createRational(part), learner.language) };
  },
);

/** "_ ÷ 5 = 9 R 2" and "47 ÷ _ = 9 R 2" use dividend = divisor × quotient + remainder. */
export const MISSING_DIVISION_PART_METHOD = createTemplateMethod(
  [
    String.raw`(?:[_?]\s?÷\s?{divisor}|{dividend}\s?÷\s?[_?])\s?=\s?{quotient}\s?(?:r|remainder)\s?{remainder}`,
    '(?:dividend|number) (?:if|when) (?:the )?divisor is {divisor} (?:the )?quotient is {quotient} (?:and )?(?:the )?remainder is {remainder}',
  ],
  (captures, { learner }) => {
    const [given, quotient, remainder] = [
      captures.dividend ?? captures.divisor,
      captures.quotient,
      captures.remainder,
    ].map(parseWholeNumber);
    if (!given || !quotient || !remainder) return null;
    const isDivisorMissing = Boolean(captures.dividend);
    const missing = isDivisorMissing
      ? (given - remainder) / quotient
      : given * quotient + remainder;
    const divisor = isDivisorMissing ? missing : given;
    if (!Number.isSafeInteger(missing) || divisor <= remainder) return null;
    const line = isDivisorMissing
      ? createOperation('÷', [createCalculation('−', [given, remainder]), createRational(quotient)])
      : createSum([createCalculation('×', [given, quotient]), createRational(remainder)]);
    const derivation = new Derivation(learner);
    derivation.addStep({
      line,
      relation: 'start',
      text: DIVISION_TEXT.findMissingPart,
      parameters: { expression: line },
    });
    applyRules(derivation, ARITHMETIC_RULES);
    return { derivation, topicIds: ['missing-numbers', 'division'] };
  },
);

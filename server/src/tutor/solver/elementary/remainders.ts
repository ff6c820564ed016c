import { createRational } from '../../math/builders';
import { createCalculation } from '../arithmetic/steps';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult } from '../core/method';
import { createTemplateMethod } from '../core/template';
import { parseWholeNumber } from '../factors/primes';
import { divideWithRemainder } from './divide-numbers';

const DIVISION = '(?:when|if|of|from) {dividend} (?:is divided by|÷) {divisor}';

export const REMAINDER_METHOD = createTemplateMethod(
  [
    `quotient and (?:the )?remainder ${DIVISION}`,
    `(?:only the )?(?<onlyRemainder>remainder) (?:only )?${DIVISION}`,
    `(?<onlyQuotient>only the quotient|quotient only|(?:whole.number|integer) quotient) ${DIVISION}`,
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
    if (dividend < divisor) return null;
    const derivation = new Derivation(learner, createCalculation('÷', [dividend, divisor]));
    const answer = divideWithRemainder(derivation, dividend, divisor);
    const result: MethodResult = { derivation, topicIds: ['division'], answer };
    if (!captures.onlyQuotient && !captures.onlyRemainder) return result;
    const part = captures.onlyQuotient ? dividend / divisor : dividend % divisor;
    return { ...result, answer: createLineAnswer(createRational(part), learner.language) };
  },
);

import { createYesNoAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { createTemplateMethod, type Captures } from '../core/template';
import { addDivisibilitySteps, addParitySteps } from './divisibility';
import { addPerfectPowerStep } from './perfect-powers';
import { addPrimalitySteps } from './primality';
import { createNumbersAnswer, parseWholeNumber, parseWholeNumbers } from './primes';

const MAX_NUMBER_COUNT = 12;

/** Adds the steps that test `number`. `operand` is the number that the property names, or 1. */
type PropertyTest = (derivation: Derivation, number: number, operand: number) => boolean;

const PROPERTIES: [source: string, test: PropertyTest][] = [
  ['primes?', (derivation, number) => addPrimalitySteps(derivation, number) === 'prime'],
  ['composites?', (derivation, number) => addPrimalitySteps(derivation, number) === 'composite'],
  ['even', addParitySteps],
  ['odd', (derivation, number) => !addParitySteps(derivation, number)],
  [
    'perfect squares?|square numbers?',
    (derivation, number) => addPerfectPowerStep(derivation, number, 2),
  ],
  [
    'perfect cubes?|cube numbers?',
    (derivation, number) => addPerfectPowerStep(derivation, number, 3),
  ],
  [String.raw`(?:divisible by|multiples? of) \d+`, addDivisibilitySteps],
  [
    String.raw`(?:factor|divisor)s? of \d+`,
    (derivation, number, operand) => addDivisibilitySteps(derivation, operand, number),
  ],
];

const PROPERTY = `(?<not>not )?(?:an? )?(?<property>${PROPERTIES.map(([source]) => source).join('|')})(?: numbers?)?`;
const PICK = '(?:circle|underline|select|choose|pick(?: out)?|identify|list|write(?: down)?)';
const IN_LIST = '(?: (?:in|from|among) (?:the|this)(?: following)?(?: list| set| numbers)?)?';

function selectNumbers(captures: Captures, { learner }: Problem): MethodResult | null {
  const property = captures.property ?? `divisible by ${captures.divisor}`;
  const test = PROPERTIES.find(([source]) =>
    new RegExp(`^(?:${source})$`, 'i').test(property),
  )?.[1];
  const operand = parseWholeNumber(/\d+/.exec(property)?.[0] ?? '1');
  const numbers = parseWholeNumbers((captures.numbers ?? captures.number)?.replace(/,? or /, ', '));
  if (!test || numbers.length > (captures.number ? 1 : MAX_NUMBER_COUNT)) return null;
  const derivation = new Derivation(learner);
  const selected = numbers.filter(
    (number) => test(derivation, number, operand) !== Boolean(captures.not),
  );
  const answer =
    numbers.length === 1
      ? createYesNoAnswer(selected.length > 0, learner.language)
      : createNumbersAnswer(selected, learner.language);
  return { derivation, topicIds: ['factors-and-primes'], answer };
}

/** Picks from a list the numbers that have a property, or tests one number for it. */
export const SELECT_NUMBERS_METHOD = createTemplateMethod(
  [
    `which(?: numbers?)?${IN_LIST} (?:is|are) ${PROPERTY}[?:.]+ {numbers}`,
    `which(?: of)?(?: the numbers)? {numbers} (?:is|are) ${PROPERTY}`,
    `(?:${PICK} (?:all )?the )?(?:numbers (?:that|which) are )?${PROPERTY}${IN_LIST}[:.] (?=.*,){numbers}`,
    `(?:is|whether|if) {number} (?:is )?${PROPERTY}`,
    String.raw`cuales de (?:estos|los siguientes) numeros (?<not>no )?son (?:divisibles (?:por|entre)|multiplos de) (?<divisor>\d+)[?:.]+ {numbers}`,
    String.raw`{numbers}中(?: )?哪些数?(?<not>不)?能被(?<divisor>\d+)整除`,
    String.raw`{numbers} में से कौन सी संख्याएँ (?<divisor>\d+) से विभाज्य (?<not>नहीं )?हैं`,
  ],
  selectNumbers,
);

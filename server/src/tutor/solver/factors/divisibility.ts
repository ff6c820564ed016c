import { FACTOR_TEXT } from '../../locales/factors/factors';
import { PARITY_WORDS } from '../../locales/factors/words';
import type { RuleText } from '../../locales/rule-text';
import { createEquation, createRational, createSum } from '../../math/builders';
import type { Relation } from '../../math/expression';
import { createYesNoAnswer, type Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
import type { TextMethod } from '../core/method';
import { createTemplateMethod } from '../core/template';
import {
  createFactorProduct,
  createNumbersAnswer,
  parseWholeNumber,
  parseWholeNumbers,
} from './primes';

/** Writes "17 = 5 × 3 + 2". */
export function createRemainderFact(number: number, divisor: number): Relation {
  const product = createFactorProduct([divisor, Math.floor(number / divisor)]);
  const remainder = number % divisor;
  return createEquation(
    createRational(number),
    createSum(remainder ? [product, createRational(remainder)] : [product]),
  );
}

/** For these divisors, only this many final digits matter. */
const TESTED_DIGIT_COUNTS: Record<number, number> = { 2: 1, 5: 1, 10: 1, 4: 2, 8: 3 };

/** Returns a smaller number that is divisible exactly when `number` is, adding the step for it. */
function applyDivisibilityTest(derivation: Derivation, number: number, divisor: number): number {
  const digits = String(number);
  if ((divisor === 3 || divisor === 9) && digits.length > 1) {
    const addends = Array.from(digits, Number);
    const sum = addends.reduce((total, digit) => total + digit);
    derivation.addStep({
      claim: createFact('+', addends, sum),
      text: FACTOR_TEXT.addDigits,
      parameters: { divisor, sum },
    });
    return sum;
  }
  const digitCount = TESTED_DIGIT_COUNTS[divisor];
  if (!digitCount || digits.length <= digitCount) return number;
  const ending = digits.slice(-digitCount);
  derivation.addStep({
    markup: `${digits.slice(0, -digitCount)}\\highlight{${ending}}`,
    text: FACTOR_TEXT.checkEnding,
    parameters: { divisor, ending, base: 10 ** digitCount },
  });
  return Number(ending);
}

export function addDivisibilitySteps(
  derivation: Derivation,
  number: number,
  divisor: number,
  [divisibleText, indivisibleText]: [RuleText, RuleText] = [
    FACTOR_TEXT.acceptDivisor,
    FACTOR_TEXT.rejectDivisor,
  ],
): boolean {
  const tested = applyDivisibilityTest(derivation, number, divisor);
  const remainder = tested % divisor;
  derivation.addStep({
    // An ending of 0 would give the fact "0 = 5 × 0", which explains nothing.
    claim: createRemainderFact(tested === 0 ? number : tested, divisor),
    text: remainder === 0 ? divisibleText : indivisibleText,
    parameters: { number, divisor, remainder },
  });
  return remainder === 0;
}

const DIVISORS = String.raw`(?<divisors>(?:[\d,\s]|and|or|by)+?)`;
const WHETHER = '(?:is|whether|if)';
const DIVISIBLE = '(?:(?:evenly |exactly )?divisible(?: by)?|(?:a )?multiples? of)';

const SEVERAL_DIVISORS_REMARK =
  '(?:(?:a number|some numbers) may be divisible by more than 1(?: number)?|write ["“]?none["”]? if [a-z\\s]+(?:\\s1)?(?=\\.))';

const DIVISIBILITY_METHOD = createTemplateMethod(
  [
    `${WHETHER} {number} (?:is )?${DIVISIBLE} ${DIVISORS}`,
    `(?:(?:whether|if) )?(?:is|are) ${DIVISIBLE} ${DIVISORS}[.:?] (?:${SEVERAL_DIVISORS_REMARK} )*{number}`,
    `which (?:is|are) divisible(?: by)? (?=\\d+,)${DIVISORS}[.:?] (?:${SEVERAL_DIVISORS_REMARK} )*{number}`,
    String.raw`${WHETHER} the first number (?:is )?${DIVISIBLE} the second(?: number)?\?? (?<number>\d+) (?:and )?(?<divisors>\d+)`,
    `(?:test|check) {number} for divisibility by ${DIVISORS}`,
    `(?:(?:test|check) )?(?:the )?divisibility of {number} by ${DIVISORS}`,
    `(?:for )?(?:the )?divisibility by ${DIVISORS}[.:] {number}`,
    '(?:does|whether|if) {divisors} divides? {number}(?: evenly| exactly)?',
    `which(?: of)? (?:the digits )?${DIVISORS} (?:divides?(?: into)?|(?:is a|are) (?:factor|divisor)s?(?: of)?) {number}`,
    `${WHETHER} {divisors} (?:is )?a (?:factor|divisor) of {number}`,
    '(?:es )?{number} (?:es )?(?:divisible (?:por|entre)|multiplo de) {divisors}',
    '{number}能被{divisors}整除吗',
    '{number}是{divisors}的倍数吗',
    '(?:क्या )?{number} {divisors} से विभाज्य है',
  ],
  (captures, { learner, sourceText }) => {
    const number = parseWholeNumber(captures.number);
    const divisors = parseWholeNumbers(
      captures.divisors?.replaceAll('by ', '').replace(/\bor\b/, 'and'),
    );
    const derivation = new Derivation(learner);
    const accepted = divisors.filter((divisor) =>
      addDivisibilitySteps(derivation, number, divisor),
    );
    const getVerdict = (divisor: number): Answer =>
      createYesNoAnswer(accepted.includes(divisor), learner.language);
    const [onlyDivisor] = divisors.length === 1 ? divisors : [];
    if (onlyDivisor)
      return { derivation, topicIds: ['factors-and-primes'], answer: getVerdict(onlyDivisor) };
    const list = createNumbersAnswer(accepted, learner.language);
    const text = divisors.map((divisor) => `${divisor}: ${getVerdict(divisor).text}`).join('; ');
    const answer = /which/i.test(sourceText) ? list : { ...list, text, markup: null };
    return { derivation, topicIds: ['factors-and-primes'], answer };
  },
);

/** Returns whether `number` is even. */
export function addParitySteps(derivation: Derivation, number: number): boolean {
  return addDivisibilitySteps(derivation, number, 2, [
    FACTOR_TEXT.concludeEven,
    FACTOR_TEXT.concludeOdd,
  ]);
}

const EVEN_OR_ODD = '(?:an )?(?:even or (?:an )?odd|odd or (?:an )?even)(?: number)?';

const PARITY_METHOD = createTemplateMethod(
  [
    `(?:${WHETHER} )?{number} (?:is |as )?${EVEN_OR_ODD}`,
    `(?:(?:whether|if) )?(?:(?:is|are|as|write) )?${EVEN_OR_ODD}\\?? {number}`,
    '(?:es )?{number} (?:es )?par o impar',
    '{number}是(?:奇数还是偶数|偶数还是奇数)',
    '{number} सम (?:है )?या विषम(?: है)?',
  ],
  (captures, { learner }) => {
    const derivation = new Derivation(learner);
    const isEven = addParitySteps(derivation, parseWholeNumber(captures.number));
    const parity = isEven ? 'even' : 'odd';
    const answer = { values: [parity], text: PARITY_WORDS[parity][learner.language], markup: null };
    return { derivation, topicIds: ['factors-and-primes'], answer };
  },
);

export const DIVISIBILITY_METHODS: TextMethod[] = [DIVISIBILITY_METHOD, PARITY_METHOD];

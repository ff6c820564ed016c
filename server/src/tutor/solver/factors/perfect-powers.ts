import { COMMON_FACTOR_TEXT } from '../../locales/factors/common-factors';
import { NUMBER_LIST_TEXT } from '../../locales/factors/number-lists';
import { createEquation, createPower, createRational, createRoot } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { getFloorRoot } from '../../math/rational';
import { addResultStep } from '../arithmetic/steps';
import { createYesNoAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { TextMethod } from '../core/method';
import { createTemplateMethod, parseCapture } from '../core/template';
import { factorIntoPrimes } from './factorization';
import { createFactorProduct, getPrimeFactors, parseWholeNumber } from './primes';

/** Returns whether `number` is a whole number raised to `exponent`. */
export function addPerfectPowerStep(
  derivation: Derivation,
  number: number,
  exponent: number,
): boolean {
  const base = getFloorRoot(BigInt(number), exponent);
  const [lower, upper] = [
    createPower(createRational(base), createRational(exponent)),
    createPower(createRational(base + 1n), createRational(exponent)),
  ];
  const isPerfect = base ** BigInt(exponent) === BigInt(number);
  const middle = createRational(number);
  derivation.addStep({
    claim: isPerfect
      ? createEquation(middle, lower)
      : { kind: 'between', lower, lowerOperator: '<', middle, upperOperator: '<', upper },
    text: isPerfect ? NUMBER_LIST_TEXT.acceptPower : NUMBER_LIST_TEXT.rejectPower,
    parameters: { number, power: lower, lower, upper },
  });
  return isPerfect;
}

const PERFECT_POWER_TEST_METHOD = createTemplateMethod(
  [
    '(?:is|whether|if) {number} (?:is )?a (?:perfect (?:square|(?<cube>cube))|square number)',
    String.raw`(?:(?:whether|if|which) )?(?:is|are) (?:a )?(?:perfect (?:square|(?<cube>cube))|square number)s?(?: or not)?\?? {number}`,
    '(?:es )?{number} (?:es )?un (?:cuadrado|(?<cube>cubo)) perfecto',
    '{number}是(?:不是)?完全(?:平方|(?<cube>立方))数吗?',
    '(?:क्या )?{number} (?:एक )?पूर्ण (?:वर्ग|(?<cube>घन)) है',
  ],
  (captures, { learner }) => {
    const [number, exponent] = [parseWholeNumber(captures.number), captures.cube ? 3 : 2];
    const derivation = new Derivation(learner);
    const isPerfect = addPerfectPowerStep(derivation, number, exponent);
    return {
      derivation,
      topicIds: ['exponents'],
      answer: createYesNoAnswer(isPerfect, learner.language),
    };
  },
);

const BY_PRIMES =
  '(?:by|using|use|with the help of) (?:the )?(?:method of )?(?:prime factors|(?:prime )?factori[sz]ation)(?: method)?';

const ROOT_BY_PRIMES_METHOD = createTemplateMethod(
  [
    `{root} ${BY_PRIMES}`,
    `${BY_PRIMES}(?: (?:to )?(?:find|evaluate|calculate))? {root}`,
    `(?:square|(?<cube>cube)) roots?(?: of)? ${BY_PRIMES} {radicand}`,
  ],
  (captures, problem) => {
    const root = captures.root
      ? parseCapture(captures.root)
      : createRoot(parseCapture(captures.radicand), captures.cube ? 3 : 2);
    if (root.kind !== 'root') return null;
    const number = parseWholeNumber(formatAscii(root.radicand));
    const value = getExactValue(root);
    const derivation = factorIntoPrimes(number, problem)?.derivation;
    if (!value || !derivation) return null;
    const primes = getPrimeFactors(value.valueOf());
    const line = createFactorProduct(primes);
    derivation.addStep({
      line,
      relation: 'start',
      claim: createEquation(root, line),
      markup: formatTex(createEquation(root, line), [line]),
      text: NUMBER_LIST_TEXT.takeOneOfEachGroup,
      parameters: { index: root.index, result: line },
    });
    if (primes.length > 1)
      addResultStep(derivation, createRational(value), { text: COMMON_FACTOR_TEXT.multiplyPrimes });
    return { derivation, topicIds: ['roots', 'factors-and-primes'] };
  },
);

const POWER_OF_BASE_METHOD = createTemplateMethod(
  [
    '(?:write|express) {number} as a power of {base}',
    '(?:write|express) as (?:a )?powers? of {base}[.:] {number}',
  ],
  (captures, { learner }) => {
    const [number, base] = [parseWholeNumber(captures.number), parseWholeNumber(captures.base)];
    const exponent = Math.round(Math.log(number) / Math.log(base));
    if (base < 2 || exponent < 2 || base ** exponent !== number) return null;
    const derivation = new Derivation(learner, createRational(number));
    addResultStep(derivation, createFactorProduct(Array<number>(exponent).fill(base)), {
      text: NUMBER_LIST_TEXT.splitIntoEqualFactors,
      parameters: { base },
    });
    addResultStep(derivation, createPower(createRational(base), createRational(exponent)), {
      text: NUMBER_LIST_TEXT.countFactors,
      parameters: { exponent },
    });
    return { derivation, topicIds: ['exponents'] };
  },
);

export const PERFECT_POWER_METHODS: TextMethod[] = [
  PERFECT_POWER_TEST_METHOD,
  ROOT_BY_PRIMES_METHOD,
  POWER_OF_BASE_METHOD,
];

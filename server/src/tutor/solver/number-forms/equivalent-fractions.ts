import { createFraction } from '../../math/builders';
import { MathError } from '../../math/math-error';
import { getLcm, isNegative, isZero } from '../../math/rational';
import { createListAnswer, createYesNoAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem, TextMethod } from '../core/method';
import { parseNumeral, splitList } from '../core/number-list';
import type { Numeral } from '../core/numeral';
import { createTemplateMethod, parseCapture, type Captures } from '../core/template';
import { addComparisonSteps, evaluateSide } from '../elementary/comparison';
import { spellEnglishDenominator } from '../elementary/spell-numeral';
import { addLcmSteps } from '../factors/gcf-lcm-steps';
import { createRange, parseWholeNumber } from '../factors/primes';
import { addDivisionStep, addMultiplierStep, addScalingStep } from './scaling-steps';

const MAX_FRACTION_COUNT = 6;

function parseFraction(text: string | undefined): Numeral {
  const numeral = parseNumeral(text);
  if (numeral.form === 'integer' && !isNegative(numeral.value))
    return { ...numeral, node: createFraction(numeral.numerator, 1n) };
  if (numeral.form !== 'fraction') {
    throw new MathError('unsupported', 'Expected a fraction');
  }
  return numeral;
}

const SCALE_BY_FACTOR_METHOD = createTemplateMethod(
  [
    String.raw`(?:(?<expand>expand|amplifica)|cancel)?(?: the fraction)?\s?{fraction} (?:by|por) (?<factor>\d+)`,
  ],
  (captures, { learner, sourceText }) => {
    const [fraction, factor] = [
      parseNumeral(captures.fraction),
      BigInt(parseWholeNumber(captures.factor)),
    ];
    // "Reduce 3/4 by 2" may be a subtraction, so only "simplify" and "cancel" divide both parts.
    const isScaling = captures.expand ?? /^(?:simplif|cancel)/i.test(sourceText);
    if (!isScaling || fraction.form !== 'fraction' || factor === 1n) return null;
    const derivation = new Derivation(learner, fraction.node);
    const result = (captures.expand ? addScalingStep : addDivisionStep)(
      derivation,
      fraction,
      factor,
    );
    return {
      derivation,
      topicIds: ['simplifying-fractions'],
      answer: createLineAnswer(result, learner.language),
    };
  },
);

/** Scales every fraction of `list` to `denominator`, which defaults to their least common one. */
function scaleToDenominator(captures: Captures, { learner }: Problem): MethodResult | null {
  const fractions = splitList(captures.list ?? '').map(parseFraction);
  const denominators = fractions.map(({ denominator }) => denominator);
  const target = captures.denominator
    ? BigInt(parseWholeNumber(captures.denominator))
    : denominators.reduce(getLcm);
  if (fractions.length > MAX_FRACTION_COUNT) return null;
  if (
    denominators.some((denominator) => target % denominator !== 0n && denominator % target !== 0n)
  )
    return null;
  const derivation = new Derivation(learner);
  if (!captures.denominator) addLcmSteps(derivation, denominators.map(Number));
  const results = fractions.map((fraction) => {
    const factor = target / fraction.denominator;
    if (factor === 1n) return fraction.node;
    if (target < fraction.denominator)
      return addDivisionStep(derivation, fraction, fraction.denominator / target);
    addMultiplierStep(derivation, fraction, fraction.denominator, factor);
    return addScalingStep(derivation, fraction, factor);
  });
  return {
    derivation,
    topicIds: ['simplifying-fractions'],
    answer: createListAnswer(results, learner.language),
  };
}

/** Returns the denominator that a plural such as "tenths" names. */
export function readDenominatorName(name = ''): string | undefined {
  return [...createRange(2, 100), 1000]
    .find(
      (denominator) => spellEnglishDenominator(BigInt(denominator), true) === name.toLowerCase(),
    )
    ?.toString();
}

const REWRITE =
  '(?:change|convert|rewrite|write|express|expand|reduce|rename|build(?: up)?|raise)(?: (?:the|each|following|given|fractions?))*';
const AS_EQUIVALENT =
  '(?: (?:(?:to|as|into)(?: an?)?(?: equivalent)? fractions?|to (?:higher|lower) terms))?';
const WITH = '(?:with|using|having|that ha(?:s|ve)|to)';
const DENOMINATOR = '(?:a |the )?denominator (?:of )?{denominator}';
const LCD =
  '(?:the |their |a )?(?:given )?(?:lcd|(?:least |lowest )?common denominator|(?:same|like) denominators?)';
const EQUIVALENT_TO = '(?:(?:that is |that are )?equivalent to|equal to)';

const SCALE_TO_NUMERATOR_METHOD = createTemplateMethod(
  [
    `(?:write )?(?:an? |the )?(?:equivalent fraction (?:to|for|of)|fraction ${EQUIVALENT_TO}) {list} ${WITH} (?:a |the )?numerator (?:of )?{numerator}`,
  ],
  ({ list, numerator }, problem) => {
    const { value } = parseFraction(list);
    if (isZero(value)) return null;
    const denominator = value.abs().inverse().mul(parseWholeNumber(numerator)).toFraction();
    return scaleToDenominator({ list, denominator }, problem);
  },
);

const EQUIVALENT_CHOICES_METHOD = createTemplateMethod(
  [
    `(?:which|(?:circle|select|choose)(?: all)?) (?:(?:of|the|these|following|fractions?|numbers?|that) )*(?:(?:is|are) )?(?:equivalent|equal) to {target}[?:.]+ {list}`,
  ],
  ({ target, list = '' }, { learner }) => {
    const derivation = new Derivation(learner);
    const choices = splitList(list.replace(/,? or /, ', ')).map(parseCapture);
    const numeral = evaluateSide(derivation, parseCapture(target));
    const matches = choices.filter(
      (choice) =>
        addComparisonSteps(derivation, evaluateSide(derivation, choice), numeral).operator === '=',
    );
    if (choices.length < 2 || matches.length === 0) return null;
    const answer = createListAnswer(matches, learner.language);
    return { derivation, topicIds: ['simplifying-fractions'], answer };
  },
);

export const EQUIVALENT_FRACTION_METHODS: TextMethod[] = [
  EQUIVALENT_CHOICES_METHOD,
  SCALE_TO_NUMERATOR_METHOD,
  SCALE_BY_FACTOR_METHOD,
  createTemplateMethod(
    [
      String.raw`${REWRITE}${AS_EQUIVALENT} ${WITH} ${LCD} (?<list>.+?) lcd\s?(?:=|is)?\s?(?<denominator>\d+)`,
      `${REWRITE}${AS_EQUIVALENT} ${WITH} ${LCD} {list}`,
      `${REWRITE} {list}${AS_EQUIVALENT} ${WITH} (?:${LCD}|${DENOMINATOR})`,
      `${REWRITE}${AS_EQUIVALENT} ${WITH} ${DENOMINATOR}[.:] {list}`,
      `{list} to a fraction ${WITH} ${DENOMINATOR}`,
      `(?:write )?a fraction ${EQUIVALENT_TO} {list} ${WITH} ${DENOMINATOR}`,
      `(?:write )?(?:an |the )?equivalent fraction (?:to|for|of) {list} ${WITH} ${DENOMINATOR}`,
      `(?:write )?a fraction ${WITH} ${DENOMINATOR} ${EQUIVALENT_TO} {list}`,
      '(?:una )?fraccion equivalente a {list} con denominador {denominator}',
      'reduce a (?:minimo )?comun denominador {list}',
      '把{list}化成分母是{denominator}的分数',
      '把{list}通分',
      '{list} की तुल्य भिन्न जिसका हर {denominator} (?:है|हो)',
      '{list} को समान हर वाली भिन्नों में बदलिए',
    ],
    scaleToDenominator,
  ),
  createTemplateMethod(
    [`${REWRITE} {list} (?:in|as|to|into) (?<name>[a-z-]*(?:ths|thirds|halves))`],
    ({ list, name }, problem) => {
      const denominator = readDenominatorName(name);
      return denominator ? scaleToDenominator({ list, denominator }, problem) : null;
    },
  ),
  createTemplateMethod(
    [
      `(?:write |name |list )?(?:an?|{count}(?: other| different)?) (?:equivalent fractions?(?: (?:for|to|of))?|fractions? ${EQUIVALENT_TO}) (?:(?:the|each|given|fractions?|of|following) )*{fraction}`,
      '(?:escribe )?{count} fracciones equivalentes a {fraction}',
      '写出{count}个(?:与|和){fraction}相等的分数',
      '{fraction} की {count} तुल्य भिन्नें?(?: लिखिए)?',
    ],
    (captures, { learner }) => {
      const [fraction, count] = [
        parseFraction(captures.fraction),
        parseWholeNumber(captures.count ?? '1'),
      ];
      if (count > MAX_FRACTION_COUNT) return null;
      const derivation = new Derivation(learner, fraction.node);
      const results = createRange(2, count + 1).map((factor) =>
        addScalingStep(derivation, fraction, BigInt(factor)),
      );
      return {
        derivation,
        topicIds: ['simplifying-fractions'],
        answer: createListAnswer(results, learner.language),
      };
    },
  ),
  createTemplateMethod(
    [
      'are (?:the fractions )?{first} and {second} equivalent(?: fractions)?',
      'is {first} equivalent to {second}',
      '(?:if|whether) (?:the|each) (?:(?:pairs? of|following|given|2) )*fractions (?:is|are) equivalent {first}(?:,\\s|\\sand\\s){second}',
      'son equivalentes {first} y {second}',
      '{first}[和与]{second}相等吗',
      'क्या {first} और {second} तुल्य (?:भिन्न )?हैं',
    ],
    (captures, { learner }) => {
      const derivation = new Derivation(learner);
      const { operator } = addComparisonSteps(
        derivation,
        parseNumeral(captures.first),
        parseNumeral(captures.second),
      );
      return {
        derivation,
        topicIds: ['simplifying-fractions'],
        answer: createYesNoAnswer(operator === '=', learner.language),
      };
    },
  ),
];

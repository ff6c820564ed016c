import Fraction from 'fraction.js';
import { NUMBER_FORM_TEXT } from '../../locales/number-forms/forms';
import {
  createEquation,
  createMixedNumber,
  createProduct,
  createRational,
  createVariable,
} from '../../math/builders';
import { formatDecimal, isInteger } from '../../math/rational';
import { evaluateExpression } from '../arithmetic/evaluate-expression';
import { describeMixedNumber } from '../arithmetic/fractions';
import { addFactStep } from '../arithmetic/steps';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { LOWEST_TERMS } from '../core/instructions';
import type { MethodResult, Problem } from '../core/method';
import { createPhraseMethod, createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { parseCapture } from '../core/template';
import { isolateTerm } from '../linear/isolate-term';
import { CONVERT, NUMBER_FORM_METHOD } from './convert-form';
import { TO_FRACTION, TO_MIXED_NUMBER } from './target-forms';

const MAX_DIGIT_COUNT = 12;

/** Each pattern captures the whole part, the decimals before the cycle, and the cycle. */
const NOTATIONS = [
  /^(\d*)\.(\d*)\\(?:overline|bar) ?[{(](\d+)[})]$/,
  /^(\d*)\.(\d*)\\dot ?\{?(\d(?:\}?\d*\\dot ?\{?\d)?)\}?$/,
  /^(\d*)\.(\d*)\((\d+)\)$/,
  /^(\d*)\.(\d*)((?:\d\u0305)+)$/,
  /^(\d*)\.(\d*?)(\d+?)\3+ ?(?:\.\.\.|…|repeating|recurring)$/,
  /^(\d*)\.()(\d) (?:repeating|recurring|periodico)$/,
];

export interface RepeatingDecimal {
  whole: string;
  /** The decimals before the cycle. */
  fixed: string;
  cycle: string;
}

/** Reads all of `text` as an unsigned repeating decimal, or returns null. */
export function readRepeatingDecimal(text: string): RepeatingDecimal | null {
  if (text.length > 3 * MAX_DIGIT_COUNT) return null;
  const match = NOTATIONS.map((pattern) => pattern.exec(text)).find(Boolean);
  const [, whole = '', fixed = '', markedCycle = ''] = match ?? [];
  const cycle = markedCycle.replace(/\D/g, '');
  return match && (whole + fixed + cycle).length <= MAX_DIGIT_COUNT
    ? { whole, fixed, cycle }
    : null;
}

/** Adds the steps that turn a repeating decimal into a fraction, and returns its value. */
function addRepeatingSteps(
  derivation: Derivation,
  { whole, fixed, cycle }: RepeatingDecimal,
): Fraction {
  const formatRepeating = (integer: bigint | string, decimals = ''): string =>
    `${integer || 0}.${decimals}\\overline{${cycle}}`;
  derivation.addStep({
    markup: `x = ${formatRepeating(whole, fixed)}`,
    text: NUMBER_FORM_TEXT.nameRepeating,
    parameters: { cycle },
  });
  const [smallScale, largeScale] = [
    10n ** BigInt(fixed.length),
    10n ** BigInt((fixed + cycle).length),
  ];
  const [smallValue, largeValue] = [BigInt(whole + fixed), BigInt(whole + fixed + cycle)];
  for (const [scale, value] of [
    [smallScale, smallValue],
    [largeScale, largeValue],
  ] as const) {
    if (scale === 1n) continue;
    derivation.addStep({
      markup: `${scale}x = ${formatRepeating(value)}`,
      text: NUMBER_FORM_TEXT.shiftRepeating,
      parameters: { scale, cycle },
    });
  }

  const [coefficient, constant] = [largeScale - smallScale, largeValue - smallValue];
  const expansion = formatDecimal(
    new Fraction(constant, coefficient),
    fixed.length + 2 * cycle.length,
  );
  derivation.addStep({
    line: createEquation(
      createProduct([createRational(coefficient), createVariable('x')]),
      createRational(constant),
    ),
    relation: 'start',
    // A cycle of nines has the expansion of the next terminating decimal.
    claim: /^9+$/.test(cycle) ? undefined : expansion.endsWith(`.${fixed}${cycle}${cycle}`),
    text: NUMBER_FORM_TEXT.subtractRepeating,
    parameters: { largeValue, smallValue, constant },
  });
  isolateTerm(derivation, 'x');
  return new Fraction(constant, coefficient);
}

/** In "0.\overline{48} = 0.4848..." the right side only explains the bar. */
const WRITTEN_OUT_CYCLE = /(?<=\}) ?= ?[\d.]+(?:\.{3}|…)$/;

export const REPEATING_DECIMAL_METHOD = createPhraseMethod(
  {
    required: [TO_FRACTION, TO_MIXED_NUMBER, createInstruction('fracción generatriz')],
    optional: [
      CONVERT,
      LOWEST_TERMS,
      createInstruction('decimal, repeating decimal, recurring decimal, 循环小数'),
    ],
  },
  ({ remainder, hasInstruction }, { learner }) => {
    const repeating = readRepeatingDecimal(remainder.replace(WRITTEN_OUT_CYCLE, ''));
    if (!repeating) return null;
    const derivation = new Derivation(learner);
    const fraction = addRepeatingSteps(derivation, repeating);
    let value = createRational(fraction);
    if (hasInstruction(TO_MIXED_NUMBER) && fraction.gt(1) && !isInteger(fraction)) {
      value = createMixedNumber(fraction);
      const { text, parameters } = describeMixedNumber(fraction.n, fraction.d);
      addFactStep(derivation, createEquation(createRational(fraction), value), {
        text,
        parameters: { ...parameters, result: value },
      });
    }
    return {
      derivation,
      topicIds: ['converting-numbers'],
      answer: createLineAnswer(value, learner.language),
    };
  },
);

const OVERLINED_DECIMAL = /\d*\.\d*\\overline ?\{\d+\}/g;
const MAX_OPERAND_COUNT = 3;
const readCalculationPhrases = createPhraseReader(NUMBER_FORM_METHOD.instructions);

/** Turns the repeating decimals of a calculation or a percent into fractions, and then works it out. */
export function evaluateRepeatingOperands(problem: Problem): MethodResult | null {
  const operandCount = problem.text.match(OVERLINED_DECIMAL)?.length ?? 0;
  if (operandCount === 0 || operandCount > MAX_OPERAND_COUNT) return null;
  const reading = readCalculationPhrases(problem.text);
  const derivation = new Derivation(problem.learner);
  const line = parseCapture(
    reading.remainder.replace(OVERLINED_DECIMAL, (text) => {
      const value = addRepeatingSteps(
        derivation,
        requireValue(readRepeatingDecimal(text), 'a short cycle'),
      );
      return `(${value.toFraction()})`;
    }),
  );
  derivation.addStep({
    line,
    relation: 'start',
    text: NUMBER_FORM_TEXT.substituteFractions,
    parameters: { expression: line },
  });
  const hasTarget = /\b(?:to|as|into)\b|%/i.test(problem.text);
  const result = hasTarget
    ? NUMBER_FORM_METHOD.solveLine({ ...problem, ...reading, line, targetVariable: null })
    : evaluateExpression(line, problem);
  if (result) derivation.addSteps(result.derivation.steps);
  return result && { ...result, derivation };
}

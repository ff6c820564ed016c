import Fraction from 'fraction.js';
import { NUMBER_FORM_TEXT } from '../../locales/number-forms/forms';
import { createEquation, createFraction, createQuotient } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import { isInteger, isNegative } from '../../math/rational';
import { createFractionBars } from '../arithmetic/diagrams';
import { createListAnswer, createYesNoAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
import type { MethodResult, Problem, TextMethod } from '../core/method';
import { parseNumeral, splitList } from '../core/number-list';
import type { Numeral } from '../core/numeral';
import { createTemplateMethod, type Captures } from '../core/template';
import { addComparisonSteps } from '../elementary/comparison';
import { createRange, parseWholeNumber } from '../factors/primes';

const MAX_FRACTION_COUNT = 6;

function parseFraction(text: string | undefined): Numeral {
  const numeral = parseNumeral(text);
  if (numeral.form !== 'fraction' || isNegative(numeral.value)) {
    throw new MathError('unsupported', 'Expected a positive fraction');
  }
  return numeral;
}

function addScalingStep(
  derivation: Derivation,
  { numerator, denominator }: Numeral,
  factor: bigint,
): Expression {
  const scale = (part: bigint): Expression => createFact('×', [part, factor], 0).left;
  const result = createFraction(numerator * factor, denominator * factor);
  derivation.addStep({
    line: result,
    markup: formatTex(
      createEquation(createQuotient(scale(numerator), scale(denominator)), result),
      [result],
    ),
    text: NUMBER_FORM_TEXT.scaleFraction,
    parameters: { factor, result },
    diagram: createFractionBars(
      [numerator, denominator],
      [numerator * factor, denominator * factor],
    ),
  });
  return result;
}

/** Scales every fraction of `list` to the given common denominator. */
function scaleToDenominator(captures: Captures, { learner }: Problem): MethodResult | null {
  const fractions = splitList(captures.list ?? '').map(parseFraction);
  const target = parseWholeNumber(captures.denominator);
  if (fractions.length > MAX_FRACTION_COUNT) return null;
  if (fractions.some(({ denominator }) => BigInt(target) % denominator !== 0n)) return null;
  const derivation = new Derivation(learner);
  const results = fractions.map((fraction) => {
    const factor = BigInt(target) / fraction.denominator;
    if (factor === 1n) return fraction.node;
    derivation.addStep({
      line: fraction.node,
      relation: 'start',
      claim: createFact('×', [fraction.denominator, factor], target),
      text: NUMBER_FORM_TEXT.findMultiplier,
      parameters: { source: fraction.denominator, target, factor },
    });
    return addScalingStep(derivation, fraction, factor);
  });
  return {
    derivation,
    topicIds: ['simplifying-fractions'],
    answer: createListAnswer(results, learner.language),
  };
}

const EQUIVALENT_TO = '(?:(?:that is |that are )?equivalent to|equal to)';

export const EQUIVALENT_FRACTION_METHODS: TextMethod[] = [
  createTemplateMethod(
    [
      String.raw`(?:change|convert|rewrite|write) (?:to|as) equivalent fractions (?:with|using) the (?:given )?lcd (?<list>.+?) lcd\s?(?:=|is)?\s?(?<denominator>\d+)`,
    ],
    scaleToDenominator,
  ),
  createTemplateMethod(
    [
      `(?:write )?a fraction ${EQUIVALENT_TO} {fraction} (?:with|that has) (?:a )?denominator (?:of )?{denominator}`,
      `(?:write )?a fraction with (?:a )?denominator (?:of )?{denominator} ${EQUIVALENT_TO} {fraction}`,
      '(?:re)?write {fraction} (?:as an equivalent fraction )?with (?:a )?denominator (?:of )?{denominator}',
      '(?:una )?fraccion equivalente a {fraction} con denominador {denominator}',
      '把{fraction}化成分母是{denominator}的分数',
      '{fraction} की तुल्य भिन्न जिसका हर {denominator} (?:है|हो)',
    ],
    (captures, { learner }) => {
      const fraction = parseFraction(captures.fraction);
      const denominator = parseWholeNumber(captures.denominator);
      const factor = new Fraction(denominator).div(fraction.denominator);
      if (!isInteger(factor)) return null;
      const derivation = new Derivation(learner, fraction.node);
      derivation.addStep({
        claim: createFact('×', [fraction.denominator, factor], denominator),
        text: NUMBER_FORM_TEXT.findMultiplier,
        parameters: { source: fraction.denominator, target: denominator, factor },
      });
      addScalingStep(derivation, fraction, factor.n);
      return { derivation, topicIds: ['simplifying-fractions'] };
    },
  ),
  createTemplateMethod(
    [
      `(?:write |name |list )?{count} (?:equivalent fractions (?:for|to|of)|fractions ${EQUIVALENT_TO}) (?:(?:the given|the|each) fraction )?{fraction}`,
      '(?:escribe )?{count} fracciones equivalentes a {fraction}',
      '写出{count}个(?:与|和){fraction}相等的分数',
      '{fraction} की {count} तुल्य भिन्नें?(?: लिखिए)?',
    ],
    (captures, { learner }) => {
      const [fraction, count] = [
        parseFraction(captures.fraction),
        parseWholeNumber(captures.count),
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

import Fraction from 'fraction.js';
import type { Localized } from '../../learner';
import { ESTIMATION_TEXT } from '../../locales/elementary/estimation';
import { ESTIMATE_LABELS } from '../../locales/elementary/words';
import { createDecimal, createMixedNumber, createRational, createSum } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { roundToPlaces } from '../../math/rational';
import { isStatement } from '../../math/tree';
import { writeAsMixedNumber } from '../arithmetic/evaluate-expression';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import type { Answer } from '../core/answers';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { createOperation, type Operator } from '../core/facts';
import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import { joinAnswers, labelAnswer } from '../core/join-answers';
import { joinPatterns } from '../core/join-patterns';
import type { MethodResult, Problem } from '../core/method';
import { isFractionForm, readNumeral, type Numeral } from '../core/numeral';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction, foldAccents } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { getLeadingExponent, getPowerOfTen, roundToSignificantDigits } from '../core/scientific';
import { parseCapture } from '../core/template';
import { readOperationPhrase } from './operation-phrase';
import { PLACE_PREFIX, readPlaceName } from './place-value';
import { splitOperation } from './plain-operation';
import { roundToMultiple } from './round-to-multiple';

const ESTIMATE = createInstruction(
  'estimate, estimating, estimated, estimation, estima, estimar, 估算, आकलन, अनुमान',
);
const CLUSTERING = createInstruction('clustering');
const ESTIMATION_WORDS = createInstruction(
  `round, compatible numbers, reasonableness, to check, an, addend, addends, factor, factors, rounding, rounding off,
  first, method, number, numbers, fractions, calculation, computation, to,
   approximate, after you have made an estimate, results may vary, result may vary, answers may vary,
   exact, actual, answer, answers, for, each of, the numbers, calculations, computations, redondeando, exacto, 准确值, लगाइए`,
);
const COMPARISON_REMARK =
  /(?:and )?compare (?:this|the)[a-z ]*?estimated (?:values?|result)(?: to see if [a-z ]+ reasonable)?/i;
const EXACT_REQUEST = joinPatterns(
  /(?:exact|actual) (?:value|answer)/,
  /(?:then|and) (?:calculate|compute|work out|find|solve)/,
  /^(?:add|subtract|multiply|divide|find the (?:sum|difference|product|quotient))\b.*(?: and|[.,](?: then)?) estimate/,
  /estimat\w+ (?:first|to check)/,
  /check\b.* estimat/,
  /valor exacto|准确值/,
);
/** "Round each number to the nearest ten, then add" asks for an estimate without the word. */
const ROUNDING_BEFORE_OPERATION =
  /^round (?:each|the|both) [a-z ]+?(?: 10+)?(?:[,.] (?:and )?| and )(?:then )?(?=add|subtract|multiply|divide)/i;
const LEADING_PLACE =
  /to (?:(?:the|its|their) (?:greatest|highest|largest) place(?: value)?|1 significant (?:figure|digit))|front-end rounding/i;
const ROUNDING_PLACE = new RegExp(
  String.raw`to (?:the )?nearest (10+\b|${PLACE_PREFIX}[a-z]+(?: number)?)`,
  'i',
);
/** From the thousands on, terms keep two digits. */
const MIN_TWO_DIGIT_EXPONENT = 3;
/** Terms in the hundreds keep two digits when all of them are below this value. */
const MIN_ONE_DIGIT_HUNDREDS = 250;

const OPERATION_IN_WORDS =
  /(?:sum|difference|product|quotient) (?:of|between) [\d.]+ and [\d.]*\d/i;

function writeInSymbols(phrase: string): string {
  return formatText(requireValue(readOperationPhrase(phrase), 'an operation')).replace('−', '-');
}

const readPhrases = createPhraseReader([
  ESTIMATE,
  CLUSTERING,
  ESTIMATION_WORDS,
  ...OPERATION_INSTRUCTIONS,
]);

/** Terms are rounded to one shared place, and fractions to the nearest half or, below that, quarter. */
function roundTerms(terms: Numeral[]): Expression[] {
  if (terms.some(isFractionForm)) {
    return terms.map(({ value }) =>
      createMixedNumber(roundToMultiple(value, new Fraction(1, value.lt(0.5) ? 4 : 2))),
    );
  }
  const exponent = Math.min(...terms.map(({ value }) => getLeadingExponent(value)));
  const isCoarse = exponent === 2 && terms.every(({ value }) => value.lt(MIN_ONE_DIGIT_HUNDREDS));
  const unit = getPowerOfTen(exponent - Number(exponent >= MIN_TWO_DIGIT_EXPONENT || isCoarse));
  return terms.map(({ value }) => createDecimal(roundToMultiple(value, unit)));
}

/** A factor keeps its leading digit. Between 10 and 20 that is too coarse, so 15 is allowed too. */
function roundFactor(value: Fraction): Fraction {
  const unit = getPowerOfTen(getLeadingExponent(value));
  return roundToMultiple(value, value.lt(unit.mul(2)) ? unit.div(2) : unit);
}

function roundOperands(
  operator: Operator,
  operands: Numeral[],
  exponent: number | undefined,
): Expression[] {
  const values = operands.map(({ value }) => value);
  if (exponent !== undefined)
    return values.map((value) => createDecimal(roundToPlaces(value, -exponent)));
  if (operator === '+' || operator === '−') return roundTerms(operands);
  const [dividend, divisor] = values;
  if (operator === '×' || !dividend || !divisor)
    return values.map((value) => createDecimal(roundFactor(value)));
  // The dividend moves to a compatible number, which the rounded divisor divides evenly.
  const roundedDivisor = roundFactor(divisor);
  return [roundFactor(dividend.div(roundedDivisor)).mul(roundedDivisor), roundedDivisor].map(
    (value) => createDecimal(value),
  );
}

function addClusterStep(derivation: Derivation, terms: Expression[]): void {
  const texts = terms.map((term) => formatText(term));
  const clusters = terms.flatMap((term, index) => {
    const count = texts.filter((text) => text === texts[index]).length;
    if (texts.indexOf(texts[index] ?? '') < index) return [];
    return count === 1 ? term : createOperation('×', [createRational(count), term]);
  });
  if (clusters.length < terms.length)
    derivation.addStep({ line: createSum(clusters), text: ESTIMATION_TEXT.groupClusters });
}

function evaluateLine(derivation: Derivation, label: Localized): Answer {
  applyRules(derivation, ARITHMETIC_RULES);
  writeAsMixedNumber(derivation);
  const { language } = derivation.learner;
  return labelAnswer(label[language], createLineAnswer(derivation.line, language));
}

/** Estimates one operation by rounding, and finds the exact value too on request. */
export function estimateOperation({
  text,
  sourceText,
  decimalPlaces,
  learner,
}: Problem): MethodResult | null {
  const isImplied = ROUNDING_BEFORE_OPERATION.test(text);
  if ((!isImplied && !/estima|估算|आकलन|अनुमान/i.test(text)) || decimalPlaces !== null) return null;
  const placeName = ROUNDING_PLACE.exec(text)?.[1];
  const exponent = readPlaceName(placeName);
  if (placeName && exponent === undefined) return null;
  const request = foldAccents(sourceText)
    .replace(COMPARISON_REMARK, '')
    .replace(ROUNDING_PLACE, '')
    .replace(LEADING_PLACE, '');
  const reading = readPhrases(request.replace(OPERATION_IN_WORDS, writeInSymbols));
  const expression = parseCapture(reading.remainder);
  const operation = readNumeral(expression) ? null : splitOperation(expression);
  const operands =
    operation?.operands.flatMap((node) => (isStatement(node) ? [] : (readNumeral(node) ?? []))) ??
    [];
  if (
    !operation ||
    !(isImplied || reading.hasInstruction(ESTIMATE)) ||
    operands.length < operation.operands.length
  )
    return null;
  if (operands.some(({ value }) => value.lte(0))) return null;
  // The rounding of factors is decimal, so it would turn 1/3 into 0.3.
  const hasProperFraction = operands.some(
    (operand) => isFractionForm(operand) && operand.value.lt(1),
  );
  if (hasProperFraction && '×÷'.includes(operation.operator)) return null;

  const rounded = LEADING_PLACE.test(text)
    ? operands.map(({ value }) => createDecimal(roundToSignificantDigits(value, 1)))
    : roundOperands(operation.operator, operands, exponent);
  if (rounded.every((node) => getExactValue(node)?.equals(0))) return null;
  const line = createOperation(operation.operator, rounded);
  const isUnchanged = rounded.every((node, index) =>
    getExactValue(node)?.equals(operands[index]?.value ?? 0),
  );
  if (isUnchanged || !getExactValue(line)) return null;
  const derivation = new Derivation(learner);
  derivation.prefersDecimals = !operands.some(isFractionForm);
  derivation.addStep({
    line,
    relation: 'start',
    markup: `${formatTex(expression)} \\approx ${formatTex(line, rounded)}`,
    text: ESTIMATION_TEXT.roundOperands,
    parameters: { expression: line },
  });
  if (operation.operator === '+' && reading.hasInstruction(CLUSTERING))
    addClusterStep(derivation, rounded);
  const answers = [evaluateLine(derivation, ESTIMATE_LABELS.estimate)];
  if (EXACT_REQUEST.test(sourceText)) {
    derivation.addStep({
      line: expression,
      relation: 'start',
      text: ESTIMATION_TEXT.findExactValue,
      parameters: { expression },
    });
    answers.push(evaluateLine(derivation, ESTIMATE_LABELS.exact));
  }
  return { derivation, topicIds: ['rounding'], answer: joinAnswers(answers) };
}

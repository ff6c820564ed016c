import { SIGN_TEXT } from '../../locales/arithmetic/signs';
import { WORD_FORM_TEXT } from '../../locales/elementary/word-forms';
import {
  createCall,
  createEquation,
  createFraction,
  createOpposite,
  createRational,
  createRoot,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import { isZero } from '../../math/rational';
import { createDecimalToFractionSteps, createImproperFractionSteps } from '../arithmetic/fractions';
import { copySign, removeSign } from '../arithmetic/signs';
import { assertDefined } from '../core/assert-defined';
import { Derivation } from '../core/derivation';
import { createOperation, type Operator } from '../core/facts';
import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import type { MethodResult, Problem, TextMethod } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { isFractionForm, type Numeral } from '../core/numeral';
import { createPhraseMethod, createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { embedSteps } from '../core/rewrite';
import { createTemplateMethod, parseCapture } from '../core/template';
import { createAmountAnswer, CURRENCY_SIGN } from '../percents/amounts';
import { readPlainOperation } from './plain-operation';
import { evaluateForGrade } from './written-methods';

const TRANSLATE =
  '(?:translate (?:each |the )?(?:word )?(?:phrase )?(?:into math notation )?and (?:then )?simplify (?:if possible )?)?(?:the )?';

/** `{a}` is the left operand and `{b}` the right one. */
const OPERATION_TEMPLATES: Record<Operator, string[]> = {
  '+': [
    '(?:sum of|total of|add) {a} and {b}',
    'add {b} to {a}',
    '{b} (?:more than|added to) {a}',
    '{a} increased by {b}',
    'suma(?: de)? {a} (?:y|con) {b}',
    '{a}[和与]{b}的和',
    '比{a}[多大]{b}的数',
    '{a} और {b} का (?:योग|योगफल|जोड़)',
  ],
  '−': [
    'difference of {a} and {b}',
    '(?:subtract|take) {b} (?:away )?from {a}',
    '{b} (?:less than|fewer than|subtracted from) {a}',
    '{a} (?:decreased|reduced) by {b}',
    'resta {b} (?:de|a) {a}',
    '{a}[和与]{b}的差',
    '比{a}[少小]{b}的数',
    '{a} में से {b} (?:घटाइए|घटाओ|घटाएं)',
  ],
  '×': [
    '(?:product of|multiply) {a} (?:and|by) {b}',
    'producto de {a} y {b}',
    '{a}[和与]{b}的积',
    '{a}的{b}倍',
    '{a} और {b} का गुणनफल',
    '{a} को {b} से गुणा',
  ],
  '÷': [
    'quotient of {a} and {b}',
    'divide {a} (?:by|por) {b}',
    '{b} divided into {a}',
    'cociente de {a} y {b}',
    '{a} को {b} से भाग(?: दीजिए| दो)?',
  ],
};

const SCALES: [templates: string[], operator: Operator, scale: number][] = [
  [['(?:a )?half of {a}', 'mitad de {a}', '{a}的[1一]半', '{a} का आधा'], '÷', 2],
  [['(?:a )?third of {a}', 'tercera parte de {a}', '{a} का तिहाई'], '÷', 3],
  [['(?:a )?quarter of {a}', 'cuarta parte de {a}', '{a} का चौथाई'], '÷', 4],
  [['(?:double|twice)(?: of)? {a}', 'doble de {a}', '{a} का (?:दुगुना|दोगुना)'], '×', 2],
  [['triple(?: of| de)? {a}', '{a} का तिगुना'], '×', 3],
];

function evaluateOperation(
  operator: Operator,
  operands: Expression[],
  problem: Problem,
): MethodResult | null {
  const expression = createOperation(operator, operands);
  assertDefined(expression);
  const result = evaluateForGrade(expression, problem);
  result?.derivation.steps.unshift({
    line: expression,
    relation: 'start',
    text: WORD_FORM_TEXT.translate,
    parameters: { expression },
  });
  return result;
}

function createOperationMethod(operator: Operator): TextMethod {
  return createTemplateMethod(
    OPERATION_TEMPLATES[operator].map((template) => TRANSLATE + template),
    ({ a, b }, problem) =>
      evaluateOperation(operator, [parseNumeral(a).node, parseNumeral(b).node], problem),
  );
}

const FRACTION_OF_METHOD = createTemplateMethod(
  ['{part} (?:of|de) {whole}', '{whole}(?:的| का ){part}'],
  (captures, problem) => {
    const [part, whole] = [parseNumeral(captures.part), parseNumeral(captures.whole)];
    return isFractionForm(part) ? evaluateOperation('×', [part.node, whole.node], problem) : null;
  },
);

const readMoneyPhrases = createPhraseReader([
  ...OPERATION_INSTRUCTIONS,
  createInstruction('round monetary answers to the nearest cent'),
]);

const OPPOSITE = createInstruction(
  'opposite, additive inverse, opuesto, inverso aditivo, 相反数, योज्य प्रतिलोम',
);
const RECIPROCAL = createInstruction(
  'reciprocal, multiplicative inverse, recíproco, inverso multiplicativo, 倒数, व्युत्क्रम, गुणात्मक प्रतिलोम',
);

function findOpposite({ node, value }: Numeral, { learner }: Problem): MethodResult {
  const derivation = new Derivation(learner);
  const result = isZero(value) ? node : createOpposite(node);
  derivation.addStep({
    line: result,
    relation: 'start',
    claim: createEquation(createOperation('+', [node, result]), createRational(0)),
    changedNodes: [result],
    text: isZero(value) ? SIGN_TEXT.signOfZero : WORD_FORM_TEXT.changeSign,
    parameters: { number: node, result },
  });
  return { derivation, topicIds: ['negative-numbers'] };
}

function findReciprocal(numeral: Numeral, { learner }: Problem): MethodResult {
  const { node, value } = numeral;
  if (isZero(value)) throw new MathError('division_by_zero', '0 has no reciprocal');
  const derivation = new Derivation(learner, node);
  const magnitude = removeSign(node);
  const mixedSteps = magnitude.kind === 'mixedNumber' ? createImproperFractionSteps(magnitude) : [];
  const steps =
    numeral.form === 'decimal'
      ? createDecimalToFractionSteps(numeral)
      : embedSteps(mixedSteps, (result) => copySign(node, result));
  for (const step of steps)
    derivation.addStep('result' in step ? { ...step, line: step.result } : step);

  const fraction = copySign(node, createFraction(value.n, value.d));
  const result = createRational(value.inverse());
  const claim = createEquation(createOperation('×', [fraction, result]), createRational(1));
  derivation.addStep({
    line: result,
    relation: 'start',
    claim,
    markup: formatTex(claim, [result]),
    text: WORD_FORM_TEXT.flipFraction,
    parameters: { number: fraction, result },
  });
  return { derivation, topicIds: ['dividing-fractions'] };
}

const INVERSE_METHOD = createPhraseMethod(
  {
    required: [OPPOSITE, RECIPROCAL],
    optional: [createInstruction('number, for the number, fraction, número, 的')],
  },
  (reading, problem) => {
    const numeral = parseNumeral(reading.remainder);
    // "The opposite of the opposite of 5" repeats a phrase.
    const isNested =
      (problem.text.match(/opposite|inverse|reciproc|opuesto|数的/gi) ?? []).length > 1;
    if (isNested) return null;
    return reading.hasInstruction(OPPOSITE)
      ? findOpposite(numeral, problem)
      : findReciprocal(numeral, problem);
  },
);

/** Arithmetic on money, such as "$4.99 ÷ 12". A quotient is rounded to cents. */
function evaluateMoney(problem: Problem): MethodResult | null {
  const sign = CURRENCY_SIGN.exec(problem.text)?.[0];
  if (!sign) return null;
  const { remainder } = readMoneyPhrases(problem.text);
  const expression = parseCapture(remainder.replaceAll(sign, ''));
  const operation = readPlainOperation(expression);
  if (!operation) return null;
  // Dollars divided by dollars give a plain number.
  const isScaled = '×÷'.includes(operation.operator);
  if (isScaled && remainder.lastIndexOf(sign) !== remainder.indexOf(sign)) return null;
  const decimalPlaces =
    operation.operator === '÷' ? (problem.decimalPlaces ?? 2) : problem.decimalPlaces;
  const moneyProblem = { ...problem, decimalPlaces };
  const result = evaluateForGrade(expression, moneyProblem);
  return result && { ...result, answer: createAmountAnswer(result.derivation, moneyProblem) };
}

const OF_EACH_NUMBER = '(?: of(?: (?:each|the|following|given|numbers?|integers?|fractions?))*)?';

export const WORD_FORM_METHODS: TextMethod[] = [
  evaluateMoney,
  ...(['+', '−', '×', '÷'] as const).map(createOperationMethod),
  ...SCALES.map(([templates, operator, scale]) =>
    createTemplateMethod(templates, ({ a }, problem) =>
      evaluateOperation(operator, [parseNumeral(a).node, createRational(scale)], problem),
    ),
  ),
  FRACTION_OF_METHOD,
  createTemplateMethod([`absolute value${OF_EACH_NUMBER} {a}`], ({ a }, problem) =>
    evaluateForGrade(createCall('abs', parseNumeral(a).node), problem),
  ),
  createTemplateMethod([`square root${OF_EACH_NUMBER} {a}`], ({ a }, problem) =>
    evaluateForGrade(createRoot(parseNumeral(a).node), problem),
  ),
  // In many countries a colon is the division sign.
  createTemplateMethod([String.raw`(?<a>[\d.]+)\s:\s(?<b>[\d.]+)`], ({ a, b }, problem) =>
    /simplif|化简|सरल/i.test(problem.sourceText)
      ? null
      : evaluateOperation('÷', [parseNumeral(a).node, parseNumeral(b).node], problem),
  ),
  INVERSE_METHOD,
];

import { WORD_FORM_TEXT } from '../../locales/elementary/word-forms';
import { createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { removeHeading } from '../arithmetic/heading';
import { hasOpenList } from '../arithmetic/open-list';
import { inlineTrailingOperand } from '../arithmetic/trailing-operand';
import { assertDefined } from '../core/assert-defined';
import { createOperation, type Operator } from '../core/facts';
import type { MethodResult, Problem, TextMethod } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { isFractionForm } from '../core/numeral';
import { createTemplateMethod } from '../core/template';
import { readDenominatorName } from '../number-forms/equivalent-fractions';
import { createAmountAnswer, CURRENCY_SIGN } from '../percents/amounts';
import { parseQuantity } from '../units/quantity';
import { formatUnit } from '../units/unit';
import { readOperationPhrase } from './operation-phrase';
import { evaluateForGrade } from './written-methods';

/** `{a}` is the left operand and `{b}` the right one. English has a grammar of its own. */
const OPERATION_TEMPLATES: Record<Operator, string[]> = {
  '+': [
    'suma(?: de)? {a} (?:y|con) {b}',
    '{a}[和与]{b}的和',
    '比{a}[多大]{b}的数',
    '{a} और {b} का (?:योग|योगफल|जोड़)',
  ],
  '−': [
    'resta {b} (?:de|a) {a}',
    '{a}[和与]{b}的差',
    '比{a}[少小]{b}的数',
    '{a} में से {b} (?:घटाइए|घटाओ|घटाएं)',
  ],
  '×': [
    'producto de {a} y {b}',
    '{a}[和与]{b}的积',
    '{a}的{b}倍',
    '{a} और {b} का गुणनफल',
    '{a} को {b} से गुणा',
  ],
  '÷': ['divide {a} por {b}', 'cociente de {a} y {b}', '{a} को {b} से भाग(?: दीजिए| दो)?'],
};

const SCALES: [templates: string[], operator: Operator, scale: number][] = [
  [['mitad de {a}', '{a}的[1一]半', '{a} का आधा'], '÷', 2],
  [['tercera parte de {a}', '{a} का तिहाई'], '÷', 3],
  [['cuarta parte de {a}', '{a} का चौथाई'], '÷', 4],
  [['doble de {a}', '{a} का (?:दुगुना|दोगुना)'], '×', 2],
  [['triple de {a}', '{a} का तिगुना'], '×', 3],
];

export function evaluateTranslation(expression: Expression, problem: Problem): MethodResult | null {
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

function evaluateOperation(
  operator: Operator,
  operands: Expression[],
  problem: Problem,
): MethodResult | null {
  return evaluateTranslation(createOperation(operator, operands), problem);
}

const OPERATION_KEYWORD =
  /\b(?:of|add|sums?|additions?|subtract|take|multiply|divided?|less|than|by|to|from|between|twice|halve|double|triple|how|times|among|into|dividend|makes?)\b/i;
const TRANSLATION_REQUEST =
  /^translate [a-z ]*?and (?:then )?simplify(?: it)?(?: if possible)?[.:, ]*(?:find )?/i;
const QUESTION = new RegExp(
  [
    '^(?:(?:what|which) number|(?:write the )?number that) is (?!(?:exactly )?(?:half|mid)way)',
    '^(?:required|write(?: down)?) (?=the (?:sum|product|difference|quotient|successor|predecessor) )',
    ',? is (?:what(?: number)?|_)$',
    String.raw`(?<=divisor is [\d.]+)[.,] (?:what is|find) the quotient$`,
  ].join('|'),
  'i',
);
/** Beside a decimal, "how many tenths" may ask for one digit. */
const COUNTED_PARTS = /^how many ([a-z-]*(?:ths|thirds|halves))(?!.*\.\d)/i;
const COLON_AFTER_VERB = /(?<=^(?:add|subtract|multiply|divide)):(?= [^a-z]+ (?:to|from|by) )/i;
const ADDENDS_AND_BLANK = /^(\d+ and \d+) makes? (?:_|what|how many)$/i;

/** Only parts of one amount keep its unit or currency, as in "1/2 of 2/3 of 12 kg". */
const PART_OF_AMOUNT =
  /^((?:(?:[\d./() ]+|(?:a )?(?:half|third|quarter) )of ?)+?) ((?:\D{1,3})?[\d.]+(?: ?[a-z/]+)?)$/i;

function evaluateEnglishPhrase(problem: Problem): MethodResult | null {
  if (!OPERATION_KEYWORD.test(problem.text)) return null;
  const phrase = removeHeading(problem.text.replace(COLON_AFTER_VERB, ''))
    .replace(TRANSLATION_REQUEST, '')
    .replace(QUESTION, '')
    .replace(ADDENDS_AND_BLANK, 'sum of $1')
    .replace(COUNTED_PARTS, (words, name: string) => {
      const denominator = readDenominatorName(name);
      return denominator ? `how many 1/${denominator}s` : words;
    })
    .replace(/\)of /g, ') of ');
  const [, part, whole = ''] = PART_OF_AMOUNT.exec(phrase) ?? [];
  const quantity = parseQuantity(whole.replace(CURRENCY_SIGN, ''));
  if (!part || !quantity || (quantity.unit.length === 0 && !CURRENCY_SIGN.test(whole))) {
    const expression = readOperationPhrase(phrase);
    return expression && !hasOpenList(problem) ? evaluateTranslation(expression, problem) : null;
  }
  const expression = readOperationPhrase(
    `${part} ${whole
      .replace(CURRENCY_SIGN, '')
      .replace(/ ?[a-z].*$/i, '')
      .trim()}`,
  );
  const result = expression && evaluateTranslation(expression, problem);
  const unit = formatUnit(quantity.unit) || undefined;
  return result && { ...result, answer: createAmountAnswer(result.derivation, problem, unit) };
}

function createOperationMethod(operator: Operator): TextMethod {
  return createTemplateMethod(OPERATION_TEMPLATES[operator], ({ a, b }, problem) => {
    const [first, second] = [parseNumeral(a), parseNumeral(b)];
    // "比12多1/3" may add 1/3 or a third of 12.
    if (problem.text.startsWith('比') && second.form === 'fraction') return null;
    return evaluateOperation(operator, [first.node, second.node], problem);
  });
}

const FRACTION_OF_METHOD = createTemplateMethod(
  ['{part} de {whole}', '{whole}(?:的| का ){part}'],
  (captures, problem) => {
    const [part, whole] = [parseNumeral(captures.part), parseNumeral(captures.whole)];
    return isFractionForm(part) ? evaluateOperation('×', [part.node, whole.node], problem) : null;
  },
);

export const WORD_FORM_METHODS: TextMethod[] = [
  inlineTrailingOperand(evaluateEnglishPhrase),
  ...(['+', '−', '×', '÷'] as const).map(createOperationMethod),
  ...SCALES.map(([templates, operator, scale]) =>
    createTemplateMethod(templates, ({ a }, problem) =>
      evaluateOperation(operator, [parseNumeral(a).node, createRational(scale)], problem),
    ),
  ),
  FRACTION_OF_METHOD,
];

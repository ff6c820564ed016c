import type Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import type { Language } from '../../learner';
import { PLACE_TEXT } from '../../locales/elementary/place-value';
import { createDecimal, createRational, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { isNegative } from '../../math/rational';
import { addFactStep, createCalculation } from '../arithmetic/steps';
import { sumValues } from '../arithmetic/values';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { createFact, createOperation } from '../core/facts';
import { joinAnswers } from '../core/join-answers';
import type { Instruction, MethodResult, Problem, TextMethod } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { isFractionForm } from '../core/numeral';
import { createPhraseMethod } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { createPowerOfTen, getPowerOfTen } from '../core/scientific';
import { createTemplateMethod, type Captures } from '../core/template';
import {
  getDigit,
  getPlaceExponents,
  getPlaceName,
  getPlaceParts,
  highlightDigit,
  readPlaceName,
} from './place-value';

const MAX_CHART_COLUMN_COUNT = 4;

function parseDecimal(text: string | undefined): Fraction {
  const numeral = parseNumeral(text);
  if (isFractionForm(numeral) || isNegative(numeral.value)) {
    throw new MathError('unsupported', 'Place value needs a non-negative decimal');
  }
  return numeral.value;
}

function createChart(value: Fraction, language: Language, exponent?: number): Diagram | undefined {
  const exponents = getPlaceExponents(value);
  if (exponents.length > MAX_CHART_COLUMN_COUNT) return undefined;
  return {
    type: 'table',
    headers: exponents.map((column) => getPlaceName(column)[language]),
    rows: [exponents.map((column) => String(getDigit(value, column)))],
    highlightedRow: null,
    highlightedColumn: exponent === undefined ? null : exponents.indexOf(exponent),
  };
}

/** Adds the steps that locate the digit at `exponent` and work out its value. */
function describeDigit(value: Fraction, exponent: number, { learner }: Problem): Derivation {
  const derivation = new Derivation(learner);
  const digit = getDigit(value, exponent);
  const unit = getPowerOfTen(exponent);
  const parameters = {
    digit,
    place: getPlaceName(exponent),
    worth: createDecimal(unit.mul(digit)),
  };
  derivation.addStep({
    markup: highlightDigit(value, exponent),
    text: PLACE_TEXT.locateDigit,
    parameters,
    diagram: createChart(value, learner.language, exponent),
  });
  addFactStep(derivation, createFact('×', [digit, unit], unit.mul(digit)), {
    text: PLACE_TEXT.findDigitValue,
    parameters,
  });
  return derivation;
}

/** "Place value" means the place's name in some schools and the digit's worth in others. */
function solveDigitValue(captures: Captures, problem: Problem): MethodResult | null {
  const value = parseDecimal(captures.number);
  const { language } = problem.learner;
  const exponents = getPlaceExponents(value).filter(
    (exponent) =>
      (!captures.digit || getDigit(value, exponent) === Number(captures.digit)) &&
      (!captures.place || exponent === readPlaceName(captures.place)),
  );
  // A request for one digit does not say which of two equal digits it means.
  if (exponents.length === 0 || (captures.digit && exponents.length > 1)) return null;
  const derivation = new Derivation(problem.learner);
  const answers = exponents.map((exponent) => {
    derivation.addSteps(describeDigit(value, exponent, problem).steps);
    const worth = createDecimal(getPowerOfTen(exponent).mul(getDigit(value, exponent)));
    const { values, text } = createLineAnswer(worth, language);
    return { values, text: `${text} (${getPlaceName(exponent)[language]})`, markup: null };
  });
  return { derivation, topicIds: ['place-value'], answer: joinAnswers(answers) };
}

function solveDigitAtPlace(captures: Captures, problem: Problem): MethodResult | null {
  const value = parseDecimal(captures.number);
  const exponent = readPlaceName(captures.place);
  if (exponent === undefined || !getPlaceExponents(value).includes(exponent)) return null;
  return {
    derivation: describeDigit(value, exponent, problem),
    topicIds: ['place-value'],
    answer: createLineAnswer(createDecimal(getDigit(value, exponent)), problem.learner.language),
  };
}

const EXPANDED_FORM = createInstruction(
  `in expanded form, expanded form, in expanded notation, expanded notation, en forma desarrollada, forma desarrollada,
   en notación desarrollada, 展开式, विस्तारित रूप में, प्रसारित रूप में`,
);

/** Ways to write the place values in an expanded form that keeps each digit as a factor. */
const PLACE_NOTATIONS: [Instruction, (exponent: number) => Expression][] = [
  [createInstruction('exponents'), createPowerOfTen],
  [createInstruction('using fractions'), (exponent) => createRational(getPowerOfTen(exponent))],
];

const EXPANDED_FORM_METHOD = createPhraseMethod(
  {
    required: [EXPANDED_FORM],
    optional: [
      createInstruction(
        'number, numbers, integer, whole number, decimal, decimal number, número, 写出',
      ),
      ...PLACE_NOTATIONS.map(([instruction]) => instruction),
    ],
  },
  ({ remainder, hasInstruction }, { learner }) => {
    const value = parseDecimal(remainder);
    const derivation = new Derivation(learner, createDecimal(value));
    const parts = getPlaceParts(value).map((part) => createDecimal(part));
    const diagram = createChart(value, learner.language);
    const createPlace = PLACE_NOTATIONS.find(([instruction]) => hasInstruction(instruction))?.[1];
    const products = getPlaceExponents(value)
      .filter((exponent) => getDigit(value, exponent) > 0)
      .map((exponent) =>
        createOperation('×', [
          createRational(getDigit(value, exponent)),
          createPlace?.(exponent) ?? createDecimal(getPowerOfTen(exponent)),
        ]),
      );
    derivation.addStep({ line: createSum(products), text: PLACE_TEXT.pairDigits, diagram });
    if (createPlace) return { derivation, topicIds: ['place-value'] };
    const result = createSum(parts);
    derivation.addStep({
      line: result,
      changedNodes: parts,
      text: PLACE_TEXT.writeExpanded,
      parameters: { result },
    });
    return { derivation, topicIds: ['place-value'] };
  },
);

function writeExpandedForm(problem: Problem): MethodResult | null {
  // The phrase reader would take a final "10" for a part of the operand.
  return EXPANDED_FORM_METHOD({
    ...problem,
    text: problem.text.replace(/powers of 10\b/i, 'exponents'),
  });
}

/** "4 hundreds, 2 tens and 3 ones". */
function composeNumber({ text, learner }: Problem): MethodResult | null {
  const partTexts = text
    .replace(/^(?:what number is|write(?: the number)?:?) /i, '')
    .split(/,? (?:and|y|और) |[,+] ?| (?=\d)/);
  const parts = partTexts.flatMap((partText) => {
    const [, count = '', name] = /^(\d{1,3}) ([\p{L}\p{M} ]+)$/u.exec(partText.trim()) ?? [];
    const exponent = /dollar|cent\b|cents|penn|unit/i.test(partText)
      ? undefined
      : readPlaceName(name);
    return exponent === undefined ? [] : [{ count: Number(count), unit: getPowerOfTen(exponent) }];
  });
  if (parts.length < 2 || parts.length < partTexts.length) return null;
  const derivation = new Derivation(learner);
  const values = parts.map(({ count, unit }) => unit.mul(count));
  const products = parts.map(({ count, unit }) => createCalculation('×', [count, unit]));
  const sum = createFact('+', values, sumValues(values));
  derivation.addStep({ line: createSum(products), relation: 'start', text: PLACE_TEXT.pairDigits });
  derivation.addStep({
    line: sum.left,
    text: PLACE_TEXT.writeExpanded,
    parameters: { result: sum.left },
  });
  derivation.addStep({
    line: sum.right,
    text: PLACE_TEXT.joinParts,
    parameters: { result: sum.right },
  });
  return { derivation, topicIds: ['place-value'] };
}

const DIGIT = String.raw`(?<digit>\d)`;
const NUMBER = String.raw`(?<number>\d+(?:\.\d+)?)`;
const PLACE = String.raw`(?<place>[-\s\u0900-\u097fa-z]+?)`;
const DIGIT_VALUE_REQUEST =
  /value|(?:place|position) of|stand for|represent|worth|(?:what|which) (?:place|position)|valor|表示|स्थानीय/i;

export const PLACE_VALUE_METHODS: TextMethod[] = [
  createTemplateMethod(
    [
      `(?:place value of )?(?:the |each )?(?:given |indicated )?digit ${DIGIT} (?:in )?${NUMBER}(?<=\\d\\d|\\.\\d)`,
      `(?:(?:write |name )?(?:the )?(?:place value|value|place|position|place and (?:the )?value) of )?(?:the )?(?:(?:indicated|given) )?(?:digit )?(?:in the given number )?${DIGIT} in (?:the number )?${NUMBER}`,
      `(?:(?:write |name )?(?:the )?(?:place value|value|place|place and (?:the )?value) of )?(?:the )?(?:${PLACE} digit) (?:(?:of|in) )?(?:the number )?${NUMBER}`,
      `(?:place value of )?(?:each|every) digit (?:in |of )?(?:the number )?${NUMBER}`,
      `(?:in|for) (?:the )?(?:number )?${NUMBER} (?:find|what is) the (?:place )?value of (?:the |each )?(?:digit )?${DIGIT}`,
      `place value of (?:the |each )?(?:given |indicated )?digits?(?: listed)? ${NUMBER} (?:\\([a-e]\\) )?${DIGIT}`,
      `in (?:the )?(?:decimal )?(?:number )?${NUMBER} (?:the )?(?:digit )?${DIGIT} is in (?:what|which) (?:place|position)`,
      `(?:in )?(?:what|which) (?:place|position) is (?:the )?(?:digit )?${DIGIT} in (?:the number )?${NUMBER}`,
      `(?:the )?(?:digit )?${DIGIT} (?:stand for|represent|worth) in (?:the number )?${NUMBER}`,
      `(?:posicional )?(?:del? )?(?:la )?(?:cifra |digito )?${DIGIT} en (?:el numero )?${NUMBER}`,
      `在?\\s*${NUMBER}\\s*中的?\\s*${DIGIT}\\s*表示(?:多少|什么)?`,
      `${NUMBER} में ${DIGIT} का स्थानीय`,
    ],
    (captures, problem) =>
      DIGIT_VALUE_REQUEST.test(problem.sourceText) ? solveDigitValue(captures, problem) : null,
  ),
  createTemplateMethod(
    [
      `(?:(?:what|which) )?digit (?:is )?in the ${PLACE} (?:place|column|position)\\?? (?:(?:of|in) )?(?:the number )?${NUMBER}`,
      `${PLACE} digit (?:(?:of|in) )?(?:the number )?${NUMBER}`,
      `in (?:the number )?${NUMBER} (?:what|which) digit is in the ${PLACE} (?:place|column|position)`,
      `cifra de las ${PLACE} (?:de|en) ${NUMBER}`,
      `${NUMBER}\\s*的?(?<place>[个十百千万亿分]+位)上?的?(?:数字?)?`,
      `${NUMBER} में ${PLACE} का अंक`,
    ],
    solveDigitAtPlace,
  ),
  writeExpandedForm,
  composeNumber,
];

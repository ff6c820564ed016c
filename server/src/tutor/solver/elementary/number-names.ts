import Fraction from 'fraction.js';
import { LANGUAGES, type Language } from '../../learner';
import { NUMBER_NAME_TEXT } from '../../locales/elementary/number-names';
import { PLACE_TEXT } from '../../locales/elementary/place-value';
import { createEquation, createRational } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { TRAILING_BLANK } from '../arithmetic/heading';
import { removeSign } from '../arithmetic/signs';
import { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
import type { Instruction, MethodResult, Problem, TextMethod } from '../core/method';
import { readNumeralText } from '../core/number-list';
import { isFractionForm, type Numeral } from '../core/numeral';
import { createPhraseMethod } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { getPlaceName, getPlaceParts, highlightDigit } from './place-value';
import { getPeriodValues, spellInteger } from './spell-integer';
import { spellNumeral, splitDigits } from './spell-numeral';
import { readStatedNumeral } from './stated-number';

/** The name is written in the language of the request. */
const IN_WORDS: Record<Language, Instruction> = {
  en: createInstruction(
    `in words, using words, into words, to words, with words, in word form, word form, word name,
     word names, number name, number names, name, names, read, spell, spell out, pronounce, pronunciation, as you would read it,
     in english`,
  ),
  es: createInstruction(
    'con letras, con letra, en letras, con palabras, en palabras, cómo se lee, cómo se escribe',
  ),
  zh: createInstruction('读作, 怎么读, 读出, 的读法, 用汉字表示'),
  hi: createInstruction('शब्दों में, संख्या नाम'),
};
export const NAMED_NUMBER_WORDS = createInstruction(
  `number, numbers, whole number, whole numbers, decimal, decimals, decimal number, decimal fraction,
   decimal fractions, fraction, fractions, mixed number, a, all, that, out, aloud, writing, for, how,
   should, be, each of, número, fracción, 数, 各数, संख्या`,
);
const NAME_REQUEST_AFTER_STATEMENT =
  / ?\b(?:name|write) (?:that|this|the) (?:number|amount)(?: in words)?$/i;

function addIntegerSteps(derivation: Derivation, integer: bigint, language: Language): void {
  const periodValues = getPeriodValues(Number(integer), language);
  const parts = periodValues.length > 1 ? periodValues : getPlaceParts(new Fraction(integer));
  if (parts.length < 2) return;
  const { left, right } = createFact('+', parts, integer);
  derivation.addStep({
    claim: createEquation(right, left),
    text: periodValues.length > 1 ? NUMBER_NAME_TEXT.splitPeriods : PLACE_TEXT.writeExpanded,
    parameters: { result: left },
  });
  if (periodValues.length < 2) return;
  for (const part of periodValues) {
    derivation.addStep({
      markup: `\\highlight{${formatTex(createRational(part))}}`,
      text: NUMBER_NAME_TEXT.namePart,
      parameters: { part, name: spellInteger(part, language) },
    });
  }
}

function nameNumeral(numeral: Numeral, language: Language, { learner }: Problem): MethodResult {
  const name = spellNumeral(numeral, language);
  const derivation = new Derivation(learner);
  const magnitude = removeSign(numeral.node);
  if (magnitude.kind === 'number') {
    const { whole, decimals } = splitDigits(magnitude);
    addIntegerSteps(derivation, whole, language);
    if (decimals) {
      derivation.addStep({
        markup: highlightDigit(magnitude.value, -decimals.length),
        text: NUMBER_NAME_TEXT.findLastPlace,
        parameters: { place: getPlaceName(-decimals.length) },
      });
    }
  } else {
    const { numerator, denominator } = magnitude.kind === 'mixedNumber' ? magnitude : numeral;
    derivation.addStep({
      markup: formatTex(numeral.node),
      text: NUMBER_NAME_TEXT.identifyParts,
      parameters: { numerator, denominator },
    });
  }
  derivation.addStep({
    markup: formatTex(numeral.node, [numeral.node]),
    text: NUMBER_NAME_TEXT.writeName,
    parameters: { name },
  });
  return {
    derivation,
    topicIds: ['place-value'],
    answer: { values: [name], text: name, markup: null },
  };
}

const NAME_METHOD = createPhraseMethod(
  { required: Object.values(IN_WORDS), optional: [NAMED_NUMBER_WORDS] },
  (reading, problem) => {
    const language = LANGUAGES.find((candidate) => reading.hasInstruction(IN_WORDS[candidate]));
    const isWrittenOut = /in words/i.test(problem.text);
    const numeral =
      readNumeralText(reading.remainder.replace(TRAILING_BLANK, '')) ??
      (isWrittenOut ? readStatedNumeral(reading.remainder, problem) : null);
    if (!language || !numeral) return null;
    // "Name the decimal for 3/4" asks for a conversion.
    const otherForm = isFractionForm(numeral) ? /decimal/i : /(?<!decimal )frac/i;
    return otherForm.test(problem.text) ? null : nameNumeral(numeral, language, problem);
  },
);

/** "One day has 86,400 seconds. Name that number." */
function nameStatedNumber(problem: Problem): MethodResult | null {
  if (!NAME_REQUEST_AFTER_STATEMENT.test(problem.text)) return null;
  const numeral = readStatedNumeral(
    problem.text.replace(NAME_REQUEST_AFTER_STATEMENT, ''),
    problem,
  );
  return numeral && nameNumeral(numeral, 'en', problem);
}

export const NUMBER_NAME_METHODS: TextMethod[] = [NAME_METHOD, nameStatedNumber];

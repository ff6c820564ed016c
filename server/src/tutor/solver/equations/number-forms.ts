import type Fraction from 'fraction.js';
import { ROOT_TEXT } from '../../locales/equations/roots';
import { createDecimal, createMixedNumber, createRational } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Statement } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { containsVariable, getChildren, isStatement, mapChildren } from '../../math/tree';
import { createLineAnswer } from '../core/draft-solution';
import { getAnswer, joinAnswers } from '../core/join-answers';
import type { Area, MethodResult, Problem } from '../core/method';
import { getOnlyItem } from '../core/only-item';
import { roundLine } from '../core/round-line';
import { approximateRoots } from './approximate-roots';
import { mapResults } from './map-results';
import { roundToSignificantFigures, SIGNIFICANT_FIGURES } from './significant-figures';

type NumberForm = 'decimal' | 'fraction' | 'mixed';

const FORM_NOUNS: Record<NumberForm, string> = {
  decimal: 'decimal(?:e?s)?',
  fraction: '(?:fractions?|fractional|fracci[oó]n(?:es)?)',
  mixed: '(?:mixed (?:number|fraction)s?)',
};
const FORM_ADJECTIVE =
  '(?:an?|the|exact|reduced|simplified|simplest|improper|proper|common|integers? or)';
const FORM_REQUESTS = Object.entries(FORM_NOUNS).map(([form, noun]) => ({
  form: form as NumberForm,
  pattern: new RegExp(
    String.raw`\b(?:as|in|to|into|or|using|use|como) (?:${FORM_ADJECTIVE} )*${noun}(?! (?:coefficient|exponent|equation|place))\b|\b${noun} (?:form|approximation|answer|value|solution)`,
    'i',
  ),
}));
/** Rounding that applies only to some kinds of equation leaves the exact value as the answer to the others. */
const EXACT_REQUEST = /\bexact|\bfor (?:decimal|irrational) (?:equation|answer|solution)s/i;

/** Matches an answer text with a number that is not in the form. */
const OTHER_FORMS: Record<NumberForm, RegExp> = {
  decimal: /^(?!.*≈).*(?:[/√∛π^]|\b(?:e|ln|log)\b)/,
  fraction: /\d\.\d/,
  mixed: /\d\.\d|\d\/\d/,
};
const FORM_WRITERS: Record<NumberForm, (value: Fraction) => Expression> = {
  decimal: (value) => createDecimal(value),
  fraction: createRational,
  mixed: createMixedNumber,
};

/** Returns null when the problem names no form, or offers a choice of several. */
function readNumberForm({ sourceText }: Problem): NumberForm | null {
  return getOnlyItem(FORM_REQUESTS.filter(({ pattern }) => pattern.test(sourceText)))?.form ?? null;
}

/** Returns the last line of `result` when it is the answer, and null when the answer has another text. */
function getAnswerLine(result: MethodResult): Statement | null {
  const { derivation, answer } = result;
  if (answer && !derivation.steps.some((step) => 'line' in step)) return null;
  const { line } = derivation;
  const isAnswer = getAnswer(result).text.startsWith(formatText(line, derivation.learner.language));
  return isAnswer && isStatement(line) ? line : null;
}

/** Returns null when the answer has a number in another form and is not one solved line. */
function writeInForm(result: MethodResult, form: NumberForm): MethodResult | null {
  if (!OTHER_FORMS[form].test(getAnswer(result).text)) return result;
  const solved = getAnswerLine(result);
  if (
    !solved ||
    !getChildren(solved).every((side) => side.kind === 'variable' || !containsVariable(side))
  )
    return null;
  const { derivation } = result;
  const line = mapChildren(solved, (side) => {
    const value = getExactValue(side);
    return value ? FORM_WRITERS[form](value) : side;
  });
  if (formatText(line) !== formatText(solved)) {
    derivation.addStep({
      line,
      text: ROOT_TEXT.writeInRequestedForm,
      parameters: { result: line },
    });
  }
  const numbers = getChildren(line).filter((side) => side.kind !== 'variable');
  return {
    ...result,
    answer: form === 'decimal' ? approximateRoots(derivation, numbers) : undefined,
  };
}

function writeWithSignificantFigures(
  result: MethodResult,
  digitCount: number,
): MethodResult | null {
  const solved = getAnswerLine(result);
  if (!solved) return null;
  if (solved.kind === 'truth') return result;
  roundToSignificantFigures(result.derivation, solved, digitCount);
  return { ...result, answer: undefined };
}

/** Puts the exact value before the rounded one. */
function addExactAnswer(result: MethodResult, decimalPlaces: number): MethodResult {
  const { derivation } = result;
  if (!result.answer) roundLine(derivation, decimalPlaces);
  const answer = { ...getAnswer(result), isRounded: result.answer?.isRounded ?? !result.answer };
  const [exact, rounded] = derivation.steps.filter((step) => 'line' in step).slice(-2);
  if (!exact || rounded?.relation !== 'approximates') return { ...result, answer };
  const exactAnswer = { ...createLineAnswer(exact.line, derivation.learner.language), values: [] };
  return { ...result, answer: joinAnswers([exactAnswer, answer]) };
}

/** Tests for an answer with "ln" when only common logarithms are asked for, or the reverse. */
function hasOtherLogarithm(result: MethodResult, { sourceText, decimalPlaces }: Problem): boolean {
  const asksForCommon = /in terms of.*\bcommon log/i.test(sourceText);
  const asksForNatural = /in terms of.*\bnatural (?:or common )?log/i.test(sourceText);
  if (asksForCommon === asksForNatural || decimalPlaces !== null) return false;
  return getAnswer(result).text.includes(asksForCommon ? 'ln(' : 'log(');
}

function applyNumberForm(result: MethodResult, problem: Problem): MethodResult | null {
  if (hasOtherLogarithm(result, problem)) return null;
  const { decimalPlaces, sourceText } = problem;
  const digitCount = SIGNIFICANT_FIGURES.exec(sourceText)?.groups?.count;
  if (digitCount) return writeWithSignificantFigures(result, Number(digitCount));
  const form = readNumberForm(problem);
  if (decimalPlaces === null) return form ? writeInForm(result, form) : result;
  return EXACT_REQUEST.test(sourceText) ? addExactAnswer(result, decimalPlaces) : result;
}

/** Makes every method of `area` follow requests such as "as a decimal" and "exact, then rounded". */
export function supportNumberForms(area: Area): Area {
  return mapResults(area, applyNumberForm);
}

import Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import { PLACE_TEXT } from '../../locales/elementary/place-value';
import type { RuleText } from '../../locales/rule-text';
import { createDecimal } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { roundToPlaces } from '../../math/rational';
import { createNumberLine } from '../arithmetic/diagrams';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { isFractionForm, type Numeral } from '../core/numeral';
import { getLeadingExponent, getPowerOfTen } from '../core/scientific';
import { divideIntoDecimals } from './divide-numbers';
import { getDigit, getPlaceName, highlightDigit } from './place-value';

function createNeighbourDiagram(value: Fraction, exponent: number): Diagram {
  const unit = getPowerOfTen(exponent);
  const lower = value.div(unit).floor().mul(unit);
  return createNumberLine(lower.equals(value) ? [value] : [lower, value, lower.add(unit)]);
}

export function roundNumeral(
  numeral: Numeral,
  exponent: number,
  { learner }: Problem,
  findDigitText: RuleText = PLACE_TEXT.findRoundingDigit,
): MethodResult | null {
  const { value, node } = numeral;
  if (value.abs().gt(1e14)) return null;
  const derivation = new Derivation(learner, node);
  if (isFractionForm(numeral)) {
    if (exponent > 0) return null;
    const denominator = new Fraction(numeral.denominator);
    const answer = divideIntoDecimals(derivation, value.mul(denominator), denominator, -exponent);
    const isExact = roundToPlaces(value, -exponent).equals(value);
    const padded = isExact
      ? createLineAnswer(createDecimal(value, -exponent), learner.language)
      : {};
    return { derivation, topicIds: ['rounding'], answer: { ...answer, ...padded } };
  }
  const rounded = roundToPlaces(value, -exponent);
  const result = createDecimal(rounded, Math.max(0, -exponent));
  const nextDigit = getDigit(value, exponent - 1);
  const digit = getDigit(value, exponent);
  const roundUpText = digit === 9 ? PLACE_TEXT.decideUpAndCarry : PLACE_TEXT.decideUp;
  const parameters = {
    place: getPlaceName(exponent),
    digit,
    digitCount: getLeadingExponent(value) + 1 - exponent,
    nextDigit,
    result,
  };
  derivation.addStep({
    markup: highlightDigit(value, exponent),
    text: findDigitText,
    parameters,
  });
  derivation.addStep({
    markup: highlightDigit(value, exponent - 1),
    text: nextDigit >= 5 ? roundUpText : PLACE_TEXT.decideDown,
    parameters,
    diagram: createNeighbourDiagram(value, exponent),
  });
  derivation.addStep({
    line: result,
    relation: 'start',
    claim: rounded.sub(value).abs().mul(2).lte(getPowerOfTen(exponent)),
    markup: `${formatTex(node)} \\approx ${formatTex(result, [result])}`,
    text: exponent > 0 ? PLACE_TEXT.fillWithZeros : PLACE_TEXT.dropDigits,
    parameters,
  });
  const answer = { ...createLineAnswer(result, learner.language), isRounded: true };
  return { derivation, topicIds: ['rounding'], answer };
}

export function roundEach(
  requests: [numeral: Numeral, exponent: number][],
  problem: Problem,
): MethodResult {
  const derivation = new Derivation(problem.learner);
  const answers = requests.map(([numeral, exponent]) => {
    const result = isFractionForm(numeral) ? null : roundNumeral(numeral, exponent, problem);
    if (result) derivation.addSteps(result.derivation.steps);
    return requireValue(result?.answer, 'a decimal to round');
  });
  return { derivation, topicIds: ['rounding'], answer: joinAnswers(answers) };
}

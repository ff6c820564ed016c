import Fraction from 'fraction.js';
import { OPERATION_TEXT } from '../../locales/arithmetic/operations';
import { DIVISION_TEXT } from '../../locales/elementary/division';
import { REMAINDER_LABEL } from '../../locales/elementary/words';
import {
  createDecimal,
  createEquation,
  createMixedNumber,
  createRational,
  createSum,
} from '../../math/builders';
import { formatAscii } from '../../math/format-ascii';
import { countDecimalPlaces, formatDecimal, isNegative, roundToPlaces } from '../../math/rational';
import { addResultStep, createCalculation } from '../arithmetic/steps';
import { markApproximate, type Answer } from '../core/answers';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { getLeadingExponent, getPowerOfTen } from '../core/scientific';
import { addLongDivisionSteps, type LongDivision } from './long-division';

const MAX_EXACT_PLACE_COUNT = 7;
const DEFAULT_PLACE_COUNT = 4;
const MIN_SHOWN_DIGIT_COUNT = 3;

/** Divides whole numbers, whose quotient is the current line, and checks by multiplying. */
export function divideWithRemainder(
  derivation: Derivation,
  dividend: bigint,
  divisor: bigint,
): Answer {
  const division = addLongDivisionSteps(derivation, new Fraction(dividend), divisor, 0);
  const { quotient, remainder } = division;
  const value = new Fraction(dividend, divisor);
  const label =
    remainder === 0n ? '' : `${REMAINDER_LABEL[derivation.learner.language]} ${remainder}`;
  const markup = label ? `${quotient.n}\\text{ ${label}}` : `${quotient.n}`;
  derivation.addStep({
    line: createMixedNumber(value),
    markup: `\\highlight{${markup}}`,
    text: label ? DIVISION_TEXT.readRemainder : DIVISION_TEXT.readQuotient,
    parameters: { quotient, remainder },
    diagram: division.createDiagram(label),
  });
  const product = createCalculation('×', [quotient, divisor]);
  const claim = createEquation(
    label ? createSum([product, createRational(remainder)]) : product,
    createRational(dividend),
  );
  derivation.addStep({ claim, text: DIVISION_TEXT.check, parameters: { fact: claim } });
  return {
    values: [formatAscii(createRational(value))],
    text: `${quotient.n} ${label}`.trim(),
    markup,
  };
}

/** Returns how many decimals of a non-terminating `value` precede its cycle, and the cycle's length. */
function findCycle(value: Fraction): { offset: number; length: number } | null {
  const remainders: bigint[] = [];
  for (
    let rest = value.n % value.d;
    remainders.length <= MAX_EXACT_PLACE_COUNT;
    rest = (rest * 10n) % value.d
  ) {
    const offset = remainders.indexOf(rest);
    if (offset >= 0) return { offset, length: remainders.length - offset };
    remainders.push(rest);
  }
  return null;
}

/** Returns the dividend and the whole divisor of the same quotient. */
function shiftPoints(
  derivation: Derivation,
  dividend: Fraction,
  divisor: Fraction,
): [Fraction, bigint] {
  const multiplier = getPowerOfTen(countDecimalPlaces(divisor) ?? 0);
  const shifted = [dividend.mul(multiplier), divisor.mul(multiplier)] as const;
  if (multiplier.gt(1)) {
    addResultStep(derivation, createCalculation('÷', [...shifted]), {
      text: OPERATION_TEXT.shiftDecimalPoints,
      parameters: { multiplier, decimal: createDecimal(divisor) },
    });
  }
  return [shifted[0], shifted[1].n];
}

/**
 * Writes the current line, `dividend` ÷ `divisor` with a positive divisor, as a decimal: exact,
 * repeating, or rounded to `roundedPlaces`.
 */
export function divideIntoDecimals(
  derivation: Derivation,
  dividend: Fraction,
  divisor: Fraction,
  roundedPlaces: number | null,
): Answer {
  const value = dividend.div(divisor);
  const [shiftedDividend, wholeDivisor] = shiftPoints(derivation, dividend, divisor);
  const divideTo = (placeCount: number): LongDivision =>
    addLongDivisionSteps(derivation, shiftedDividend.abs(), wholeDivisor, placeCount);
  const { language } = derivation.learner;

  const exactPlaces = countDecimalPlaces(value);
  if (exactPlaces !== null && exactPlaces <= (roundedPlaces ?? MAX_EXACT_PLACE_COUNT)) {
    const diagram = divideTo(exactPlaces).createDiagram('');
    const quotient = createDecimal(value);
    const text = isNegative(value)
      ? DIVISION_TEXT.readNegativeQuotient
      : DIVISION_TEXT.readQuotient;
    addResultStep(derivation, quotient, { text, parameters: { quotient }, diagram });
    return { ...createLineAnswer(quotient, language), isRounded: true };
  }

  const cycle = roundedPlaces === null ? findCycle(value) : null;
  if (cycle) {
    const placeCount = cycle.offset + cycle.length;
    const diagram = divideTo(placeCount).createDiagram('');
    const digits = formatDecimal(value, placeCount);
    const block = digits.slice(-cycle.length);
    const markup = `${digits.slice(0, -cycle.length)}\\overline{${block}}`;
    const text = `${digits.replace('-', '−')}${block.repeat(cycle.length === 1 ? 2 : 1)}…`;
    const line = createRational(value);
    derivation.addStep({
      line,
      markup,
      text: DIVISION_TEXT.markRepeating,
      parameters: { block, decimal: text },
      diagram,
    });
    return { values: [formatAscii(line)], text, markup };
  }

  const placeCount =
    roundedPlaces ??
    Math.max(DEFAULT_PLACE_COUNT, MIN_SHOWN_DIGIT_COUNT - 1 - getLeadingExponent(value));
  const diagram = divideTo(placeCount + 1).createDiagram('');
  const result = createDecimal(roundToPlaces(value, placeCount), placeCount);
  const rounded = createLineAnswer(result, language);
  derivation.addStep({
    line: result,
    relation: 'approximates',
    markup: `\\approx \\highlight{${rounded.markup}}`,
    text: DIVISION_TEXT.roundQuotient,
    parameters: { result },
    diagram,
  });
  const values = roundedPlaces === null ? [formatAscii(createRational(value))] : rounded.values;
  return markApproximate({ ...rounded, values });
}

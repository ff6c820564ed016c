import Fraction from 'fraction.js';
import { SYMBOLIC_TEXT } from '../../locales/core/symbolic';
import type { RuleText } from '../../locales/rule-text';
import { ANGLE_TEXT } from '../../locales/trigonometry/angles';
import {
  createDecimal,
  createNegation,
  createQuotient,
  createRational,
  createSum,
} from '../../math/builders';
import { computeExactValue } from '../../math/exact-value';
import { createDecimalAnswer, getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getProseText } from '../core/read-prose';
import { IN_RADIANS, addConversionSteps } from './convert-angle';

const SHOWN_DECIMAL_PLACES = 4;
const ANGLE =
  /(-?)(\d+(?:\.\d+)?)° ?(?:(\d+) ?['′](?!['′]))? ?(?:(\d+(?:\.\d+)?) ?(?:''|′′|["″]))?/;
const TO_MINUTES = createInstruction(
  `dms, dms system, minutes, seconds, degree-minute-second, degrees-minutes-seconds, minutos, segundos,
   度分秒, मिनट, सेकंड`,
);
const TO_DECIMAL = createInstruction('decimal, decimales, 用度表示, दशमलव');
const TO_WHOLE_SECOND = /round(?: \w+){0,4} to the nearest second/i;

const readProse = createProseReader([
  TO_MINUTES,
  TO_DECIMAL,
  IN_RADIANS,
  createInstruction(
    'convert, change, angle, angles, measure, measures, degree, degrees, convierte, grados, 化成, डिग्री, में, बदलिए',
  ),
]);

/** Returns the whole part of `value` and the rest times 60, after a step that shows it. */
function splitUnit(
  derivation: Derivation,
  value: Fraction,
  text: RuleText,
): [whole: Fraction, sixtieths: Fraction] {
  const whole = value.floor();
  const rest = value.sub(whole);
  const parameters = { whole, rest: createDecimal(rest), result: createDecimal(rest.mul(60)) };
  derivation.addStep({ claim: createFact('×', [rest, 60], rest.mul(60)), text, parameters });
  return [whole, rest.mul(60)];
}

/** Converts between decimal degrees and degrees, minutes and seconds. */
export function convertMinutesAndSeconds(problem: Problem): MethodResult | null {
  const text = problem.text.includes('°') ? getProseText(problem) : '';
  const [match, sign, degrees = '', minutes, seconds] = ANGLE.exec(text) ?? [];
  if (!match) return null;
  const { fragments, hasInstruction } = readProse(
    text.replace(match, ';').replace(TO_WHOLE_SECOND, ''),
  );
  const hasMinutes = minutes !== undefined || seconds !== undefined;
  const isToRadians = hasInstruction(IN_RADIANS);
  const isRequested = hasMinutes
    ? hasInstruction(TO_DECIMAL) !== isToRadians
    : hasInstruction(TO_MINUTES) && !isToRadians;
  if (fragments.length > 0 || !isRequested) return null;
  const derivation = new Derivation(problem.learner);
  const result = { derivation, topicIds: ['angles' as const] };
  if (hasMinutes) {
    const parts = [
      [minutes, 60],
      [seconds, 3600],
    ] as const;
    const sum = createSum([
      createDecimal(new Fraction(degrees)),
      ...parts.flatMap(([count, divisor]) =>
        count ? [createQuotient(createDecimal(new Fraction(count)), createRational(divisor))] : [],
      ),
    ]);
    derivation.addStep({
      line: sign ? createNegation(sum) : sum,
      relation: 'start',
      text: ANGLE_TEXT.joinMinutes,
    });
    const line = createDecimal(computeExactValue(getCurrentExpression(derivation)) ?? 0);
    derivation.addStep({ line, text: SYMBOLIC_TEXT.calculate, parameters: { result: line } });
    if (!isToRadians)
      return {
        ...result,
        answer: createDecimalAnswer(derivation, problem, '°', SHOWN_DECIMAL_PLACES),
      };
    addConversionSteps(derivation, line, 'radians');
    return { ...result, unit: 'rad' };
  }
  const [wholeDegrees, allMinutes] = splitUnit(
    derivation,
    new Fraction(degrees),
    ANGLE_TEXT.splitMinutes,
  );
  const [wholeMinutes, exactSeconds] = splitUnit(derivation, allMinutes, ANGLE_TEXT.splitSeconds);
  const shownSeconds = TO_WHOLE_SECOND.test(text) ? exactSeconds.round() : exactSeconds;
  if (shownSeconds.equals(60)) return null;
  const counts = [wholeDegrees, wholeMinutes, shownSeconds].map(String);
  const answerText = `${sign ? '−' : ''}${counts[0]}° ${counts[1]}′ ${counts[2]}″`;
  return {
    ...result,
    answer: { values: counts.map((count) => sign + count), text: answerText, markup: null },
  };
}

import { FUNCTION_VALUE_TEXT } from '../../locales/functions/values';
import { createDifference } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import type { Answer } from '../core/answers';
import type { Derivation } from '../core/derivation';
import type { Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { parseCapture } from '../core/template';
import { createGivens, formatCallTex, type Subject } from './finding';
import { findTargetValues } from './function-values';

export const DIFFERENCE_QUOTIENT = createInstruction(
  'difference quotient, difference quotients, cociente de diferencias, cociente incremental, 差商, अंतर भागफल',
);
export const AVERAGE_RATE = createInstruction(
  `average rate of change, average rates of change, over, over the interval, on the interval,
   over the specified interval, on the interval specified, over the given interval, on the given interval,
   tasa de cambio media, tasa de cambio promedio, tasa de variación media, en el intervalo, 平均变化率,
   在区间, 上的, परिवर्तन की औसत दर, अंतराल`,
);

const INTERVAL_CUE =
  /rates? of change|intermediate value|valor intermedio|tasa de|平均变化率|औसत दर/i;
const END = String.raw`(?:[a-z](?:_\d)? ?= ?)?(-?[\w.π]*[\wπ](?:/\d+| ?\+ ?h)?|-?\(-?\d+/\d+\))`;
const INTERVAL = new RegExp(
  String.raw`\[([^,[\]]+),([^,[\]]+)\]|(?:as [a-z] (?:changes|varies|goes) )?\b(?:from|between|entre|desde) ${END} (?:to|and|y|hasta) ${END}`,
  'i',
);

/** Takes the interval, "[1, 4]" or "from x = 1 to x = 4", out of a question about a rate or a sign change. */
export function extractInterval(text: string): {
  remainder: string;
  interval: [start: string, end: string] | null;
} {
  const match = INTERVAL_CUE.test(text) ? INTERVAL.exec(text) : null;
  const [start, end] = match?.slice(1).filter(Boolean) ?? [];
  if (!match || !start || !end) return { remainder: text, interval: null };
  return { remainder: text.replace(match[0], ';'), interval: [start.trim(), end.trim()] };
}

/** Finds the average rate of change over `interval`, or without one the difference quotient. */
export function answerRate(
  derivation: Derivation,
  subject: Subject,
  interval: [start: string, end: string] | null,
  problem: Problem,
): Answer | null {
  const { name, variable } = subject;
  const [startText, endText] = interval ?? [variable, `${variable} + h`];
  const [start, end] = [parseCapture(startText), parseCapture(endText)];
  const changeTex = interval ? formatTex(createDifference(end, start)) : 'h';
  derivation.addStep({
    markup: `\\frac{${formatCallTex(name, end)} - ${formatCallTex(name, start)}}{${changeTex}}`,
    text: interval
      ? FUNCTION_VALUE_TEXT.writeAverageRate
      : FUNCTION_VALUE_TEXT.writeDifferenceQuotient,
    parameters: { name, start, end },
  });
  const change = interval ? `(${endText} - (${startText}))` : 'h';
  const target = `(${name}(${endText}) - ${name}(${startText}))/${change}`;
  return findTargetValues(derivation, [target], createGivens(subject), problem)[0] ?? null;
}

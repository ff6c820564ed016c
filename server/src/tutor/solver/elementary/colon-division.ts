import { ARITHMETIC_METHOD } from '../arithmetic/evaluate-expression';
import type { MethodResult, Problem } from '../core/method';
import { createPhraseReader } from '../core/phrase-method';
import { parseCapture } from '../core/template';
import { evaluateTranslation } from './word-forms';

const readPhrases = createPhraseReader(ARITHMETIC_METHOD.instructions);

const CALCULATION = /^[-+*×/^().\d ]+(?::[-+*×/^().\d ]+)+$/;
const SPACED_PAIR = /^[\d.]+ : [\d.]+$/;
const CALCULATION_VERB = /\b(?:calculate|compute|evaluate|work out|divide|calcula)\b/i;
const SIMPLIFICATION_VERB = /simplif|化简|सरल/i;
const CLOCK_TIME = /\b\d\d?:[0-5]\d\b(?![./])/;

/** In many countries a colon is the division sign. Without a request to calculate, it may be a ratio. */
export function evaluateColonDivision(problem: Problem): MethodResult | null {
  const { text, sourceText } = problem;
  if (!/[\d)] ?: ?[-\d(]/.test(text)) return null;
  const { remainder } = readPhrases(text);
  const isDivision = CALCULATION_VERB.test(sourceText)
    ? CALCULATION.test(remainder) &&
      !(CLOCK_TIME.test(remainder) && /\d ?[-+×*] ?\d/.test(remainder))
    : SPACED_PAIR.test(text) && !SIMPLIFICATION_VERB.test(sourceText);
  if (!isDivision) return null;
  // A fraction beside a colon is one number.
  const line = remainder.replace(/(?:\d+ )?\d+\/\d+/g, '($&)').replaceAll(':', '÷');
  return evaluateTranslation(parseCapture(line), problem);
}

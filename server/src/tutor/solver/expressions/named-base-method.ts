import { LOGARITHM_TEXT } from '../../locales/logarithms/logarithms';
import { createPower, createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { getOnlyItem } from '../core/only-item';
import { createInstruction } from '../core/phrases';
import { createProseReader, getProseText } from '../core/read-prose';
import { parseCapture } from '../core/template';
import { getExactLogarithm } from '../logarithms/exact-logarithm';
import { addRuleSteps, getLastResult } from '../polynomials/add-steps';
import { areIdentical } from '../polynomials/powers';
import { createPrimePowerSteps } from '../polynomials/prime-bases';
import { TEXTBOOK_WORDS } from './instructions';

const BASE = String.raw`(?<base>\d+|e)`;
const POWER_PATTERN = String.raw`\^\(?[a-z]\)?`;
/** "As a power of 2", "with base 2" and "in the form 2ⁿ". */
const BASE_REQUESTS = [
  String.raw`as (?:an? )?(?:single )?(?:power|exponential|exponential expression)s? (?:of|with(?: an?| the)? base(?: of)?) ${BASE}\b`,
  String.raw`(?:in (?:exponential|exponent|index) form )?(?:with|using|to)(?: an?| the)? base(?: of)? ${BASE}\b`,
  String.raw`(?:in the form(?: of)?|as) ${BASE}${POWER_PATTERN}(?![\w^(]| ?[-+*/=])`,
].map((source) => new RegExp(source, 'gi'));
/** Remarks on the letter that stands for the exponent. */
const EXPONENT_REMARK =
  /\bfor some(?: integer| rational| real)?(?: number)? [a-z]\b|\bwhere [a-z] is an? (?:integer|rational number|number|constant)\b/gi;

const REWRITE = createInstruction('write, rewrite, express, convert, simplify');
const readProse = createProseReader([REWRITE, TEXTBOOK_WORDS]);

/** Returns the one base that `text` names, and its one expression. */
function readRequest(text: string): { base: Expression; expression: Expression } | null {
  const bases = new Set<string>();
  const remainder = BASE_REQUESTS.reduce(
    (rest, pattern) =>
      rest.replace(pattern, (_match, base: string) => {
        bases.add(base);
        return ';';
      }),
    text,
  );
  const base = getOnlyItem([...bases]);
  if (!base || /\blog|\bln\b/i.test(text)) return null;
  const { fragments, hasInstruction } = readProse(remainder.replace(EXPONENT_REMARK, ''));
  // "Write 25 using base 2" asks for a binary numeral.
  const namesPower = /power|exponent|index|\^/i.test(text);
  return fragments.length === 1 && hasInstruction(REWRITE) && namesPower
    ? { base: parseCapture(base), expression: parseCapture(fragments[0]) }
    : null;
}

/** "Write 1/81 as a power of 3" and "Express 8ˣ in the form 2ⁿ". */
export function writeWithNamedBase(problem: Problem): MethodResult | null {
  const request = readRequest(getProseText(problem));
  if (!request) return null;
  const { base, expression } = request;
  const derivation = new Derivation(problem.learner, expression);
  const result: MethodResult = { derivation, topicIds: ['exponent-rules'] };
  const steps = createPrimePowerSteps(expression) ?? [];
  const last = getLastResult(steps, expression);
  if (last.kind === 'power' && areIdentical(last.base, base)) {
    addRuleSteps(derivation, steps);
    return result;
  }
  const value = getExactLogarithm({ kind: 'logarithm', base, argument: expression });
  if (!value) return null;
  const power = createPower(base, createRational(value));
  derivation.addStep({
    line: power,
    text: LOGARITHM_TEXT.writeAsPower,
    parameters: { base, argument: expression, exponent: value, power },
  });
  return result;
}

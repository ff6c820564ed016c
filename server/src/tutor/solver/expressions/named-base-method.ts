import { LOGARITHM_TEXT } from '../../locales/logarithms/logarithms';
import { createPower, createRational } from '../../math/builders';
import { Derivation } from '../core/derivation';
import type { MethodResult } from '../core/method';
import { createTemplateMethod, parseCapture } from '../core/template';
import { getExactLogarithm } from '../logarithms/exact-logarithm';
import { addRuleSteps, getLastResult } from '../polynomials/add-steps';
import { areIdentical } from '../polynomials/powers';
import { createPrimePowerSteps } from '../polynomials/prime-bases';

/** "Write 1/81 as a power of 3" and "Write 8ˣ as a power of 2". */
export const NAMED_BASE_METHOD = createTemplateMethod(
  [
    '(?:write|rewrite|express) {expression} (?:as a (?:single )?power (?:of|with(?: a| the)? base(?: of)?)|in exponential form with(?: the)? base) (?<base>\\d+)',
    '(?:write|rewrite|express)(?: the following| each(?: of the following| expression| number)?)? as (?:a power|powers) of (?<base>\\d+) {expression}',
  ],
  (captures, { learner }) => {
    const [expression, base] = [parseCapture(captures.expression), parseCapture(captures.base)];
    const derivation = new Derivation(learner, expression);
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
  },
);

import { containsVariable } from '../../math/tree';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { removeAssumptions } from '../core/read-assumptions';
import { createProseReader, getOnlyFragment, getProseText } from '../core/read-prose';
import { applyRules } from '../core/rewrite';
import { splitTerm } from '../core/term';
import { splitPower } from '../polynomials/powers';
import { MONOMIAL_RULES } from '../polynomials/rules';
import { writeRootAsPower } from '../radicals/notation';
import { raiseDenominator } from './notation-rules';
import { parseNamedExpression } from './parse-operands';

/** A coefficient's letter, the variable and an exponent's letter: "kx^p" or "x^n". */
const GENERAL_POWER = String.raw`(?:(?:y|f\(x\)) ?= ?)?(?<coefficient>[a-k] ?)?[t-z]\^[a-r](?![\w(])`;
const POWER_FUNCTION = new RegExp(
  `as (?:a )?power functions?(?: (?:in|of) the form ${GENERAL_POWER})?`,
  'i',
);
const POWER_FORM = new RegExp(`(?:in|into) the form ${GENERAL_POWER}`, 'i');

const readProse = createProseReader([createInstruction('rewrite, convert')]);

/** Writes a term as a number times one power of its variable: 3/√x becomes 3x^(-1/2). */
export function writeAsPowerFunction(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  const request = POWER_FUNCTION.exec(text) ?? POWER_FORM.exec(text);
  if (!request) return null;
  const line = parseNamedExpression(
    getOnlyFragment(readProse(removeAssumptions(text.replace(request[0], ';')))),
  );
  const derivation = new Derivation(problem.learner, line);
  applyRules(derivation, [writeRootAsPower, ...MONOMIAL_RULES, raiseDenominator]);
  const { coefficient, factors } = splitTerm(getCurrentExpression(derivation));
  const [power, ...otherPowers] = factors
    .filter((factor) => containsVariable(factor))
    .map(splitPower);
  const isPower =
    power?.base.kind === 'variable' &&
    !containsVariable(power.exponent) &&
    otherPowers.length === 0;
  const allowsCoefficient = POWER_FUNCTION.test(text) || request.groups?.coefficient !== undefined;
  return isPower && (allowsCoefficient || (coefficient.equals(1) && factors.length === 1))
    ? { derivation, topicIds: ['exponent-rules'] }
    : null;
}

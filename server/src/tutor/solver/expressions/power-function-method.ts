import type { Expression } from '../../math/expression';
import { containsVariable, getTerms } from '../../math/tree';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { removeAssumptions } from '../core/read-assumptions';
import { createProseReader, getOnlyFragment, getProseText } from '../core/read-prose';
import { applyRules, type Rule } from '../core/rewrite';
import { splitTerm } from '../core/term';
import { addTermwiseDivision } from '../polynomials/division-method';
import { splitPower } from '../polynomials/powers';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { writeRootAsPower } from '../radicals/notation';
import { raiseDenominator } from './notation-rules';
import { parseNamedExpression } from './parse-operands';

/** A coefficient's letter, the variable and an exponent's letter: "kx^p" or "x^n". */
const GENERAL_POWER = String.raw`(?:(?:y|f\(x\)) ?= ?)?(?<coefficient>[a-k] ?)?[t-z]\^[a-r](?![\w(])`;
const POWER_FUNCTION = new RegExp(
  `as (?:a )?power functions?(?: (?:in|of) the form ${GENERAL_POWER})?`,
  'i',
);
const POWER_FORM = new RegExp(
  `(?:in|into) the form ${GENERAL_POWER}|as a (?:single )?power of [a-z]\\b`,
  'i',
);

const POWER_SUM = new RegExp(
  `as a sum of (?:power functions|powers of [t-z]|terms of the form ${GENERAL_POWER})`,
  'i',
);

const readProse = createProseReader([
  createInstruction('rewrite, convert, negative exponents, distributive, product'),
]);

function isPowerTerm(term: Expression): boolean {
  const isOverConstant = term.kind === 'quotient' && !containsVariable(term.denominator);
  const [power, ...otherPowers] = splitTerm(isOverConstant ? term.numerator : term)
    .factors.filter((factor) => containsVariable(factor))
    .map(splitPower);
  return (
    !power ||
    (power.base.kind === 'variable' &&
      !containsVariable(power.exponent) &&
      otherPowers.length === 0)
  );
}

/** Writes each term as a number times one power of its variable: 3/√x becomes 3x^(-1/2). */
export function writeAsPowerFunction(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  const request = POWER_SUM.exec(text) ?? POWER_FUNCTION.exec(text) ?? POWER_FORM.exec(text);
  if (!request) return null;
  const line = parseNamedExpression(
    getOnlyFragment(readProse(removeAssumptions(text.replace(request[0], ';')))),
  );
  const derivation = new Derivation(problem.learner, line);
  if (line.kind === 'quotient' && line.numerator.kind === 'sum')
    addTermwiseDivision(derivation, line);
  const writeVariableRoot: Rule = (node, context) =>
    containsVariable(node) ? writeRootAsPower(node, context) : null;
  applyRules(derivation, [writeVariableRoot, ...ALGEBRA_RULES]);
  applyRules(derivation, [raiseDenominator]);
  const result = getCurrentExpression(derivation);
  const allowsCoefficient =
    !POWER_FORM.test(request[0]) || request.groups?.coefficient !== undefined;
  const hasShape =
    POWER_SUM.test(text) ||
    (result.kind !== 'sum' && (allowsCoefficient || result.kind === 'power'));
  return hasShape && getTerms(result).every(isPowerTerm)
    ? { derivation, topicIds: ['exponent-rules'] }
    : null;
}

import { INITIAL_VALUE_TEXT } from '../../../locales/calculus/initial-values';
import type { RuleText } from '../../../locales/rule-text';
import {
  createDifference,
  createEquation,
  createNegation,
  createQuotient,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { formatAscii } from '../../../math/format-ascii';
import { formatTex } from '../../../math/format-tex';
import { MathError } from '../../../math/math-error';
import { containsVariable, getTerms, isNumber, substituteVariable } from '../../../math/tree';
import { convertToClaim } from '../../../verifier/verdicts';
import { verifyStep } from '../../../verifier/verify-step';
import { Derivation } from '../../core/derivation';
import { createLineAnswer } from '../../core/draft-solution';
import type { MethodResult, Problem } from '../../core/method';
import { addRuleSteps } from '../../polynomials/add-steps';
import { readCoefficients } from '../../symbolic/coefficients';
import { createForm } from '../../symbolic/create-form';
import {
  expandForm,
  simplifyExpression,
  simplifyLine,
  usesDecimals,
} from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { createHigherDerivative, createIntegral } from '../expressions';
import { findAntiderivative } from './find-antiderivative';
import {
  readInitialValueRequest,
  type Condition,
  type InitialValueRequest,
} from './read-initial-value';

const CONSTANT_NAMES = ['C', 'D', 'E'];

/** Checks that `count` derivatives of `line` give the derivative that the problem states. */
function checkDerivative(
  { variable, derivative }: InitialValueRequest,
  line: Expression,
  count: number,
): boolean | undefined {
  return convertToClaim(
    verifyStep(createHigherDerivative(line, variable, count), derivative, 'equivalent'),
  );
}

/** Solves `condition` for the newest constant that it involves, and replaces that in `family`. */
function applyCondition(
  derivation: Derivation,
  variable: string,
  family: Expression,
  { position, value }: Condition,
): { constant: string; result: Expression } {
  const substituted = substituteVariable(family, variable, position);
  const residual = simplifyExpression(createDifference(substituted, value));
  const constant = CONSTANT_NAMES.findLast((name) => containsVariable(residual, name));
  const [offset, slope] = (constant && readCoefficients(createForm(residual), constant)) || [];
  if (!constant || !offset || !slope)
    throw new MathError('unsupported', 'A condition fixes no constant');
  derivation.addStep({
    line: createEquation(substituted, value),
    relation: 'start',
    changedNodes: [position],
    text: INITIAL_VALUE_TEXT.useCondition,
    parameters: { variable, position, value, constant },
  });
  const solution = simplifyExpression(
    createNegation(createQuotient(writeForm(offset), writeForm(slope))),
  );
  derivation.addStep({
    line: createEquation(createVariable(constant), solution),
    text: INITIAL_VALUE_TEXT.solveForConstant,
    parameters: { constant, result: solution },
  });
  return {
    constant,
    result: writeForm(
      expandForm(createForm(substituteVariable(family, constant, solution)), 1),
      usesDecimals(family),
    ),
  };
}

/** Recovers a function from its derivative by integrating once for each order. */
export function solveInitialValueProblem(problem: Problem): MethodResult | null {
  const request = readInitialValueRequest(problem);
  if (!request || request.order > CONSTANT_NAMES.length) return null;
  const { name, variable, conditions } = request;
  const derivation = new Derivation(problem.learner);
  const formatName = (order: number): string => `${name}${"'".repeat(order)}(${variable})`;
  let current = request.derivative;
  for (let order = request.order - 1; order >= 0; order--) {
    const integral = createIntegral(current, variable);
    const working = findAntiderivative(integral);
    if (!working) return null;
    derivation.addStep({
      line: integral,
      relation: 'start',
      markup: `${formatName(order)} = ${formatTex(integral)}`,
      text: INITIAL_VALUE_TEXT.integrateDerivative,
    });
    addRuleSteps(derivation, working.steps);
    const antiderivative = simplifyLine(derivation);
    const addFunctionStep = (line: Expression, text: RuleText, constant: string): Expression => {
      const claim = checkDerivative(request, line, request.order - order);
      derivation.addStep({
        line,
        relation: 'start',
        markup: `${formatName(order)} = ${formatTex(line)}`,
        claim,
        text,
        parameters: { constant },
      });
      return line;
    };
    const newConstant =
      CONSTANT_NAMES.find((constant) => !containsVariable(antiderivative, constant)) ?? 'C';
    current = addFunctionStep(
      createSum([
        ...(isNumber(antiderivative, 0) ? [] : getTerms(antiderivative)),
        createVariable(newConstant),
      ]),
      INITIAL_VALUE_TEXT.addUnknownConstant,
      newConstant,
    );
    for (const condition of conditions.filter((candidate) => candidate.order === order)) {
      const { constant, result } = applyCondition(derivation, variable, current, condition);
      current = addFunctionStep(result, INITIAL_VALUE_TEXT.writeFunction, constant);
    }
  }
  const { text, markup } = createLineAnswer(current, problem.learner.language);
  const withoutLastConstant =
    conditions.length > 0 ? current : createSum(getTerms(current).slice(0, -1));
  return {
    derivation,
    topicIds: ['integrals'],
    answer: {
      values: [formatAscii(withoutLastConstant)],
      text: `${formatName(0)} = ${text}`,
      markup: `${formatName(0)} = ${markup}`,
    },
  };
}

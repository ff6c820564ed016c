import { DEFINITE_TEXT } from '../../../locales/calculus/definite-integrals';
import { INTEGRAL_PROPERTY_TEXT } from '../../../locales/calculus/integral-properties';
import { INTEGRAL_TEXT } from '../../../locales/calculus/integrals';
import { CALCULUS_ANSWERS } from '../../../locales/calculus/prompts';
import {
  createDifference,
  createProduct,
  createQuotient,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { formatAscii } from '../../../math/format-ascii';
import { formatTex } from '../../../math/format-tex';
import { containsVariable, getTerms } from '../../../math/tree';
import { Derivation } from '../../core/derivation';
import { createLineAnswer } from '../../core/draft-solution';
import { getAnswer, labelAnswer } from '../../core/join-answers';
import type { MethodResult, Problem } from '../../core/method';
import { noteUnusedMethod } from '../../core/named-method';
import { addRuleSteps } from '../../polynomials/add-steps';
import { tryCreateForm } from '../../symbolic/create-form';
import { simplifyExpression, simplifyLine } from '../../symbolic/simplify';
import { ONE, isVariable } from '../expressions';
import { evaluateCombination, getAntiderivativeVariable, splitIntoPieces } from './combinations';
import { evaluateDefiniteIntegral } from './definite';
import { findAntiderivative, findAntiderivatives } from './find-antiderivative';
import { applyGivenIntegrals } from './given-integrals';
import { readIntegralRequest, type IntegralRequest } from './read-request';
import { evaluateByGeometry } from './signed-areas';
import type { DefiniteIntegral } from './split-interval';
import { CONVERGENCE_QUESTION } from './vocabulary';

/** Adds C to `sum`, an antiderivative in `variable`, whose own constant terms become a part of C. */
function addIntegrationConstant(
  derivation: Derivation,
  sum: Expression,
  variable: string,
): MethodResult {
  const constant = createVariable('C');
  const terms = getTerms(sum).filter((term) => containsVariable(term, variable));
  const hasConstantTerm = terms.length > 0 && terms.length < getTerms(sum).length;
  const antiderivative = hasConstantTerm ? createSum(terms) : sum;
  const line = createSum([...getTerms(antiderivative), constant]);
  derivation.addStep({
    line,
    comparedLine: derivation.startLine ?? undefined,
    changedNodes: [constant],
    text: hasConstantTerm ? INTEGRAL_TEXT.absorbConstant : INTEGRAL_TEXT.addConstant,
  });
  const answer = {
    ...createLineAnswer(line, derivation.learner.language),
    values: [formatAscii(antiderivative)],
  };
  return { derivation, topicIds: ['integrals'], answer };
}

function evaluateDefinite(
  derivation: Derivation,
  integral: DefiniteIntegral,
  { firstTechniques }: IntegralRequest,
  problem: Problem,
): MethodResult {
  const { language } = problem.learner;
  const result: MethodResult = { derivation, topicIds: ['definite-integrals'] };
  if (evaluateDefiniteIntegral(integral, { derivation, firstTechniques }) === 'divergent') {
    derivation.addStep({ text: DEFINITE_TEXT.diverge, markup: formatTex(integral) });
    return {
      ...result,
      answer: { values: [], text: CALCULUS_ANSWERS.diverges[language], markup: null },
    };
  }
  if (!CONVERGENCE_QUESTION.test(problem.text) || problem.decimalPlaces !== null) return result;
  return {
    ...result,
    answer: labelAnswer(CALCULUS_ANSWERS.converges[language], getAnswer(result)),
  };
}

function findAverageValue(derivation: Derivation, integral: DefiniteIntegral): MethodResult | null {
  const { lower, upper } = integral.bounds;
  const width = createDifference(upper, lower);
  const average = createProduct([createQuotient(ONE, width), integral]);
  if (!tryCreateForm(createQuotient(ONE, width))) return null;
  derivation.addStep({ line: average, relation: 'start', text: DEFINITE_TEXT.defineAverage });
  const value = evaluateDefiniteIntegral(integral, { derivation });
  if (value === 'divergent') return null;
  derivation.addStep({
    line: createQuotient(value, width),
    comparedLine: average,
    text: DEFINITE_TEXT.divideByWidth,
    parameters: { width: simplifyExpression(width) },
  });
  simplifyLine(derivation);
  return { derivation, topicIds: ['definite-integrals'], problemMarkup: null };
}

/** Evaluates an integral of a piecewise or an unknown function. */
function evaluateWithCalls(
  derivation: Derivation,
  integral: DefiniteIntegral,
  request: IntegralRequest,
): MethodResult | null {
  const [call, ...otherCalls] = request.calls;
  if (request.calls.every(({ pieces }) => pieces.length === 0)) {
    applyGivenIntegrals(derivation, integral, request);
  } else if (call && otherCalls.length === 0 && isVariable(call.argument, integral.variable)) {
    const line = splitIntoPieces(integral, call);
    derivation.addStep({ line, relation: 'start', text: INTEGRAL_PROPERTY_TEXT.splitIntoPieces });
    evaluateCombination(derivation, line);
  } else return null;
  return { derivation, topicIds: ['definite-integrals'] };
}

function solveIntegral(request: IntegralRequest, problem: Problem): MethodResult | null {
  const { learner } = problem;
  const { expression, firstTechniques } = request;
  const definite = expression.kind === 'integral' &&
    expression.bounds && { ...expression, bounds: expression.bounds };
  if (request.asksForGeometry) {
    const isPlain = definite && request.calls.length === 0 && !request.asksForAverage;
    return isPlain ? evaluateByGeometry(new Derivation(learner, definite), definite) : null;
  }
  if (request.calls.length > 0)
    return definite ? evaluateWithCalls(new Derivation(learner), definite, request) : null;
  if (definite && request.asksForAverage)
    return findAverageValue(new Derivation(learner), definite);
  const derivation = new Derivation(learner, expression);
  const problemMarkup = formatTex(expression);
  if (definite)
    return { ...evaluateDefinite(derivation, definite, request, problem), problemMarkup };

  const variable = getAntiderivativeVariable(expression);
  if (!variable) {
    evaluateCombination(derivation, expression);
    return { derivation, topicIds: ['definite-integrals'], problemMarkup };
  }

  const working =
    expression.kind === 'integral'
      ? findAntiderivative(expression, firstTechniques)
      : findAntiderivatives(expression);
  if (!working) return null;
  addRuleSteps(derivation, working.steps);
  return {
    ...addIntegrationConstant(derivation, simplifyLine(derivation), variable),
    problemMarkup,
  };
}

export function solveIntegralProblem(problem: Problem): MethodResult | null {
  const request = readIntegralRequest(problem.text);
  if (!request) return null;
  const result = solveIntegral(request, problem);
  if (result) noteUnusedMethod(result.derivation, request.methodTexts);
  return result;
}

import Fraction from 'fraction.js';
import type { Language } from '../../learner';
import { QUADRATIC_FORMULA_TEXT } from '../../locales/equations/quadratic-formula';
import { createEquation, createRational, createVariable } from '../../math/builders';
import type { Expression } from '../../math/expression';
import type { Answer } from '../core/answers';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { isEquation } from '../core/statements';
import { simplifyAlgebraically } from '../expressions/simplify-expression';
import { getRelation } from '../linear/inverse-operations';
import { getLeadingCoefficient } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { appendAnswer } from './append-answer';
import {
  asksForSolutions,
  getFunctionBody,
  getRequestedStatement,
  readSolvingRequest,
} from './prose/solving-request';
import { addCoefficientStep } from './quadratic-formula';
import { readQuadratic, type Quadratic } from './quadratic-roots';
import {
  divideEquation,
  readDifference,
  requirePolynomial,
  writeStandardForm,
} from './standard-form';

function createCoefficientAnswer(quadratic: Quadratic, language: Language): Answer {
  const parts = (['a', 'b', 'c'] as const).map((name) =>
    createEquation(createVariable(name), createRational(quadratic[name])),
  );
  return createLineAnswer({ kind: 'and', parts }, language);
}

/** Adds the coefficients that the steps of `result` read to its answer. Returns null when they read none. */
export function appendCoefficients(result: MethodResult, problem: Problem): MethodResult | null {
  const step = result.derivation.steps.find(
    ({ text }) => text === QUADRATIC_FORMULA_TEXT.identifyCoefficients,
  );
  const { a, b, c } = step?.parameters ?? {};
  if (!(a instanceof Fraction && b instanceof Fraction && c instanceof Fraction)) return null;
  const coefficients = createCoefficientAnswer({ a, b, c }, problem.learner.language);
  return appendAnswer(result, coefficients, problem);
}

/** Expands the quadratic function `body`, and names its coefficients. */
function identifyFunctionCoefficients(
  body: Expression,
  showsForm: boolean,
  { learner }: Problem,
): MethodResult {
  const polynomial = requirePolynomial(body);
  const quadratic = requireValue(readQuadratic(polynomial), 'a quadratic');
  const derivation = new Derivation(learner, body);
  simplifyAlgebraically(derivation);
  const standardForm = createEquation(createVariable('y'), writePolynomial(polynomial));
  addCoefficientStep(derivation, quadratic);
  const answers = showsForm ? [createLineAnswer(standardForm, learner.language)] : [];
  answers.push(createCoefficientAnswer(quadratic, learner.language));
  return { derivation, topicIds: ['quadratic-equations'], answer: joinAnswers(answers) };
}

/** Writes a quadratic equation in standard form, and names its coefficients on request. */
export function identifyCoefficients(problem: Problem): MethodResult | null {
  const request = readSolvingRequest(problem);
  if (!request?.hasKeyword('coefficients', 'standardForm')) return null;
  const isFunctionRequest =
    request.hasKeyword('coefficients') &&
    request.hasOnly(['coefficients', 'standardForm'], ['statement', 'function', 'expression']) &&
    /\ba, b,? and c\b/.test(problem.sourceText) &&
    !asksForSolutions(problem);
  const body = isFunctionRequest ? getFunctionBody(request) : null;
  if (body) return identifyFunctionCoefficients(body, request.hasKeyword('standardForm'), problem);
  if (!request.hasOnly(['coefficients', 'standardForm', 'formula', 'doNotSolve'], ['statement']))
    return null;
  const equation = getRequestedStatement(request);
  if (!isEquation(equation) || (asksForSolutions(problem) && !request.hasKeyword('doNotSolve')))
    return null;
  if (!readQuadratic(readDifference(equation) ?? [])) return null;

  const { language } = problem.learner;
  const derivation = new Derivation(problem.learner, equation);
  const polynomial = writeStandardForm(derivation);
  if (getLeadingCoefficient(polynomial).lt(0) && !readQuadratic(requirePolynomial(equation.left)))
    divideEquation(derivation, new Fraction(-1));
  const standardForm = createLineAnswer(derivation.line, language);
  const answers = request.hasKeyword('standardForm') ? [standardForm] : [];
  if (request.hasKeyword('coefficients')) {
    const quadratic = requireValue(
      readQuadratic(requirePolynomial(getRelation(derivation).left)),
      'a quadratic',
    );
    addCoefficientStep(derivation, quadratic);
    answers.push(createCoefficientAnswer(quadratic, language));
  }
  return { derivation, topicIds: ['quadratic-equations'], answer: joinAnswers(answers) };
}

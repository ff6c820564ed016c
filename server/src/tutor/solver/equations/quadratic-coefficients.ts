import Fraction from 'fraction.js';
import { createEquation, createRational, createVariable } from '../../math/builders';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { isEquation } from '../core/statements';
import { getRelation } from '../linear/inverse-operations';
import { getLeadingCoefficient } from '../polynomials/polynomial';
import {
  asksForSolutions,
  getRequestedStatement,
  readSolvingRequest,
} from './prose/solving-request';
import { addCoefficientStep } from './quadratic-formula';
import { readQuadratic } from './quadratic-roots';
import {
  divideEquation,
  readDifference,
  requirePolynomial,
  writeStandardForm,
} from './standard-form';

/** Writes a quadratic equation in standard form, and names its coefficients on request. */
export function identifyCoefficients(problem: Problem): MethodResult | null {
  const request = readSolvingRequest(problem);
  if (!request?.hasKeyword('coefficients', 'standardForm')) return null;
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
    const parts = (['a', 'b', 'c'] as const).map((name) =>
      createEquation(createVariable(name), createRational(quadratic[name])),
    );
    answers.push(createLineAnswer({ kind: 'and', parts }, language));
  }
  return { derivation, topicIds: ['quadratic-equations'], answer: joinAnswers(answers) };
}

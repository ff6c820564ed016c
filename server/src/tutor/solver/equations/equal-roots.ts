import { QUADRATIC_FORMULA_TEXT } from '../../locales/equations/quadratic-formula';
import { createEquation, createRational } from '../../math/builders';
import { containsVariable, getVariables } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getResidual } from '../../verifier/line-features';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { getOnlyItem } from '../core/only-item';
import { createRootLine, isEquation } from '../core/statements';
import { collectPowers } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { sortRoots } from './check-roots';
import { findCandidateRoots } from './find-roots';
import { getNamedUnknowns, readSolvingRequest } from './prose/solving-request';
import { writeDiscriminant } from './quadratic-formula';
import { requirePolynomial } from './standard-form';

/** Finds the values of the other letter for which a quadratic equation in x has one repeated root. */
export function findEqualRootCondition(problem: Problem): MethodResult | null {
  const request = readSolvingRequest(problem);
  if (
    !request?.hasKeyword('equalRoots') ||
    !request.hasOnly(['equalRoots', 'question', 'discriminant'], ['statement', 'variable'])
  )
    return null;
  const equation = getOnlyItem(request.statements);
  const parameter = getOnlyItem(getNamedUnknowns(request));
  if (!isEquation(equation) || !parameter) return null;
  const variable = getOnlyItem(getVariables(equation).filter((name) => name !== parameter));
  const [c, b, a, ...higher] = variable
    ? collectPowers(requirePolynomial(getResidual(equation)), variable)
    : [];
  if (!a || !b || !c || higher.length > 0) return null;

  const coefficients = { a: writePolynomial(a), b: writePolynomial(b), c: writePolynomial(c) };
  // When the first coefficient is 0 the equation is linear, and it then has one solution too.
  if (containsVariable(coefficients.a) && /\b(?:exactly|only) 1\b/i.test(problem.sourceText))
    return null;
  const condition = createEquation(writeDiscriminant(coefficients), createRational(0));
  const derivation = new Derivation(problem.learner, equation);
  derivation.addStep({
    line: condition,
    relation: 'start',
    text: QUADRATIC_FORMULA_TEXT.requireZeroDiscriminant,
    parameters: coefficients,
  });
  const candidates = sortRoots(findCandidateRoots(derivation, parameter));
  const values = candidates.filter(
    (value) => evaluateNumeric(coefficients.a, { [parameter]: evaluateNumeric(value) }) !== 0,
  );
  const line = createRootLine(parameter, values);
  derivation.addStep({
    line,
    relation: 'start',
    text: QUADRATIC_FORMULA_TEXT.keepQuadraticValues,
    parameters: { result: line },
  });
  return { derivation, topicIds: ['quadratic-equations'] };
}

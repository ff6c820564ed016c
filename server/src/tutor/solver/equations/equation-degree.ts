import { DEGREE_WORDS } from '../../locales/equations/answer-words';
import { QUADRATIC_TEXT } from '../../locales/equations/quadratics';
import { ROOT_TEXT } from '../../locales/equations/roots';
import { createEquation, createRational } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { isEquation } from '../core/statements';
import { getDegree } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { asksForSolutions, readSolvingRequest } from './prose/solving-request';
import { readDifference } from './standard-form';

const DEGREE_NAMES = [DEGREE_WORDS.linear, DEGREE_WORDS.quadratic, DEGREE_WORDS.cubic];

/** Finds the degree of a polynomial equation, and names it when it is linear, quadratic or cubic. */
export function findEquationDegree(problem: Problem): MethodResult | null {
  const request = readSolvingRequest(problem);
  if (!request?.hasKeyword('equationDegree') || asksForSolutions(problem)) return null;
  const [equation, ...others] = request.statements;
  if (
    !request.hasOnly(['equationDegree', 'classify', 'decision', 'question', 'or'], ['statement']) ||
    !isEquation(equation) ||
    others.length > 0
  )
    return null;
  const difference = readDifference(equation) ?? [];
  const degree = getDegree(difference);
  if (degree < 1) return null;
  const derivation = new Derivation(problem.learner, equation);
  const line = createEquation(writePolynomial(difference), createRational(0));
  if (formatText(line) !== formatText(equation))
    derivation.addStep({
      line,
      text: QUADRATIC_TEXT.moveAllTerms,
      parameters: { terms: equation.right },
    });
  const term = writePolynomial(difference.slice(0, 1));
  derivation.addStep({
    markup: formatTex(term),
    text: ROOT_TEXT.readDegree,
    parameters: { term, degree },
  });
  const name = DEGREE_NAMES[degree - 1]?.[problem.learner.language];
  return {
    derivation,
    topicIds: ['polynomial-equations'],
    answer: {
      values: [String(degree)],
      text: name ? `${degree} (${name})` : String(degree),
      markup: null,
    },
  };
}

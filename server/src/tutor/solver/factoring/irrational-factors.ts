import { CONCLUSION_TEXT } from '../../locales/factoring/conclusions';
import {
  createConstant,
  createNegation,
  createOpposite,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { isZero } from '../../math/rational';
import { getTerms } from '../../math/tree';
import { createListAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { LineProblem, MethodResult } from '../core/method';
import { createTerm, splitTerm } from '../core/term';
import { addRuleSteps } from '../polynomials/add-steps';
import {
  createUnivariatePolynomial,
  getCoefficients,
  getDegree,
  getLeadingCoefficient,
  getPolynomialVariables,
  type Polynomial,
} from '../polynomials/polynomial';
import { writePolynomial, writePower } from '../polynomials/polynomial-tree';
import { areIdentical, splitPower } from '../polynomials/powers';
import { simplifyExpression } from '../symbolic/simplify';
import { createFactorization } from './factorization';
import { OVER_COMPLEX_NUMBERS, OVER_REALS } from './instructions';

/** Returns the two linear factors of a quadratic divided by its leading coefficient, and its roots. */
export function splitQuadratic(polynomial: Polynomial): {
  factors: Expression[];
  roots: Expression[];
  isReal: boolean;
} {
  const [c, b, a, ...higher] = getCoefficients(polynomial) ?? [];
  const [variable] = getPolynomialVariables(polynomial);
  if (!a || !b || !c || !variable || higher.length > 0) {
    throw new MathError('unsupported', 'A factor is not a quadratic in one variable');
  }
  const center = b.div(a).div(-2);
  const radicand = center.pow(2).sub(c.div(a));
  const isReal = radicand.gt(0);
  const magnitude = splitTerm(simplifyExpression(createRoot(createRational(radicand.abs()))));
  const offset = createTerm({
    ...magnitude,
    factors: [...magnitude.factors, ...(isReal ? [] : [createConstant('i')])],
  });
  const offsets = [offset, createNegation(offset)];
  const shifted = getTerms(
    writePolynomial(createUnivariatePolynomial([center.neg(), 1], variable)),
  );
  return {
    factors: offsets.map((term) => createSum([...shifted, createOpposite(term)])),
    roots: offsets.map((term) =>
      isZero(center) ? term : createSum([createRational(center), term]),
    ),
    isReal,
  };
}

/** Factors over the real or the complex numbers, when the integers leave only linear and quadratic factors. */
export function factorBeyondIntegers(
  expression: Expression,
  problem: LineProblem,
): MethodResult | null {
  const factorization = createFactorization(expression);
  if (!factorization?.factors.length) return null;
  const allowsComplex =
    problem.hasInstruction(OVER_COMPLEX_NUMBERS) && !problem.hasInstruction(OVER_REALS);
  const derivation = new Derivation(problem.learner, expression);
  addRuleSteps(derivation, factorization.steps);
  let term = splitTerm(factorization.result);
  for (const { polynomial, multiplicity } of factorization.factors) {
    if (getDegree(polynomial) === 1) continue;
    const { factors, roots, isReal } = splitQuadratic(polynomial);
    const quadratic = writePolynomial(polynomial);
    if (!isReal && !allowsComplex) {
      derivation.addStep({
        line: derivation.line,
        text: CONCLUSION_TEXT.keepIrreducibleQuadratic,
        parameters: { quadratic },
      });
      continue;
    }
    const powers = factors.map((factor) => writePower(factor, multiplicity));
    term = {
      coefficient: term.coefficient.mul(getLeadingCoefficient(polynomial).pow(multiplicity)),
      factors: term.factors.flatMap((factor) =>
        areIdentical(splitPower(factor).base, quadratic) ? powers : factor,
      ),
    };
    derivation.addStep({
      line: createTerm(term),
      changedNodes: powers,
      text: CONCLUSION_TEXT.factorByRoots,
      parameters: { quadratic, roots: createListAnswer(roots, problem.learner.language).text },
    });
  }
  return { derivation, topicIds: ['factoring'] };
}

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
import { getTerms, isStatement } from '../../math/tree';
import { createListAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { LineMethod, LineProblem, MethodResult } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createTerm, splitTerm } from '../core/term';
import { rewriteAsSquare } from '../equations/perfect-square';
import { TEXTBOOK_WORDS } from '../expressions/instructions';
import { addRuleSteps } from '../polynomials/add-steps';
import {
  createUnivariatePolynomial,
  getCoefficients,
  getDegree,
  getLeadingCoefficient,
  getPolynomialVariables,
  type Polynomial,
} from '../polynomials/polynomial';
import { readPolynomial, writePolynomial, writePower } from '../polynomials/polynomial-tree';
import { areIdentical, splitPower } from '../polynomials/powers';
import { containsRoot } from '../radicals/radicand';
import { simplifyExpression } from '../symbolic/simplify';
import { createFactorization } from './factorization';
import { FACTOR, OVER_COMPLEX_NUMBERS, OVER_REALS } from './instructions';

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

const BY_COMPLETING_SQUARE = createInstruction(
  'completing the square, completando el cuadrado, 配方法, पूर्ण वर्ग बनाकर',
);

/** Factors x² + 6x + 2 as (x + 3)² - 7, a difference of squares. */
export const COMPLETING_SQUARE_METHOD: LineMethod = {
  instructions: [FACTOR, BY_COMPLETING_SQUARE, OVER_REALS, TEXTBOOK_WORDS],
  solveLine({ line, learner, hasInstruction }) {
    if (isStatement(line) || ![FACTOR, BY_COMPLETING_SQUARE].every(hasInstruction)) return null;
    const derivation = new Derivation(learner, line);
    const polynomial = readPolynomial(line);
    if (!polynomial || !rewriteAsSquare(derivation, line)) return null;
    const { factors, isReal } = splitQuadratic(polynomial);
    if (!isReal) return null;
    const product = createTerm({ coefficient: getLeadingCoefficient(polynomial), factors });
    derivation.addStep({ line: product, text: CONCLUSION_TEXT.factorCompletedSquare });
    const factorization = containsRoot(product) ? null : createFactorization(line);
    if (factorization)
      derivation.addStep({ line: factorization.result, text: CONCLUSION_TEXT.simplifyFactors });
    return { derivation, topicIds: ['factoring'] };
  },
};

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

import { CONCLUSION_TEXT, PRIME_LABEL } from '../../locales/factoring/conclusions';
import type { Expression } from '../../math/expression';
import { containsVariable, isNumber, isStatement } from '../../math/tree';
import { getCurrentExpression } from '../core/answers';
import { Derivation, type LineStep } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { LineMethod, LineProblem, MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { TEXTBOOK_WORDS } from '../expressions/instructions';
import { addRuleSteps } from '../polynomials/add-steps';
import type { Polynomial } from '../polynomials/polynomial';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { factorCommonSum } from './common-sum';
import { createFactorization } from './factorization';
import { FACTOR, OVER_COMPLEX_NUMBERS, OVER_REALS, TECHNIQUE_WORDS } from './instructions';
import { factorBeyondIntegers } from './irrational-factors';
import {
  factorFraction,
  factorLowestPowers,
  factorMonomial,
  factorWithNewBracket,
  factorWithNewPower,
  factorWithNewRatio,
} from './other-expressions';
import { readQuadraticForm } from './trinomials';

const RIGHT_SIDE = createInstruction('right side, right-hand side');

/** "Find the quadratic factor of x³ - 1" asks for one factor, unless a request to factor follows. */
const SINGLE_FACTOR_REQUEST =
  /\b(?:find|what is|identify|name|state|give) the (?:\w+ ){1,2}factor (?:of|in)\b(?!.*factor)/i;

const SQUARE_REQUEST = /\bas (?:a binomial squared|the square of a)/i;

function createPrimeStep(line: Expression, polynomial: Polynomial): LineStep {
  const form = readQuadraticForm(polynomial);
  if (!form) return { line, text: CONCLUSION_TEXT.prime };
  return {
    line,
    text: CONCLUSION_TEXT.primeTrinomial,
    parameters: { product: form.a.mul(form.c), sum: form.b },
  };
}

/** Factors a polynomial completely, or states that it is prime. Returns null without a proof. */
export function factorExpression(
  expression: Expression,
  { learner }: Problem,
): MethodResult | null {
  const factorization = containsVariable(expression)
    ? createFactorization(expression, { keepsWrittenForm: true })
    : null;
  const [firstFactor] = factorization?.factors ?? [];
  if (!factorization?.isComplete || (!firstFactor && expression.kind !== 'sum')) return null;
  const derivation = new Derivation(learner, expression);
  const result: MethodResult = { derivation, topicIds: ['factoring'] };
  const { result: factored } = factorization;
  if (firstFactor && factored.kind === 'sum' && expression.kind !== 'quotient') {
    derivation.addStep(createPrimeStep(factored, firstFactor.polynomial));
    const answer = createLineAnswer(factored, learner.language);
    return {
      ...result,
      answer: {
        ...answer,
        text: `${answer.text} (${PRIME_LABEL[learner.language]})`,
        markup: null,
      },
    };
  }
  addRuleSteps(derivation, factorization.steps);
  if (derivation.steps.length === 0)
    derivation.addStep({ line: factored, text: CONCLUSION_TEXT.alreadyFactored });
  return result;
}

/** Factors each bracket of the current line. Returns false without a proof of completeness. */
export function completeFactoring(derivation: Derivation): boolean {
  const factorization = createFactorization(getCurrentExpression(derivation), {
    keepsWrittenForm: true,
  });
  addRuleSteps(derivation, factorization?.steps ?? []);
  return factorization?.isComplete === true;
}

/** Ends `result` at its first square, so that a⁴ - 2a² + 1 stays (a² - 1)². */
function stopAtSquare(result: MethodResult): MethodResult {
  const { learner, startLine, steps } = result.derivation;
  const squareIndex = steps.findIndex(
    (step) => 'line' in step && step.line.kind === 'power' && isNumber(step.line.exponent, 2),
  );
  if (squareIndex < 0) return result;
  const derivation = new Derivation(learner, startLine);
  derivation.addSteps(steps.slice(0, squareIndex + 1));
  return { ...result, derivation };
}

function factorLine(expression: Expression, problem: Problem): MethodResult | null {
  const derivation = new Derivation(problem.learner, expression);
  const result: MethodResult = { derivation, topicIds: ['factoring'] };
  if (/monomial|prime/i.test(problem.sourceText) && factorMonomial(derivation)) return result;
  if (!readPolynomial(expression)) {
    return [factorFraction, factorWithNewRatio, factorLowestPowers, factorWithNewPower].some(
      (factor) => factor(derivation),
    )
      ? result
      : null;
  }
  const isFactored =
    !factorCommonSum(expression) &&
    factorWithNewBracket(derivation) &&
    completeFactoring(derivation);
  const factored = isFactored ? result : factorExpression(expression, problem);
  return factored && SQUARE_REQUEST.test(problem.sourceText) ? stopAtSquare(factored) : factored;
}

export const FACTOR_METHOD: LineMethod = {
  instructions: [
    FACTOR,
    RIGHT_SIDE,
    OVER_REALS,
    OVER_COMPLEX_NUMBERS,
    TECHNIQUE_WORDS,
    TEXTBOOK_WORDS,
  ],
  solveLine(problem: LineProblem) {
    const { line, hasInstruction } = problem;
    if (
      [OVER_REALS, OVER_COMPLEX_NUMBERS].some(hasInstruction) &&
      !/\b(?:integer|rational)/i.test(problem.sourceText)
    ) {
      return isStatement(line) ? null : factorBeyondIntegers(line, problem);
    }
    if (!hasInstruction(FACTOR) || SINGLE_FACTOR_REQUEST.test(problem.sourceText)) return null;
    if (!hasInstruction(RIGHT_SIDE)) return isStatement(line) ? null : factorLine(line, problem);
    return line.kind === 'relation' ? factorLine(line.right, problem) : null;
  },
};

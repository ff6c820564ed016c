import type { Learner } from '../../learner';
import { ANSWER_WORDS } from '../../locales/equations/answer-words';
import { QUADRATIC_FORMULA_TEXT } from '../../locales/equations/quadratic-formula';
import { createEquation, createRational, createRelation } from '../../math/builders';
import type { Line } from '../../math/expression';
import { isZero } from '../../math/rational';
import { getVariables, isStatement } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getResidual } from '../../verifier/line-features';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { getAnswer, joinAnswers } from '../core/join-answers';
import type { LineMethod, MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createRootLine, isEquation } from '../core/statements';
import { collectPowers } from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { sortRoots } from './check-roots';
import { readEquationOptions } from './equation-methods';
import { findCandidateRoots } from './find-roots';
import { DISCRIMINANT, ROOT_COUNT } from './instructions';
import {
  getFunctionBody,
  getNamedUnknowns,
  getRequestedStatement,
  readSolvingRequest,
  SOLVE_WORD,
} from './prose/solving-request';
import { addCoefficientStep, addDiscriminantStep, writeDiscriminant } from './quadratic-formula';
import { readQuadratic } from './quadratic-roots';
import { solveEquation } from './solve-equation';
import { readDifference, requirePolynomial, writeStandardForm } from './standard-form';

const QUADRATIC = createInstruction(
  'quadratic, to determine, to find, do not solve, cuadrática, 判断, द्विघात',
);

const DISCRIMINANT_CASES = [
  {
    operator: '<',
    text: QUADRATIC_FORMULA_TEXT.negativeDiscriminant,
    answer: ANSWER_WORDS.twoComplexSolutions,
  },
  {
    operator: '=',
    text: QUADRATIC_FORMULA_TEXT.zeroDiscriminant,
    answer: ANSWER_WORDS.oneRealSolution,
  },
  {
    operator: '>',
    text: QUADRATIC_FORMULA_TEXT.positiveDiscriminant,
    answer: ANSWER_WORDS.twoRealSolutions,
  },
] as const;

type Goal = 'discriminant' | 'rootCount' | 'both';

/** Gives the discriminant of a quadratic or of a quadratic equation, its number of real roots, or both. */
function analyzeDiscriminant(line: Line, learner: Learner, goal: Goal): MethodResult | null {
  const polynomial = isEquation(line)
    ? readDifference(line)
    : !isStatement(line) && readPolynomial(line);
  if (!polynomial || !readQuadratic(polynomial)) return null;

  const derivation = new Derivation(learner, line);
  const quadratic = requireValue(
    readQuadratic(isEquation(line) ? writeStandardForm(derivation) : polynomial),
    'a quadratic',
  );
  addCoefficientStep(derivation, quadratic);
  const value = addDiscriminantStep(derivation, quadratic);
  const discriminant = createRational(value);
  const rootCount = isZero(value) ? 1 : value.lt(0) ? 0 : 2;
  const { operator, text, answer } = DISCRIMINANT_CASES[rootCount];
  derivation.addStep({ claim: createRelation(discriminant, operator, createRational(0)), text });
  const valueAnswer = createLineAnswer(discriminant, learner.language);
  const countAnswer = { values: [String(rootCount)], text: answer[learner.language], markup: null };
  const answers = {
    discriminant: [valueAnswer],
    rootCount: [countAnswer],
    both: [valueAnswer, countAnswer],
  };
  return { derivation, topicIds: ['quadratic-equations'], answer: joinAnswers(answers[goal]) };
}

function getGoal(asksForValue: boolean, asksForCount: boolean, { sourceText }: Problem): Goal {
  if (!asksForCount) return 'discriminant';
  return asksForValue && !/\bus(?:e|ing) the discriminant/i.test(sourceText) ? 'both' : 'rootCount';
}

export const DISCRIMINANT_METHOD: LineMethod = {
  instructions: [DISCRIMINANT, ROOT_COUNT, QUADRATIC],
  solveLine(problem) {
    const [asksForValue, asksForCount] = [
      problem.hasInstruction(DISCRIMINANT),
      problem.hasInstruction(ROOT_COUNT),
    ];
    if (!asksForValue && !asksForCount) return null;
    return analyzeDiscriminant(
      problem.line,
      problem.learner,
      getGoal(asksForValue, asksForCount, problem),
    );
  },
};

const DISCRIMINANT_KEYWORDS = [
  'discriminant',
  'count',
  'doNotSolve',
  'question',
  'or',
  'real',
  'graph',
  'zeros',
  'formula',
  'standardForm',
] as const;

export function solveDiscriminantRequest(problem: Problem): MethodResult | null {
  const request = readSolvingRequest(problem);
  if (
    !request?.hasKeyword('discriminant', 'count') ||
    !request.hasOnly(DISCRIMINANT_KEYWORDS, ['statement', 'function', 'expression'])
  )
    return null;
  const line = getFunctionBody(request) ?? getRequestedStatement(request);
  const goal = getGoal(request.hasKeyword('discriminant'), request.hasKeyword('count'), problem);
  const result = line && analyzeDiscriminant(line, problem.learner, goal);
  const asksForRoots =
    (SOLVE_WORD.test(problem.sourceText) || /find them/i.test(problem.sourceText)) &&
    !request.hasKeyword('doNotSolve');
  if (!result || !asksForRoots) return result;
  // The formula finds the discriminant on its way to the roots.
  const solution = isEquation(line)
    ? solveEquation(line, problem, { ...readEquationOptions(request), quadraticMethod: 'formula' })
    : null;
  return (
    solution && {
      ...solution,
      answer: joinAnswers([getAnswer(solution), { ...getAnswer(result), values: [] }]),
    }
  );
}

/** Finds the values of the other letter for which a quadratic equation in x has one repeated root. */
export function findEqualRootCondition(problem: Problem): MethodResult | null {
  const request = readSolvingRequest(problem);
  if (
    !request?.hasKeyword('equalRoots') ||
    !request.hasOnly(['equalRoots', 'question', 'discriminant'], ['statement', 'variable'])
  )
    return null;
  const [[equation, ...others], [parameter, ...otherNames]] = [
    request.statements,
    getNamedUnknowns(request),
  ];
  if (!isEquation(equation) || !parameter || others.length + otherNames.length > 0) return null;
  const [variable, ...otherVariables] = getVariables(equation).filter((name) => name !== parameter);
  const [c, b, a, ...higher] = variable
    ? collectPowers(requirePolynomial(getResidual(equation)), variable)
    : [];
  if (!a || !b || !c || higher.length + otherVariables.length > 0) return null;

  const coefficients = { a: writePolynomial(a), b: writePolynomial(b), c: writePolynomial(c) };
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

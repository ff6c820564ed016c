import type { Learner } from '../../learner';
import { ANSWER_WORDS } from '../../locales/equations/answer-words';
import { QUADRATIC_FORMULA_TEXT } from '../../locales/equations/quadratic-formula';
import { createRational, createRelation } from '../../math/builders';
import type { Line } from '../../math/expression';
import { isZero } from '../../math/rational';
import { isStatement } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { LineMethod, MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { DISCRIMINANT, ROOT_COUNT } from './instructions';
import { joinAnswers } from './join-answers';
import {
  getFunctionBody,
  getRequestedStatement,
  readSolvingRequest,
  SOLVE_WORD,
} from './prose/solving-request';
import { addCoefficientStep, addDiscriminantStep } from './quadratic-formula';
import { readQuadratic } from './quadratic-roots';
import { readDifference, writeStandardForm } from './standard-form';
import { isEquation, requireValue } from './strategy';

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

export function solveDiscriminantRequest(problem: Problem): MethodResult | null {
  const request = readSolvingRequest(problem);
  if (!request?.hasKeyword('discriminant', 'count')) return null;
  const keywords = [
    'discriminant',
    'count',
    'doNotSolve',
    'question',
    'or',
    'real',
    'graph',
  ] as const;
  const asksForRoots = SOLVE_WORD.test(problem.sourceText) && !request.hasKeyword('doNotSolve');
  if (asksForRoots || !request.hasOnly(keywords, ['statement', 'function', 'expression']))
    return null;
  const line = getFunctionBody(request) ?? getRequestedStatement(request);
  const goal = getGoal(request.hasKeyword('discriminant'), request.hasKeyword('count'), problem);
  return line && analyzeDiscriminant(line, problem.learner, goal);
}

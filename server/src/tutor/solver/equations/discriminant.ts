import { ANSWER_WORDS } from '../../locales/equations/answer-words';
import { QUADRATIC_FORMULA_TEXT } from '../../locales/equations/quadratic-formula';
import { createRational, createRelation } from '../../math/builders';
import type { Line } from '../../math/expression';
import { getExactRoot, isZero } from '../../math/rational';
import { isStatement } from '../../math/tree';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { getAnswer, joinAnswers, labelAnswer } from '../core/join-answers';
import type { LineMethod, MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { isEquation } from '../core/statements';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { readEquationOptions } from './equation-methods';
import { DISCRIMINANT, ROOT_COUNT } from './instructions';
import {
  getFunctionBody,
  getRequestedStatement,
  readSolvingRequest,
  SOLVE_WORD,
} from './prose/solving-request';
import { addCoefficientStep, addDiscriminantStep } from './quadratic-formula';
import { readQuadratic } from './quadratic-roots';
import { solveEquation } from './solve-equation';
import { readDifference, writeStandardForm } from './standard-form';

const QUADRATIC = createInstruction('quadratic, to determine, to find, cuadrática, 判断, द्विघात');
const DO_NOT_SOLVE = createInstruction('do not solve');

const NATURE_WORD = /\b(?:nature|types?|kind|rational)\b/i;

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
function analyzeDiscriminant(
  line: Line,
  { learner, sourceText }: Problem,
  goal: Goal,
): MethodResult | null {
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
  const kind = ANSWER_WORDS[getExactRoot(value, 2) ? 'rationalRoots' : 'irrationalRoots'];
  const kindText =
    rootCount > 0 && NATURE_WORD.test(sourceText) ? ` (${kind[learner.language]})` : '';
  const countAnswer = {
    values: [String(rootCount)],
    text: answer[learner.language] + kindText,
    markup: null,
  };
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
  instructions: [DISCRIMINANT, ROOT_COUNT, QUADRATIC, DO_NOT_SOLVE],
  solveLine(problem) {
    const [asksForValue, asksForCount] = [
      problem.hasInstruction(DISCRIMINANT),
      problem.hasInstruction(ROOT_COUNT),
    ];
    // A request for the roots too is read as prose.
    const asksForRoots =
      SOLVE_WORD.test(problem.sourceText) && !problem.hasInstruction(DO_NOT_SOLVE);
    if ((!asksForValue && !asksForCount) || asksForRoots) return null;
    return analyzeDiscriminant(problem.line, problem, getGoal(asksForValue, asksForCount, problem));
  },
};

const DISCRIMINANT_KEYWORDS = [
  'discriminant',
  'count',
  'doNotSolve',
  'decision',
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
  const result = line && analyzeDiscriminant(line, problem, goal);
  const asksForRoots =
    (SOLVE_WORD.test(problem.sourceText) || /find them/i.test(problem.sourceText)) &&
    !request.hasKeyword('doNotSolve');
  if (!result || !asksForRoots) return result;
  // The formula finds the discriminant on its way to the roots.
  const solution = isEquation(line)
    ? solveEquation(line, problem, { ...readEquationOptions(request), quadraticMethod: 'formula' })
    : null;
  if (!solution) return null;
  // Without real roots, the solution already states their count.
  const isCountStated = goal !== 'discriminant' && getAnswer(result).values.at(-1) === '0';
  if (isCountStated && goal === 'rootCount') return solution;
  const shownResult = isCountStated ? analyzeDiscriminant(line, problem, 'discriminant') : result;
  const answer = getAnswer(requireValue(shownResult, 'a discriminant'));
  const analysis = goal === 'rootCount' ? answer : labelAnswer('D', answer);
  return { ...solution, answer: joinAnswers([getAnswer(solution), { ...analysis, values: [] }]) };
}

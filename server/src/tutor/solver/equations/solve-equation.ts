import type { Diagram } from '../../diagrams/diagram-schema';
import { getGradeLevel, type Learner } from '../../learner';
import { ANSWER_WORDS } from '../../locales/equations/answer-words';
import { ROOT_TEXT } from '../../locales/equations/roots';
import type { Expression, Line, Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { containsNode, getVariables } from '../../math/tree';
import type { TopicId } from '../../topics/topic-catalog';
import { evaluateNumeric } from '../../verifier/evaluate';
import { Derivation } from '../core/derivation';
import { createFunctionGraph } from '../core/function-graph';
import { countOccurrences, getIrrationalParts, isComplexValue } from '../core/inspect-line';
import type { MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createRootLine } from '../core/statements';
import {
  needsAbsoluteValueCases,
  solveByAbsoluteValueCases,
} from '../inequalities/absolute-value-cases';
import { isolateTerm } from '../linear/isolate-term';
import { getDegree, type Polynomial } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { hasVariableDenominator } from '../rational-expressions/rules';
import { approximateRoots, checkRoot, needsApproximation, sortRoots } from './check-roots';
import { findCandidateRoots } from './find-roots';
import { getDiscriminant, getQuadraticRoots, readQuadratic } from './quadratic-roots';
import { solveRationalIdentity } from './rational-equations';
import { readDifference } from './standard-form';
import type { QuadraticMethod } from './strategy';

/** Complex numbers are taught from this grade on. */
const COMPLEX_GRADE_LEVEL = 11;
const HIGH_SCHOOL_GRADE_LEVEL = 9;

export interface EquationRequest {
  quadraticMethod?: QuadraticMethod;
  /** Set when the problem says which numbers count. The learner's grade decides otherwise. */
  numberSet?: 'real' | 'complex';
}

function getTopicId(equation: Relation, polynomial: Polynomial | null): TopicId {
  const degree = polynomial ? getDegree(polynomial) : 0;
  if (degree > 1) return degree === 2 ? 'quadratic-equations' : 'polynomial-equations';
  const [part] = getIrrationalParts(equation);
  if (!part) return hasVariableDenominator(equation) ? 'rational-equations' : 'linear-equations';
  if (part.kind === 'logarithm') return 'logarithmic-equations';
  if (part.kind === 'call') return 'absolute-value';
  return part.kind === 'power' && !readNumeral(part.exponent)
    ? 'exponential-equations'
    : 'radical-equations';
}

function createRootGraph(
  polynomial: Polynomial,
  variable: string,
  roots: Expression[],
): Diagram | undefined {
  const markers = roots
    .filter((root) => !isComplexValue(root))
    .map((root) => ({ x: evaluateNumeric(root), y: 0, label: formatText(root), isOpen: false }));
  if (getDegree(polynomial) < 2 || markers.length === 0) return undefined;
  return createFunctionGraph({
    variable,
    curves: [{ expression: writePolynomial(polynomial) }],
    markers,
  });
}

/** Complex roots count once they are taught, except in x³ = 8 unless all roots are asked for. */
function chooseNumberSet(
  equation: Relation,
  polynomial: Polynomial | null,
  variable: string,
  { learner, sourceText }: Problem,
): 'real' | 'complex' {
  if (!polynomial || getGradeLevel(learner.grade) < COMPLEX_GRADE_LEVEL) return 'real';
  if (/\ball (?:the )?(?:root|zero)s\b/i.test(sourceText)) return 'complex';
  return getDegree(polynomial) > 2 && countOccurrences(equation, variable) === 1
    ? 'real'
    : 'complex';
}

/** Some courses teach complex roots early, so those of a quadratic are named from high school on. */
function describeNoRealSolution(
  polynomial: Polynomial | null,
  { grade, language }: Learner,
): string {
  const quadratic =
    polynomial && getGradeLevel(grade) >= HIGH_SCHOOL_GRADE_LEVEL
      ? readQuadratic(polynomial)
      : null;
  const text = ANSWER_WORDS.noRealSolution[language];
  if (!quadratic || getDiscriminant(quadratic).gte(0)) return text;
  const roots = getQuadraticRoots(quadratic).map((root) => formatText(root));
  return `${text} (${ANSWER_WORDS.complexSolutions[language]}: ${roots.join(', ')})`;
}

/** Solves an equation in one variable, and confirms the roots against the equation as it was given. */
export function solveEquation(
  equation: Relation,
  problem: Problem,
  request: EquationRequest = {},
  derivation = new Derivation(problem.learner, equation),
): MethodResult | null {
  const { learner } = problem;
  const [variable, ...otherVariables] = getVariables(equation);
  const hasCalculus = containsNode(equation, ({ kind }) =>
    ['derivative', 'integral', 'limit'].includes(kind),
  );
  if (
    equation.operator !== '=' ||
    !variable ||
    otherVariables.length > 0 ||
    hasCalculus ||
    isComplexValue(equation)
  )
    return null;
  const polynomial = readDifference(equation);
  const topicIds = [getTopicId(equation, polynomial)];
  if (polynomial?.length === 0) {
    isolateTerm(derivation, variable, ALGEBRA_RULES);
    return { derivation, topicIds };
  }

  if (!polynomial && solveRationalIdentity(derivation, variable)) return { derivation, topicIds };

  if (!polynomial && needsAbsoluteValueCases(equation)) {
    solveByAbsoluteValueCases(derivation, variable);
    return { derivation, topicIds };
  }

  const numberSet = request.numberSet ?? chooseNumberSet(equation, polynomial, variable, problem);
  if (!polynomial && request.numberSet === 'complex') return null;
  const stepCount = derivation.steps.length;
  const candidates = sortRoots(
    findCandidateRoots(derivation, variable, {
      allowsComplexRoots: polynomial !== null && numberSet === 'complex',
      quadraticMethod: request.quadraticMethod ?? null,
    }),
  );
  if (derivation.steps.length === stepCount) return null;

  const checkLines: Line[] = [];
  const roots = candidates.filter((root) => {
    // A polynomial equation has no extraneous root, and substituting a surd would not fit the board.
    if (polynomial && !readNumeral(root)) return true;
    const checkLine = checkRoot(derivation, equation, variable, root);
    if (checkLine) checkLines.push(checkLine);
    return checkLine !== null;
  });
  const line = createRootLine(variable, roots);
  const diagram = polynomial ? createRootGraph(polynomial, variable, roots) : undefined;
  const hasBranches = derivation.steps
    .slice(stepCount)
    .some((step) => 'line' in step && step.relation === 'start');
  const isStated = !hasBranches && formatText(line) === formatText(derivation.line);
  if (diagram || !isStated) {
    const text = isStated ? ROOT_TEXT.showRootsOnGraph : ROOT_TEXT.stateSolutions;
    derivation.addStep({
      line,
      comparedLine: equation,
      diagram,
      text: roots.length > 0 ? text : ROOT_TEXT.stateNoSolution,
      parameters: { result: line },
    });
  }
  const hasComplexRoots = roots.length === 0 && polynomial !== null && getDegree(polynomial) > 1;
  const noRealSolution = {
    values: [],
    text: describeNoRealSolution(request.numberSet ? null : polynomial, learner),
    markup: null,
    isRounded: true,
  };
  const approximation = needsApproximation(equation, problem)
    ? approximateRoots(derivation, roots)
    : undefined;
  const answer = hasComplexRoots ? noRealSolution : approximation;
  return {
    derivation,
    topicIds,
    answer,
    checkLine: roots.length === 1 ? checkLines[0] : undefined,
  };
}

import type { Diagram } from '../../diagrams/diagram-schema';
import { getGradeLevel, type Learner } from '../../learner';
import { ANSWER_WORDS } from '../../locales/equations/answer-words';
import { ROOT_TEXT } from '../../locales/equations/roots';
import { createRational, createRelation, createVariable } from '../../math/builders';
import type { Expression, Line, Relation, Statement } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { containsNode, containsVariable, getVariables, isNumber } from '../../math/tree';
import type { TopicId } from '../../topics/topic-catalog';
import { evaluateNumeric } from '../../verifier/evaluate';
import { Derivation } from '../core/derivation';
import { createFunctionGraph } from '../core/function-graph';
import { countOccurrences, getIrrationalParts, isComplexValue } from '../core/inspect-line';
import type { MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { getOnlyItem } from '../core/only-item';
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
import { approximateRoots, needsApproximation } from './approximate-roots';
import { addExtraneousRoots, checkRoot, sortRoots } from './check-roots';
import { findCandidateRoots } from './find-roots';
import { keepRequestedRoots, type NumberSet } from './number-sets';
import { getDiscriminant, getQuadraticRoots, readQuadratic } from './quadratic-roots';
import { solveRationalIdentity } from './rational-equations';
import { readDifference } from './standard-form';
import type { QuadraticMethod } from './strategy';

/** Complex numbers are taught from this grade on. */
const COMPLEX_GRADE_LEVEL = 11;
/** From this grade on, a request for all roots includes the complex ones. */
const ALL_ROOTS_GRADE_LEVEL = 10;
const ALL_ROOTS_REQUEST = /\ball (?:the )?(?:root|zero|solution)s\b/i;
const HIGH_SCHOOL_GRADE_LEVEL = 9;
const NONZERO_ASSUMPTION =
  /\b(?<subject>variables?|letters|[a-z]) (?:are|is|is a) non-?(?:zero|0)/i;

export interface EquationRequest {
  quadraticMethod?: QuadraticMethod;
  /** Set when the problem says which numbers count. The learner's grade decides otherwise. */
  numberSet?: NumberSet;
  /** Inequalities in the variable that a root must satisfy. */
  conditions?: Statement[];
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
): NumberSet {
  if (!polynomial) return 'real';
  const gradeLevel = getGradeLevel(learner.grade);
  if (gradeLevel >= ALL_ROOTS_GRADE_LEVEL && ALL_ROOTS_REQUEST.test(sourceText)) return 'complex';
  if (gradeLevel < COMPLEX_GRADE_LEVEL) return 'real';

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

/** Reads "Assume that the variables are nonzero" or "x is a nonzero number" as `variable` ≠ 0. */
function readNonzeroCondition(variable: string, { sourceText }: Problem): Statement[] {
  const subject = NONZERO_ASSUMPTION.exec(sourceText)?.groups?.subject;
  const isNonzero = subject !== undefined && (subject.length > 1 || subject === variable);
  return isNonzero ? [createRelation(createVariable(variable), '≠', createRational(0))] : [];
}

/** Tests for calculus, the unit i, or x⁰ in a polynomial, which would be read as 1 even at x = 0. */
function hasUnsupportedNode(equation: Relation): boolean {
  const isPolynomial = readDifference(equation) !== null;
  return (
    isComplexValue(equation) ||
    containsNode(equation, (node) =>
      node.kind === 'power'
        ? isPolynomial && isNumber(node.exponent, 0) && containsVariable(node.base)
        : ['derivative', 'integral', 'limit'].includes(node.kind),
    )
  );
}

/** Tests for a power of z together with bars, which then usually mean the complex modulus. */
function hasComplexModulus(equation: Relation): boolean {
  const containsZ = (node: Expression): boolean => containsVariable(node, 'z');
  return (
    containsNode(
      equation,
      (node) => node.kind === 'call' && node.name === 'abs' && containsZ(node),
    ) && containsNode(equation, (node) => node.kind === 'power' && containsZ(node.base))
  );
}

/** Solves the current equation when its solutions can fill an interval, and returns whether it did. */
function solveAsIdentity(derivation: Derivation, equation: Relation, variable: string): boolean {
  const polynomial = readDifference(equation);
  if (polynomial?.length === 0) isolateTerm(derivation, variable, ALGEBRA_RULES);
  if (polynomial) return polynomial.length === 0;
  if (solveRationalIdentity(derivation, variable)) return true;
  const needsCases = needsAbsoluteValueCases(equation);
  if (needsCases) solveByAbsoluteValueCases(derivation, variable);
  return needsCases;
}

/** Lists `roots` in a last step, unless the current line does so and there is no graph to show. */
function stateRoots(
  derivation: Derivation,
  equation: Relation,
  variable: string,
  roots: Expression[],
  hasBranches: boolean,
): void {
  const line = createRootLine(variable, roots);
  const polynomial = readDifference(equation);
  const diagram = polynomial ? createRootGraph(polynomial, variable, roots) : undefined;
  const isStated = !hasBranches && formatText(line) === formatText(derivation.line);
  if (isStated && !diagram) return;
  const text = isStated ? ROOT_TEXT.showRootsOnGraph : ROOT_TEXT.stateSolutions;
  derivation.addStep({
    line,
    comparedLine: equation,
    diagram,
    text: roots.length > 0 ? text : ROOT_TEXT.stateNoSolution,
    parameters: { result: line },
  });
}

/** Solves an equation in one variable, and confirms the roots against the equation as it was given. */
export function solveEquation(
  equation: Relation,
  problem: Problem,
  request: EquationRequest = {},
  derivation = new Derivation(problem.learner, equation),
): MethodResult | null {
  const variable = getOnlyItem(getVariables(equation));
  if (equation.operator !== '=' || !variable || hasUnsupportedNode(equation)) return null;
  if (!request.numberSet && hasComplexModulus(equation)) return null;
  const polynomial = readDifference(equation);
  const topicIds = [getTopicId(equation, polynomial)];
  const numberSet = request.numberSet ?? chooseNumberSet(equation, polynomial, variable, problem);
  const allowsComplexRoots = numberSet === 'complex' || numberSet === 'nonReal';
  const conditions = [...(request.conditions ?? []), ...readNonzeroCondition(variable, problem)];
  if (solveAsIdentity(derivation, equation, variable))
    return conditions.length > 0 ? null : { derivation, topicIds };
  if (allowsComplexRoots && !polynomial) return null;

  const stepCount = derivation.steps.length;
  const quadraticMethod = request.quadraticMethod ?? null;
  const candidates = sortRoots(
    findCandidateRoots(derivation, variable, { allowsComplexRoots, quadraticMethod }),
  );
  if (derivation.steps.length === stepCount) return null;
  const hasBranches = derivation.steps
    .slice(stepCount)
    .some((step) => 'line' in step && step.relation === 'start');

  const checkLines: Line[] = [];
  const allRoots = candidates.filter((root) => {
    // A polynomial equation has no extraneous root, and substituting a surd would not fit the board.
    // A check would also call a root right just before a condition rejects it.
    if (polynomial && (!readNumeral(root) || conditions.length > 0)) return true;
    const checkLine = checkRoot(derivation, equation, variable, root);
    if (checkLine) checkLines.push(checkLine);
    return checkLine !== null;
  });
  stateRoots(derivation, equation, variable, allRoots, hasBranches);
  if (allRoots.length === 0 && polynomial && getDegree(polynomial) > 1) {
    const text = describeNoRealSolution(request.numberSet ? null : polynomial, problem.learner);
    return { derivation, topicIds, answer: { values: [], text, markup: null, isRounded: true } };
  }

  const roots = keepRequestedRoots(derivation, variable, allRoots, numberSet, conditions);
  const result: MethodResult = {
    derivation,
    topicIds,
    answer: needsApproximation(equation, problem) ? approximateRoots(derivation, roots) : undefined,
    checkLine: allRoots.length === 1 ? checkLines[0] : undefined,
  };
  const extraneousRoots = candidates.filter((root) => !allRoots.includes(root));
  return addExtraneousRoots(result, variable, extraneousRoots, problem);
}

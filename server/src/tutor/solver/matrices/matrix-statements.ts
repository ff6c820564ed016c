import { MATRIX_EQUATION_TEXT } from '../../locales/matrices/equations';
import { MATRIX_ANSWERS } from '../../locales/matrices/prompts';
import { createPower, createRational } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { containsVariable, getFactors, getVariables } from '../../math/tree';
import { createYesNoAnswer, type Answer } from '../core/answers';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { joinAnswers, labelAnswer } from '../core/join-answers';
import { createArrayAnswer } from './answers';
import { requireRationalCells } from './cells';
import { evaluateArrays, type EvaluationContext } from './evaluate-arrays';
import { areMatricesEqual, formatMatrixTex, formatSize, getEntry, type Cells } from './matrix';
import {
  evaluateArray,
  solveByInverses,
  solveByRowReduction,
  solveBySum,
  solveForScalars,
} from './matrix-equations';
import { INVERSE_THEN_SOLUTION } from './request-words';
import type { TaskContext } from './task-context';

const VERIFICATION = /\b(?:verify|show|check|confirm|whether|is it true|does)\b/i;

/** Works out both sides of a statement without unknowns, and answers whether it is true. */
function verifyStatement({ left, operator, right }: Relation, context: EvaluationContext): Answer {
  const evaluateSide = (side: Expression): Cells => {
    const value = requireValue(evaluateArrays(side, context), 'a defined side');
    return value.kind === 'scalar' ? [[value.value]] : value.rows;
  };
  const sides = [evaluateSide(left), evaluateSide(right)] as const;
  const areEqual =
    formatSize(sides[0]) === formatSize(sides[1]) &&
    areMatricesEqual(requireRationalCells(sides[0]), requireRationalCells(sides[1]));
  const { derivation } = context;
  derivation.addStep({
    markup: sides.map(formatSideTex).join(areEqual ? ' = ' : ' \\ne '),
    text: MATRIX_EQUATION_TEXT.compareSides,
  });
  return createYesNoAnswer(areEqual === (operator === '='), derivation.learner.language);
}

function formatSideTex(cells: Cells): string {
  return formatSize(cells) === '1×1' ? formatTex(getEntry(cells, 0, 0)) : formatMatrixTex(cells);
}

/** Returns the inverse of `matrix` without steps, since the solution shows them. */
function createInverseAnswer(matrix: Expression, context: EvaluationContext): Answer {
  const { learner } = context.derivation;
  const { rows } = evaluateArray(createPower(matrix, createRational(-1)), {
    ...context,
    derivation: new Derivation(learner),
  });
  return labelAnswer(MATRIX_ANSWERS.inverse[learner.language], createArrayAnswer('matrix', rows));
}

/** Tests for AXB = C, where X is `name` and A or B may be absent. */
function isProductEquation({ left, right }: Relation, name: string): boolean {
  const factors = getFactors(left);
  const [unknown, ...others] = factors.filter((factor) => containsVariable(factor, name));
  return (
    unknown?.kind === 'variable' &&
    others.length === 0 &&
    factors.length > 1 &&
    factors.every((factor) => containsVariable(factor)) &&
    !containsVariable(right, name)
  );
}

/** Returns null for xA = B, where x may be a scalar. */
function solveProductEquation(
  equation: Relation,
  name: string,
  { derivation, problem, request }: TaskContext,
): Answer | null {
  const context = { derivation, operands: request.literals };
  const [first, , third] = getFactors(equation.left);
  if (!first || third || containsVariable(first, name)) {
    // The parser folds the case of a lone capital.
    const isCapital = new RegExp(`(?<![a-z])${name.toUpperCase()}(?![a-z])`).test(problem.text);
    return isCapital && /[a-z]/.test(name) ? solveByInverses(equation, name, context) : null;
  }
  if (request.method !== 'inverse')
    return solveByRowReduction(first, equation.right, name, context);
  const solution = solveByInverses(equation, name, context);
  return INVERSE_THEN_SOLUTION.test(problem.text)
    ? joinAnswers([createInverseAnswer(first, context), solution])
    : solution;
}

/** Solves an equation for a matrix, a vector or scalars, or checks a statement that has no unknown. */
export function solveMatrixStatement(statement: Relation, task: TaskContext): Answer | null {
  const context = { derivation: task.derivation, operands: task.request.literals };
  const isTransposeMark = (name: string): boolean =>
    name === 'T' || (name === 't' && /\^\(?t/i.test(task.problem.text));
  const unknowns = getVariables(statement).filter(
    (name) => !context.operands.has(name) && !isTransposeMark(name),
  );
  const [name, otherName] = unknowns;
  if (!name)
    return VERIFICATION.test(task.problem.sourceText) ? verifyStatement(statement, context) : null;
  if (statement.operator !== '=') return null;
  if (otherName) return solveForScalars(statement, unknowns, context);
  return (
    (isProductEquation(statement, name) ? solveProductEquation(statement, name, task) : null) ??
    solveForScalars(statement, unknowns, context) ??
    solveBySum(statement, name, context)
  );
}

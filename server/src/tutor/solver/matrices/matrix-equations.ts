import { MATRIX_EQUATION_TEXT } from '../../locales/matrices/equations';
import { MATRIX_ANSWERS } from '../../locales/matrices/prompts';
import {
  createEquation,
  createPower,
  createProduct,
  createRational,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { isZero } from '../../math/rational';
import { containsVariable, getFactors, getTerms } from '../../math/tree';
import { sumValues } from '../arithmetic/values';
import type { Answer } from '../core/answers';
import { assertSupported, requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { createJunction } from '../core/statements';
import { createTerm, scaleTerm, splitTerm, type Term } from '../core/term';
import { createArrayAnswer, createTextAnswer } from './answers';
import { requireRational, requireRationalCells, writeCells } from './cells';
import { evaluateArrays, type EvaluationContext } from './evaluate-arrays';
import {
  areMatricesEqual,
  formatMatrixTex,
  formatSize,
  getColumnCount,
  getEntry,
  getRow,
  isVector,
  multiplyMatrices,
  transposeMatrix,
  type ArrayValue,
  type Cells,
  type Matrix,
} from './matrix';
import { formatWithLiterals } from './read-literals';
import { reduceRows } from './row-reduction';

/** Row reduces [coefficients | constants]. Returns null when there is no solution. */
function solveLinearSystem(
  derivation: Derivation,
  coefficients: Matrix,
  constants: Matrix,
): Matrix | null {
  assertSupported(coefficients.length === constants.length, 'one right side for each row');
  const barIndex = getColumnCount(coefficients);
  const augmented = coefficients.map((row, index) => [...row, ...getRow(constants, index)]);
  derivation.addStep({
    markup: formatMatrixTex(augmented, { barIndex }),
    text: MATRIX_EQUATION_TEXT.augment,
  });
  const reduced = reduceRows(derivation, augmented, { isReduced: true, barIndex });
  const emptyRows = reduced.filter((row) => row.slice(0, barIndex).every(isZero));
  if (!emptyRows.flat().every(isZero)) {
    derivation.addStep({
      markup: formatMatrixTex(reduced, { barIndex }),
      text: MATRIX_EQUATION_TEXT.noSolution,
    });
    return null;
  }
  assertSupported(reduced.length - emptyRows.length === barIndex, 'a unique solution');
  const solution = reduced.slice(0, barIndex).map((row) => row.slice(barIndex));
  derivation.addStep({
    markup: `\\highlight{${formatMatrixTex(solution)}}`,
    claim: areMatricesEqual(multiplyMatrices(coefficients, solution), constants),
    text: MATRIX_EQUATION_TEXT.readSolution,
  });
  return solution;
}

function createNoSolutionAnswer({ derivation }: EvaluationContext): Answer {
  return createTextAnswer(MATRIX_ANSWERS.noSolution[derivation.learner.language]);
}

export function evaluateArray(node: Expression, context: EvaluationContext): ArrayValue {
  const value = evaluateArrays(node, context);
  return requireValue(value && value.kind !== 'scalar' ? value : null, 'a matrix or a vector');
}

function getColumns({ kind, rows }: ArrayValue): Cells {
  return kind === 'vector' ? transposeMatrix(rows) : rows;
}

/** The parser folds the case of a lone capital, and a matrix of several columns is named by one. */
function formatName(name: string, value: ArrayValue): string {
  return isVector(value) ? name : name.toUpperCase();
}

function createNamedAnswer(variable: string, value: ArrayValue): Answer {
  const [name, { kind, rows }] = [formatName(variable, value), value];
  const answer = createArrayAnswer(kind, rows);
  return { ...answer, text: `${name} = ${answer.text}`, markup: `${name} = ${answer.markup}` };
}

/** Solves "2A + 3X = B", where the unknown has only numbers as coefficients. */
export function solveBySum(
  { left, right }: Relation,
  name: string,
  context: EvaluationContext,
): Answer | null {
  const terms = [
    ...getTerms(right).map(splitTerm),
    ...getTerms(left).map((term) => scaleTerm(splitTerm(term), -1)),
  ];
  const hasUnknown = ({ factors }: Term): boolean =>
    factors.some((factor) => containsVariable(factor, name));
  const [unknownTerms, knownTerms] = [
    terms.filter(hasUnknown),
    terms.filter((term) => !hasUnknown(term)),
  ];
  if (unknownTerms.some(({ factors }) => factors.length > 1 || factors[0]?.kind !== 'variable'))
    return null;
  const coefficient = sumValues(unknownTerms.map((term) => term.coefficient)).neg();
  if (isZero(coefficient) || knownTerms.length === 0) return null;

  const sign = coefficient.s;
  const sum = createSum(knownTerms.map((term) => createTerm(scaleTerm(term, sign))));
  const expression = coefficient.abs().equals(1)
    ? sum
    : createProduct([createRational(coefficient.abs().inverse()), sum]);
  const shownName = formatName(name, requireValue([...context.operands.values()][0], 'an operand'));
  context.derivation.addStep({
    markup: `${shownName} = ${formatWithLiterals(expression, context.operands)}`,
    text: MATRIX_EQUATION_TEXT.isolateUnknown,
    parameters: { name: shownName },
  });
  return createNamedAnswer(name, evaluateArray(expression, context));
}

/** Solves AXB = C as X = A⁻¹CB⁻¹, where A or B may be absent. */
export function solveByInverses(
  { left, right }: Relation,
  name: string,
  context: EvaluationContext,
): Answer {
  const factors = getFactors(left);
  const index = factors.findIndex((factor) => containsVariable(factor, name));
  const invert = (items: Expression[]): Expression[] =>
    items.toReversed().map((item) => createPower(item, createRational(-1)));
  const expression = createProduct([
    ...invert(factors.slice(0, index)),
    right,
    ...invert(factors.slice(index + 1)),
  ]);
  const shownName = formatName(name, requireValue([...context.operands.values()][0], 'an operand'));
  context.derivation.addStep({
    markup: `${shownName} = ${formatWithLiterals(expression, context.operands)}`,
    text: MATRIX_EQUATION_TEXT.multiplyByInverses,
    parameters: { name: shownName },
  });
  return createNamedAnswer(name, evaluateArray(expression, context));
}

/** Solves AX = B by row reduction. */
export function solveByRowReduction(
  coefficients: Expression,
  right: Expression,
  name: string,
  context: EvaluationContext,
): Answer {
  const constants = evaluateArray(right, context);
  const solution = solveLinearSystem(
    context.derivation,
    requireRationalCells(evaluateArray(coefficients, context).rows),
    requireRationalCells(getColumns(constants)),
  );
  if (!solution) return createNoSolutionAnswer(context);
  const rows = getColumns({ ...constants, rows: writeCells(solution) });
  return createNamedAnswer(name, { ...constants, rows });
}

/** Solves a combination of arrays with unknown scalars, as in a·u + b·v = w. */
export function solveForScalars(
  equation: Relation,
  unknowns: string[],
  context: EvaluationContext,
): Answer | null {
  const { derivation } = context;
  const terms = getTerms(equation.left).map(splitTerm);
  const scalars = terms.flatMap(({ coefficient, factors: [scalar, array, other] }) =>
    scalar?.kind === 'variable' && unknowns.includes(scalar.name) && array && !other
      ? [{ name: scalar.name, coefficient, array }]
      : [],
  );
  if (scalars.length < terms.length || scalars.length !== unknowns.length) return null;

  const constants = evaluateArray(equation.right, context);
  // The unknown of xA = B may be a scalar or a matrix.
  if (scalars.length === 1 && !isVector(constants)) return null;
  const columns = scalars.map(({ array, coefficient }) => {
    const { rows } = evaluateArray(array, context);
    assertSupported(formatSize(rows) === formatSize(constants.rows), 'arrays of one size');
    return rows.flat().map((entry) => requireRational(entry).mul(coefficient));
  });
  const solution = solveLinearSystem(
    derivation,
    transposeMatrix(columns),
    transposeMatrix([constants.rows.flat().map(requireRational)]),
  );
  if (!solution) return createNoSolutionAnswer(context);
  const parts = scalars.map((scalar, index) =>
    createEquation(createVariable(scalar.name), createRational(getEntry(solution, index, 0))),
  );
  return createLineAnswer(createJunction('and', parts), derivation.learner.language);
}

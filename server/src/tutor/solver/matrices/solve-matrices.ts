import { MATRIX_ANSWERS } from '../../locales/matrices/prompts';
import { createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { isZero } from '../../math/rational';
import type { TopicId } from '../../topics/topic-catalog';
import { transposeWithStep } from './arithmetic';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { findDeterminant } from './determinant';
import { findEigenvalues } from './eigenvalues';
import { evaluateArrays, getSquareMatrix } from './evaluate-arrays';
import { findInverse } from './inverse';
import {
  formatArrayTex,
  getRow,
  mapEntries,
  type ArrayValue,
  type Matrix,
  type Value,
} from './matrix';
import { readMatrixRequest, type MatrixRequest } from './read-request';
import { reduceRows } from './row-reduction';
import { findMagnitude, findUnitVector } from './vectors';

const MAX_DETERMINANT_SIZE = 4;

type Operation = NonNullable<MatrixRequest['operation']>;
type Outcome = Pick<MethodResult, 'topicIds' | 'answer'>;

/** The notation of each operation on the problem's board, before and after its operand. */
const NOTATIONS: Record<Operation, [prefix: string, suffix: string]> = {
  determinant: ['\\det ', ''],
  inverse: ['{', '}^{-1}'],
  transpose: ['{', '}^{T}'],
  eigenvalues: ['\\det\\left(', ' - \\lambda I\\right) = 0'],
  reducedForm: ['\\operatorname{rref}', ''],
  echelonForm: ['\\operatorname{ref}', ''],
  magnitude: ['\\left\\|', '\\right\\|'],
  unitVector: ['\\operatorname{unit}', ''],
};

function createArrayAnswer(kind: ArrayValue['kind'], cells: Expression[][]): Outcome['answer'] {
  const formatRows = (format: (cell: Expression) => string): string[] =>
    cells.map((row) => row.map(format).join(', '));
  const nestRows = (rows: string[]): string => `[[${rows.join('], [')}]]`;
  const [asciiRows, textRows] = [formatRows(formatAscii), formatRows((cell) => formatText(cell))];
  return {
    values: [kind === 'matrix' ? nestRows(asciiRows) : `[${asciiRows.join()}]`],
    text: kind === 'matrix' ? nestRows(textRows) : `⟨${textRows.join()}⟩`,
    markup: formatArrayTex(kind, cells),
  };
}

function createArrayOutcome(topicId: TopicId, kind: ArrayValue['kind'], rows: Matrix): Outcome {
  return {
    topicIds: [topicId],
    answer: createArrayAnswer(
      kind,
      mapEntries(rows, (entry) => createRational(entry)),
    ),
  };
}

function createEmptyOutcome(topicId: TopicId, text: string): Outcome {
  return { topicIds: [topicId], answer: { values: [], text, markup: null } };
}

function applyVectorOperation(
  derivation: Derivation,
  operation: Operation,
  { rows }: ArrayValue,
): Outcome | null {
  const vector = getRow(rows, 0);
  if (operation === 'magnitude') {
    findMagnitude(derivation, vector);
    return { topicIds: ['vectors'] };
  }
  if (operation !== 'unitVector' || vector.every(isZero)) return null;
  return {
    topicIds: ['vectors'],
    answer: createArrayAnswer('vector', [findUnitVector(derivation, vector)]),
  };
}

function applyMatrixOperation(
  derivation: Derivation,
  request: MatrixRequest,
  value: ArrayValue,
): Outcome | null {
  const { operation } = request;
  switch (operation) {
    case 'determinant':
      if (value.rows.length > MAX_DETERMINANT_SIZE) return null;
      findDeterminant(derivation, getSquareMatrix(value));
      return { topicIds: ['determinants'] };
    case 'inverse': {
      const inverse = findInverse(derivation, getSquareMatrix(value), request.usesRowReduction);
      return inverse
        ? createArrayOutcome('inverse-matrices', 'matrix', inverse)
        : createEmptyOutcome(
            'inverse-matrices',
            MATRIX_ANSWERS.noInverse[derivation.learner.language],
          );
    }
    case 'transpose':
      return createArrayOutcome('matrices', 'matrix', transposeWithStep(derivation, value.rows));
    case 'reducedForm':
    case 'echelonForm': {
      const rows = reduceRows(derivation, value.rows, { isReduced: operation === 'reducedForm' });
      return createArrayOutcome('row-reduction', 'matrix', rows);
    }
    case 'eigenvalues':
      if (value.rows.length !== 2) return null;
      findEigenvalues(derivation, getSquareMatrix(value));
      return { topicIds: ['eigenvalues'] };
    default:
      return null;
  }
}

function createOutcome(
  derivation: Derivation,
  request: MatrixRequest,
  value: Value | null,
): Outcome | null {
  if (!value)
    return createEmptyOutcome(
      'matrices',
      MATRIX_ANSWERS.undefinedResult[derivation.learner.language],
    );
  if (value.kind === 'scalar') return request.operation ? null : { topicIds: ['vectors'] };
  if (!request.operation) {
    return createArrayOutcome(
      value.kind === 'vector' ? 'vectors' : 'matrices',
      value.kind,
      value.rows,
    );
  }
  return value.kind === 'vector'
    ? applyVectorOperation(derivation, request.operation, value)
    : applyMatrixOperation(derivation, request, value);
}

/** Reads outer bars as a determinant or a magnitude, and an outer power of -1 as an inverse. */
function readOuterNotation(request: MatrixRequest): MatrixRequest | null {
  const { expression, operands } = request;
  const withOperation = (operation: Operation, operand: Expression): MatrixRequest | null =>
    (request.operation ?? operation) === operation
      ? { ...request, operation, expression: operand }
      : null;
  if (expression.kind === 'call' && expression.name === 'abs') {
    const hasVector = [...operands.values()].some(({ kind }) => kind === 'vector');
    return withOperation(hasVector ? 'magnitude' : 'determinant', expression.argument);
  }
  if (expression.kind !== 'power') return request;
  const exponent = formatAscii(expression.exponent);
  const operation = exponent === '-1' ? 'inverse' : 'transpose';
  const isRepeated = /^(?:-1|T)$/.test(exponent) && (request.operation ?? operation) === operation;
  return isRepeated ? withOperation(operation, expression.base) : request;
}

function formatRequestTex({ operation, expression, operands }: MatrixRequest): string {
  const tex = formatTex(expression).replace(/m_\{(\d+)\}/g, (name, index: string) => {
    const operand = operands.get(`m_${index}`);
    return operand ? `{${formatArrayTex(operand.kind, operand.rows)}}` : name;
  });
  if (!operation) return tex;
  const [prefix, suffix] = NOTATIONS[operation];
  return prefix + (expression.kind === 'variable' ? tex : `\\left(${tex}\\right)`) + suffix;
}

export function solveMatrixProblem(problem: Problem): MethodResult | null {
  const writtenRequest = readMatrixRequest(problem.text);
  const request = writtenRequest && readOuterNotation(writtenRequest);
  if (!request) return null;
  const derivation = new Derivation(problem.learner);
  const value = evaluateArrays(request.expression, { derivation, operands: request.operands });
  const outcome = createOutcome(derivation, request, value);
  return outcome && { ...outcome, derivation, problemMarkup: formatRequestTex(request) };
}

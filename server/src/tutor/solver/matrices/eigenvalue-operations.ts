import { EIGENVECTOR_TEXT } from '../../locales/matrices/eigenvectors';
import { MATRIX_ANSWERS } from '../../locales/matrices/prompts';
import { createEquation, createRational } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Line } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import type { Answer } from '../core/answers';
import { assertSupported } from '../core/assert-supported';
import { createLineAnswer } from '../core/draft-solution';
import { joinAnswers } from '../core/join-answers';
import { containsImaginaryUnit } from '../radicals/radicand';
import { createArrayAnswer, createTextAnswer } from './answers';
import { requireRational, requireRationalCells, writeCells } from './cells';
import { LAMBDA, addCharacteristicSteps, addExpansionStep } from './characteristic-polynomial';
import { countMultiplicities, equateToZero, findEigenvalues } from './eigenvalues';
import { findEigenvalueOfVector, findEigenvectors } from './eigenvectors';
import { isVector, type Cells } from './matrix';
import type { Operation } from './request-words';
import {
  createMatrixHandler,
  createScalarAnswer,
  requireSquare,
  type MatrixHandler,
  type OperationHandler,
  type TaskContext,
} from './task-context';

const MAX_SIZE = 4;
const POLYNOMIAL_NOTATION = '\\det\\left(#1 - \\lambda I\\right)';
const EQUATION_NOTATION = `${POLYNOMIAL_NOTATION} = 0`;

function createHandler(notation: string, label: string, apply: MatrixHandler): OperationHandler {
  return createMatrixHandler('eigenvalues', notation, label, requireSquare(MAX_SIZE, apply));
}

function answerEigenvectors(cells: Cells, { derivation, request }: TaskContext): Answer | null {
  const matrix = requireRationalCells(cells);
  const eigenvalues = request.eigenvalue
    ? [request.eigenvalue]
    : findEigenvalues(derivation, matrix).map(getExactValue);
  if (!eigenvalues.every((eigenvalue) => eigenvalue !== null)) return null;
  const results = eigenvalues.map((eigenvalue) => {
    const vectors = findEigenvectors(derivation, matrix, eigenvalue).map((vector) =>
      createArrayAnswer('vector', writeCells([vector])),
    );
    assertSupported(vectors.length > 0, 'an eigenvalue of the matrix');
    const node = createRational(eigenvalue);
    return createTextAnswer(
      `λ = ${formatText(node)}: ${vectors.map(({ text }) => text).join(', ')}`,
      ...(request.eigenvalue ? [] : [formatAscii(node)]),
      ...vectors.flatMap(({ values }) => values),
    );
  });
  return joinAnswers(results);
}

function answerEigenvalues(cells: Cells, context: TaskContext): Answer | null {
  const matrix = requireRationalCells(cells);
  const { derivation, request, problem } = context;
  const vector = /given eigenvector/i.test(problem.sourceText)
    ? [...request.literals.values()].find(isVector)
    : undefined;
  if (!vector) {
    const isComplex = findEigenvalues(derivation, matrix).some(containsImaginaryUnit);
    return isComplex && /real eigen/i.test(problem.text) ? null : createScalarAnswer(context);
  }
  const eigenvalue = findEigenvalueOfVector(
    derivation,
    matrix,
    vector.rows.flat().map(requireRational),
  );
  return (
    eigenvalue &&
    createLineAnswer(createEquation(LAMBDA, createRational(eigenvalue)), problem.learner.language)
  );
}

function answerMultiplicities(cells: Cells, { derivation }: TaskContext): Answer {
  const matrix = requireRationalCells(cells);
  const eigenvalues = findEigenvalues(derivation, matrix);
  const counts = countMultiplicities(matrix, eigenvalues);
  derivation.addStep({
    markup: formatTex(derivation.line),
    text: EIGENVECTOR_TEXT.countMultiplicities,
  });
  const noun = MATRIX_ANSWERS.multiplicity[derivation.learner.language];
  return joinAnswers(
    eigenvalues.map((eigenvalue, index) =>
      createTextAnswer(
        `λ = ${formatText(eigenvalue)} (${noun} ${counts[index]})`,
        formatAscii(eigenvalue),
      ),
    ),
  );
}

/** `createLine` turns the characteristic polynomial into the answer. */
function answerCharacteristic(createLine: (polynomial: Expression) => Line): MatrixHandler {
  return (cells, { derivation }) => {
    const determinant = addCharacteristicSteps(derivation, requireRationalCells(cells), createLine);
    addExpansionStep(derivation, determinant, createLine);
    return createLineAnswer(derivation.line, derivation.learner.language);
  };
}

export const EIGENVALUE_OPERATIONS = {
  characteristicPolynomial: createHandler(
    POLYNOMIAL_NOTATION,
    'det(#1 − λI)',
    answerCharacteristic((polynomial) => polynomial),
  ),
  characteristicEquation: createHandler(EQUATION_NOTATION, '', answerCharacteristic(equateToZero)),
  eigenvalues: createHandler(EQUATION_NOTATION, '', answerEigenvalues),
  multiplicities: createHandler(EQUATION_NOTATION, '', answerMultiplicities),
  eigenvectors: createHandler('#1\\,v = \\lambda v', '', answerEigenvectors),
} satisfies Partial<Record<Operation, OperationHandler>>;

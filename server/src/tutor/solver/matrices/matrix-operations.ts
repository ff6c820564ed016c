import { DETERMINANT_TEXT } from '../../locales/matrices/determinants';
import { MATRIX_ANSWERS } from '../../locales/matrices/prompts';
import { MATRIX_FORM_NAMES, MATRIX_PROPERTY_TEXT } from '../../locales/matrices/properties';
import {
  createDifference,
  createEquation,
  createRational,
  createRelation,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatText } from '../../math/format-text';
import { isZero } from '../../math/rational';
import type { TopicId } from '../../topics/topic-catalog';
import { createYesNoAnswer, getCurrentExpression, type Answer } from '../core/answers';
import { assertSupported } from '../core/assert-supported';
import { createLineAnswer } from '../core/draft-solution';
import { joinAnswers } from '../core/join-answers';
import { simplifyLine } from '../symbolic/simplify';
import { createArrayAnswer, createTextAnswer } from './answers';
import { transposeWithStep } from './arithmetic';
import { requireRational, requireRationalCells, writeCells } from './cells';
import { LAMBDA, addCharacteristicSteps, addExpansionStep } from './characteristic-polynomial';
import {
  expandDeterminant,
  findDeterminant,
  findDeterminantByDiagonals,
  findDeterminantByReduction,
  type ExpansionLine,
} from './determinant';
import { findEigenvalues } from './eigenvalues';
import { findEigenvalueOfVector, findEigenvectors } from './eigenvectors';
import { findAdjugate, invertCells } from './inverse';
import {
  formatMatrixTex,
  formatSize,
  getColumnCount,
  isSquare,
  isVector,
  type Cells,
} from './matrix';
import {
  findForm,
  findKinds,
  findRank,
  findTrace,
  testInverses,
  testRowEquivalence,
} from './properties';
import { EXPANSION_LINE, type Operation } from './request-words';
import { reduceRows } from './row-reduction';
import { createScalarAnswer, type OperationHandler, type TaskContext } from './task-context';

const MAX_DETERMINANT_SIZE = 5;
const MAX_ADJUGATE_SIZE = 4;
const MAX_EIGENVALUE_SIZE = 4;
/** "Singular or nonsingular" is not answered by yes or no. */
const ALTERNATIVE_QUESTION = / or (?!not\b)/;

type MatrixHandler = (matrix: Cells, context: TaskContext) => Answer | null;

function createHandler(
  topicId: TopicId,
  notation: string,
  label: string,
  apply: MatrixHandler,
): OperationHandler {
  return {
    topicId,
    notation,
    label,
    apply: ([operand], context) =>
      operand?.kind === 'matrix' ? apply(operand.rows, context) : null,
  };
}

function requireSquare(maxSize: number, apply: MatrixHandler): MatrixHandler {
  return (matrix, context) =>
    isSquare(matrix) && matrix.length >= 2 && matrix.length <= maxSize
      ? apply(matrix, context)
      : null;
}

function createReductionHandler(name: string, isReduced: boolean): OperationHandler {
  return createHandler(
    'row-reduction',
    `\\operatorname{${name}}#1`,
    `${name}(#1)`,
    (matrix, { derivation }) =>
      createArrayAnswer(
        'matrix',
        writeCells(reduceRows(derivation, requireRationalCells(matrix), { isReduced })),
      ),
  );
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
    findEigenvalues(derivation, matrix);
    return createScalarAnswer(context);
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

function readExpansionLine(text: string, matrix: Cells): ExpansionLine | undefined {
  const [match, ordinal, ordinalColumn, numberedColumn, number] = EXPANSION_LINE.exec(text) ?? [];
  if (!match) return undefined;
  const index = ordinal
    ? ['first', 'second', 'third', 'fourth'].indexOf(ordinal.toLowerCase())
    : Number(number) - 1;
  assertSupported(index < matrix.length, 'a row or a column of the matrix');
  return { isColumn: Boolean(ordinalColumn ?? numberedColumn), index };
}

function createInvertibilityHandler(asksIfSingular: boolean): OperationHandler {
  return createHandler(
    'inverse-matrices',
    '#1',
    '',
    requireSquare(MAX_DETERMINANT_SIZE, (matrix, { derivation, problem }) => {
      const determinant = findDeterminant(derivation, requireRationalCells(matrix));
      derivation.addStep({
        claim: createRelation(
          createRational(determinant),
          isZero(determinant) ? '=' : '≠',
          createRational(0),
        ),
        text: DETERMINANT_TEXT.testDeterminant,
        parameters: { determinant },
      });
      const { language } = problem.learner;
      if (!ALTERNATIVE_QUESTION.test(problem.text))
        return createYesNoAnswer(isZero(determinant) === asksIfSingular, language);
      const kind = isZero(determinant) ? 'singular' : 'nonsingular';
      return createTextAnswer(MATRIX_ANSWERS[kind][language], kind);
    }),
  );
}

const CHARACTERISTIC_NOTATION = '\\det\\left(#1 - \\lambda I\\right)';

export const MATRIX_OPERATIONS = {
  determinant: createHandler(
    'determinants',
    '\\det #1',
    'det(#1)',
    requireSquare(MAX_DETERMINANT_SIZE, (matrix, context) => {
      const { derivation, problem, request } = context;
      if (request.method === 'rowReduction')
        findDeterminantByReduction(derivation, requireRationalCells(matrix));
      else if (request.method === 'diagonals' && matrix.length > 2)
        findDeterminantByDiagonals(derivation, matrix);
      else expandDeterminant(derivation, matrix, readExpansionLine(problem.text, matrix));
      return createScalarAnswer(context);
    }),
  ),
  inverse: createHandler(
    'inverse-matrices',
    '{#1}^{-1}',
    '#1⁻¹',
    requireSquare(Infinity, (matrix, { derivation, request }) => {
      const inverse = invertCells(
        derivation,
        matrix,
        request.method === 'diagonals' ? undefined : request.method,
      );
      return inverse
        ? createArrayAnswer('matrix', inverse)
        : createTextAnswer(MATRIX_ANSWERS.noInverse[derivation.learner.language]);
    }),
  ),
  adjugate: createHandler(
    'inverse-matrices',
    '\\operatorname{adj}#1',
    'adj(#1)',
    requireSquare(MAX_ADJUGATE_SIZE, (matrix, { derivation }) =>
      createArrayAnswer('matrix', findAdjugate(derivation, matrix)),
    ),
  ),
  transpose: createHandler('matrices', '{#1}^{T}', '#1ᵀ', (matrix, { derivation }) =>
    createArrayAnswer('matrix', transposeWithStep(derivation, matrix)),
  ),
  trace: createHandler('matrices', '\\operatorname{tr}#1', 'tr(#1)', (matrix, context) => {
    const { derivation } = context;
    if (isSquare(matrix)) {
      findTrace(derivation, matrix);
      return createScalarAnswer(context);
    }
    derivation.addStep({
      markup: formatMatrixTex(matrix),
      text: MATRIX_PROPERTY_TEXT.noTrace,
      parameters: { size: formatSize(matrix) },
    });
    return createTextAnswer(MATRIX_ANSWERS.undefinedResult[derivation.learner.language]);
  }),
  rank: createHandler(
    'row-reduction',
    '\\operatorname{rank}#1',
    'rank(#1)',
    (matrix, { derivation }) => {
      findRank(derivation, requireRationalCells(matrix));
      return createLineAnswer(derivation.line, derivation.learner.language);
    },
  ),
  nullity: createHandler(
    'row-reduction',
    '\\operatorname{nullity}#1',
    'nullity(#1)',
    (matrix, context) => {
      const { derivation } = context;
      findRank(derivation, requireRationalCells(matrix));
      const line = createDifference(
        createRational(getColumnCount(matrix)),
        getCurrentExpression(derivation),
      );
      derivation.addStep({ line, relation: 'start', text: MATRIX_PROPERTY_TEXT.subtractRank });
      simplifyLine(derivation);
      return createScalarAnswer(context);
    },
  ),
  isInvertible: createInvertibilityHandler(false),
  isSingular: createInvertibilityHandler(true),
  size: createHandler('matrices', '#1', '', (matrix, { derivation }) => {
    const size = formatSize(matrix);
    derivation.addStep({
      markup: size.replace('×', ' \\times '),
      text: MATRIX_PROPERTY_TEXT.countRowsAndColumns,
      parameters: { size },
    });
    return createTextAnswer(size, ...size.split('×'));
  }),
  kind: createHandler('matrices', '#1', '', (matrix, { derivation }) =>
    findKinds(derivation, requireRationalCells(matrix)),
  ),
  form: createHandler('row-reduction', '#1', '', (matrix, { derivation, problem }) => {
    const form = findForm(derivation, requireRationalCells(matrix));
    const { language } = problem.learner;
    if (/neither/i.test(problem.text))
      return createTextAnswer(MATRIX_FORM_NAMES[form][language], form);
    return createYesNoAnswer(
      /reduced/i.test(problem.text) ? form === 'reduced' : form !== 'neither',
      language,
    );
  }),
  reducedForm: createReductionHandler('rref', true),
  rowReduction: createReductionHandler('rref', true),
  echelonForm: createReductionHandler('ref', false),
  characteristicPolynomial: createHandler(
    'eigenvalues',
    CHARACTERISTIC_NOTATION,
    'det(#1 − λI)',
    requireSquare(MAX_EIGENVALUE_SIZE, (matrix, { derivation }) => {
      const keepExpression = (expression: Expression): Expression => expression;
      addExpansionStep(
        derivation,
        addCharacteristicSteps(derivation, requireRationalCells(matrix), keepExpression),
        keepExpression,
      );
      return createLineAnswer(derivation.line, derivation.learner.language);
    }),
  ),
  eigenvalues: createHandler(
    'eigenvalues',
    `${CHARACTERISTIC_NOTATION} = 0`,
    '',
    requireSquare(MAX_EIGENVALUE_SIZE, answerEigenvalues),
  ),
  eigenvectors: createHandler(
    'eigenvalues',
    '#1\\,v = \\lambda v',
    '',
    requireSquare(MAX_EIGENVALUE_SIZE, answerEigenvectors),
  ),
  areRowEquivalent: {
    topicId: 'row-reduction',
    notation: '#1,\\ #2',
    label: '',
    apply([first, second], { derivation }) {
      if (!first || !second || formatSize(first.rows) !== formatSize(second.rows)) return null;
      return createYesNoAnswer(
        testRowEquivalence(
          derivation,
          requireRationalCells(first.rows),
          requireRationalCells(second.rows),
        ),
        derivation.learner.language,
      );
    },
  },
  areInverses: {
    topicId: 'inverse-matrices',
    notation: '#1#2',
    label: '',
    apply([first, second], { derivation }) {
      if (
        !first ||
        !second ||
        !isSquare(first.rows) ||
        formatSize(first.rows) !== formatSize(second.rows)
      )
        return null;
      return createYesNoAnswer(
        testInverses(
          derivation,
          requireRationalCells(first.rows),
          requireRationalCells(second.rows),
        ),
        derivation.learner.language,
      );
    },
  },
} satisfies Partial<Record<Operation, OperationHandler>>;

import { MATRIX_INVERSE_TEXT } from '../../locales/matrices/inverses';
import { MATRIX_ANSWERS } from '../../locales/matrices/prompts';
import { MATRIX_FORM_NAMES, MATRIX_PROPERTY_TEXT } from '../../locales/matrices/properties';
import { createDifference, createRational, createRelation } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { isZero } from '../../math/rational';
import { containsVariable } from '../../math/tree';
import { parseOrdinal } from '../arithmetic/ordinals';
import { createYesNoAnswer, getCurrentExpression, type Answer } from '../core/answers';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { simplifyLine } from '../symbolic/simplify';
import { createArrayAnswer, createTextAnswer } from './answers';
import { transposeWithStep } from './arithmetic';
import { requireRationalCells, writeCells } from './cells';
import {
  expandDeterminant,
  findDeterminant,
  findDeterminantByDiagonals,
  findDeterminantByReduction,
  type ExpansionLine,
} from './determinant';
import { findEntries } from './entries';
import { findAdjugate, findCofactors, invertCells } from './inverse';
import {
  formatMatrixTex,
  formatSize,
  getColumnCount,
  isSquare,
  type Cells,
  type Matrix,
} from './matrix';
import {
  findForm,
  findKinds,
  findPivots,
  findRank,
  findTrace,
  testInverses,
  testRowEquivalence,
} from './properties';
import { ECHELON_OPERATIONS } from './read-operations';
import { EXPANSION_LINE, type Operation } from './request-words';
import { computeReducedForm, reduceRows } from './row-reduction';
import {
  createMatrixHandler,
  createScalarAnswer,
  requireSquare,
  type OperationHandler,
  type TaskContext,
} from './task-context';

const MAX_DETERMINANT_SIZE = 5;
const MAX_ADJUGATE_SIZE = 4;
/** "Singular or nonsingular" is not answered by yes or no. */
const ALTERNATIVE_QUESTION = / or (?!not\b)/;

function createReductionHandler(name: string, isReduced: boolean): OperationHandler {
  return createMatrixHandler(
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

/** Returns an echelon form of `matrix`, with steps unless the first task has shown them. */
function findEchelonForm(matrix: Matrix, { derivation, request }: TaskContext): Matrix {
  const isShown = ECHELON_OPERATIONS.some((operation) => operation === request.tasks[0]?.operation);
  return isShown
    ? computeReducedForm(matrix)
    : reduceRows(derivation, matrix, { isReduced: false });
}

function addRankSteps(cells: Cells, context: TaskContext): void {
  const matrix = requireRationalCells(cells);
  findRank(context.derivation, matrix, findEchelonForm(matrix, context));
}

/** The inverse of a matrix whose determinant has a letter comes with the condition that it is not 0. */
function answerInverse(matrix: Cells, { derivation, request: { method } }: TaskContext): Answer {
  const { learner } = derivation;
  const isInversionMethod = method === 'adjugate' || method === 'rowReduction';
  const inverse = invertCells(derivation, matrix, isInversionMethod ? method : undefined);
  if (!inverse) return createTextAnswer(MATRIX_ANSWERS.noInverse[learner.language]);
  const answer = createArrayAnswer('matrix', inverse);
  const hasLetter = matrix.flat().some((entry) => containsVariable(entry));
  const determinant = hasLetter && expandDeterminant(new Derivation(learner), matrix);
  if (!determinant || !containsVariable(determinant)) return answer;
  const condition = createRelation(determinant, '≠', createRational(0));
  return {
    ...answer,
    text: `${answer.text}, ${formatText(condition)}`,
    markup: `${answer.markup},\\allowbreak\\ ${formatTex(condition)}`,
  };
}

function readExpansionLine(text: string, matrix: Cells): ExpansionLine | undefined {
  const [match, ordinal, ordinalColumn, numberedColumn, number] = EXPANSION_LINE.exec(text) ?? [];
  if (!match) return undefined;
  const index = parseOrdinal(ordinal ?? number ?? '') - 1;
  assertSupported(index < matrix.length, 'a row or a column of the matrix');
  return { isColumn: Boolean(ordinalColumn ?? numberedColumn), index };
}

function createInvertibilityHandler(asksIfSingular: boolean): OperationHandler {
  return createMatrixHandler(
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
        text: MATRIX_INVERSE_TEXT.testDeterminant,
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

export const MATRIX_OPERATIONS = {
  determinant: createMatrixHandler(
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
  inverse: createMatrixHandler(
    'inverse-matrices',
    '{#1}^{-1}',
    '#1⁻¹',
    requireSquare(Infinity, answerInverse),
  ),
  adjugate: createMatrixHandler(
    'inverse-matrices',
    '\\operatorname{adj}#1',
    'adj(#1)',
    requireSquare(MAX_ADJUGATE_SIZE, (matrix, { derivation }) =>
      createArrayAnswer('matrix', findAdjugate(derivation, matrix)),
    ),
  ),
  cofactors: createMatrixHandler(
    'inverse-matrices',
    '\\operatorname{cof}#1',
    'cof(#1)',
    requireSquare(MAX_ADJUGATE_SIZE, (matrix, { derivation }) =>
      createArrayAnswer('matrix', findCofactors(derivation, matrix)),
    ),
  ),
  transpose: createMatrixHandler('matrices', '{#1}^{T}', '#1ᵀ', (matrix, { derivation }) =>
    createArrayAnswer('matrix', transposeWithStep(derivation, matrix)),
  ),
  trace: createMatrixHandler('matrices', '\\operatorname{tr}#1', 'tr(#1)', (matrix, context) => {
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
  rank: createMatrixHandler(
    'row-reduction',
    '\\operatorname{rank}#1',
    'rank(#1)',
    (matrix, context) => {
      addRankSteps(matrix, context);
      return createLineAnswer(context.derivation.line, context.problem.learner.language);
    },
  ),
  nullity: createMatrixHandler(
    'row-reduction',
    '\\operatorname{nullity}#1',
    'nullity(#1)',
    (matrix, context) => {
      const { derivation } = context;
      addRankSteps(matrix, context);
      const line = createDifference(
        createRational(getColumnCount(matrix)),
        getCurrentExpression(derivation),
      );
      derivation.addStep({ line, relation: 'start', text: MATRIX_PROPERTY_TEXT.subtractRank });
      simplifyLine(derivation);
      return createScalarAnswer(context);
    },
  ),
  pivots: createMatrixHandler('row-reduction', '#1', '', (matrix, context) =>
    findPivots(context.derivation, findEchelonForm(requireRationalCells(matrix), context)),
  ),
  entry: createMatrixHandler('matrices', '#1', '', (matrix, { derivation, request }) =>
    findEntries(derivation, matrix, request.positions),
  ),
  isInvertible: createInvertibilityHandler(false),
  isSingular: createInvertibilityHandler(true),
  size: createMatrixHandler('matrices', '#1', '', (matrix, { derivation }) => {
    const size = formatSize(matrix);
    derivation.addStep({
      markup: size.replace('×', ' \\times '),
      text: MATRIX_PROPERTY_TEXT.countRowsAndColumns,
      parameters: { size },
    });
    return createTextAnswer(size, ...size.split('×'));
  }),
  kind: createMatrixHandler('matrices', '#1', '', (matrix, { derivation }) =>
    findKinds(derivation, requireRationalCells(matrix)),
  ),
  form: createMatrixHandler('row-reduction', '#1', '', (matrix, { derivation, problem }) => {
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

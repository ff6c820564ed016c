import { MATRIX_METHOD_TEXT } from '../../locales/systems/matrix-methods';
import { SYSTEM_TEXT } from '../../locales/systems/systems';
import { createEquation, createRational } from '../../math/builders';
import type { Expression, Junction } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatText } from '../../math/format-text';
import { containsVariable, getVariables } from '../../math/tree';
import { Derivation, type LineStep } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { readNumberList } from '../core/number-list';
import { isEquation } from '../core/statements';
import type { Captures } from '../core/template';
import { asksForSolutions, readSolvingRequest } from '../equations/prose/solving-request';
import { formatMatrixTex } from '../matrices/matrix';
import { createSystemMatrices } from '../matrices/system-matrix';
import { createMonomial, createPolynomial } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { isLinearEquation, readEquationRow, writeRow } from './reduce-system';
import { solveSystem } from './solve-system';

const MATRIX_LITERAL = /\[\[(?<rows>[-\d./(), [\]]+)\]\](?: ?\| ?(?<constants>[-\d./(); ]+))?/;
const SYSTEM_WORD = /system|augmented|sistema|aumentada|方程组|增广|निकाय|संवर्धित/i;
const WRITE_MATRIX =
  /\b(?:as|to|into) (?:an |the |its )?augmented matri(?:x|ces)|augmented matrix (?:for|of|from)|corresponding augmented matrix|matriz aumentada|增广矩阵|संवर्धित आव्यूह/i;
/** Stands for the matrix while the words around it are read. */
const PLACEHOLDER_EQUATION = '0 = 0';
const SHORT_NAMES = ['x', 'y', 'z'];

function readSystem({ rows = '', constants }: Captures, usesSubscripts: boolean): Junction | null {
  const lastColumn = constants?.split(';');
  const matrix = rows
    .split(/\], ?\[/)
    .map((row, index) => readNumberList(lastColumn ? `${row}, ${lastColumn[index] ?? ''}` : row));
  const columnCount = matrix[0]?.length ?? 0;
  if (
    !matrix.every((row) => row?.length === columnCount) ||
    columnCount < 3 ||
    (lastColumn && lastColumn.length !== matrix.length)
  )
    return null;
  const names = Array.from({ length: columnCount - 1 }, (_item, index) =>
    usesSubscripts || columnCount > 4 ? `x_${index + 1}` : (SHORT_NAMES[index] ?? ''),
  );
  const parts = matrix.map((row) => {
    const terms = names.map((name, index) =>
      createMonomial(row?.[index]?.value ?? 0, { [name]: 1 }),
    );
    return createEquation(
      writePolynomial(createPolynomial(terms)),
      createRational(row?.at(-1)?.value ?? 0),
    );
  });
  const system: Junction = { kind: 'and', parts };
  return getVariables(system).length === names.length ? system : null;
}

/** Writes the system that an augmented matrix stands for, and solves it on request. */
export function solveAugmentedMatrix(problem: Problem): MethodResult | null {
  const { sourceText, learner } = problem;
  const match = SYSTEM_WORD.test(sourceText) ? MATRIX_LITERAL.exec(sourceText) : null;
  const system = match?.groups && readSystem(match.groups, sourceText.includes('x_1'));
  const words =
    match &&
    readSolvingRequest({
      ...problem,
      sourceText: sourceText.replace(match[0], `; ${PLACEHOLDER_EQUATION};`),
    });
  const keywords = ['rowReduction', 'question', 'or', 'systemClass'] as const;
  if (
    !system ||
    !words?.hasOnly(keywords, ['statement', 'variable']) ||
    words.statements.length > 1
  )
    return null;
  const step: LineStep = {
    line: system,
    relation: 'start',
    text: MATRIX_METHOD_TEXT.readAugmentedMatrix,
  };
  if (asksForSolutions(problem)) {
    const result = solveSystem(system, problem, 'rowReduction');
    result?.derivation.steps.unshift(step);
    return result;
  }
  if (!/equations|ecuaciones|方程|समीकरण/i.test(sourceText)) return null;
  const derivation = new Derivation(learner);
  derivation.addStep(step);
  const answer = {
    ...createLineAnswer(system, learner.language),
    values: system.parts.map((part) => formatAscii(part)),
  };
  return { derivation, topicIds: ['systems-of-equations'], answer };
}

export function writeAugmentedMatrix(problem: Problem): MethodResult | null {
  const request = WRITE_MATRIX.test(problem.sourceText) ? readSolvingRequest(problem) : null;
  const isRequested = !asksForSolutions(problem) || request?.hasKeyword('doNotSolve');
  const equations =
    isRequested && request?.hasOnly(['rowReduction', 'doNotSolve'], ['statement'])
      ? request.statements
      : [];
  if (equations.length < 2 || !equations.every(isEquation) || !equations.every(isLinearEquation))
    return null;
  const system: Junction = { kind: 'and', parts: equations };
  const variables = getVariables(system);
  const derivation = new Derivation(problem.learner, system);
  // An equation with no variable on the left is read from right to left, which keeps its signs.
  const oriented = equations.map((equation) =>
    containsVariable(equation.left) ? equation : createEquation(equation.right, equation.left),
  );
  const line: Junction = {
    kind: 'and',
    parts: oriented.map((equation) => writeRow(readEquationRow(equation))),
  };
  if (formatText(line) !== formatText(system))
    derivation.addStep({ line, text: SYSTEM_TEXT.alignEquations });
  const { augmented } = createSystemMatrices(oriented, variables);
  const markup = formatMatrixTex(augmented, { barIndex: variables.length });
  derivation.addStep({ markup, text: MATRIX_METHOD_TEXT.writeAugmentedMatrix });
  const formatRows = (format: (entry: Expression) => string): string =>
    `[${augmented.map((row) => `[${row.map((entry) => format(createRational(entry))).join(', ')}]`).join(', ')}]`;
  return {
    derivation,
    topicIds: ['systems-of-equations'],
    answer: { values: [formatRows(formatAscii)], text: formatRows(formatText), markup },
  };
}

import { MATRIX_PROPERTY_TEXT } from '../../locales/matrices/properties';
import { createPower, createProduct, createRational } from '../../math/builders';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { simplifyLine } from '../symbolic/simplify';
import { expandDeterminant, getMinor } from './determinant';
import { formatMatrixTex, isSquare } from './matrix';
import { GAP, hasOnlyOperands, readOperands } from './read-operands';

const KIND =
  /\b(?:minors?|menor)\b|(?<!代数)余子式|उपसारणिक|\b(?<cofactor>cofactors?\b)|(?<chineseCofactor>代数余子式|सहखंड)/gi;
/** "M_23", "a_(2,3)" and, with a letter for the column, "b_2". */
const POSITION =
  /(?<![a-z])(?:(?<letter>[A-Za])_\(?(?<row>[1-5]),? ?(?<column>[1-5])\)?|(?<columnLetter>[abc])_(?<letterRow>[1-3])(?!\d))/;

/** Finds the minor or the cofactor of one entry of a square matrix. */
export function findMinorOrCofactor({ text, learner }: Problem): MethodResult | null {
  const operands = /minor|cofactor|menor|余子式|उपसारणिक|सहखंड/i.test(text)
    ? readOperands(text)
    : null;
  const [matrix, ...otherLiterals] = operands?.literals.values() ?? [];
  const position = operands && POSITION.exec(operands.text);
  if (!operands || !position?.groups || !matrix || otherLiterals.length > 0) return null;
  const { letter, row = position.groups.letterRow, column, columnLetter = '' } = position.groups;
  const [rowIndex, columnIndex] = [
    Number(row) - 1,
    column ? Number(column) - 1 : 'abc'.indexOf(columnLetter),
  ];
  const kinds = new Set(
    [...text.matchAll(KIND)].map(({ groups }) =>
      Boolean(groups?.cofactor ?? groups?.chineseCofactor),
    ),
  );
  const isCofactor = kinds.has(true);
  const remainder = operands.text
    .replace(position[0], GAP)
    .replace(KIND, GAP)
    .replace(/det\( ?(m_0) ?\)|determinant|entry|element/gi, '$1');
  const { rows } = matrix;
  if (kinds.size > 1 || (letter === 'C' && !isCofactor) || !hasOnlyOperands(remainder, operands))
    return null;
  if (!isSquare(rows) || rows.length < 3 || Math.max(rowIndex, columnIndex) >= rows.length)
    return null;

  const derivation = new Derivation(learner);
  const minor = getMinor(rows, rowIndex, columnIndex);
  const parameters = { row: rowIndex + 1, column: columnIndex + 1 };
  derivation.addStep({
    markup: formatMatrixTex(minor, { environment: 'vmatrix' }),
    text: MATRIX_PROPERTY_TEXT.deleteRowAndColumn,
    parameters,
  });
  const value = expandDeterminant(derivation, minor);
  if (isCofactor) {
    const sign = createPower(createRational(-1), createRational(rowIndex + columnIndex + 2));
    derivation.addStep({
      line: createProduct([sign, value], 'dot'),
      relation: 'start',
      text: MATRIX_PROPERTY_TEXT.applyCofactorSign,
      parameters,
    });
    simplifyLine(derivation);
  }
  return { derivation, topicIds: ['determinants'], problemMarkup: formatMatrixTex(rows) };
}

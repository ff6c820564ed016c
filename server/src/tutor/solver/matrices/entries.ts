import { MATRIX_PROPERTY_TEXT } from '../../locales/matrices/properties';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { parseOrdinal } from '../arithmetic/ordinals';
import type { Answer } from '../core/answers';
import { assertSupported } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { joinAnswers } from '../core/join-answers';
import { createTextAnswer } from './answers';
import { formatMatrixTex, getColumnCount, getEntry, type Cells } from './matrix';

/** Rows and columns count from 1. */
export type EntryPosition = [row: number, column: number];

const INDEX = '([1-6]|first|second|third|fourth|fifth)';
const ENTRY = '(?:entry|element)';
/** "The (1, 2)-entry", "the entry in row 1, column 2" and "the entry in the first row and second column". */
const POSITION = new RegExp(
  [
    String.raw`\(${INDEX}, ?${INDEX}\)[- ]${ENTRY}`,
    `${ENTRY} (?:in|at) row ${INDEX}(?:,| and)? column ${INDEX}`,
    `${ENTRY} in the ${INDEX} row(?:,| and)? (?:the )?${INDEX} column`,
  ].join('|'),
  'gi',
);
/** "a_23" is an entry of the matrix A. */
const SUBSCRIPTED_ENTRY = new RegExp(
  String.raw`(?:${ENTRY} )?\b([a-d])_\(?([1-6]),? ?([1-6])\)?(?!\d)`,
  'g',
);

/** Replaces each named position in `text` with the word "entry". */
export function takeEntryPositions(text: string): {
  remainder: string;
  positions: EntryPosition[];
} {
  const positions = [...text.matchAll(POSITION)].map(([, ...captures]): EntryPosition => {
    const [row = '', column = ''] = captures.filter(Boolean);
    return [parseOrdinal(row), parseOrdinal(column)];
  });
  const remainder = text
    .replace(POSITION, 'entry')
    .replace(SUBSCRIPTED_ENTRY, (_match, letter: string, row: string, column: string) => {
      positions.push([Number(row), Number(column)]);
      return `entry of ${letter.toUpperCase()}`;
    });
  return { remainder, positions };
}

export function findEntries(
  derivation: Derivation,
  matrix: Cells,
  positions: EntryPosition[],
): Answer {
  assertSupported(positions.length > 0, 'the position of an entry');
  const answers = positions.map(([row, column]) => {
    assertSupported(
      row <= matrix.length && column <= getColumnCount(matrix),
      'a position inside the matrix',
    );
    const entry = getEntry(matrix, row - 1, column - 1);
    derivation.addStep({
      markup: `${formatMatrixTex(matrix, { highlightedRows: [row - 1] })}_{${row},${column}} = ${formatTex(entry, [entry])}`,
      text: MATRIX_PROPERTY_TEXT.readEntry,
      parameters: { row, column, entry },
    });
    const label = positions.length > 1 ? `(${row}, ${column}): ` : '';
    return createTextAnswer(label + formatText(entry), formatAscii(entry));
  });
  return joinAnswers(answers);
}

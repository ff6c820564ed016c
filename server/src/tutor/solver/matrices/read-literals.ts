import { createRational, createSum } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Line } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import { tryParseExpression } from '../../math/parse';
import { assertSupported, requireValue } from '../core/assert-supported';
import { tryCreateForm } from '../symbolic/create-form';
import { usesDecimals } from '../symbolic/simplify';
import { simplifyEntry, type Vector } from './cells';
import { formatArrayTex, getColumnCount, type ArrayValue, type Cells } from './matrix';

const MAX_ROW_COUNT = 5;
const MAX_COLUMN_COUNT = 6;

const NUMBER = String.raw`(?:\d*\.?\d+(?:/\d+)?|\(-?\d+/\d+\))`;
/** A rational multiple of π or of a square root. */
const IRRATIONAL = String.raw`(?:\(?[-\d/]*(?:sqrt\(\d+\)|√\d+|π)(?:\)?/\d+)?\)?|\(\([-\d]*sqrt\(\d+\)\)/\d+\))`;
const ENTRY = String.raw`\s*[-+]?\s*(?:${NUMBER}|${IRRATIONAL})\s*`;
const LIST = `${ENTRY}(?:,${ENTRY})+`;
const SPACED_ROW = String.raw` ?-?[\d./]+(?: +-?[\d./]+)+ ?`;
export const SPACED_ROWS = `${SPACED_ROW}(?:;${SPACED_ROW})+`;
const MIXED_NUMBER = /^-?\d+ \d+\/\d+$/;
const UNIT_TERM = String.raw`(?:${NUMBER} ?)?[ijk](?![a-z])`;

const LITERAL = new RegExp(
  [
    String.raw`(?<nested>\[(?:\s*\[[^[\]]+\]\s*[,;]?)+\s*\])`,
    String.raw`\[(?<rowList>[^[\];]+(?:;[^[\];]+)+)\]`,
    String.raw`\((?<spacedRows>${SPACED_ROWS})\)`,
    String.raw`(?<!_)[<⟨〈〈([](?<components>${LIST})[>⟩〉〉)\]]`,
    // After an operand, "<" is a sign of inequality.
    String.raw`(?:[⟨〈〈]|(?<![\d)] ?|(?<![a-z])[a-wyz] ?)<)(?<expressions>[^<>⟨⟩〈〉〈〉=,]+(?:,[^<>⟨⟩〈〉〈〉=,]+)+)[>⟩〉〉]`,
    String.raw`(?<![\w)])(?<unitTerms>(?:-\s*)?${UNIT_TERM}(?:\s*[-+]\s*${UNIT_TERM})+|(?<== ?)-?${UNIT_TERM})`,
  ].join('|'),
  'g',
);

function parseEntry(text: string): Expression {
  const expression = requireValue(tryParseExpression(text), 'an expression as an entry');
  const value = getExactValue(expression);
  assertSupported(value !== null || tryCreateForm(expression) !== null, 'a real entry');
  // The decimal point in an entry with letters may have been the comma between two entries.
  assertSupported(value !== null || !usesDecimals(expression), 'no decimals in a symbolic entry');
  return value ? createRational(value) : expression;
}

function parseRow(text: string): Vector {
  if (/\d,\d{3}/.test(text) && /, /.test(text)) {
    throw new MathError('ambiguous_number', 'A comma may separate thousands or entries');
  }
  // Spaces separate numbers, but they may also stand inside an expression.
  const isSpaced = !text.includes(',') && !/[\p{L}]| [-+*/] /u.test(text);
  const entries = text.trim().split(isSpaced ? /\s+/ : ',');
  assertSupported(
    isSpaced || entries.length > 1 || !/[\w)] +-?[\w(]/.test(text),
    'commas between entries with letters',
  );
  return entries.map(parseEntry);
}

/** Among rows of one entry, "3 1/2" is a mixed number and not two entries. */
function parseRows(texts: string[]): Cells {
  const isColumn = texts.some((text) => !/[ ,]/.test(text.trim()));
  return texts.map((text) =>
    isColumn && MIXED_NUMBER.test(text.trim()) ? [parseEntry(text)] : parseRow(text),
  );
}

function parseUnitTerms(text: string, dimension: number): Vector {
  const terms = [...text.replaceAll(' ', '').matchAll(/([-+]?)([^ijk]*)([ijk])/g)];
  return [...'ijk'.slice(0, dimension)].map((name) =>
    simplifyEntry(
      createSum(
        terms
          .filter((term) => term[3] === name)
          .map(([, sign = '', magnitude]) => parseEntry(sign + (magnitude || '1'))),
      ),
    ),
  );
}

function assertRectangular(rows: Cells): void {
  const columnCount = getColumnCount(rows);
  if (rows.some((row) => row.length !== columnCount)) {
    throw new MathError('unsupported', 'The rows of a matrix differ in length');
  }
  if (rows.length > MAX_ROW_COUNT || columnCount > MAX_COLUMN_COUNT) {
    throw new MathError(
      'too_large',
      `A matrix exceeds ${MAX_ROW_COUNT}×${MAX_COLUMN_COUNT} entries`,
    );
  }
}

/** Replaces each written matrix and vector in `text` with a variable "m_0", "m_1", ... */
export function replaceLiterals(text: string): { text: string; literals: Map<string, ArrayValue> } {
  const literals = new Map<string, ArrayValue>();
  const dimension = /(?<![a-z])k(?![a-z])|cross|cruz|vectorial|×/i.test(text) ? 3 : 2;
  let replaced = text;
  for (const match of [...text.matchAll(LITERAL)].reverse()) {
    const {
      nested,
      spacedRows,
      rowList = spacedRows,
      expressions,
      components = expressions,
      unitTerms = '',
    } = match.groups ?? {};
    const rowTexts = nested?.match(/(?<=\[)[^[\]]+(?=\])/g) ?? rowList?.split(';');
    const rows = rowTexts
      ? parseRows(rowTexts)
      : [components ? parseRow(components) : parseUnitTerms(unitTerms, dimension)];
    assertRectangular(rows);
    const name = `m_${literals.size}`;
    literals.set(name, { kind: rowTexts ? 'matrix' : 'vector', rows });
    replaced = `${replaced.slice(0, match.index)} ${name} ${replaced.slice(match.index + match[0].length)}`;
  }
  return { text: replaced, literals };
}

/** Writes `line` in TeX with each variable of `literals` replaced by its matrix or vector. */
export function formatWithLiterals(line: Line, literals: Map<string, ArrayValue>): string {
  return formatTex(line).replace(/m_\{(\d+)\}/g, (name, index: string) => {
    const literal = literals.get(`m_${index}`);
    return literal ? `{${formatArrayTex(literal.kind, literal.rows)}}` : name;
  });
}

import type Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import { DIVISION_TEXT } from '../../locales/elementary/division';
import { createDecimal } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import { addFactStep, createCalculation } from '../arithmetic/steps';
import type { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
import { getPowerOfTen } from '../core/scientific';
import { ColumnGrid, createRow, type ColumnRow } from './column-grid';

const MAX_COLUMN_COUNT = 11;
const MAX_DIVISOR = 99_999_999n;

export interface LongDivision {
  /** Truncated to the requested decimal places. */
  quotient: Fraction;
  /** In units of the last column. */
  remainder: bigint;
  createDiagram(remainderLabel: string): Diagram;
}

/** Adds side calculations that divide `dividend` by `divisor` down to `decimalPlaces`. */
export function addLongDivisionSteps(
  derivation: Derivation,
  dividend: Fraction,
  divisor: bigint,
  decimalPlaces: number,
): LongDivision {
  const grid = new ColumnGrid([dividend, getPowerOfTen(-decimalPlaces)]);
  if (grid.width > MAX_COLUMN_COUNT || divisor > MAX_DIVISOR) {
    throw new MathError('unsupported', 'The long division does not fit the board');
  }
  const scale = getPowerOfTen(grid.decimalPlaces);
  const quotient = dividend.mul(scale).div(divisor).floor().div(scale);
  const quotientCells = grid.getCells(quotient);
  const workRows: ColumnRow[] = [];
  let writtenCount = 0;

  const alignAt = (value: bigint, column: number): string[] =>
    Array.from(String(value).padStart(column + 1), (character) => character.trim());
  const createDiagram = (highlightedColumn: number | null, remainderLabel = ''): Diagram => ({
    type: 'longDivision',
    divisor: String(divisor),
    rows: [
      createRow('result', quotientCells.slice(0, writtenCount)),
      createRow('operand', grid.getCells(dividend)),
      ...workRows,
    ],
    remainderLabel,
    highlightedColumn,
  });

  derivation.addStep({
    markup: formatTex(createCalculation('÷', [dividend, divisor])),
    text: grid.decimalPlaces > 0 ? DIVISION_TEXT.setUpDecimal : DIVISION_TEXT.setUp,
    parameters: { dividend: createDecimal(dividend), divisor },
    diagram: createDiagram(null),
  });

  let remainder = 0n;
  for (const [column, digit] of grid.getDigits(dividend).entries()) {
    const current = remainder * 10n + BigInt(digit ?? 0);
    remainder = current;
    if (!quotientCells[column]) continue;
    if (workRows.length > 0) {
      workRows.splice(
        -1,
        1,
        createRow('operand', alignAt(current, column), { highlightedCells: [column] }),
      );
    }
    if (writtenCount > 0) {
      derivation.addStep({
        markup: `${current / 10n || ''}\\highlight{${digit}}`,
        text: workRows.length > 0 ? DIVISION_TEXT.bringDown : DIVISION_TEXT.includeDigit,
        parameters: { digit: digit ?? 0, current },
        diagram: createDiagram(column),
      });
    }

    writtenCount = column + 1;
    const count = current / divisor;
    const product = count * divisor;
    remainder = current - product;
    if (count === 0n) {
      derivation.addStep({
        claim: {
          kind: 'relation',
          operator: '<',
          left: createDecimal(current),
          right: createDecimal(divisor),
        },
        text: DIVISION_TEXT.writeZero,
        parameters: { divisor, current },
        diagram: createDiagram(column),
      });
      continue;
    }
    workRows.push(
      createRow('operand', alignAt(product, column), { operator: '−', hasRuleBelow: true }),
    );
    derivation.addStep({
      claim: createFact('×', [count, divisor], product),
      text: DIVISION_TEXT.divide,
      parameters: { divisor, current, count, product },
      diagram: createDiagram(column),
    });
    workRows.push(createRow('operand', alignAt(remainder, column)));
    addFactStep(derivation, createFact('−', [current, product], remainder), {
      text: DIVISION_TEXT.subtract,
      parameters: { divisor },
      diagram: createDiagram(column),
    });
  }
  return { quotient, remainder, createDiagram: (label) => createDiagram(null, label) };
}

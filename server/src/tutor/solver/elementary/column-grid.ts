import type Fraction from 'fraction.js';
import type { DiagramOfType } from '../../diagrams/diagram-schema';
import { countDecimalPlaces } from '../../math/rational';
import { getLeadingExponent, getPowerOfTen } from '../core/scientific';
import { getDigit } from './place-value';

export type ColumnRow = DiagramOfType<'columnLayout'>['rows'][number];

/** The columns that a set of non-negative decimals needs. Column 0 is the leftmost. */
export class ColumnGrid {
  readonly decimalPlaces: number;
  readonly width: number;

  constructor(values: Fraction[]) {
    this.decimalPlaces = Math.max(...values.map((value) => countDecimalPlaces(value) ?? 0));
    this.width = Math.max(0, ...values.map(getLeadingExponent)) + 1 + this.decimalPlaces;
  }

  getExponent(column: number): number {
    return this.width - 1 - column - this.decimalPlaces;
  }

  /** Returns null for the columns to the left of the number. */
  getDigits(value: Fraction): (number | null)[] {
    return Array.from({ length: this.width }, (_item, column) => {
      const exponent = this.getExponent(column);
      return exponent > 0 && value.lt(getPowerOfTen(exponent)) ? null : getDigit(value, exponent);
    });
  }

  /** Returns the cells of `value`, leaving the columns before `firstColumn` empty. */
  getCells(value: Fraction, firstColumn = 0): string[] {
    return this.getDigits(value).map((digit, column) => {
      if (digit === null || column < firstColumn) return '';
      const hasPoint = this.decimalPlaces > 0 && this.getExponent(column) === 0;
      return hasPoint ? `${digit}.` : String(digit);
    });
  }

  createEmptyCells(): string[] {
    return Array<string>(this.width).fill('');
  }

  /** Stacks `values`, with `operator` before the last one and a rule below it. */
  createOperandRows(values: Fraction[], operator: string): ColumnRow[] {
    return values.map((value, index) =>
      createRow(
        'operand',
        this.getCells(value),
        index === values.length - 1 ? { operator, hasRuleBelow: true } : {},
      ),
    );
  }
}

export function createRow(
  role: ColumnRow['role'],
  cells: string[],
  options: Partial<ColumnRow> = {},
): ColumnRow {
  return {
    role,
    cells: [...cells],
    operator: '',
    highlightedCells: [],
    crossedOutCells: [],
    hasRuleBelow: false,
    ...options,
  };
}

export function createColumnLayout(
  rows: ColumnRow[],
  highlightedColumn: number | null = null,
): DiagramOfType<'columnLayout'> {
  return { type: 'columnLayout', rows, highlightedColumn };
}

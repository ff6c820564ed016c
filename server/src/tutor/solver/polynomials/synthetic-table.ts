import Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import { createRational } from '../../math/builders';
import { formatText } from '../../math/format-text';
import { createTableDiagram } from '../core/table-diagram';
import { getCoefficients, type Polynomial } from './polynomial';

interface SyntheticColumn {
  coefficient: Fraction;
  /** The previous column's total times the root; 0 in the first column. */
  product: Fraction;
  total: Fraction;
}

/** Divides by x - `root`, from the highest degree down. The last total is the remainder. */
export function computeSyntheticColumns(dividend: Polynomial, root: Fraction): SyntheticColumn[] {
  let total = new Fraction(0);
  return (getCoefficients(dividend) ?? []).toReversed().map((coefficient) => {
    const product = total.mul(root);
    total = coefficient.add(product);
    return { coefficient, product, total };
  });
}

/** Draws the table filled in up to `lastColumnIndex`, unless it exceeds the diagram's bounds. */
export function createSyntheticTable(
  dividend: Polynomial,
  root: Fraction,
  lastColumnIndex?: number,
): Diagram | undefined {
  const columns = computeSyntheticColumns(dividend, root);
  const formatValue = (value: Fraction): string => formatText(createRational(value));
  const formatCell = (value: Fraction, index: number): string =>
    index <= (lastColumnIndex ?? index) ? formatValue(value) : '';
  return createTableDiagram(
    [formatValue(root), ...columns.map(({ coefficient }) => formatValue(coefficient))],
    [
      [
        '+',
        ...columns.map(({ product }, index) => (index === 0 ? '' : formatCell(product, index))),
      ],
      ['=', ...columns.map(({ total }, index) => formatCell(total, index))],
    ],
    {
      rowIndex: lastColumnIndex === undefined ? 1 : null,
      columnIndex: lastColumnIndex === undefined ? null : lastColumnIndex + 1,
    },
  );
}

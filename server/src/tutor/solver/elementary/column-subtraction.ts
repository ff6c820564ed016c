import type Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import { COLUMN_TEXT } from '../../locales/elementary/columns';
import { createEquation } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { addFactStep, createCalculation } from '../arithmetic/steps';
import type { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
import { getPowerOfTen } from '../core/scientific';
import { addLineUpStep, addReadResultStep } from './column-addition';
import { ColumnGrid, createColumnLayout, createRow } from './column-grid';
import { getPlaceName } from './place-value';

/** Subtracts in columns. The current line is `minuend` − `subtrahend`, which is not negative. */
export function subtractInColumns(
  derivation: Derivation,
  minuend: Fraction,
  subtrahend: Fraction,
): void {
  const difference = minuend.sub(subtrahend);
  const grid = new ColumnGrid([minuend, subtrahend]);
  const topDigits = grid.getDigits(minuend);
  const bottomDigits = grid.getDigits(subtrahend);
  const regroupedCells = grid.createEmptyCells();
  const getTopDigit = (column: number): number => topDigits[column] ?? 0;

  function createDiagram(firstColumn: number, column: number | null): Diagram {
    const crossedOutCells = regroupedCells.flatMap((cell, index) => (cell ? [index] : []));
    const rows = [
      createRow('carry', regroupedCells),
      createRow('operand', grid.getCells(minuend), { crossedOutCells }),
      ...grid.createOperandRows([subtrahend], '−'),
      createRow('result', grid.getCells(difference, firstColumn)),
    ];
    return createColumnLayout(rows, column);
  }

  /** Writes the value of `donor` and the column to its right: "40 + 3". */
  function createPairValue(donor: number): Expression {
    const values = [donor, donor + 1].map((column) =>
      getPowerOfTen(grid.getExponent(column)).mul(getTopDigit(column)),
    );
    return createCalculation('+', values);
  }

  function regroupFrom(donor: number, column: number): void {
    if (getTopDigit(donor) === 0) regroupFrom(donor - 1, column);
    const before = createPairValue(donor);
    const [remaining, received] = [getTopDigit(donor) - 1, getTopDigit(donor + 1) + 10];
    const needed = { top: getTopDigit(column), bottom: bottomDigits[column] ?? 0 };
    topDigits.splice(donor, 2, remaining, received);
    regroupedCells.splice(donor, 2, String(remaining), String(received));
    addFactStep(derivation, createEquation(before, createPairValue(donor)), {
      text: donor + 1 === column ? COLUMN_TEXT.regroup : COLUMN_TEXT.regroupAcrossZero,
      parameters: {
        ...needed,
        donor: getPlaceName(grid.getExponent(donor)),
        place: getPlaceName(grid.getExponent(donor + 1)),
        remaining,
        received,
      },
      diagram: createDiagram(column + 1, donor + 1),
    });
  }

  addLineUpStep(derivation, grid, createDiagram(grid.width, null));
  const resultDigits = grid.getDigits(difference);
  for (let column = grid.width - 1; column >= 0; column -= 1) {
    const bottom = bottomDigits[column] ?? null;
    const isLeadingZero = resultDigits[column] === null;
    if (bottom === null && isLeadingZero) break;
    if (getTopDigit(column) < (bottom ?? 0)) regroupFrom(column - 1, column);
    const digit = getTopDigit(column) - (bottom ?? 0);
    const claim =
      bottom === null ? undefined : createFact('−', [getTopDigit(column), bottom], digit);
    const subtractionText = isLeadingZero
      ? COLUMN_TEXT.skipLeadingZero
      : COLUMN_TEXT.subtractColumn;
    derivation.addStep({
      claim,
      changedNodes: claim && [claim.right],
      text: claim ? subtractionText : COLUMN_TEXT.copyDigit,
      parameters: { place: getPlaceName(grid.getExponent(column)), fact: claim ?? digit, digit },
      diagram: createDiagram(column, column),
    });
  }
  addReadResultStep(derivation, difference, createDiagram(0, null));
}

import type Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import { COLUMN_TEXT } from '../../locales/elementary/columns';
import { createDecimal } from '../../math/builders';
import { addResultStep } from '../arithmetic/steps';
import { sumValues } from '../arithmetic/values';
import type { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
import { ColumnGrid, createColumnLayout, createRow } from './column-grid';
import { getPlaceName } from './place-value';

export function addLineUpStep(derivation: Derivation, grid: ColumnGrid, diagram: Diagram): void {
  const hasDecimals = grid.decimalPlaces > 0;
  derivation.addStep({
    line: derivation.line,
    text: hasDecimals ? COLUMN_TEXT.lineUpDecimals : COLUMN_TEXT.lineUp,
    diagram,
    topicId: hasDecimals ? 'decimals' : undefined,
  });
}

export function addReadResultStep(derivation: Derivation, value: Fraction, diagram: Diagram): void {
  addResultStep(derivation, createDecimal(value), { text: COLUMN_TEXT.readResult, diagram });
}

/** Adds non-negative `addends`, whose sum is the current line, one column a step. */
export function addInColumns(derivation: Derivation, addends: Fraction[]): void {
  const total = sumValues(addends);
  const grid = new ColumnGrid([total, ...addends]);
  const operandRows = grid.createOperandRows(addends, '+');
  const addendDigits = addends.map((addend) => grid.getDigits(addend));
  const carryCells = grid.createEmptyCells();
  const createDiagram = (firstColumn: number, column: number | null): Diagram =>
    createColumnLayout(
      [
        createRow('carry', carryCells),
        ...operandRows,
        createRow('result', grid.getCells(total, firstColumn), {
          highlightedCells: column === null ? [] : [column],
        }),
      ],
      column,
    );

  addLineUpStep(derivation, grid, createDiagram(grid.width, null));
  let carry = 0;
  for (let column = grid.width - 1; column >= 0; column -= 1) {
    const terms = [...(carry ? [carry] : []), ...addendDigits.flatMap((row) => row[column] ?? [])];
    const sum = terms.reduce((partial, term) => partial + term, 0);
    const claim = terms.length > 1 ? createFact('+', terms, sum) : undefined;
    carry = Math.floor(sum / 10);
    if (carry) carryCells[column - 1] = String(carry);
    const additionText = carry ? COLUMN_TEXT.addAndCarry : COLUMN_TEXT.addColumn;
    derivation.addStep({
      claim,
      changedNodes: claim && [claim.right],
      text: claim ? additionText : COLUMN_TEXT.copyDigit,
      parameters: {
        place: getPlaceName(grid.getExponent(column)),
        fact: claim ?? sum,
        digit: sum % 10,
        carry,
      },
      diagram: createDiagram(column, column),
    });
  }
  addReadResultStep(derivation, total, createDiagram(0, null));
}

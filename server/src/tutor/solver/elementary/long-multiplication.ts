import type Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import { MULTIPLICATION_TEXT } from '../../locales/elementary/multiplication';
import { createDecimal, createEquation, createRational, createSum } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { countDecimalPlaces } from '../../math/rational';
import { addFactStep, addResultStep, createCalculation } from '../arithmetic/steps';
import type { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
import { getLeadingExponent, getPowerOfTen } from '../core/scientific';
import { addReadResultStep } from './column-addition';
import { ColumnGrid, createColumnLayout, createRow, type ColumnRow } from './column-grid';
import { getDigit, getPlaceExponents, getPlaceParts } from './place-value';

/** Past this many digit products, each row is one step. */
const MAX_DIGIT_STEP_COUNT = 12;

interface ProductLayout {
  grid: ColumnGrid;
  top: Fraction;
  /** The two factors and the finished partial products. */
  rows: ColumnRow[];
}

/** Multiplies each digit of the top number by the one non-zero digit of `part`. */
function addDigitSteps(
  derivation: Derivation,
  { grid, top, rows }: ProductLayout,
  part: Fraction,
): void {
  const shift = getLeadingExponent(part);
  const multiplier = getDigit(part, shift);
  const carryCells = grid.createEmptyCells();
  let carry = 0;
  for (const exponent of getPlaceExponents(top).reverse()) {
    const digit = getDigit(top, exponent);
    const value = digit * multiplier + carry;
    const product = createCalculation('×', [digit, multiplier]);
    const claim = createEquation(
      carry ? createSum([product, createRational(carry)]) : product,
      createRational(value),
    );
    const column = grid.width - 1 - exponent;
    const isLast = exponent === getLeadingExponent(top);
    carry = isLast ? 0 : Math.floor(value / 10);
    if (carry) carryCells[column - 1] = String(carry);
    derivation.addStep({
      claim,
      changedNodes: [claim.right],
      text: carry ? MULTIPLICATION_TEXT.multiplyAndCarry : MULTIPLICATION_TEXT.multiplyDigit,
      parameters: { digit, multiplier, fact: claim, written: value - 10 * carry, carry },
      diagram: createColumnLayout(
        [
          createRow('carry', carryCells),
          ...rows,
          createRow('result', grid.getCells(top.mul(part), isLast ? 0 : column - shift)),
        ],
        column,
      ),
    });
  }
}

function addPartialProducts(
  derivation: Derivation,
  layout: ProductLayout,
  parts: Fraction[],
): void {
  const { grid, top, rows } = layout;
  const showsDigits = parts.length * getPlaceExponents(top).length <= MAX_DIGIT_STEP_COUNT;
  for (const part of parts) {
    const cells = grid.getCells(top.mul(part));
    const zeroCount = getLeadingExponent(part);
    if (showsDigits && zeroCount > 0) {
      derivation.addStep({
        markup: formatTex(createCalculation('×', [top, part])),
        text: MULTIPLICATION_TEXT.startRow,
        parameters: { digit: getDigit(part, zeroCount), part, zeros: '0'.repeat(zeroCount) },
        diagram: createColumnLayout([
          ...rows,
          createRow('result', grid.getCells(top.mul(part), grid.width - zeroCount)),
        ]),
      });
    }
    if (showsDigits) addDigitSteps(derivation, layout, part);
    else {
      const claim = createFact('×', [top, part], top.mul(part));
      derivation.addStep({
        claim,
        changedNodes: [claim.right],
        text: MULTIPLICATION_TEXT.multiplyRow,
        parameters: { part, fact: claim },
        diagram: createColumnLayout([...rows, createRow('result', cells)]),
      });
    }
    rows.push(createRow('operand', cells));
  }
}

/** Multiplies two positive decimals, whose product is the current line, in columns. */
export function multiplyInColumns(derivation: Derivation, first: Fraction, second: Fraction): void {
  const removePoint = (value: Fraction): Fraction =>
    value.mul(getPowerOfTen(countDecimalPlaces(value) ?? 0));
  const [left, right] = [removePoint(first), removePoint(second)];
  const isSwapped = getPlaceParts(right).length > getPlaceParts(left).length;
  const [top, bottom] = isSwapped ? [right, left] : [left, right];
  const total = top.mul(bottom);
  const placeCount = getLeadingExponent(total.div(first.mul(second)));
  const grid = new ColumnGrid([total]);
  const factorRows = grid.createOperandRows([top, bottom], '×');
  derivation.addStep({
    markup: formatTex(createCalculation('×', [top, bottom])),
    text: placeCount > 0 ? MULTIPLICATION_TEXT.ignorePoints : MULTIPLICATION_TEXT.stackFactors,
    parameters: { top, bottom },
    diagram: createColumnLayout(factorRows),
  });

  const parts = getPlaceParts(bottom).reverse();
  addPartialProducts(derivation, { grid, top, rows: [...factorRows] }, parts);
  const products = parts.map((part) => top.mul(part));
  const diagram: Diagram = createColumnLayout([
    ...factorRows,
    ...(parts.length > 1 ? grid.createOperandRows(products, '+') : []),
    createRow('result', grid.getCells(total)),
  ]);
  if (parts.length > 1) {
    addFactStep(derivation, createFact('+', products, total), {
      text: MULTIPLICATION_TEXT.addParts,
      parameters: { result: total },
      diagram,
    });
  }
  if (placeCount === 0) return addReadResultStep(derivation, total, diagram);
  addResultStep(derivation, createDecimal(first.mul(second)), {
    text: MULTIPLICATION_TEXT.restorePoint,
    parameters: { placeCount, total },
    topicId: 'decimals',
  });
}

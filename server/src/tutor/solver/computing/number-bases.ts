import type { Diagram } from '../../diagrams/diagram-schema';
import { BASE_LABELS, BASE_TEXT } from '../../locales/computing/number-bases';
import { createEquation, createProduct, createRational, createSum } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { createTableDiagram } from '../core/table-diagram';
import { readBaseConversion } from './read-base-conversion';

const LITERAL_PREFIXES: Record<number, string> = { 2: '0b', 8: '0o', 10: '', 16: '0x' };

/** The language's own parser, as a check that is independent of the steps. */
function parseDigits(digits: string, base: number): bigint {
  return BigInt(`${LITERAL_PREFIXES[base]}${digits}`);
}

function formatNumeralTex(digits: string, base: number): string {
  return `\\text{${digits}}_{${base}}`;
}

function createTable(headers: string[], rows: string[][]): Diagram | undefined {
  return createTableDiagram(headers, rows, { columnIndex: headers.length - 1 });
}

function addPlaceValueSteps(derivation: Derivation, digits: string, base: number): bigint {
  const { language } = derivation.learner;
  const columns = [...digits].map((digit, index) => ({
    digit,
    value: BigInt(parseInt(digit, base)),
    placeValue: BigInt(base) ** BigInt(digits.length - 1 - index),
  }));
  derivation.addStep({
    markup: formatNumeralTex(digits, base),
    text: base === 16 ? BASE_TEXT.listHexadecimalPlaces : BASE_TEXT.listPlaceValues,
    parameters: { base },
    diagram: createTable(
      [BASE_LABELS.digit[language], BASE_LABELS.placeValue[language]],
      columns.map(({ digit, value, placeValue }) => [
        value > 9n ? `${digit} = ${value}` : digit,
        String(placeValue),
      ]),
    ),
  });
  const nonZeroColumns = columns.filter(({ value }) => value > 0n);
  derivation.addStep({
    line: createSum(
      nonZeroColumns.map(({ value, placeValue }) =>
        createProduct([value, placeValue].map(createRational), 'cross'),
      ),
    ),
    relation: 'start',
    text: BASE_TEXT.expandDigits,
  });
  const products = nonZeroColumns.map(({ value, placeValue }) => value * placeValue);
  derivation.addStep({
    line: createSum(products.map(createRational)),
    text: BASE_TEXT.multiplyDigits,
  });
  const total = products.reduce((sum, product) => sum + product, 0n);
  const line = createRational(total);
  if (products.length > 1)
    derivation.addStep({
      line,
      changedNodes: [line],
      text: BASE_TEXT.addProducts,
      parameters: { total },
    });
  return total;
}

function addDivisionSteps(derivation: Derivation, value: bigint, base: number): string {
  const { language } = derivation.learner;
  const divisor = BigInt(base);
  const rows: string[][] = [];
  let digits = '';
  let dividend = value;
  do {
    const [quotient, remainder] = [dividend / divisor, dividend % divisor];
    const digit = remainder.toString(base).toUpperCase();
    const remainderNode = createRational(remainder);
    const claim = createEquation(
      createRational(dividend),
      createSum([createProduct([divisor, quotient].map(createRational), 'cross'), remainderNode]),
    );
    rows.push([
      `${dividend} ÷ ${base}`,
      String(quotient),
      remainder > 9n ? `${remainder} = ${digit}` : digit,
    ]);
    derivation.addStep({
      claim,
      markup: formatTex(claim, [remainderNode]),
      text: BASE_TEXT.divideByBase,
      parameters: { dividend, base, quotient, remainder, digit },
    });
    digits = digit + digits;
    dividend = quotient;
  } while (dividend > 0n);
  derivation.addStep({
    markup: `\\highlight{${formatNumeralTex(digits, base)}}`,
    text: BASE_TEXT.readRemainders,
    diagram: createTable(
      [BASE_LABELS.division, BASE_LABELS.quotient, BASE_LABELS.remainder].map(
        (label) => label[language],
      ),
      rows,
    ),
    claim: parseDigits(digits, base) === value,
  });
  return digits;
}

/** Converts between binary and a power of two, group by group. */
function addGroupingSteps(
  derivation: Derivation,
  digits: string,
  sourceBase: number,
  targetBase: number,
): string {
  const base = Math.max(sourceBase, targetBase);
  const bitCount = Math.log2(base);
  const isFromBinary = sourceBase === 2;
  const paddedBits = digits.padStart(Math.ceil(digits.length / bitCount) * bitCount, '0');
  const groups = isFromBinary
    ? (paddedBits.match(new RegExp(`.{${bitCount}}`, 'g')) ?? [])
    : [...digits];
  const converted = groups.map((group) =>
    parseInt(group, sourceBase)
      .toString(targetBase)
      .toUpperCase()
      .padStart(isFromBinary ? 1 : bitCount, '0'),
  );
  const formatGroups = (parts: string[]): string =>
    parts.map((part) => `\\text{${part}}`).join('\\ \\allowbreak ');
  const parameters = { base, bitCount };
  derivation.addStep({
    markup: formatGroups(groups),
    text: isFromBinary ? BASE_TEXT.groupBits : BASE_TEXT.separateDigits,
    parameters,
  });
  derivation.addStep({
    markup: formatGroups(converted),
    text: BASE_TEXT.convertGroups,
    diagram: createTable(
      [sourceBase, targetBase].map(
        (shown) => `${BASE_LABELS.base[derivation.learner.language]} ${shown}`,
      ),
      groups.map((group, index) => [group, converted[index] ?? '']),
    ),
  });
  const result = converted.join('').replace(/^0+(?=.)/, '');
  derivation.addStep({
    markup: `\\highlight{${formatNumeralTex(result, targetBase)}}`,
    text: BASE_TEXT.joinGroups,
    claim: parseDigits(result, targetBase) === parseDigits(digits, sourceBase),
  });
  return result;
}

function convertDigits(
  derivation: Derivation,
  digits: string,
  sourceBase: number,
  targetBase: number,
): string {
  if (sourceBase === 10) return addDivisionSteps(derivation, BigInt(digits), targetBase);
  if (targetBase === 10) return String(addPlaceValueSteps(derivation, digits, sourceBase));
  const bits = sourceBase === 2 ? digits : addGroupingSteps(derivation, digits, sourceBase, 2);
  return targetBase === 2 ? bits : addGroupingSteps(derivation, bits, 2, targetBase);
}

export function solveBaseConversion({ text, learner }: Problem): MethodResult | null {
  const conversion = readBaseConversion(text);
  if (!conversion) return null;
  const { digits, sourceBase, targetBase } = conversion;
  const derivation = new Derivation(learner);
  const result = convertDigits(derivation, digits, sourceBase, targetBase);
  return {
    derivation,
    topicIds: ['number-bases'],
    answer: { values: [result], text: result, markup: formatNumeralTex(result, targetBase) },
  };
}

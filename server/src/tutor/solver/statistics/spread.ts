import type Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import type { RuleText } from '../../locales/rule-text';
import { SPREAD_TEXT } from '../../locales/statistics/spread';
import {
  createCall,
  createDecimal,
  createEquation,
  createPower,
  createRational,
  createRoot,
  type Numeric,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { getExactRoot } from '../../math/rational';
import { addFactStep } from '../arithmetic/steps';
import { getExtremes, sumValues } from '../arithmetic/values';
import type { Derivation } from '../core/derivation';
import { createFact, type Operator } from '../core/facts';
import { createTableDiagram } from '../core/table-diagram';
import { addAverageStep, addMeanSteps, addMiddleSteps } from './center';
import { addSortStep, createDotPlot, formatValuesTex } from './data-set';

const MAX_CELL_LENGTH = 16;

function addOperationStep(
  derivation: Derivation,
  text: RuleText,
  operator: Operator,
  operands: Numeric[],
  result: Fraction,
): Fraction {
  addFactStep(derivation, createFact(operator, operands, result), {
    text,
    parameters: { result: createDecimal(result) },
  });
  return result;
}

export function addExtremeStep(derivation: Derivation, values: Fraction[]): [Fraction, Fraction] {
  const sorted = addSortStep(derivation, values);
  const [min, max] = getExtremes(values);
  derivation.addStep({
    markup: formatValuesTex(sorted, [0, sorted.length - 1]),
    text: SPREAD_TEXT.findExtremes,
    parameters: { min: createDecimal(min), max: createDecimal(max) },
    diagram: createDotPlot(sorted, [min, max]),
  });
  return [min, max];
}

export function addRangeSteps(derivation: Derivation, values: Fraction[]): Fraction {
  const [min, max] = addExtremeStep(derivation, values);
  return addOperationStep(derivation, SPREAD_TEXT.subtractExtremes, '−', [max, min], max.sub(min));
}

export function addMidrangeSteps(derivation: Derivation, values: Fraction[]): Fraction {
  return addAverageStep(
    derivation,
    addExtremeStep(derivation, values),
    SPREAD_TEXT.averageExtremes,
  );
}

/** A quartile is the median of one half. With an odd count, neither half has the median. */
export function addQuartileSteps(
  derivation: Derivation,
  values: Fraction[],
  half: 'lower' | 'upper',
): Fraction {
  const sorted = addSortStep(derivation, values);
  const halfLength = Math.floor(sorted.length / 2);
  return half === 'lower'
    ? addMiddleSteps(derivation, sorted.slice(0, halfLength), SPREAD_TEXT.findLowerQuartile)
    : addMiddleSteps(derivation, sorted.slice(-halfLength), SPREAD_TEXT.findUpperQuartile);
}

export function addInterquartileSteps(derivation: Derivation, values: Fraction[]): Fraction {
  const lower = addQuartileSteps(derivation, values, 'lower');
  const upper = addQuartileSteps(derivation, values, 'upper');
  return addOperationStep(
    derivation,
    SPREAD_TEXT.subtractQuartiles,
    '−',
    [upper, lower],
    upper.sub(lower),
  );
}

function createTable(headers: string[], columns: Fraction[][]): Diagram | undefined {
  const [firstColumn = []] = columns;
  const rows = firstColumn.map((_value, index) =>
    columns.map((column) => formatText(createDecimal(column[index] ?? 0))),
  );
  if (rows.flat().some(({ length }) => length > MAX_CELL_LENGTH)) return undefined;
  return createTableDiagram(headers, rows, { columnIndex: headers.length - 1 });
}

/** Adds the steps up to the sum of the squared or absolute deviations from the mean. */
function addDeviationSteps(
  derivation: Derivation,
  values: Fraction[],
  isSquared: boolean,
): Fraction {
  const mean = addMeanSteps(derivation, values);
  const deviations = values.map((value) => value.sub(mean));
  const headers = ['x', `x − ${formatText(createDecimal(mean))}`];
  derivation.addStep({
    claim: sumValues(deviations).equals(0),
    markup: formatValuesTex(deviations),
    text: SPREAD_TEXT.subtractMean,
    parameters: { mean: createDecimal(mean) },
    diagram: createTable(headers, [values, deviations]),
  });
  const sizes = deviations.map((deviation) =>
    isSquared ? deviation.mul(deviation) : deviation.abs(),
  );
  const createSize = (node: Expression): Expression =>
    isSquared ? createPower(node, createRational(2)) : createCall('abs', node);
  derivation.addStep({
    claim: {
      kind: 'and',
      parts: deviations.map((deviation, index) =>
        createEquation(createSize(createDecimal(deviation)), createDecimal(sizes[index] ?? 0)),
      ),
    },
    markup: formatValuesTex(sizes),
    text: isSquared ? SPREAD_TEXT.squareDeviations : SPREAD_TEXT.dropSigns,
    diagram: createTable(
      [...headers, isSquared ? `(${headers[1]})²` : `|${headers[1]}|`],
      [values, deviations, sizes],
    ),
  });
  return addOperationStep(derivation, SPREAD_TEXT.addDeviations, '+', sizes, sumValues(sizes));
}

export function addAbsoluteDeviationSteps(derivation: Derivation, values: Fraction[]): Fraction {
  const sum = addDeviationSteps(derivation, values, false);
  return addOperationStep(
    derivation,
    SPREAD_TEXT.averageDistances,
    '÷',
    [sum, values.length],
    sum.div(values.length),
  );
}

export function addVarianceSteps(
  derivation: Derivation,
  values: Fraction[],
  isSample: boolean,
): Fraction {
  const sum = addDeviationSteps(derivation, values, true);
  const divisor = values.length - Number(isSample);
  const text = isSample ? SPREAD_TEXT.divideForSample : SPREAD_TEXT.divideForPopulation;
  return addOperationStep(derivation, text, '÷', [sum, divisor], sum.div(divisor));
}

export function addRootStep(derivation: Derivation, variance: Fraction): Expression {
  const root = createRoot(createDecimal(variance));
  const exactRoot = getExactRoot(variance, 2);
  const result = exactRoot ? createDecimal(exactRoot) : root;
  const claim = exactRoot ? createEquation(root, result) : undefined;
  derivation.addStep({
    claim,
    markup: formatTex(claim ?? root, [result]),
    text: SPREAD_TEXT.takeRoot,
    parameters: { result },
  });
  return result;
}

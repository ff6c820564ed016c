import type Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import { STATISTIC_TEXT } from '../../locales/statistics/statistics';
import { createDecimal } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { formatDiagramLabel } from '../arithmetic/diagrams';
import { formatListTex } from '../core/answers';
import type { Derivation } from '../core/derivation';

export const MAX_VALUE_COUNT = 60;

function createNodes(values: Fraction[]): Expression[] {
  return values.map((value) => createDecimal(value));
}

export function formatValues(values: Fraction[]): string {
  return createNodes(values)
    .map((node) => formatText(node))
    .join(', ');
}

/** Writes `values` as a TeX list with those at `indexes` highlighted. */
export function formatValuesTex(values: Fraction[], indexes: number[] = []): string {
  const nodes = createNodes(values);
  return formatListTex(
    nodes,
    nodes.filter((_node, index) => indexes.includes(index)),
  );
}

const MAX_MARKER_COUNT = 5;

export function createDotPlot(values: Fraction[], markers: Fraction[] = []): Diagram | undefined {
  if (values.some((value) => value.abs().gt(1e12))) return undefined;
  return {
    type: 'dotPlot',
    values: values.map((value) => value.valueOf()),
    markers: markers
      .slice(0, MAX_MARKER_COUNT)
      .map((value) => ({ value: value.valueOf(), label: formatDiagramLabel(value) })),
  };
}

/** Returns `values` in ascending order. The step that sorts them is added once per derivation. */
export function addSortStep(derivation: Derivation, values: Fraction[]): Fraction[] {
  const sorted = values.toSorted((first, second) => first.compare(second));
  if (!derivation.steps.some(({ text }) => text === STATISTIC_TEXT.sort)) {
    derivation.addStep({
      markup: formatValuesTex(sorted),
      text: STATISTIC_TEXT.sort,
      parameters: { count: values.length },
      diagram: createDotPlot(values),
    });
  }
  return sorted;
}

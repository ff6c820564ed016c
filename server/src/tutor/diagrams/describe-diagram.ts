import type { Language } from '../learner';
import { formatValue } from './canvas/scale';
import { DIAGRAM_NAMES, PUNCTUATION, RANGE_FORMATS, TERMS } from './description-texts';
import type { Diagram, DiagramOfType } from './diagram-schema';
import type { CircuitNetwork } from './schemas/science-schemas';

/** A term of `TERMS` and its value. A detail with an empty value is left out. */
type NamedValue = [term: keyof typeof TERMS, value: string];
type Detail = string | NamedValue;

function joinLabels(labels: string[]): string {
  return labels.filter(Boolean).join(', ');
}

function formatRounded(value: number): string {
  return formatValue(Number(value.toPrecision(6)));
}

function formatRange(from: number | null, to: number | null, language: Language): string {
  return RANGE_FORMATS[language](
    from === null ? '−∞' : formatRounded(from),
    to === null ? '∞' : formatRounded(to),
  );
}

function formatPanContent(variableCount: number, variable: string, unitCount: number): string {
  const variableTerm = variableCount === 1 ? variable : `${variableCount}${variable}`;
  const terms = [variableCount > 0 ? variableTerm : '', unitCount > 0 ? String(unitCount) : ''];
  return terms.filter(Boolean).join(' + ');
}

function describeBalanceScale(diagram: DiagramOfType<'balanceScale'>): Detail[] {
  return (['left', 'right'] as const).flatMap((side): Detail[] => {
    const pan = diagram[side];
    return [
      [side, formatPanContent(pan.variableCount, diagram.variable, pan.unitCount) || '0'],
      [
        'removed',
        formatPanContent(pan.removedVariableCount, diagram.variable, pan.removedUnitCount),
      ],
    ];
  });
}

function describeNumberLine(diagram: DiagramOfType<'numberLine'>, language: Language): Detail[] {
  return [
    ...diagram.points.map(({ value, label, isOpen }): Detail => [
      isOpen ? 'openPoint' : 'point',
      label || formatRounded(value),
    ]),
    ...diagram.jumps.map(({ from, to }): Detail => ['jump', formatRange(from, to, language)]),
    ...diagram.intervals.map(({ from, to }): Detail => ['shaded', formatRange(from, to, language)]),
  ];
}

function describeRows(rows: DiagramOfType<'columnLayout'>['rows']): string[] {
  return rows
    .filter(({ role }) => role !== 'carry')
    .map(({ operator, cells }) => operator + cells.join(''));
}

function describeFigure({ figure }: DiagramOfType<'shape'>): Detail[] {
  switch (figure.kind) {
    case 'rectangle':
      return [
        ['width', figure.width.label],
        ['height', figure.height.label],
      ];
    case 'triangle':
    case 'parallelogram':
      return [
        ['base', figure.base.label],
        ['height', figure.height.label],
      ];
    case 'triangleBySides':
      return [figure.base, figure.leftSide, figure.rightSide].map(({ label }) => ['side', label]);
    case 'trapezoid':
      return [
        ['base', figure.bottomBase.label],
        ['base', figure.topBase.label],
        ['height', figure.height.label],
      ];
    case 'regularPolygon':
      return [`n = ${figure.sideCount}`, ['side', figure.sideLabel]];
    case 'circle':
    case 'sphere':
      return [[figure.segment, figure.label]];
    case 'cuboid':
    case 'pyramid':
      return [
        ['length', figure.length.label],
        ['width', figure.width.label],
        ['height', figure.height.label],
      ];
    case 'cylinder':
    case 'cone':
      return [
        ['radius', figure.radius.label],
        ['height', figure.height.label],
      ];
  }
}

function describeNetwork(network: CircuitNetwork, language: Language): string {
  if (!('parts' in network)) return network.label;
  const parts = network.parts.map((part) => describeNetwork(part, language));
  return `${TERMS[network.kind][language]} (${joinLabels(parts)})`;
}

function describeVectors(vectors: DiagramOfType<'vectors'>['vectors']): Detail[] {
  return vectors.map(({ label, angleDegrees }) =>
    joinLabels([label, `${formatValue(Math.round(angleDegrees))}°`]),
  );
}

function listDetails(diagram: Diagram, language: Language): Detail[] {
  switch (diagram.type) {
    case 'balanceScale':
      return describeBalanceScale(diagram);
    case 'fractionBars':
      return diagram.bars.map(({ numerator, denominator }) => `${numerator}/${denominator}`);
    case 'numberLine':
      return describeNumberLine(diagram, language);
    case 'counters':
      return diagram.groups.flatMap(({ count, removedCount }): Detail[] => [
        String(count),
        ['removed', removedCount > 0 ? String(removedCount) : ''],
      ]);
    case 'columnLayout':
      return describeRows(diagram.rows);
    case 'longDivision': {
      const [quotient = '', dividend = ''] = describeRows(diagram.rows);
      return [`${dividend} ÷ ${diagram.divisor}`, `${quotient} ${diagram.remainderLabel}`.trim()];
    }
    case 'areaModel':
      return diagram.rowLabels.flatMap((rowLabel, rowIndex) =>
        diagram.columnLabels.map(
          (columnLabel, columnIndex) =>
            `${rowLabel} × ${columnLabel} = ${diagram.cells[rowIndex]?.[columnIndex] || '?'}`,
        ),
      );
    case 'percentBar':
      return [
        joinLabels([diagram.percentLabel, diagram.partLabel]),
        joinLabels(['100%', diagram.wholeLabel]),
      ];
    case 'shape':
      return describeFigure(diagram);
    case 'rightTriangle':
      return [
        ['base', diagram.base.label],
        ['height', diagram.height.label],
        ['hypotenuse', diagram.hypotenuseLabel],
        ['angle', diagram.angleLabel],
      ];
    case 'functionGraph': {
      const { curves, markers, shadedArea } = diagram;
      return [
        ...curves.map(({ label }) => label),
        ...markers.map(({ x, y, isOpen }): Detail => [
          isOpen ? 'openPoint' : 'point',
          `(${formatRounded(x)}, ${formatRounded(y)})`,
        ]),
        ['shaded', shadedArea ? formatRange(shadedArea.from, shadedArea.to, language) : ''],
      ];
    }
    case 'dotPlot':
      return [
        formatRange(Math.min(...diagram.values), Math.max(...diagram.values), language),
        ...diagram.markers.map(({ label }) => label),
      ];
    case 'freeBody':
      return [diagram.bodyLabel, ...describeVectors(diagram.forces)];
    case 'vectors':
      return [
        ...describeVectors(diagram.vectors),
        diagram.components?.xLabel ?? '',
        diagram.components?.yLabel ?? '',
      ];
    case 'circuit':
      return [
        diagram.sourceLabel ?? '',
        describeNetwork(diagram.network, language),
        diagram.currentLabel,
      ];
    case 'beam':
      return [
        ['length', `${formatRounded(diagram.length)} ${diagram.lengthUnit}`.trim()],
        ...[...diagram.pointLoads, ...diagram.distributedLoads].map(({ label }): Detail => [
          'load',
          label,
        ]),
        ...diagram.supports.map(({ reactionLabel }): Detail => ['reaction', reactionLabel]),
      ];
    case 'wave':
      return [diagram.wavelengthLabel, diagram.amplitudeLabel, diagram.speedLabel];
    case 'energyLevels': {
      const getLabel = (index: number): string => diagram.levels[index]?.label ?? '';
      return [
        ...diagram.levels.map(({ label, energyLabel }) => joinLabels([label, energyLabel])),
        ...diagram.transitions.map(({ fromIndex, toIndex }): Detail => [
          'transition',
          RANGE_FORMATS[language](getLabel(fromIndex), getLabel(toIndex)),
        ]),
      ];
    }
    case 'table':
      return [diagram.headers, ...diagram.rows].map(joinLabels);
    case 'punnettSquare':
      return [
        `${joinLabels(diagram.columnGametes)} × ${joinLabels(diagram.rowGametes)}`,
        ...diagram.cells.map(joinLabels),
      ];
  }
}

/** Names the diagram and lists its content, for screen readers. */
export function describeDiagram(diagram: Diagram, language: Language): string {
  const name =
    DIAGRAM_NAMES[diagram.type === 'shape' ? diagram.figure.kind : diagram.type][language];
  const details = listDetails(diagram, language)
    .map((detail) => {
      if (typeof detail === 'string') return detail;
      const [term, value] = detail;
      return value && `${TERMS[term][language]} ${value}`;
    })
    .filter(Boolean);
  const { colon, separator } = PUNCTUATION[language];
  return details.length === 0 ? name : name + colon + details.join(separator);
}

import type { Diagram } from '../../../src/tutor/diagrams/diagram-schema';

export function createPan(
  variableCount,
  unitCount,
  removedVariableCount = 0,
  removedUnitCount = 0,
) {
  return { variableCount, unitCount, removedVariableCount, removedUnitCount };
}

export function createCurve(label, evaluate, from, to) {
  const points = Array.from({ length: 61 }, (_, index) => {
    const x = from + ((to - from) * index) / 60;
    return { x, y: Number.isFinite(evaluate(x)) ? evaluate(x) : null };
  });
  return { label, isDashed: false, points };
}

/** Each character of `digits` is one cell, and a space is an empty cell. */
function createRow(role, digits, fields = {}) {
  const cells = [...digits].map((digit) => digit.trim());
  return {
    role,
    operator: '',
    cells,
    highlightedCells: [],
    crossedOutCells: [],
    hasRuleBelow: false,
    ...fields,
  };
}

export function createMeasure(value) {
  return { value, label: `${value} cm` };
}

function createVector(label, magnitude, angleDegrees, isHighlighted = false) {
  return { label, magnitude, angleDegrees, isHighlighted };
}

export function createResistor(label, isHighlighted = false) {
  return { kind: 'resistor' as const, label, isHighlighted };
}

const [three, four, six, ten] = [3, 4, 6, 10].map(createMeasure);

const FIGURES = [
  { kind: 'rectangle', width: ten, height: four },
  { kind: 'triangle', base: ten, height: six },
  { kind: 'triangleBySides', base: six, leftSide: three, rightSide: four },
  { kind: 'parallelogram', base: ten, height: four },
  { kind: 'trapezoid', bottomBase: ten, topBase: six, height: four },
  { kind: 'regularPolygon', sideCount: 6, sideLabel: '4 cm' },
  { kind: 'circle', segment: 'radius', label: '5 cm' },
  { kind: 'sphere', segment: 'diameter', label: '12 cm' },
  { kind: 'cuboid', length: ten, width: six, height: four },
  { kind: 'pyramid', length: six, width: six, height: six },
  { kind: 'cylinder', radius: three, height: ten },
  { kind: 'cone', radius: four, height: six },
] as const;

/** Typical data for every diagram type, figure kind and counter layout. */
export const SAMPLE_DIAGRAMS: Diagram[] = [
  {
    type: 'balanceScale',
    variable: 'x',
    left: createPan(2, 6, 0, 6),
    right: createPan(0, 14, 0, 6),
  },
  {
    type: 'fractionBars',
    bars: [
      { numerator: 9, denominator: 12 },
      { numerator: 2, denominator: 12 },
    ],
  },
  {
    type: 'numberLine',
    points: [
      { value: -3, label: '−3', isOpen: false },
      { value: 4, label: '4', isOpen: false },
    ],
    jumps: [{ from: -3, to: 4, label: '+7' }],
    intervals: [],
  },
  {
    type: 'numberLine',
    points: [{ value: 3, label: '3', isOpen: true }],
    jumps: [],
    intervals: [{ from: 3, to: null }],
  },
  {
    type: 'counters',
    layout: 'tenFrames',
    groups: [
      { count: 8, removedCount: 0 },
      { count: 5, removedCount: 2 },
    ],
  },
  { type: 'counters', layout: 'groups', groups: Array(3).fill({ count: 4, removedCount: 0 }) },
  { type: 'counters', layout: 'array', groups: Array(3).fill({ count: 7, removedCount: 0 }) },
  {
    type: 'columnLayout',
    highlightedColumn: 1,
    rows: [
      createRow('carry', '11 ', { highlightedCells: [0] }),
      createRow('operand', '347'),
      createRow('operand', '285', { operator: '+', hasRuleBelow: true }),
      createRow('result', ' 32', { highlightedCells: [1] }),
    ],
  },
  {
    type: 'longDivision',
    divisor: '12',
    remainderLabel: 'R 5',
    highlightedColumn: 2,
    rows: [
      createRow('result', ' 36'),
      createRow('operand', '437'),
      createRow('operand', '36 ', { operator: '−', hasRuleBelow: true }),
      createRow('operand', ' 77'),
      createRow('operand', ' 72', { operator: '−', hasRuleBelow: true }),
      createRow('operand', '  5', { highlightedCells: [2] }),
    ],
  },
  {
    type: 'areaModel',
    columnLabels: ['20', '3'],
    rowLabels: ['40', '5'],
    cells: [
      ['800', '120'],
      ['100', '15'],
    ],
  },
  { type: 'percentBar', percent: 35, percentLabel: '35%', partLabel: '?', wholeLabel: '80' },
  ...FIGURES.map((figure) => ({ type: 'shape' as const, figure })),
  {
    type: 'rightTriangle',
    base: four,
    height: three,
    hypotenuseLabel: 'c',
    angleLabel: '37°',
    highlightedSide: 'hypotenuse',
  },
  {
    type: 'functionGraph',
    curves: [
      createCurve('y = x² − 4', (x) => x * x - 4, -4, 4),
      {
        label: 'y = 4x − 8',
        isDashed: true,
        points: [
          { x: -4, y: -24 },
          { x: 4, y: 8 },
        ],
      },
    ],
    markers: [
      { x: -2, y: 0, label: '(−2, 0)', isOpen: false },
      { x: 2, y: 0, label: '(2, 0)', isOpen: false },
    ],
    shadedArea: { from: 0, to: 3 },
  },
  {
    type: 'dotPlot',
    values: [2, 3, 3, 5, 5, 5, 6, 9],
    markers: [
      { value: 4.75, label: 'mean 4.75' },
      { value: 5, label: 'median 5' },
    ],
  },
  {
    type: 'freeBody',
    bodyLabel: '5 kg',
    surfaceAngleDegrees: 0,
    forces: [
      createVector('W = 49 N', 49, 270),
      createVector('N = 49 N', 49, 90),
      createVector('F = 30 N', 30, 0),
      createVector('f = 10 N', 10, 180, true),
    ],
  },
  {
    type: 'vectors',
    vectors: [createVector('F = 50 N', 50, 35)],
    components: { xLabel: '41 N', yLabel: '28.7 N', angleLabel: '35°' },
  },
  {
    type: 'circuit',
    sourceLabel: '12 V',
    currentLabel: 'I = 2 A',
    network: {
      kind: 'series',
      parts: [
        createResistor('4 Ω'),
        { kind: 'parallel', parts: [createResistor('6 Ω', true), createResistor('3 Ω', true)] },
      ],
    },
  },
  {
    type: 'beam',
    length: 6,
    lengthUnit: 'm',
    supports: [
      { kind: 'pin', position: 0, reactionLabel: '11 kN' },
      { kind: 'roller', position: 6, reactionLabel: '13 kN' },
    ],
    pointLoads: [{ position: 2, label: '12 kN' }],
    distributedLoads: [{ from: 3, to: 6, label: '4 kN/m' }],
  },
  {
    type: 'wave',
    cycleCount: 2.5,
    wavelengthLabel: 'λ = 2 m',
    amplitudeLabel: '0.5 m',
    speedLabel: 'v = 340 m/s',
  },
  {
    type: 'energyLevels',
    levels: [1, 2, 3, 4].map((level) => ({
      energy: -13.6 / level ** 2,
      label: `n = ${level}`,
      energyLabel: `−${(13.6 / level ** 2).toFixed(2)} eV`,
    })),
    transitions: [{ fromIndex: 2, toIndex: 1, label: '656 nm' }],
  },
  {
    type: 'table',
    headers: ['Atom', 'Left', 'Right'],
    rows: [
      ['H', '4', '4'],
      ['O', '2', '1'],
    ],
    highlightedRow: 1,
    highlightedColumn: null,
  },
  {
    type: 'punnettSquare',
    columnGametes: ['A', 'a'],
    rowGametes: ['A', 'a'],
    cells: [
      ['AA', 'Aa'],
      ['Aa', 'aa'],
    ],
    highlightedGenotypes: ['aa'],
  },
];

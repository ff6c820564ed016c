import type { DiagramOfType } from '../../diagrams/diagram-schema';
import { MEASURE_NAMES } from '../../locales/geometry/measure-names';

export type Measure = keyof typeof MEASURE_NAMES;

export type FormulaKind =
  | 'perimeter'
  | 'circumference'
  | 'area'
  | 'surfaceArea'
  | 'volume'
  | 'diameter'
  | 'semiperimeter'
  | 'arcLength'
  | 'halfDiagonals'
  | 'pythagoras';

/** The size and the label of a symbol in a drawing. */
export type GetSegment = (symbol: string) => { value: number; label: string };

export interface Shape {
  /** The symbols that a measure fills, in order. The first measure with a symbol names it. */
  symbols: Partial<Record<Measure, string[]>>;
  formulas: [FormulaKind, string][];
  /** A figure with an unknown size fails the diagram schema, so the first complete one is drawn. */
  createFigures?(getSegment: GetSegment): DiagramOfType<'shape'>['figure'][];
}

const RADIUS: [FormulaKind, string] = ['diameter', 'r = d/2'];
const ROUND_SYMBOLS = { radius: ['r'], diameter: ['d'] };
const SOLID_SYMBOLS = { volume: ['V'], surfaceArea: ['S'] };
const PLANE_SYMBOLS = { area: ['A'], perimeter: ['P'] };

function createRoundFigures(kind: 'circle' | 'sphere'): Shape['createFigures'] {
  return (getSegment) => [
    getSegment('d').label
      ? { kind, segment: 'diameter', label: getSegment('d').label }
      : { kind, segment: 'radius', label: getSegment('r').label },
  ];
}

function createRegularPolygon(sideCount: number, ...formulas: Shape['formulas']): Shape {
  return {
    symbols: { ...PLANE_SYMBOLS, side: ['s'], length: ['s'] },
    formulas: [['perimeter', `P = ${sideCount}*s`], ...formulas],
    createFigures: (getSegment) => [
      { kind: 'regularPolygon', sideCount, sideLabel: getSegment('s').label },
    ],
  };
}

/** `arcLength` and `area` are the sector's formulas for its unit of angle. */
function createSector(arcLength: string, area: string): Shape {
  return {
    symbols: { ...ROUND_SYMBOLS, ...PLANE_SYMBOLS, arcLength: ['s'], angle: ['θ'] },
    formulas: [['arcLength', arcLength], ['area', area], ['perimeter', 'P = 2*r + s'], RADIUS],
  };
}

export const SHAPES = {
  rectangle: {
    symbols: {
      ...PLANE_SYMBOLS,
      length: ['l'],
      width: ['w'],
      base: ['l'],
      height: ['w'],
      side: ['l', 'w'],
      diagonal: ['d'],
    },
    formulas: [
      ['area', 'A = l*w'],
      ['perimeter', 'P = 2*l + 2*w'],
      ['pythagoras', 'd^2 = l^2 + w^2'],
    ],
    createFigures: (getSegment) => [
      { kind: 'rectangle', width: getSegment('l'), height: getSegment('w') },
    ],
  },
  square: {
    symbols: { ...PLANE_SYMBOLS, side: ['s'], length: ['s'], diagonal: ['d'] },
    formulas: [
      ['area', 'A = s^2'],
      ['perimeter', 'P = 4*s'],
      ['pythagoras', 'd^2 = 2*s^2'],
    ],
    createFigures: (getSegment) => [
      { kind: 'rectangle', width: getSegment('s'), height: getSegment('s') },
    ],
  },
  triangle: {
    symbols: { ...PLANE_SYMBOLS, base: ['b'], side: ['a', 'b', 'c'], height: ['h'] },
    formulas: [
      ['area', 'A = (b*h)/2'],
      ['perimeter', 'P = a + b + c'],
      ['semiperimeter', 's = (a + b + c)/2'],
      ['area', 'A = sqrt(s(s - a)(s - b)(s - c))'],
    ],
    createFigures: (getSegment) => [
      { kind: 'triangle', base: getSegment('b'), height: getSegment('h') },
      {
        kind: 'triangleBySides',
        base: getSegment('c'),
        leftSide: getSegment('a'),
        rightSide: getSegment('b'),
      },
    ],
  },
  rightTriangle: {
    symbols: {
      ...PLANE_SYMBOLS,
      leg: ['a', 'b'],
      hypotenuse: ['c'],
      base: ['b'],
      height: ['a'],
      side: ['a', 'b'],
    },
    formulas: [
      ['pythagoras', 'c^2 = a^2 + b^2'],
      ['area', 'A = (a*b)/2'],
      ['perimeter', 'P = a + b + c'],
    ],
  },
  equilateralTriangle: createRegularPolygon(3, ['area', 'A = (s^2*sqrt(3))/4']),
  isoscelesTriangle: {
    symbols: { ...PLANE_SYMBOLS, base: ['b'], side: ['s'], leg: ['s'], height: ['h'] },
    formulas: [
      ['perimeter', 'P = 2*s + b'],
      ['area', 'A = (b*h)/2'],
    ],
    createFigures: (getSegment) => [
      { kind: 'triangle', base: getSegment('b'), height: getSegment('h') },
      {
        kind: 'triangleBySides',
        base: getSegment('b'),
        leftSide: getSegment('s'),
        rightSide: getSegment('s'),
      },
    ],
  },
  parallelogram: {
    symbols: { ...PLANE_SYMBOLS, base: ['b'], height: ['h'], side: ['s', 'b'] },
    formulas: [
      ['area', 'A = b*h'],
      ['perimeter', 'P = 2*b + 2*s'],
    ],
    createFigures: (getSegment) => [
      { kind: 'parallelogram', base: getSegment('b'), height: getSegment('h') },
    ],
  },
  trapezoid: {
    symbols: { area: ['A'], base: ['a', 'b'], height: ['h'] },
    formulas: [['area', 'A = ((a + b)*h)/2']],
    createFigures: (getSegment) => [
      {
        kind: 'trapezoid',
        topBase: getSegment('a'),
        bottomBase: getSegment('b'),
        height: getSegment('h'),
      },
    ],
  },
  quadrilateral: {
    symbols: { perimeter: ['P'], side: ['a', 'b', 'c', 'd'] },
    formulas: [['perimeter', 'P = a + b + c + d']],
  },
  rhombus: {
    symbols: { ...PLANE_SYMBOLS, diagonal: ['p', 'q'], side: ['s'] },
    formulas: [
      ['area', 'A = (p*q)/2'],
      ['perimeter', 'P = 4*s'],
      ['halfDiagonals', 's^2 = (p/2)^2 + (q/2)^2'],
    ],
  },
  regularPentagon: createRegularPolygon(5),
  regularHexagon: createRegularPolygon(6, ['area', 'A = (3*s^2*sqrt(3))/2']),
  regularOctagon: createRegularPolygon(8),
  circle: {
    symbols: { ...ROUND_SYMBOLS, area: ['A'], circumference: ['C'], perimeter: ['C'] },
    formulas: [
      ['area', 'A = π*r^2'],
      ['circumference', 'C = 2*π*r'],
      ['circumference', 'C = π*d'],
      RADIUS,
    ],
    createFigures: createRoundFigures('circle'),
  },
  semicircle: {
    symbols: { ...ROUND_SYMBOLS, ...PLANE_SYMBOLS },
    formulas: [['area', 'A = (π*r^2)/2'], ['perimeter', 'P = π*r + 2*r'], RADIUS],
  },
  sectorInDegrees: createSector('s = (θ*2*π*r)/360', 'A = (θ*π*r^2)/360'),
  sectorInRadians: createSector('s = r*θ', 'A = (r^2*θ)/2'),
  kite: { symbols: { area: ['A'], diagonal: ['p', 'q'] }, formulas: [['area', 'A = (p*q)/2']] },
  prism: {
    symbols: { volume: ['V'], baseArea: ['B'], height: ['h'] },
    formulas: [['volume', 'V = B*h']],
  },
  pyramid: {
    symbols: { volume: ['V'], baseArea: ['B'], height: ['h'] },
    formulas: [['volume', 'V = (B*h)/3']],
  },
  cuboid: {
    symbols: {
      ...SOLID_SYMBOLS,
      length: ['l'],
      width: ['w'],
      height: ['h'],
      side: ['l', 'w', 'h'],
      baseArea: ['B'],
    },
    formulas: [
      ['volume', 'V = l*w*h'],
      ['volume', 'V = B*h'],
      ['surfaceArea', 'S = 2(l*w + l*h + w*h)'],
    ],
    createFigures: (getSegment) => [
      { kind: 'cuboid', length: getSegment('l'), width: getSegment('w'), height: getSegment('h') },
    ],
  },
  cube: {
    // The parser does not take S and s in one line as two variables.
    symbols: {
      ...SOLID_SYMBOLS,
      surfaceArea: ['A'],
      lateralArea: ['L'],
      side: ['s'],
      length: ['s'],
    },
    formulas: [
      ['volume', 'V = s^3'],
      ['surfaceArea', 'L = 4*s^2'],
      ['surfaceArea', 'A = 6*s^2'],
    ],
    createFigures: (getSegment) => [
      { kind: 'cuboid', length: getSegment('s'), width: getSegment('s'), height: getSegment('s') },
    ],
  },
  sphere: {
    symbols: { ...ROUND_SYMBOLS, ...SOLID_SYMBOLS, circumference: ['C'] },
    formulas: [
      ['volume', 'V = (4*π*r^3)/3'],
      ['circumference', 'C = 2*π*r'],
      ['surfaceArea', 'S = 4*π*r^2'],
      RADIUS,
    ],
    createFigures: createRoundFigures('sphere'),
  },
  hemisphere: {
    symbols: { ...ROUND_SYMBOLS, volume: ['V'], lateralArea: ['L'] },
    formulas: [['volume', 'V = (2*π*r^3)/3'], ['surfaceArea', 'L = 2*π*r^2'], RADIUS],
  },
  cylinder: {
    symbols: { ...ROUND_SYMBOLS, ...SOLID_SYMBOLS, height: ['h'], lateralArea: ['L'] },
    formulas: [
      ['volume', 'V = π*r^2*h'],
      ['surfaceArea', 'S = 2*π*r^2 + 2*π*r*h'],
      ['surfaceArea', 'L = 2*π*r*h'],
      RADIUS,
    ],
    createFigures: (getSegment) => [
      { kind: 'cylinder', radius: getSegment('r'), height: getSegment('h') },
    ],
  },
  cone: {
    symbols: {
      ...ROUND_SYMBOLS,
      ...SOLID_SYMBOLS,
      height: ['h'],
      slantHeight: ['l'],
      lateralArea: ['L'],
    },
    formulas: [
      ['volume', 'V = (π*r^2*h)/3'],
      ['surfaceArea', 'S = π*r^2 + π*r*l'],
      ['surfaceArea', 'L = π*r*l'],
      ['pythagoras', 'l^2 = r^2 + h^2'],
      RADIUS,
    ],
    createFigures: (getSegment) => [
      { kind: 'cone', radius: getSegment('r'), height: getSegment('h') },
    ],
  },
  squarePyramid: {
    symbols: { volume: ['V'], surfaceArea: ['A'], side: ['s'], height: ['h'], slantHeight: ['l'] },
    formulas: [
      ['volume', 'V = (s^2*h)/3'],
      ['surfaceArea', 'A = s^2 + 2*s*l'],
      ['pythagoras', 'l^2 = h^2 + (s/2)^2'],
    ],
    createFigures: (getSegment) => [
      { kind: 'pyramid', length: getSegment('s'), width: getSegment('s'), height: getSegment('h') },
    ],
  },
  rectangularPyramid: {
    symbols: { volume: ['V'], length: ['l'], width: ['w'], height: ['h'] },
    formulas: [['volume', 'V = (l*w*h)/3']],
    createFigures: (getSegment) => [
      { kind: 'pyramid', length: getSegment('l'), width: getSegment('w'), height: getSegment('h') },
    ],
  },
} satisfies Record<string, Shape>;

export type ShapeName = keyof typeof SHAPES;

/** Returns the power of the unit of length in which `measure` is given. */
export function getMeasureDimension(measure: Measure): number {
  if (measure === 'volume') return 3;
  if (measure === 'angle') return 0;
  return /area$/i.test(measure) ? 2 : 1;
}

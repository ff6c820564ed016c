import { RADIUS, ROUND_SYMBOLS, createRoundFigures, type Measure, type Shape } from './shape';
import { SOLIDS } from './solids';

const PLANE_SYMBOLS = { area: ['A'], perimeter: ['P'] };
const APOTHEM_AREA: Shape['formulas'][number] = ['area', 'A = (P*a)/2'];

function createRegularPolygon(sideCount: number, ...formulas: Shape['formulas']): Shape {
  return {
    symbols: { ...PLANE_SYMBOLS, side: ['s'], length: ['s'], height: ['h'], apothem: ['a'] },
    formulas: [['perimeter', `P = ${sideCount}*s`], ...formulas],
    createFigures: (getSegment) => [
      { kind: 'regularPolygon', sideCount, sideLabel: getSegment('s').label },
    ],
  };
}

/** A polygon of which only the perimeter follows from the sides. */
function createPolygon(sideCount: number): Shape {
  const sides = [...'abcdfg'.slice(0, sideCount)];
  return {
    symbols: { perimeter: ['P'], side: sides },
    formulas: [['perimeter', `P = ${sides.join(' + ')}`]],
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
  equilateralTriangle: createRegularPolygon(
    3,
    ['area', 'A = (s^2*sqrt(3))/4'],
    ['halfBase', 'h^2 = s^2 - (s/2)^2'],
  ),
  isoscelesTriangle: {
    symbols: { ...PLANE_SYMBOLS, base: ['b'], side: ['s'], leg: ['s'], height: ['h'] },
    formulas: [
      ['perimeter', 'P = 2*s + b'],
      ['area', 'A = (b*h)/2'],
      ['halfBase', 's^2 = h^2 + (b/2)^2'],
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
  quadrilateral: createPolygon(4),
  pentagon: createPolygon(5),
  hexagon: createPolygon(6),
  rhombus: {
    symbols: { ...PLANE_SYMBOLS, diagonal: ['p', 'q'], side: ['s'], base: ['s'], height: ['h'] },
    formulas: [
      ['area', 'A = s*h'],
      ['area', 'A = (p*q)/2'],
      ['perimeter', 'P = 4*s'],
      ['halfDiagonals', 's^2 = (p/2)^2 + (q/2)^2'],
    ],
  },
  regularPolygon: { symbols: { ...PLANE_SYMBOLS, apothem: ['a'] }, formulas: [APOTHEM_AREA] },
  regularPentagon: createRegularPolygon(5, APOTHEM_AREA),
  regularHexagon: createRegularPolygon(6, ['area', 'A = (3*s^2*sqrt(3))/2']),
  hexagonWithApothem: createRegularPolygon(6, APOTHEM_AREA),
  regularHeptagon: createRegularPolygon(7, APOTHEM_AREA),
  regularOctagon: createRegularPolygon(8, APOTHEM_AREA),
  regularDecagon: createRegularPolygon(10, APOTHEM_AREA),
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
  quarterCircle: {
    symbols: { ...ROUND_SYMBOLS, ...PLANE_SYMBOLS },
    formulas: [['area', 'A = (π*r^2)/4'], ['perimeter', 'P = (π*r)/2 + 2*r'], RADIUS],
  },
  sectorInDegrees: createSector('s = (θ*2*π*r)/360', 'A = (θ*π*r^2)/360'),
  sectorInRadians: createSector('s = r*θ', 'A = (r^2*θ)/2'),
  kite: { symbols: { area: ['A'], diagonal: ['p', 'q'] }, formulas: [['area', 'A = (p*q)/2']] },
  ...SOLIDS,
} satisfies Record<string, Shape>;

export type ShapeName = keyof typeof SHAPES;

/** Returns the power of the unit of length in which `measure` is given. */
export function getMeasureDimension(measure: Measure): number {
  if (measure === 'volume') return 3;
  if (measure === 'angle') return 0;
  return /area$/i.test(measure) ? 2 : 1;
}

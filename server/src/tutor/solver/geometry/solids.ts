import { RADIUS, ROUND_SYMBOLS, createRoundFigures, type Shape } from './shape';

const SOLID_SYMBOLS = { volume: ['V'], surfaceArea: ['S'] };

export const SOLIDS = {
  prism: {
    symbols: { volume: ['V'], baseArea: ['B'], height: ['h'] },
    formulas: [['volume', 'V = B*h']],
  },
  triangularPrism: {
    symbols: { volume: ['V'], baseArea: ['A'], base: ['b'], height: ['h'], length: ['l'] },
    formulas: [
      ['volume', 'V = A*l'],
      ['area', 'A = (b*h)/2'],
    ],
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
      lateralArea: ['M'],
      diagonal: ['d'],
    },
    formulas: [
      ['volume', 'V = l*w*h'],
      ['volume', 'V = B*h'],
      ['surfaceArea', 'S = 2(l*w + l*h + w*h)'],
      ['surfaceArea', 'M = 2(l + w)*h'],
      ['spaceDiagonal', 'd^2 = l^2 + w^2 + h^2'],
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
      diagonal: ['d'],
    },
    formulas: [
      ['volume', 'V = s^3'],
      ['surfaceArea', 'L = 4*s^2'],
      ['surfaceArea', 'A = 6*s^2'],
      ['spaceDiagonal', 'd^2 = 3*s^2'],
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
    symbols: { ...ROUND_SYMBOLS, ...SOLID_SYMBOLS, lateralArea: ['L'] },
    formulas: [
      ['volume', 'V = (2*π*r^3)/3'],
      ['surfaceArea', 'L = 2*π*r^2'],
      ['surfaceArea', 'S = 3*π*r^2'],
      RADIUS,
    ],
  },
  cylinder: {
    symbols: {
      ...ROUND_SYMBOLS,
      ...SOLID_SYMBOLS,
      height: ['h'],
      lateralArea: ['L'],
      baseArea: ['B'],
    },
    formulas: [
      ['volume', 'V = π*r^2*h'],
      ['volume', 'V = B*h'],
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
      baseArea: ['B'],
    },
    formulas: [
      ['volume', 'V = (π*r^2*h)/3'],
      ['volume', 'V = (B*h)/3'],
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

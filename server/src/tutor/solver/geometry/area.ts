import { GEOMETRY_PRACTICE } from '../../locales/geometry/practice';
import { fillPlaceholders, type TextParameters } from '../../locales/rule-text';
import type { Area, Generator } from '../core/method';
import type { Random } from '../core/random';
import { solveMissingAngle } from './angles';
import { POLYGON_ANGLE_METHODS } from './polygon-angles';
import { solveMeasures } from './solve-measures';
import { solveSymbolicMeasure } from './symbolic-measures';
import { RIGHT_TRIANGLE_TEST_METHOD } from './test-right-triangle';
import { measureFromVertices } from './vertices';

export function createPracticeGenerator(
  name: keyof typeof GEOMETRY_PRACTICE,
  pickParameters: (random: Random) => TextParameters,
): Generator {
  return (random, { language }) =>
    fillPlaceholders(GEOMETRY_PRACTICE[name][language], pickParameters(random), language);
}

export function pickLegs(random: Random): { a: number; b: number } {
  const [a, b] = random.pickItem([
    [3, 4],
    [6, 8],
    [5, 12],
    [9, 12],
    [8, 15],
    [12, 16],
  ] as const);
  return { a, b };
}

function pickSides(random: Random): TextParameters {
  return { a: random.pickInteger(6, 12), b: random.pickInteger(2, 5), c: random.pickInteger(2, 6) };
}

export const GEOMETRY_AREA: Area = {
  lineMethods: [],
  textMethods: [
    solveMeasures,
    solveSymbolicMeasure,
    solveMissingAngle,
    ...POLYGON_ANGLE_METHODS,
    RIGHT_TRIANGLE_TEST_METHOD,
    measureFromVertices,
  ],
  generators: {
    perimeter: createPracticeGenerator('perimeter', pickSides),
    area: createPracticeGenerator('area', pickSides),
    volume: createPracticeGenerator('volume', pickSides),
    angles: createPracticeGenerator('angles', (random) => ({
      a: random.pickInteger(4, 18) * 5,
      b: random.pickInteger(4, 15) * 5,
    })),
    'pythagorean-theorem': createPracticeGenerator('hypotenuse', pickLegs),
  },
};

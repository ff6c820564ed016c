import fc from 'fast-check';
import { det, evaluate, lusolve } from 'mathjs';
import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

test.each([
  ['Solve by elimination: 2x + y = 7, x - y = 2', ['3', '1']],
  ['x+y+z=6; 2x-y+z=3; x+2y-z=2', ['1', '2', '3']],
  ['x/2+y/3=1; x-y=2', ['2', '0']],
  ['x+y=2; x+y=3', []],
  ['x+y=2; 2x+2y=4', ['true']],
  ['x^2+y^2=25; y=x+1', ['-4', '-3', '3', '4']],
])('%s', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

const METHOD_TITLES = [
  ['substitution', 'Substitute for y'],
  ['elimination', 'Add the equations'],
  ['graphing', 'Graph both lines'],
  ['Gaussian elimination', 'Write the augmented matrix'],
  ["Cramer's rule", 'Divide the determinants'],
];

test.each(METHOD_TITLES)('%s is used when the problem names it', (method, title) => {
  expect(getStepTitles(`Solve by ${method}: 2x+y=7; 3x-2y=0`)).toContain(title);
});

test('the graph marks the intersection', () => {
  const { diagram } = getSolution('y=x+1; y=-x+3').steps.find(
    (step) => step.diagram?.type === 'functionGraph',
  );
  expect(diagram.markers).toMatchObject([{ x: 1, y: 2 }]);
});

test.each(['x+y<2; x-y>0'])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each(
  METHOD_TITLES.flatMap(([method]) => [
    [method, 2],
    [method, 3],
  ]),
)('%s solves any regular system of %i equations', (method, size) => {
  const createArray = (item) => fc.array(item, { minLength: size, maxLength: size });
  const row = createArray(fc.integer({ min: -5, max: 5 }));
  const matrix = createArray(row).filter((rows) => det(rows) !== 0);
  fc.assert(
    fc.property(matrix, row, (rows, constants) => {
      const equations = rows.map((coefficients, index) => {
        const terms = coefficients.flatMap((value, column) =>
          value ? `(${value})${'xyz'[column]}` : [],
        );
        return `${terms.join(' + ')} = ${constants[index]}`;
      });
      const values = getAnswerValues(`Solve by ${method}: ${equations.join('; ')}`);
      expect(values.map((value) => evaluate(value))).toEqual(
        lusolve(rows, constants).map(([value]) => expect.closeTo(value, 8)),
      );
    }),
    { seed: 5, numRuns: 20 },
  );
});

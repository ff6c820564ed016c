import fc from 'fast-check';
import { evaluate } from 'mathjs';
import { expect, test } from 'vitest';
import { diagramSchema } from '../../../../src/tutor/diagrams/diagram-schema';
import { getAnswerValues, getSolution, getStepTitles } from '../solver-helpers';

test.each([
  ['3 + 4', 'K', 'counters', '7'],
  ['9 − 5', '1', 'counters', '4'],
  ['4 × 3', '3', 'counters', '12'],
  ['12 ÷ 3', '3', 'counters', '4'],
  ['347 + 285 =', '2', 'columnLayout', '632'],
  ['503 − 278 = ?', '2', 'columnLayout', '225'],
  ['18 + 7', '2', 'columnLayout', '25'],
  ['4.8 + 11.69', '5', 'columnLayout', '16.49'],
  ['46 x 27', '4', 'areaModel', '1242'],
  ['346 × 278', '9', 'columnLayout', '96188'],
  ['4.5 × 6.17', '6', 'columnLayout', '27.765'],
  ['Divide, then check your work: 1,728 ÷ 12.', '8', 'longDivision', '144'],
  ['17 ÷ 5', '4', 'longDivision', '3 R 2'],
  ['100 ÷ 8', '7', 'longDivision', '12.5'],
  ['4.75 ÷ 0.25', '6', 'longDivision', '19'],
] as const)('works %s in grade %s with %s', (text, grade, diagramType, expected) => {
  const { steps, answer } = getSolution(text, { grade });
  expect(steps.find(({ diagram }) => diagram)?.diagram?.type).toBe(diagramType);
  expect(answer).toMatchObject({ text: expected, verification: 'verified' });
});

test('leaves a small sum as one step for an older learner', () => {
  expect(getStepTitles('3 + 4', { grade: '8' })).toHaveLength(1);
});

test('regroups across a zero one column at a time', () => {
  expect(getStepTitles('503 − 278', { grade: '2' }).slice(1, 4)).toEqual([
    'Regroup from the hundreds',
    'Regroup from the tens',
    'Subtract the ones',
  ]);
});

test('draws the carries above their columns', () => {
  const { diagram } = getSolution('347 + 285', { grade: '2' }).steps.at(-1) ?? {};
  expect(diagram).toMatchObject({
    rows: [
      ['1', '1', ''],
      ['3', '4', '7'],
      ['2', '8', '5'],
      ['6', '3', '2'],
    ].map((cells) => ({ cells })),
  });
});

test('gives a division with remainder as its exact fraction', () => {
  expect(getAnswerValues('17 ÷ 5', { grade: '4' })).toEqual(['17/5']);
});

test.each([
  ['7 + __ = 15', ['8']],
  ['__ + 4 = 9', ['5']],
  ['12 - __ = 5', ['7']],
  ['__ - 3 = 5', ['8']],
  ['24 = 6 × __', ['4']],
  ['__ ÷ 3 = 5', ['15']],
  ['20 ÷ __ = 5', ['4']],
])('finds the missing number: %s', (text, expected) => {
  expect(getSolution(text, { grade: '3' }).answer).toMatchObject({
    values: expected,
    verification: 'verified',
  });
});

const operands = fc
  .tuple(fc.integer({ min: 1, max: 99_999 }), fc.constantFrom(1, 1, 10, 100))
  .map(([digits, scale]) => digits / scale);
const problems = fc.record({
  first: operands,
  second: operands,
  operator: fc.constantFrom('+', '-', '*', '÷'),
  grade: fc.constantFrom('2', '4', '9'),
});

test('agrees with mathjs', () => {
  fc.assert(
    fc.property(problems, ({ first, second, operator, grade }) => {
      const text = `${first} ${operator} ${second}`;
      const [value] = getAnswerValues(text, { grade });
      expect(evaluate(value)).toBeCloseTo(evaluate(text.replace('÷', '/')), 4);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('draws only diagrams within the bounds of the schema', () => {
  fc.assert(
    fc.property(problems, ({ first, second, operator, grade }) => {
      const diagrams = getSolution(`${first} ${operator} ${second}`, { grade }).steps.flatMap(
        ({ diagram }) => diagram ?? [],
      );
      expect(diagrams.filter((diagram) => !diagramSchema.safeParse(diagram).success)).toEqual([]);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test.each([
  ['Divide 95 by 4, giving the remainder', '23 R 3'],
  ['Use the grid method to multiply 34 by 12', '408'],
])('reads a named method beside an operation in words: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

import fc from 'fast-check';
import { all, create } from 'mathjs';
import { expect, test } from 'vitest';
import { linearEquationSides } from '../../math/arbitrary-expressions';
import { getAnswerValues, getSolution, getStepTitles } from '../solver-helpers';

const exactMath = create(all, { number: 'Fraction' });

function solveWithMathjs(left: string, right: string) {
  const getResidual = (x: number) =>
    exactMath.evaluate(`(${left}) - (${right})`, { x: exactMath.fraction(x) });
  const slope = getResidual(1).sub(getResidual(0));
  if (slope.equals(0)) return getResidual(0).equals(0) ? ['true'] : [];
  return [getResidual(0).neg().div(slope).toFraction()];
}

test.each([
  ['2(x+3)=14', ['4']],
  ['x-(-2/3)=0', ['-2/3']],
  ['x-3.4=(x-2.5)/1.3', ['6.4']],
  ['3/8 = x/40', ['15']],
  ['x + 1 = x + 2', []],
  ['2(x + 1) = 2x + 2', ['true']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test('distribution, subtraction and division are separate steps', () => {
  expect(getStepTitles('2(x+3)=14')).toEqual([
    'Distribute the 2',
    'Multiply each term',
    'Subtract 6 from both sides',
    'Work out both sides',
    'Divide both sides by 2',
    'Work out both sides',
    'Check the answer',
  ]);
});

test('the term subtracted from both sides is highlighted', () => {
  expect(getSolution('2x + 6 = 14').steps[0].boardMarkup).toBe(
    '2x + 6\\highlight{ - 6} = 14\\highlight{ - 6}',
  );
});

test('the answer is checked in the original equation', () => {
  expect(getSolution('2(x+3)=14').answer.checkText).toBe('2(4 + 3) = 14');
});

test('the balance scale shows the units that are taken away', () => {
  expect(getSolution('2x + 6 = 14').steps[0].diagram).toMatchObject({
    left: { variableCount: 2, unitCount: 6, removedUnitCount: 6 },
    right: { variableCount: 0, unitCount: 14, removedUnitCount: 6 },
  });
});

test("narration follows the learner's language", () => {
  expect(getStepTitles('2x + 6 = 14', { language: 'es' })[0]).toBe('Resta 6 en ambos lados');
});

test('random equations get verified steps and the solution that mathjs computes', () => {
  fc.assert(
    fc.property(linearEquationSides, ([left, right]) => {
      const { answer } = getSolution(`${left} = ${right}`);
      const values = answer.values.map((value) =>
        value === 'true' ? value : exactMath.evaluate(value).toFraction(),
      );
      expect(answer.verification).toBe('verified');
      expect(values).toEqual(solveWithMathjs(left, right));
    }),
    { seed: 4, numRuns: 400 },
  );
});

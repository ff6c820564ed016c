import { describe, expect, test } from 'vitest';
import { renderSolution } from '../../../../src/tutor/engine/render-solution';
import { LANGUAGES } from '../../../../src/tutor/learner';
import { MAX_PART_COUNT } from '../../../../src/tutor/solver/structure/solve-parts';
import { getAnswerValues, getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

function createSumList(itemCount: number): string {
  return `Calculate ${Array.from({ length: itemCount }, (_, index) => `${index} + 1`).join('; ')}`;
}

describe('a request with several parts', () => {
  test.each([
    ['Simplify 2x + 3x, 4y - y', '(a) 5x; (b) 3y'],
    ['Solve 2x + 1 = 5; 3x = 9', '(a) x = 2; (b) x = 3'],
    ['Solve each inequality: x + 1 > 3; 2x < 10', '(a) x > 2; (b) x < 5'],
    ['Solve each equation for y: y - x = 0; y/2 = x', '(a) y = x; (b) y = 2x'],
    ['Find the derivatives of f(x) = x^2 and g(x) = 5x', '(a) 2x; (b) 5'],
    ["If f(x) = x^2 + 1, find f(0) and f'(2)", '(a) 1; (b) 4'],
    ['Calculate $2^3$ $3^2 \\quad 5^2$', '(a) 8; (b) 9; (c) 25'],
    ['3 + 4 = 5 + 6 =', '(a) 7; (b) 11'],
    ['Find the LCM of 4 and 6, 8 and 12', '(a) 12; (b) 24'],
    ['Find the mean of each set: 1, 2, 3; 4, 5, 9', '(a) Mean: 2; (b) Mean: 6'],
    ['Expand: (1) 2(x + 1) (2) 3(x + 2)', '(1) 2x + 2; (2) 3x + 6'],
    ['Evaluate: i) 3 + 4 ii) 5 * 6', '(i) 7; (ii) 30'],
    ['Evaluate x^2 + 1 when (1) x = 1 (2) x = 2', '(1) 2; (2) 5'],
    ['解方程：①2x=4；②3x=9', '(1) x = 2; (2) x = 3'],
    ['(a) Solve 2x = 4. (b) Expand 3(x + 1).', '(a) x = 2; (b) 3x + 3'],
    ['Factor (a) x^2 - 9 (b) x^2 - 16', '(a) (x − 3)(x + 3); (b) (x − 4)(x + 4)'],
    ['Solve: (a) x + 1 > 3 (b) x < 7', '(a) x > 2; (b) x < 7'],
    ['Solve x + 1 < 4. Then solve x + 1 > 4.', '(a) x < 3; (b) x > 3'],
    ['Evaluate. $5!-2!$ $(5-2)!$', '(a) 118; (b) 6'],
    ['Find the square of x + 1 and x + 2', '(a) x² + 2x + 1; (b) x² + 4x + 4'],
    ['Molar mass of H2O and CO2', '(a) M ≈ 18.02 g/mol; (b) M ≈ 44.01 g/mol'],
    ['Find 10% of 50 and 20% of 80', '(a) 5; (b) 16'],
    ['Find the reciprocal and the opposite of 2/3', '(a) 3/2; (b) −2/3'],
    ['If x = 2 and y = 1, find the value of (i) x + y (ii) x - y', '(i) 3; (ii) 1'],
    ['Find the vertex and the discriminant of y = x^2 - 4x + 3', '(a) (2, −1); (b) 4'],
    ['Simplify √8, √(4b^2) (b > 0)', '(a) 2√2; (b) 2b'],
    ['What is 3 + 4? What is 5 * 6?', '(a) 7; (b) 30'],
    ["Let f(x) = x^2 - 4. Find f(2). Then find f'(3).", '(a) 0; (b) 6'],
    ['Evaluate √2 and √3. Round to 2 decimal places.', '(a) 1.41; (b) 1.73'],
  ])('"%s" is answered part by part', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test('names each part before its steps', () => {
    const titles = getStepTitles('Calculate 3 + 4; 5 * 6');
    expect(titles.filter((title) => title.startsWith('Part'))).toEqual(['Part (a)', 'Part (b)']);
  });

  test.each(LANGUAGES)('renders in %s', (language) => {
    const solution = getSolution("If f(x) = x^2, find f(1) and f'(2)", { language });
    expect(renderSolution(solution, language).answer.svg).not.toBeNull();
  });

  test('is solved with the maximum number of parts', () => {
    expect(getAnswerValues(createSumList(MAX_PART_COUNT))).toHaveLength(MAX_PART_COUNT);
  });

  test.each([
    ['too many parts', createSumList(MAX_PART_COUNT + 1)],
    ['a part without an answer', 'Simplify 2x + x, 1/0'],
    ['a part that needs an earlier answer', 'Solve 2x = 4. Find x + x.'],
    ['a labelled part that needs an earlier answer', '(a) Solve 2x = 4 (b) Find x + x'],
    ['a question about a new function', 'Let f(x) = 2x + 1. Find the inverse. Find the slope.'],
  ])('is refused with %s', (_name, text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

describe('a list that is one request', () => {
  test.each([
    ['a system of equations', 'Solve x^5 + y = 3, x^3 - y^7 = 2'],
    ['a system of inequalities', 'Solve x^5 + x > 3, x^3 + x < 9'],
    ['a data set', 'Find the mean of x + x, 2x + x'],
    ['the unknowns of one equation', 'If sqrt(a + 3) + sqrt(b) = 0, find the value of a and b'],
    ['a composition', 'Differentiate the composite function: f(x) = x^2, g(x) = x + 1'],
    ['plain numbers', 'Calculate 3 and 4'],
    ['fractions without an instruction', '2/4, 3/6'],
    ['the choices for an answer', 'The value of 3 + 4 is (1) 5 + 1 (2) 6 + 1'],
  ])('is not split: %s', (_name, text) => {
    const result = getSolveResult(text);
    expect(result.status === 'solved' ? result.solution.answer.text : '').not.toMatch(/^\([a1]\)/);
  });

  test('numbered equations in two unknowns are a system', () => {
    expect(getAnswerValues('Solve (1) x + y = 3 (2) x - y = 1')).toEqual(['2', '1']);
  });

  test('factors in brackets are not labels', () => {
    expect(getAnswerValues('Evaluate 3 (1) + 4 (2) - 1')).toEqual(['10']);
  });
});

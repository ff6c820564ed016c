import { describe, expect, test } from 'vitest';
import { restateRequest } from '../../../../src/tutor/solver/wording/restate-request';
import { getAnswerValues, getSolveResult } from '../solver-helpers';

describe('restateRequest', () => {
  test.each([
    ['Reduce 6/8. 6/8 = _', 'Reduce 6/8.'],
    ['Resolve into factors: x^2 - 4', 'factor: x^2 - 4'],
    ['Solve each of the following radical equations: √x = 3', 'Solve the equations: √x = 3'],
    [
      'Solve. Round each of your answers to 2 places. 3x = 1',
      'Solve. round to 2 decimal places. 3x = 1',
    ],
  ])('turns "%s" into "%s"', (text, expected) => {
    expect(restateRequest(text)).toBe(expected);
  });

  test.each([
    'A tap drips 5 mL every second. 4 jars hold 2 L each.',
    'Find the equation of the exponential function through (0, 2) and (1, 6)',
    'Let us see which is wrong. 2 + 2 = 5',
    'What is the friction on the integrals?',
    "Use Simpson's rule to find ∫_(0)^(1) x^2 dx",
    'Use the definition of the derivative to find d/dx x^2',
  ])('keeps "%s"', (text) => {
    expect(restateRequest(text)).toBe(text);
  });
});

describe('solving a restated request', () => {
  test.each([
    [
      'For problems 3-9, perform the divisions. Use a calculator to check each result. 91 ÷ 7',
      ['13'],
    ],
    ['Perform the multiplications and combine any like terms. 2(x + 3) + x', ['3*x + 6']],
    ['Find the value of the unknown that makes the equation true: x + 9 = 2', ['-7']],
    ['Solve (assume all denominators are non-zero): 6/x = 2', ['3']],
    ['Solve. Be prepared to explain or show your reasoning. 2x = 6', ['3']],
    ['Write 1/3 as a percent. Round to the nearest percent.', ['33']],
    ['If a = 5, c = 2, y = 3, find the value of 4acy', ['120']],
    ['(4 points) (x^2 - 9)/(x + 3) =', ['x - 3']],
    ['For exercises #2-6, solve any way you like. 2x = 6', ['3']],
    ['Perform the given percentage calculations. Find 20% of 10.', ['2']],
    ['Let us see how well you remember the work. 6 × 7', ['42']],
    ['Find the derivitive of x^2', ['2*x']],
    ['Calculate the following in the easiest way. 6 × 7', ['42']],
    ['Simlpify 2x + x', ['3*x']],
    ['Add. Leave your answer in lowest terms. 1/6 + 1/3', ['1/2']],
    ['Use the power rule for exponents to simplify (a^2)^3', ['a^6']],
    ['Solve a given equation for x or for t. 2^t = 8', ['3']],
    ['Simplify. x is assumed to be positive. √(x^2)', ['x']],
    ['How much is each of the following? 6 × 7', ['42']],
  ])('answers "%s"', (text, expected) => {
    expect(getAnswerValues(text)).toEqual(expected);
  });

  test.each([
    ['5/16', '0.3125'],
    ['5/7', '0.71'],
  ])('rounds %s only when its decimal does not terminate', (fraction, expected) => {
    const text = `Write as a decimal. If the decimal is nonterminating, round to 2 places. ${fraction}`;
    expect(getAnswerValues(text)).toEqual([expected]);
  });

  test.each([
    ['9x^2 = 4', ['-2/3', '2/3']],
    ['x^2 = 2', ['-1.41', '1.41']],
  ])('rounds the roots of %s only when they are irrational', (equation, expected) => {
    const text = `Solve. Round to hundredths any answers that are irrational. ${equation}`;
    expect(getAnswerValues(text)).toEqual(expected);
  });

  test('leaves a request with an unknown task to the model', () => {
    const text = 'Solve each equation and write a story for it. 2x = 6';
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

import { describe, expect, it } from 'vitest';
import {
  evaluateLogarithm,
  expandLogarithm,
  joinLogarithms,
  moveCoefficientUp,
  undoLogarithm,
} from '../../../../src/tutor/solver/logarithms/rules';
import { applyRuleOnce, getSolution, getSolveResult } from '../solver-helpers';

describe('logarithms', () => {
  it.each([
    ['evaluateLogarithm', 'log_8(1/4)', '−2/3', evaluateLogarithm],
    ['evaluateLogarithm', 'log_2(6)', undefined, evaluateLogarithm],
    ['undoLogarithm', 'e^(ln(7))', '7', undoLogarithm],
    ['expandLogarithm', 'ln(x/y)', 'ln(x) − ln(y)', expandLogarithm],
    ['expandLogarithm', 'ln(x+y)', undefined, expandLogarithm],
    ['moveCoefficientUp', '3ln(x)', 'ln(x³)', moveCoefficientUp],
    ['joinLogarithms', 'ln(x) - ln(y)', 'ln(x/y)', joinLogarithms],
    ['joinLogarithms', 'ln(x) + log(y)', undefined, joinLogarithms],
  ])('%s rewrites %s as %s', (_name, text, expected, rule) => {
    expect(applyRuleOnce(rule, text).at(-1)).toBe(expected);
  });

  it.each([
    ['What is log base 2 of 32?', '5'],
    ['log(100)', '2'],
    ['log_9(√3)', '1/4'],
    ['log(2) + log(5)', '1'],
    ['Expand ln(e x^3/√y)', '1 + 3 ln(x) − (1/2) ln(y)'],
    ['Condense 2ln(x) - 3ln(y) + ln(z)', 'ln(x²z/y³)'],
    ['Evaluate log_3(20). Round to three decimal places.', '2.727'],
    ['log_3(20)', 'ln(20)/ln(3) ≈ 2.7268'],
    ['Write in logarithmic form: 2^5 = 32', 'log_2(32) = 5'],
  ])('works out: %s', (text, expected) => {
    expect(getSolution(text).answer).toMatchObject({ text: expected, verification: 'verified' });
  });

  it.each(['log(-2)', 'ln(0)', 'log_1(5)'])('reports %s as undefined', (text) => {
    expect(getSolveResult(text)).toEqual({ status: 'invalid', reason: 'undefined_value' });
  });

  it.each(['Condense ln(x) + log(y)'])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

describe('constants and bases of logarithms', () => {
  it.each([
    ['Condense 2 + log_3(x)', 'log_3(9x)'],
    ['Write log_3(7) in terms of common logarithms', 'log(7)/log(3) ≈ 1.7712'],
    ['Write log(7) as a quotient of natural logs', 'ln(7)/ln(10) ≈ 0.8451'],
    ['Evaluate log_2(5) * log_5(8)', '3'],
    ['Evaluate 10^(2 + log(3))', '300'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('logarithms of numbers', () => {
  it.each([
    ['Condense log_2(40) - log_4(25)', 'log_2(8) = 3'],
    ['Express log 18 in terms of log 2 and log 3', 'log(2) + 2 log(3)'],
    ['Given log 2 = 0.301, find log 25', '1.398'],
    ['Expand or condense: ln(x^2/y)', '2 ln(x) − ln(y)'],
    ['Use logarithms to calculate 48.2 × 3.7', '≈ 178.3'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

import { describe, expect, test } from 'vitest';
import { addNumbers, removeZeroTerm } from '../../../../src/tutor/solver/arithmetic/addition';
import { divideNumbers } from '../../../../src/tutor/solver/arithmetic/division';
import {
  convertMixedNumber,
  divideWholeFraction,
  reduceFraction,
} from '../../../../src/tutor/solver/arithmetic/fractions';
import { multiplyNumbers } from '../../../../src/tutor/solver/arithmetic/multiplication';
import {
  evaluateAbsoluteValue,
  evaluatePower,
  evaluateRoot,
} from '../../../../src/tutor/solver/arithmetic/powers';
import {
  addNegative,
  moveFractionSign,
  removeDoubleNegation,
  removeSignOfZero,
} from '../../../../src/tutor/solver/arithmetic/signs';
import { applyRuleOnce } from '../solver-helpers';

describe.each([
  {
    rule: removeDoubleNegation,
    cases: [
      ['5 - (-3)', ['5 + 3']],
      ['-(-x)', ['x']],
      ['5 - 3', []],
    ],
  },
  {
    rule: addNegative,
    cases: [
      ['5 + (-3)', ['5 − 3']],
      ['(-3) + 5', []],
    ],
  },
  {
    rule: removeSignOfZero,
    cases: [
      ['-0', ['0']],
      ['5 - 0', []],
    ],
  },
  {
    rule: moveFractionSign,
    cases: [
      ['3/(-4)', ['−3/4']],
      ['(-3)/(-4)', ['3/4']],
      ['3/4', []],
    ],
  },
  {
    rule: removeZeroTerm,
    cases: [
      ['0 - 2/3', ['−2/3']],
      ['x + 0', ['x']],
      ['5 + 0', []],
    ],
  },
  {
    rule: addNumbers,
    cases: [
      ['3 + 4 + 5', ['7 + 5']],
      ['2 - 9', ['−7']],
      ['0.1 + 0.2', ['0.3']],
      ['1/5 + 2/5', ['(1 + 2)/5', '3/5']],
      ['1/2 - 1/4', ['(1 × 2)/(2 × 2) − 1/4', '2/4 − 1/4', '(2 − 1)/4', '1/4']],
      ['1/3 + 0.3', ['1/3 + 3/10']],
    ],
  },
  {
    rule: multiplyNumbers,
    cases: [
      ['2 × 3 × 4', ['6 × 4']],
      ['-3(-4)', ['12']],
      ['5 + 2(-3)', ['5 + (−6)']],
      ['2/3 × 4/5', ['(2 × 4)/(3 × 5)', '8/15']],
      ['0 × 2/3', ['0']],
    ],
  },
  {
    rule: divideNumbers,
    cases: [
      ['12 ÷ 4', ['3']],
      ['7 ÷ 3', ['7/3']],
      ['1.5 ÷ 0.5', ['15 ÷ 5']],
      ['2/3 ÷ 4/9', ['2/3 × 9/4']],
      ['6/8', []],
    ],
  },
  {
    rule: divideWholeFraction,
    cases: [
      ['12/4 + 5', ['3 + 5']],
      ['4/4 + 1/4', []],
    ],
  },
  {
    rule: reduceFraction,
    cases: [
      ['6/8', ['(6 ÷ 2)/(8 ÷ 2)', '3/4']],
      ['3/4', []],
    ],
  },
  {
    rule: convertMixedNumber,
    cases: [
      ['2 1/3 + 1', ['(2 × 3 + 1)/3 + 1', '7/3 + 1']],
      ['2 1/3', []],
    ],
  },
  {
    rule: evaluatePower,
    cases: [
      ['2^3', ['2 × 2 × 2', '8']],
      ['7^0', ['1']],
      ['2^(-3)', ['1/2³']],
      ['8^(2/3)', ['(∛8)²']],
      ['2^(1/2)', []],
    ],
  },
  {
    rule: evaluateRoot,
    cases: [
      ['√49', ['7']],
      ['∛(-8)', ['−2']],
      ['√(4/9)', ['2/3']],
      ['√2', []],
    ],
  },
  {
    rule: evaluateAbsoluteValue,
    cases: [
      ['|-7|', ['7']],
      ['|x|', []],
    ],
  },
])('$rule.name', ({ rule, cases }) => {
  test.each(cases)('%s', (text, expectedLines) => {
    expect(applyRuleOnce(rule, text)).toEqual(expectedLines);
  });
});

import { describe, expect, test } from 'vitest';
import {
  combineLikeTerms,
  distributeMinus,
  distributeNumber,
  removeParentheses,
  simplifyCoefficient,
} from '../../../../src/tutor/solver/linear/term-rules';
import { applyRuleOnce } from '../solver-helpers';

describe.each([
  {
    rule: simplifyCoefficient,
    cases: [
      ['2(3x)', ['6x']],
      ['6x/2', ['3x']],
      ['1x', ['x']],
      ['0x', ['0']],
      ['2x/3', []],
      ['2x', []],
    ],
  },
  {
    rule: distributeNumber,
    cases: [
      ['2(x - 3)', ['2 · x − 2 · 3', '2x − 6']],
      ['5 - 2(x - 3)', ['5 − 2 · x − 2 · (−3)', '5 − 2x + 6']],
      ['x(x - 3)', []],
    ],
  },
  {
    rule: distributeMinus,
    cases: [
      ['5 - (x - 3)', ['5 − x + 3']],
      ['5 - x', []],
    ],
  },
  {
    rule: removeParentheses,
    cases: [
      ['5 + (x - 3)', ['5 + x − 3']],
      ['2(x - 3)', []],
    ],
  },
  {
    rule: combineLikeTerms,
    cases: [
      ['3x + 1 - x', ['2x + 1']],
      ['x + 1 - x', ['1']],
      ['xy + yx', ['2xy']],
      ['x + x^2', []],
    ],
  },
])('$rule.name', ({ rule, cases }) => {
  test.each(cases)('%s', (text, expectedLines) => {
    expect(applyRuleOnce(rule, text)).toEqual(expectedLines);
  });
});

import { describe, expect, it } from 'vitest';
import { getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

const LEARNER = { grade: '11' } as const;

describe('functions that fixed samples misjudge', () => {
  it.each(['x^0', '0x + 3', '1^x', '0/x'])('gives no range for the constant %s', (rule) => {
    expect(getSolveResult(`Find the range of f(x) = ${rule}`, LEARNER).status).toBe('unsupported');
  });

  it.each(['(x + 500)^2', 'x^2 + 600x', '2^((x + 5)^2)'])(
    'gives no inverse for %s, which has a distant turning point',
    (rule) => {
      const text = `Find the inverse of f(x) = ${rule}`;
      expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
    },
  );

  it('finds the inverse when the restriction ends at the turning point', () => {
    const { answer } = getSolution('Find the inverse of f(x) = (x + 500)^2, x ≥ -500', LEARNER);
    expect(answer.text).toBe('f⁻¹(x) = √x − 500, x ≥ 0');
  });

  it('does not take rounded outputs near an asymptote as equal', () => {
    expect(getSolution('Is f(x) = 1 + 100^x one-to-one?', LEARNER).answer.text).toBe('Yes');
  });

  it.each(['|x - 20| + x', '(x^2(x - 12))/(x - 12)'])(
    'finds that a distant breakpoint makes %s neither even nor odd',
    (rule) => {
      const { answer } = getSolution(`Is f(x) = ${rule} even, odd or neither?`, LEARNER);
      expect(answer.text).toBe('Neither even nor odd');
    },
  );

  it.each(['x = 10^y', 'x = e^(2y)'])('finds no two outputs for one input in %s', (equation) => {
    const text = `Does ${equation} define y as a function of x?`;
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });

  it('blames the domain when cancelling hides an excluded input', () => {
    const text = 'Is f(x) = (x^2(x - 3))/(x - 3) even, odd or neither?';
    expect(getStepTitles(text, LEARNER).at(-1)).toBe('Check the domain');
  });
});

describe('parity by symbolic comparison', () => {
  it.each([
    ['Is f(x) = |x - 1| + |x + 1| even, odd or neither?', 'Even'],
    ['Is f(x) = ∛(x^3 - x) even, odd or neither?', 'Odd'],
    ['Is f(x) = ln((1 - x)/(1 + x)) even, odd or neither?', 'Odd'],
    ['Is f(x) = x/(e^x - 1) + x/2 even, odd or neither?', 'Even'],
    ['Is f(x) = sin(x^3 + x) even, odd or neither?', 'Odd'],
    ['Is f(x) = (x + 1)^6 + (x - 1)^6 even, odd or neither?', 'Even'],
    ['Is f(x) = (x^3 - x)/(x^2 + 1) even, odd or neither?', 'Odd'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each([
    'Is f(x) = x^2 + x/10^15 even, odd or neither?',
    'Is f(x) = x^2 + e^(x - 100) even, odd or neither?',
  ])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

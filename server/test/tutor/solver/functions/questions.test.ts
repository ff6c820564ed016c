import { describe, expect, it } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

const LEARNER = { grade: '11' } as const;

describe('domain and range', () => {
  it.each([
    ['Domain of f(x) = x^2 + 1', '(−∞, ∞) (All real numbers)'],
    ['Domain of y = 7/(x - 4)', '(−∞, 4) ∪ (4, ∞) (x ≠ 4)'],
    ['Domain of f(x) = √(2x - 1)/(x^2 - 9)', '[1/2, 3) ∪ (3, ∞)'],
    ['Domain of f(x) = 2/√(x - 7)', '(7, ∞)'],
    ['Domain of f(x) = ln(4 - x^2)', '(−2, 2)'],
    ['Domain of f(x) = arcsin(2x - 1)', '[0, 1]'],
    ['Domain of f(x) = x if x < 1; 2x if x ≥ 2', '(−∞, 1) ∪ [2, ∞)'],
    ['f(x) = x^2, g(x) = √(x - 3). Find (f∘g)(x) and its domain', 'x − 3; Domain: [3, ∞)'],
    ['Range of f(x) = 3 - √(x + 2)', '(−∞, 3]'],
    ['Range of f(x) = (2x + 1)/(x - 3)', '(−∞, 2) ∪ (2, ∞) (y ≠ 2)'],
    ['Range of f(x) = (1/2)^x + 1', '(1, ∞)'],
    ['Range of f(x) = 1/(x^2 + 1)', '(0, 1]'],
    ['Range of f(x) = 3sin(2x) + 1', '[−2, 4]'],
    ['Range of f(x) = x^3 - x', '(−∞, ∞) (All real numbers)'],
  ])('finds: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each([
    ['es', 'Halla el dominio de f(x) = √(x - 1)', 'x >= 1'],
    ['zh', '求函数f(x)=1/(x-1)的定义域', 'x != 1'],
    ['hi', 'f(x) = 2x + 1 का प्रतिलोम ज्ञात कीजिए', '(x - 1)/2'],
  ] as const)('reads the request in %s', (language, text, expected) => {
    expect(getAnswerValues(text, { language }).join('; ')).toBe(expected);
  });

  it.each(['Domain of f(x) = tan(x)', 'Range of f(x) = x + 1/x'])(
    'leaves %s unsupported',
    (text) => {
      expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
    },
  );
});

describe('inverse functions', () => {
  it.each([
    ['Find the inverse of f(x) = 4x - 9', 'f⁻¹(x) = (x + 9)/4'],
    ['Find the inverse of f(x) = (x + 1)/(x + 5)', 'f⁻¹(x) = (1 − 5x)/(x − 1)'],
    ['Find the inverse of f(x) = √(x - 1) + 2', 'f⁻¹(x) = (x − 2)² + 1, x ≥ 2'],
    ['Find the inverse of f(x) = (x - 7)^2, x ≤ 7', 'f⁻¹(x) = −√x + 7, x ≥ 0'],
    ['Find the inverse of f(x) = x^2 - 4x + 1, [2, ∞)', 'f⁻¹(x) = √(x + 3) + 2, x ≥ −3'],
    ['f(x) = 2x + 1. Find f^-1(7)', '3'],
    ['Are f(x) = 5x + 2 and g(x) = (x - 2)/5 inverses?', 'Yes'],
    ['Are f(x) = 5x + 2 and g(x) = (x + 2)/5 inverses?', 'No'],
  ])('finds: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each([
    'Find the inverse of f(x) = x^2',
    'Find the inverse of f(x) = x^2, -1 ≤ x ≤ 3',
    'f(x) = √x. Find f^-1(-2)',
  ])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

describe('features of a graph', () => {
  it.each([
    ['Is f(x) = x^3 - x even, odd or neither?', 'Odd'],
    ['Is f(x) = x sin(x) even, odd or neither?', 'Even'],
    ['Is f(x) = (x^2 - 2x)/(x - 2) even, odd or neither?', 'Neither even nor odd'],
    [
      'Find the vertical and horizontal asymptotes of f(x) = (2x^2 - 2)/(x^2 - 3x + 2)',
      'Vertical asymptotes: x = 2; Horizontal asymptote: y = 2',
    ],
    ['Find the horizontal asymptote of f(x) = x^2/(x - 1)', 'None'],
    ['Find the slant asymptote of f(x) = x^2/(x - 1)', 'y = x + 1'],
    ['Find the holes of f(x) = (x^2 - 9)/(x - 3)', '(3, 6)'],
    [
      'Find the amplitude, period and phase shift of y = -3sin(2x + π)',
      'Amplitude: 3; Period: π; Phase shift: −π/2',
    ],
    ['Find the period of y = tan(4x)', 'π/4'],
  ])('finds: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['Find the amplitude of y = x sin(x)', 'Find the period of y = sin(x^2)'])(
    'leaves %s unsupported',
    (text) => {
      expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
    },
  );
});

describe('words that do not ask for a domain', () => {
  it.each([
    ['A function f is defined by f(x) = 2x - 7. Find f(1).', '−5'],
    ['Find the range of f(x) = x^2 + 1, x is a real number.', '[1, ∞)'],
    ['Simplify the product f * g: f(x) = x, g(x) = x + 2', 'x² + 2x'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['If f(x) = 2x, find the sum of f(1) and f(2)'])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

import { describe, expect, it } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

const LEARNER = { grade: '11' } as const;

describe('identities', () => {
  it.each([
    ['Simplify (tan(x) + cot(x))/csc(x)', 'sec(x)'],
    ['Simplify sec^2(x) - 1', 'tan²(x)'],
    ['Simplify sin(2x)/sin(x)', '2 cos(x)'],
    ['Simplify csc(π/2 - t)', 'sec(t)'],
    ['Simplify 1 - 2sin^2(3x)', 'cos(6x)'],
    ['Write the product as a sum: 2cos(x)cos(4x)', 'cos(3x) + cos(5x)'],
    ['Write as a product: cos(2t) - cos(6t)', '2 sin(4t) sin(2t)'],
    ['sin(arccos(x))', '√(1 − x²)'],
  ])('rewrites: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['Simplify sin(x) + cos(x)'])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

describe('inverse functions', () => {
  it.each([
    ['arcsec(2)', 'π/3'],
    ['arccot(-1)', '3π/4'],
    ['sin(arccsc(-4))', '−1/4'],
    ['sin(2arcsin(4/5))', '24/25'],
    ['cos(arcsin(4/5) + arctan(5/12))', '16/65'],
  ])('evaluates: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});

describe('related values', () => {
  it.each([
    [
      'If cos θ = -5/13 and θ is in quadrant III, find tan θ and csc θ',
      'tan(θ) = 12/5; csc(θ) = −13/12',
    ],
    ['If tan x = -2 and sin x > 0, find cos x', '−√5/5'],
    ['If cos θ = 7/25 where 3π/2 < θ < 2π, find cos(θ/2)', '−4/5'],
    ['If sin α = 4/5, 0 < α < π/2, and cos β = 5/13, 0 < β < π/2, find sin(α + β)', '56/65'],
    ['If sin t = 0.3, find sin(-t)', '−3/10'],
    ['The terminal side of θ passes through (-8, 6). Find cos θ', '−4/5'],
    ['Find the sine and tangent of 90°', 'sin(90°) = 1; tan(90°) = Undefined'],
  ])('finds: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each([
    ['es', 'Si sen x = 3/5 y x está en el segundo cuadrante, halla cos x', '-4/5'],
    ['zh', '已知 sin α = 3/5，α 是第二象限角，求 cos α', '-4/5'],
    ['hi', 'यदि sin x = 3/5 और x दूसरे चतुर्थांश में है, तो cos x ज्ञात कीजिए', '-4/5'],
  ] as const)('reads a quadrant in %s', (language, text, expected) => {
    expect(getAnswerValues(text, { language }).join('; ')).toBe(expected);
  });

  it.each([
    'If sin x = 3/5 and x is in quadrant III, find cos x',
    'If sin x = 3/5 and x is acute, find the reciprocal of cos x',
    'Find the sine of the reference angle of 210°',
  ])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

describe('angles and polar forms', () => {
  it.each([
    ['Find one positive and one negative angle coterminal with 50°', '410°, −310°'],
    ["Convert to decimal degrees: 12° 30' 36''", '12.51°'],
    ['Convert 40.255° to degrees, minutes and seconds', '40° 15′ 18″'],
    ['Write in polar form: -3 + 3i', '3√2(cos(3π/4) + i sin(3π/4))'],
    ['Write in rectangular form: 4(cos 60° + i sin 60°)', '2 + 2√3 i'],
    ['Convert (2, π/2) to rectangular coordinates', '(0, 2)'],
    ['Convert (0, -5) to polar coordinates', '(5, 3π/2)'],
  ])('converts: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});

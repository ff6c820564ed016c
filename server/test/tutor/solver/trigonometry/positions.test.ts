import { describe, expect, it } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

const LEARNER = { grade: '11' } as const;

describe('quadrants and cofunctions', () => {
  it.each([
    ['In which quadrant does 500° lie?', 'II'],
    ['Find the reference angle and the quadrant of 200°', 'Reference angle: 20°; Quadrant: III'],
    ['Name the quadrant in which θ lies: cos θ < 0, tan θ > 0', 'III'],
    ['Write cos 15° in terms of its cofunction', 'sin(75°)'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['In which quadrant does 270° lie?', 'Name the quadrant in which θ lies: cos θ < 0'])(
    'does not answer: %s',
    (text) => {
      expect(getSolveResult(text, LEARNER).status).not.toBe('solved');
    },
  );
});

describe('polar operations', () => {
  it.each([
    ['Find z^4 when z = 2cis(20°)', '16(cos(80°) + i sin(80°))'],
    ['Find z_1/z_2 in polar form: z_1 = 6cis(50°); z_2 = 2cis(80°)', '3(cos(330°) + i sin(330°))'],
    ['Find the three cube roots of z = 8i', '√3 + i, −√3 + i, −2i'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});

describe('algebra with ratios', () => {
  it.each([
    ['Use the power-reducing formulas to rewrite cos^4(x)', '3/8 + cos(2x)/2 + cos(4x)/8'],
    ['Simplify 2sin(20°)cos(20°)', 'sin(40°)'],
    ['Factor sin^2(x) - 4', '(sin(x) − 2)(sin(x) + 2)'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['Use the power-reducing formulas to rewrite cos^3(x)'])(
    'does not answer: %s',
    (text) => {
      expect(getSolveResult(text, LEARNER).status).not.toBe('solved');
    },
  );
});

it('does not read a polar equation as a complex number', () => {
  const text = 'Convert the equation from polar into rectangular coordinates: r = √5';
  expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
});

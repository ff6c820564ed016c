import { evaluate } from 'mathjs';
import { expect, test } from 'vitest';
import { joinAngles } from '../../../../src/tutor/solver/trigonometry/rewrite-identities';
import * as rules from '../../../../src/tutor/solver/trigonometry/rules';
import { applyRuleOnce, getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['combineAngle', 'sin(π/6 + π/6)', 'sin(π/3)'],
  ['removeFullTurns', 'sin(-30°)', 'sin(330°)'],
  ['useReferenceAngle', 'cos(150°)', '−cos(30°)'],
  ['readUnitCircle', 'cos(π)', '−1'],
  ['readSpecialTriangle', 'tan(30°)', '1/√3'],
  ['splitAngle', 'cos(75°)', 'cos(45°) cos(30°) − sin(45°) sin(30°)'],
  ['halveAngle', 'sin(22.5°)', '√((1 − cos(45°))/2)'],
  ['evaluateComposition', 'sin(arccos(3/5))', '4/5'],
])('%s turns %s into %s', (ruleName, text, expected) => {
  expect(applyRuleOnce(rules[ruleName], text)).toEqual([expected]);
});

test('joinAngles writes an expanded difference as one sine', () => {
  const lines = applyRuleOnce(joinAngles, 'sin(70°) cos(25°) - cos(70°) sin(25°)');
  expect(lines).toEqual(['sin(70° − 25°)', 'sin(45°)']);
});

test.each([
  ['sin 30°', '1/2'],
  ['Find the exact value of sec(11π/3)', '2'],
  ['sin^2(30°) + cos^2(30°)', '1'],
  ['arcsin(sin(5π/6))', 'π/6'],
  ['arcsin(1/2) in degrees', '30°'],
  ['sin 40°', '0.6428'],
  ['sin 2 radians', '0.9093'],
  ['cos 20°. Round to the nearest hundredth.', '0.94'],
  ['tan 90°', 'Undefined'],
  ['Convert 150° to radians', '5π/6 rad'],
  ['Convert 3π/4 to degrees', '135°'],
  ['Find the reference angle of 200°', '20°'],
  ['Find the angle between 0° and 360° that is coterminal with -40°', '320°'],
])('%s gives %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ text: expected, verification: 'verified' });
});

test('a whole number without a unit is read and shown as degrees', () => {
  const { problemMarkup, steps } = getSolution('sin 30');
  expect(problemMarkup).toContain(String.raw`30^\circ`);
  expect(steps[0].title).toBe('Read the angle in degrees');
});

test('an inverse sine outside its domain is invalid', () => {
  expect(getSolveResult('arcsin(2)')).toEqual({ status: 'invalid', reason: 'undefined_value' });
});

test('an exact value that the rules lack is unsupported', () => {
  expect(getSolveResult('Find the exact value of sin 18°').status).toBe('unsupported');
});

test.each(['sin', 'cos', 'tan', 'sec', 'csc', 'cot'])(
  '%s agrees with mathjs at every multiple of 15° between the axes',
  (name) => {
    const angles = Array.from({ length: 24 }, (_item, index) => 15 * index).filter(
      (angle) => angle % 90 !== 0,
    );
    for (const angle of angles) {
      const [value] = getAnswerValues(`exact value of ${name} ${angle}°`);
      expect(evaluate(value)).toBeCloseTo(evaluate(`${name}(${angle} deg)`), 10);
    }
  },
);

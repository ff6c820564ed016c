import { describe, expect, it } from 'vitest';
import { parseLine } from '../../../src/tutor/math/parse';
import { verifyStep } from '../../../src/tutor/verifier/verify-step';

function readLine(text) {
  if (text === 'no solution') return { kind: 'truth', value: false };
  if (text === 'all real numbers') return { kind: 'truth', value: true };
  return parseLine(text);
}

/** Each line of `table` is "previous → current : expected verification". */
function testSteps(relation, table) {
  const rows = table
    .trim()
    .split('\n')
    .map((row) => row.trim().split(/ +[→:] +/));
  it.each(rows)('%s → %s is %s', (previous, current, expected) => {
    expect(verifyStep(readLine(previous), readLine(current), relation)).toBe(expected);
  });
}

describe('closed expressions', () => {
  testSteps(
    'equivalent',
    `
    0.1 + 0.2 → 0.3 : verified
    0.1 + 0.2 → 0.30001 : refuted
    2^100 → 1267650600228229401496703205376 : verified
    2^100 → 1267650600228229401496703205377 : refuted
    3 1/2 + 25% → 15/4 : verified
    sqrt(72) → 6sqrt(2) : verified
    sqrt(72) → 6sqrt(3) : refuted
    sqrt(2) → 1.41421356 : refuted
    sqrt(2) * 10^-30 → 2 * 10^-30 / sqrt(2) : verified
    sqrt(2) * 10^-30 → sqrt(3) * 10^-30 : refuted
    pi * 10^40 → pi * 10^20 * 10^20 : verified
    10^20 + sqrt(2) - 10^20 → 5 : unchecked
    sin(pi) → 0 : verified
    sin(30°) → 1/2 : verified
    (-8)^(1/3) + log(100) → 0 : verified
    6/3 → 6/0 : refuted
    5/0 → 5 : unchecked
    tan(pi/2) → 1 : unchecked
    9^9^9 → 9^9^8 : unchecked
    (2 + 3i)(1 - i) → 5 + i : verified
    (2 + 3i)(1 - i) → 5 - i : refuted
    sqrt(-16) → 4i : verified
    sqrt(-4) * sqrt(-9) → 6 : refuted
    i^2 + 1 → 0 : verified`,
  );
});

describe('expressions with variables', () => {
  testSteps(
    'equivalent',
    `
    (x + 1)^2 → x^2 + 2x + 1 : verified
    (x + 1)^2 → x^2 + 1 : refuted
    (x^2 - 1)/(x - 1) → x + 1 : verified
    ab + 2a + 5b + 10 → (a + 5)(b + 2) : verified
    a - b → b - a : refuted
    x - x → 0 : verified
    x + 10^-20 → x + 2 * 10^-20 : refuted
    sqrt(x^2) → x : unchecked
    sqrt(x^2) → |x| : verified
    sqrt(x^3) → x sqrt(x) : verified
    |x| → x : refuted
    |x - 100| → 100 - x : refuted
    sqrt(4x - 400) → 2sqrt(x - 100) : verified
    ln(xy) → ln(x) + ln(y) : verified
    ln(x + y) → ln(x) + ln(y) : refuted
    sin(2x) → 2sin(x)cos(x) : verified
    (n + 1)!/n! → n + 1 : verified
    x^4 + x^2 → u^2 + u : unchecked
    x^2 + 1 → (x + i)(x - i) : verified`,
  );
});

describe('calculus', () => {
  testSteps(
    'equivalent',
    `
    d/dx(x^2 sin(x)) → 2x sin(x) + x^2 cos(x) : verified
    d/dx(x^2 sin(x)) → 2x cos(x) : refuted
    d/dx(d/dx(d/dx(1/x))) → -6/x^4 : verified
    d/dx(arcsin(20x)) → 20/sqrt(1 - 400x^2) : verified
    d/dx(d/dx(d/dx(d/dx(d/dx(d/dx(x^x sin(x) ln(x)/(x^2 + 1))))))) → 1 : unchecked
    d/dx(x^x) → x^x (ln(x) + 1) : verified
    d/dx(x^2 + y^2) → 2x + 2y : unchecked
    ∫ 2x dx → x^2 + C : verified
    ∫ 2x dx → x^2 + 7 : verified
    ∫ 2x dx → 2x^2 + C : refuted
    ∫ 5 dx → 5x + C : verified
    ∫ x e^x dx → x e^x - ∫ e^x dx : verified
    ∫ 1/x dx → ln(|x|) + C : verified
    ∫ 2x cos(x^2) dx → ∫ cos(u) du : unchecked
    (x + 1)^2 + C → x^2 + 2x + C : verified
    ∫_0^2 (3x^2 + 1) dx → 10 : verified
    ∫_0^2 (3x^2 + 1) dx → 10.001 : refuted
    ∫_0^1 1/sqrt(x) dx → 2 : verified
    ∫_0^∞ e^(-x) dx → 1 : verified
    ∫_0^1 x^90 dx → 1/91 : verified
    ∫_0^π |cos(x)| dx → 2 : verified
    ∫_0^π |cos(x)| dx → 0 : refuted
    ∫_0^x 2x dx → x^2 : verified
    d/dx(∫_1^(x^2) sin(t) dt) → 2x sin(x^2) : verified
    d/dx(∫_1^(x^2) sin(t) dt) → sin(x^2) : refuted
    lim_(x->∞) x^3 e^(-x^2) → 0 : verified
    ∫_(-1)^2 1/x^2 dx → -3/2 : unchecked
    lim_(x->3) (x^2 - 9)/(x - 3) → 6 : verified
    lim_(x->3) (x^2 - 9)/(x - 3) → 5 : refuted
    lim_(x->0) (1 - cos(x))/x^2 → 1/2 : verified
    lim_(x->0) (x - sin(x))/x^3 → 1/6 : verified
    lim_(x->0) x ln(x) → 0 : verified
    lim_(x->∞) (1 + 1/x)^x → e : verified
    lim_(x->∞) (3x^2 + 1)/(x^2 + 1000000) → 3 : verified
    lim_(x->∞) x^2/e^x → 0 : verified
    lim_(x->0) 1/x^2 → ∞ : verified
    lim_(x->0) 1/x → ∞ : unchecked
    lim_(x->0) sin(1/x) → 0 : unchecked`,
  );
});

describe('equations in one variable', () => {
  testSteps(
    'equivalent',
    `
    2(x + 3) = 14 → 2x + 6 = 14 : verified
    2(x + 3) = 14 → 2x + 3 = 14 : refuted
    2x = 8 → x = 5 : refuted
    x - (-2/3) = 0 → x = -2/3 : verified
    x = 2^100 → x = 1267650600228229401496703205377 : refuted
    2x = 6 * 10^23 → x = 6 * 10^23 : refuted
    2x = 6 * 10^-34 → x = 3 * 10^-34 : verified
    2x = 6 * 10^-34 → x = 4 * 10^-34 : refuted
    2x + 3 = 2x + 5 → 3 = 5 : verified
    2x + 3 = 2x + 5 → no solution : verified
    2x + 3 = 2x + 3 → 3 = 3 : verified
    0.1x + 0.2x = 0.3x + 1 → no solution : verified
    2x = 8 → no solution : refuted
    2(x + 1) = 2x + 2 → all real numbers : verified
    x^2 - 5x + 6 = 0 → x = 2 or x = 3 : verified
    x^2 - 5x + 6 = 0 → x = 2 : refuted
    (x - 2)(x - 3) = 0 → x - 2 = 0 or x + 3 = 0 : refuted
    x^2 - 0.2x + 0.01 = 0 → x = 0.1 : verified
    x^3 - 3x^2 + 3x - 1 = 0 → x = 1 : verified
    x^2 - 2000001x + 1000001000000 = 0 → x = 1000000 or x = 1000001 : verified
    x^2 - 2000001x + 1000001000000 = 0 → x = 1000000 : refuted
    x^2 = x → x = 1 : refuted
    x^2 - 2x - 1 = 0 → x = 1 + sqrt(2) or x = 1 - sqrt(2) : verified
    3/(x - 1) = 2/(x + 1) → 3(x + 1) = 2(x - 1) : verified
    x/(x - 2) = 2/(x - 2) → x = 2 : unchecked
    x/(x - 2) = 2/(x - 2) → no solution : verified
    sqrt(x + 2) = x → x = 2 : verified
    sqrt(x + 2) = x → x + 2 = x^2 : refuted
    sqrt(x - 5) = 0 → x = 5 : verified
    sqrt(x) = 5000 → x = 25000000 : verified
    ln(x - 5) = -10 → x = 5 + e^(-10) : verified
    ln(x - 5) = -10 → no solution : refuted
    log(x^2) = 2 → 2log(x) = 2 : refuted
    (e^x - 2)^2 = 0 → no solution : refuted
    2^(x + 1) = 32 → x + 1 = 5 : verified
    e^x = 0 → no solution : verified
    |x - 100| = 3 → x = 97 or x = 103 : verified
    |x - 100| = 3 → 100 - x = 3 : refuted
    sin(x) = 1/2 → x = pi/6 : unchecked
    sin(x°) = 1/2 → x = 30 : unchecked
    2x = 2000000000000000002 → x = 1000000000000000002 : unchecked
    sin(x) = 1/2 → x = pi/3 : refuted
    x^4 - 5x^2 + 4 = 0 → u^2 - 5u + 4 = 0 : unchecked
    2(4 + 3) = 14 → 14 = 14 : verified
    2(4 + 3) = 14 → 15 = 14 : refuted`,
  );
});

describe('complex roots', () => {
  testSteps(
    'equivalent',
    `
    x^2 + 2x + 5 = 0 → x = -1 + 2i or x = -1 - 2i : verified
    x^2 + 2x + 5 = 0 → x = 1 + 2i or x = 1 - 2i : refuted
    x^2 + 2x + 5 = 0 → x = (-2 + sqrt(-16))/2 or x = (-2 - sqrt(-16))/2 : verified
    x^2 + 2x + 5 = 0 → x = (-2 + sqrt(-15))/2 or x = (-2 - sqrt(-15))/2 : refuted
    (x + 1)^2 = -4 → x + 1 = 2i or x + 1 = -2i : verified
    x^2 + 2x + 5 = 0 → (x + 1)^2 = -5 : refuted
    x^2 + 1 = 0 → no solution : verified
    x = sqrt(-4) → no solution : verified
    x^3 = 8 → x = 2 : verified
    x^4 = 16 → x = 2 or x = -2 or x = 2i or x = -2i : verified`,
  );
});

describe('inequalities', () => {
  testSteps(
    'equivalent',
    `
    -2x > 6 → x < -3 : verified
    -2x > 6 → x > -3 : refuted
    2x ≥ 6 → x > 3 : refuted
    -1 < 2x + 3 ≤ 7 → -2 < x ≤ 2 : verified
    -1 < 2x + 3 ≤ 7 → -2 ≤ x ≤ 2 : refuted
    |x - 1| > 2 → x < -1 or x > 3 : verified
    x > 1 and x > 3 → x > 3 : verified
    x > 3 and x < 1 → no solution : verified
    x^2 < 4 → -2 < x < 2 : verified
    x^2 < 4 → x < 2 : refuted
    (x - 1)^2 > 0 → x ≠ 1 : verified
    1/x < 1 → x > 1 : refuted
    (x - 1)/(x + 2) ≤ 0 → -2 < x ≤ 1 : verified
    2^x > 8 → x > 3 : verified
    sqrt(x) < 2 → x < 4 : unchecked`,
  );
});

describe('formulas and systems', () => {
  testSteps(
    'equivalent',
    `
    2x + 3y = 6 → y = 2 - 2x/3 : verified
    2x + 3y = 6 → y = 2 + 2x/3 : refuted
    2x + 3y = 6 → 2x = 6 : refuted
    x + y = -5 → y = -6 - x : refuted
    V = IR → I = V/R : verified
    V = IR → I = R/V : refuted
    A = pi r^2 → r = sqrt(A/pi) : verified
    A = pi r^2 → r = sqrt(A pi) : refuted
    a^2 + b^2 = c^2 → b = sqrt(c^2 - a^2) : verified
    T = 2pi sqrt(L/g) → L = gT^2/(4pi^2) : verified
    T = 2pi sqrt(L/g) → L = gT^2/(2pi^2) : refuted
    y + 100 = sqrt(x) → y = sqrt(x) - 101 : refuted
    y = sqrt(x) → y^2 = x : verified
    1/f = 1/u + 1/v → f = uv/(u + v) : verified
    2E = 6 * 10^-34 f → E = 4 * 10^-34 f : refuted
    2x - y > 4 → y < 2x - 4 : verified
    2x - y > 4 → y > 2x - 4 : refuted
    ax > b → x > b/a : unchecked
    x + y = 5 and x - y = 1 → x + y = 5 and 2x = 6 : verified
    x + y = 5 and x - y = 1 → x = 3 and y = 2 : verified
    x + y = 5 and x - y = 1 → x = 2 and y = 3 : refuted
    x + y = 5 and x - y = 1 → 2x = 6 : unchecked
    x + y = 5 and x + y = 1 → no solution : verified
    x + y = 5 and x - y = 1 → no solution : refuted
    x + y + z = 6 and 0.1x - y = -1.9 and y + 2z = 8 → x = 1 and y = 2 and z = 3 : verified
    xy = 6 and x + y = 5 → x = 1 and y = 6 : refuted
    xy = 6 and x + y = 5 → x = 2 and y = 3 : unchecked`,
  );
});

describe('implies', () => {
  testSteps(
    'implies',
    `
    sqrt(x + 2) = x → x + 2 = x^2 : verified
    sqrt(x + 2) = x → x + 2 = 2x^2 : refuted
    sqrt(x) = -2 → x = 4 : verified
    sqrt(x) = -2 → x = 5 : unchecked
    x/(x - 2) = 2/(x - 2) → x = 2 : verified
    log(x) + log(x - 3) = 1 → x(x - 3) = 10 : verified
    x + y = 5 and x - y = 1 → 2x = 6 : verified
    x + y = 5 and x - y = 1 → 2x = 4 : refuted`,
  );
});

describe('approximates', () => {
  testSteps(
    'approximates',
    `
    pi → 3.14 : verified
    pi → 3.15 : refuted
    2/3 → 0.66 : refuted
    2.675 → 2.68 : verified
    2.665 → 2.66 : unchecked
    3.46 → 3.50 : refuted
    347 → 350 : verified
    347 → 340 : refuted
    1/3 → 33.3% : verified
    arctan(2) → 63.4° : verified
    602214076 * 10^15 → 6.02 * 10^23 : verified
    1/(3 * 10^19) → 3.34 * 10^-20 : refuted
    2 * pi * 5 → 2 * 3.14 * 5 : verified
    x = sqrt(2) → x ≈ 1.41 : verified
    x = sqrt(2) → x = 1.42 : refuted
    3x = 10 → x ≈ 3.33 : verified
    x^2 = 2 → x ≈ -1.41 or x ≈ 1.41 : verified
    x = sqrt(2) or x = -sqrt(2) → x ≈ -1.41 or x ≈ 1.41 : verified
    x^2 = 2 → x ≈ -1.41 or x ≈ 1.51 : refuted
    x^2 = 2 → x ≈ 1.41 : unchecked`,
  );
});

describe('auxiliary', () => {
  it.each([
    ['7 * 8 = 56', 'verified'],
    ['7 * 8 = 54', 'refuted'],
    ['2/3 < 3/4', 'verified'],
    ['10^30 + 1 < 10^30', 'refuted'],
    ['1 ≠ -1', 'verified'],
    ['sqrt(2) ≈ 1.414', 'verified'],
    ['sqrt(2) ≈ 1.415', 'refuted'],
    ['2 * 3 = 6 and 2 + 3 = 5', 'verified'],
    ['2 * 3 = 6 and 2 + 3 = 6', 'refuted'],
    ['x * x = x^2', 'verified'],
    ['d/dx(x^2) = 2x', 'verified'],
    ['d/dx(x^2) = 3x', 'refuted'],
    ['d/dx(x^2) = 0', 'unchecked'],
    ['u = x^2', 'unchecked'],
    ['u = x^2 and 1 + 1 = 2', 'unchecked'],
    ['3 + 4', 'unchecked'],
  ])('%s is %s', (text, expected) => {
    expect(verifyStep(null, parseLine(text), 'auxiliary')).toBe(expected);
  });
});

it('leaves a line with no previous line unchecked', () => {
  expect(verifyStep(null, parseLine('x = 4'), 'equivalent')).toBe('unchecked');
});

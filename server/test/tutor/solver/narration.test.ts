import { expect, test } from 'vitest';
import { getSolution, getSolveResult, getStepTitles } from './solver-helpers';

function getNarration(text: string) {
  return getSolution(text)
    .steps.map(({ narration }) => narration)
    .join(' ');
}

function getBoardTexts(text: string) {
  return getSolution(text).steps.map(({ boardText }) => boardText);
}

test.each([
  ['Round 9.96 to the nearest tenth', 'We write 0 and carry 1'],
  ['Round 0.004567 to 2 significant figures', 'Figure number 2 is the 5'],
  ['Is 17 even or odd?', 'It is odd.'],
  ['Is 18 even or odd?', 'It is even.'],
  ['opposite of 0', 'The opposite of 0 is still 0.'],
  ['(3 + 2i)/(1 - 2i)', '(2i)² is −4'],
  ['2x^2 - 3x - 7 = 0', 'b² is 9 and 4ac is −56'],
  ['2^x = 3^(x+1)', 'The two sides have the same value'],
  ['∫ (3x+5)/(x^2+x-2) dx', 'A = 1/3, B = 8/3'],
])('%s is narrated with "%s"', (text, expectedPhrase) => {
  expect(getNarration(text)).toContain(expectedPhrase);
});

test.each([
  ['Solve 1/f = 1/u + 1/v for u', 'u(v − f) = fv'],
  ['derivative of (2x+1)/(x-3)', '((2x − 6) − (2x + 1))/(x − 3)²'],
  ['Expand (2x - 3y)^3', '8x³ − 3 · 4x² · 3y + 3 · 2x · 9y² − 27y³'],
  ['integral from 1 to 2 of 3x^2 + 1 dx', '10 − 2'],
])('%s passes through %s', (text, expectedLine) => {
  expect(getBoardTexts(text)).toContain(expectedLine);
});

test('a sum inside an equation has no number line', () => {
  const diagramTypes = getSolution('x + 2 - 6 = 9').steps.map(({ diagram }) => diagram?.type);
  expect(diagramTypes).not.toContain('numberLine');
});

test('a step that only drops a multiplication dot is hidden', () => {
  expect(getStepTitles('4^x = 8')).not.toContain('Tidy up the term');
});

test('a rationalized numerator is cancelled without being distributed first', () => {
  expect(getStepTitles('Rationalize the denominator: 4/(√5 + 1)')).not.toContain(
    'Distribute the 4',
  );
});

test.each(['cbrt((8-12)^(-1/2))', 'cbrt((-4)^(1/2))'])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  ['$5 + $3.50', '$8.50'],
  ['₹7 ÷ 2', '₹3.50'],
  ['$4.99 ÷ 12', '$0.42'],
  ['$2 - $5', '−$3'],
  ['3e + 2 = 11', 'e = 3'],
  ['2i + 3i = 10', 'i = 2'],
])('%s is answered as %s', (text, expectedText) => {
  expect(getSolution(text).answer.text).toBe(expectedText);
});

test.each(['|x + 1| < 0', '|x + 1| ≥ 0'])('%s is decided by its signs', (text) => {
  expect(getStepTitles(text)[0]).toBe('Look at the signs');
});

test.each([
  ['10', 'Read the angle in degrees'],
  ['11', 'Read the angle in radians'],
] as const)('sin(1) in grade %s starts with "%s"', (grade, expectedTitle) => {
  expect(getStepTitles('sin(1)', { grade })[0]).toBe(expectedTitle);
});

test('a power is evaluated in one step from grade 9', () => {
  expect(getStepTitles('3^4', { grade: '9' })).toEqual(['Work out the power']);
});

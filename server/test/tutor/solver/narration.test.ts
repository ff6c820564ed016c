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
  ['2^x = 3^(x+1)', 'The two sides have the same value'],
  ['∫ (3x+5)/(x^2+x-2) dx', 'A = 1/3, B = 8/3'],
])('%s is narrated with "%s"', (text, expectedPhrase) => {
  expect(getNarration(text)).toContain(expectedPhrase);
});

test.each([
  ['Solve 1/f = 1/u + 1/v for u', 'u(v − f) = fv'],
  ['derivative of (2x+1)/(x-3)', '((2x − 6) − (2x + 1))/(x − 3)²'],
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

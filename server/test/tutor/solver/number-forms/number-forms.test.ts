import fc from 'fast-check';
import { evaluate } from 'mathjs';
import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Write 0.375 as a percent', '37.5%'],
  ['Write 4/7 as a percent', '57 1/7% ≈ 57.1%'],
  ['Write 0.375 as a fraction', '3/8'],
  ['Write 2.5 as a mixed number', '2 1/2'],
  ['Write 2 3/4 as an improper fraction', '11/4'],
  ['Convert 45% to a fraction', '9/20'],
  ['33 1/3% as a fraction', '1/3'],
  ['Convert 7% to a decimal', '0.07'],
  ['Write -2 3/8 as a decimal', '−2.375'],
  ['Write 5 94/1000 as a decimal', '5.094'],
  ['Write 5/6 as a decimal', '0.8333…'],
  ['Write 5/17 as a decimal', '≈ 0.2941'],
  ['1/2 + 1/4, write as a decimal', '0.75'],
  ['Write 0.\\overline{3} as a fraction', '1/3'],
  ['0.1666... as a fraction', '1/6'],
  ['Convert to a fraction: 0.4545...', '5/11'],
  ['15% × 80', '12'],
  ['Find a fraction equivalent to 2/5 with denominator 20', '8/20'],
  ['Are 2/3 and 4/6 equivalent?', 'Yes'],
  ['把0.375化成百分数', '37.5%'],
  ['Write 96,000 in scientific notation', '9.6 × 10⁴'],
  ['Write 0.0052 in scientific notation', '5.2 × 10⁻³'],
  ['Write 5.2 × 10^-3 in standard form', '0.0052'],
  ['(3×10^2)(4×10^-5)', '1.2 × 10⁻²'],
  ['(8×10^4)/(2×10^-1)', '4 × 10⁵'],
  ['3×10^4 + 5×10^3', '3.5 × 10⁴'],
])('rewrites: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ text: expected, verification: 'verified' });
});

test('reports a percentage added to a plain number as ambiguous', () => {
  expect(getSolveResult('80 + 15%')).toEqual({ status: 'invalid', reason: 'ambiguous_expression' });
});

test.each(['Write 0.16 repeating as a fraction', '0.1234... as a fraction'])(
  'does not guess at: %s',
  (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  },
);

test('keeps the value in every form', () => {
  const forms = fc.constantFrom(['a decimal', 1], ['a percent', 100]);
  fc.assert(
    fc.property(
      fc.integer({ min: -99, max: 99 }),
      fc.integer({ min: 2, max: 99 }),
      forms,
      (numerator, denominator, [form, scale]) => {
        const [value] = getAnswerValues(`Write ${numerator}/${denominator} as ${form}`);
        expect(evaluate(value)).toBeCloseTo((scale * numerator) / denominator, 9);
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

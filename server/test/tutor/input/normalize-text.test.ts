import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { normalizeText } from '../../../src/tutor/input/normalize-text';
import { LANGUAGES } from '../../../src/tutor/learner';
import { MathError } from '../../../src/tutor/math/math-error';

describe('normalizeText', () => {
  it.each([
    ['x + y = 3\r\n-x + y = 1', 'x + y = 3; -x + y = 1'],
    ['Solve:\n2x + 3\n= 7', 'Solve: 2x + 3 = 7'],
    ['  347\n+ 285\n-----', '347 + 285'],
    ['46\nx 27', '46 × 27'],
    ['3\n1/2', '3; 1/2'],
    ['\ufeff1\u200b2\u00a0+\t3', '12 + 3'],
  ])('normalizes the whitespace of %j', (text, expected) => {
    expect(normalizeText(text, 'en')).toBe(expected);
  });

  it.each([
    ['4. 5', 'en', 'ambiguous_number'],
    ['4. 5 + 3. 2', 'en', 'ambiguous_number'],
    ['1．25×4', 'zh', 'ambiguous_number'],
    ['1,728 ÷ 12', 'es', 'ambiguous_number'],
    ['1.500 + 3', 'es', 'ambiguous_number'],
    ['1,500 + 2,5', 'en', 'ambiguous_number'],
    ['GCF of 120,180 and 240', 'en', 'ambiguous_number'],
    ['media de 2,4 y 6', 'es', 'ambiguous_number'],
    ['\\frac{1}{2', 'en', 'unclosed_bracket'],
    ['\\sqrt'.repeat(400), 'en', 'too_large'],
  ])('rejects case %# with its reason', (text, language, reason) => {
    expect(() => normalizeText(text, language)).toThrow(expect.objectContaining({ reason }));
  });

  it('reads any grouped integer as its digits', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom('en-US', 'en-IN'), (value, locale) => {
        expect(normalizeText(`${value.toLocaleString(locale)} + 1`, 'en')).toBe(`${value} + 1`);
      }),
      { seed: 1 },
    );
  });

  it('returns one line or throws MathError for any mix of fragments', () => {
    const fragment = fc.constantFrom(
      ...String.raw`\frac \sqrt \begin \end \left \ { } [ ( ) ^ _ $ & 1 000 , . x ½ ² ₂ one hundred and point thirds mil y 十 万 分之 点 सौ सवा plus`.split(
        ' ',
      ),
      ' ',
      ' ',
      '\n',
    );
    fc.assert(
      fc.property(
        fc.array(fragment, { maxLength: 30 }),
        fc.constantFrom(...LANGUAGES),
        (fragments, language) => {
          try {
            return !/\n|undefined|NaN/.test(normalizeText(fragments.join(''), language));
          } catch (error) {
            return error instanceof MathError;
          }
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});

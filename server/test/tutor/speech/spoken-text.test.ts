import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../../../src/tutor/learner';
import { convertTexToSpokenText } from '../../../src/tutor/speech/spoken-tex';
import { convertToSpokenText } from '../../../src/tutor/speech/spoken-text';

describe('convertToSpokenText', () => {
  it.each([
    ['en', '2x² − 3/4', '2 x squared minus 3 fourths'],
    ['en', '3 1/2 × (−2)', '3 and 1 half times negative 2'],
    ['en', '2(x + 3)', '2 times open parenthesis x plus 3 close parenthesis'],
    ['en', "We write y' for the slope, not 'a'.", "We write y prime for the slope, not 'a'."],
    ['en', '(−3)²', 'open parenthesis negative 3 close parenthesis squared'],
    ['en', '√9 ≤ |x|', 'the square root of 9 is less than or equal to the absolute value of x'],
    ['en', 'Subtract −3 from x-3.', 'Subtract negative 3 from x minus 3.'],
    ['en', '15% · 30° + 2π', '15 percent times 30 degrees plus 2 pi'],
    ['en', '6.02 × 10²³', '6.02 times 10 to the power of 23'],
    ['en', 'd/dx(sin(x))', 'the derivative with respect to x of sine of x'],
    ['en', '∫_(0)^(2) 3x dx', 'the integral from 0 to 2 of 3 x d x'],
    ['en', '9.8 m/s² and 4 Ω', '9.8 meters per second squared and 4 ohms'],
    ['en', '1 cm² + 5m', '1 square centimeter plus 5 m'],
    ['en', 'Mg(OH)₂', 'M g O H 2'],
    ['en', '7 + □ = 15', '7 plus blank equals 15'],
    ['en', 'Use a rule: a + 1', 'Use a rule: A- plus 1'],
    ['en', 'b²m + 3am² + mxy²', 'b squared m plus 3 A- m squared plus m x y squared'],
    ['en', '3 × 10⁸ m', '3 times 10 to the power of 8 meters'],
    ['en', '(−∞, 6]', 'open parenthesis negative infinity, 6 close bracket'],
    ['en', '[1, 4]', 'open bracket 1, 4 close bracket'],
    ['en', '⟨3, −1⟩', 'the vector 3, negative 1'],
    ['en', '(f ∘ g)(2)', 'f composed with g of 2'],
    ['en', '5! = 120', '5 factorial equals 120'],
    ['es', '3 y −2 dan y = 1/2', '3 y menos 2 dan ye es igual a un medio'],
    ['es', '1.728 km/h', '1 punto 7 2 8 kilómetros por hora'],
    ['zh', '2 3/4 − 15%', '二又四分之三减百分之十五'],
    ['zh', '减去−3.14', '减去负三点一四'],
    ['zh', '105 + 20000 + 100010', '一百零五加二万加十万零一十'],
    ['hi', '3/4 × 2', '3 बटा 4 गुणा 2'],
    ['hi', 'x < y + 3', 'x छोटा है y जमा 3 से'],
  ])('reads in %s: %s', (language, text, expected) => {
    expect(convertToSpokenText(text, language)).toBe(expected);
  });

  it.each([
    ['en', "Let's go step-by-step along the x-axis."],
    ['en', 'The 1st is a 2-digit number and/or a sum (see above).'],
    ['en', 'The answer is 4! Well done.'],
    ['en', 'A name such as 2valueOf cannot start with a digit.'],
    ['es', 'Hazlo sin calculadora y pasa 5 a la derecha.'],
    ['hi', 'धीरे-धीरे 3 घटाएँ'],
  ])('keeps %s prose: %s', (language, text) => {
    expect(convertToSpokenText(text, language)).toBe(text);
  });

  it('reads a long run of prefix operators without overflowing the stack', () => {
    expect(convertToSpokenText(`${'√'.repeat(2000)}9`, 'en')).toMatch(/square root of 9$/);
  });

  it('keeps every number in any mix of fragments', () => {
    const fragment = fc.constantFrom(
      ...'( ) [ ] | ^ _ / √ ∫ sin lim root x a m − < ! % ,'.split(' '),
      ' ',
      ' 77 ',
    );
    fc.assert(
      fc.property(
        fc.array(fragment, { maxLength: 20 }),
        fc.constantFrom(...LANGUAGES),
        (fragments, language) => {
          const text = fragments.join('');
          expect(convertToSpokenText(text, language).split(/77|七十七/)).toHaveLength(
            text.split('77').length,
          );
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('convertTexToSpokenText', () => {
  it.each([
    [String.raw`2x\highlight{ + 6} = \frac{x}{2}`, '2 x plus 6 equals x over 2'],
    [String.raw`2\frac{1}{2}`, '2 and 1 half'],
    [String.raw`\sqrt[3]{8}`, 'the cube root of 8'],
    [String.raw`\lim_{x \to 0^+} x`, 'the limit as x approaches 0 plus of x'],
    [String.raw`5\,\mathrm{km/h}`, '5 kilometers per hour'],
    [String.raw`\begin{bmatrix}1&2\\3&4\end{bmatrix}`, 'the matrix with rows 1, 2; 3, 4'],
    [String.raw`1,\allowbreak\ 2`, '1, 2'],
    [String.raw`R_{1} \leftrightarrow R_{2}`, 'R sub 1 swaps with R sub 2'],
    [String.raw`\vec{v}`, 'vector v'],
    ['x^{2', 'x to the power of { 2'],
    ['', ''],
  ])('reads %s', (tex, expected) => {
    expect(convertTexToSpokenText(tex, 'en')).toBe(expected);
  });
});

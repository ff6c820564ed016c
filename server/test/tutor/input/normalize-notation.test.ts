import { describe, expect, it } from 'vitest';
import { normalizeText } from '../../../src/tutor/input/normalize-text';

describe('normalizeText: characters', () => {
  it.each([
    ['解方程：２（ｘ＋３）＝１４', '解方程:2(x+3)=14'],
    ['हल कीजिए: ३x + ५ = २०', 'हल कीजिए: 3x + 5 = 20'],
    ['503 − 278 – 1', '503 - 278 - 1'],
    ['𝑥 + 1', 'x + 1'],
    ['32℉', '32°F'],
    ['sin 30º', 'sin 30°'],
    ['f′(x)', "f'(x)"],
    ['x=1，y=2。', 'x=1, y=2.'],
  ])('converts %s', (text, expected) => {
    expect(normalizeText(text, 'en')).toBe(expected);
  });
});

describe('normalizeText: operators and blanks', () => {
  it.each([
    ['x <= 3', 'x ≤ 3'],
    ['x != 3', 'x ≠ 3'],
    ['5!=', '5! ='],
    ['2**3 · 4', '2^3 * 4'],
    ['CuSO₄·5H₂O', 'CuSO4·5H2O'],
    ['H₂ + O₂ → H₂O', 'H2 + O2 -> H2O'],
    ['7 + __ = 15', '7 + _ = 15'],
    ['7 + □ = 15', '7 + _ = 15'],
    ['7+（ ）=15', '7+_=15'],
  ])('converts %s', (text, expected) => {
    expect(normalizeText(text, 'en')).toBe(expected);
  });

  it.each(['x<-3'])('keeps %s', (text) => {
    expect(normalizeText(text, 'en')).toBe(text);
  });
});

describe('normalizeText: the letter x', () => {
  it.each([
    ['46 x 27', '46 × 27'],
    ['46X27', '46×27'],
    ['2x3x4', '2×3×4'],
    ['3 x (4 + 5)', '3 × (4 + 5)'],
    ['3 x -4', '3 × -4'],
    ['7 x __ = 21', '7 × _ = 21'],
    ['½ x ¾', '(1/2) × (3/4)'],
    ['3x10^8', '3×10^8'],
  ])('converts %s', (text, expected) => {
    expect(normalizeText(text, 'en')).toBe(expected);
  });

  it.each([
    '2x-3',
    '2x - 3',
    '2x -3',
    '2x(x+3)',
    '2x(3) = 12',
    'What is the derivative of 2x?',
    '3x2 + 2x + 1',
    '2x_1 + 3',
    '2x 3y',
    'Convert 0x10 to binary',
  ])('keeps %s', (text) => {
    expect(normalizeText(text, 'en')).toBe(text);
  });
});

describe('normalizeText: superscripts, subscripts and vulgar fractions', () => {
  it.each([
    ['x² − 5x', 'x^2 - 5x'],
    ['10⁻³', '10^(-3)'],
    ['2ⁿ⁺¹', '2^(n+1)'],
    ['x²y', 'x^2 y'],
    ['2²3', '2^(2)3'],
    ['³√8', 'root(8, 3)'],
    ['Ca(OH)₂', 'Ca(OH)2'],
    ['Al₂(SO₄)₃', 'Al2(SO4)3'],
    ['[H⁺] = 1e-3', '[H+] = 1e-3'],
    ['x₁ + x₂', 'x_1 + x_2'],
    ['P₁V₁ = P₂V₂', 'P_1V_1 = P_2V_2'],
    ['log₂8', 'log_2(8)'],
    ['∫₀² x dx', '∫_(0)^(2) x dx'],
    ['¾ + ⅙', '(3/4) + (1/6)'],
    ['3½ + 2 ¾', '3 1/2 + 2 3/4'],
    ['3½x', '(3 1/2)x'],
  ])('converts %s', (text, expected) => {
    expect(normalizeText(text, 'en')).toBe(expected);
  });

  it.each(['2(1/2)'])('keeps %s', (text) => {
    expect(normalizeText(text, 'en')).toBe(text);
  });
});

describe('normalizeText: LaTeX', () => {
  it.each([
    [String.raw`2\frac{1}{2} + 1`, '2 1/2 + 1'],
    [String.raw`\frac{2}{3} \div \frac49`, '(2/3) ÷ (4/9)'],
    [String.raw`\frac{x+1}{2x}`, '((x+1)/(2x))'],
    [String.raw`\frac{\frac{1}{2}}{3}`, '((1/2)/3)'],
    [String.raw`x^{2}\frac{1}{2}`, 'x^2 (1/2)'],
    [String.raw`x^{\frac{1}{2}}`, 'x^(1/2)'],
    ['2^{(a+b)(c+d)}', '2^((a+b)(c+d))'],
    [String.raw`\frac{d}{dx}\left(x^2\sin x\right)`, 'd/dx (x^2sin x)'],
    [String.raw`\sqrt{x+2} = \sqrt[3]{8}`, 'sqrt(x+2) = root(8, 3)'],
    [String.raw`\log_{2}8`, 'log_2(8)'],
    [String.raw`\int_0^{\pi} \sin\theta \, d\theta`, '∫_(0)^(π) sin θ dθ'],
    [String.raw`\lim_{x \to 3} x`, 'lim_(x->3) x'],
    [String.raw`\begin{pmatrix}1 & 2 \\ 3 & 4\end{pmatrix}`, '[[1, 2], [3, 4]]'],
    [String.raw`\left|\begin{array}{cc}1 & 2 \\ 3 & 4\end{array}\right|`, 'det([[1, 2], [3, 4]])'],
    [String.raw`\begin{cases}x+y=3 \\ x-y=1\end{cases}`, 'x+y=3; x-y=1'],
    [String.raw`Solve $2 \cdot \highlight{x} \le 5\text{ m}$`, 'Solve 2 * x ≤ 5 m'],
    ['$5x=10$', '5x=10'],
    [String.raw`30^\circ + \square`, '30° + _'],
    [String.raw`1{,}000 + 1\,000`, '1000 + 1000'],
  ])('converts %s', (text, expected) => {
    expect(normalizeText(text, 'en')).toBe(expected);
  });

  it.each(['$5 + $6', String.raw`0.\overline{3}`])('keeps %s', (text) => {
    expect(normalizeText(text, 'en')).toBe(text);
  });
});

describe('normalizeText: number separators', () => {
  it.each([
    ['1,728 ÷ 12.', '1728 ÷ 12.'],
    ['Round 4,678 to the nearest hundred', 'Round 4678 to the nearest hundred'],
    ['1,00,000 + 1,234.5', '100000 + 1234.5'],
    ['1 000 000 + .5', '1000000 + 0.5'],
    ['2,5 + 1,5', '2.5 + 1.5'],
    ['Redondea 3,46', 'Redondea 3.46'],
    ['sqrt(1,296)', 'sqrt(1296)'],
    ['(1,200 + 35) × 2', '(1200 + 35) × 2'],
    ['GCF of 120,180', 'GCF of 120, 180'],
    ['mean of 100,200,300', 'mean of 100, 200, 300'],
    ['mean of 1,200, 1,500, 900', 'mean of 1200, 1500, 900'],
  ])('converts %s', (text, expected) => {
    expect(normalizeText(text, 'en')).toBe(expected);
  });

  it.each([
    'GCF of 24,36',
    'through (1,2) and (-5,100)',
    'mean of 2,4,6',
    'mean of 1.5,2.5',
    '[[1,2],[-3,4]]',
    '[[1,-2,3,-4]]',
    'x+y=7,2x-y=2',
    'x+y=10,100x+50y=700',
    '1/2,3/4',
  ])('keeps %s', (text) => {
    expect(normalizeText(text, 'en')).toBe(text);
  });
});

describe('normalizeText: numbers for a Spanish profile', () => {
  it.each([
    ['1.000.000 + 2,5', '1000000 + 2.5'],
    ['1.234,56', '1234.56'],
    ['1.500 + 2,5', '1500 + 2.5'],
    ['0,125 × 8', '0.125 × 8'],
    ['(2,5 + 1) × 2', '(2.5 + 1) × 2'],
    ['media de 2,5; 3,5; 4', 'media de 2.5; 3.5; 4'],
    ['What is 1,728 ÷ 12?', 'What is 1728 ÷ 12?'],
    ['once', '11'],
  ])('converts %s', (text, expected) => {
    expect(normalizeText(text, 'es')).toBe(expected);
  });

  it.each(['3.141 × 2', 'pendiente de (1,2) y (5,10)', 'mcm de 4,6'])('keeps %s', (text) => {
    expect(normalizeText(text, 'es')).toBe(text);
  });
});

describe('normalizeText: exercise labels', () => {
  it.each([
    ['4) 1,200 + 35', '1200 + 35'],
    ['12. 3x + 5 = 20', '3x + 5 = 20'],
    ['3. (a) -2 + 5', '-2 + 5'],
    ['#3 4 + 5', '4 + 5'],
    ['Q2: 4 + 5', '4 + 5'],
    ['Problem 5: 4 + 5', '4 + 5'],
    ['ⓐ 4 + 5', '4 + 5'],
    ['1、4+5', '4+5'],
    ['（2）3x=6', '3x=6'],
    ['第3题 4+5', '4+5'],
    ['6、8和12的最小公倍数', '6, 8和12的最小公倍数'],
    ['(2) x (3)', '(2) × (3)'],
  ])('converts %s', (text, expected) => {
    expect(normalizeText(text, 'en')).toBe(expected);
  });

  it.each(['(2)(3)+4', '(2) (3)', '(2) + 3', '(a) (b)', '(4) -3', '2.cos(x)', '4.5 + 1'])(
    'keeps %s',
    (text) => {
      expect(normalizeText(text, 'en')).toBe(text);
    },
  );
});

import { describe, expect, it } from 'vitest';
import { normalizeText } from '../../../src/tutor/input/normalize-text';

describe('normalizeText: spoken English', () => {
  it.each([
    ['what is two x plus three equals eleven', 'what is 2 x + 3 = 11'],
    ['three hundred and forty-seven minus twenty five', '347 - 25'],
    ['two million three hundred thousand five', '2300005'],
    ['a hundred divided by negative four', '100 ÷ -4'],
    ['three point one four times point five', '3.14 × 0.5'],
    ['2.5 million', '2500000'],
    ['three quarters plus one third', '(3/4) + (1/3)'],
    ['two and a half times seven twenty-fifths', '2 1/2 × (7/25)'],
    ['the sum of two and one half', 'the sum of 2 and (1/2)'],
    ['two thirds squared', '(2/3)^2'],
    ['x squared minus nine equals zero', 'x^2 - 9 = 0'],
    ['two to the power of negative three', '2^(-3)'],
    ['x to the fourth power over two', 'x^4/2'],
    ['the square root of sixteen', '√16'],
    ['fifteen percent of eighty', '15% of 80'],
    ['x is less than or equal to minus one', 'x ≤ -1'],
    ['two open parenthesis x plus one close parenthesis', '2 (x + 1)'],
  ])('converts %s', (text, expected) => {
    expect(normalizeText(text, 'en')).toBe(expected);
  });
});

describe('normalizeText: spoken Spanish', () => {
  it.each([
    ['dos equis más tres es igual a once', '2 x + 3 = 11'],
    ['¿cuánto es treinta y cinco por ciento de doscientos?', 'cuánto es 35% de 200?'],
    ['mil quinientos entre cinco por favor', '1500 ÷ 5 por favor'],
    ['tres cuartos mas un medio', '(3/4) + (1/2)'],
    ['dos y medio por dos coma cinco', '2 1/2 × 2.5'],
    ['equis al cuadrado es igual a menos uno', 'x^2 = -1'],
    ['la raíz cuadrada de dieciséis', '√16'],
    ['dos elevado a la tercera', '2^3'],
  ])('converts %s', (text, expected) => {
    expect(normalizeText(text, 'en')).toBe(expected);
  });
});

describe('normalizeText: spoken Chinese', () => {
  it.each([
    ['三十五加四十七等于多少？', '35+47=多少?'],
    ['一百零五减一百五', '105-150'],
    ['一万两千乘以负三点五', '12000×-3.5'],
    ['四分之三除以二又二分之一', '(3/4)÷2 1/2'],
    ['八十的百分之十五', '80的15%'],
    ['x的平方加二的三次方', 'x^2+2^3'],
    ['五千米', '5千米'],
  ])('converts %s', (text, expected) => {
    expect(normalizeText(text, 'en')).toBe(expected);
  });
});

describe('normalizeText: spoken Hindi', () => {
  it.each([
    ['बारह गुणा चार', '12 × 4'],
    ['तीन बटा चार जमा दो', '3/4 + 2'],
    ['दो एक्स जमा तीन बराबर ग्यारह', '2 x + 3 = 11'],
    ['दो लाख पचास हज़ार तीन सौ निन्यानवे', '250399'],
    ['साढ़े तीन सौ भाग दो', '350 ÷ 2'],
    ['दो सही एक बटा दो', '2 1/2'],
    ['पच्चीस का वर्गमूल', '√25'],
  ])('converts %s', (text, expected) => {
    expect(normalizeText(text, 'en')).toBe(expected);
  });
});

describe('normalizeText: prose', () => {
  it.each([
    'Which one is larger?',
    'Round 3.456 to the nearest ten thousandth',
    'Round 45678 to the nearest ten thousand',
    'Round 3.456 to the tenth',
    'Find the second derivative',
    'the digit in the ones place of a two-digit number',
    '4 meters per second squared',
    'Write 0.375 as a percent',
    '18 is what percent of 72?',
    '3 times a day',
    '5 less than x',
    'Roll the die once',
    '3 quarters and 2 dimes',
    'A third side is 5',
    'the point 3 units away',
    'de Broglie wavelength of an electron moving once',
    'Halla el área de un círculo, por favor',
    'divide 12 por 4',
    'integral de x entre 0 y 2',
    '一个三角形的面积是5平方米',
    '把十六进制转换为十进制',
    '解一元二次方程',
    '四舍五入到百位',
    '18是72的百分之几',
    '25的平方根',
    '3除12',
    '12 को 4 से भाग दो',
    '5 में 3 जोड़ दो',
    'एक त्रिभुज का क्षेत्रफल बता दो',
    'बता दो कि x क्या है',
  ])('keeps %s', (text) => {
    expect(normalizeText(text, 'en')).toBe(text);
  });
});

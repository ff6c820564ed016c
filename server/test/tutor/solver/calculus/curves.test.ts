import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['x^2 + y^2 = 25, find dy/dx', '−x/y'],
  ['Use implicit differentiation to find dy/dx: x y + sin y = 2', '−y/(x + cos(y))'],
  ["Find y'' by implicit differentiation: x y = 4", '2y/x²'],
  ['Find dy/dx at (1, 2) if x^3 + y^3 = 9', '−1/4'],
  ['Halla dy/dx por derivación implícita: x^2 - y^2 = 9', 'x/y'],
  ['求由方程 x^2 + 4y^2 = 8 所确定的隐函数的导数 dy/dx', '−x/(4y)'],
  ['यदि x^2 + y^2 = 16, तो dy/dx ज्ञात कीजिए', '−x/y'],
  ['Find dy/dx for x = t^2, y = t^3', '3t/2'],
  ['Find d^2y/dx^2 for x = t^2, y = t^3', '3/(4t)'],
  ['Find the tangent line to x^2 + y^2 = 2 at (1, 1)', 'y = −x + 2'],
  ['Find the tangent line to x^2 + y^2 = 4 at (2, 0)', 'x = 2'],
  ['Find the tangent line to x = t^2, y = t^3 at t = 2', 'y = 3x − 4'],
  ['Find the normal line to y = x^2 at x = 0', 'x = 0'],
  ['Find the tangent and normal lines to y = x^2 at x = 1', 'y = 2x − 1; y = −x/2 + 3/2'],
  ['Halla la recta normal a y = x^2 en x = 1', 'y = −x/2 + 3/2'],
  ['求曲线 y = x^2 在点 (1, 1) 处的法线方程', 'y = −x/2 + 3/2'],
  ['वक्र y = x^2 के बिंदु (1, 1) पर अभिलंब का समीकरण ज्ञात कीजिए', 'y = −x/2 + 3/2'],
  ['Find the linearization of f(x) = sqrt(x) at a = 9', 'y = x/6 + 3/2'],
  ['Use a linear approximation to estimate sqrt(26)', '51/10'],
  ['Use differentials to approximate 3.02^3', '27.54'],
  ['Usa diferenciales para aproximar ln(1.04)', '0.04'],
  ['利用微分求 e^0.03 的近似值', '1.03'],
  ['रैखिक सन्निकटन से 1/4.1 का सन्निकट मान ज्ञात कीजिए', '0.24375'],
  ['Find the points on y = x^3 - 12x where the tangent is horizontal', '(−2, 16), (2, −16)'],
  ['For what values of x does f(x) = x + 9/x have a horizontal tangent?', 'x = −3 or x = 3'],
  ['Find the critical numbers of f(x) = x e^(-2x)', 'x = 1/2'],
  ['Halla los puntos críticos de f(x) = x^2 - 6x', 'x = 3'],
  ['求函数 f(x) = x^2 - 6x 的驻点', 'x = 3'],
  ['f(x) = x^2 - 6x के क्रांतिक बिंदु ज्ञात कीजिए', 'x = 3'],
])('%s gives %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ text: expected, verification: 'verified' });
});

test.each([
  'Find the tangent line to x^2 + y^2 = 25 at (1, 1)',
  'Find the tangent line to x^2 + y^2 = 25 at x = 3',
  'Find the tangent line to y^2 = x^3 + x^2 at the origin',
  'Use differentials to approximate sin(2.5)',
  'Find dy/dx if x^2 + y^2 + z^2 = 1',
  'Find the critical points of f(x) = x^(2/3) (x - 5)',
  'Find the critical points of f(x) = x + 2 sin x',
  'Find the equation of the horizontal tangent to y = x^2 + 1',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

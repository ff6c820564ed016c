import type { RuleText } from '../rule-text';

export const CIRCLE_TEXT = {
  circleEquation: {
    en: [
      'Use the equation of a circle',
      'We put the center {point} and the radius {radius} into (x − h)² + (y − k)² = r².',
      'It says that every point of the circle is the same distance r from the center.',
    ],
    es: [
      'Usa la ecuación de la circunferencia',
      'Sustituimos el centro {point} y el radio {radius} en (x − h)² + (y − k)² = r².',
      'Dice que todos los puntos están a la misma distancia r del centro.',
    ],
    zh: [
      '使用圆的标准方程',
      '把圆心 {point} 和半径 {radius} 代入 (x − h)² + (y − k)² = r²。',
      '它表示圆上每一点到圆心的距离都是 r。',
    ],
    hi: [
      'वृत्त का समीकरण लगाएँ',
      'केंद्र {point} और त्रिज्या {radius} को (x − h)² + (y − k)² = r² में रखते हैं।',
      'इसका अर्थ है कि वृत्त का हर बिंदु केंद्र से समान दूरी r पर है।',
    ],
  },
  groupCircleTerms: {
    en: [
      'Group the x terms and the y terms',
      'We make the coefficients of the squares 1 and keep the constant on the right.',
      'This prepares the equation for completing both squares.',
    ],
    es: [
      'Agrupa los términos con x y con y',
      'Dejamos en 1 los coeficientes de los cuadrados y la constante a la derecha.',
      'Así la ecuación queda lista para completar los dos cuadrados.',
    ],
    zh: ['把含 x、含 y 的项分组', '把平方项的系数化为 1，常数放在右边。', '这样就可以分别配方了。'],
    hi: [
      'x और y के पदों के समूह बनाएँ',
      'वर्गों के गुणांक 1 करते हैं और अचर को दाईं ओर रखते हैं।',
      'इससे समीकरण दोनों वर्ग पूरे करने के लिए तैयार हो जाता है।',
    ],
  },
  completeCircleSquares: {
    en: [
      'Complete the squares',
      'We add those numbers to both sides and write each group as a square.',
      'Now the equation has the form (x − h)² + (y − k)² = r².',
    ],
    es: [
      'Completa los cuadrados',
      'Sumamos esos números en ambos lados y escribimos cada grupo como cuadrado.',
      'Ahora la ecuación tiene la forma (x − h)² + (y − k)² = r².',
    ],
    zh: [
      '配方',
      '两边同时加上这些数，再把每一组写成平方。',
      '现在方程就是 (x − h)² + (y − k)² = r² 的形式了。',
    ],
    hi: [
      'वर्ग पूरे करें',
      'वे संख्याएँ दोनों पक्षों में जोड़कर हर समूह को वर्ग के रूप में लिखते हैं।',
      'अब समीकरण (x − h)² + (y − k)² = r² के रूप में है।',
    ],
  },
  readCircle: {
    en: [
      'Read the center and the radius',
      'The center {point} makes both squares 0. The radius is the root of the right side, {radius}.',
      'Watch the signs: (x + 3)² is 0 when x is −3.',
    ],
    es: [
      'Lee el centro y el radio',
      'El centro {point} anula los dos cuadrados. El radio es la raíz del lado derecho, {radius}.',
      'Ojo con los signos: (x + 3)² vale 0 cuando x es −3.',
    ],
    zh: [
      '读出圆心和半径',
      '圆心 {point} 使两个平方都为 0。半径是右边的算术平方根，即 {radius}。',
      '注意符号：x 是 −3 时，(x + 3)² 才等于 0。',
    ],
    hi: [
      'केंद्र और त्रिज्या पढ़ें',
      'केंद्र {point} पर दोनों वर्ग 0 होते हैं। त्रिज्या दाएँ पक्ष का वर्गमूल है, यानी {radius}।',
      'चिह्नों पर ध्यान दें: (x + 3)² तब 0 होता है जब x = −3 हो।',
    ],
  },
} satisfies Record<string, RuleText>;

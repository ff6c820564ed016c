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
  halveDiameter: {
    en: [
      'Halve the diameter',
      'The radius is half of the diameter.',
      'A diameter crosses the whole circle through its center.',
    ],
    es: [
      'Divide el diámetro entre 2',
      'El radio es la mitad del diámetro.',
      'Un diámetro cruza toda la circunferencia pasando por el centro.',
    ],
    zh: ['直径除以 2', '半径是直径的一半。', '直径经过圆心，横贯整个圆。'],
    hi: ['व्यास का आधा करें', 'त्रिज्या व्यास की आधी होती है।', 'व्यास केंद्र से होकर पूरे वृत्त को पार करता है।'],
  },
} satisfies Record<string, RuleText>;

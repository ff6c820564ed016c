import type { RuleText } from '../rule-text';

export const POWER_REDUCTION_TEXT = {
  reduceSquares: {
    en: [
      'Reduce the power',
      'We write each square with the cosine of the double angle.',
      'The power-reducing formulas are the double-angle formula for cosine, solved for the square.',
    ],
    es: [
      'Reduce la potencia',
      'Escribimos cada cuadrado con el coseno del ángulo doble.',
      'Las fórmulas de reducción son la fórmula del coseno del ángulo doble con el cuadrado despejado.',
    ],
    zh: ['降幂', '把每个平方用二倍角的余弦表示。', '降幂公式就是从余弦的二倍角公式中解出平方。'],
    hi: [
      'घात घटाएँ',
      'हम हर वर्ग को दोगुने कोण की कोज्या से लिखते हैं।',
      'घात घटाने के सूत्र कोज्या के द्विकोण सूत्र को वर्ग के लिए हल करने से मिलते हैं।',
    ],
  },
  expandProducts: {
    en: [
      'Multiply out',
      'We remove the brackets and collect like terms.',
      'This shows whether any square is left to reduce.',
    ],
    es: [
      'Desarrolla',
      'Quitamos los paréntesis y agrupamos los términos semejantes.',
      'Así se ve si queda algún cuadrado por reducir.',
    ],
    zh: ['展开', '去括号并合并同类项。', '这样就能看出是否还有需要降幂的平方。'],
    hi: [
      'प्रसार करें',
      'हम कोष्ठक हटाकर समान पद इकट्ठा करते हैं।',
      'इससे दिखता है कि घटाने के लिए कोई वर्ग बचा है या नहीं।',
    ],
  },
} satisfies Record<string, RuleText>;

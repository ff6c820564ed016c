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
      'Each term of one factor multiplies each term of the other.',
    ],
    es: [
      'Desarrolla',
      'Quitamos los paréntesis y agrupamos los términos semejantes.',
      'Cada término de un factor multiplica a cada término del otro.',
    ],
    zh: ['展开', '去括号并合并同类项。', '一个因式的每一项都要乘另一个因式的每一项。'],
    hi: [
      'प्रसार करें',
      'हम कोष्ठक हटाकर समान पद इकट्ठा करते हैं।',
      'एक गुणनखंड के हर पद का दूसरे के हर पद से गुणा होता है।',
    ],
  },
} satisfies Record<string, RuleText>;

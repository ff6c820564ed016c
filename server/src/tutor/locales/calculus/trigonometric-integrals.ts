import type { RuleText } from '../rule-text';

export const TRIGONOMETRIC_TEXT = {
  pythagoreanIdentity: {
    en: [
      'Use a Pythagorean identity',
      'We rewrite a square with its partner function, to get something we can integrate.',
      'sin²x + cos²x = 1 and 1 + tan²x = sec²x. A factor that we keep aside can serve as the derivative in a substitution.',
    ],
    es: [
      'Usa una identidad pitagórica',
      'Reescribimos un cuadrado con su función compañera para obtener algo que sepamos integrar.',
      'sin²x + cos²x = 1 y 1 + tan²x = sec²x. El factor que apartamos puede servir de derivada en una sustitución.',
    ],
    zh: [
      '用平方关系',
      '把平方换成另一个三角函数，得到能积分的形式。',
      'sin²x + cos²x = 1，1 + tan²x = sec²x。留下的因式可以在换元时充当导数。',
    ],
    hi: [
      'पाइथागोरस सर्वसमिका लगाएँ',
      'वर्ग को उसके साथी फलन में लिखते हैं, ताकि समाकलन हो सके।',
      'sin²x + cos²x = 1 और 1 + tan²x = sec²x। अलग रखा गुणनखंड प्रतिस्थापन में अवकलज का काम देता है।',
    ],
  },
  halfAngleIdentity: {
    en: [
      'Lower the power',
      'We trade each square for a cosine of twice the angle.',
      'sin²x = (1 − cos 2x)/2 and cos²x = (1 + cos 2x)/2.',
    ],
    es: [
      'Baja el exponente',
      'Cambiamos cada cuadrado por un coseno del ángulo doble.',
      'Usamos sin²x = (1 − cos 2x)/2 y cos²x = (1 + cos 2x)/2.',
    ],
    zh: [
      '降幂',
      '把每个平方换成二倍角的余弦。',
      '降幂公式：sin²x = (1 − cos 2x)/2，cos²x = (1 + cos 2x)/2。',
    ],
    hi: [
      'घात कम करें',
      'हर वर्ग को दुगुने कोण के cos में बदलते हैं।',
      'sin²x = (1 − cos 2x)/2 और cos²x = (1 + cos 2x)/2।',
    ],
  },
  productToSum: {
    en: [
      'Turn the product into a sum',
      'The angles differ, so we use a product-to-sum identity.',
      'For example, 2 sin A cos B = sin(A + B) + sin(A − B). A sum can be integrated term by term.',
    ],
    es: [
      'Convierte el producto en suma',
      'Los ángulos son distintos, así que pasamos de producto a suma.',
      'Por ejemplo, 2 sin A cos B = sin(A + B) + sin(A − B). Una suma se integra término a término.',
    ],
    zh: [
      '积化和差',
      '两个角不同，所以用积化和差公式。',
      '例如 2 sin A cos B = sin(A + B) + sin(A − B)，化成和就能逐项积分。',
    ],
    hi: [
      'गुणनफल को योग बनाएँ',
      'कोण अलग हैं, इसलिए गुणनफल को योग में बदलते हैं।',
      'जैसे 2 sin A cos B = sin(A + B) + sin(A − B)। योग का समाकलन पद-दर-पद हो जाता है।',
    ],
  },
  useSineAndCosine: {
    en: [
      'Use only sine and cosine',
      'We write the other functions with sine and cosine, and simplify.',
      'Tangent is sine over cosine. Secant, cosecant and cotangent are the reciprocals of cosine, sine and tangent.',
    ],
    es: [
      'Usa solo seno y coseno',
      'Escribimos las demás funciones con seno y coseno, y simplificamos.',
      'La tangente es seno entre coseno. Secante, cosecante y cotangente son las recíprocas de coseno, seno y tangente.',
    ],
    zh: [
      '化成正弦和余弦',
      '把其他三角函数都用正弦、余弦表示，再化简。',
      '正切是正弦比余弦。正割、余割、余切分别是余弦、正弦、正切的倒数。',
    ],
    hi: [
      'केवल sin और cos में लिखें',
      'बाकी फलनों को sin और cos में लिखकर सरल करते हैं।',
      'tan, sin बटा cos है। sec, csc और cot क्रमशः cos, sin और tan के व्युत्क्रम हैं।',
    ],
  },
} satisfies Record<string, RuleText>;

import type { RuleText } from '../rule-text';

export const IDENTITY_VALUE_TEXT = {
  writeWithSumAndProduct: {
    en: [
      'Use an identity',
      'The two terms of {sum} multiply to {product}. We rewrite the expression with just that sum and that product.',
      'Expanding a power of a sum also gives terms that contain the product, as in (a + b)² = a² + 2ab + b². So we need not find the variables.',
    ],
    es: [
      'Usa una identidad',
      'El producto de los dos términos de {sum} es {product}. Reescribimos la expresión solo con esa suma y ese producto.',
      'Al desarrollar la potencia de una suma aparecen términos con el producto, como en (a + b)² = a² + 2ab + b². Así no hace falta hallar las variables.',
    ],
    zh: [
      '运用乘法公式',
      '{sum} 的两项之积是 {product}。把所求的式子改写成只含这个和与这个积的形式。',
      '展开和的乘方会出现含有积的项，例如 (a + b)² = a² + 2ab + b²，所以不必求出各个字母的值。',
    ],
    hi: [
      'सर्वसमिका का प्रयोग करें',
      '{sum} के दोनों पदों का गुणनफल {product} है। व्यंजक को केवल इसी योग और गुणनफल से लिखते हैं।',
      'योग की घात के प्रसार में गुणनफल वाले पद भी आते हैं, जैसे (a + b)² = a² + 2ab + b² में। इसलिए चरों के मान निकालने की ज़रूरत नहीं है।',
    ],
  },
  substituteGivens: {
    en: [
      'Put in the given values',
      'We use what is given: {values}.',
      'A whole expression can be replaced with the number that it equals, just as a letter can.',
    ],
    es: [
      'Sustituye los valores dados',
      'Usamos los datos: {values}.',
      'Una expresión entera puede sustituirse por el número al que es igual, igual que una letra.',
    ],
    zh: ['整体代入', '代入已知条件：{values}。', '一个式子可以像字母一样，整体换成与它相等的数。'],
    hi: [
      'दिए गए मान रखें',
      'दी गई जानकारी का प्रयोग करते हैं: {values}।',
      'अक्षर की तरह पूरे व्यंजक की जगह भी उसके बराबर की संख्या रखी जा सकती है।',
    ],
  },
} satisfies Record<string, RuleText>;

import type { RuleText } from '../rule-text';

export const RADICAL_EQUATION_TEXT = {
  splitAbsoluteValue: {
    en: [
      'Split into two cases',
      'What is inside the bars can be {value} or its opposite, so there are two cases.',
      'Absolute value is distance from 0. Both 3 and −3 are 3 away from 0.',
    ],
    es: [
      'Separa en dos casos',
      'Lo que hay entre las barras puede ser {value} o su opuesto, así que hay dos casos.',
      'El valor absoluto es la distancia al 0. Tanto 3 como −3 están a 3 del 0.',
    ],
    zh: [
      '分两种情况',
      '绝对值里面的式子可以是 {value}，也可以是它的相反数，所以有两种情况。',
      '绝对值是到 0 的距离。3 和 −3 到 0 的距离都是 3。',
    ],
    hi: [
      'दो स्थितियों में बाँटें',
      'रेखाओं के अंदर का मान {value} या उसका विपरीत हो सकता है, इसलिए दो स्थितियाँ हैं।',
      'निरपेक्ष मान 0 से दूरी है। 3 और −3 दोनों 0 से 3 दूर हैं।',
    ],
  },
  cancelRoot: {
    en: [
      'Remove the root',
      'The power undoes the root and leaves {result}.',
      'The square root of 9 is 3, and 3 squared is 9 again. The same happens with any root and its power.',
    ],
    es: [
      'Quita la raíz',
      'La potencia deshace la raíz y deja {result}.',
      'La raíz cuadrada de 9 es 3, y 3 al cuadrado vuelve a ser 9. Pasa lo mismo con cualquier raíz y su potencia.',
    ],
    zh: [
      '去掉根号',
      '乘方抵消了开方，剩下 {result}。',
      '9 的算术平方根是 3，3 的平方又回到 9。其他方根也是这样。',
    ],
    hi: [
      'मूल हटाएँ',
      'घात मूल को काट देती है और {result} बचता है।',
      '9 का वर्गमूल 3 है, और 3 का वर्ग फिर 9 है। हर मूल और उसकी घात के साथ यही होता है।',
    ],
  },
  writeAsRadical: {
    en: [
      'Rewrite the exponent as a root',
      'The bottom of a fractional exponent names a root, and the top names a power.',
      'For example, 8 to the power 2/3 is the cube root of 8, squared, which is 4.',
    ],
    es: [
      'Escribe el exponente como raíz',
      'El denominador de un exponente fraccionario indica la raíz, y el numerador, la potencia.',
      'Por ejemplo, 8 elevado a 2/3 es la raíz cúbica de 8 al cuadrado, que es 4.',
    ],
    zh: [
      '把分数指数写成根式',
      '分数指数的分母表示开几次方，分子表示几次方。',
      '例如 8 的 2/3 次方，就是 8 的立方根再平方，等于 4。',
    ],
    hi: [
      'घातांक को मूल के रूप में लिखें',
      'भिन्न घातांक का हर मूल बताता है और अंश घात।',
      'जैसे 8 की घात 2/3 का अर्थ है 8 के घनमूल का वर्ग, यानी 4।',
    ],
  },
  takeReciprocals: {
    en: [
      'Take the reciprocal of both sides',
      'The reciprocal of a power has the opposite exponent.',
      'Equal numbers that are not 0 have equal reciprocals.',
    ],
    es: [
      'Toma el recíproco de ambos lados',
      'El recíproco de una potencia tiene el exponente opuesto.',
      'Dos números iguales y distintos de 0 tienen recíprocos iguales.',
    ],
    zh: ['两边取倒数', '幂的倒数，指数变成相反数。', '两个相等且不为 0 的数，它们的倒数也相等。'],
    hi: [
      'दोनों पक्षों का व्युत्क्रम लें',
      'किसी घात के व्युत्क्रम में घातांक का चिह्न उलट जाता है।',
      'बराबर और अशून्य संख्याओं के व्युत्क्रम भी बराबर होते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;

import type { RuleText } from '../rule-text';

export const SYMBOLIC_TEXT = {
  simplify: {
    en: [
      'Simplify',
      'We multiply out, cancel and combine wherever we can. That leaves {result}.',
      'Multiply the numerical factors, add the exponents of equal bases, combine like terms, and cancel what the top and bottom of a fraction share. The value does not change.',
    ],
    es: [
      'Simplifica',
      'Multiplicamos, cancelamos y reducimos todo lo posible. Queda {result}.',
      'Multiplica los factores numéricos, suma los exponentes de bases iguales, reduce términos semejantes y cancela los factores comunes de cada fracción. El valor no cambia.',
    ],
    zh: [
      '化简',
      '能乘的乘，能约的约，能合并的合并，得到 {result}。',
      '系数相乘，同底数幂的指数相加，合并同类项，再约去分子分母的公因式，值不变。',
    ],
    hi: [
      'सरल करें',
      'जहाँ हो सके, गुणा करते हैं, काटते हैं और पद मिलाते हैं। इससे {result} मिलता है।',
      'संख्यात्मक गुणनखंडों का गुणा करो, समान आधारों के घातांक जोड़ो, समान पद मिलाओ और अंश-हर के साझा गुणनखंड काटो। मान नहीं बदलता।',
    ],
  },
  simplifyTerms: {
    en: [
      'Work out each part',
      'We work out each part on its own before we combine them.',
      'Multiplying and raising to powers come before adding and subtracting, so each term is finished first.',
    ],
    es: [
      'Calcula cada parte',
      'Calculamos cada parte por separado antes de juntarlas.',
      'Los productos y las potencias van antes que las sumas y las restas, así que primero terminamos cada término.',
    ],
    zh: [
      '算出各部分',
      '先把每一部分单独算出来，再合并。',
      '先算乘方和乘除，再算加减，所以先把每一项算完。',
    ],
    hi: [
      'हर भाग हल करें',
      'मिलाने से पहले हर भाग को अलग-अलग हल करते हैं।',
      'गुणा और घात, जोड़ और घटाव से पहले आते हैं, इसलिए पहले हर पद पूरा करते हैं।',
    ],
  },
  calculate: {
    en: [
      'Work out the value',
      'Only numbers are left, so we work them out exactly. That gives {result}.',
      'Do powers and roots first, then products and quotients, then sums. We keep roots, π and e as symbols so the answer stays exact, and we leave no root in a denominator.',
    ],
    es: [
      'Calcula el valor',
      'Solo quedan números, así que los calculamos con exactitud. Da {result}.',
      'Primero potencias y raíces, luego productos y cocientes, y al final sumas. Dejamos las raíces, π y e como símbolos para que el resultado sea exacto, sin raíces en el denominador.',
    ],
    zh: [
      '算出结果',
      '只剩下数了，算出准确值，得到 {result}。',
      '先算乘方和开方，再算乘除，最后算加减。根号、π 和 e 保留不变，结果才准确；分母中不留根号。',
    ],
    hi: [
      'मान निकालें',
      'अब केवल संख्याएँ बची हैं, इसलिए सटीक मान निकालते हैं। यह {result} है।',
      'पहले घात और मूल, फिर गुणा-भाग, फिर जोड़-घटाव करो। मूल, π और e को चिह्न ही रहने देते हैं ताकि उत्तर सटीक रहे, और हर में मूल नहीं छोड़ते।',
    ],
  },
} satisfies Record<string, RuleText>;

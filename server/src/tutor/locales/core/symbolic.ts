import type { RuleText } from '../rule-text';

export const SYMBOLIC_TEXT = {
  simplify: {
    en: [
      'Simplify',
      'We multiply the numbers together and collect what belongs together. That leaves {result}.',
      'Multiply the numerical factors, add the exponents of equal bases, combine like terms, and cancel what the top and bottom of a fraction share. The value does not change.',
    ],
    es: [
      'Simplifica',
      'Multiplicamos los números y juntamos lo que va junto. Queda {result}.',
      'Multiplica los factores numéricos, suma los exponentes de bases iguales, reduce términos semejantes y cancela los factores comunes de cada fracción. El valor no cambia.',
    ],
    zh: [
      '化简',
      '把系数相乘，再合并整理，得到 {result}。',
      '系数相乘，同底数幂的指数相加，合并同类项，再约去分子分母的公因式，值不变。',
    ],
    hi: [
      'सरल करें',
      'संख्याओं का गुणा करके समान पद इकट्ठे करते हैं। इससे {result} मिलता है।',
      'संख्यात्मक गुणनखंडों का गुणा करो, समान आधारों के घातांक जोड़ो, समान पद मिलाओ और अंश-हर के साझा गुणनखंड काटो। मान नहीं बदलता।',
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

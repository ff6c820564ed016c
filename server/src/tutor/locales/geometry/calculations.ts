import type { RuleText } from '../rule-text';

export const MEASURE_CALCULATION_TEXT = {
  approximate: {
    en: [
      'See how big it is',
      'As a decimal, that is about {result}.',
      'The exact form loses nothing, and the rounded decimal helps us picture the size.',
    ],
    es: [
      'Mira cuánto es',
      'En decimales, es aproximadamente {result}.',
      'La forma exacta no pierde nada, y el decimal redondeado ayuda a imaginar el tamaño.',
    ],
    zh: [
      '看看大约是多少',
      '写成小数，大约是 {result}。',
      '准确值没有误差，近似的小数能帮我们感受大小。',
    ],
    hi: [
      'देखें यह कितना है',
      'दशमलव में यह लगभग {result} है।',
      'सटीक रूप में कुछ नहीं छूटता, और पूर्णांकित दशमलव से आकार का अंदाज़ा मिलता है।',
    ],
  },
  computePower: {
    en: [
      'Work out the power',
      '{power} is {result}.',
      'The small raised number tells how many times the base is used as a factor.',
    ],
    es: [
      'Calcula la potencia',
      '{power} es {result}.',
      'El número pequeño de arriba indica cuántas veces se usa la base como factor.',
    ],
    zh: ['计算乘方', '{power} 等于 {result}。', '右上角的小数字表示有几个底数相乘。'],
    hi: [
      'घात निकालें',
      '{power} का मान {result} है।',
      'ऊपर की छोटी संख्या बताती है कि आधार कितनी बार गुणा होता है।',
    ],
  },
  computeProduct: {
    en: [
      'Multiply the numbers',
      '{product} is {result}.',
      'We can multiply in any order, so start with the easiest pair.',
    ],
    es: [
      'Multiplica los números',
      '{product} es {result}.',
      'Podemos multiplicar en cualquier orden, así que empieza por el par más fácil.',
    ],
    zh: ['把各数相乘', '{product} 等于 {result}。', '乘法可以按任意顺序计算，先算最容易的两个。'],
    hi: [
      'संख्याओं का गुणा करें',
      '{product} का मान {result} है।',
      'गुणा किसी भी क्रम में कर सकते हैं, इसलिए सबसे आसान जोड़ी से शुरू करो।',
    ],
  },
  choosePi: {
    en: [
      'Choose a value for π',
      'The problem asks for an approximation, so we use {value} for π.',
      'The digits of π never end. 3.14 suits decimals, and 22/7 suits fractions.',
    ],
    es: [
      'Elige un valor para π',
      'El problema pide una aproximación, así que usamos {value} como π.',
      'Las cifras de π no terminan. 3.14 va bien con decimales y 22/7 con fracciones.',
    ],
    zh: [
      '给 π 取近似值',
      '题目要求近似值，所以 π 取 {value}。',
      'π 是无限小数。用小数计算时取 3.14，用分数计算时取 22/7。',
    ],
    hi: [
      'π का मान चुनें',
      'प्रश्न में सन्निकट मान माँगा है, इसलिए π को {value} लेते हैं।',
      'π के अंक कभी खत्म नहीं होते। दशमलव के साथ 3.14 और भिन्नों के साथ 22/7 ठीक रहता है।',
    ],
  },
  squareLegs: {
    en: [
      'Square the two shorter sides',
      'We add the squares of the two shorter sides: {fact}.',
      'In a right triangle, this sum equals the square of the longest side.',
    ],
    es: [
      'Eleva al cuadrado los lados menores',
      'Sumamos los cuadrados de los dos lados menores: {fact}.',
      'En un triángulo rectángulo, esta suma es igual al cuadrado del lado mayor.',
    ],
    zh: [
      '求两条较短边的平方和',
      '把两条较短边的平方相加：{fact}。',
      '直角三角形中，这个和等于最长边的平方。',
    ],
    hi: [
      'दोनों छोटी भुजाओं का वर्ग करें',
      'दोनों छोटी भुजाओं के वर्ग जोड़ते हैं: {fact}।',
      'समकोण त्रिभुज में यह योग सबसे लंबी भुजा के वर्ग के बराबर होता है।',
    ],
  },
  squareLongestSide: {
    en: [
      'Compare with the longest side',
      'For the longest side, {fact}. The triangle is a right triangle exactly when the two results are equal.',
      'This is the converse of the Pythagorean theorem.',
    ],
    es: [
      'Compara con el lado mayor',
      'Para el lado mayor, {fact}. El triángulo es rectángulo solo si los dos resultados son iguales.',
      'Este es el recíproco del teorema de Pitágoras.',
    ],
    zh: [
      '与最长边比较',
      '对最长边，{fact}。两个结果相等时才是直角三角形。',
      '这是勾股定理的逆定理。',
    ],
    hi: [
      'सबसे लंबी भुजा से तुलना करें',
      'सबसे लंबी भुजा के लिए {fact}। त्रिभुज तभी समकोण है जब दोनों परिणाम बराबर हों।',
      'यह पाइथागोरस प्रमेय का विलोम है।',
    ],
  },
} satisfies Record<string, RuleText>;

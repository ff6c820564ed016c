import type { RuleText } from '../rule-text';

export const TRINOMIAL_TEXT = {
  recognizeQuadraticForm: {
    en: [
      'Treat it as a quadratic',
      'The highest power is the square of {unit}, so we can treat {unit} like a single letter.',
      'If we wrote one letter for {unit}, this would be an ordinary quadratic trinomial, so it factors the same way.',
    ],
    es: [
      'Trátalo como un trinomio cuadrático',
      'La mayor potencia es el cuadrado de {unit}, así que tratamos {unit} como una sola letra.',
      'Si cambiáramos {unit} por una letra, sería un trinomio cuadrático normal, y se factoriza igual.',
    ],
    zh: [
      '看作二次三项式',
      '最高次幂是 {unit} 的平方，所以把 {unit} 看作一个整体。',
      '用一个字母代替 {unit}，它就是普通的二次三项式，分解方法相同。',
    ],
    hi: [
      'द्विघात की तरह देखें',
      'सबसे बड़ी घात {unit} का वर्ग है, इसलिए {unit} को एक अक्षर मान सकते हैं।',
      '{unit} की जगह एक अक्षर लिखें तो यह साधारण द्विघात त्रिपद है, इसलिए तरीका वही है।',
    ],
  },
  findNumberPair: {
    en: [
      'Find two numbers that multiply to {product} and add to {sum}',
      'We try the factor pairs of {product}. The pair {first} and {second} adds up to {sum}.',
      '(x + m)(x + n) is x² + (m + n)x + mn. So the numbers multiply to the last coefficient and add to the middle one.',
    ],
    es: [
      'Busca dos números con producto {product} y suma {sum}',
      'Probamos las parejas de factores de {product}. {first} y {second} suman {sum}.',
      '(x + m)(x + n) es x² + (m + n)x + mn. Su producto es el último coeficiente y su suma es el del medio.',
    ],
    zh: [
      '找积为 {product}、和为 {sum} 的两个数',
      '试一试 {product} 的各对因数，{first} 和 {second} 的和正好是 {sum}。',
      '(x + m)(x + n) 等于 x² + (m + n)x + mn，所以两数之积是末项系数，和是中间项系数。',
    ],
    hi: [
      'दो संख्याएँ खोजें जिनका गुणनफल {product} और योग {sum} हो',
      '{product} के गुणनखंडों के जोड़े आज़माते हैं। {first} और {second} का योग {sum} है।',
      '(x + m)(x + n) बराबर x² + (m + n)x + mn। इसलिए गुणनफल आखिरी गुणांक और योग बीच का गुणांक होता है।',
    ],
  },
  findNumberPairForProduct: {
    en: [
      'Find two numbers that multiply to {product} and add to {sum}',
      'The outer coefficients {a} and {c} multiply to {product}. Its factors {first} and {second} add up to {sum}.',
      'This is the ac method. The two numbers tell us how to split the middle term so that grouping works.',
    ],
    es: [
      'Busca dos números con producto {product} y suma {sum}',
      'Los coeficientes de los extremos, {a} y {c}, dan el producto {product}. Sus factores {first} y {second} suman {sum}.',
      'Es el método ac. Los dos números indican cómo partir el término del medio para poder agrupar.',
    ],
    zh: [
      '找积为 {product}、和为 {sum} 的两个数',
      '首尾系数 {a} 和 {c} 的积是 {product}，它的因数 {first} 和 {second} 的和是 {sum}。',
      '这两个数告诉我们怎样拆开中间项，才能分组分解。',
    ],
    hi: [
      'दो संख्याएँ खोजें जिनका गुणनफल {product} और योग {sum} हो',
      'किनारे के गुणांक {a} और {c} का गुणनफल {product} है। इसके गुणनखंड {first} और {second} का योग {sum} है।',
      'ये दो संख्याएँ बताती हैं कि बीच के पद को कैसे बाँटें ताकि समूह बन सकें।',
    ],
  },
  writeBinomials: {
    en: [
      'Write the two factors',
      'We put {first} in one binomial and {second} in the other.',
      'Multiplying back shows why it works: the two middle products add up to the middle term.',
    ],
    es: [
      'Escribe los dos factores',
      'Ponemos {first} en un binomio y {second} en el otro.',
      'Al multiplicar se ve por qué funciona: los dos productos del medio suman el término central.',
    ],
    zh: [
      '写出两个因式',
      '把 {first} 和 {second} 分别写进两个括号。',
      '乘回去就能验证：中间两个积的和正好是中间项。',
    ],
    hi: [
      'दोनों गुणनखंड लिखें',
      'एक द्विपद में {first} और दूसरे में {second} रखते हैं।',
      'वापस गुणा करके देखो: बीच के दोनों गुणनफल जुड़कर बीच का पद बनाते हैं।',
    ],
  },
  splitMiddleTerm: {
    en: [
      'Split the middle term',
      'We use our two numbers to write {middle} as {parts}.',
      'The value stays the same, and now there are four terms that can be grouped in pairs.',
    ],
    es: [
      'Parte el término del medio',
      'Con esos dos números escribimos {middle} como {parts}.',
      'El valor no cambia, y ahora hay cuatro términos que se agrupan en parejas.',
    ],
    zh: [
      '拆开中间项',
      '用这两个数把 {middle} 写成 {parts}。',
      '值没有变，现在有四项，可以两两分组。',
    ],
    hi: [
      'बीच के पद को बाँटें',
      'इन दो संख्याओं से {middle} को {parts} लिखते हैं।',
      'मान वही रहता है, और अब चार पदों के जोड़े बन सकते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;

import type { RuleText } from '../rule-text';

export const ZERO_TEXT = {
  omitGivenZeros: {
    en: [
      'Keep the other zeros',
      'We set aside what the problem already gave us. That leaves {result}.',
      'A given zero is listed again only when it is a repeated zero.',
    ],
    es: [
      'Quédate con los otros ceros',
      'Apartamos lo que el problema ya nos dio. Queda {result}.',
      'Un cero dado solo vuelve a aparecer si es un cero múltiple.',
    ],
    zh: [
      '写出其余的零点',
      '去掉题目已经给出的，剩下 {result}。',
      '已知的零点只有是重根时才会再次列出。',
    ],
    hi: [
      'बाकी शून्यक लिखें',
      'जो प्रश्न में पहले से दिया है, उसे अलग रखते हैं। बचता है {result}।',
      'दिया हुआ शून्यक दोबारा तभी लिखते हैं जब वह एक से अधिक बार आता हो।',
    ],
  },
  setToZero: {
    en: [
      'Set the function equal to 0',
      'A zero is an input whose output is 0, so we set the function equal to 0.',
      'The real zeros are where the graph meets the horizontal axis.',
    ],
    es: [
      'Iguala la función a 0',
      'Un cero es un valor que da 0 como resultado, así que igualamos la función a 0.',
      'Los ceros reales son los puntos donde la gráfica toca el eje horizontal.',
    ],
    zh: [
      '令函数值为 0',
      '零点就是使函数值为 0 的数，所以令函数等于 0。',
      '实数零点就是图象与横轴交点的横坐标。',
    ],
    hi: [
      'फलन को 0 के बराबर रखें',
      'शून्यक वह मान है जिस पर फलन 0 होता है, इसलिए फलन को 0 के बराबर रखते हैं।',
      'वास्तविक शून्यकों पर आलेख क्षैतिज अक्ष से मिलता है।',
    ],
  },
  countMultiplicities: {
    en: [
      'Count each factor',
      'Counting how often each factor occurs gives {result}.',
      'The multiplicity of a zero is the exponent of its factor.',
    ],
    es: [
      'Cuenta cada factor',
      'Al contar cuántas veces aparece cada factor obtenemos {result}.',
      'La multiplicidad de un cero es el exponente de su factor.',
    ],
    zh: [
      '数每个因式的次数',
      '数一数每个因式出现几次，得到 {result}。',
      '零点的重数就是对应因式的指数。',
    ],
    hi: [
      'हर गुणनखंड गिनें',
      'हर गुणनखंड कितनी बार आता है, यह गिनने पर {result} मिलता है।',
      'किसी शून्यक की बहुलता उसके गुणनखंड का घातांक होती है।',
    ],
  },
  writeFactors: {
    en: [
      'Write the factors',
      'Each zero gives a factor, so the polynomial is {result}.',
      'By the factor theorem, the variable minus a zero is a factor of the polynomial.',
    ],
    es: [
      'Escribe los factores',
      'Cada cero da un factor, así que el polinomio es {result}.',
      'Por el teorema del factor, la variable menos un cero es un factor del polinomio.',
    ],
    zh: [
      '写出因式',
      '每个零点对应一个因式，所以多项式是 {result}。',
      '根据因式定理，变量减去零点就是多项式的一个因式。',
    ],
    hi: [
      'गुणनखंड लिखें',
      'हर शून्यक से एक गुणनखंड मिलता है, इसलिए बहुपद {result} है।',
      'गुणनखंड प्रमेय से, चर में से शून्यक घटाने पर बहुपद का एक गुणनखंड मिलता है।',
    ],
  },
  listNumerators: {
    en: [
      'Factors of the constant term',
      'The constant term is {number}, and its positive factors are {divisors}.',
      'The numerator of a rational zero divides the constant term.',
    ],
    es: [
      'Divisores del término constante',
      'El término constante es {number} y sus divisores positivos son {divisors}.',
      'El numerador de un cero racional divide al término constante.',
    ],
    zh: [
      '常数项的因数',
      '常数项是 {number}，它的正因数有 {divisors}。',
      '有理根的分子是常数项的因数。',
    ],
    hi: [
      'अचर पद के गुणनखंड',
      'अचर पद {number} है और इसके धनात्मक गुणनखंड {divisors} हैं।',
      'परिमेय शून्यक का अंश अचर पद को विभाजित करता है।',
    ],
  },
  listDenominators: {
    en: [
      'Factors of the leading coefficient',
      'The leading coefficient is {number}, and its positive factors are {divisors}.',
      'The denominator of a rational zero divides the leading coefficient.',
    ],
    es: [
      'Divisores del coeficiente principal',
      'El coeficiente principal es {number} y sus divisores positivos son {divisors}.',
      'El denominador de un cero racional divide al coeficiente principal.',
    ],
    zh: [
      '首项系数的因数',
      '首项系数是 {number}，它的正因数有 {divisors}。',
      '有理根的分母是首项系数的因数。',
    ],
    hi: [
      'अग्र गुणांक के गुणनखंड',
      'अग्र गुणांक {number} है और इसके धनात्मक गुणनखंड {divisors} हैं।',
      'परिमेय शून्यक का हर अग्र गुणांक को विभाजित करता है।',
    ],
  },
  listQuotients: {
    en: [
      'List every quotient',
      'We divide each number of the first list by each of the second, and take both signs.',
      'Every rational zero is in this list, but a number in the list need not be a zero.',
    ],
    es: [
      'Escribe todos los cocientes',
      'Dividimos cada número de la primera lista entre cada uno de la segunda, con ambos signos.',
      'Todo cero racional está en esta lista, pero no todo número de la lista es un cero.',
    ],
    zh: [
      '列出所有的商',
      '用第一组的每个数除以第二组的每个数，正负号都要取。',
      '有理根一定在其中，但其中的数不一定都是根。',
    ],
    hi: [
      'सभी भागफल लिखें',
      'पहली सूची की हर संख्या को दूसरी सूची की हर संख्या से भाग देते हैं और दोनों चिह्न लेते हैं।',
      'हर परिमेय शून्यक इस सूची में है, पर सूची की हर संख्या शून्यक हो, यह ज़रूरी नहीं।',
    ],
  },
} satisfies Record<string, RuleText>;

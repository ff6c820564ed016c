import type { RuleText } from '../rule-text';

export const EXPANSION_TEXT = {
  computeProducts: {
    en: [
      'Work out each term',
      'In each term we multiply the numbers and add the exponents of matching letters.',
      'Find the sign first, then the number, then the letters. Together the terms make {result}.',
    ],
    es: [
      'Calcula cada término',
      'En cada término multiplicamos los números y sumamos los exponentes de las letras iguales.',
      'Halla primero el signo, luego el número y después las letras. En total queda {result}.',
    ],
    zh: [
      '算出每一项',
      '每一项里，系数相乘，相同字母的指数相加。',
      '先定符号，再算系数，最后算字母。合起来是 {result}。',
    ],
    hi: [
      'हर पद को हल करें',
      'हर पद में संख्याओं को गुणा करते हैं और समान अक्षरों के घातांक जोड़ते हैं।',
      'पहले चिह्न, फिर संख्या, फिर अक्षर निकालो। सब मिलकर {result} बनता है।',
    ],
  },
  computePowers: {
    en: [
      'Work out the powers',
      'In each term, we raise the number and the letters to their power.',
      'An exponent outside parentheses applies to every factor inside them.',
    ],
    es: [
      'Calcula las potencias',
      'En cada término, elevamos el número y las letras a su exponente.',
      'Un exponente fuera del paréntesis afecta a todos los factores de dentro.',
    ],
    zh: ['算出各个幂', '每一项里，系数和字母分别乘方。', '括号外的指数作用于括号里的每个因式。'],
    hi: [
      'घातें निकालें',
      'हर पद में संख्या और अक्षरों की घात निकालते हैं।',
      'कोष्ठक के बाहर का घातांक अंदर के हर गुणनखंड पर लगता है।',
    ],
  },
  multiplyConjugates: {
    en: [
      'Use the difference of squares pattern',
      'One factor adds {b} and the other subtracts it. We square {a} and subtract the square of {b}.',
      'In (a + b)(a − b) the middle products −ab and ab cancel, leaving a² − b².',
    ],
    es: [
      'Usa la diferencia de cuadrados',
      'Un factor suma {b} y el otro lo resta. Al cuadrado de {a} le restamos el cuadrado de {b}.',
      'En (a + b)(a − b) los productos −ab y ab se cancelan y queda a² − b².',
    ],
    zh: [
      '运用平方差公式',
      '一个因式加 {b}，另一个减 {b}。用 {a} 的平方减去 {b} 的平方。',
      '(a + b)(a − b) 展开后，中间的 −ab 和 ab 抵消，剩下 a² − b²。',
    ],
    hi: [
      'वर्गों के अंतर का सूत्र लगाएँ',
      'एक गुणनखंड में {b} जुड़ा है और दूसरे में घटा है। {a} के वर्ग में से {b} का वर्ग घटाते हैं।',
      '(a + b)(a − b) में बीच के −ab और ab कट जाते हैं और a² − b² बचता है।',
    ],
  },
  multiplyEveryPair: {
    en: [
      'Multiply every term by every term',
      'Each term of {first} multiplies each term of {second}.',
      'This is the distributive property, used once for each term. For two binomials it is often called FOIL: first, outer, inner, last.',
    ],
    es: [
      'Multiplica cada término por cada término',
      'Cada término de {first} multiplica a cada término de {second}.',
      'Es la propiedad distributiva, aplicada una vez por cada término. Cada término conserva su signo.',
    ],
    zh: [
      '逐项相乘',
      '用 {first} 的每一项去乘 {second} 的每一项。',
      '这是对每一项各用一次分配律。每一项都要带着自己的符号。',
    ],
    hi: [
      'हर पद को हर पद से गुणा करें',
      '{first} का हर पद {second} के हर पद से गुणा होता है।',
      'यह हर पद पर एक बार वितरण गुण लगाना है। हर पद अपना चिह्न साथ रखता है।',
    ],
  },
  squareSum: {
    en: [
      'Use the square of a sum',
      'We square {a}, add twice the product of {a} and {b}, and add the square of {b}.',
      '(a + b)² is (a + b)(a + b). The product ab appears twice, so it equals a² + 2ab + b².',
    ],
    es: [
      'Usa el cuadrado de una suma',
      'Al cuadrado de {a} le sumamos el doble de {a} por {b} y el cuadrado de {b}.',
      '(a + b)² es (a + b)(a + b). El producto ab aparece dos veces, así que da a² + 2ab + b².',
    ],
    zh: [
      '运用和的完全平方公式',
      '{a} 的平方，加上 {a} 与 {b} 的积的 2 倍，再加 {b} 的平方。',
      '(a + b)² 就是 (a + b)(a + b)，ab 出现两次，所以等于 a² + 2ab + b²。',
    ],
    hi: [
      'योग के वर्ग का सूत्र लगाएँ',
      '{a} के वर्ग में {a} और {b} के गुणनफल का दोगुना और {b} का वर्ग जोड़ते हैं।',
      '(a + b)² यानी (a + b)(a + b)। इसमें ab दो बार आता है, इसलिए a² + 2ab + b² मिलता है।',
    ],
  },
  squareDifference: {
    en: [
      'Use the square of a difference',
      'We square {a}, subtract twice the product of {a} and {b}, and add the square of {b}.',
      '(a − b)² is (a − b)(a − b). The product −ab appears twice, so it equals a² − 2ab + b².',
    ],
    es: [
      'Usa el cuadrado de una diferencia',
      'Al cuadrado de {a} le restamos el doble de {a} por {b} y le sumamos el cuadrado de {b}.',
      '(a − b)² es (a − b)(a − b). El producto −ab aparece dos veces, así que da a² − 2ab + b².',
    ],
    zh: [
      '运用差的完全平方公式',
      '{a} 的平方，减去 {a} 与 {b} 的积的 2 倍，再加 {b} 的平方。',
      '(a − b)² 就是 (a − b)(a − b)，−ab 出现两次，所以等于 a² − 2ab + b²。',
    ],
    hi: [
      'अंतर के वर्ग का सूत्र लगाएँ',
      '{a} के वर्ग में से {a} और {b} के गुणनफल का दोगुना घटाकर {b} का वर्ग जोड़ते हैं।',
      '(a − b)² यानी (a − b)(a − b)। इसमें −ab दो बार आता है, इसलिए a² − 2ab + b² मिलता है।',
    ],
  },
  expandBinomial: {
    en: [
      'Use the binomial pattern',
      'For the power {exponent}, Pascal’s triangle gives {coefficients}. The powers of {a} count down while the powers of {b} count up.',
      'Each number counts the ways to pick that term when the brackets are multiplied out. For a difference, the signs alternate.',
    ],
    es: [
      'Usa el binomio de Newton',
      'Para el exponente {exponent}, el triángulo de Pascal da {coefficients}. Las potencias de {a} bajan y las de {b} suben.',
      'Cada número cuenta las formas de obtener ese término al multiplicar. En una diferencia, los signos se alternan.',
    ],
    zh: [
      '运用二项式定理',
      '{exponent} 次方在杨辉三角中的系数是 {coefficients}。{a} 的指数逐项降低，{b} 的指数逐项升高。',
      '每个系数表示展开时得到这一项的方法数。如果是差，各项符号正负交替。',
    ],
    hi: [
      'द्विपद प्रसार करें',
      'घात {exponent} के लिए पास्कल त्रिभुज से {coefficients} मिलते हैं। {a} की घात घटती है और {b} की बढ़ती है।',
      'हर संख्या बताती है कि गुणा करने पर वह पद कितनी बार बनता है। अंतर में चिह्न बारी-बारी बदलते हैं।',
    ],
  },
  writePowerAsProduct: {
    en: [
      'Write the power as a product',
      'A power is repeated multiplication, so we write out a copy of the parentheses.',
      'An exponent cannot be handed to each term of a sum. We have to multiply the whole sum by itself.',
    ],
    es: [
      'Escribe la potencia como producto',
      'Una potencia es una multiplicación repetida, así que separamos una copia del paréntesis.',
      'El exponente no se reparte entre los términos de una suma. Hay que multiplicar la suma entera por sí misma.',
    ],
    zh: [
      '把乘方写成乘积',
      '乘方就是连乘，所以先写出一个括号。',
      '指数不能分给和里的每一项，必须用整个和自乘。',
    ],
    hi: [
      'घात को गुणनफल में लिखें',
      'घात बार-बार गुणा है, इसलिए कोष्ठक को अलग लिखते हैं।',
      'घातांक को योग के हर पद पर नहीं बाँट सकते। पूरे योग को उसी से गुणा करना होता है।',
    ],
  },
  orderTerms: {
    en: [
      'Put the terms in order',
      'We write the highest power first and work down. Each term keeps its sign.',
      'This is called standard form. Terms can be added in any order, so the value does not change.',
    ],
    es: [
      'Ordena los términos',
      'Escribimos primero la mayor potencia y vamos bajando. Cada término conserva su signo.',
      'Es la forma estándar. Los términos se suman en cualquier orden, así que el valor no cambia.',
    ],
    zh: [
      '按降幂排列',
      '从次数最高的项写起，每一项都带着自己的符号。',
      '这是多项式的标准写法。交换加数的位置，和不变。',
    ],
    hi: [
      'पदों को क्रम में रखें',
      'सबसे बड़ी घात पहले लिखते हैं, फिर घटते क्रम में। हर पद अपना चिह्न साथ रखता है।',
      'इसे मानक रूप कहते हैं। पद किसी भी क्रम में जुड़ सकते हैं, इसलिए मान नहीं बदलता।',
    ],
  },
  orderTermsAscending: {
    en: [
      'Put the terms in ascending order',
      'We write the lowest power first and work up. Each term keeps its sign.',
      'Terms can be added in any order, so the value does not change.',
    ],
    es: [
      'Ordena los términos de forma ascendente',
      'Escribimos primero la potencia menor y vamos subiendo. Cada término conserva su signo.',
      'Los términos se pueden sumar en cualquier orden, así que el valor no cambia.',
    ],
    zh: [
      '按升幂排列',
      '从次数最低的项写起，每一项都带着自己的符号。',
      '加法可以交换顺序，所以值不变。',
    ],
    hi: [
      'पदों को आरोही क्रम में रखें',
      'सबसे छोटी घात पहले लिखकर आगे बढ़ते हैं। हर पद का चिह्न वही रहता है।',
      'पदों को किसी भी क्रम में जोड़ सकते हैं, इसलिए मान नहीं बदलता।',
    ],
  },
  splitNumbers: {
    en: [
      'Start from a round number',
      'We write each number as a nearby round number plus or minus the rest.',
      'Round numbers are easy to multiply, and an identity does the remaining work.',
    ],
    es: [
      'Parte de un número redondo',
      'Escribimos cada número como un número redondo cercano más o menos el resto.',
      'Los números redondos son fáciles de multiplicar, y una identidad hace lo demás.',
    ],
    zh: [
      '凑成整十整百的数',
      '把每个数写成附近的整十或整百数加上或减去一个数。',
      '这样的数容易相乘，其余交给乘法公式。',
    ],
    hi: [
      'पास की सरल संख्या से शुरू करें',
      'हर संख्या को पास की सरल संख्या में कुछ जोड़कर या घटाकर लिखते हैं।',
      'ऐसी संख्याओं का गुणा आसान है, और बाकी काम सर्वसमिका कर देती है।',
    ],
  },
} satisfies Record<string, RuleText>;

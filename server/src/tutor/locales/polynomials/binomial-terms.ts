import type { RuleText } from '../rule-text';

export const BINOMIAL_TERM_TEXT = {
  findIndex: {
    en: [
      'Find the position of the term',
      'Each term is C({exponent}, k) times the first part to the power {exponent} − k and the second part to the power k. The term we need has k = {index}.',
      'We choose k so that the exponents add up to the required power.',
    ],
    es: [
      'Halla la posición del término',
      'Cada término es C({exponent}, k) por la primera parte elevada a {exponent} − k y la segunda elevada a k. El término buscado tiene k = {index}.',
      'Elegimos k para que los exponentes den la potencia pedida.',
    ],
    zh: [
      '确定是第几项',
      '每一项是 C({exponent}, k) 乘第一部分的 {exponent} − k 次方，再乘第二部分的 k 次方。所求的项对应 k = {index}。',
      '选取 k，使指数正好是要求的次数。',
    ],
    hi: [
      'पद का स्थान खोजें',
      'हर पद C({exponent}, k) गुणा पहले भाग की घात {exponent} − k गुणा दूसरे भाग की घात k होता है। हमें चाहिए k = {index} वाला पद।',
      'k ऐसा चुनते हैं कि घातांक मिलकर माँगी गई घात दें।',
    ],
  },
  writeTerm: {
    en: [
      'Write term number {position}',
      'By the binomial theorem this term has k = {index}, and C({exponent}, {index}) = {coefficient}.',
      'The count k starts at 0. The first part has the exponent {exponent} − k, and the second part has the exponent k.',
    ],
    es: [
      'Escribe el término número {position}',
      'Por el teorema del binomio este término tiene k = {index}, y C({exponent}, {index}) = {coefficient}.',
      'La cuenta k empieza en 0. La primera parte lleva el exponente {exponent} − k y la segunda el exponente k.',
    ],
    zh: [
      '写出第 {position} 项',
      '由二项式定理，这一项 k = {index}，C({exponent}, {index}) = {coefficient}。',
      'k 从 0 开始。第一部分的指数是 {exponent} − k，第二部分的指数是 k。',
    ],
    hi: [
      'पद संख्या {position} लिखें',
      'द्विपद प्रमेय से इस पद में k = {index} है, और C({exponent}, {index}) = {coefficient}।',
      'k की गिनती 0 से होती है। पहले भाग का घातांक {exponent} − k और दूसरे का k होता है।',
    ],
  },
  readCoefficient: {
    en: [
      'Read the coefficient',
      'The number part of the term is {coefficient}.',
      'The coefficient includes the sign of the term.',
    ],
    es: [
      'Lee el coeficiente',
      'La parte numérica del término es {coefficient}.',
      'El coeficiente incluye el signo del término.',
    ],
    zh: ['读出系数', '这一项的数字因数是 {coefficient}。', '系数包括这一项的符号。'],
    hi: ['गुणांक पढ़ें', 'पद का संख्या वाला भाग {coefficient} है।', 'गुणांक में पद का चिह्न भी शामिल होता है।'],
  },
} satisfies Record<string, RuleText>;

import type { RuleText } from '../rule-text';

export const PRIME_BASE_TEXT = {
  writePrimeBases: {
    en: [
      'Write each base with primes',
      'We replace each number with its prime factors.',
      'The exponent rules only join powers of the same base, and primes show which bases are related.',
    ],
    es: [
      'Escribe cada base con primos',
      'Cambiamos cada número por sus factores primos.',
      'Las leyes de los exponentes solo unen potencias de igual base, y los primos muestran qué bases se relacionan.',
    ],
    zh: [
      '把底数分解质因数',
      '把每个数写成质因数的积。',
      '只有同底数的幂才能合并，质因数能看出底数之间的关系。',
    ],
    hi: [
      'हर आधार को अभाज्यों में लिखें',
      'हर संख्या की जगह उसके अभाज्य गुणनखंड लिखते हैं।',
      'घातांक के नियम केवल समान आधार की घातों को जोड़ते हैं, और अभाज्य दिखाते हैं कि कौन से आधार जुड़े हैं।',
    ],
  },
  distributeExponents: {
    en: [
      'Remove the parentheses',
      'Each factor in the parentheses gets the outer exponent.',
      'A power of a product is the product of the powers, and a power of a power multiplies the exponents.',
    ],
    es: [
      'Quita los paréntesis',
      'Cada factor del paréntesis recibe el exponente de fuera.',
      'La potencia de un producto es el producto de las potencias, y en una potencia de potencia se multiplican los exponentes.',
    ],
    zh: ['去括号', '括号里的每个因数都乘方。', '积的乘方等于各因数乘方的积，幂的乘方把指数相乘。'],
    hi: [
      'कोष्ठक हटाएँ',
      'कोष्ठक के हर गुणनखंड पर बाहर का घातांक लगता है।',
      'गुणनफल की घात, घातों का गुणनफल होती है, और घात की घात में घातांक गुणा होते हैं।',
    ],
  },
  joinPowers: {
    en: [
      'Join the powers of each base',
      'We add the exponents of factors and subtract the exponents of divisors.',
      'Multiplying powers of one base adds their exponents, and dividing subtracts them.',
    ],
    es: [
      'Une las potencias de cada base',
      'Sumamos los exponentes de los factores y restamos los de los divisores.',
      'Al multiplicar potencias de igual base se suman los exponentes, y al dividir se restan.',
    ],
    zh: [
      '合并同底数的幂',
      '相乘的把指数相加，相除的把指数相减。',
      '同底数幂相乘，指数相加；同底数幂相除，指数相减。',
    ],
    hi: [
      'हर आधार की घातें मिलाएँ',
      'गुणनखंडों के घातांक जोड़ते हैं और भाजकों के घातांक घटाते हैं।',
      'समान आधार की घातों के गुणा में घातांक जुड़ते हैं और भाग में घटते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;

import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

export const CONCLUSION_TEXT = {
  prime: {
    en: [
      'Check each way of factoring',
      'There is no common factor, and no pattern or grouping works. This polynomial is prime.',
      'A prime polynomial cannot be written as a product of simpler polynomials with integer coefficients.',
    ],
    es: [
      'Prueba cada forma de factorizar',
      'No hay factor común, y no sirve ningún patrón ni agrupación. Este polinomio es primo.',
      'Un polinomio primo no se puede escribir como producto de otros más simples con coeficientes enteros.',
    ],
    zh: [
      '逐一检查分解方法',
      '没有公因式，公式法和分组法也都不适用。它在有理数范围内不能分解。',
      '这样的多项式不能写成更简单的整系数多项式的积。',
    ],
    hi: [
      'गुणनखंड के सभी तरीके जाँचें',
      'न सार्व गुणनखंड है, न कोई सूत्र या समूहन चलता है। यह बहुपद अभाज्य है।',
      'अभाज्य बहुपद को पूर्णांक गुणांकों वाले छोटे बहुपदों के गुणनफल में नहीं लिख सकते।',
    ],
  },
  primeTrinomial: {
    en: [
      'Look for two numbers that multiply to {product} and add to {sum}',
      'No pair of integers does both, and no other method works. This trinomial is prime.',
      'A prime polynomial cannot be written as a product of simpler polynomials with integer coefficients.',
    ],
    es: [
      'Busca dos números con producto {product} y suma {sum}',
      'Ninguna pareja de enteros cumple las dos cosas, y no sirve otro método. Este trinomio es primo.',
      'Un polinomio primo no se puede escribir como producto de otros más simples con coeficientes enteros.',
    ],
    zh: [
      '找积为 {product}、和为 {sum} 的两个数',
      '没有这样的两个整数，其他方法也不适用。它在有理数范围内不能分解。',
      '这样的多项式不能写成更简单的整系数多项式的积。',
    ],
    hi: [
      'दो संख्याएँ खोजें जिनका गुणनफल {product} और योग {sum} हो',
      'पूर्णांकों का कोई जोड़ा दोनों शर्तें पूरी नहीं करता, और दूसरा तरीका भी नहीं चलता। यह त्रिपद अभाज्य है।',
      'अभाज्य बहुपद को पूर्णांक गुणांकों वाले छोटे बहुपदों के गुणनफल में नहीं लिख सकते।',
    ],
  },
  alreadyFactored: {
    en: [
      'Check each factor',
      'None of the factors can be factored further, so this is already completely factored.',
      'Factoring is complete when every factor is a monomial or a prime polynomial.',
    ],
    es: [
      'Revisa cada factor',
      'Ningún factor se puede factorizar más, así que ya está factorizado por completo.',
      'La factorización está completa cuando cada factor es un monomio o un polinomio primo.',
    ],
    zh: [
      '检查每个因式',
      '每个因式都不能再分解，所以已经分解彻底了。',
      '每个因式都不能再分解时，因式分解才算完成。',
    ],
    hi: [
      'हर गुणनखंड जाँचें',
      'किसी गुणनखंड के और गुणनखंड नहीं बनते, इसलिए काम पहले से पूरा है।',
      'गुणनखंडन तब पूरा होता है जब हर गुणनखंड एकपदी या अभाज्य बहुपद हो।',
    ],
  },
  findCommonNumber: {
    en: [
      'Start with the coefficients',
      'The greatest number that divides {coefficients} is {number}.',
      'Break each coefficient into primes, and multiply the primes that they all share.',
    ],
    es: [
      'Empieza por los coeficientes',
      'El mayor número que divide a {coefficients} es {number}.',
      'Descompón cada coeficiente en primos y multiplica los que todos comparten.',
    ],
    zh: [
      '先看系数',
      '{coefficients} 的最大公因数是 {number}。',
      '把每个系数分解质因数，再把共有的质因数相乘。',
    ],
    hi: [
      'पहले गुणांक देखें',
      '{coefficients} को विभाजित करने वाली सबसे बड़ी संख्या {number} है।',
      'हर गुणांक के अभाज्य गुणनखंड करो और साझा गुणनखंडों को गुणा करो।',
    ],
  },
  findCommonPowers: {
    en: [
      'Take the lowest power of each shared letter',
      'With any letters that every term has, the greatest common factor is {result}.',
      'A letter counts only if it is in every term, and only as often as the term with the fewest has it.',
    ],
    es: [
      'Toma la menor potencia de cada letra común',
      'Con las letras que estén en todos los términos, el máximo común divisor es {result}.',
      'Una letra solo cuenta si está en todos los términos, y con su menor exponente.',
    ],
    zh: [
      '相同字母取最低次幂',
      '再乘上各项都有的字母，公因式是 {result}。',
      '只有每一项都含有的字母才算，并且取最小的指数。',
    ],
    hi: [
      'हर साझा अक्षर की सबसे छोटी घात लें',
      'सभी पदों के साझा अक्षरों के साथ महत्तम समापवर्तक {result} है।',
      'अक्षर तभी गिना जाता है जब वह हर पद में हो, और सबसे छोटे घातांक के साथ।',
    ],
  },
  checkCommonFactor: {
    en: [
      'Check each term',
      'It divides every term, and the leftover parts share no factor.',
      'If the leftover parts still shared a factor, ours would not be the greatest.',
    ],
    es: [
      'Comprueba cada término',
      'Divide a todos los términos, y lo que sobra no comparte ningún factor.',
      'Si lo que sobra aún compartiera un factor, el nuestro no sería el máximo.',
    ],
    zh: [
      '检查每一项',
      '它能整除每一项，剩下的部分没有公因式。',
      '如果剩下的部分还有公因式，说明找到的还不是最大的。',
    ],
    hi: [
      'हर पद जाँचें',
      'यह हर पद को विभाजित करता है, और बचे हुए भागों में कुछ साझा नहीं है।',
      'बचे भागों में कुछ साझा होता, तो हमारा गुणनखंड महत्तम न होता।',
    ],
  },
  factorOperand: {
    en: [
      'Factor {operand}',
      '{operand} is {result}.',
      'Shared factors are easy to see once each expression is a product.',
    ],
    es: [
      'Factoriza {operand}',
      '{operand} es {result}.',
      'Los factores comunes se ven fácilmente cuando cada expresión es un producto.',
    ],
    zh: ['分解 {operand}', '{operand} 等于 {result}。', '每个式子都写成积以后，公因式就一目了然。'],
    hi: [
      '{operand} के गुणनखंड करें',
      '{operand} बराबर {result} है।',
      'हर व्यंजक गुणनफल बन जाए तो उभयनिष्ठ गुणनखंड आसानी से दिखते हैं।',
    ],
  },
  takeSharedFactors: {
    en: [
      'Take the shared factors',
      'We take each factor that all the expressions have, to its lowest power.',
      'Nothing larger divides all of them.',
    ],
    es: [
      'Toma los factores comunes',
      'Tomamos cada factor presente en todas las expresiones, con su menor exponente.',
      'Nada mayor las divide a todas.',
    ],
    zh: [
      '取公有的因式',
      '取所有式子都有的因式，各取最低次幂。',
      '再大的式子就不能整除所有式子了。',
    ],
    hi: [
      'उभयनिष्ठ गुणनखंड लें',
      'हर वह गुणनखंड लेते हैं जो सभी व्यंजकों में है, उसकी सबसे छोटी घात के साथ।',
      'इससे बड़ा कोई व्यंजक सबको विभाजित नहीं करता।',
    ],
  },
  takeAllFactors: {
    en: [
      'Take every factor',
      'We take each factor that any of the expressions has, to its highest power.',
      'Nothing smaller is a multiple of all of them.',
    ],
    es: [
      'Toma todos los factores',
      'Tomamos cada factor que aparece en alguna expresión, con su mayor exponente.',
      'Nada menor es múltiplo de todas.',
    ],
    zh: [
      '取所有的因式',
      '取各式中出现的每个因式，各取最高次幂。',
      '再小的式子就不是所有式子的倍式了。',
    ],
    hi: [
      'सभी गुणनखंड लें',
      'किसी भी व्यंजक में आने वाला हर गुणनखंड लेते हैं, उसकी सबसे बड़ी घात के साथ।',
      'इससे छोटा कोई व्यंजक सबका गुणज नहीं है।',
    ],
  },
  factorByRoots: {
    en: [
      'Factor the quadratic by its roots',
      'The roots of {quadratic} are {roots}. Each root gives one linear factor.',
      'The quadratic formula gives the roots r and s, and then ax² + bx + c = a(x − r)(x − s).',
    ],
    es: [
      'Factoriza el cuadrático con sus raíces',
      'Las raíces de {quadratic} son {roots}. Cada raíz da un factor lineal.',
      'La fórmula general da las raíces r y s, y entonces ax² + bx + c = a(x − r)(x − s).',
    ],
    zh: [
      '用根分解二次式',
      '{quadratic} 的根是 {roots}。每个根对应一个一次因式。',
      '用求根公式求出两根 r 和 s，则 ax² + bx + c = a(x − r)(x − s)。',
    ],
    hi: [
      'मूलों से द्विघात के गुणनखंड करें',
      '{quadratic} के मूल {roots} हैं। हर मूल से एक रैखिक गुणनखंड मिलता है।',
      'द्विघात सूत्र से मूल r और s मिलते हैं, और तब ax² + bx + c = a(x − r)(x − s)।',
    ],
  },
  keepIrreducibleQuadratic: {
    en: [
      'Check the quadratic factor',
      'The discriminant of {quadratic} is negative, so it has no real factors and stays as it is.',
      'A real linear factor would give a real root, and a negative discriminant means that there is none.',
    ],
    es: [
      'Revisa el factor cuadrático',
      'El discriminante de {quadratic} es negativo, así que no tiene factores reales y se queda igual.',
      'Un factor lineal real daría una raíz real, y con discriminante negativo no hay ninguna.',
    ],
    zh: [
      '检查二次因式',
      '{quadratic} 的判别式小于 0，所以它在实数范围内不能再分解。',
      '有实系数一次因式就有实根，而判别式小于 0 时没有实根。',
    ],
    hi: [
      'द्विघात गुणनखंड जाँचें',
      '{quadratic} का विविक्तकर ऋणात्मक है, इसलिए इसके वास्तविक गुणनखंड नहीं हैं और यह ऐसा ही रहता है।',
      'वास्तविक रैखिक गुणनखंड से वास्तविक मूल मिलता, पर ऋणात्मक विविक्तकर होने पर ऐसा कोई मूल नहीं होता।',
    ],
  },
  listMonomialFactors: {
    en: [
      'List every factor',
      'We write the number as a product of primes, and each variable as often as its exponent says.',
      'A monomial is completely factored when no factor can be split further.',
    ],
    es: [
      'Escribe todos los factores',
      'Escribimos el número como producto de primos, y cada variable tantas veces como indica su exponente.',
      'Un monomio está factorizado por completo cuando ningún factor se puede descomponer más.',
    ],
    zh: [
      '写出每个因式',
      '把系数写成质数的积，每个字母按指数写出相应的个数。',
      '每个因式都不能再分解时，单项式就分解完了。',
    ],
    hi: [
      'सभी गुणनखंड लिखें',
      'संख्या को अभाज्य संख्याओं के गुणनफल में लिखते हैं, और हर चर को उसके घातांक जितनी बार।',
      'जब किसी गुणनखंड को और नहीं तोड़ा जा सकता, तब एकपदी का गुणनखंडन पूरा होता है।',
    ],
  },
  factorCompletedSquare: {
    en: [
      'Factor the difference of squares',
      'This is one square minus another. We subtract their square roots in one factor and add them in the other.',
      'A positive number is the square of its square root. A factor in front of the square is taken out first.',
    ],
    es: [
      'Factoriza la diferencia de cuadrados',
      'Es un cuadrado menos otro. Restamos sus raíces cuadradas en un factor y las sumamos en el otro.',
      'Un número positivo es el cuadrado de su raíz cuadrada. Si el cuadrado tiene un factor delante, se saca primero.',
    ],
    zh: [
      '用平方差公式分解',
      '把式子看成两个平方的差，写成两数之差乘两数之和。',
      '正数是它的算术平方根的平方。平方前面有系数时先提出来。',
    ],
    hi: [
      'वर्गों के अंतर के गुणनखंड करें',
      'हम इसे दो वर्गों का अंतर मानते हैं, जो उनके वर्गमूलों के अंतर और योग का गुणनफल है।',
      'धनात्मक संख्या अपने वर्गमूल का वर्ग होती है। वर्ग के आगे का गुणक पहले बाहर निकाला जाता है।',
    ],
  },
  simplifyFactors: {
    en: [
      'Tidy each factor',
      'We combine the numbers in each factor. If there is a number in front, it can clear a fraction.',
      'The product stays the same when a number moves from the front into one bracket.',
    ],
    es: [
      'Simplifica cada factor',
      'Reducimos los números de cada factor. Si hay un número delante, puede quitar una fracción.',
      'El producto no cambia si un número pasa de delante a uno de los paréntesis.',
    ],
    zh: [
      '整理每个因式',
      '把每个括号里的数合并，有分数时用前面的系数化去。',
      '把前面的数乘进一个括号，积不变。',
    ],
    hi: [
      'हर गुणनखंड को सरल करें',
      'हम हर कोष्ठक की संख्याएँ जोड़ते हैं। आगे कोई गुणक हो तो उससे भिन्न हट सकती है।',
      'आगे की संख्या को एक कोष्ठक में ले जाने से गुणनफल नहीं बदलता।',
    ],
  },
  listCommonFactors: {
    en: [
      'List the common factors',
      'Every factor of {greatest} divides all the terms, and nothing else does.',
      'A common factor can use only the numbers and letters of the greatest common factor.',
    ],
    es: [
      'Enumera los factores comunes',
      'Cada factor de {greatest} divide a todos los términos, y no hay más.',
      'Un factor común solo puede usar los números y las letras del máximo común divisor.',
    ],
    zh: [
      '列出公因式',
      '{greatest} 的每个因式都能整除各项，此外没有别的公因式。',
      '公因式只能由最大公因式里的数和字母组成。',
    ],
    hi: [
      'सार्व गुणनखंड लिखें',
      '{greatest} का हर गुणनखंड सभी पदों को विभाजित करता है, और कोई नहीं।',
      'सार्व गुणनखंड में केवल महत्तम समापवर्तक की संख्याएँ और अक्षर हो सकते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;

export const PRIME_LABEL: Localized = { en: 'prime', es: 'primo', zh: '不能分解', hi: 'अभाज्य' };

export const COMMON_LABELS = {
  factor: { en: 'GCF', es: 'MCD', zh: '最大公因式', hi: 'म.स.' },
  multiple: { en: 'LCM', es: 'mcm', zh: '最小公倍式', hi: 'ल.स.' },
} satisfies Record<string, Localized>;

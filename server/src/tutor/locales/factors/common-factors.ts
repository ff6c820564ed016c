import type { RuleText } from '../rule-text';

export const COMMON_FACTOR_TEXT = {
  listFactors: {
    en: [
      'List the factors of {number}',
      'The numbers that divide {number} exactly are {list}.',
      'Look for pairs that multiply to {number}, starting from 1.',
    ],
    es: [
      'Escribe los divisores de {number}',
      'Los números que dividen a {number} exactamente son {list}.',
      'Busca parejas cuyo producto sea {number}, empezando por 1.',
    ],
    zh: [
      '写出 {number} 的因数',
      '能整除 {number} 的数有 {list}。',
      '从 1 开始，一对一对地找乘积是 {number} 的数。',
    ],
    hi: [
      '{number} के गुणनखंड लिखें',
      '{number} को पूरा बाँटने वाली संख्याएँ {list} हैं।',
      '1 से शुरू करके ऐसे जोड़े ढूँढो जिनका गुणनफल {number} हो।',
    ],
  },
  divideWithRemainder: {
    en: [
      'Divide {number} by {divisor}',
      'The remainder is {remainder}.',
      'The divisor and the remainder have the same common factors as the two numbers, so we go on with them until the remainder is 0.',
    ],
    es: [
      'Divide {number} entre {divisor}',
      'El resto es {remainder}.',
      'El divisor y el resto tienen los mismos divisores comunes que los dos números, así que seguimos con ellos hasta que el resto sea 0.',
    ],
    zh: [
      '用 {number} 除以 {divisor}',
      '余数是 {remainder}。',
      '除数和余数的公因数与原来两个数的相同，所以用它们继续除，直到余数为 0。',
    ],
    hi: [
      '{number} को {divisor} से भाग दें',
      'शेषफल {remainder} है।',
      'भाजक और शेषफल के सार्व गुणनखंड वही हैं जो दोनों संख्याओं के, इसलिए शेषफल 0 होने तक इन्हीं से आगे बढ़ते हैं।',
    ],
  },
  takeLastDivisor: {
    en: [
      'Take the last divisor',
      'It left no remainder, so the greatest common factor is {result}.',
      'A number that divides another exactly is the greatest common factor of the two.',
    ],
    es: [
      'Toma el último divisor',
      'No dejó resto, así que el máximo común divisor es {result}.',
      'Un número que divide exactamente a otro es el máximo común divisor de los dos.',
    ],
    zh: [
      '取最后一个除数',
      '这次没有余数，所以最大公因数是 {result}。',
      '一个数能整除另一个数时，它就是这两个数的最大公因数。',
    ],
    hi: [
      'अंतिम भाजक लें',
      'इस बार शेष नहीं बचा, इसलिए महत्तम समापवर्तक {result} है।',
      'जो संख्या दूसरी को पूरा बाँट दे, वही दोनों का महत्तम समापवर्तक है।',
    ],
  },
  pickGreatest: {
    en: [
      'Pick the greatest common factor',
      'In every list we find {list}. The greatest is {result}.',
      'It is the biggest number that divides all of our numbers exactly.',
    ],
    es: [
      'Elige el mayor divisor común',
      'En todas las listas está {list}. El mayor es {result}.',
      'Es el mayor número que divide a todos exactamente.',
    ],
    zh: [
      '找最大的公因数',
      '公有的因数是 {list}，最大的是 {result}。',
      '它是能同时整除这些数的最大的数。',
    ],
    hi: [
      'सबसे बड़ा सार्व गुणनखंड चुनें',
      'हर सूची में {list} है। सबसे बड़ा {result} है।',
      'यह सबसे बड़ी संख्या है जो सभी को पूरा बाँटती है।',
    ],
  },
  pickLeast: {
    en: [
      'Pick the first common multiple',
      'The first number that is in every list is {result}.',
      'It is the smallest number that all of our numbers divide exactly.',
    ],
    es: [
      'Elige el primer múltiplo común',
      'El primer número que está en todas las listas es {result}.',
      'Es el menor número divisible entre todos.',
    ],
    zh: ['找第一个公倍数', '第一个公有的倍数是 {result}。', '它是能同时被这些数整除的最小的数。'],
    hi: [
      'पहला सार्व गुणज चुनें',
      'हर सूची में आने वाली पहली संख्या {result} है।',
      'यह सबसे छोटी संख्या है जो सभी से पूरी बँटती है।',
    ],
  },
  factorNumber: {
    en: [
      'Factor {number} into primes',
      'As a product of primes, {number} is {product}.',
      'Divide by 2 as often as you can, then by 3, then by 5, until only a prime is left.',
    ],
    es: [
      'Descompón {number} en primos',
      'Como producto de primos, {number} es {product}.',
      'Divide entre 2 mientras puedas, luego entre 3 y entre 5, hasta que quede un primo.',
    ],
    zh: [
      '把 {number} 分解质因数',
      '{number} 写成质数的积是 {product}。',
      '先用 2 除，再用 3、5 除，直到商是质数。',
    ],
    hi: [
      '{number} के अभाज्य गुणनखंड करें',
      'अभाज्यों के गुणनफल में {number} बराबर {product} है।',
      'जब तक हो सके 2 से, फिर 3 और 5 से भाग दो, जब तक अभाज्य न बचे।',
    ],
  },
  keepPrime: {
    en: [
      'Factor {number} into primes',
      '{number} is already prime, so it stays as it is.',
      'A prime has no factors but 1 and itself.',
    ],
    es: [
      'Descompón {number} en primos',
      '{number} ya es primo, así que queda igual.',
      'Un primo solo es divisible entre 1 y sí mismo.',
    ],
    zh: [
      '把 {number} 分解质因数',
      '{number} 本身就是质数，不用再分。',
      '质数的因数只有 1 和它本身。',
    ],
    hi: [
      '{number} के अभाज्य गुणनखंड करें',
      '{number} पहले से अभाज्य है, इसलिए वैसा ही रहता है।',
      'अभाज्य के गुणनखंड केवल 1 और वह स्वयं हैं।',
    ],
  },
  takeShared: {
    en: [
      'Take the shared primes',
      'Every number contains {product}, and they share nothing more.',
      'Take each prime the smallest number of times that it appears in any of the numbers.',
    ],
    es: [
      'Toma los primos comunes',
      'Todos contienen {product}, y no comparten nada más.',
      'Toma cada primo el menor número de veces que aparece.',
    ],
    zh: [
      '取公有的质因数',
      '每个数都含有 {product}，此外没有公有的了。',
      '每个质因数取出现次数最少的那一次。',
    ],
    hi: [
      'सार्व अभाज्य लें',
      'हर संख्या में {product} है, और कुछ साझा नहीं है।',
      'हर अभाज्य को उतनी बार लो जितनी बार वह कम से कम आता है।',
    ],
  },
  shareNone: {
    en: [
      'Look for shared primes',
      'No prime is in every number, so the greatest common factor is 1.',
      '1 divides every number, so it is always a common factor.',
    ],
    es: [
      'Busca primos comunes',
      'Ningún primo está en todos, así que el máximo común divisor es 1.',
      'El 1 divide a todos los números.',
    ],
    zh: ['找公有的质因数', '没有公有的质因数，所以最大公因数是 1。', '1 是任何整数的因数。'],
    hi: [
      'सार्व अभाज्य ढूँढें',
      'कोई अभाज्य सबमें नहीं है, इसलिए महत्तम समापवर्तक 1 है।',
      '1 हर संख्या को बाँटता है।',
    ],
  },
  takeAll: {
    en: [
      'Take every prime that is needed',
      'We take each prime the most times that it appears in any one number: {product}.',
      'That is just enough for each of our numbers to divide the result.',
    ],
    es: [
      'Toma todos los primos necesarios',
      'Tomamos cada primo el mayor número de veces que aparece en un número: {product}.',
      'Es lo justo para que cada número divida al resultado.',
    ],
    zh: [
      '取所有需要的质因数',
      '每个质因数取它在某个数中出现的最多次数：{product}。',
      '这样刚好能被每个数整除。',
    ],
    hi: [
      'सभी ज़रूरी अभाज्य लें',
      'हर अभाज्य को उतनी बार लेते हैं जितनी बार वह किसी संख्या में सबसे ज़्यादा आता है: {product}।',
      'इतने से ही परिणाम हर संख्या से बँट जाता है।',
    ],
  },
  multiplyPrimes: {
    en: [
      'Multiply the primes',
      'Their product is {result}.',
      'Multiply them one at a time, from left to right.',
    ],
    es: ['Multiplica los primos', 'Su producto es {result}.', 'Multiplícalos de uno en uno.'],
    zh: ['把质因数相乘', '它们的积是 {result}。', '从左往右依次相乘。'],
    hi: ['अभाज्यों को गुणा करें', 'इनका गुणनफल {result} है।', 'बाएँ से दाएँ एक-एक करके गुणा करो।'],
  },
  takeDenominators: {
    en: [
      'Look at the denominators',
      'The denominators are {list}. We need their least common multiple.',
      'Every fraction can be rewritten with that multiple as its denominator.',
    ],
    es: [
      'Mira los denominadores',
      'Los denominadores son {list}. Buscamos su mínimo común múltiplo.',
      'Todas las fracciones se pueden escribir con ese denominador.',
    ],
    zh: ['看分母', '分母是 {list}，要求它们的最小公倍数。', '每个分数都能化成以它为分母的分数。'],
    hi: [
      'हर देखें',
      'हर {list} हैं। हमें इनका लघुत्तम समापवर्त्य चाहिए।',
      'हर भिन्न को उसी हर के साथ लिखा जा सकता है।',
    ],
  },
  divideRow: {
    en: [
      'Divide by {prime}',
      'We divide each number that {prime} goes into, and copy any other. The next row is {list}.',
      'For a greatest common factor the prime must divide every number. For a least common multiple, one is enough.',
    ],
    es: [
      'Divide entre {prime}',
      'Dividimos cada número divisible entre {prime} y copiamos los demás. La fila siguiente es {list}.',
      'Para el máximo común divisor, el primo debe dividir a todos. Para el mínimo común múltiplo basta con uno.',
    ],
    zh: [
      '除以 {prime}',
      '能被 {prime} 整除的数就除，不能的照抄。下一行是 {list}。',
      '求最大公因数时，这个质数要能整除每个数；求最小公倍数时，能整除一个就可以。',
    ],
    hi: [
      '{prime} से भाग दें',
      'जो संख्या {prime} से विभाज्य है उसे भाग देते हैं, बाकी वैसे ही लिखते हैं। अगली पंक्ति {list} है।',
      'म.स. के लिए अभाज्य संख्या सभी को विभाजित करे। ल.स. के लिए एक को विभाजित करना काफ़ी है।',
    ],
  },
  collectDivisors: {
    en: [
      'Collect the divisors',
      'The dividing is finished. We multiply the primes that we divided by: {product}.',
      'They stand on the left of the rows.',
    ],
    es: [
      'Reúne los divisores',
      'Ya terminamos de dividir. Multiplicamos los primos entre los que dividimos: {product}.',
      'Están a la izquierda de las filas.',
    ],
    zh: [
      '把除数合起来',
      '不能再除了，把用过的除数乘起来：{product}。',
      '它们就是写在每一行左边的数。',
    ],
    hi: [
      'भाजक इकट्ठे करें',
      'अब आगे भाग नहीं दे सकते। जिन अभाज्य संख्याओं से भाग दिया, उन्हें गुणा करते हैं: {product}।',
      'ये पंक्तियों के बाईं ओर लिखी हैं।',
    ],
  },
} satisfies Record<string, RuleText>;

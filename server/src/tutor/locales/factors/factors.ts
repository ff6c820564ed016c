import type { RuleText } from '../rule-text';

export const FACTOR_TEXT = {
  splitOffPrime: {
    en: [
      'Split {number} into two factors',
      'The smallest prime that divides {number} is {prime}. So {number} is {prime} times {rest}.',
      'Try the primes in order: 2, 3, 5, 7, 11. Keep splitting until only primes are left.',
    ],
    es: [
      'Separa {number} en dos factores',
      'El menor primo que divide a {number} es {prime}. Así, {number} es {prime} por {rest}.',
      'Prueba los primos en orden: 2, 3, 5, 7, 11. Sigue hasta que solo queden primos.',
    ],
    zh: [
      '把 {number} 分成两个因数',
      '能整除 {number} 的最小质数是 {prime}，所以 {number} 是 {prime} 乘 {rest}。',
      '按 2、3、5、7、11 的顺序试，直到只剩质数。',
    ],
    hi: [
      '{number} को दो गुणनखंडों में तोड़ें',
      '{number} को बाँटने वाली सबसे छोटी अभाज्य संख्या {prime} है। तो {number} यानी {prime} गुणा {rest}।',
      'क्रम से 2, 3, 5, 7, 11 आज़माओ, जब तक केवल अभाज्य न बचें।',
    ],
  },
  finishFactorization: {
    en: [
      'Write the prime factorization',
      '{last} is prime, so we stop. The prime factorization is {result}.',
      'A prime has no factors but 1 and itself. An exponent counts how often a prime repeats.',
    ],
    es: [
      'Escribe la descomposición',
      '{last} es primo, así que paramos. La descomposición es {result}.',
      'Un primo solo tiene como divisores 1 y él mismo. El exponente cuenta cuántas veces se repite.',
    ],
    zh: [
      '写出分解式',
      '{last} 是质数，不能再分了。结果是 {result}。',
      '质数的因数只有 1 和它本身。指数表示这个质数出现几次。',
    ],
    hi: [
      'अभाज्य गुणनखंडन लिखें',
      '{last} अभाज्य है, इसलिए रुकते हैं। गुणनखंडन {result} है।',
      'अभाज्य के गुणनखंड केवल 1 और वह स्वयं हैं। घात बताती है कि वह कितनी बार आया।',
    ],
  },
  findPair: {
    en: [
      'Try {divisor}',
      '{divisor} divides {number} exactly, so {divisor} and {partner} are both factors.',
      'Factors come in pairs. We try 1, 2, 3 and so on, and skip the ones that leave a remainder.',
    ],
    es: [
      'Prueba con {divisor}',
      '{divisor} divide a {number} exactamente, así que {divisor} y {partner} son divisores.',
      'Los divisores van en parejas. Probamos 1, 2, 3… y saltamos los que dejan resto.',
    ],
    zh: [
      '试一试 {divisor}',
      '{number} 能被 {divisor} 整除，所以 {divisor} 和 {partner} 都是因数。',
      '因数成对出现。从 1 开始依次试，有余数的就跳过。',
    ],
    hi: [
      '{divisor} आज़माएँ',
      '{number} में {divisor} का पूरा भाग जाता है, इसलिए {divisor} और {partner} दोनों गुणनखंड हैं।',
      'गुणनखंड जोड़ों में आते हैं। 1, 2, 3 आज़माते हैं और शेष देने वालों को छोड़ देते हैं।',
    ],
  },
  listFactors: {
    en: [
      'List the factors in order',
      'From here the pairs only repeat. The factors of {number} are {list}.',
      'Once the two numbers of a pair meet or swap places, we have found them all.',
    ],
    es: [
      'Ordena los divisores',
      'Desde aquí las parejas se repiten. Los divisores de {number} son {list}.',
      'Cuando los números de una pareja se cruzan, ya los tenemos todos.',
    ],
    zh: [
      '按顺序写出因数',
      '再往下就重复了。{number} 的因数有 {list}。',
      '一对因数相遇或交换位置时，就找全了。',
    ],
    hi: [
      'गुणनखंड क्रम से लिखें',
      'इसके आगे जोड़े दोहराते हैं। {number} के गुणनखंड {list} हैं।',
      'जब जोड़े की संख्याएँ मिल जाएँ या जगह बदल लें, तब सब मिल चुके हैं।',
    ],
  },
  listMultiples: {
    en: [
      'List multiples of {number}',
      'We count in steps of {number}: {list}.',
      'The multiples of {number} are {number} times 1, times 2, times 3 and so on.',
    ],
    es: [
      'Escribe múltiplos de {number}',
      'Contamos de {number} en {number}: {list}.',
      'Los múltiplos de {number} salen al multiplicarlo por 1, 2, 3…',
    ],
    zh: [
      '写出 {number} 的倍数',
      '每次加 {number}：{list}。',
      '用 {number} 依次乘 1、2、3……就得到它的倍数。',
    ],
    hi: [
      '{number} के गुणज लिखें',
      'हर बार {number} जोड़ते हैं: {list}।',
      '{number} को 1, 2, 3 आदि से गुणा करने पर उसके गुणज मिलते हैं।',
    ],
  },
  rejectDivisor: {
    en: [
      'Try dividing by {divisor}',
      'There is a remainder of {remainder}, so {number} is not divisible by {divisor}.',
      'Divisible means that the division leaves nothing over.',
    ],
    es: [
      'Prueba a dividir entre {divisor}',
      'El resto es {remainder}, así que {number} no es divisible entre {divisor}.',
      'Divisible significa que la división es exacta.',
    ],
    zh: [
      '试除以 {divisor}',
      '余数是 {remainder}，所以 {number} 不能被 {divisor} 整除。',
      '整除就是没有余数。',
    ],
    hi: [
      '{divisor} से भाग देकर देखें',
      'शेष {remainder} बचता है, इसलिए {number}, {divisor} से विभाज्य नहीं है।',
      'विभाज्य का मतलब है कि भाग में कुछ न बचे।',
    ],
  },
  concludeOdd: {
    en: [
      'Try dividing by {divisor}',
      'There is 1 left over, so {number} does not split into pairs. It is odd.',
      'Divisible means that the division leaves nothing over.',
    ],
    es: [
      'Prueba a dividir entre {divisor}',
      'Sobra 1, así que {number} no se reparte en parejas. Es impar.',
      'Divisible significa que la división es exacta.',
    ],
    zh: ['试除以 {divisor}', '余 1，{number} 不能两个两个分完，是奇数。', '整除就是没有余数。'],
    hi: [
      '{divisor} से भाग देकर देखें',
      '1 शेष बचता है, इसलिए {number} के पूरे जोड़े नहीं बनते। यह विषम है।',
      'विभाज्य का मतलब है कि भाग में कुछ न बचे।',
    ],
  },
  acceptDivisor: {
    en: [
      'Try dividing by {divisor}',
      'There is no remainder, so {number} is divisible by {divisor}.',
      'That makes {divisor} a factor of {number}, and {number} a multiple of {divisor}.',
    ],
    es: [
      'Prueba a dividir entre {divisor}',
      'No hay resto, así que {number} es divisible entre {divisor}.',
      'Por eso {divisor} es divisor de {number}, y {number} es múltiplo de {divisor}.',
    ],
    zh: [
      '试除以 {divisor}',
      '没有余数，所以 {number} 能被 {divisor} 整除。',
      '{divisor} 是 {number} 的因数，{number} 是 {divisor} 的倍数。',
    ],
    hi: [
      '{divisor} से भाग देकर देखें',
      'कुछ शेष नहीं बचता, इसलिए {number}, {divisor} से विभाज्य है।',
      'यानी {divisor}, {number} का गुणनखंड है।',
    ],
  },
  concludeEven: {
    en: [
      'Try dividing by {divisor}',
      'There is no remainder, so {number} splits into pairs. It is even.',
      'That makes {divisor} a factor of {number}, and {number} a multiple of {divisor}.',
    ],
    es: [
      'Prueba a dividir entre {divisor}',
      'No sobra nada, así que {number} se reparte en parejas. Es par.',
      'Por eso {divisor} es divisor de {number}, y {number} es múltiplo de {divisor}.',
    ],
    zh: [
      '试除以 {divisor}',
      '没有余数，{number} 正好两个两个分完，是偶数。',
      '{divisor} 是 {number} 的因数，{number} 是 {divisor} 的倍数。',
    ],
    hi: [
      '{divisor} से भाग देकर देखें',
      'कुछ शेष नहीं बचता, इसलिए {number} के पूरे जोड़े बनते हैं। यह सम है।',
      'यानी {divisor}, {number} का गुणनखंड है।',
    ],
  },
  addDigits: {
    en: [
      'Add the digits',
      'To test for {divisor}, we only need the sum of the digits, {sum}.',
      'A number and its digit sum leave the same remainder when divided by 3 or by 9.',
    ],
    es: [
      'Suma las cifras',
      'Para probar con {divisor} basta la suma de las cifras, {sum}.',
      'Un número y la suma de sus cifras dejan el mismo resto al dividir entre 3 o 9.',
    ],
    zh: [
      '把各位数字相加',
      '判断 {divisor} 的倍数，只要看各位数字的和 {sum}。',
      '一个数和它的数字和除以 3 或 9，余数相同。',
    ],
    hi: [
      'अंक जोड़ें',
      '{divisor} की जाँच के लिए अंकों का योग, {sum}, काफ़ी है।',
      'संख्या और उसके अंकों के योग को 3 या 9 से भाग देने पर एक ही शेष बचता है।',
    ],
  },
  checkEnding: {
    en: [
      'Look at the end of the number',
      'To test for {divisor}, we only need the ending, {ending}.',
      'The rest of the number is a multiple of {base}, which {divisor} always divides.',
    ],
    es: [
      'Mira el final del número',
      'Para probar con {divisor} basta la terminación, {ending}.',
      'Lo demás es múltiplo de {base}, que siempre es divisible entre {divisor}.',
    ],
    zh: [
      '看末尾',
      '判断 {divisor} 的倍数，只要看末尾的 {ending}。',
      '前面的部分是 {base} 的倍数，一定能被 {divisor} 整除。',
    ],
    hi: [
      'संख्या का अंत देखें',
      '{divisor} की जाँच के लिए केवल अंत का {ending} देखना है।',
      'बाकी हिस्सा {base} का गुणज है, जो {divisor} से हमेशा कटता है।',
    ],
  },
  concludeComposite: {
    en: [
      'Try dividing by {divisor}',
      '{divisor} divides {number} exactly, so {number} is composite, not prime.',
      'A composite number has a factor other than 1 and itself.',
    ],
    es: [
      'Prueba a dividir entre {divisor}',
      '{divisor} divide a {number} exactamente, así que {number} es compuesto, no primo.',
      'Un número compuesto tiene algún divisor distinto de 1 y de sí mismo.',
    ],
    zh: [
      '试除以 {divisor}',
      '{number} 能被 {divisor} 整除，所以它是合数，不是质数。',
      '合数除了 1 和它本身还有别的因数。',
    ],
    hi: [
      '{divisor} से भाग देकर देखें',
      '{number} में {divisor} का पूरा भाग जाता है, इसलिए यह भाज्य है, अभाज्य नहीं।',
      'भाज्य संख्या का 1 और स्वयं के अलावा भी गुणनखंड होता है।',
    ],
  },
  concludePrime: {
    en: [
      'Decide',
      '{next} times {next} is more than {number}, so there is nothing more to try. Its only factors are 1 and {number}: it is prime.',
      'A bigger factor would need a smaller partner, and we have ruled those out.',
    ],
    es: [
      'Decide',
      '{next} por {next} pasa de {number}, así que no hay más que probar. Sus únicos divisores son 1 y {number}: es primo.',
      'Un divisor mayor necesitaría una pareja menor, y ya las descartamos.',
    ],
    zh: [
      '下结论',
      '{next} 乘 {next} 已超过 {number}，不用再试了。它的因数只有 1 和 {number}，是质数。',
      '大因数必须配一个小因数，而小的都排除了。',
    ],
    hi: [
      'निष्कर्ष निकालें',
      '{next} गुणा {next}, {number} से बड़ा है, इसलिए और जाँच नहीं चाहिए। गुणनखंड केवल 1 और {number} हैं: यह अभाज्य है।',
      'बड़े गुणनखंड का छोटा साथी होता, और वे सब जाँचे जा चुके हैं।',
    ],
  },
  concludeOne: {
    en: [
      'Count the factors',
      '1 has just one factor, so it is neither prime nor composite.',
      'A prime has exactly two factors, and a composite number has more.',
    ],
    es: [
      'Cuenta los divisores',
      'El 1 solo tiene un divisor: no es primo ni compuesto.',
      'Un primo tiene exactamente dos divisores, y un compuesto, más.',
    ],
    zh: [
      '数一数因数',
      '1 只有一个因数，既不是质数也不是合数。',
      '质数正好有两个因数，合数有更多。',
    ],
    hi: [
      'गुणनखंड गिनें',
      '1 का केवल एक गुणनखंड है, इसलिए यह न अभाज्य है न भाज्य।',
      'अभाज्य के ठीक दो गुणनखंड होते हैं और भाज्य के ज़्यादा।',
    ],
  },
  countFactors: {
    en: [
      'Count the factors',
      'We count the numbers in the list and get {count}.',
      'Each factor is counted once, including 1 and the number itself.',
    ],
    es: [
      'Cuenta los divisores',
      'Contamos los números de la lista y obtenemos {count}.',
      'Cada divisor se cuenta una vez, incluidos el 1 y el propio número.',
    ],
    zh: ['数一数因数', '列出的因数一共有 {count} 个。', '每个因数只数一次，1 和这个数本身也要算。'],
    hi: [
      'गुणनखंड गिनें',
      'सूची की संख्याएँ गिनने पर {count} मिलता है।',
      'हर गुणनखंड एक बार गिना जाता है, 1 और संख्या स्वयं भी।',
    ],
  },
} satisfies Record<string, RuleText>;

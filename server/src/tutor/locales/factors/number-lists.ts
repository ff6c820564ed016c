import type { RuleText } from '../rule-text';

export const NUMBER_LIST_TEXT = {
  keepCommonFactors: {
    en: [
      'Keep the shared factors',
      'The factors that are in every list are {list}.',
      'A common factor divides each of the numbers with nothing left over.',
    ],
    es: [
      'Quédate con los divisores comunes',
      'Los divisores que están en todas las listas son {list}.',
      'Un divisor común divide a cada número sin dejar resto.',
    ],
    zh: ['找出公有的因数', '每一组里都有的因数是 {list}。', '公因数能整除其中的每一个数。'],
    hi: [
      'साझा गुणनखंड चुनें',
      'हर सूची में आने वाले गुणनखंड {list} हैं।',
      'सार्व गुणनखंड हर संख्या को पूरा-पूरा विभाजित करता है।',
    ],
  },
  acceptCoprime: {
    en: [
      'Look for a shared factor',
      'The only factor in every list is 1, so the numbers are relatively prime.',
      'Numbers are relatively prime, or coprime, when 1 is their only common factor.',
    ],
    es: [
      'Busca un divisor común',
      'El único divisor que está en todas las listas es 1, así que los números son primos entre sí.',
      'Unos números son primos entre sí cuando su único divisor común es 1.',
    ],
    zh: ['找公有的因数', '公因数只有 1，所以这些数互质。', '公因数只有 1 的数叫作互质数。'],
    hi: [
      'साझा गुणनखंड खोजें',
      'हर सूची में आने वाला अकेला गुणनखंड 1 है, इसलिए संख्याएँ सह-अभाज्य हैं।',
      'जिन संख्याओं का सार्व गुणनखंड केवल 1 हो, वे सह-अभाज्य कहलाती हैं।',
    ],
  },
  rejectCoprime: {
    en: [
      'Look for a shared factor',
      'The numbers share the factors {list}. That is more than just 1, so they are not relatively prime.',
      'Numbers are relatively prime, or coprime, only when 1 is their only common factor.',
    ],
    es: [
      'Busca un divisor común',
      'Los números comparten los divisores {list}. No es solo el 1, así que no son primos entre sí.',
      'Unos números solo son primos entre sí cuando su único divisor común es 1.',
    ],
    zh: [
      '找公有的因数',
      '公因数有 {list}，不只有 1，所以它们不互质。',
      '公因数只有 1 的数才是互质数。',
    ],
    hi: [
      'साझा गुणनखंड खोजें',
      'सार्व गुणनखंड {list} हैं। इनमें 1 के अलावा भी संख्या है, इसलिए वे सह-अभाज्य नहीं हैं।',
      'संख्याएँ तभी सह-अभाज्य हैं जब उनका सार्व गुणनखंड केवल 1 हो।',
    ],
  },
  countByLeastMultiple: {
    en: [
      'Count by {number}',
      'The common multiples are the multiples of {number}: {list}.',
      'Every common multiple is a multiple of the least one.',
    ],
    es: [
      'Cuenta de {number} en {number}',
      'Los múltiplos comunes son los múltiplos de {number}: {list}.',
      'Todo múltiplo común es múltiplo del menor de ellos.',
    ],
    zh: [
      '依次写出 {number} 的倍数',
      '公倍数就是 {number} 的倍数：{list}。',
      '每个公倍数都是最小公倍数的倍数。',
    ],
    hi: [
      '{number} के गुणज लिखें',
      'सार्व गुणज {number} के गुणज हैं: {list}।',
      'हर सार्व गुणज सबसे छोटे सार्व गुणज का गुणज होता है।',
    ],
  },
  listCandidates: {
    en: [
      'List the numbers',
      'We start with all the whole numbers from {first} to {last}.',
      '1 is not prime, so the list begins at 2 or later.',
    ],
    es: [
      'Escribe los números',
      'Empezamos con todos los números del {first} al {last}.',
      'El 1 no es primo, así que la lista empieza en 2 o después.',
    ],
    zh: ['列出各数', '先写出从 {first} 到 {last} 的所有整数。', '1 不是质数，所以至少从 2 开始。'],
    hi: [
      'संख्याएँ लिखें',
      '{first} से {last} तक की सभी पूर्ण संख्याओं से शुरू करते हैं।',
      '1 अभाज्य नहीं है, इसलिए सूची 2 या उसके बाद से शुरू होती है।',
    ],
  },
  crossOutMultiples: {
    en: [
      'Cross out the multiples of {prime}',
      'We remove every multiple of {prime} except {prime} itself.',
      'A number that survives every prime up to its square root is prime.',
    ],
    es: [
      'Tacha los múltiplos de {prime}',
      'Quitamos todos los múltiplos de {prime}, salvo el propio {prime}.',
      'Un número que resiste a todos los primos hasta su raíz cuadrada es primo.',
    ],
    zh: [
      '划去 {prime} 的倍数',
      '除了 {prime} 本身，划去 {prime} 的所有倍数。',
      '一个数如果不是它的平方根以内任何质数的倍数，就是质数。',
    ],
    hi: [
      '{prime} के गुणज काटें',
      '{prime} को छोड़कर {prime} के सभी गुणज हटाते हैं।',
      'जो संख्या अपने वर्गमूल तक के हर अभाज्य से बच जाए, वह अभाज्य है।',
    ],
  },
  takeOneOfEachGroup: {
    en: [
      'Group the equal primes',
      'The primes form groups of {index}. The root takes one from each group: {result}.',
      'A root undoes a power, so {index} equal factors under it give one factor.',
    ],
    es: [
      'Agrupa los primos iguales',
      'Los primos forman grupos de {index}. La raíz toma uno de cada grupo: {result}.',
      'La raíz deshace la potencia, así que {index} factores iguales dan un solo factor.',
    ],
    zh: [
      '把相同的质因数分组',
      '质因数每 {index} 个一组，每组取一个：{result}。',
      '开方是乘方的逆运算，根号下 {index} 个相同的因数得到一个因数。',
    ],
    hi: [
      'समान अभाज्यों के समूह बनाएँ',
      'अभाज्य {index} के समूहों में आते हैं। मूल हर समूह से एक लेता है: {result}।',
      'मूल घात का उल्टा है, इसलिए {index} समान गुणनखंडों से एक गुणनखंड मिलता है।',
    ],
  },
  splitIntoEqualFactors: {
    en: [
      'Split off factors of {base}',
      'We divide by {base} until 1 is left. That gives {result}.',
      'Each division takes out one factor of {base}.',
    ],
    es: [
      'Separa factores {base}',
      'Dividimos entre {base} hasta que queda 1. Así obtenemos {result}.',
      'Cada división saca un factor {base}.',
    ],
    zh: [
      '拆出因数 {base}',
      '连续除以 {base}，直到剩下 1，得到 {result}。',
      '每除一次就拆出一个因数 {base}。',
    ],
    hi: [
      '{base} के गुणनखंड निकालें',
      '1 बचने तक {base} से भाग देते हैं। इससे {result} मिलता है।',
      'हर भाग से {base} का एक गुणनखंड निकलता है।',
    ],
  },
  countFactors: {
    en: [
      'Count the factors',
      'There are {exponent} equal factors, so the power is {result}.',
      'The exponent says how many times the base is a factor.',
    ],
    es: [
      'Cuenta los factores',
      'Hay {exponent} factores iguales, así que la potencia es {result}.',
      'El exponente indica cuántas veces la base es factor.',
    ],
    zh: [
      '数一数因数',
      '一共有 {exponent} 个相同的因数，所以写成 {result}。',
      '指数表示底数作为因数出现的次数。',
    ],
    hi: [
      'गुणनखंड गिनें',
      '{exponent} समान गुणनखंड हैं, इसलिए घात {result} है।',
      'घातांक बताता है कि आधार कितनी बार गुणनखंड है।',
    ],
  },
  acceptPower: {
    en: [
      'Find the base',
      '{number} is {power}.',
      'Try whole numbers until their power reaches the given number.',
    ],
    es: [
      'Halla la base',
      '{number} es {power}.',
      'Prueba con números enteros hasta que su potencia llegue al número dado.',
    ],
    zh: ['找出底数', '{number} 等于 {power}。', '依次试整数，直到它的乘方达到所给的数。'],
    hi: [
      'आधार खोजें',
      '{number} का मान {power} है।',
      'पूर्ण संख्याएँ तब तक आज़माओ जब तक उनकी घात दी गई संख्या तक न पहुँचे।',
    ],
  },
  rejectPower: {
    en: [
      'Look at the nearest powers',
      '{number} lies between {lower} and {upper}, so no whole number as the base gives {number}.',
      'There is no whole number between two neighbouring bases.',
    ],
    es: [
      'Mira las potencias más cercanas',
      '{number} está entre {lower} y {upper}, así que no es esa potencia de ningún entero.',
      'Entre dos bases consecutivas no hay ningún entero.',
    ],
    zh: [
      '看最接近的乘方',
      '{number} 在 {lower} 和 {upper} 之间，所以它不是整数的这种乘方。',
      '两个相邻的整数之间没有别的整数。',
    ],
    hi: [
      'निकटतम घातें देखें',
      '{number}, {lower} और {upper} के बीच है, इसलिए यह किसी पूर्ण संख्या की ऐसी घात नहीं है।',
      'दो क्रमागत आधारों के बीच कोई पूर्ण संख्या नहीं होती।',
    ],
  },
} satisfies Record<string, RuleText>;

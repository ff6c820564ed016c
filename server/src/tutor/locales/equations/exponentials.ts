import type { RuleText } from '../rule-text';

export const EXPONENTIAL_TEXT = {
  alwaysPositive: {
    en: [
      'Look at the signs',
      '{expression} is always positive, so it cannot equal {value}.',
      'A positive base gives a positive result with any exponent.',
    ],
    es: [
      'Fíjate en los signos',
      '{expression} siempre es positivo, así que no puede valer {value}.',
      'Una base positiva da un resultado positivo con cualquier exponente.',
    ],
    zh: ['观察符号', '{expression} 总是正数，所以不可能等于 {value}。', '正数的任何次方都是正数。'],
    hi: [
      'चिह्न देखें',
      '{expression} हमेशा धनात्मक होता है, इसलिए यह {value} नहीं हो सकता।',
      'धनात्मक आधार किसी भी घातांक के साथ धनात्मक नतीजा देता है।',
    ],
  },
  writeCommonBase: {
    en: [
      'Write both sides with the same base',
      'Both sides are powers of {base}, so we write them that way.',
      'A power of a power multiplies the exponents, and a product of powers adds them.',
    ],
    es: [
      'Escribe ambos lados con la misma base',
      'Los dos lados son potencias de {base}, así que los escribimos así.',
      'En la potencia de una potencia se multiplican los exponentes, y en un producto se suman.',
    ],
    zh: [
      '两边化为同底数',
      '两边都是 {base} 的幂，把它们写成这种形式。',
      '幂的乘方，指数相乘；同底数幂相乘，指数相加。',
    ],
    hi: [
      'दोनों पक्ष एक ही आधार में लिखें',
      'दोनों पक्ष {base} की घातें हैं, इसलिए उन्हें ऐसे ही लिखते हैं।',
      'घात की घात में घातांक गुणा होते हैं, और घातों के गुणनफल में जुड़ते हैं।',
    ],
  },
  equateExponents: {
    en: [
      'Set the exponents equal',
      'The bases are the same, so the exponents must be equal.',
      'Different exponents on the same base give different results.',
    ],
    es: [
      'Iguala los exponentes',
      'Las bases son iguales, así que los exponentes también deben serlo.',
      'Exponentes distintos con la misma base dan resultados distintos.',
    ],
    zh: ['令指数相等', '底数相同，所以指数一定相等。', '同一个底数，指数不同，结果就不同。'],
    hi: [
      'घातांक बराबर रखें',
      'आधार समान हैं, इसलिए घातांक भी बराबर होंगे।',
      'एक ही आधार पर अलग घातांक अलग नतीजे देते हैं।',
    ],
  },
  bringDownExponents: {
    en: [
      'Bring the exponents down',
      'The logarithm of a power is the exponent times the logarithm of the base.',
      'Also, the logarithm of a product is a sum of logarithms, and the logarithm of its own base is 1.',
    ],
    es: [
      'Baja los exponentes',
      'El logaritmo de una potencia es el exponente por el logaritmo de la base.',
      'Además, el logaritmo de un producto es una suma de logaritmos, y el de su propia base es 1.',
    ],
    zh: [
      '把指数移到前面',
      '幂的对数等于指数乘底数的对数。',
      '另外，积的对数等于对数的和，底数本身的对数是 1。',
    ],
    hi: [
      'घातांक नीचे लाएँ',
      'घात का लघुगणक, घातांक गुणा आधार का लघुगणक होता है।',
      'साथ ही, गुणनफल का लघुगणक लघुगणकों का योग है, और अपने आधार का लघुगणक 1 है।',
    ],
  },
  combineLogarithms: {
    en: [
      'Combine the logarithms',
      'Added logarithms multiply their arguments, subtracted ones divide them, and a number in front becomes an exponent.',
      'Logarithms are exponents, so they follow the exponent rules.',
    ],
    es: [
      'Combina los logaritmos',
      'Al sumar logaritmos se multiplican los argumentos, al restar se dividen, y el número de delante pasa a ser exponente.',
      'Los logaritmos son exponentes, así que siguen las reglas de los exponentes.',
    ],
    zh: [
      '合并对数',
      '对数相加，真数相乘；对数相减，真数相除；前面的系数变成指数。',
      '对数就是指数，所以遵循指数的运算法则。',
    ],
    hi: [
      'लघुगणकों को मिलाएँ',
      'लघुगणक जुड़ें तो संख्याएँ गुणा होती हैं, घटें तो भाग, और आगे की संख्या घातांक बन जाती है।',
      'लघुगणक घातांक ही हैं, इसलिए वे घातांक के नियम मानते हैं।',
    ],
  },
  equateArguments: {
    en: [
      'Set the arguments equal',
      'The logarithms are equal and have the same base, so what is inside them is equal.',
      'Different numbers always have different logarithms.',
    ],
    es: [
      'Iguala los argumentos',
      'Los logaritmos son iguales y tienen la misma base, así que sus argumentos son iguales.',
      'Números distintos siempre tienen logaritmos distintos.',
    ],
    zh: ['令真数相等', '同底的对数相等，所以真数相等。', '不同的数，对数一定不同。'],
    hi: [
      'अंदर के व्यंजक बराबर रखें',
      'लघुगणक बराबर हैं और आधार समान है, इसलिए उनके अंदर के व्यंजक बराबर हैं।',
      'अलग संख्याओं के लघुगणक हमेशा अलग होते हैं।',
    ],
  },
  applyPowerRule: {
    en: [
      'Use the power rule',
      'An exponent inside a logarithm becomes a factor in front of it.',
      'The logarithm of a power of a positive number is the exponent times the logarithm of that number.',
    ],
    es: [
      'Usa la regla de la potencia',
      'El exponente que está dentro de un logaritmo pasa delante como factor.',
      'El logaritmo de una potencia de un número positivo es el exponente por el logaritmo de ese número.',
    ],
    zh: [
      '用幂的对数法则',
      '把真数的指数移到对数前面作系数。',
      '正数的幂的对数，等于指数乘这个正数的对数。',
    ],
    hi: [
      'घात का नियम लगाएँ',
      'लघुगणक के अंदर का घातांक उसके आगे गुणक बन जाता है।',
      'धनात्मक संख्या की घात का लघुगणक, घातांक और उस संख्या के लघुगणक का गुणनफल होता है।',
    ],
  },
  changeBase: {
    en: [
      'Change to base {base}',
      'The other base is a power of {base}, so we divide its logarithm by that exponent.',
      'This is the change-of-base formula. Logarithms can be combined only when their bases are the same.',
    ],
    es: [
      'Cambia a base {base}',
      'La otra base es una potencia de {base}, así que dividimos su logaritmo entre ese exponente.',
      'Es la fórmula de cambio de base. Solo se pueden combinar logaritmos con la misma base.',
    ],
    zh: [
      '换成以 {base} 为底',
      '另一个底数是 {base} 的幂，所以换底后要除以那个指数。',
      '这就是换底公式。底数相同的对数才能合并。',
    ],
    hi: [
      'आधार {base} में बदलें',
      'दूसरा आधार {base} की घात है, इसलिए उसके लघुगणक को उस घातांक से भाग देते हैं।',
      'यह आधार बदलने का सूत्र है। लघुगणक तभी मिलाए जा सकते हैं जब उनके आधार एक हों।',
    ],
  },
} satisfies Record<string, RuleText>;

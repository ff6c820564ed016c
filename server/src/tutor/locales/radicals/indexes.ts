import type { RuleText } from '../rule-text';

export const ROOT_INDEX_TEXT = {
  mergeNestedRoots: {
    en: [
      'Write one root',
      'A root of a root is one root whose index is the product: {outer} · {inner} = {index}.',
      'As exponents, the two roots are 1/{inner} and 1/{outer}, and a power of a power multiplies them.',
    ],
    es: [
      'Escribe una sola raíz',
      'La raíz de una raíz es una raíz cuyo índice es el producto: {outer} · {inner} = {index}.',
      'Como exponentes, las raíces son 1/{inner} y 1/{outer}, y en una potencia de potencia se multiplican.',
    ],
    zh: [
      '合成一个根号',
      '根式再开方，根指数相乘：{outer} · {inner} = {index}。',
      '两次开方就是指数 1/{inner} 和 1/{outer}，幂的乘方把指数相乘。',
    ],
    hi: [
      'एक ही मूल लिखें',
      'मूल का मूल एक मूल होता है जिसकी कोटि गुणनफल है: {outer} · {inner} = {index}।',
      'घातांक के रूप में ये मूल 1/{inner} और 1/{outer} हैं, और घात की घात में इनका गुणा होता है।',
    ],
  },
  moveFactorInside: {
    en: [
      'Move the factor under the root',
      'Under a root of index {index}, {factor} becomes {power}.',
      'Raising to a power and taking the root of the same index undo each other.',
    ],
    es: [
      'Mete el factor en la raíz',
      'Dentro de una raíz de índice {index}, {factor} se convierte en {power}.',
      'Elevar a una potencia y sacar la raíz del mismo índice se anulan.',
    ],
    zh: [
      '把因式移到根号内',
      '移到 {index} 次根号内，{factor} 变成 {power}。',
      '乘方和同次的开方互相抵消。',
    ],
    hi: [
      'गुणनखंड को मूल के भीतर ले जाएँ',
      'कोटि {index} के मूल के भीतर {factor} बदलकर {power} हो जाता है।',
      'घात लगाना और उसी कोटि का मूल लेना एक-दूसरे को काट देते हैं।',
    ],
  },
  useCommonIndex: {
    en: [
      'Use a common index',
      'The least common multiple of the indexes is {index}. We multiply each index and the exponent under it by the same number.',
      'Roots can be joined only when their indexes match. This is a common denominator for their fractional exponents.',
    ],
    es: [
      'Usa un índice común',
      'El mínimo común múltiplo de los índices es {index}. Multiplicamos cada índice y el exponente de su radicando por el mismo número.',
      'Solo se unen raíces de igual índice. Es como dar denominador común a sus exponentes fraccionarios.',
    ],
    zh: [
      '化成同次根式',
      '根指数的最小公倍数是 {index}。把根指数和被开方数的指数乘同一个数。',
      '根指数相同才能合并，这相当于给分数指数通分。',
    ],
    hi: [
      'समान कोटि लें',
      'कोटियों का लघुत्तम समापवर्त्य {index} है। हर कोटि और उसके भीतर के घातांक को एक ही संख्या से गुणा करते हैं।',
      'मूल तभी मिलते हैं जब उनकी कोटि समान हो। यह भिन्न घातांकों का समान हर लेने जैसा है।',
    ],
  },
  divideIndex: {
    en: [
      'Lower the index',
      'The index and every exponent under the root have the common factor {factor}, so we divide them by it.',
      'A root is a fractional exponent, and this reduces the fraction.',
    ],
    es: [
      'Reduce el índice',
      'El índice y todos los exponentes del radicando tienen el factor común {factor}, así que los dividimos entre él.',
      'Una raíz es un exponente fraccionario, y así se simplifica la fracción.',
    ],
    zh: [
      '约简根指数',
      '根指数和根号内各个指数都有公因数 {factor}，把它们都除以这个数。',
      '根式就是分数指数幂，这一步是给分数约分。',
    ],
    hi: [
      'कोटि घटाएँ',
      'कोटि और मूल के भीतर हर घातांक में {factor} उभयनिष्ठ है, इसलिए उन्हें इससे भाग देते हैं।',
      'मूल एक भिन्न घातांक है, और इससे वह भिन्न सरल होती है।',
    ],
  },
  assumePositive: {
    en: [
      'Take the variables as positive',
      'We take {variables} as positive, as is usual when roots have different indexes.',
      'An even root of a negative number is not real, so changing an index is safe only for positive values.',
    ],
    es: [
      'Toma las variables como positivas',
      'Tomamos {variables} con valores positivos, como es habitual con raíces de distinto índice.',
      'Una raíz par de un negativo no es real, así que cambiar el índice solo es seguro con valores positivos.',
    ],
    zh: [
      '把字母看作正数',
      '根指数不同时，通常把 {variables} 看作正数。',
      '负数没有实数偶次方根，所以只有正数才能放心地改变根指数。',
    ],
    hi: [
      'चरों को धनात्मक मानें',
      'मूलों की कोटि अलग होने पर, हमेशा की तरह {variables} को धनात्मक मानते हैं।',
      'ऋणात्मक संख्या का सम मूल वास्तविक नहीं होता, इसलिए कोटि बदलना केवल धनात्मक मानों के लिए सही है।',
    ],
  },
  assumePositiveFactor: {
    en: [
      'Take the variables as positive',
      'We take {variables} as positive, so the factor can move inside the root.',
      'An even root is never negative, so a negative factor would lose its sign.',
    ],
    es: [
      'Toma las variables como positivas',
      'Tomamos valores positivos para {variables}, para poder meter el factor en la raíz.',
      'Una raíz par nunca es negativa, así que un factor negativo perdería su signo.',
    ],
    zh: [
      '把字母看作正数',
      '把 {variables} 看作正数，因式才能移到根号内。',
      '偶次根式不会是负数，负的因式移进去会丢掉符号。',
    ],
    hi: [
      'चरों को धनात्मक मानें',
      'हम {variables} को धनात्मक मानते हैं, ताकि गुणनखंड मूल के अंदर जा सके।',
      'सम मूल कभी ऋणात्मक नहीं होता, इसलिए ऋणात्मक गुणनखंड का चिह्न खो जाता।',
    ],
  },
  assumePositiveBases: {
    en: [
      'Take the variables as positive',
      'We take {variables} as positive, so that every root can be written as an exponent.',
      'The rules for fractional exponents hold for positive bases.',
    ],
    es: [
      'Toma las variables como positivas',
      'Suponemos que {variables} tiene valor positivo, para poder escribir cada raíz como exponente.',
      'Las reglas de los exponentes fraccionarios valen para bases positivas.',
    ],
    zh: [
      '把字母看作正数',
      '把 {variables} 看作正数，每个根式就都能写成指数形式。',
      '分数指数幂的运算法则适用于正的底数。',
    ],
    hi: [
      'चरों को धनात्मक मानें',
      'हम {variables} को धनात्मक मानते हैं, ताकि हर मूल को घातांक के रूप में लिख सकें।',
      'भिन्नात्मक घातांकों के नियम धनात्मक आधारों पर लागू होते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;

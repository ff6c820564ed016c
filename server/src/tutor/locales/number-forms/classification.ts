import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

export const CLASSIFICATION_TEXT = {
  proper: {
    en: [
      'Compare the top with the bottom',
      'The numerator {numerator} is less than the denominator {denominator}, so the fraction is proper.',
      'A proper fraction is less than one whole.',
    ],
    es: [
      'Compara arriba y abajo',
      'El numerador {numerator} es menor que el denominador {denominator}, así que la fracción es propia.',
      'Una fracción propia es menor que un entero.',
    ],
    zh: [
      '比较分子和分母',
      '分子 {numerator} 小于分母 {denominator}，所以是真分数。',
      '真分数小于 1。',
    ],
    hi: [
      'अंश और हर की तुलना करें',
      'अंश {numerator}, हर {denominator} से छोटा है, इसलिए यह उचित भिन्न है।',
      'उचित भिन्न एक पूर्ण से छोटी होती है।',
    ],
  },
  improper: {
    en: [
      'Compare the top with the bottom',
      'The numerator {numerator} is not less than the denominator {denominator}, so the fraction is improper.',
      'Apart from its sign, an improper fraction is one whole or more.',
    ],
    es: [
      'Compara arriba y abajo',
      'El numerador {numerator} no es menor que el denominador {denominator}, así que la fracción es impropia.',
      'Sin contar el signo, una fracción impropia vale un entero o más.',
    ],
    zh: [
      '比较分子和分母',
      '分子 {numerator} 不小于分母 {denominator}，所以是假分数。',
      '不看符号，假分数大于或等于 1。',
    ],
    hi: [
      'अंश और हर की तुलना करें',
      'अंश {numerator}, हर {denominator} से छोटा नहीं है, इसलिए यह विषम भिन्न है।',
      'चिह्न छोड़ दें तो विषम भिन्न एक पूर्ण के बराबर या उससे बड़ी होती है।',
    ],
  },
  mixed: {
    en: [
      'Look at the parts',
      '{number} has a whole number and a fraction, so it is a mixed number.',
      'A mixed number is the sum of its whole part and its fraction.',
    ],
    es: [
      'Mira las partes',
      '{number} tiene un entero y una fracción, así que es un número mixto.',
      'Un número mixto es la suma de su parte entera y su fracción.',
    ],
    zh: [
      '看各部分',
      '{number} 由整数和分数组成，所以是带分数。',
      '带分数是整数部分与分数部分的和。',
    ],
    hi: [
      'भागों को देखें',
      '{number} में एक पूर्ण संख्या और एक भिन्न है, इसलिए यह मिश्रित भिन्न है।',
      'मिश्रित भिन्न अपने पूर्ण भाग और भिन्न का योग होती है।',
    ],
  },
  natural: {
    en: [
      'Look at {number}',
      '{number} is a counting number. So it is also a whole number, an integer and rational.',
      'The counting numbers, or natural numbers, are 1, 2, 3 and so on.',
    ],
    es: [
      'Mira {number}',
      '{number} es un número natural. Por eso también es entero y racional.',
      'Los números naturales, que sirven para contar, son 1, 2, 3 y así sucesivamente.',
    ],
    zh: ['看 {number}', '{number} 是正整数，所以也是整数和有理数。', '正整数是 1、2、3 等等。'],
    hi: [
      '{number} को देखें',
      '{number} प्राकृत संख्या है। इसलिए यह पूर्ण संख्या, पूर्णांक और परिमेय भी है।',
      'प्राकृत संख्याएँ 1, 2, 3 आदि हैं।',
    ],
  },
  whole: {
    en: [
      'Look at {number}',
      '{number} is a whole number, an integer and rational, but not a counting number.',
      'The whole numbers are the counting numbers together with 0.',
    ],
    es: [
      'Mira {number}',
      '{number} es un entero no negativo y es racional, pero no se usa para contar.',
      'Los enteros no negativos son 0, 1, 2, 3 y así sucesivamente.',
    ],
    zh: ['看 {number}', '{number} 是整数，也是有理数，但不是正整数。', '非负整数包括 0 和正整数。'],
    hi: [
      '{number} को देखें',
      '{number} पूर्ण संख्या, पूर्णांक और परिमेय है, पर प्राकृत संख्या नहीं है।',
      'प्राकृत संख्याएँ और 0 मिलकर पूर्ण संख्याएँ बनाते हैं।',
    ],
  },
  integer: {
    en: [
      'Look at {number}',
      '{number} is a negative integer. It is rational, but not a whole number.',
      'The integers are the whole numbers and their opposites.',
    ],
    es: [
      'Mira {number}',
      '{number} es un entero negativo. Es racional, pero no es natural.',
      'Los enteros son los naturales, sus opuestos y el 0.',
    ],
    zh: ['看 {number}', '{number} 是负整数，也是有理数。', '整数包括正整数、0 和负整数。'],
    hi: [
      '{number} को देखें',
      '{number} ऋणात्मक पूर्णांक है। यह परिमेय है, पर पूर्ण संख्या नहीं है।',
      'पूर्ण संख्याएँ और उनके ऋणात्मक मिलकर पूर्णांक बनाते हैं।',
    ],
  },
  rational: {
    en: [
      'Look at {number}',
      '{number} can be written as a ratio of two integers, so it is rational. It is not an integer.',
      'Fractions are rational, and so are decimals that end or repeat.',
    ],
    es: [
      'Mira {number}',
      '{number} se puede escribir como cociente de dos enteros, así que es racional. No es entero.',
      'Las fracciones son racionales, igual que los decimales exactos o periódicos.',
    ],
    zh: [
      '看 {number}',
      '{number} 能写成两个整数的比，所以是有理数，但不是整数。',
      '分数、有限小数和循环小数都是有理数。',
    ],
    hi: [
      '{number} को देखें',
      '{number} को दो पूर्णांकों के अनुपात में लिख सकते हैं, इसलिए यह परिमेय है। यह पूर्णांक नहीं है।',
      'भिन्नें, सांत दशमलव और आवर्ती दशमलव परिमेय होते हैं।',
    ],
  },
  irrational: {
    en: [
      'Look at {number}',
      'The decimal form of {number} never ends and never repeats, so it is irrational.',
      'π is irrational, and so is a root that does not come out exactly, such as √2.',
    ],
    es: [
      'Mira {number}',
      'La forma decimal de {number} no termina ni se repite, así que es irracional.',
      'π es irracional, igual que una raíz que no es exacta, como √2.',
    ],
    zh: [
      '看 {number}',
      '{number} 是无限不循环小数，所以是无理数。',
      'π 是无理数，开方开不尽的数（如 √2）也是。',
    ],
    hi: [
      '{number} को देखें',
      '{number} का दशमलव रूप न खत्म होता है न दोहराता है, इसलिए यह अपरिमेय है।',
      'π अपरिमेय है, और √2 जैसा मूल भी जो पूरा नहीं निकलता।',
    ],
  },
  nonReal: {
    en: [
      'Look at {number}',
      '{number} is an even root of a negative number, so it is not a real number.',
      'An even power of a real number is never negative.',
    ],
    es: [
      'Mira {number}',
      '{number} es una raíz de índice par de un número negativo, así que no es un número real.',
      'Una potencia par de un número real nunca es negativa.',
    ],
    zh: ['看 {number}', '{number} 是负数的偶次方根，所以不是实数。', '实数的偶次方不会是负数。'],
    hi: [
      '{number} को देखें',
      '{number} ऋणात्मक संख्या का सम मूल है, इसलिए यह वास्तविक संख्या नहीं है।',
      'वास्तविक संख्या की सम घात कभी ऋणात्मक नहीं होती।',
    ],
  },
  evaluateFirst: {
    en: [
      'Find the value first',
      '{number} equals {result}.',
      'The kind of a number depends on its value, not on how it is written.',
    ],
    es: [
      'Halla primero el valor',
      '{number} es igual a {result}.',
      'El tipo de un número depende de su valor, no de cómo se escribe.',
    ],
    zh: ['先求出值', '{number} 等于 {result}。', '一个数属于哪一类，要看它的值，而不是写法。'],
    hi: [
      'पहले मान निकालें',
      '{number} का मान {result} है।',
      'संख्या का प्रकार उसके मान से तय होता है, लिखने के ढंग से नहीं।',
    ],
  },
  fillWholes: {
    en: [
      'Make wholes',
      'One whole takes {denominator} of these parts. With {numerator}, nothing is left over: {fact}.',
      'A fraction is a whole number when its denominator divides its numerator exactly.',
    ],
    es: [
      'Forma enteros',
      'Un entero lleva {denominator} de estas partes. Con {numerator} no sobra nada: {fact}.',
      'Una fracción es un número entero cuando el denominador divide exactamente al numerador.',
    ],
    zh: [
      '凑成整数',
      '{denominator} 份合成 1，{numerator} 份正好没有剩余：{fact}。',
      '分子能被分母整除时，这个分数就是整数。',
    ],
    hi: [
      'पूर्ण बनाएँ',
      'एक पूर्ण में ऐसे {denominator} भाग होते हैं। {numerator} में से कुछ नहीं बचता: {fact}।',
      'जब हर से अंश पूरा-पूरा विभाजित हो, तब भिन्न पूर्ण संख्या होती है।',
    ],
  },
  leaveParts: {
    en: [
      'Make wholes',
      'One whole takes {denominator} of these parts. With {numerator}, part of a whole is left over, so it is not a whole number.',
      'A fraction is a whole number only when its denominator divides its numerator exactly.',
    ],
    es: [
      'Forma enteros',
      'Un entero lleva {denominator} de estas partes. Con {numerator} sobra parte de un entero, así que no es un número entero.',
      'Una fracción solo es un número entero si el denominador divide exactamente al numerador.',
    ],
    zh: [
      '凑成整数',
      '{denominator} 份合成 1，{numerator} 份会有剩余，所以它不是整数。',
      '只有分子能被分母整除，这个分数才是整数。',
    ],
    hi: [
      'पूर्ण बनाएँ',
      'एक पूर्ण में ऐसे {denominator} भाग होते हैं। {numerator} में से कुछ भाग बच जाते हैं, इसलिए यह पूर्ण संख्या नहीं है।',
      'भिन्न तभी पूर्ण संख्या होती है जब हर से अंश पूरा-पूरा विभाजित हो।',
    ],
  },
  terminating: {
    en: [
      'Factor the denominator',
      'In prime factors, the denominator is {product}. It has no prime factor other than 2 and 5, so the decimal ends.',
      'Such a denominator divides a power of 10.',
    ],
    es: [
      'Factoriza el denominador',
      'En factores primos, el denominador es {product}. No tiene factores primos distintos de 2 y 5, así que el decimal es exacto.',
      'Un denominador así divide a una potencia de 10.',
    ],
    zh: [
      '把分母分解质因数',
      '分母写成质因数是 {product}。除了 2 和 5 没有别的质因数，所以能化成有限小数。',
      '这样的分母能整除 10 的某次方。',
    ],
    hi: [
      'हर के गुणनखंड करें',
      'अभाज्य गुणनखंडों में हर {product} है। इसमें 2 और 5 के सिवा कोई अभाज्य गुणनखंड नहीं है, इसलिए दशमलव सांत है।',
      'ऐसा हर 10 की किसी घात को विभाजित करता है।',
    ],
  },
  repeating: {
    en: [
      'Factor the denominator',
      'In prime factors, the denominator is {product}. It has a prime factor other than 2 and 5, so the decimal repeats.',
      'Such a denominator divides no power of 10, so the division never ends.',
    ],
    es: [
      'Factoriza el denominador',
      'En factores primos, el denominador es {product}. Tiene un factor primo distinto de 2 y 5, así que el decimal es periódico.',
      'Un denominador así no divide a ninguna potencia de 10, y la división no termina.',
    ],
    zh: [
      '把分母分解质因数',
      '分母写成质因数是 {product}。它有 2 和 5 以外的质因数，所以化成的是循环小数。',
      '这样的分母不能整除 10 的任何次方，所以永远除不尽。',
    ],
    hi: [
      'हर के गुणनखंड करें',
      'अभाज्य गुणनखंडों में हर {product} है। इसमें 2 और 5 के अलावा भी अभाज्य गुणनखंड है, इसलिए दशमलव आवर्ती है।',
      'ऐसा हर 10 की किसी घात को विभाजित नहीं करता, इसलिए भाग कभी ख़त्म नहीं होता।',
    ],
  },
} satisfies Record<string, RuleText>;

export const FRACTION_KIND_NAMES = {
  proper: { en: 'Proper fraction', es: 'Fracción propia', zh: '真分数', hi: 'उचित भिन्न' },
  improper: { en: 'Improper fraction', es: 'Fracción impropia', zh: '假分数', hi: 'विषम भिन्न' },
  mixed: { en: 'Mixed number', es: 'Número mixto', zh: '带分数', hi: 'मिश्रित भिन्न' },
} satisfies Record<string, Localized>;

export const FRACTION_PART_NAMES = {
  numerator: { en: 'Numerator', es: 'Numerador', zh: '分子', hi: 'अंश' },
  denominator: { en: 'Denominator', es: 'Denominador', zh: '分母', hi: 'हर' },
} satisfies Record<string, Localized>;

export const NUMBER_SET_NAMES = {
  natural: { en: 'Natural', es: 'Natural', zh: '正整数', hi: 'प्राकृत' },
  whole: { en: 'Whole', es: 'Entero no negativo', zh: '非负整数', hi: 'पूर्ण' },
  integer: { en: 'Integer', es: 'Entero', zh: '整数', hi: 'पूर्णांक' },
  rational: { en: 'Rational', es: 'Racional', zh: '有理数', hi: 'परिमेय' },
  irrational: { en: 'Irrational', es: 'Irracional', zh: '无理数', hi: 'अपरिमेय' },
  real: { en: 'Real', es: 'Real', zh: '实数', hi: 'वास्तविक' },
  nonReal: {
    en: 'Not a real number',
    es: 'No es un número real',
    zh: '不是实数',
    hi: 'वास्तविक संख्या नहीं',
  },
} satisfies Record<string, Localized>;

export const DECIMAL_KIND_NAMES = {
  terminating: { en: 'Terminating', es: 'Decimal exacto', zh: '有限小数', hi: 'सांत' },
  repeating: { en: 'Repeating', es: 'Decimal periódico', zh: '循环小数', hi: 'आवर्ती' },
} satisfies Record<string, Localized>;

import type { RuleText } from '../rule-text';

export const RATIONAL_EQUATION_TEXT = {
  writeAsFraction: {
    en: [
      'Rewrite the negative exponents',
      'A negative exponent means one over the power.',
      'For example, 2 to the power −3 is 1/8.',
    ],
    es: [
      'Reescribe los exponentes negativos',
      'Un exponente negativo significa uno entre la potencia.',
      'Por ejemplo, 2 elevado a −3 es 1/8.',
    ],
    zh: ['改写负指数', '负指数表示这个幂的倒数。', '例如 2 的 −3 次方是 1/8。'],
    hi: [
      'ऋणात्मक घातांक बदलकर लिखें',
      'ऋणात्मक घातांक का अर्थ है उस घात का व्युत्क्रम।',
      'जैसे 2 की घात −3 का मान 1/8 है।',
    ],
  },
  noteRestrictions: {
    en: [
      'Note the values that are not allowed',
      'A denominator cannot be 0, so {variable} cannot be {values}.',
      'Dividing by 0 has no meaning. If one of these values turns up as an answer, we must reject it.',
    ],
    es: [
      'Anota los valores no permitidos',
      'Un denominador no puede ser 0, así que {variable} no puede valer {values}.',
      'Dividir entre 0 no tiene sentido. Si uno de estos valores sale como respuesta, hay que descartarlo.',
    ],
    zh: [
      '记下不能取的值',
      '分母不能为 0，所以 {variable} 不能取 {values}。',
      '除以 0 没有意义。如果解出这些值，必须舍去。',
    ],
    hi: [
      'वर्जित मान लिखें',
      'हर 0 नहीं हो सकता, इसलिए {variable} का मान {values} नहीं हो सकता।',
      '0 से भाग का कोई अर्थ नहीं। इनमें से कोई मान उत्तर में आए, तो उसे छोड़ना होगा।',
    ],
  },
  factorDenominators: {
    en: [
      'Factor the denominators',
      'Factoring shows which pieces the denominators share.',
      'The least common denominator takes each factor as often as any one denominator has it.',
    ],
    es: [
      'Factoriza los denominadores',
      'Al factorizar vemos qué factores comparten los denominadores.',
      'El mínimo común denominador toma cada factor con su mayor exponente.',
    ],
    zh: [
      '把分母分解因式',
      '分解因式后，就能看出分母有哪些公共部分。',
      '最简公分母取每个因式的最高次幂。',
    ],
    hi: [
      'हरों के गुणनखंड करें',
      'गुणनखंड करने से दिखता है कि हरों में क्या साझा है।',
      'लघुत्तम समान हर में हर गुणनखंड अपनी सबसे बड़ी घात के साथ आता है।',
    ],
  },
  multiplyByDenominator: {
    en: [
      'Multiply every term by {multiplier}',
      '{multiplier} is the common denominator. In each term, the denominator cancels and the remaining factors stay.',
      'Every denominator goes into the common one, so no fraction is left.',
    ],
    es: [
      'Multiplica cada término por {multiplier}',
      '{multiplier} es el común denominador. En cada término se cancela el denominador y quedan los demás factores.',
      'Cada denominador divide al común, así que no queda ninguna fracción.',
    ],
    zh: [
      '每一项都乘 {multiplier}',
      '{multiplier} 是公分母。每一项约去分母，留下其余的因式。',
      '公分母能被每个分母整除，所以不再有分式。',
    ],
    hi: [
      'हर पद को {multiplier} से गुणा करें',
      '{multiplier} समान हर है। प्रत्येक पद में हर कट जाता है और बाकी गुणनखंड बचते हैं।',
      'प्रत्येक हर समान हर को पूरा विभाजित करता है, इसलिए कोई भिन्न नहीं बचती।',
    ],
  },
  crossMultiply: {
    en: [
      'Cross-multiply',
      'The two fractions are equal, so each numerator times the other denominator gives the same product.',
      'This is the same as multiplying both sides by both denominators.',
    ],
    es: [
      'Multiplica en cruz',
      'Las dos fracciones son iguales, así que cada numerador por el otro denominador da el mismo producto.',
      'Es lo mismo que multiplicar ambos lados por los dos denominadores.',
    ],
    zh: ['交叉相乘', '两个分式相等，所以交叉相乘的积也相等。', '这相当于两边同时乘两个分母。'],
    hi: [
      'वज्र गुणा करें',
      'दोनों भिन्न बराबर हैं, इसलिए एक के अंश और दूसरी के हर का गुणनफल बराबर आता है।',
      'यह दोनों पक्षों को दोनों हरों से गुणा करने जैसा है।',
    ],
  },
  stateIdentity: {
    en: [
      'Keep every allowed value',
      'The two sides are always equal, so every number with {result} is a solution.',
      'A value that makes a denominator 0 is still not a solution.',
    ],
    es: [
      'Conserva todos los valores permitidos',
      'Los dos lados siempre son iguales, así que todo número con {result} es solución.',
      'Un valor que anula un denominador sigue sin ser solución.',
    ],
    zh: [
      '保留所有允许的值',
      '两边总是相等，所以满足 {result} 的数都是解。',
      '使分母为 0 的值仍然不是解。',
    ],
    hi: [
      'सभी मान्य मान रखें',
      'दोनों पक्ष हमेशा बराबर हैं, इसलिए {result} वाली हर संख्या हल है।',
      'जिस मान से कोई हर 0 हो जाए, वह फिर भी हल नहीं है।',
    ],
  },
  setNumeratorToZero: {
    en: [
      'Set the numerator equal to 0',
      'A fraction is 0 only when its numerator is 0.',
      'The denominator must not be 0, so we check each result afterwards.',
    ],
    es: [
      'Iguala el numerador a 0',
      'Una fracción es 0 solo cuando su numerador es 0.',
      'El denominador no puede ser 0, así que después comprobamos cada resultado.',
    ],
    zh: [
      '令分子等于 0',
      '只有分子为 0，分式的值才是 0。',
      '分母不能为 0，所以之后要检验每个结果。',
    ],
    hi: [
      'अंश को 0 के बराबर रखें',
      'भिन्न तभी 0 होती है जब उसका अंश 0 हो।',
      'हर 0 नहीं होना चाहिए, इसलिए बाद में हर नतीजा जाँचते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;

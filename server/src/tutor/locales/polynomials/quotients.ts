import type { RuleText } from '../rule-text';

export const QUOTIENT_TEXT = {
  multiplyFractions: {
    en: [
      'Write the product as one fraction',
      'We multiply the tops together and the bottoms together.',
      'A factor without a denominator is a fraction over 1, so it joins the top.',
    ],
    es: [
      'Escribe el producto como una fracción',
      'Multiplicamos los numeradores entre sí y los denominadores entre sí.',
      'Un factor sin denominador es una fracción sobre 1, así que va al numerador.',
    ],
    zh: [
      '把积写成一个分式',
      '分子乘分子，分母乘分母。',
      '没有分母的因式可以看作分母是 1，所以乘到分子上。',
    ],
    hi: [
      'गुणनफल को एक भिन्न में लिखें',
      'अंशों को आपस में और हरों को आपस में गुणा करते हैं।',
      'बिना हर वाले गुणनखंड का हर 1 होता है, इसलिए वह अंश में जाता है।',
    ],
  },
  multiplyByReciprocal: {
    en: [
      'Multiply by the reciprocal',
      'Instead of dividing, we multiply by {reciprocal}.',
      'Dividing by something is the same as multiplying by its reciprocal, which has the top and bottom swapped.',
    ],
    es: [
      'Multiplica por el recíproco',
      'En lugar de dividir, multiplicamos por {reciprocal}.',
      'Dividir entre algo es multiplicar por su recíproco, que intercambia numerador y denominador.',
    ],
    zh: [
      '改为乘倒数',
      '把除法改成乘 {reciprocal}。',
      '除以一个式子，等于乘它的倒数，也就是把分子分母颠倒。',
    ],
    hi: [
      'व्युत्क्रम से गुणा करें',
      'भाग की जगह {reciprocal} से गुणा करते हैं।',
      'किसी से भाग देना उसके व्युत्क्रम से गुणा करना है, जिसमें अंश और हर बदल जाते हैं।',
    ],
  },
  writeAsFraction: {
    en: [
      'Write the division as a fraction',
      'What we divide goes on top, and what we divide by goes below.',
      'A fraction bar means division. This form makes common factors easier to see.',
    ],
    es: [
      'Escribe la división como fracción',
      'El dividendo va arriba y el divisor va abajo.',
      'La raya de fracción indica división. Así se ven mejor los factores comunes.',
    ],
    zh: [
      '把除法写成分式',
      '被除式作分子，除式作分母。',
      '分数线就表示除法，这样更容易看出公因式。',
    ],
    hi: [
      'भाग को भिन्न में लिखें',
      'भाज्य ऊपर और भाजक नीचे लिखते हैं।',
      'भिन्न की रेखा का अर्थ भाग है। इस रूप में सार्व गुणनखंड आसानी से दिखते हैं।',
    ],
  },
  findSign: {
    en: [
      'Find the sign of the fraction',
      'One minus sign makes a fraction negative, and two cancel each other.',
      'Division follows the sign rules of multiplication, so a minus sign on the top or bottom can move to the front.',
    ],
    es: [
      'Halla el signo de la fracción',
      'Un signo menos hace negativa la fracción, y dos se cancelan.',
      'La división sigue la regla de los signos, así que un menos de arriba o de abajo puede pasar al frente.',
    ],
    zh: [
      '确定分式的符号',
      '有一个负号，分式为负；有两个负号，互相抵消。',
      '除法的符号法则和乘法一样，分子或分母的负号可以移到前面。',
    ],
    hi: [
      'भिन्न का चिह्न तय करें',
      'एक ऋण चिह्न से भिन्न ऋणात्मक होती है, और दो आपस में कट जाते हैं।',
      'भाग में चिह्नों के नियम गुणा जैसे हैं, इसलिए अंश या हर का ऋण चिह्न आगे आ सकता है।',
    ],
  },
  cancelFactor: {
    en: [
      'Cancel the common factor',
      'The top and bottom both have the factor {factor}, so it divides out.',
      'Anything except 0 divided by itself is 1. Only factors can cancel, never single terms of a sum.',
    ],
    es: [
      'Cancela el factor común',
      'El numerador y el denominador tienen el factor {factor}, así que se cancela.',
      'Todo valor distinto de 0 entre sí mismo da 1. Solo se cancelan factores, nunca términos de una suma.',
    ],
    zh: [
      '约去公因式',
      '分子和分母都有因式 {factor}，可以约去。',
      '不为 0 的式子除以它自己等于 1。只能约因式，不能约和里的某一项。',
    ],
    hi: [
      'सार्व गुणनखंड काटें',
      'अंश और हर दोनों में गुणनखंड {factor} है, इसलिए यह कट जाता है।',
      '0 के सिवा किसी को उसी से भाग देने पर 1 मिलता है। केवल गुणनखंड कटते हैं, योग के पद नहीं।',
    ],
  },
  subtractExponents: {
    en: [
      'Subtract the exponents',
      'To divide powers of {base}, we subtract the bottom exponent from the top one.',
      'Each copy of the base below cancels one copy above. The difference counts the copies that are left.',
    ],
    es: [
      'Resta los exponentes',
      'Para dividir potencias de {base}, al exponente de arriba le restamos el de abajo.',
      'Cada copia de la base de abajo cancela una de arriba. La diferencia cuenta las que quedan.',
    ],
    zh: [
      '指数相减',
      '{base} 的幂相除，用分子的指数减去分母的指数。',
      '分母里的每个底数都和分子里的一个约掉，差就是剩下的个数。',
    ],
    hi: [
      'घातांक घटाएँ',
      '{base} की घातों के भाग में ऊपर के घातांक से नीचे का घातांक घटाते हैं।',
      'नीचे का हर आधार ऊपर के एक आधार को काटता है। अंतर बताता है कि कितने बचे।',
    ],
  },
  subtractExponentsBelow: {
    en: [
      'Subtract the exponents',
      'The larger exponent of {base} is in the denominator, so we subtract there.',
      'Each copy of the base above cancels one copy below. The copies that are left stay in the denominator.',
    ],
    es: [
      'Resta los exponentes',
      'El mayor exponente de {base} está en el denominador, así que restamos ahí.',
      'Cada copia de la base de arriba cancela una de abajo. Las que sobran quedan en el denominador.',
    ],
    zh: [
      '指数相减',
      '{base} 在分母里的指数较大，所以在分母里相减。',
      '分子里的每个底数都和分母里的一个约掉，剩下的留在分母里。',
    ],
    hi: [
      'घातांक घटाएँ',
      '{base} का बड़ा घातांक हर में है, इसलिए वहीं घटाते हैं।',
      'ऊपर का हर आधार नीचे के एक आधार को काटता है। बचे हुए आधार नीचे रहते हैं।',
    ],
  },
  divideZero: {
    en: [
      'Divide zero',
      'The numerator is 0, so the fraction is 0.',
      '0 divided by anything except 0 is 0.',
    ],
    es: [
      'Divide el cero',
      'El numerador es 0, así que la fracción es 0.',
      '0 entre cualquier valor distinto de 0 da 0.',
    ],
    zh: ['分子为零', '分子是 0，所以分式的值是 0。', '0 除以任何不为 0 的数都得 0。'],
    hi: [
      'शून्य को भाग दें',
      'अंश 0 है, इसलिए भिन्न 0 है।',
      '0 को किसी भी शून्येतर संख्या से भाग देने पर 0 मिलता है।',
    ],
  },
  reduceCoefficients: {
    en: [
      'Reduce the numbers',
      'We divide the top and bottom by {factor}.',
      'Dividing the numerator and the denominator by the same number keeps the value of a fraction.',
    ],
    es: [
      'Simplifica los números',
      'Dividimos el numerador y el denominador entre {factor}.',
      'Dividir numerador y denominador entre el mismo número no cambia el valor de la fracción.',
    ],
    zh: ['约简系数', '分子和分母同时除以 {factor}。', '分子分母除以同一个数，分式的值不变。'],
    hi: [
      'संख्याओं को सरल करें',
      'अंश और हर को {factor} से भाग देते हैं।',
      'अंश और हर को एक ही संख्या से भाग देने पर भिन्न का मान नहीं बदलता।',
    ],
  },
  removeNegativeExponents: {
    en: [
      'Make the exponents positive',
      'A factor with a negative exponent moves across the fraction bar, and its exponent becomes positive.',
      'A negative exponent means a reciprocal: x⁻² is 1 over x². Only that factor moves, not the number in front of it.',
    ],
    es: [
      'Haz positivos los exponentes',
      'Un factor con exponente negativo pasa al otro lado de la raya de fracción con exponente positivo.',
      'Un exponente negativo indica el recíproco: x⁻² es 1 entre x². Solo se mueve ese factor, no el número de delante.',
    ],
    zh: [
      '化为正指数',
      '把负指数的因式移到分数线的另一边，指数就变成正的。',
      '负指数表示倒数：x⁻² 等于 1 除以 x²。只移动这个因式，前面的系数不动。',
    ],
    hi: [
      'घातांकों को धनात्मक बनाएँ',
      'ऋणात्मक घातांक वाला गुणनखंड भिन्न की रेखा के दूसरी ओर जाता है और उसका घातांक धनात्मक हो जाता है।',
      'ऋणात्मक घातांक यानी व्युत्क्रम: x⁻² का अर्थ 1 बटा x² है। केवल वही गुणनखंड जाता है, आगे की संख्या नहीं।',
    ],
  },
  findFactorByDivision: {
    en: [
      'Find the common factor',
      'Long division by {factor} leaves no remainder above or below the bar, so it is a factor of both.',
      'When a polynomial is hard to factor, try dividing it by a factor of the other one.',
    ],
    es: [
      'Halla el factor común',
      'La división entre {factor} no deja resto ni arriba ni abajo, así que es factor de ambos.',
      'Si un polinomio es difícil de factorizar, prueba a dividirlo entre un factor del otro.',
    ],
    zh: [
      '找出公因式',
      '分子和分母除以 {factor} 都没有余式，所以它是两者的公因式。',
      '一个多项式不好分解时，可以试着用另一个的因式去除它。',
    ],
    hi: [
      'उभयनिष्ठ गुणनखंड खोजें',
      '{factor} से भाग देने पर अंश या हर में कोई शेषफल नहीं बचता, इसलिए यह दोनों का गुणनखंड है।',
      'किसी बहुपद के गुणनखंड कठिन हों, तो उसे दूसरे के गुणनखंड से भाग देकर देखें।',
    ],
  },
} satisfies Record<string, RuleText>;
